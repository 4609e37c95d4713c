id: uxaajqaw
title: At the doctor's
titleSq: Te mjeku
pic: stethoscope
reasons: [ travel ]
lessons:
  - id: lsuo4rb6
    title: I caught a cold
    words:
      - { id: w6nhof47, sq: sëmúrem, en: I fall ill, pos: verb, past: u sëmúra, part: sëmúrë, pic: face-with-thermometer }
      - { id: wts3j3u9, sq: ftóhem, en: I catch a cold; I get cold, pos: verb, past: u ftóha, part: ftóhur, pic: sneezing-face }
      - { id: wat0x5ua, sq: kollítem, en: I cough, pos: verb, past: u kollíta, part: kollítur }
      - { id: w9ebffns, sq: u, sense: self, en: oneself (marks the past of -em verbs), pos: particle }
      - { id: wwd4wyn8, sq: paciént, en: patient, pos: noun, gender: m, def: paciénti, pl: paciéntë }
      - { id: wlhrw9lr, sq: gjéndje, en: state; condition, pos: noun, gender: f, def: gjéndja, pl: gjéndje }
    sentences:
      - id: sobam7m9
        sq: U ftoha dhe tani kollitem.
        en: I caught a cold and now I'm coughing.
        also:
          - (Unë) u ftoha (dhe|e) tani (po) kollitem.
          - (Unë) (u ftoha|jam ftohur) (dhe|e) tani (kollitem|po kollitem|kam kollë).
        gap: ftoha / ftohe / ftohëm
      - id: smf7vvra
        sq: Era{name} u sëmur të hënën.
        en: Era fell ill on Monday.
        also:
          - Të hënën Era u sëmur.
          - Era u sëmur ditën e hënë.
        gap: sëmur / sëmura / sëmurën
      - id: st7ytppa
        sq: Pacienti u{self} kollit gjithë natën.
        en: The patient coughed all night.
        also:
          - (Pacienti|Pacientja) (u kollit|është kollitur) (gjithë|tërë) natën.
          - (I sëmuri|E sëmura) (u kollit|është kollitur) (gjithë|tërë) natën.
      - id: s79ctcxf
        sq: Këtë dimër jam sëmurë dy herë.
        en: This winter I have fallen ill twice.
        also:
          - Këtë dimër (unë) (jam sëmurë|jam sëmurur|u sëmura) dy herë.
          - (Unë) (jam sëmurë|jam sëmurur|u sëmura) dy herë këtë dimër.
        gap: jam / kam / është
      - id: seo2tmhb
        sq: Si është gjendja e{of} pacientit sot?
        en: How is the patient's condition today?
        also:
          - Si është sot gjendja e (pacientit|pacientes)?
          - Si është gjendja e pacientes sot?
      - id: svhll13a
        sq: Mos u ul te dritarja, do të ftohesh!
        en: Don't sit by the window, you'll catch a cold!
        also:
          - Mos (u ul|rri) (te dritarja|pranë dritares|afër dritares), (se) (do të) ftohesh!
          - Mos (u ulni|rrini) (te dritarja|pranë dritares|afër dritares), (se) (do të) ftoheni!
      - id: sbjukrk3
        sq: Sot u zgjova me temperaturë.
        en: Today I woke up with a temperature.
        also:
          - (Unë) u zgjova (me temperaturë sot|sot me temperaturë).
          - Sot unë u zgjova me temperaturë.
          - Sot (unë) u gdhiva me temperaturë.
      - id: sbu6jwcz
        sq: Pacienti rri shtrirë shumicën e{of} kohës.
        en: The patient stays lying down most of the time.
        also:
          - (Pacienti|Pacientja|I sëmuri) (rri|qëndron) shtrirë (shumicën e|pjesën më të madhe të) kohës.
          - Shumicën e kohës (pacienti|pacientja|i sëmuri) (rri|qëndron) shtrirë.
          - (Pacienti (rri|qëndron) i|Pacientja (rri|qëndron) e) shtrirë shumicën e kohës.
  - id: l6krtwkh
    title: I fell over
    words:
      - { id: w1x9r099, sq: rrëzóhem, en: I fall over, pos: verb, past: u rrëzóva, part: rrëzúar }
      - { id: wzh4jksx, sq: vrítem, en: I hurt myself, pos: verb, past: u vráva, part: vrárë, pic: face-with-head-bandage, note: 'In the news it means "I am killed", but after a fall "U vrave?" only asks if you are hurt.' }
      - { id: wn1rfns0, sq: gju, en: knee, pos: noun, gender: m, def: gjúri, pl: gjúnjë }
      - { id: wdfiaia5, sq: gisht, en: finger; toe, pos: noun, gender: m, def: gíshti, pl: gíshta, pic: index-pointing-up }
      - { id: wew60nna, sq: qáfë, en: neck, pos: noun, gender: f, def: qáfa, pl: qáfa }
      - { id: wi2w2u5c, sq: ákull, en: ice, pos: noun, gender: m, def: ákulli, pl: ákuj, pic: ice }
    sentences:
      - id: s46gjjx0
        sq: U rrëzova në shkallë dhe u vrava.
        en: I fell over on the stairs and hurt myself.
        also:
          - (Unë) (u rrëzova|rashë) (në shkallë|te shkallët|nga shkallët) (dhe|e) u (vrava|lëndova).
        gap: rrëzova / rrëzove / rrëzua
      - id: s9h2dg6a
        sq: Ku u vrave? Në gju?
        en: Where did you hurt yourself? On the knee?
        also:
          - Ku u (vrave|vratë|lëndove|lënduat), (në gju|te gjuri)?
        gap: vrave / vrava / vranë
      - id: s777a8yi
        sq: Gjyshi u rrëzua, por u ngrit vetë.
        en: Grandad fell over, but he got up by himself.
        also:
          - Gjyshi (u rrëzua|ra), (por|po) u (ngrit|çua) vetë.
        gap: rrëzua / rrëzoi / rrëzuan
      - id: s8tibhw8
        sq: Vër pak akull te gjuri.
        en: Put a little ice on your knee.
        also:
          - (Vër|Vini|Vendos|Vendosni) (pak|ca) akull (te gjuri|në gju|mbi gju).
          - Vëri (pak|ca) akull gjurit.
      - id: sf3ban5c
        sq: Nuk e{it} lëviz dot qafën.
        en: I can't move my neck.
        also:
          - (Unë) nuk (e lëviz dot|mund ta lëviz|mund të lëviz|lëviz dot) qafën.
          - Qafën nuk e lëviz dot.
      - id: szkhw87w
        sq: Gishti m'u bë blu nga akulli.
        en: My finger went blue from the ice.
        also:
          - Gishti (im) u bë blu nga akulli.
          - M'u bë gishti blu nga akulli.
          - Nga akulli gishti m'u bë blu.
          - (Gishti m'u mavijos|M'u mavijos gishti) nga akulli.
      - id: sxbo4z9r
        sq: A jeni rrëzuar edhe më parë?
        en: Have you (polite) fallen over before?
        also:
          - (A) jeni rrëzuar (edhe|ndonjëherë) më parë?
          - (A) jeni rrëzuar më parë?
          - Ju jeni rrëzuar (edhe) më parë?
          - (A) keni rënë (edhe më parë|ndonjëherë më parë|më parë)?
      - id: sisa7sat
        sq: U rrëzova dje dhe ende më{me} dhemb këmba.
        en: I fell over yesterday and my leg still hurts.
        also:
          - (U rrëzova dje|Unë u rrëzova dje|Dje u rrëzova|Rashë dje|Dje rashë) (dhe|e) ((ende|akoma) më dhemb këmba|më dhemb (ende|akoma) këmba|këmba (ende|akoma) më dhemb|këmba më dhemb (ende|akoma)).
  - id: lr5dk5nu
    title: The examination
    words:
      - { id: w8yxw3ae, sq: kontrollój, en: I check; I examine, pos: verb, past: kontrollóva, part: kontrollúar }
      - { id: w6x3dq7c, sq: mas, en: I measure, pos: verb, past: máta, part: mátur, pic: straight-ruler, also: [ mat ] }
      - { id: wqsgdwe3, sq: tensión, en: blood pressure; tension, pos: noun, gender: m, def: tensióni, pl: tensióne }
      - { id: wxqwlqpw, sq: analízë, en: medical test; analysis, pos: noun, gender: f, def: analíza, pl: analíza, pic: test-tube }
      - { id: w1w3g04x, sq: gjoks, en: chest, pos: noun, gender: m, def: gjóksi, pl: gjókse }
      - { id: wpfh996c, sq: normál, en: normal, pos: adjective, fem: normále }
    sentences:
      - id: s6w41mvm
        sq: U shtriva dhe mjeku më{me} kontrolloi.
        en: I lay down and the doctor examined me.
        also:
          - (Unë) u shtriva (dhe|e) (mjeku|doktori|mjekja|doktoresha) më (kontrolloi|vizitoi).
          - (Unë) u shtriva (dhe|e) më (kontrolloi|vizitoi|ekzaminoi) (mjeku|doktori|mjekja|doktoresha).
          - (Unë) u shtriva (dhe|e) (mjeku|doktori|mjekja|doktoresha) më ekzaminoi.
        gap: shtriva / shtrive / shtrinë
      - id: sgdk8uh4
        sq: Tani do{will} t'ju mas tensionin.
        en: Now I'll measure your (polite) blood pressure.
        also:
          - Tani (unë) (do t'ju|po ju|do t'jua) (mas|mat) tensionin.
          - (Unë) do t'ju (mas|mat) tensionin tani.
      - id: sugcpc2n
        sq: Tensioni është normal, por dukeni i lodhur.
        en: The blood pressure is normal, but you (polite) look tired.
        also:
          - Tensioni është normal, (por|po) (ju) dukeni (i|e|të) lodhur.
      - id: ssfzk7i7
        sq: A ju dhemb gjoksi kur kolliteni?
        en: Does your (polite) chest hurt when you cough?
        also:
          - (A) ju dhemb (gjoksi|kraharori) kur kolliteni?
          - Kur kolliteni, (a) ju dhemb (gjoksi|kraharori)?
      - id: suyw537x
        sq: Analizat e{of} gjakut dolën mirë.
        en: The blood tests came out fine.
        also:
          - Analizat e gjakut (dolën|kanë dalë) (mirë|në rregull).
      - id: sc7cckvf
        sq: U qetësuam kur pamë analizat.
        en: We calmed down when we saw the tests.
        also:
          - (Ne) u qetësuam kur (i) pamë analizat.
          - Kur (i) pamë analizat, u qetësuam.
        gap: qetësuam / qetësuan / qetësova
      - id: srxo9my6
        sq: Jam lodhur shumë dhe më{me} është ngritur{ngrihem} tensioni.
        en: I have got very tired and my blood pressure has gone up.
        also:
          - (Unë) jam lodhur shumë (dhe|e) (më është (ngritur|rritur) tensioni|tensioni më është (ngritur|rritur)).
        gap: Jam / Kam / Ka
      - id: s94mja98
        sq: A mund të{to} ma kontrolloni edhe gjoksin?
        en: Can you (polite) examine my chest too?
        also:
          - (A) mund të (ma|më) kontrolloni edhe (gjoksin|kraharorin)?
          - (A) mund (të|ta) kontrolloni edhe (gjoksin|kraharorin) tim?
          - (A) ma kontrolloni dot edhe (gjoksin|kraharorin)?
  - id: lfb1bc6c
    title: In casualty
    words:
      - { id: wnclnhrl, sq: urgjéncë, en: emergency; casualty department, pos: noun, gender: f, def: urgjénca, pl: urgjénca }
      - { id: wyvbm80w, sq: ambuláncë, en: ambulance, pos: noun, gender: f, def: ambulánca, pl: ambulánca, pic: ambulance, note: Also a local clinic. }
      - { id: w5q6ii17, sq: infermiére, en: nurse, pos: noun, gender: f, def: infermiérja, pl: infermiére, pic: woman-health-worker, also: [ infermier ], note: 'A male nurse is "infermier".' }
      - { id: wpzpl4in, sq: plágë, en: wound, pos: noun, gender: f, def: plága, pl: plágë }
      - { id: wsp0wx2t, sq: kóckë, en: bone, pos: noun, gender: f, def: kócka, pl: kócka, pic: bone }
      - { id: weq1tyz9, sq: gjilpë́rë, en: needle; injection, pos: noun, gender: f, def: gjilpë́ra, pl: gjilpë́ra, pic: syringe }
    sentences:
      - id: sp0hipb5
        sq: Thirrni një ambulancë, ju lutem!
        en: Call an ambulance, please!
        also:
          - (Thirrni|Thërrisni) (një ambulancë|ambulancën), ju lutem!
          - (Thirr|Thërrit) (një ambulancë|ambulancën), të lutem!
          - Ju lutem, (thirrni|thërrisni) (një ambulancë|ambulancën)!
      - id: s3bh24c2
        sq: U nisëm menjëherë për në urgjencë.
        en: We set off for casualty at once.
        also:
          - (Ne) u nisëm menjëherë (për në urgjencë|për te urgjenca|drejt urgjencës).
          - (Ne) u nisëm për në urgjencë menjëherë.
          - Menjëherë u nisëm (për në urgjencë|për te urgjenca).
        gap: nisëm / nisën / nisa
      - id: srke7niz
        sq: Infermierja ma pastroi plagën.
        en: The nurse cleaned my wound.
        also:
          - (Infermierja|Infermieri) (ma|më) pastroi plagën.
          - (Infermierja|Infermieri) pastroi plagën time.
      - id: su98m19f
        sq: Për fat të mirë, kocka nuk është thyer.
        en: Luckily, the bone hasn't broken.
        also:
          - (Për fat të mirë|Fatmirësisht), kocka nuk (është thyer|u thye|është e thyer).
          - Për fat, kocka nuk (është thyer|u thye|është e thyer).
        gap: është / ka / janë
      - id: szjkqdaa
        sq: Leo u tremb kur pa{shoh} gjilpërën.
        en: Leo got a fright when he saw the needle.
        also:
          - Leo u (tremb|frikësua) kur (e) pa gjilpërën.
          - Kur (e) pa gjilpërën, Leo u (tremb|frikësua).
        gap: tremb / tremba / trembën
      - id: slhqh2b6
        sq: Plaga u mbyll pas një jave.
        en: The wound closed after a week.
        also:
          - Plaga u mbyll mbas një jave.
          - (Pas|Mbas) një jave plaga u mbyll.
      - id: s2ynzvss
        sq: Infermierja u kthye me një gjilpërë tjetër.
        en: The nurse came back with another needle.
        also:
          - (Infermierja|Infermieri) u kthye me një (gjilpërë tjetër|tjetër gjilpërë).
      - id: sxz4pi4u
        sq: Falë Zotit, plagët nuk janë të rënda.
        en: Thank God, the wounds aren't serious.
        also:
          - (Falë Zotit|Shyqyr|Shyqyr Zotit|Lavdi Zotit), plagët nuk janë (të rënda|serioze).
          - Shyqyr (Zotit) që plagët nuk janë (të rënda|serioze).
  - id: lx936mdo
    title: Don't worry
    words:
      - { id: w99zn509, sq: shqetësóhem, en: I worry, pos: verb, past: u shqetësóva, part: shqetësúar, pic: worried-face }
      - { id: w2i63h21, sq: serióz, en: serious, pos: adjective, fem: serióze }
      - { id: wfdj4q1u, sq: operación, en: operation, pos: noun, gender: m, def: operacióni, pl: operacióne }
      - { id: wvyijznj, sq: shtatzë́në, en: pregnant, pos: adjective, pic: pregnant-woman }
      - { id: wvjqc1no, sq: tru, en: brain, pos: noun, gender: m, def: trúri, pl: tru, pic: brain }
      - { id: w1rgqg3y, sq: kontróll, en: check-up; control, pos: noun, gender: m, def: kontrólli, pl: kontrólle }
    sentences:
      - id: s6wjycqc
        sq: Mos u shqetësoni, nuk është asgjë serioze.
        en: Don't worry, it's nothing serious.
        also:
          - Mos u (shqetësoni|shqetëso|bëni merak|bëj merak), nuk është (asgjë|gjë|ndonjë gjë) serioze.
          - Mos (u shqetësoni|u shqetëso|u bëni merak|u bëj merak|ki merak|kini merak), nuk është (asgjë|gjë) (serioze|e rëndë).
      - id: sda4p2eo
        sq: U shqetësuam shumë për ty.
        en: We got very worried about you.
        also:
          - (Ne) u (shqetësuam shumë|bëmë shumë merak) për (ty|ju).
        gap: shqetësuam / shqetësuan / shqetësova
      - id: sks10jrs
        sq: Pas operacionit babai u ndie më{more} mirë.
        en: After the operation Dad felt better.
        also:
          - (Pas|Mbas) operacionit (babai|babi) (u ndie|u ndje|ndihej) më mirë.
          - (Babai|Babi) (u ndie|u ndje|ndihej) më mirë (pas|mbas) operacionit.
      - id: syq7oado
        sq: Jam shtatzënë dhe kam ardhur për një kontroll.
        en: I'm pregnant and I have come for a check-up.
        also:
          - (Unë) jam shtatzënë (dhe|e) (kam ardhur|erdha) për (një) (kontroll|vizitë).
        gap: kam / ka / kemi
      - id: st34x6gn
        sq: Më{me} është lodhur truri nga shqipja!
        en: My brain has got tired from Albanian!
        also:
          - Truri (më|im) është lodhur nga shqipja!
          - M'u lodh truri nga shqipja!
        gap: është / ka / jam
      - id: swohp6q1
        sq: U gëzova që operacioni shkoi mirë.
        en: I was glad that the operation went well.
        also:
          - (Unë) u gëzova që operacioni (shkoi|doli|vajti) mirë.
          - (Më erdhi mirë|Isha i gëzuar|Isha e gëzuar) që operacioni (shkoi|doli|vajti) mirë.
      - id: sg5n8vti
        sq: Kur u bë kontrolli i fundit?
        en: When was the last check-up done?
        also:
          - Kur është bërë kontrolli i fundit?
          - Kontrolli i fundit kur u bë?
      - id: sddb8hf9
        sq: Jam shqetësuar{shqetësohem} shumë kohët e fundit.
        en: I have worried a lot lately.
        also:
          - (Unë) jam (shqetësuar shumë|bërë shumë merak) (kohët e fundit|së fundmi).
          - (Kohët e fundit|Së fundmi) (unë) jam (shqetësuar shumë|bërë shumë merak).
          - (Kohët e fundit jam merakosur shumë|(Unë) jam merakosur shumë kohët e fundit).
  - id: lxkt9kpp
    title: Getting better
    words:
      - { id: wdz7bgcf, sq: shëróhem, en: I get well, pos: verb, past: u shëróva, part: shërúar }
      - { id: wrlqg1lc, sq: këshíllë, en: piece of advice, pos: noun, gender: f, def: këshílla, pl: këshílla }
      - { id: w5ie8aar, sq: duhán, en: tobacco; smoking, pos: noun, gender: m, def: duháni, note: 'Albanians "drink" it: "pi duhan" is "I smoke".' }
      - { id: wf02jzgc, sq: cigáre, en: cigarette, pos: noun, gender: f, def: cigárja, pl: cigáre, pic: cigarette }
      - { id: wdvtrbc4, sq: i shëndétshëm, en: healthy, pos: adjective, fem: e shëndétshme }
      - { id: w7p78i05, sq: durój, en: I put up with; I bear, pos: verb, past: duróva, part: durúar }
    sentences:
      - id: sxx68jxt
        sq: A u shërove nga gripi?
        en: Did you get over the flu?
        also:
          - (A) u (shërove|shëruat) nga gripi?
          - (A) (të|ju) kaloi gripi?
          - Ti u shërove nga gripi?
          - (A) e (kalove|kaluat) gripin?
        gap: shërove / shërova / shërua
      - id: s5qhjjle
        sq: Mjeku më{me} dha një këshillë të mirë.
        en: The doctor gave me a good piece of advice.
        also:
          - (Doktori|Mjekja|Doktoresha) më dha një këshillë të mirë.
      - id: sfh69004
        sq: Goni e{it} la duhanin dhe u bë nervoz.
        en: Goni gave up smoking and became irritable.
        also:
          - Goni (e) la (duhanin|cigaren) (dhe|e) u bë nervoz.
      - id: s26czvyn
        sq: Nuk e{it} duroj dot tymin e{of} cigares.
        en: I can't bear cigarette smoke.
        also:
          - (Unë) nuk (e duroj (dot)|mund ta duroj) tymin e (cigares|cigareve|duhanit).
          - Tymin e cigares nuk e duroj (dot).
      - id: so5qtftv
        sq: Jam përpjekur të{to} ha ushqim të shëndetshëm.
        en: I have tried to eat healthy food.
        also:
          - (Unë) jam (përpjekur|munduar) të ha (ushqim të shëndetshëm|ushqime të shëndetshme).
          - (Unë) kam provuar të ha (ushqim të shëndetshëm|ushqime të shëndetshme).
        gap: Jam / Kam / Është
      - id: samvtdt6
        sq: Fëmijët janë shëruar dhe janë kthyer{kthehem} në shkollë.
        en: The children have got well and have gone back to school.
        also:
          - Fëmijët (janë shëruar|u shëruan) (dhe|e) (janë kthyer|u kthyen) në shkollë.
        gap: shëruar / shëruan / shërohen
      - id: slft9gso
        sq: Duro edhe pak, pothuajse mbaruam.
        en: Bear it a little longer, we've almost finished.
        also:
          - (Duro|Duroni|Duroje) edhe pak, (pothuajse|thuajse|gati) (mbaruam|kemi mbaruar).
      - id: suztempl
        sq: Nuk është e shëndetshme të{to} pish duhan.
        en: It isn't healthy to smoke.
        also:
          - Nuk është e shëndetshme të (pish|pini) (duhan|cigare).
          - Të pish (duhan|cigare) nuk është e shëndetshme.
          - Pirja e duhanit nuk është e shëndetshme.
