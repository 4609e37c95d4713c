id: uokx2b1b
title: Family history
titleSq: Historia e familjes
pic: scroll
reasons: [ roots, family ]
lessons:
  - id: lj3brxn6
    title: The old album
    words:
      - { id: w69v7oph, sq: albúm, en: album, pos: noun, gender: m, def: albúmi, pl: albúme }
      - { id: w4m79sfu, sq: stërgjýsh, en: great-grandfather, pos: noun, gender: m, def: stërgjýshi, pl: stërgjýshër }
      - { id: wwqrgco2, sq: stërgjýshe, en: great-grandmother, pos: noun, gender: f, def: stërgjýshja, pl: stërgjýshe }
      - { id: w3ke6oq8, sq: i ngjáshëm, en: similar, pos: adjective, fem: e ngjáshme }
      - { id: wp2rnxkf, sq: një́ri, en: one (of them), pos: pronoun, also: [ njëra ], note: The feminine is njëra. }
      - { id: wmmv1bou, sq: shfletój, en: I leaf through, pos: verb, past: shfletóva, part: shfletúar }
    sentences:
      - id: sm6w675g
        sq: Nuk e{it} kisha{kam} parë kurrë këtë album.
        en: I had never seen this album.
        also:
          - (Unë) nuk e kisha parë (kurrë|asnjëherë|ndonjëherë) këtë album.
          - Këtë album (unë) nuk e kisha parë (kurrë|asnjëherë|ndonjëherë).
          - (Unë) (kurrë|asnjëherë) nuk e kisha parë këtë album.
        gap: kisha / kishte / kishin
      - id: s1fpibu7
        sq: Njëri nga këta burra është stërgjyshi im.
        en: One of these men is my great-grandfather.
        also:
          - (Njëri|Një) (nga këta burra|prej këtyre burrave) është stërgjyshi im.
      - id: sp91v15m
        sq: Stërgjyshja e{it} kishte ruajtur këtë foto në një libër.
        en: Great-grandmother had kept this photo in a book.
        also:
          - Stërgjyshja e kishte (ruajtur|mbajtur) këtë (foto|fotografi) (në një libër|brenda një libri).
          - Këtë (foto|fotografi) stërgjyshja e kishte (ruajtur|mbajtur) në një libër.
        gap: ruajtur / ruante / ruajti
      - id: scb6d63n
        sq: Mbrëmë shfletuam albumin që kishte sjellë{sjell} gjyshi.
        en: Last night we leafed through the album that Grandad had brought.
        also:
          - Mbrëmë (ne) (e) shfletuam albumin që (e) kishte sjellë gjyshi.
          - (Ne) (e) shfletuam mbrëmë albumin që (e) kishte sjellë gjyshi.
          - (Mbrëmë (ne) (e) shfletuam|(Ne) (e) shfletuam mbrëmë) albumin që gjyshi (e) kishte sjellë.
        gap: kishte / kishim / kishe
      - id: snfmp3d7
        sq: Nuk e{it} kisha{kam} vënë re sa të ngjashëm jeni!
        en: I hadn't noticed how similar you are!
        also:
          - (Unë) nuk (e) kisha vënë re (se) sa (të ngjashëm|të ngjashme) (që) jeni!
          - (Unë) nuk (e) kisha vënë re (se) sa (shumë) ngjani!
      - id: se6jzrks
        sq: Kur u bë kjo foto, babai im nuk kishte lindur ende.
        en: When this photo was taken, my father hadn't been born yet.
        also:
          - Kur (u bë|është bërë) kjo (foto|fotografi), (babai im|im atë|babi im) (nuk kishte lindur (ende|akoma)|(ende|akoma) nuk kishte lindur).
          - (Babai im|Im atë) (nuk kishte lindur (ende|akoma)|(ende|akoma) nuk kishte lindur) kur (u bë|është bërë) kjo (foto|fotografi).
      - id: s8kc0930
        sq: Në këtë album janë kujtimet tona më{more} të bukura.
        en: Our most beautiful memories are in this album.
        also:
          - Kujtimet tona më të bukura (janë|ndodhen|gjenden) (në këtë|te ky) album.
          - (Në këtë|Te ky) album (janë|ndodhen|gjenden) kujtimet tona më të bukura.
      - id: sziq7bz5
        sq: "Njërin e{it} njohim: është stërgjyshi ynë."
        en: "We know one of them: he is our great-grandfather."
        also:
          - "(Njërin (prej tyre|nga ata|) e njohim|(Ne) (e) njohim (njërin|një) (prej tyre|nga ata)|(Ne) (e) njohim njërin): (ai) është stërgjyshi ynë."
  - id: lpqr12ft
    title: Where we come from
    words:
      - { id: w8mp1qv5, sq: origjínë, en: origin, pos: noun, gender: f, def: origjína, pl: origjína, also: [ prejardhje ] }
      - { id: wdajlodv, sq: paraárdhës, en: ancestor, pos: noun, gender: m, def: paraárdhësi, pl: paraárdhës }
      - { id: wbtf82li, sq: shpërngúlem, en: I move (to another place), pos: verb, past: u shpërngúla, part: shpërngúlur }
      - { id: ww5bnuae, sq: banój, en: I live (at an address); I reside, pos: verb, past: banóva, part: banúar }
      - { id: w96hzgel, sq: fillimísht, en: at first; initially, pos: adverb, also: [ në fillim ] }
      - { id: wr3enwo0, sq: i lárgët, en: distant, pos: adjective, fem: e lárgët }
    sentences:
      - id: s7725kpy
        sq: Familja jonë e{it} ka origjinën nga Prizreni.
        en: Our family has its origins in Prizren.
        also:
          - Familja jonë e ka (origjinën|prejardhjen) (nga Prizreni|në Prizren|prej Prizreni).
          - Familja jonë është me origjinë nga Prizreni.
      - id: svhjhb4e
        sq: Paraardhësit tanë kishin ardhur nga një fshat i largët.
        en: Our ancestors had come from a distant village.
        also:
          - (Paraardhësit|Të parët) tanë kishin ardhur (nga një fshat i largët|prej një fshati të largët).
        gap: kishin / kishte / kishim
      - id: s25f7cy5
        sq: Fillimisht banonin të gjithë në një dhomë.
        en: At first they all lived in one room.
        also:
          - (Fillimisht|Në fillim) (ata) (banonin|jetonin|banuan|jetuan) të gjithë në një dhomë.
          - (Fillimisht|Në fillim) të gjithë (banonin|jetonin|banuan|jetuan) në një dhomë.
      - id: su1ks1y0
        sq: Kur linda unë, prindërit ishin shpërngulur tashmë në Tiranë.
        en: When I was born, my parents had already moved to Tirana.
        also:
          - Kur linda (unë), prindërit (e mi) (ishin shpërngulur tashmë|tashmë ishin shpërngulur|ishin shpërngulur) në Tiranë.
          - Prindërit (e mi) (ishin shpërngulur tashmë|tashmë ishin shpërngulur) në Tiranë kur linda (unë).
          - Kur linda (unë), prindërit (e mi) (ishin (transferuar|zhvendosur) tashmë|tashmë ishin (transferuar|zhvendosur)) në Tiranë.
        gap: ishin / ishte / ishim
      - id: ss74ru7u
        sq: Leo gjeti shtëpinë ku kishte banuar gjyshja e tij.
        en: Leo found the house where his grandmother had lived.
        also:
          - Leo (e) gjeti shtëpinë ku kishte (banuar|jetuar) (gjyshja e tij|gjyshja|e gjyshja).
          - Leo (e) gjeti shtëpinë ku gjyshja e tij kishte (banuar|jetuar).
        gap: banuar / banonte / banoi
      - id: s2dcxy8r
        sq: Më{me} shkroi një kushëri i largët që nuk e{it} kisha{kam} takuar{takoj} kurrë.
        en: A distant cousin I had never met wrote to me.
        also:
          - Më shkroi një (kushëri i largët|kushërirë e largët) që nuk e kisha takuar (kurrë|asnjëherë).
          - Një (kushëri i largët|kushërirë e largët) që nuk e kisha takuar (kurrë|asnjëherë) më shkroi.
      - id: sohlfg9j
        sq: Paraardhësit e mi kishin banuar në fshatrat e{of} jugut.
        en: My ancestors had lived in the villages of the south.
        also:
          - (Paraardhësit|Të parët) e mi kishin (banuar|jetuar) (në|nëpër) fshatrat e jugut.
      - id: sqcgptlm
        sq: Fillimisht i{them} kishin ndërtuar shtëpitë me gur dhe dru.
        en: At first they had built the houses with stone and wood.
        also:
          - (Fillimisht|Në fillim) (ata|ato|) (i kishin ndërtuar shtëpitë|shtëpitë i kishin ndërtuar) (me (gur|gurë) (dhe|e) (me) dru|prej guri (dhe|e) druri).
  - id: lfggds6y
    title: How they made a living
    words:
      - { id: wny06i2v, sq: zanát, en: trade; craft, pos: noun, gender: m, def: zanáti, pl: zanáte }
      - { id: w3aw4b5h, sq: këpucár, en: shoemaker, pos: noun, gender: m, def: këpucári, pl: këpucárë }
      - { id: wqrt3bsq, sq: rrobaqépëse, en: dressmaker, pos: noun, gender: f, def: rrobaqépësja, pl: rrobaqépëse }
      - { id: wjysmw81, sq: qep, en: I sew, pos: verb, past: qépa, part: qépur, pic: sewing-needle }
      - { id: wdu5j0uk, sq: bujk, en: farmer, pos: noun, gender: m, def: bújku, pl: bujq, pic: man-farmer, also: [ fermer ] }
      - { id: wicoraeq, sq: varfërí, en: poverty, pos: noun, gender: f, def: varfëría }
    sentences:
      - id: sny2ek22
        sq: Gjyshi e{it} kishte mësuar zanatin nga i ati.
        en: Grandad had learnt the trade from his father.
        also:
          - Gjyshi (e) kishte mësuar zanatin (nga i ati|nga babai i tij|nga babai|prej të atit).
          - Zanatin gjyshi e kishte mësuar (nga i ati|nga babai i tij|prej të atit).
          - Gjyshi (e) kishte mësuar zanatin nga (babai i vet|babi i tij).
        gap: kishte / ishte / kishin
      - id: s3ul6vir
        sq: Njëri vëlla u bë këpucar, kurse tjetri mbeti bujk.
        en: One brother became a shoemaker, while the other remained a farmer.
        also:
          - (Njëri|Një) vëlla u bë këpucar, (kurse|ndërsa) tjetri (mbeti|ngeli) (bujk|fermer).
      - id: sis6j03a
        sq: Gjyshja kishte punuar si rrobaqepëse për tridhjetë vjet.
        en: Grandma had worked as a dressmaker for thirty years.
        also:
          - Gjyshja kishte punuar ((si) rrobaqepëse (për) tridhjetë (vjet|vite)|(për) tridhjetë (vjet|vite) (si) rrobaqepëse).
          - (Për) tridhjetë (vjet|vite) gjyshja kishte punuar (si) rrobaqepëse.
      - id: s6sj9j3f
        sq: Fustanin e{of} dasmës e{it} kishte qepur vetë.
        en: She had sewn the wedding dress herself.
        also:
          - (Ajo) e kishte qepur vetë fustanin e (dasmës|nusërisë).
          - (Ajo) fustanin e (dasmës|nusërisë) e kishte qepur vetë.
          - Fustanin e (dasmës|nusërisë) e kishte qepur ajo vetë.
          - (Ajo) e kishte qepur fustanin e (dasmës|nusërisë) vetë.
        gap: qepur / qepte / qepi
      - id: sylfs2su
        sq: Ishin rritur{rritem} në varfëri, por derën e{it} mbanin gjithmonë hapur.
        en: They had grown up in poverty, but they always kept the door open.
        also:
          - (Ata|Ato|) ishin rritur në varfëri, (por|po) (derën e mbanin (gjithmonë|gjithnjë)|e mbanin (gjithmonë|gjithnjë) derën|e mbanin derën (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) e mbanin derën) (hapur|të hapur).
        gap: Ishin / Ishte / Ishit
      - id: sxbaisfy
        sq: Kur filloi shiu, bujqit e{it} kishin mbledhur{mbledh} rrushin.
        en: When the rain started, the farmers had gathered the grapes.
        also:
          - Kur (filloi|nisi) shiu, (bujqit|fermerët) (e) kishin (mbledhur|vjelë) rrushin.
          - (Bujqit|Fermerët) (e) kishin (mbledhur|vjelë) rrushin kur (filloi|nisi) shiu.
      - id: soygkq0i
        sq: Këpucari e{it} kishte hapur dyqanin pranë urës.
        en: The shoemaker had opened his shop near the bridge.
        also:
          - Këpucari (e) kishte hapur dyqanin (e tij|e vet|) (pranë|afër) urës.
      - id: sd9v5cv9
        sq: Gjyshja u{them} kishte qepur vajzave të njëjtat fustane.
        en: Grandma had sewn the same dresses for the girls.
        also:
          - Gjyshja u kishte qepur (vajzave (të njëjtat fustane|fustane të njëjta)|(të njëjtat fustane|fustane të njëjta) vajzave).
          - Gjyshja kishte qepur (të njëjtat fustane|fustane të njëjta) për vajzat.
  - id: lsagb2e1
    title: The hard years
    words:
      - { id: wricvv7f, sq: ushtár, en: soldier, pos: noun, gender: m, def: ushtári, pl: ushtárë }
      - { id: wy2birke, sq: ushtrí, en: army, pos: noun, gender: f, def: ushtría, pl: ushtrí, pic: military-helmet }
      - { id: w764xt7m, sq: burg, en: prison, pos: noun, gender: m, def: búrgu, pl: búrgje }
      - { id: wgd1qzqq, sq: vúaj, en: I suffer, pos: verb, past: vúajta, part: vúajtur }
      - { id: wle4aj43, sq: mbijetój, en: I survive, pos: verb, past: mbijetóva, part: mbijetúar }
      - { id: wvcwky9s, sq: periúdhë, en: period (of time), pos: noun, gender: f, def: periúdha, pl: periúdha }
    sentences:
      - id: smdt4uxx
        sq: Gjyshi flet rrallë për atë periudhë.
        en: Grandad rarely talks about that period.
        also:
          - Gjyshi (flet rrallë|rrallë flet|rrallëherë flet) (për atë periudhë|rreth asaj periudhe).
      - id: ssw91snv
        sq: Ata ishin njohur kur ishin ushtarë në veri.
        en: They had met when they were soldiers in the north.
        also:
          - (Ata) ishin (njohur|takuar) kur ishin ushtarë në veri.
        gap: njohur / njihnin / njohën
      - id: s2om518x
        sq: Sapo e{it} kishte mbaruar shkollën kur e{it} thirrën në ushtri.
        en: He had just finished school when they called him up to the army.
        also:
          - (Ai) sapo (e) kishte (mbaruar|përfunduar) shkollën kur e thirrën (në ushtri|ushtar).
      - id: scxtttaz
        sq: Xhaxhai kishte bërë{bëj} shtatë vjet burg për një shaka.
        en: My uncle had done seven years in prison for a joke.
        also:
          - (Xhaxhai|Daja) (im) kishte (bërë shtatë (vjet|vite) (në) burg|kaluar shtatë (vjet|vite) në burg) për një shaka.
          - (Xhaxhai|Daja) (im) kishte bërë shtatë (vjet|vite) (në) burg për një barcaletë.
        gap: kishte / ishte / kisha
      - id: sqcth7fz
        sq: Nuk e{it} dinim sa shumë kishte vuajtur ajo.
        en: We didn't know how much she had suffered.
        also:
          - (Ne) nuk (e) dinim (se) sa (shumë) kishte vuajtur (ajo).
      - id: suirx5ex
        sq: Kishin mbijetuar sepse fqinjët u{them} kishin dhënë bukë.
        en: They had survived because the neighbours had given them bread.
        also:
          - (Ata|Ato|) kishin mbijetuar (sepse|se|ngaqë) (fqinjët u kishin dhënë bukë|u kishin dhënë bukë fqinjët).
          - (Ata|Ato|) kishin mbijetuar (sepse|se|ngaqë) (komshinjtë u kishin dhënë bukë|u kishin dhënë bukë komshinjtë).
        gap: dhënë / dhanë / jepnin
      - id: slshgukt
        sq: Gjatë atyre viteve gratë kishin punuar sa burrat.
        en: During those years the women had worked as much as the men.
        also:
          - (Gjatë atyre viteve|Në ato vite) gratë kishin punuar (sa|aq sa|po aq sa) (edhe) burrat.
          - Gratë kishin punuar (sa|aq sa|po aq sa) burrat (gjatë atyre viteve|në ato vite).
      - id: sutewg0a
        sq: Shumë ushtarë vdiqën në ditët e fundit të{of} luftës.
        en: Many soldiers died in the last days of the war.
        also:
          - Shumë ushtarë vdiqën ((në) ditët e fundit|gjatë ditëve të fundit) të luftës.
          - (Në) ditët e fundit të luftës (vdiqën shumë ushtarë|shumë ushtarë vdiqën).
  - id: l282b2bx
    title: How they met
    words:
      - { id: wlgj0b4k, sq: riní, en: youth, pos: noun, gender: f, def: rinía }
      - { id: w87m18qo, sq: martésë, en: marriage, pos: noun, gender: f, def: martésa, pl: martésa }
      - { id: w4ez4pzq, sq: rastësísht, en: by chance, pos: adverb }
      - { id: wmr7xn8u, sq: fshéhurazi, en: secretly, pos: adverb, also: [ fshehtas ] }
      - { id: wc0wq3hw, sq: ditár, en: diary, pos: noun, gender: m, def: ditári, pl: ditárë, pic: notebook-with-decorative-cover }
      - { id: wtej2o77, sq: iú, en: to him; to her (joined with the u of a past verb), pos: pronoun, note: "It is i + u: iu afrua means \"he went up to her\"." }
    sentences:
      - id: syi0rgso
        sq: Prindërit e mi ishin takuar{takohem} rastësisht në tren.
        en: My parents had met by chance on the train.
        also:
          - Prindërit e mi ishin (takuar|njohur) (rastësisht në tren|në tren rastësisht).
        gap: ishin / ishim / ishte
      - id: soqtta97
        sq: Ai iu afrua dhe e{it} pyeti sa ishte ora.
        en: He went up to her and asked her what time it was.
        also:
          - (Ai) iu afrua (asaj) (dhe|e) e pyeti (se) sa ishte ora.
        gap: iu / ia / ua
      - id: su6wl5x6
        sq: Në rini gjyshja kishte mbajtur një ditar.
        en: In her youth Grandma had kept a diary.
        also:
          - (Në rini|Në rininë e saj) gjyshja kishte mbajtur (një) ditar.
          - Gjyshja kishte mbajtur (një) ditar (në rini|në rininë e saj).
      - id: sjk2dfo1
        sq: Për dy vjet i{him} kishte dërguar letra fshehurazi.
        en: For two years he had secretly sent her letters.
        also:
          - (Për) dy (vjet|vite) (ai) i kishte (dërguar|çuar) (letra (fshehurazi|fshehtas)|(fshehurazi|fshehtas) letra).
          - (Ai) i kishte (dërguar|çuar) (asaj) (letra (fshehurazi|fshehtas)|(fshehurazi|fshehtas) letra) për dy (vjet|vite).
      - id: saio68r3
        sq: Para{before} martesës e{it} kisha{kam} parë vetëm dy herë.
        en: Before the marriage I had only seen him twice.
        also:
          - (Para|Përpara) martesës (unë) e kisha parë (atë) (vetëm|veç) dy herë.
          - (Unë) e kisha parë (atë) (vetëm|veç) dy herë (para|përpara) martesës.
        gap: parë / pashë / shihja
      - id: sf2h51r4
        sq: Gjyshit iu kujtua kënga që kishin kënduar bashkë.
        en: Grandad remembered the song that they had sung together.
        also:
          - Gjyshit (iu kujtua|i erdhi ndër mend) kënga që (ata) kishin kënduar (bashkë|së bashku).
          - Gjyshi (kujtoi|u kujtua për) këngën që (ata) kishin kënduar (bashkë|së bashku).
          - Gjyshi ((e) mbante mend|e kujtoi) këngën që (ata) kishin kënduar (bashkë|së bashku).
      - id: soaazogq
        sq: Herën e parë nuk kishte guxuar ta shikonte vajzën në sy.
        en: The first time he hadn't dared to look the girl in the eye.
        also:
          - Herën e parë (ai) nuk kishte (guxuar|pasur guxim) (ta|të) (shikonte|shihte) (vajzën në sy|në sy vajzën).
      - id: srk0bldv
        sq: Ai e{it} kishte zgjedhur unazën fshehurazi.
        en: He had chosen the ring secretly.
        also:
          - (Ai) (e) kishte zgjedhur (unazën (fshehurazi|fshehtas)|(fshehurazi|fshehtas) unazën).
          - Unazën (ai) e kishte zgjedhur (fshehurazi|fshehtas).
          - (Ai) (e) kishte zgjedhur unazën në fshehtësi.
  - id: lwk49iud
    title: What they left us
    words:
      - { id: wr8x5p97, sq: trashëgój, en: I inherit, pos: verb, past: trashëgóva, part: trashëgúar }
      - { id: wtfxs1y7, sq: sëndúk, en: chest; trunk (for storage), pos: noun, gender: m, def: sëndúku, pl: sëndúkë }
      - { id: wu7djwpt, sq: i çmúar, en: precious, pos: adjective, fem: e çmúar }
      - { id: w8pmwuq1, sq: plúhur, en: dust, pos: noun, gender: m, def: plúhuri, pl: plúhura }
      - { id: wa02jxq8, sq: rrëféj, en: I recount; I confess, pos: verb, past: rrëféva, part: rrëfýer }
      - { id: wnvzofl9, sq: i ndjérë, en: late (no longer living), pos: adjective, fem: e ndjérë }
    sentences:
      - id: svpal3fj
        sq: Sënduku i vjetër ishte mbuluar me pluhur.
        en: The old chest was covered in dust.
        also:
          - Sënduku i vjetër ishte (i) mbuluar (me pluhur|nga pluhuri).
          - Arka e vjetër ishte (e) mbuluar (me pluhur|nga pluhuri).
      - id: s7nrfv89
        sq: Këtë unazë e{it} kam trashëguar nga gjyshja ime e ndjerë.
        en: I have inherited this ring from my late grandmother.
        also:
          - (Këtë unazë e kam trashëguar|(Unë) e kam trashëguar këtë unazë) (nga gjyshja ime e ndjerë|prej gjyshes sime të ndjerë).
          - (Këtë unazë e kam trashëguar|(Unë) e kam trashëguar këtë unazë) nga gjyshja e ndjerë.
        gap: e ndjerë / i ndjerë / të ndjera
      - id: s9wux91k
        sq: Askush nuk e{it} kishte hapur sëndukun që nga lufta.
        en: Nobody had opened the chest since the war.
        also:
          - (Askush|Asnjeri) nuk e kishte hapur sëndukun (që nga lufta|që prej luftës|që nga koha e luftës).
          - Sëndukun nuk e kishte hapur (askush|njeri|asnjeri) (që nga lufta|që prej luftës).
          - Që nga lufta (askush|asnjeri) nuk e kishte hapur sëndukun.
          - (Askush|Asnjeri) nuk e kishte hapur arkën (që nga lufta|që prej luftës|që nga koha e luftës).
        gap: hapur / hapi / hapte
      - id: sfbzigmx
        sq: Këto letra janë gjëja më{more} e çmuar që kemi.
        en: These letters are the most precious thing we have.
        also:
          - Këto letra janë gjëja më e (çmuar|shtrenjtë) që (kemi|ne kemi|kemi ne).
          - Gjëja më e çmuar që kemi janë këto letra.
      - id: smnuqlw7
        sq: Një natë na rrëfeu gjithçka që kishte ndodhur{ndodh}.
        en: One night she recounted to us everything that had happened.
        also:
          - Një natë (ajo) na (rrëfeu|tregoi) (gjithçka|gjithçka që|çdo gjë që) kishte ndodhur.
          - Ajo na (rrëfeu|tregoi) një natë (gjithçka|gjithçka që|çdo gjë që) kishte ndodhur.
      - id: st8hz1u5
        sq: Ti nuk ma kishe rrëfyer kurrë këtë histori!
        en: You (informal) had never told me this story!
        also:
          - (Ti) nuk ma kishe (rrëfyer|treguar|thënë) (kurrë|asnjëherë) këtë histori!
          - Këtë histori (ti) nuk ma kishe (rrëfyer|treguar|thënë) (kurrë|asnjëherë)!
          - (Ti) kurrë nuk ma kishe (rrëfyer|treguar|thënë) këtë histori!
        gap: kishe / kishte / kisha
      - id: sd757jc7
        sq: Gjyshja e{it} kishte fshehur{fsheh} sëndukun nën shtrat.
        en: Grandma had hidden the chest under the bed.
        also:
          - Gjyshja (e) kishte fshehur (sëndukun|arkën) (nën (shtrat|krevat)|poshtë (shtratit|krevatit)).
          - Sëndukun gjyshja e kishte fshehur (nën (shtrat|krevat)|poshtë (shtratit|krevatit)).
      - id: slhup6i2
        sq: Xhaxhai im i ndjerë ma kishte premtuar këtë orë.
        en: My late uncle had promised me this watch.
        also:
          - (Xhaxhai|Daja) (im) i ndjerë (ma|më) kishte premtuar (mua) këtë orë.
          - Këtë orë ma kishte premtuar (xhaxhai|daja) (im) i ndjerë.
