id: ug1a5lg7
title: Renting a flat
titleSq: Shtëpi me qira
pic: house
reasons: [partner]
lessons:
  - id: lcjm70df
    title: The advert
    words:
      - { id: w7t08gyy, sq: qirá, en: rent, pos: noun, gender: f, def: qirája, pl: qirá, note: '"Marr me qira" is "I rent", and "jap me qira" is "I let".' }
      - { id: wqh6qfuc, sq: apartamént, en: flat; apartment, pos: noun, gender: m, def: apartaménti, pl: apartaménte }
      - { id: wq0pykqt, sq: agjencí, en: agency, pos: noun, gender: f, def: agjencía, pl: agjencí }
      - { id: wkmjinag, sq: njoftím, en: notice; advert, pos: noun, gender: m, def: njoftími, pl: njoftíme, pic: placard }
      - { id: wh8u0mg5, sq: zónë, en: area, pos: noun, gender: f, def: zóna, pl: zóna }
      - { id: wyay7ll8, sq: ndërtésë, en: building, pos: noun, gender: f, def: ndërtésa, pl: ndërtésa, pic: office-building }
  - id: lh8w8gwv
    title: Behind the wardrobe
    words:
      - { id: w6ff1e4b, sq: prápa, en: behind, pos: preposition, also: [pas, mbrapa] }
      - { id: wg06lcbf, sq: midís, en: between, pos: preposition, also: [mes] }
      - { id: whet3ae9, sq: sípër, en: above; on top of, pos: preposition, note: 'On its own it means "upstairs".' }
      - { id: w7nt3hw0, sq: dolláp, en: cupboard; wardrobe, pos: noun, gender: m, def: dollápi, pl: dollápë }
      - { id: w1r7v06w, sq: raft, en: shelf, pos: noun, gender: m, def: ráfti, pl: ráfte }
      - { id: wxlcr5q5, sq: mur, en: wall, pos: noun, gender: m, def: múri, pl: múre, pic: brick }
  - id: lxaj8d4q
    title: Furnished
    words:
      - { id: whjh1p2w, sq: qilím, en: rug, pos: noun, gender: m, def: qilími, pl: qilíma }
      - { id: wf5sbpfd, sq: pérde, en: curtain, pos: noun, gender: f, def: pérdja, pl: pérde }
      - { id: wcgjjncz, sq: llámbë, en: lamp; light bulb, pos: noun, gender: f, def: llámba, pl: llámba, pic: light-bulb }
      - { id: wq5yra4c, sq: kolltúk, en: armchair, pos: noun, gender: m, def: kolltúku, pl: kolltúkë }
      - { id: wie0uvp6, sq: prej, en: from; made of, pos: preposition, note: 'With a length of time it means "for" or "since".' }
      - { id: wzsgrls4, sq: dru, en: wood, pos: noun, gender: m, def: drúri, pl: dru, pic: wood }
  - id: ler874hq
    title: "Does it work?"
    words:
      - { id: wur0n1rd, sq: lavatríçe, en: washing machine, pos: noun, gender: f, def: lavatríçja, pl: lavatríçe }
      - { id: wrfzlttd, sq: ngróhje, en: heating, pos: noun, gender: f, def: ngróhja }
      - { id: wkfptyd6, sq: kondicionér, en: air conditioner, pos: noun, gender: m, def: kondicionéri, pl: kondicionérë }
      - { id: wcv4rg63, sq: rubinét, en: tap, pos: noun, gender: m, def: rubinéti, pl: rubinéte, pic: potable-water }
      - { id: wrbkda5k, sq: funksionón, en: it works, pos: verb, past: funksionói, part: funksionúar, also: [punon] }
      - { id: w77j3ai8, sq: përvéç, en: except; apart from, pos: preposition }
  - id: lb851v01
    title: Peace and quiet
    words:
      - { id: wuemc5he, sq: qetësí, en: quiet; calm, pos: noun, gender: f, def: qetësía }
      - { id: w7k8au39, sq: i ngúshtë, en: narrow; tight, pos: adjective, fem: e ngúshtë, note: 'Of a friend, "close".' }
      - { id: w4gncxqe, sq: i érrët, en: dark, pos: adjective, fem: e érrët }
      - { id: wuy139ih, sq: rehát, en: comfortably; at ease, pos: adverb }
      - { id: wibkvvtn, sq: përréth, en: all around, pos: preposition }
      - { id: whdbxnmt, sq: kúndër, en: against, pos: preposition }
  - id: ldn4q2p5
    title: Signing the contract
    words:
      - { id: w5wb6hvz, sq: kontrátë, en: contract, pos: noun, gender: f, def: kontráta, pl: kontráta, pic: memo }
      - { id: wp4vz3ly, sq: marrëvéshje, en: agreement; deal, pos: noun, gender: f, def: marrëvéshja, pl: marrëvéshje, pic: handshake }
      - { id: wkvnedle, sq: sipás, en: according to, pos: preposition }
      - { id: wf668oux, sq: përfshíj, en: I include, pos: verb, past: përfshíva, part: përfshírë }
      - { id: wppdjdth, sq: kusht, en: condition (of a deal), pos: noun, gender: m, def: kúshti, pl: kúshte }
      - { id: wtrf3hs1, sq: váret, en: it depends, pos: verb, past: u var, part: várur }
