title: Numbers and age
titleSq: "Sa vjeç je?"
pic: birthday-cake
reasons: [family]
lessons:
  - title: "How old are you?"
    words:
      - { sq: sa, en: how much; how many; how, pos: adverb, note: 'It also exclaims, as in "Sa mirë!", and compares: "as … as".' }
      - { sq: vjeç, en: years old, pos: adjective, fem: vjéçe }
      - { sq: njëmbëdhjétë, en: eleven, pos: number }
      - { sq: dymbëdhjétë, en: twelve, pos: number }
      - { sq: trembëdhjétë, en: thirteen, pos: number }
      - { sq: katërmbëdhjétë, en: fourteen, pos: number }
      - { sq: pesëmbëdhjétë, en: fifteen, pos: number }
  - title: Twenty today
    words:
      - { sq: gjashtëmbëdhjétë, en: sixteen, pos: number }
      - { sq: shtatëmbëdhjétë, en: seventeen, pos: number }
      - { sq: tetëmbëdhjétë, en: eighteen, pos: number }
      - { sq: nëntëmbëdhjétë, en: nineteen, pos: number }
      - { sq: njëzét, en: twenty, pos: number }
      - { sq: sot, en: today, pos: adverb }
      - { sq: ditëlíndje, en: birthday, pos: noun, gender: f, def: ditëlíndja, pl: ditëlíndje, pic: partying-face }
  - title: Minutes and years
    words:
      - { sq: tri, en: three (feminine), pos: number, note: 'The only number with a feminine form. In speech you will often hear "tre" instead.' }
      - { sq: tridhjétë, en: thirty, pos: number }
      - { sq: dyzét, en: forty, pos: number }
      - { sq: pesëdhjétë, en: fifty, pos: number }
      - { sq: vit, en: year, pos: noun, gender: m, def: víti, pl: víte, pic: calendar }
      - { sq: minútë, en: minute, pos: noun, gender: f, def: minúta, pl: minúta, pic: stopwatch }
      - { sq: për, en: for; about; in (a time from now), pos: preposition }
  - title: "What's your number?"
    words:
      - { sq: númër, en: number, pos: noun, gender: m, def: númri, pl: númra, pic: input-numbers }
      - { sq: telefón, en: phone, pos: noun, gender: m, def: telefóni, pl: telefóna, pic: mobile-phone }
      - { sq: zéro, en: zero, pos: number, pic: keycap-0 }
      - { sq: gjashtëdhjétë, en: sixty, pos: number }
      - { sq: shtatëdhjétë, en: seventy, pos: number }
      - { sq: gabím, en: mistake; wrong, pos: noun, gender: m, def: gabími, pl: gabíme, pic: cross-mark }
  - title: May you live to a hundred
    words:
      - { sq: tetëdhjétë, en: eighty, pos: number }
      - { sq: nëntëdhjétë, en: ninety, pos: number }
      - { sq: njëqínd, en: a hundred, pos: number, pic: hundred-points }
      - { sq: uríme, en: congratulations; best wishes, pos: interjection, pic: party-popper }
      - { sq: tórtë, en: cake, pos: noun, gender: f, def: tórta, pl: tórta, pic: birthday-cake }
      - { sq: akóma, en: still; yet, pos: adverb, also: [ende] }
