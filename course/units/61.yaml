id: uzth4jay
title: School and study
titleSq: Shkolla dhe studimet
pic: graduation-cap
reasons: [ family ]
lessons:
  - id: lu2vsqkc
    title: From school to university
    words:
      - { id: wvfq6ep7, sq: arsím, en: education, pos: noun, gender: m, def: arsími }
      - { id: wpu9yvgh, sq: i mésëm, en: middle; secondary, pos: adjective, fem: e mésme, note: Shkolla e mesme is secondary school. }
      - { id: wixsnzfg, sq: fakultét, en: faculty (of a university), pos: noun, gender: m, def: fakultéti, pl: fakultéte }
      - { id: wcygruqz, sq: profesór, en: professor, pos: noun, gender: m, def: profesóri, pl: profesórë, pic: man-teacher }
      - { id: wfp7iu5j, sq: regjistróhem, en: I enrol; I sign up, pos: verb, past: u regjistróva, part: regjistrúar }
      - { id: wvi6he9l, sq: dégë, en: branch; field of study, pos: noun, gender: f, def: déga, pl: dégë }
    sentences:
      - id: sogxf2my
        sq: Pas shkollës së mesme u regjistrova në universitet.
        en: After secondary school I enrolled at university.
        also:
          - (Pas|Mbas) (shkollës së mesme|gjimnazit) (unë) u regjistrova në universitet.
          - (Unë) u regjistrova në universitet (pas|mbas) (shkollës së mesme|gjimnazit).
        gap: së mesme / e mesme / i mesëm
      - id: sk3lzgm1
        sq: Për prindërit e mi, arsimi ishte mbi gjithçka.
        en: For my parents, education was above everything.
        also:
          - Për prindërit e mi, (arsimi|shkollimi) (ishte|qe) mbi (gjithçka|çdo gjë|të gjitha).
          - (Arsimi|Shkollimi) ishte mbi (gjithçka|çdo gjë|të gjitha) për prindërit e mi.
      - id: swjofyqm
        sq: Cilën degë ke vendosur të{to} zgjedhësh?
        en: Which field of study have you (informal) decided to choose?
        also:
          - (Ti) (cilën degë|çfarë dege|ç'degë) (ke vendosur|vendose) të zgjedhësh?
          - (Ti) cilën (fushë|degë) studimi (ke vendosur|vendose) të zgjedhësh?
      - id: sqf2rhwj
        sq: Profesori na priste te hyrja e{of} fakultetit.
        en: The professor was waiting for us at the entrance to the faculty.
        also:
          - Profesori (na priste|po na priste|ishte duke na pritur) (te hyrja e|tek hyrja e|në hyrje të|në hyrjen e) fakultetit.
          - (Pedagogu|Profesoresha|Profesorja) (po) na priste (te hyrja e|në hyrje të|në hyrjen e) fakultetit.
        gap: hyrja / hyrë / hyjmë
      - id: strfkmnz
        sq: Regjistrimi mbaron nesër, prandaj duhet të{to} regjistrohesh sot.
        en: Enrolment ends tomorrow, so you (informal) must enrol today.
        also:
          - Regjistrimi (mbaron|përfundon|mbyllet) nesër, (prandaj|ndaj|kështu që) (ti) duhet të regjistrohesh sot.
        gap: Regjistrimi / Regjistruar / Regjistrohem
      - id: sger06b8
        sq: Në këtë fakultet ka më{more} shumë vajza se djem.
        en: In this faculty there are more girls than boys.
        also:
          - (Në këtë fakultet|Te ky fakultet|Ky fakultet) ka më (shumë|tepër) vajza (se|sesa) djem.
          - Ka më (shumë|tepër) vajza (se|sesa) djem në këtë fakultet.
      - id: sw4mepza
        sq: Ishim shokë shkolle, kurse tani ai është profesor.
        en: We were school friends, and now he is a professor.
        also:
          - (Ne) (ishim|kemi qenë) (shokë|miq) shkolle, (kurse|ndërsa|dhe|e) (tani (ai)|ai tani) është (profesor|pedagog).
      - id: s9ta29n5
        sq: Në këtë fakultet futen vetëm studentët më{more} të mirë.
        en: Only the best students get into this faculty.
        also:
          - Në këtë fakultet (futen|hyjnë|pranohen) vetëm (studentët|nxënësit) më të mirë.
          - Vetëm (studentët|nxënësit) më të mirë (futen|hyjnë|pranohen) në këtë fakultet.
  - id: l9ngddl3
    title: Favourite subjects
    words:
      - { id: w4lu9ox8, sq: lë́ndë, en: subject (at school), pos: noun, gender: f, def: lë́nda, pl: lë́ndë }
      - { id: wmiwcd3d, sq: matematíkë, en: maths, pos: noun, gender: f, def: matematíka, pic: abacus }
      - { id: wdqf3156, sq: shkéncë, en: science, pos: noun, gender: f, def: shkénca, pl: shkénca, pic: microscope }
      - { id: wzkaro6p, sq: letërsí, en: literature, pos: noun, gender: f, def: letërsía, pic: books }
      - { id: w7385zxs, sq: teorí, en: theory, pos: noun, gender: f, def: teoría, pl: teorí }
      - { id: w34ys6zs, sq: praktikój, en: I practise, pos: verb, past: praktikóva, part: praktikúar }
    sentences:
      - id: s2rd9o4p
        sq: Cila ishte lënda jote e preferuar në shkollë?
        en: What was your (informal) favourite subject at school?
        also:
          - Cila (ishte|ka qenë) lënda jote e (preferuar|parapëlqyer) në shkollë?
          - Në shkollë, cila (ishte|ka qenë) lënda jote e preferuar?
        gap: lënda / lëndën / lëndës
      - id: sgbs1mwt
        sq: Era{name} e{it} ndihmon gjyshin në matematikë, jo ai atë.
        en: Era helps Grandad with maths, not the other way round.
        also:
          - Era (e) ndihmon gjyshin (në matematikë|me matematikën), (dhe|e|) jo (ai atë|e kundërta|anasjelltas).
      - id: spgox7zf
        sq: Shkenca shpjegon botën, kurse letërsia shpjegon njeriun.
        en: Science explains the world, whereas literature explains the human being.
        also:
          - Shkenca (e) shpjegon botën, (kurse|ndërsa) letërsia (e shpjegon|shpjegon|) njeriun.
      - id: s3r6pmmm
        sq: Në teori, zgjidhja e{of} këtij problemi është e thjeshtë.
        en: In theory, solving this problem is simple.
        also:
          - (Në teori|Teorikisht), zgjidhja e këtij problemi është e (thjeshtë|lehtë).
          - Zgjidhja e këtij problemi është e (thjeshtë|lehtë) në teori.
        gap: zgjidhja / zgjidh / zgjidhur
      - id: s65r6khz
        sq: Të folurit bëhet më{more} i lehtë kur e{it} praktikon çdo ditë.
        en: Speaking gets easier when you (informal) practise it every day.
        also:
          - (Të folurit bëhet më i lehtë|E folura bëhet më e lehtë) kur (ti) e (praktikon|ushtron) (çdo ditë|përditë).
        gap: praktikon / praktikuar / praktikojnë
      - id: ska4r1si
        sq: Teorinë e{it} di, por nuk kam me kë të{to} praktikoj.
        en: I know the theory, but I have nobody to practise with.
        also:
          - (Teorinë e di|(Unë) (e) di teorinë), (por|po) nuk kam (njeri) me kë (të|ta) praktikoj.
          - (Teorinë e di|(Unë) (e) di teorinë), (por|po) nuk kam me kë të (praktikohem|ushtrohem).
      - id: s2xv0ez0
        sq: Në këtë lëndë mësojmë pjesët e{of} trupit.
        en: In this subject we learn the parts of the body.
        also:
          - Në këtë lëndë (ne) (i) mësojmë pjesët e trupit.
          - (Ne) (i) mësojmë pjesët e trupit në këtë lëndë.
      - id: sfm6ce4q
        sq: Letërsia të{you} ndihmon të{to} njohësh një popull.
        en: Literature helps you to get to know a people.
        also:
          - Letërsia (të ndihmon (që) (të|ta) njohësh|të ndihmon për të njohur|ju ndihmon (që) (të|ta) njihni) një popull.
  - id: lp21tu2n
    title: Reading and writing
    words:
      - { id: wyxb7miu, sq: lexím, en: reading, pos: noun, gender: m, def: lexími, pl: lexíme, pic: open-book }
      - { id: wcjs7e2g, sq: shkrim, en: writing, pos: noun, gender: m, def: shkrími, pl: shkríme, pic: writing-hand }
      - { id: wxdj3r7r, sq: shqiptój, en: I pronounce, pos: verb, past: shqiptóva, part: shqiptúar }
      - { id: w97r821h, sq: rresht, en: line; row, pos: noun, gender: m, def: rréshti, pl: rréshta }
      - { id: whr2c3x6, sq: fjalór, en: dictionary; vocabulary, pos: noun, gender: m, def: fjalóri, pl: fjalórë }
      - { id: w94gbjzk, sq: fjalí, en: sentence, pos: noun, gender: f, def: fjalía, pl: fjalí }
    sentences:
      - id: st5gf30t
        sq: Leximi më{me} duket më{more} i lehtë se shkrimi.
        en: Reading seems easier to me than writing.
        also:
          - (Mua) (leximi|të lexuarit) më duket më i (lehtë|thjeshtë) (se|sesa) (shkrimi|të shkruarit).
        gap: Leximi / Lexuar / Lexoj
      - id: ss5rws1o
        sq: Si shqiptohet fjala e fundit në këtë rresht?
        en: How is the last word in this line pronounced?
        also:
          - Si shqiptohet fjala e fundit (e këtij rreshti|te ky rresht)?
        gap: shqiptohet / shqipton / shqiptim
      - id: s6ys2qm4
        sq: E{it} kuptova gjithë fjalinë pa{pa} e{it} hapur fjalorin!
        en: I understood the whole sentence without opening the dictionary!
        also:
          - (Unë) (e) kuptova (gjithë|të gjithë|tërë) fjalinë pa (e) hapur fjalorin!
      - id: sghecmqf
        sq: Shkrimin e{of} Vlorës e{it} lexojnë vetëm në farmaci.
        en: They can read Vlora's writing only at the chemist's.
        also:
          - Shkrimin e Vlorës (e lexojnë (dot)|mund ta lexojnë) vetëm në farmaci.
          - Vetëm në farmaci (e lexojnë (dot)|mund ta lexojnë) shkrimin e Vlorës.
          - (Ata) (e lexojnë|mund ta lexojnë|mund të lexojnë) shkrimin e Vlorës vetëm në farmaci.
      - id: sva80ds1
        sq: Shkruani pesë fjali për veten, një në çdo rresht.
        en: Write five sentences about yourself, one on each line. (polite)
        also:
          - Shkruani pesë fjali (për veten (tuaj)|rreth vetes), (nga) një (në|për) (çdo|secilin) rresht.
      - id: s5fbbigr
        sq: Shqiptimi yt është i mirë, por këtë fjalë shqiptoje më{more} ngadalë.
        en: Your (informal) pronunciation is good, but pronounce this word more slowly.
        also:
          - (Shqiptimi yt është i mirë|Shqiptimin e ke të mirë|Ke shqiptim të mirë), (por|po) ((këtë fjalë shqiptoje|(shqiptoje|shqipto) këtë fjalë) më (ngadalë|avash)|shqiptoje më (ngadalë|avash) këtë fjalë).
        gap: Shqiptimi / Shqiptuar / Shqiptoj
      - id: s5m22sie
        sq: Mos e{it} harro pikën në fund të{of} fjalisë.
        en: Don't forget the full stop at the end of the sentence. (informal)
        also:
          - Mos (e) harro pikën në (fund të|fundin e) fjalisë.
      - id: seqvhrmz
        sq: Nëse nuk e{it} di fjalën, shihe në fjalor.
        en: If you don't know the word, look it up in the dictionary. (informal)
        also:
          - ((Nëse|Në qoftë se) nuk (e) (di|njeh)|Po nuk e dite|Po të mos e dish) fjalën, (shihe|shikoje|kërkoje) (në fjalor|te fjalori).
  - id: lw5xbamg
    title: The exam
    words:
      - { id: w7lucbki, sq: provím, en: exam, pos: noun, gender: m, def: provími, pl: províme }
      - { id: wpxas4e2, sq: përgatítje, en: preparation, pos: noun, gender: f, def: përgatítja, pl: përgatítje }
      - { id: w1f7n1af, sq: përqendróhem, en: I concentrate, pos: verb, past: u përqendróva, part: përqendrúar }
      - { id: w2c4oiqr, sq: kopjój, en: I copy, pos: verb, past: kopjóva, part: kopjúar }
      - { id: wdmssbbo, sq: test, en: test, pos: noun, gender: m, def: tésti, pl: téste }
      - { id: wa3n2ter, sq: vështirësí, en: difficulty, pos: noun, gender: f, def: vështirësía, pl: vështirësí }
    sentences:
      - id: snkk7p7u
        sq: Përgatitja për provimin më{me} mori gjithë muajin.
        en: Preparing for the exam took me the whole month.
        also:
          - Përgatitja (për provimin|për provim|e provimit) më (mori|zgjati) (gjithë|të gjithë|tërë) muajin.
        gap: Përgatitja / Përgatitur / Përgatit
      - id: sy9cvnmb
        sq: Nuk përqendrohem dot kur të tjerët flasin.
        en: I can't concentrate when the others are talking.
        also:
          - (Unë) nuk (përqendrohem dot|mund të përqendrohem|mundem të përqendrohem) kur (të tjerët (po) flasin|(po) flasin të tjerët).
          - Kur (të tjerët flasin|flasin të tjerët), nuk (përqendrohem dot|mund të përqendrohem).
      - id: svyhyawj
        sq: Ai e{it} kopjoi testin nga shoku, bashkë me emrin.
        en: He copied the test from his friend, along with the name.
        also:
          - (Ai) (e) kopjoi testin (nga shoku|nga miku|prej shokut) (bashkë me emrin|së bashku me emrin|me gjithë emër).
          - (Ai) (e) kopjoi testin nga (shoku|miku) i (tij|vet), (bashkë|së bashku) me emrin.
        gap: kopjoi / kopjova / kopjuan
      - id: srunhw8o
        sq: Kam ende vështirësi me të dëgjuarit, sidomos në telefon.
        en: I still have difficulty with listening, especially on the phone.
        also:
          - (Unë) (kam (ende|akoma)|(ende|akoma) kam) vështirësi (me të dëgjuarit|në të dëgjuar|me dëgjimin|në dëgjim), (sidomos|veçanërisht) në telefon.
      - id: s3tfzkxq
        sq: Po të përqendrohesh, do ta marrësh provimin pa{pa} vështirësi.
        en: If you (informal) concentrate, you'll pass the exam without difficulty.
        also:
          - (Po të|Nëse|Në qoftë se) përqendrohesh, do (ta|të) (marrësh|kalosh) provimin pa vështirësi.
          - (Ti) do (ta|të) (marrësh|kalosh) provimin pa vështirësi (po të|nëse) përqendrohesh.
          - Po u përqendrove, do (ta|të) (marrësh|kalosh) provimin pa vështirësi.
        gap: marrësh / marrë / more
      - id: s60306m8
        sq: Gjatë testit ndalohet përdorimi i{of} celularit.
        en: During the test, use of a mobile is forbidden.
        also:
          - Gjatë testit (ndalohet|është i ndaluar|nuk lejohet) përdorimi i (celularit|telefonit).
          - (Ndalohet|Nuk lejohet) përdorimi i (celularit|telefonit) gjatë testit.
          - Gjatë testit, përdorimi i (celularit|telefonit) (ndalohet|është i ndaluar|nuk lejohet).
      - id: sb6s9qlt
        sq: Çohu, se provimi fillon për një orë!
        en: Get up, because the exam starts in an hour! (informal)
        also:
          - (Çohu|Ngrihu), (se|sepse) (provimi (fillon|nis) (për një orë|pas një ore)|(për një orë|pas një ore) (fillon|nis) provimi)!
      - id: s9oq0p0b
        sq: Duhet ta mbyllësh librin para se të{to} fillojë testi.
        en: You (informal) must close the book before the test starts.
        also:
          - (Ti) duhet (ta|të) mbyllësh librin (para|përpara) se (të (fillojë|nisë) testi|testi të (fillojë|nisë)).
          - (Para|Përpara) se të (fillojë|nisë) testi, (ti) duhet (ta|të) mbyllësh librin.
  - id: lg2e04oo
    title: Getting better
    words:
      - { id: wxw9z9c8, sq: nivél, en: level, pos: noun, gender: m, def: nivéli, pl: nivéle }
      - { id: wdbxkrrs, sq: gramatíkë, en: grammar, pos: noun, gender: f, def: gramatíka, pl: gramatíka }
      - { id: was8fuka, sq: ushtrím, en: exercise, pos: noun, gender: m, def: ushtrími, pl: ushtríme }
      - { id: wjhstmai, sq: përmirësój, en: I improve, pos: verb, past: përmirësóva, part: përmirësúar }
      - { id: wgfe4zcn, sq: korrigjój, en: I correct, pos: verb, past: korrigjóva, part: korrigjúar }
      - { id: w5spqipz, sq: gárë, en: contest; race, pos: noun, gender: f, def: gára, pl: gára, pic: chequered-flag }
    sentences:
      - id: slyikprw
        sq: Të lutem, më{me} korrigjo kur bëj gabime në gramatikë.
        en: Please correct me when I make mistakes in grammar. (informal)
        also:
          - Të lutem, (më korrigjo|korrigjomë) kur (bëj gabime|gaboj) në gramatikë.
          - (Më korrigjo|Korrigjomë) kur (bëj gabime|gaboj) në gramatikë, të lutem.
      - id: sy2p2btv
        sq: Këto ushtrime janë tepër të lehta për nivelin tënd.
        en: These exercises are too easy for your (informal) level.
        also:
          - Këto ushtrime janë (tepër|shumë) të (lehta|thjeshta) për nivelin tënd.
          - Për nivelin tënd, këto ushtrime janë (tepër|shumë) të (lehta|thjeshta).
        gap: nivelin / niveli / nivelit
      - id: sa9snk51
        sq: Dua ta përmirësoj të shkruarit para{before} provimit.
        en: I want to improve my writing before the exam.
        also:
          - (Unë) dua (ta|të) përmirësoj (të shkruarit|shkrimin) (tim) (para|përpara) provimit.
          - (Para|Përpara) provimit dua (ta|të) përmirësoj (të shkruarit|shkrimin) (tim).
      - id: skf13z3f
        sq: Mësimi i{of} një gjuhe nuk është garë.
        en: Learning a language is not a race.
        also:
          - (Mësimi i një gjuhe|Të mësuarit e një gjuhe|Të mësosh një gjuhë) nuk është (një) garë.
        gap: Mësimi / Mësuar / Mësoj
      - id: s2cyveut
        sq: Era{name} fitoi garën e{of} gramatikës dhe korrigjoi pyetjet.
        en: Era won the grammar contest and corrected the questions.
        also:
          - Era (e) fitoi (garën|konkursin) e gramatikës (dhe|e) (i) korrigjoi pyetjet.
      - id: s39zy8cg
        sq: Përsëritja është ushtrimi më{more} i mirë për trurin.
        en: Repetition is the best exercise for the brain.
        also:
          - Ushtrimi më i mirë për trurin është përsëritja.
          - Për trurin, përsëritja është ushtrimi më i mirë.
        gap: Përsëritja / Përsërit / Përsëritur
      - id: soxe3g1r
        sq: Niveli i{of} këtij kursi është tepër i lartë për mua.
        en: The level of this course is too high for me.
        also:
          - Niveli i këtij kursi është shumë i lartë për mua.
          - Për mua, niveli i këtij kursi është (tepër|shumë) i lartë.
      - id: srs45rv1
        sq: Dua të{to} kaloj në një nivel më{more} të lartë.
        en: I want to move on to a higher level.
        also:
          - (Unë) (dua|dëshiroj) (që) të (kaloj|ngjitem|shkoj) në (një) nivel më të lartë.
  - id: le0f4jio
    title: Further study
    words:
      - { id: wzva7i7j, sq: studím, en: study, pos: noun, gender: m, def: studími, pl: studíme }
      - { id: w6xfswnm, sq: kërkím, en: search; research, pos: noun, gender: m, def: kërkími, pl: kërkíme }
      - { id: wg6eind7, sq: búrsë, en: scholarship, pos: noun, gender: f, def: búrsa, pl: búrsa }
      - { id: wyhzg2e4, sq: bibliotékë, en: library, pos: noun, gender: f, def: bibliotéka, pl: bibliotéka }
      - { id: wmljqmkg, sq: i përgjíthshëm, en: general, pos: adjective, fem: e përgjíthshme }
      - { id: wg5jj91x, sq: njohurí, en: knowledge, pos: noun, gender: f, def: njohuría, pl: njohurí }
    sentences:
      - id: svj9rdfw
        sq: Fitova një bursë për të vazhduar studimet jashtë shtetit.
        en: I won a scholarship to continue my studies abroad.
        also:
          - (Unë) (fitova|kam fituar) (një) bursë (për të vazhduar|për t'i vazhduar|që të vazhdoj) studimet (e mia) jashtë (shtetit|vendit|).
        gap: studimet / studiuar / studioj
      - id: snefu024
        sq: Biblioteka qëndron e hapur deri në mesnatë gjatë provimeve.
        en: The library stays open until midnight during the exams.
        also:
          - Biblioteka (qëndron|rri|mbetet) (e) hapur deri në mesnatë gjatë provimeve.
          - Gjatë provimeve biblioteka (qëndron|rri|mbetet) (e) hapur deri në mesnatë.
      - id: sipkulwh
        sq: Kam vetëm njohuri të përgjithshme për historinë e{of} vendit.
        en: I have only a general knowledge of the country's history.
        also:
          - (Unë) kam (vetëm|veç) njohuri të përgjithshme ((për|mbi) historinë e|rreth historisë së) vendit.
        gap: të përgjithshme / i përgjithshëm / të përgjithshëm
      - id: shmws4f2
        sq: Ajo bën kërkime për ujërat e{of} liqenit.
        en: She does research on the waters of the lake.
        also:
          - (Ajo) (bën|kryen) (kërkime|studime) (për|mbi) ujërat e liqenit.
          - (Ajo) (bën|kryen) hulumtime (për|mbi) ujërat e liqenit.
      - id: sj8gqh44
        sq: Sipas një studimi, të ecurit e{it} ndihmon të menduarit.
        en: According to a study, walking helps thinking.
        also:
          - Sipas një studimi, (të ecurit|ecja) (e) ndihmon (të menduarit|mendimin).
        gap: studimi / studim / studiuar
      - id: sua5b37c
        sq: Pas një kërkimi të gjatë, e{it} gjetëm librin në bibliotekë.
        en: After a long search, we found the book in the library.
        also:
          - (Pas|Mbas) një kërkimi të gjatë, ((ne) (e) gjetëm librin|librin e gjetëm) në bibliotekë.
          - (Ne) (e) gjetëm librin në bibliotekë (pas|mbas) një kërkimi të gjatë.
      - id: sg8w6weg
        sq: Me këto nota mund të{to} fitosh një bursë.
        en: With these marks you (informal) can win a scholarship.
        also:
          - Me këto nota (ti) (mund|mundesh) të (fitosh|marrësh) (një) bursë.
          - (Ti) (mund|mundesh) të (fitosh|marrësh) (një) bursë me këto nota.
      - id: sma5vsra
        sq: Ky studim tregon si veprojnë ilaçet në trup.
        en: This study shows how medicines act in the body.
        also:
          - Ky studim tregon (si|se si|sesi) (veprojnë (ilaçet|barnat)|(ilaçet|barnat) veprojnë) në (trup|organizëm).
story:
  title: The exam
  scene: Leo is about to sit his Albanian certificate, and Era is coaching him in the corridor. The teacher is the examiner.
  lines:
    - who: leo
      sq: Provimi fillon për dhjetë minuta dhe unë kam harruar gjithçka!
      en: The exam starts in ten minutes and I've forgotten everything!
    - who: era
      sq: Përqendrohu. Leximin e{it} ke mirë. Shkrimin e{it} ke si të{of} pulës.
      en: Concentrate. Your reading is fine. Your writing is like a hen's.
    - who: leo
      sq: 'Faleminderit, profesore. Dëgjo fjalinë e parë: "Shtëpia ime ka tri dhoma."'
      en: 'Thank you, Professor. Listen to my first sentence: "My house has tri rooms."'
    - who: era
      sq: Thuaj "tre dhoma". Kështu themi të gjithë në klasë.
      en: Say "tre rooms". That's how we all say it in my class.
    - who: leo
      sq: Por libri i{of} gramatikës thotë "tri".
      en: But the grammar book says "tri".
    - who: era
      sq: Kush të{you} ka korrigjuar gjithë vitin, libri apo unë?
      en: Who has been correcting you all year, the book or me?
    - who: teacher
      sq: Leo, urdhëroni brenda. Fjalori dhe vajza rrinë jashtë.
      en: Leo, please come in. The dictionary and the girl stay outside.
    - who: era
      sq: Më në fund dole! Dy orë! Si shkoi?
      en: You're out at last! Two hours! How did it go?
    - who: teacher
      sq: "Urime, e{it} morët provimin: nëntëdhjetë e{and} nëntë pikë nga njëqind."
      en: "Congratulations, you have passed: ninety-nine points out of a hundred."
    - who: leo
      sq: Nuk më{me} besohet! Era{name}, kjo është puna jote!
      en: I can't believe it! Era, this is your doing!
    - who: era
      sq: Një moment. Pas gjithë asaj përgatitjeje, ku e{it} humbe një pikë?
      en: One moment. After all that preparation, where did you lose a point?
    - who: teacher
      sq: Në rreshtin e parë. Thuhet "tre djem", por "tri dhoma".
      en: In the first line. It's "tre" with boys, but "tri" with rooms.
    - who: teacher
      sq: E{it} kishte shkruar saktë, pastaj e{it} ndryshoi. Kush ia mësoi ashtu?
      en: He had written it correctly, then he changed it. Who taught him that?
    - who: leo
      sq: Askush. E{it} kam dëgjuar në rrugë, nga një fëmijë.
      en: Nobody. I heard it in the street, from a child.
    - who: era
      sq: Zonjë, askush nuk më{me} kishte korrigjuar ndonjëherë.
      en: Madam, nobody had ever corrected me before.
    - who: era
      sq: A ma jepni numrin tuaj? Më në fund kam me kë të{to} flas.
      en: May I have your number? At last I have someone to talk to.
glosses:
  - { id: wfj8qiba, sq: shqiptím, en: pronunciation, pos: noun, gender: m, def: shqiptími }
  - { id: wicnbz4l, sq: regjistrím, en: enrolment, pos: noun, gender: m, def: regjistrími }
  - { id: wjdqb2x9, sq: përdorími, en: the use, pos: noun, gender: m }
  - { id: wyszl76o, sq: përsërítje, en: repetition, pos: noun, gender: f, def: përsërítja }
  - { id: wsz6x6pl, sq: sáktë, en: correctly, pos: adverb }
forms:
  flas: { të fólurit: speaking (the skill) }
  shkruaj: { të shkrúarit: writing (the skill) }
  ha: { të ngrë́nët: eating (the activity) }
  dëgjoj: { të dëgjúarit: listening (the skill) }
  eci: { të écurit: walking (the activity) }
  mendoj: { të mendúarit: thinking (the activity) }
  gjuhë: { gjúhës: of the language }
  provim: { provímin: the exam (object), provímit: (of) the exam, provímeve: (of) the exams }
  zgjedh: { zgjédhësh: (that you) choose }
  fakultet: { fakultétit: of the faculty }
  regjistrohem: { regjistróhesh: you enrol }
  shpjegoj: { shpjegón: you explain; he/she/it explains }
  botë: { bótën: the world (object) }
  praktikoj: { praktikón: you practise; he/she practises }
  teori: { teorínë: the theory (object) }
  shqiptoj: { shqiptóhet: it is pronounced, shqiptóje: pronounce it! }
  fjali: { fjalínë: the sentence (object), fjalísë: "(of, to) the sentence" }
  fjalor: { fjalórin: the dictionary (object) }
  shkrim: { shkrímin: the writing (object) }
  lexoj: { lexójnë: they read }
  tjetër: { të tjérët: the others }
  kopjoj: { kopjói: he/she copied }
  test: { téstin: the test (object), téstit: (of) the test }
  përqendrohem: { përqendróhesh: you concentrate, përqendróhu: concentrate! }
  korrigjoj: { korrigjó: correct!, korrigjói: he/she corrected }
  i lehtë: { të léhta: easy; light (feminine plural) }
  nivel: { nivélin: the level (object) }
  fitoj: { fitói: he/she won, fitósh: (that you) win; earn }
  garë: { gárën: the contest (object) }
  gramatikë: { gramatíkës: of grammar }
  pyetje: { pýetjet: the questions }
  tru: { trúrin: the brain (object) }
  studim: { studímet: the studies, studími: "the study; (of, to) a study" }
  qëndroj: { qëndrón: you stay; he/she/it stays }
  vend: { véndit: of the country; of the place }
  ujë: { újërat: the waters }
  lexim: { lexímin: the reading (object) }
  pulë: { púlës: of the hen }
  profesor: { profesóre: professor (female) }
  dal: { dóle: you came out }
  besoj: { besóhet: it is believed; it can be believed; I can't believe it (nuk më besohet) }
  përgatitje: { përgatítjeje: (of) preparation }
  humb: { húmbe: you lost }
  rresht: { rréshtin: the line (object) }
  ndryshoj: { ndryshói: he/she changed }
  mësoj: { mësói: he/she taught; he/she learnt, mësójë: (that he/she) learn }
  pikë: { píkë: point; points, píkën: the full stop; the point; the drop (object) }
  shkollë: { shkólle: (of a) school }
  futem: { fúten: they get in }
  trup: { trúpit: "(of, to) the body" }
  njoh: { njóhësh: (that you) know; get to know }
  shoh: { shíhe: look at it; look it up (command) }
  çohem: { çóhu: get up! }
  mbyll: { mbýllësh: (that you) close }
  filloj: { fillójë: (that he/she/it) start }
  veproj: { veprójnë: they act }
  ilaç: { iláçet: the medicines }
  mësim: { mësími: the lesson; the learning }
  problem: { problémi: "the problem; (of, to) a problem" }
  kërkim: { kërkími: "the search; (of, to) a search" }
  kuptoj: { kuptójë: (that he/she) understand }
  hyj: { hysh: (that you) go in }
  tregoj: { tregójë: (that he/she) tell; show }
  hap: { hápur: opened; open; opening (after pa) }
  marr: { móri: he/she took; it took, márrësh: you take (after të); you pass (an exam), mórët: you took (polite or plural); you passed (an exam), móra: I took; I got; I phoned; I passed (an exam) }
  kurs: { kúrsi: exchange rate; course (definite); (of) a course }
  nga: { nga: from; by; towards; where from; out of }
  shkoj: { shkói: he/she went; it went }
  dua: { do: you want; he/she wants (also loves); it takes (time) }
  kërkoj: { kërkón: you look for; he/she looks for (also asks for); it requires }
