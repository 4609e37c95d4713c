title: "Hello!"
titleSq: "Përshëndetje!"
pic: waving-hand
reasons: []
lessons:
  - title: You and me
    words:
      - { sq: përshëndétje, en: hello, pos: interjection, pic: waving-hand, note: "Right with anyone, at any time of day." }
      - { sq: únë, en: I, pos: pronoun, pic: person-raising-hand }
      - { sq: ti, en: you (informal), pos: pronoun, pic: index-pointing-at-the-viewer, note: "For one friend, relative or child." }
      - { sq: jam, en: I am, pos: verb, past: qéshë, part: qénë, note: 'The verb alone says who is meant, so "unë" can be left out.' }
      - { sq: po, sense: "yes", en: "yes", pos: particle, pic: check-mark-button }
      - { sq: jo, en: "no", pos: particle, pic: cross-mark }
      - { sq: mësúese, en: teacher (woman), pos: noun, gender: f, def: mësúesja, pl: mësúese, pic: woman-teacher, note: 'A man is a "mësues".' }
  - title: "How are you?"
    words:
      - { sq: si, en: "how; like, as", pos: adverb }
      - { sq: mírë, en: well; fine, pos: adverb, pic: thumbs-up }
      - { sq: falemindérit, en: thank you, pos: interjection, pic: folded-hands, note: 'Literally "I bow to your honour".' }
      - { sq: shúmë, en: very; a lot; many, pos: adverb }
      - { sq: po, sense: but, en: and what about; but, pos: conjunction, note: '"Po ti?" hands a question back: "And you?"' }
      - { sq: edhé, en: too; also; and, pos: conjunction, note: 'It stands before the word it adds: "edhe unë" is "me too".' }
  - title: "What's your name?"
    words:
      - { sq: qúhem, en: my name is; I am called, pos: verb, past: u qúajta, part: qúajtur, pic: name-badge }
      - { sq: gëzóhem, en: pleased to meet you; I am glad, pos: verb, past: u gëzóva, pic: handshake }
      - { sq: kush, en: who, pos: pronoun }
      - { sq: dhe, en: and, pos: conjunction }
      - { sq: mik, en: friend; guest, pos: noun, gender: m, def: míku, pl: miq, pic: people-hugging, note: "One word serves for both, which says a lot about Albanian homes." }
      - { sq: më fal, en: sorry; excuse me (informal), pos: phrase }
  - title: Morning to evening
    words:
      - { sq: mirëmëngjés, en: good morning, pos: interjection, pic: sunrise }
      - { sq: mirëdíta, en: good afternoon; good day, pos: interjection, pic: sun, note: From late morning until dusk. }
      - { sq: mirëmbrë́ma, en: good evening, pos: interjection, pic: cityscape-at-dusk }
      - { sq: zotërí, en: sir; gentleman, pos: noun, gender: m, def: zotëría, pl: zotërínj, pic: man-in-tuxedo }
      - { sq: zónjë, en: madam; lady; Mrs, pos: noun, gender: f, def: zónja, pl: zónja, pic: woman }
      - { sq: këtú, en: here, pos: adverb, pic: round-pushpin }
  - title: See you tomorrow
    words:
      - { sq: mirupáfshim, en: goodbye, pos: interjection }
      - { sq: nátën e mírë, en: good night, pos: phrase, pic: crescent-moon, note: 'Only for parting. Friends shorten it to "natën".' }
      - { sq: shíhemi, en: see you, pos: phrase, note: 'Literally "we see each other".' }
      - { sq: nésër, en: tomorrow, pos: adverb }
      - { sq: gáti, en: ready; almost, pos: adverb }
      - { sq: në rrégull, en: all right; OK, pos: phrase, pic: ok-hand }
      - { sq: hájde, en: come; come on, pos: interjection, note: 'To several people, or politely, say "hajdeni".' }
