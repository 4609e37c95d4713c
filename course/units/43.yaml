id: u8m7rm6o
title: Feelings and friends
titleSq: Ndjenja dhe miq
pic: people-hugging
reasons: [partner]
lessons:
  - id: l21urgwr
    title: "What do you feel?"
    words:
      - { id: wtc7xhjh, sq: ndjénjë, en: feeling, pos: noun, gender: f, def: ndjénja, pl: ndjénja }
      - { id: wv8f14k8, sq: ndíej, en: I feel (something), pos: verb, past: ndjéva, part: ndíer, also: [ndjej], note: 'You will often see it spelt "ndjej".' }
      - { id: wvim7avp, sq: buzëqésh, en: I smile, pos: verb, past: buzëqésha, part: buzëqéshur, pic: slightly-smiling-face }
      - { id: wdllx9r2, sq: lot, en: tear (from crying), pos: noun, gender: m, def: lóti, pl: lot, pic: crying-face }
      - { id: w3hmr6au, sq: disí, en: somehow; somewhat, pos: adverb }
      - { id: wd1fstoj, sq: aspák, en: not at all, pos: adverb }
  - id: lvklmfmd
    title: A true friend
    words:
      - { id: wmrfywho, sq: miqësí, en: friendship, pos: noun, gender: f, def: miqësía, pl: miqësí, pic: people-hugging }
      - { id: wm2r8fot, sq: besím, en: trust; faith, pos: noun, gender: m, def: besími, pl: besíme }
      - { id: wnm2vboj, sq: i sinqértë, en: honest; sincere, pos: adjective, fem: e sinqértë }
      - { id: w1rs82wp, sq: mbështés, en: I support, pos: verb, past: mbështéta, part: mbështétur, also: [mbështet] }
      - { id: wog1nvfr, sq: kushdó, en: anyone; whoever, pos: pronoun }
      - { id: wld9q4in, sq: çdokúsh, en: everyone; each person, pos: pronoun }
  - id: l30b7sot
    title: Far from home
    words:
      - { id: wri19rfz, sq: i vetmúar, en: lonely, pos: adjective, fem: e vetmúar }
      - { id: w2n2jrzr, sq: i vétëm, en: only; sole, pos: adjective, fem: e vétme }
      - { id: w5bv63nr, sq: mall, en: longing, pos: noun, gender: m, def: málli, note: '"Më ka marrë malli" is "I miss you" or "I am homesick".' }
      - { id: wytev2yu, sq: merák, en: worry, pos: noun, gender: m, def: meráku, pl: meráke, pic: worried-face, note: '"Mos u bëj merak" is "don''t worry".' }
      - { id: wmklacct, sq: kudó, en: everywhere; wherever, pos: adverb }
      - { id: wi5ql4dg, sq: i trishtúar, en: sad, pos: adjective, fem: e trishtúar, pic: pensive-face }
  - id: lp3fsht6
    title: Falling out
    words:
      - { id: w5cm8efq, sq: zemëróhem, en: I get angry, pos: verb, past: u zemëróva, part: zemërúar, pic: pouting-face }
      - { id: w5a878d0, sq: xhelóz, en: jealous, pos: adjective, fem: xhelóze }
      - { id: wll5vvkb, sq: nervóz, en: irritable; on edge, pos: adjective, fem: nervóze, pic: face-with-steam-from-nose }
      - { id: wlfb8bok, sq: tállem, en: I tease; I make fun, pos: verb, past: u tálla, part: tállur, pic: winking-face-with-tongue }
      - { id: wpkj72jj, sq: budallá, en: fool, pos: noun, gender: m, def: budallái, pl: budallénj, pic: clown-face }
      - { id: w9gc6147, sq: lëndój, en: I hurt (someone), pos: verb, past: lëndóva, part: lëndúar, pic: broken-heart }
  - id: lnlrrwws
    title: Making up
    words:
      - { id: w4ly1nyz, sq: fal, en: I forgive, pos: verb, past: fála, part: fálur, note: 'Also "I give away".' }
      - { id: w5bt8f4u, sq: fálje, en: apology; forgiveness, pos: noun, gender: f, def: fálja, pl: fálje, pic: person-bowing, note: '"Kërkoj falje" is "I apologise".' }
      - { id: woqmqrnh, sq: pajtóhem, en: I make up (after a quarrel), pos: verb, past: u pajtóva, part: pajtúar, pic: handshake }
      - { id: wfmar525, sq: gënjéshtër, en: lie, pos: noun, gender: f, def: gënjéshtra, pl: gënjéshtra, pic: lying-face }
      - { id: wdgyctxz, sq: fajtór, en: guilty; to blame, pos: adjective, fem: fajtóre }
      - { id: wci0lcnx, sq: çfarëdó, en: whatever; any, pos: pronoun }
  - id: l454ewzo
    title: Whenever you need me
    words:
      - { id: w1gplkvx, sq: míke, en: friend (woman), pos: noun, gender: f, def: míkja, pl: míke, also: [shoqe, mikeshë] }
      - { id: wmm4w3te, sq: dashurí, en: love, pos: noun, gender: f, def: dashuría, pl: dashurí, pic: red-heart }
      - { id: w6rxk9y0, sq: kurdó, en: whenever; at any time, pos: adverb }
      - { id: wf279q53, sq: ndokúsh, en: anybody (in questions), pos: pronoun }
      - { id: w5meql75, sq: i ménçur, en: wise, pos: adjective, fem: e ménçur, pic: owl }
      - { id: wsxxvicb, sq: amá, en: but; mind you, pos: conjunction }
