id: ubukf6yr
title: Blessings and condolences
titleSq: Urime dhe ngushëllime
pic: dove
reasons: [family, partner, roots]
lessons:
  - id: lm1w2o6y
    title: A blessing
    words:
      - { id: wgmusv1a, sq: bekój, en: I bless, pos: verb, past: bekóva, part: bekúar }
      - { id: w6gs9qeq, sq: bekím, en: blessing, pos: noun, gender: m, def: bekími, pl: bekíme }
      - { id: wb77gajp, sq: mbarësí, en: good fortune; prosperity, pos: noun, gender: f, def: mbarësía, pic: four-leaf-clover }
      - { id: wg1smw43, sq: perëndí, en: god; deity, pos: noun, gender: f, def: perëndía, pl: perëndí }
      - { id: w2o14pcr, sq: amín, en: amen, pos: interjection }
      - { id: w5uo5mrj, sq: dhë́ntë Zóti, en: God grant, pos: phrase }
  - id: lo9evenr
    title: A new baby
    words:
      - { id: ww7r5m34, sq: me jétë të gjátë, en: long life (said of a baby), pos: phrase }
      - { id: w8l3auwb, sq: djep, en: cradle, pos: noun, gender: m, def: djépi, pl: djépe }
      - { id: w6d6y8vp, sq: i porsalíndur, en: newborn, pos: adjective, fem: e porsalíndur, pic: baby, also: [i sapolindur] }
      - { id: wloenmvt, sq: sýri i keq, en: the evil eye, pos: phrase, pic: nazar-amulet }
      - { id: w6y9gfm5, sq: éngjëll, en: angel, pos: noun, gender: m, def: éngjëlli, pl: éngjëj, pic: baby-angel }
      - { id: wq0h7mj8, sq: vizítë, en: visit, pos: noun, gender: f, def: vizíta, pl: vizíta }
  - id: lpegk4je
    title: "A new couple, a new home"
    words:
      - { id: wlxsd2ky, sq: u trashëgófshi, en: may your marriage be long and happy, pos: phrase }
      - { id: wcupwzv5, sq: prag, en: threshold; doorstep, pos: noun, gender: m, def: prágu, pl: prágje }
      - { id: w9zpez2b, sq: bollë́k, en: plenty; abundance, pos: noun, gender: m, def: bollë́ku }
      - { id: wbbpcsrw, sq: harmoní, en: harmony, pos: noun, gender: f, def: harmonía }
      - { id: wtcovq94, sq: me kë́mbë të mbárë, en: with a lucky start, pos: phrase, note: "Said when someone enters a new home, job or family." }
      - { id: wldhz9gg, sq: përjétë, en: for life, pos: adverb }
  - id: l8qcpf8s
    title: Offering condolences
    words:
      - { id: wwwu3bp8, sq: ngushëllím, en: condolence; comfort, pos: noun, gender: m, def: ngushëllími, pl: ngushëllíme }
      - { id: w1czc8qr, sq: ngushëllój, en: I console; I offer condolences, pos: verb, past: ngushëllóva, part: ngushëllúar, pic: people-hugging }
      - { id: wm3g9o0g, sq: ndërrój jétë, en: I pass away, pos: phrase }
      - { id: wgjnnvvr, sq: hidhërím, en: sorrow, pos: noun, gender: m, def: hidhërími, pl: hidhëríme, pic: crying-face }
      - { id: wscbi5s3, sq: të rróni vétë, en: may you yourselves live on (said to mourners), pos: phrase }
      - { id: wapgbul6, sq: i dhímbshëm, en: painful, pos: adjective, fem: e dhímbshme }
  - id: l3srzwsb
    title: The last farewell
    words:
      - { id: wuljojvq, sq: varrím, en: funeral, pos: noun, gender: m, def: varrími, pl: varríme, pic: coffin }
      - { id: w1zwj4bk, sq: varr, en: grave, pos: noun, gender: m, def: várri, pl: várre, pic: headstone }
      - { id: wtyg8l8h, sq: prift, en: priest, pos: noun, gender: m, def: prífti, pl: priftërínj }
      - { id: wz51boe8, sq: hóxhë, en: imam, pos: noun, gender: m, def: hóxha, pl: hoxhallárë, also: [imam] }
      - { id: wdwxntr5, sq: lútje, en: prayer; plea, pos: noun, gender: f, def: lútja, pl: lútje, pic: palms-up-together }
      - { id: wefzs47u, sq: parájsë, en: paradise; heaven, pos: noun, gender: f, def: parájsa }
  - id: lsidrb3t
    title: Everyday blessings
    words:
      - { id: w7u5z35r, sq: të lúmshin dúart, en: bless your hands (praise for a cook or maker), pos: phrase }
      - { id: wfiis17e, sq: shpërbléj, en: I reward; I repay, pos: verb, past: shpërbléva, part: shpërblýer }
      - { id: wm58dxhj, sq: mirësí, en: kindness, pos: noun, gender: f, def: mirësía, pl: mirësí }
      - { id: woq3re1e, sq: filxhán, en: cup, pos: noun, gender: m, def: filxháni, pl: filxhánë, pic: teacup-without-handle }
      - { id: wcha9w40, sq: mallkój, en: I curse, pos: verb, past: mallkóva, part: mallkúar }
      - { id: wxp6ra3s, sq: larg qóftë, en: God forbid, pos: phrase }
