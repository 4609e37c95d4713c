title: Beach
titleSq: Në plazh
pic: beach-with-umbrella
reasons: [travel]
scene: It's August in Himara, and you have slept in. The teacher hires out the sunbeds.
turns:
  - teacher:
      sq: Mirëdita! Po{ing} kërkoni vend?
      en: Good afternoon! Are you looking for a spot?
    cue: Say yes, "we want an umbrella near the sea".
    answer:
      sq: Po{yes}, duam një çadër afër detit.
      en: Yes, we want an umbrella near the sea.
  - teacher:
      sq: Në këtë orë? Ka mbetur vetëm një, atje te pema.
      en: At this hour? There's only one left, over there by the tree.
    cue: Ask how much it costs for the whole day.
    answer:
      sq: Sa kushton për gjithë ditën?
      en: How much is it for the whole day?
  - teacher:
      sq: Një mijë e{and} pesëqind lekë, bashkë me dy shezlongë.
      en: One thousand five hundred lekë, with two sunbeds.
    cue: Say "We'll take it" and ask how the water is today.
    answer:
      sq: Do ta marrim. Si është uji sot?
      en: We'll take it. How is the water today?
  - teacher:
      sq: Pak i ftohtë, por deti është vaj.
      en: A little cold, but the sea is as smooth as oil.
    cue: Ask if it's deep, and say that you don't swim very well.
    answer:
      sq: Është i thellë? Nuk notoj shumë mirë.
      en: Is it deep? I don't swim very well.
  - teacher:
      sq: Këtu është i cekët. Vetëm mos shkoni te shkëmbi.
      en: It's shallow here. Just don't go over to the rock.
    cue: Ask if you can leave your bag here.
    answer:
      sq: Mund ta lë çantën këtu?
      en: Can I leave my bag here?
  - teacher:
      sq: Po{yes}, jua ruaj unë. Keni vënë krem? Sot dielli djeg.
      en: Yes, I'll mind it for you. Have you put on sun cream? The sun is scorching today.
    cue: Say no, you forgot it at the hotel.
    answer:
      sq: Jo, e{it} harrova në hotel.
      en: No, I forgot it at the hotel.
  - teacher:
      sq: Merrni kremin tim, se do të bëheni si domate!
      en: Take my cream, or you'll turn into a tomato!
    cue: Thank her and ask "Where can we eat fresh fish?"
    answer:
      sq: Faleminderit! Ku mund të{to} hamë peshk të freskët?
      en: Thank you! Where can we eat fresh fish?
  - teacher:
      sq: Te vëllai im, këtu prapa. E{it} ka zënë{catch} vetë sot në mëngjes.
      en: At my brother's, just behind here. He caught it himself this morning.
    cue: Say "Tell him to keep us a table."
    answer:
      sq: I{him} thoni të{to} na mbajë një tavolinë.
      en: Tell him to keep us a table.
quiz:
  - id: q6zpov0g
    ask: listen
    sq: Ka mbetur vetëm një çadër.
    en: There's only one umbrella left.
    wrong: ["There's only one sunbed left.", "Someone has forgotten an umbrella."]
  - id: qa3ow1ux
    ask: listen
    sq: Këtu uji është i cekët.
    en: The water is shallow here.
    wrong: ["The water is deep here.", "The water is salty here."]
  - id: qjrz3g9l
    ask: complete
    sq: Duam një çadër afër detit.
    en: We want an umbrella near the sea.
    gap: detit / deti / detin
  - id: qb0yaasm
    ask: build
    sq: Sa kushton për gjithë ditën?
    en: How much is it for the whole day?
    also:
      - Sa (kushton|bën) për (gjithë|tërë|të gjithë) ditën?
      - Për (gjithë|tërë) ditën sa (kushton|bën)?
  - id: qbk05ocr
    ask: build
    sq: Mund ta lë çantën këtu?
    en: Can I leave the bag here?
    also:
      - (A) mund (ta|të) lë (çantën këtu|këtu çantën)?
      - Çantën (a) mund ta lë këtu?
forms:
  them: { thóni: tell!; you say (polite or plural) }
  djeg: { djeg: it burns }
  krem: { krémin: the cream (object) }
  bëhem: { bë́heni: you become (polite or plural) }
  mbaj: { mbájë: (that) he/she keeps or holds }
  vaj: { vaj: oil; dead calm (of the sea) }
  se: { se: that; because; than; or else }
