title: Yesterday
titleSq: Dje
pic: castle
reasons: [family, roots]
lessons:
  - title: "Where were you?"
    words:
      - { sq: dje, en: yesterday, pos: adverb }
      - { sq: mbrë́më, en: last night, pos: adverb, pic: night-with-stars }
      - { sq: pardjé, en: the day before yesterday, pos: adverb }
      - { sq: më párë, en: earlier; ago; first, pos: phrase }
      - { sq: i kalúar, en: last; past, pos: adjective, fem: e kalúar }
      - { sq: vjet, en: last year; years (after a number), pos: adverb }
  - title: A strange story
    words:
      - { sq: në fillím, en: at first, pos: phrase }
      - { sq: më në fund, en: at last; finally, pos: phrase, pic: chequered-flag }
      - { sq: paprítur, en: suddenly, pos: adverb, pic: high-voltage }
      - { sq: në fakt, en: in fact; actually, pos: phrase }
      - { sq: historí, en: story; history, pos: noun, gender: f, def: historía, pl: historí, pic: scroll }
      - { sq: i çudítshëm, en: strange, pos: adjective, fem: e çudítshme, pic: face-with-raised-eyebrow }
  - title: A day in Berat
    words:
      - { sq: kalá, en: castle, pos: noun, gender: f, def: kalája, pl: kalá, pic: castle }
      - { sq: lúmë, en: river, pos: noun, gender: m, def: lúmi, pl: luménj }
      - { sq: várkë, en: boat, pos: noun, gender: f, def: várka, pl: várka, pic: canoe }
      - { sq: pémë, en: tree, pos: noun, gender: f, def: péma, pl: pémë, pic: deciduous-tree }
      - { sq: gur, en: stone, pos: noun, gender: m, def: gúri, pl: gúrë, pic: rock }
      - { sq: shëtít, en: I stroll; I go for a walk, pos: verb, past: shëtíta, part: shëtítur, pic: person-walking, also: [shëtis] }
  - title: All day long
    words:
      - { sq: të́rë, en: whole; entire, pos: pronoun, also: [gjithë] }
      - { sq: gjíthë, en: all; all the, pos: pronoun }
      - { sq: pjésë, en: part; piece, pos: noun, gender: f, def: pjésa, pl: pjésë, pic: puzzle-piece }
      - { sq: ánë, en: side, pos: noun, gender: f, def: ána, pl: ánë }
      - { sq: mes, en: middle; between; among, pos: noun, gender: m, def: mési }
      - { sq: së, en: of (linking article after a feminine noun), pos: article, note: 'Also in set phrases such as "së bashku", together.' }
  - title: Until next time
    words:
      - { sq: kthej, en: I give back; I turn (something), pos: verb, past: kthéva, pic: right-arrow-curving-left }
      - { sq: kap, en: I catch; I grab, pos: verb, past: kápa, part: kápur }
      - { sq: hedh, en: I throw; I pour, pos: verb, past: hódha, part: hédhur, pic: litter-in-bin-sign }
      - { sq: premtój, en: I promise, pos: verb, past: premtóva, part: premtúar }
      - { sq: mungój, en: I am missing; I am absent, pos: verb, past: mungóva, part: mungúar, note: '"Më mungon" is "I miss you".' }
      - { sq: siç, en: as; the way that, pos: conjunction }
      - { sq: sikúr, en: as if; if only, pos: conjunction }
glosses:
  - { sq: po, sense: if, en: if, pos: conjunction }
  - { sq: u, sense: them, en: to them, pos: pronoun }
  - { sq: u, sense: self, en: "(marks a reflexive or passive past)", pos: particle }
  - { sq: m', en: me (short for më), pos: pronoun }
  - { sq: m'i, en: them to me (më + i), pos: pronoun }
  - { sq: t'u, en: to … them (të + u), pos: pronoun }
  - { sq: t'iá, en: to … it to him or her (të + ia), pos: pronoun }
  - { sq: për të, en: to; in order to, pos: particle }