story:
  title: The wrong window
  scene: Berat. Ema is collecting family stories for the wedding album. Era has found something in an old chest.
  lines:
    - who: ema
      sq: Gjysh, po{ing} bëj një album për dasmën. Si u njohe me gjyshen?
      en: Grandad, I'm making an album for the wedding. How did you meet Grandma?
    - who: sokol
      sq: Sapo isha kthyer nga ushtria. Isha bërë{bëhem} kapiten!
      en: I had just come back from the army. I had become a captain!
    - who: era
      sq: Këtu shkruan se kishe punuar në kuzhinë.
      en: It says here that you had worked in the kitchen.
    - who: sokol
      sq: Kapiten i{of} kuzhinës. Çfarë ke aty?
      en: Captain of the kitchen. What have you got there?
    - who: era
      sq: Ditarin e{of} stërgjyshes. E{it} gjeta rastësisht në sënduk.
      en: Great-grandma's diary. I found it by chance in the chest.
    - who: sokol
      sq: Mirë, mirë. E{it} kisha{kam} parë te ura dhe isha dashuruar menjëherë.
      en: All right, all right. I had seen her by the bridge and had fallen in love at once.
    - who: sokol
      sq: Një muaj të{of} tërë i{him} këndova çdo natë nën dritare.
      en: For a whole month I sang to her under her window every night.
    - who: ema
      sq: Sa romantike! Dhe ajo e{it} hapi dritaren?
      en: How romantic! And did she open the window?
    - who: sokol
      sq: Asnjëherë. Por perdja lëvizte, dhe dikush qante.
      en: Never. But the curtain would move, and someone would be crying.
    - who: era
      sq: Ishte këpucari. Kishe ngatërruar dritaren. Ai nuk kishte fjetur për një muaj.
      en: It was the shoemaker. You had got the wrong window. He hadn't slept for a month.
    - who: sokol
      sq: Berati ka një mijë dritare! Po{but} ajo ku ishte?
      en: Berat has a thousand windows! And where was she?
    - who: era
      sq: Përballë. Të{you} kishte parë fshehurazi që natën e parë.
      en: Opposite. She had been secretly watching you since the first night.
    - who: sokol
      sq: Pesëdhjetë vjet martesë, dhe nuk ma tha kurrë! Pse?
      en: Fifty years of marriage, and she never told me! Why?
    - who: era
      sq: "Ja, e{it} ka shkruar: \"Djalë i mirë. Do ta marr për burrë.\""
      en: "Here, she's written it down: \"A good lad. I'm going to marry him.\""
    - who: ema
      sq: Po{but} për dritaren çfarë thotë?
      en: And what does she say about the window?
    - who: era
      sq: "\"Le të këndojë atje. Nga larg tingëllon më{more} bukur.\""
      en: "\"Let him sing over there. It sounds nicer from a distance.\""
