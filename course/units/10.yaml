title: My day
titleSq: Dita ime
pic: sunrise
reasons: []
lessons:
  - title: "First, coffee"
    words:
      - { sq: ha, en: I eat, pos: verb, past: hë́ngra, part: ngrë́në, pic: fork-and-knife }
      - { sq: pi, en: I drink, pos: verb, past: píva, part: pírë, pic: cup-with-straw }
      - { sq: bëj, en: I do; I make, pos: verb, past: bë́ra, part: bë́rë }
      - { sq: zakonísht, en: usually, pos: adverb }
      - { sq: pastáj, en: then; afterwards, pos: adverb }
      - { sq: dush, en: shower, pos: noun, gender: m, def: dúshi, pl: dúshe, pic: shower, note: 'You "do" a shower: "bëj dush".' }
  - title: Out of the door
    words:
      - { sq: íki, en: I leave; I go away, pos: verb, past: íka, part: íkur }
      - { sq: éci, en: I walk, pos: verb, past: éca, part: écur, pic: person-walking }
      - { sq: hap, en: I open, pos: verb, past: hápa, part: hápur, pic: unlocked }
      - { sq: mbyll, en: I close, pos: verb, past: mbýlla, part: mbýllur, pic: locked }
      - { sq: shpejt, en: quickly; soon, pos: adverb }
      - { sq: gjithmónë, en: always, pos: adverb }
  - title: "Who's cooking?"
    words:
      - { sq: gatúaj, en: I cook, pos: verb, past: gatóva, part: gatúar, pic: cook }
      - { sq: laj, en: I wash, pos: verb, past: láva, part: lárë, pic: soap }
      - { sq: pastrój, en: I clean, pos: verb, past: pastróva, part: pastrúar, pic: broom }
      - { sq: dárkë, en: dinner; evening, pos: noun, gender: f, def: dárka, pl: dárka, pic: pot-of-food }
      - { sq: ndihmój, en: I help, pos: verb, past: ndihmóva, part: ndihmúar }
      - { sq: vétë, en: myself; yourself; on one's own, pos: pronoun, note: 'It never changes. After a number it means "people".' }
  - title: Keeping in touch
    words:
      - { sq: shkrúaj, en: I write, pos: verb, past: shkróva, part: shkrúar, pic: writing-hand }
      - { sq: mesázh, en: message, pos: noun, gender: m, def: mesázhi, pl: mesázhe, pic: speech-balloon }
      - { sq: pýes, en: I ask, pos: verb, past: pýeta, part: pýetur, pic: person-raising-hand }
      - { sq: takój, en: I meet, pos: verb, past: takóva, part: takúar, pic: handshake }
      - { sq: telefonój, en: I phone; I call, pos: verb, past: telefonóva, part: telefonúar, pic: telephone-receiver }
      - { sq: harrój, en: I forget, pos: verb, past: harróva, part: harrúar }
  - title: Lights out
    words:
      - { sq: fle, en: I sleep, pos: verb, past: fjéta, part: fjétur, pic: person-in-bed }
      - { sq: gjúmë, en: sleep, pos: noun, gender: m, def: gjúmi, pic: zzz }
      - { sq: kúrrë, en: never, pos: adverb, note: 'With a verb, keep the "nuk".', also: [asnjëherë] }
      - { sq: ndonjëhérë, en: sometimes; ever, pos: adverb }
      - { sq: kështú, en: like this; so, pos: adverb }
      - { sq: fáre, en: at all; completely, pos: adverb }
      - { sq: epó, en: well; oh well, pos: interjection }
