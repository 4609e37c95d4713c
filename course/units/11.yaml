id: ufovs6sw
title: At the restaurant
titleSq: Në restorant
pic: fork-and-knife-with-plate
reasons: [ travel ]
lessons:
  - id: ln1nhcnl
    title: A table for two
    words:
      - { id: wyyeizg4, sq: restoránt, en: restaurant, pos: noun, gender: m, def: restoránti, pl: restoránte }
      - { id: wnbnpxfk, sq: kameriér, en: waiter, pos: noun, gender: m, def: kameriéri, pl: kameriérë }
      - { id: wwny47zl, sq: mený, en: menu, pos: noun, gender: f, def: menýja, pl: mený, also: [ menu ] }
      - { id: wllhlgnz, sq: marr, en: I take; I get, pos: verb, past: móra, part: márrë, note: 'For ordering, like "I''ll have". Also "I phone".' }
      - { id: wazso3vq, sq: më fálni, en: excuse me; sorry (polite), pos: phrase }
      - { id: wcuxjcck, sq: dëshirój, en: I would like; I wish, pos: verb, past: dëshiróva, part: dëshirúar }
    sentences:
      - id: sgk1vh6h
        sq: Më falni, keni një tavolinë për dy?
        en: Excuse me, do you have a table for two? (polite)
        also:
          - Më falni, (a) keni (një|ndonjë) tavolinë për dy (veta|persona)?
          - Më falni, (a) keni (një) tavolinë për dy?
      - id: sy2xwz2h
        sq: Çfarë dëshironi, zonjë?
        en: What would you like, madam?
        also:
          - Çfarë (dëshironi|doni) (ju), zonjë?
          - Zonjë, çfarë (dëshironi|doni)?
          - Ju çfarë dëshironi, zonjë?
      - id: sddd7lru
        sq: Duam menynë, ju lutem.
        en: We'd like the menu, please.
        also:
          - (Ne) (duam|dëshirojmë) (menynë|menunë), (ju|të) lutem.
          - (Ju|Të) lutem, duam (menynë|menunë).
        gap: menynë / menyja / meny
      - id: ssjanqtd
        sq: Unë marr një birrë, po{but} ti?
        en: I'll have a beer, and you? (informal)
        also:
          - (Unë) (do të) marr një birrë, (po|dhe) ti?
          - (Unë) (po marr|dua) një birrë, po ti?
        gap: marr / merr / marrin
      - id: ss3g6wjf
        sq: Pse nuk pyet kamerierin?
        en: Why don't you ask the waiter? (informal)
        also:
          - (Ti) (pse|përse) nuk (e) pyet kamerierin?
        gap: kamerierin / kamerieri / kamerierë
      - id: sjrm6s1z
        sq: Ky restorant nuk ka meny.
        en: This restaurant has no menu.
        also:
          - Ky restorant nuk ka menu.
      - id: sd4bcy95
        sq: Çfarë dëshiron për drekë?
        en: What would you like for lunch? (informal)
        also:
          - (Ti) çfarë (dëshiron|do) për drekë?
          - Për drekë çfarë (dëshiron|do)?
          - (Ti) çfarë do të (doje|dëshiroje) për drekë?
      - id: swskuhzu
        sq: Restoranti ka vetëm pesë tavolina.
        en: The restaurant has only five tables.
        also:
          - Restoranti ka vetëm pesë tryeza.
  - id: lns02dde
    title: "This one or that one?"
    words:
      - { id: wmifvlua, sq: súpë, en: soup, pos: noun, gender: f, def: súpa, pl: súpa, pic: steaming-bowl }
      - { id: wnvhvrrl, sq: sallátë, en: salad, pos: noun, gender: f, def: salláta, pl: salláta, pic: green-salad }
      - { id: wh7mjr42, sq: mish, en: meat, pos: noun, gender: m, def: míshi, pic: cut-of-meat }
      - { id: wbdq7s25, sq: peshk, en: fish, pos: noun, gender: m, def: péshku, pl: peshq, pic: fish }
      - { id: w6wfsnyp, sq: këtë́, en: this; this one (object), pos: pronoun }
      - { id: wuka3teo, sq: atë́, en: that; him; her (object), pos: pronoun }
    sentences:
      - id: sf4pf5vw
        sq: Dua këtë, ju lutem.
        en: I want this one, please.
        also:
          - (Unë) (e) dua këtë, (ju|të) lutem.
          - Këtë dua, (ju|të) lutem.
          - (Ju|Të) lutem, dua këtë.
        gap: këtë / ky / kjo
      - id: sswahj8s
        sq: Unë marr peshkun, ai merr mishin.
        en: I'll have the fish, he'll have the meat.
        also:
          - Marr peshkun, ai merr mishin.
          - (Unë) do të marr peshkun, ai do të marrë mishin.
          - Unë (do të) marr peshkun, ai mishin.
        gap: peshkun / peshku / peshq
      - id: swwbvcoz
        sq: A ka mish kjo supë?
        en: Does this soup have meat in it?
        also:
          - Ka mish kjo supë?
          - Kjo supë (a) ka mish (brenda)?
          - (A) ka mish në këtë supë?
      - id: sjdwtnf6
        sq: Marrim edhe atë sallatë me ullinj.
        en: We'll also have that salad with olives.
        also:
          - (Ne) (do të) marrim (edhe|dhe) atë (sallatë|sallatën) me ullinj.
        gap: atë / ajo / ai
      - id: s9xntv8x
        sq: Nuk ha mish, por ha peshk.
        en: I don't eat meat, but I eat fish.
        also:
          - (Unë) nuk ha mish, (por|po) (ha peshk|peshk ha).
      - id: stjnxzg4
        sq: Doni supën apo sallatën?
        en: Do you want the soup or the salad? (polite)
        also:
          - (Ju|A) (doni|dëshironi) supën apo sallatën?
          - Dëshironi supën apo sallatën?
          - Supën (doni|dëshironi) apo sallatën?
      - id: sriv3pk4
        sq: Marr një sallatë edhe për gruan.
        en: I'll get a salad for my wife too.
        also:
          - (Unë) (marr|po marr|do të marr) një sallatë (edhe|dhe) për (gruan|gruan time|time shoqe).
          - (Unë) (marr|po marr|do të marr) (një sallatë edhe|edhe një sallatë) për (gruan|bashkëshorten) (time).
      - id: sixhc0m5
        sq: Një supë për fëmijën, ju lutem.
        en: A soup for the child, please.
        also:
          - Një supë për fëmijën, të lutem.
          - (Ju|Të) lutem, një supë për fëmijën.
  - id: lse63vxv
    title: I'm starving
    words:
      - { id: wmjuv0mn, sq: púlë, en: chicken; hen, pos: noun, gender: f, def: púla, pl: púla, pic: poultry-leg }
      - { id: whku5mzz, sq: períme, en: vegetables, pos: noun, gender: f, def: perímet, pic: broccoli }
      - { id: wt8p1bsz, sq: oríz, en: rice, pos: noun, gender: m, def: orízi, pic: cooked-rice }
      - { id: wp5ryfye, sq: porosít, en: I order, pos: verb, past: porosíta, part: porosítur, note: Many people say "porosis"., also: [ porosis ] }
      - { id: wgnyi5sw, sq: kam urí, en: I am hungry, pos: phrase, note: 'Literally "I have hunger".' }
      - { id: w1b01pb2, sq: kam étje, en: I am thirsty, pos: phrase }
      - { id: wai7dh4f, sq: as, en: neither; nor; not even, pos: conjunction }
    sentences:
      - id: sul943qj
        sq: Kam uri, porosisim tani?
        en: I'm hungry, shall we order now?
        also:
          - (Unë) kam uri, (të) (porosisim|porositim) tani?
          - Jam (i|e) uritur, (të) porosisim tani?
          - (Kam uri|Jam i uritur|Jam e uritur), a (porosisim|porositim) tani?
      - id: sn7ot6hv
        sq: Ema porosit pulë me oriz.
        en: Ema orders chicken with rice.
        also:
          - Ema (po) porosit (pulë|mish pule) me (oriz|pilaf).
      - id: spbqq1l6
        sq: Ujë, të lutem, kam etje!
        en: Water, please, I'm thirsty!
        also:
          - Ujë, (të|ju) lutem, (unë) kam etje!
        gap: kam / jam / ka
      - id: sukr0nza
        sq: Keni diçka vetëm me perime?
        en: Do you have something with just vegetables? (polite)
        also:
          - (A) keni (diçka|ndonjë gjë) vetëm me perime?
          - Ju keni diçka vetëm me perime?
      - id: svkfesut
        sq: Era{name} nuk do{dua} as supë, as sallatë.
        en: Era wants neither soup nor salad.
        also:
          - Era nuk do (as) supë (dhe) as sallatë.
        gap: as / ose / edhe
      - id: siivpjq0
        sq: Macja shikon pulën, unë shikoj macen.
        en: The cat watches the chicken, I watch the cat.
        also:
          - Macja (shikon|sheh) pulën, (unë) (shikoj|shoh) macen.
        gap: macen / macja / mace
      - id: sv1oib4b
        sq: Keni supë pule sot?
        en: Do you have chicken soup today? (polite)
        also:
          - (A) keni (supë pule|supë me pulë) sot?
          - Ju keni supë pule sot?
          - Sot (a) keni supë pule?
          - (A) keni sot supë pule?
      - id: s5qix7pf
        sq: Orizi është gati, pula akoma jo.
        en: The rice is ready, the chicken not yet.
        also:
          - (Orizi|Pilafi) është gati, pula ((akoma|ende) jo|jo (akoma|ende)).
          - (Orizi|Pilafi) është gati, (kurse|ndërsa) pula ((akoma|ende) jo|jo (akoma|ende)).
  - id: le9tq76y
    title: Laying the table
    words:
      - { id: wzqva8d2, sq: pjátë, en: plate; dish, pos: noun, gender: f, def: pjáta, pl: pjáta, pic: fork-and-knife-with-plate }
      - { id: w286f1sa, sq: gótë, en: glass, pos: noun, gender: f, def: góta, pl: góta, pic: tumbler-glass }
      - { id: wvrc9icx, sq: pirún, en: fork, pos: noun, gender: m, def: pirúni, pl: pirúnë }
      - { id: w5f5jghf, sq: thíkë, en: knife, pos: noun, gender: f, def: thíka, pl: thíka, pic: kitchen-knife }
      - { id: w8tl85l8, sq: lúgë, en: spoon, pos: noun, gender: f, def: lúga, pl: lúgë, pic: spoon }
      - { id: wdphi9e2, sq: krípë, en: salt, pos: noun, gender: f, def: krípa, pic: salt }
      - { id: w5fekz50, sq: sjell, en: I bring, pos: verb, past: sólla, part: sjéllë }
    sentences:
      - id: sqejwd5c
        sq: Edhe një gotë verë{wine}, ju lutem.
        en: One more glass of wine, please.
        also:
          - Edhe një gotë (me) verë, (ju|të) lutem.
          - (Ju|Të) lutem, edhe një gotë verë.
          - Një gotë verë tjetër, (ju|të) lutem.
      - id: siocd2fd
        sq: Kamerieri sjell bukën dhe kripën.
        en: The waiter brings the bread and the salt.
        also:
          - Kamerieri (po) sjell bukën (dhe|e) kripën.
        gap: bukën / buka / bukës
      - id: stv9gwnc
        sq: Nuk kam as pirun, as thikë.
        en: I have neither a fork nor a knife.
        also:
          - (Unë) nuk kam (as) pirun (dhe) as thikë.
      - id: s2n6y38r
        sq: Një akullore me dy lugë.
        en: One ice cream with two spoons.
      - id: sj64rlr2
        sq: Kjo pjatë është për gjyshin.
        en: This plate is for Grandad.
        also:
          - Për gjyshin është kjo pjatë.
        gap: gjyshin / gjyshi / gjyshja
      - id: s7gupsq6
        sq: Supa ka shumë kripë.
        en: The soup has a lot of salt.
        also:
          - Ka shumë kripë supa.
        gap: Supa / Supën / Supë
      - id: ski6mg7f
        sq: Ku është thika për bukën?
        en: Where is the knife for the bread?
        also:
          - Ku është thika e bukës?
          - Thika (për bukën|e bukës) ku është?
          - Ku është thika për bukë?
      - id: s3exizys
        sq: Ti merr thikën, unë marr pirunin.
        en: You take the knife, I'll take the fork. (informal)
        also:
          - Ti merr thikën, unë (po marr|do të marr) pirunin.
          - Ti merr thikën, unë pirunin.
          - (Ti merre|Merr ti|Merre ti) thikën, unë (marr|po marr|do të marr) pirunin.
  - id: ltuyrplo
    title: The fight for the bill
    words:
      - { id: wy1uasq2, sq: fatúrë, en: bill; receipt, pos: noun, gender: f, def: fatúra, pl: fatúra, pic: receipt }
      - { id: wc2zztsb, sq: pagúaj, en: I pay, pos: verb, past: pagóva, part: pagúar, pic: money-with-wings }
      - { id: wavj4c38, sq: kártë, en: card, pos: noun, gender: f, def: kárta, pl: kárta, pic: credit-card }
      - { id: wgltkxrn, sq: ushqím, en: food, pos: noun, gender: m, def: ushqími, pl: ushqíme, pic: shallow-pan-of-food }
      - { id: wi2f4kc4, sq: menjëhérë, en: straight away, pos: adverb }
      - { id: wbmrhtos, sq: ju bë́ftë mírë, en: enjoy your meal, pos: phrase, pic: face-savoring-food, note: 'Literally "may it do you good". Said before and after eating.' }
    sentences:
      - id: sukev7bz
        sq: Ja peshku, ju bëftë mirë!
        en: Here's the fish, enjoy your meal!
        also:
          - (Ja peshku|Urdhëroni peshkun), (ju|të) bëftë mirë!
      - id: shswe7hv
        sq: Faturën, ju lutem!
        en: The bill, please!
        also:
          - (Faturën|Llogarinë), (ju|të) lutem!
          - (Ju|Të) lutem, (faturën|llogarinë)!
      - id: s6lugx1t
        sq: Paguani me kartë?
        en: Are you paying by card? (polite)
        also:
          - (A|Ju) (do të) paguani me kartë?
          - (Do të|Po|Do) paguani me kartë?
          - A po paguani me kartë?
      - id: sqs0zcl8
        sq: Jo, jo, sot paguaj unë!
        en: No, no, I'm paying today!
        also:
          - Jo, jo, (unë) (do të) paguaj sot!
          - Jo, jo, (do të) paguaj unë sot!
          - Jo, jo, sot (unë paguaj|do të paguaj unë)!
          - Jo, jo, (sot po paguaj unë|po paguaj unë sot)!
        gap: paguaj / paguan / paguajnë
      - id: sljweugm
        sq: Porosisim ushqimin dhe paguajmë menjëherë.
        en: We order the food and pay straight away.
        also:
          - (Ne) (e) (porosisim|porositim) ushqimin (dhe|e) paguajmë menjëherë.
        gap: ushqimin / ushqimi / ushqimit
      - id: sv0ep07s
        sq: Leo kërkon faturën, por paguan Arbeni.
        en: Leo asks for the bill, but Arben pays.
        also:
          - Leo (e) kërkon (faturën|llogarinë), (por|po) (e) paguan Arbeni.
          - Leo (e) kërkon (faturën|llogarinë), (por|po) Arbeni (e) paguan.
        gap: faturën / fatura / faturës
      - id: s5pc1lsw
        sq: Ata paguajnë gjithmonë me kartë.
        en: They always pay by card.
        also:
          - (Ata) (paguajnë (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) paguajnë) me kartë.
          - Ato (paguajnë gjithmonë|gjithmonë paguajnë) me kartë.
      - id: szydra78
        sq: Paguaj edhe për shokun.
        en: I'm paying for my friend too. (a male friend)
        also:
          - (Unë) (paguaj|po paguaj|do të paguaj) (edhe|dhe) për (shokun|mikun) (tim).
