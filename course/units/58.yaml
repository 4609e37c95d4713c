id: uendtvmw
title: In my opinion
titleSq: Për mendimin tim
pic: thought-balloon
reasons: []
lessons:
  - id: lrdxr4n6
    title: "What do you think?"
    words:
      - { id: wnlu1mvn, sq: për mendímin tim, en: in my opinion, pos: phrase, also: [sipas meje, sipas mendimit tim] }
      - { id: wk2rm6fi, sq: personalísht, en: personally, pos: adverb }
      - { id: wsipvpqk, sq: shpreh, en: I express, pos: verb, past: shpréha, part: shpréhur }
      - { id: wg3s5yzj, sq: témë, en: topic, pos: noun, gender: f, def: téma, pl: téma }
      - { id: wpe4agdd, sq: diskutój, en: I discuss, pos: verb, past: diskutóva, part: diskutúar }
      - { id: w40c5hfm, sq: pikëpámje, en: point of view, pos: noun, gender: f, def: pikëpámja, pl: pikëpámje }
  - id: lstjpm7m
    title: "Yes, but"
    words:
      - { id: wsdqfcse, sq: megjithatë́, en: however; nevertheless, pos: conjunction }
      - { id: wl2904bc, sq: kundërshtój, en: I object; I contradict, pos: verb, past: kundërshtóva, part: kundërshtúar, pic: person-gesturing-no }
      - { id: wf0s38mi, sq: përkúndrazi, en: on the contrary, pos: adverb }
      - { id: wsdzm6p8, sq: padyshím, en: undoubtedly, pos: adverb, also: [pa dyshim] }
      - { id: wi98c970, sq: pjesërísht, en: partly, pos: adverb }
      - { id: wulyqxqe, sq: i arsýeshëm, en: reasonable, pos: adjective, fem: e arsýeshme }
  - id: lc0403e7
    title: For and against
    words:
      - { id: wbf4z85h, sq: ndërsá, en: whereas; while, pos: conjunction, also: [kurse] }
      - { id: warlfgpo, sq: nga një́ra ánë, en: on the one hand, pos: phrase }
      - { id: wxehjan6, sq: nga ána tjétër, en: on the other hand; from the other side, pos: phrase }
      - { id: wfjlm0hi, sq: pozitív, en: positive, pos: adjective, fem: pozitíve, pic: thumbs-up }
      - { id: wbido31i, sq: negatív, en: negative, pos: adjective, fem: negatíve, pic: thumbs-down }
      - { id: w40ykozy, sq: mirëpó, en: but then; and yet, pos: conjunction }
  - id: l82t0vul
    title: Making your case
    words:
      - { id: w6lhyagx, sq: prandáj, en: therefore; that's why, pos: conjunction }
      - { id: w5iqw99z, sq: argumént, en: argument (a reason given), pos: noun, gender: m, def: arguménti, pl: arguménte }
      - { id: wtze0d1b, sq: fakt, en: fact, pos: noun, gender: m, def: fákti, pl: fákte }
      - { id: wdlpo3aa, sq: vërtetój, en: I prove, pos: verb, past: vërtetóva, part: vërtetúar }
      - { id: w7rb3drt, sq: bázë, en: basis; base, pos: noun, gender: f, def: báza, pl: báza }
      - { id: wfj5ws6k, sq: për më tépër, en: what's more, pos: phrase }
  - id: lj8faq2d
    title: A fair debate
    words:
      - { id: wdg50iia, sq: debát, en: debate, pos: noun, gender: m, def: debáti, pl: debáte }
      - { id: wpevj13u, sq: kritikój, en: I criticise, pos: verb, past: kritikóva, part: kritikúar }
      - { id: wmyk3al0, sq: respektój, en: I respect, pos: verb, past: respektóva, part: respektúar }
      - { id: wrwssl9i, sq: i kúndërt, en: opposite; contrary, pos: adjective, fem: e kúndërt }
      - { id: wkqrnxig, sq: theksój, en: I stress; I emphasise, pos: verb, past: theksóva, part: theksúar }
      - { id: wxzzp9cf, sq: në përgjithësí, en: in general, pos: phrase, also: [përgjithësisht] }
  - id: lp7zd106
    title: Putting it to the vote
    words:
      - { id: wf7exoqg, sq: votój, en: I vote, pos: verb, past: votóva, part: votúar, pic: ballot-box-with-ballot }
      - { id: w8bszqes, sq: vótë, en: vote, pos: noun, gender: f, def: vóta, pl: vóta }
      - { id: wtpu9f7z, sq: propozím, en: proposal, pos: noun, gender: m, def: propozími, pl: propozíme }
      - { id: wdvlrnfd, sq: kompromís, en: compromise, pos: noun, gender: m, def: kompromísi, pl: kompromíse }
      - { id: ww9g162d, sq: përfundím, en: conclusion, pos: noun, gender: m, def: përfundími, pl: përfundíme }
      - { id: wf8s7de6, sq: i përbáshkët, en: shared; common, pos: adjective, fem: e përbáshkët }
