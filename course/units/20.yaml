title: Buses and tickets
titleSq: Autobusë dhe bileta
pic: bus
reasons: [travel, roots]
lessons:
  - title: A ticket to Berat
    words:
      - { sq: do të, en: will, pos: particle, note: It never changes; the verb after it does. }
      - { sq: do, sense: will, en: will (short form), pos: particle, note: 'Before "t''i" and "t''ju", and on its own in quick speech.' }
      - { sq: autobús, en: bus, pos: noun, gender: m, def: autobúsi, pl: autobúsë, pic: bus }
      - { sq: bilétë, en: ticket, pos: noun, gender: f, def: biléta, pl: biléta, pic: ticket }
      - { sq: stación, en: station; stop, pos: noun, gender: m, def: stacióni, pl: stacióne, pic: bus-stop }
      - { sq: udhëtój, en: I travel, pos: verb, past: udhëtóva, part: udhëtúar }
  - title: "When does it leave?"
    words:
      - { sq: nísem, en: I set off; I depart, pos: verb, past: u nísa, part: nísur }
      - { sq: arríj, en: I arrive; I manage, pos: verb, past: arríta, part: arrítur }
      - { sq: furgón, en: minibus, pos: noun, gender: m, def: furgóni, pl: furgóna, pic: minibus, note: It leaves when it is full. }
      - { sq: shofér, en: driver, pos: noun, gender: m, def: shoféri, pl: shoférë }
      - { sq: pasnésër, en: the day after tomorrow, pos: adverb }
      - { sq: rreth, en: about; around, pos: preposition }
  - title: "Land, sea and air"
    words:
      - { sq: tren, en: train, pos: noun, gender: m, def: tréni, pl: tréna, pic: train }
      - { sq: avión, en: plane, pos: noun, gender: m, def: avióni, pl: aviónë, pic: airplane }
      - { sq: taksí, en: taxi, pos: noun, gender: f, def: taksía, pl: taksí, pic: taxi }
      - { sq: tragét, en: ferry, pos: noun, gender: m, def: tragéti, pl: tragéte, pic: ferry }
      - { sq: aeropórt, en: airport, pos: noun, gender: m, def: aeropórti, pl: aeropórte, pic: airplane-departure }
      - { sq: valíxhe, en: suitcase, pos: noun, gender: f, def: valíxhja, pl: valíxhe, pic: luggage }
  - title: At the ticket window
    words:
      - { sq: vájtje-árdhje, en: return (ticket); round trip, pos: noun, gender: f, def: vájtje-árdhja, pic: left-right-arrow }
      - { sq: orár, en: timetable; opening hours, pos: noun, gender: m, def: orári, pl: oráre }
      - { sq: rádhë, en: queue; turn, pos: noun, gender: f, def: rádha, pl: rádhë }
      - { sq: plot, en: full; plenty of, pos: adverb }
      - { sq: bosh, en: empty, pos: adjective, fem: bosh }
      - { sq: vonésë, en: delay, pos: noun, gender: f, def: vonésa, pl: vonésa, pic: hourglass-not-done }
  - title: Safe journey
    words:
      - { sq: udhëtím, en: journey; trip, pos: noun, gender: m, def: udhëtími, pl: udhëtíme, pic: world-map }
      - { sq: rrúgë të mbárë, en: have a good journey, pos: phrase, pic: waving-hand }
      - { sq: qëndrój, en: I stay; I stop; I stand, pos: verb, past: qëndróva, part: qëndrúar }
      - { sq: fshat, en: village; countryside, pos: noun, gender: m, def: fsháti, pl: fshátra, pic: houses }
      - { sq: çoj, en: I take (somewhere); I send, pos: verb, past: çóva, part: çúar }
      - { sq: hip, en: I get on; I climb, pos: verb, past: hípa, part: hípur, also: [hipi] }
forms:
  do të: { do ta: "will … it (do të + e)" }
