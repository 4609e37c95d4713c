title: Finding the way
titleSq: "Majtas apo djathtas?"
pic: compass
reasons: [travel, roots]
lessons:
  - title: Left and right
    words:
      - { sq: májtas, en: left; to the left, pos: adverb, pic: left-arrow }
      - { sq: djáthtas, en: right; to the right, pos: adverb, pic: right-arrow }
      - { sq: drejt, en: straight on; towards, pos: adverb, pic: up-arrow }
      - { sq: vazhdój, en: I continue; I carry on, pos: verb, past: vazhdóva, part: vazhdúar }
      - { sq: kthéhem, en: I turn; I come back, pos: verb, past: u kthéva, part: kthýer, pic: right-arrow-curving-left }
      - { sq: këtéj, en: this way; round here, pos: adverb }
  - title: Mind the road
    words:
      - { sq: mos, en: don't, pos: particle, pic: prohibited }
      - { sq: ndalój, en: I stop; I forbid, pos: verb, past: ndalóva, part: ndalúar, pic: stop-sign }
      - { sq: kalój, en: I cross; I pass; I spend (time), pos: verb, past: kalóva, part: kalúar, pic: children-crossing }
      - { sq: kujdés, en: "care; careful!", pos: noun, gender: m, def: kujdési, pic: warning }
      - { sq: semafór, en: traffic light, pos: noun, gender: m, def: semafóri, pl: semafórë, pic: vertical-traffic-light }
      - { sq: úrë, en: bridge, pos: noun, gender: f, def: úra, pl: úra, pic: bridge-at-night }
  - title: Second on the left
    words:
      - { sq: i párë, en: first, pos: adjective, fem: e párë, pic: 1st-place-medal }
      - { sq: i dýtë, en: second, pos: adjective, fem: e dýtë, pic: 2nd-place-medal }
      - { sq: i trétë, en: third, pos: adjective, fem: e trétë, pic: 3rd-place-medal }
      - { sq: i kátërt, en: fourth, pos: adjective, fem: e kátërt }
      - { sq: i fúndit, en: last, pos: adjective, fem: e fúndit }
      - { sq: kat, en: floor; storey, pos: noun, gender: m, def: káti, pl: káte }
  - title: Landmarks
    words:
      - { sq: pára, sense: before, en: before; in front of; ago, pos: preposition }
      - { sq: pas, en: after; behind, pos: preposition }
      - { sq: pránë, en: next to; close by, pos: preposition }
      - { sq: përbállë, en: opposite, pos: preposition }
      - { sq: fund, en: end; bottom; skirt, pos: noun, gender: m, def: fúndi, pl: fúnde }
      - { sq: pallát, en: block of flats; palace, pos: noun, gender: m, def: palláti, pl: palláte, pic: office-building }
  - title: Lost
    words:
      - { sq: gjej, en: I find, pos: verb, past: gjéta, part: gjétur }
      - { sq: hártë, en: map, pos: noun, gender: f, def: hárta, pl: hárta, pic: world-map }
      - { sq: adrésë, en: address, pos: noun, gender: f, def: adrésa, pl: adrésa }
      - { sq: políc, en: police officer, pos: noun, gender: m, def: políci, pl: polícë, pic: police-officer }
      - { sq: ndíhmë, en: help, pos: noun, gender: f, def: ndíhma, pl: ndíhma, pic: sos-button }
      - { sq: tregój, en: I show; I tell, pos: verb, past: tregóva, part: tregúar }
      - { sq: andéj, en: that way; over there, pos: adverb }
