id: uuve2ef3
title: If I could
titleSq: Sikur të mundja
pic: crystal-ball
reasons: []
lessons:
  - id: lohvt9b0
    title: If we won the lottery
    words:
      - { id: w8pqtnqr, sq: lotarí, en: lottery, pos: noun, gender: f, def: lotaría, pl: lotarí, also: [llotari] }
      - { id: wd6av7qv, sq: pasurí, en: wealth; fortune, pos: noun, gender: f, def: pasuría, pl: pasurí, pic: money-bag }
      - { id: wzqpkpro, sq: vílë, en: villa, pos: noun, gender: f, def: víla, pl: víla, pic: house-with-garden }
      - { id: wo1eghmu, sq: pishínë, en: swimming pool, pos: noun, gender: f, def: pishína, pl: pishína }
      - { id: wjyhrltb, sq: luksóz, en: luxurious, pos: adjective, fem: luksóze }
      - { id: wcxtosez, sq: përballój, en: I afford; I cope with, pos: verb, past: përballóva, part: përballúar }
  - id: lartqktz
    title: If I were you
    words:
      - { id: w2gs5tj7, sq: në véndin tënd, en: in your place, pos: phrase, note: "Po të isha në vendin tënd is how to say \"if I were you\"." }
      - { id: w9837umi, sq: këshillój, en: I advise, pos: verb, past: këshillóva, part: këshillúar }
      - { id: wzkab8ee, sq: sugjerój, en: I suggest, pos: verb, past: sugjeróva, part: sugjerúar }
      - { id: wste5ruy, sq: preferój, en: I prefer, pos: verb, past: preferóva, part: preferúar }
      - { id: wosd110s, sq: rrezikój, en: I risk, pos: verb, past: rrezikóva, part: rrezikúar }
      - { id: wd1ost84, sq: veprój, en: I act; I take action, pos: verb, past: vepróva, part: veprúar }
  - id: lbar479m
    title: Another life
    words:
      - { id: w4aafycx, sq: profesión, en: profession, pos: noun, gender: m, def: profesióni, pl: profesióne }
      - { id: w9q1199y, sq: pilót, en: pilot, pos: noun, gender: m, def: pilóti, pl: pilótë, pic: man-pilot }
      - { id: wjtkl22h, sq: shkrimtár, en: writer, pos: noun, gender: m, def: shkrimtári, pl: shkrimtárë }
      - { id: woc31qq7, sq: talént, en: talent, pos: noun, gender: m, def: talénti, pl: talénte }
      - { id: wtewqmze, sq: férmë, en: farm, pos: noun, gender: f, def: férma, pl: férma }
      - { id: wysu6bn6, sq: perfékt, en: perfect, pos: adjective, fem: perfékte, also: [i përsosur] }
  - id: lmzrsutq
    title: A desert island
    words:
      - { id: wq9ckd7m, sq: i shkrétë, en: deserted; poor (to be pitied), pos: adjective, fem: e shkrétë }
      - { id: wuf4khqy, sq: oqeán, en: ocean, pos: noun, gender: m, def: oqeáni, pl: oqeáne, pic: water-wave }
      - { id: w6ktgnj4, sq: kasólle, en: hut, pos: noun, gender: f, def: kasóllja, pl: kasólle, pic: hut }
      - { id: wctfhq5j, sq: mjet, en: means; tool; vehicle, pos: noun, gender: m, def: mjéti, pl: mjéte }
      - { id: w4i0f337, sq: i dobíshëm, en: useful, pos: adjective, fem: e dobíshme }
      - { id: wd5q3u3a, sq: nevójë, en: need, pos: noun, gender: f, def: nevója, pl: nevója }
  - id: lms64ngb
    title: Three wishes
    words:
      - { id: wq6mj41y, sq: zánë, en: fairy, pos: noun, gender: f, def: zána, pl: zána, pic: woman-fairy, note: In the old songs the zana is a fierce spirit of the mountains. }
      - { id: w949gvtb, sq: shkop, en: stick; wand, pos: noun, gender: m, def: shkópi, pl: shkopínj }
      - { id: w6ebowf1, sq: magjík, en: magical, pos: adjective, fem: magjíke, pic: magic-wand }
      - { id: wro0qygj, sq: i padúkshëm, en: invisible, pos: adjective, fem: e padúkshme, pic: dotted-line-face }
      - { id: wsty6nd2, sq: princéshë, en: princess, pos: noun, gender: f, def: princésha, pl: princésha, pic: princess }
      - { id: wd0q6uj5, sq: vállë, en: I wonder (in a question), pos: particle }
  - id: l2fuwf1r
    title: Dreams and reality
    words:
      - { id: whqaf9rh, sq: hapësírë, en: space, pos: noun, gender: f, def: hapësíra, pl: hapësíra, pic: milky-way }
      - { id: wwfmvbcn, sq: planét, en: planet, pos: noun, gender: m, def: planéti, pl: planétë, pic: ringed-planet }
      - { id: w7uyg90c, sq: realitét, en: reality, pos: noun, gender: m, def: realitéti, pl: realitéte }
      - { id: wdot9h39, sq: supozój, en: I suppose, pos: verb, past: supozóva, part: supozúar }
      - { id: w7z377l0, sq: i múndshëm, en: possible; likely, pos: adjective, fem: e múndshme, also: [i mundur] }
      - { id: w2gdroui, sq: ndonjë́ri, en: any one (of them), pos: pronoun, also: [ndonjëra] }
