title: "I want to, I can, I must"
titleSq: "Dua, mund, duhet"
pic: flexed-biceps
reasons: []
lessons:
  - title: Can and must
    words:
      - { sq: të, sense: to, en: to (before a verb), pos: particle, note: The verb after it still changes for the person. }
      - { sq: mund, en: can; may, pos: verb, note: 'It never changes: "mund të vij", "mund të vish".' }
      - { sq: dúhet, en: must; it is needed, pos: verb, past: u desh }
      - { sq: pushój, en: I rest; I stop, pos: verb, past: pushóva, part: pushúar, pic: person-in-bed }
      - { sq: dot, en: "(can't) manage to", pos: particle, note: 'It follows a negative verb: "nuk vij dot" is "I can''t come".' }
      - { sq: patjétër, en: definitely; by all means, pos: adverb }
  - title: A good idea
    words:
      - { sq: përdór, en: I use, pos: verb, past: përdóra, part: përdórur }
      - { sq: jap, en: I give, pos: verb, past: dháshë, part: dhë́në, pic: palm-up-hand }
      - { sq: idé, en: idea, pos: noun, gender: f, def: idéja, pl: idé, pic: light-bulb }
      - { sq: mundësí, en: possibility; chance, pos: noun, gender: f, def: mundësía, pl: mundësí }
      - { sq: mënýrë, en: way; manner, pos: noun, gender: f, def: mënýra, pl: mënýra }
      - { sq: i rëndësíshëm, en: important, pos: adjective, fem: e rëndësíshme, pic: red-exclamation-mark }
  - title: Hopes and dreams
    words:
      - { sq: shpresój, en: I hope, pos: verb, past: shpresóva, part: shpresúar, pic: crossed-fingers }
      - { sq: ë́ndërr, en: dream, pos: noun, gender: f, def: ë́ndrra, pl: ë́ndrra, pic: thought-balloon }
      - { sq: jétë, en: life, pos: noun, gender: f, def: jéta, pl: jétë }
      - { sq: vendós, en: I decide; I place, pos: verb, past: vendósa, part: vendósur }
      - { sq: ndryshój, en: I change, pos: verb, past: ndryshóva, part: ndryshúar, pic: counterclockwise-arrows-button }
      - { sq: plan, en: plan, pos: noun, gender: m, def: pláni, pl: pláne, pic: clipboard }
  - title: Don't be afraid
    words:
      - { sq: përpíqem, en: I try; I make an effort, pos: verb, past: u përpóqa, part: përpjékur }
      - { sq: fríkë, en: fear, pos: noun, gender: f, def: fríka, pic: fearful-face, note: '"Kam frikë" is "I am afraid".' }
      - { sq: méndje, en: mind, pos: noun, gender: f, def: méndja, pl: méndje, pic: brain }
      - { sq: kujtój, en: I remember; I remind, pos: verb, past: kujtóva, part: kujtúar }
      - { sq: i vërtétë, en: true; real, pos: adjective, fem: e vërtétë, note: '"E vërteta" is "the truth".' }
      - { sq: ke të dréjtë, en: you are right, pos: phrase, pic: check-mark-button }
  - title: Homework
    words:
      - { sq: létër, en: letter; paper, pos: noun, gender: f, def: létra, pl: létra, pic: envelope }
      - { sq: stiloláps, en: pen, pos: noun, gender: m, def: stilolápsi, pl: stilolápsa, pic: pen }
      - { sq: fletóre, en: notebook, pos: noun, gender: f, def: fletórja, pl: fletóre, pic: notebook }
      - { sq: detýrë, en: task; homework; duty, pos: noun, gender: f, def: detýra, pl: detýra, pic: memo }
      - { sq: përgjígje, en: answer, pos: noun, gender: f, def: përgjígjja, pl: përgjígje }
      - { sq: përsërít, en: I repeat, pos: verb, past: përsëríta, part: përsërítur, pic: repeat-button, also: [përsëris] }
      - { sq: shpjegój, en: I explain, pos: verb, past: shpjegóva, part: shpjegúar, pic: teacher }
