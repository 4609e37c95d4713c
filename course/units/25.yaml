id: ubgjzphp
title: The weekend
titleSq: Fundjava
pic: person-biking
reasons: []
lessons:
  - id: lnh6txk2
    title: A stroll by the lake
    words:
      - { id: wq43f03f, sq: xhíro, en: stroll; ride, pos: noun, gender: f, def: xhíroja, pl: xhíro, pic: person-walking, also: [shëtitje], note: "Above all, the evening walk that the whole town takes." }
      - { id: wgf07dos, sq: liqén, en: lake, pos: noun, gender: m, def: liqéni, pl: liqéne }
      - { id: wjsdgwig, sq: pikník, en: picnic, pos: noun, gender: m, def: pikníku, pl: pikníkë }
      - { id: wrnovfya, sq: stol, en: bench; stool, pos: noun, gender: m, def: stóli, pl: stóla }
      - { id: wvt8nho3, sq: fotografí, en: photograph, pos: noun, gender: f, def: fotografía, pl: fotografí, pic: framed-picture, also: [foto] }
      - { id: w4z1hf6n, sq: i kë́ndshëm, en: pleasant, pos: adjective, fem: e kë́ndshme }
  - id: lj46ypga
    title: Saturday chores
    words:
      - { id: wg8ldv2v, sq: fshij, en: I sweep; I wipe, pos: verb, past: fshíva, part: fshírë, pic: broom, note: 'Also "I delete".' }
      - { id: wsh2xeuo, sq: lýej, en: I paint (a wall), pos: verb, past: léva, part: lýer, pic: paintbrush }
      - { id: wldousod, sq: rrëmújë, en: mess, pos: noun, gender: f, def: rrëmúja, pl: rrëmúja }
      - { id: wnhkkela, sq: i pístë, en: dirty, pos: adjective, fem: e pístë }
      - { id: wvat3sx2, sq: énë, en: dish; container, pos: noun, gender: f, def: éna, pl: énë, pic: fork-and-knife-with-plate, note: '"Laj enët" is "I do the washing-up".' }
      - { id: wmz4vf8o, sq: hekurós, en: I iron, pos: verb, past: hekurósa, part: hekurósur }
  - id: liavcphl
    title: At the theatre
    words:
      - { id: wjkdjv2m, sq: shfáqje, en: show; performance, pos: noun, gender: f, def: shfáqja, pl: shfáqje }
      - { id: wlu1pj9c, sq: teátër, en: theatre, pos: noun, gender: m, def: teátri, pl: teátro, pic: performing-arts }
      - { id: wfshwh2j, sq: koncért, en: concert, pos: noun, gender: m, def: koncérti, pl: koncérte }
      - { id: w1nnwbz0, sq: zgjat, en: it lasts, pos: verb, past: zgjáti, part: zgjátur, note: 'Also "I stretch out" or "I make longer".' }
      - { id: wyodhftx, sq: duartrokás, en: I clap, pos: verb, past: duartrokíta, part: duartrokítur, pic: clapping-hands }
      - { id: w5kuonsv, sq: argëtúes, en: fun; entertaining, pos: adjective, fem: argëtúese }
  - id: l3n4cp3x
    title: A night out
    words:
      - { id: w767ew0b, sq: shoqërí, en: friends (as a group); company, pos: noun, gender: f, def: shoqëría, pl: shoqërí, note: 'Also "society".' }
      - { id: wul0z8yl, sq: organizój, en: I organise, pos: verb, past: organizóva, part: organizúar }
      - { id: wrrybvmu, sq: lokál, en: bar; café, pos: noun, gender: m, def: lokáli, pl: lokále }
      - { id: wequ19g3, sq: píje, en: drink, pos: noun, gender: f, def: píja, pl: píje, pic: tropical-drink }
      - { id: wm6dnw8g, sq: mesnátë, en: midnight, pos: noun, gender: f, def: mesnáta }
      - { id: wo5p17ne, sq: súper, en: great; super, pos: interjection }
  - id: lfo1qi36
    title: In Grandad's garden
    words:
      - { id: wr9hvudn, sq: mbush, en: I fill, pos: verb, past: mbúsha, part: mbúshur, note: 'Also for turning an age: "mbush njëzet vjeç".' }
      - { id: w6oejx2u, sq: frútë, en: fruit, pos: noun, gender: f, def: frúta, pl: frúta, also: [frut], note: Nearly always used in the plural. }
      - { id: wvq94vfl, sq: qershí, en: cherry, pos: noun, gender: f, def: qershía, pl: qershí, pic: cherries }
      - { id: wnyedg0b, sq: shpórtë, en: basket, pos: noun, gender: f, def: shpórta, pl: shpórta, pic: basket }
      - { id: whcf0z5q, sq: ujís, en: I water, pos: verb, past: ujíta, part: ujítur }
      - { id: w85gc92i, sq: i fréskët, en: fresh; cool, pos: adjective, fem: e fréskët }
  - id: ltwdlvzz
    title: A lazy Sunday
    words:
      - { id: wgb6o1v4, sq: gazétë, en: newspaper, pos: noun, gender: f, def: gazéta, pl: gazéta, pic: newspaper }
      - { id: w3lck7is, sq: rádio, en: radio, pos: noun, gender: f, def: rádioja, pl: rádio, pic: radio }
      - { id: wvhx0p7h, sq: dembél, en: lazy, pos: adjective, fem: dembéle }
      - { id: wtq5qj1y, sq: i zakónshëm, en: ordinary; usual, pos: adjective, fem: e zakónshme }
      - { id: wxh6tty2, sq: kúrse, en: whereas; while, pos: conjunction }
      - { id: wwwv3x72, sq: gjithsesí, en: anyway, pos: adverb }
