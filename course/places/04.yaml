title: Restaurant
titleSq: Në restorant
pic: fork-and-knife-with-plate
reasons: [ partner, travel ]
scene: It's dinner for two, and you do the talking. The teacher is your waitress.
turns:
  - teacher:
      sq: Mirëmbrëma! Sa veta jeni?
      en: Good evening! How many of you are there?
    cue: Say good evening, and that there are two of you.
    answer:
      sq: Mirëmbrëma! Jemi dy veta.
      en: Good evening! There are two of us.
  - teacher:
      sq: Uluni këtu. Çfarë do të pini?
      en: Sit here. What will you have to drink?
    cue: Ask for two glasses of red wine.
    answer:
      sq: Dy gota verë{wine} të kuqe.
      en: Two glasses of red wine.
  - teacher:
      sq: Shumë mirë. Dhe çfarë do të hani?
      en: Very good. And what will you have to eat?
    cue: Say "We want fish and a salad."
    answer:
      sq: Duam peshk dhe një sallatë.
      en: We want fish and a salad.
  - teacher:
      sq: Më falni, sonte nuk kemi peshk.
      en: I'm sorry, we have no fish tonight.
    cue: Ask what else they have.
    answer:
      sq: Çfarë keni tjetër?
      en: What else do you have?
  - teacher:
      sq: Kemi tavë kosi. E{it} gatuan nëna ime.
      en: We have lamb baked in yoghurt. My mother cooks it.
    cue: Say "All right, we'll try it."
    answer:
      sq: Në rregull, do ta provojmë.
      en: All right, we'll try it.
  - teacher:
      sq: Urdhëroni. Ju bëftë mirë!
      en: Here you are. Enjoy your meal!
    cue: Say "Excuse me, I don't have a fork."
    answer:
      sq: Më falni, nuk kam pirun.
      en: Excuse me, I don't have a fork.
  - teacher:
      sq: Ja piruni. Si është ushqimi?
      en: Here's the fork. How is the food?
    cue: Say "Very tasty!" and ask for the bill.
    answer:
      sq: Shumë i shijshëm! Faturën, ju lutem.
      en: Very tasty! The bill, please.
  - teacher:
      sq: Kaq shpejt? Prisni, ëmbëlsira është nga ne!
      en: So soon? Wait, dessert is on us!
    cue: Say "Then we're staying!" and thank her.
    answer:
      sq: Atëherë po{ing} rrimë! Faleminderit!
      en: Then we're staying! Thank you!
quiz:
  - id: q88tzqzy
    ask: listen
    sq: Çfarë do të pini?
    en: What will you have to drink?
    wrong: [ "What will you have to eat?", "How will you pay?" ]
  - id: qvptjtxu
    ask: listen
    sq: Sonte nuk kemi peshk.
    en: We have no fish tonight.
    wrong: [ "We only have fish tonight.", "We have no meat today." ]
  - id: qj1qywmx
    ask: complete
    sq: Më falni, nuk kam pirun.
    en: Excuse me, I don't have a fork.
    gap: pirun / thikë / lugë
  - id: qbk3nd4n
    ask: build
    sq: Duam peshk dhe një sallatë.
    en: We want fish and a salad.
    also:
      - (Ne) duam peshk (dhe|e) një sallatë.
  - id: quqeurh9
    ask: build
    sq: Ushqimi është shumë i shijshëm.
    en: The food is very tasty.
    also:
      - Është shumë i shijshëm ushqimi.
      - Shumë i shijshëm është ushqimi.
      - Gjella është shumë e shijshme.
glosses:
  - { id: wx1ysox4, sq: távë kósi, en: lamb baked in yoghurt, pos: phrase }
  - { id: w9i5fcy1, sq: sa véta, en: how many people, pos: phrase }
  - { id: wmpstj11, sq: dy véta, en: two people, pos: phrase }
