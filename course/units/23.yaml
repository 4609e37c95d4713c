title: A guest in the house
titleSq: "Mirë se vini!"
pic: house-with-garden
reasons: [partner, family, roots]
lessons:
  - title: At the door
    words:
      - { sq: mírë se víni, en: welcome, pos: phrase, pic: hugging-face, also: [mirë se erdhët, mirë se erdhe, mirë se vjen] }
      - { sq: mírë se ju gjéta, en: glad to be here (reply to a welcome), pos: phrase, note: 'Literally "well that I found you".' }
      - { sq: mysafír, en: guest, pos: noun, gender: m, def: mysafíri, pl: mysafírë }
      - { sq: ftoj, en: I invite, pos: verb, past: ftóva, part: ftúar, pic: love-letter }
      - { sq: heq, en: I take off; I remove, pos: verb, past: hóqa, part: héqur }
      - { sq: shápka, en: slippers, pos: noun, gender: f, def: shápkat, pic: thong-sandal }
  - title: Our house is your house
    words:
      - { sq: ýnë, en: our, pos: pronoun, note: 'With a feminine noun it is "jonë".', also: [jonë] }
      - { sq: júaj, en: your (polite or plural), pos: pronoun }
      - { sq: i tij, en: his, pos: pronoun }
      - { sq: i saj, en: her (belonging to her), pos: pronoun }
      - { sq: i týre, en: their, pos: pronoun }
      - { sq: prind, en: parent, pos: noun, gender: m, def: príndi, pl: príndër, pic: person-feeding-baby }
  - title: Never empty-handed
    words:
      - { sq: dhurátë, en: present; gift, pos: noun, gender: f, def: dhuráta, pl: dhuráta, pic: wrapped-gift }
      - { sq: lúle, en: flower, pos: noun, gender: f, def: lúlja, pl: lúle, pic: tulip }
      - { sq: ëmbëlsírë, en: dessert; sweet, pos: noun, gender: f, def: ëmbëlsíra, pl: ëmbëlsíra, pic: shortcake }
      - { sq: rakí, en: raki (fruit brandy), pos: noun, gender: f, def: rakía, pic: tumbler-glass }
      - { sq: i shíjshëm, en: tasty; delicious, pos: adjective, fem: e shíjshme, pic: face-savoring-food }
      - { sq: i ë́mbël, en: sweet, pos: adjective, fem: e ë́mbël, pic: honey-pot }
  - title: Raise your glass
    words:
      - { sq: gëzúar, en: cheers; happy (in wishes), pos: interjection, pic: clinking-glasses }
      - { sq: féstë, en: party; holiday, pos: noun, gender: f, def: fésta, pl: fésta, pic: party-popper }
      - { sq: urój, en: I wish; I congratulate, pos: verb, past: uróva, part: urúar }
      - { sq: fat, en: luck; fate, pos: noun, gender: m, def: fáti, pl: fáte, pic: four-leaf-clover }
      - { sq: kënaqësí, en: pleasure, pos: noun, gender: f, def: kënaqësía, pl: kënaqësí }
      - { sq: nder, en: honour; favour, pos: noun, gender: m, def: ndéri, pl: ndére }
  - title: Round the table
    words:
      - { sq: xhaxhá, en: uncle (father's brother), pos: noun, gender: m, def: xhaxhái, pl: xhaxhallárë }
      - { sq: dájë, en: uncle (mother's brother), pos: noun, gender: m, def: dája, pl: dajallárë }
      - { sq: téze, en: aunt (mother's sister), pos: noun, gender: f, def: tézja, pl: téze }
      - { sq: hállë, en: aunt (father's sister), pos: noun, gender: f, def: hálla, pl: hálla }
      - { sq: bir, en: son (affectionate), pos: noun, gender: m, def: bíri, pl: bij, pic: boy }
      - { sq: shpirt, en: soul; darling, pos: noun, gender: m, def: shpírti, pl: shpírtra, pic: sparkling-heart }
      - { sq: zot, en: God; Mr; master, pos: noun, gender: m, def: zóti, note: '"Zoti" before a surname is "Mr".' }
