title: Wedding
titleSq: Në dasmë
pic: wedding
reasons: [partner, family]
scene: You are one of three hundred guests, and were hoping to sit quietly. The teacher is the bride's mother.
turns:
  - teacher:
      sq: Mirë se erdhe! Na nderove që bëre gjithë këtë rrugë.
      en: Welcome! You've honoured us by coming all this way.
    cue: Give the guest's reply, then the wedding wish for the couple (a long and happy marriage).
    answer:
      sq: Mirë se ju gjeta! U trashëgofshin!
      en: Glad to be here! May they have a long and happy marriage!
  - teacher:
      sq: Rrofsh, paç vetëm gëzime! E{it} pe nusen?
      en: Bless you, may you have nothing but joy! Have you seen the bride?
    cue: Show surprise at how beautiful she is, and say that she looks a lot like her mother ("you").
    answer:
      sq: Sa e bukur qenka! Ju ngjan shumë.
      en: How beautiful she is! She looks a lot like you.
  - teacher:
      sq: Mos, se më{me} bën të{to} qaj prapë! Po{but} ti pse s'po{ing} kërcen?
      en: Don't, you'll make me cry again! But why aren't you dancing?
    cue: Say that you would dance if you knew this dance.
    answer:
      sq: Do të kërceja, po{if} ta dija këtë valle.
      en: I would dance if I knew this dance.
  - teacher:
      sq: "Këtu s'e{it} di askush! Ma jep dorën: dy përpara, një prapa."
      en: "Nobody here knows it! Give me your hand: two forward, one back."
    cue: Show surprise that it's easier than you had thought.
    answer:
      sq: Qenka më{more} e lehtë nga ç'e{it} kisha{kam} menduar{mendoj}!
      en: Why, it's easier than I had thought!
  - teacher:
      sq: Të lumtë! Tani merr shaminë, se vallen do ta heqësh ti.
      en: Well done! Now take the handkerchief, because you're going to lead the dance.
    cue: Say "All right, but only if you stay next to me."
    answer:
      sq: Mirë, por vetëm nëse më{me} rrini pranë.
      en: All right, but only if you stay next to me.
  - teacher:
      sq: Ti kërcyeke më{more} mirë se dhëndri! Ja mikrofoni, na thuaj dy fjalë.
      en: Why, you dance better than the groom! Here's the microphone, say a few words to us.
    cue: Say "First of all, I thank you for the hospitality."
    answer:
      sq: Para së gjithash, ju falënderoj për mikpritjen.
      en: First of all, I thank you for the hospitality.
  - teacher:
      sq: Më{more} fort, që të të{you} dëgjojnë edhe krushqit atje në fund!
      en: Louder, so that the in-laws down at the back can hear you too!
    cue: Say that although you come from far away, here you feel at home.
    answer:
      sq: Edhe pse vij nga larg, këtu ndihem si në shtëpi.
      en: Although I come from far away, I feel at home here.
  - teacher:
      sq: Në shtëpinë tënde je! Tani ngrije gotën për çiftin.
      en: You are at home! Now raise your glass to the couple.
    cue: Wish them "May you have love and happiness all your life!" and say cheers.
    answer:
      sq: Paçi dashuri dhe lumturi gjithë jetën! Gëzuar!
      en: May you have love and happiness all your life! Cheers!
quiz:
  - id: qg77rl10
    ask: listen
    sq: Vallen do ta heqësh ti.
    en: You're going to lead the dance.
    wrong: ["You're going to miss the dance.", "You're going to choose the song."]
  - id: qvkcaywf
    ask: listen
    sq: Ja mikrofoni, na thuaj dy fjalë.
    en: Here's the microphone, say a few words to us.
    wrong: ["Here's the microphone, sing us two songs.", "Give us the microphone for a few words."]
  - id: qgksbjlf
    ask: complete
    sq: Sa e bukur qenka nusja!
    en: How beautiful the bride is!
    gap: qenka / qenke / qenkan
  - id: qidzwp9a
    ask: build
    sq: Ju falënderoj për mikpritjen.
    en: I thank you for the hospitality. (polite)
    also:
      - Unë ju falënderoj për mikpritjen.
      - (Ju) faleminderit për mikpritjen.
  - id: qjcc1634
    ask: build
    sq: Këtu ndihem si në shtëpi.
    en: I feel at home here.
    also:
      - (Unë) ndihem si në (shtëpi|shtëpinë time) këtu.
      - (Unë) këtu ndihem si në (shtëpi|shtëpinë time).
      - Këtu unë ndihem si në shtëpi.
glosses:
  - { id: w3cxs1qg, sq: shamí, en: handkerchief; headscarf, pos: noun, gender: f, def: shamía, pl: shamí }
forms:
  di: { di: you know; he/she knows }
  nderoj: { nderóve: you honoured }
  u trashëgofshi: { u trashëgófshin: may they have a long and happy marriage }
  nuse: { núsen: the bride (object) }
  kërcej: { kërcéja: I was dancing; I (would) dance, kërcýeke: "why, you dance!" }
  shami: { shamínë: the handkerchief (object) }
  valle: { vállen: the dance (object) }
  heq: { héqësh: (that) you lead (a dance); you take off }
  mikpritje: { mikprítjen: the hospitality (object) }
  dëgjoj: { dëgjójnë: they hear; they listen }
  krushk: { krúshqit: the in-laws }
  ngre: { ngríje: raise it! }
  çift: { çíftin: the couple (object) }
  nga: { nga: than (before ç') }
  se: { se: that; because; than; or else }
  prapa: { prápa: behind; back }
  fund: { fund: end; bottom; skirt; back }
  bëj: { bë́re: you did; you made; you travelled (with rrugë) }
