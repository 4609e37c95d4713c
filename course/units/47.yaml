id: uo58mzmd
title: Feasts and holidays
titleSq: Festat
pic: fireworks
reasons: [ family, roots, partner ]
lessons:
  - id: lbclhsrf
    title: New Year's Eve
    words:
      - { id: w5zogr97, sq: Víti i Ri, en: New Year, pos: phrase, pic: party-popper }
      - { id: wo0z4qy8, sq: fishekzjárr, en: firework, pos: noun, gender: m, def: fishekzjárri, pl: fishekzjárrë, pic: fireworks }
      - { id: w3v0k7l1, sq: zbukurój, en: I decorate, pos: verb, past: zbukuróva, part: zbukurúar }
      - { id: wy4gphu2, sq: gjel déti, en: turkey, pos: noun, gender: m, def: gjéli i détit, pl: gjéla déti, pic: turkey }
      - { id: w8ly6zos, sq: bakllavá, en: baklava, pos: noun, gender: f, def: bakllavája, pl: bakllavá }
      - { id: w1f0oo1c, sq: për shúmë vjet, en: for many years to come, pos: phrase, note: The wish for any yearly feast. }
    sentences:
      - id: stq1j60e
        sq: Gëzuar Vitin e Ri!
        en: Happy New Year!
        also:
          - Gëzuar Viti i Ri!
          - Urime (Vitin e Ri|Viti i Ri|për Vitin e Ri)!
        gap: Vitin / Vitit / Vitet
      - id: scs28v9x
        sq: Gëzuar, për shumë vjet me shëndet!
        en: Cheers, for many years to come in good health!
        also:
          - Gëzuar (dhe|e|edhe) për shumë vjet me shëndet!
          - Gëzuar, për shumë (vjet|vite) me shëndet (të mirë|të plotë)!
          - Gëzuar, (edhe) për shumë vite me shëndet!
      - id: szx06l1a
        sq: Fëmijët po{ing} zbukurojnë pemën.
        en: The children are decorating the tree.
        also:
          - Fëmijët (po e zbukurojnë|janë duke zbukuruar|po stolisin) pemën.
          - Fëmijët po (e) (zbukurojnë|stolisin) (pemën|bredhin).
        gap: zbukurojnë / zbukuron / zbukurojmë
      - id: srjsnvzu
        sq: Për Vitin e Ri pjekim gjel deti.
        en: For New Year we roast a turkey.
        also:
          - Për (Vitin e Ri|Vit të Ri) (ne) pjekim (një) gjel (deti).
          - (Ne) pjekim (një) gjel deti për (Vitin e Ri|Vit të Ri).
      - id: soh8dql9
        sq: Në mesnatë qielli mbushet me fishekzjarrë.
        en: At midnight the sky fills with fireworks.
        also:
          - Qielli mbushet me (fishekzjarre|fishekzjarrë) në mesnatë.
          - Në mesnatë qielli mbushet (me|plot) (fishekzjarre|fishekzjarrë).
      - id: sq4bgugh
        sq: Askush nuk e{it} bën bakllavanë si nëna ime.
        en: Nobody makes baklava like my mother.
        also:
          - (Askush|Asnjeri) nuk (e bën bakllavanë|bën bakllava) si (nëna ime|mamaja ime|mami|ime më).
          - Bakllavanë nuk e bën (askush|njeri) si (nëna|mamaja) ime.
        gap: bakllavanë / bakllavaja / bakllavasë
      - id: sixlfu0o
        sq: Merr edhe një copë bakllava, është festë!
        en: Have another piece of baklava, it's a holiday!
        also:
          - (Merr|Merrni|Ha|Hani) (edhe një copë|një copë tjetër) bakllava, është festë!
      - id: sh2fnqg7
        sq: Sivjet kemi gjel deti të mbushur me oriz.
        en: This year we have turkey stuffed with rice.
        also:
          - (Sivjet|Këtë vit) (ne) kemi gjel deti të mbushur me oriz.
          - (Ne) kemi gjel deti të mbushur me oriz (sivjet|këtë vit).
  - id: leufvwva
    title: Everyone's feasts
    words:
      - { id: wuncftxt, sq: Krishtlíndje, en: Christmas, pos: noun, gender: f, def: Krishtlíndja, pl: Krishtlíndje, pic: christmas-tree, note: 'Usually plural: "Gëzuar Krishtlindjet!"' }
      - { id: wtlgbf5d, sq: Bajrám, en: Eid, pos: noun, gender: m, def: Bajrámi, pic: star-and-crescent }
      - { id: wv4ivbqb, sq: Páshkë, en: Easter, pos: noun, gender: f, def: Páshka, pl: Páshkë, note: 'Usually plural: "Gëzuar Pashkët!"' }
      - { id: w3x09v3h, sq: fe, en: religion, pos: noun, gender: f, def: féja, pl: fe, pic: place-of-worship }
      - { id: whpwc1tp, sq: lútem, en: I pray; I beg, pos: verb, past: u lúta, part: lútur, pic: folded-hands }
      - { id: wmq3m2lo, sq: i shénjtë, en: holy, pos: adjective, fem: e shénjtë }
    sentences:
      - id: s6eb6tze
        sq: Gëzuar Bajramin, të dashur miq!
        en: Happy Eid, dear friends!
        also:
          - (Gëzuar Bajramin|Urime Bajramin|Urime Bajrami), (të dashur miq|miq të dashur)!
        gap: Bajramin / Bajramit / Pashkët
      - id: sr1f232q
        sq: Ku do{will} t'i kaloni Krishtlindjet?
        en: Where will you spend Christmas? (plural)
        also:
          - (Ju) ku do t'i (kaloni|festoni) Krishtlindjet?
          - (Ju) ku do ta kaloni Krishtlindjen?
          - Krishtlindjet ku do t'i kaloni?
      - id: sb6hq1mt
        sq: Për Pashkë fqinjët na sjellin vezë të kuqe.
        en: At Easter the neighbours bring us red eggs.
        also:
          - (Për Pashkë|Në Pashkë|Për Pashkët) (fqinjët|komshinjtë) na sjellin vezë të kuqe.
          - (Fqinjët|Komshinjtë) na sjellin vezë të kuqe për Pashkë.
      - id: sufhpql6
        sq: Në familjen tonë ka dy fe.
        en: There are two religions in our family.
        also:
          - Ka dy fe në familjen tonë.
          - Në familjen tonë (janë|kemi) dy fe.
      - id: s4od2woz
        sq: Gjyshja lutet për ne çdo mbrëmje.
        en: Grandma prays for us every evening.
        also:
          - Çdo mbrëmje gjyshja lutet për ne.
          - Gjyshja lutet çdo mbrëmje për ne.
        gap: lutet / lutem / luten
      - id: sxw4hm6y
        sq: Ky mal është i shenjtë për shumë njerëz.
        en: This mountain is holy for many people.
        also:
          - Për shumë njerëz ky mal është i shenjtë.
      - id: sffos6v9
        sq: Ne festojmë edhe Bajramin, edhe Pashkët.
        en: We celebrate both Eid and Easter.
        also:
          - (Ne) (i) festojmë (edhe|dhe) Bajramin, (edhe|dhe) Pashkët.
          - (Ne) festojmë si Bajramin, (ashtu) edhe Pashkët.
          - (Ne) i festojmë si Bajramin, (ashtu) edhe Pashkët.
          - (Ne) festojmë (edhe Bajramin, edhe|dhe Bajramin, dhe) Pashkën.
        gap: Pashkët / Pashkëve / Krishtlindjet
      - id: stylnt24
        sq: Ai lutet dhe e{it} falënderon Zotin çdo ditë.
        en: He prays and thanks God every day.
        also:
          - (Ai) lutet (dhe|e|dhe e) falënderon Zotin çdo ditë.
          - Çdo ditë (ai) lutet (dhe|e|dhe e) falënderon Zotin.
          - (Ai) lutet dhe (e) falënderon (Zotin|Perëndinë) (çdo ditë|përditë).
  - id: lvg6wk4w
    title: Round the table
    words:
      - { id: w9w796l7, sq: tradítë, en: tradition, pos: noun, gender: f, def: tradíta, pl: tradíta }
      - { id: wijiaub1, sq: sófër, en: low round table; spread of food, pos: noun, gender: f, def: sófra, pl: sófra }
      - { id: w9f2uavs, sq: shtroj, en: I lay (the table), pos: verb, past: shtróva, part: shtrúar, pic: fork-and-knife-with-plate }
      - { id: wm3u1dp1, sq: dollí, en: toast (with a drink), pos: noun, gender: f, def: dollía, pl: dollí, pic: clinking-glasses }
      - { id: wwe2dked, sq: i déhur, en: drunk, pos: adjective, fem: e déhur, pic: woozy-face }
      - { id: wqv41drr, sq: të lúmtë, en: well done, pos: phrase, pic: clapping-hands }
    sentences:
      - id: srbze5vl
        sq: Të lumtë, byreku është i mrekullueshëm!
        en: Well done, the byrek is wonderful!
        also:
          - (Të lumtë|Ju lumtë|Bravo|Të lumshin duart), byreku është (i mrekullueshëm|mrekulli)!
          - Ju lumshin duart, byreku është (i mrekullueshëm|mrekulli)!
        gap: lumtë / lutem / fala
      - id: st181awy
        sq: Më{me} ndihmon të{to} shtrojmë tavolinën?
        en: Will you help me lay the table?
        also:
          - (A) më (ndihmon|ndihmoni) (të|ta) (shtrojmë|shtroj) (tavolinën|tryezën|sofrën)?
          - (A) do të më (ndihmosh|ndihmoni) të (shtrojmë|shtroj) (tavolinën|tryezën)?
      - id: stk1wppp
        sq: Le të ngremë një dolli për mysafirët!
        en: Let's raise a toast to the guests!
        also:
          - (Le të|Të|Hajde të) ngremë (një) dolli për (mysafirët|miqtë|të ftuarit)!
        gap: ngremë / ngrenë / ngritëm
      - id: siyv7ck8
        sq: Dikur gjithë familja hante rreth sofrës.
        en: Once the whole family used to eat around the low table.
        also:
          - Dikur (e) (gjithë|tërë) familja hante (rreth sofrës|përreth sofrës|në sofër).
        gap: sofrës / sofra / sofrën
      - id: sj3hdcud
        sq: Sipas traditës, dollinë e parë e{it} ngre gjyshi.
        en: According to tradition, Grandad raises the first toast.
        also:
          - Sipas traditës, gjyshi (e) ngre dollinë e parë.
      - id: sddw6slb
        sq: Nuk jam i dehur, jam vetëm i lumtur.
        en: I'm not drunk, I'm just happy.
        also:
          - (Unë) nuk jam i dehur, jam (vetëm|thjesht|veç) i (lumtur|gëzuar).
          - (Unë) nuk jam e dehur, jam (vetëm|thjesht|veç) e (lumtur|gëzuar).
          - (Unë) nuk jam i (dehur|pirë), (thjesht jam|jam thjesht|jam vetëm) i (lumtur|gëzuar).
          - (Unë) nuk jam e (dehur|pirë), (thjesht jam|jam thjesht|jam vetëm) e (lumtur|gëzuar).
      - id: seuqcm10
        sq: Drita{name} shtroi sofrën për tridhjetë veta.
        en: Drita laid the table for thirty people.
        also:
          - Drita (e) shtroi (sofrën|tavolinën|tryezën) për tridhjetë (veta|vetë|persona|njerëz).
      - id: sespdasg
        sq: Babai ngriti një dolli me rastin e{of} festës.
        en: Dad raised a toast on the occasion of the holiday.
        also:
          - (Babai|Babi) ngriti (një) dolli me rastin e festës.
          - Me rastin e festës, (babai|babi) ngriti (një) dolli.
  - id: lhrv4h44
    title: Flag Day
    words:
      - { id: wkg5a2ai, sq: pavarësí, en: independence, pos: noun, gender: f, def: pavarësía }
      - { id: wpii80p8, sq: kombëtár, en: national, pos: adjective, fem: kombëtáre }
      - { id: wrhle1f4, sq: válle, en: folk dance, pos: noun, gender: f, def: vállja, pl: válle, pic: woman-dancing }
      - { id: we7t1ey1, sq: kostúm, en: costume; suit, pos: noun, gender: m, def: kostúmi, pl: kostúme }
      - { id: w4zfdwcj, sq: pópull, en: people; nation, pos: noun, gender: m, def: pópulli, pl: pópuj }
      - { id: wlumw4kn, sq: bashkóhem, en: I join, pos: verb, past: u bashkóva, part: bashkúar }
    sentences:
      - id: s5j5l1b1
        sq: Gëzuar Ditën e{of} Pavarësisë!
        en: Happy Independence Day!
        also:
          - Urime (për) Ditën e Pavarësisë!
          - Gëzuar (festën e Pavarësisë|Pavarësinë)!
        gap: Pavarësisë / Pavarësia / Pavarësinë
      - id: sa5gvc11
        sq: Sot është festë kombëtare, nuk punojmë.
        en: Today is a national holiday, we aren't working.
        also:
          - Sot është (një) festë kombëtare, (ne) nuk (po) punojmë.
        gap: kombëtare / kombëtar / kombëtarë
      - id: snm43cgv
        sq: Eja, bashkohu me ne në valle!
        en: Come, join us in the dance!
        also:
          - (Eja|Hajde), (bashkohu me ne|na u bashko) në valle!
          - (Ejani|Hajdeni), bashkohuni me ne në valle!
        gap: bashkohu / bashkohem / bashkohet
      - id: sh968jjk
        sq: Era{name} ka veshur{vesh} kostumin kombëtar.
        en: Era is wearing the national costume.
        also:
          - Era (e ka veshur|mban veshur|ka veshur|është veshur me) kostumin (kombëtar|popullor).
          - Era (ka veshur|mban) veshjen (kombëtare|popullore).
      - id: s3iuq3yv
        sq: Çdo popull ka traditat e tij.
        en: Every nation has its traditions.
        also:
          - (Çdo|Secili) (popull|komb) (i) ka traditat e (tij|veta).
      - id: str3mihn
        sq: Kosova e{it} feston pavarësinë në shkurt.
        en: Kosovo celebrates its independence in February.
        also:
          - Kosova (e) feston pavarësinë (e saj) në shkurt.
          - Në shkurt Kosova feston pavarësinë (e saj).
      - id: sfztg2iy
        sq: Kjo valle duket e lehtë, por nuk është.
        en: This folk dance looks easy, but it isn't.
        also:
          - Kjo valle (popullore) duket e (lehtë|thjeshtë), (por|po|ama) nuk është.
      - id: swi86rct
        sq: Këto kostume i{them} veshim vetëm në raste të veçanta.
        en: We only wear these costumes on special occasions.
        also:
          - (Ne) (i) veshim këto kostume vetëm (në|për) raste të veçanta.
          - Këto kostume i veshim vetëm për raste të veçanta.
  - id: ll8ye7my
    title: A wish for everything
    words:
      - { id: wq7ujzik, sq: urím, en: good wish, pos: noun, gender: m, def: urími }
      - { id: w1kcxtc9, sq: u bëfsh njëqínd, en: may you live to be a hundred, pos: phrase }
      - { id: wc9ozn3y, sq: paç fat, en: good luck, pos: phrase, pic: crossed-fingers }
      - { id: wpno5jgq, sq: qofsh mírë, en: keep well, pos: phrase }
      - { id: wmwkbdjc, sq: rrofsh, en: bless you (as thanks), pos: phrase, note: 'Literally "may you live".' }
      - { id: wy4k4ui6, sq: e gëzófsh, en: may you enjoy it, pos: phrase, note: Said to someone who has something new. }
    sentences:
      - id: s8ff7g90
        sq: Gëzuar ditëlindjen, u bëfsh njëqind!
        en: Happy birthday, may you live to be a hundred!
        also:
          - (Gëzuar ditëlindjen|Urime ditëlindjen|Urime për ditëlindjen), (u bëfsh njëqind|u bëfsh njëqind vjeç|u bëfsh njëqind vjeçe|edhe njëqind)!
        gap: bëfsh / bëre / bëhesh
      - id: sz6jbzpf
        sq: Paç fat nesër në ndeshje!
        en: Good luck at the match tomorrow!
        also:
          - (Paç fat|Suksese|Paçi fat) (nesër në ndeshje|në ndeshje nesër|në ndeshjen e nesërme)!
      - id: sslynl3t
        sq: Sa fustan i bukur, e gëzofsh!
        en: What a lovely dress, may you enjoy it!
        also:
          - (Çfarë fustani|Ç'fustan) i bukur, e gëzofsh!
          - (Sa fustan|Çfarë fustani|Ç'fustan) i bukur, (ta gëzosh|e gëzofshi)!
        gap: gëzofsh / qofsh / rrofsh
      - id: s42jok3v
        sq: Rrofsh, bir, më{me} ndihmove shumë.
        en: Bless you, son, you helped me a lot.
        also:
          - Rrofsh, (bir|biri im|djalë), (ti) më (ndihmove|ke ndihmuar) shumë.
        gap: Rrofsh / Qofsh / Paç
      - id: sibtva9n
        sq: Qofsh mirë dhe të fala në shtëpi!
        en: Keep well, and regards to those at home!
        also:
          - (Qofsh|Qofshi) mirë (dhe|e) të fala (në shtëpi|familjes|atyre në shtëpi)!
          - (Qofsh mirë|Qofshi mirë|Mbeç me shëndet|Mirë mbetsh) (dhe|e) të fala (në shtëpi|atyre të shtëpisë)!
      - id: sdaxv36u
        sq: Faleminderit të gjithëve për urimet.
        en: Thank you all for the good wishes.
        also:
          - (Ju) faleminderit të gjithëve për urimet.
          - Ju falënderoj të gjithëve për urimet.
      - id: sm95zrhj
        sq: Shqiptarët kanë një urim për çdo rast.
        en: Albanians have a wish for every occasion.
        also:
          - Shqiptarët kanë nga një urim për çdo rast.
          - Për çdo rast shqiptarët kanë (nga) një urim.
      - id: sa7ojysi
        sq: I{them} lexova të tëra urimet tuaja.
        en: I read all your good wishes. (plural)
        also:
          - (Unë) (i) (lexova|kam lexuar) (të tëra|të gjitha|gjithë|tërë) urimet tuaja.
          - Urimet tuaja i (lexova|kam lexuar) (të gjitha|të tëra).
  - id: l59iq62p
    title: Summer Day and Ramadan
    words:
      - { id: wx52szcy, sq: gëzím, en: joy, pos: noun, gender: m, def: gëzími, pl: gëzíme, pic: beaming-face-with-smiling-eyes }
      - { id: w1o32i28, sq: mbárë, en: well; with good luck, pos: adverb, note: 'Before a noun it means "the whole of".' }
      - { id: wspumggi, sq: i gëzúar, en: glad; cheerful, pos: adjective, fem: e gëzúar }
      - { id: w4jdzhp5, sq: agjërój, en: I fast, pos: verb, past: agjëróva, part: agjërúar }
      - { id: wev3jyl8, sq: ballokúme, en: Summer Day biscuit, pos: noun, gender: f, def: ballokúmja, pl: ballokúme, pic: cookie, note: "A maize-flour biscuit from Elbasan, eaten on 14 March." }
      - { id: wajz4sd8, sq: qóftë, en: may it be, pos: phrase }
    sentences:
      - id: s60ckghs
        sq: Qoftë një vit plot gëzim!
        en: May it be a year full of joy!
        also:
          - (Qoftë|Le të jetë|Uroj të jetë) një vit (plot|plot me|i mbushur me) (gëzim|gëzime)!
        gap: Qoftë / Qofsh / Është
      - id: sic5doki
        sq: Të{you} shkoftë mbarë puna e re!
        en: May the new job go well for you!
        also:
          - (Të|Ju) (shkoftë|vaftë|ectë) mbarë puna e re!
          - Puna e re (të|ju) shkoftë mbarë!
        gap: shkoftë / shkoi / shkonte
      - id: sdmi7x8k
        sq: Jam shumë e gëzuar që erdhët.
        en: I am very glad that you came. (plural)
        also:
          - (Unë) jam shumë (i|e) (gëzuar|lumtur) që (ju) (erdhët|keni ardhur).
          - (Gëzohem shumë|Më vjen shumë mirë) që erdhët.
      - id: szzvbfye
        sq: Vjehrra ime agjëron gjatë Ramazanit.
        en: My mother-in-law fasts during Ramadan.
        also:
          - Gjatë Ramazanit vjehrra (ime) agjëron.
          - Vjehrra (ime) agjëron (gjatë Ramazanit|për Ramazan|në Ramazan).
        gap: agjëron / agjëroj / agjërojnë
      - id: swxdhe5i
        sq: Për Ditën e{of} Verës{summer} hamë ballokume.
        en: On Summer Day we eat ballokume.
        also:
          - (Për|Në) Ditën e Verës (ne) hamë ballokume.
          - (Ne) hamë ballokume (për|në) Ditën e Verës.
          - Ditën e Verës (ne) hamë ballokume.
      - id: s4tl2ll7
        sq: Ballokumet më{more} të mira i{them} gjen në Elbasan.
        en: You find the best ballokume in Elbasan.
        also:
          - Ballokumet më të mira (i gjeni|gjenden) në Elbasan.
          - Në Elbasan (i) (gjen|gjeni) ballokumet më të mira.
          - Ballokumen më të mirë e (gjen|gjeni) në Elbasan.
      - id: s1j1lc56
        sq: Faleminderit, nuk ha, sot po{ing} agjëroj.
        en: Thank you, I won't eat, I'm fasting today.
        also:
          - Faleminderit, nuk (do të) ha, (sot po agjëroj|po agjëroj sot|sot agjëroj|agjëroj sot).
      - id: s1gkop2o
        sq: Është e vështirë të{to} agjërosh gjatë ditëve të nxehta.
        en: It is hard to fast during hot days.
        also:
          - Është e vështirë (që) të agjërosh (gjatë ditëve të|në ditët e|në ditë të) nxehta.
          - (Gjatë ditëve të|Në ditët e) nxehta është e vështirë të agjërosh.
          - Është vështirë të agjërosh (gjatë ditëve të|në ditët e) nxehta.
story:
  title: The last baklava
  scene: New Year's Eve at Drita's. The baklava is waiting in the kitchen.
  lines:
    - who: drita
      sq: "Dëgjoni mirë: askush nuk e{it} prek bakllavanë para{before} mesnatës!"
      en: "Listen carefully: nobody touches the baklava before midnight!"
    - who: sokol
      sq: Sigurisht. Unë po{ing} shkoj në kuzhinë vetëm për të parë gjelin e detit.
      en: Of course. I'm only going to the kitchen to look at the turkey.
    - who: era
      sq: Gjysh, gjeli i detit është këtu. Dhe ti ke arra në mjekër.
      en: Grandad, the turkey is here. And you've got walnuts in your beard.
    - who: sokol
      sq: Sa vajzë e zgjuar, u bëfsh njëqind! Shko pi pak ujë. Tepsia është majtas.
      en: What a clever girl, may you live to be a hundred! Go and have some water. The tray is on the left.
    - who: leo
      sq: Po{ing} shkoj edhe unë. Dua t'i bëj një urim mamit, dhe atje ka sinjal.
      en: I'm going too. I want to give Mum my good wishes, and there's a signal in there.
    - who: drita
      sq: Ema, po{but} ti pse po{ing} vjen nga kuzhina? E{it} preke?
      en: Ema, and why are you coming from the kitchen? Did you touch it?
    - who: ema
      sq: Jo, nuk e{it} preka. Përdora pirunin.
      en: No, I didn't touch it. I used a fork.
    - who: era
      sq: Fishekzjarrët! Është mesnatë! Gëzuar Vitin e Ri të gjithëve!
      en: The fireworks! It's midnight! Happy New Year, everyone!
    - who: sokol
      sq: Për shumë vjet! Qoftë një vit me shëndet dhe pa{pa} zemërim!
      en: For many years to come! May it be a year of health, and no anger!
    - who: drita
      sq: Rrofsh, baba. Leo, sille tepsinë.
      en: Bless you, Dad. Leo, bring the tray.
    - who: leo
      sq: Ja ku është. Është… pak e lehtë. Na fal, nuk ka mbetur asnjë copë.
      en: Here it is. It's… a bit light. Forgive us, there isn't one piece left.
    - who: drita
      sq: E{it} di. Atë e{it} bëj çdo vit për hajdutët. E vërteta është nën krevat.
      en: I know. I make that one every year for the thieves. The real one is under the bed.
    - who: sokol
      sq: Të lumtë! Nën cilin krevat? Pyes për vitin tjetër.
      en: Well done! Under which bed? I'm asking for next year.
forms:
  e gëzofsh: { e gëzófshi: may you enjoy it (polite or plural) }
  Krishtlindje: { Krishtlíndjet: Christmas }
  Pashkë: { Páshkët: Easter }
  Bajram: { Bajrámin: Eid (object) }
  Viti i Ri: { Vítin e Ri: the New Year (object) }
  festë: { féstat: the holidays; the parties, féstës: of or to the holiday; of or to the party }
  vit: { vítin: the year (object) }
  zbukuroj: { zbukurójnë: they decorate }
  pemë: { pémën: the tree (object) }
  pjek: { pjékim: we roast; we bake }
  mbush: { mbúshet: it fills up }
  bakllava: { bakllavánë: the baklava (object) }
  sjell: { sjéllin: they bring }
  familje: { famíljen: the family (object) }
  lutem: { lútet: he/she prays }
  shtroj: { shtrójmë: we lay, shtrói: he/she laid }
  tavolinë: { tavolínën: the table (object) }
  ngre: { ngrémë: we raise, ngre: I raise; you raise; he/she raises }
  sofër: { sófrës: "the low table (of, to, around)", sófrën: the low table; the spread (object) }
  traditë: { tradítës: "the tradition (of, according to)", tradítat: the traditions }
  dolli: { dollínë: the toast (object) }
  pavarësi: { pavarësísë: of independence, pavarësínë: independence (object) }
  bashkohem: { bashkóhu: join! }
  kostum: { kostúmin: the costume; the suit (object) }
  festoj: { festón: you celebrate; he/she/it celebrates }
  ndihmoj: { ndihmóve: you helped }
  urim: { urímet: the good wishes }
  shqiptar: { shqiptárët: the Albanians }
  shkoj: { shkóftë: may it go }
  vij: { érdhët: you came (polite or plural) }
  agjëroj: { agjërón: you fast; he/she fasts, agjërósh: you fast (after të) }
  verë/summer: { vérës: of the summer }
  ballokume: { ballokúmet: the Summer Day biscuits, ballokúme: "Summer Day biscuits" }
  mesnatë: { mesnátës: "midnight (of, before, after)" }
  gjel deti: { gjélin e détit: the turkey (object) }
  prek: { préke: you touched; touch it!, prek: I touch; you touch; he/she touches }
  pirun: { pirúnin: the fork (object) }
  fishekzjarr: { fishekzjárrët: the fireworks }
  hajdut: { hajdútët: the thieves }
  i vërtetë: { e vërtéta: the real one (feminine); the truth }
  fal: { fal: I forgive; forgive! }
  pi: { pi: I drink; drink! }
  falënderoj: { falënderón: you thank; he/she thanks }
  zot: { zótin: God; Mr (object) }
  rast: { rástin: the occasion; the chance (object) }
  i veçantë: { të veçánta: special (feminine plural) }
  tërë: { të të́ra: all (feminine plural) }
  ditë: { dítëve: "the days (of, to, during)" }
  i nxehtë: { të nxéhta: hot (feminine plural) }
  edhe: { edhé: "even; more (before an amount); edhe … edhe: both … and" }
  kaloj: { kalóni: "you cross; cross!; pass! (polite or plural); you spend (time)" }
  sa: { sa: "as (in comparisons); what (in an exclamation)" }
  shoh: { párë: "seen; see (after për të)" }
  tjetër: { tjétër: "next" }
  vezë: { vézë: "eggs" }
  fe: { fe: "religions" }
glosses:
  - { id: wgqas05q, sq: zemërím, en: anger, pos: noun, gender: m, def: zemërími }
  - { id: wzbimnxz, sq: për hájër, en: may it be blessed (Kosovo), pos: phrase }
  - { id: w89mgjqm, sq: i mbúshur, en: stuffed; filled, pos: adjective, fem: e mbúshur }
names: [ Ramazánit, Elbasán ]
