title: Airport
titleSq: Në aeroport
pic: airplane-arrival
reasons: [roots, travel]
scene: You have landed in Tirana, but your suitcase has not. The teacher is at the lost luggage desk.
turns:
  - teacher:
      sq: Mirëmbrëma! Çfarë ka ndodhur{ndodh}?
      en: Good evening! What has happened?
    cue: Say that your suitcase hasn't come.
    answer:
      sq: Valixhja ime nuk ka ardhur.
      en: My suitcase hasn't come.
  - teacher:
      sq: Mos u shqetësoni. Nga erdhët?
      en: Don't worry. Where did you come from?
    cue: Say that you came from London an hour ago.
    answer:
      sq: Erdha nga Londra një orë më parë.
      en: I came from London an hour ago.
  - teacher:
      sq: Si është valixhja?
      en: What does the suitcase look like?
    cue: Say that it's big and red.
    answer:
      sq: Është e madhe dhe e kuqe.
      en: It's big and red.
  - teacher:
      sq: Keni ndonjë gjë me vlerë brenda?
      en: Do you have anything valuable inside?
    cue: Say "Only clothes and presents for my cousins."
    answer:
      sq: Vetëm rroba dhe dhurata për kushërinjtë.
      en: Only clothes and presents for my cousins.
  - teacher:
      sq: E{it} gjeta! Ju jeni në Tiranë, kurse ajo është në Romë.
      en: I've found it! You're in Tirana, while it is in Rome.
    cue: Repeat "In Rome?" and ask when it will come.
    answer:
      sq: Në Romë? Kur do të vijë?
      en: In Rome? When will it come?
  - teacher:
      sq: Nesër në drekë. Jua sjellim ne. Ku do të rrini?
      en: Tomorrow at lunchtime. We'll bring it to you. Where will you be staying?
    cue: Say at your uncle's (your mother's brother), in Durrës.
    answer:
      sq: Te daja im, në Durrës.
      en: At my uncle's, in Durrës.
  - teacher:
      sq: Plotësoni këtë formular. Keni mbiemër shqiptar! Nga e{it} keni familjen?
      en: Fill in this form. You have an Albanian surname! Where is your family from?
    cue: Say that your grandfather was born in Korça.
    answer:
      sq: Gjyshi im ka lindur në Korçë.
      en: My grandfather was born in Korça.
  - teacher:
      sq: Edhe unë jam nga Korça! Për valixhen kujdesem unë vetë.
      en: I'm from Korça too! I'll see to the suitcase myself.
    cue: Thank her, and ask her to let you know when it arrives.
    answer:
      sq: Faleminderit! Më{me} lajmëroni kur të{to} arrijë.
      en: Thank you! Let me know when it arrives.
quiz:
  - id: q6ru9t4u
    ask: listen
    sq: Keni ndonjë gjë me vlerë brenda?
    en: Do you have anything valuable inside?
    wrong: ["Do you have any wine inside?", "Have you left anything outside?"]
  - id: q1vgqsnm
    ask: listen
    sq: Jua sjellim nesër në drekë.
    en: We'll bring it to you tomorrow at lunchtime.
    wrong: ["Bring it to us tomorrow at lunchtime.", "We'll ring you tomorrow evening."]
  - id: qj8tzypd
    ask: complete
    sq: Valixhja ime nuk ka ardhur.
    en: My suitcase hasn't come.
    gap: ardhur / erdhi / vjen
  - id: qmnpvjnc
    ask: build
    sq: Gjyshi im ka lindur në Korçë.
    en: My grandfather was born in Korça.
    also:
      - (Gjyshi|Gjyshi im|Im gjysh) (ka lindur|lindi) në Korçë.
      - Në Korçë ka lindur gjyshi im.
  - id: qzkjml2x
    ask: build
    sq: Kur do të vijë valixhja ime?
    en: When will my suitcase come?
    also:
      - Valixhja ime kur (do të vijë|vjen)?
      - Kur (vjen|do të arrijë) valixhja ime?
      - Kur do të më vijë valixhja?
forms:
  sjell: { sjéllim: we bring }
  lajmëroj: { lajmëróni: let (someone) know! (polite or plural) }
  arrij: { arríjë: (that) he/she/it arrives }
  ajo: { ajó: she; that (feminine); it }
  kam: { ka: 'he/she has; there is; there are; was (in "ka lindur")' }
names: [Lóndra, Rómë, Kórçë, Kórça]
