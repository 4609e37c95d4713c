id: uj7frzr2
title: A trip to Kosovo
titleSq: Një udhëtim në Kosovë
pic: derelict-house
reasons: [roots, family, travel]
lessons:
  - id: lwmmci96
    title: At the border
    words:
      - { id: w7j3w8y3, sq: kufí, en: border; limit, pos: noun, gender: m, def: kufíri, pl: kufíj, pic: passport-control }
      - { id: w9med1lp, sq: éuro, en: euro, pos: noun, gender: f, def: éuroja, pl: éuro, pic: euro-banknote }
      - { id: w26ulb57, sq: cent, en: cent, pos: noun, gender: m, def: cénti, pl: céntë, pic: coin }
      - { id: wwgz6idv, sq: dogánë, en: customs, pos: noun, gender: f, def: dogána, pl: dogána, pic: customs }
      - { id: wt5u4u2f, sq: autostrádë, en: motorway, pos: noun, gender: f, def: autostráda, pl: autostráda, pic: motorway }
      - { id: wyc7w7zi, sq: ndódhem, en: I am situated; I find myself, pos: verb, past: u ndódha, part: ndódhur }
  - id: lz9t3dq5
    title: "Qysh je?"
    words:
      - { id: wwyzvvgw, sq: qysh, en: how (Kosovo), pos: adverb }
      - { id: wiwtg5jy, sq: tung, en: hi; bye (Kosovo), pos: interjection, pic: waving-hand }
      - { id: wc6i2hxq, sq: çka, en: what (Kosovo), pos: pronoun }
      - { id: w6bn50px, sq: tash, en: now (Kosovo), pos: adverb }
      - { id: wrkyqgf9, sq: shpi, en: house; home (Kosovo), pos: noun, gender: f, def: shpía, pl: shpi, pic: house }
      - { id: wuyiaell, sq: tungjatjéta, en: hello (traditional), pos: interjection, note: 'Literally "may your life be long".' }
  - id: lyct5hfb
    title: A different accent
    words:
      - { id: wdxm6q7e, sq: dialékt, en: dialect, pos: noun, gender: m, def: dialékti, pl: dialékte }
      - { id: wjgubsth, sq: theks, en: accent; stress, pos: noun, gender: m, def: théksi, pl: théksa }
      - { id: w9d3gvqm, sq: dallój, en: I tell apart; I make out, pos: verb, past: dallóva, part: dallúar }
      - { id: wn876b1p, sq: domethë́në, en: that is; I mean, pos: particle }
      - { id: wu1mmlci, sq: mbáse, en: maybe, pos: adverb, also: [ndoshta] }
      - { id: wvimnfoz, sq: bre, en: mate; come on (for emphasis), pos: interjection }
  - id: l89vdtmy
    title: Old Prizren
    words:
      - { id: wf6ikc1k, sq: çarshí, en: old bazaar, pos: noun, gender: f, def: çarshía, pl: çarshí }
      - { id: w406d1e3, sq: krúa, en: drinking fountain, pos: noun, gender: m, def: krói, pl: króje, pic: fountain }
      - { id: wkopf36g, sq: kalldrë́m, en: cobbled street, pos: noun, gender: m, def: kalldrë́mi, pl: kalldrë́me }
      - { id: wf2kh467, sq: kódër, en: hill, pos: noun, gender: f, def: kódra, pl: kódra }
      - { id: wfc6fzw9, sq: tunél, en: tunnel, pos: noun, gender: m, def: tunéli, pl: tunéle }
      - { id: wtskugdx, sq: përtéj, en: beyond; across, pos: preposition }
  - id: lzgbpmmr
    title: Asking the neighbours
    words:
      - { id: w81d1ego, sq: rrugícë, en: lane; alley, pos: noun, gender: f, def: rrugíca, pl: rrugíca }
      - { id: w8v1g6rz, sq: mbrápa, en: at the back; behind, pos: adverb, also: [prapa] }
      - { id: wpi5uns2, sq: banór, en: resident, pos: noun, gender: m, def: banóri, pl: banórë }
      - { id: w89oyblk, sq: pórtë, en: gate, pos: noun, gender: f, def: pórta, pl: pórta, pic: door, note: "In football, the goal." }
      - { id: w1qiqqrj, sq: rrótull, en: around; round and round, pos: adverb }
      - { id: ww4mbtzf, sq: i panjóhur, en: unknown, pos: adjective, fem: e panjóhur, pic: bust-in-silhouette, note: 'Also a noun: "a stranger".' }
  - id: l6q1v8s8
    title: Grandma's house
    words:
      - { id: whg66t9q, sq: lúftë, en: war, pos: noun, gender: f, def: lúfta, pl: lúftëra, pic: crossed-swords }
      - { id: wmdoaxt3, sq: páqe, en: peace, pos: noun, gender: f, def: páqja, pic: dove }
      - { id: w260gzhf, sq: vendlíndje, en: birthplace, pos: noun, gender: f, def: vendlíndja, pl: vendlíndje }
      - { id: wvufrknn, sq: rrë́një, en: root, pos: noun, gender: f, def: rrë́nja, pl: rrë́një }
      - { id: w6r9u9i9, sq: ftúa, en: quince, pos: noun, gender: m, def: ftói, pl: ftonj }
      - { id: w7yevqwz, sq: lamtumírë, en: farewell, pos: interjection }
