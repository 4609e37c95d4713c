title: At the market
titleSq: Në treg
pic: basket
reasons: [travel]
lessons:
  - title: Fruit and veg
    words:
      - { sq: treg, en: market, pos: noun, gender: m, def: trégu, pl: trégje }
      - { sq: móllë, en: apple, pos: noun, gender: f, def: mólla, pl: móllë, pic: red-apple }
      - { sq: domáte, en: tomato, pos: noun, gender: f, def: domátja, pl: domáte, pic: tomato }
      - { sq: portokáll, en: orange, pos: noun, gender: m, def: portokálli, pl: portokáj, pic: tangerine, note: 'In speech the plural is often "portokalle".' }
      - { sq: patáte, en: potato, pos: noun, gender: f, def: patátja, pl: patáte, pic: potato }
      - { sq: rrush, en: grapes, pos: noun, gender: m, def: rrúshi, pic: grapes, note: 'Singular in Albanian, like "fruit" in English.' }
  - title: Half a kilo
    words:
      - { sq: kilográm, en: kilo; kilogram, pos: noun, gender: m, def: kilográmi, pl: kilográmë, pic: balance-scale, note: 'At the stall most people say "kile".', also: [kile] }
      - { sq: gjýsmë, en: half, pos: noun, gender: f, def: gjýsma, pl: gjýsma }
      - { sq: djáthë, en: cheese, pos: noun, gender: m, def: djáthi, pl: djáthëra, pic: cheese-wedge }
      - { sq: búkë, en: bread; loaf, pos: noun, gender: f, def: búka, pl: búkë, pic: bread, note: 'Also a meal of any kind: "ha bukë" is "I have a meal".' }
      - { sq: vézë, en: egg, pos: noun, gender: f, def: véza, pl: vézë, pic: egg }
      - { sq: ullí, en: olive, pos: noun, gender: m, def: ullíri, pl: ullínj, pic: olive }
  - title: "How much is it?"
    words:
      - { sq: kushtój, en: I cost, pos: verb, past: kushtóva, part: kushtúar, note: 'Mostly "kushton" (it costs) and "kushtojnë" (they cost).' }
      - { sq: lek, en: lek (Albanian currency), pos: noun, gender: m, def: léku, pl: lékë, pic: coin, note: '"Lekë" is also the everyday word for money.' }
      - { sq: dyqínd, en: two hundred, pos: number }
      - { sq: pesëqínd, en: five hundred, pos: number }
      - { sq: míjë, en: thousand, pos: number }
      - { sq: pará, sense: money, en: money, pos: noun, gender: f, def: parája, pl: pará, pic: money-bag, note: 'Usually plural: "paratë" is "the money".', also: [lekë] }
  - title: "Too dear!"
    words:
      - { sq: blej, en: I buy, pos: verb, past: bléva, part: blérë, pic: shopping-cart }
      - { sq: shes, en: I sell, pos: verb, past: shíta, part: shítur }
      - { sq: shtrénjtë, en: expensive; at a high price, pos: adverb }
      - { sq: lírë, en: cheap; cheaply, pos: adverb }
      - { sq: çmim, en: price; prize, pos: noun, gender: m, def: çmími, pl: çmíme, pic: label }
      - { sq: mjaft, en: enough; quite, pos: adverb }
      - { sq: kaq, en: this much; so; that's all, pos: adverb }
  - title: It's a deal
    words:
      - { sq: disá, en: some; several, pos: pronoun }
      - { sq: ca, en: some; a bit of (informal), pos: pronoun }
      - { sq: qése, en: carrier bag, pos: noun, gender: f, def: qésja, pl: qése, pic: shopping-bags }
      - { sq: urdhëró, en: "here you are; yes? (informal)", pos: interjection, note: 'Politely, "urdhëroni". It offers, invites in and answers a call.' }
      - { sq: provój, en: I try; I taste; I try on, pos: verb, past: provóva, part: provúar }
      - { sq: dakórd, en: agreed; OK, pos: adverb, pic: handshake, note: '"Jam dakord" is "I agree".' }
      - { sq: atëhérë, en: then; in that case, pos: adverb }
