id: uczagvq9
title: What a surprise!
titleSq: Çfarë surprize!
pic: astonished-face
reasons: [family]
lessons:
  - id: l28dkfrb
    title: Well I never!
    words:
      - { id: wpgfbhb2, sq: habítem, en: I am surprised, pos: verb, past: u habíta, part: habítur, pic: astonished-face, also: [çuditem] }
      - { id: wpdfoc1g, sq: çudí, en: wonder; strange thing, pos: noun, gender: f, def: çudía, pl: çudíra }
      - { id: w59o8bpn, sq: mos më thúaj, en: you don't say; don't tell me, pos: phrase }
      - { id: wx9geii9, sq: i jashtëzakónshëm, en: extraordinary, pos: adjective, fem: e jashtëzakónshme }
      - { id: w1nb8fcz, sq: befasój, en: I take by surprise, pos: verb, past: befasóva, part: befasúar }
      - { id: w3xpwr2v, sq: eh, en: ah well, pos: interjection }
  - id: lof0jrvo
    title: How you've changed!
    words:
      - { id: wjpnigxe, sq: i páshëm, en: handsome; good-looking, pos: adjective, fem: e páshme }
      - { id: w29mb6uq, sq: dobësóhem, en: I lose weight; I grow weak, pos: verb, past: u dobësóva, part: dobësúar }
      - { id: wfayysu3, sq: shëndóshem, en: I put on weight, pos: verb, past: u shëndósha, part: shëndóshur }
      - { id: w4er18pi, sq: plákem, en: I grow old, pos: verb, past: u pláka, part: plákur }
      - { id: wp5ktkno, sq: krejtësísht, en: completely, pos: adverb, also: [plotësisht, krejt, tërësisht] }
      - { id: wmn0qiej, sq: i lezétshëm, en: cute; lovely, pos: adjective, fem: e lezétshme }
  - id: ljbinsm8
    title: Paying compliments
    words:
      - { id: wjmy803n, sq: komplimént, en: compliment, pos: noun, gender: m, def: kompliménti, pl: kompliménte }
      - { id: wa5wand1, sq: arómë, en: scent; aroma, pos: noun, gender: f, def: aróma, pl: aróma }
      - { id: wvgajby6, sq: i shkëlqýeshëm, en: splendid, pos: adjective, fem: e shkëlqýeshme, also: [i shkëlqyer] }
      - { id: w81hq7d1, sq: biskótë, en: biscuit, pos: noun, gender: f, def: biskóta, pl: biskóta, pic: cookie }
      - { id: wft5mueo, sq: stil, en: style, pos: noun, gender: m, def: stíli, pl: stíle }
      - { id: wq2w5e5x, sq: ekspért, en: expert, pos: noun, gender: m, def: ekspérti, pl: ekspértë }
  - id: l5008riz
    title: Nasty surprises
    words:
      - { id: wmpabasm, sq: bobó, en: oh no; oh dear, pos: interjection }
      - { id: wcomyvy6, sq: i fríkshëm, en: frightening, pos: adjective, fem: e fríkshme }
      - { id: wpxacejy, sq: merimángë, en: spider, pos: noun, gender: f, def: merimánga, pl: merimánga, pic: spider }
      - { id: wkz6hg2e, sq: fantázmë, en: ghost, pos: noun, gender: f, def: fantázma, pl: fantázma, pic: ghost }
      - { id: we69xk28, sq: ngel, en: I am left; I get stuck, pos: verb, past: ngéla, part: ngélur, also: [mbetem] }
      - { id: w3nzwvbx, sq: njóllë, en: stain, pos: noun, gender: f, def: njólla, pl: njólla }
  - id: lztk10fx
    title: It's a small world
    words:
      - { id: wcemy7gd, sq: rastësí, en: coincidence, pos: noun, gender: f, def: rastësía, pl: rastësí }
      - { id: wv31k0m7, sq: i paprítur, en: unexpected, pos: adjective, fem: e paprítur }
      - { id: wr42yy1d, sq: çuditërísht, en: strangely; surprisingly, pos: adverb }
      - { id: wxu4nfhr, sq: i pazakóntë, en: unusual, pos: adjective, fem: e pazakóntë, also: [i pazakonshëm] }
      - { id: whz05xxw, sq: me sa dúket, en: apparently, pos: phrase }
      - { id: wr1nuilo, sq: qëllój, en: I happen to; I hit, pos: verb, past: qëllóva, part: qëllúar, note: "Më qëlloi means \"it happened to me\", and ia qëllova \"I guessed right\"." }
  - id: ltl8j981
    title: Lost for words
    words:
      - { id: wyk7zlee, sq: reagój, en: I react, pos: verb, past: reagóva, part: reagúar }
      - { id: we4nfbwn, sq: me gójë hápur, en: open-mouthed, pos: phrase, pic: face-with-open-mouth }
      - { id: w7wp2dl0, sq: i hutúar, en: confused; absent-minded, pos: adjective, fem: e hutúar, pic: confused-face }
      - { id: wwlc4rke, sq: i trondítur, en: shocked, pos: adjective, fem: e trondítur }
      - { id: wyqlwjyn, sq: humór, en: humour; mood, pos: noun, gender: m, def: humóri }
      - { id: w1rf21tz, sq: shfáqem, en: I appear; I turn up, pos: verb, past: u shfáqa, part: shfáqur }
