id: uoap8of5
title: In the mountains
titleSq: Në male
pic: snow-capped-mountain
reasons: [travel, roots]
lessons:
  - id: ls3a5ys3
    title: To the top
    words:
      - { id: wbxrofu5, sq: në́se, en: if; whether, pos: conjunction }
      - { id: wjqgtqk5, sq: májë, en: peak; tip, pos: noun, gender: f, def: mája, pl: mája, pic: snow-capped-mountain }
      - { id: w1b0zwmd, sq: shteg, en: path; trail, pos: noun, gender: m, def: shtégu, pl: shtígje }
      - { id: whd4y9nr, sq: lugínë, en: valley, pos: noun, gender: f, def: lugína, pl: lugína }
      - { id: wh97e7xm, sq: udhërrëfýes, en: guide, pos: noun, gender: m, def: udhërrëfýesi, pl: udhërrëfýes, also: [guidë] }
      - { id: wg9c7dhc, sq: i lártë, en: high, pos: adjective, fem: e lártë }
  - id: lp66imxy
    title: If the weather turns
    words:
      - { id: w7mh6f42, sq: po të, en: if (with the subjunctive), pos: conjunction }
      - { id: wp4vd3xo, sq: stuhí, en: storm, pos: noun, gender: f, def: stuhía, pl: stuhí, pic: cloud-with-lightning-and-rain }
      - { id: wryuxzz5, sq: mjégull, en: fog, pos: noun, gender: f, def: mjégulla, pl: mjégulla, pic: fog }
      - { id: w7i1cznm, sq: ngrij, en: I freeze, pos: verb, past: ngríva, part: ngrírë, pic: cold-face }
      - { id: whntx1p1, sq: përndrýshe, en: otherwise, pos: adverb }
      - { id: wnwcmkre, sq: mbétem, en: I remain; I am left, pos: verb, past: mbéta, part: mbétur }
  - id: l1vlpm49
    title: Through the forest
    words:
      - { id: wsx1mlph, sq: pyll, en: forest, pos: noun, gender: m, def: pýlli, pl: pýje, pic: evergreen-tree }
      - { id: wo6dofuq, sq: burím, en: spring (of water); source, pos: noun, gender: m, def: burími, pl: buríme }
      - { id: w935asbw, sq: ujëvárë, en: waterfall, pos: noun, gender: f, def: ujëvára, pl: ujëvára }
      - { id: wpvb9aud, sq: shkëmb, en: rock; cliff, pos: noun, gender: m, def: shkë́mbi, pl: shkëmbínj, pic: rock }
      - { id: w3mc2gy9, sq: përmés, en: through, pos: preposition }
      - { id: wwo87zcm, sq: në́për, en: through; all around (a place), pos: preposition }
  - id: lgl7wyz5
    title: Bears and wolves
    words:
      - { id: wjewwbbb, sq: arí, en: bear, pos: noun, gender: m, def: aríu, pl: arínj, pic: bear }
      - { id: wiwlzgxw, sq: ujk, en: wolf, pos: noun, gender: m, def: újku, pl: ujq, pic: wolf }
      - { id: wt7w7bi0, sq: i égër, en: wild, pos: adjective, fem: e égër }
      - { id: woc1t1bw, sq: i rrezíkshëm, en: dangerous, pos: adjective, fem: e rrezíkshme, pic: warning }
      - { id: w480vi1v, sq: afróhem, en: I come closer, pos: verb, past: u afróva, part: afrúar }
      - { id: wq4qfimi, sq: barí, en: shepherd, pos: noun, gender: m, def: baríu, pl: barínj }
  - id: l359gzle
    title: "North or south?"
    words:
      - { id: w4hddx7k, sq: verí, en: north, pos: noun, gender: m, def: veríu, pic: compass }
      - { id: wqszpqxm, sq: jug, en: south, pos: noun, gender: m, def: júgu }
      - { id: wd51xmhn, sq: líndje, en: east; sunrise; birth, pos: noun, gender: f, def: líndja, pl: líndje, pic: sunrise-over-mountains }
      - { id: w3wj2pt5, sq: tútje, en: further on; away, pos: adverb }
      - { id: wo5fg951, sq: métër, en: metre, pos: noun, gender: m, def: métri, pl: métra }
      - { id: wxcj1vhp, sq: ndjek, en: I follow, pos: verb, past: ndóqa, part: ndjékur }
  - id: ljmzhkpl
    title: The guesthouse
    words:
      - { id: w3lq9p6x, sq: bujtínë, en: guesthouse, pos: noun, gender: f, def: bujtína, pl: bujtína, pic: house-with-garden }
      - { id: w2dbqs7e, sq: kúllë, en: tower; stone tower house, pos: noun, gender: f, def: kúlla, pl: kúlla }
      - { id: wz740501, sq: ájër, en: air, pos: noun, gender: m, def: ájri }
      - { id: wpewndwb, sq: litár, en: rope, pos: noun, gender: m, def: litári, pl: litárë, pic: knot }
      - { id: whrqc0x6, sq: lidh, en: I tie, pos: verb, past: lídha, part: lídhur }
      - { id: wgit7cj9, sq: çízme, en: boot, pos: noun, gender: f, def: çízmja, pl: çízme, pic: hiking-boot }
