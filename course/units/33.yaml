id: uqkebhat
title: "Have you ever?"
titleSq: "A ke qenë ndonjëherë?"
pic: world-map
reasons: [ travel ]
lessons:
  - id: lphw7l1w
    title: So far
    words:
      - { id: wkqehg5o, sq: përvójë, en: experience, pos: noun, gender: f, def: përvója, pl: përvója }
      - { id: whr41f8w, sq: aventúrë, en: adventure, pos: noun, gender: f, def: aventúra, pl: aventúra }
      - { id: wlmgkafr, sq: njëhérë, en: once; for a moment, pos: adverb, note: 'When you count times, write two words: "një herë, dy herë".' }
      - { id: wfozplps, sq: déri taní, en: so far, pos: phrase }
      - { id: wrpjyaik, sq: rast, en: occasion; chance; case, pos: noun, gender: m, def: rásti, pl: ráste }
      - { id: w5htsg55, sq: madjé, en: even; what is more, pos: adverb }
    sentences:
      - id: sl7g1ktj
        sq: A ke qenë ndonjëherë në Prizren?
        en: Have you ever been to Prizren?
        also:
          - (A) (ke|keni) (qenë|shkuar) ndonjëherë në Prizren?
          - Ti ke qenë ndonjëherë në Prizren?
          - (A) (ke|keni) qenë në Prizren ndonjëherë?
        gap: qenë / ishe / jesh
      - id: s3f12iz6
        sq: Deri tani gjithçka ka shkuar mirë.
        en: So far everything has gone well.
        also:
          - Deri tani (gjithçka|çdo gjë) ka (shkuar|ecur) mirë.
          - (Gjithçka|Çdo gjë) ka (shkuar|ecur) mirë deri tani.
        gap: ka / kam / kanë
      - id: sozi4qxu
        sq: Nuk kam pasur rast ta takoj.
        en: I haven't had a chance to meet him.
        also:
          - (Unë) nuk kam pasur (rast|rastin|mundësi|mundësinë) ta takoj.
          - (Nuk më ka rënë rasti|(Unë) nuk kam pasur (rast|rastin|mundësi|mundësinë)) ta (takoj|njoh).
      - id: scmkhj0g
        sq: Ky vit ka qenë një aventurë e vërtetë.
        en: This year has been a real adventure.
        also:
          - Ky vit ka qenë aventurë e vërtetë.
      - id: s26wakk0
        sq: E{it} kam provuar rakinë, madje më{me} ka pëlqyer.
        en: I have tried raki, and I even liked it.
        also:
          - (Unë) (e) kam provuar rakinë, (dhe) madje (edhe) (më ka pëlqyer|më pëlqeu).
          - Rakinë e kam provuar, (dhe) madje (edhe) (më ka pëlqyer|më pëlqeu).
          - (Unë) kam provuar raki, (dhe) madje (edhe) (më ka pëlqyer|më pëlqeu).
        gap: provuar / provova / provoj
      - id: skzbz2ag
        sq: Çfarë keni mësuar nga kjo përvojë?
        en: What have you (plural) learnt from this experience?
        also:
          - (Ju) (çfarë keni|ç'keni) mësuar nga kjo (përvojë|eksperiencë)?
      - id: sdulxlnh
        sq: Prit njëherë, nuk kam mbaruar ende!
        en: Wait a moment, I haven't finished yet!
        also:
          - (Prit|Prisni) (njëherë|pak|një moment), (unë) (nuk kam mbaruar (ende|akoma)|(ende|akoma) nuk kam mbaruar)!
          - (Prit|Prisni) (njëherë|pak|një moment), (unë) (nuk kam përfunduar (ende|akoma)|(ende|akoma) nuk kam përfunduar)!
      - id: sxzzxozm
        sq: Deri tani nuk kemi biseduar për këtë.
        en: So far we haven't talked about this.
        also:
          - Deri tani (ne) nuk kemi (biseduar|folur) për këtë (gjë).
          - (Ne) nuk kemi (biseduar|folur) për këtë (gjë) deri tani.
          - Deri më tani (ne) nuk kemi (biseduar|folur) për këtë (gjë).
  - id: lkrk5zyo
    title: Abroad
    words:
      - { id: wq79p0nr, sq: i húaj, en: foreign, pos: adjective, fem: e húaj, note: 'Also a noun: "a foreigner" or "a stranger".' }
      - { id: wffc9mtj, sq: shtet, en: state; country, pos: noun, gender: m, def: shtéti, pl: shtéte }
      - { id: ws3lyvqs, sq: jáshtë shtétit, en: abroad, pos: phrase }
      - { id: wu9d01og, sq: fluturój, en: I fly, pos: verb, past: fluturóva, part: fluturúar, pic: airplane-departure }
      - { id: w1mmcba0, sq: kultúrë, en: culture, pos: noun, gender: f, def: kultúra, pl: kultúra }
      - { id: w29j5en2, sq: milión, en: million, pos: number }
    sentences:
      - id: s8ozc3rh
        sq: Gjyshi nuk ka fluturuar kurrë.
        en: Grandad has never flown.
        also:
          - Gjyshi nuk ka fluturuar asnjëherë.
          - Gjyshi (kurrë|asnjëherë) nuk ka fluturuar.
        gap: fluturuar / fluturon / fluturoi
      - id: scwn4v7e
        sq: A keni jetuar ndonjëherë jashtë shtetit?
        en: Have you (polite) ever lived abroad?
        also:
          - (A|Ju) keni jetuar ndonjëherë jashtë (shtetit|vendit)?
          - (A) keni jetuar ndonjëherë jashtë?
          - Keni jetuar ndonjëherë jashtë (shtetit|vendit)?
        gap: keni / kemi / jeni
      - id: s4nn1ylo
        sq: Sa shtete ke vizituar?
        en: How many countries have you visited?
        also:
          - Sa (shtete|vende) (ke|keni) vizituar?
          - Ti sa (shtete|vende) ke vizituar?
      - id: s6wd84ah
        sq: Vlora ka mësuar tri gjuhë të huaja.
        en: Vlora has learnt three foreign languages.
        also:
          - Vlora ka mësuar tre gjuhë të huaja.
      - id: s36osirb
        sq: Kam lexuar shumë për kulturën shqiptare.
        en: I have read a lot about Albanian culture.
        also:
          - (Unë) kam lexuar shumë (për kulturën|rreth kulturës|mbi kulturën) shqiptare.
      - id: s8i3kai3
        sq: Këtë muaj kanë ardhur një milion turistë.
        en: A million tourists have come this month.
        also:
          - Një milion turistë kanë ardhur këtë muaj.
          - Kanë ardhur një milion turistë këtë muaj.
        gap: ardhur / erdhën / vijnë
      - id: scnkol2d
        sq: Ta kam thënë një milion herë!
        en: I've told you a million times!
        also:
          - (Unë) (ta|të|jua|ju) kam thënë një milion herë!
      - id: sy5kckja
        sq: Kam pasur fatin të{to} jetoj jashtë shtetit.
        en: I have had the good fortune to live abroad.
        also:
          - (Unë) kam pasur (fatin (që)|fat) të (jetoj|jetoja) jashtë (shtetit|vendit).
          - (Unë) kam pasur fatin të (jetoj|jetoja) jashtë.
  - id: lhank8a0
    title: Sights to see
    words:
      - { id: wb7ozvjw, sq: i fámshëm, en: famous, pos: adjective, fem: e fámshme }
      - { id: wodozr7d, sq: i láshtë, en: ancient, pos: adjective, fem: e láshtë }
      - { id: w5y77ncj, sq: shpéllë, en: cave, pos: noun, gender: f, def: shpélla, pl: shpélla }
      - { id: witeseez, sq: bunkér, en: bunker, pos: noun, gender: m, def: bunkéri, pl: bunkérë }
      - { id: wgf6ar1o, sq: mrekullí, en: wonder; miracle, pos: noun, gender: f, def: mrekullía, pl: mrekullí, note: 'On its own, "Wonderful!"' }
      - { id: woaovy4e, sq: míjëra, en: thousands, pos: number }
    sentences:
      - id: sycznvms
        sq: A e{it} keni parë qytetin e lashtë?
        en: Have you (plural) seen the ancient city?
        also:
          - (A) (e) keni parë qytetin (e lashtë|antik)?
          - Ju e keni parë qytetin (e lashtë|antik)?
        gap: parë / patë / shihni
      - id: soaev9ot
        sq: Nuk kam hyrë kurrë në një bunker.
        en: I have never gone into a bunker.
        also:
          - (Unë) nuk kam hyrë (kurrë|asnjëherë|ndonjëherë) në (një) bunker.
          - (Kurrë|Asnjëherë) nuk kam hyrë në (një) bunker.
          - (Unë) nuk jam futur (kurrë|asnjëherë|ndonjëherë) në (një) bunker.
      - id: sbilbbob
        sq: Kjo shpellë është një mrekulli!
        en: This cave is a wonder!
        also:
          - Kjo shpellë është mrekulli!
      - id: sl2aa69g
        sq: Ema ka bërë{bëj} mijëra fotografi.
        en: Ema has taken thousands of photographs.
        also:
          - Ema ka bërë (me) mijëra (fotografi|foto).
        gap: ka / ke / është
      - id: skpdqtbu
        sq: Kemi ngrënë në një restorant të famshëm.
        en: We have eaten in a famous restaurant.
        also:
          - (Ne) kemi ngrënë (në një restorant të|te një restorant i) (famshëm|njohur).
        gap: ngrënë / hëngrëm / hamë
      - id: sv089y56
        sq: Në shpellë kanë gjetur enë të lashta.
        en: They have found ancient pots in the cave.
        also:
          - (Ata|Ato) kanë gjetur enë të lashta në shpellë.
          - Kanë gjetur enë të lashta në shpellë.
          - (Në shpellë kanë gjetur poçe të lashta|(Ata|Ato) kanë gjetur poçe të lashta në shpellë|Kanë gjetur poçe të lashta në shpellë).
      - id: s3c0ny8c
        sq: Pse janë kaq të famshëm bunkerët?
        en: Why are the bunkers so famous?
        also:
          - (Pse|Përse) (bunkerët janë|janë bunkerët) kaq të famshëm?
          - Përse janë kaq të famshëm bunkerët?
      - id: s9rxn6xa
        sq: Kanë zbuluar një mur të lashtë nën shesh.
        en: They have discovered an ancient wall under the square.
        also:
          - (Ata|Ato) kanë zbuluar një mur (të lashtë|antik) (nën shesh|poshtë sheshit).
          - Kanë zbuluar një mur (të lashtë|antik) (nën shesh|poshtë sheshit).
          - (Nën shesh|Poshtë sheshit) kanë zbuluar një mur (të lashtë|antik).
  - id: leblds1y
    title: On the farm
    words:
      - { id: wavdl4x0, sq: kálë, en: horse, pos: noun, gender: m, def: káli, pl: kúaj, pic: horse }
      - { id: wjkmb4k2, sq: gomár, en: donkey, pos: noun, gender: m, def: gomári, pl: gomárë, pic: donkey }
      - { id: wsqigz0s, sq: gjárpër, en: snake, pos: noun, gender: m, def: gjárpri, pl: gjarpërínj, pic: snake }
      - { id: wo8flfyl, sq: kafshój, en: I bite, pos: verb, past: kafshóva, part: kafshúar }
      - { id: wgfipnv8, sq: ushqéj, en: I feed, pos: verb, past: ushqéva, part: ushqýer }
      - { id: wtm396my, sq: blétë, en: bee, pos: noun, gender: f, def: bléta, pl: blétë, pic: honeybee }
    sentences:
      - id: sirp8hai
        sq: A ke hipur ndonjëherë në kalë?
        en: Have you ever been on a horse?
        also:
          - (A) (ke|keni) hipur ndonjëherë (në|mbi) (një) kalë?
          - (A) i (ke|keni) hipur ndonjëherë kalit?
        gap: hipur / hipe / hipën
      - id: s2jd0ywh
        sq: Më{me} ka pickuar një bletë!
        en: A bee has stung me!
        also:
          - Një bletë më ka (pickuar|thumbuar)!
          - Më (pickoi|thumboi|ka thumbuar) një bletë!
      - id: subj332t
        sq: Kush e{it} ka ushqyer gomarin?
        en: Who has fed the donkey?
        also:
          - Gomarin kush e (ka ushqyer|ushqeu)?
          - Kush e ushqeu gomarin?
        gap: ushqyer / ushqej / ushqeu
      - id: sfuaxt55
        sq: Ky qen nuk ka kafshuar kurrë njeri.
        en: This dog has never bitten anyone.
        also:
          - Ky qen nuk ka kafshuar (kurrë|asnjëherë) (njeri|askënd).
          - Ky qen nuk ka kafshuar (njeri|askënd) (kurrë|asnjëherë).
      - id: sfixt1k0
        sq: Fëmijët kanë parë një gjarpër në kopsht.
        en: The children have seen a snake in the garden.
        also:
          - Fëmijët kanë parë në kopsht një gjarpër.
        gap: kanë / kemi / janë
      - id: s5bilhm2
        sq: Gjyshi ka mbajtur bletë gjithë jetën.
        en: Grandad has kept bees all his life.
        also:
          - Gjyshi ka mbajtur bletë (gjithë|tërë) jetën (e tij).
      - id: seyzpqh4
        sq: Gomari ka ikur, por kali është këtu.
        en: The donkey has gone, but the horse is here.
        also:
          - Gomari (ka ikur|iku), (por|po|kurse) kali është këtu.
      - id: sze75pi4
        sq: Kuajt kanë ngrënë të gjitha mollët.
        en: The horses have eaten all the apples.
        also:
          - Kuajt (i) (kanë ngrënë|hëngrën) (të gjitha|gjithë) mollët.
  - id: lq8ba0m8
    title: "Would you dare?"
    words:
      - { id: w3if6zc9, sq: guxój, en: I dare, pos: verb, past: guxóva, part: guxúar }
      - { id: wrvlnffk, sq: i çméndur, en: mad; crazy, pos: adjective, fem: e çméndur, pic: zany-face }
      - { id: wavm6p24, sq: i pabesúeshëm, en: unbelievable, pos: adjective, fem: e pabesúeshme, pic: exploding-head }
      - { id: wer2v7ti, sq: seriozísht, en: seriously, pos: adverb }
      - { id: wtmv6sps, sq: fantastík, en: fantastic, pos: adjective, fem: fantastíke }
      - { id: wuu5w95j, sq: rrezík, en: danger; risk, pos: noun, gender: m, def: rrezíku, pl: rrezíqe, pic: warning }
    sentences:
      - id: sezqtwss
        sq: Seriozisht, nuk ke ngrënë kurrë byrek?
        en: Seriously, you've never eaten byrek?
        also:
          - Seriozisht, nuk (ke|keni) ngrënë (kurrë|asnjëherë|ndonjëherë) byrek?
          - Seriozisht, ti nuk ke ngrënë (kurrë|asnjëherë) byrek?
          - Seriozisht, nuk (ke|keni) ngrënë byrek (kurrë|asnjëherë)?
          - Vërtet, nuk (ke|keni) ngrënë (kurrë|asnjëherë|ndonjëherë) byrek?
      - id: s7ytlkiy
        sq: Nuk kam guxuar ta pyes.
        en: I haven't dared to ask her.
        also:
          - (Unë) nuk kam guxuar ta (pyes|pyesja) (atë).
        gap: guxuar / guxoj / guxova
      - id: sto54vth
        sq: Ka ndodhur{ndodh} diçka e pabesueshme!
        en: Something unbelievable has happened!
        also:
          - Diçka e pabesueshme ka ndodhur!
          - (Ka ndodhur|Ndodhi) (diçka|një gjë) e pabesueshme!
        gap: ndodhur / ndodhi / ndodh
      - id: s4x85z22
        sq: Kemi kaluar një javë fantastike.
        en: We have had a fantastic week.
        also:
          - (Ne) kemi (kaluar|pasur) një javë fantastike.
        gap: Kemi / Keni / Jemi
      - id: s1md7tl7
        sq: Je i çmendur, ke notuar në janar?
        en: Are you mad, you've swum in January?
        also:
          - (A) je (i|e) çmendur, ke notuar në janar?
          - (A) jeni (i|e|të) çmendur, keni notuar në janar?
          - (A) (je çmendur, ke|jeni çmendur, keni) notuar në janar?
      - id: sr78cffj
        sq: Na kanë thënë se nuk ka rrezik.
        en: They have told us there is no danger.
        also:
          - (Ata|Ato) na kanë thënë (se|që) nuk ka (asnjë) rrezik.
          - Na kanë thënë (se|që) nuk ka (asnjë) rrezik.
      - id: sp50jt9h
        sq: Leo ka bërë{bëj} shumë gjëra të çmendura.
        en: Leo has done a lot of crazy things.
        also:
          - Leo ka bërë plot gjëra të çmendura.
          - Leo ka bërë (shumë|plot) çmenduri.
      - id: s2w2rv39
        sq: Drita{name} ka përgatitur një darkë fantastike.
        en: Drita has prepared a fantastic dinner.
        also:
          - Drita ka (gatuar|bërë gati) një darkë fantastike.
          - Drita ka (përgatitur|gatuar) një darkë të mrekullueshme.
  - id: l2g14hv2
    title: Famous faces
    words:
      - { id: wrq3nfa0, sq: aktór, en: actor, pos: noun, gender: m, def: aktóri, pl: aktórë }
      - { id: w9ar8g7h, sq: këngëtár, en: singer, pos: noun, gender: m, def: këngëtári, pl: këngëtárë, pic: man-singer }
      - { id: w5oytmrf, sq: presidént, en: president, pos: noun, gender: m, def: presidénti, pl: presidéntë }
      - { id: wkyjb0sv, sq: skénë, en: stage; scene, pos: noun, gender: f, def: skéna, pl: skéna }
      - { id: w994xu88, sq: próvë, en: rehearsal; test; proof, pos: noun, gender: f, def: próva, pl: próva }
      - { id: wx11z5cj, sq: nja, en: about (with a number), pos: particle, also: [ rreth ] }
    sentences:
      - id: s6hfoae6
        sq: E{it} kam parë diku këtë aktor.
        en: I have seen this actor somewhere.
        also:
          - Këtë aktor e kam parë diku.
          - (Unë) e kam parë (këtë aktor diku|diku këtë aktor).
          - Diku e kam parë këtë aktor.
      - id: sw9qmcyh
        sq: Goni ka folur njëherë me presidentin.
        en: Goni once spoke to the president.
        also:
          - Goni (ka folur|foli) (njëherë|një herë|dikur) me presidentin.
          - (Njëherë|Një herë) Goni (ka folur|foli) me presidentin.
          - (Goni dikur|Dikur Goni) (ka folur|foli) me presidentin.
        gap: folur / foli / flet
      - id: sobr3te2
        sq: A e{it} ke dëgjuar këtë këngëtar?
        en: Have you heard this singer?
        also:
          - (A) e (ke|keni) dëgjuar këtë (këngëtar|këngëtare)?
          - Këtë (këngëtar|këngëtare) (a) e (ke|keni) dëgjuar?
      - id: sj9em2xm
        sq: Nuk kam dalë{dal} kurrë në skenë.
        en: I have never been on stage.
        also:
          - (Unë) nuk kam (dalë|qenë|hipur) (kurrë|asnjëherë|ndonjëherë) në skenë.
        gap: dalë / dola / del
      - id: sp8rc5q4
        sq: Aktorët kanë filluar provat.
        en: The actors have started rehearsals.
        also:
          - Aktorët i kanë (filluar|nisur) provat.
          - Aktorët kanë nisur provat.
      - id: slhjdl6u
        sq: E{it} kemi pritur këngëtarin nja dy orë.
        en: We have waited about two hours for the singer.
        also:
          - (Ne) kemi pritur (nja|rreth) dy orë për (këngëtarin|këngëtaren).
          - (Ne) e kemi pritur (këngëtarin|këngëtaren) (nja|rreth) dy orë.
        gap: pritur / pritëm / presim
      - id: s1jl3dtz
        sq: Presidenti i{him} ka dhënë dorën gjyshit.
        en: The president has shaken Grandad's hand.
        also:
          - Presidenti i ka (dhënë|shtrënguar) (gjyshit dorën|dorën gjyshit).
      - id: siieho5u
        sq: E{it} kam ndjekur këtë këngëtar në çdo koncert.
        en: I have followed this singer to every concert.
        also:
          - (Unë) e kam ndjekur këtë (këngëtar|këngëtare) në çdo koncert.
          - Këtë (këngëtar|këngëtare) e kam ndjekur në çdo koncert.
          - (Unë) e kam ndjekur këtë (këngëtar|këngëtare) në të gjitha koncertet.
story:
  title: Been everywhere
  scene: On Grandad Sokol's doorstep in Berat, Leo shows off his travel photos.
  lines:
    - who: leo
      sq: Deri tani kam vizituar dymbëdhjetë shtete. Po{but} ju, a keni qenë jashtë shtetit?
      en: So far I've visited twelve countries. What about you, have you been abroad?
    - who: sokol
      sq: Jo. Kam qenë njëherë në Fier. Nuk më{me} pëlqeu.
      en: No. I went to Fier once. I didn't like it.
    - who: leo
      sq: Seriozisht? Nuk keni fluturuar kurrë?
      en: Seriously? You've never flown?
    - who: sokol
      sq: Vetëm një herë, nga gomari.
      en: Only once, off the donkey.
    - who: leo
      sq: Sa keq! Unë kam njohur njerëz nga shumë kultura.
      en: What a pity! I've got to know people from many cultures.
    - who: era
      sq: Gjyshi ka pirë kafe{coffee} me njerëz nga dyzet shtete.
      en: Grandad has had coffee with people from forty countries.
    - who: sokol
      sq: Dyzet e{and} një. Ke harruar atë djalin nga Japonia.
      en: Forty-one. You've forgotten that boy from Japan.
    - who: era
      sq: Këtu kanë ardhur aktorë, këngëtarë, madje edhe një president.
      en: Actors have come here, singers, even a president.
    - who: sokol
      sq: Burrë i mirë. Ka humbur nja dhjetë herë në domino.
      en: A good man. He lost at dominoes about ten times.
    - who: leo
      sq: E pabesueshme! Si ju kanë gjetur të gjithë këta?
      en: Unbelievable! How have all these people found you?
    - who: sokol
      sq: Kërkojnë kalanë. E{it} sheh atë shenjën? Tregon nga dera ime.
      en: They're looking for the castle. See that sign? It points towards my door.
    - who: leo
      sq: Është e gabuar! Pse nuk e{it} ka rregulluar njeri?
      en: It's wrong! Why hasn't anyone fixed it?
    - who: sokol
      sq: E{it} kanë rregulluar shtatë herë, bir. Por unë kam shkallë.
      en: They've fixed it seven times, son. But I have a ladder.
glosses:
  - { id: wsyk2cs7, sq: fërgésë, en: "baked peppers, tomatoes and curd cheese", pos: noun, gender: f, def: fërgésa }
  - { id: w3l6q8v2, sq: pickój, en: I sting; I pinch, pos: verb, past: pickóva, part: pickúar }
forms:
  dal: { dálë: "gone out; appeared" }
  pres: { prítur: "waited; waiting (participle)" }
  prej: { prej: "for; since (of time)" }
  punoj: { punú: worked; working (Kosovo) }
  shkoj: { shku: gone (Kosovo) }
  shoh: { sheh: you see; he/she sees, párë: seen }
  kërkoj: { kërkójnë: they look for }
  tregoj: { tregón: you show; he/she/it shows; he/she tells }
  i huaj: { të húaja: foreign (feminine plural) }
  i lashtë: { të láshta: ancient (feminine plural) }
  i çmendur: { të çméndura: crazy (feminine plural) }
  qytet: { qytétin: the city (object) }
  djalë: { djálin: the boy (object) }
  mysafir: { mysafírët: the guests }
  vit: { vjétësh: years (after a preposition), víti: the year; (of) a year }
  raki: { rakínë: the raki (object) }
  kulturë: { kultúrën: the culture (object) }
  bunker: { bunkérët: the bunkers }
  gomar: { gomárin: the donkey (object) }
  jetë: { jétën: the life (object) }
  president: { presidéntin: the president (object) }
  aktor: { aktórët: the actors }
  provë: { próvat: the rehearsals; the evidence }
  këngëtar: { këngëtárin: the singer (object) }
  dorë: { dórën: the hand (object) }
  shenjë: { shénjën: the sign (object) }
  kam: { pásur: had (participle) }
  jam: { qénë: been }
  them: { thë́në: said; told (participle) }
  jap: { dhë́në: given }
  vij: { árdhur: come (participle) }
  ha: { ngrë́në: eaten }
  fat: { fátin: the luck (object) }
  kalë: { kúajt: the horses }
  mollë: { móllët: the apples }
  njoh: { njóhur: known; met (after jam); got to know }
names: [ Fíer, Japonía ]
