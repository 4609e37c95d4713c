title: Clothes shop
titleSq: Në dyqanin e rrobave
pic: coat
reasons: [ partner ]
scene: You need a jacket for an important dinner. The teacher runs the shop, and is more honest than most.
turns:
  - teacher:
      sq: Mirëdita! Po{ing} kërkoni diçka të veçantë?
      en: Good afternoon! Are you looking for something in particular?
    cue: Say that you're looking for a jacket for a dinner.
    answer:
      sq: Po{ing} kërkoj një xhaketë për një darkë.
      en: I'm looking for a jacket for a dinner.
  - teacher:
      sq: Kjo e zeza sapo na ka ardhur. Si ju duket?
      en: This black one has just come in. What do you think?
    cue: Say that you like it, and ask if you can try it on.
    answer:
      sq: Më{me} pëlqen. Mund ta provoj?
      en: I like it. Can I try it on?
  - teacher:
      sq: Patjetër, pasqyra është atje. Si ju rri?
      en: Of course, the mirror is over there. How does it fit?
    cue: Say that it's tight, and ask if she has a bigger size.
    answer:
      sq: Është e ngushtë. Keni masë më{more} të madhe?
      en: It's tight. Do you have a bigger size?
  - teacher:
      sq: Të zezë jo. E{it} kam vetëm blu ose të verdhë.
      en: Not in black. I only have it in blue or yellow.
    cue: Ask which colour suits you better.
    answer:
      sq: Cila ngjyrë më{me} shkon më{more} shumë?
      en: Which colour suits me better?
  - teacher:
      sq: Merreni blu. Me të verdhën dukeni si taksi!
      en: Take it in blue. In the yellow one you look like a taxi!
    cue: Tell her that she's right, and ask the price.
    answer:
      sq: Keni të drejtë! Sa kushton?
      en: You're right! How much is it?
  - teacher:
      sq: Tetë mijë lekë. Me kë e{it} keni darkën?
      en: Eight thousand lekë. Who is the dinner with?
    cue: Say "With my mother-in-law, for the first time."
    answer:
      sq: Me vjehrrën, për herë të parë.
      en: With my mother-in-law, for the first time.
  - teacher:
      sq: Atëherë është punë serioze!
      en: Then it's a serious matter!
    cue: Say "Very!" and ask if she can give you a discount.
    answer:
      sq: Shumë! Mund të{to} më{me} bëni një ulje?
      en: Very! Can you give me a discount?
  - teacher:
      sq: Shtatë mijë, vetëm për ju. Dhe mos shkoni pa{pa} lule!
      en: Seven thousand, just for you. And don't go without flowers!
    cue: Say "Agreed, I'll take it" and thank her for the advice.
    answer:
      sq: Dakord, do ta marr. Faleminderit për këshillën!
      en: Agreed, I'll take it. Thank you for the advice!
quiz:
  - id: qiy3jq7m
    ask: listen
    sq: Si ju rri xhaketa?
    en: How does the jacket fit you?
    wrong: [ "Where is your jacket?", "How much is your jacket?" ]
  - id: qxqq38qf
    ask: listen
    sq: E{it} kam vetëm blu ose të verdhë.
    en: I only have it in blue or yellow.
    wrong: [ "I only have it in blue or black.", "I don't have it in blue or yellow." ]
  - id: qg1c71r3
    ask: complete
    sq: Keni një masë më{more} të madhe?
    en: Do you have a bigger size?
    gap: madhe / madh / vogël
  - id: qquozh8t
    ask: build
    sq: Mund ta provoj këtë xhaketë?
    en: Can I try on this jacket?
    also:
      - (A) mund (ta|të) provoj këtë xhaketë?
      - Këtë xhaketë (a) mund ta provoj?
  - id: qjjpijzt
    ask: build
    sq: Kjo ngjyrë nuk më{me} shkon.
    en: This colour doesn't suit me.
    also:
      - (Mua) nuk më shkon kjo ngjyrë.
      - Kjo ngjyrë nuk më shkon mua.
      - Mua kjo ngjyrë nuk më shkon.
      - Kjo ngjyrë nuk më rri (mirë|bukur).
forms:
  shkoj: { shkon: it suits; it goes }
  rri: { rri: it fits; it stays }
  i zi: { e zéza: the black one (feminine) }
  ke të drejtë: { kéni të dréjtë: you are right (polite or plural) }
  kërkoj: { kërkóni: you look for (polite or plural) }
  i verdhë: { të vérdhën: the yellow one (feminine object) }
  vjehërr/woman: { vjéhrrën: the mother-in-law (object) }
  këshillë: { këshíllën: the advice (object) }
  punë: { púnë: work; job; matter }
  bëj: { bë́ni: you do; you make (polite or plural); you give (a discount) }
