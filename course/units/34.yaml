id: uq7njo7x
title: When I was little
titleSq: Kur isha fëmijë
pic: kite
reasons: [family, roots]
lessons:
  - id: lqlpwch4
    title: Growing up
    words:
      - { id: w6xnz2bw, sq: fëmijërí, en: childhood, pos: noun, gender: f, def: fëmijëría }
      - { id: wipn6dl9, sq: dikúr, en: once; long ago, pos: adverb }
      - { id: wfja7lh4, sq: rrítem, en: I grow up, pos: verb, past: u rríta, part: rrítur, pic: seedling }
      - { id: wem18lbu, sq: lind, en: I am born, pos: verb, past: línda, part: líndur, note: 'Also "I give birth" and, of the sun, "it rises".' }
      - { id: wefw0msv, sq: móshë, en: age, pos: noun, gender: f, def: mósha, pl: mósha }
      - { id: wf7u4of0, sq: vogëlúsh, en: little one, pos: noun, gender: m, def: vogëlúshi, pl: vogëlúshë, pic: child }
  - id: li4p4fhm
    title: Games in the yard
    words:
      - { id: wapcx4gg, sq: kúkull, en: doll, pos: noun, gender: f, def: kúkulla, pl: kúkulla, pic: nesting-dolls }
      - { id: w5vv67k6, sq: vizatój, en: I draw, pos: verb, past: vizatóva, part: vizatúar, pic: crayon }
      - { id: w22b251v, sq: ngjítem, en: I climb, pos: verb, past: u ngjíta, part: ngjítur, pic: person-climbing }
      - { id: w7lhm8d1, sq: fshíhem, en: I hide (myself), pos: verb, past: u fshéha, part: fshéhur, pic: face-with-peeking-eye }
      - { id: whhch0jj, sq: obórr, en: yard, pos: noun, gender: m, def: obórri, pl: obórre }
      - { id: wsio3c60, sq: zíhem, en: I quarrel, pos: verb, past: u zúra, part: zë́në }
  - id: lf1y7nkh
    title: Schooldays
    words:
      - { id: w4u9soqm, sq: klásë, en: class; classroom, pos: noun, gender: f, def: klása, pl: klása }
      - { id: w1fqf00z, sq: nxë́nës, en: pupil, pos: noun, gender: m, def: nxë́nësi, pl: nxë́nës }
      - { id: w4n406hr, sq: laps, en: pencil, pos: noun, gender: m, def: lápsi, pl: lápsa, pic: pencil }
      - { id: w4b1eoxc, sq: nótë, en: mark (at school), pos: noun, gender: f, def: nóta, pl: nóta, note: "Marks run from 4, a fail, to 10." }
      - { id: wa2mgcxi, sq: síllem, en: I behave, pos: verb, past: u sólla, part: sjéllë }
      - { id: wjisjatu, sq: lejój, en: I allow; I let, pos: verb, past: lejóva, part: lejúar }
  - id: llg28pff
    title: Summers in the village
    words:
      - { id: wgdkvgun, sq: lópë, en: cow, pos: noun, gender: f, def: lópa, pl: lópë, pic: cow }
      - { id: wwjcnlak, sq: déle, en: sheep, pos: noun, gender: f, def: délja, pl: déle, pic: ewe }
      - { id: wryyr8ky, sq: dhi, en: goat, pos: noun, gender: f, def: dhía, pl: dhi, pic: goat }
      - { id: wxgh70nc, sq: hardhí, en: vine, pos: noun, gender: f, def: hardhía, pl: hardhí }
      - { id: weru2o5z, sq: mbledh, en: I gather; I pick, pos: verb, past: mblódha, part: mblédhur }
      - { id: waji43ju, sq: plak, en: old man, pos: noun, gender: m, def: pláku, pl: pleq, pic: old-man }
  - id: lpzpxkls
    title: Bedtime stories
    words:
      - { id: wgnhwj8h, sq: përrállë, en: fairy tale, pos: noun, gender: f, def: përrálla, pl: përrálla, pic: woman-fairy }
      - { id: wgbvid56, sq: përbíndësh, en: monster, pos: noun, gender: m, def: përbíndëshi, pl: përbíndësha, pic: ogre }
      - { id: waf9zobu, sq: heró, en: hero, pos: noun, gender: m, def: herói, pl: herónj, pic: man-superhero }
      - { id: wbg9xulz, sq: errësírë, en: darkness, pos: noun, gender: f, def: errësíra }
      - { id: wzkgi211, sq: magjí, en: magic, pos: noun, gender: f, def: magjía, pl: magjí, pic: magic-wand }
      - { id: wtkafyop, sq: mbroj, en: I protect, pos: verb, past: mbrójta, part: mbrójtur, pic: shield }
  - id: l8n4bbt6
    title: "Do you remember?"
    words:
      - { id: wte4f5d3, sq: kujtóhem, en: I recall, pos: verb, past: u kujtóva, part: kujtúar, note: 'Most often "më kujtohet": it comes back to me.' }
      - { id: ws2kqbzj, sq: kujtím, en: memory; keepsake, pos: noun, gender: m, def: kujtími, pl: kujtíme }
      - { id: wiqspuaf, sq: mbaj mend, en: I remember, pos: verb, past: mbájta mend, part: mbájtur mend }
      - { id: w4l6va8q, sq: qúaj, en: I call (by a name), pos: verb, past: qúajta, part: qúajtur }
      - { id: wbcwcw2r, sq: i várfër, en: poor, pos: adjective, fem: e várfër }
      - { id: wv2sartz, sq: i pásur, en: rich, pos: adjective, fem: e pásur, pic: money-mouth-face }
