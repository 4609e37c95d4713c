id: ugtij68f
title: Love and quarrels
titleSq: Dashuri dhe grindje
pic: mending-heart
reasons: [ partner ]
lessons:
  - id: l4bug3y1
    title: At first sight
    words:
      - { id: wwqbh80i, sq: një́ri-tjétri, en: each other, pos: pronoun, also: [ njëri-tjetrin, njëra-tjetra ], note: "The second half takes the ending: njëri-tjetrin, njëri-tjetrit." }
      - { id: wymjczv0, sq: adhurój, en: I adore, pos: verb, past: adhuróva, part: adhurúar, pic: smiling-face-with-heart-eyes }
      - { id: w7am4x94, sq: tërhéqës, en: attractive, pos: adjective, fem: tërhéqëse }
      - { id: w6jrdgk6, sq: shikím, en: look; sight, pos: noun, gender: m, def: shikími, pl: shikíme, pic: eyes }
      - { id: wvezx1no, sq: i túrpshëm, en: shy; shameful, pos: adjective, fem: e túrpshme, pic: flushed-face }
      - { id: w6ec7l3e, sq: partnér, en: partner, pos: noun, gender: m, def: partnéri, pl: partnérë }
    sentences:
      - id: shiizh9p
        sq: Ema dhe Arbeni e{it} adhurojnë njëri-tjetrin.
        en: Ema and Arben adore each other.
        also:
          - Ema (dhe|e) Arbeni (e) adhurojnë (njëri-tjetrin|njëri tjetrin).
        gap: adhurojnë / adhuron / adhurojmë
      - id: sw2ggpbf
        sq: A beson te dashuria me shikim të parë?
        en: Do you (informal) believe in love at first sight?
        also:
          - (A) (ti) beson (te dashuria|tek dashuria|në dashurinë) me shikim të parë?
          - (A) (ti) beson në dashuri me shikim të parë?
      - id: s3c3fvrh
        sq: Ishte shumë tërheqës, por tepër i turpshëm për të folur.
        en: He was very attractive, but too shy to speak.
        also:
          - (Ai) (ishte|qe) shumë (tërheqës|simpatik), (por|po) (tepër|shumë) i turpshëm (për të folur|që të fliste).
          - (Ai) ishte shumë tërheqës, (por|po) (tepër|shumë) (i ndrojtur|i druajtur) (për të folur|që të fliste).
      - id: shg6li5i
        sq: Partneri im është nga Shkodra, prandaj po{ing} mësoj shqip.
        en: My (male) partner is from Shkodër; that's why I'm learning Albanian.
        also:
          - (Partneri|I dashuri) im është (nga Shkodra|prej Shkodre), (prandaj|ndaj) (unë) (po mësoj|mësoj|jam duke mësuar) (shqip|shqipen).
          - (Partneri|I dashuri) im është nga Shkodra, (ja pse|për këtë arsye) (po) mësoj (shqip|shqipen).
      - id: svgwdbcx
        sq: I{him} shkruanim njëri-tjetrit çdo natë deri vonë.
        en: We used to write to each other every night until late.
        also:
          - (Ne) (i shkruanim njëri-tjetrit|i shkruanim njëra-tjetrës|shkruheshim) (çdo natë|përnatë) deri vonë.
          - Çdo natë (ne) i shkruanim (njëri-tjetrit|njëra-tjetrës) deri vonë.
        gap: shkruanim / shkruanin / shkruajmë
      - id: sdzbiy34
        sq: Ata e{it} kuptojnë njëri-tjetrin vetëm me një shikim.
        en: They understand each other with just one look.
        also:
          - (Ata) ((e) kuptojnë njëri-tjetrin|kuptohen|merren vesh) (vetëm me një shikim|me një shikim (të vetëm)|me vetëm një shikim).
          - (Ato) (e) kuptojnë njëra-tjetrën (vetëm me një shikim|me një shikim (të vetëm)).
          - (Ata) ((e) kuptojnë njëri-tjetrin|kuptohen|merren vesh) (vetëm me|me vetëm|me) një vështrim.
      - id: sphdq8d0
        sq: Dua që ta takosh partnerin tim.
        en: I want you (informal) to meet my (male) partner.
        also:
          - (Unë) dua (që (ti)) ((ta|të) (takosh|njohësh)|të (takohesh|njihesh) me) (partnerin|të dashurin) tim.
      - id: smmuwjas
        sq: Ata buzëqeshnin duke shikuar njëri-tjetrin.
        en: They were smiling while looking at each other.
        also:
          - (Ata) (po) buzëqeshnin (duke (e) (shikuar|parë)|ndërsa (e) (shikonin|shihnin)) njëri-tjetrin.
          - (Ato) (po) buzëqeshnin (duke (e) (shikuar|parë)|ndërsa (e) (shikonin|shihnin)) njëra-tjetrën.
  - id: ld51qy1x
    title: Being yourself
    words:
      - { id: wmt4iur6, sq: vétja, en: oneself, pos: pronoun, also: [ veten, vete ], note: "Veten is the object, vetes means \"to oneself\", and me vete \"with one\"." }
      - { id: w155dw7r, sq: i vet, en: his own; her own, pos: pronoun, also: [ e vet ], note: It points back to the subject of the sentence. }
      - { id: watugwak, sq: egoíst, en: selfish, pos: adjective, fem: egoíste }
      - { id: wn048q0j, sq: krenarí, en: pride, pos: noun, gender: f, def: krenaría }
      - { id: wg9lprlv, sq: karaktér, en: character; nature (of a person), pos: noun, gender: m, def: karaktéri, pl: karaktére }
      - { id: wuyktqc2, sq: i ndjéshëm, en: sensitive, pos: adjective, fem: e ndjéshme }
    sentences:
      - id: s2ljdtp0
        sq: Mos u bëj egoist, mos mendo vetëm për veten!
        en: Don't be selfish, don't think only of yourself! (informal)
        also:
          - Mos (u bëj|ji|u trego) (egoist|egoiste), mos mendo (vetëm|veç) për (veten (tënde)|vete)!
        gap: veten / vetja / vetes
      - id: s2y60o8m
        sq: Duhet të{to} kesh më{more} shumë besim te vetja.
        en: You (informal) must have more confidence in yourself.
        also:
          - (Ti) duhet të kesh më (shumë|tepër) (besim te vetja (jote)|besim tek vetja|besim në vetvete|besim në vete|vetëbesim).
        gap: vetja / veten / vetes
      - id: s511xfr4
        sq: Secili ka karakterin e vet, dhe ashtu duhet pranuar.
        en: Everyone has their own character, and must be accepted that way.
        also:
          - (Secili|Çdokush|Gjithkush|Çdo njeri) ka karakterin e (vet|tij), (dhe|e) (ashtu duhet (pranuar|të pranohet)|duhet (pranuar|të pranohet) ashtu).
      - id: shnb48vw
        sq: Ajo flet me krenari për punën e vet.
        en: She speaks with pride about her own work.
        also:
          - (Ajo) flet me krenari për punën e (vet|saj).
          - (Ajo) flet për punën e (vet|saj) me krenari.
      - id: swe1zas7
        sq: Duket i fortë, por në fakt është shumë i ndjeshëm.
        en: He looks tough, but in fact he is very sensitive.
        also:
          - (Ai) duket i fortë, (por|po) në (fakt|të vërtetë) është (shumë|tepër) i ndjeshëm.
          - (Ai) duket i ashpër, (por|po) në (fakt|të vërtetë) është (shumë|tepër) i ndjeshëm.
      - id: sqsiiijy
        sq: I{him} thashë vetes se krenaria nuk vlen asgjë.
        en: I told myself that pride is worth nothing.
        also:
          - (Unë) (i thashë vetes|thashë me vete) (se|që) krenaria nuk (vlen (asgjë|gjë|fare|për asgjë)|ka (asnjë) vlerë).
        gap: vetes / veten / vetja
      - id: s3g9u37i
        sq: Me mua mund të{to} jesh gjithmonë vetja.
        en: With me you (informal) can always be yourself.
        also:
          - Me mua (ti) (mund|mundesh) të jesh (gjithmonë|gjithnjë) (vetja|vetvetja).
          - (Ti) (mund të jesh gjithmonë|gjithmonë mund të jesh) (vetja|vetvetja) me mua.
          - Me mua (ti) gjithmonë mund të jesh (vetja|vetvetja).
      - id: suzfmzcr
        sq: Sillu mirë me të tjerët dhe me veten.
        en: Behave well towards others and towards yourself. (informal)
        also:
          - Sillu mirë (me të tjerët (dhe|e|edhe) (me) veten (tënde)|ndaj të tjerëve (dhe|e) (ndaj) vetes).
  - id: lhksng73
    title: The quarrel
    words:
      - { id: w7zm9kc5, sq: gríndem, en: I bicker; I quarrel, pos: verb, past: u grínda, part: gríndur, also: [ zihem ] }
      - { id: w5qvfird, sq: sherr, en: row; quarrel, pos: noun, gender: m, def: shérri, pl: shérre, pic: right-anger-bubble, also: [ grindje ] }
      - { id: w9wb2ih7, sq: inát, en: anger; spite, pos: noun, gender: m, def: ináti, pl: ináte, pic: angry-face }
      - { id: whkwz9z4, sq: xhelozí, en: jealousy, pos: noun, gender: f, def: xhelozía }
      - { id: wwtyg93t, sq: i áshpër, en: harsh; rough, pos: adjective, fem: e áshpër }
      - { id: wybd0hjr, sq: acarój, en: I irritate, pos: verb, past: acaróva, part: acarúar }
    sentences:
      - id: s4wsakd0
        sq: Grindemi për gjëra të vogla, por nuk mbajmë inat.
        en: We bicker over little things, but we don't hold a grudge.
        also:
          - (Ne) (grindemi|zihemi) për (gjëra të vogla|vogëlsira), (por|po) nuk mbajmë (inat|mëri).
        gap: Grindemi / Grinden / Grindeni
      - id: sm2ns6tu
        sq: Sherri filloi sepse askush nuk donte t'i lante enët.
        en: The row started because nobody wanted to wash the dishes.
        also:
          - (Sherri|Grindja) (filloi|nisi) (sepse|se|ngaqë) (askush|asnjeri) nuk donte (t'i|të) lante enët.
          - (Sherri|Grindja) (filloi|nisi) (sepse|se|ngaqë) (askush|asnjeri) nuk donte (t'i|të) lante pjatat.
      - id: s8pfk3ty
        sq: Xhelozia jote ka filluar të{to} më{me} acarojë.
        en: Your (informal) jealousy has started to irritate me.
        also:
          - Xhelozia jote (ka filluar|ka nisur|filloi) të më (acarojë|nervozojë|bezdisë).
          - (Ka filluar|Ka nisur) të më (acarojë|nervozojë) xhelozia jote.
        gap: acarojë / acaroj / acaroi
      - id: s6l6f4f3
        sq: Nga inati i{him} thamë njëri-tjetrit fjalë të ashpra.
        en: Out of anger we said harsh words to each other.
        also:
          - (Nga inati|Prej inatit|Nga zemërimi) (ne) i thamë ((njëri-tjetrit|njëra-tjetrës) fjalë të ashpra|fjalë të ashpra (njëri-tjetrit|njëra-tjetrës)).
          - (Ne) i thamë (njëri-tjetrit fjalë të ashpra|fjalë të ashpra njëri-tjetrit) nga inati.
          - (Nga inati|Nga zemërimi) (ne) i thamë ((njëri-tjetrit|njëra-tjetrës) fjalë të rënda|fjalë të rënda (njëri-tjetrit|njëra-tjetrës)).
      - id: s3jwl8a5
        sq: Pse bëhesh kaq i ashpër me veten?
        en: Why do you (informal) get so harsh with yourself?
        also:
          - (Pse|Përse) (ti) (bëhesh|je|tregohesh) (kaq|aq) (i|e) ashpër me veten (tënde)?
        gap: veten / vetja / vetes
      - id: sjat2xmu
        sq: Më{me} acaron kur bën sherr para{before} fëmijëve.
        en: It irritates me when you (informal) start a row in front of the children.
        also:
          - (Mua) më (acaron|nervozon) kur (ti) (bën sherr|nis sherr|fillon sherr|grindesh) (para|përpara|në sy të) fëmijëve.
          - (Më acaron|Më nervozon|Acarohem|Nervozohem) kur (ti) (bën sherr|(nis|fillon) një (sherr|grindje)) (para|përpara) fëmijëve.
      - id: s6ptiu3m
        sq: Lërmë të qetë, nuk dua të{to} grindem!
        en: Leave me in peace, I don't want to quarrel! (informal)
        also:
          - (Lërmë|Më lër) (të qetë|rehat|në qetësi|në paqe), (unë) nuk dua të (grindem|zihem|bëj sherr)!
      - id: se02huoo
        sq: Ai bëri sherr me të dashurën nga xhelozia.
        en: He had a row with his girlfriend out of jealousy.
        also:
          - (Ai) (bëri (një) sherr|u grind|u zu) me të dashurën (e tij|e vet|) (nga xhelozia|prej xhelozisë|për xhelozi).
          - Nga xhelozia (ai) (bëri (një) sherr|u grind|u zu) me të dashurën (e tij|e vet|).
  - id: lu8bslpd
    title: Not speaking
    words:
      - { id: wv0hxy1n, sq: héshtje, en: silence, pos: noun, gender: f, def: héshtja, pic: shushing-face }
      - { id: w2w671id, sq: largój, en: I push away; I remove, pos: verb, past: largóva, part: largúar }
      - { id: wiefqtwq, sq: ndárje, en: break-up; division, pos: noun, gender: f, def: ndárja, pl: ndárje, pic: broken-heart }
      - { id: wwjqevib, sq: tradhtój, en: I betray, pos: verb, past: tradhtóva, part: tradhtúar }
      - { id: w91chgfa, sq: frikacák, en: coward, pos: noun, gender: m, def: frikacáku, pl: frikacákë }
      - { id: wlypqxnr, sq: vetmí, en: loneliness, pos: noun, gender: f, def: vetmía }
    sentences:
      - id: s8l5o8ui
        sq: Pas sherrit hëngrëm darkë në heshtje të plotë.
        en: After the row we had dinner in complete silence.
        also:
          - (Pas|Mbas) (sherrit|grindjes) (ne) (hëngrëm darkë|(e) hëngrëm darkën|darkuam) në heshtje të plotë.
          - (Ne) (hëngrëm darkë|darkuam) në heshtje të plotë (pas|mbas) (sherrit|grindjes).
      - id: saw3o8dc
        sq: Mos i{them} largo nga vetja njerëzit që të{you} duan.
        en: Don't push the people who love you away from yourself. (informal)
        also:
          - Mos (i) largo (nga vetja|prej vetes) njerëzit (që|të cilët) të duan.
          - Mos (i) largo njerëzit që të duan (nga vetja|prej vetes|).
        gap: vetja / veten / vetes
      - id: szlou4g4
        sq: Pas ndarjes nuk i{him} folën më{more} njëri-tjetrit.
        en: After the break-up they didn't speak to each other any more.
        also:
          - (Pas|Mbas) ndarjes (ata) nuk (i folën më njëri-tjetrit|folën më me njëri-tjetrin|folën më bashkë).
          - (Ata) nuk (i folën më njëri-tjetrit|folën më me njëri-tjetrin) (pas|mbas) ndarjes.
          - (Pas|Mbas) ndarjes (ata) nuk (i flisnin më njëri-tjetrit|flisnin më me njëri-tjetrin).
        gap: ndarjes / ndarja / ndarjen
      - id: sckcic4l
        sq: Nuk do ta tradhtoja kurrë njeriun që dua.
        en: I would never betray the person I love.
        also:
          - (Unë) nuk do (ta|të) tradhtoja (kurrë|asnjëherë) (njeriun|personin) që (e) dua.
          - (Unë) (kurrë|asnjëherë) nuk do (ta|të) tradhtoja (njeriun|personin) që (e) dua.
          - (Unë) (nuk do ta tradhtoja kurrë|kurrë nuk do ta tradhtoja) (njeriun|personin) që (e) dashuroj.
      - id: s5edc5ru
        sq: Vetëm një frikacak ndahet nga e dashura me mesazh.
        en: Only a coward breaks up with his girlfriend by text.
        also:
          - (Vetëm|Veç) një frikacak ndahet (nga e dashura|me të dashurën) (e tij|e vet|) me (një) mesazh.
      - id: srfblxcx
        sq: Ai ka frikë nga vetmia, por nuk ia thotë askujt.
        en: He is afraid of loneliness, but doesn't tell anyone.
        also:
          - (Ai) (ka frikë nga vetmia|e ka frikë vetminë), (por|po) nuk (ia|i) (thotë|tregon) (askujt|njeriu|asnjeriu).
          - (Ai) i trembet vetmisë, (por|po) nuk (ia|i) (thotë|tregon) (askujt|njeriu).
        gap: vetmia / vetminë / vetmisë
      - id: si2ckw3l
        sq: Heshtja jote më{me} lëndon më{more} shumë se fjalët.
        en: Your (informal) silence hurts me more than words.
        also:
          - Heshtja jote më (lëndon|dhemb|vret) më (shumë|tepër) (se|sesa) fjalët.
      - id: sl6u7zl0
        sq: Ti më{me} premtove se nuk do të më{me} tradhtoje kurrë.
        en: You (informal) promised me that you would never betray me.
        also:
          - (Ti) më (premtove|ke premtuar) (se|që) (nuk do (të) më (tradhtoje|tradhtosh) (kurrë|asnjëherë)|(kurrë|asnjëherë) nuk do (të) më (tradhtoje|tradhtosh)).
  - id: ldomz3za
    title: Making up
    words:
      - { id: wkz3on2f, sq: sinqerísht, en: honestly; sincerely, pos: adverb }
      - { id: wyt30ad0, sq: përqafím, en: hug, pos: noun, gender: m, def: përqafími, pl: përqafíme, pic: people-hugging }
      - { id: w5xdekxi, sq: qetësój, en: I calm (someone), pos: verb, past: qetësóva, part: qetësúar }
      - { id: w4lz2yvb, sq: përkëdhél, en: I caress; I pamper, pos: verb, past: përkëdhéla, part: përkëdhélur }
      - { id: wih7nef2, sq: búzë, en: lip; edge, pos: noun, gender: f, def: búza, pl: búzë, pic: mouth }
      - { id: wko5yjg4, sq: buzëqéshje, en: smile, pos: noun, gender: f, def: buzëqéshja, pl: buzëqéshje, pic: smiling-face-with-smiling-eyes }
    sentences:
      - id: s38meupk
        sq: Sinqerisht, nuk doja të{to} të{you} lëndoja me ato fjalë.
        en: Honestly, I didn't want to hurt you (informal) with those words.
        also:
          - Sinqerisht, (unë) nuk (doja|desha) të të (lëndoja|lëndoj) me ato fjalë.
      - id: soapkqmt
        sq: Një përqafim më{me} qetëson më{more} shumë se çdo fjalë.
        en: A hug calms me more than any word.
        also:
          - Një përqafim më qetëson më (shumë|tepër) (se|sesa) (çdo fjalë|çfarëdo fjale).
        gap: qetëson / qetësohet / qetësoj
      - id: szwi1i9i
        sq: Gjyshja e{it} përkëdhel nipin e vet si një mbret.
        en: Grandma pampers her own grandson like a king.
        also:
          - Gjyshja (e) (përkëdhel|llaston) nipin e (vet|saj) si (një) mbret.
      - id: sy0wr9lp
        sq: U pajtuam dhe e{it} puthëm njëri-tjetrin në buzë.
        en: We made up and kissed each other on the lips.
        also:
          - (Ne) u pajtuam (dhe|e) ((e) puthëm njëri-tjetrin|(e) puthëm njëra-tjetrën|u puthëm) në buzë.
        gap: puthëm / puthën / puthët
      - id: sg3xc28b
        sq: Kur shoh buzëqeshjen tënde, më{me} ikën gjithë inati.
        en: When I see your (informal) smile, all my anger goes.
        also:
          - Kur (e) (shoh|shikoj) buzëqeshjen tënde, më (ikën|kalon|del) (i gjithë|gjithë|tërë) (inati|zemërimi).
          - Më (ikën|kalon|del) (i gjithë|gjithë|tërë) inati kur (e) (shoh|shikoj) buzëqeshjen tënde.
        gap: buzëqeshjen / buzëqeshja / buzëqeshjes
      - id: sxvg3sgz
        sq: U ulëm buzë detit dhe folëm sinqerisht.
        en: We sat down at the edge of the sea and talked honestly.
        also:
          - (Ne) u ulëm (buzë|në buzë të|në breg të) detit (dhe|e) (folëm|biseduam) (sinqerisht|hapur).
      - id: sqw7802q
        sq: Jepi një përqafim dhe kërkoji falje.
        en: Give her a hug and apologise to her. (informal)
        also:
          - (Jepi (asaj) një përqafim|Përqafoje) (dhe|e) kërkoji (falje|ndjesë).
      - id: sl2epce5
        sq: Sinqerisht, nuk ke pse të{to} shqetësohesh.
        en: Honestly, you (informal) have no reason to worry.
        also:
          - Sinqerisht, (ti) nuk ke (pse|përse|(asnjë) arsye (që|pse|)) të (shqetësohesh|bëhesh merak|merakosesh).
          - Sinqerisht, (ti) nuk ke (pse shqetësohesh|(asnjë) arsye për t'u shqetësuar).
  - id: lm7s9klf
    title: For the long run
    words:
      - { id: wuemh7e0, sq: marrëdhë́nie, en: relationship, pos: noun, gender: f, def: marrëdhë́nia, pl: marrëdhë́nie }
      - { id: wwqrxxqq, sq: besník, en: faithful; loyal, pos: adjective, fem: besníke }
      - { id: wsuk1udj, sq: bashkëshórt, en: spouse; husband, pos: noun, gender: m, def: bashkëshórti, pl: bashkëshórtë, note: A wife is bashkëshorte. }
      - { id: w95g472t, sq: bashkëjetój, en: I live together (with someone), pos: verb, past: bashkëjetóva, part: bashkëjetúar }
      - { id: wtuosyr4, sq: mbështétje, en: support, pos: noun, gender: f, def: mbështétja }
      - { id: wkzezpnu, sq: i barabártë, en: equal, pos: adjective, fem: e barabártë, pic: heavy-equals-sign }
    sentences:
      - id: sg63mlg4
        sq: Në një marrëdhënie të mirë, të dy janë të barabartë.
        en: In a good relationship, both are equal.
        also:
          - Në një (marrëdhënie|lidhje) të mirë, (të dy janë|janë të dy) të barabartë.
          - Të dy janë të barabartë në një (marrëdhënie|lidhje) të mirë.
        gap: të barabartë / i barabartë / e barabartë
      - id: s2e8l7eh
        sq: Bashkëjetuam tre vjet para se të{to} martoheshim.
        en: We lived together for three years before we got married.
        also:
          - (Ne) (bashkëjetuam|jetuam bashkë|kemi bashkëjetuar) (për) (tre vjet|tri vite|tre vite) (para|përpara) se të martoheshim.
          - (Para|Përpara) se të martoheshim, (bashkëjetuam|jetuam bashkë) (për) (tre vjet|tri vite|tre vite).
      - id: scovao2l
        sq: Ajo erdhi në festë me bashkëshortin e vet.
        en: She came to the party with her own husband.
        also:
          - (Ajo) erdhi në festë me ((bashkëshortin|burrin) e (vet|saj)|të shoqin).
          - (Ajo) erdhi me ((bashkëshortin|burrin) e (vet|saj)|të shoqin) në festë.
        gap: bashkëshortin / bashkëshorti / bashkëshortit
      - id: snehmzrc
        sq: Gjyshërit i{him} qëndruan besnikë njëri-tjetrit gjithë jetën.
        en: Our grandparents stayed faithful to each other all their lives.
        also:
          - Gjyshërit (tanë) i (qëndruan|mbetën|ndenjën) besnikë njëri-tjetrit (gjatë gjithë jetës|(për) gjithë jetën|tërë jetën).
      - id: sswq0jvt
        sq: Pa{pa} mbështetjen tënde nuk do të isha këtu sot.
        en: Without your (informal) support I wouldn't be here today.
        also:
          - Pa (mbështetjen|përkrahjen) tënde (unë) nuk do (të) isha (këtu sot|sot këtu).
          - (Unë) nuk do (të) isha (këtu sot|sot këtu) pa (mbështetjen|përkrahjen) tënde.
          - Pa (mbështetjen|përkrahjen) tënde (unë) sot nuk do (të) isha këtu.
        gap: tënde / tënd / jote
      - id: srx4ci3v
        sq: Si i{them} ke marrëdhëniet me familjen e{of} bashkëshortit?
        en: How are your (informal) relations with your husband's family?
        also:
          - Si (i ke marrëdhëniet|janë marrëdhëniet e tua|e ke marrëdhënien) me familjen e (bashkëshortit|burrit) (tënd)?
      - id: shtkepou
        sq: Ajo bashkëjeton me të dashurin prej dy vjetësh.
        en: She has been living with her boyfriend for two years.
        also:
          - (Ajo) (po) (bashkëjeton|jeton) (me të dashurin (e saj|e vet|) prej dy (vjetësh|vitesh)|prej dy (vjetësh|vitesh) me të dashurin (e saj|e vet|)).
          - (Ajo) ka dy (vjet|vite) që (bashkëjeton|jeton) me të dashurin (e saj|e vet|).
      - id: sydxj4ft
        sq: Lidhjet e forta kanë nevojë për besim dhe mbështetje.
        en: Strong relationships need trust and support.
        also:
          - (Lidhjet|Marrëdhëniet) e forta (kanë nevojë për|kërkojnë|duan) besim (dhe|e) (mbështetje|përkrahje).
story:
  title: Not speaking
  scene: After a row over the seating plan, Ema is in the kitchen and Arben is on the balcony. Era goes to and fro.
  lines:
    - who: ema
      sq: Era{name}, unë me atë nuk flas. A i{him} çon dot një mesazh?
      en: Era, I'm not speaking to him. Can you take him a message?
    - who: era
      sq: Njëqind lekë mesazhi. Gabimet i{them} rregulloj vetë.
      en: A hundred lekë a message. I fix the mistakes myself.
    - who: ema
      sq: Thuaji se është egoist dhe mendon vetëm për veten!
      en: Tell him he's selfish and thinks only of himself!
    - who: era
      sq: Ema thotë se mendon shumë për ty.
      en: Ema says she thinks about you a lot.
    - who: arben
      sq: Ashtu? Thuaji se më{me} acaron me ato listat e saj!
      en: Does she? Tell her she irritates me with those lists of hers!
    - who: era
      sq: Ai thotë se pa{pa} listat e tua do të ishte i humbur.
      en: He says that without your lists he would be lost.
    - who: ema
      sq: Vërtet? Epo, prapë është frikacak. Pse nuk vjen vetë?
      en: Really? Well, he's still a coward. Why doesn't he come himself?
    - who: era
      sq: Ema thotë se kuzhina është bosh pa{pa} buzëqeshjen tënde.
      en: Ema says the kitchen is empty without your smile.
    - who: arben
      sq: Sa bukur! Thuaji se këtu bën ftohtë dhe dua xhaketën.
      en: How lovely! Tell her it's cold out here and I want my jacket.
    - who: era
      sq: Ai thotë se po{ing} ngrin nga vetmia dhe do{dua} një përqafim.
      en: He says he's freezing with loneliness and wants a hug.
    - who: ema
      sq: Arben, hyr brenda! Nuk e{it} dija që ishe kaq i ndjeshëm.
      en: Arben, come inside! I didn't know you were so sensitive.
    - who: arben
      sq: As unë. Të{you} adhuroj. Le të mos grindemi më{more} me njëri-tjetrin.
      en: Nor did I. I adore you. Let's not quarrel with each other any more.
    - who: ema
      sq: Ato që the për listat e mia më{me} prekën sinqerisht.
      en: What you said about my lists honestly touched me.
    - who: arben
      sq: Të{you} prekën? Era{name}, çfarë i{him} the saktësisht?
      en: It touched you? Era, what exactly did you tell her?
    - who: era
      sq: I{them} rregullova gabimet. Katër mesazhe, katërqind lekë.
      en: I fixed the mistakes. Four messages, four hundred lekë.
    - who: era
      sq: Kurse heshtja ime kushton një mijë. Për secilin.
      en: My silence, on the other hand, costs a thousand. Each.
names: [ Shkódra ]
glosses:
  - { id: wshld4vu, sq: du, en: I want; I love (Kosovo), pos: verb }
  - { id: wv0411ov, sq: njáni-tjétrin, en: each other (Kosovo), pos: pronoun }
forms:
  vetja: { véten: oneself (object), vétes: to oneself; of oneself }
  njëri-tjetri: { një́ri-tjétrin: each other (object), një́ri-tjétrit: to each other, një́ra-tjétrën: each other (of women) }
  kujdesem: { kujdésu: take care! }
  adhuroj: { adhurójnë: they adore }
  kuptoj: { kuptójnë: they understand }
  mendoj: { mendó: think!, mendójë: (that he/she) think }
  karakter: { karaktérin: the character (object) }
  grindem: { gríndemi: we bicker; we quarrel }
  mbaj: { mbájmë: we hold; we keep }
  laj: { lánte: he/she was washing; (would) wash }
  acaroj: { acarójë: (that it) irritate, acarón: you irritate; he/she/it irritates }
  i ashpër: { të áshpra: harsh (feminine plural) }
  bëhem: { bë́hesh: you become, u bëj: become; be (in a command after mos) }
  sherr: { shérrit: (of) the row }
  largoj: { largó: push away! }
  ndarje: { ndárjes: (of) the break-up }
  flas: { fólën: they spoke }
  tradhtoj: { tradhtója: I betrayed; (I would) betray, tradhtóje: you betrayed; (you would) betray }
  njeri: { njeríun: the person (object) }
  ndahem: { ndáhet: he/she breaks up; it is divided }
  i dashur: { e dáshura: the girlfriend, të dáshurën: the girlfriend (object), të dáshurin: the boyfriend (object) }
  lëndoj: { lëndója: I was hurting; (I would) hurt, lëndón: you hurt; he/she/it hurts }
  qetësoj: { qetësón: you calm; he/she/it calms }
  pajtohem: { u pajtúam: we made up }
  puth: { púthëm: we kissed }
  buzëqeshje: { buzëqéshjen: the smile (object) }
  ulem: { u úlëm: we sat down }
  bashkëjetoj: { bashkëjetúam: we lived together, bashkëjetón: you live with; he/she lives with (a partner) }
  bashkëshort: { bashkëshórtin: the husband (object), bashkëshórtit: of the husband; to the husband }
  gjysh: { gjýshërit: the grandparents }
  qëndroj: { qëndrúan: they stayed }
  besnik: { besníkë: faithful (plural) }
  mbështetje: { mbështétjen: the support (object) }
  marrëdhënie: { marrëdhë́niet: the relations }
  çoj: { çon: you take; he/she takes }
  gabim: { gabímet: the mistakes }
  listë: { lístat: the lists }
  ngrij: { ngrin: you freeze; he/she/it freezes }
  prek: { prékën: they touched }
  secili: { secílin: each one (object) }
  takoj: { takósh: (that you) meet }
  partner: { partnérin: the partner (object) }
  buzëqesh: { buzëqéshnin: they were smiling }
  sillem: { síllu: behave! }
  lë: { lë́rmë: leave me; let me (command) }
  premtoj: { premtóve: you promised }
  jap: { jépi: give him; give her (command) }
  kërkoj: { kërkóji: ask him or her for (command) }
  shqetësohem: { shqetësóhesh: you worry }
  lidhje: { lídhjet: the relationships; the connections }
  do të: { do ta: will … it; would … it (do të + e) }
  përkëdhel: { përkëdhél: you pamper; he/she pampers }
  ndiej: { ndíen: you feel; he/she feels }
  quaj: { qúaj: I consider }
  te: { te: to; at (a person or spot); in (of belief or trust) }
  i fortë: { i fórtë: strong; tough }
  nga: { nga: from; by; towards; where from; out of; of (a cause) }
  inat: { inát: anger; spite; grudge }
  iki: { íkën: you leave; he/she leaves; they left; it goes away }
  buzë: { búzë: lip; edge; at the edge of }
  pse: { pse: why; reason to (after nuk kam) }
  martohem: { martóheshim: we were getting married; we got married (after para se të) }
  dot: { dot: (can't) manage to; can (in a question) }
  ashtu: { ashtú: "like that; so; is that so?" }
  bëj: { bën: you do; he/she/it does (also makes); it is (of weather) }
