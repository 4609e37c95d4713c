title: At home
titleSq: Në shtëpi
pic: house
reasons: [partner, family]
lessons:
  - title: The grand tour
    words:
      - { sq: shtëpí, en: house; home, pos: noun, gender: f, def: shtëpía, pl: shtëpí, pic: house }
      - { sq: dhómë, en: room, pos: noun, gender: f, def: dhóma, pl: dhóma }
      - { sq: kuzhínë, en: kitchen, pos: noun, gender: f, def: kuzhína, pl: kuzhína }
      - { sq: bánjë, en: bathroom; toilet, pos: noun, gender: f, def: bánja, pl: bánja, pic: bathtub }
      - { sq: ballkón, en: balcony, pos: noun, gender: m, def: ballkóni, pl: ballkóne }
      - { sq: kopsht, en: garden, pos: noun, gender: m, def: kópshti, pl: kópshte }
  - title: "Where is the cat?"
    words:
      - { sq: tavolínë, en: table, pos: noun, gender: f, def: tavolína, pl: tavolína }
      - { sq: karríge, en: chair, pos: noun, gender: f, def: karrígia, pl: karríge, pic: chair }
      - { sq: krevát, en: bed, pos: noun, gender: m, def: kreváti, pl: kreváte, pic: bed }
      - { sq: diván, en: sofa, pos: noun, gender: m, def: diváni, pl: diváne, pic: couch-and-lamp }
      - { sq: mbi, en: on; above, pos: preposition }
      - { sq: nën, en: under, pos: preposition }
  - title: The lost key
    words:
      - { sq: çélës, en: key, pos: noun, gender: m, def: çélësi, pl: çélësa, pic: key }
      - { sq: dérë, en: door, pos: noun, gender: f, def: déra, pl: dýer, pic: door }
      - { sq: çántë, en: bag, pos: noun, gender: f, def: çánta, pl: çánta, pic: handbag }
      - { sq: atý, en: there (near you), pos: adverb }
      - { sq: brénda, en: inside, pos: adverb }
      - { sq: jáshtë, en: outside; abroad, pos: adverb }
  - title: "Upstairs, downstairs"
    words:
      - { sq: dritáre, en: window, pos: noun, gender: f, def: dritárja, pl: dritáre, pic: window }
      - { sq: drítë, en: light, pos: noun, gender: f, def: dríta, pl: dríta, pic: light-bulb, note: '"S''ka drita" means that the power is off.' }
      - { sq: televizór, en: television, pos: noun, gender: m, def: televizóri, pl: televizórë, pic: television }
      - { sq: shikój, en: I look; I watch, pos: verb, past: shikóva, part: shikúar, pic: eyes }
      - { sq: lart, en: up; upstairs, pos: adverb, pic: up-arrow }
      - { sq: póshtë, en: down; downstairs, pos: adverb, pic: down-arrow }
  - title: "Is anyone home?"
    words:
      - { sq: dikúsh, en: someone, pos: pronoun }
      - { sq: askúsh, en: nobody, pos: pronoun, note: 'With a verb, keep the "nuk".' }
      - { sq: njerí, en: person; anyone, pos: noun, gender: m, def: njeríu, pl: njérëz, pic: person-standing }
      - { sq: fqinj, en: neighbour, pos: noun, gender: m, def: fqínji, pl: fqínjë }
      - { sq: zhúrmë, en: noise, pos: noun, gender: f, def: zhúrma, pl: zhúrma, pic: speaker-high-volume }
      - { sq: gjë, en: thing; anything, pos: noun, gender: f, def: gjë́ja, pl: gjë́ra }
      - { sq: gjithçká, en: everything, pos: pronoun }
