title: Weather and seasons
titleSq: "Si është moti?"
pic: sun-behind-rain-cloud
reasons: [travel]
lessons:
  - title: Rain or shine
    words:
      - { sq: mot, en: weather, pos: noun, gender: m, def: móti, pic: sun-behind-rain-cloud }
      - { sq: díell, en: sun, pos: noun, gender: m, def: díelli, pic: sun }
      - { sq: shi, en: rain, pos: noun, gender: m, def: shíu, pl: shíra, pic: cloud-with-rain }
      - { sq: bíe, en: I fall; I ring; I play (an instrument), pos: verb, past: ráshë, part: rë́në, note: 'Rain and snow "fall": "bie shi".' }
      - { sq: ftóhtë, en: cold (weather or feeling), pos: adverb, pic: cold-face }
      - { sq: vápë, en: heat; hot weather, pos: noun, gender: f, def: vápa, pic: hot-face }
      - { sq: bórë, en: snow, pos: noun, gender: f, def: bóra, pic: snowflake, also: [dëborë] }
  - title: Four seasons
    words:
      - { sq: pranvérë, en: spring, pos: noun, gender: f, def: pranvéra, pl: pranvéra, pic: tulip }
      - { sq: vérë, sense: summer, en: summer, pos: noun, gender: f, def: véra, pic: beach-with-umbrella }
      - { sq: vjéshtë, en: autumn, pos: noun, gender: f, def: vjéshta, pl: vjéshta, pic: fallen-leaf }
      - { sq: dímër, en: winter, pos: noun, gender: m, def: dímri, pl: dímra, pic: snowman }
      - { sq: stínë, en: season, pos: noun, gender: f, def: stína, pl: stínë }
      - { sq: érë, en: wind; smell, pos: noun, gender: f, def: éra, pl: érëra, pic: wind-face }
  - title: January to April
    words:
      - { sq: múaj, en: month, pos: noun, gender: m, def: múaji, pl: múaj, pic: spiral-calendar }
      - { sq: janár, en: January, pos: noun, gender: m, def: janári }
      - { sq: shkurt, en: February, pos: noun, gender: m, def: shkúrti, note: 'Also the adverb "briefly".' }
      - { sq: mars, en: March, pos: noun, gender: m, def: mársi }
      - { sq: prill, en: April, pos: noun, gender: m, def: prílli }
      - { sq: ngróhtë, en: warm (weather or feeling), pos: adverb }
  - title: The long summer
    words:
      - { sq: maj, en: May, pos: noun, gender: m, def: máji }
      - { sq: qershór, en: June, pos: noun, gender: m, def: qershóri }
      - { sq: korrík, en: July, pos: noun, gender: m, def: korríku }
      - { sq: gusht, en: August, pos: noun, gender: m, def: gúshti }
      - { sq: det, en: sea, pos: noun, gender: m, def: déti, pl: déte, pic: water-wave }
      - { sq: mal, en: mountain, pos: noun, gender: m, def: máli, pl: mále, pic: mountain }
  - title: "What's the date?"
    words:
      - { sq: shtatór, en: September, pos: noun, gender: m, def: shtatóri }
      - { sq: tetór, en: October, pos: noun, gender: m, def: tetóri }
      - { sq: nëntór, en: November, pos: noun, gender: m, def: nëntóri }
      - { sq: dhjetór, en: December, pos: noun, gender: m, def: dhjetóri }
      - { sq: dátë, en: date (on the calendar), pos: noun, gender: f, def: dáta, pl: dáta }
      - { sq: më, sense: "on", en: on (with dates), pos: preposition }
