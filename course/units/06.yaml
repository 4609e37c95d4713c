title: Work and languages
titleSq: "A flet shqip?"
pic: speaking-head
reasons: []
lessons:
  - title: A little Albanian
    words:
      - { sq: flas, en: I speak; I talk, pos: verb, past: fóla, part: fólur, pic: speaking-head }
      - { sq: shqip, en: Albanian (language); in Albanian, pos: adverb }
      - { sq: anglísht, en: English (language); in English, pos: adverb }
      - { sq: pak, en: a little; a few, pos: adverb, pic: pinching-hand }
      - { sq: kuptój, en: I understand, pos: verb, past: kuptóva, part: kuptúar }
      - { sq: gjúhë, en: language; tongue, pos: noun, gender: f, def: gjúha, pl: gjúhë, pic: tongue }
  - title: At work
    words:
      - { sq: punój, en: I work, pos: verb, past: punóva, part: punúar }
      - { sq: púnë, en: work; job, pos: noun, gender: f, def: púna, pl: púnë, pic: briefcase, note: '"Kam punë" is how you say that you are busy.' }
      - { sq: mjek, en: doctor, pos: noun, gender: m, def: mjéku, pl: mjékë, pic: health-worker, note: 'A woman is a "mjeke".', also: [doktor] }
      - { sq: arkitékt, en: architect, pos: noun, gender: m, def: arkitékti, pl: arkitéktë }
      - { sq: studént, en: student, pos: noun, gender: m, def: studénti, pl: studéntë, pic: student }
      - { sq: zýrë, en: office, pos: noun, gender: f, def: zýra, pl: zýra, pic: office-building }
      - { sq: spitál, en: hospital, pos: noun, gender: m, def: spitáli, pl: spitále, pic: hospital }
  - title: "Why Albanian?"
    words:
      - { sq: jetój, en: I live, pos: verb, past: jetóva, part: jetúar }
      - { sq: mësój, en: I learn; I teach, pos: verb, past: mësóva, part: mësúar }
      - { sq: shkóllë, en: school, pos: noun, gender: f, def: shkólla, pl: shkólla, pic: school }
      - { sq: pse, en: why, pos: adverb }
      - { sq: sepsé, en: because, pos: conjunction }
      - { sq: fjálë, en: word, pos: noun, gender: f, def: fjála, pl: fjálë }
  - title: "Slowly, please"
    words:
      - { sq: di, en: I know (a fact), pos: verb, past: díta, part: dítur, note: 'On its own, "I know" is "e di" and "I don''t know" is "nuk e di".' }
      - { sq: them, en: I say; I tell, pos: verb, past: tháshë, part: thë́në, pic: speech-balloon }
      - { sq: ngadálë, en: slowly, pos: adverb, pic: snail }
      - { sq: përsërí, en: again, pos: adverb, pic: repeat-button, also: [prapë] }
      - { sq: pýetje, en: question, pos: noun, gender: f, def: pýetja, pl: pýetje, pic: red-question-mark }
      - { sq: do të thótë, en: it means, pos: phrase, note: 'Literally "it wants to say".' }
  - title: I think so
    words:
      - { sq: kërkój, en: I look for; I ask for, pos: verb, past: kërkóva, part: kërkúar, pic: magnifying-glass-tilted-left }
      - { sq: mendój, en: I think, pos: verb, past: mendóva, part: mendúar, pic: thinking-face }
      - { sq: se, en: that; because; than, pos: conjunction }
      - { sq: lexój, en: I read, pos: verb, past: lexóva, part: lexúar }
      - { sq: líbër, en: book, pos: noun, gender: m, def: líbri, pl: líbra, pic: closed-book }
      - { sq: dëgjój, en: I hear; I listen, pos: verb, past: dëgjóva, part: dëgjúar, pic: ear }
      - { sq: që, en: that; who; which, pos: conjunction, note: 'Before a time it means "since", and before "të" it means "so that".' }