story:
  title: The bill
  scene: Leo has his first wages and is determined to pay for dinner. So is Arben. The teacher plays the waitress.
  lines:
    - who: teacher
      sq: Dëshironi diçka tjetër?
      en: Would you like anything else?
    - who: leo
      sq: Jo, faleminderit. Vetëm faturën. Sonte paguaj unë.
      en: No, thank you. Just the bill. I'm paying tonight.
    - who: arben
      sq: Kurrë! Ti je mik. Miku nuk paguan.
      en: Never! You're a guest. The guest doesn't pay.
    - who: leo
      sq: Atëherë unë paguaj peshkun, ti paguan sallatën.
      en: Then I'll pay for the fish and you pay for the salad.
    - who: arben
      sq: As peshkun, as sallatën, as ujin! Zonjë, urdhëroni kartën.
      en: Not the fish, not the salad, not even the water! Madam, here's my card.
    - who: leo
      sq: Jo atë kartë! Këtë, ju lutem!
      en: Not that card! This one, please!
    - who: teacher
      sq: Më falni, zotërinj, nuk marr as këtë, as atë. Paguan zonja atje.
      en: I'm sorry, gentlemen, I'm taking neither this one nor that one. The lady over there is paying.
    - who: arben
      sq: Ajo që lexon menynë? Mami! Çfarë bën këtu?
      en: The one reading the menu? Mum! What are you doing here?
    - who: drita
      sq: Shikoj çfarë hani. Një peshk për dy burra? Ky është ushqim?
      en: I'm seeing what you eat. One fish for two men? Is that food?
    - who: leo
      sq: Por unë nuk kam uri fare, zonja Drita.
      en: But I'm not at all hungry, Mrs Drita.
    - who: drita
      sq: Në shtëpi kam pulë me oriz. Ikim menjëherë, se fillon darka!
      en: I have chicken and rice at home. We're leaving at once, dinner is about to start!
    - who: teacher
      sq: Ju bëftë mirë. Përsëri.
      en: Enjoy your meal. Again.
