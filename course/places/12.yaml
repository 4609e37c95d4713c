title: Doctor's
titleSq: Te mjekja
pic: stethoscope
reasons: [ family ]
scene: Your stomach has not been right since a day of family visits. The teacher is the doctor, and has seen this before.
turns:
  - teacher:
      sq: Hyni, uluni. Çfarë ju shqetëson?
      en: Come in, sit down. What's troubling you?
    cue: Say that your stomach hurts and you can't sleep.
    answer:
      sq: Më{me} dhemb barku dhe nuk fle dot.
      en: My stomach hurts and I can't sleep.
  - teacher:
      sq: Kur ju filloi dhimbja?
      en: When did the pain start?
    cue: Say that it started last night, after dinner.
    answer:
      sq: Më{me} filloi mbrëmë, pas darkës.
      en: It started last night, after dinner.
  - teacher:
      sq: Keni pasur temperaturë? Keni pirë ndonjë ilaç?
      en: Have you had a temperature? Have you taken any medicine?
    cue: Say no, you have only drunk tea.
    answer:
      sq: Jo, kam pirë vetëm çaj.
      en: No, I've only drunk tea.
  - teacher:
      sq: Shtrihuni pak. Ju dhemb kur ju prek këtu?
      en: Lie down a moment. Does it hurt when I touch you here?
    cue: Say "Yes, a little" and ask if it's something serious.
    answer:
      sq: Po{yes}, pak. Është diçka serioze?
      en: Yes, a little. Is it something serious?
  - teacher:
      sq: Nuk besoj. Çfarë hëngrët dje?
      en: I don't think so. What did you eat yesterday?
    cue: Say that you ate lunch at your grandmother's, then at your aunt's (your mother's sister).
    answer:
      sq: Hëngra drekë te gjyshja, pastaj te tezja.
      en: I had lunch at my grandmother's, then at my aunt's.
  - teacher:
      sq: Dy dreka dhe një darkë? Pse nuk thatë jo?
      en: Two lunches and a dinner? Why didn't you say no?
    cue: Say that you did say it, but nobody listened to you.
    answer:
      sq: E{it} thashë, por askush nuk më{me} dëgjoi.
      en: I did say it, but nobody listened to me.
  - teacher:
      sq: Këtë e{it} dëgjoj çdo gusht. Për dy ditë, vetëm supë dhe oriz.
      en: I hear that every August. For two days, only soup and rice.
    cue: Ask if you need to take any medicine.
    answer:
      sq: A duhet të{to} pi ndonjë ilaç?
      en: Do I need to take any medicine?
  - teacher:
      sq: Jo, do{will} t'ju kalojë vetë. Por asnjë copë bakllava!
      en: No, it will pass by itself. But not one piece of baklava!
    cue: Ask "Can you write it down for me, for Grandma?"
    answer:
      sq: Mund të{to} ma shkruani, për gjyshen?
      en: Can you write it down for me, for Grandma?
quiz:
  - id: qhl5deg4
    ask: listen
    sq: Kur ju filloi dhimbja?
    en: When did the pain start?
    wrong: [ "Where do you feel the pain?", "When did the pain stop?" ]
  - id: q2avzxvf
    ask: listen
    sq: Do{will} t'ju kalojë vetë.
    en: It will pass by itself.
    wrong: [ "You will have to come yourself.", "It has already passed." ]
  - id: qi4oqpuk
    ask: complete
    sq: Kam pirë vetëm çaj.
    en: I've only drunk tea.
    gap: pirë / piva / pi
  - id: qdhyyaqk
    ask: build
    sq: Më{me} dhemb barku dhe nuk fle dot.
    en: My stomach hurts and I can't sleep.
    also:
      - (Mua) më dhemb (barku|stomaku) (dhe|e) nuk (fle dot|mund të fle).
      - Barku më dhemb dhe nuk fle dot.
  - id: q8ug5to7
    ask: build
    sq: Dhimbja filloi pas darkës.
    en: The pain started after dinner.
    also:
      - Dhimbja (më) (filloi|nisi) (pas|mbas) darkës.
      - Pas darkës (më) (filloi|nisi) dhimbja.
      - Dhimbja (më) (filloi|nisi) (pas|mbas) darke.
forms:
  shqetësoj: { shqetësón: he/she/it troubles; you trouble }
  shtrihem: { shtríhuni: lie down! (polite or plural) }
  pi: { pírë: I drink (participle); taken (of medicine), pi: I drink; you drink; he/she drinks; I take (medicine) }
  pak: { pak: a little; a few; less (after më); for a moment }
  besoj: { besój: I believe; I think }
  dëgjoj: { dëgjói: he/she heard; he/she listened }
