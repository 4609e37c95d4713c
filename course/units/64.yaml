id: u60d5m3m
title: Body and mind
titleSq: Trupi dhe mendja
pic: person-in-lotus-position
reasons: []
lessons:
  - id: l4k4gb22
    title: Under stress
    words:
      - { id: w1qv48xm, sq: édhe pse, en: even though, pos: conjunction, also: [megjithëse, ndonëse] }
      - { id: wtujwsn4, sq: stres, en: stress, pos: noun, gender: m, def: strési }
      - { id: wlv6ndc0, sq: ankth, en: anxiety, pos: noun, gender: m, def: ánkthi, pl: ánkthe, pic: anxious-face-with-sweat }
      - { id: w44fifwj, sq: lódhje, en: tiredness, pos: noun, gender: f, def: lódhja, pic: yawning-face }
      - { id: wlrfca4h, sq: pagjumësí, en: insomnia, pos: noun, gender: f, def: pagjumësía }
      - { id: wdtj2z46, sq: normalísht, en: normally, pos: adverb }
  - id: lzanz6gr
    title: Keeping fit
    words:
      - { id: whs6u4h7, sq: megjithësé, en: although, pos: conjunction, also: [edhe pse, ndonëse] }
      - { id: w5l0tb4d, sq: paléstër, en: gym, pos: noun, gender: f, def: paléstra, pl: paléstra, pic: person-lifting-weights }
      - { id: wdvfv5mp, sq: múskul, en: muscle, pos: noun, gender: m, def: múskuli, pl: múskuj, pic: flexed-biceps }
      - { id: wrknhz1a, sq: stërvítje, en: workout; training, pos: noun, gender: f, def: stërvítja, pl: stërvítje }
      - { id: w9oepwek, sq: i rrégullt, en: regular; tidy, pos: adjective, fem: e rrégullt }
      - { id: wto7jew6, sq: fizík, en: physical, pos: adjective, fem: fizíke }
  - id: l4btv18l
    title: Eating well
    words:
      - { id: w4sllitw, sq: sadó, en: however much, pos: conjunction }
      - { id: wpnm4g6m, sq: diétë, en: diet, pos: noun, gender: f, def: diéta, pl: diéta }
      - { id: wpasvwmy, sq: vitamínë, en: vitamin, pos: noun, gender: f, def: vitamína, pl: vitamína }
      - { id: wn0s0fzl, sq: alkoól, en: alcohol, pos: noun, gender: m, def: alkoóli, pic: tumbler-glass }
      - { id: wqgvnd3k, sq: efékt, en: effect, pos: noun, gender: m, def: efékti, pl: efékte }
      - { id: wx22gnko, sq: teprój, en: I overdo, pos: verb, past: tepróva, part: teprúar, note: "Usually with e: mos e tepro, don't overdo it." }
  - id: lfh39jmx
    title: Breathe in
    words:
      - { id: w3ktu4lx, sq: lëvízje, en: movement, pos: noun, gender: f, def: lëvízja, pl: lëvízje }
      - { id: wor8mos6, sq: stomák, en: stomach, pos: noun, gender: m, def: stomáku }
      - { id: wvsb4kq8, sq: mushkërí, en: lung, pos: noun, gender: f, def: mushkëría, pl: mushkërí, pic: lungs }
      - { id: woddpuce, sq: bállë, en: forehead, pos: noun, gender: m, def: bálli }
      - { id: wul29w6m, sq: sup, en: shoulder, pos: noun, gender: m, def: súpi, pl: súpe, also: [shpatull] }
      - { id: wymf2oqm, sq: marr frýmë, en: I breathe, pos: phrase, pic: face-exhaling }
  - id: lcaoybv7
    title: Peace of mind
    words:
      - { id: w6jh5aow, sq: ndónëse, en: though, pos: conjunction, also: [megjithëse, edhe pse] }
      - { id: wpyz10yx, sq: psikológ, en: psychologist, pos: noun, gender: m, def: psikológu, pl: psikológë }
      - { id: w13fgdvn, sq: mendór, en: mental, pos: adjective, fem: mendóre }
      - { id: wjc9e9di, sq: emoción, en: emotion, pos: noun, gender: m, def: emocióni, pl: emocióne }
      - { id: wzxx3im9, sq: kujtésë, en: memory (the ability), pos: noun, gender: f, def: kujtésa }
      - { id: wtpjdw0j, sq: ndikój, en: I affect; I influence, pos: verb, past: ndikóva, part: ndikúar }
  - id: lzh1gtjk
    title: Prevention and cure
    words:
      - { id: wix92enr, sq: pavarësísht, en: despite; regardless, pos: preposition }
      - { id: w21bixm0, sq: sëmúndje, en: illness, pos: noun, gender: f, def: sëmúndja, pl: sëmúndje, pic: face-with-thermometer }
      - { id: wi78c6d1, sq: parandalój, en: I prevent, pos: verb, past: parandalóva, part: parandalúar }
      - { id: w6z0y0t7, sq: virús, en: virus, pos: noun, gender: m, def: virúsi, pl: virúse, pic: microbe }
      - { id: wrj4in5h, sq: vaksínë, en: vaccine, pos: noun, gender: f, def: vaksína, pl: vaksína, pic: syringe }
      - { id: wsz1fhzw, sq: mjekësór, en: medical, pos: adjective, fem: mjekësóre, pic: stethoscope }
