title: Market
titleSq: Në treg
pic: tomato
reasons: [ roots, travel ]
scene: The teacher keeps a fruit and vegetable stall. Do your shopping, and don't faint at the price, as she counts in old lekë.
turns:
  - teacher:
      sq: Urdhëroni! Çfarë doni sot?
      en: What can I get you? What do you want today?
    cue: Ask how much the tomatoes cost.
    answer:
      sq: Sa kushtojnë domatet?
      en: How much do the tomatoes cost?
  - teacher:
      sq: Një mijë lekë. Janë nga fshati!
      en: A thousand lekë. They're from the village!
    cue: Repeat "A thousand?" and say that it's very expensive.
    answer:
      sq: Një mijë? Është shumë shtrenjtë!
      en: A thousand? That's very expensive!
  - teacher:
      sq: Lekë të vjetra, zemër! Pra, njëqind.
      en: Old lekë, love! So, a hundred.
    cue: Say "Then two kilos, please."
    answer:
      sq: Atëherë dy kile, ju lutem.
      en: Then two kilos, please.
  - teacher:
      sq: Ja, provoni edhe rrushin!
      en: Here, try the grapes too!
    cue: Say that they're very sweet. (Grapes are "it".)
    answer:
      sq: Është shumë i ëmbël!
      en: They're very sweet!
  - teacher:
      sq: Është nga Berati. Sa doni?
      en: They're from Berat. How much do you want?
    cue: Ask for only half a kilo.
    answer:
      sq: Vetëm gjysmë kile.
      en: Only half a kilo.
  - teacher:
      sq: Tjetër? Kam edhe ullinj.
      en: Anything else? I have olives too.
    cue: Say "That's all, thank you."
    answer:
      sq: Kaq, faleminderit.
      en: That's all, thank you.
  - teacher:
      sq: Treqind lekë. Të reja!
      en: Three hundred lekë. New ones!
    cue: Say "Here you are" and ask if she has a bag.
    answer:
      sq: Urdhëroni. Keni një qese?
      en: Here you are. Do you have a bag?
  - teacher:
      sq: Sigurisht. Ja edhe një mollë, nga unë!
      en: Of course. And here's an apple, from me!
    cue: Thank her and say "See you tomorrow."
    answer:
      sq: Faleminderit! Shihemi nesër!
      en: Thank you! See you tomorrow!
quiz:
  - id: ql2md9rt
    ask: listen
    sq: Provoni edhe rrushin!
    en: Try the grapes too!
    wrong: [ "Try the cheese too!", "Take a bag too!" ]
  - id: qrw7ep84
    ask: listen
    sq: Treqind lekë.
    en: Three hundred lekë.
    wrong: [ "Three thousand lekë.", "Thirty lekë." ]
  - id: qqv3xs12
    ask: complete
    sq: Sa kushtojnë domatet?
    en: How much do the tomatoes cost?
    gap: kushtojnë / kushton / kushtoj
  - id: qa7l31w0
    ask: build
    sq: Dy kile domate, ju lutem.
    en: Two kilos of tomatoes, please.
    also:
      - Dy (kile|kilogramë) domate, (ju|të) lutem.
      - (Ju|Të) lutem, dy (kile|kilogramë) domate.
  - id: qjexbzda
    ask: build
    sq: A keni një qese?
    en: Do you have a bag? (polite)
    also:
      - (A) keni (një) qese?
      - Ju (a) keni (një) qese?
      - (A) keni një çantë?
forms:
  provoj: { provóni: try!; you try (polite or plural) }
