title: Hairdresser's
titleSq: Te parukierja
pic: scissors
reasons: [ partner ]
scene: There is an engagement party on Saturday. The teacher is the hairdresser, and talks as fast as she cuts.
turns:
  - teacher:
      sq: Uluni këtu. Si do{will} t'i presim flokët sot?
      en: Sit here. How are we cutting your hair today?
    cue: Say "Only a little, not too short."
    answer:
      sq: Vetëm pak, jo shumë të shkurtër.
      en: Only a little, not too short.
  - teacher:
      sq: Mos kini merak. I{them} lajmë në fillim. Si është uji?
      en: Don't worry. We'll wash it first. How is the water?
    cue: Say that it's a little hot.
    answer:
      sq: Është pak i nxehtë.
      en: It's a little hot.
  - teacher:
      sq: Më falni! Ja, tani është më{more} mirë. Keni ndonjë festë?
      en: Sorry! There, that's better now. Have you got a party coming up?
    cue: Say yes, you're getting engaged on Saturday.
    answer:
      sq: Po{yes}, fejohem të shtunën.
      en: Yes, I'm getting engaged on Saturday.
  - teacher:
      sq: Urime! Më{me} tregoni gjithçka! Ku jeni njohur?
      en: Congratulations! Tell me everything! Where did you meet?
    cue: Say that you met at work, two years ago.
    answer:
      sq: Jemi njohur në punë, dy vjet më parë.
      en: We met at work, two years ago.
  - teacher:
      sq: Sa bukur! Unë burrin e{it} njoha këtu. Unë flisja e{and} prisja, ai mbeti pa{pa} flokë!
      en: How lovely! I met my husband here. I kept talking and cutting, and he was left with no hair!
    cue: Say "Please, don't cut it any more!" (Hair is "them".)
    answer:
      sq: Ju lutem, mos i{them} prisni më{more}!
      en: Please, don't cut it any more!
  - teacher:
      sq: Mbarova! Shikoni në pasqyrë. Si ju duken?
      en: I've finished! Look in the mirror. What do you think?
    cue: Say that it's shorter, but you like it.
    answer:
      sq: Janë më{more} të shkurtër, por më{me} pëlqejnë.
      en: It's shorter, but I like it.
  - teacher:
      sq: Deri në dasmë rriten prapë!
      en: It will grow back by the wedding!
    cue: Say "I hope so!" and ask how much you have to pay.
    answer:
      sq: Shpresoj! Sa duhet të{to} paguaj?
      en: I hope so! How much do I have to pay?
  - teacher:
      sq: Një mijë lekë. Me shëndet!
      en: A thousand lekë. Wear it in good health!
    cue: Thank her, and say that you'll bring her the photos.
    answer:
      sq: Faleminderit! Do{will} t'ju sjell fotot.
      en: Thank you! I'll bring you the photos.
quiz:
  - id: qa312wri
    ask: listen
    sq: Si do{will} t'i presim flokët sot?
    en: How are we cutting your hair today?
    wrong: [ "Shall we wash your hair today?", "Who cut your hair last time?" ]
  - id: qrh1oaf5
    ask: listen
    sq: Shikoni në pasqyrë.
    en: Look in the mirror.
    wrong: [ "Sit by the mirror.", "Look at the photo." ]
  - id: qicfo0iu
    ask: complete
    sq: Flokët më{me} pëlqejnë kështu.
    en: I like my hair like this.
    gap: pëlqejnë / pëlqen / pëlqej
  - id: qtp5kxfy
    ask: build
    sq: Uji është pak i nxehtë.
    en: The water is a little hot.
    also:
      - Është (pak|paksa) i nxehtë uji.
      - Uji është paksa i nxehtë.
  - id: qu47wpcl
    ask: build
    sq: Sa duhet të{to} paguaj?
    en: How much do I have to pay?
    also:
      - Sa duhet të paguaj unë?
      - Unë sa duhet të paguaj?
      - Sa kam për të paguar?
forms:
  pres: { présim: we cut; we wait, prísja: I was cutting; I was waiting, prísni: cut!; wait! (polite or plural) }
  burrë: { búrrin: the husband; the man (object) }
  rritem: { rríten: they grow }
  deri: { déri: by (a time) }
  njoh: { njóha: I met; I got to know, njóhur: met; known (participle) }
  jam: { jéni: you are (polite or plural); you have (with an -em verb's participle), jémi: we are; we have (with an -em verb's participle) }
  shumë: { shúmë: very; a lot; many; too }
