title: At the café
titleSq: Në kafene
pic: hot-beverage
reasons: [travel]
lessons:
  - title: "A coffee, please"
    words:
      - { sq: dúa, en: I want; I love, pos: verb, past: désha, part: dáshur, note: 'With "ju lutem" it is quite polite enough for ordering.' }
      - { sq: një, en: a; an; one, pos: number, pic: keycap-1 }
      - { sq: káfe, sense: coffee, en: coffee, pos: noun, gender: f, def: káfeja, pl: káfe, pic: hot-beverage, note: Ask for one and you get an espresso. }
      - { sq: çaj, en: tea, pos: noun, gender: m, def: çáji, pl: çáje, pic: teacup-without-handle }
      - { sq: újë, en: water, pos: noun, gender: m, def: úji, pic: droplet }
      - { sq: ju lútem, en: please (polite), pos: phrase, note: 'Also the answer to thanks: "you''re welcome".' }
  - title: Milk and sugar
    words:
      - { sq: me, en: with; by, pos: preposition }
      - { sq: pa, en: without, pos: preposition, note: 'On the clock it means "to": "tre pa pesë".' }
      - { sq: qúmësht, en: milk, pos: noun, gender: m, def: qúmështi, pic: glass-of-milk }
      - { sq: sheqér, en: sugar, pos: noun, gender: m, def: sheqéri }
      - { sq: limón, en: lemon, pos: noun, gender: m, def: limóni, pl: limónë, pic: lemon }
      - { sq: të lútem, en: please (informal), pos: phrase }
  - title: A round for the table
    words:
      - { sq: dy, en: two, pos: number, pic: keycap-2 }
      - { sq: tre, en: three, pos: number, pic: keycap-3, also: [tri] }
      - { sq: kátër, en: four, pos: number, pic: keycap-4 }
      - { sq: pésë, en: five, pos: number, pic: keycap-5 }
      - { sq: byrék, en: byrek (filo pie), pos: noun, gender: m, def: byréku, pl: byrékë, pic: pie, note: "Flaky pastry filled with cheese, spinach or meat." }
      - { sq: ja, en: here is; here you are, pos: particle, note: Said as you hand something over or point it out. }
  - title: Up to ten
    words:
      - { sq: gjáshtë, en: six, pos: number, pic: keycap-6 }
      - { sq: shtátë, en: seven, pos: number, pic: keycap-7 }
      - { sq: tétë, en: eight, pos: number, pic: keycap-8 }
      - { sq: në́ntë, en: nine, pos: number, pic: keycap-9 }
      - { sq: dhjétë, en: ten, pos: number, pic: keycap-10 }
      - { sq: vétëm, en: only; just; alone, pos: adverb }
      - { sq: akullóre, en: ice cream, pos: noun, gender: f, def: akullórja, pl: akullóre, pic: soft-ice-cream }
  - title: "Anything else?"
    words:
      - { sq: çfárë, en: what, pos: pronoun }
      - { sq: diçká, en: something, pos: pronoun }
      - { sq: tjétër, en: other; another; else, pos: pronoun, note: 'It follows its noun: "një kafe tjetër".' }
      - { sq: asgjë́, en: nothing, pos: pronoun, note: 'With a verb, keep the "nuk": "Nuk dua asgjë".' }
      - { sq: vérë, sense: wine, en: wine, pos: noun, gender: f, def: véra, pic: wine-glass }
      - { sq: bírrë, en: beer, pos: noun, gender: f, def: bírra, pl: bírra, pic: beer-mug }
      - { sq: óse, en: or, pos: conjunction, note: 'In a question that asks someone to choose, use "apo".' }