story:
  title: A sports injury
  scene: Leo limps in to see his cousin Vlora, who is in Tirana for the week.
  lines:
    - who: vlora
      sq: Leo! Çfarë të{you} ndodhi? Ku je vrarë{vritem}?
      en: Leo! What happened to you? Where have you hurt yourself?
    - who: leo
      sq: Në gju, në qafë dhe te ky gisht. Futbolli është sport i vështirë.
      en: My knee, my neck and this finger. Football is a hard sport.
    - who: vlora
      sq: Shtrihu të{to} të{you} kontrolloj. Si u rrëzove?
      en: Lie down so I can examine you. How did you fall?
    - who: leo
      sq: Ishte minuta e fundit. Topi po{ing} vinte, unë u ngrita, u hodha lart…
      en: It was the last minute. The ball was coming, I rose, I leapt high…
    - who: vlora
      sq: Të{you} goditi njeri?
      en: Did anyone hit you?
    - who: leo
      sq: Jo tamam. Më{me} goditi një tavolinë.
      en: Not exactly. A table hit me.
    - who: vlora
      sq: Tavolinë? Ku po{ing} luanit ju?
      en: A table? Where were you playing?
    - who: leo
      sq: Ata po{ing} luanin në Itali. Unë isha te Goni.
      en: They were playing in Italy. I was at Goni's.
    - who: vlora
      sq: Pra, u rrëzove nga karrigia.
      en: So you fell off your chair.
    - who: leo
      sq: Karrigia u thye vetë! Si është gjendja? A duhet operacion?
      en: The chair broke by itself! How bad is it? Do I need an operation?
    - who: vlora
      sq: Pak akull mjafton. Por, për siguri, po{ing} të{you} bëj një gjilpërë.
      en: A little ice is enough. But, to be safe, I'll give you an injection.
    - who: leo
      sq: Gjilpërë? U shërova! Shiko si vrapoj! Mirupafshim!
      en: An injection? I'm cured! Look how I can run! Goodbye!
    - who: vlora
      sq: Me këtë gjilpërë janë shëruar njëqind pacientë. Dhe ende nuk e{it} kam përdorur.
      en: A hundred patients have got well with this needle. And I haven't used it yet.
