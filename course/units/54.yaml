id: u49n3s94
title: The news
titleSq: Lajmet
pic: newspaper
reasons: []
lessons:
  - id: l8ovbd29
    title: On air
    words:
      - { id: wp550o19, sq: gazetár, en: journalist, pos: noun, gender: m, def: gazetári, pl: gazetárë }
      - { id: wntigmzo, sq: ngjárje, en: event, pos: noun, gender: f, def: ngjárja, pl: ngjárje }
      - { id: wgxqnyyp, sq: transmetój, en: I broadcast, pos: verb, past: transmetóva, part: transmetúar, pic: satellite-antenna }
      - { id: wu03rnd6, sq: drejtpërdréjt, en: live (on air); directly, pos: adverb }
      - { id: wv0gff39, sq: kanál, en: channel, pos: noun, gender: m, def: kanáli, pl: kanále }
      - { id: wfr08l9b, sq: publikój, en: I make public; I release, pos: verb, past: publikóva, part: publikúar }
  - id: lzpy9brr
    title: Government and parliament
    words:
      - { id: wgqnxg7a, sq: qeverí, en: government, pos: noun, gender: f, def: qevería, pl: qeverí }
      - { id: wbznygvc, sq: kryeminístër, en: prime minister, pos: noun, gender: m, def: kryeminístri, pl: kryeminístra }
      - { id: w1pg8tkk, sq: minístër, en: minister, pos: noun, gender: m, def: minístri, pl: minístra }
      - { id: wdc1llsu, sq: parlamént, en: parliament, pos: noun, gender: m, def: parlaménti, pl: parlaménte, also: [kuvend] }
      - { id: wzfge1f3, sq: ligj, en: law, pos: noun, gender: m, def: lígji, pl: lígje, pic: balance-scale }
      - { id: w94lhmth, sq: miratój, en: I approve; I pass (a law), pos: verb, past: miratóva, part: miratúar }
  - id: lbwjb4it
    title: In the square
    words:
      - { id: wvzselbt, sq: protéstë, en: protest, pos: noun, gender: f, def: protésta, pl: protésta, pic: placard }
      - { id: wyuket4a, sq: túrmë, en: crowd, pos: noun, gender: f, def: túrma, pl: túrma }
      - { id: wuj1io5m, sq: zhvillój, en: I develop; I hold (an event), pos: verb, past: zhvillóva, part: zhvillúar, note: "Zhvillohet often means \"takes place\"." }
      - { id: wy6neycc, sq: qytetár, en: citizen, pos: noun, gender: m, def: qytetári, pl: qytetárë }
      - { id: w1wgoxb5, sq: deklarátë, en: statement, pos: noun, gender: f, def: deklaráta, pl: deklaráta }
      - { id: wz7im2g4, sq: zyrtár, en: official, pos: adjective, fem: zyrtáre }
  - id: lz3epy5h
    title: After the storm
    words:
      - { id: w11sk8f5, sq: përmbýtje, en: flood, pos: noun, gender: f, def: përmbýtja, pl: përmbýtje }
      - { id: wcfy84bb, sq: dëmtój, en: I damage, pos: verb, past: dëmtóva, part: dëmtúar }
      - { id: wpgg9vz4, sq: plagós, en: I injure; I wound, pos: verb, past: plagósa, part: plagósur }
      - { id: w3bbpkf5, sq: viktímë, en: victim; casualty, pos: noun, gender: f, def: viktíma, pl: viktíma }
      - { id: wyhdths6, sq: shpërndáj, en: I hand out; I share (online), pos: verb, past: shpërndáva, part: shpërndárë }
      - { id: wwr9q11q, sq: shpërthím, en: explosion, pos: noun, gender: m, def: shpërthími, pl: shpërthíme, pic: collision }
  - id: lsrakwal
    title: In court
    words:
      - { id: wowrbwq3, sq: hetím, en: investigation, pos: noun, gender: m, def: hetími, pl: hetíme, pic: detective }
      - { id: w5v583ms, sq: arrestój, en: I arrest, pos: verb, past: arrestóva, part: arrestúar }
      - { id: wbwcrt4t, sq: gjykátë, en: court (of law), pos: noun, gender: f, def: gjykáta, pl: gjykáta }
      - { id: w4qu52lm, sq: akuzój, en: I accuse, pos: verb, past: akuzóva, part: akuzúar }
      - { id: wn9p2h8d, sq: prokurór, en: prosecutor, pos: noun, gender: m, def: prokuróri, pl: prokurórë }
      - { id: wr40gozy, sq: i pafájshëm, en: innocent, pos: adjective, fem: e pafájshme }
  - id: lq1d5tfa
    title: World news
    words:
      - { id: wej2j9k7, sq: ndërkombëtár, en: international, pos: adjective, fem: ndërkombëtáre }
      - { id: wvaky5a5, sq: botërór, en: worldwide; world (as in world cup), pos: adjective, fem: botëróre, pic: globe-showing-europe-africa }
      - { id: wz04y9ei, sq: krízë, en: crisis, pos: noun, gender: f, def: kríza, pl: kríza }
      - { id: w42kvnpv, sq: nënshkrúaj, en: I sign (formally), pos: verb, past: nënshkróva, part: nënshkrúar, pic: writing-hand, also: [firmos] }
      - { id: ws4p61va, sq: shpall, en: I announce; I declare, pos: verb, past: shpálla, part: shpállur, pic: loudspeaker }
      - { id: wreterge, sq: evropián, en: European, pos: adjective, fem: evropiáne, also: [europian] }
