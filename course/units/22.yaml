title: The body and the chemist
titleSq: Në farmaci
pic: pill
reasons: [travel]
lessons:
  - title: "Where does it hurt?"
    words:
      - { sq: dhemb, en: it hurts, pos: verb, past: dhémbi, part: dhémbur, note: '"Më dhemb koka" is literally "the head hurts me".' }
      - { sq: kókë, en: head, pos: noun, gender: f, def: kóka, pl: kóka }
      - { sq: bark, en: stomach; belly, pos: noun, gender: m, def: bárku, pl: bárqe }
      - { sq: fyt, en: throat, pos: noun, gender: m, def: fýti }
      - { sq: dhëmb, en: tooth, pos: noun, gender: m, def: dhë́mbi, pl: dhë́mbë, pic: tooth }
      - { sq: shpínë, en: back, pos: noun, gender: f, def: shpína, pl: shpína }
  - title: Head to toe
    words:
      - { sq: trup, en: body, pos: noun, gender: m, def: trúpi, pl: trúpa, pic: person-standing }
      - { sq: dórë, en: hand, pos: noun, gender: f, def: dóra, pl: dúar, pic: raised-hand }
      - { sq: kë́mbë, en: leg; foot, pos: noun, gender: f, def: kë́mba, pl: kë́mbë, pic: leg }
      - { sq: krah, en: arm; wing, pos: noun, gender: m, def: kráhu, pl: kráhë, pic: flexed-biceps }
      - { sq: gójë, en: mouth, pos: noun, gender: f, def: gója, pl: gójë, pic: mouth }
      - { sq: húndë, en: nose, pos: noun, gender: f, def: húnda, pl: húndë, pic: nose }
  - title: Under the weather
    words:
      - { sq: ndíhem, en: I feel, pos: verb, past: u ndjéva, part: ndíer }
      - { sq: i sëmúrë, en: ill, pos: adjective, fem: e sëmúrë, pic: face-with-thermometer }
      - { sq: temperatúrë, en: temperature; fever, pos: noun, gender: f, def: temperatúra, pl: temperatúra, pic: thermometer }
      - { sq: kóllë, en: cough, pos: noun, gender: f, def: kólla }
      - { sq: grip, en: flu, pos: noun, gender: m, def: grípi, pic: sneezing-face }
      - { sq: dhímbje, en: pain; ache, pos: noun, gender: f, def: dhímbja, pl: dhímbje, pic: face-with-head-bandage }
  - title: At the chemist's
    words:
      - { sq: farmací, en: chemist's; pharmacy, pos: noun, gender: f, def: farmacía, pl: farmací, pic: medical-symbol }
      - { sq: iláç, en: medicine, pos: noun, gender: m, def: iláçi, pl: iláçe, pic: pill }
      - { sq: kam nevójë për, en: I need, pos: phrase, note: 'Literally "I have need for".' }
      - { sq: doktór, en: doctor (as you address one), pos: noun, gender: m, def: doktóri, pl: doktórë, pic: health-worker }
      - { sq: recétë, en: prescription; recipe, pos: noun, gender: f, def: recéta, pl: recéta, pic: memo }
      - { sq: alergjí, en: allergy, pos: noun, gender: f, def: alergjía, pl: alergjí }
  - title: Get well soon
    words:
      - { sq: shëndét, en: "health; bless you!", pos: noun, gender: m, def: shëndéti }
      - { sq: të shkúara, en: get well soon, pos: phrase, pic: bouquet, note: 'Literally "may they be things past".' }
      - { sq: gjak, en: blood, pos: noun, gender: m, def: gjáku, pic: drop-of-blood }
      - { sq: frýmë, en: breath, pos: noun, gender: f, def: frýma, pic: face-exhaling, note: '"Marr frymë" is "I breathe".' }
      - { sq: prek, en: I touch, pos: verb, past: préka, part: prékur }
      - { sq: gjátë, en: during; for a long time, pos: preposition }
      - { sq: sapó, en: as soon as; just now, pos: conjunction }
