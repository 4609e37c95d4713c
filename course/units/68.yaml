id: u56mc7nl
title: "Songs, films and books"
titleSq: "Këngë, filma dhe libra"
pic: clapper-board
reasons: []
lessons:
  - id: lid4m623
    title: An old song
    words:
      - { id: wjh6pqyi, sq: melodí, en: tune; melody, pos: noun, gender: f, def: melodía, pl: melodí, pic: musical-notes }
      - { id: whc7da4m, sq: rítëm, en: rhythm, pos: noun, gender: m, def: rítmi, pl: rítme }
      - { id: w6ikwr2g, sq: varg, en: line (of verse); string, pos: noun, gender: m, def: várgu, pl: várgje }
      - { id: wnry8fm2, sq: popullór, en: folk; popular, pos: adjective, fem: popullóre }
      - { id: w2frpevd, sq: violínë, en: violin, pos: noun, gender: f, def: violína, pl: violína, pic: violin }
      - { id: wcqlterr, sq: sikúrse, en: just like; as, pos: conjunction, also: [siç, ashtu si] }
  - id: l3w280ui
    title: On the screen
    words:
      - { id: w86z9s2g, sq: regjisór, en: film director, pos: noun, gender: m, def: regjisóri, pl: regjisórë, pic: clapper-board }
      - { id: w7xy418u, sq: rol, en: role, pos: noun, gender: m, def: róli, pl: róle }
      - { id: wxqoutsf, sq: komedí, en: comedy, pos: noun, gender: f, def: komedía, pl: komedí }
      - { id: wx7xfzxv, sq: seriál, en: TV series, pos: noun, gender: m, def: seriáli, pl: seriále, pic: television }
      - { id: w94jmq7f, sq: sezón, en: season (of a series or sport), pos: noun, gender: m, def: sezóni, pl: sezóne }
      - { id: wkgn6s7m, sq: emocionúes, en: exciting, pos: adjective, fem: emocionúese }
  - id: l5s7xy5z
    title: A good book
    words:
      - { id: witp14kr, sq: román, en: novel, pos: noun, gender: m, def: románi, pl: románe, pic: closed-book }
      - { id: wh0o12yz, sq: tregím, en: short story, pos: noun, gender: m, def: tregími, pl: tregíme }
      - { id: w31tbo04, sq: poezí, en: poem; poetry, pos: noun, gender: f, def: poezía, pl: poezí }
      - { id: wff8f2q5, sq: personázh, en: character (in a story), pos: noun, gender: m, def: personázhi, pl: personázhe }
      - { id: wkx4rxf2, sq: kapítull, en: chapter, pos: noun, gender: m, def: kapítulli, pl: kapítuj }
      - { id: wdbszj2f, sq: botój, en: I publish, pos: verb, past: botóva, part: botúar }
  - id: lmxs7glc
    title: At the gallery
    words:
      - { id: w9i7wqb2, sq: art, en: art, pos: noun, gender: m, def: árti, pl: árte, pic: artist-palette }
      - { id: wffwojw5, sq: artíst, en: artist, pos: noun, gender: m, def: artísti, pl: artístë, pic: artist }
      - { id: wzanxrug, sq: piktúrë, en: painting, pos: noun, gender: f, def: piktúra, pl: piktúra, pic: framed-picture }
      - { id: wguyu4xa, sq: ekspozítë, en: exhibition, pos: noun, gender: f, def: ekspozíta, pl: ekspozíta }
      - { id: wa2tnoat, sq: vépër, en: work (of art); deed, pos: noun, gender: f, def: vépra, pl: vépra }
      - { id: wchgb184, sq: frymëzój, en: I inspire, pos: verb, past: frymëzóva, part: frymëzúar }
  - id: l9f70t7o
    title: The more I read
    words:
      - { id: wjd83ilr, sq: përkthím, en: translation, pos: noun, gender: m, def: përkthími, pl: përkthíme }
      - { id: wkmu2gqs, sq: përshkrúaj, en: I describe, pos: verb, past: përshkróva, part: përshkrúar }
      - { id: w5e34ht5, sq: klasík, en: classic; classical, pos: adjective, fem: klasíke }
      - { id: w3y59rto, sq: i ndërlikúar, en: complicated, pos: adjective, fem: e ndërlikúar, also: [i komplikuar] }
      - { id: wqlpt3az, sq: poét, en: poet, pos: noun, gender: m, def: poéti, pl: poétë }
      - { id: w9b3d3sz, sq: tërësísht, en: entirely, pos: adverb, also: [krejtësisht, plotësisht] }
  - id: l9g2z1ww
    title: The festival
    words:
      - { id: wavk16yh, sq: festivál, en: festival, pos: noun, gender: m, def: festiváli, pl: festivále }
      - { id: w7riagdn, sq: publík, en: audience; public, pos: noun, gender: m, def: publíku, note: "Also an adjective: transporti publik." }
      - { id: wd0tnqbm, sq: prékës, en: moving; touching, pos: adjective, fem: prékëse }
      - { id: wq59isb1, sq: fitúes, en: winner, pos: noun, gender: m, def: fitúesi, pl: fitúes, pic: 1st-place-medal }
      - { id: w2g4l5mo, sq: mbresëlë́nës, en: impressive, pos: adjective, fem: mbresëlë́nëse }
      - { id: wkl80cig, sq: veçanërísht, en: particularly, pos: adverb, also: [sidomos] }
