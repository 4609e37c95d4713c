id: uo58mzmd
title: Feasts and holidays
titleSq: Festat
pic: fireworks
reasons: [family, roots, partner]
lessons:
  - id: lbclhsrf
    title: New Year's Eve
    words:
      - { id: w5zogr97, sq: Víti i Ri, en: New Year, pos: phrase, pic: party-popper }
      - { id: wo0z4qy8, sq: fishekzjárr, en: firework, pos: noun, gender: m, def: fishekzjárri, pl: fishekzjárrë, pic: fireworks }
      - { id: w3v0k7l1, sq: zbukurój, en: I decorate, pos: verb, past: zbukuróva, part: zbukurúar }
      - { id: wy4gphu2, sq: gjel déti, en: turkey, pos: noun, gender: m, def: gjéli i détit, pl: gjéla déti, pic: turkey }
      - { id: w8ly6zos, sq: bakllavá, en: baklava, pos: noun, gender: f, def: bakllavája, pl: bakllavá }
      - { id: w1f0oo1c, sq: për shúmë vjet, en: for many years to come, pos: phrase, note: The wish for any yearly feast. }
  - id: leufvwva
    title: Everyone's feasts
    words:
      - { id: wuncftxt, sq: Krishtlíndje, en: Christmas, pos: noun, gender: f, def: Krishtlíndja, pl: Krishtlíndje, pic: christmas-tree, note: 'Usually plural: "Gëzuar Krishtlindjet!"' }
      - { id: wtlgbf5d, sq: Bajrám, en: Eid, pos: noun, gender: m, def: Bajrámi, pic: star-and-crescent }
      - { id: wv4ivbqb, sq: Páshkë, en: Easter, pos: noun, gender: f, def: Páshka, pl: Páshkë, note: 'Usually plural: "Gëzuar Pashkët!"' }
      - { id: w3x09v3h, sq: fe, en: religion, pos: noun, gender: f, def: féja, pl: fe, pic: place-of-worship }
      - { id: whpwc1tp, sq: lútem, en: I pray; I beg, pos: verb, past: u lúta, part: lútur, pic: folded-hands }
      - { id: wmq3m2lo, sq: i shénjtë, en: holy, pos: adjective, fem: e shénjtë }
  - id: lvg6wk4w
    title: Round the table
    words:
      - { id: w9w796l7, sq: tradítë, en: tradition, pos: noun, gender: f, def: tradíta, pl: tradíta }
      - { id: wijiaub1, sq: sófër, en: low round table; spread of food, pos: noun, gender: f, def: sófra, pl: sófra }
      - { id: w9f2uavs, sq: shtroj, en: I lay (the table), pos: verb, past: shtróva, part: shtrúar, pic: fork-and-knife-with-plate }
      - { id: wm3u1dp1, sq: dollí, en: toast (with a drink), pos: noun, gender: f, def: dollía, pl: dollí, pic: clinking-glasses }
      - { id: wwe2dked, sq: i déhur, en: drunk, pos: adjective, fem: e déhur, pic: woozy-face }
      - { id: wqv41drr, sq: të lúmtë, en: well done, pos: phrase, pic: clapping-hands }
  - id: lhrv4h44
    title: Flag Day
    words:
      - { id: wkg5a2ai, sq: pavarësí, en: independence, pos: noun, gender: f, def: pavarësía }
      - { id: wpii80p8, sq: kombëtár, en: national, pos: adjective, fem: kombëtáre }
      - { id: wrhle1f4, sq: válle, en: folk dance, pos: noun, gender: f, def: vállja, pl: válle, pic: woman-dancing }
      - { id: we7t1ey1, sq: kostúm, en: costume; suit, pos: noun, gender: m, def: kostúmi, pl: kostúme }
      - { id: w4zfdwcj, sq: pópull, en: people; nation, pos: noun, gender: m, def: pópulli, pl: pópuj }
      - { id: wlumw4kn, sq: bashkóhem, en: I join, pos: verb, past: u bashkóva, part: bashkúar }
  - id: ll8ye7my
    title: A wish for everything
    words:
      - { id: wq7ujzik, sq: urím, en: good wish, pos: noun, gender: m, def: urími }
      - { id: w1kcxtc9, sq: u bëfsh njëqínd, en: may you live to be a hundred, pos: phrase, pic: birthday-cake }
      - { id: wc9ozn3y, sq: paç fat, en: good luck, pos: phrase, pic: crossed-fingers }
      - { id: wpno5jgq, sq: qofsh mírë, en: keep well, pos: phrase }
      - { id: wmwkbdjc, sq: rrofsh, en: bless you (as thanks), pos: phrase, note: 'Literally "may you live".' }
      - { id: wy4k4ui6, sq: e gëzófsh, en: may you enjoy it, pos: phrase, note: Said to someone who has something new. }
  - id: l59iq62p
    title: Summer Day and Ramadan
    words:
      - { id: wx52szcy, sq: gëzím, en: joy, pos: noun, gender: m, def: gëzími, pl: gëzíme, pic: beaming-face-with-smiling-eyes }
      - { id: w1o32i28, sq: mbárë, en: well; with good luck, pos: adverb, note: 'Before a noun it means "the whole of".' }
      - { id: wspumggi, sq: i gëzúar, en: glad; cheerful, pos: adjective, fem: e gëzúar }
      - { id: w4jdzhp5, sq: agjërój, en: I fast, pos: verb, past: agjëróva, part: agjërúar }
      - { id: wev3jyl8, sq: ballokúme, en: Summer Day biscuit, pos: noun, gender: f, def: ballokúmja, pl: ballokúme, pic: cookie, note: "A maize-flour biscuit from Elbasan, eaten on 14 March." }
      - { id: wajz4sd8, sq: qóftë, en: may it be, pos: phrase }
