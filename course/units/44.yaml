id: u59tqyr0
title: The match
titleSq: Ndeshja
pic: soccer-ball
reasons: []
lessons:
  - id: linu85xq
    title: At the stadium
    words:
      - { id: wt26re80, sq: ndéshje, en: match (in sport), pos: noun, gender: f, def: ndéshja, pl: ndéshje }
      - { id: wpd3i3x3, sq: skuádër, en: team; squad, pos: noun, gender: f, def: skuádra, pl: skuádra, also: [ekip] }
      - { id: whcmurzv, sq: lojtár, en: player, pos: noun, gender: m, def: lojtári, pl: lojtárë, pic: person-bouncing-ball }
      - { id: w974iumd, sq: tifóz, en: fan; supporter, pos: noun, gender: m, def: tifózi, pl: tifózë }
      - { id: wgr98xm1, sq: stadiúm, en: stadium, pos: noun, gender: m, def: stadiúmi, pl: stadiúme, pic: stadium }
      - { id: w3vn6da8, sq: tashmë́, en: already; by now, pos: adverb }
  - id: l71dju5h
    title: Goal!
    words:
      - { id: wlh5188d, sq: gol, en: goal, pos: noun, gender: m, def: góli, pl: góla, pic: goal-net }
      - { id: w8t1ssnh, sq: shënój, en: I score; I note down, pos: verb, past: shënóva, part: shënúar }
      - { id: w37hqbrr, sq: gjúaj, en: I shoot; I kick; I hunt, pos: verb, past: gjúajta, part: gjúajtur }
      - { id: wotesj42, sq: portiér, en: goalkeeper, pos: noun, gender: m, def: portiéri, pl: portiérë }
      - { id: wc2py619, sq: fort, en: hard; loudly, pos: adverb }
      - { id: wy18oxso, sq: saktësísht, en: exactly, pos: adverb, pic: bullseye, also: [pikërisht, tamam] }
  - id: lsvfj92o
    title: "What's the score?"
    words:
      - { id: wa5debt3, sq: fúshë, en: pitch; field, pos: noun, gender: f, def: fúsha, pl: fúsha }
      - { id: w3lvxk8v, sq: që nga, en: since, pos: preposition }
      - { id: w7wh5wvp, sq: sekóndë, en: second (of time), pos: noun, gender: f, def: sekónda, pl: sekónda, pic: stopwatch }
      - { id: wirifim1, sq: rezultát, en: result; score, pos: noun, gender: m, def: rezultáti, pl: rezultáte }
      - { id: w1rpalpe, sq: barazím, en: draw (in a match), pos: noun, gender: m, def: barazími, pl: barazíme, pic: heavy-equals-sign }
      - { id: w1c2m7jr, sq: gjyqtár, en: referee; judge, pos: noun, gender: m, def: gjyqtári, pl: gjyqtárë, also: [arbitër] }
  - id: lerqt4j4
    title: In training
    words:
      - { id: wyz1xff5, sq: stërvítem, en: I train, pos: verb, past: u stërvíta, part: stërvítur, pic: person-lifting-weights }
      - { id: wgg26ilx, sq: trajnér, en: coach; trainer, pos: noun, gender: m, def: trajnéri, pl: trajnérë }
      - { id: wjf9tk5i, sq: fórcë, en: strength; force, pos: noun, gender: f, def: fórca, pl: fórca, pic: flexed-biceps, note: '"Forca!" is "Come on!"' }
      - { id: wdjbqxw4, sq: kapitén, en: captain, pos: noun, gender: m, def: kapiténi, pl: kapiténë }
      - { id: wdknwlc0, sq: vazhdimísht, en: constantly, pos: adverb }
      - { id: w3551vt3, sq: fuqí, en: power, pos: noun, gender: f, def: fuqía, pl: fuqí }
  - id: llx3fq6k
    title: Never give up
    words:
      - { id: wpwbao1s, sq: luftój, en: I fight, pos: verb, past: luftóva, part: luftúar, pic: boxing-glove }
      - { id: wdbcibqp, sq: dorëzóhem, en: I give up, pos: verb, past: u dorëzóva, part: dorëzúar, pic: white-flag }
      - { id: wyw43jtr, sq: sulm, en: attack, pos: noun, gender: m, def: súlmi, pl: súlme }
      - { id: wqphsy6f, sq: mbrójtje, en: defence; protection, pos: noun, gender: f, def: mbrójtja, pl: mbrójtje, pic: shield }
      - { id: w1bobpqj, sq: plotësísht, en: fully, pos: adverb }
      - { id: wh9dq8iu, sq: krejt, en: completely, pos: adverb, also: [krejtësisht, plotësisht] }
  - id: llckronx
    title: Champions
    words:
      - { id: ww9w4ck1, sq: fitóre, en: victory, pos: noun, gender: f, def: fitórja, pl: fitóre, pic: trophy }
      - { id: wi1pora8, sq: húmbje, en: defeat; loss, pos: noun, gender: f, def: húmbja, pl: húmbje }
      - { id: wbygw3rb, sq: kampión, en: champion, pos: noun, gender: m, def: kampióni, pl: kampiónë, pic: 1st-place-medal }
      - { id: w2cvq51m, sq: bast, en: bet, pos: noun, gender: m, def: básti, pl: báste, note: '"Vë bast" is "I bet".' }
      - { id: wq2nu7qa, sq: shans, en: chance, pos: noun, gender: m, def: shánsi, pl: shánse }
      - { id: whhufqwz, sq: absolutísht, en: absolutely, pos: adverb }
