title: At the hotel
titleSq: Në hotel
pic: hotel
reasons: [travel]
lessons:
  - title: Checking in
    words:
      - { sq: hotél, en: hotel, pos: noun, gender: m, def: hotéli, pl: hotéle, pic: hotel }
      - { sq: rezervím, en: booking; reservation, pos: noun, gender: m, def: rezervími, pl: rezervíme }
      - { sq: pasapórtë, en: passport, pos: noun, gender: f, def: pasapórta, pl: pasapórta, pic: passport-control }
      - { sq: persón, en: person (when counting), pos: noun, gender: m, def: persóni, pl: persóna, pic: bust-in-silhouette }
      - { sq: e, sense: it, en: him; her; it, pos: pronoun, note: It stands before the verb. }
      - { sq: i, sense: them, en: them, pos: pronoun, note: It stands before the verb. }
  - title: Wake us at seven
    words:
      - { sq: múa, en: me (stressed), pos: pronoun, pic: person-raising-hand }
      - { sq: ty, en: "you (stressed, informal object)", pos: pronoun, pic: index-pointing-at-the-viewer }
      - { sq: na, en: us; to us, pos: pronoun }
      - { sq: thërrás, en: I call; I shout, pos: verb, past: thírra, part: thírrur, pic: megaphone, also: [thërres] }
      - { sq: zgjoj, en: I wake (someone), pos: verb, past: zgjóva, part: zgjúar, pic: alarm-clock }
      - { sq: recepsión, en: reception, pos: noun, gender: m, def: recepsióni, pl: recepsióne, pic: bellhop-bell }
  - title: "Can I help you?"
    words:
      - { sq: ta, en: to … it; it to you (të + e), pos: pronoun }
      - { sq: t'i, en: to … them; to … him or her (të + i), pos: pronoun }
      - { sq: t'ju, en: to … you (të + ju), pos: pronoun }
      - { sq: t', en: to; you (short for të), pos: particle }
      - { sq: i, sense: him, en: to him; to her, pos: pronoun }
      - { sq: dërgój, en: I send, pos: verb, past: dërgóva, part: dërgúar, pic: outbox-tray }
  - title: One more towel
    words:
      - { sq: peshqír, en: towel, pos: noun, gender: m, def: peshqíri, pl: peshqírë }
      - { sq: sapún, en: soap, pos: noun, gender: m, def: sapúni, pl: sapúnë, pic: soap }
      - { sq: jastë́k, en: pillow, pos: noun, gender: m, def: jastë́ku, pl: jastë́kë }
      - { sq: bataníje, en: blanket, pos: noun, gender: f, def: bataníja, pl: bataníje }
      - { sq: i pástër, en: clean, pos: adjective, fem: e pástër, pic: sparkles }
      - { sq: ashensór, en: lift, pos: noun, gender: m, def: ashensóri, pl: ashensórë, pic: elevator }
  - title: A room with a view
    words:
      - { sq: i ngróhtë, en: warm, pos: adjective, fem: e ngróhtë, pic: hot-springs }
      - { sq: i ftóhtë, en: cold, pos: adjective, fem: e ftóhtë, pic: ice }
      - { sq: pámje, en: view; appearance, pos: noun, gender: f, def: pámja, pl: pámje, pic: sunrise-over-mountains }
      - { sq: internét, en: internet, pos: noun, gender: m, def: internéti, pic: wireless }
      - { sq: fjalëkalím, en: password, pos: noun, gender: m, def: fjalëkalími, pl: fjalëkalíme, pic: locked-with-key }
      - { sq: i mrekullúeshëm, en: wonderful, pos: adjective, fem: e mrekullúeshme, pic: star-struck }
      - { sq: s'ka gjë, en: never mind; you're welcome, pos: phrase }
