id: u6rl5cak
title: A day that went wrong
titleSq: Një ditë e keqe
pic: person-facepalming
reasons: []
lessons:
  - id: l8nzapm5
    title: "Where is my wallet?"
    words:
      - { id: wcs3rs5w, sq: portofól, en: wallet, pos: noun, gender: m, def: portofóli, pl: portofóla, pic: purse }
      - { id: w28ow96s, sq: xhep, en: pocket, pos: noun, gender: m, def: xhépi, pl: xhépa }
      - { id: wgrwbt1w, sq: çádër, en: umbrella, pos: noun, gender: f, def: çádra, pl: çádra, pic: umbrella, note: Also a tent or a beach parasol. }
      - { id: wo1krzw0, sq: nxjerr, en: I take out, pos: verb, past: nxóra, part: nxjérrë }
      - { id: wy7b9uxs, sq: askúnd, en: nowhere, pos: adverb }
      - { id: wak1f0st, sq: gjithandéj, en: all over the place, pos: adverb }
  - id: l41tdkft
    title: It fell and broke
    words:
      - { id: wygu5rpm, sq: thýej, en: I break, pos: verb, past: théva, part: thýer }
      - { id: wm11nqkl, sq: derdh, en: I spill; I pour, pos: verb, past: dérdha, part: dérdhur, pic: pouring-liquid }
      - { id: w3ljwxop, sq: shíshe, en: bottle, pos: noun, gender: f, def: shíshja, pl: shíshe, pic: bottle-with-popping-cork }
      - { id: wxca4flz, sq: pasqýrë, en: mirror, pos: noun, gender: f, def: pasqýra, pl: pasqýra, pic: mirror }
      - { id: wfuvvzrt, sq: dyshemé, en: floor (of a room), pos: noun, gender: f, def: dysheméja, pl: dyshemé }
      - { id: wdawwy79, sq: oh, en: oh, pos: interjection }
  - id: llwmt8re
    title: Missing the bus
    words:
      - { id: wctphzkc, sq: zë, sense: catch, en: I catch; I take up (a place), pos: verb, past: zúra, part: zë́në, note: '"Më zuri shiu" is "I got caught in the rain".' }
      - { id: wgyeeyhm, sq: mézi, en: barely; with difficulty, pos: adverb, note: '"Mezi pres" is "I can''t wait".' }
      - { id: wnz0uvta, sq: kot, en: for nothing; in vain, pos: adverb }
      - { id: wrk110ya, sq: shkállë, en: stair; ladder, pos: noun, gender: f, def: shkálla, pl: shkállë, pic: ladder }
      - { id: w33zfdnu, sq: përpára, en: ahead; in front, pos: adverb }
      - { id: wvqf90cr, sq: për fat të keq, en: unfortunately, pos: phrase }
  - id: l21fdbm4
    title: "Whose fault was it?"
    words:
      - { id: w6g9fqwo, sq: faj, en: fault; blame, pos: noun, gender: m, def: fáji, pl: fáje }
      - { id: wpt1ow6w, sq: turp, en: shame; embarrassment, pos: noun, gender: m, def: túrpi, pl: túrpe, pic: flushed-face }
      - { id: wsoz1v4t, sq: telásh, en: trouble, pos: noun, gender: m, def: teláshi, pl: teláshe }
      - { id: w6aeuycq, sq: i gabúar, en: wrong; mistaken, pos: adjective, fem: e gabúar }
      - { id: wv27d8jc, sq: qesharák, en: ridiculous, pos: adjective, fem: qesharáke }
      - { id: whx4odto, sq: ngatërrój, en: I mix up, pos: verb, past: ngatërróva, part: ngatërrúar }
  - id: l2g0xi1o
    title: Call the repairman
    words:
      - { id: wgac1ww0, sq: prish, en: I spoil; I break (a machine), pos: verb, past: prísha, part: príshur }
      - { id: wcm49cv2, sq: frigorifér, en: fridge, pos: noun, gender: m, def: frigoriféri, pl: frigoriférë }
      - { id: wa87xwwr, sq: mjéshtër, en: craftsman; master, pos: noun, gender: m, def: mjéshtri, pl: mjéshtër, pic: construction-worker }
      - { id: wfr3tgg2, sq: vrímë, en: hole, pos: noun, gender: f, def: vríma, pl: vríma, pic: hole }
      - { id: wiz02c4r, sq: i tmérrshëm, en: terrible, pos: adjective, fem: e tmérrshme }
      - { id: wzwtfdm0, sq: shkatërrój, en: I destroy; I ruin, pos: verb, past: shkatërróva, part: shkatërrúar }
  - id: luviw3gg
    title: It could be worse
    words:
      - { id: wgmzx5x3, sq: të páktën, en: at least, pos: phrase }
      - { id: wxv1ld3w, sq: pothúajse, en: almost, pos: adverb }
      - { id: w7o1anj8, sq: për fat të mírë, en: luckily, pos: phrase, pic: four-leaf-clover }
      - { id: w80i720b, sq: i mërzítur, en: upset; fed up, pos: adjective, fem: e mërzítur, pic: disappointed-face }
      - { id: wqlk9c55, sq: ah, en: ah, pos: interjection }
      - { id: wwteamvl, sq: sërísh, en: again, pos: adverb, also: [përsëri, prapë] }
