title: "Where are you from?"
titleSq: "Nga je?"
pic: globe-showing-europe-africa
reasons: [roots]
lessons:
  - title: Near and far
    words:
      - { sq: nga, en: from; by; towards, pos: preposition, note: 'The noun after it takes its "the" form: "nga Anglia". In a question it means "where from".' }
      - { sq: aí, en: he; that (masculine), pos: pronoun, pic: man }
      - { sq: ajó, en: she; that (feminine), pos: pronoun, pic: woman }
      - { sq: Shqipërí, en: Albania, pos: noun, gender: f, def: Shqipëría }
      - { sq: Anglí, en: England, pos: noun, gender: f, def: Anglía }
      - { sq: Ameríkë, en: America, pos: noun, gender: f, def: Ameríka, pic: statue-of-liberty }
      - { sq: Kosóvë, en: Kosovo, pos: noun, gender: f, def: Kosóva }
  - title: "Are you Albanian?"
    words:
      - { sq: nuk, en: not, pos: particle, note: It stands straight before the verb. }
      - { sq: a, en: "(opens a yes-or-no question); or", pos: particle, pic: red-question-mark, note: "It can be left out: your voice then asks the question." }
      - { sq: shqiptár, en: Albanian, pos: adjective, fem: shqiptáre, note: 'For people and things. The language is "shqip".' }
      - { sq: angléz, en: English, pos: adjective, fem: angléze }
      - { sq: amerikán, en: American, pos: adjective, fem: amerikáne }
      - { sq: por, en: but, pos: conjunction }
  - title: All of us
    words:
      - { sq: ne, en: we; us, pos: pronoun }
      - { sq: ju, en: you (polite or plural), pos: pronoun, note: 'For several people, or one person you treat with respect. It is also the object "you".' }
      - { sq: atá, en: they (men or mixed); those, pos: pronoun }
      - { sq: ató, en: they (women); those, pos: pronoun }
      - { sq: báshkë, en: together, pos: adverb, pic: people-hugging }
      - { sq: turíst, en: tourist, pos: noun, gender: m, def: turísti, pl: turístë, note: 'A woman is a "turiste".' }
  - title: "Where are you now?"
    words:
      - { sq: ku, en: where, pos: adverb }
      - { sq: në, en: in; to; at; on, pos: preposition, note: 'A noun on its own after it has no "the" ending: "në Shqipëri".' }
      - { sq: atjé, en: there; over there, pos: adverb }
      - { sq: taní, en: now, pos: adverb }
      - { sq: áfër, en: near; nearby, pos: adverb }
      - { sq: larg, en: far; far away, pos: adverb }
      - { sq: apó, en: or (in questions), pos: conjunction, note: '"Apo jo?" at the end is "isn''t it?", "aren''t you?" and all their kin.' }
  - title: "Really?"
    words:
      - { sq: vërtét, en: really, pos: adverb, pic: astonished-face }
      - { sq: pra, en: so; then, pos: conjunction }
      - { sq: ndóshta, en: maybe; perhaps, pos: adverb, pic: person-shrugging }
      - { sq: sigurísht, en: of course; certainly, pos: adverb }
      - { sq: s', en: not (short form), pos: particle, note: 'The same as "nuk", joined to the next word.' }
      - { sq: keq, en: badly; bad, pos: adverb, pic: thumbs-down }