glosses:
  - { id: wsm2apbu, sq: kam pásë punú, en: I did once work (Kosovo), pos: phrase }
forms:
  arrij: { arrítëm: we arrived; we reached }
  mbush: { mbúshën: they filled }
  përgjigjem: { përgjígj: answered (after u or iu) }
  shfletoj: { shfletúam: we leafed through }
  album: { albúmin: the album (object) }
  origjinë: { origjínën: the origin (object) }
  paraardhës: { paraárdhësit: the ancestors }
  banoj: { banónin: they lived; they were living }
  zanat: { zanátin: the trade (object) }
  fustan: { fustánin: the dress (object) }
  dasmë: { dásmës: "(of, to) the wedding" }
  mbaj: { mbánin: they kept; they were holding }
  bujk: { bújqit: the farmers }
  thërras: { thírrën: they called }
  di: { dínim: we knew }
  afrohem: { afrúa: came up; went up (after u or iu) }
  pyes: { pýeti: he/she asked }
  martesë: { martésës: "(of, to) the marriage" }
  kujtohem: { kujtúa: came to mind (after u or iu) }
  sënduk: { sëndúkun: the chest (object) }
  rrëfej: { rrëféu: he/she recounted }
  njoh: { u njóhe: you met; you got to know, njóhur: known; met (after jam) }
  ditar: { ditárin: the diary (object) }
  stërgjyshe: { stërgjýshes: "(of, to) the great-grandmother" }
  qaj: { qánte: he/she was crying }
  këndoj: { këndójë: he/she sing (subjunctive) }
  vit: { víteve: "(of, to) the years" }
  shikoj: { shikónte: he/she was looking; look (after të in the past) }
  grua: { grátë: the women; the wives }
  burrë: { búrrat: the men; the husbands }
  herë: { hérën: the time (object), hérë: "times" }
  vajzë: { vájzën: the girl; the daughter (object), vájzave: "(of, to) the girls" }
  hap: { hápur: opened; open }
  shkruaj: { shkrúan: he/she writes; it says }
  kujtim: { kujtímet: the memories }
  njëri: { një́rin: one of them (object) }
  fshat: { fshátrat: the villages }
  jug: { júgut: "(of, to) the south" }
  shtëpi: { shtëpítë: the houses }
  i njëjtë: { të një́jtat: the same (feminine plural) }
  vdes: { vdíqën: they died }
  unazë: { unázën: the ring (object) }
  luftë: { lúftën: the war (object) }
  qen: { qéntë: the dogs, qénit: "(of, to) the dog" }
  jam: { íshin: "they were; they had (before a participle)", ísha: "I was; I had (before a participle)" }
  mbetem: { mbéti: "he/she/it was left; he/she remained" }
  orë: { óra: "hour; clock; watch (definite); o'clock; the time" }
  dritare: { dritáre: "windows" }
  lot: { lot: "tears" }
  sy: { sy: "eyes" }
  shoh: { párë: "seen; watched" }
