title: Hotel
titleSq: Në hotel
pic: hotel
reasons: [travel]
scene: The teacher is on reception. Check in, even if the computer has other ideas.
turns:
  - teacher:
      sq: Mirë se vini! Si mund t'ju ndihmoj?
      en: Welcome! How can I help you?
    cue: Say that you have a reservation for tonight.
    answer:
      sq: Kam një rezervim për sonte.
      en: I have a reservation for tonight.
  - teacher:
      sq: Pasaportën, ju lutem. Sa net do të rrini?
      en: Your passport, please. How many nights will you stay?
    cue: Say "Here you are. Three nights."
    answer:
      sq: Urdhëroni. Tri net.
      en: Here you are. Three nights.
  - teacher:
      sq: Nuk po{ing} e{it} gjej emrin tuaj në kompjuter.
      en: I can't find your name on the computer.
    cue: Say "Here's the message from the hotel."
    answer:
      sq: Ja mesazhi nga hoteli.
      en: Here's the message from the hotel.
  - teacher:
      sq: Keni të drejtë, më falni! Do{will} t'ju jap një dhomë me ballkon.
      en: You're right, I'm sorry! I'll give you a room with a balcony.
    cue: Ask if the price is the same.
    answer:
      sq: Çmimi është i njëjtë?
      en: Is the price the same?
  - teacher:
      sq: I njëjtë, bashkë me mëngjesin.
      en: The same, with breakfast included.
    cue: Ask what time breakfast is.
    answer:
      sq: Në ç'orë është mëngjesi?
      en: What time is breakfast?
  - teacher:
      sq: Nga ora shtatë deri në dhjetë.
      en: From seven o'clock until ten.
    cue: Ask if there is internet in the room.
    answer:
      sq: Ka internet në dhomë?
      en: Is there internet in the room?
  - teacher:
      sq: Po{yes}, fjalëkalimi është te dera. Jeni në katin e katërt.
      en: Yes, the password is by the door. You're on the fourth floor.
    cue: Ask where the lift is.
    answer:
      sq: Ku është ashensori?
      en: Where is the lift?
  - teacher:
      sq: Sot nuk punon. Por pamja është e mrekullueshme!
      en: It isn't working today. But the view is wonderful!
    cue: Ask "Will you help me with the suitcase?"
    answer:
      sq: Më{me} ndihmoni me valixhen?
      en: Will you help me with the suitcase?
quiz:
  - id: q7p0ewxb
    ask: listen
    sq: Sa net do të rrini?
    en: How many nights will you stay?
    wrong: ["How many rooms do you want?", "What time will you arrive?"]
  - id: qe0jzegk
    ask: listen
    sq: Jeni në katin e katërt.
    en: You're on the fourth floor.
    wrong: ["You're on the third floor.", "You're in room four."]
  - id: qexn17d5
    ask: complete
    sq: Ku është ashensori?
    en: Where is the lift?
    gap: ashensori / ashensorin / çelësi
  - id: qnw5hf0j
    ask: build
    sq: Kam një rezervim për sonte.
    en: I have a reservation for tonight.
    also:
      - (Unë) kam (një) rezervim për sonte.
      - Për sonte kam (një) rezervim.
  - id: q8oa3oy8
    ask: build
    sq: Dua një dhomë me ballkon.
    en: I want a room with a balcony.
    also:
      - (Unë) dua (një) dhomë me ballkon.
forms:
  ke të drejtë: { kéni të dréjtë: you are right (polite or plural) }
  punoj: { punón: you work; he/she/it works }
  orë: { óra: hour; clock; watch (definite); o'clock }
