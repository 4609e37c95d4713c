id: ugtij68f
title: Love and quarrels
titleSq: Dashuri dhe grindje
pic: mending-heart
reasons: [partner]
lessons:
  - id: l4bug3y1
    title: At first sight
    words:
      - { id: wwqbh80i, sq: një́ri-tjétri, en: each other, pos: pronoun, also: [njëri-tjetrin, njëra-tjetra], note: "The second half takes the ending: njëri-tjetrin, njëri-tjetrit." }
      - { id: wymjczv0, sq: adhurój, en: I adore, pos: verb, past: adhuróva, part: adhurúar, pic: smiling-face-with-heart-eyes }
      - { id: w7am4x94, sq: tërhéqës, en: attractive, pos: adjective, fem: tërhéqëse }
      - { id: w6jrdgk6, sq: shikím, en: look; sight, pos: noun, gender: m, def: shikími, pl: shikíme, pic: eyes }
      - { id: wvezx1no, sq: i túrpshëm, en: shy; shameful, pos: adjective, fem: e túrpshme, pic: flushed-face }
      - { id: w6ec7l3e, sq: partnér, en: partner, pos: noun, gender: m, def: partnéri, pl: partnérë }
  - id: ld51qy1x
    title: Being yourself
    words:
      - { id: wmt4iur6, sq: vétja, en: oneself, pos: pronoun, also: [veten, vete], note: "Veten is the object, vetes means \"to oneself\", and me vete \"with one\"." }
      - { id: w155dw7r, sq: i vet, en: his own; her own, pos: pronoun, also: [e vet], note: It points back to the subject of the sentence. }
      - { id: watugwak, sq: egoíst, en: selfish, pos: adjective, fem: egoíste }
      - { id: wn048q0j, sq: krenarí, en: pride, pos: noun, gender: f, def: krenaría }
      - { id: wg9lprlv, sq: karaktér, en: character; nature (of a person), pos: noun, gender: m, def: karaktéri, pl: karaktére }
      - { id: wuyktqc2, sq: i ndjéshëm, en: sensitive, pos: adjective, fem: e ndjéshme }
  - id: lhksng73
    title: The quarrel
    words:
      - { id: w7zm9kc5, sq: gríndem, en: I bicker; I quarrel, pos: verb, past: u grínda, part: gríndur, also: [zihem] }
      - { id: w5qvfird, sq: sherr, en: row; quarrel, pos: noun, gender: m, def: shérri, pl: shérre, pic: right-anger-bubble, also: [grindje] }
      - { id: w9wb2ih7, sq: inát, en: anger; spite, pos: noun, gender: m, def: ináti, pl: ináte, pic: angry-face }
      - { id: whkwz9z4, sq: xhelozí, en: jealousy, pos: noun, gender: f, def: xhelozía }
      - { id: wwtyg93t, sq: i áshpër, en: harsh; rough, pos: adjective, fem: e áshpër }
      - { id: wybd0hjr, sq: acarój, en: I irritate, pos: verb, past: acaróva, part: acarúar }
  - id: lu8bslpd
    title: Not speaking
    words:
      - { id: wv0hxy1n, sq: héshtje, en: silence, pos: noun, gender: f, def: héshtja, pic: shushing-face }
      - { id: w2w671id, sq: largój, en: I push away; I remove, pos: verb, past: largóva, part: largúar }
      - { id: wiefqtwq, sq: ndárje, en: break-up; division, pos: noun, gender: f, def: ndárja, pl: ndárje, pic: broken-heart }
      - { id: wwjqevib, sq: tradhtój, en: I betray, pos: verb, past: tradhtóva, part: tradhtúar }
      - { id: w91chgfa, sq: frikacák, en: coward, pos: noun, gender: m, def: frikacáku, pl: frikacákë }
      - { id: wlypqxnr, sq: vetmí, en: loneliness, pos: noun, gender: f, def: vetmía }
  - id: ldomz3za
    title: Making up
    words:
      - { id: wkz3on2f, sq: sinqerísht, en: honestly; sincerely, pos: adverb }
      - { id: wyt30ad0, sq: përqafím, en: hug, pos: noun, gender: m, def: përqafími, pl: përqafíme, pic: people-hugging }
      - { id: w5xdekxi, sq: qetësój, en: I calm (someone), pos: verb, past: qetësóva, part: qetësúar }
      - { id: w4lz2yvb, sq: përkëdhél, en: I caress; I pamper, pos: verb, past: përkëdhéla, part: përkëdhélur }
      - { id: wih7nef2, sq: búzë, en: lip; edge, pos: noun, gender: f, def: búza, pl: búzë, pic: mouth }
      - { id: wko5yjg4, sq: buzëqéshje, en: smile, pos: noun, gender: f, def: buzëqéshja, pl: buzëqéshje, pic: smiling-face-with-smiling-eyes }
  - id: lm7s9klf
    title: For the long run
    words:
      - { id: wuemh7e0, sq: marrëdhë́nie, en: relationship, pos: noun, gender: f, def: marrëdhë́nia, pl: marrëdhë́nie }
      - { id: wwqrxxqq, sq: besník, en: faithful; loyal, pos: adjective, fem: besníke }
      - { id: wsuk1udj, sq: bashkëshórt, en: spouse; husband, pos: noun, gender: m, def: bashkëshórti, pl: bashkëshórtë, note: A wife is bashkëshorte. }
      - { id: w95g472t, sq: bashkëjetój, en: I live together (with someone), pos: verb, past: bashkëjetóva, part: bashkëjetúar }
      - { id: wtuosyr4, sq: mbështétje, en: support, pos: noun, gender: f, def: mbështétja }
      - { id: wkzezpnu, sq: i barabártë, en: equal, pos: adjective, fem: e barabártë, pic: heavy-equals-sign }
