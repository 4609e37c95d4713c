id: udclf124
title: A new job
titleSq: Një punë e re
pic: briefcase
reasons: []
lessons:
  - id: ljjkaw8a
    title: The first day
    words:
      - { id: wwkjxfxx, sq: kompaní, en: company; firm, pos: noun, gender: f, def: kompanía, pl: kompaní, pic: office-building, also: [firmë] }
      - { id: w2drlqg8, sq: shef, en: boss, pos: noun, gender: m, def: shéfi, pl: shéfa }
      - { id: wsivsykl, sq: kolég, en: colleague, pos: noun, gender: m, def: kolégu, pl: kolégë, pic: office-worker }
      - { id: wcl3pvrs, sq: drejtór, en: director; manager, pos: noun, gender: m, def: drejtóri, pl: drejtórë }
      - { id: wym6gzji, sq: rrógë, en: salary, pos: noun, gender: f, def: rróga, pl: rróga, pic: money-bag, also: [pagë] }
      - { id: wjtuhp4a, sq: drejtój, en: I manage; I lead, pos: verb, past: drejtóva, part: drejtúar }
  - id: ldyer0sm
    title: Deadlines
    words:
      - { id: wyrskdt6, sq: mblédhje, en: meeting (at work), pos: noun, gender: f, def: mblédhja, pl: mblédhje }
      - { id: wujd9z1k, sq: projékt, en: project, pos: noun, gender: m, def: projékti, pl: projékte }
      - { id: wgkvrpkh, sq: afát, en: deadline, pos: noun, gender: m, def: afáti, pl: afáte, pic: hourglass-not-done }
      - { id: wqqdv2yr, sq: rapórt, en: report, pos: noun, gender: m, def: rapórti, pl: rapórte, pic: bar-chart }
      - { id: w15nzz8t, sq: përfundój, en: I complete; I end up, pos: verb, past: përfundóva, part: përfundúar, pic: chequered-flag }
      - { id: wm6bmfo6, sq: çë́shtje, en: matter; issue, pos: noun, gender: f, def: çë́shtja, pl: çë́shtje }
  - id: ln7uw29j
    title: The right person
    words:
      - { id: wpyebvry, sq: i áftë, en: capable, pos: adjective, fem: e áftë }
      - { id: wgrctdke, sq: përgjégjës, en: responsible, pos: adjective, fem: përgjégjëse }
      - { id: wzalmqik, sq: i gátshëm, en: willing; ready, pos: adjective, fem: e gátshme }
      - { id: wpsnle6a, sq: i sáktë, en: accurate; correct, pos: adjective, fem: e sáktë, pic: bullseye }
      - { id: w5xjwz2m, sq: i shkëlqýer, en: excellent, pos: adjective, fem: e shkëlqýer, pic: glowing-star }
      - { id: w80gke0u, sq: vlerësój, en: I appreciate; I assess, pos: verb, past: vlerësóva, part: vlerësúar }
  - id: l6nr5sul
    title: Solving a problem
    words:
      - { id: w42rrzu8, sq: zgjidh, en: I solve; I untie, pos: verb, past: zgjídha, part: zgjídhur, pic: puzzle-piece }
      - { id: wg9azt68, sq: zgjídhje, en: solution, pos: noun, gender: f, def: zgjídhja, pl: zgjídhje }
      - { id: wvjdt7xm, sq: shémbull, en: example, pos: noun, gender: m, def: shémbulli, pl: shémbuj }
      - { id: wo234x1t, sq: mendím, en: opinion; thought, pos: noun, gender: m, def: mendími, pl: mendíme, pic: thought-balloon }
      - { id: wgofg95v, sq: i qártë, en: clear, pos: adjective, fem: e qártë }
      - { id: wrywmoj4, sq: kryesór, en: main, pos: adjective, fem: kryesóre }
  - id: lrsggefl
    title: What we do
    words:
      - { id: wx3pxdsq, sq: ndërtój, en: I build, pos: verb, past: ndërtóva, part: ndërtúar, pic: building-construction }
      - { id: wvzpq4ms, sq: krijój, en: I create, pos: verb, past: krijóva, part: krijúar }
      - { id: wgglj5d9, sq: ekíp, en: team (at work or in sport), pos: noun, gender: m, def: ekípi, pl: ekípe, also: [skuadër] }
      - { id: w2q00116, sq: përkthéj, en: I translate, pos: verb, past: përkthéva, part: përkthýer }
      - { id: wf9uck1q, sq: sistém, en: system, pos: noun, gender: m, def: sistémi, pl: sistéme }
      - { id: wzcwz1cc, sq: fórmë, en: shape; form, pos: noun, gender: f, def: fórma, pl: fórma }
  - id: lafpiz5x
    title: A business that works
    words:
      - { id: wwgreujn, sq: biznés, en: business, pos: noun, gender: m, def: biznési, pl: biznése, pic: briefcase }
      - { id: wx17lm21, sq: suksés, en: success, pos: noun, gender: m, def: suksési, pl: suksése, pic: chart-increasing, note: '"Suksese!" wishes someone good luck.' }
      - { id: wsxokt5k, sq: interesón, en: it interests, pos: verb, past: interesói, part: interesúar }
      - { id: wjzvzglz, sq: nevojítet, en: it is needed, pos: verb, past: u nevojít, part: nevojítur }
      - { id: wluy3f42, sq: rëndësí, en: importance, pos: noun, gender: f, def: rëndësía, note: '"S''ka rëndësi" is "it doesn''t matter".' }
      - { id: warmz4ga, sq: i dréjtë, en: fair; straight, pos: adjective, fem: e dréjtë }
