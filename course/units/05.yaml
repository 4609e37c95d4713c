id: uje7n8et
title: Numbers and age
titleSq: "Sa vjeç je?"
pic: birthday-cake
reasons: [ family ]
lessons:
  - id: lfdwfo6i
    title: "How old are you?"
    words:
      - { id: w2wsx3fw, sq: sa, en: how much; how many; how, pos: adverb, note: 'It also exclaims, as in "Sa mirë!", and compares: "as … as".' }
      - { id: wuuxv0br, sq: vjeç, en: years old, pos: adjective, fem: vjéçe }
      - { id: wty4o343, sq: njëmbëdhjétë, en: eleven, pos: number }
      - { id: w50q4rpn, sq: dymbëdhjétë, en: twelve, pos: number }
      - { id: wmx7llyb, sq: trembëdhjétë, en: thirteen, pos: number }
      - { id: w96qwo5v, sq: katërmbëdhjétë, en: fourteen, pos: number }
      - { id: w95wdtmh, sq: pesëmbëdhjétë, en: fifteen, pos: number }
    sentences:
      - id: srxyr04r
        sq: Sa vjeç je?
        en: How old are you? (to a boy)
        also:
          - Sa vjeç je ti?
          - Ti sa vjeç je?
        gap: je / ke / ka
      - id: s6ikfsnj
        sq: Jam njëmbëdhjetë vjeç.
        en: I am eleven years old.
        also:
          - (Unë) jam njëmbëdhjetë (vjeç|vjeçe).
        gap: Jam / Kam / Je
      - id: sgsn59pc
        sq: Vajza ime është dymbëdhjetë vjeçe.
        en: My daughter is twelve years old.
        also:
          - Ime bijë është dymbëdhjetë vjeçe.
        gap: është / ka / janë
      - id: stqpdkab
        sq: Sa jemi, trembëdhjetë apo katërmbëdhjetë?
        en: How many are we, thirteen or fourteen?
        also:
          - Sa (veta|vetë) jemi, trembëdhjetë apo katërmbëdhjetë?
          - Sa jemi ne, trembëdhjetë apo katërmbëdhjetë?
      - id: syawow6b
        sq: Sa kushërinj ke, Goni?
        en: How many cousins do you have, Goni?
        also:
          - Goni, sa kushërinj (ke|keni)?
          - Sa kushërinj (ke ti|keni), Goni?
      - id: svph4sja
        sq: Vetëm në Tiranë kam pesëmbëdhjetë.
        en: In Tirana alone I have fifteen.
        also:
          - Vetëm në Tiranë unë kam pesëmbëdhjetë.
          - (Unë) kam pesëmbëdhjetë vetëm në Tiranë.
  - id: lhwa2h3s
    title: Twenty today
    words:
      - { id: wheeog8m, sq: gjashtëmbëdhjétë, en: sixteen, pos: number }
      - { id: waxttvn6, sq: shtatëmbëdhjétë, en: seventeen, pos: number }
      - { id: wzzlmd3l, sq: tetëmbëdhjétë, en: eighteen, pos: number }
      - { id: wfvtva1p, sq: nëntëmbëdhjétë, en: nineteen, pos: number }
      - { id: w3e683ng, sq: njëzét, en: twenty, pos: number }
      - { id: w84lmt3h, sq: sot, en: today, pos: adverb }
      - { id: w6tr8dkn, sq: ditëlíndje, en: birthday, pos: noun, gender: f, def: ditëlíndja, pl: ditëlíndje, pic: partying-face }
    sentences:
      - id: sjah0xy2
        sq: Sot është ditëlindja ime!
        en: Today is my birthday!
        also:
          - Ditëlindja ime është sot!
          - Sot (unë) kam ditëlindjen!
          - (Unë) kam ditëlindjen sot!
          - (Sot e kam ditëlindjen|Ditëlindjen e kam sot)!
        gap: ime / im / yt
      - id: slihvvmc
        sq: Nipi im është gjashtëmbëdhjetë vjeç.
        en: My nephew is sixteen years old.
        also:
          - Im nip është gjashtëmbëdhjetë vjeç.
        gap: vjeç / vjeçe / sa
      - id: szhhr9up
        sq: Ajo është shtatëmbëdhjetë, jo tetëmbëdhjetë vjeçe.
        en: She is seventeen, not eighteen years old.
        also:
          - (Ajo) është shtatëmbëdhjetë (vjeçe), jo tetëmbëdhjetë (vjeçe).
      - id: s75gn9av
        sq: Sot jemi vetëm nëntëmbëdhjetë.
        en: There are only nineteen of us today.
        also:
          - Sot (ne) jemi vetëm nëntëmbëdhjetë (veta).
          - (Ne) jemi vetëm nëntëmbëdhjetë (veta) sot.
      - id: sr9w8cdt
        sq: Leo është njëzet e{and} katër vjeç.
        en: Leo is twenty-four years old.
        gap: njëzet / dymbëdhjetë / dhjetë
      - id: s4r3h17j
        sq: Nesër është ditëlindja jote? Sa mirë!
        en: Tomorrow is your birthday? How nice! (informal)
        also:
          - Ditëlindja jote është nesër? Sa (mirë|bukur)!
          - Nesër (ke ditëlindjen|është ditëlindja jote)? Sa (mirë|bukur)!
          - Nesër e ke ditëlindjen? Sa (mirë|bukur)!
  - id: lj9pbk10
    title: Minutes and years
    words:
      - { id: w7bv1q1l, sq: tri, en: three (feminine), pos: number, note: 'The only number with a feminine form. In speech you will often hear "tre" instead.' }
      - { id: w54qkszi, sq: tridhjétë, en: thirty, pos: number }
      - { id: wcgd7fku, sq: dyzét, en: forty, pos: number }
      - { id: wysej852, sq: pesëdhjétë, en: fifty, pos: number }
      - { id: weepx030, sq: vit, en: year, pos: noun, gender: m, def: víti, pl: víte, pic: calendar }
      - { id: wfzy07nb, sq: minútë, en: minute, pos: noun, gender: f, def: minúta, pl: minúta, pic: stopwatch }
      - { id: w37a8qzg, sq: për, en: for; about; in (a time from now), pos: preposition }
    sentences:
      - id: shdgmf99
        sq: Kam tri motra.
        en: I have three sisters.
        also:
          - (Unë) kam (tri|tre) motra.
      - id: scaom4lc
        sq: Jam atje për pesë minuta!
        en: I'll be there in five minutes!
        also:
          - (Unë) (jam|do të jem) (atje|aty) për pesë minuta!
          - Për pesë minuta (jam|do të jem) (atje|aty)!
          - Vij (atje) për pesë minuta!
        gap: për / pa / nga
      - id: soix8mqu
        sq: Pesë minuta apo pesëdhjetë, Arben?
        en: Five minutes or fifty, Arben?
        also:
          - Arben, pesë minuta apo pesëdhjetë?
          - Pesë apo pesëdhjetë minuta, Arben?
        gap: pesëdhjetë / pesëmbëdhjetë / dyzet
      - id: sysy6u5q
        sq: Burri im është tridhjetë vjeç.
        en: My husband is thirty years old.
        also:
          - (Im shoq|Bashkëshorti im) është tridhjetë vjeç.
      - id: shfr1h7f
        sq: Dyzet vite bashkë!
        en: Forty years together!
        also:
          - Dyzet (vjet|vite) (bashkë|së bashku)!
        gap: Dyzet / Njëzet / Katër
      - id: s9wjrdlz
        sq: Shihemi për një vit!
        en: See you in a year!
        also:
          - Shihemi pas një viti!
  - id: l65h80c7
    title: "What's your number?"
    words:
      - { id: wkjt2913, sq: númër, en: number, pos: noun, gender: m, def: númri, pl: númra, pic: input-numbers }
      - { id: w8wy6rqi, sq: telefón, en: phone, pos: noun, gender: m, def: telefóni, pl: telefóna, pic: mobile-phone }
      - { id: wqky8v3e, sq: zéro, en: zero, pos: number, pic: keycap-0 }
      - { id: wol346jf, sq: gjashtëdhjétë, en: sixty, pos: number }
      - { id: w5pkvczi, sq: shtatëdhjétë, en: seventy, pos: number }
      - { id: wbfrd8wt, sq: gabím, en: mistake; wrong, pos: noun, gender: m, def: gabími, pl: gabíme, pic: cross-mark }
    sentences:
      - id: sriteorn
        sq: Ky është numri im.
        en: This is my number.
        gap: numri / numër / numra
      - id: sqd5ho7c
        sq: Ku është telefoni im?
        en: Where is my phone?
        also:
          - Telefoni im ku është?
          - Ku është celulari im?
          - Ku e kam telefonin?
        gap: im / ime / jote
      - id: suly1nf1
        sq: Zero, gjashtëdhjetë e{and} nëntë, njëzet.
        en: Zero, sixty-nine, twenty.
      - id: sh2p5osy
        sq: Më fal, numri është gabim.
        en: Sorry, the number is wrong.
        also:
          - (Më fal|Më falni), numri është (gabim|i gabuar).
      - id: sn07vcxk
        sq: Gjyshja është shtatëdhjetë vjeçe.
        en: Grandma is seventy years old.
        gap: shtatëdhjetë / shtatëmbëdhjetë / gjashtëdhjetë
      - id: skd3p0n6
        sq: Era{name} ka zero gabime, sigurisht.
        en: Era has zero mistakes, of course.
        also:
          - Sigurisht, Era ka zero gabime.
          - Sigurisht që Era ka zero gabime.
  - id: luy5gwno
    title: May you live to a hundred
    words:
      - { id: w6zzy5dq, sq: tetëdhjétë, en: eighty, pos: number }
      - { id: w9ul57ho, sq: nëntëdhjétë, en: ninety, pos: number }
      - { id: wqrvq3mj, sq: njëqínd, en: a hundred, pos: number, pic: hundred-points }
      - { id: w33zmtlw, sq: uríme, en: congratulations; best wishes, pos: interjection, pic: party-popper }
      - { id: wn56hzqj, sq: tórtë, en: cake, pos: noun, gender: f, def: tórta, pl: tórta, pic: birthday-cake }
      - { id: w12awytm, sq: akóma, en: still; yet, pos: adverb, also: [ ende ] }
    sentences:
      - id: sfc36b5m
        sq: Urime, gjysh!
        en: Congratulations, Grandad!
        also:
          - Urime, gjyshi!
          - Gjysh, urime!
      - id: smn77v4g
        sq: Edhe njëqind!
        en: A hundred more! (the birthday wish)
        also:
          - U bëfsh (edhe) njëqind (vjeç)!
          - Edhe njëqind (vjeç|vjet)!
          - Edhe njëqind të tjera!
      - id: s7he3we4
        sq: Gjyshi është tetëdhjetë e{and} dy vjeç.
        en: Grandad is eighty-two years old.
        gap: tetëdhjetë / tetëmbëdhjetë / nëntëdhjetë
      - id: sqb8pzq1
        sq: Kemi akoma tortë?
        en: Do we still have cake?
        also:
          - (A) kemi (akoma|ende) tortë?
          - (A) kemi tortë (akoma|ende)?
          - (Akoma|Ende) kemi tortë?
        gap: Kemi / Jemi / Kanë
      - id: s9e4n9x3
        sq: Nuk jam akoma nëntëdhjetë vjeç!
        en: I'm not ninety years old yet!
        also:
          - (Unë) nuk jam (akoma|ende) nëntëdhjetë (vjeç|vjeçe)!
          - (Unë) (akoma|ende) nuk jam nëntëdhjetë (vjeç|vjeçe)!
          - (Unë) nuk jam nëntëdhjetë (vjeç|vjeçe) (akoma|ende)!
        gap: jam / kam / ka
      - id: sjjyn0h5
        sq: Kjo tortë është për ju.
        en: This cake is for you. (polite)
        also:
          - Për ju është kjo tortë.
      - id: sjs43mqj
        sq: Një tortë për njëqind kushërinj?
        en: One cake for a hundred cousins?
