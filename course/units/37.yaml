id: utdq9cer
title: The whole clan
titleSq: I gjithë fisi
pic: deciduous-tree
reasons: [partner, family, roots]
lessons:
  - id: l840umcm
    title: "His father, her son"
    words:
      - { id: wsqtctd9, sq: i áti, en: his/her father, pos: noun, gender: m, def: i áti }
      - { id: wio03k6w, sq: e ë́ma, en: his/her mother, pos: noun, gender: f, def: e ë́ma }
      - { id: wc9njsof, sq: i bíri, en: his/her son, pos: noun, gender: m, def: i bíri }
      - { id: w10599xq, sq: e bíja, en: his/her daughter, pos: noun, gender: f, def: e bíja }
      - { id: wivy411f, sq: i shóqi, en: her husband, pos: noun, gender: m, def: i shóqi }
      - { id: w7gfx3zv, sq: e shóqja, en: his wife, pos: noun, gender: f, def: e shóqja, note: 'Without the article, "shoqja" is just "the friend".' }
  - id: l32id8ui
    title: All my relatives
    words:
      - { id: wyhgzjde, sq: e mi, en: my (several things), pos: pronoun, note: 'With feminine plurals it is "e mia".' }
      - { id: w9lkz0q0, sq: e tu, en: your (several things), pos: pronoun, note: 'With feminine plurals it is "e tua".' }
      - { id: wk0sognq, sq: tánë, en: our (several things), pos: pronoun, note: 'With feminine plurals it is "tona".' }
      - { id: wy1sofzg, sq: të áfërm, en: relatives, pos: noun, gender: m, def: të áfërmit }
      - { id: wsc2jske, sq: fis, en: clan; extended family, pos: noun, gender: m, def: físi, pl: físe }
      - { id: wtuhffye, sq: të dy, en: both, pos: pronoun, note: 'The feminine is "të dyja".' }
  - id: lyowfhro
    title: The in-laws
    words:
      - { id: w1n6kben, sq: vjéhërr, sense: man, en: father-in-law, pos: noun, gender: m, def: vjéhrri }
      - { id: wrn7o378, sq: vjéhërr, sense: woman, en: mother-in-law, pos: noun, gender: f, def: vjéhrra, pl: vjéhrra }
      - { id: w1ffpojz, sq: kunát, en: brother-in-law, pos: noun, gender: m, def: kunáti, pl: kunétër }
      - { id: wte6n9mx, sq: kunátë, en: sister-in-law, pos: noun, gender: f, def: kunáta, pl: kunáta }
      - { id: whjhch42, sq: núse, en: bride; daughter-in-law, pos: noun, gender: f, def: núsja, pl: núse, pic: woman-with-veil }
      - { id: wj6h1b11, sq: dhë́ndër, en: groom; son-in-law, pos: noun, gender: m, def: dhë́ndri, pl: dhëndúrë, pic: man-in-tuxedo }
  - id: lk5mthwv
    title: "Who married whom?"
    words:
      - { id: wqgerpq5, sq: martóhem, en: I get married, pos: verb, past: u martóva, part: martúar, pic: wedding }
      - { id: wmdb872y, sq: fejóhem, en: I get engaged, pos: verb, past: u fejóva, part: fejúar, pic: ring }
      - { id: wv0hgil6, sq: ndáhem, en: I split up; I part, pos: verb, past: u ndáva, part: ndárë, pic: broken-heart }
      - { id: wntjdflt, sq: çift, en: couple; pair, pos: noun, gender: m, def: çífti, pl: çífte }
      - { id: wyb3qsxb, sq: lídhje, en: relationship; connection, pos: noun, gender: f, def: lídhja, pl: lídhje, pic: link }
      - { id: w8zb2j5g, sq: beqár, en: single (unmarried), pos: adjective, fem: beqáre }
  - id: l2bnh1qr
    title: The new baby
    words:
      - { id: woy34j8r, sq: ngjaj, en: I look like; I take after, pos: verb, past: ngjáva, part: ngjárë }
      - { id: wqg42r0n, sq: binják, en: twin, pos: noun, gender: m, def: binjáku, pl: binjákë }
      - { id: wo8ekqov, sq: fóshnjë, en: baby, pos: noun, gender: f, def: fóshnja, pl: fóshnja, pic: baby, also: [bebe] }
      - { id: wetf7073, sq: máshkull, en: male, pos: noun, gender: m, def: máshkulli, pl: méshkuj, pic: male-sign }
      - { id: w3usj97x, sq: fémër, en: female, pos: noun, gender: f, def: fémra, pl: fémra, pic: female-sign }
      - { id: w1fjpzzt, sq: rris, en: I bring up; I increase, pos: verb, past: rríta, part: rrítur, also: [rrit] }
  - id: lb0x8sxn
    title: Generations
    words:
      - { id: wk7h1xq9, sq: vdes, en: I die, pos: verb, past: vdíqa, part: vdékur }
      - { id: w5jr6b6y, sq: vdékje, en: death, pos: noun, gender: f, def: vdékja, pl: vdékje, pic: headstone }
      - { id: wvqtg7a0, sq: brez, en: generation, pos: noun, gender: m, def: brézi, pl: bréza }
      - { id: w7bspkx6, sq: mbiémër, en: surname, pos: noun, gender: m, def: mbiémri, pl: mbiémra }
      - { id: w8ydkpk0, sq: krenár, en: proud, pos: adjective, fem: krenáre }
      - { id: wjaz7j25, sq: respékt, en: respect, pos: noun, gender: m, def: respékti }
