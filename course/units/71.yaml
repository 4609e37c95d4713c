id: uhhey9fg
title: Sayings and besa
titleSq: Fjalë të urta dhe besa
pic: handshake
reasons: [roots, family]
lessons:
  - id: lz3ap37s
    title: The word given
    words:
      - { id: waz0dx6w, sq: bésë, en: word of honour, pos: noun, gender: f, def: bésa, pic: handshake, note: A promise that is kept whatever it costs. }
      - { id: w77k87cq, sq: fjálë e úrtë, en: proverb, pos: phrase, also: [proverb] }
      - { id: wk42kkg7, sq: i ndérshëm, en: honest; honourable, pos: adjective, fem: e ndérshme }
      - { id: wgcl865g, sq: kanún, en: Kanun (the old customary law), pos: noun, gender: m, def: kanúni, pl: kanúne }
      - { id: wt7pfi7x, sq: betím, en: oath, pos: noun, gender: m, def: betími, pl: betíme }
      - { id: w97gq1lz, sq: ndërgjégje, en: conscience, pos: noun, gender: f, def: ndërgjégjja }
  - id: ll7rr2hn
    title: The house belongs to the guest
    words:
      - { id: wku7ddui, sq: mikprítje, en: hospitality, pos: noun, gender: f, def: mikprítja }
      - { id: w2gzbzqr, sq: i zóti i shtëpísë, en: the host; the man of the house, pos: phrase }
      - { id: we15ej51, sq: nderój, en: I honour, pos: verb, past: nderóva, part: nderúar }
      - { id: wtx4latk, sq: stréhë, en: shelter, pos: noun, gender: f, def: stréha }
      - { id: wbcvqwao, sq: bujár, en: generous, pos: adjective, fem: bujáre }
      - { id: wgo614r4, sq: vátër, en: hearth, pos: noun, gender: f, def: vátra, pl: vátra }
  - id: l4510sg6
    title: Not to be taken literally
    words:
      - { id: w4knhj7l, sq: vras méndjen, en: I rack my brains, pos: phrase, pic: thinking-face, note: "Word for word, \"I kill the mind\"." }
      - { id: w1zaojzx, sq: një sy gjúmë, en: a nap, pos: phrase, pic: sleeping-face, note: "Word for word, \"one eye of sleep\"." }
      - { id: wqqnrfwi, sq: i bíe shkurt, en: I cut a long story short, pos: phrase }
      - { id: wm34fvvx, sq: me gjíthë zémër, en: wholeheartedly, pos: phrase }
      - { id: wp5pk9yg, sq: në májë të gjúhës, en: on the tip of the tongue, pos: phrase }
      - { id: wkdrc8dd, sq: si kókrra e móllës, en: fit as a fiddle, pos: phrase, note: "Word for word, \"like an apple\"." }
  - id: l8ljya5j
    title: Animals in sayings
    words:
      - { id: weejxi0t, sq: derr, en: pig, pos: noun, gender: m, def: dérri, pl: dérra, pic: pig }
      - { id: wkkaqdet, sq: mízë, en: fly (insect), pos: noun, gender: f, def: míza, pl: míza, pic: fly }
      - { id: wrua4y32, sq: búall, en: buffalo, pos: noun, gender: m, def: búalli, pl: búaj, pic: water-buffalo, note: "E bën mizën buall: he makes a mountain out of a molehill." }
      - { id: wzfkr759, sq: qíme, en: a hair, pos: noun, gender: f, def: qímja, pl: qíme }
      - { id: waciyswg, sq: majmún, en: monkey, pos: noun, gender: m, def: majmúni, pl: majmúnë, pic: monkey }
      - { id: wmx2ql44, sq: leh, en: I bark, pos: verb, past: léha, part: léhur }
  - id: lgc52vf0
    title: Right and wrong
    words:
      - { id: wrcovxe1, sq: djall, en: devil, pos: noun, gender: m, def: djálli, pl: djaj, pic: smiling-face-with-horns }
      - { id: w2km8xyc, sq: mëkát, en: sin; a pity, pos: noun, gender: m, def: mëkáti, pl: mëkáte }
      - { id: wmknapvu, sq: ferr, en: hell, pos: noun, gender: m, def: férri }
      - { id: wgrx9zaz, sq: njerëzór, en: human; humane, pos: adjective, fem: njerëzóre }
      - { id: w52jp19m, sq: lakmí, en: greed, pos: noun, gender: f, def: lakmía }
      - { id: wbkdttlr, sq: kurth, en: trap, pos: noun, gender: m, def: kúrthi, pl: kúrthe, pic: mouse-trap }
  - id: ldtjwfel
    title: Grandfather's wisdom
    words:
      - { id: wv7z44vc, sq: urtësí, en: wisdom, pos: noun, gender: f, def: urtësía, also: [mençuri] }
      - { id: wu39pwxy, sq: i ártë, en: golden, pos: adjective, fem: e ártë }
      - { id: w9q37ckb, sq: véçse, en: only; nothing but, pos: conjunction }
      - { id: wjpshiv7, sq: përderisá, en: as long as; given that, pos: conjunction }
      - { id: wu2gxgbr, sq: korr, en: I reap, pos: verb, past: kórra, part: kórrur }
      - { id: wbxwtqm1, sq: dalëngadálë, en: little by little, pos: adverb }
