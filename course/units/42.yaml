id: usn6qh45
title: "Bank, post and papers"
titleSq: "Banka, posta dhe dokumentet"
pic: bank
reasons: [roots]
lessons:
  - id: l4euo8r1
    title: At the cash machine
    words:
      - { id: w9v4iiqu, sq: llogarí, en: account, pos: noun, gender: f, def: llogaría, pl: llogarí }
      - { id: wenlkyos, sq: bankomát, en: cash machine, pos: noun, gender: m, def: bankomáti, pl: bankomáte, pic: atm-sign }
      - { id: w2q4vweo, sq: tërhéq, en: I withdraw; I pull, pos: verb, past: tërhóqa, part: tërhéqur }
      - { id: ws4otel5, sq: kod, en: code, pos: noun, gender: m, def: kódi, pl: kóde, pic: input-numbers }
      - { id: wtg6ly7z, sq: borxh, en: debt, pos: noun, gender: m, def: bórxhi, pl: bórxhe, note: '"Të kam borxh" is "I owe you".' }
      - { id: wohz8mrr, sq: këmbéj, en: I change (money), pos: verb, past: këmbéva, part: këmbýer, pic: currency-exchange }
  - id: lbcyx20w
    title: Sending a parcel
    words:
      - { id: wvqvh9ls, sq: páko, en: parcel; packet, pos: noun, gender: f, def: pákoja, pl: páko, pic: package }
      - { id: wixaw1rx, sq: púllë, en: postage stamp, pos: noun, gender: f, def: púlla, pl: púlla }
      - { id: wj80qdbs, sq: postiér, en: postman, pos: noun, gender: m, def: postiéri, pl: postiérë }
      - { id: w8sg39fz, sq: dorëzój, en: I hand in; I deliver, pos: verb, past: dorëzóva, part: dorëzúar, pic: delivery-truck }
      - { id: wgava4rk, sq: peshój, en: I weigh, pos: verb, past: peshóva, part: peshúar, pic: balance-scale }
      - { id: wslhv9zy, sq: lístë, en: list, pos: noun, gender: f, def: lísta, pl: lísta, pic: spiral-notepad }
  - id: l4o7hb7n
    title: Fill in this form
    words:
      - { id: wdml30s3, sq: dokumént, en: document, pos: noun, gender: m, def: dokuménti, pl: dokuménte, pic: page-facing-up }
      - { id: wg1760xy, sq: formulár, en: form (to fill in), pos: noun, gender: m, def: formulári, pl: formulárë, pic: clipboard }
      - { id: wordlijl, sq: plotësój, en: I fill in, pos: verb, past: plotësóva, part: plotësúar }
      - { id: wwh9bmn4, sq: firmós, en: I sign, pos: verb, past: firmósa, part: firmósur, pic: writing-hand, also: [nënshkruaj] }
      - { id: wdno5q90, sq: vúlë, en: official stamp; seal, pos: noun, gender: f, def: vúla, pl: vúla }
      - { id: wvdkw7g8, sq: i plótë, en: full; complete, pos: adjective, fem: e plótë }
  - id: l7dbyk1k
    title: The residence permit
    words:
      - { id: wygtsx67, sq: léje, en: permit; permission, pos: noun, gender: f, def: léja, pl: léje, note: '"Me leje" is "excuse me" when you squeeze past.' }
      - { id: w71z8d1f, sq: certifikátë, en: certificate, pos: noun, gender: f, def: certifikáta, pl: certifikáta, pic: scroll }
      - { id: wxtbtaoq, sq: letërnjoftím, en: identity card, pos: noun, gender: m, def: letërnjoftími, pl: letërnjoftíme, pic: identification-card }
      - { id: wnyt044n, sq: skadón, en: it expires, pos: verb, past: skadói, part: skadúar }
      - { id: whfd1oqh, sq: i nevójshëm, en: necessary, pos: adjective, fem: e nevójshme }
      - { id: who3a7ks, sq: personál, en: personal, pos: adjective, fem: personále }
  - id: llssphsy
    title: The fifth counter
    words:
      - { id: we7gr84f, sq: sportél, en: counter; service window, pos: noun, gender: m, def: sportéli, pl: sportéle }
      - { id: wtcnhaga, sq: nëpúnës, en: clerk; official, pos: noun, gender: m, def: nëpúnësi, pl: nëpúnës, pic: man-office-worker }
      - { id: wbhs2nwf, sq: información, en: information, pos: noun, gender: m, def: informacióni, pl: informacióne, pic: information }
      - { id: wnygejl5, sq: durím, en: patience, pos: noun, gender: m, def: durími }
      - { id: wp1db9sw, sq: fotokópje, en: photocopy, pos: noun, gender: f, def: fotokópja, pl: fotokópje, pic: printer }
      - { id: wlcnruse, sq: i péstë, en: fifth, pos: adjective, fem: e péstë }
  - id: liuty4sp
    title: "Is that possible?"
    words:
      - { id: wy7yn1zt, sq: i múndur, en: possible, pos: adjective, fem: e múndur }
      - { id: w10dsya5, sq: i pamúndur, en: impossible, pos: adjective, fem: e pamúndur }
      - { id: wlwz1ytw, sq: mjaftón, en: it is enough, pos: verb, past: mjaftói, part: mjaftúar }
      - { id: w2yqkgvg, sq: ekzistój, en: I exist, pos: verb, past: ekzistóva, part: ekzistúar }
      - { id: wtpwbjg3, sq: i mjaftúeshëm, en: sufficient, pos: adjective, fem: e mjaftúeshme }
      - { id: wfp3qsg7, sq: veç, en: separately; only, pos: adverb, note: 'Before a noun it means "apart from".' }
