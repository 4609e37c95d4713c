title: Flat viewing
titleSq: Shtëpi me qira
pic: key
reasons: [ partner ]
scene: You and your partner are looking for a flat. The teacher is the landlady, who sees only its good side.
turns:
  - teacher:
      sq: "Ja ku jemi: një dhomë gjumi, kuzhina dhe ballkoni. Vetëm do të banoni?"
      en: "Here we are: one bedroom, the kitchen and the balcony. Will you be living alone?"
    cue: Say no, you're a couple and are looking for something for a year.
    answer:
      sq: Jo, jemi çift dhe kërkojmë diçka për një vit.
      en: No, we're a couple and we're looking for something for a year.
  - teacher:
      sq: Atëherë e{it} gjetët! Dilni pak në ballkon, që të shihni Dajtin.
      en: Then you've found it! Step out on the balcony, so that you can see Mount Dajti.
    cue: Show surprise at how beautiful the view is, then ask if it's noisy at night.
    answer:
      sq: Sa e bukur qenka pamja! A ka zhurmë natën?
      en: What a beautiful view! Is it noisy at night?
  - teacher:
      sq: Aspak! Lokali poshtë mbyllet që në orën dy.
      en: Not at all! The bar downstairs closes as early as two.
    cue: Ask "And what about that stain on the ceiling, is it damp?"
    answer:
      sq: Po{but} ajo njolla në tavan, mos është lagështi?
      en: And what about that stain on the ceiling, is it damp?
  - teacher:
      sq: Cila njollë? Ah, ajo! Komshiut sipër i{him} pikon pak një tub.
      en: Which stain? Oh, that! The neighbour upstairs has a pipe that drips a little.
    cue: Say that the pipe must be repaired before you (both) move in.
    answer:
      sq: Tubi duhet riparuar para se të{to} hyjmë ne.
      en: The pipe must be repaired before we move in.
  - teacher:
      sq: Nesër e{it} sjell hidraulikun. Qiraja është pesëqind euro në muaj.
      en: I'll bring the plumber tomorrow. The rent is five hundred euros a month.
    cue: Ask if water and electricity ("the lights") are included in the price.
    answer:
      sq: A përfshihen uji dhe dritat në çmim?
      en: Are water and electricity included in the price?
  - teacher:
      sq: Jo, ato paguhen veç. Por më{more} lirë nuk gjeni në këtë zonë.
      en: No, those are paid separately. But you won't find cheaper in this area.
    cue: Ask "If we paid six months in advance, would you lower the rent?"
    answer:
      sq: Po të paguanim gjashtë muaj përpara, do ta ulnit qiranë?
      en: If we paid six months in advance, would you lower the rent?
  - teacher:
      sq: Ju ditkeni të{to} bëni pazar! Katërqind e{and} pesëdhjetë, por do të m'i ujisni lulet.
      en: So you do know how to haggle! Four hundred and fifty, but you'll water my flowers for me.
    cue: Agree, but say "We would like to read the contract first."
    answer:
      sq: Dakord, por do të donim ta lexonim kontratën më parë.
      en: Agreed, but we would like to read the contract first.
  - teacher:
      sq: Sigurisht. Vetëm mos u vononi, se e{it} do{dua} edhe një çift tjetër.
      en: Of course. Just don't be long, as another couple wants it too.
    cue: Say "We'll talk it over tonight and give you an answer tomorrow."
    answer:
      sq: Do ta diskutojmë sonte dhe ju japim përgjigje nesër.
      en: We'll talk it over tonight and give you an answer tomorrow.
quiz:
  - id: qxl83nqd
    ask: listen
    sq: Uji dhe dritat paguhen veç.
    en: Water and electricity are paid separately.
    wrong: [ "Water and electricity are included.", "Water and electricity have been paid." ]
  - id: qzofm9o5
    ask: listen
    sq: Më{more} lirë nuk gjeni në këtë zonë.
    en: You won't find cheaper in this area.
    wrong: [ "You won't find quieter in this area.", "There is nothing free in this building." ]
  - id: qpu74r93
    ask: complete
    sq: Tubi duhet riparuar këtë javë.
    en: The pipe must be repaired this week.
    gap: riparuar / riparoj / riparova
  - id: q24vgl12
    ask: build
    sq: A përfshihet interneti në çmim?
    en: Is the internet included in the price?
    also:
      - (A) përfshihet (interneti në çmim|në çmim interneti)?
      - Interneti (a) (përfshihet|është i përfshirë) në çmim?
      - (A) është i përfshirë interneti në çmim?
      - (A) është interneti i përfshirë në çmim?
  - id: q1hj7cct
    ask: build
    sq: Do të donim ta lexonim kontratën.
    en: We would like to read the contract.
    also:
      - (Ne) do të (donim|dëshironim) (ta|të) (lexonim|lexojmë) kontratën.
      - Kontratën do të donim ta lexonim.
      - (Ne) dëshirojmë (ta|të) lexojmë kontratën.
forms:
  gjej: { gjétët: you found (polite or plural) }
  komshi: { komshíut: to or of the neighbour }
  hyj: { hýjmë: we go in }
  hidraulik: { hidraulíkun: the plumber (object) }
  përfshij: { përfshíhet: it is included, përfshíhen: they are included }
  paguaj: { pagúhen: they are paid, pagúanim: we used to pay; (if) we paid }
  ul: { úlnit: you (would) lower (polite or plural) }
  qira: { qiránë: the rent (object) }
  di: { dítkeni: "why, you know! (polite or plural)" }
  ujis: { ujísni: you water (polite or plural) }
  lexoj: { lexónim: we were reading; (that) we read }
  vonohem: { u vonóni: "be late (after mos; polite or plural)" }
  mos: { mos: by any chance (in a question) }
  dua: { dónim: we wanted; (we would) like }
  përpara: { përpára: in advance }
  që: { që: as early as }
  sipër: { sípër: above; on top of; upstairs }
  pak: { pak: a little; a few; less (after më); for a moment }
  në: { në: in; to; at; on; per }
  gjumë: { gjúmi: sleep; (of) sleep; bedroom (dhomë gjumi) }
names: [ Dájtin ]
