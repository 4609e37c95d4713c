title: "What time is it?"
titleSq: "Sa është ora?"
pic: alarm-clock
reasons: []
lessons:
  - title: On the dot
    words:
      - { sq: órë, en: hour; clock; watch, pos: noun, gender: f, def: óra, pl: órë, pic: mantelpiece-clock }
      - { sq: çerék, en: quarter, pos: noun, gender: m, def: çeréku, pl: çerékë }
      - { sq: kur, en: when, pos: adverb }
      - { sq: vónë, en: late, pos: adverb }
      - { sq: hérët, en: early, pos: adverb }
      - { sq: fiks, en: exactly; on the dot, pos: adverb, pic: bullseye }
  - title: Monday to Friday
    words:
      - { sq: dítë, en: day, pos: noun, gender: f, def: díta, pl: dítë, pic: sun }
      - { sq: e hë́në, en: Monday, pos: noun, gender: f, def: e hë́na }
      - { sq: e mártë, en: Tuesday, pos: noun, gender: f, def: e márta }
      - { sq: e mërkúrë, en: Wednesday, pos: noun, gender: f, def: e mërkúra }
      - { sq: e énjte, en: Thursday, pos: noun, gender: f, def: e énjtja }
      - { sq: e prémte, en: Friday, pos: noun, gender: f, def: e prémtja }
  - title: The weekend
    words:
      - { sq: e shtúnë, en: Saturday, pos: noun, gender: f, def: e shtúna }
      - { sq: e díel, en: Sunday, pos: noun, gender: f, def: e díela }
      - { sq: jávë, en: week, pos: noun, gender: f, def: jáva, pl: jávë, pic: spiral-calendar }
      - { sq: fundjávë, en: weekend, pos: noun, gender: f, def: fundjáva, pl: fundjáva }
      - { sq: pushím, en: break; day off, pos: noun, gender: m, def: pushími, pl: pushíme, pic: beach-with-umbrella, note: 'The plural, "pushime", is a holiday.' }
      - { sq: çdo, en: every; each, pos: pronoun }
  - title: Parts of the day
    words:
      - { sq: mëngjés, en: morning; breakfast, pos: noun, gender: m, def: mëngjési, pl: mëngjése, pic: sunrise }
      - { sq: drékë, en: lunch; midday, pos: noun, gender: f, def: dréka, pl: dréka, pic: fork-and-knife-with-plate }
      - { sq: pasdíte, en: afternoon; in the afternoon, pos: noun, gender: f, def: pasdítja, pl: pasdíte }
      - { sq: mbrë́mje, en: evening, pos: noun, gender: f, def: mbrë́mja, pl: mbrë́mje, pic: cityscape-at-dusk }
      - { sq: nátë, en: night, pos: noun, gender: f, def: náta, pl: net, pic: night-with-stars }
      - { sq: sónte, en: tonight, pos: adverb }
  - title: "When does it start?"
    words:
      - { sq: fillój, en: I start; I begin, pos: verb, past: fillóva, part: fillúar }
      - { sq: mbarój, en: I finish, pos: verb, past: mbaróva, part: mbarúar, pic: chequered-flag }
      - { sq: takím, en: meeting; date, pos: noun, gender: m, def: takími, pl: takíme, pic: handshake }
      - { sq: déri, en: until; as far as, pos: preposition }
      - { sq: kóhë, en: time; weather, pos: noun, gender: f, def: kóha, pl: kóhë, pic: hourglass-not-done }
      - { sq: film, en: film, pos: noun, gender: m, def: fílmi, pl: fílma, pic: clapper-board }
      - { sq: mësím, en: lesson, pos: noun, gender: m, def: mësími, pl: mësíme, pic: teacher }
