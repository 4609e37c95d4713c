id: u20tbieq
title: The interview
titleSq: Intervista
pic: briefcase
reasons: []
lessons:
  - id: l8thgmo4
    title: The vacancy
    words:
      - { id: wy9wg9ql, sq: i cíli, en: who; which (joining two clauses), pos: pronoun, also: [e cila], note: "It agrees with its noun: i cili, e cila, të cilët, të cilat." }
      - { id: wqt19k3l, sq: vend púne, en: job; post, pos: phrase }
      - { id: wb9cvf2e, sq: aplikój, en: I apply, pos: verb, past: aplikóva, part: aplikúar }
      - { id: wepwhh45, sq: kandidát, en: candidate, pos: noun, gender: m, def: kandidáti, pl: kandidátë }
      - { id: wu8rcddx, sq: intervístë, en: interview, pos: noun, gender: f, def: intervísta, pl: intervísta }
      - { id: wcmp9wko, sq: pozición, en: position, pos: noun, gender: m, def: pozicióni, pl: pozicióne }
  - id: lxb3882g
    title: Tell us about yourself
    words:
      - { id: wq93jczh, sq: prezantój, en: I introduce; I present, pos: verb, past: prezantóva, part: prezantúar }
      - { id: wuv8hs90, sq: diplómë, en: degree; diploma, pos: noun, gender: f, def: diplóma, pl: diplóma, pic: graduation-cap }
      - { id: wrfz993s, sq: studiój, en: I study, pos: verb, past: studióva, part: studiúar }
      - { id: wczbabdx, sq: inxhiniér, en: engineer, pos: noun, gender: m, def: inxhiniéri, pl: inxhiniérë }
      - { id: wbc9vp07, sq: karriérë, en: career, pos: noun, gender: f, def: karriéra, pl: karriéra }
      - { id: wz7cclry, sq: aktualísht, en: currently, pos: adverb }
  - id: l3b28t56
    title: Strengths and weaknesses
    words:
      - { id: wbzovp0j, sq: aftësí, en: skill; ability, pos: noun, gender: f, def: aftësía, pl: aftësí }
      - { id: w850ddzh, sq: dobësí, en: weakness, pos: noun, gender: f, def: dobësía, pl: dobësí }
      - { id: wexnug3j, sq: i përpíktë, en: punctual; precise, pos: adjective, fem: e përpíktë }
      - { id: w8brhni5, sq: i besúeshëm, en: reliable, pos: adjective, fem: e besúeshme }
      - { id: w1hirbbj, sq: presión, en: pressure, pos: noun, gender: m, def: presióni, pl: presióne }
      - { id: wb23w37x, sq: përshtátem, en: I adapt, pos: verb, past: u përshtáta, part: përshtátur }
  - id: lasdn6x0
    title: What the job involves
    words:
      - { id: w7ww15vz, sq: përgjegjësí, en: responsibility, pos: noun, gender: f, def: përgjegjësía, pl: përgjegjësí }
      - { id: whz26hg2, sq: bashkëpunój, en: I work together; I cooperate, pos: verb, past: bashkëpunóva, part: bashkëpunúar, pic: handshake }
      - { id: w161nefy, sq: departamént, en: department, pos: noun, gender: m, def: departaménti, pl: departaménte }
      - { id: wlhpnsdu, sq: objektív, en: goal; target, pos: noun, gender: m, def: objektívi, pl: objektíva, pic: bullseye }
      - { id: wz5q3378, sq: krýej, en: I carry out, pos: verb, past: kréva, part: krýer }
      - { id: werr627o, sq: kryesísht, en: mainly, pos: adverb }
  - id: l3uz44d8
    title: Pay and conditions
    words:
      - { id: wqmyh60e, sq: págë, en: pay; wage, pos: noun, gender: f, def: pága, pl: pága, pic: euro-banknote, also: [rrogë] }
      - { id: w9wwxbfh, sq: turn, en: shift (at work), pos: noun, gender: m, def: túrni, pl: túrne }
      - { id: wuz41mm1, sq: trajním, en: training course, pos: noun, gender: m, def: trajními, pl: trajníme }
      - { id: wd64fdkw, sq: i përkóhshëm, en: temporary, pos: adjective, fem: e përkóhshme }
      - { id: wnjxcoy6, sq: shpërblím, en: bonus; reward, pos: noun, gender: m, def: shpërblími, pl: shpërblíme }
      - { id: wyssal6y, sq: me kóhë të plótë, en: full-time, pos: phrase }
  - id: lit2x1uj
    title: We'll be in touch
    words:
      - { id: wttd6p5r, sq: i nderúar, en: dear (formal); honoured, pos: adjective, fem: e nderúar }
      - { id: w4pqz5wz, sq: paraqítem, en: I report; I present myself, pos: verb, past: u paraqíta, part: paraqítur }
      - { id: wwlwbmqv, sq: punësój, en: I employ; I hire, pos: verb, past: punësóva, part: punësúar }
      - { id: wxm11cn7, sq: i përshtátshëm, en: suitable, pos: adjective, fem: e përshtátshme }
      - { id: wbju183b, sq: mirënjóhës, en: grateful, pos: adjective, fem: mirënjóhëse }
      - { id: w2ngkf3h, sq: përshtýpje, en: impression, pos: noun, gender: f, def: përshtýpja, pl: përshtýpje }
