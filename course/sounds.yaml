letters:
  - { letter: a, like: 'a in "father", but shorter', sq: akullore, en: ice cream }
  - { letter: b, like: b in "bed", sq: bukë, en: bread }
  - { letter: c, like: 'ts in "cats", even at the start of a word', sq: copë, en: piece }
  - { letter: ç, like: ch in "church", sq: çaj, en: tea }
  - { letter: d, like: d in "door", sq: derë, en: door }
  - { letter: dh, like: th in "this", sq: dhomë, en: room }
  - { letter: e, like: e in "bed", sq: emër, en: name }
  - { letter: ë, like: 'a in "about"; often silent at the end of a word', sq: ëndërr, en: dream }
  - { letter: f, like: f in "fish", sq: fëmijë, en: child }
  - { letter: g, like: 'g in "go", never as in "gem"', sq: gotë, en: glass }
  - { letter: gj, like: 'a soft j, close to the start of British "duke"', sq: gjysh, en: grandfather }
  - { letter: h, like: h in "hat", sq: hartë, en: map }
  - { letter: i, like: 'ee in "see", but shorter', sq: ishull, en: island }
  - { letter: j, like: y in "yes", sq: javë, en: week }
  - { letter: k, like: 'k in "skin", with no puff of air', sq: këngë, en: song }
  - { letter: l, like: the light l in "leaf", sq: lule, en: flower }
  - { letter: ll, like: the dark l in "full", sq: mollë, en: apple }
  - { letter: m, like: m in "man", sq: mace, en: cat }
  - { letter: n, like: n in "no", sq: nënë, en: mother }
  - { letter: nj, like: ni in "onion", sq: njeri, en: person }
  - { letter: o, like: 'aw in British "law", but shorter; never as in "go"', sq: orë, en: hour }
  - { letter: p, like: 'p in "spin", with no puff of air', sq: peshk, en: fish }
  - { letter: q, like: 'a soft ch, close to the start of British "tune"', sq: qen, en: dog }
  - { letter: r, like: 'one tap of the tongue, like tt in American "better"', sq: radhë, en: queue }
  - { letter: rr, like: 'a rolled r, as in Spanish "perro"', sq: rrugë, en: street }
  - { letter: s, like: 's in "sun", never as in "rose"', sq: sy, en: eye }
  - { letter: sh, like: sh in "ship", sq: shtëpi, en: house }
  - { letter: t, like: 't in "stop", with no puff of air', sq: top, en: ball }
  - { letter: th, like: th in "thin", sq: thikë, en: knife }
  - { letter: u, like: 'oo in "pool", but shorter', sq: ujë, en: water }
  - { letter: v, like: v in "van", sq: vezë, en: egg }
  - { letter: x, like: ds in "kids", sq: lexoj, en: I read }
  - { letter: xh, like: j in "jam", sq: xhep, en: pocket }
  - { letter: y, like: 'ee said with rounded lips, like u in French "tu"', sq: yll, en: star }
  - { letter: z, like: z in "zoo", sq: zemër, en: heart }
  - { letter: zh, like: s in "pleasure", sq: zhurmë, en: noise }
