title: The family's table
titleSq: Në drekë me familjen
pic: pot-of-food
reasons: [ partner, family ]
scene: It's Sunday lunch, and the teacher is the mother of the house. Praise the food, and see if you can stop it coming.
turns:
  - teacher:
      sq: Mirë se erdhe! Hyr, hyr, mos rri te dera!
      en: Welcome! Come in, come in, don't stand at the door!
    cue: Give the guest's reply to "welcome", and say that the flowers are for her.
    answer:
      sq: Mirë se ju gjeta! Lulet janë për ju.
      en: Glad to be here! The flowers are for you.
  - teacher:
      sq: Pse u mundove, shpirt? Si i{them} ke prindërit?
      en: You shouldn't have, dear! How are your parents?
    cue: Say that they're well and send her their regards.
    answer:
      sq: Janë mirë, ju bëjnë të fala.
      en: They're well, and they send you their regards.
  - teacher:
      sq: Rrofsh! Merr pak raki, e{it} kemi bërë{bëj} vetë. Gëzuar!
      en: Bless you! Have a little raki, we made it ourselves. Cheers!
    cue: Say "Cheers!" and that it's very strong.
    answer:
      sq: Gëzuar! Është shumë e fortë!
      en: Cheers! It's very strong!
  - teacher:
      sq: Është ilaç! Tani provo byrekun. Si të{you} duket?
      en: It's medicine! Now try the byrek. What do you think?
    cue: Say that you have never eaten a better byrek.
    answer:
      sq: S'kam ngrënë kurrë byrek më{more} të mirë.
      en: I've never eaten a better byrek.
  - teacher:
      sq: Atëherë merr edhe një copë. Ma jep pjatën!
      en: Then have another piece. Give me your plate!
    cue: Say "Just a small piece, please."
    answer:
      sq: Vetëm një copë të vogël, ju lutem.
      en: Just a small piece, please.
  - teacher:
      sq: Ja, dy të vogla. Tani po{ing} sjell mishin.
      en: There, two small ones. Now I'll bring the meat.
    cue: Thank her, but say that you can't eat any more.
    answer:
      sq: Faleminderit, por nuk ha dot më{more}.
      en: Thank you, but I can't eat any more.
  - teacher:
      sq: Po{but} ti s'ke ngrënë asgjë! Nuk të{you} pëlqeu?
      en: But you haven't eaten anything! Didn't you like it?
    cue: Say that you liked it a lot, but you're full.
    answer:
      sq: Më{me} pëlqeu shumë, por u ngopa.
      en: I liked it a lot, but I'm full.
  - teacher:
      sq: Mirë, mishin e{it} merr në shtëpi. Po{but} pak bakllava?
      en: All right, you'll take the meat home. What about a little baklava?
    cue: Say that for baklava there's always room.
    answer:
      sq: Për bakllava ka gjithmonë vend!
      en: There's always room for baklava!
quiz:
  - id: q7ppqfqe
    ask: listen
    sq: Si i{them} ke prindërit?
    en: How are your parents?
    wrong: [ "Where are your parents?", "How old are your parents?" ]
  - id: q1bjas7n
    ask: listen
    sq: Po{but} ti s'ke ngrënë asgjë!
    en: But you haven't eaten anything!
    wrong: [ "But you haven't drunk anything!", "But you've eaten everything!" ]
  - id: q9v4i7on
    ask: complete
    sq: Byreku më{me} pëlqeu shumë.
    en: I liked the byrek a lot.
    gap: pëlqeu / pëlqejnë / pëlqej
  - id: qmte25yo
    ask: build
    sq: Këto lule janë për ju.
    en: These flowers are for you. (polite)
    also:
      - Janë për ju këto lule.
      - Për ju janë këto lule.
  - id: q9wpeke4
    ask: build
    sq: Faleminderit, por nuk ha dot më{more}.
    en: Thank you, but I can't eat any more.
    also:
      - Faleminderit, (por|po) nuk (ha më dot|ha dot më|mund të ha më).
      - Faleminderit, (por|po) nuk (mund të ha|ha dot) më shumë.
glosses:
  - { id: wtb4zfg9, sq: ngópem, en: I get full; I have enough, pos: verb, past: u ngópa, part: ngópur }
forms:
  rri: { rri: stand!; stay! }
  mundohem: { u mundóve: you went to trouble; you tried }
  mirë se vini: { mírë se érdhe: welcome (informal) }
  bëj: { bë́jnë: they do; they make; they send (regards) }
  edhe: { edhé: too; also; and; even; more (before një or pak) }
  po/ing: { po: "(in progress: is …-ing, was …-ing); will (of something about to happen)" }
  vend: { vend: place; seat; country; room }
