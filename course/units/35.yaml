id: ut84g1ga
title: "What happened?"
titleSq: "Çfarë ndodhi?"
pic: detective
reasons: []
lessons:
  - id: lye5iyd9
    title: A knock at the door
    words:
      - { id: w9l84jum, sq: çast, en: instant; moment, pos: noun, gender: m, def: çásti, pl: çáste, also: [moment] }
      - { id: w9xehk8m, sq: ndërkóhë, en: meanwhile, pos: adverb }
      - { id: wsn7gpng, sq: pikërísht, en: precisely; just, pos: adverb, also: [tamam] }
      - { id: wei1kd7f, sq: trokás, en: I knock, pos: verb, past: trokíta, part: trokítur }
      - { id: w5wnapwf, sq: trémbem, en: I get a fright, pos: verb, past: u trémba, part: trémbur, pic: face-screaming-in-fear }
      - { id: wpjsn079, sq: vë re, en: I notice, pos: verb, past: vúra re, part: vë́në re }
  - id: ls93y3wf
    title: The accident
    words:
      - { id: wa74glmz, sq: aksidént, en: accident, pos: noun, gender: m, def: aksidénti, pl: aksidénte, pic: collision }
      - { id: w1dg1hec, sq: përplás, en: I crash (something); I slam, pos: verb, past: përplása, part: përplásur }
      - { id: wl4h8x4g, sq: godás, en: I hit, pos: verb, past: godíta, part: godítur, pic: oncoming-fist, also: [godit] }
      - { id: wnri5xl7, sq: motór, en: motorbike; engine, pos: noun, gender: m, def: motóri, pl: motórë, pic: motorcycle }
      - { id: wi9j6tiu, sq: xham, en: glass; window pane, pos: noun, gender: m, def: xhámi, pl: xháme }
      - { id: w96r9tzd, sq: djalósh, en: young man; lad, pos: noun, gender: m, def: djalóshi, pl: djalósha }
  - id: ldh4s8vq
    title: "Stop, thief!"
    words:
      - { id: wvkicain, sq: policí, en: police, pos: noun, gender: f, def: policía, pic: police-car }
      - { id: wzbgg0ys, sq: hajdút, en: thief, pos: noun, gender: m, def: hajdúti, pl: hajdútë }
      - { id: wrj0vv4h, sq: vjedh, en: I steal, pos: verb, past: vódha, part: vjédhur }
      - { id: w6ozwi2x, sq: zhdúkem, en: I disappear, pos: verb, past: u zhdúka, part: zhdúkur, pic: dotted-line-face }
      - { id: wmgwzxir, sq: gjúrmë, en: footprint; trace, pos: noun, gender: f, def: gjúrma, pl: gjúrmë, pic: footprints }
      - { id: wvkd69i2, sq: róje, en: guard, pos: noun, gender: f, def: rója, pl: róje, pic: guard }
  - id: llu35ltl
    title: Smoke on the roof
    words:
      - { id: wy0xiziy, sq: tym, en: smoke, pos: noun, gender: m, def: tými, pl: týmra }
      - { id: wke5t9nw, sq: zjarrfíkës, en: firefighter, pos: noun, gender: m, def: zjarrfíkësi, pl: zjarrfíkës, pic: firefighter }
      - { id: wafmhkbf, sq: çatí, en: roof, pos: noun, gender: f, def: çatía, pl: çatí }
      - { id: wavu5j4u, sq: bërtás, en: I shout, pos: verb, past: bërtíta, part: bërtítur, pic: speaking-head }
      - { id: w7zkdixz, sq: shpëtój, en: I rescue; I escape, pos: verb, past: shpëtóva, part: shpëtúar, pic: ring-buoy }
      - { id: w34ox4tc, sq: i gjállë, en: alive, pos: adjective, fem: e gjállë }
  - id: lispew3l
    title: The ground shook
    words:
      - { id: w790vaai, sq: tërmét, en: earthquake, pos: noun, gender: m, def: tërméti, pl: tërméte }
      - { id: wevb98vc, sq: drídhem, en: I shake; I tremble, pos: verb, past: u dródha, part: drédhur, pic: shaking-face }
      - { id: wp1qqft5, sq: i frikësúar, en: frightened, pos: adjective, fem: e frikësúar, pic: fearful-face }
      - { id: wkek7o3b, sq: situátë, en: situation, pos: noun, gender: f, def: situáta, pl: situáta }
      - { id: wjfekpnw, sq: ngre, en: I lift; I raise, pos: verb, past: ngríta, part: ngrítur }
      - { id: w3rx3798, sq: tip, en: guy; type, pos: noun, gender: m, def: típi, pl: típa }
  - id: lwcl9zjn
    title: Tell the truth
    words:
      - { id: w6drl74e, sq: dëshmitár, en: witness, pos: noun, gender: m, def: dëshmitári, pl: dëshmitárë }
      - { id: wy23gik9, sq: betóhem, en: I swear (it is true), pos: verb, past: u betóva, part: betúar }
      - { id: w72gghi6, sq: arsýe, en: reason, pos: noun, gender: f, def: arsýeja, pl: arsýe }
      - { id: wdzz3osb, sq: pranój, en: I accept; I admit, pos: verb, past: pranóva, part: pranúar }
      - { id: w8eo608i, sq: përsé, en: why; what for, pos: adverb, also: [pse] }
      - { id: w57jclyz, sq: zonjúshë, en: Miss; young lady, pos: noun, gender: f, def: zonjúsha, pl: zonjúsha }
