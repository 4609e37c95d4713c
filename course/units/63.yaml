id: ubji2f4p
title: Leaving and returning
titleSq: Ikje dhe kthime
pic: airplane-departure
reasons: [roots, family]
lessons:
  - id: l1tyas4o
    title: Why people leave
    words:
      - { id: wd3fe1b0, sq: emigrój, en: I emigrate, pos: verb, past: emigróva, part: emigrúar }
      - { id: wumzettr, sq: emigránt, en: emigrant, pos: noun, gender: m, def: emigránti, pl: emigrántë }
      - { id: wlbszda8, sq: mërgím, en: life abroad; exile, pos: noun, gender: m, def: mërgími, also: [kurbet] }
      - { id: wmimai3m, sq: vízë, en: visa, pos: noun, gender: f, def: víza, pl: víza, pic: passport-control }
      - { id: wbt67jum, sq: ambasádë, en: embassy, pos: noun, gender: f, def: ambasáda, pl: ambasáda }
      - { id: waw3slib, sq: papunësí, en: unemployment, pos: noun, gender: f, def: papunësía }
  - id: lu54n6dz
    title: "Mine or yours?"
    words:
      - { id: w7c3c7lu, sq: ími, en: mine, pos: pronoun, also: [imja], note: The feminine is imja. }
      - { id: w5wo5kq6, sq: ýti, en: yours (informal), pos: pronoun, also: [jotja], note: The feminine is jotja. }
      - { id: wixh5kfc, sq: bagázh, en: luggage, pos: noun, gender: m, def: bagázhi, pl: bagázhe, pic: luggage }
      - { id: wdjbt0d6, sq: paketój, en: I pack, pos: verb, past: paketóva, part: paketúar, pic: package }
      - { id: wvpzrj4c, sq: péshë, en: weight, pos: noun, gender: f, def: pésha, pl: pésha }
      - { id: wf72otjl, sq: aeroplán, en: aeroplane, pos: noun, gender: m, def: aeropláni, pl: aeroplánë, pic: airplane, also: [avion] }
  - id: lr8avusq
    title: Saying goodbye
    words:
      - { id: wttlvi5b, sq: nísje, en: departure, pos: noun, gender: f, def: nísja, pl: nísje, pic: airplane-departure }
      - { id: wtdtejre, sq: mbërrítje, en: arrival, pos: noun, gender: f, def: mbërrítja, pl: mbërrítje, pic: airplane-arrival }
      - { id: wlru1jf4, sq: fluturím, en: flight, pos: noun, gender: m, def: fluturími, pl: fluturíme }
      - { id: wraio4ir, sq: distáncë, en: distance, pos: noun, gender: f, def: distánca, pl: distánca, also: [largësi] }
      - { id: wsj8zmun, sq: përlótem, en: I well up (with tears), pos: verb, past: u përlóta, part: përlótur, pic: face-holding-back-tears }
      - { id: wyy2ushg, sq: matánë, en: on the other side, pos: adverb }
  - id: l1gjgp7j
    title: A new country
    words:
      - { id: w225qtin, sq: shtetësí, en: citizenship, pos: noun, gender: f, def: shtetësía, pl: shtetësí }
      - { id: w2bjn1x6, sq: léje qëndrími, en: residence permit, pos: phrase, pic: identification-card }
      - { id: wdvm2326, sq: banésë, en: dwelling; home, pos: noun, gender: f, def: banésa, pl: banésa }
      - { id: w2xj26wj, sq: integróhem, en: I integrate; I settle in, pos: verb, past: u integróva, part: integrúar }
      - { id: wjjmsshn, sq: komunitét, en: community, pos: noun, gender: m, def: komunitéti, pl: komunitéte }
      - { id: wx7o793w, sq: véndas, en: local; native, pos: adjective, fem: véndase }
  - id: lalbgeek
    title: Between two homes
    words:
      - { id: w3p7swrf, sq: atdhé, en: homeland, pos: noun, gender: m, def: atdhéu }
      - { id: w2cp36dz, sq: diaspórë, en: diaspora, pos: noun, gender: f, def: diaspóra }
      - { id: wk979fwb, sq: gjúhë amtáre, en: mother tongue, pos: phrase }
      - { id: wo4qswpw, sq: identitét, en: identity, pos: noun, gender: m, def: identitéti, pl: identitéte }
      - { id: wygubiky, sq: ndërmjét, en: between, pos: preposition, also: [midis, mes] }
      - { id: wrvywya3, sq: i áfërt, en: close; nearby, pos: adjective, fem: e áfërt }
  - id: lmr3mx6m
    title: Coming home
    words:
      - { id: whivrb5h, sq: kthim, en: return, pos: noun, gender: m, def: kthími, pl: kthíme }
      - { id: wyyf8ced, sq: rikthéhem, en: I come back again, pos: verb, past: u rikthéva, part: rikthýer }
      - { id: wkh68def, sq: mirëprés, en: I welcome, pos: verb, past: mirëpríta, part: mirëprítur }
      - { id: wvlprzl5, sq: prónë, en: property, pos: noun, gender: f, def: próna, pl: próna }
      - { id: w83tsrf8, sq: pensión, en: pension; retirement, pos: noun, gender: m, def: pensióni, pl: pensióne }
      - { id: wg3t4wyd, sq: i përhérshëm, en: permanent, pos: adjective, fem: e përhérshme }
