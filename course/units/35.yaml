id: uukrcseg
title: "What happened?"
titleSq: "Çfarë ndodhi?"
pic: detective
reasons: []
lessons:
  - id: lqcp3doc
    title: A knock at the door
    words:
      - { id: wacphhcd, sq: çast, en: instant; moment, pos: noun, gender: m, def: çásti, pl: çáste, also: [ moment ] }
      - { id: wyarzbpx, sq: ndërkóhë, en: meanwhile, pos: adverb }
      - { id: wqly3ojp, sq: pikërísht, en: precisely; just, pos: adverb, also: [ tamam ] }
      - { id: w2vtqkw9, sq: trokás, en: I knock, pos: verb, past: trokíta, part: trokítur }
      - { id: wtl6vazl, sq: trémbem, en: I get a fright, pos: verb, past: u trémba, part: trémbur, pic: face-screaming-in-fear }
      - { id: wml1r63n, sq: vë re, en: I notice, pos: verb, past: vúra re, part: vë́në re }
    sentences:
      - id: sp042yrx
        sq: Po{ing} flija kur dikush trokiti në derë.
        en: I was sleeping when someone knocked at the door.
        also:
          - (Unë) (po flija|isha duke fjetur|flija|isha në gjumë) kur (dikush trokiti|trokiti dikush) në derë.
          - (Unë) (po flija|isha duke fjetur|flija|isha në gjumë) kur (dikush trokiti|trokiti dikush) te dera.
        gap: flija / fjeta / fle
      - id: sbq1pngq
        sq: Pikërisht në atë çast ra telefoni.
        en: Just at that instant the phone rang.
        also:
          - (Pikërisht|Tamam) në atë (çast|moment) ra (telefoni|zilja e telefonit).
          - Telefoni ra (pikërisht|tamam) në atë (çast|moment).
        gap: ra / rashë / ranë
      - id: sjij128w
        sq: Mos u tremb, jam unë!
        en: Don't be scared, it's me!
        also:
          - Mos (u tremb|u trembni|ki frikë|kini frikë), (jam unë|unë jam)!
          - Mos u (frikëso|frikësoni), (jam unë|unë jam)!
      - id: svvxuqyz
        sq: Nuk e{it} vura re që po{ing} binte shi.
        en: I didn't notice that it was raining.
        also:
          - (Unë) nuk (e) vura re (që|se) (po) binte shi.
        gap: binte / ra / rënë
      - id: se2tg7m2
        sq: Ndërkohë, Arbeni po{ing} kërkonte çelësat.
        en: Meanwhile, Arben was looking for the keys.
        also:
          - Ndërkohë, Arbeni (po kërkonte|po i kërkonte|kërkonte|ishte duke kërkuar) çelësat.
          - Ndërkaq, Arbeni (po kërkonte|po i kërkonte|kërkonte|ishte duke kërkuar) çelësat.
      - id: s1a9h2ag
        sq: Po{ing} flisnim pikërisht për ty kur hyre.
        en: We were just talking about you when you came in.
        also:
          - (Ne) po flisnim (pikërisht|tamam) për (ty kur hyre|ju kur hytë).
          - Kur hyre, (ne) po flisnim (pikërisht|tamam) për ty.
          - (Pikërisht|Tamam) për (ty po flisnim kur hyre|ju po flisnim kur hytë) (brenda).
          - (Ne) po flisnim (pikërisht|tamam) për (ty kur hyre|ju kur hytë) brenda.
      - id: sh0qm7nm
        sq: Për një çast mendova se ishe ti.
        en: For an instant I thought it was you.
        also:
          - Për një (çast|moment) (unë) (mendova|kujtova) (se|që) (ishe ti|ishit ju).
      - id: sp75eclu
        sq: U tremba, sepse nuk e{it} dija çfarë po{ing} ndodhte.
        en: I got a fright because I didn't know what was happening.
        also:
          - (Unë) u (tremba|frikësova), (sepse|se) nuk (e) dija (se) (çfarë po|ç'po) ndodhte.
  - id: lwdiiron
    title: The accident
    words:
      - { id: wtrbyk4o, sq: aksidént, en: accident, pos: noun, gender: m, def: aksidénti, pl: aksidénte, pic: collision }
      - { id: wxkfflbg, sq: përplás, en: I crash (something); I slam, pos: verb, past: përplása, part: përplásur }
      - { id: wg8rovky, sq: godás, en: I hit, pos: verb, past: godíta, part: godítur, pic: oncoming-fist, also: [ godit ] }
      - { id: w9sgypby, sq: motór, en: motorbike; engine, pos: noun, gender: m, def: motóri, pl: motórë, pic: motorcycle }
      - { id: wa62utu1, sq: xham, en: glass; window pane, pos: noun, gender: m, def: xhámi, pl: xháma }
      - { id: wid8kycp, sq: djalósh, en: young man; lad, pos: noun, gender: m, def: djalóshi, pl: djelmósha }
    sentences:
      - id: soz36sp2
        sq: Çfarë po{ing} bënit kur ndodhi aksidenti?
        en: What were you (polite) doing when the accident happened?
        also:
          - (Ju) çfarë (po bënit|bënit|ishit duke bërë) kur ndodhi aksidenti?
          - Kur ndodhi aksidenti, çfarë po bënit (ju)?
          - (Ju) (ç'po bënit|ç'bënit) kur ndodhi aksidenti?
        gap: bënit / bëtë / bëni
      - id: sp1e2kkj
        sq: Një djalosh po{ing} kalonte me motor.
        en: A young man was passing on a motorbike.
        also:
          - Një (djalosh|djalë i ri|i ri) (po kalonte|kalonte|ishte duke kaluar) me (një) (motor|motoçikletë).
          - Po kalonte një djalosh me motor.
      - id: smm30x06
        sq: Po{ing} luanim kur topi goditi xhamin.
        en: We were playing when the ball hit the window pane.
        also:
          - (Ne) (po luanim|luanim|ishim duke luajtur) kur topi (e) goditi xhamin.
          - (Ne) (po luanim|luanim|ishim duke luajtur) kur topi i ra xhamit.
        gap: goditi / godita / godasim
      - id: syv96x8w
        sq: Shoferi po{ing} shikonte telefonin dhe përplasi makinën.
        en: The driver was looking at his phone and crashed the car.
        also:
          - Shoferi (po) (shikonte|shihte) (telefonin|celularin) (dhe|e) përplasi makinën.
          - Shoferi (po) (shikonte|shihte) (telefonin|celularin) dhe e përplasi makinën.
        gap: shikonte / shikoi / shikoja
      - id: s7v1iyu4
        sq: Era{erë} e fortë përplasi derën dhe theu xhamin.
        en: The strong wind slammed the door and broke the glass.
        also:
          - Era e fortë (e) përplasi derën dhe (e) theu xhamin.
      - id: sy4vqacz
        sq: Motori goditi një pemë, por djaloshi është mirë.
        en: The motorbike hit a tree, but the lad is fine.
        also:
          - Motori (goditi|u përplas me) një pemë, (por|po) (djaloshi|djali) është mirë.
      - id: soob3t32
        sq: Po{ing} shkoja në punë kur pashë një aksident.
        en: I was going to work when I saw an accident.
        also:
          - (Unë) (po shkoja|shkoja|isha duke shkuar) në punë kur pashë një aksident.
      - id: sxf7u6r6
        sq: Një polic po{ing} kthehej nga puna kur pa{shoh} aksidentin.
        en: A policeman was returning from work when he saw the accident.
        also:
          - Një polic (po kthehej|kthehej|ishte duke u kthyer|po vinte) nga puna kur (e) pa aksidentin.
  - id: ll2d7t9x
    title: "Stop, thief!"
    words:
      - { id: wvkdxfoy, sq: policí, en: police, pos: noun, gender: f, def: policía, pic: police-car }
      - { id: wv620b5r, sq: hajdút, en: thief, pos: noun, gender: m, def: hajdúti, pl: hajdútë }
      - { id: wscrxue8, sq: vjedh, en: I steal, pos: verb, past: vódha, part: vjédhur }
      - { id: wlasz5c4, sq: zhdúkem, en: I disappear, pos: verb, past: u zhdúka, part: zhdúkur, pic: dotted-line-face }
      - { id: wq2d31jv, sq: gjúrmë, en: footprint; trace, pos: noun, gender: f, def: gjúrma, pl: gjúrmë, pic: footprints }
      - { id: wd8s9850, sq: róje, en: guard, pos: noun, gender: f, def: rója, pl: róje, pic: guard }
    sentences:
      - id: sxi48btq
        sq: Më{me} vodhën biçikletën kur po{ing} haja drekë.
        en: They stole my bicycle while I was eating lunch.
        also:
          - (Më|Ma) vodhën biçikletën (kur|ndërsa) (po) haja (drekë|drekën).
          - (Kur|Ndërsa) (po) haja (drekë|drekën), (më|ma) vodhën biçikletën.
        gap: haja / hëngra / hante
      - id: skgun2dr
        sq: Kur erdhi policia, hajduti po{ing} flinte.
        en: When the police came, the thief was sleeping.
        also:
          - Kur (erdhi policia|policia erdhi), (hajduti|vjedhësi) (po flinte|flinte|ishte duke fjetur).
          - (Hajduti|Vjedhësi) (po flinte|flinte|ishte duke fjetur) kur erdhi policia.
        gap: flinte / fjeti / flinin
      - id: sqg8pxi8
        sq: Roja po{ing} shihte televizor dhe nuk dëgjoi gjë.
        en: The guard was watching television and didn't hear a thing.
        also:
          - (Roja|Rojtari) (po) (shihte|shikonte) (televizor|televizorin) (dhe|e) nuk dëgjoi (gjë|asgjë).
      - id: spge5y1c
        sq: Në borë dukeshin gjurmët e{of} hajdutit.
        en: The thief's footprints could be seen in the snow.
        also:
          - Gjurmët e hajdutit (dukeshin|shiheshin) në (borë|dëborë).
          - Në (borë|dëborë) (dukeshin|shiheshin) gjurmët e hajdutit.
      - id: sgh6dpyc
        sq: Çdo natë zhdukej një copë tortë.
        en: Every night a piece of cake would disappear.
        also:
          - Çdo natë një copë (tortë|torte) zhdukej.
          - Një copë (tortë|torte) zhdukej çdo natë.
          - Çdo natë zhdukej një copë (torte|ëmbëlsirë).
        gap: zhdukej / zhdukesha / zhdukeshin
      - id: spz79uwi
        sq: E{it} kapëm macen kur po{ing} vidhte peshkun.
        en: We caught the cat while it was stealing the fish.
        also:
          - (Ne) (e) (kapëm|zumë) macen (kur|ndërsa) (po) vidhte peshkun.
          - (Ne) e (kapëm|zumë) macen duke vjedhur peshkun.
      - id: s2rnyfnn
        sq: Thirrëm policinë, por nuk gjetën asnjë gjurmë.
        en: We called the police, but they didn't find a single trace.
        also:
          - (Ne) (e) thirrëm policinë, (por|po) (nuk gjetën|ata nuk gjetën|nuk gjeti) asnjë gjurmë.
          - (Ne) (i telefonuam policisë|morëm policinë|morëm në telefon policinë), (por|po) (ata) nuk gjetën asnjë gjurmë.
      - id: s2d57z07
        sq: Policia e{it} ka kapur, por ku i{them} ka fshehur{fsheh} paratë?
        en: The police have caught him, but where has he hidden the money?
        also:
          - Policia e (ka kapur|kapi|ka zënë) (atë), (por|po) (ai) ku i (ka fshehur|fshehu) (paratë|lekët)?
          - E (ka kapur|kapi) policia, (por|po) ku i (ka fshehur|fshehu) (paratë|lekët)?
          - Policia e (ka kapur|kapi), (por|po) (paratë|lekët) ku i (ka fshehur|fshehu)?
  - id: l64a5d4x
    title: Smoke on the roof
    words:
      - { id: wm6ix3vb, sq: tym, en: smoke, pos: noun, gender: m, def: tými, pl: týmra }
      - { id: w3xgw8fa, sq: zjarrfíkës, en: firefighter, pos: noun, gender: m, def: zjarrfíkësi, pl: zjarrfíkës, pic: firefighter }
      - { id: ws4ebzlc, sq: çatí, en: roof, pos: noun, gender: f, def: çatía, pl: çatí }
      - { id: w7w36aq2, sq: bërtás, en: I shout, pos: verb, past: bërtíta, part: bërtítur, pic: speaking-head }
      - { id: wifqst3a, sq: shpëtój, en: I rescue; I escape, pos: verb, past: shpëtóva, part: shpëtúar }
      - { id: wxt5zqgf, sq: i gjállë, en: alive, pos: adjective, fem: e gjállë }
    sentences:
      - id: so18rk43
        sq: Nga çatia po{ing} dilte tym.
        en: Smoke was coming out of the roof.
        also:
          - (Po) dilte tym nga çatia.
          - Nga çatia dilte tym.
          - Tymi (po) dilte nga çatia.
        gap: dilte / doli / dilja
      - id: s6mvq3ss
        sq: Pse po{ing} bërtiste fqinji mbrëmë?
        en: Why was the neighbour shouting last night?
        also:
          - (Pse|Përse) (po) bërtiste ((fqinji|komshiu|fqinja) mbrëmë|mbrëmë (fqinji|komshiu|fqinja))?
          - Pse fqinji (po) bërtiste mbrëmë?
        gap: bërtiste / bërtiti / bërtisja
      - id: scv4k5zw
        sq: Zjarrfikësit erdhën dhe e{it} shpëtuan qenin.
        en: The firefighters came and rescued the dog.
        also:
          - (Zjarrfikësit erdhën|Erdhën zjarrfikësit) (dhe|e|dhe e) shpëtuan qenin.
        gap: shpëtuan / shpëtoi / shpëtuam
      - id: s697kltj
        sq: Peshku ishte ende i gjallë dhe po{ing} lëvizte.
        en: The fish was still alive and was moving.
        also:
          - Peshku ishte (ende|akoma) (i) gjallë (dhe|e) (po) lëvizte.
      - id: sxill6d7
        sq: Kur pashë tymin, bërtita për ndihmë.
        en: When I saw the smoke, I shouted for help.
        also:
          - Kur (e) pashë tymin, (unë) (bërtita|thirra) për ndihmë.
          - (Unë) (bërtita|thirra) për ndihmë kur (e) pashë tymin.
      - id: sb6sp4o7
        sq: Zjarrfikësi po{ing} ngjitej në çati kur macja zbriti.
        en: The firefighter was climbing onto the roof when the cat came down.
        also:
          - Zjarrfikësi po (ngjitej|hipte) (në|mbi) çati kur (macja zbriti|zbriti macja).
      - id: slcq0zvb
        sq: Faleminderit, më{me} shpëtove jetën!
        en: Thank you, you saved my life!
        also:
          - Faleminderit, (ti) (më|ma) shpëtove jetën!
          - Faleminderit, (ju) (më|ma) shpëtuat jetën!
          - Të faleminderit, (ti) (më|ma) shpëtove jetën!
          - Ju faleminderit, (ju) (më|ma) shpëtuat jetën!
      - id: sbw05tab
        sq: Fqinjët panë tymin dhe sollën ujë.
        en: The neighbours saw the smoke and brought water.
        also:
          - (Fqinjët|Komshinjtë) (e) panë tymin (dhe|e) sollën ujë.
          - (Fqinjët|Komshinjtë) (e) panë tymin (dhe|e) prunë ujë.
  - id: lq3vwjts
    title: The ground shook
    words:
      - { id: wh9665or, sq: tërmét, en: earthquake, pos: noun, gender: m, def: tërméti, pl: tërméte }
      - { id: w4e4t5nx, sq: drídhem, en: I shake; I tremble, pos: verb, past: u dródha, part: drédhur, pic: shaking-face }
      - { id: w700q15b, sq: i frikësúar, en: frightened, pos: adjective, fem: e frikësúar, pic: fearful-face }
      - { id: weq5dpcw, sq: situátë, en: situation, pos: noun, gender: f, def: situáta, pl: situáta }
      - { id: wbb53agw, sq: ngre, en: I lift; I raise, pos: verb, past: ngríta, part: ngrítur }
      - { id: wc7tvut7, sq: tip, en: guy; type, pos: noun, gender: m, def: típi, pl: típa }
    sentences:
      - id: sjx1hp70
        sq: Ku ishe kur ra tërmeti?
        en: Where were you when the earthquake struck?
        also:
          - Ku (ishe (ti)|ishit (ju)) kur (ra|ndodhi|goditi) tërmeti?
          - Ti ku ishe kur (ra|ndodhi) tërmeti?
        gap: ra / bie / rashë
      - id: sgp1nu0k
        sq: Xhamat dridheshin dhe llamba lëvizte.
        en: The window panes were shaking and the lamp was moving.
        also:
          - (Xhamat|Xhamet) (po) dridheshin (dhe|e) llamba (po) lëvizte.
        gap: dridheshin / dridhej / dridhen
      - id: skr0cyrp
        sq: Isha e frikësuar dhe nuk dija çfarë të{to} bëja.
        en: I was frightened and didn't know what to do.
        also:
          - (Unë) isha (e|i) (frikësuar|trembur) (dhe|e) nuk dija (çfarë të|ç'të) bëja.
          - (Unë) kisha frikë (dhe|e) nuk dija (çfarë të|ç'të) bëja.
          - (Unë) u (tremba|frikësova) (dhe|e) nuk dija (çfarë të|ç'të) bëja.
      - id: sbhwfptx
        sq: Ngrita kokën dhe të gjithë po{ing} më{me} shikonin.
        en: I raised my head and everyone was looking at me.
        also:
          - (Unë) (e) ngrita kokën (dhe|e) të gjithë (po) më (shikonin|shihnin) (mua).
        gap: shikonin / shikuan / shikonte
      - id: s1n4mp2b
        sq: Një tip i çuditshëm po{ing} priste te dera.
        en: A strange guy was waiting at the door.
        also:
          - Një tip i çuditshëm (po) priste (te dera|në derë).
          - Te dera (po) priste një tip i çuditshëm.
          - Një (djalë|burrë|njeri) i çuditshëm (po) priste (te dera|në derë).
      - id: sxcxeel8
        sq: Situata po{ing} bëhej qesharake.
        en: The situation was getting ridiculous.
        also:
          - Gjendja po bëhej qesharake.
      - id: s1eeexmp
        sq: Nuk e{it} ngrita telefonin, sepse po{ing} lahesha.
        en: I didn't pick up the phone because I was having a wash.
        also:
          - (Unë) nuk e (ngrita|hapa) telefonin, (sepse|se) (po lahesha|isha duke u larë).
          - (Unë) nuk iu përgjigja telefonit, (sepse|se) (po lahesha|isha duke u larë).
      - id: swxxvo8q
        sq: Toka dridhej dhe ne nuk i{them} hapnim dot dyert.
        en: The ground was shaking and we couldn't open the doors.
        also:
          - Toka (po) dridhej (dhe|e) (ne) nuk (i hapnim dot|hapnim dot|mund t'i hapnim|mund të hapnim) dyert.
  - id: lxeeype6
    title: Tell the truth
    words:
      - { id: wdozu9yl, sq: dëshmitár, en: witness, pos: noun, gender: m, def: dëshmitári, pl: dëshmitárë }
      - { id: w9760aga, sq: betóhem, en: I swear (it is true), pos: verb, past: u betóva, part: betúar }
      - { id: wycvd9sa, sq: arsýe, en: reason, pos: noun, gender: f, def: arsýeja, pl: arsýe }
      - { id: wlxzzhc1, sq: pranój, en: I accept; I admit, pos: verb, past: pranóva, part: pranúar }
      - { id: whsxmlw2, sq: përsé, en: why; what for, pos: adverb, also: [ pse ] }
      - { id: wome3fem, sq: zonjúshë, en: Miss; young lady, pos: noun, gender: f, def: zonjúsha, pl: zonjúsha }
    sentences:
      - id: sebsqcit
        sq: Betohem, nuk po{ing} bëja asgjë!
        en: I swear, I wasn't doing anything!
        also:
          - (Të|Ju) betohem, (unë) nuk po bëja (asgjë|gjë)!
          - Betohem, (unë) nuk po bëja (asgjë|gjë)!
        gap: bëja / bëra / bënte
      - id: smm3crmg
        sq: Zonjushë, përse po{ing} vraponit?
        en: Miss, why were you running?
        also:
          - Zonjushë, (përse|pse) (po) (vraponit|vrapoje)?
        gap: vraponit / vrapuat / vraponim
      - id: skzlkvm3
        sq: Dëshmitari tha se nuk mbante mend asgjë.
        en: The witness said that he didn't remember anything.
        also:
          - Dëshmitari tha (se|që) nuk (mbante mend|mban mend|i kujtohej) (asgjë|gjë).
          - Dëshmitari tha (se|që) nuk kujtonte (asgjë|gjë).
      - id: sxj7ovim
        sq: Në fund Goni e{it} pranoi gabimin.
        en: In the end Goni admitted the mistake.
        also:
          - (Në fund|Më në fund) Goni (e) pranoi gabimin.
          - Goni e pranoi gabimin në fund.
        gap: pranoi / pranova / pranoja
      - id: s1ekgq75
        sq: Ajo po{ing} qeshte pa{pa} asnjë arsye.
        en: She was laughing for no reason.
        also:
          - (Ajo) (po) qeshte (pa (asnjë) arsye|kot).
      - id: sior3uyy
        sq: Dëshmitari po{ing} thoshte të vërtetën.
        en: The witness was telling the truth.
        also:
          - (Dëshmitari|Dëshmitarja) (po) (thoshte|tregonte) të vërtetën.
          - (Dëshmitari|Dëshmitarja) po e (thoshte|tregonte) të vërtetën.
      - id: sjdvn20c
        sq: Kjo ishte arsyeja përse të{you} kërkoja.
        en: That was the reason why I was looking for you.
        also:
          - (Kjo|Ajo) ishte arsyeja (përse|pse|që) (po) (të|ju) kërkoja.
      - id: sdcd19vo
        sq: Përse nuk më{me} besuat? Po{ing} thosha të vërtetën!
        en: Why didn't you believe me? I was telling the truth!
        also:
          - (Përse|Pse) nuk më (besuat|besove|besonit|besoje)? (Unë) (po) (thosha|tregoja) të vërtetën!
story:
  title: The witnesses
  scene: Three of Goni's tables are lying in the street. The teacher plays a police officer.
  lines:
    - who: teacher
      sq: Policia. Kush e{it} pa{shoh} aksidentin?
      en: Police. Who saw the accident?
    - who: goni
      sq: Unë! Një tip me motor të zi po{ing} vinte si i çmendur. Goditi tavolinat dhe iku.
      en: I did! A guy on a black motorbike was coming along like a madman. He hit the tables and drove off.
    - who: teacher
      sq: Ku ishit pikërisht në atë çast?
      en: Where exactly were you at that moment?
    - who: goni
      sq: Në kuzhinë. Po{ing} laja gotat.
      en: In the kitchen. I was washing the glasses.
    - who: leo
      sq: Nuk ishte motor, ishte tërmet. Betohem! Gjithçka dridhej.
      en: It wasn't a motorbike, it was an earthquake. I swear! Everything was shaking.
    - who: teacher
      sq: Po{but} ju, djalosh, çfarë po{ing} bënit?
      en: And you, young man, what were you doing?
    - who: leo
      sq: Po{ing} punoja… Mirë, e{it} pranoj, po{ing} flija.
      en: I was working… All right, I admit it, I was sleeping.
    - who: teacher
      sq: Dëshmitarë të mrekullueshëm. Po{but} ju, zonjushë, a patë gjë?
      en: Wonderful witnesses. And you, miss, did you see anything?
    - who: ema
      sq: Jo, nuk pashë asgjë.
      en: No, I didn't see anything.
    - who: teacher
      sq: Tani po{ing} vë re diçka. Përse keni sheqer në flokë?
      en: Now I notice something. Why have you got sugar in your hair?
    - who: ema
      sq: Po{ing} vija me biçikletë kur më{me} doli një mace përpara. Pastaj godita tavolinat.
      en: I was coming along on my bicycle when a cat came out in front of me. Then I hit the tables.
    - who: teacher
      sq: Ju ishit? Përse nuk folët?
      en: It was you? Why didn't you speak up?
    - who: ema
      sq: Ju pyetët kush e{it} pa{shoh}. Unë i{them} kisha{kam} sytë mbyllur.
      en: You asked who saw it. I had my eyes shut.
glosses:
  - { id: wg0bpcm7, sq: tu, en: while doing (Kosovo), pos: particle }
forms:
  laj: { lája: I used to wash; I was washing }
  bëj: { bë́ja: I was doing; I used to do; I used to make; (that) I did, bë́nit: you used to do; you were doing (polite or plural) }
  kaloj: { kalónte: he/she was passing; he/she used to spend }
  pres: { príste: he/she used to wait; he/she was waiting }
  jam: { íshit: you were (polite or plural) }
  qesh: { qéshte: he/she used to laugh; he/she was laughing }
  iki: { íku: he/she left, íkën: you leave; he/she leaves; they left; they went off (of lights) }
  ha: { hë́ngrëm: we ate, hája: I used to eat; I was eating }
  dal: { dílte: he/she was going out; it was coming out, dóli: he/she went out; it turned out; he/she/it came out }
  flas: { fólët: you spoke (polite or plural), flísnim: we used to speak; we were speaking }
  vij: { víja: I used to come; I was coming }
  gjej: { gjétën: they found }
  them: { thóshte: he/she was saying; he/she was telling, thósha: I was saying; I was telling }
  shoh: { pátë: you saw (polite or plural), pánë: they saw }
  bie: { bínte: it was falling; it was ringing }
  fle: { flínte: he/she used to sleep; he/she was sleeping }
  shikoj: { shikónte: he/she used to look; he/she was looking, shikónin: they used to look; they were looking }
  kërkoj: { kërkója: I used to look for; I was looking for, kërkónte: he/she used to look for; he/she was looking for }
  bëhem: { bë́hej: he/she/it was becoming; it was getting }
  dukem: { dúkeshin: they seemed; they could be seen }
  mbaj mend: { mbánte mend: he/she remembered }
  bërtas: { bërtíti: he/she shouted, bërtíste: he/she used to shout; he/she was shouting }
  trokas: { trokíti: he/she knocked }
  trembem: { u tremb: he/she got a fright; get a fright (after mos) }
  hyj: { hýre: you came in; you went in }
  godas: { godíti: he/she/it hit }
  përplas: { përplási: he/she crashed; it slammed }
  vjedh: { vódhën: they stole, vídhte: he/she used to steal; he/she was stealing }
  zhdukem: { zhdúkej: he/she/it used to disappear; it was disappearing }
  kap: { kápëm: we caught, kápën: they caught }
  shpëtoj: { shpëtúan: they rescued; they escaped, shpëtóve: you saved; you escaped }
  lëviz: { lëvízte: he/she/it was moving }
  zbres: { zbríti: he/she came down; he/she got off }
  dridhem: { drídhej: he/she/it was shaking, drídheshin: they used to shake; they were shaking }
  vrapoj: { vrapónit: you used to run; you were running (polite or plural) }
  pranoj: { pranói: he/she admitted; he/she accepted }
  pyes: { pýetët: you asked (polite or plural) }
  derë: { dérën: the door (object), dýert: the doors }
  i vërtetë: { të vërtétën: the truth (object) }
  gotë: { gótat: the glasses }
  dritë: { drítat: the lights; the electricity }
  xham: { xhámin: the window pane (object), xhámat: the window panes }
  biçikletë: { biçiklétën: the bicycle (object) }
  gjurmë: { gjúrmët: the footprints }
  hajdut: { hajdútit: "(of, to) the thief" }
  polici: { policínë: the police (object) }
  zjarrfikës: { zjarrfíkësit: the firefighters }
  tym: { týmin: the smoke (object) }
  kokë: { kókën: the head (object) }
  gabim: { gabímin: the mistake (object) }
  aksident: { aksidéntin: the accident (object) }
  tavolinë: { tavolínat: the tables }
  sy: { sýtë: the eyes }
  ndodh: { ndódhte: it was happening; it used to happen }
  kthehem: { kthéhej: he/she was returning; he/she used to return }
  sjell: { sóllën: they brought }
  thyej: { thýen: they broke; you break; he/she breaks, théu: he/she/it broke }
  besoj: { besúat: you believed (polite or plural) }
  ngre: { ngríta: I lift; I raise (simple past); I picked up }
  mbyll: { mbýllur: I close (participle); locked; closed; shut }
