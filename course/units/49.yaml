id: uokx2b1b
title: Family history
titleSq: Historia e familjes
pic: scroll
reasons: [roots, family]
lessons:
  - id: lj3brxn6
    title: The old album
    words:
      - { id: w69v7oph, sq: albúm, en: album, pos: noun, gender: m, def: albúmi, pl: albúme }
      - { id: w4m79sfu, sq: stërgjýsh, en: great-grandfather, pos: noun, gender: m, def: stërgjýshi, pl: stërgjýshër, pic: old-man }
      - { id: wwqrgco2, sq: stërgjýshe, en: great-grandmother, pos: noun, gender: f, def: stërgjýshja, pl: stërgjýshe, pic: old-woman }
      - { id: w3ke6oq8, sq: i ngjáshëm, en: similar, pos: adjective, fem: e ngjáshme }
      - { id: wp2rnxkf, sq: një́ri, en: one (of them), pos: pronoun, also: [njëra], note: The feminine is njëra. }
      - { id: wmmv1bou, sq: shfletój, en: I leaf through, pos: verb, past: shfletóva, part: shfletúar }
  - id: lpqr12ft
    title: Where we come from
    words:
      - { id: w8mp1qv5, sq: origjínë, en: origin, pos: noun, gender: f, def: origjína, pl: origjína, also: [prejardhje] }
      - { id: wdajlodv, sq: paraárdhës, en: ancestor, pos: noun, gender: m, def: paraárdhësi, pl: paraárdhës }
      - { id: wbtf82li, sq: shpërngúlem, en: I move (to another place), pos: verb, past: u shpërngúla, part: shpërngúlur }
      - { id: ww5bnuae, sq: banój, en: I live (at an address); I reside, pos: verb, past: banóva, part: banúar }
      - { id: w96hzgel, sq: fillimísht, en: at first; initially, pos: adverb, also: [në fillim] }
      - { id: wr3enwo0, sq: i lárgët, en: distant, pos: adjective, fem: e lárgët }
  - id: lfggds6y
    title: How they made a living
    words:
      - { id: wny06i2v, sq: zanát, en: trade; craft, pos: noun, gender: m, def: zanáti, pl: zanáte }
      - { id: w3aw4b5h, sq: këpucár, en: shoemaker, pos: noun, gender: m, def: këpucári, pl: këpucárë }
      - { id: wqrt3bsq, sq: rrobaqépëse, en: dressmaker, pos: noun, gender: f, def: rrobaqépësja, pl: rrobaqépëse }
      - { id: wjysmw81, sq: qep, en: I sew, pos: verb, past: qépa, part: qépur, pic: sewing-needle }
      - { id: wdu5j0uk, sq: bujk, en: farmer, pos: noun, gender: m, def: bújku, pl: bujq, pic: man-farmer, also: [fermer] }
      - { id: wicoraeq, sq: varfërí, en: poverty, pos: noun, gender: f, def: varfëría }
  - id: lsagb2e1
    title: The hard years
    words:
      - { id: wricvv7f, sq: ushtár, en: soldier, pos: noun, gender: m, def: ushtári, pl: ushtárë }
      - { id: wy2birke, sq: ushtrí, en: army, pos: noun, gender: f, def: ushtría, pl: ushtrí, pic: military-helmet }
      - { id: w764xt7m, sq: burg, en: prison, pos: noun, gender: m, def: búrgu, pl: búrgje }
      - { id: wgd1qzqq, sq: vúaj, en: I suffer, pos: verb, past: vúajta, part: vúajtur }
      - { id: wle4aj43, sq: mbijetój, en: I survive, pos: verb, past: mbijetóva, part: mbijetúar }
      - { id: wvcwky9s, sq: periúdhë, en: period (of time), pos: noun, gender: f, def: periúdha, pl: periúdha }
  - id: l282b2bx
    title: How they met
    words:
      - { id: wlgj0b4k, sq: riní, en: youth, pos: noun, gender: f, def: rinía }
      - { id: w87m18qo, sq: martésë, en: marriage, pos: noun, gender: f, def: martésa, pl: martésa }
      - { id: w4ez4pzq, sq: rastësísht, en: by chance, pos: adverb }
      - { id: wmr7xn8u, sq: fshéhurazi, en: secretly, pos: adverb, also: [fshehtas] }
      - { id: wc0wq3hw, sq: ditár, en: diary, pos: noun, gender: m, def: ditári, pl: ditárë, pic: notebook-with-decorative-cover }
      - { id: wtej2o77, sq: iú, en: to him; to her (joined with the u of a past verb), pos: pronoun, note: "It is i + u: iu afrua means \"he went up to her\"." }
  - id: lwk49iud
    title: What they left us
    words:
      - { id: wr8x5p97, sq: trashëgój, en: I inherit, pos: verb, past: trashëgóva, part: trashëgúar }
      - { id: wtfxs1y7, sq: sëndúk, en: chest; trunk (for storage), pos: noun, gender: m, def: sëndúku, pl: sëndúkë }
      - { id: wu7djwpt, sq: i çmúar, en: precious, pos: adjective, fem: e çmúar }
      - { id: w8pmwuq1, sq: plúhur, en: dust, pos: noun, gender: m, def: plúhuri, pl: plúhura }
      - { id: wa02jxq8, sq: rrëféj, en: I recount; I confess, pos: verb, past: rrëféva, part: rrëfýer }
      - { id: wnvzofl9, sq: i ndjérë, en: late (no longer living), pos: adjective, fem: e ndjérë }
