title: Bank
titleSq: Në bankë
pic: bank
reasons: [ travel ]
scene: The cash machine has swallowed your card, the day before a trip. The teacher is the clerk at the counter.
turns:
  - teacher:
      sq: Numri dyzet e{and} dy! Urdhëroni, si mund t'ju ndihmoj?
      en: Number forty-two! Yes, how can I help you?
    cue: Say that the cash machine kept your card when you were withdrawing money.
    answer:
      sq: Bankomati ma mbajti kartën kur po{ing} tërhiqja para{money}.
      en: The cash machine kept my card when I was withdrawing money.
  - teacher:
      sq: Prapë? Paska uri sot! Mos e{it} keni futur{fut} kodin gabim?
      en: Again? It really is hungry today! Could you have put in the wrong code?
    cue: Say no, the screen went off before you put in the code.
    answer:
      sq: Jo, ekrani u fik para se të{to} fusja kodin.
      en: No, the screen went off before I put in the code.
  - teacher:
      sq: Kuptoj. Bankomati hapet të hënën, prandaj duhet të{to} prisni deri atëherë.
      en: I see. The machine is opened on Monday, so you have to wait until then.
    cue: Say that you would wait, but tomorrow you leave for the mountains.
    answer:
      sq: Do të prisja, por nesër nisem për në mal.
      en: I would wait, but tomorrow I leave for the mountains.
  - teacher:
      sq: Atje lart nuk bëni dot pa{pa} para{money} në dorë. Por këtë e{it} vendos vetëm drejtori.
      en: You can't manage without cash up there. But only the manager can decide that.
    cue: Ask if it would be possible to speak to him.
    answer:
      sq: A do të ishte e mundur të{to} flisja me të{ai}?
      en: Would it be possible to speak to him?
  - teacher:
      sq: Keni fat, sapo u kthye nga kafeja. Keni ndonjë dokument me vete?
      en: You're in luck, he's just back from his coffee. Do you have any ID with you?
    cue: Say "Here's the passport. The name is the same as on the card."
    answer:
      sq: Ja pasaporta. Emri është njësoj si në kartë.
      en: Here's the passport. The name is the same as on the card.
  - teacher:
      sq: Në rregull, e{it} hapëm. Ja karta juaj! Ju duhet gjë tjetër?
      en: All right, we've opened it. Here's your card! Do you need anything else?
    cue: Say that you would like to change two hundred euros into lekë.
    answer:
      sq: Do të doja të{to} këmbeja dyqind euro në lekë.
      en: I would like to change two hundred euros into lekë.
  - teacher:
      sq: Patjetër. Kursi i sotëm është aty në ekran.
      en: Of course. Today's rate is there on the screen.
    cue: Ask if there is any extra charge for this service.
    answer:
      sq: A ka ndonjë pagesë shtesë për këtë shërbim?
      en: Is there any extra charge for this service?
  - teacher:
      sq: Jo, është pa{pa} komision. Herën tjetër mund të{to} përdorni edhe bankomatin.
      en: No, there's no commission. Next time you can use the cash machine too.
    cue: Thank her, but say that you prefer to come to the counter.
    answer:
      sq: Faleminderit, por preferoj të{to} vij te sporteli!
      en: Thank you, but I prefer to come to the counter!
quiz:
  - id: qxhxgvi7
    ask: listen
    sq: Mos e{it} keni futur{fut} kodin gabim?
    en: Could you have put in the wrong code?
    wrong: [ "Don't put in the wrong code.", "Have you forgotten your code?" ]
  - id: qn9zxgaa
    ask: listen
    sq: Keni ndonjë dokument me vete?
    en: Do you have any ID with you?
    wrong: [ "Did you sign the document yourself?", "Do you need a copy of the document?" ]
  - id: qfbm4bsv
    ask: complete
    sq: Bankomati ma mbajti kartën.
    en: The cash machine kept my card.
    gap: mbajti / mbajta / mbaj
  - id: q2slr1c8
    ask: build
    sq: Do të doja të{to} këmbeja dyqind euro.
    en: I would like to change two hundred euros.
    also:
      - (Unë) do të (doja|dëshiroja) të (këmbeja|këmbej|ndërroja|thyeja) dyqind euro.
      - (Unë) dëshiroj të (këmbej|ndërroj|thyej) dyqind euro.
  - id: qsf1jwxt
    ask: build
    sq: A ka ndonjë pagesë shtesë?
    en: Is there any extra charge?
    also:
      - (A) ka (ndonjë) pagesë shtesë?
      - (A) ka (ndonjë) (tarifë|kosto) shtesë?
glosses:
  - { id: wbco08on, sq: kurs, en: exchange rate; course, pos: noun, gender: m, def: kúrsi }
  - { id: wlkwuqih, sq: komisión, en: commission, pos: noun, gender: m, def: komisióni, pl: komisióne }
forms:
  mbaj: { mbájti: he/she/it kept or held }
  tërheq: { tërhíqja: I was withdrawing }
  kam uri: { páska urí: "why, he/she/it is hungry!" }
  fik: { u fik: it went off }
  fut: { fúsja: I was putting in; (that) I put in }
  këmbej: { këmbéja: I was changing; (that) I changed }
  bankomat: { bankomátin: the cash machine (object) }
  vendos: { vendós: you decide; he/she decides }
  mos: { mos: by any chance (in a question) }
  dua: { dója: I wanted; (I would) like }
  bëj: { bë́ni: you do; you make; you manage (polite or plural) }
  flas: { flísja: I used to speak; I was speaking; (I would) speak }
