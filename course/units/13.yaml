title: Clothes and colours
titleSq: Rroba dhe ngjyra
pic: dress
reasons: []
lessons:
  - title: "What shall I wear?"
    words:
      - { sq: rróba, en: clothes, pos: noun, gender: f, def: rróbat }
      - { sq: këmíshë, en: shirt, pos: noun, gender: f, def: këmísha, pl: këmísha, pic: necktie }
      - { sq: fustán, en: dress, pos: noun, gender: m, def: fustáni, pl: fustáne, pic: dress }
      - { sq: xhakétë, en: jacket, pos: noun, gender: f, def: xhakéta, pl: xhakéta }
      - { sq: vesh, en: I put on; I wear, pos: verb, past: vésha, part: véshur }
      - { sq: blúzë, en: top; T-shirt, pos: noun, gender: f, def: blúza, pl: blúza, pic: t-shirt }
  - title: Colours
    words:
      - { sq: ngjýrë, en: colour, pos: noun, gender: f, def: ngjýra, pl: ngjýra, pic: artist-palette }
      - { sq: i kuq, en: red, pos: adjective, fem: e kúqe, pic: red-circle }
      - { sq: i vérdhë, en: yellow, pos: adjective, fem: e vérdhë, pic: yellow-circle }
      - { sq: blu, en: blue, pos: adjective, fem: blu, pic: blue-circle }
      - { sq: jeshíl, en: green, pos: adjective, fem: jeshíle, pic: green-circle, also: [i gjelbër] }
      - { sq: káfe, sense: brown, en: brown, pos: adjective, fem: káfe, pic: brown-circle }
      - { sq: gri, en: grey, pos: adjective, fem: gri, pic: grey-heart }
  - title: Two of each
    words:
      - { sq: këtá, en: these (masculine), pos: pronoun }
      - { sq: këtó, en: these (feminine), pos: pronoun }
      - { sq: këpúcë, en: shoe, pos: noun, gender: f, def: këpúca, pl: këpúcë, pic: mans-shoe }
      - { sq: pantallóna, en: trousers, pos: noun, gender: f, def: pantallónat, pic: jeans }
      - { sq: çorápe, en: socks, pos: noun, gender: f, def: çorápet, pic: socks }
      - { sq: sýze, en: glasses, pos: noun, gender: f, def: sýzet, pic: glasses }
  - title: Dressed up
    words:
      - { sq: kapélë, en: hat; cap, pos: noun, gender: f, def: kapéla, pl: kapéla, pic: billed-cap }
      - { sq: pállto, en: coat, pos: noun, gender: f, def: pálltoja, pl: pállto, pic: coat }
      - { sq: mbaj, en: I hold; I keep; I wear, pos: verb, past: mbájta, part: mbájtur }
      - { sq: modérn, en: modern, pos: adjective, fem: modérne }
      - { sq: elegánt, en: elegant; smart, pos: adjective, fem: elegánte, pic: person-in-tuxedo }
      - { sq: i një́jtë, en: same, pos: adjective, fem: e një́jtë, pic: heavy-equals-sign }
  - title: The right size
    words:
      - { sq: cíli, en: which; which one, pos: pronoun, note: 'With a feminine noun it is "cila".', also: [cila] }
      - { sq: másë, en: size; measure, pos: noun, gender: f, def: mása, pl: mása, pic: straight-ruler }
      - { sq: më, sense: more, en: more; any more, pos: particle }
      - { sq: tépër, en: too; too much, pos: adverb }
      - { sq: tamám, en: just right; exactly, pos: adverb, pic: ok-hand }
      - { sq: zgjedh, en: I choose, pos: verb, past: zgjódha, part: zgjédhur }
