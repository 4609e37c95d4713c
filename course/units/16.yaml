title: "What are you doing?"
titleSq: "Çfarë po bën?"
pic: telephone-receiver
reasons: [partner]
lessons:
  - title: Right now
    words:
      - { sq: po, sense: ing, en: "(right now: am, is, are …-ing)", pos: particle, note: 'It stands before the verb: "po ha" is "I am eating".' }
      - { sq: dal, en: I go out; I come out, pos: verb, past: dóla, part: dálë }
      - { sq: shoh, en: I see, pos: verb, past: páshë, part: párë, pic: eyes }
      - { sq: pres, en: I wait; I cut, pos: verb, past: príta, part: prítur, pic: hourglass-not-done }
      - { sq: rri, en: I stay; I sit, pos: verb, past: ndénja, part: ndénjur }
      - { sq: ç', en: what (short form), pos: pronoun }
  - title: On my way
    words:
      - { sq: aló, en: hello (on the phone), pos: interjection, pic: telephone-receiver }
      - { sq: momént, en: moment, pos: noun, gender: m, def: moménti, pl: moménte }
      - { sq: nxitój, en: I hurry, pos: verb, past: nxitóva, part: nxitúar, pic: person-running }
      - { sq: lëvíz, en: I move, pos: verb, past: lëvíza, part: lëvízur }
      - { sq: endé, en: still; yet, pos: adverb }
      - { sq: prápë, en: again (informal); still, pos: adverb, pic: repeat-button, also: [përsëri] }
  - title: "Come in, sit down"
    words:
      - { sq: hyj, en: I go in; I enter, pos: verb, past: hýra, part: hýrë, pic: door }
      - { sq: zbres, en: I go down; I get off, pos: verb, past: zbríta, part: zbrítur, pic: down-arrow }
      - { sq: úlem, en: I sit down, pos: verb, past: u úla, part: úlur, pic: chair }
      - { sq: lë, en: I leave (something); I let, pos: verb, past: láshë, part: lë́në }
      - { sq: vë, en: I put, pos: verb, past: vúra, part: vë́në }
      - { sq: fut, en: I put in, pos: verb, past: fúta, part: fútur, pic: inbox-tray, also: [fus] }
  - title: "What's going on?"
    words:
      - { sq: ndodh, en: it happens, pos: verb, past: ndódhi, part: ndódhur }
      - { sq: qesh, en: I laugh, pos: verb, past: qésha, part: qéshur, pic: face-with-tears-of-joy }
      - { sq: qaj, en: I cry, pos: verb, past: qáva, part: qárë, pic: loudly-crying-face }
      - { sq: shaká, en: joke, pos: noun, gender: f, def: shakája, pl: shaká, pic: winking-face-with-tongue }
      - { sq: besój, en: I believe, pos: verb, past: besóva, part: besúar }
      - { sq: thjesht, en: simply; just, pos: adverb }
  - title: Catching up
    words:
      - { sq: bisedój, en: I chat; I talk, pos: verb, past: bisedóva, part: bisedúar, pic: speech-balloon }
      - { sq: rregullój, en: I fix; I tidy, pos: verb, past: rregullóva, part: rregullúar, pic: hammer-and-wrench }
      - { sq: kompjúter, en: computer, pos: noun, gender: m, def: kompjúteri, pl: kompjúterë, pic: laptop }
      - { sq: lajm, en: piece of news, pos: noun, gender: m, def: lájmi, pl: lájme, pic: newspaper }
      - { sq: hej, en: hey, pos: interjection }
      - { sq: o, en: oh; hey (calling someone), pos: interjection, note: 'Put before a name to call out: "O Goni!"' }
      - { sq: ashtú, en: like that; so, pos: adverb, note: '"Ashtu?" is "Is that so?"' }