forms:
  sjell: { sjell: I bring; you bring; he/she brings }
  dëshiroj: { dëshiróni: you would like (polite or plural), dëshirón: you would like; he/she would like }
  meny: { menýnë: the menu (object) }
  kamerier: { kameriérin: the waiter (object) }
  marr: { merr: you take; he/she takes; take!, márrim: we take, mérrni: you take; take! (polite or plural), márrin: they take }
  peshk: { péshkun: the fish (object) }
  mish: { míshin: the meat (object) }
  supë: { súpën: the soup (object) }
  sallatë: { sallátën: the salad (object) }
  porosit: { porosít: I order; you order; he/she orders, porosísim: we order }
  pulë: { púlën: the chicken (object), púle: (of) chicken, púla: the chicken; chickens }
  mace: { mácen: the cat (object) }
  bukë: { búkën: the bread (object) }
  kripë: { krípën: the salt (object) }
  gjysh: { gjýshin: the grandfather (object) }
  faturë: { fatúrën: the bill (object) }
  llogari: { llogarínë: the account; the bill (object), llogaría: account (definite); the bill }
  kartë: { kártën: the card (object) }
  ujë: { újin: the water (object) }
  paguaj: { pagúan: you pay; he/she pays, pagúajmë: we pay, pagúani: you pay (polite or plural), pagúajnë: they pay }
  ushqim: { ushqímin: the food (object) }
  tavolinë: { tavolína: tables; the table }
  grua: { grúan: the woman; the wife (object) }
  fëmijë: { fëmíjën: the child (object) }
  thikë: { thíka: the knife; knives, thíkën: the knife (object) }
  pirun: { pirúnin: the fork (object) }
  shok: { shókun: the friend (object) }
  lugë: { lúgë: spoonful; spoons }
names: [ Émën, Arbénin ]
