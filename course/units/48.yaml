id: u2b8zhic
title: Plans and promises
titleSq: Plane dhe premtime
pic: ring
reasons: [partner]
lessons:
  - id: l870jyv4
    title: Before and after
    words:
      - { id: wt74659b, sq: pára se, en: before (doing), pos: conjunction }
      - { id: w3wk6bfm, sq: pasí, en: after (doing); since, pos: conjunction }
      - { id: wjy2ow5h, sq: derisá, en: until, pos: conjunction }
      - { id: wyrfu0uz, sq: që të, en: so that, pos: conjunction }
      - { id: wv7pdo0t, sq: sa hérë që, en: every time that, pos: conjunction }
      - { id: wxfw4jdt, sq: së shpéjti, en: soon, pos: adverb, pic: soon-arrow }
  - id: l6mryhzv
    title: The future
    words:
      - { id: wsprb4b2, sq: e árdhme, en: future, pos: noun, gender: f, def: e árdhmja, pic: crystal-ball }
      - { id: wnfcpilf, sq: qëllím, en: aim; purpose, pos: noun, gender: m, def: qëllími, pl: qëllíme, pic: bullseye }
      - { id: w87nah0n, sq: vendím, en: decision, pos: noun, gender: m, def: vendími, pl: vendíme }
      - { id: wleev4v8, sq: planifikój, en: I plan, pos: verb, past: planifikóva, part: planifikúar, pic: spiral-calendar }
      - { id: wldadjqa, sq: i árdhshëm, en: next; coming, pos: adjective, fem: e árdhshme }
      - { id: wwbtnnop, sq: kam ndërménd, en: I intend, pos: phrase }
  - id: lm0ztpts
    title: Hopes and dreams
    words:
      - { id: wmpths0m, sq: shprésë, en: hope, pos: noun, gender: f, def: shprésa, pl: shprésa, pic: crossed-fingers }
      - { id: wmkmcnw9, sq: ëndërrój, en: I dream, pos: verb, past: ëndërróva, part: ëndërrúar, pic: thought-balloon }
      - { id: wrcz9bmf, sq: imagjinój, en: I imagine, pos: verb, past: imagjinóva, part: imagjinúar }
      - { id: wjpic6z5, sq: realizój, en: I achieve; I make come true, pos: verb, past: realizóva, part: realizúar }
      - { id: wjvofo0i, sq: guxím, en: courage, pos: noun, gender: m, def: guxími }
      - { id: wvpkpkzj, sq: caktój, en: I set (a date), pos: verb, past: caktóva, part: caktúar }
  - id: lhtqa69z
    title: Second thoughts
    words:
      - { id: wunbikfz, sq: dyshím, en: doubt, pos: noun, gender: m, def: dyshími, pl: dyshíme, pic: face-with-raised-eyebrow }
      - { id: wqigqf1r, sq: bind, en: I persuade, pos: verb, past: bínda, part: bíndur }
      - { id: wgdp275l, sq: pendóhem, en: I regret, pos: verb, past: u pendóva, part: pendúar }
      - { id: wj2yb3bw, sq: mendóhem, en: I think it over, pos: verb, past: u mendóva, part: mendúar, pic: thinking-face }
      - { id: wmx36s7a, sq: premtím, en: promise, pos: noun, gender: m, def: premtími, pl: premtíme }
      - { id: w5h15pyo, sq: mbaj fjálën, en: I keep my word, pos: verb, past: mbájta fjálën, part: mbájtur fjálën }
  - id: lrujyrls
    title: The question
    words:
      - { id: wfdlokiz, sq: dashuróhem, en: I fall in love, pos: verb, past: u dashuróva, part: dashurúar, pic: smiling-face-with-heart-eyes }
      - { id: wj5w2tfy, sq: propozój, en: I propose, pos: verb, past: propozóva, part: propozúar, pic: man-kneeling }
      - { id: w4v961q6, sq: romantík, en: romantic, pos: adjective, fem: romantíke }
      - { id: wsgt18oe, sq: trëndafíl, en: rose, pos: noun, gender: m, def: trëndafíli, pl: trëndafíla, pic: rose }
      - { id: wvf58xx2, sq: púthje, en: kiss, pos: noun, gender: f, def: púthja, pl: púthje, pic: kiss-mark }
      - { id: wz1f7yv4, sq: i emocionúar, en: excited; moved, pos: adjective, fem: e emocionúar, pic: face-holding-back-tears }
  - id: linivoy5
    title: For ever
    words:
      - { id: wvpfv9rk, sq: i fejúar, en: engaged, pos: adjective, fem: e fejúar, note: 'Also a noun: "i fejuari" is the fiancé and "e fejuara" the fiancée.' }
      - { id: w5513wlp, sq: dásmë, en: wedding, pos: noun, gender: f, def: dásma, pl: dásma, pic: wedding }
      - { id: wljrf8c7, sq: përgjithmónë, en: for ever, pos: adverb, pic: infinity }
      - { id: w3xuvkll, sq: lumturí, en: happiness, pos: noun, gender: f, def: lumturía, pic: smiling-face-with-hearts }
      - { id: wp722taz, sq: së báshku, en: together, pos: adverb, also: [bashkë] }
      - { id: waf115n4, sq: fejésë, en: engagement, pos: noun, gender: f, def: fejésa, pl: fejésa, pic: ring }
