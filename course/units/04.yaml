id: ud5hrchb
title: My family
titleSq: Familja ime
pic: people-hugging
reasons: [ partner, family, roots ]
lessons:
  - id: l7seb9uq
    title: Brothers and sisters
    words:
      - { id: w16x41ow, sq: kam, en: I have, pos: verb, past: páta, part: pásur, note: '"Ka" is both "he or she has" and "there is".' }
      - { id: wh7qhm5p, sq: vëllá, en: brother, pos: noun, gender: m, def: vëllái, pl: vëllézër }
      - { id: wanrlmfh, sq: mótër, en: sister, pos: noun, gender: f, def: mótra, pl: mótra }
      - { id: wpv6uytd, sq: famílje, en: family, pos: noun, gender: f, def: famílja, pl: famílje }
      - { id: wpfhmfob, sq: fëmíjë, en: child, pos: noun, gender: m, def: fëmíja, pl: fëmíjë, pic: child }
      - { id: wrlw3xvb, sq: e, sense: and, en: and (short form), pos: conjunction, note: Joins close pairs and the parts of a number. }
    sentences:
      - id: sh8pkq6l
        sq: Kam një vëlla.
        en: I have a brother.
        also:
          - Unë kam një vëlla.
        gap: Kam / Jam / Ka
      - id: snqjxl84
        sq: A ke fëmijë?
        en: Do you have children? (informal)
        also:
          - (Ti) ke fëmijë?
          - (A) ke fëmijë ti?
          - A ke ti fëmijë?
        gap: ke / je / kam
      - id: s2zkz2ps
        sq: Arbeni ka një motër.
        en: Arben has a sister.
        gap: ka / kam / kanë
      - id: syjjthw4
        sq: Ne jemi motër e{and} vëlla.
        en: We are sister and brother.
        also:
          - (Ne) jemi motër (e|dhe) vëlla.
          - (Ne) jemi vëlla (e|dhe) motër.
      - id: sytz0zn7
        sq: Keni familje në Shqipëri?
        en: Do you have family in Albania? (polite)
        also:
          - (A|Ju) keni familje në Shqipëri?
          - A keni ju familje në Shqipëri?
      - id: sg913dao
        sq: Ata kanë katër fëmijë.
        en: They have four children.
        also:
          - (Ato) kanë katër fëmijë.
      - id: sq4g23i6
        sq: Si është familja?
        en: How is the family?
        also:
          - Familja si është?
          - Si e (ke|keni) familjen?
  - id: lf4rzegx
    title: The photo album
    words:
      - { id: w684vvyz, sq: ky, en: this (masculine), pos: pronoun }
      - { id: wofe44dm, sq: kjo, en: this (feminine), pos: pronoun }
      - { id: w3ah59j3, sq: im, en: my, pos: pronoun, note: 'It follows the noun: "vëllai im". With a feminine noun it is "ime".', also: [ ime ] }
      - { id: wq37wvo6, sq: në́në, en: mother, pos: noun, gender: f, def: në́na, pl: në́na, pic: woman-feeding-baby }
      - { id: wtv6vpbw, sq: babá, en: father, pos: noun, gender: m, def: babái, pl: baballárë, pic: man-feeding-baby }
      - { id: wh5qz1ih, sq: fóto, en: photo, pos: noun, gender: f, def: fótoja, pl: fóto, pic: framed-picture }
    sentences:
      - id: slbo9d6a
        sq: Ky është babai im.
        en: This is my father.
        also:
          - Ky është (babi im|im atë).
        gap: Ky / Kjo / Ajo
      - id: swwmgqyp
        sq: Kjo është nëna ime.
        en: This is my mother.
        also:
          - Kjo është (mamaja ime|mami im|ime më).
        gap: ime / im / unë
      - id: s6k5noj0
        sq: Kush është ky në foto?
        en: Who is this in the photo? (a man)
        also:
          - Ky në foto kush është?
          - (Kush|Cili) është ky në (foto|fotografi)?
      - id: sb4wydsk
        sq: Motra ime është në Angli.
        en: My sister is in England.
        also:
          - Ime motër është në Angli.
        gap: Motra / Vëllai / Babai
      - id: sskzh6tk
        sq: Ja vëllai im!
        en: Here's my brother!
        also:
          - Ja (ku është) (vëllai im|im vëlla)!
      - id: su9amoc6
        sq: Kemi vetëm një foto bashkë.
        en: We have only one photo together.
        also:
          - (Ne) kemi vetëm një (foto|fotografi) (bashkë|së bashku).
  - id: lx1w11ta
    title: Sons and daughters
    words:
      - { id: wyykrua4, sq: djálë, en: boy; son, pos: noun, gender: m, def: djáli, pl: djem, pic: boy }
      - { id: w39q7yrb, sq: vájzë, en: girl; daughter, pos: noun, gender: f, def: vájza, pl: vájza, pic: girl }
      - { id: wh1urr5i, sq: búrrë, en: man; husband, pos: noun, gender: m, def: búrri, pl: búrra, pic: man }
      - { id: wczotvk4, sq: grúa, en: woman; wife, pos: noun, gender: f, def: grúaja, pl: gra, pic: woman }
      - { id: w9kj814l, sq: yt, en: your (informal), pos: pronoun, note: 'With a feminine noun it is "jote".', also: [ jote ] }
      - { id: wnuxg3dn, sq: émër, en: name, pos: noun, gender: m, def: émri, pl: émra }
    sentences:
      - id: s5ej98x8
        sq: Ky është burri yt?
        en: Is this your husband? (informal)
        also:
          - (A) është ky (burri yt|yt shoq)?
          - Burri yt është ky?
          - Ky është (yt shoq|bashkëshorti yt)?
          - (A) është ky bashkëshorti yt?
        gap: yt / jote / ime
      - id: sgq6lbqb
        sq: Gruaja ime është shqiptare.
        en: My wife is Albanian.
        also:
          - (Ime shoqe|Bashkëshortja ime) është shqiptare.
        gap: ime / im / yt
      - id: shs388ow
        sq: Kemi një djalë dhe një vajzë.
        en: We have a son and a daughter.
        also:
          - (Ne) kemi një djalë (dhe|e) një vajzë.
      - id: sz1so9l1
        sq: Si quhet vajza jote?
        en: What is your daughter called? (informal)
        also:
          - Vajza jote si quhet?
          - Si e ka emrin vajza jote?
        gap: jote / yt / im
      - id: sojn28w1
        sq: Është djalë apo vajzë?
        en: Is it a boy or a girl?
        also:
          - A është djalë apo vajzë?
          - Djalë (është) apo vajzë?
      - id: sbjgdh7y
        sq: Arben është emër shqiptar.
        en: Arben is an Albanian name.
        also:
          - (Arben|Arbeni) është (një) emër (shqiptar|shqip).
  - id: l36g9j4f
    title: Three generations
    words:
      - { id: wnhijpvn, sq: gjysh, en: grandfather, pos: noun, gender: m, def: gjýshi, pl: gjýshër, pic: old-man }
      - { id: w9egrq7x, sq: gjýshe, en: grandmother, pos: noun, gender: f, def: gjýshja, pl: gjýshe, pic: old-woman }
      - { id: wsesjq7p, sq: nip, en: grandson; nephew, pos: noun, gender: m, def: nípi, pl: nípër }
      - { id: wbb69v6e, sq: mbésë, en: granddaughter; niece, pos: noun, gender: f, def: mbésa, pl: mbésa }
      - { id: wk2s8ja8, sq: kushërí, en: cousin (male), pos: noun, gender: m, def: kushëríri, pl: kushërínj, note: 'A woman is a "kushërirë".' }
      - { id: wjfpx3pn, sq: problém, en: problem, pos: noun, gender: m, def: problémi, pl: probléme }
    sentences:
      - id: s6mb8rqu
        sq: Gjyshi im quhet Sokol.
        en: My grandfather is called Sokol.
        also:
          - Im gjysh quhet Sokol.
          - Gjyshi im e ka emrin Sokol.
        gap: Gjyshi / Gjysh / Gjyshja
      - id: syj24mm7
        sq: Gjyshja ime është nga Prizreni.
        en: My grandmother is from Prizren.
        also:
          - (Gjyshja ime|Ime gjyshe) (është|vjen) nga Prizreni.
        gap: Gjyshja / Gjyshe / Gjyshi
      - id: srliubga
        sq: Era{name} është mbesa ime.
        en: Era is my niece.
        also:
          - Era është ime mbesë.
      - id: sl3vx6b9
        sq: Ku është nipi yt?
        en: Where is your grandson? (informal)
        also:
          - Nipi yt ku është?
          - Ku është yt nip?
          - Ku e ke nipin?
      - id: sotycd6e
        sq: S'ka problem!
        en: No problem!
        also:
          - (S'ka) asnjë problem!
          - Pa problem!
      - id: spjeyg9x
        sq: Ke një problem? Kam një kushëri!
        en: Got a problem? I've got a cousin! (informal)
        also:
          - (A|Ti) ke (një) problem? (Unë) kam një (kushëri|kushërirë)!
          - Ke (një) problem? (Unë) kam një (kushëri|kushërirë)!
          - (A) ke ndonjë problem? (Unë) kam një (kushëri|kushërirë)!
        gap: Kam / Jam / Kanë
  - id: lfgl709i
    title: Nearly family
    words:
      - { id: ws9efe2z, sq: shok, en: friend (male); mate, pos: noun, gender: m, def: shóku, pl: shókë }
      - { id: w82nllrr, sq: shóqe, en: friend (female), pos: noun, gender: f, def: shóqja, pl: shóqe }
      - { id: w4hrjju1, sq: qen, en: dog, pos: noun, gender: m, def: qéni, pl: qen, pic: dog }
      - { id: wyerfe4g, sq: máce, en: cat, pos: noun, gender: f, def: mácja, pl: máce, pic: cat }
      - { id: wjg8xhfj, sq: mámi, en: mum, pos: noun, gender: f, def: mámi, note: 'It takes masculine endings, so people say "mami im".' }
      - { id: w66seqa1, sq: bábi, en: dad, pos: noun, gender: m, def: bábi }
      - { id: wmqur1n5, sq: zémër, en: heart; darling, pos: noun, gender: f, def: zémra, pl: zémra, pic: red-heart, note: What you call a partner or a child. }
    sentences:
      - id: sxd3mv5c
        sq: Mami, dua një qen!
        en: Mum, I want a dog!
        also:
          - Mami, unë dua një qen!
          - (Unë) dua një qen, mami!
          - Mama, (unë) dua një qen!
      - id: sw0qrpv5
        sq: Jo, zemër, kemi një mace.
        en: No, darling, we have a cat.
        also:
          - Jo, (zemër|shpirt), (ne) kemi një mace.
        gap: kemi / keni / jemi
      - id: s9oa7148
        sq: Leo është shoku im.
        en: Leo is my friend.
        also:
          - Leo është miku im.
        gap: shoku / shoqja / shok
      - id: sk1cs6w4
        sq: Kjo është shoqja ime, Ema.
        en: This is my friend Ema.
        also:
          - Kjo është mikja ime, Ema.
          - Kjo është Ema, (shoqja|mikja) ime.
          - Kjo është mikesha ime, Ema.
        gap: Kjo / Ky / Ai
      - id: sr4cizzn
        sq: Mami dhe babi janë mirë.
        en: Mum and Dad are well.
        also:
          - Mami e babi janë mirë.
          - Mami (dhe|e) babi mirë janë.
      - id: shxynz14
        sq: Qeni dhe macja nuk janë shokë.
        en: The dog and the cat aren't friends.
        also:
          - Qeni (dhe|e) macja nuk janë (shokë|miq).
story:
  title: The apple of her eye
  scene: Drita has brought out the family album. Ema is hoping for a picture of little Arben.
  lines:
    - who: drita
      sq: Ja familja ime! Ky është gjyshi Sokol.
      en: Here's my family! This is Grandad Sokol.
    - who: ema
      sq: Po{but} kjo vajzë, kush është?
      en: And this girl, who is she?
    - who: drita
      sq: Mbesa ime, Era. Dhe kjo është vajza ime.
      en: My granddaughter, Era. And this is my daughter.
    - who: ema
      sq: Ky djalë është Arbeni?
      en: Is this boy Arben?
    - who: drita
      sq: Jo, ky është një kushëri. Edhe ky. Edhe ky.
      en: No, this is a cousin. So is this. And this.
    - who: arben
      sq: Mami, po{but} unë ku jam?
      en: Mum, and where am I?
    - who: drita
      sq: Ja! Djali im! Zemra ime!
      en: Here! My boy! My darling!
    - who: arben
      sq: Faleminderit, mami.
      en: Thank you, Mum.
    - who: ema
      sq: Por ky është një qen.
      en: But this is a dog.
    - who: drita
      sq: Po{yes}, quhet Bubi. Ka dhjetë foto këtu!
      en: Yes, he's called Bubi. He has ten photos here!
    - who: arben
      sq: Qeni ka dhjetë foto? Po{but} unë?
      en: The dog has ten photos? What about me?
    - who: drita
      sq: Edhe ti je në foto, zemër. Ja dora jote!
      en: You're in the photo too, darling. There's your hand!
forms:
  motër: { mótra: the sister; sisters }
  vajzë: { vájza: the girl; the daughter; girls; daughters }
  kam: { ke: you have (informal), ka: he/she has; there is; there are, kémi: we have, kéni: you have (polite or plural), kánë: they have }
  quhem: { qúhet: he/she/it is called }
  im: { íme: my (feminine) }
  yt: { jóte: "your (informal, feminine)" }
  fëmijë: { fëmíjë: children }
  foto: { fóto: photos }
names: [ Sokól, Sokóli, Prizrén, Prizréni, Búbi ]
