id: uammr7ox
title: At the café
titleSq: Në kafene
pic: hot-beverage
reasons: [ travel ]
lessons:
  - id: l4z2a9zj
    title: "A coffee, please"
    words:
      - { id: wa95ttix, sq: dúa, en: I want; I love, pos: verb, past: désha, part: dáshur, note: 'With "ju lutem" it is quite polite enough for ordering.' }
      - { id: wj8pjqlb, sq: një, en: a; an; one, pos: number, pic: keycap-1 }
      - { id: w3zguo8a, sq: káfe, sense: coffee, en: coffee, pos: noun, gender: f, def: káfeja, pl: káfe, pic: hot-beverage, note: Ask for one and you get an espresso. }
      - { id: w61gx24e, sq: çaj, en: tea, pos: noun, gender: m, def: çáji, pl: çájra, pic: teacup-without-handle }
      - { id: wv68qfmv, sq: újë, en: water, pos: noun, gender: m, def: úji, pic: droplet }
      - { id: woq8wtjd, sq: ju lútem, en: please (polite), pos: phrase, note: 'Also the answer to thanks: "you''re welcome".' }
    sentences:
      - id: s8px30oz
        sq: Një kafe{coffee}, ju lutem.
        en: A coffee, please.
        also:
          - Një kafe, të lutem.
          - (Ju|Të) lutem, një kafe.
      - id: sqsptek3
        sq: Dua një çaj.
        en: I want a tea.
        also:
          - Unë dua një çaj.
        gap: Dua / Do / Doni
      - id: ss22u9os
        sq: Do{dua} ujë?
        en: Do you want water? (informal)
        also:
          - (A) do (pak) ujë (ti)?
          - Ti do ujë?
        gap: Do / Dua / Duam
      - id: st96wtyr
        sq: Edhe unë dua ujë.
        en: I want water too.
        also:
          - Dua edhe unë ujë.
          - Dua ujë edhe unë.
          - (Unë) dua edhe ujë.
          - Dhe unë dua ujë.
      - id: sjrkug5h
        sq: Doni kafe{coffee} apo çaj?
        en: Do you want coffee or tea? (polite)
        also:
          - (Ju|A) doni kafe apo çaj?
          - Dëshironi kafe apo çaj?
          - A dëshironi kafe apo çaj?
        gap: Doni / Dua / Duan
      - id: sxqd3wws
        sq: Edhe një çaj, ju lutem.
        en: One more tea, please.
        also:
          - Edhe një çaj, të lutem.
          - (Ju|Të) lutem, edhe një çaj.
          - Një çaj tjetër, (ju|të) lutem.
          - Edhe një çaj tjetër, (ju|të) lutem.
  - id: l387iuud
    title: Milk and sugar
    words:
      - { id: wsti6vhb, sq: me, en: with; by, pos: preposition }
      - { id: wyd96c9v, sq: pa, en: without, pos: preposition, note: 'On the clock it means "to": "tre pa pesë".' }
      - { id: woyh7pav, sq: qúmësht, en: milk, pos: noun, gender: m, def: qúmështi, pic: glass-of-milk }
      - { id: wkisndcc, sq: sheqér, en: sugar, pos: noun, gender: m, def: sheqéri }
      - { id: w68wi4md, sq: limón, en: lemon, pos: noun, gender: m, def: limóni, pl: limónë, pic: lemon }
      - { id: wz5t0iub, sq: të lútem, en: please (informal), pos: phrase }
    sentences:
      - id: suclgw9t
        sq: Me sheqer apo pa{pa} sheqer?
        en: With sugar or without sugar?
        also:
          - Me apo pa sheqer?
      - id: s2gp0qxv
        sq: Pa{pa} qumësht, të lutem.
        en: Without milk, please. (informal)
        also:
          - Të lutem, pa qumësht.
        gap: Pa / Me / Në
      - id: sdv4xxwm
        sq: Dua ujë me limon.
        en: I want water with lemon.
        also:
          - Unë dua ujë me limon.
        gap: me / pa / nga
      - id: scmo3ic0
        sq: Ema do{dua} çaj me qumësht.
        en: Ema wants tea with milk.
        gap: do / dua / duan
        also:
          - Ema dëshiron çaj me qumësht.
      - id: syw7fcgi
        sq: Çaj me qumësht? Vërtet?
        en: Tea with milk? Really?
        also:
          - Çaj me qumësht? Me të vërtetë?
      - id: savnmer5
        sq: Hajde me ne, të lutem!
        en: Come with us, please! (informal)
        also:
          - Të lutem, (hajde|eja) me ne!
          - Eja me ne, të lutem!
  - id: lvo6nusc
    title: A round for the table
    words:
      - { id: wqd61v0t, sq: dy, en: two, pos: number, pic: keycap-2 }
      - { id: w91v3p1u, sq: tre, en: three, pos: number, pic: keycap-3, also: [ tri ] }
      - { id: wo3go7uq, sq: kátër, en: four, pos: number, pic: keycap-4 }
      - { id: win5960z, sq: pésë, en: five, pos: number, pic: keycap-5 }
      - { id: wtvezixr, sq: byrék, en: byrek (filo pie), pos: noun, gender: m, def: byréku, pl: byrékë, pic: pie, note: "Flaky pastry filled with cheese, spinach or meat." }
      - { id: wnoceo7m, sq: ja, en: here is; here you are, pos: particle, note: Said as you hand something over or point it out. }
    sentences:
      - id: sjxl6onm
        sq: Duam dy kafe{coffee}.
        en: We want two coffees.
        also:
          - Ne duam dy kafe.
        gap: Duam / Duan / Doni
      - id: s6ckn519
        sq: Ja një byrek!
        en: Here's a byrek!
      - id: ss3ibenc
        sq: Ata duan tre byrekë.
        en: They want three byreks.
        also:
          - (Ato) duan tre byrekë.
        gap: duan / duam / do
      - id: sg288ahy
        sq: Jemi katër, jo pesë.
        en: There are four of us, not five.
        also:
          - (Ne) jemi katër (veta|vetë), jo pesë.
          - Ne jemi katër, jo pesë.
      - id: sxi4m49e
        sq: Ja, dy kafe{coffee} pa{pa} sheqer.
        en: Here you are, two coffees without sugar.
        also:
          - (Urdhëro|Urdhëroni), dy kafe pa sheqer.
      - id: s64jbomr
        sq: Pesë kafe{coffee}? Je mirë, Leo?
        en: Five coffees? Are you all right, Leo?
        also:
          - Pesë kafe? (A) je (mirë|në rregull), Leo?
          - Pesë kafe? Mirë je, Leo?
        gap: Pesë / Katër / Dy
  - id: lcim2rbl
    title: Up to ten
    words:
      - { id: wyosf6g2, sq: gjáshtë, en: six, pos: number, pic: keycap-6 }
      - { id: w65h73yf, sq: shtátë, en: seven, pos: number, pic: keycap-7 }
      - { id: wx6v7m7y, sq: tétë, en: eight, pos: number, pic: keycap-8 }
      - { id: wwmnw1aj, sq: në́ntë, en: nine, pos: number, pic: keycap-9 }
      - { id: wjxwgwmy, sq: dhjétë, en: ten, pos: number, pic: keycap-10 }
      - { id: wdynf78u, sq: vétëm, en: only; just; alone, pos: adverb }
      - { id: wqiwy4ak, sq: akullóre, en: ice cream, pos: noun, gender: f, def: akullórja, pl: akullóre, pic: soft-ice-cream }
    sentences:
      - id: s4ahiucv
        sq: Vetëm një akullore, Era!
        en: Only one ice cream, Era!
        also:
          - Era, vetëm një akullore!
      - id: stdd9n9m
        sq: Por unë dua gjashtë!
        en: But I want six!
        also:
          - (Por|Po) (unë) dua gjashtë!
        gap: dua / do / duam
      - id: s4xzbk0v
        sq: Jeni shtatë apo tetë?
        en: Are there seven or eight of you?
        also:
          - (Ju|A) jeni shtatë apo tetë?
          - (Ju) jeni shtatë apo tetë (veta|vetë)?
          - A jeni shtatë apo tetë (veta|vetë)?
      - id: soywqg7f
        sq: Nëntë turistë duan akullore.
        en: Nine tourists want ice cream.
        gap: duan / do / dua
      - id: s3eszu9b
        sq: Dhjetë byrekë, ju lutem.
        en: Ten byreks, please.
        also:
          - Dhjetë byrekë, të lutem.
          - (Ju|Të) lutem, dhjetë byrekë.
        gap: Dhjetë / Tetë / Shtatë
      - id: slo8d75c
        sq: Ajo do{dua} vetëm ujë.
        en: She only wants water.
        also:
          - Do vetëm ujë.
          - (Ajo) vetëm ujë do.
  - id: lp2k8iip
    title: "Anything else?"
    words:
      - { id: w4lqfk1e, sq: çfárë, en: what, pos: pronoun }
      - { id: wwo9m0n7, sq: diçká, en: something, pos: pronoun }
      - { id: wvkhsbi2, sq: tjétër, en: other; another; else, pos: pronoun, note: 'It follows its noun: "një kafe tjetër".' }
      - { id: wpzjrb10, sq: asgjë́, en: nothing, pos: pronoun, note: 'With a verb, keep the "nuk": "Nuk dua asgjë".' }
      - { id: wsokwqar, sq: vérë, sense: wine, en: wine, pos: noun, gender: f, def: véra, pic: wine-glass }
      - { id: wuj82yy2, sq: bírrë, en: beer, pos: noun, gender: f, def: bírra, pl: bírra, pic: beer-mug }
      - { id: wj7kx8jt, sq: óse, en: or, pos: conjunction, note: 'In a question that asks someone to choose, use "apo".' }
    sentences:
      - id: s5kr5w4w
        sq: Çfarë doni, zotëri?
        en: What would you like, sir?
        also:
          - Çfarë (doni|dëshironi) (ju), zotëri?
          - Zotëri, çfarë (doni|dëshironi)?
          - Ju çfarë doni, zotëri?
        gap: doni / duam / duan
      - id: sdvivjjd
        sq: Diçka tjetër?
        en: Anything else?
        also:
          - (Ndonjë) gjë tjetër?
          - Tjetër?
      - id: sf7yac1o
        sq: Asgjë tjetër, faleminderit.
        en: Nothing else, thank you.
        gap: Asgjë / Diçka / Çfarë
      - id: s4kd948h
        sq: Dua një birrë ose një verë{wine}.
        en: I want a beer or a wine.
        also:
          - (Unë) dua një birrë ose një (gotë) verë.
      - id: s5o3mdco
        sq: Ne duam verë{wine}, jo birrë.
        en: We want wine, not beer.
        also:
          - Duam verë, jo birrë.
      - id: seqw1c6g
        sq: Vërtet nuk do{dua} asgjë?
        en: You really don't want anything? (informal)
        also:
          - (Ti) vërtet nuk do (asgjë|gjë)?
        gap: nuk / jo / pa
