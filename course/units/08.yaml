id: uq108vz9
title: At the market
titleSq: Në treg
pic: basket
reasons: [ travel ]
lessons:
  - id: l9u6zzpu
    title: Fruit and veg
    words:
      - { id: w4pqd6ts, sq: treg, en: market, pos: noun, gender: m, def: trégu, pl: trégje }
      - { id: woq5qp10, sq: móllë, en: apple, pos: noun, gender: f, def: mólla, pl: móllë, pic: red-apple }
      - { id: wevx1r3a, sq: domáte, en: tomato, pos: noun, gender: f, def: domátja, pl: domáte, pic: tomato }
      - { id: w7oc8upw, sq: portokáll, en: orange, pos: noun, gender: m, def: portokálli, pl: portokáj, pic: tangerine, note: 'In speech the plural is often "portokalle".' }
      - { id: wi1jjzx4, sq: patáte, en: potato, pos: noun, gender: f, def: patátja, pl: patáte, pic: potato }
      - { id: wj771sqq, sq: rrush, en: grapes, pos: noun, gender: m, def: rrúshi, pic: grapes, note: 'Singular in Albanian, like "fruit" in English.' }
    sentences:
      - id: s11r4k2h
        sq: A keni domate?
        en: Do you have tomatoes? (polite)
        also:
          - (Ju) keni domate?
          - A keni ju domate?
          - Domate keni?
      - id: s91io161
        sq: Dua tri mollë dhe një portokall.
        en: I want three apples and an orange.
        also:
          - (Unë) dua (tri|tre) mollë (dhe|e) një (portokall|portokalle).
      - id: sa85fg6t
        sq: Sot ka shumë njerëz në treg.
        en: There are many people at the market today.
        also:
          - Ka shumë njerëz në (treg|pazar) sot.
          - Ka shumë njerëz sot në treg.
          - (Sot në treg|Në treg sot) ka shumë njerëz.
          - Sot ka shumë njerëz në pazar.
        gap: njerëz / njeri / njeriu
      - id: s2uaqchk
        sq: Rrushi është nga Berati.
        en: The grapes are from Berat.
        also:
          - Rrushi vjen nga Berati.
        gap: është / janë / jemi
      - id: s9ude8ht
        sq: Nuk kemi patate në shtëpi.
        en: We have no potatoes at home.
        also:
          - Ne nuk kemi patate në shtëpi.
          - Në shtëpi (ne) nuk kemi patate.
      - id: sa8fb18b
        sq: Tregu është këtu afër.
        en: The market is near here.
        also:
          - (Tregu|Pazari) është (këtu afër|këtu pranë|afër).
          - (Tregu|Pazari) është afër këtu.
        gap: Tregu / Treg / Tregje
      - id: sg994pgu
        sq: Nga është ky rrush?
        en: Where are these grapes from?
        also:
          - (Nga|Prej nga) (është|vjen) ky rrush?
          - Ky rrush nga (është|vjen)?
      - id: ss5wuhgj
        sq: Ja molla jote, zemër.
        en: Here's your apple, darling.
        also:
          - Ja (ku është) molla jote, (zemër|shpirt).
          - (Zemër|Shpirt), ja molla jote.
          - Ja (molla jote|ku e ke mollën), (zemër|shpirt|e dashur|i dashur).
  - id: lkqwupz6
    title: Half a kilo
    words:
      - { id: wpw5o89a, sq: kilográm, en: kilo; kilogram, pos: noun, gender: m, def: kilográmi, pl: kilográmë, note: 'At the stall most people say "kile".', also: [ kile ] }
      - { id: w7a96nh1, sq: gjýsmë, en: half, pos: noun, gender: f, def: gjýsma, pl: gjýsma }
      - { id: wgjwzfa4, sq: djáthë, en: cheese, pos: noun, gender: m, def: djáthi, pl: djáthëra, pic: cheese-wedge }
      - { id: wm6ufs9x, sq: búkë, en: bread; loaf, pos: noun, gender: f, def: búka, pl: búkë, pic: bread, note: 'Also a meal of any kind: "ha bukë" is "I have a meal".' }
      - { id: wf2dwkrh, sq: vézë, en: egg, pos: noun, gender: f, def: véza, pl: vézë, pic: egg }
      - { id: wvyndf0k, sq: ullí, en: olive, pos: noun, gender: m, def: ullíri, pl: ullínj, pic: olive }
    sentences:
      - id: sj65o0ex
        sq: Një kilogram domate, ju lutem.
        en: A kilo of tomatoes, please.
        also:
          - Një (kilogram|kile) domate, (ju|të) lutem.
          - (Ju|Të) lutem, një (kilogram|kile) domate.
      - id: sna8it0w
        sq: Dua gjysmë kilogrami djathë.
        en: I want half a kilo of cheese.
        also:
          - (Unë) dua (një) gjysmë (kilogrami|kilogram|kile) djathë.
      - id: sq36p9lq
        sq: Dhjetë vezë dhe dy bukë.
        en: Ten eggs and two loaves.
        also:
          - Dhjetë (kokrra) vezë (dhe|e) dy bukë.
        gap: vezë / mollë / ullinj
      - id: sl58f2ee
        sq: Kemi bukë, djathë dhe ullinj.
        en: We have bread, cheese and olives.
        also:
          - (Ne) kemi bukë, djathë (dhe|e) ullinj.
        gap: ullinj / ulli / ulliri
      - id: sw6gq09a
        sq: Pesë kilogramë patate për dy njerëz?
        en: Five kilos of potatoes for two people?
        also:
          - Pesë (kilogramë|kile) patate për dy (njerëz|veta|vetë|persona)?
        gap: kilogramë / kilogrami / gjysmë
      - id: ssd5uw2y
        sq: Gjyshi ka njëqind ullinj në Berat.
        en: Grandad has a hundred olive trees in Berat.
        also:
          - Në Berat gjyshi ka njëqind ullinj.
          - Gjyshi ka njëqind (rrënjë ullinj|pemë ulliri) në Berat.
      - id: skipbocz
        sq: Veza është gati, po{but} buka ku është?
        en: The egg is ready, but where is the bread?
        also:
          - Veza është gati, (po|por) (buka ku është|ku është buka)?
      - id: smtv9vvv
        sq: Domatja është nga kopshti, djathi nga tregu.
        en: The tomato is from the garden, the cheese from the market.
        also:
          - Domatja është nga kopshti, djathi (është) nga (tregu|pazari).
          - Domatja është nga kopshti, (kurse|ndërsa) djathi (është) nga (tregu|pazari).
  - id: lvz90746
    title: "How much is it?"
    words:
      - { id: wqvmyf50, sq: kushtój, en: I cost, pos: verb, past: kushtóva, part: kushtúar, note: 'Mostly "kushton" (it costs) and "kushtojnë" (they cost).' }
      - { id: wpp3ixd8, sq: lek, en: lek (Albanian currency), pos: noun, gender: m, def: léku, pl: lékë, pic: coin, note: '"Lekë" is also the everyday word for money.' }
      - { id: wwr7e91q, sq: dyqínd, en: two hundred, pos: number }
      - { id: w1yqutys, sq: pesëqínd, en: five hundred, pos: number }
      - { id: wrfprt24, sq: míjë, en: thousand, pos: number }
      - { id: wxdkfm80, sq: pará, sense: money, en: money, pos: noun, gender: f, def: parája, pl: pará, pic: money-bag, note: 'Usually plural: "paratë" is "the money".', also: [ lekë ] }
    sentences:
      - id: s4w5btqo
        sq: Sa kushton buka?
        en: How much does the bread cost?
        also:
          - Buka sa (kushton|bën|është)?
          - Sa (bën|është) buka?
        gap: kushton / kushtojnë / kushtoj
      - id: sflmkxwr
        sq: Dyqind lekë kilogrami.
        en: Two hundred lekë a kilo.
        also:
          - Dyqind lekë (kilja|për kilogram|një kilogram|një kile).
          - Dyqind lekë për kile.
      - id: s48krpt1
        sq: Sa kushtojnë gjashtë vezë?
        en: How much do six eggs cost?
        also:
          - Gjashtë vezë sa (kushtojnë|bëjnë)?
          - Sa bëjnë gjashtë vezë?
        gap: kushtojnë / kushtoni / kushtojmë
      - id: szhn9dnl
        sq: Kam vetëm pesëqind lekë.
        en: I have only five hundred lekë.
        also:
          - Unë kam vetëm pesëqind lekë.
          - Vetëm pesëqind lekë kam.
        gap: pesëqind / pesëdhjetë / pesëmbëdhjetë
      - id: syktpna6
        sq: Një mijë apo dhjetë mijë?
        en: One thousand or ten thousand?
      - id: s6nrsmeo
        sq: Më fal, a ke para{money}?
        en: Sorry, do you have any money? (informal)
        also:
          - Më fal, (a) ke (ca|pak) (para|lekë)?
          - Më fal, (a) ke (para|lekë) (ti)?
          - Më fal, ti ke (para|lekë)?
      - id: s72fmtkt
        sq: Paraja nuk është gjithçka.
        en: Money isn't everything.
        also:
          - (Paraja nuk është|Paratë nuk janë|Lekët nuk janë) (gjithçka|çdo gjë).
      - id: spoopfce
        sq: Akullorja kushton dyqind lekë.
        en: The ice cream costs two hundred lekë.
        also:
          - Akullorja (bën|është) dyqind lekë.
  - id: l2geps8t
    title: "Too dear!"
    words:
      - { id: wlya9hqn, sq: blej, en: I buy, pos: verb, past: bléva, part: blérë, pic: shopping-cart }
      - { id: wi15qg0d, sq: shes, en: I sell, pos: verb, past: shíta, part: shítur }
      - { id: wsfeyh3e, sq: shtrénjtë, en: expensive; at a high price, pos: adverb }
      - { id: wkc4x822, sq: lírë, en: cheap; cheaply, pos: adverb }
      - { id: wjk2pgwh, sq: çmim, en: price; prize, pos: noun, gender: m, def: çmími, pl: çmíme, pic: label }
      - { id: wmetaz34, sq: mjaft, en: enough; quite, pos: adverb }
      - { id: wn0og1xm, sq: kaq, en: this much; so; that's all, pos: adverb }
    sentences:
      - id: sqcjxpeq
        sq: Është shumë shtrenjtë!
        en: It's very expensive!
        also:
          - (Është|Kushton) shumë shtrenjtë!
          - Është shumë (i|e) shtrenjtë!
      - id: smfhfzoj
        sq: A shisni qumësht?
        en: Do you sell milk? (polite)
        also:
          - (Ju) (shisni|shitni) qumësht?
          - A (shisni|shitni) (ju) qumësht?
        gap: shisni / shesim / blini
      - id: sqhuax2f
        sq: Unë blej lirë dhe shes shtrenjtë.
        en: I buy cheap and sell dear.
        also:
          - (Unë) blej lirë (dhe|e) shes shtrenjtë.
        gap: blej / blen / blejnë
      - id: s2fit7a1
        sq: Sa është çmimi për dy kilogramë?
        en: What is the price for two kilos?
        also:
          - (Sa|Cili) është çmimi për dy (kilogramë|kile)?
      - id: sz8ne4on
        sq: Mjaft, faleminderit, dua vetëm kaq.
        en: Enough, thank you, I want only this much.
        also:
          - (Mjaft|Mjafton), faleminderit, (unë) dua vetëm kaq.
          - Mjaft, faleminderit, vetëm kaq dua.
      - id: sz4k99as
        sq: Pse blen kaq shumë bukë?
        en: Why do you buy so much bread? (informal)
        also:
          - (Ti) (pse|përse) blen (kaq|aq) (shumë) bukë?
      - id: sdw843ho
        sq: Ne shesim vetëm djathë dhe vezë.
        en: We sell only cheese and eggs.
        also:
          - (Ne) shesim vetëm djathë (dhe|e) vezë.
      - id: sd7rmnxo
        sq: Ku blini domate kaq lirë?
        en: Where do you buy tomatoes so cheaply? (polite)
        also:
          - (Ju) ku blini domate (kaq|aq) lirë?
          - (Ju) ku i blini domatet (kaq|aq) lirë?
          - (Ju) ku i blini (kaq|aq) lirë domatet?
  - id: leyf6z4q
    title: It's a deal
    words:
      - { id: w5n0xyxp, sq: disá, en: some; several, pos: pronoun }
      - { id: wg7rm0v4, sq: ca, en: some; a bit of (informal), pos: pronoun }
      - { id: wzqg6pf2, sq: qése, en: carrier bag, pos: noun, gender: f, def: qésja, pl: qése, pic: shopping-bags }
      - { id: ws2cr79t, sq: urdhëró, en: "here you are; yes? (informal)", pos: interjection, note: 'Politely, "urdhëroni". It offers, invites in and answers a call.' }
      - { id: wxkqntfu, sq: provój, en: I try; I taste; I try on, pos: verb, past: provóva, part: provúar }
      - { id: ws19w6dm, sq: dakórd, en: agreed; OK, pos: adverb, pic: handshake, note: '"Jam dakord" is "I agree".' }
      - { id: wah8z5c3, sq: atëhérë, en: then; in that case, pos: adverb }
    sentences:
      - id: sy9rc8uf
        sq: Urdhëro, zemër, një mollë!
        en: Here you are, darling, an apple!
        also:
          - (Urdhëro|Ja), (zemër|shpirt), një mollë!
      - id: skjmsoe4
        sq: Doni një qese?
        en: Do you want a carrier bag? (polite)
        also:
          - (A) (doni|dëshironi) (një) qese?
          - Ju doni (një) qese?
      - id: szyl4yvl
        sq: Dua edhe disa limonë.
        en: I also want some lemons.
        also:
          - (Unë) dua (edhe|dhe|gjithashtu) (disa|ca) limonë.
        gap: limonë / limon / limoni
      - id: sud9yu16
        sq: Drita{name} provon gjithçka, por s'blen asgjë.
        en: Drita tastes everything but buys nothing.
        also:
          - Drita provon (gjithçka|çdo gjë), (por|po) s'blen (asgjë|gjë).
      - id: se38we12
        sq: Atëherë blejmë ca rrush.
        en: In that case we'll buy some grapes.
        also:
          - Atëherë (ne) (do të) blejmë (ca|pak) rrush.
          - Në atë rast (do të) blejmë (ca|pak) rrush.
        gap: blejmë / blejnë / shesim
      - id: srt3l7d2
        sq: Dakord, treqind lekë dhe jemi miq.
        en: Agreed, three hundred lekë and we're friends.
        also:
          - (Dakord|Në rregull), treqind lekë (dhe|e) (ne) jemi (miq|shokë).
        gap: miq / mik / miku
      - id: swl8rtg2
        sq: Qesja kushton dhjetë lekë.
        en: The carrier bag costs ten lekë.
        also:
          - Qesja (bën|është) dhjetë lekë.
      - id: staxis2m
        sq: Disa blejnë, disa vetëm provojnë.
        en: Some buy, some only taste.
        also:
          - (Disa|Ca) blejnë, (disa|ca|të tjerët) vetëm provojnë.
          - (Disa|Ca) blejnë, (disa|ca) (të tjerë) (vetëm|thjesht) provojnë.
story:
  title: A hard bargain
  scene: Ema has read that you should always offer half. The teacher plays a stallholder who still counts in old lekë.
  lines:
    - who: ema
      sq: Mirëmëngjes! Sa kushton një kilogram domate?
      en: Good morning! How much is a kilo of tomatoes?
    - who: teacher
      sq: Një mijë lekë, zemër.
      en: A thousand lekë, dear.
    - who: ema
      sq: Një mijë? Shumë shtrenjtë! Pesëqind!
      en: A thousand? Too expensive! Five hundred!
    - who: teacher
      sq: Jo, jo. Çmimi është një mijë.
      en: No, no. The price is a thousand.
    - who: ema
      sq: Pesëqind, dhe kaq. Urdhëroni!
      en: Five hundred, and that's that. Here you are!
    - who: teacher
      sq: Çfarë është kjo? Këtu janë pesë mijë!
      en: What's this? That's five thousand!
    - who: ema
      sq: Jo, këtu thotë pesëqind. Pesë, zero, zero.
      en: No, it says five hundred here. Five, zero, zero.
    - who: teacher
      sq: Unë them një mijë, por dua njëqind. Kupton?
      en: I say a thousand, but I want a hundred. Do you understand?
    - who: ema
      sq: Jo. Katërqind?
      en: No. Four hundred?
    - who: teacher
      sq: Njëqind!
      en: A hundred!
    - who: ema
      sq: Dyqind, atëherë. Me qese.
      en: Two hundred, then. With a bag.
    - who: teacher
      sq: Mjaft! Njëqind lekë, me qese dhe me dy mollë!
      en: Enough! A hundred lekë, with a bag and two apples!
    - who: ema
      sq: Dakord. Por vetëm për sot.
      en: Agreed. But just for today.
forms:
  ulli: { ullínj: olives; olive trees }
  kilogram: { kíle: kilo; kilos (informal), kilográmi: the kilo; per kilo; of a kilo }
  kushtoj: { kushtón: it costs, kushtójnë: they cost }
  shes: { shet: you sell; he/she sells, shísni: you sell (polite or plural), shésim: we sell }
  blej: { blen: you buy; he/she buys, bléjmë: we buy, blíni: you buy; buy! (polite or plural), bléjnë: they buy }
  provoj: { provón: you try; he/she tries (also tastes), provójnë: they try; they taste }
  urdhëro: { urdhëróni: "here you are; come in; yes? (polite or plural)" }
  rrush: { rrúshi: the grapes; of grapes }
  domate: { domáte: tomatoes }
  mollë: { móllë: apples }
  patate: { patáte: potatoes }
  bukë: { búkë: food; a meal; loaves }
  them: { thótë: he/she says; it says }
  bëj: { bën: you do; he/she/it does (also makes); it costs }
glosses:
  - { id: wxs83pk5, sq: treqínd, en: three hundred, pos: number }
  - { id: wtjudm2z, sq: katërqínd, en: four hundred, pos: number }
names: [ Berát, Beráti ]
