title: Bus station
titleSq: Te stacioni i autobusëve
pic: bus
reasons: [roots, travel]
scene: You are off to Berat. The teacher sells the tickets, and knows how the timetable really works.
turns:
  - teacher:
      sq: Urdhëroni! Ku do të shkoni?
      en: Can I help? Where are you going?
    cue: Say "To Berat" and ask when the bus leaves.
    answer:
      sq: Në Berat. Kur niset autobusi?
      en: To Berat. When does the bus leave?
  - teacher:
      sq: Në orën nëntë, por është plot.
      en: At nine o'clock, but it's full.
    cue: Ask if there is another bus.
    answer:
      sq: A ka një autobus tjetër?
      en: Is there another bus?
  - teacher:
      sq: Ka një furgon. Ja ku është.
      en: There's a minibus. There it is.
    cue: Ask what time it leaves.
    answer:
      sq: Në ç'orë niset?
      en: What time does it leave?
  - teacher:
      sq: Kur të{to} mbushet! Ka vetëm një vend bosh.
      en: When it fills up! There's only one empty seat.
    cue: Say "Then one ticket, please."
    answer:
      sq: Atëherë një biletë, ju lutem.
      en: Then one ticket, please.
  - teacher:
      sq: Vajtje-ardhje?
      en: Return?
    cue: Say no, only one way, and ask the price.
    answer:
      sq: Jo, vetëm vajtje. Sa kushton?
      en: No, only one way. How much is it?
  - teacher:
      sq: Pesëqind lekë. Keni valixhe?
      en: Five hundred lekë. Do you have a suitcase?
    cue: Say no, only this bag.
    answer:
      sq: Jo, vetëm këtë çantë.
      en: No, only this bag.
  - teacher:
      sq: Shumë mirë. Uluni te dritarja.
      en: Very good. Sit by the window.
    cue: Ask "When do we arrive in Berat?"
    answer:
      sq: Kur arrijmë në Berat?
      en: When do we arrive in Berat?
  - teacher:
      sq: Për dy orë. Shpejt, shoferi po{ing} ju pret! Rrugë të mbarë!
      en: In two hours. Quick, the driver is waiting for you! Have a good journey!
    cue: Thank her and say "I'm off!"
    answer:
      sq: Faleminderit! Po{ing} iki!
      en: Thank you! I'm off!
quiz:
  - id: q1nb7t07
    ask: listen
    sq: Autobusi është plot.
    en: The bus is full.
    wrong: ["The bus is empty.", "The bus is late."]
  - id: q5op365y
    ask: listen
    sq: Shoferi po{ing} ju pret.
    en: The driver is waiting for you.
    wrong: ["The driver is calling you.", "You are waiting for the driver."]
  - id: qedxi1kk
    ask: complete
    sq: Kur niset furgoni?
    en: When does the minibus leave?
    gap: niset / nisem / nisemi
  - id: quyc5c20
    ask: build
    sq: Një biletë për në Berat, ju lutem.
    en: A ticket to Berat, please.
    also:
      - Një biletë për (në) Berat, (ju|të) lutem.
      - (Ju|Të) lutem, një biletë për (në) Berat.
  - id: qxqdjqeh
    ask: build
    sq: Kur arrijmë në Berat?
    en: When do we arrive in Berat?
    also:
      - Në Berat kur (arrijmë|mbërrijmë)?
      - Kur (do të) (arrijmë|mbërrijmë) (ne) në Berat?
glosses:
  - { id: wvui83u1, sq: vájtje, en: one way; going, pos: noun, gender: f, def: vájtja }
