id: u60d5m3m
title: Body and mind
titleSq: Trupi dhe mendja
pic: person-in-lotus-position
reasons: []
lessons:
  - id: l4k4gb22
    title: Under stress
    words:
      - { id: w1qv48xm, sq: edhé pse, en: even though, pos: conjunction, also: [ megjithëse, ndonëse ] }
      - { id: wtujwsn4, sq: stres, en: stress, pos: noun, gender: m, def: strési }
      - { id: wlv6ndc0, sq: ankth, en: anxiety, pos: noun, gender: m, def: ánkthi, pl: ánkthe, pic: anxious-face-with-sweat }
      - { id: w44fifwj, sq: lódhje, en: tiredness, pos: noun, gender: f, def: lódhja, pic: yawning-face }
      - { id: wlrfca4h, sq: pagjumësí, en: insomnia, pos: noun, gender: f, def: pagjumësía }
      - { id: wdtj2z46, sq: normalísht, en: normally, pos: adverb }
    sentences:
      - id: s9y7erd9
        sq: Edhe pse fjeta tetë orë, ndiej ende lodhje.
        en: Even though I slept for eight hours, I still feel tired.
        also:
          - (Edhe pse|Megjithëse|Ndonëse) (fjeta|kam fjetur) (për) tetë orë, (ndiej ende|ndiej akoma|ende ndiej|akoma ndiej|prapë ndiej|përsëri ndiej) lodhje.
          - (Edhe pse|Megjithëse|Ndonëse) (fjeta|kam fjetur) (për) tetë orë, (ndihem ende|ndihem akoma|ende ndihem|akoma ndihem|prapë ndihem|përsëri ndihem) (i|e) lodhur.
        gap: fjeta / fjetur / fjeti
      - id: sf771bpk
        sq: Normalisht jam i qetë, por këto ditë kam shumë stres.
        en: Normally I'm calm, but these days I have a lot of stress.
        also:
          - (Normalisht|Zakonisht) (unë) jam (i|e) qetë, (por|po) (këto ditë kam shumë stres|kam shumë stres këto ditë).
      - id: s2dnx4dl
        sq: Para{before} çdo fluturimi kam ankth, edhe pse udhëtoj shpesh.
        en: I have anxiety before every flight, even though I travel often.
        also:
          - ((Para|Përpara) çdo fluturimi (kam ankth|më zë ankthi)|(Unë) kam ankth (para|përpara) çdo fluturimi), (edhe pse|megjithëse|ndonëse) udhëtoj shpesh.
          - (Edhe pse|Megjithëse|Ndonëse) udhëtoj shpesh, kam ankth (para|përpara) çdo fluturimi.
      - id: seyb5phk
        sq: Goni vuan nga pagjumësia dhe nuk e{it} kupton pse.
        en: Goni suffers from insomnia and doesn't understand why.
        also:
          - Goni (vuan nga pagjumësia|ka pagjumësi) (dhe|e) nuk (e) kupton (se) (pse|përse).
        gap: pagjumësia / pagjumësinë / pagjumësisë
      - id: ste649f9
        sq: Lodhja ikën me gjumë, kurse stresi jo.
        en: Tiredness goes away with sleep, whereas stress doesn't.
        also:
          - Lodhja (ikën|kalon|largohet) me gjumë, (kurse|ndërsa) stresi (jo|nuk ikën|nuk kalon).
      - id: sj7v2gai
        sq: Ajo buzëqeshte, edhe pse e{it} priste përgjigjen me ankth.
        en: She was smiling, even though she was waiting anxiously for the answer.
        also:
          - (Ajo) (po) buzëqeshte, (edhe pse|megjithëse|ndonëse) (po) (e) priste (përgjigjen me ankth|me ankth përgjigjen).
          - (Edhe pse|Megjithëse|Ndonëse) (po) (e) priste (përgjigjen me ankth|me ankth përgjigjen), (ajo) (po) buzëqeshte.
        gap: priste / presë / pritur
      - id: sw2ig9cs
        sq: Kur ke ankth, duhet të{to} përpiqesh të{to} qetësohesh.
        en: When you (informal) feel anxious, you must try to calm down.
        also:
          - Kur (ke ankth|ndien ankth|je në ankth|ndihesh në ankth|të zë ankthi), (ti) duhet të (përpiqesh|mundohesh) (që) të qetësohesh.
      - id: sq4onhmw
        sq: Ai nuk e{it} pranon se ka stres, edhe pse nuk fle.
        en: He doesn't admit that he is under stress, even though he doesn't sleep.
        also:
          - (Ai) nuk (e) pranon (se|që) (ka stres|është i stresuar|është nën stres|është në stres), (edhe pse|megjithëse|ndonëse) nuk fle.
          - (Edhe pse|Megjithëse|Ndonëse) nuk fle, (ai) nuk (e) pranon (se|që) (ka stres|është i stresuar).
  - id: lzanz6gr
    title: Keeping fit
    words:
      - { id: whs6u4h7, sq: megjithësé, en: although, pos: conjunction, also: [ edhe pse, ndonëse ] }
      - { id: w5l0tb4d, sq: paléstër, en: gym, pos: noun, gender: f, def: paléstra, pl: paléstra, pic: person-lifting-weights }
      - { id: wdvfv5mp, sq: múskul, en: muscle, pos: noun, gender: m, def: múskuli, pl: múskuj, pic: flexed-biceps }
      - { id: wrknhz1a, sq: stërvítje, en: workout; training, pos: noun, gender: f, def: stërvítja, pl: stërvítje }
      - { id: w9oepwek, sq: i rrégullt, en: regular; tidy, pos: adjective, fem: e rrégullt }
      - { id: wto7jew6, sq: fizík, en: physical, pos: adjective, fem: fizíke }
    sentences:
      - id: scwkfn6w
        sq: Megjithëse e{it} paguaj palestrën çdo muaj, nuk shkoj kurrë.
        en: Although I pay for the gym every month, I never go.
        also:
          - (Megjithëse|Edhe pse|Ndonëse) (e paguaj|paguaj|paguaj për) palestrën çdo muaj, nuk shkoj (kurrë|asnjëherë).
          - (Unë) nuk shkoj (kurrë|asnjëherë), (megjithëse|edhe pse|ndonëse) (e) paguaj palestrën çdo muaj.
        gap: Megjithëse / Megjithatë / Prandaj
      - id: s1p5uiee
        sq: Pas stërvitjes më{me} dhembin të gjithë muskujt.
        en: After the workout all my muscles ache.
        also:
          - (Pas|Mbas) stërvitjes më dhembin (të gjithë|gjithë|tërë) muskujt.
          - Më dhembin (të gjithë|gjithë|tërë) muskujt (pas|mbas) stërvitjes.
        gap: dhembin / dhemb / dhembur
      - id: sebgfuo6
        sq: Trupi ka nevojë për gjumë të rregullt.
        en: The body needs regular sleep.
        also:
          - (Trupit i duhet gjumë i|Trupi (do|kërkon) gjumë të) rregullt.
      - id: ssvk3218
        sq: Gjyshi bën punë fizike, megjithëse i{them} ka kaluar të tetëdhjetat.
        en: Grandad does physical work, although he is past eighty.
        also:
          - Gjyshi bën punë fizike, (megjithëse|edhe pse|ndonëse) ((i) ka kaluar të tetëdhjetat|është mbi tetëdhjetë (vjeç)).
          - (Megjithëse|Edhe pse|Ndonëse) ((i) ka kaluar të tetëdhjetat|është mbi tetëdhjetë (vjeç)), gjyshi bën punë fizike.
      - id: spbabyst
        sq: Nuk të{you} duhet palestra për të bërë{bëj} ushtrime fizike.
        en: You (informal) don't need the gym to do physical exercises.
        also:
          - ((Ty) nuk të duhet (palestra|palestër)|(Ti) nuk ke nevojë për (palestrën|palestër)) (për të bërë|që të bësh) ushtrime fizike.
      - id: ss78biz0
        sq: Me stërvitje të rregullt do të ndihesh shumë më{more} mirë.
        en: With regular training you (informal) will feel much better.
        also:
          - Me stërvitje (të rregullt|të rregullta) (ti) do (të) ndihesh shumë më mirë.
          - (Ti) do (të) ndihesh shumë më mirë me stërvitje të rregullt.
        gap: ndihesh / ndihet / ndihem
      - id: sxd8du4x
        sq: E{it} humbëm ndeshjen, megjithëse kishim bërë{bëj} shumë stërvitje.
        en: We lost the match, although we had done a lot of training.
        also:
          - ((Ne) (e) humbëm ndeshjen|Ndeshjen e humbëm), (megjithëse|edhe pse|ndonëse) (kishim bërë shumë stërvitje|ishim stërvitur shumë).
          - (Megjithëse|Edhe pse|Ndonëse) (kishim bërë shumë stërvitje|ishim stërvitur shumë), (e) humbëm ndeshjen.
      - id: sws7lubp
        sq: Nëse nuk shkon në palestër, duhet së paku të{to} ecësh.
        en: If you (informal) don't go to the gym, you must at least walk.
        also:
          - (Nëse nuk shkon|Po nuk shkove|Po të mos shkosh|Në qoftë se nuk shkon) në palestër, (duhet (së paku|të paktën)|(së paku|të paktën) duhet) të ecësh.
  - id: l4btv18l
    title: Eating well
    words:
      - { id: w4sllitw, sq: sadó, en: however much, pos: conjunction }
      - { id: wpnm4g6m, sq: diétë, en: diet, pos: noun, gender: f, def: diéta, pl: diéta }
      - { id: wpasvwmy, sq: vitamínë, en: vitamin, pos: noun, gender: f, def: vitamína, pl: vitamína }
      - { id: wn0s0fzl, sq: alkoól, en: alcohol, pos: noun, gender: m, def: alkoóli, pic: tumbler-glass }
      - { id: wqgvnd3k, sq: efékt, en: effect, pos: noun, gender: m, def: efékti, pl: efékte }
      - { id: wx22gnko, sq: teprój, en: I overdo, pos: verb, past: tepróva, part: teprúar, note: "Usually with e: mos e tepro, don't overdo it." }
    sentences:
      - id: smo28zbn
        sq: Sado që{që} të{to} hash, Drita{name} do të thotë{them} se hëngre pak.
        en: However much you (informal) eat, Drita will say you ate little.
        also:
          - Sado (shumë) (që) të hash (ti), Drita do (të) thotë (se|që) (hëngre|ke ngrënë) pak.
        gap: hash / hëngre / ngrënë
      - id: stsws7kb
        sq: Dietën e{it} filloj të hënën, si çdo javë.
        en: I'm starting the diet on Monday, like every week.
        also:
          - (Unë) ((e) filloj|(e) nis|do (ta|të) filloj|po e filloj) dietën të hënën, si çdo javë.
          - Të hënën ((e) filloj|(e) nis|do (ta|të) filloj) dietën, si çdo javë.
          - Dietën (e nis|po e (filloj|nis)|do ta (filloj|nis)) të hënën, si çdo javë.
      - id: s8m8izms
        sq: Këto vitamina nuk më{me} bënë asnjë efekt.
        en: These vitamins had no effect on me.
        also:
          - Këto vitamina nuk më (bënë|kanë bërë) (asnjë|fare|) efekt.
          - Këto vitamina nuk (patën|kishin) (asnjë) efekt (tek|te) unë.
      - id: sc31tgux
        sq: Mos e{it} tepro me alkoolin, sado që{që} të{to} këmbëngulë gjyshi.
        en: Don't overdo it with the alcohol, however much Grandad insists. (informal)
        also:
          - Mos e tepro me (alkoolin|alkool|pijen), sado (shumë) (që) (të këmbëngulë gjyshi|gjyshi të këmbëngulë).
          - Sado (që) të këmbëngulë gjyshi, mos e tepro me (alkoolin|alkool|pijen).
          - Mos e tepro me (alkoolin|alkool|pijen), sado (që) të (insistojë|ngulë këmbë) gjyshi.
      - id: saari2vv
        sq: Sado e mirë të{to} jetë{jam} dieta, duhet edhe të{to} lëvizësh.
        en: However good the diet is, you (informal) also have to move.
        also:
          - Sado e mirë (që) të jetë dieta, (ti) duhet (edhe të lëvizësh|të lëvizësh gjithashtu|gjithashtu të lëvizësh).
        gap: jetë / është / qenë
      - id: smk5rixm
        sq: Sado pak alkool të{to} kesh pirë, mos e{it} merr makinën.
        en: However little alcohol you (informal) have drunk, don't take the car.
        also:
          - Sado pak alkool (që) të kesh pirë, mos ((e) merr makinën|(e) ngit makinën|i jep makinës).
        gap: Sado / Sepse / Sapo
      - id: srqg74sg
        sq: Ky lloj peshku ka shumë vitamina.
        en: This kind of fish has a lot of vitamins.
        also:
          - Ky (lloj|tip) peshku (ka|përmban) (shumë|plot|mjaft) vitamina.
      - id: shv98nfx
        sq: Babi mundohet të{to} mbajë dietë, por në darkë e{it} harron.
        en: Dad tries to keep to a diet, but at dinner he forgets it.
        also:
          - (Babi|Babai) (mundohet|përpiqet) (që) të (mbajë|ndjekë) (një) dietë, (por|po) (në darkë e harron|e harron në darkë).
  - id: lfh39jmx
    title: Breathe in
    words:
      - { id: w3ktu4lx, sq: lëvízje, en: movement, pos: noun, gender: f, def: lëvízja, pl: lëvízje }
      - { id: wor8mos6, sq: stomák, en: stomach, pos: noun, gender: m, def: stomáku }
      - { id: wvsb4kq8, sq: mushkërí, en: lung, pos: noun, gender: f, def: mushkëría, pl: mushkërí, pic: lungs }
      - { id: woddpuce, sq: bállë, en: forehead, pos: noun, gender: m, def: bálli }
      - { id: wul29w6m, sq: sup, en: shoulder, pos: noun, gender: m, def: súpi, pl: súpe, also: [ shpatull ] }
      - { id: wymf2oqm, sq: marr frýmë, en: I breathe, pos: phrase, pic: face-exhaling }
    sentences:
      - id: shzn8nzn
        sq: Merrni frymë thellë dhe mbushini mushkëritë me ajër.
        en: Breathe deeply and fill your lungs with air. (polite)
        also:
          - Merrni frymë thellë (dhe|e) (mbushini|mbushni|i mbushni) mushkëritë (tuaja) me ajër.
      - id: s1yeh23z
        sq: Edhe pse nuk hëngra shumë, më{me} dhemb stomaku.
        en: Even though I didn't eat much, my stomach hurts.
        also:
          - (Edhe pse|Megjithëse|Ndonëse) nuk (hëngra|kam ngrënë) shumë, më dhemb (stomaku|barku).
          - Më dhemb (stomaku|barku), (edhe pse|megjithëse|ndonëse) nuk (hëngra|kam ngrënë) shumë.
        gap: stomaku / stomakun / stomakut
      - id: shdq6z3f
        sq: Nëna më{me} vuri dorën në ballë dhe u shqetësua.
        en: Mother put her hand on my forehead and got worried.
        also:
          - (Nëna|Mami|Mamaja) (më|ma) vuri dorën (në|mbi) ballë (dhe|e) (u shqetësua|u bë merak).
          - (Nëna|Mami|Mamaja) ((më|ma) vuri dorën (në|mbi) ballë|(e) vuri dorën (në|mbi) ballin tim) (dhe|e) (u shqetësua|u bë merak|u merakos).
      - id: svths78o
        sq: Ulini supet dhe mos bëni lëvizje të shpejta.
        en: Lower your shoulders and don't make quick movements. (polite)
        also:
          - (Ulini|Ulni|I ulni) (supet|shpatullat) (dhe|e) mos bëni lëvizje të shpejta.
      - id: s48g2tq3
        sq: Sado e vogël të{to} jetë{jam} lëvizja, supi më{me} dhemb.
        en: However small the movement is, my shoulder hurts.
        also:
          - Sado e vogël (që) të jetë lëvizja, (supi më dhemb|më dhemb supi|më dhemb shpatulla).
          - (Supi më dhemb|Më dhemb supi|Më dhemb shpatulla), sado e vogël (që) të jetë lëvizja.
        gap: Sado / Sepse / Sesa
      - id: s9ue71jw
        sq: Mezi marr frymë, megjithëse mushkëritë i{them} kam në rregull.
        en: I can hardly breathe, although my lungs are fine.
        also:
          - (Unë) mezi (po) marr frymë, (megjithëse|edhe pse|ndonëse) (mushkëritë i kam|i kam mushkëritë|mushkëritë e mia janë) (në rregull|mirë).
        gap: megjithëse / megjithatë / prandaj
      - id: soabr1it
        sq: Ajri i{of} malit u{them} bën mirë mushkërive.
        en: Mountain air is good for the lungs.
        also:
          - Ajri (i malit|malor|i maleve) (u bën mirë mushkërive|(është i mirë|bën mirë) për mushkëritë).
      - id: snbrjv8l
        sq: Hiqni xhaketën dhe mbani supet drejt.
        en: Take off your jacket and keep your shoulders straight. (polite)
        also:
          - (Hiqni|Hiqeni) xhaketën (tuaj) (dhe|e) (mbani|mbajini) ((supet|shpatullat) drejt|drejt (supet|shpatullat)).
  - id: lcaoybv7
    title: Peace of mind
    words:
      - { id: w6jh5aow, sq: ndónëse, en: though, pos: conjunction, also: [ megjithëse, edhe pse ] }
      - { id: wpyz10yx, sq: psikológ, en: psychologist, pos: noun, gender: m, def: psikológu, pl: psikológë }
      - { id: w13fgdvn, sq: mendór, en: mental, pos: adjective, fem: mendóre }
      - { id: wjc9e9di, sq: emoción, en: emotion, pos: noun, gender: m, def: emocióni, pl: emocióne }
      - { id: wzxx3im9, sq: kujtésë, en: memory (the ability), pos: noun, gender: f, def: kujtésa }
      - { id: wtpjdw0j, sq: ndikój, en: I affect; I influence, pos: verb, past: ndikóva, part: ndikúar }
    sentences:
      - id: sfw7wclt
        sq: Shëndeti mendor është po aq i rëndësishëm sa ai fizik.
        en: Mental health is just as important as physical health.
        also:
          - Shëndeti mendor është (po) aq i rëndësishëm sa (edhe) (ai|shëndeti) fizik.
        gap: mendor / mendore / mendje
      - id: sv2tdicu
        sq: Ndonëse në fillim kisha{kam} frikë, psikologu më{me} ndihmoi shumë.
        en: Though I was afraid at first, the psychologist helped me a lot.
        also:
          - (Ndonëse|Megjithëse|Edhe pse) ((në fillim|fillimisht) kisha frikë|kisha frikë në fillim), (psikologu|psikologia) më (ndihmoi|ka ndihmuar) shumë.
        gap: Ndonëse / Nëse / Derisa
      - id: s5jdnzqm
        sq: Ai nuk i{them} tregon emocionet, ndonëse është shumë i ndjeshëm.
        en: He doesn't show his emotions, though he is very sensitive.
        also:
          - (Ai) nuk (i) (tregon|shpreh|shfaq) emocionet (e tij|e veta|), (ndonëse|megjithëse|edhe pse) është shumë i ndjeshëm.
          - (Ndonëse|Megjithëse|Edhe pse) është shumë i ndjeshëm, (ai) nuk (i) (tregon|shpreh|shfaq) emocionet.
      - id: s6hcyt0l
        sq: Mungesa e{of} gjumit ndikon keq te kujtesa.
        en: Lack of sleep affects the memory badly.
        also:
          - (Mungesa e gjumit|Pagjumësia) ndikon (keq|negativisht) (te kujtesa|tek kujtesa|në kujtesë).
        gap: ndikon / ndikojnë / ndikoj
      - id: siw4xwtb
        sq: Gjyshja ka kujtesë të mirë, ndonëse i{them} ngatërron emrat tanë.
        en: Grandma has a good memory, though she mixes up our names.
        also:
          - Gjyshja ka (një) kujtesë të mirë, (ndonëse|megjithëse|edhe pse) ((i) ngatërron emrat tanë|na (i) ngatërron emrat).
      - id: s2uunq9t
        sq: Nuk është turp të{to} shkosh te psikologu.
        en: It's no shame to go to the psychologist.
        also:
          - Nuk është turp (që) të shkosh (te|tek) (psikologu|psikologia|një psikolog).
          - Të shkosh (te|tek) (psikologu|psikologia) nuk është turp.
      - id: skhi5nr9
        sq: Moti ndikon shumë në gjendjen time mendore.
        en: The weather affects my mental state a lot.
        also:
          - (Moti|Koha) ndikon (shumë|mjaft) (në gjendjen time|te gjendja ime) mendore.
      - id: syca6dtl
        sq: Ndonëse pyetja ishte e lehtë, nuk e{it} gjeja dot përgjigjen.
        en: Though the question was easy, I couldn't find the answer.
        also:
          - (Ndonëse|Megjithëse|Edhe pse) pyetja ishte e (lehtë|thjeshtë), nuk ((po) (e) gjeja dot|(e) gjeta dot|po e gjeja|(mund|munda) (ta|të) gjeja|munda (ta|të) gjej) përgjigjen.
  - id: lzh1gtjk
    title: Prevention and cure
    words:
      - { id: wix92enr, sq: pavarësísht, en: despite; regardless, pos: preposition }
      - { id: w21bixm0, sq: sëmúndje, en: illness, pos: noun, gender: f, def: sëmúndja, pl: sëmúndje, pic: face-with-thermometer }
      - { id: wi78c6d1, sq: parandalój, en: I prevent, pos: verb, past: parandalóva, part: parandalúar }
      - { id: w6z0y0t7, sq: virús, en: virus, pos: noun, gender: m, def: virúsi, pl: virúse, pic: microbe }
      - { id: wrj4in5h, sq: vaksínë, en: vaccine, pos: noun, gender: f, def: vaksína, pl: vaksína, pic: syringe }
      - { id: wsz1fhzw, sq: mjekësór, en: medical, pos: adjective, fem: mjekësóre, pic: stethoscope }
    sentences:
      - id: slt2mvsh
        sq: Pavarësisht sëmundjes, ajo nuk e{it} humbi humorin.
        en: Despite the illness, she didn't lose her sense of humour.
        also:
          - Pavarësisht (sëmundjes|nga sëmundja), (ajo) nuk (e) humbi humorin (e saj).
          - (Ajo) nuk (e) humbi humorin (e saj), pavarësisht (sëmundjes|nga sëmundja).
          - (Pavarësisht (sëmundjes|nga sëmundja)|Me gjithë sëmundjen), (ajo) nuk (e) humbi (humorin|sensin e humorit).
        gap: sëmundjes / sëmundja / sëmundjen
      - id: sv1ijdtd
        sq: Vaksinat parandalojnë shumë sëmundje të rrezikshme.
        en: Vaccines prevent many dangerous illnesses.
        also:
          - Vaksinat parandalojnë (mjaft|plot) sëmundje të rrezikshme.
        gap: parandalojnë / parandalon / parandalohen
      - id: sghszv1e
        sq: Është vetëm një virus, do të të{you} kalojë vetë.
        en: It's only a virus, you (informal) will get over it without help.
        also:
          - Është (vetëm|thjesht|veç) (një) virus, (do të të kalojë|do të kalojë|të kalon) (vetë|pa ndihmë).
          - Është (vetëm|thjesht|veç) (një) virus, do ta kalosh (vetë|pa ndihmë).
      - id: s6bejndr
        sq: Bëni një kontroll mjekësor çdo vit, pavarësisht nga mosha.
        en: Have a medical check-up every year, regardless of age. (polite)
        also:
          - Bëni (një) (kontroll mjekësor|vizitë mjekësore) çdo vit, pavarësisht (nga mosha|moshës).
          - Pavarësisht (nga mosha|moshës), bëni (një) (kontroll mjekësor|vizitë mjekësore) çdo vit.
          - Bëni çdo vit (një) (kontroll mjekësor|vizitë mjekësore), pavarësisht (nga mosha|moshës).
        gap: mjekësor / mjekësore / mjek
      - id: sg59aso0
        sq: E{it} bëra vaksinën, edhe pse kam frikë nga gjilpërat.
        en: I had the vaccine, even though I'm afraid of needles.
        also:
          - (Unë) ((e) (bëra|mora) vaksinën|u vaksinova), (edhe pse|megjithëse|ndonëse) kam frikë nga gjilpërat.
          - (Edhe pse|Megjithëse|Ndonëse) kam frikë nga gjilpërat, (e) (bëra|mora) vaksinën.
          - (Unë) (e) bëra vaksinën, (edhe pse|megjithëse|ndonëse) i kam frikë gjilpërat.
      - id: sb1lbisi
        sq: Virusi përhapet shpejt, sado të kujdesshëm të{to} jemi.
        en: The virus spreads quickly, however careful we are.
        also:
          - Virusi përhapet (shpejt|me shpejtësi), sado (të kujdesshëm|të kujdesshme) (që) të jemi.
          - Sado (të kujdesshëm|të kujdesshme) (që) të jemi, virusi përhapet shpejt.
          - Virusi përhapet (shpejt|me shpejtësi), sado kujdes (që) të (bëjmë|kemi|tregojmë).
      - id: sw0t2fz8
        sq: Me këtë virus duhet të{to} rrish një javë në shtëpi.
        en: With this virus you (informal) have to stay at home for a week.
        also:
          - Me këtë virus (ti) duhet të (rrish|qëndrosh) ((për) një javë në shtëpi|në shtëpi (për) një javë).
      - id: stosj5gs
        sq: Vaksina është mënyra më{more} e mirë për të parandaluar gripin.
        en: The vaccine is the best way to prevent flu.
        also:
          - Vaksina është mënyra më e mirë (për (të|ta) parandaluar gripin|për parandalimin e gripit).
          - Mënyra më e mirë për (të|ta) parandaluar gripin është vaksina.
