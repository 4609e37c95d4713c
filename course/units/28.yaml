id: u48x2dql
title: Gifts and birthdays
titleSq: Dhurata dhe ditëlindje
pic: wrapped-gift
reasons: [partner, family]
lessons:
  - id: lspsy4pb
    title: "What shall we give her?"
    words:
      - { id: wvvzancr, sq: dhurój, en: I give (as a gift), pos: verb, past: dhuróva, part: dhurúar, pic: wrapped-gift }
      - { id: w3bvcscz, sq: u, sense: them, en: to them, pos: pronoun }
      - { id: wivgq59n, sq: lódër, en: toy, pos: noun, gender: f, def: lódra, pl: lódra, pic: teddy-bear }
      - { id: wp07weih, sq: parfúm, en: perfume, pos: noun, gender: m, def: parfúmi, pl: parfúme }
      - { id: wqspdi8n, sq: çokollátë, en: chocolate, pos: noun, gender: f, def: çokolláta, pl: çokolláta, pic: chocolate-bar }
      - { id: weez0ptn, sq: i veçántë, en: special, pos: adjective, fem: e veçántë }
  - id: l5u2d15q
    title: Invitations
    words:
      - { id: wplrdb6t, sq: kartolínë, en: greetings card; postcard, pos: noun, gender: f, def: kartolína, pl: kartolína }
      - { id: w2dolrwf, sq: zarf, en: envelope, pos: noun, gender: m, def: zárfi, pl: zárfe, pic: envelope }
      - { id: w4v7vyvp, sq: ftésë, en: invitation, pos: noun, gender: f, def: ftésa, pl: ftésa }
      - { id: w5j5o918, sq: falënderój, en: I thank, pos: verb, past: falënderóva, part: falënderúar }
      - { id: w2wdnk7k, sq: i ftúar, en: invited, pos: adjective, fem: e ftúar, note: 'Also a noun: "të ftuarit" are the guests.' }
      - { id: wcm46qsr, sq: përkét, en: it belongs, pos: verb, past: përkíti, part: përkítur }
  - id: l4x89rs0
    title: Don't tell her!
    words:
      - { id: wfzt0n1p, sq: surprízë, en: surprise, pos: noun, gender: f, def: surpríza, pl: surpríza, pic: astonished-face }
      - { id: wxim1eg5, sq: sekrét, en: secret, pos: noun, gender: m, def: sekréti, pl: sekréte, pic: shushing-face }
      - { id: wqs6jjyh, sq: fsheh, en: I hide (something), pos: verb, past: fshéha, part: fshéhur }
      - { id: wf9qfuhg, sq: zbulój, en: I discover; I find out, pos: verb, past: zbulóva, part: zbulúar }
      - { id: w2siep7m, sq: gënjéj, en: I tell a lie, pos: verb, past: gënjéva, part: gënjýer, pic: lying-face }
      - { id: wmubuxge, sq: hë, en: "well?; go on", pos: interjection }
  - id: l85t0f4c
    title: Make a wish
    words:
      - { id: wvk4dpzt, sq: qirí, en: candle, pos: noun, gender: m, def: qiríri, pl: qirínj, pic: candle }
      - { id: w2biul25, sq: fryj, en: I blow, pos: verb, past: frýva, part: frýrë, pic: wind-face }
      - { id: wv4frxng, sq: tullumbáce, en: balloon, pos: noun, gender: f, def: tullumbácja, pl: tullumbáce, pic: balloon }
      - { id: w8kylg2l, sq: dëshírë, en: wish, pos: noun, gender: f, def: dëshíra, pl: dëshíra }
      - { id: wqlzt3pp, sq: festój, en: I celebrate, pos: verb, past: festóva, part: festúar, pic: partying-face }
      - { id: wggzf26s, sq: edhé njëqínd, en: many happy returns, pos: phrase, note: 'Literally "another hundred".' }
  - id: llboybsy
    title: It's my treat
    words:
      - { id: wdym05i0, sq: qerás, en: I treat (to a drink or a sweet), pos: verb, past: qerása, part: qerásur }
      - { id: wdum22fv, sq: ofrój, en: I offer, pos: verb, past: ofróva, part: ofrúar }
      - { id: wfe9vie5, sq: cópë, en: piece, pos: noun, gender: f, def: cópa, pl: cópa, pic: shortcake }
      - { id: wa70c1iq, sq: ndaj, en: I share; I divide, pos: verb, past: ndáva, part: ndárë }
      - { id: wq836apy, sq: karaméle, en: sweet (in a wrapper), pos: noun, gender: f, def: karamélja, pl: karaméle, pic: candy }
      - { id: wew1ctd5, sq: secíli, en: each one, pos: pronoun, note: 'The feminine is "secila".' }
  - id: lz1hqw15
    title: Just what I wanted
    words:
      - { id: wlxjeird, sq: përqafój, en: I hug, pos: verb, past: përqafóva, part: përqafúar, pic: people-hugging }
      - { id: w1d2hsoa, sq: puth, en: I kiss, pos: verb, past: pútha, part: púthur, pic: face-blowing-a-kiss }
      - { id: w50p3d13, sq: meritój, en: I deserve, pos: verb, past: meritóva, part: meritúar }
      - { id: wodep3vd, sq: i përsósur, en: perfect, pos: adjective, fem: e përsósur }
      - { id: w5meelw2, sq: i kënáqur, en: pleased; satisfied, pos: adjective, fem: e kënáqur, pic: smiling-face-with-smiling-eyes }
      - { id: w5uf8weg, sq: natyrísht, en: naturally; of course, pos: adverb, also: [sigurisht] }
