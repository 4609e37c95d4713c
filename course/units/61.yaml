id: uzth4jay
title: School and study
titleSq: Shkolla dhe studimet
pic: graduation-cap
reasons: [family]
lessons:
  - id: lu2vsqkc
    title: From school to university
    words:
      - { id: wvfq6ep7, sq: arsím, en: education, pos: noun, gender: m, def: arsími }
      - { id: wpu9yvgh, sq: i mésëm, en: middle; secondary, pos: adjective, fem: e mésme, note: Shkolla e mesme is secondary school. }
      - { id: wixsnzfg, sq: fakultét, en: faculty (of a university), pos: noun, gender: m, def: fakultéti, pl: fakultéte }
      - { id: wcygruqz, sq: profesór, en: professor, pos: noun, gender: m, def: profesóri, pl: profesórë, pic: man-teacher }
      - { id: wfp7iu5j, sq: regjistróhem, en: I enrol; I sign up, pos: verb, past: u regjistróva, part: regjistrúar }
      - { id: wvi6he9l, sq: dégë, en: branch; field of study, pos: noun, gender: f, def: déga, pl: dégë }
  - id: l9ngddl3
    title: Favourite subjects
    words:
      - { id: w4lu9ox8, sq: lë́ndë, en: subject (at school), pos: noun, gender: f, def: lë́nda, pl: lë́ndë }
      - { id: wmiwcd3d, sq: matematíkë, en: maths, pos: noun, gender: f, def: matematíka, pic: abacus }
      - { id: wdqf3156, sq: shkéncë, en: science, pos: noun, gender: f, def: shkénca, pl: shkénca, pic: microscope }
      - { id: wzkaro6p, sq: letërsí, en: literature, pos: noun, gender: f, def: letërsía, pic: books }
      - { id: w7385zxs, sq: teorí, en: theory, pos: noun, gender: f, def: teoría, pl: teorí }
      - { id: w34ys6zs, sq: praktikój, en: I practise, pos: verb, past: praktikóva, part: praktikúar }
  - id: lp21tu2n
    title: Reading and writing
    words:
      - { id: wyxb7miu, sq: lexím, en: reading, pos: noun, gender: m, def: lexími, pl: lexíme, pic: open-book }
      - { id: wcjs7e2g, sq: shkrim, en: writing, pos: noun, gender: m, def: shkrími, pl: shkríme, pic: writing-hand }
      - { id: wxdj3r7r, sq: shqiptój, en: I pronounce, pos: verb, past: shqiptóva, part: shqiptúar }
      - { id: w97r821h, sq: rresht, en: line; row, pos: noun, gender: m, def: rréshti, pl: rréshta }
      - { id: whr2c3x6, sq: fjalór, en: dictionary; vocabulary, pos: noun, gender: m, def: fjalóri, pl: fjalórë }
      - { id: w94gbjzk, sq: fjalí, en: sentence, pos: noun, gender: f, def: fjalía, pl: fjalí }
  - id: lw5xbamg
    title: The exam
    words:
      - { id: w7lucbki, sq: provím, en: exam, pos: noun, gender: m, def: provími, pl: províme }
      - { id: wpxas4e2, sq: përgatítje, en: preparation, pos: noun, gender: f, def: përgatítja, pl: përgatítje }
      - { id: w1f7n1af, sq: përqendróhem, en: I concentrate, pos: verb, past: u përqendróva, part: përqendrúar }
      - { id: w2c4oiqr, sq: kopjój, en: I copy, pos: verb, past: kopjóva, part: kopjúar }
      - { id: wdmssbbo, sq: test, en: test, pos: noun, gender: m, def: tésti, pl: téste }
      - { id: wa3n2ter, sq: vështirësí, en: difficulty, pos: noun, gender: f, def: vështirësía, pl: vështirësí }
  - id: lg2e04oo
    title: Getting better
    words:
      - { id: wxw9z9c8, sq: nivél, en: level, pos: noun, gender: m, def: nivéli, pl: nivéle }
      - { id: wdbxkrrs, sq: gramatíkë, en: grammar, pos: noun, gender: f, def: gramatíka, pl: gramatíka }
      - { id: was8fuka, sq: ushtrím, en: exercise, pos: noun, gender: m, def: ushtrími, pl: ushtríme }
      - { id: wjhstmai, sq: përmirësój, en: I improve, pos: verb, past: përmirësóva, part: përmirësúar }
      - { id: wgfe4zcn, sq: korrigjój, en: I correct, pos: verb, past: korrigjóva, part: korrigjúar }
      - { id: w5spqipz, sq: gárë, en: contest; race, pos: noun, gender: f, def: gára, pl: gára, pic: chequered-flag }
  - id: le0f4jio
    title: Further study
    words:
      - { id: wzva7i7j, sq: studím, en: study, pos: noun, gender: m, def: studími, pl: studíme }
      - { id: w6xfswnm, sq: kërkím, en: search; research, pos: noun, gender: m, def: kërkími, pl: kërkíme }
      - { id: wg6eind7, sq: búrsë, en: scholarship, pos: noun, gender: f, def: búrsa, pl: búrsa }
      - { id: wyhzg2e4, sq: bibliotékë, en: library, pos: noun, gender: f, def: bibliotéka, pl: bibliotéka }
      - { id: wmljqmkg, sq: i përgjíthshëm, en: general, pos: adjective, fem: e përgjíthshme }
      - { id: wg5jj91x, sq: njohurí, en: knowledge, pos: noun, gender: f, def: njohuría, pl: njohurí }
