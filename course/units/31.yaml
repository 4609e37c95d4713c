id: uxjpjw7i
title: Better and cheaper
titleSq: Më mirë dhe më lirë
pic: balance-scale
reasons: [travel]
lessons:
  - id: ld419oay
    title: "What's the difference?"
    words:
      - { id: whoqx0he, sq: sesá, en: than, pos: conjunction, also: [se] }
      - { id: w94esmp4, sq: krahasój, en: I compare, pos: verb, past: krahasóva, part: krahasúar, pic: balance-scale }
      - { id: w8s9k7d4, sq: ndryshím, en: difference; change, pos: noun, gender: m, def: ndryshími, pl: ndryshíme }
      - { id: wyrmgx03, sq: njësój, en: the same; alike, pos: adverb, pic: heavy-equals-sign }
      - { id: w6vqfrqp, sq: ndrýshe, en: differently, pos: adverb }
      - { id: whwtvtiz, sq: i ndrýshëm, en: different; various, pos: adjective, fem: e ndrýshme }
  - id: l8v0siqc
    title: Thicker and softer
    words:
      - { id: wdpz9w7s, sq: i rë́ndë, en: heavy, pos: adjective, fem: e rë́ndë, pic: person-lifting-weights, note: 'Of an illness, "serious".' }
      - { id: wgjnoyw3, sq: i gjérë, en: wide, pos: adjective, fem: e gjérë }
      - { id: wdranqea, sq: i hóllë, en: thin (of things), pos: adjective, fem: e hóllë }
      - { id: wp8c9pci, sq: i tráshë, en: thick, pos: adjective, fem: e tráshë }
      - { id: w4ifno6z, sq: i bútë, en: soft; mild, pos: adjective, fem: e bútë }
      - { id: wza84mrk, sq: páksa, en: slightly, pos: adverb, also: [pak] }
  - id: lctf25qv
    title: In the sales
    words:
      - { id: w1q3cmm8, sq: úlje, en: discount, pos: noun, gender: f, def: úlja, pl: úlje, also: [zbritje] }
      - { id: w2h9md75, sq: ofértë, en: offer, pos: noun, gender: f, def: oférta, pl: oférta, pic: label }
      - { id: wuvdt7if, sq: fálas, en: free of charge, pos: adverb }
      - { id: w8q2hhws, sq: kurséj, en: I save (money or time), pos: verb, past: kurséva, part: kursýer, pic: money-bag }
      - { id: w55ls1lw, sq: shpenzój, en: I spend (money), pos: verb, past: shpenzóva, part: shpenzúar, pic: money-with-wings }
      - { id: wphzzubm, sq: dollár, en: dollar, pos: noun, gender: m, def: dollári, pl: dollárë, pic: dollar-banknote }
  - id: lw9qoclx
    title: The fastest of all
    words:
      - { id: w9enq5eg, sq: i shpéjtë, en: fast; quick, pos: adjective, fem: e shpéjtë, pic: racing-car }
      - { id: wtbkzwv7, sq: i ngadáltë, en: slow, pos: adjective, fem: e ngadáltë, pic: snail }
      - { id: w55v789c, sq: i fuqíshëm, en: powerful, pos: adjective, fem: e fuqíshme, pic: flexed-biceps }
      - { id: w8yu5xrk, sq: i dóbët, en: weak; thin (of people), pos: adjective, fem: e dóbët }
      - { id: wg0smvyn, sq: i thjéshtë, en: simple, pos: adjective, fem: e thjéshtë }
      - { id: wl93bz5t, sq: goxhá, en: pretty; quite, pos: adverb, also: [mjaft] }
  - id: ltincwho
    title: "Is it worth it?"
    words:
      - { id: wiql04ur, sq: cilësí, en: quality, pos: noun, gender: f, def: cilësía, pl: cilësí }
      - { id: wus1riil, sq: vlen, en: it is worth, pos: verb, past: vléjti, part: vléjtur, note: '"Ia vlen" is "it''s worth it". Of a ticket or an offer, "it is valid".' }
      - { id: w545svfo, sq: zgjédhje, en: choice, pos: noun, gender: f, def: zgjédhja, pl: zgjédhje, note: 'The plural also means "elections".' }
      - { id: w5v2287r, sq: i dúhur, en: right; suitable, pos: adjective, fem: e dúhur }
      - { id: wd823daj, sq: i shëmtúar, en: ugly, pos: adjective, fem: e shëmtúar }
      - { id: w1vaidoo, sq: i tíllë, en: such; like that, pos: pronoun }
  - id: loe55soc
    title: Taking it back
    words:
      - { id: wvz1t8hp, sq: kliént, en: customer; client, pos: noun, gender: m, def: kliénti, pl: kliéntë }
      - { id: w19qnw1k, sq: shítës, en: shop assistant; seller, pos: noun, gender: m, def: shítësi, pl: shítës }
      - { id: wa1r0tjd, sq: garancí, en: guarantee, pos: noun, gender: f, def: garancía, pl: garancí }
      - { id: wl3cckmu, sq: ndërrój, en: I swap; I exchange, pos: verb, past: ndërróva, part: ndërrúar, pic: clockwise-vertical-arrows }
      - { id: wf3xetxp, sq: shumícë, en: majority; most, pos: noun, gender: f, def: shumíca, pl: shumíca }
      - { id: wy5p1wvy, sq: i sjéllshëm, en: polite, pos: adjective, fem: e sjéllshme }
