id: uxwkj6s3
title: "Whose is it?"
titleSq: "E kujt është?"
pic: label
reasons: []
lessons:
  - id: ltdlon59
    title: Lost and found
    words:
      - { id: wnvv5gaw, sq: i kujt, en: whose, pos: pronoun, note: 'The article agrees with the thing owned: "i kujt", "e kujt", "të kujt".' }
      - { id: wmfg6ns2, sq: pronár, en: owner, pos: noun, gender: m, def: pronári, pl: pronárë }
      - { id: wyzn411b, sq: send, en: object; item, pos: noun, gender: m, def: séndi, pl: sénde }
      - { id: w20dbuik, sq: kutí, en: box, pos: noun, gender: f, def: kutía, pl: kutí, pic: package }
      - { id: w9pba5fr, sq: mamá, en: mum; mother, pos: noun, gender: f, def: mamája, pl: mamá, also: [mami, nënë] }
      - { id: wins4u6s, sq: mësúes, en: teacher (man), pos: noun, gender: m, def: mësúesi, pl: mësúes, pic: man-teacher }
  - id: l35oflij
    title: The corner of the street
    words:
      - { id: we1s2f0j, sq: qóshe, en: corner, pos: noun, gender: f, def: qóshja, pl: qóshe }
      - { id: w1frzrc4, sq: hýrje, en: entrance, pos: noun, gender: f, def: hýrja, pl: hýrje }
      - { id: wkvny474, sq: dálje, en: exit, pos: noun, gender: f, def: dálja, pl: dálje }
      - { id: wcaz2ffm, sq: i májtë, en: left (side), pos: adjective, fem: e májtë, pic: left-arrow }
      - { id: w2e7raor, sq: i djáthtë, en: right (side), pos: adjective, fem: e djáthtë, pic: right-arrow }
      - { id: w87rqegv, sq: universitét, en: university, pos: noun, gender: m, def: universitéti, pl: universitéte, pic: graduation-cap }
  - id: lfxr5nyp
    title: The neighbour's animals
    words:
      - { id: wkrg973g, sq: káfshë, en: animal, pos: noun, gender: f, def: káfsha, pl: káfshë, pic: paw-prints }
      - { id: wqfleztk, sq: bisht, en: tail, pos: noun, gender: m, def: bíshti, pl: bíshta }
      - { id: wmnv5e34, sq: zog, en: bird, pos: noun, gender: m, def: zógu, pl: zogj, pic: bird }
      - { id: wrg2t3fu, sq: folé, en: nest, pos: noun, gender: f, def: foléja, pl: folé, pic: nest-with-eggs }
      - { id: wo30qako, sq: zë, sense: voice, en: voice, pos: noun, gender: m, def: zë́ri, pl: zë́ra, pic: speaking-head }
      - { id: w4rot1xo, sq: lloj, en: kind; sort, pos: noun, gender: m, def: llóji, pl: llóje }
  - id: l5wm4dsk
    title: Grandma's ring
    words:
      - { id: wxd24qnc, sq: unázë, en: ring, pos: noun, gender: f, def: unáza, pl: unáza, pic: ring }
      - { id: ws59nv90, sq: várëse, en: necklace, pos: noun, gender: f, def: várësja, pl: várëse }
      - { id: w1er8p2n, sq: ar, en: gold, pos: noun, gender: m, def: ári, also: [flori], note: 'In everyday speech also "flori".' }
      - { id: wywh9kco, sq: argjénd, en: silver, pos: noun, gender: m, def: argjéndi }
      - { id: w2a0nzxh, sq: vlérë, en: value, pos: noun, gender: f, def: vléra, pl: vléra }
      - { id: whcle9su, sq: lëkúrë, en: leather; skin, pos: noun, gender: f, def: lëkúra, pl: lëkúra }
  - id: lbdl8zay
    title: The land of the eagles
    words:
      - { id: w2znmx9a, sq: flamúr, en: flag, pos: noun, gender: m, def: flamúri, pl: flamúj, pic: triangular-flag }
      - { id: wkzwxnad, sq: shqipónjë, en: eagle, pos: noun, gender: f, def: shqipónja, pl: shqipónja, pic: eagle }
      - { id: wzmvp4mu, sq: kryeqytét, en: capital city, pos: noun, gender: m, def: kryeqytéti, pl: kryeqytéte }
      - { id: wpylfxdc, sq: mbret, en: king, pos: noun, gender: m, def: mbréti, pl: mbrétër, pic: person-with-crown }
      - { id: wpvix2gs, sq: mbretëréshë, en: queen, pos: noun, gender: f, def: mbretërésha, pl: mbretërésha }
      - { id: w58g659h, sq: tókë, en: land; ground; earth, pos: noun, gender: f, def: tóka, pl: tóka, pic: globe-showing-europe-africa }
  - id: l87h5alh
    title: The title of the book
    words:
      - { id: w7dy006t, sq: títull, en: title, pos: noun, gender: m, def: títulli, pl: títuj }
      - { id: whi6f17b, sq: autór, en: author, pos: noun, gender: m, def: autóri, pl: autórë, pic: writing-hand }
      - { id: wn3axx17, sq: fáqe, en: page; cheek, pos: noun, gender: f, def: fáqja, pl: fáqe, pic: page-facing-up }
      - { id: wt8rtjck, sq: kuptím, en: meaning; sense, pos: noun, gender: m, def: kuptími, pl: kuptíme }
      - { id: w1fses80, sq: shénjë, en: sign; mark, pos: noun, gender: f, def: shénja, pl: shénja }
      - { id: wyvpz73y, sq: fillím, en: beginning, pos: noun, gender: m, def: fillími, pl: fillíme }
