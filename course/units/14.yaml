title: Around town
titleSq: Në qytet
pic: cityscape
reasons: [travel]
lessons:
  - title: Coming and going
    words:
      - { sq: shkoj, en: I go, pos: verb, past: shkóva, part: shkúar }
      - { sq: vij, en: I come, pos: verb, past: érdha, part: árdhur }
      - { sq: te, en: to; at (a person or spot), pos: preposition, note: 'The noun after it takes its "the" form: "te banka".', also: [tek] }
      - { sq: qytét, en: city; town, pos: noun, gender: m, def: qytéti, pl: qytéte, pic: cityscape }
      - { sq: qéndër, en: centre, pos: noun, gender: f, def: qéndra, pl: qéndra }
      - { sq: shesh, en: square (in a town), pos: noun, gender: m, def: shéshi, pl: shéshe }
  - title: Errands
    words:
      - { sq: dyqán, en: shop, pos: noun, gender: m, def: dyqáni, pl: dyqáne, pic: convenience-store }
      - { sq: bánkë, en: bank, pos: noun, gender: f, def: bánka, pl: bánka, pic: bank }
      - { sq: fúrrë, en: bakery; oven, pos: noun, gender: f, def: fúrra, pl: fúrra, pic: baguette-bread }
      - { sq: kafené, en: café, pos: noun, gender: f, def: kafenéja, pl: kafené, pic: hot-beverage }
      - { sq: póstë, en: post office; post, pos: noun, gender: f, def: pósta, pl: pósta, pic: post-office }
      - { sq: i hápur, en: open, pos: adjective, fem: e hápur, pic: unlocked }
      - { sq: i mbýllur, en: closed, pos: adjective, fem: e mbýllur, pic: locked }
  - title: Seeing the sights
    words:
      - { sq: park, en: park, pos: noun, gender: m, def: párku, pl: párqe, pic: national-park }
      - { sq: muzé, en: museum, pos: noun, gender: m, def: muzéu, pl: muzé, pic: classical-building }
      - { sq: kíshë, en: church, pos: noun, gender: f, def: kísha, pl: kísha, pic: church }
      - { sq: xhamí, en: mosque, pos: noun, gender: f, def: xhamía, pl: xhamí, pic: mosque }
      - { sq: kinemá, en: cinema, pos: noun, gender: f, def: kinemája, pl: kinemá, pic: cinema }
      - { sq: vizitój, en: I visit, pos: verb, past: vizitóva, part: vizitúar }
  - title: Quicker on foot
    words:
      - { sq: rrúgë, en: street; road; way, pos: noun, gender: f, def: rrúga, pl: rrúgë, pic: motorway }
      - { sq: makínë, en: car, pos: noun, gender: f, def: makína, pl: makína, pic: automobile }
      - { sq: biçiklétë, en: bicycle, pos: noun, gender: f, def: biçikléta, pl: biçikléta, pic: bicycle }
      - { sq: në kë́mbë, en: on foot; standing, pos: phrase, pic: person-walking }
      - { sq: trafík, en: traffic, pos: noun, gender: m, def: trafíku }
      - { sq: lágje, en: neighbourhood, pos: noun, gender: f, def: lágjja, pl: lágje, pic: houses }
  - title: Somewhere nice
    words:
      - { sq: vend, en: place; seat; country, pos: noun, gender: m, def: véndi, pl: vénde, pic: round-pushpin }
      - { sq: ndonjë́, en: any; some, pos: pronoun }
      - { sq: asnjë́, en: no; not one; none, pos: pronoun }
      - { sq: dikú, en: somewhere, pos: adverb }
      - { sq: tek, en: to; at (before a vowel), pos: preposition, note: '"Tek unë" is "at my place".' }
      - { sq: bótë, en: world, pos: noun, gender: f, def: bóta, pl: bóta, pic: globe-showing-europe-africa }
