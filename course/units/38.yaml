id: umda58um
title: Calls and messages
titleSq: Telefonata dhe mesazhe
pic: mobile-phone
reasons: [partner, family]
lessons:
  - id: lbk7hwtv
    title: Pick up!
    words:
      - { id: wlyj8cnj, sq: telefonátë, en: phone call, pos: noun, gender: f, def: telefonáta, pl: telefonáta, pic: telephone-receiver }
      - { id: wylax0iz, sq: përgjígjem, en: I answer, pos: verb, past: u përgjígja, part: përgjígjur }
      - { id: wanf64ra, sq: thírrje, en: call; shout, pos: noun, gender: f, def: thírrja, pl: thírrje }
      - { id: w2j881i9, sq: shqetësój, en: I disturb; I bother, pos: verb, past: shqetësóva, part: shqetësúar }
      - { id: wgkv67cv, sq: urgjént, en: urgent, pos: adjective, fem: urgjénte }
      - { id: w54odm5f, sq: bisédë, en: conversation, pos: noun, gender: f, def: biséda, pl: biséda, pic: speech-balloon }
  - id: l4mai94k
    title: My battery is dying
    words:
      - { id: wlf1mj1w, sq: celulár, en: mobile phone, pos: noun, gender: m, def: celulári, pl: celulárë, pic: mobile-phone }
      - { id: wqpq1hso, sq: baterí, en: battery, pos: noun, gender: f, def: batería, pl: baterí, pic: battery }
      - { id: wj1qt8b1, sq: karikúes, en: charger, pos: noun, gender: m, def: karikúesi, pl: karikúes, pic: electric-plug }
      - { id: wze3lv7y, sq: ekrán, en: screen, pos: noun, gender: m, def: ekráni, pl: ekráne }
      - { id: w33tolx7, sq: sinjál, en: signal, pos: noun, gender: m, def: sinjáli, pl: sinjále, pic: antenna-bars }
      - { id: wxg25c0f, sq: m'i, en: them to me, pos: pronoun, note: '"Më" and "i" joined into one word.' }
  - id: lllbyjxo
    title: Pass it on
    words:
      - { id: wn8hdi7o, sq: iá, en: it to him/her; them to him/her, pos: pronoun }
      - { id: wcwyux26, sq: nis, en: I send off; I start, pos: verb, past: nísa, part: nísur }
      - { id: wlv261uo, sq: të fála, en: regards; best wishes, pos: phrase }
      - { id: wn2l2wwu, sq: lajmërój, en: I let (someone) know, pos: verb, past: lajmëróva, part: lajmërúar, pic: megaphone }
      - { id: wtvwkezs, sq: gabimísht, en: by mistake, pos: adverb }
      - { id: wt30mypd, sq: kontákt, en: contact, pos: noun, gender: m, def: kontákti, pl: kontákte }
  - id: lqmuhh35
    title: The family group
    words:
      - { id: w5eg2c22, sq: úa, en: it to them; them to them, pos: pronoun }
      - { id: wfuznmqw, sq: vídeo, en: video, pos: noun, gender: f, def: vídeoja, pl: vídeo, pic: film-frames }
      - { id: wn88owlw, sq: kamérë, en: camera (video), pos: noun, gender: f, def: kaméra, pl: kaméra, pic: video-camera }
      - { id: wimsqx6y, sq: grup, en: group, pos: noun, gender: m, def: grúpi, pl: grúpe, pic: busts-in-silhouette }
      - { id: wtverrik, sq: rúaj, en: I keep; I save; I guard, pos: verb, past: rúajta, part: rúajtur, pic: floppy-disk }
      - { id: wc7nvnze, sq: tingëllón, en: it sounds, pos: verb, past: tingëllói, part: tingëllúar }
  - id: lm5rhocv
    title: Press this button
    words:
      - { id: wog60up0, sq: júa, en: it to you; them to you (polite or plural), pos: pronoun }
      - { id: wuvgtppa, sq: aplikación, en: app, pos: noun, gender: m, def: aplikacióni, pl: aplikacióne }
      - { id: wfyf1cgx, sq: shkarkój, en: I download; I unload, pos: verb, past: shkarkóva, part: shkarkúar, pic: inbox-tray }
      - { id: wrujx9bo, sq: shtyp, en: I press, pos: verb, past: shtýpa, part: shtýpur }
      - { id: wwr4bgxp, sq: butón, en: button (on a device), pos: noun, gender: m, def: butóni, pl: butóna }
      - { id: wpvk18hk, sq: lídhem, en: I connect; I get through, pos: verb, past: u lídha, part: lídhur, pic: wireless }
  - id: ln3onulj
    title: Speak soon
    words:
      - { id: wkiagk2b, sq: iá dal, en: I manage; I succeed, pos: verb, past: iá dóla, part: dálë }
      - { id: wuf9is5j, sq: marr vesh, en: I find out; I understand, pos: verb, past: móra vesh, part: márrë vesh }
      - { id: wrdxfulv, sq: dëgjóhemi, en: speak soon, pos: phrase, pic: call-me-hand, note: 'Literally "we hear each other".' }
      - { id: wdwxhd7n, sq: línjë, en: line (phone or bus), pos: noun, gender: f, def: línja, pl: línja }
      - { id: w7alydyb, sq: dirékt, en: directly; straight away, pos: adverb }
      - { id: wguj1ces, sq: ej, en: hey (to a friend), pos: interjection, also: [hej] }
