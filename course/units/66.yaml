id: uglnag7l
title: Life online
titleSq: Jeta në internet
pic: globe-with-meridians
reasons: []
lessons:
  - id: lk7942sy
    title: Followers
    words:
      - { id: wo5wcq46, sq: rrjet, en: network; net, pos: noun, gender: m, def: rrjéti, pl: rrjéte }
      - { id: wu131zsn, sq: profíl, en: profile, pos: noun, gender: m, def: profíli, pl: profíle, pic: bust-in-silhouette }
      - { id: wp344vso, sq: postój, en: I post, pos: verb, past: postóva, part: postúar }
      - { id: wnh9utx4, sq: ndjékës, en: follower, pos: noun, gender: m, def: ndjékësi, pl: ndjékës }
      - { id: wwpk7gww, sq: komént, en: comment, pos: noun, gender: m, def: koménti, pl: koménte, pic: speech-balloon }
      - { id: wz8xgr4b, sq: sociál, en: social, pos: adjective, fem: sociále }
  - id: lcjhm7l3
    title: Try again
    words:
      - { id: wrx0ak0f, sq: përdorúes, en: user, pos: noun, gender: m, def: përdorúesi, pl: përdorúes }
      - { id: wtsn8ztt, sq: klikój, en: I click, pos: verb, past: klikóva, part: klikúar, pic: computer-mouse }
      - { id: wdojhh2n, sq: i vléfshëm, en: valid; valuable, pos: adjective, fem: e vléfshme }
      - { id: wuz9weat, sq: i pavléfshëm, en: invalid; worthless, pos: adjective, fem: e pavléfshme }
      - { id: wl079miv, sq: rivendós, en: I reset; I put back, pos: verb, past: rivendósa, part: rivendósur }
      - { id: w3cuqvjh, sq: rifillój, en: I start again, pos: verb, past: rifillóva, part: rifillúar, pic: counterclockwise-arrows-button }
  - id: lbhsful9
    title: At the keyboard
    words:
      - { id: wqlfbysu, sq: teknologjí, en: technology, pos: noun, gender: f, def: teknologjía, pl: teknologjí }
      - { id: wqnf0ww0, sq: elektroník, en: electronic, pos: adjective, fem: elektroníke }
      - { id: w2u3vvzg, sq: prográm, en: program; programme, pos: noun, gender: m, def: prográmi, pl: prográme }
      - { id: w8fadrz4, sq: dósje, en: folder; file, pos: noun, gender: f, def: dósja, pl: dósje, pic: file-folder }
      - { id: wfqotjqd, sq: tastiérë, en: keyboard, pos: noun, gender: f, def: tastiéra, pl: tastiéra, pic: keyboard }
      - { id: wsjfkdsj, sq: përditësój, en: I update, pos: verb, past: përditësóva, part: përditësúar }
  - id: lp1grzi8
    title: Too good to be true
    words:
      - { id: wwdlnfzq, sq: të dhë́na, en: data; details, pos: noun, gender: f, def: të dhë́nat, pic: bar-chart, note: Used in the plural. }
      - { id: wqecfjz3, sq: i rrémë, en: fake; false, pos: adjective, fem: e rréme }
      - { id: wp0lloa2, sq: mashtrím, en: scam; fraud, pos: noun, gender: m, def: mashtrími, pl: mashtríme }
      - { id: wprdk6tf, sq: i dyshímtë, en: suspicious, pos: adjective, fem: e dyshímtë }
      - { id: wa4t1sib, sq: mosbesím, en: distrust, pos: noun, gender: m, def: mosbesími }
      - { id: wx2zr935, sq: i pasígurt, en: unsafe; unsure, pos: adjective, fem: e pasígurt }
  - id: ly9jtdv8
    title: Staying in touch
    words:
      - { id: whf84ye5, sq: komunikój, en: I communicate, pos: verb, past: komunikóva, part: komunikúar }
      - { id: w5xf8kn7, sq: nëpërmjét, en: by means of; via, pos: preposition, also: [përmes] }
      - { id: wks4o90q, sq: médie, en: media, pos: noun, gender: f, def: média, pl: média, also: [media] }
      - { id: woh1e6zb, sq: rishikój, en: I review; I look at again, pos: verb, past: rishikóva, part: rishikúar }
      - { id: w8f8etae, sq: mosmarrëvéshje, en: disagreement, pos: noun, gender: f, def: mosmarrëvéshja, pl: mosmarrëvéshje }
      - { id: wyslbrmp, sq: reál, en: real, pos: adjective, fem: reále, also: [i vërtetë] }
  - id: ldl136za
    title: Switching off
    words:
      - { id: wfl6x8r9, sq: varësí, en: addiction; dependence, pos: noun, gender: f, def: varësía, pl: varësí }
      - { id: wnvw2o2w, sq: i pafúnd, en: endless, pos: adjective, fem: e pafúnd, pic: infinity }
      - { id: wztnwypl, sq: i dë́mshëm, en: harmful, pos: adjective, fem: e dë́mshme }
      - { id: wbgyd230, sq: robót, en: robot, pos: noun, gender: m, def: robóti, pl: robótë, pic: robot }
      - { id: wgbwy7wk, sq: modél, en: model, pos: noun, gender: m, def: modéli, pl: modéle }
      - { id: wi2n3znj, sq: i përdítshëm, en: daily; everyday, pos: adjective, fem: e përdítshme }
