id: u221em0f
title: At the doctor's
titleSq: Te mjeku
pic: stethoscope
reasons: [travel]
lessons:
  - id: ll9mp9av
    title: I caught a cold
    words:
      - { id: w243oayy, sq: sëmúrem, en: I fall ill, pos: verb, past: u sëmúra, part: sëmúrë, pic: face-with-thermometer }
      - { id: wz525pgj, sq: ftóhem, en: I catch a cold; I get cold, pos: verb, past: u ftóha, part: ftóhur, pic: sneezing-face }
      - { id: wbomuidm, sq: kollítem, en: I cough, pos: verb, past: u kollíta, part: kollítur }
      - { id: wfun3155, sq: u, sense: self, en: oneself (marks the past of -em verbs), pos: particle }
      - { id: wmpcat66, sq: paciént, en: patient, pos: noun, gender: m, def: paciénti, pl: paciéntë }
      - { id: whwxmn6k, sq: gjéndje, en: state; condition, pos: noun, gender: f, def: gjéndja, pl: gjéndje }
  - id: lioibay3
    title: I fell over
    words:
      - { id: w2f2w8td, sq: rrëzóhem, en: I fall over, pos: verb, past: u rrëzóva, part: rrëzúar }
      - { id: wgaac4k7, sq: vrítem, en: I hurt myself, pos: verb, past: u vráva, part: vrárë, pic: face-with-head-bandage, note: 'In the news it means "I am killed", but after a fall "U vrave?" only asks if you are hurt.' }
      - { id: wjrusp8t, sq: gju, en: knee, pos: noun, gender: m, def: gjúri, pl: gjúnjë }
      - { id: wg8g4t19, sq: gisht, en: finger; toe, pos: noun, gender: m, def: gíshti, pl: gíshta, pic: index-pointing-up }
      - { id: ww18w5ci, sq: qáfë, en: neck, pos: noun, gender: f, def: qáfa, pl: qáfa }
      - { id: wyur3uov, sq: ákull, en: ice, pos: noun, gender: m, def: ákulli, pl: ákuj, pic: ice }
  - id: lczp6cud
    title: The examination
    words:
      - { id: wsb3jk29, sq: kontrollój, en: I check; I examine, pos: verb, past: kontrollóva, part: kontrollúar, pic: stethoscope }
      - { id: w8oqr8zo, sq: mas, en: I measure, pos: verb, past: máta, part: mátur, pic: straight-ruler, also: [mat] }
      - { id: wu63d8s5, sq: tensión, en: blood pressure; tension, pos: noun, gender: m, def: tensióni, pl: tensióne }
      - { id: wibx4uza, sq: analízë, en: medical test; analysis, pos: noun, gender: f, def: analíza, pl: analíza, pic: test-tube }
      - { id: wn3cjpgl, sq: gjoks, en: chest, pos: noun, gender: m, def: gjóksi, pl: gjókse }
      - { id: wsn2to18, sq: normál, en: normal, pos: adjective, fem: normále }
  - id: l33ysfi7
    title: In casualty
    words:
      - { id: w4g5k4hj, sq: urgjéncë, en: emergency; casualty department, pos: noun, gender: f, def: urgjénca, pl: urgjénca }
      - { id: w3c3c9e1, sq: ambuláncë, en: ambulance, pos: noun, gender: f, def: ambulánca, pl: ambulánca, pic: ambulance, note: Also a local clinic. }
      - { id: wuadudca, sq: infermiére, en: nurse, pos: noun, gender: f, def: infermiérja, pl: infermiére, pic: woman-health-worker, also: [infermier], note: 'A male nurse is "infermier".' }
      - { id: w4x4zp51, sq: plágë, en: wound, pos: noun, gender: f, def: plága, pl: plágë, pic: adhesive-bandage }
      - { id: wykpwwbf, sq: kóckë, en: bone, pos: noun, gender: f, def: kócka, pl: kócka, pic: bone }
      - { id: w3m56yt0, sq: gjilpë́rë, en: needle; injection, pos: noun, gender: f, def: gjilpë́ra, pl: gjilpë́ra, pic: syringe }
  - id: l2u8c4uz
    title: Don't worry
    words:
      - { id: wbd8pvvq, sq: shqetësóhem, en: I worry, pos: verb, past: u shqetësóva, part: shqetësúar, pic: worried-face }
      - { id: wp7rj1uy, sq: serióz, en: serious, pos: adjective, fem: serióze }
      - { id: waa8em45, sq: operación, en: operation, pos: noun, gender: m, def: operacióni, pl: operacióne }
      - { id: w29ob5qt, sq: shtatzë́në, en: pregnant, pos: adjective, pic: pregnant-woman }
      - { id: wcty911w, sq: tru, en: brain, pos: noun, gender: m, def: trúri, pl: tru, pic: brain }
      - { id: wuduu6zv, sq: kontróll, en: check-up; control, pos: noun, gender: m, def: kontrólli, pl: kontrólle }
  - id: lwjhusj1
    title: Getting better
    words:
      - { id: w9pebwvm, sq: shëróhem, en: I get well, pos: verb, past: u shëróva, part: shërúar }
      - { id: wnmbck0g, sq: këshíllë, en: piece of advice, pos: noun, gender: f, def: këshílla, pl: këshílla }
      - { id: w48y9c59, sq: duhán, en: tobacco; smoking, pos: noun, gender: m, def: duháni, note: 'Albanians "drink" it: "pi duhan" is "I smoke".' }
      - { id: wz6f36ya, sq: cigáre, en: cigarette, pos: noun, gender: f, def: cigárja, pl: cigáre, pic: cigarette }
      - { id: wjemoqsr, sq: i shëndétshëm, en: healthy, pos: adjective, fem: e shëndétshme }
      - { id: wre0a6is, sq: durój, en: I put up with; I bear, pos: verb, past: duróva, part: durúar }
