id: urm4w76m
title: "North, south and abroad"
titleSq: "Veri, jug dhe diasporë"
pic: compass
reasons: [roots, travel]
lessons:
  - id: l4mxmmbn
    title: Either side of the Shkumbin
    words:
      - { id: wgqfsof4, sq: gegëríshte, en: Gheg (the northern dialect), pos: noun, gender: f, def: gegëríshtja }
      - { id: wbogzgi4, sq: toskëríshte, en: Tosk (the southern dialect), pos: noun, gender: f, def: toskëríshtja }
      - { id: whvjphf2, sq: veriór, en: northern, pos: adjective, fem: verióre }
      - { id: w9eqx7z7, sq: jugór, en: southern, pos: adjective, fem: jugóre }
      - { id: wnhfv0ny, sq: krahínë, en: region, pos: noun, gender: f, def: krahína, pl: krahína }
      - { id: w6yqedwt, sq: dallím, en: distinction; difference, pos: noun, gender: m, def: dallími, pl: dallíme, also: [ndryshim] }
  - id: lpl1lti4
    title: As they say in the north
    words:
      - { id: wvjcq8ca, sq: kallxój, en: I tell (Gheg), pos: verb, past: kallxóva, part: kallxúar, note: The standard word is tregoj. }
      - { id: wdwhd5n9, sq: vetúrë, en: car (usual in Kosovo), pos: noun, gender: f, def: vetúra, pl: vetúra, pic: automobile }
      - { id: w4mht4tw, sq: bash, en: exactly; right (mostly northern), pos: particle }
      - { id: wenfs6ir, sq: çíkë, en: girl (Gheg); a little bit, pos: noun, gender: f, def: çíka, pl: çíka, pic: girl, note: "In Tirana një çikë means \"a bit\"." }
      - { id: w1lqywqj, sq: náshta, en: maybe (Gheg), pos: adverb, note: The standard word is ndoshta. }
      - { id: wphx3gxe, sq: kah, en: towards; which way (Gheg), pos: preposition, note: The standard word is nga. }
  - id: lmo7j6vr
    title: Across the sea
    words:
      - { id: wxztqn63, sq: arbërésh, en: Arbëresh (Italo-Albanian), pos: adjective, fem: arbëréshe }
      - { id: weq4eshx, sq: pakícë, en: minority, pos: noun, gender: f, def: pakíca, pl: pakíca }
      - { id: w3xlnnbv, sq: italián, en: Italian, pos: adjective, fem: italiáne }
      - { id: w11p1z84, sq: grek, en: Greek, pos: adjective, fem: gréke }
      - { id: wthpbeu5, sq: trashëgimí, en: heritage; inheritance, pos: noun, gender: f, def: trashëgimía }
      - { id: wd8ca7wc, sq: ndër, en: among, pos: preposition }
  - id: l4qxjtlx
    title: Street talk
    words:
      - { id: wsuhj6we, sq: zhargón, en: slang, pos: noun, gender: m, def: zhargóni, pl: zhargóne }
      - { id: wsivn120, sq: çun, en: lad (Tirana), pos: noun, gender: m, def: çúni, pl: çúna, pic: boy }
      - { id: wkkeb7we, sq: gallátë, en: a laugh; fun (slang), pos: noun, gender: f, def: galláta, pic: rolling-on-the-floor-laughing }
      - { id: ws7qx7kf, sq: óre, en: "hey (familiar, to a man)", pos: interjection, also: [more, mor] }
      - { id: w96iodbr, sq: moj, en: "hey (familiar, to a woman)", pos: interjection }
      - { id: wthoxy86, sq: hiç, en: not at all (informal), pos: adverb, also: [fare, aspak] }
  - id: l5b7v2v0
    title: The right tone
    words:
      - { id: wrwgz0yy, sq: standárd, en: standard, pos: adjective, fem: standárde }
      - { id: w5x788hn, sq: shpréhje, en: expression, pos: noun, gender: f, def: shpréhja, pl: shpréhje }
      - { id: wsu68hal, sq: formál, en: formal, pos: adjective, fem: formále }
      - { id: w2ly79e8, sq: mirësjéllje, en: politeness, pos: noun, gender: f, def: mirësjéllja }
      - { id: wee7t3tb, sq: siklét, en: awkwardness; unease, pos: noun, gender: m, def: sikléti, pl: sikléte, pic: grimacing-face }
      - { id: w5z1sizm, sq: i kuptúeshëm, en: understandable, pos: adjective, fem: e kuptúeshme }
  - id: lh6oian6
    title: Borrowed words
    words:
      - { id: wzyawh41, sq: përkthýes, en: translator; interpreter, pos: noun, gender: m, def: përkthýesi, pl: përkthýes }
      - { id: wkcdl2sk, sq: rrjédhshëm, en: fluently, pos: adverb }
      - { id: wgijxglc, sq: gjermán, en: German, pos: adjective, fem: gjermáne }
      - { id: wcu2a78l, sq: francéz, en: French, pos: adjective, fem: francéze }
      - { id: wijthq50, sq: turk, en: Turkish, pos: adjective, fem: túrke }
      - { id: wx5kdyjw, sq: avásh, en: slowly; gently (informal), pos: adverb, also: [ngadalë] }