glosses:
  - { id: w6pr56zw, sq: shtýpje, en: pressure, pos: noun, gender: f, def: shtýpja }
  - { id: w8bqiaor, sq: fálë Zótit, en: thank God, pos: phrase }
  - { id: wn0up76k, sq: kóhët e fúndit, en: lately, pos: phrase }
forms:
  lë: { la: he/she left; he/she gave up }
  luaj: { lúanit: you used to play; you were playing (polite or plural), lúanin: they used to play; they were playing }
  shkoj: { shkói: he/she/it went }
  dal: { dólën: they went out; they came out }
  vë: { vër: put (command) }
  shoh: { pámë: we saw }
  thyej: { u thýe: it broke }
  thërras: { thírrni: call (polite or plural command) }
  zgjohem: { u zgjóve: you woke up, u zgjúa: he/she woke up, u zgjúam: we woke up, u zgjúat: you woke up (polite or plural), u zgjúan: they woke up }
  ulem: { u ul: he/she sat down; sit down (after mos) }
  lodhem: { u lódhe: you got tired, u lodh: he/she got tired, u lódhëm: we got tired, u lódhët: you got tired (polite or plural), u lódhën: they got tired }
  ngrihem: { ngrítur: "got up; risen (participle)", u ngrit: he/she got up }
  bëhem: { u bë: he/she/it became; it was done, u bë́re: you became; you got }
  nisem: { u nísëm: we set off }
  kthehem: { u kthýe: he/she came back }
  qetësohem: { u qetësúam: we calmed down }
  shtrihem: { shtríhu: lie down (command), shtrírë: lying down; lain down (participle) }
  hedh: { u hódha: I jumped }
  ndihem: { u ndíe: he/she felt }
  ftohem: { ftóhesh: you catch a cold }
  sëmurem: { u sëmúr: he/she fell ill }
  kollitem: { kollít: coughed (after u), kollíteni: you cough (polite or plural) }
  vritem: { u vráve: you hurt yourself }
  rrëzohem: { u rrëzóve: you fell over, u rrëzúa: he/she fell over }
  kontrolloj: { kontrollói: he/she examined; he/she checked, kontrollóni: you examine; you check (polite or plural) }
  pastroj: { pastrói: he/she cleaned }
  shqetësohem: { u shqetësóni: worry (after mos; polite or plural), u shqetësúam: we got worried }
  shërohem: { u shëróve: you got well }
  duroj: { duró: bear it (command) }
  javë: { jáve: "(of, to) a week; a week (after a preposition)" }
  kokë: { kóke: (of the) head }
  gjak: { gjákut: "(of, to) the blood" }
  pacient: { paciéntit: "(of, to) the patient" }
  qafë: { qáfën: the neck (object) }
  tension: { tensiónin: the blood pressure (object) }
  analizë: { analízat: the tests }
  plagë: { plágën: the wound (object), plágët: the wounds }
  gjilpërë: { gjilpë́rën: the needle (object) }
  operacion: { operaciónit: "(of, to) the operation" }
  shqip: { shqípja: Albanian (the language) }
  duhan: { duhánin: tobacco; smoking (object) }
  cigare: { cigáres: "(of, to) the cigarette" }
  mbyll: { u mbyll: it closed }
  gëzohem: { u gëzóva: I was glad; it was nice to meet you }
  kohë: { kóhës: "(of, to) the time" }
  gjoks: { gjóksin: the chest (object) }
  i rëndë: { të rë́nda: heavy; serious (feminine plural) }
  pi: { pish: you drink; you smoke (after të) }
  shumicë: { shumícën: most; the majority (object) }
  jam: { jam: I am; I have (with -em verbs), je: you are (informal); you have (with -em verbs), ë́shtë: he/she/it is; he/she/it has (with -em verbs), jéni: you are (polite or plural); you have (with -em verbs), jánë: they are; they have (with -em verbs) }
  edhe: { edhé: too; also; and; even; more }
  lart: { lart: up; upstairs; high }
  vij: { vínte: he/she/it used to come; he/she/it was coming }
names: [ Italí ]
