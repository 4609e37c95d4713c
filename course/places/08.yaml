title: Pharmacy
titleSq: Në farmaci
pic: pill
reasons: [family]
scene: You have woken up feeling rough. The teacher is the pharmacist, and has a remedy of her own.
turns:
  - teacher:
      sq: Mirëdita! Çfarë ju duhet?
      en: Good afternoon! What do you need?
    cue: Say that your throat hurts.
    answer:
      sq: Më{me} dhemb fyti.
      en: My throat hurts.
  - teacher:
      sq: Keni temperaturë?
      en: Do you have a temperature?
    cue: Say no, only a bit of a cough.
    answer:
      sq: Jo, vetëm pak kollë.
      en: No, only a bit of a cough.
  - teacher:
      sq: Sa ditë keni kështu?
      en: How many days have you been like this?
    cue: Say "Two days" and ask if she has antibiotics.
    answer:
      sq: Dy ditë. Keni antibiotikë?
      en: Two days. Do you have antibiotics?
  - teacher:
      sq: Pa{pa} recetë, jo. Dhe nuk ju duhen! Keni ndonjë alergji?
      en: Not without a prescription. And you don't need them! Do you have any allergies?
    cue: Say no, you have no allergies.
    answer:
      sq: Jo, nuk kam alergji.
      en: No, I have no allergies.
  - teacher:
      sq: Atëherë merrni këtë shurup.
      en: Then take this syrup.
    cue: Ask how many times a day.
    answer:
      sq: Sa herë në ditë?
      en: How many times a day?
  - teacher:
      sq: Një lugë, tri herë në ditë.
      en: One spoonful, three times a day.
    cue: Ask "Before or after food?"
    answer:
      sq: Para{before} apo pas ushqimit?
      en: Before or after food?
  - teacher:
      sq: Pas ushqimit. Dhe pini çaj mali me limon!
      en: After food. And drink mountain tea with lemon!
    cue: Say "That's what Grandma says too!"
    answer:
      sq: Kështu thotë edhe gjyshja!
      en: That's what Grandma says too!
  - teacher:
      sq: Gjyshja di më{more} shumë se doktori. Të shkuara!
      en: Grandma knows more than the doctor. Get well soon!
    cue: Thank her for the help.
    answer:
      sq: Faleminderit për ndihmën!
      en: Thank you for the help!
quiz:
  - id: q7u92zqh
    ask: listen
    sq: Keni temperaturë?
    en: Do you have a temperature?
    wrong: ["Do you have a prescription?", "Do you have a cough?"]
  - id: qguszw7h
    ask: listen
    sq: Një lugë, tri herë në ditë.
    en: One spoonful, three times a day.
    wrong: ["Three spoonfuls, once a day.", "One spoonful every three days."]
  - id: q5us6fvw
    ask: complete
    sq: Më{me} dhemb fyti.
    en: My throat hurts.
    gap: fyti / koka / barku
  - id: qhnfx9l8
    ask: build
    sq: Sa herë në ditë?
    en: How many times a day?
  - id: qbjwpvbl
    ask: build
    sq: Kam vetëm pak kollë.
    en: I only have a bit of a cough.
    also:
      - Unë kam vetëm pak kollë.
      - Vetëm pak kollë kam.
glosses:
  - { id: wetb645r, sq: antibiotík, en: antibiotic, pos: noun, gender: m, def: antibiotíku, pl: antibiotíkë }
  - { id: wt0dbtzp, sq: shurúp, en: syrup, pos: noun, gender: m, def: shurúpi, pl: shurúpe }
forms:
  di: { di: you know; he/she knows }
  mal: { máli: the mountain; (of) a mountain }
  pi: { píni: drink!; you drink (polite or plural) }
  ushqim: { ushqímit: "the food (after para, pas); of the food" }
  doktor: { doktóri: the doctor }
  kam: { kéni: you have (polite or plural); you have been (for a time) }
  në: { në: in; to; at; on; per }
  lugë: { lúgë: spoon; spoonful }
