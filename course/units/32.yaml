id: usgdkdsc
title: In the kitchen
titleSq: Në kuzhinë
pic: cooking
reasons: [partner, family]
lessons:
  - id: lktqylic
    title: Pass me the flour
    words:
      - { id: wtrdjx3n, sq: përgatít, en: I prepare, pos: verb, past: përgatíta, part: përgatítur, also: [përgatis] }
      - { id: wmjuqq3m, sq: míell, en: flour, pos: noun, gender: m, def: míelli }
      - { id: w92oqv8p, sq: vaj, en: oil, pos: noun, gender: m, def: váji, pl: vájra }
      - { id: whruypc2, sq: gjálpë, en: butter, pos: noun, gender: m, def: gjálpi, pic: butter }
      - { id: woo619w7, sq: kos, en: yoghurt, pos: noun, gender: m, def: kósi }
      - { id: wubvjl6x, sq: ma, en: it to me, pos: pronoun, note: '"Më" and "e" joined into one word.' }
  - id: lj1jq5zx
    title: Pots and pans
    words:
      - { id: w88owusy, sq: tenxhére, en: cooking pot, pos: noun, gender: f, def: tenxhérja, pl: tenxhére, pic: pot-of-food }
      - { id: wapvur4l, sq: tigán, en: frying pan, pos: noun, gender: m, def: tigáni, pl: tigánë, pic: cooking }
      - { id: wq23uujg, sq: tepsí, en: baking tray, pos: noun, gender: f, def: tepsía, pl: tepsí }
      - { id: whhq6i0t, sq: tas, en: bowl, pos: noun, gender: m, def: tási, pl: táse, pic: bowl-with-spoon }
      - { id: wjgqvsdb, sq: sóbë, en: cooker; stove, pos: noun, gender: f, def: sóba, pl: sóba }
      - { id: wui9j3qw, sq: i nxéhtë, en: hot, pos: adjective, fem: e nxéhtë }
  - id: lnbp1bsp
    title: Peel and chop
    words:
      - { id: wnxfvcgo, sq: qépë, en: onion, pos: noun, gender: f, def: qépa, pl: qépë, pic: onion }
      - { id: wj1cao3n, sq: húdhër, en: garlic, pos: noun, gender: f, def: húdhra, pl: húdhra, pic: garlic }
      - { id: wnksepi9, sq: spec, en: pepper (vegetable), pos: noun, gender: m, def: spéci, pl: spéca, pic: bell-pepper }
      - { id: wm7vlzyb, sq: qërój, en: I peel, pos: verb, past: qëróva, part: qërúar }
      - { id: w86pl0xg, sq: grij, en: I chop; I mince, pos: verb, past: gríva, part: grírë, pic: kitchen-knife }
      - { id: wjeb26rf, sq: fasúle, en: bean, pos: noun, gender: f, def: fasúlja, pl: fasúle, pic: beans }
  - id: lcfh3593
    title: Making the dough
    words:
      - { id: w1xg9gif, sq: shtoj, en: I add, pos: verb, past: shtóva, part: shtúar, pic: plus }
      - { id: wiju0e4l, sq: përzíej, en: I mix; I stir, pos: verb, past: përzjéva, part: përzíer }
      - { id: wqaiovle, sq: brúmë, en: dough, pos: noun, gender: m, def: brúmi, pl: brúmëra }
      - { id: wjo32lcf, sq: mbulój, en: I cover, pos: verb, past: mbulóva, part: mbulúar }
      - { id: wuzao1hc, sq: pipér, en: pepper (spice), pos: noun, gender: m, def: pipéri }
      - { id: wm6mx3u8, sq: píkë, en: drop; point, pos: noun, gender: f, def: píka, pl: píka, pic: droplet }
  - id: lfzfkvlu
    title: On the heat
    words:
      - { id: w31ff09c, sq: pjek, en: I bake; I roast, pos: verb, past: póqa, part: pjékur }
      - { id: wju41qu3, sq: zíej, en: I boil, pos: verb, past: zjéva, part: zíer }
      - { id: w4sb90vu, sq: skuq, en: I fry, pos: verb, past: skúqa, part: skúqur }
      - { id: wc1p72v5, sq: djeg, en: I burn (something), pos: verb, past: dógja, part: djégur }
      - { id: w3nls6ir, sq: zjarr, en: fire, pos: noun, gender: m, def: zjárri, pl: zjárre, pic: fire, note: 'In cooking, "the heat".' }
      - { id: w42i4awr, sq: lëng, en: juice; broth, pos: noun, gender: m, def: lë́ngu, pl: lë́ngje, pic: beverage-box }
  - id: lhitqsfn
    title: Taste it!
    words:
      - { id: wx3fw99s, sq: shíje, en: taste, pos: noun, gender: f, def: shíja, pl: shíje, pic: face-savoring-food }
      - { id: wh0wj92o, sq: gjéllë, en: stew; cooked dish, pos: noun, gender: f, def: gjélla, pl: gjéllë, pic: shallow-pan-of-food }
      - { id: w4foz0id, sq: mjáltë, en: honey, pos: noun, gender: m, def: mjálti, pic: honey-pot }
      - { id: wqm4fp3u, sq: árrë, en: walnut, pos: noun, gender: f, def: árra, pl: árra }
      - { id: wag5uxpg, sq: i thátë, en: dry, pos: adjective, fem: e thátë }
      - { id: w5ry7owz, sq: boll, en: plenty; enough, pos: adverb, also: [mjaft] }
