id: uv08g9a4
title: On the road
titleSq: Në rrugë
pic: automobile
reasons: [travel]
lessons:
  - id: l2h5stts
    title: Behind the wheel
    words:
      - { id: w2oj7dib, sq: ngas, en: I drive, pos: verb, past: ngáva, part: ngárë, pic: automobile }
      - { id: wat737yv, sq: paténtë, en: driving licence, pos: noun, gender: f, def: paténta, pl: paténta, pic: identification-card }
      - { id: whwkoovk, sq: timón, en: steering wheel, pos: noun, gender: m, def: timóni, pl: timónë }
      - { id: w52hnczk, sq: rrip, en: belt, pos: noun, gender: m, def: rrípi, pl: rrípa }
      - { id: wedymbdv, sq: parkój, en: I park, pos: verb, past: parkóva, part: parkúar, pic: p-button }
      - { id: w8im5qjz, sq: i kujdésshëm, en: careful, pos: adjective, fem: e kujdésshme }
  - id: l9ebipjc
    title: "Is it allowed?"
    words:
      - { id: w4erf7e3, sq: lejóhet, en: it is allowed, pos: verb, past: u lejúa, part: lejúar, pic: check-mark }
      - { id: wczx3ijf, sq: ndalóhet, en: it is forbidden, pos: verb, past: u ndalúa, part: ndalúar, pic: prohibited }
      - { id: wegb3fxl, sq: rrégull, en: rule; order, pos: noun, gender: m, def: rrégulli, pl: rrégulla }
      - { id: w5wn1jo0, sq: gjóbë, en: fine (penalty), pos: noun, gender: f, def: gjóba, pl: gjóba }
      - { id: wzhwhgj0, sq: shpejtësí, en: speed, pos: noun, gender: f, def: shpejtësía, pl: shpejtësí }
      - { id: wt7rq62a, sq: tabélë, en: road sign; board, pos: noun, gender: f, def: tabéla, pl: tabéla, pic: placard }
  - id: l9nwogz8
    title: Mind the bend
    words:
      - { id: wearhone, sq: kthésë, en: bend; turning, pos: noun, gender: f, def: kthésa, pl: kthésa, pic: right-arrow-curving-left }
      - { id: wsuvmf30, sq: korsí, en: lane (of a road), pos: noun, gender: f, def: korsía, pl: korsí }
      - { id: w88g4syk, sq: këmbësór, en: pedestrian, pos: noun, gender: m, def: këmbësóri, pl: këmbësórë, pic: person-walking }
      - { id: w7zgut78, sq: drejtím, en: direction, pos: noun, gender: m, def: drejtími, pl: drejtíme, pic: compass }
      - { id: wh2d32rv, sq: kilométër, en: kilometre, pos: noun, gender: m, def: kilométri, pl: kilométra }
      - { id: wge4f9sq, sq: ndal, en: I halt; I stop, pos: verb, past: ndála, part: ndálur, pic: stop-sign, also: [ndaloj] }
  - id: lu5rzwty
    title: At the garage
    words:
      - { id: wuwmvdz5, sq: benzínë, en: petrol, pos: noun, gender: f, def: benzína, pic: fuel-pump }
      - { id: wjt2y5tv, sq: náftë, en: diesel, pos: noun, gender: f, def: náfta, pic: oil-drum }
      - { id: wncoo0s2, sq: gómë, en: tyre; rubber, pos: noun, gender: f, def: góma, pl: góma, pic: wheel }
      - { id: we872hk7, sq: fréna, en: brakes, pos: noun, gender: m, def: frénat }
      - { id: w9rcvs12, sq: mekaník, en: mechanic, pos: noun, gender: m, def: mekaníku, pl: mekaníkë, pic: mechanic }
      - { id: w7cvz1ec, sq: siguróhem, en: I make sure, pos: verb, past: u siguróva, part: sigurúar }
  - id: l9gyju7w
    title: Let's push
    words:
      - { id: wtogspxi, sq: le të, en: let; let's, pos: particle }
      - { id: wfex8hvd, sq: shtyj, en: I push; I postpone, pos: verb, past: shtýva, part: shtýrë, pic: rightwards-pushing-hand }
      - { id: wkeozxbb, sq: ngec, en: I get stuck, pos: verb, past: ngéca, part: ngécur }
      - { id: wfnw5ory, sq: bllokój, en: I block, pos: verb, past: bllokóva, part: bllokúar, pic: construction }
      - { id: w608wo9i, sq: kamión, en: lorry, pos: noun, gender: m, def: kamióni, pl: kamiónë, pic: articulated-lorry }
      - { id: wph92lcn, sq: lëshój, en: I let go; I release, pos: verb, past: lëshóva, part: lëshúar }
  - id: l8nvpp75
    title: Safety first
    words:
      - { id: w1qhtle4, sq: sigurí, en: safety; certainty, pos: noun, gender: f, def: siguría, pic: safety-vest, note: '"Me siguri" is "for sure".' }
      - { id: wlo5htsq, sq: vëméndje, en: attention, pos: noun, gender: f, def: vëméndja }
      - { id: wy1yew81, sq: kam parasýsh, en: I bear in mind, pos: phrase }
      - { id: wcy01y33, sq: ul, en: I lower, pos: verb, past: úla, part: úlur, pic: down-arrow }
      - { id: ww7gpn2y, sq: sidoqóftë, en: in any case, pos: adverb, also: [gjithsesi] }
      - { id: wveuyurk, sq: i detyrúar, en: obliged; forced, pos: adjective, fem: e detyrúar }
