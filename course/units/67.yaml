id: ufkdtxno
title: Castles and history
titleSq: Kala dhe histori
pic: castle
reasons: [travel, roots]
lessons:
  - id: l1hnc6ed
    title: Ancient times
    words:
      - { id: w9bio5o0, sq: shékull, en: century, pos: noun, gender: m, def: shékulli, pl: shékuj }
      - { id: wiklbf1c, sq: rrënójë, en: ruin, pos: noun, gender: f, def: rrënója, pl: rrënója }
      - { id: w41p8nna, sq: ilír, en: Illyrian, pos: adjective, fem: ilíre }
      - { id: w3v7lnh0, sq: romák, en: Roman, pos: adjective, fem: romáke }
      - { id: wcd4cubd, sq: perandorí, en: empire, pos: noun, gender: f, def: perandoría, pl: perandorí }
      - { id: ww6u017n, sq: themelój, en: I found, pos: verb, past: themelóva, part: themelúar }
  - id: lg4qkyvd
    title: The siege
    words:
      - { id: wdn1ykjw, sq: kështjéllë, en: fortress; castle, pos: noun, gender: f, def: kështjélla, pl: kështjélla, pic: castle, also: [kala] }
      - { id: w739v5ck, sq: rrethój, en: I surround, pos: verb, past: rrethóva, part: rrethúar }
      - { id: wx892wxw, sq: sulmój, en: I attack, pos: verb, past: sulmóva, part: sulmúar }
      - { id: wphrk7tf, sq: armík, en: enemy, pos: noun, gender: m, def: armíku, pl: armíq }
      - { id: welxnu5w, sq: betéjë, en: battle, pos: noun, gender: f, def: betéja, pl: betéja, pic: crossed-swords }
      - { id: wo7ivzjs, sq: pushtój, en: I conquer; I occupy, pos: verb, past: pushtóva, part: pushtúar }
  - id: lqhmcuyy
    title: Skanderbeg
    words:
      - { id: wdom4fua, sq: princ, en: prince, pos: noun, gender: m, def: prínci, pl: prínca, pic: prince }
      - { id: w8xs1r2o, sq: shpátë, en: sword, pos: noun, gender: f, def: shpáta, pl: shpáta }
      - { id: wx1p3cw2, sq: ármë, en: weapon, pos: noun, gender: f, def: árma, pl: ármë }
      - { id: w2lecmql, sq: trim, en: brave, pos: adjective, fem: tríme, also: [i guximshëm] }
      - { id: wpbwo619, sq: udhëhéq, en: I lead, pos: verb, past: udhëhóqa, part: udhëhéqur }
      - { id: waaywv83, sq: luftëtár, en: warrior, pos: noun, gender: m, def: luftëtári, pl: luftëtárë }
  - id: lb5wsjj1
    title: Legends
    words:
      - { id: wjlq9su5, sq: legjéndë, en: legend, pos: noun, gender: f, def: legjénda, pl: legjénda }
      - { id: wokbu6j6, sq: thesár, en: treasure, pos: noun, gender: m, def: thesári, pl: thesáre }
      - { id: wbfje0mw, sq: dragúa, en: dragon, pos: noun, gender: m, def: dragói, pl: dragónj, pic: dragon }
      - { id: wgs9jqto, sq: vras, en: I kill; I hurt, pos: verb, past: vráva, part: vrárë }
      - { id: wl4h5jku, sq: teksá, en: just as; while, pos: conjunction, also: [ndërsa] }
      - { id: wfwr3usx, sq: i vdékur, en: dead, pos: adjective, fem: e vdékur }
  - id: l5jss6ez
    title: A nation is born
    words:
      - { id: wdlgo4b6, sq: komb, en: nation, pos: noun, gender: m, def: kómbi, pl: kómbe }
      - { id: weqc1524, sq: lirí, en: freedom, pos: noun, gender: f, def: liría, pl: lirí }
      - { id: wsz4og9a, sq: osmán, en: Ottoman, pos: adjective, fem: osmáne }
      - { id: wcevdt3f, sq: kryengrítje, en: uprising, pos: noun, gender: f, def: kryengrítja, pl: kryengrítje }
      - { id: w1yl9970, sq: çlirój, en: I liberate, pos: verb, past: çliróva, part: çlirúar }
      - { id: whhoa4sp, sq: oficér, en: officer, pos: noun, gender: m, def: oficéri, pl: oficérë }
  - id: ldezfhfp
    title: The twentieth century
    words:
      - { id: w6jrkp13, sq: diktatúrë, en: dictatorship, pos: noun, gender: f, def: diktatúra, pl: diktatúra }
      - { id: wlruagcp, sq: komunízëm, en: communism, pos: noun, gender: m, def: komunízmi }
      - { id: w4wiegav, sq: demokrací, en: democracy, pos: noun, gender: f, def: demokracía, pl: demokrací }
      - { id: wq7q8iz1, sq: pushtét, en: power (political), pos: noun, gender: m, def: pushtéti, pl: pushtéte }
      - { id: w9pu9swa, sq: dënój, en: I sentence; I punish, pos: verb, past: dënóva, part: dënúar }
      - { id: wpu5cqch, sq: arratísem, en: I escape; I flee, pos: verb, past: u arratísa, part: arratísur }