contrasts:
  - title: r and rr
    tip: Tap the tip of your tongue once behind your top teeth for r, and let it roll for rr. Neither is the English r, and neither is ever silent.
    pairs:
      - [{ sq: ruaj, en: I keep }, { sq: rruaj, en: I shave }]
      - [{ sq: arë, en: field }, { sq: arrë, en: walnut }]
      - [{ sq: var, en: I hang }, { sq: varr, en: grave }]
  - title: l and ll
    tip: The l is light, as in "leaf", even at the end of a word. For ll, touch your top teeth with your tongue and make the dark sound of "full".
    pairs:
      - [{ sq: mal, en: mountain }, { sq: mall, en: longing }]
      - [{ sq: pulë, en: hen }, { sq: pullë, en: stamp }]
      - [{ sq: djali, en: the boy }, { sq: djalli, en: the devil }]
      - [{ sq: plakë, en: old woman }, { sq: pllakë, en: tile }]
  - title: q and ç
    tip: For q, rest the tip of your tongue behind your bottom teeth and press its middle to the roof of your mouth. For ç, lift the tip, as in "church". Many speakers, above all in Kosovo, say the two alike.
    pairs:
      - [{ sq: qaj, en: I cry }, { sq: çaj, en: tea }]
      - [{ sq: qark, en: county }, { sq: çark, en: trap }]
      - [{ sq: qan, en: he cries }, { sq: çan, en: he splits }]
  - title: gj and xh
    tip: The gj is soft, made with the middle of the tongue while the tip stays down. The xh is the j of "jam". In the last pair the final letter differs too, so listen to the start.
    pairs:
      - [{ sq: gjel, en: cockerel }, { sq: xhel, en: gel }]
      - [{ sq: gjep, en: bobbin }, { sq: xhep, en: pocket }]
      - [{ sq: gjak, en: blood }, { sq: xham, en: pane of glass }]
  - title: e and ë
    tip: The e is bright, as in "bed". For ë, relax your lips and tongue, as at the start of "about". Unlike that English sound, ë can carry the stress.
    pairs:
      - [{ sq: dhemb, en: it hurts }, { sq: dhëmb, en: tooth }]
      - [{ sq: ne, en: we }, { sq: në, en: in }]
      - [{ sq: me, en: with }, { sq: "më{more}", en: more }]
      - [{ sq: te, en: at }, { sq: "të{you}", en: you (object) }]
  - title: c and ç
    tip: The c is the ts of "cats", never a k or an s. With its little tail it becomes the ch of "church". These are near pairs, in which another sound differs too.
    pairs:
      - [{ sq: ca, en: some }, { sq: çaj, en: tea }]
      - [{ sq: cep, en: corner }, { sq: çek, en: cheque }]
      - [{ sq: cung, en: tree stump }, { sq: çun, en: lad }]
      - [{ sq: spec, en: pepper }, { sq: veç, en: apart }]
  - title: th and dh
    tip: English spells both of these th. Albanian th is only breath, as in "thin", while dh buzzes, as in "this".
    pairs:
      - [{ sq: tha, en: he said }, { sq: dha, en: he gave }]
      - [{ sq: thashë, en: I said }, { sq: dhashë, en: I gave }]
      - [{ sq: thënë, en: said }, { sq: dhënë, en: given }]
      - [{ sq: thanë, en: they said }, { sq: dhanë, en: they gave }]
  - title: y and u
    tip: Round your lips for both. For y the tongue is pushed forward, as for "ee"; for u it is pulled right back, as in "pool".
    pairs:
      - [{ sq: ky, en: this }, { sq: ku, en: where }]
      - [{ sq: fyt, en: throat }, { sq: fut, en: I put in }]
      - [{ sq: dysh, en: in two }, { sq: dush, en: shower }]
  - title: y and i
    tip: Say "ee" with a smile for i. Now keep your tongue still and round your lips as if to whistle, and you have y.
    pairs:
      - [{ sq: dy, en: two }, { sq: di, en: I know }]
      - [{ sq: sy, en: eye }, { sq: si, en: how }]
      - [{ sq: ty, en: you (object) }, { sq: ti, en: you (subject) }]
  - title: n and nj
    tip: For n, only the tip of the tongue touches. For nj, press its middle to the roof of your mouth, as in "onion", and make it one sound.
    pairs:
      - [{ sq: në, en: in }, { sq: një, en: one }]
      - [{ sq: na, en: us }, { sq: nja, en: roughly }]
      - [{ sq: banë, en: mountain hut }, { sq: banjë, en: bathroom }]
  - title: x and xh
    tip: The x is never ks. It is the ds of "kids", while xh is the j of "jam". These are near pairs, in which other sounds differ too.
    pairs:
      - [{ sq: nxitoj, en: I hurry }, { sq: xhiroj, en: I film }]
      - [{ sq: nxeh, en: I heat }, { sq: xhep, en: pocket }]
      - [{ sq: xixë, en: spark }, { sq: hoxhë, en: imam }]
glosses:
  - { id: wk5ver0g, sq: rrúaj, en: I shave (someone), pos: verb }
  - { id: wcj6a6sr, sq: var, en: I hang, pos: verb }
  - { id: wa13r1sk, sq: plákë, en: old woman, pos: noun, gender: f, def: pláka }
  - { id: w5hm1k75, sq: pllákë, en: tile; slab, pos: noun, gender: f, def: plláka }
  - { id: w2ynlyr5, sq: qark, en: county; circuit, pos: noun, gender: m, def: qárku }
  - { id: wr2zvgbf, sq: çark, en: trap, pos: noun, gender: m, def: çárku }
  - { id: wcycefeq, sq: çan, en: you split; he/she splits, pos: verb }
  - { id: w8tyfa5z, sq: gjel, en: cockerel, pos: noun, gender: m, def: gjéli }
  - { id: wgck82ot, sq: xhel, en: gel, pos: noun, gender: m, def: xhéli }
  - { id: wffk8nxf, sq: gjep, en: bobbin, pos: noun, gender: m, def: gjépi }
  - { id: wbv4c05w, sq: cep, en: corner, pos: noun, gender: m, def: cépi }
  - { id: wes5j8rg, sq: çek, en: cheque, pos: noun, gender: m, def: çéku }
  - { id: w3ht20el, sq: cung, en: tree stump, pos: noun, gender: m, def: cúngu }
  - { id: wsd2lkk9, sq: dysh, en: in two, pos: adverb }
  - { id: wgylxflk, sq: bánë, en: mountain hut, pos: noun, gender: f, def: bána }
  - { id: w8d1cxys, sq: xhirój, en: I film, pos: verb }
  - { id: wxaxl729, sq: nxeh, en: I heat, pos: verb }
  - { id: wzbs676t, sq: xíxë, en: spark, pos: noun, gender: f, def: xíxa }
forms:
  qaj: { qan: you cry; he/she cries }
  them: { tha: he/she said, thánë: they said }
  jap: { dha: he/she gave, dhánë: they gave }
