title: Bakery
titleSq: Në furrë
pic: bread
reasons: [partner, family]
scene: The family has sent you out for breakfast. The teacher is the baker, and the early customers have been hungry.
turns:
  - teacher:
      sq: Mirëmëngjes! Kush e{it} ka radhën?
      en: Good morning! Whose turn is it?
    cue: Say "Me" and ask politely for two loaves.
    answer:
      sq: Unë. Dy bukë, ju lutem.
      en: Me. Two loaves, please.
  - teacher:
      sq: Bukë të bardhë apo të zezë?
      en: White bread or brown?
    cue: Say white, and ask if it's warm.
    answer:
      sq: Të bardhë. Është e ngrohtë?
      en: White. Is it warm?
  - teacher:
      sq: Shumë e ngrohtë, kujdes! Tjetër?
      en: Very warm, careful! Anything else?
    cue: Ask if she has byrek with cheese.
    answer:
      sq: Keni byrek me djathë?
      en: Do you have byrek with cheese?
  - teacher:
      sq: Me djathë s'ka më{more}. Kam me mish dhe me spinaq.
      en: There's none left with cheese. I have meat and spinach.
    cue: Say "Then four with spinach."
    answer:
      sq: Atëherë katër me spinaq.
      en: Then four with spinach.
  - teacher:
      sq: Katër? Keni uri sot!
      en: Four? You're hungry today!
    cue: Say no, they're for the family.
    answer:
      sq: Jo, janë për familjen!
      en: No, they're for the family!
  - teacher:
      sq: Bëj shaka! Katërqind lekë.
      en: I'm joking! Four hundred lekë.
    cue: Ask if you can pay by card.
    answer:
      sq: Mund të{to} paguaj me kartë?
      en: Can I pay by card?
  - teacher:
      sq: Jo, vetëm me lekë në dorë.
      en: No, cash only.
    cue: Say "One moment. Here's five hundred lekë."
    answer:
      sq: Një moment. Ja pesëqind lekë.
      en: One moment. Here's five hundred lekë.
  - teacher:
      sq: Ja kusuri. Ju bëftë mirë!
      en: Here's your change. Enjoy your food!
    cue: Thank her and wish her a good day.
    answer:
      sq: Faleminderit, ditën e mirë!
      en: Thank you, have a good day!
quiz:
  - id: qkty9lq3
    ask: listen
    sq: Kush e{it} ka radhën?
    en: Whose turn is it?
    wrong: ["Who has the bread?", "Where is the queue?"]
  - id: qvt7oi27
    ask: listen
    sq: Me djathë s'ka më{more}.
    en: There's none left with cheese.
    wrong: ["There's more with cheese.", "There's none left with meat."]
  - id: ql49xk81
    ask: complete
    sq: Buka është e ngrohtë.
    en: The bread is warm.
    gap: ngrohtë / ftohtë / bardhë
  - id: qq0pxtm0
    ask: build
    sq: Keni byrek me spinaq?
    en: Do you have byrek with spinach? (polite)
    also:
      - (Ju) (a) keni byrek me spinaq?
  - id: q4ew1oyg
    ask: build
    sq: Mund të{to} paguaj me kartë?
    en: Can I pay by card?
    also:
      - A mund të paguaj me kartë?
      - Me kartë (a) mund të paguaj?
glosses:
  - { id: wskn09g2, sq: spináq, en: spinach, pos: noun, gender: m, def: spináqi }
  - { id: wtxau8dg, sq: kusúr, en: change (money back), pos: noun, gender: m, def: kusúri }
  - { id: wi6t9avi, sq: dítën e mírë, en: have a good day, pos: phrase }
forms:
  kam uri: { kéni urí: you are hungry (polite or plural) }
  i zi: { të zézë: black (feminine); brown (of bread) }
  lek: { lékë: lek (Albanian currency) (plural); money }
