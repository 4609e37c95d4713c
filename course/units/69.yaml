id: utbfffry
title: Town hall and neighbours
titleSq: Bashkia dhe fqinjët
pic: classical-building
reasons: [roots]
lessons:
  - id: l35hcoc8
    title: At the town hall
    words:
      - { id: w8fjkijs, sq: bashkí, en: town hall; municipality, pos: noun, gender: f, def: bashkía, pl: bashkí, pic: classical-building }
      - { id: w9bg6obn, sq: kryetár, en: chairman; head, pos: noun, gender: m, def: kryetári, pl: kryetárë, note: Kryetari i bashkisë is the mayor. }
      - { id: wwjb870y, sq: qendrór, en: central, pos: adjective, fem: qendróre }
      - { id: w1vnj4l0, sq: procedúrë, en: procedure, pos: noun, gender: f, def: procedúra, pl: procedúra }
      - { id: wrdb26ie, sq: vërtetím, en: written confirmation, pos: noun, gender: m, def: vërtetími, pl: vërtetíme, pic: page-facing-up }
      - { id: wdr331aj, sq: zyrtarísht, en: officially, pos: adverb }
  - id: l4lrsq84
    title: Election time
    words:
      - { id: whuhb34e, sq: partí, en: party (political), pos: noun, gender: f, def: partía, pl: partí }
      - { id: wazp75hf, sq: politíkë, en: politics; policy, pos: noun, gender: f, def: politíka, pl: politíka }
      - { id: wn873uvf, sq: fushátë, en: campaign, pos: noun, gender: f, def: fusháta, pl: fusháta, pic: megaphone }
      - { id: wdtfxfa0, sq: opozítë, en: opposition, pos: noun, gender: f, def: opozíta }
      - { id: w2s2rt1v, sq: përfaqësój, en: I represent, pos: verb, past: përfaqësóva, part: përfaqësúar }
      - { id: wadnttee, sq: korrupsión, en: corruption, pos: noun, gender: m, def: korrupsióni }
  - id: li67lak2
    title: Our street
    words:
      - { id: wq265nyc, sq: trotuár, en: pavement, pos: noun, gender: m, def: trotuári, pl: trotuáre }
      - { id: wpgife3g, sq: gaz, en: gas, pos: noun, gender: m, def: gázi, pl: gáze }
      - { id: wk31h3mr, sq: puním, en: piece of work; (plural) roadworks, pos: noun, gender: m, def: puními, pl: puníme, pic: construction }
      - { id: wzvbd6x3, sq: kosh, en: bin, pos: noun, gender: m, def: kóshi, pl: kósha, pic: wastebasket }
      - { id: w3by3fsx, sq: mirëmbáj, en: I maintain, pos: verb, past: mirëmbájta, part: mirëmbájtur }
      - { id: wdbj8q4k, sq: transpórt, en: transport, pos: noun, gender: m, def: transpórti, pic: bus }
  - id: lwu8jp09
    title: Over the fence
    words:
      - { id: w3v6m29g, sq: komshí, en: neighbour (informal), pos: noun, gender: m, def: komshíu, pl: komshínj, also: [fqinj] }
      - { id: wxyqqmun, sq: gardh, en: fence, pos: noun, gender: m, def: gárdhi, pl: gárdhe }
      - { id: weegdn8h, sq: pengój, en: I hinder; I get in the way of, pos: verb, past: pengóva, part: pengúar }
      - { id: w8mc90pr, sq: hall, en: trouble; worry, pos: noun, gender: m, def: hálli, pl: hálle }
      - { id: wpjhncv3, sq: pálë, en: pair; side (in a dispute), pos: noun, gender: f, def: pála, pl: pálë }
      - { id: wylhmgd2, sq: ndërhýj, en: I step in; I interfere, pos: verb, past: ndërhýra, part: ndërhýrë }
  - id: l1jr0g79
    title: Rules are rules
    words:
      - { id: wmape57u, sq: i lígjshëm, en: lawful; legal, pos: adjective, fem: e lígjshme, also: [ligjor] }
      - { id: wsgnbkok, sq: shkel, en: I step on; I break (a rule), pos: verb, past: shkéla, part: shkélur }
      - { id: w5lwbf36, sq: detyrój, en: I force; I oblige, pos: verb, past: detyróva, part: detyrúar }
      - { id: wckuvo32, sq: inspektór, en: inspector, pos: noun, gender: m, def: inspektóri, pl: inspektórë }
      - { id: wrjmwvmg, sq: zbatój, en: I apply; I enforce, pos: verb, past: zbatóva, part: zbatúar }
      - { id: wy8g06p3, sq: drejtësí, en: justice, pos: noun, gender: f, def: drejtësía, pic: balance-scale }
  - id: l2k2gtkh
    title: Lending a hand
    words:
      - { id: wkz6dx5a, sq: vullnetár, en: volunteer, pos: noun, gender: m, def: vullnetári, pl: vullnetárë, pic: person-raising-hand }
      - { id: wowactv0, sq: anëtár, en: member, pos: noun, gender: m, def: anëtári, pl: anëtárë }
      - { id: wjd48gn3, sq: marr pjésë, en: I take part, pos: phrase }
      - { id: wibzegz8, sq: shoqátë, en: association, pos: noun, gender: f, def: shoqáta, pl: shoqáta }
      - { id: wchyumwx, sq: i moshúar, en: elderly, pos: adjective, fem: e moshúar, pic: older-person }
      - { id: wfm1y6er, sq: misión, en: mission, pos: noun, gender: m, def: misióni, pl: misióne }