story:
  title: Tea with milk
  scene: Three days without a proper cup of tea. Ema has practised her order all the way to Goni's.
  lines:
    - who: goni
      sq: Mirëmëngjes, Ema! Çfarë do{dua}? Një kafe{coffee}?
      en: Good morning, Ema! What would you like? A coffee?
    - who: ema
      sq: Jo, faleminderit. Dua një çaj.
      en: No, thank you. I want a tea.
    - who: goni
      sq: Çaj? Nuk je mirë?
      en: Tea? Aren't you well?
    - who: ema
      sq: Jam shumë mirë. Një çaj me qumësht, të lutem.
      en: I'm very well. A tea with milk, please.
    - who: goni
      sq: Me limon.
      en: With lemon.
    - who: ema
      sq: Jo me limon. Me qumësht!
      en: Not with lemon. With milk!
    - who: goni
      sq: Pra, një çaj dhe një qumësht.
      en: So, one tea and one milk.
    - who: ema
      sq: Jo dy, vetëm një! Çaj dhe qumësht, bashkë!
      en: Not two, just one! Tea and milk, together!
    - who: goni
      sq: Bashkë? Në rregull… Ja!
      en: Together? All right… Here you are!
    - who: ema
      sq: Shumë mirë! Por çfarë është?
      en: Very good! But what is it?
    - who: goni
      sq: Çaj me qumësht, pa{pa} çaj. Me kafe{coffee}.
      en: Tea with milk, without the tea. With coffee.
    - who: ema
      sq: Goni! Edhe një, të lutem.
      en: Goni! One more, please.
forms:
  dua: { do: you want; he/she wants (also loves), dúam: we want; we love, dóni: you want (polite or plural), dúan: they want; they love }
  edhe: { edhé: even; more (before an amount) }
  kafe/coffee: { káfe: coffees }
glosses:
  - { id: weuh9r73, sq: makiáto, en: macchiato, pos: noun, gender: f, def: makiátoja, pl: makiáto }