story:
  title: Two candles
  scene: It is Grandad Sokol's birthday. Ema has one job, which is to put two number candles on the cake.
  lines:
    - who: ema
      sq: Ja torta! Urime, gjysh!
      en: Here's the cake! Happy birthday, Grandad!
    - who: era
      sq: Ema, ke një gabim.
      en: Ema, you've made a mistake.
    - who: ema
      sq: Gabim? Ku? Ja numri dy, ja numri tetë.
      en: A mistake? Where? Here's the number two, here's the number eight.
    - who: era
      sq: Ky është njëzet e{and} tetë. Gjyshi është tetëdhjetë e{and} dy!
      en: This is twenty-eight. Grandad is eighty-two!
    - who: sokol
      sq: S'ka gabim. Sot jam njëzet e{and} tetë vjeç.
      en: There's no mistake. Today I am twenty-eight.
    - who: era
      sq: Por Arbeni është tridhjetë e{and} një, dhe është nipi yt!
      en: But Arben is thirty-one, and he's your grandson!
    - who: sokol
      sq: Tani është vëllai im.
      en: Now he's my brother.
    - who: era
      sq: Po{but} unë, sa vjeçe jam?
      en: And me, how old am I?
    - who: sokol
      sq: Ti? Zero. Pra, vetëm qumësht, jo tortë.
      en: You? Zero. So just milk, no cake.
    - who: era
      sq: Çfarë? Gjysh, të lutem!
      en: What? Grandad, please!
    - who: sokol
      sq: Mirë, mirë. Ja torta jote.
      en: All right, all right. Here's your cake.
    - who: ema
      sq: Edhe njëqind, gjysh!
      en: A hundred more years, Grandad!
    - who: sokol
      sq: Vetëm njëqind?
      en: Only a hundred?
forms:
  minutë: { minúta: minutes; the minute }
  edhe njëqind: { edhé njëqínd: a hundred more }
