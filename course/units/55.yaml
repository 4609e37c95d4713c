id: u5psi4q0
title: Restoring a house
titleSq: Restaurimi i shtëpisë
pic: hammer-and-wrench
reasons: [roots]
lessons:
  - id: lna582am
    title: The state of the place
    words:
      - { id: w821eiyw, sq: restaurój, en: I restore, pos: verb, past: restauróva, part: restaurúar }
      - { id: wnvwe29j, sq: i braktísur, en: abandoned, pos: adjective, fem: e braktísur, pic: derelict-house }
      - { id: wrybx8c6, sq: themél, en: foundation, pos: noun, gender: m, def: theméli, pl: theméle }
      - { id: w177l80x, sq: lagështí, en: damp; humidity, pos: noun, gender: f, def: lagështía, also: [lagështirë] }
      - { id: wruooflq, sq: shémbem, en: I collapse, pos: verb, past: u shémba, part: shémbur }
      - { id: w5flzhzq, sq: i jáshtëm, en: outer; external, pos: adjective, fem: e jáshtme }
  - id: lbunkdv8
    title: The roof first
    words:
      - { id: wu5euofa, sq: tjégull, en: roof tile, pos: noun, gender: f, def: tjégulla, pl: tjégulla }
      - { id: w5qz41hm, sq: taván, en: ceiling, pos: noun, gender: m, def: taváni, pl: taváne }
      - { id: w7d3nxvn, sq: tra, en: beam, pos: noun, gender: m, def: trári, pl: trárë }
      - { id: woglj4gh, sq: i kálbur, en: rotten, pos: adjective, fem: e kálbur }
      - { id: wk0ha0n2, sq: pikój, en: I drip; I leak, pos: verb, past: pikóva, part: pikúar, pic: droplet, note: "Mostly in the third person: çatia pikon." }
      - { id: wfyictyg, sq: zëvendësój, en: I replace, pos: verb, past: zëvendësóva, part: zëvendësúar }
  - id: lj9yd277
    title: The toolbox
    words:
      - { id: wgd9aecu, sq: végël, en: tool, pos: noun, gender: f, def: végla, pl: végla, pic: wrench }
      - { id: wlu5d7hw, sq: çekíç, en: hammer, pos: noun, gender: m, def: çekíçi, pl: çekíçë, pic: hammer }
      - { id: wtqh9ew4, sq: gózhdë, en: nail (metal), pos: noun, gender: f, def: gózhda, pl: gózhdë }
      - { id: wczs7ues, sq: shárrë, en: saw, pos: noun, gender: f, def: shárra, pl: shárra, pic: carpentry-saw }
      - { id: w8vxaqs0, sq: dërrásë, en: plank; board, pos: noun, gender: f, def: dërrása, pl: dërrása }
      - { id: wyuj1exg, sq: i ndrýshkur, en: rusty, pos: adjective, fem: e ndrýshkur }
  - id: lhjktyvc
    title: Water and wires
    words:
      - { id: wkqeym4i, sq: hidraulík, en: plumber, pos: noun, gender: m, def: hidraulíku, pl: hidraulíkë }
      - { id: w4v1r6oo, sq: elektricíst, en: electrician, pos: noun, gender: m, def: elektricísti, pl: elektricístë }
      - { id: wisaudh3, sq: tub, en: pipe, pos: noun, gender: m, def: túbi, pl: túba }
      - { id: wcmkszck, sq: prízë, en: socket (electric), pos: noun, gender: f, def: príza, pl: príza }
      - { id: wvd3dfiy, sq: instalój, en: I install, pos: verb, past: instalóva, part: instalúar }
      - { id: wz85idzi, sq: riparój, en: I repair, pos: verb, past: riparóva, part: riparúar, also: [rregulloj] }
  - id: lav61qcy
    title: Keeping the old
    words:
      - { id: wc8xznkf, sq: bójë, en: paint; ink, pos: noun, gender: f, def: bója, pl: bójëra }
      - { id: wsj9ggm9, sq: túllë, en: brick, pos: noun, gender: f, def: túlla, pl: túlla, pic: brick }
      - { id: wpzjt0x9, sq: materiál, en: material, pos: noun, gender: m, def: materiáli, pl: materiále }
      - { id: w1mq40ou, sq: i gdhéndur, en: carved, pos: adjective, fem: e gdhéndur }
      - { id: weze7aes, sq: origjinál, en: original, pos: adjective, fem: origjinále }
      - { id: wekbf5os, sq: i bréndshëm, en: inner; internal, pos: adjective, fem: e bréndshme }
  - id: loevgkn8
    title: Nearly finished
    words:
      - { id: w9lkg756, sq: bodrúm, en: cellar, pos: noun, gender: m, def: bodrúmi, pl: bodrúme }
      - { id: w8gay5rm, sq: korridór, en: corridor; hallway, pos: noun, gender: m, def: korridóri, pl: korridóre }
      - { id: wqyzdfui, sq: mobílie, en: piece of furniture, pos: noun, gender: f, def: mobília, pl: mobílie, pic: couch-and-lamp, also: [mobilje] }
      - { id: w6a7u27y, sq: oxhák, en: chimney; fireplace, pos: noun, gender: m, def: oxháku, pl: oxháqe }
      - { id: wwd4lueg, sq: punëtór, en: worker, pos: noun, gender: m, def: punëtóri, pl: punëtórë, pic: construction-worker }
      - { id: whqrg60k, sq: thúajse, en: almost, pos: adverb, also: [pothuajse, pothuaj] }
