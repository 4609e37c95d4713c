title: Likes and hobbies
titleSq: "Çfarë të pëlqen?"
pic: guitar
reasons: [partner]
lessons:
  - title: I like this song
    words:
      - { sq: pëlqéj, en: I like; I please, pos: verb, past: pëlqéva, part: pëlqýer, pic: thumbs-up, note: 'Usually turned round: "më pëlqen" is "it pleases me".' }
      - { sq: më, sense: me, en: me; to me, pos: pronoun }
      - { sq: të, sense: you, en: you; to you (informal object), pos: pronoun }
      - { sq: muzíkë, en: music, pos: noun, gender: f, def: muzíka, pic: headphone }
      - { sq: kë́ngë, en: song, pos: noun, gender: f, def: kë́nga, pl: kë́ngë, pic: musical-notes }
      - { sq: këndój, en: I sing, pos: verb, past: këndóva, part: këndúar, pic: singer }
  - title: Winning and losing
    words:
      - { sq: lúaj, en: I play, pos: verb, past: lúajta, part: lúajtur }
      - { sq: futbóll, en: football (the game), pos: noun, gender: m, def: futbólli, pic: goal-net }
      - { sq: top, en: ball, pos: noun, gender: m, def: tópi, pl: tópa, pic: soccer-ball }
      - { sq: lójë, en: game, pos: noun, gender: f, def: lója, pl: lójëra, pic: game-die }
      - { sq: fitój, en: I win; I earn, pos: verb, past: fitóva, part: fitúar, pic: trophy }
      - { sq: humb, en: I lose; I miss (a bus), pos: verb, past: húmba, part: húmbur, also: [humbas] }
  - title: On the move
    words:
      - { sq: notój, en: I swim, pos: verb, past: notóva, part: notúar, pic: person-swimming }
      - { sq: vrapój, en: I run, pos: verb, past: vrapóva, part: vrapúar, pic: person-running }
      - { sq: kërcéj, en: I dance; I jump, pos: verb, past: kërcéva, part: kërcýer, pic: woman-dancing }
      - { sq: shëtítje, en: walk; stroll, pos: noun, gender: f, def: shëtítja, pl: shëtítje, pic: person-walking }
      - { sq: qejf, en: fun; pleasure, pos: noun, gender: m, def: qéjfi, pl: qéjfe, pic: partying-face, note: '"Kam qejf" is "I enjoy", and "bëj qejf" is "I have fun".' }
      - { sq: sport, en: sport, pos: noun, gender: m, def: spórti, pl: spórte, pic: person-lifting-weights }
  - title: "How often?"
    words:
      - { sq: shpesh, en: often, pos: adverb }
      - { sq: rrállë, en: rarely, pos: adverb }
      - { sq: hérë, en: time (occasion), pos: noun, gender: f, def: héra, pl: hérë }
      - { sq: asnjëhérë, en: never; not once, pos: adverb, also: [kurrë] }
      - { sq: gjithashtú, en: also; as well, pos: adverb }
      - { sq: sidomós, en: especially, pos: adverb }
  - title: Free time
    words:
      - { sq: i preferúar, en: favourite, pos: adjective, fem: e preferúar, pic: star-struck }
      - { sq: interesánt, en: interesting, pos: adjective, fem: interesánte, pic: face-with-monocle }
      - { sq: i mërzítshëm, en: boring; annoying, pos: adjective, fem: e mërzítshme, pic: yawning-face }
      - { sq: urréj, en: I hate, pos: verb, past: urréva, part: urrýer, pic: angry-face }
      - { sq: kitárë, en: guitar, pos: noun, gender: f, def: kitára, pl: kitára, pic: guitar }
      - { sq: i lírë, en: free; cheap, pos: adjective, fem: e lírë }
      - { sq: aq, en: that much; so, pos: adverb }
