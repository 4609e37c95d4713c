title: At the restaurant
titleSq: Në restorant
pic: fork-and-knife-with-plate
reasons: [travel]
lessons:
  - title: A table for two
    words:
      - { sq: restoránt, en: restaurant, pos: noun, gender: m, def: restoránti, pl: restoránte }
      - { sq: kameriér, en: waiter, pos: noun, gender: m, def: kameriéri, pl: kameriérë }
      - { sq: mený, en: menu, pos: noun, gender: f, def: menýja, pl: mený, also: [menu] }
      - { sq: marr, en: I take; I get, pos: verb, past: móra, part: márrë, note: 'For ordering, like "I''ll have". Also "I phone".' }
      - { sq: më fálni, en: excuse me; sorry (polite), pos: phrase, pic: person-raising-hand }
      - { sq: dëshirój, en: I would like; I wish, pos: verb, past: dëshiróva, part: dëshirúar }
  - title: "This one or that one?"
    words:
      - { sq: súpë, en: soup, pos: noun, gender: f, def: súpa, pl: súpa, pic: steaming-bowl }
      - { sq: sallátë, en: salad, pos: noun, gender: f, def: salláta, pl: salláta, pic: green-salad }
      - { sq: mish, en: meat, pos: noun, gender: m, def: míshi, pic: cut-of-meat }
      - { sq: peshk, en: fish, pos: noun, gender: m, def: péshku, pl: peshq, pic: fish }
      - { sq: këtë́, en: this; this one (object), pos: pronoun }
      - { sq: atë́, en: that; him; her (object), pos: pronoun }
  - title: I'm starving
    words:
      - { sq: púlë, en: chicken; hen, pos: noun, gender: f, def: púla, pl: púla, pic: poultry-leg }
      - { sq: períme, en: vegetables, pos: noun, gender: f, def: perímet, pic: broccoli }
      - { sq: oríz, en: rice, pos: noun, gender: m, def: orízi, pic: cooked-rice }
      - { sq: porosít, en: I order, pos: verb, past: porosíta, part: porosítur, also: [porosis] }
      - { sq: kam urí, en: I am hungry, pos: phrase, note: 'Literally "I have hunger".' }
      - { sq: kam étje, en: I am thirsty, pos: phrase }
      - { sq: as, en: neither; nor; not even, pos: conjunction }
  - title: Laying the table
    words:
      - { sq: pjátë, en: plate; dish, pos: noun, gender: f, def: pjáta, pl: pjáta, pic: fork-and-knife-with-plate }
      - { sq: gótë, en: glass, pos: noun, gender: f, def: góta, pl: góta, pic: tumbler-glass }
      - { sq: pirún, en: fork, pos: noun, gender: m, def: pirúni, pl: pirúnë }
      - { sq: thíkë, en: knife, pos: noun, gender: f, def: thíka, pl: thíka, pic: kitchen-knife }
      - { sq: lúgë, en: spoon, pos: noun, gender: f, def: lúga, pl: lúgë, pic: spoon }
      - { sq: krípë, en: salt, pos: noun, gender: f, def: krípa, pic: salt }
      - { sq: sjell, en: I bring, pos: verb, past: sólla, part: sjéllë }
  - title: The fight for the bill
    words:
      - { sq: fatúrë, en: bill; receipt, pos: noun, gender: f, def: fatúra, pl: fatúra, pic: receipt }
      - { sq: pagúaj, en: I pay, pos: verb, past: pagóva, part: pagúar, pic: money-with-wings }
      - { sq: kártë, en: card, pos: noun, gender: f, def: kárta, pl: kárta, pic: credit-card }
      - { sq: ushqím, en: food, pos: noun, gender: m, def: ushqími, pl: ushqíme, pic: shallow-pan-of-food }
      - { sq: menjëhérë, en: straight away, pos: adverb }
      - { sq: ju bë́ftë mírë, en: enjoy your meal, pos: phrase, pic: face-savoring-food, note: 'Literally "may it do you good". Said before and after eating.' }