story:
  title: Doctor's orders
  scene: Drita has not slept for a week. Vlora examines her in the sitting room, next door to the kitchen.
  lines:
    - who: vlora
      sq: Merrni frymë thellë. Mushkëritë janë mirë. Si flini natën?
      en: Breathe deeply. The lungs are fine. How do you sleep at night?
    - who: drita
      sq: Nuk fle fare, edhe pse jam e lodhur. Numëroj të ftuarit, dhe çdo herë dalin më{more} shumë.
      en: I don't sleep at all, even though I'm tired. I count the guests, and each time there are more.
    - who: vlora
      sq: Pagjumësi nga stresi. Tri ditë pushim, pa{pa} hyrë në kuzhinë.
      en: Insomnia from stress. Three days' rest, without going into the kitchen.
    - who: drita
      sq: Tri ditë? Po{but} këta çfarë do të hanë?
      en: Three days? And what will this lot eat?
    - who: arben
      sq: Gatuaj unë, mami. Sado e vështirë të{to} jetë{jam}, unë kam ndërtuar pallate.
      en: I'll cook, Mum. However hard it is, I've built blocks of flats.
    - who: vlora
      sq: Shumë mirë. Ju mbyllni sytë dhe ulini supet. Mendoni për detin.
      en: Very good. You close your eyes and lower your shoulders. Think of the sea.
    - who: arben
      sq: Mami, cila nga këto të bardhat është mielli?
      en: Mum, which of these white things is the flour?
    - who: drita
      sq: Jam e qetë. Po{ing} mendoj për detin.
      en: I am calm. I am thinking of the sea.
    - who: arben
      sq: E{it} gjeta! Megjithëse ka erë si rroba të lara.
      en: Found it! Although it smells like clean laundry.
    - who: vlora
      sq: Çudi. Ndonëse po{ing} pushoni, tensioni ju shkoi njëqind e{and} pesëdhjetë.
      en: Odd. Though you're resting, your blood pressure has gone up to a hundred and fifty.
    - who: arben
      sq: Mos u ngri, mami! Tigani yt i ri pastrohet shumë mirë me thikë.
      en: Don't get up, Mum! Your new frying pan cleans up very well with a knife.
    - who: vlora
      sq: Njëqind e{and} tetëdhjetë! Arben, dil nga kuzhina! Është urdhër mjekësor!
      en: A hundred and eighty! Arben, get out of the kitchen! That's a medical order!
    - who: drita
      sq: Doktoreshë, më{me} thuaj të vërtetën. A ka ilaç për sëmundjen time?
      en: Doctor, tell me the truth. Is there a cure for my illness?
    - who: vlora
      sq: "Ja receta e re: një byrek, dy herë në ditë."
      en: "Here's the new prescription: one byrek, twice a day."
    - who: drita
      sq: Ta ha?
      en: To eat?
    - who: vlora
      sq: Jo, ta bëni. E{it} ha unë, që të kontrolloj efektin.
      en: No, to make. I'll eat it, to monitor the effect.
