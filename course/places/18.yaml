title: The grandparents' village
titleSq: Në fshatin e gjyshërve
pic: house-with-garden
reasons: [family, roots]
scene: You have come to find your grandfather's house, with one old photo. The teacher is an old woman at her gate.
turns:
  - teacher:
      sq: Mirëdita, o shpirt! S'të{you} kam parë ndonjëherë këtej. Kë kërkon?
      en: Good afternoon, dear! I've never seen you round here. Who are you looking for?
    cue: Say that you're looking for the house where your grandfather was born.
    answer:
      sq: Po{ing} kërkoj shtëpinë ku ka lindur gjyshi im.
      en: I'm looking for the house where my grandfather was born.
  - teacher:
      sq: Ti folke shqip! Si quhej gjyshi, dhe me çfarë merrej?
      en: Why, you speak Albanian! What was your grandfather called, and what did he do?
    cue: Say that he was called Petrit and was a shoemaker before he emigrated.
    answer:
      sq: Quhej Petrit dhe ishte këpucar para se të{to} emigronte.
      en: He was called Petrit and he was a shoemaker before he emigrated.
  - teacher:
      sq: Kemi pasur tre me atë emër. Mos ke ndonjë fotografi?
      en: We've had three of that name. Do you happen to have a photograph?
    cue: Say yes, you found this one in his chest.
    answer:
      sq: Po{yes}, këtë e{it} gjeta në sëndukun e tij.
      en: Yes, I found this one in his chest.
  - teacher:
      sq: Mos më thuaj! Qenka Petriti ynë! Kjo vajza e vogël pranë tij jam unë!
      en: You don't say! It's our Petrit! This little girl next to him is me!
    cue: Say "What a coincidence!" and ask what Grandad was like in his youth.
    answer:
      sq: Çfarë rastësie! Si ka qenë gjyshi në rini?
      en: What a coincidence! What was Grandad like in his youth?
  - teacher:
      sq: Kokëfortë, por me zemër të artë. Të{you} fliste ndonjëherë për fshatin?
      en: Stubborn, but with a heart of gold. Did he ever talk to you about the village?
    cue: Say that he always said the water here was the best.
    answer:
      sq: Thoshte gjithmonë se uji këtu ishte më{more} i miri.
      en: He always said that the water here was the best.
  - teacher:
      sq: Dhe kishte të drejtë. Ja shtëpia, ajo pas kroit. Çatia ka rënë, por muret mbajnë.
      en: And he was right. There's the house, the one behind the spring. The roof has fallen in, but the walls are holding.
    cue: Say that if you had known, you would have come earlier.
    answer:
      sq: Po{if} ta kisha{kam} ditur, do të kisha{kam} ardhur më{more} herët.
      en: If I had known, I would have come earlier.
  - teacher:
      sq: Rëndësi ka që erdhe. Çelësin ia la nënës sime, dhe unë e{it} kam ende.
      en: What matters is that you came. He left the key with my mother, and I still have it.
    cue: Say that you don't know how to thank her for keeping it.
    answer:
      sq: Nuk di si t'ju falënderoj që e{it} keni ruajtur.
      en: I don't know how to thank you for keeping it.
  - teacher:
      sq: Fjala është fjalë. Po{but} hajde brenda njëherë, se pa{pa} kafe{coffee} nuk të{you} lë!
      en: A promise is a promise. But come inside first, as I won't let you go without a coffee!
    cue: Say "With pleasure", and that you'd like her to tell you everything.
    answer:
      sq: Me kënaqësi! Do të doja të{to} më{me} tregonit gjithçka.
      en: With pleasure! I'd like you to tell me everything.
quiz:
  - id: qczt568h
    ask: listen
    sq: Si quhej gjyshi, dhe me çfarë merrej?
    en: What was your grandfather called, and what did he do?
    wrong: ["Where did your grandfather live, and what did he take?", "What was your grandfather like, and who did he marry?"]
  - id: qix0wjbf
    ask: listen
    sq: Çelësin ia la nënës sime.
    en: He left the key with my mother.
    wrong: ["My mother left him the key.", "He took the key from my mother."]
  - id: qx0f1vtm
    ask: complete
    sq: Ishte këpucar para se të{to} emigronte.
    en: He was a shoemaker before he emigrated.
    gap: emigronte / emigrova / emigruar
  - id: qjwmf4pz
    ask: build
    sq: Kjo është shtëpia ku ka lindur gjyshi.
    en: This is the house where Grandad was born.
    also:
      - Kjo është shtëpia ku (ka lindur|lindi) gjyshi (im).
      - Shtëpia ku ka lindur gjyshi është kjo.
      - Kjo është shtëpia ku gjyshi ka lindur.
  - id: qpaaq20i
    ask: build
    sq: Nuk di si t'ju falënderoj.
    en: I don't know how to thank you. (polite)
    also:
      - (Unë) nuk (e) di (se) si t'ju falënderoj.
forms:
  ke të drejtë: { kíshte të dréjtë: he/she was right }
  merrem: { mérrej: he/she was busy (with) }
  emigroj: { emigrónte: he/she was emigrating; (that) he/she emigrated }
  ai: { tij: him (after a preposition) }
  krua: { króit: "the spring (after pas, pranë); of the spring" }
  mbaj: { mbájnë: they hold; they keep }
  nënë: { në́nës: to or of the mother }
  tregoj: { tregónit: you were telling; (that) you told (polite or plural) }
  mos: { mos: by any chance (in a question) }
  dua: { dója: I wanted; (I would) like }
  bie: { rë́në: fallen; rung; played (participle) }
  njëherë: { njëhérë: once; for a moment; first }
  kam: { ka: 'he/she has; there is; there are; was (in "ka lindur")' }
  fjalë: { fjála: word (definite); the promise }
names: [Petrít, Petríti]
