title: Café
titleSq: Në kafene
pic: hot-beverage
reasons: [ partner, family, roots, travel ]
scene: The teacher is your waitress today. Order a coffee, chat a little and pay.
turns:
  - teacher: { sq: Mirëdita!, en: Good afternoon! }
    cue: Greet her back.
    answer: { sq: Mirëdita!, en: Good afternoon! }
  - teacher: { sq: "Si jeni?", en: "How are you?" }
    cue: Say "Fine, thank you."
    answer: { sq: "Mirë, faleminderit.", en: "Fine, thank you." }
  - teacher: { sq: "Çfarë dëshironi?", en: "What would you like?" }
    cue: Ask politely for a coffee.
    answer: { sq: "Një kafe{coffee}, ju lutem.", en: "A coffee, please." }
  - teacher: { sq: "Me sheqer?", en: "With sugar?" }
    cue: Say no, without sugar.
    answer: { sq: "Jo, pa{pa} sheqer.", en: "No, without sugar." }
  - teacher: { sq: "Doni edhe ujë?", en: "Do you want water too?" }
    cue: Say "Yes, please."
    answer: { sq: "Po{yes}, ju lutem.", en: "Yes, please." }
  - teacher: { sq: Urdhëroni!, en: Here you are! }
    cue: Thank her very much.
    answer: { sq: Faleminderit shumë!, en: Thank you very much! }
  - teacher: { sq: "Diçka tjetër?", en: "Anything else?" }
    cue: Ask for the bill.
    answer: { sq: "Faturën, ju lutem.", en: "The bill, please." }
  - teacher: { sq: Faleminderit. Mirupafshim!, en: Thank you. Goodbye! }
    cue: Say goodbye.
    answer: { sq: Mirupafshim!, en: Goodbye! }
quiz:
  - id: q2bq76oj
    ask: listen
    sq: Çfarë dëshironi?
    en: What would you like?
    wrong: [ "How are you?", "Anything else?" ]
  - id: q1ox98q8
    ask: listen
    sq: Me sheqer?
    en: With sugar?
    wrong: [ "Without sugar?", "With water?" ]
  - id: qwrq37yj
    ask: complete
    sq: Jo, pa{pa} sheqer.
    en: No, without sugar.
    gap: pa / me / edhe
  - id: qedty8na
    ask: build
    sq: Një kafe{coffee}, ju lutem.
    en: A coffee, please.
    also:
      - Ju lutem, një kafe.
      - (Një kafe, të lutem|Të lutem, një kafe).
  - id: q443au22
    ask: build
    sq: Faturën, ju lutem.
    en: The bill, please.
    also:
      - Ju lutem, faturën.
      - (Faturën|Llogarinë), (ju|të) lutem.