glosses:
  - { id: wi8c4p4w, sq: po aq, en: just as, pos: phrase }
  - { id: w91idhb0, sq: vrap, en: run; running, pos: noun, gender: m, def: vrápi }
  - { id: wfi58udv, sq: lukth, en: stomach (Kosovo), pos: noun, gender: m, def: lúkthi }
  - { id: wlrraxoa, sq: fítnes, en: gym (Kosovo), pos: noun, gender: m, def: fítnesi }
  - { id: wj7bionw, sq: théllë, en: deeply, pos: adverb }
  - { id: wlq9pdxb, sq: së páku, en: at least, pos: phrase }
forms:
  lodhje: { lódhjes: (of) the tiredness }
  vuaj: { vúan: you suffer; he/she suffers }
  buzëqesh: { buzëqéshte: he/she was smiling }
  palestër: { paléstrën: the gym (object) }
  stërvitje: { stërvítjes: (of) the workout }
  muskul: { múskujt: the muscles }
  tetëdhjetë: { të tetëdhjétat: the age of eighty }
  dietë: { diétën: the diet (object) }
  teproj: { tepró: overdo! (mos e tepro is "don't overdo it") }
  alkool: { alkoólin: the alcohol (object) }
  këmbëngul: { këmbëngúlë: (that he/she) insist }
  lëviz: { lëvízësh: (that you) move }
  mbush: { mbúshini: fill them! (polite or plural) }
  mushkëri: { mushkërítë: the lungs, mushkëríve: to the lungs; of the lungs }
  shqetësohem: { u shqetësúa: he/she got worried }
  ul: { úlini: lower them! (polite or plural) }
  sup: { súpet: the shoulders }
  emocion: { emociónet: the emotions }
  ndikoj: { ndikón: you affect; he/she/it affects }
  ngatërroj: { ngatërrón: you mix up; he/she mixes up }
  sëmundje: { sëmúndjes: (of) the illness, sëmúndjen: the illness (object) }
  humb: { húmbi: he/she lost }
  humor: { humórin: the humour (object) }
  vaksinë: { vaksínat: the vaccines, vaksínën: the vaccine (object) }
  parandaloj: { parandalójnë: they prevent }
  gjilpërë: { gjilpë́rat: the needles }
  përhap: { përhápet: it spreads }
  i ftuar: { të ftúarit: the guests }
  i bardhë: { të bárdhat: the white ones }
  laj: { të lára: washed (feminine plural) }
  pushoj: { pushóni: you rest (polite or plural) }
  ngrihem: { u ngri: get up (in a command after mos) }
  pastroj: { pastróhet: it is cleaned }
  efekt: { eféktin: the effect (object) }
  marr frymë: { mérrni frýmë: breathe! (polite or plural) }
  përpiqem: { përpíqesh: you try }
  qetësohem: { qetësóhesh: you calm down }
  pranoj: { pranón: you accept; he/she accepts; he/she admits }
  ndeshje: { ndéshjen: the match (object) }
  eci: { écësh: (that you) walk }
  mundohem: { mundóhet: he/she tries hard }
  heq: { híqni: take off!; you take off (polite or plural) }
  gjendje: { gjéndjen: the state; the condition (object) }
  gjej: { gjéja: I was finding; I could find }
  grip: { grípin: the flu (object) }
  fluturim: { fluturími: the flight; (of) a flight }
  peshk: { péshku: the fish; (of) fish }
  bëj: { bë́ni: you do; you make; do!; make! (polite or plural), bë́në: they did; they made; they had (an effect), bë́ra: I did; I made; I had (a vaccine) }
  shëndet: { shëndéti: health (definite) }
  dal: { dálin: they go out; they turn out to be }
  drejt: { drejt: straight }
  iki: { íkën: you leave; he/she leaves; they left; it goes away }
  nga: { nga: from; by; towards; where from; of (after frikë or pavarësisht) }
  pushim: { pushím: break; day off; rest }
  mendoj: { mendóni: you think; think! (polite or plural) }
  shkoj: { shkói: he/she went; it went }
  në: { në: in; to; at; on; per }
  ilaç: { iláç: medicine; cure }
  te: { te: to; at (a person or spot); on (after ndikoj) }
