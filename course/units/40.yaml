id: uoap8of5
title: In the mountains
titleSq: Në male
pic: snow-capped-mountain
reasons: [ travel, roots ]
lessons:
  - id: ls3a5ys3
    title: To the top
    words:
      - { id: wbxrofu5, sq: nësé, en: if; whether, pos: conjunction }
      - { id: wjqgtqk5, sq: májë, en: peak; tip, pos: noun, gender: f, def: mája, pl: mája, pic: snow-capped-mountain }
      - { id: w1b0zwmd, sq: shteg, en: path; trail, pos: noun, gender: m, def: shtégu, pl: shtígje }
      - { id: whd4y9nr, sq: lugínë, en: valley, pos: noun, gender: f, def: lugína, pl: lugína }
      - { id: wh97e7xm, sq: udhërrëfýes, en: guide, pos: noun, gender: m, def: udhërrëfýesi, pl: udhërrëfýes, also: [ guidë ] }
      - { id: wg9c7dhc, sq: i lártë, en: high, pos: adjective, fem: e lártë }
    sentences:
      - id: svmt0fvc
        sq: Nëse je i lodhur, pushojmë pak.
        en: If you are tired, we'll rest a bit.
        also:
          - (Nëse|Në qoftë se) (je|jeni) (i|e) lodhur, (do të) (pushojmë|çlodhemi) pak.
          - Po të jesh (i|e) lodhur, (do të) pushojmë pak.
          - (Do të) pushojmë pak nëse (je|jeni) (i|e) lodhur.
          - (Nëse|Në qoftë se|Po të) jeni të (lodhur|lodhura), (do të) (pushojmë|çlodhemi) pak.
        gap: Nëse / Sepse / Kurse
      - id: sn4irsv0
        sq: Korabi është mali më{more} i lartë i{of} Shqipërisë.
        en: Korab is Albania's highest mountain.
        also:
          - Mali më i lartë (i Shqipërisë|në Shqipëri) është Korabi.
          - Korabi është mali më i lartë në Shqipëri.
      - id: sf3imeto
        sq: Ky shteg zbret në luginë.
        en: This path goes down into the valley.
        also:
          - Ky shteg (zbret|të çon|shkon) poshtë në luginë.
          - Ky shteg të zbret në luginë.
      - id: scj05sh4
        sq: Nëse nisemi tani, arrijmë në majë në drekë.
        en: If we set off now, we'll reach the peak at lunchtime.
        also:
          - (Nëse|Po të|Në qoftë se) nisemi tani, (do të) (arrijmë|mbërrijmë|dalim) në majë në drekë.
          - (Do të) (arrijmë|mbërrijmë) në majë në drekë (nëse|po të) nisemi tani.
          - (Nëse|Po të|Në qoftë se) nisemi tani, (e|do ta|do të) arrijmë majën në drekë.
        gap: nisemi / nisem / nisen
      - id: sl8uo04g
        sq: Nëse nuk e{it} njihni shtegun, merrni një udhërrëfyes.
        en: If you don't know the trail, take a guide. (plural)
        also:
          - (Nëse|Në qoftë se) nuk e (njihni|dini) shtegun, merrni një (udhërrëfyes|guidë).
          - Po të mos e (njihni|dini) shtegun, merrni një (udhërrëfyes|guidë).
          - Merrni një (udhërrëfyes|guidë) nëse nuk e (njihni|dini) shtegun.
      - id: sb6jnhh0
        sq: Nga maja duket e gjithë lugina.
        en: From the peak the whole valley is visible.
        also:
          - (Nga maja|Prej majës) (duket|shihet) (e) (gjithë|tërë) lugina.
          - (E) (gjithë|tërë) lugina (duket|shihet) nga maja.
      - id: sp3z1gzc
        sq: Pyete udhërrëfyesin nëse jemi afër.
        en: Ask the guide whether we are close.
        also:
          - (Pyet|Pyete|Pyesni|Pyeteni) (udhërrëfyesin|guidën) (nëse|a) jemi afër.
        gap: nëse / sepse / ose
      - id: s59vf7iw
        sq: Të dyja shtigjet të{you} çojnë në majë.
        en: Both paths take you to the peak.
        also:
          - (Që) të dyja shtigjet (të|ju) (çojnë|nxjerrin) (në majë|te maja).
  - id: lp66imxy
    title: If the weather turns
    words:
      - { id: w7mh6f42, sq: po të, en: if (with the subjunctive), pos: conjunction }
      - { id: wp4vd3xo, sq: stuhí, en: storm, pos: noun, gender: f, def: stuhía, pl: stuhí, pic: cloud-with-lightning-and-rain }
      - { id: wryuxzz5, sq: mjégull, en: fog, pos: noun, gender: f, def: mjégulla, pl: mjégulla, pic: fog }
      - { id: w7i1cznm, sq: ngrij, en: I freeze, pos: verb, past: ngríva, part: ngrírë, pic: cold-face }
      - { id: whntx1p1, sq: përndrýshe, en: otherwise, pos: adverb }
      - { id: wnwcmkre, sq: mbétem, en: I remain; I am left, pos: verb, past: mbéta, part: mbétur }
    sentences:
      - id: sc37ndpr
        sq: Po të bjerë shi, rrimë brenda.
        en: If it rains, we'll stay inside.
        also:
          - (Po të bjerë|Nëse bie|Po ra|Në qoftë se bie) shi, (do të) (rrimë|qëndrojmë) brenda.
          - (Do të) (rrimë|qëndrojmë) brenda (po të bjerë|nëse bie|po ra) shi.
        gap: bjerë / bie / ra
      - id: sk4o0p91
        sq: Po të ketë mjegull, mos u nisni.
        en: If there is fog, don't set off. (plural)
        also:
          - (Nëse ka|Në qoftë se ka|Po pati) mjegull, mos u nisni.
          - Mos u nisni (po të ketë|nëse ka) mjegull.
        gap: ketë / ka / kanë
      - id: se1yw1yr
        sq: Vishe pallton, përndryshe do të ngrish.
        en: Put on your coat, otherwise you will freeze.
        also:
          - (Vish|Vishe) pallton, (përndryshe|ndryshe|se) do (të) ngrish.
          - (Vishni|Visheni) pallton, (përndryshe|ndryshe|se) do (të) ngrini.
      - id: szbhk12s
        sq: Pas stuhisë mbetëm pa{pa} drita{dritë}.
        en: After the storm we were left without electricity.
        also:
          - (Pas|Mbas) stuhisë (ne) (mbetëm|ngelëm) pa (drita|energji|korrent|rrymë).
          - (Ne) mbetëm pa (drita|energji|korrent|rrymë) pas stuhisë.
          - (Pas|Mbas) stuhisë (ne) (mbetëm|ngelëm) pa (energji|rrymë) elektrike.
      - id: sxj4bjgy
        sq: Po të duash, të{you} jap xhaketën time.
        en: If you want, I'll give you my jacket.
        also:
          - (Po të duash|Nëse do|Po deshe), (do të) të jap xhaketën time.
          - (Po të doni|Nëse doni), (ju|do t'ju) jap xhaketën time.
          - (Po të duash|Nëse do|Po deshe), ta jap xhaketën time.
          - (Të|Ta) jap xhaketën time, (po të duash|nëse do|po deshe).
          - (Po të duash|Nëse do|Po deshe), (të|ta|do të të|do të ta) jap (xhaketën time|xhupin tim).
        gap: duash / do / dua
      - id: sledt94v
        sq: Po të vijë stuhia, do të mbetemi në mal.
        en: If the storm comes, we will be stuck on the mountain.
        also:
          - (Po të vijë|Nëse vjen|Po erdhi) stuhia, (ne) do (të) (mbetemi|ngelemi) në mal.
          - Do të mbetemi në mal (po të vijë|nëse vjen) stuhia.
          - (Po të vijë|Nëse vjen|Po erdhi) stuhia, (ne) do (të) (ngecim|bllokohemi) në mal.
      - id: s7oqc6ox
        sq: Më{me} kanë ngrirë duart dhe këmbët.
        en: My hands and feet have frozen.
        also:
          - Më (kanë ngrirë|ngrinë) duart (dhe|e) këmbët.
          - Duart (dhe|e) këmbët më kanë ngrirë.
      - id: sn53zgat
        sq: Po të lësh dritaren hapur, do të ngrijmë.
        en: If you leave the window open, we will freeze.
        also:
          - (Po të lësh|Po ta lësh|Nëse lë|Nëse e lë|Po të lini|Po ta lini|Nëse lini|Nëse e lini) (dritaren hapur|dritaren të hapur|hapur dritaren), (ne) do (të) ngrijmë.
          - Do (të) ngrijmë (po të lësh|po ta lësh|nëse lë|nëse e lë) dritaren hapur.
          - (Po e le|Në qoftë se e lë|Në qoftë se lë) dritaren (të) hapur, do (të) ngrijmë.
  - id: l1vlpm49
    title: Through the forest
    words:
      - { id: wsx1mlph, sq: pyll, en: forest, pos: noun, gender: m, def: pýlli, pl: pýje }
      - { id: wo6dofuq, sq: burím, en: spring (of water); source, pos: noun, gender: m, def: burími, pl: buríme }
      - { id: w935asbw, sq: ujëvárë, en: waterfall, pos: noun, gender: f, def: ujëvára, pl: ujëvára }
      - { id: wpvb9aud, sq: shkëmb, en: rock; cliff, pos: noun, gender: m, def: shkë́mbi, pl: shkëmbínj, pic: rock }
      - { id: w3mc2gy9, sq: përmés, en: through, pos: preposition }
      - { id: wwo87zcm, sq: në́për, en: through; all around (a place), pos: preposition }
    sentences:
      - id: sepjun0x
        sq: Shtegu kalon përmes pyllit.
        en: The path goes through the forest.
        also:
          - Shtegu (kalon|shkon) (përmes pyllit|nëpër pyll|mes pyllit).
        gap: pyllit / pylli / pyllin
      - id: snfwnzsh
        sq: A mund të{to} pi ujë nga ky burim?
        en: Can I drink water from this spring?
        also:
          - (A) mund të pi ujë (nga ky burim|te ky burim|në këtë burim|prej këtij burimi)?
      - id: s2w75rwd
        sq: Ecëm tri orë nëpër pyll.
        en: We walked through the forest for three hours.
        also:
          - (Ne) ecëm (për) (tri|tre) orë (nëpër pyll|përmes pyllit).
          - (Ne) ecëm (nëpër pyll|përmes pyllit) (për) (tri|tre) orë.
      - id: sy7e3kzs
        sq: Po të vazhdosh drejt, do të shohësh ujëvarën.
        en: If you carry straight on, you will see the waterfall.
        also:
          - (Po të vazhdosh|Nëse vazhdon) drejt, do (të|ta) (shohësh|shikosh) ujëvarën.
          - (Po të|Nëse) vazhdoni drejt, do (të|ta) (shihni|shikoni) ujëvarën.
        gap: vazhdosh / vazhdon / vazhdo
      - id: sh4ub4d0
        sq: Mos hip mbi shkëmb nëse ke frikë.
        en: Don't climb on the rock if you are afraid.
        also:
          - Mos (hip|u ngjit) (mbi|në) shkëmb (nëse ke|po të kesh) frikë.
          - (Nëse ke|Po të kesh) frikë, mos (hip|u ngjit) (mbi|në) shkëmb.
          - Mos (hipni|u ngjitni) (mbi|në) shkëmb (nëse|po të) keni frikë.
      - id: s14kjx7z
        sq: Nëse gjejmë një burim, mbushim shishet.
        en: If we find a spring, we'll fill the bottles.
        also:
          - (Nëse|Po të) gjejmë (një|ndonjë) burim, (i|do të|do t'i) mbushim shishet.
          - Po të gjejmë (një|ndonjë) burim, mbushim shishet.
        gap: gjejmë / gjej / gjejnë
      - id: s9040rsj
        sq: Ujëvara bie nga një shkëmb i lartë.
        en: The waterfall drops from a high cliff.
        also:
          - Ujëvara (bie|zbret) (nga një shkëmb i lartë|prej një shkëmbi të lartë).
      - id: sb55kxje
        sq: Po të kalosh nëpër pyll, do të dëgjosh zogjtë.
        en: If you go through the forest, you will hear the birds.
        also:
          - (Po të (kalosh|shkosh|ecësh)|Nëse (kalon|shkon|ecën)) (nëpër pyll|përmes pyllit), do (të|t'i) dëgjosh zogjtë.
          - (Po të|Nëse) (kaloni|shkoni|ecni) (nëpër pyll|përmes pyllit), do (të|t'i) dëgjoni zogjtë.
          - (Po kalove|Në qoftë se kalon) (nëpër pyll|përmes pyllit), do (të|t'i) dëgjosh zogjtë.
  - id: lgl7wyz5
    title: Bears and wolves
    words:
      - { id: wjewwbbb, sq: arí, en: bear, pos: noun, gender: m, def: aríu, pl: arínj, pic: bear }
      - { id: wiwlzgxw, sq: ujk, en: wolf, pos: noun, gender: m, def: újku, pl: ujq, pic: wolf }
      - { id: wt7w7bi0, sq: i égër, en: wild, pos: adjective, fem: e égër }
      - { id: woc1t1bw, sq: i rrezíkshëm, en: dangerous, pos: adjective, fem: e rrezíkshme, pic: warning }
      - { id: w480vi1v, sq: afróhem, en: I come closer, pos: verb, past: u afróva, part: afrúar }
      - { id: wq4qfimi, sq: barí, en: shepherd, pos: noun, gender: m, def: baríu, pl: barínj }
    sentences:
      - id: s8slmxlj
        sq: Po të shohësh një ari{ari}, mos vrapo.
        en: If you see a bear, don't run.
        also:
          - (Nëse sheh|Nëse shikon|Po të shikosh|Po pe) (një|ndonjë) ari, mos vrapo.
          - (Po të|Nëse) (shihni|shikoni) (një|ndonjë) ari, mos vraponi.
          - Mos vrapo (po të shohësh|nëse sheh) një ari.
        gap: shohësh / sheh / shoh
      - id: sfz6oc7d
        sq: A ka kafshë të egra këtu?
        en: Are there wild animals here?
        also:
          - Ka kafshë të egra këtu?
          - Këtu (a) ka kafshë të egra?
      - id: s8uwnmyi
        sq: Bariu i{them} mbron delet nga ujku.
        en: The shepherd protects the sheep from the wolf.
        also:
          - Bariu (i) (mbron|ruan) delet (nga ujku|prej ujkut).
      - id: sngm04jw
        sq: Po të afrohesh, qeni do të të{you} kafshojë.
        en: If you come closer, the dog will bite you.
        also:
          - (Po të|Nëse) afrohesh, (qeni do të të kafshojë|qeni të kafshon|të kafshon qeni|do të të kafshojë qeni).
          - (Po të|Nëse) afroheni, qeni (do t'ju kafshojë|ju kafshon).
          - (Nëse vjen|Po të vish) më afër, (qeni do të të kafshojë|qeni të kafshon|të kafshon qeni|do të të kafshojë qeni).
        gap: afrohesh / afrohem / afrohet
      - id: sdtmpzt8
        sq: Rruga është e rrezikshme nëse bie borë.
        en: The road is dangerous if it snows.
        also:
          - Rruga është e rrezikshme (po të bjerë|në qoftë se bie|po ra) borë.
          - (Nëse bie|Po të bjerë) borë, rruga është e rrezikshme.
          - Rruga është e rrezikshme (nëse bie|po të bjerë|në qoftë se bie|po ra) dëborë.
          - (Nëse bie|Po të bjerë) dëborë, rruga është e rrezikshme.
        gap: rrezikshme / rrezikshëm / rrezik
      - id: s7q4ih5o
        sq: Ujqit nuk afrohen nëse ndezim zjarr.
        en: The wolves won't come close if we light a fire.
        also:
          - Ujqit nuk (do të) afrohen (nëse|po të) ndezim (një) zjarr.
          - (Nëse|Po të) ndezim (një) zjarr, ujqit nuk (do të) afrohen.
          - Ujqërit nuk (do të) afrohen (nëse|po të) ndezim (një) zjarr.
      - id: s9u2cxan
        sq: Sipas bariut, ariu nuk është i rrezikshëm.
        en: According to the shepherd, the bear isn't dangerous.
        also:
          - Ariu nuk është i rrezikshëm, sipas bariut.
      - id: sytfawfm
        sq: Zjarri i{them} mban larg kafshët e egra.
        en: Fire keeps wild animals away.
        also:
          - Zjarri (i) mban (larg kafshët e egra|kafshët e egra larg).
          - Zjarri (i) largon kafshët e egra.
  - id: l359gzle
    title: "North or south?"
    words:
      - { id: w4hddx7k, sq: verí, en: north, pos: noun, gender: m, def: veríu }
      - { id: wqszpqxm, sq: jug, en: south, pos: noun, gender: m, def: júgu }
      - { id: wd51xmhn, sq: líndje, en: east; sunrise; birth, pos: noun, gender: f, def: líndja, pl: líndje, pic: sunrise-over-mountains }
      - { id: w3wj2pt5, sq: tútje, en: further on; away, pos: adverb }
      - { id: wo5fg951, sq: métër, en: metre, pos: noun, gender: m, def: métri, pl: métra }
      - { id: wxcj1vhp, sq: ndjek, en: I follow, pos: verb, past: ndóqa, part: ndjékur }
    sentences:
      - id: sbf5pd1c
        sq: Je nga veriu apo nga jugu?
        en: Are you from the north or from the south?
        also:
          - (A) (je|jeni) nga veriu apo (nga) jugu?
          - (Ti je|Ju jeni) nga veriu apo (nga) jugu?
      - id: s57bru4x
        sq: Burimi është njëqind metra më{more} tutje.
        en: The spring is a hundred metres further on.
        also:
          - Burimi (është|ndodhet) njëqind metra më (tutje|tej|përpara).
          - Burimi (është|ndodhet) njëqind metra më larg.
      - id: sobv9pbd
        sq: Po të ndjekësh shenjat, nuk humbet.
        en: If you follow the signs, you won't get lost.
        also:
          - (Po të ndjekësh|Po t'i ndjekësh|Nëse ndjek|Nëse i ndjek) shenjat, nuk (humbet|humb|do të humbësh|do të humbasësh).
          - (Po të|Nëse) ndiqni shenjat, nuk (do të) (humbni|humbisni).
          - (Po të|Po t'i|Nëse|Nëse i) ndiqni (shenjat|tabelat), nuk (do të) (humbni|humbisni).
          - (Po të ndjekësh|Po t'i ndjekësh|Nëse ndjek|Nëse i ndjek) tabelat, nuk (humbet|humb|do të humbësh|do të humbasësh).
        gap: ndjekësh / ndjek / ndiq
      - id: s1dsykjq
        sq: Nëse zgjohemi herët, shohim lindjen e{of} diellit.
        en: If we wake up early, we'll see the sunrise.
        also:
          - (Nëse|Po të) (zgjohemi|ngrihemi|çohemi) herët, (do të) (shohim|shikojmë) lindjen e diellit.
          - (Nëse|Po të) (zgjohemi|ngrihemi|çohemi) herët, (e|do ta) (shohim|shikojmë) lindjen e diellit.
        gap: zgjohemi / zgjohem / zgjohen
      - id: ssvmtsvf
        sq: Fshati ynë është në lindje të{of} liqenit.
        en: Our village is to the east of the lake.
        also:
          - Fshati ynë (ndodhet|bie) në lindje të liqenit.
      - id: snd89o1t
        sq: Një dhi na ndoqi deri në majë.
        en: A goat followed us as far as the peak.
        also:
          - Një dhi na (ndoqi|erdhi) (pas|nga pas) deri në majë.
          - Na ndoqi një dhi deri në majë.
          - (Një dhi na ndoqi|Na ndoqi një dhi) deri te maja.
      - id: sz1vnmu7
        sq: Po të kemi kohë, shkojmë edhe në jug.
        en: If we have time, we'll go to the south too.
        also:
          - (Po të|Nëse) kemi kohë, (do të) shkojmë edhe në jug.
          - (Do të) shkojmë edhe në jug (po të|nëse) kemi kohë.
      - id: suzb4p9m
        sq: Nëse ndjekim lumin, nuk e{it} humbim rrugën.
        en: If we follow the river, we won't lose our way.
        also:
          - (Nëse|Nëse e|Po të|Po ta) ndjekim lumin, nuk ((e|do ta|do të) (humbim|humbasim) rrugën|humbim rrugën|(do të) (humbim|humbasim)).
          - Në qoftë se ndjekim lumin, nuk (e|do ta|do të) (humbim|humbasim) rrugën.
  - id: ljmzhkpl
    title: The guesthouse
    words:
      - { id: w3lq9p6x, sq: bujtínë, en: guesthouse, pos: noun, gender: f, def: bujtína, pl: bujtína }
      - { id: w2dbqs7e, sq: kúllë, en: tower; stone tower house, pos: noun, gender: f, def: kúlla, pl: kúlla }
      - { id: wz740501, sq: ájër, en: air, pos: noun, gender: m, def: ájri }
      - { id: wpewndwb, sq: litár, en: rope, pos: noun, gender: m, def: litári, pl: litárë, pic: knot }
      - { id: whrqc0x6, sq: lidh, en: I tie, pos: verb, past: lídha, part: lídhur }
      - { id: wgit7cj9, sq: çízme, en: boot, pos: noun, gender: f, def: çízmja, pl: çízme, pic: hiking-boot }
    sentences:
      - id: s4h9vsma
        sq: Bujtina jonë është një kullë e vjetër.
        en: Our guesthouse is an old tower house.
        also:
          - Bujtina jonë është kullë e vjetër.
      - id: sc69p5nl
        sq: Nëse do{dua} ajër të pastër, eja në Theth.
        en: If you want clean air, come to Theth.
        also:
          - (Po të duash|Nëse dëshiron|Nëse do) ajër të pastër, (eja|hajde) në Theth.
          - (Nëse|Po të) doni ajër të pastër, (ejani|hajdeni) në Theth.
      - id: sq2vktsx
        sq: Lidhi mirë çizmet, përndryshe do të rrëzohesh.
        en: Tie your boots well, otherwise you will fall.
        also:
          - (Lidh|Lidhi) (mirë çizmet|çizmet mirë), (përndryshe|ndryshe|se) do (të) (rrëzohesh|biesh).
          - (Lidhni|Lidhini) (mirë çizmet|çizmet mirë), (përndryshe|ndryshe|se) do (të) (rrëzoheni|bini).
      - id: scjmw7pl
        sq: E{it} lidhëm kalin me një litar.
        en: We tied the horse with a rope.
        also:
          - (Ne) (e) lidhëm kalin me (një) litar.
          - Kalin e lidhëm me (një) litar.
      - id: stxz6xvd
        sq: Po të jetë{jam} plot bujtina, flemë në çadër.
        en: If the guesthouse is full, we'll sleep in a tent.
        also:
          - (Po të jetë|Nëse është) (plot bujtina|bujtina plot), (do të) flemë në (një) çadër.
          - Nëse bujtina është plot, (do të) flemë në (një) çadër.
          - (Po të jetë plot bujtina|Po të jetë bujtina plot|Nëse bujtina është plot), (do të) flemë në (një) tendë.
        gap: jetë / është / jenë
      - id: svrnx3v5
        sq: Nëse nuk keni çizme, ju japim ne.
        en: If you haven't got boots, we'll give you some. (plural)
        also:
          - (Nëse nuk keni|Po të mos keni) çizme, (ju japim|ne ju japim|do t'ju japim|ju japim ne) (një palë).
          - (Nëse nuk keni|Po të mos keni) çizme, do t'ju japim ne (një palë).
        gap: Nëse / Përndryshe / Kurse
      - id: sjhsixwu
        sq: Po të mos kesh litar, mos u ngjit.
        en: If you haven't got a rope, don't climb.
        also:
          - Nëse nuk ke (një) litar, mos u ngjit.
          - (Po të mos keni|Nëse nuk keni) (një) litar, mos u ngjitni.
          - Mos u ngjit (po të mos kesh|nëse nuk ke) litar.
        gap: mos / nuk / jo
      - id: sh1857uf
        sq: A duhet t'i heqim çizmet te dera?
        en: Do we have to take our boots off at the door?
        also:
          - (A) duhet (t'i|të) heqim çizmet (tona) (te dera|në derë)?
story:
  title: The bear
  scene: Leo, Ema and Arben are lost in thick fog near Theth. The teacher plays the owner of their guesthouse.
  lines:
    - who: ema
      sq: Arben, ku është bujtina? Po të rrimë këtu, do të ngrijmë.
      en: Arben, where is the guesthouse? If we stay here, we'll freeze.
    - who: arben
      sq: Pesë minuta më{more} tutje. Nëse ky është veriu.
      en: Five minutes further on. If this is north.
    - who: ema
      sq: Këtë e{it} the para{before} një ore{orë}, te ky shkëmb.
      en: You said that an hour ago, at this rock.
    - who: leo
      sq: Mos lëvizni! Ka diçka të madhe në mjegull. Është ari{ari}!
      en: Don't move! There's something big in the fog. It's a bear!
    - who: ema
      sq: "Libri thotë: nëse ariu afrohet, flisni me zë{voice} të qetë."
      en: "The book says: if the bear comes closer, speak in a calm voice."
    - who: leo
      sq: Shqip apo anglisht?
      en: In Albanian or English?
    - who: arben
      sq: Po të ketë uri, i{him} japim byrekun e{of} mamit.
      en: If it's hungry, we'll give it Mum's byrek.
    - who: leo
      sq: Jo! Nëse e{it} provon, do të na ndjekë deri në Tiranë.
      en: No! If it tries that, it'll follow us all the way to Tirana.
    - who: ema
      sq: Po{ing} afrohet! Mirëmbrëma, zotëri. Ne jemi vetëm turistë.
      en: It's coming closer! Good evening, sir. We are only tourists.
    - who: leo
      sq: Prisni pak. Pse ka zile në qafë?
      en: Wait a moment. Why has it got a bell round its neck?
    - who: teacher
      sq: Sepse është lopa ime. Mirë se vini në bujtinë!
      en: Because she's my cow. Welcome to the guesthouse!
    - who: arben
      sq: Në bujtinë? Sa larg është dera?
      en: To the guesthouse? How far is the door?
    - who: teacher
      sq: Dhjetë metra. Kam një orë që ju dëgjoj. Hyni, përndryshe ftohet supa!
      en: Ten metres. I've been listening to you for an hour. Come in, or the soup will get cold!
    - who: arben
      sq: E{it} shihni? Më{more} pak se pesë minuta.
      en: You see? Less than five minutes.
forms:
  orë: { óre: "hour (after para, pas or prej)" }
  mal: { máli: "the mountain; (of) a mountain" }
  dua: { dúash: you want (after të) }
  ndez: { ndézim: we light; we switch on }
  mbetem: { mbétemi: we remain; we are left, mbétëm: we were left }
  zbres: { zbret: you go down; he/she/it goes down }
  shteg: { shtégun: the trail (object), shtígjet: the paths }
  pyes: { pýete: ask him/her!; you asked }
  udhërrëfyes: { udhërrëfýesin: the guide (object) }
  nisem: { u nísni: set off (after mos; polite or plural) }
  ngrij: { ngrish: you freeze (after të), ngríjmë: we freeze }
  stuhi: { stuhísë: "the storm (of, to, after)" }
  kaloj: { kalón: you pass; he/she/it passes, kalósh: you pass; you spend (after të) }
  pyll: { pýllit: "the forest (of, to, through)" }
  eci: { écëm: we walked }
  vazhdoj: { vazhdósh: you carry on (after të) }
  ujëvarë: { ujëvárën: the waterfall (object) }
  gjej: { gjéjmë: we find }
  mbush: { mbúshim: we fill }
  shishe: { shíshet: the bottles }
  vrapoj: { vrapó: run! }
  i egër: { të égra: wild (feminine plural) }
  mbroj: { mbron: you protect; he/she protects }
  afrohem: { afróhesh: you come closer, afróhet: he/she/it comes closer, afróhen: they come closer }
  kafshoj: { kafshójë: it bites (after të) }
  ujk: { újqit: the wolves }
  bari: { baríut: "the shepherd (of, to, according to)" }
  ndjek: { ndjékësh: you follow (after të), ndjékë: he/she/it follows (after të), ndóqi: he/she/it followed, ndjékim: we follow }
  shenjë: { shénjat: the signs }
  humb: { humbét: "you get lost, lose; he/she gets lost, loses" }
  lindje: { líndjen: the rising; the birth (object) }
  diell: { díellit: of the sun }
  lidh: { lídhi: tie them!; he/she tied, lídhëm: we tied }
  çizme: { çízmet: the boots }
  rrëzohem: { rrëzóhesh: you fall, rrëzóhet: he/she falls over }
  kalë: { kálin: the horse (object) }
  jap: { jápim: we give }
  ngjitem: { u ngjit: climb (after mos); he/she climbed }
  lëviz: { lëvízni: move! (polite or plural); you move }
  kam uri: { kétë urí: he/she/it is hungry (after të) }
  vesh: { víshe: put it on! }
  çadër: { çádër: tent; umbrella }
  dritë: { dríta: lights; electricity }
  hip: { hip: I climb; climb! }
  çoj: { çójnë: they take; they lead }
  lë: { lësh: you leave; you let (after të) }
  zog: { zógjtë: the birds }
  kafshë: { káfshët: the animals }
  heq: { héqim: we take off; we remove }
  ndihmoj: { ndihmóje: help him/her! }
  mbaj: { mban: you keep; he/she/it keeps }
  dëgjoj: { dëgjósh: you hear; you listen (after të) }
  dukem: { dúket: he/she/it looks; it seems; it is visible }
  flas: { flísni: you speak (polite or plural); speak! (polite or plural) }
  them: { thótë: he/she/it says }
  pak: { pak: a little; a few; less (after më); a moment }
  kam: { kam: I have; I have been (for a length of time) }
  bëj: { bën: you do; he/she/it does (also makes); it is (of weather) }
glosses:
  - { id: wknqlu5s, sq: bjéshkë, en: high mountain pasture (Kosovo), pos: noun, gender: f, def: bjéshka }
names: [ Korábi, Theth ]
