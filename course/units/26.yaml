id: umnj4h44
title: A day that went wrong
titleSq: Një ditë e keqe
pic: person-facepalming
reasons: []
lessons:
  - id: l5ai8pax
    title: "Where is my wallet?"
    words:
      - { id: woi65zq2, sq: portofól, en: wallet, pos: noun, gender: m, def: portofóli, pl: portofóla, pic: purse }
      - { id: w8u5nb4m, sq: xhep, en: pocket, pos: noun, gender: m, def: xhépi, pl: xhépa }
      - { id: w6wagl23, sq: çádër, en: umbrella, pos: noun, gender: f, def: çádra, pl: çádra, pic: umbrella, note: Also a tent or a beach parasol. }
      - { id: wrumoj99, sq: nxjerr, en: I take out, pos: verb, past: nxóra, part: nxjérrë }
      - { id: w5thtpbk, sq: askúnd, en: nowhere, pos: adverb }
      - { id: w1hts036, sq: gjithandéj, en: all over the place, pos: adverb }
    sentences:
      - id: s45q1y5c
        sq: E{it} lashë çadrën në autobus.
        en: I left my umbrella on the bus.
        also:
          - (Unë) (e) (lashë|harrova) çadrën (time) në autobus.
          - Çadrën e (lashë|harrova) në autobus.
          - (Unë) (e) (lashë|harrova) ombrellën (time) në autobus.
        gap: lashë / la / lë
      - id: skc94x5u
        sq: Ku e{it} vure portofolin?
        en: Where did you put the wallet?
        also:
          - (Ti) ku e vure portofolin?
          - (Ju) ku e vutë portofolin?
          - Portofolin ku e (vure|vutë)?
          - Ku e (vure|vutë|vendose|vendosët|ke vënë|keni vënë) (portofolin|kuletën)?
        gap: vure / vura / vuri
      - id: sbv06z3c
        sq: E{it} kërkova gjithandej, por nuk e{it} gjeta.
        en: I looked for it all over the place, but I didn't find it.
        also:
          - (Unë) e kërkova (gjithandej|kudo), (por|po) nuk e gjeta.
      - id: s168ajvl
        sq: Leo nxori telefonin nga xhepi.
        en: Leo took his phone out of his pocket.
        also:
          - Leo (e) nxori (telefonin|celularin) nga xhepi.
          - Leo (e) nxori nga xhepi (telefonin|celularin).
        gap: nxori / nxora / nxjerr
      - id: s6obhjbl
        sq: Nuk i{them} pashë askund çelësat.
        en: I didn't see the keys anywhere.
        also:
          - (Unë) nuk i pashë (askund|asgjëkundi|gjëkundi) çelësat.
          - (Unë) nuk i pashë çelësat (askund|asgjëkundi|gjëkundi).
          - Çelësat nuk i pashë (askund|asgjëkundi|gjëkundi).
      - id: slnwbfmb
        sq: Ema e{it} gjeti biletën në xhepin tjetër.
        en: Ema found the ticket in the other pocket.
        also:
          - Ema (e) gjeti biletën (në xhepin tjetër|te xhepi tjetër).
      - id: sgmb9m78
        sq: Pse nuk e{it} more çadrën?
        en: Why didn't you take the umbrella?
        also:
          - (Ti) pse nuk (e) more çadrën?
          - (Ju) pse nuk (e) morët çadrën?
          - Pse nuk (e) (more|morët) ombrellën?
      - id: str04zbc
        sq: Duhet të{to} kërkosh edhe në xhepa.
        en: You must look in your pockets too.
        also:
          - (Ti) duhet të (kërkosh|shikosh|shohësh) edhe (në|nëpër) (xhepa|xhepat e tu).
          - (Ju) duhet të (kërkoni|shikoni|shihni) edhe (në|nëpër) (xhepa|xhepat tuaj).
  - id: lapvlbcy
    title: It fell and broke
    words:
      - { id: wi6mapbh, sq: thýej, en: I break, pos: verb, past: théva, part: thýer }
      - { id: wcmh2eps, sq: derdh, en: I spill; I pour, pos: verb, past: dérdha, part: dérdhur, pic: pouring-liquid }
      - { id: wng0jlpy, sq: shíshe, en: bottle, pos: noun, gender: f, def: shíshja, pl: shíshe, pic: bottle-with-popping-cork }
      - { id: wzmrnoyw, sq: pasqýrë, en: mirror, pos: noun, gender: f, def: pasqýra, pl: pasqýra, pic: mirror }
      - { id: wfp9qi42, sq: dyshemé, en: floor (of a room), pos: noun, gender: f, def: dysheméja, pl: dyshemé }
      - { id: wafiilrn, sq: oh, en: oh, pos: interjection }
    sentences:
      - id: snmjm08d
        sq: Shishja ra në dysheme.
        en: The bottle fell on the floor.
        also:
          - Shishja ra (përtokë|në tokë|mbi dysheme).
        gap: ra / rashë / ranë
      - id: sk81umr2
        sq: Kush e{it} theu pasqyrën?
        en: Who broke the mirror?
        also:
          - Pasqyrën kush e theu?
          - Kush e ka thyer pasqyrën?
        gap: theu / theva / theve
      - id: swuapkcy
        sq: Oh, derdha kafen mbi kompjuter!
        en: Oh, I spilt the coffee on the computer!
        also:
          - Oh, (unë) (e) derdha kafen (mbi|në) kompjuter!
          - Oh, (unë) (e) derdha kafenë (mbi|në) kompjuter!
      - id: s2g0ixur
        sq: Më{me} ra telefoni në ujë.
        en: I dropped my phone in the water.
        also:
          - (Mua) më ra (telefoni|celulari) në ujë.
          - (Telefoni|Celulari) më ra në ujë.
          - Më ra në ujë (telefoni|celulari).
      - id: s16dnkjy
        sq: Solla dy shishe, por theva një.
        en: I brought two bottles, but I broke one.
        also:
          - (Unë) (solla|prura) dy shishe, (por|po) (theva një|theva njërën|njërën e theva|një e theva).
        gap: Solla / Solli / Sjell
      - id: syfrz316
        sq: Macja derdhi qumështin dhe doli nga dritarja.
        en: The cat spilt the milk and went out of the window.
        also:
          - Macja (e) derdhi qumështin (dhe|e) doli nga dritarja.
      - id: sxei2vyl
        sq: Oh, çfarë tha mami kur e{it} pa{shoh}?
        en: Oh, what did Mum say when she saw it?
        also:
          - Oh, (çfarë tha|ç'tha) (mami|mamaja|nëna) kur e pa?
      - id: s9fl4qvv
        sq: Kam frikë se do ta thyej shishen.
        en: I'm afraid that I'll break the bottle.
        also:
          - (Unë) kam frikë ((se|që) do (ta|të)|(se) mos (e)) thyej shishen.
  - id: lqya2jf7
    title: Missing the bus
    words:
      - { id: wptd8c41, sq: zë, sense: catch, en: I catch; I take up (a place), pos: verb, past: zúra, part: zë́në, note: '"Më zuri shiu" is "I got caught in the rain".' }
      - { id: we21y6jt, sq: mezí, en: barely; with difficulty, pos: adverb, note: '"Mezi pres" is "I can''t wait".' }
      - { id: wds3iwph, sq: kot, en: for nothing; in vain, pos: adverb }
      - { id: w9cbfm62, sq: shkállë, en: stair; ladder, pos: noun, gender: f, def: shkálla, pl: shkállë, pic: ladder }
      - { id: wwok4pkz, sq: përpára, en: ahead; in front, pos: adverb }
      - { id: w46lwj0z, sq: për fat të keq, en: unfortunately, pos: phrase }
    sentences:
      - id: s3jgh7z3
        sq: Dola vonë dhe mezi e{it} zura autobusin.
        en: I left late and barely caught the bus.
        also:
          - (Unë) (dola|ika|u nisa) vonë (dhe|e) mezi (e) (zura|kapa) autobusin.
          - (Unë) (dola|ika|u nisa) vonë (dhe|e) mezi (e) arrita autobusin.
        gap: Dola / Doli / Dal
      - id: sycihetz
        sq: Na zuri shiu në rrugë.
        en: We got caught in the rain on the way.
        also:
          - (Ne) na zuri shiu (në rrugë|rrugës).
          - (Në rrugë|Rrugës) na zuri shiu.
          - Shiu na zuri (në rrugë|rrugës).
          - (Na (zuri|kapi) shiu (në rrugë|rrugës|gjatë rrugës)|(Në rrugë|Rrugës|Gjatë rrugës) na (zuri|kapi) shiu).
      - id: s11ds6z2
        sq: Erdhëm kot, dyqani është i mbyllur.
        en: We came for nothing, the shop is closed.
        also:
          - (Ne) (erdhëm kot|kot erdhëm), dyqani është (i mbyllur|mbyllur).
        gap: Erdhëm / Erdhën / Vijmë
      - id: sx68iemi
        sq: Për fat të keq, Vlora nuk erdhi dot.
        en: Unfortunately, Vlora couldn't come.
        also:
          - (Për fat të keq|Fatkeqësisht), Vlora nuk (erdhi dot|mundi të vinte|mundi të vijë).
      - id: skoqxv1s
        sq: Nxitova shumë dhe rashë nga shkallët.
        en: I hurried too much and fell down the stairs.
        also:
          - (Unë) nxitova (shumë|tepër) (dhe|e) rashë (nga shkallët|në shkallë).
          - (Unë) (u) nxitova (shumë|tepër) (dhe|e) rashë (nga shkallët|në shkallë|nëpër shkallë).
        gap: rashë / ra / ramë
      - id: swfc90e9
        sq: Ata zunë dy vende përpara.
        en: They took two seats at the front.
        also:
          - (Ata|Ato) (zunë|morën) dy vende (përpara|para).
          - (Zunë|Morën) dy vende (përpara|para).
      - id: s29w0s56
        sq: Unë ndenja një orë kot në stacion.
        en: I stayed at the station for an hour for nothing.
        also:
          - (Unë) (ndenja|qëndrova) (një orë kot|kot një orë) (në stacion|te stacioni).
          - (Unë) (ndenja|qëndrova) (në stacion|te stacioni) (për) një orë kot.
          - (Unë) (ndenja|qëndrova) kot (në stacion|te stacioni) (për) një orë.
      - id: spmx89sb
        sq: Vrapova ta kap trenin, por kot.
        en: I ran to catch the train, but in vain.
        also:
          - (Unë) vrapova ((që) (ta|të) (kap|kapja|zë|zija)|për (ta|të) (kapur|zënë)) trenin, (por|po) (më) kot.
  - id: lecgkxx6
    title: "Whose fault was it?"
    words:
      - { id: wxujtpci, sq: faj, en: fault; blame, pos: noun, gender: m, def: fáji, pl: fáje }
      - { id: w8euv9dz, sq: turp, en: shame; embarrassment, pos: noun, gender: m, def: túrpi, pl: túrpe, pic: flushed-face }
      - { id: wogv9da0, sq: telásh, en: trouble, pos: noun, gender: m, def: teláshi, pl: teláshe }
      - { id: wl065jm9, sq: i gabúar, en: wrong; mistaken, pos: adjective, fem: e gabúar }
      - { id: whljs3o8, sq: qesharák, en: ridiculous, pos: adjective, fem: qesharáke }
      - { id: wug4u6ms, sq: ngatërrój, en: I mix up, pos: verb, past: ngatërróva, part: ngatërrúar }
    sentences:
      - id: sf05446q
        sq: Nuk ishte faji im!
        en: It wasn't my fault!
        also:
          - Nuk qe faji im!
          - Faji nuk ishte imi!
          - (Unë) nuk (kisha|pata) faj!
          - (Nuk e (kisha|pata) unë fajin|Fajin nuk e (kisha|pata) unë)!
      - id: s82rlnkk
        sq: Më{me} dhanë çelësin e gabuar.
        en: They gave me the wrong key.
        also:
          - (Ata|Ato) më dhanë çelësin e gabuar.
        gap: dhanë / dha / dhashë
      - id: s75cspeq
        sq: Sa turp, e{it} ngatërrova emrin!
        en: How embarrassing, I mixed up the name!
        also:
          - (Sa turp|Çfarë turpi|Ç'turp), (unë) (e) ngatërrova emrin!
      - id: st1449h9
        sq: Patëm shumë telashe me makinën.
        en: We had a lot of trouble with the car.
        also:
          - (Ne) (patëm|kishim) shumë (telashe|probleme) me makinën.
        gap: Patëm / Patën / Pata
      - id: suaglxvh
        sq: Thashë diçka qesharake dhe të gjithë qeshën.
        en: I said something ridiculous and everyone laughed.
        also:
          - (Unë) thashë (diçka|një gjë) qesharake (dhe|e) (të gjithë qeshën|qeshën të gjithë).
        gap: Thashë / Tha / Thanë
      - id: scgyu79n
        sq: Morëm rrugën e gabuar dhe dolëm te liqeni.
        en: We took the wrong road and came out at the lake.
        also:
          - (Ne) morëm rrugën e gabuar (dhe|e) dolëm (te liqeni|në liqen).
          - (Ne) (e) (ngatërruam|gabuam) rrugën (dhe|e) dolëm (te liqeni|në liqen).
      - id: sp6q5ihe
        sq: Ti më{me} the të hënën, jo të martën!
        en: You told me Monday, not Tuesday!
        also:
          - Më the të hënën, jo të martën!
          - (Ju) më thatë të hënën, jo të martën!
      - id: s6vxh3vh
        sq: Sa turp, harrova gjënë më{more} të rëndësishme!
        en: How embarrassing, I forgot the most important thing!
        also:
          - (Sa turp|Çfarë turpi|Ç'turp), (unë) (e) harrova (gjënë më të rëndësishme|më të rëndësishmen)!
          - Sa turp, (unë) kam harruar gjënë më të rëndësishme!
  - id: lu799jly
    title: Call the repairman
    words:
      - { id: w6yv2hgt, sq: prish, en: I spoil; I break (a machine), pos: verb, past: prísha, part: príshur }
      - { id: wpk8z3k7, sq: frigorifér, en: fridge, pos: noun, gender: m, def: frigoriféri, pl: frigoriférë }
      - { id: wfx2kbyt, sq: mjéshtër, en: repairman; craftsman; master, pos: noun, gender: m, def: mjéshtri, pl: mjéshtër, pic: construction-worker }
      - { id: wjpc460y, sq: vrímë, en: hole, pos: noun, gender: f, def: vríma, pl: vríma, pic: hole }
      - { id: wfprysw2, sq: i tmérrshëm, en: terrible, pos: adjective, fem: e tmérrshme }
      - { id: wnnk65ki, sq: shkatërrój, en: I destroy; I ruin, pos: verb, past: shkatërróva, part: shkatërrúar }
    sentences:
      - id: scvhixjc
        sq: Kush e{it} prishi frigoriferin?
        en: Who broke the fridge?
        also:
          - Frigoriferin kush e prishi?
          - Kush e ka prishur frigoriferin?
      - id: slq2zxk0
        sq: Thirrëm një mjeshtër, por ai nuk erdhi.
        en: We called a repairman, but he didn't come.
        also:
          - (Ne) thirrëm një (mjeshtër|usta), (por|po) (ai) nuk erdhi.
          - (Ne) thirrëm një teknik, (por|po) (ai) nuk erdhi.
        gap: erdhi / erdha / erdhe
      - id: smer5l5v
        sq: Mjeshtri hapi një vrimë në dysheme.
        en: The repairman made a hole in the floor.
        also:
          - (Mjeshtri|Ustai) (hapi|bëri) një vrimë në dysheme.
      - id: swtib1jf
        sq: Dje pata një ditë të tmerrshme.
        en: Yesterday I had a terrible day.
        also:
          - Dje (unë) (pata|kisha|kalova) një ditë të tmerrshme.
          - (Unë) (pata|kisha|kalova) një ditë të tmerrshme dje.
        gap: pata / pati / kam
      - id: soo5chpp
        sq: Qeni e{it} shkatërroi divanin e ri.
        en: The dog destroyed the new sofa.
        also:
          - Qeni shkatërroi divanin e ri.
      - id: s8oknn84
        sq: A fole{flas} me mjeshtrin për frigoriferin?
        en: Did you speak to the repairman about the fridge?
        also:
          - (A) (fole|folët) me (mjeshtrin|ustain) për frigoriferin?
          - Ti fole me mjeshtrin për frigoriferin?
          - (A) i (fole|folët) (mjeshtrit|ustait) për frigoriferin?
        gap: fole / fola / foli
      - id: srp82h3j
        sq: Zhurma ishte e tmerrshme dhe nuk fjetëm fare.
        en: The noise was terrible and we didn't sleep at all.
        also:
          - Zhurma (ishte|qe) e tmerrshme (dhe|e) (ne) nuk fjetëm (fare|aspak).
      - id: ss7xmwaw
        sq: Patëm dy ditë të vështira pa{pa} frigorifer.
        en: We had two difficult days without a fridge.
        also:
          - (Ne) (patëm|kaluam|kishim) dy ditë të vështira pa frigorifer.
  - id: ldd7r6sa
    title: It could be worse
    words:
      - { id: wk0mr7nn, sq: të páktën, en: at least, pos: phrase }
      - { id: we1npias, sq: pothúajse, en: almost, pos: adverb }
      - { id: w1g768dr, sq: për fat të mírë, en: luckily, pos: phrase, pic: four-leaf-clover }
      - { id: whux0jd2, sq: i mërzítur, en: upset; fed up, pos: adjective, fem: e mërzítur, pic: disappointed-face }
      - { id: wu2devrb, sq: ah, en: ah, pos: interjection }
      - { id: wttn9k58, sq: sërísh, en: again, pos: adverb, also: [ përsëri, prapë ] }
    sentences:
      - id: sc38a9ur
        sq: Për fat të mirë, askush nuk më{me} pa{shoh}.
        en: Luckily, nobody saw me.
        also:
          - (Për fat të mirë|Për fat|Fatmirësisht), (askush nuk më pa|nuk më pa askush|nuk më pa njeri).
        gap: pa / pashë / pamë
      - id: s791x0oi
        sq: Ah, e{it} humba sërish portofolin!
        en: Ah, I lost my wallet again!
        also:
          - Ah, (unë) (e) humba (sërish|përsëri|prapë) portofolin!
          - Ah, (unë) (e) humba portofolin (sërish|përsëri|prapë)!
          - Ah, (sërish|përsëri|prapë) e humba portofolin!
          - Ah, (më humbi (sërish|përsëri|prapë)|(sërish|përsëri|prapë) më humbi) portofoli!
      - id: s499m6ny
        sq: Të paktën i{them} gjetëm pasaportat.
        en: At least we found the passports.
        also:
          - Të paktën (ne) (i) gjetëm pasaportat.
          - Të paktën pasaportat i gjetëm.
          - Së paku (ne) (i) gjetëm pasaportat.
        gap: gjetëm / gjetën / gjejmë
      - id: s7tgg6ug
        sq: Pse je kaq e mërzitur, çfarë ndodhi?
        en: Why are you so upset, what happened?
        also:
          - Pse (je|jeni) kaq (e|i) mërzitur, (çfarë ndodhi|ç'ndodhi)?
          - Pse jeni kaq të (mërzitur|mërzitura), (çfarë ndodhi|ç'ndodhi)?
          - Pse (je|jeni) kaq (e|i) mërzitur, (çfarë ka|ç'ka) ndodhur?
      - id: sggwia5o
        sq: Pothuajse të gjithë erdhën me vonesë.
        en: Almost everyone came late.
        also:
          - (Pothuajse|Thuajse|Gati) të gjithë erdhën (me vonesë|vonë).
        gap: erdhën / erdhi / erdha
      - id: sv9269k1
        sq: Ah, të paktën ti fjete mirë!
        en: Ah, at least you slept well!
        also:
          - Ah, të paktën (fjete|fjetët|ju fjetët) mirë!
          - Ah, ti të paktën fjete mirë!
      - id: scxm2lgw
        sq: Ra sërish shi pothuajse gjithë natën.
        en: It rained again almost all night.
        also:
          - Ra (sërish|përsëri|prapë) shi (pothuajse|thuajse|gati) (gjithë|tërë) natën.
          - Ra shi (sërish|përsëri|prapë) (pothuajse|thuajse|gati) (gjithë|tërë) natën.
          - (Sërish|Përsëri|Prapë) ra shi (pothuajse|thuajse|gati) (gjithë|tërë) natën.
      - id: sa21m46v
        sq: Për fat të mirë, solla dy palë këpucë.
        en: Luckily, I brought two pairs of shoes.
        also:
          - (Për fat të mirë|Për fat|Fatmirësisht), (unë) (solla|prura|kam sjellë|mora (me vete)) dy palë këpucë.
          - (Për fat të mirë|Fatmirësisht), (unë) kam marrë (me vete) dy palë këpucë.
story:
  title: The wallet
  scene: Evening at Goni's. Leo comes in, soaked to the skin.
  lines:
    - who: ema
      sq: Leo! Çfarë ndodhi?
      en: Leo! What happened?
    - who: leo
      sq: Pata një ditë të tmerrshme. Humba portofolin.
      en: I had a terrible day. I lost my wallet.
    - who: goni
      sq: Leo, dëgjo pak…
      en: Leo, listen a moment…
    - who: leo
      sq: "Prit, Goni. E{it} kërkova gjithandej: në treg, në park, te liqeni."
      en: "Wait, Goni. I looked for it all over the place: at the market, in the park, by the lake."
    - who: ema
      sq: Dhe nuk e{it} gjete?
      en: And you didn't find it?
    - who: leo
      sq: Askund. Pastaj më{me} zuri shiu dhe mora autobusin e gabuar.
      en: Nowhere. Then I got caught in the rain and took the wrong bus.
    - who: goni
      sq: Po{but} unë…
      en: But I…
    - who: leo
      sq: Nuk kisha{kam} para{money} për biletën dhe më{me} nxorën jashtë. Erdha në këmbë nga aeroporti!
      en: I had no money for the ticket and they threw me off. I came on foot from the airport!
    - who: goni
      sq: Leo! Ja portofoli. E{it} le këtu në orën tetë.
      en: Leo! Here's your wallet. You left it here at eight o'clock.
    - who: leo
      sq: Çfarë? Pse nuk më{me} more në telefon?
      en: What? Why didn't you phone me?
    - who: goni
      sq: Të{you} mora dhjetë herë.
      en: I phoned you ten times.
    - who: leo
      sq: Nuk dëgjova asgjë!
      en: I didn't hear a thing!
    - who: goni
      sq: Ne e{it} dëgjuam shumë mirë. Ja edhe telefoni.
      en: We heard it very well. Here's your phone too.
glosses:
  - { id: w5ksnsvs, sq: kulétë, en: wallet (Kosovo), pos: noun, gender: f, def: kuléta }
  - { id: ws5zqnwm, sq: ombréllë, en: umbrella (Kosovo), pos: noun, gender: f, def: ombrélla }
  - { id: wyzudmki, sq: májstor, en: repairman (Kosovo), pos: noun, gender: m, def: májstori }
  - { id: wuq46aef, sq: ustá, en: craftsman; repairman, pos: noun, gender: m, def: ustái }
forms:
  humb: { húmba: I lost; I missed }
  ngatërroj: { ngatërróva: I mixed up }
  nxitoj: { nxitóva: I hurried }
  sjell: { sólla: I brought }
  lë: { le: you left, láshë: I left }
  pres: { prit: wait (command) }
  kam: { páti: he/she had, pátëm: we had, kísha: I had, páta: I had }
  qesh: { qéshën: they laughed }
  dëgjoj: { dëgjúam: we heard; we listened, dëgjó: listen (command), dëgjóva: I heard; I listened }
  marr: { móre: you took; you phoned, móri: he/she took, mórëm: we took, mórët: you took (polite or plural), mórën: they took, móra: I took; I got; I phoned }
  dal: { dóli: he/she went out; it turned out, dólëm: we went out; we came out, dóla: I went out; I came out }
  flas: { fóle: you spoke, fóli: he/she spoke, fólëm: we spoke, fóla: I spoke }
  vij: { érdhi: he/she came, érdhëm: we came, érdhën: they came, érdha: I came }
  gjej: { gjéte: you found, gjéti: he/she found, gjétëm: we found, gjéta: I found }
  vë: { vúre: you put, vúri: he/she put, vúmë: we put }
  them: { the: you said; you told, tha: he/she said; he/she told, thámë: we said; we told, thátë: you said; you told (polite or plural), thánë: they said; they told, tháshë: I said; I told }
  jap: { dhánë: they gave, dháshë: I gave }
  shoh: { pa: he/she saw, páshë: I saw }
  bie: { ra: he/she/it fell; it rang; it struck, ráshë: I fell }
  zë/catch: { zúri: he/she/it caught, zúnë: they caught; they took (a place), zúra: I caught; I took (a place) }
  nxjerr: { nxóri: he/she took out, nxórën: they took out; they put out, nxóra: I took out }
  thyej: { théu: he/she broke, théva: I broke }
  derdh: { dérdhi: he/she spilt, dérdha: I spilt; I poured }
  prish: { príshi: he/she broke; he/she spoilt }
  thërras: { thírrëm: we called }
  shkatërroj: { shkatërrói: he/she destroyed }
  fle: { fjéte: you slept, fjétëm: we slept }
  biletë: { bilétën: the ticket (object) }
  çadër: { çádrën: the umbrella (object) }
  portofol: { portofólin: the wallet (object) }
  telefon: { telefónin: the phone (object) }
  çelës: { çélësat: the keys, çélësin: the key (object) }
  xhep: { xhépin: the pocket (object) }
  pasqyrë: { pasqýrën: the mirror (object) }
  qumësht: { qúmështin: the milk (object) }
  autobus: { autobúsin: the bus (object) }
  shkallë: { shkállët: the stairs }
  emër: { émrin: the name (object) }
  rrugë: { rrúgën: the road; the street (object) }
  frigorifer: { frigoriférin: the fridge (object) }
  divan: { divánin: the sofa (object) }
  mjeshtër: { mjéshtrin: the repairman (object) }
  pasaportë: { pasapórtat: the passports }
  natë: { nátën: at night; the night (object) }
  rri: { ndénja: I stayed; I sat }
  ndodh: { ndódhi: it happened }
  kërkoj: { kërkósh: (that) you look for }
  shishe: { shíshen: the bottle (object) }
  gjë: { gjë́në: the thing (object) }
  nga: { nga: from; by; towards; where from; through }
  vonesë: { vonésë: delay; late (me vonesë) }
  pak: { pak: a little; a few; less (after më); a moment }
