id: uqp4tpfa
title: By the sea
titleSq: Pranë detit
pic: beach-with-umbrella
reasons: [travel]
lessons:
  - id: lsmkjrfl
    title: On the beach
    words:
      - { id: wnujm6yl, sq: plazh, en: beach, pos: noun, gender: m, def: plázhi, pl: plázhe, pic: beach-with-umbrella }
      - { id: w3pe94e7, sq: rë́rë, en: sand, pos: noun, gender: f, def: rë́ra }
      - { id: wfhjl6qq, sq: válë, en: wave, pos: noun, gender: f, def: vála, pl: válë, pic: water-wave, also: [dallgë] }
      - { id: w3774eqc, sq: breg, en: shore; bank (of a river), pos: noun, gender: m, def: brégu, pl: brígje }
      - { id: w9250n7x, sq: dúke, en: while (doing); by (doing), pos: particle }
      - { id: webxfjhi, sq: guáskë, en: shell, pos: noun, gender: f, def: guáska, pl: guáska, pic: spiral-shell }
  - id: lboh410d
    title: Sun and shade
    words:
      - { id: w1ff6rl2, sq: shezlóng, en: sunlounger, pos: noun, gender: m, def: shezlóngu, pl: shezlóngë }
      - { id: wxd2c12u, sq: híje, en: shade; shadow, pos: noun, gender: f, def: híja, pl: híje }
      - { id: w72w4b7p, sq: rróba bánje, en: swimming costume, pos: phrase, pic: one-piece-swimsuit }
      - { id: wwlz6dtq, sq: krem, en: cream; lotion, pos: noun, gender: m, def: krémi, pl: krémra, pic: lotion-bottle }
      - { id: wm22xgra, sq: dígjem, en: I get burnt, pos: verb, past: u dógja, part: djégur, pic: hot-face }
      - { id: wh2ycand, sq: nxíhem, en: I get a tan, pos: verb, past: u nxíva, part: nxírë }
  - id: l735ttwz
    title: In the water
    words:
      - { id: waqhoqt0, sq: zhýtem, en: I dive, pos: verb, past: u zhýta, part: zhýtur, pic: diving-mask }
      - { id: w9ncg4ok, sq: i théllë, en: deep, pos: adjective, fem: e théllë }
      - { id: wbnlsxcc, sq: i cékët, en: shallow, pos: adjective, fem: e cékët }
      - { id: wzezcotf, sq: mbýtem, en: I drown; I choke, pos: verb, past: u mbýta, part: mbýtur }
      - { id: wnllqt62, sq: i krípur, en: salty, pos: adjective, fem: e krípur, pic: salt }
      - { id: wriu4kkt, sq: lágem, en: I get wet, pos: verb, past: u lága, part: lágur, pic: sweat-droplets }
  - id: l4h4o6u9
    title: A boat trip
    words:
      - { id: wef0l6yj, sq: për të, en: in order to; for (doing), pos: particle }
      - { id: wkmew3y1, sq: aníje, en: ship, pos: noun, gender: f, def: aníja, pl: aníje, pic: ship }
      - { id: wfpnc6mr, sq: íshull, en: island, pos: noun, gender: m, def: íshulli, pl: íshuj, pic: desert-island }
      - { id: w45cm23d, sq: port, en: port; harbour, pos: noun, gender: m, def: pórti, pl: pórte, pic: anchor }
      - { id: wosj13sh, sq: peshkatár, en: fisherman, pos: noun, gender: m, def: peshkatári, pl: peshkatárë, pic: fishing-pole }
      - { id: wz6zh9bi, sq: i káltër, en: sky blue, pos: adjective, fem: e káltër }
  - id: lhd0xq4l
    title: Fresh from the grill
    words:
      - { id: wli5my92, sq: mídhje, en: mussel, pos: noun, gender: f, def: mídhja, pl: mídhje, pic: oyster }
      - { id: wwvgjj9v, sq: karkaléc, en: prawn, pos: noun, gender: m, def: karkaléci, pl: karkaléca, pic: shrimp, note: 'In full "karkalec deti". On land it is a grasshopper.' }
      - { id: wh099gt3, sq: oktapód, en: octopus, pos: noun, gender: m, def: oktapódi, pl: oktapódë, pic: octopus }
      - { id: wq1hg2nx, sq: zgárë, en: grill, pos: noun, gender: f, def: zgára, pl: zgára, also: [skarë] }
      - { id: wisvyds1, sq: shijój, en: I enjoy; I savour, pos: verb, past: shijóva, part: shijúar, pic: face-savoring-food }
      - { id: wgo4ekn8, sq: shalqí, en: watermelon, pos: noun, gender: m, def: shalqíri, pl: shalqínj, pic: watermelon }
  - id: l95gfuc5
    title: After sunset
    words:
      - { id: wrncs4qp, sq: perëndím, en: sunset; west, pos: noun, gender: m, def: perëndími, pl: perëndíme, pic: sunset }
      - { id: weehk6ci, sq: yll, en: star, pos: noun, gender: m, def: ýlli, pl: ýje, pic: star }
      - { id: wyw2km1p, sq: hë́në, en: moon, pos: noun, gender: f, def: hë́na, pic: crescent-moon }
      - { id: wvkhqt8g, sq: qíell, en: sky, pos: noun, gender: m, def: qíelli, pl: qíej }
      - { id: wy9embzb, sq: i mahnítshëm, en: stunning, pos: adjective, fem: e mahnítshme, pic: star-struck }
      - { id: wt4aduaw, sq: mushkónjë, en: mosquito, pos: noun, gender: f, def: mushkónja, pl: mushkónja, pic: mosquito }
