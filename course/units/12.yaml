title: People and looks
titleSq: "Si duket?"
pic: busts-in-silhouette
reasons: [partner, family]
lessons:
  - title: Big and small
    words:
      - { sq: i mírë, en: good; kind, pos: adjective, fem: e mírë, pic: thumbs-up }
      - { sq: i búkur, en: beautiful; handsome, pos: adjective, fem: e búkur }
      - { sq: i madh, en: big; elder, pos: adjective, fem: e mádhe, pic: elephant }
      - { sq: i vógël, en: small; younger, pos: adjective, fem: e vógël, pic: pinching-hand }
      - { sq: i, sense: of, en: "of (linking article, masculine)", pos: article, note: Ties a describing word or an owner to a masculine noun. }
      - { sq: e, sense: of, en: "of (linking article, feminine)", pos: article, note: Also used straight after a definite object or a definite plural. }
      - { sq: të, sense: of, en: "of (linking article, plural)", pos: article, note: "Also used after an indefinite object, and in the other cases." }
  - title: "Do you know him?"
    words:
      - { sq: i ri, en: young; new, pos: adjective, fem: e re }
      - { sq: i vjétër, en: old (not new), pos: adjective, fem: e vjétër, pic: amphora, note: For things and old friends. It is rude about a person's age. }
      - { sq: i gjátë, en: tall; long, pos: adjective, fem: e gjátë, pic: giraffe }
      - { sq: i shkúrtër, en: short, pos: adjective, fem: e shkúrtër }
      - { sq: dúkem, en: I look; I seem, pos: verb, past: u dúka, part: dúkur }
      - { sq: njoh, en: I know (a person or place), pos: verb, past: njóha, part: njóhur }
  - title: Her mother's eyes
    words:
      - { sq: sy, en: eye, pos: noun, gender: m, def: sýri, pl: sy, pic: eye }
      - { sq: flókë, en: hair, pos: noun, gender: m, def: flókët, pic: person-curly-hair, note: Plural in Albanian. }
      - { sq: fytýrë, en: face, pos: noun, gender: f, def: fytýra, pl: fytýra, pic: neutral-face }
      - { sq: i zi, en: black, pos: adjective, fem: e zézë, pic: black-circle }
      - { sq: i bárdhë, en: white, pos: adjective, fem: e bárdhë, pic: white-circle }
      - { sq: mjékër, en: beard; chin, pos: noun, gender: f, def: mjékra, pl: mjékra, pic: man-beard }
  - title: Tired but happy
    words:
      - { sq: i lódhur, en: tired, pos: adjective, fem: e lódhur, pic: yawning-face }
      - { sq: i lúmtur, en: happy, pos: adjective, fem: e lúmtur, pic: beaming-face-with-smiling-eyes }
      - { sq: i zë́në, en: busy; taken, pos: adjective, fem: e zë́në }
      - { sq: i sígurt, en: sure; safe, pos: adjective, fem: e sígurt }
      - { sq: i qétë, en: calm; quiet, pos: adjective, fem: e qétë, pic: person-in-lotus-position }
      - { sq: i martúar, en: married, pos: adjective, fem: e martúar, pic: ring }
  - title: "What is she like?"
    words:
      - { sq: i zgjúar, en: clever; awake, pos: adjective, fem: e zgjúar, pic: nerd-face }
      - { sq: i fórtë, en: strong, pos: adjective, fem: e fórtë, pic: flexed-biceps }
      - { sq: i keq, en: bad, pos: adjective, fem: e kéqe, pic: thumbs-down }
      - { sq: i dáshur, en: dear; loving, pos: adjective, fem: e dáshur, pic: smiling-face-with-hearts, note: '"I dashuri" is a boyfriend and "e dashura" a girlfriend.' }
      - { sq: i vështírë, en: difficult, pos: adjective, fem: e vështírë }
      - { sq: i léhtë, en: easy; light, pos: adjective, fem: e léhtë, pic: feather }
      - { sq: të gjíthë, en: everyone; all, pos: pronoun, note: 'In the singular, "i gjithë" and "e gjithë" mean "the whole".' }
