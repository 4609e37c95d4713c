id: unsofolc
title: The wedding
titleSq: Dasma
pic: wedding
reasons: [partner, family]
lessons:
  - id: leuhp2vm
    title: The big day
    words:
      - { id: wxenv9wh, sq: ceremoní, en: ceremony, pos: noun, gender: f, def: ceremonía, pl: ceremoní }
      - { id: wdjrb7cl, sq: krushk, en: in-law (from the other family), pos: noun, gender: m, def: krúshku, pl: krushq, note: The krushq are also the party that comes to fetch the bride. }
      - { id: wm3rkw3p, sq: dasmór, en: wedding guest, pos: noun, gender: m, def: dasmóri, pl: dasmórë }
      - { id: w4vxgzkz, sq: véllo, en: veil, pos: noun, gender: f, def: vélloja, pl: véllo, pic: woman-with-veil }
      - { id: wyj8w0qk, sq: speciál, en: special, pos: adjective, fem: speciále, also: [i veçantë] }
      - { id: wvofbtaz, sq: buqétë, en: bouquet, pos: noun, gender: f, def: buqéta, pl: buqéta, pic: bouquet }
  - id: lttsxk0b
    title: Strike up the band
    words:
      - { id: wrec2fhg, sq: orkéstër, en: band; orchestra, pos: noun, gender: f, def: orkéstra, pl: orkéstra }
      - { id: wwbwa7ss, sq: daúlle, en: drum, pos: noun, gender: f, def: daúllja, pl: daúlle, pic: long-drum }
      - { id: w4jy1smr, sq: vallëzój, en: I dance, pos: verb, past: vallëzóva, part: vallëzúar, pic: woman-dancing, also: [kërcej] }
      - { id: weofkypj, sq: véshje, en: outfit; clothing, pos: noun, gender: f, def: véshja, pl: véshje }
      - { id: wl3l03di, sq: shampánjë, en: champagne, pos: noun, gender: f, def: shampánja, pic: bottle-with-popping-cork }
      - { id: w2ekpkef, sq: madhështór, en: magnificent, pos: adjective, fem: madhështóre }
  - id: lhq6f1rh
    title: Ladies and gentlemen
    words:
      - { id: wixinzrb, sq: fjalím, en: speech, pos: noun, gender: m, def: fjalími, pl: fjalíme }
      - { id: w16o4rx9, sq: mikrofón, en: microphone, pos: noun, gender: m, def: mikrofóni, pl: mikrofóna, pic: microphone }
      - { id: wgyemf5y, sq: i praníshëm, en: present (in the room), pos: adjective, fem: e praníshme }
      - { id: woao380m, sq: në émër të, en: on behalf of, pos: phrase }
      - { id: w6cu47fj, sq: pára së gjíthash, en: first of all, pos: phrase }
      - { id: wqqd05rw, sq: i sótëm, en: today's, pos: adjective, fem: e sótme }
  - id: lek0zell
    title: Giving thanks
    words:
      - { id: wb9epfsy, sq: mirënjóhje, en: gratitude, pos: noun, gender: f, def: mirënjóhja, pic: folded-hands }
      - { id: wmk1glg9, sq: falënderím, en: thanks, pos: noun, gender: m, def: falënderími, pl: falënderíme }
      - { id: w2yr5b2q, sq: përkushtím, en: devotion, pos: noun, gender: m, def: përkushtími }
      - { id: w1bkfa6c, sq: sakrifícë, en: sacrifice, pos: noun, gender: f, def: sakrifíca, pl: sakrifíca }
      - { id: wuvfwm84, sq: familjár, en: family (as in family life), pos: adjective, fem: familjáre }
      - { id: w2xwgt0b, sq: jashtëzakonísht, en: extremely, pos: adverb }
  - id: l4cw5m2k
    title: Side by side
    words:
      - { id: wsx2bkje, sq: i paharrúeshëm, en: unforgettable, pos: adjective, fem: e paharrúeshme }
      - { id: wh4vy2jn, sq: përjetój, en: I experience; I live through, pos: verb, past: përjetóva, part: përjetúar }
      - { id: wroprxn4, sq: i përjétshëm, en: eternal, pos: adjective, fem: e përjétshme, pic: infinity }
      - { id: wbsx17pz, sq: bashkój, en: I unite; I join together, pos: verb, past: bashkóva, part: bashkúar }
      - { id: wswzo8oo, sq: krah për krah, en: side by side, pos: phrase }
      - { id: weysm695, sq: shoqërój, en: I accompany, pos: verb, past: shoqëróva, part: shoqërúar }
  - id: ljzwatdg
    title: Only the beginning
    words:
      - { id: w5fcwoqn, sq: múaj mjálti, en: honeymoon, pos: phrase }
      - { id: w33hq1ct, sq: agím, en: dawn, pos: noun, gender: m, def: agími, pl: agíme, pic: sunrise }
      - { id: wti9skcf, sq: së fúndi, en: lastly; recently, pos: phrase }
      - { id: w3ukfe2k, sq: arrítje, en: achievement, pos: noun, gender: f, def: arrítja, pl: arrítje, pic: trophy }
      - { id: wf50ouih, sq: vazhdím, en: continuation, pos: noun, gender: m, def: vazhdími, pl: vazhdíme }
      - { id: wg9dzp9r, sq: përgëzój, en: I congratulate, pos: verb, past: përgëzóva, part: përgëzúar, pic: clapping-hands }
