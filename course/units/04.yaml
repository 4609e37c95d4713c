title: My family
titleSq: Familja ime
pic: people-hugging
reasons: [partner, family, roots]
lessons:
  - title: Brothers and sisters
    words:
      - { sq: kam, en: I have, pos: verb, past: páta, part: pásur, note: '"Ka" is both "he or she has" and "there is".' }
      - { sq: vëllá, en: brother, pos: noun, gender: m, def: vëllái, pl: vëllézër }
      - { sq: mótër, en: sister, pos: noun, gender: f, def: mótra, pl: mótra }
      - { sq: famílje, en: family, pos: noun, gender: f, def: famílja, pl: famílje }
      - { sq: fëmíjë, en: child, pos: noun, gender: m, def: fëmíja, pl: fëmíjë, pic: child }
      - { sq: e, sense: and, en: and (short form), pos: conjunction, note: Joins close pairs and the parts of a number. }
  - title: The photo album
    words:
      - { sq: ky, en: this (masculine), pos: pronoun }
      - { sq: kjo, en: this (feminine), pos: pronoun }
      - { sq: im, en: my, pos: pronoun, note: 'It follows the noun: "vëllai im". With a feminine noun it is "ime".', also: [ime] }
      - { sq: në́në, en: mother, pos: noun, gender: f, def: në́na, pl: në́na, pic: woman-feeding-baby }
      - { sq: babá, en: father, pos: noun, gender: m, def: babái, pl: baballárë, pic: man-feeding-baby }
      - { sq: fóto, en: photo, pos: noun, gender: f, def: fótoja, pl: fóto, pic: framed-picture }
  - title: Sons and daughters
    words:
      - { sq: djálë, en: boy; son, pos: noun, gender: m, def: djáli, pl: djem, pic: boy }
      - { sq: vájzë, en: girl; daughter, pos: noun, gender: f, def: vájza, pl: vájza, pic: girl }
      - { sq: búrrë, en: man; husband, pos: noun, gender: m, def: búrri, pl: búrra, pic: man }
      - { sq: grúa, en: woman; wife, pos: noun, gender: f, def: grúaja, pl: gra, pic: woman }
      - { sq: yt, en: your (informal), pos: pronoun, note: 'With a feminine noun it is "jote".', also: [jote] }
      - { sq: émër, en: name, pos: noun, gender: m, def: émri, pl: émra, pic: name-badge }
  - title: Three generations
    words:
      - { sq: gjysh, en: grandfather, pos: noun, gender: m, def: gjýshi, pl: gjýshër, pic: old-man }
      - { sq: gjýshe, en: grandmother, pos: noun, gender: f, def: gjýshja, pl: gjýshe, pic: old-woman }
      - { sq: nip, en: grandson; nephew, pos: noun, gender: m, def: nípi, pl: nípër }
      - { sq: mbésë, en: granddaughter; niece, pos: noun, gender: f, def: mbésa, pl: mbésa }
      - { sq: kushërí, en: cousin (male), pos: noun, gender: m, def: kushëríri, pl: kushërínj, note: 'A woman is a "kushërirë".' }
      - { sq: problém, en: problem, pos: noun, gender: m, def: problémi, pl: probléme }
  - title: Nearly family
    words:
      - { sq: shok, en: friend (male); mate, pos: noun, gender: m, def: shóku, pl: shókë }
      - { sq: shóqe, en: friend (female), pos: noun, gender: f, def: shóqja, pl: shóqe }
      - { sq: qen, en: dog, pos: noun, gender: m, def: qéni, pl: qen, pic: dog }
      - { sq: máce, en: cat, pos: noun, gender: f, def: mácja, pl: máce, pic: cat }
      - { sq: mámi, en: mum, pos: noun, gender: f, def: mámi }
      - { sq: bábi, en: dad, pos: noun, gender: m, def: bábi }
      - { sq: zémër, en: heart; darling, pos: noun, gender: f, def: zémra, pl: zémra, pic: red-heart, note: What you call a partner or a child. }
