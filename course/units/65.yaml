id: uv5vv6k6
title: Rivers and forests
titleSq: Lumenj dhe pyje
pic: national-park
reasons: [travel]
lessons:
  - id: lbnp0fo7
    title: Along the river
    words:
      - { id: wyqn9s4i, sq: natýrë, en: nature, pos: noun, gender: f, def: natýra, pic: national-park }
      - { id: wpqujxdm, sq: méqë, en: since; seeing that, pos: conjunction, also: [meqenëse] }
      - { id: w92fzosv, sq: rrjedh, en: I flow, pos: verb, past: rródha, part: rrjédhur }
      - { id: wgfgrte2, sq: përrúa, en: stream, pos: noun, gender: m, def: përrói, pl: përrénj }
      - { id: wofjlbm3, sq: përgjátë, en: along, pos: preposition }
      - { id: we30ucbz, sq: tej, en: beyond; further, pos: adverb, note: "Më tej means \"further on\"." }
  - id: lsk8dd89
    title: In the forest
    words:
      - { id: wtv63iq5, sq: lis, en: oak, pos: noun, gender: m, def: lísi, pl: lísa, pic: deciduous-tree }
      - { id: wocbr78u, sq: píshë, en: pine, pos: noun, gender: f, def: písha, pl: písha, pic: evergreen-tree }
      - { id: wx5zyhrr, sq: gjéthe, en: leaf, pos: noun, gender: f, def: gjéthja, pl: gjéthe, pic: leaf-fluttering-in-wind }
      - { id: wf5xvkma, sq: ngáqë, en: because; owing to the fact that, pos: conjunction, also: [sepse] }
      - { id: wshqdzv4, sq: i gjélbër, en: green, pos: adjective, fem: e gjélbër, pic: green-circle, also: [jeshil] }
      - { id: wiczw5os, sq: i déndur, en: dense, pos: adjective, fem: e déndur }
  - id: lhn5wwsu
    title: Wild neighbours
    words:
      - { id: wg2pse10, sq: dhélpër, en: fox, pos: noun, gender: f, def: dhélpra, pl: dhélpra, pic: fox }
      - { id: wim45ery, sq: lépur, en: rabbit; hare, pos: noun, gender: m, def: lépuri, pl: lépuj, pic: rabbit }
      - { id: wvj3dbe0, sq: qénie, en: being; creature, pos: noun, gender: f, def: qénia, pl: qénie, also: [krijesë] }
      - { id: wbpehvu1, sq: flútur, en: butterfly, pos: noun, gender: f, def: flútura, pl: flútura, pic: butterfly }
      - { id: wxy7sx65, sq: i rrállë, en: rare, pos: adjective, fem: e rrállë }
      - { id: wie9bsw5, sq: sáqë, en: "that (after \"so much\")", pos: conjunction }
  - id: ln0089hf
    title: A changing climate
    words:
      - { id: wdspel0v, sq: për shkak të, en: because of, pos: preposition }
      - { id: wkldam60, sq: klímë, en: climate, pos: noun, gender: f, def: klíma }
      - { id: wtutcs7w, sq: thatësírë, en: drought, pos: noun, gender: f, def: thatësíra, pl: thatësíra }
      - { id: w25yuxy9, sq: shkrij, en: I melt, pos: verb, past: shkríva, part: shkrírë }
      - { id: wz3a7t7r, sq: báltë, en: mud, pos: noun, gender: f, def: bálta }
      - { id: wn1fg1tb, sq: shkak, en: cause, pos: noun, gender: m, def: shkáku, pl: shkáqe }
  - id: lyg0op9r
    title: Keeping it clean
    words:
      - { id: wp6q3ret, sq: mjedís, en: environment, pos: noun, gender: m, def: mjedísi, pl: mjedíse }
      - { id: w5am6y3p, sq: ndótje, en: pollution, pos: noun, gender: f, def: ndótja }
      - { id: wkmj0cnz, sq: mbeturínë, en: piece of rubbish; waste, pos: noun, gender: f, def: mbeturína, pl: mbeturína, pic: wastebasket, note: "Mostly in the plural, mbeturina." }
      - { id: wm0vvqwx, sq: plastík, en: plastic, pos: adjective, fem: plastíke }
      - { id: w399ey5o, sq: riciklój, en: I recycle, pos: verb, past: riciklóva, part: riciklúar, pic: recycling-symbol }
      - { id: wrtpsc2p, sq: si pasójë, en: as a result, pos: phrase }
  - id: ld8rpa1j
    title: Planting for tomorrow
    words:
      - { id: w8ni7fwo, sq: mbjell, en: I plant; I sow, pos: verb, past: mbólla, part: mbjéllë }
      - { id: w4der3in, sq: fárë, en: seed, pos: noun, gender: f, def: fára, pl: fára }
      - { id: wlagbno9, sq: bímë, en: plant, pos: noun, gender: f, def: bíma, pl: bímë, pic: seedling }
      - { id: wk9xr99q, sq: árë, en: field (for crops), pos: noun, gender: f, def: ára, pl: ára }
      - { id: w5yo864l, sq: livádh, en: meadow, pos: noun, gender: m, def: livádhi, pl: livádhe }
      - { id: wr5u7ndg, sq: në sájë të, en: thanks to, pos: preposition, also: [falë] }
