title: Phone shop
titleSq: Në dyqanin e celularëve
pic: mobile-phone
reasons: [family, roots]
scene: You need an Albanian number, as the relatives want to know where you are at all times. The teacher works in the shop.
turns:
  - teacher:
      sq: Përshëndetje! Me çfarë mund t'ju ndihmoj?
      en: Hello! What can I help you with?
    cue: Say that you need an Albanian number with internet.
    answer:
      sq: Më{me} duhet një numër shqiptar me internet.
      en: I need an Albanian number with internet.
  - teacher:
      sq: Sa kohë do të qëndroni në Shqipëri?
      en: How long will you be staying in Albania?
    cue: Say one month, and ask which offer is cheaper.
    answer:
      sq: Një muaj. Cila ofertë është më{more} e lirë?
      en: One month. Which offer is cheaper?
  - teacher:
      sq: "Kjo këtu: dy mijë lekë, me internet dhe pesëqind minuta."
      en: "This one here: two thousand lekë, with internet and five hundred minutes."
    cue: Ask if it works in Kosovo too.
    answer:
      sq: A funksionon edhe në Kosovë?
      en: Does it work in Kosovo too?
  - teacher:
      sq: Po{yes}, pa{pa} problem. Më{me} duhet vetëm pasaporta juaj.
      en: Yes, no problem. I just need your passport.
    cue: Say that you left it at home, but you have your ID card.
    answer:
      sq: E{it} lashë në shtëpi, por kam letërnjoftimin.
      en: I left it at home, but I have my ID card.
  - teacher:
      sq: Bën edhe ai. Firmosni këtu dhe ndizeni celularin.
      en: That will do too. Sign here and switch on your phone.
    cue: Say that you switched it on, but there's no signal.
    answer:
      sq: E{it} ndeza, por nuk ka sinjal.
      en: I switched it on, but there's no signal.
  - teacher:
      sq: Ma jepni pak. Ja, telefoni mendon se jeni ende në avion!
      en: Give it to me a moment. Look, the phone thinks you're still on the plane!
    cue: Say "How embarrassing!" and ask what your number is.
    answer:
      sq: Sa turp! Cili është numri im?
      en: How embarrassing! What is my number?
  - teacher:
      sq: Jua shkrova këtu. Kujt do{will} t'ia jepni në fillim?
      en: I've written it here for you. Who will you give it to first?
    cue: Say "To Grandma. She rings me every day."
    answer:
      sq: Gjyshes. Ajo më{me} merr në telefon çdo ditë.
      en: To Grandma. She rings me every day.
  - teacher:
      sq: Atëherë pesëqind minuta nuk ju mjaftojnë!
      en: Then five hundred minutes won't be enough for you!
    cue: Say that if they run out, you'll come again.
    answer:
      sq: Nëse mbarojnë, do të vij përsëri.
      en: If they run out, I'll come again.
quiz:
  - id: qcuulz5y
    ask: listen
    sq: Sa kohë do të qëndroni në Shqipëri?
    en: How long will you be staying in Albania?
    wrong: ["How long have you lived in Albania?", "When will you be returning to Albania?"]
  - id: qmrxer6m
    ask: listen
    sq: Firmosni këtu dhe ndizeni celularin.
    en: Sign here and switch on your phone.
    wrong: ["Sign here and switch off your phone.", "Wait here and give me your phone."]
  - id: q2od74u6
    ask: complete
    sq: Do{will} t'ia jap numrin gjyshes.
    en: I'll give the number to Grandma.
    gap: gjyshes / gjyshja / gjyshen
  - id: qlohvajl
    ask: build
    sq: Më{me} duhet një numër shqiptar.
    en: I need an Albanian number.
    also:
      - Mua më duhet një numër shqiptar.
      - (Unë) kam nevojë për një numër shqiptar.
      - Një numër shqiptar më duhet.
  - id: qhc2ga93
    ask: build
    sq: A funksionon edhe në Kosovë?
    en: Does it work in Kosovo too?
    also:
      - (A) (funksionon|punon) edhe në Kosovë?
      - Edhe në Kosovë (a) (funksionon|punon)?
forms:
  bëj: { bën: it will do; he/she does }
  letërnjoftim: { letërnjoftímin: the ID card (object) }
  ndez: { ndízeni: switch it on! (polite or plural) }
  mjafton: { mjaftójnë: they are enough }
  mbaroj: { mbarójnë: they run out; they finish }
  marr: { merr: he/she takes; he/she phones (with në telefon) }
  pak: { pak: a little; a few; less (after më); for a moment }
  mendoj: { mendón: you think; he/she thinks; it thinks }
