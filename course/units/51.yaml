id: ubg5im5s
title: Regrets
titleSq: Sikur ta kisha ditur
pic: pensive-face
reasons: []
lessons:
  - id: lndavczi
    title: Missed chances
    words:
      - { id: w73qnyx2, sq: keqárdhje, en: regret; sympathy, pos: noun, gender: f, def: keqárdhja }
      - { id: warf3co8, sq: peng, en: lasting regret; pledge, pos: noun, gender: m, def: péngu, pl: péngje, note: "Më ka mbetur peng means \"I have always regretted it\"." }
      - { id: wlgx29kl, sq: gabój, en: I make a mistake, pos: verb, past: gabóva, part: gabúar }
      - { id: wbpv1uzy, sq: refuzój, en: I refuse; I turn down, pos: verb, past: refuzóva, part: refuzúar, pic: person-gesturing-no }
      - { id: wyg7i4zp, sq: shfrytëzój, en: I make use of, pos: verb, past: shfrytëzóva, part: shfrytëzúar }
      - { id: wf3tahrk, sq: fatkeqësísht, en: unfortunately, pos: adverb, also: [për fat të keq] }
  - id: lcy7r7oh
    title: I should have listened
    words:
      - { id: w5lysk9d, sq: paralajmërój, en: I warn, pos: verb, past: paralajmëróva, part: paralajmërúar, pic: warning }
      - { id: wkzfdjgi, sq: kokëfórtë, en: stubborn, pos: adjective, fem: kokëfórtë }
      - { id: w5ogtxp3, sq: këmbëngúl, en: I insist, pos: verb, past: këmbëngúla, part: këmbëngúlur }
      - { id: wzw3dpb9, sq: budallallë́k, en: silly thing; nonsense, pos: noun, gender: m, def: budallallë́ku, pl: budallallë́qe }
      - { id: wn7qze0y, sq: mend, en: good sense; brains, pos: noun, gender: f, def: méndtë, note: "Plural only. Ka mend means \"he is clever\"." }
      - { id: wr0pzdat, sq: veprím, en: action, pos: noun, gender: m, def: veprími, pl: vepríme }
  - id: lgnuhhya
    title: "More haste, less speed"
    words:
      - { id: wnqzczxm, sq: nxitím, en: hurry; haste, pos: noun, gender: m, def: nxitími }
      - { id: wqwhyutb, sq: i pakujdésshëm, en: careless, pos: adjective, fem: e pakujdésshme }
      - { id: wkbccjc7, sq: pasójë, en: consequence, pos: noun, gender: f, def: pasója, pl: pasója }
      - { id: wryel0pa, sq: shmang, en: I avoid, pos: verb, past: shmánga, part: shmángur }
      - { id: w957lubd, sq: dëm, en: damage; harm, pos: noun, gender: m, def: dë́mi, pl: dë́me }
      - { id: w64n3833, sq: shkaktój, en: I cause, pos: verb, past: shkaktóva, part: shkaktúar }
  - id: lo6096wv
    title: A near thing
    words:
      - { id: we2ok4h1, sq: për pak, en: very nearly; for a little, pos: phrase }
      - { id: wf21auch, sq: shyqýr, en: thank goodness, pos: interjection }
      - { id: wh9uyvaq, sq: rrëshqás, en: I slip; I slide, pos: verb, past: rrëshqíta, part: rrëshqítur }
      - { id: w2a7rcgi, sq: grópë, en: pit; pothole, pos: noun, gender: f, def: grópa, pl: grópa, pic: hole }
      - { id: wlsfmibu, sq: pësój, en: I come to harm; I undergo, pos: verb, past: pësóva, part: pësúar }
      - { id: wgune49z, sq: mbërríj, en: I arrive, pos: verb, past: mbërríta, part: mbërrítur, also: [arrij] }
  - id: lz5ikuj6
    title: What I shouldn't have said
    words:
      - { id: wd6p6jac, sq: hesht, en: I keep quiet, pos: verb, past: héshta, part: héshtur, pic: zipper-mouth-face }
      - { id: w9i1rosd, sq: ofendój, en: I offend, pos: verb, past: ofendóva, part: ofendúar, also: [fyej] }
      - { id: w7dx67uv, sq: zhgënjéj, en: I disappoint, pos: verb, past: zhgënjéva, part: zhgënjýer }
      - { id: wyqf6rsh, sq: ndjésë, en: apology; pardon, pos: noun, gender: f, def: ndjésa, note: Kërkoj ndjesë is a little more formal than kërkoj falje. }
      - { id: wgrn2qcv, sq: sjéllje, en: behaviour, pos: noun, gender: f, def: sjéllja, pl: sjéllje }
      - { id: wyuo2e09, sq: sqarój, en: I clear up; I clarify, pos: verb, past: sqaróva, part: sqarúar }
  - id: l35akog1
    title: Starting again
    words:
      - { id: w5wrcgxu, sq: dështój, en: I fail, pos: verb, past: dështóva, part: dështúar }
      - { id: wgdol4k7, sq: përpjékje, en: effort; attempt, pos: noun, gender: f, def: përpjékja, pl: përpjékje }
      - { id: wplcbexg, sq: heq dórë, en: I give up, pos: phrase }
      - { id: wp65sj3c, sq: nga e pára, en: from scratch, pos: phrase }
      - { id: w7su2ez1, sq: fajësój, en: I blame, pos: verb, past: fajësóva, part: fajësúar }
      - { id: wfpsmp8v, sq: néjse, en: anyway; never mind, pos: particle }
