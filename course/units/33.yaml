id: uu1wqb9k
title: "Have you ever?"
titleSq: "A ke qenë ndonjëherë?"
pic: world-map
reasons: [travel]
lessons:
  - id: lwqrwbjq
    title: So far
    words:
      - { id: wxdpmoa5, sq: përvójë, en: experience, pos: noun, gender: f, def: përvója, pl: përvója }
      - { id: wdqkem3a, sq: aventúrë, en: adventure, pos: noun, gender: f, def: aventúra, pl: aventúra }
      - { id: wp3lrkl2, sq: njëhérë, en: once; for a moment, pos: adverb, note: 'When you count times, write two words: "një herë, dy herë".' }
      - { id: wikfz7lh, sq: déri taní, en: so far, pos: phrase }
      - { id: w6osqnh8, sq: rast, en: occasion; chance; case, pos: noun, gender: m, def: rásti, pl: ráste }
      - { id: wjxa64a4, sq: madjé, en: even; what is more, pos: adverb }
  - id: lm6k3mvy
    title: Abroad
    words:
      - { id: wf665vlm, sq: i húaj, en: foreign, pos: adjective, fem: e húaj, note: 'Also a noun: "a foreigner" or "a stranger".' }
      - { id: w2iuh0mt, sq: shtet, en: state; country, pos: noun, gender: m, def: shtéti, pl: shtéte }
      - { id: wehk0jp7, sq: jáshtë shtétit, en: abroad, pos: phrase, pic: passport-control }
      - { id: wqiu8qhm, sq: fluturój, en: I fly, pos: verb, past: fluturóva, part: fluturúar, pic: airplane-departure }
      - { id: wt5t2n8x, sq: kultúrë, en: culture, pos: noun, gender: f, def: kultúra, pl: kultúra }
      - { id: w9p0y2ih, sq: milión, en: million, pos: number }
  - id: lxzg6sen
    title: Sights to see
    words:
      - { id: wft1a9iy, sq: i fámshëm, en: famous, pos: adjective, fem: e fámshme }
      - { id: wksca7rc, sq: i láshtë, en: ancient, pos: adjective, fem: e láshtë, pic: amphora }
      - { id: w75ckmfx, sq: shpéllë, en: cave, pos: noun, gender: f, def: shpélla, pl: shpélla }
      - { id: whtu6o0n, sq: bunkér, en: bunker, pos: noun, gender: m, def: bunkéri, pl: bunkérë }
      - { id: wmv9bru2, sq: mrekullí, en: wonder; miracle, pos: noun, gender: f, def: mrekullía, pl: mrekullí, note: 'On its own, "Wonderful!"' }
      - { id: w9wlhw0v, sq: míjëra, en: thousands, pos: number }
  - id: lrkeri1e
    title: On the farm
    words:
      - { id: wo8rdcah, sq: kálë, en: horse, pos: noun, gender: m, def: káli, pl: kúaj, pic: horse }
      - { id: wrgrd1jz, sq: gomár, en: donkey, pos: noun, gender: m, def: gomári, pl: gomárë, pic: donkey }
      - { id: wtwrt54c, sq: gjárpër, en: snake, pos: noun, gender: m, def: gjárpri, pl: gjarpërínj, pic: snake }
      - { id: wq5wvxn6, sq: kafshój, en: I bite, pos: verb, past: kafshóva, part: kafshúar }
      - { id: wyr7cj80, sq: ushqéj, en: I feed, pos: verb, past: ushqéva, part: ushqýer }
      - { id: wroexgee, sq: blétë, en: bee, pos: noun, gender: f, def: bléta, pl: blétë, pic: honeybee }
  - id: larmk3zl
    title: "Would you dare?"
    words:
      - { id: w5kl646b, sq: guxój, en: I dare, pos: verb, past: guxóva, part: guxúar }
      - { id: w9trwjul, sq: i çméndur, en: mad; crazy, pos: adjective, fem: e çméndur, pic: zany-face }
      - { id: w5a849w5, sq: i pabesúeshëm, en: unbelievable, pos: adjective, fem: e pabesúeshme, pic: exploding-head }
      - { id: ws4dbj1v, sq: seriozísht, en: seriously, pos: adverb }
      - { id: wpbn6ibc, sq: fantastík, en: fantastic, pos: adjective, fem: fantastíke }
      - { id: w2sehfnf, sq: rrezík, en: danger; risk, pos: noun, gender: m, def: rrezíku, pl: rrezíqe, pic: warning }
  - id: lcgki9k7
    title: Famous faces
    words:
      - { id: w1cnh5rm, sq: aktór, en: actor, pos: noun, gender: m, def: aktóri, pl: aktórë }
      - { id: wabnlcn5, sq: këngëtár, en: singer, pos: noun, gender: m, def: këngëtári, pl: këngëtárë, pic: man-singer }
      - { id: wv053r2b, sq: presidént, en: president, pos: noun, gender: m, def: presidénti, pl: presidéntë }
      - { id: w5uii0rr, sq: skénë, en: stage; scene, pos: noun, gender: f, def: skéna, pl: skéna }
      - { id: w7y7pdyg, sq: próvë, en: rehearsal; test; proof, pos: noun, gender: f, def: próva, pl: próva }
      - { id: wsukvpl1, sq: nja, en: about (with a number), pos: particle, also: [rreth] }
