id: unsrz9zc
title: Making a complaint
titleSq: Kam një ankesë
pic: incoming-envelope
reasons: [travel]
lessons:
  - id: l1ke6tby
    title: I'd like to see the manager
    words:
      - { id: wxkj5srk, sq: ankésë, en: complaint, pos: noun, gender: f, def: ankésa, pl: ankésa }
      - { id: wwh5r8z6, sq: ankóhem, en: I complain, pos: verb, past: u ankóva, part: ankúar }
      - { id: wo5ptj2g, sq: shërbím, en: service, pos: noun, gender: m, def: shërbími, pl: shërbíme, pic: bellhop-bell }
      - { id: wns5p9tz, sq: i pakënáqur, en: dissatisfied, pos: adjective, fem: e pakënáqur, pic: unamused-face }
      - { id: w57ofh2n, sq: menaxhér, en: manager, pos: noun, gender: m, def: menaxhéri, pl: menaxhérë, pic: man-office-worker }
      - { id: wp55ytey, sq: shërbéj, en: I serve, pos: verb, past: shërbéva, part: shërbýer }
  - id: lsme30ha
    title: Taking it back
    words:
      - { id: wbwt7em6, sq: defékt, en: fault (in a machine), pos: noun, gender: m, def: defékti, pl: defékte }
      - { id: wsb9qbl5, sq: pajísje, en: device; appliance, pos: noun, gender: f, def: pajísja, pl: pajísje }
      - { id: wshz01vz, sq: prodúkt, en: product, pos: noun, gender: m, def: prodúkti, pl: prodúkte }
      - { id: w51rxz85, sq: blérje, en: purchase, pos: noun, gender: f, def: blérja, pl: blérje, pic: shopping-bags }
      - { id: w872adfo, sq: kupón, en: till receipt; voucher, pos: noun, gender: m, def: kupóni, pl: kupónë, pic: receipt }
      - { id: wq5svkns, sq: rimbursój, en: I refund, pos: verb, past: rimbursóva, part: rimbursúar }
  - id: l676w3d5
    title: This is unacceptable
    words:
      - { id: wc2wf8fq, sq: bezdís, en: I bother, pos: verb, past: bezdísa, part: bezdísur }
      - { id: w5kc508a, sq: i padurúeshëm, en: unbearable, pos: adjective, fem: e padurúeshme }
      - { id: w10ry4h9, sq: shqetësím, en: inconvenience; concern, pos: noun, gender: m, def: shqetësími, pl: shqetësíme }
      - { id: w8809rwk, sq: i papranúeshëm, en: unacceptable, pos: adjective, fem: e papranúeshme }
      - { id: wp1dnili, sq: trajtój, en: I treat, pos: verb, past: trajtóva, part: trajtúar }
      - { id: w25ueqpt, sq: tualét, en: toilet, pos: noun, gender: m, def: tualéti, pl: tualéte, pic: toilet }
  - id: lnly5yni
    title: Still waiting
    words:
      - { id: wp4s99zc, sq: mungésë, en: lack; absence, pos: noun, gender: f, def: mungésa, pl: mungésa }
      - { id: wvxjl5hq, sq: shtésë, en: extra; addition, pos: noun, gender: f, def: shtésa, pl: shtésa, note: "It also follows a noun: pagesë shtesë, an extra charge." }
      - { id: w3biepo6, sq: elektrík, en: electric, pos: adjective, fem: elektríke, pic: high-voltage }
      - { id: w9108zjb, sq: dërgésë, en: delivery, pos: noun, gender: f, def: dërgésa, pl: dërgésa, pic: delivery-truck }
      - { id: w4gij4g7, sq: sa më párë, en: as soon as possible, pos: phrase, also: [sa më shpejt] }
      - { id: w7jba4bt, sq: garantój, en: I guarantee, pos: verb, past: garantóva, part: garantúar }
  - id: ln4sjic2
    title: A formal letter
    words:
      - { id: w5lbxwms, sq: në lídhje me, en: regarding, pos: phrase, also: [lidhur me] }
      - { id: wr0g89rp, sq: bashkëngjít, en: I attach; I enclose, pos: verb, past: bashkëngjíta, part: bashkëngjítur, pic: paperclip }
      - { id: wqwppcqn, sq: kópje, en: copy, pos: noun, gender: f, def: kópja, pl: kópje }
      - { id: wca0l5fm, sq: me respékt, en: yours sincerely; with respect, pos: phrase }
      - { id: wfeb8nvk, sq: sigurój, en: I assure; I secure, pos: verb, past: siguróva, part: sigurúar }
      - { id: wovlx74w, sq: informój, en: I inform, pos: verb, past: informóva, part: informúar }
  - id: lgod279l
    title: Putting it right
    words:
      - { id: wm5069ze, sq: konsumatór, en: consumer, pos: noun, gender: m, def: konsumatóri, pl: konsumatórë }
      - { id: wi95oqew, sq: avokát, en: lawyer, pos: noun, gender: m, def: avokáti, pl: avokátë }
      - { id: w5n44dxz, sq: shqyrtój, en: I look into; I examine, pos: verb, past: shqyrtóva, part: shqyrtúar, pic: magnifying-glass-tilted-left }
      - { id: wz63khq0, sq: justifikím, en: excuse, pos: noun, gender: m, def: justifikími, pl: justifikíme }
      - { id: w4pvsu8n, sq: mashtrój, en: I cheat; I deceive, pos: verb, past: mashtróva, part: mashtrúar }
      - { id: w6d5m3ag, sq: përfundimísht, en: once and for all, pos: adverb }
