id: ut69z1xe
title: Buses and tickets
titleSq: Autobusë dhe bileta
pic: bus
reasons: [ travel, roots ]
lessons:
  - id: lwnuvdt6
    title: A ticket to Berat
    words:
      - { id: whsf4mgf, sq: do të, en: will, pos: particle, note: It never changes; the verb after it does. }
      - { id: w2rqul8g, sq: do, sense: will, en: will (short form), pos: particle, note: 'Before "t''i" and "t''ju", and on its own in quick speech.' }
      - { id: wezrbnrp, sq: autobús, en: bus, pos: noun, gender: m, def: autobúsi, pl: autobúsë, pic: bus }
      - { id: wq8uhc42, sq: bilétë, en: ticket, pos: noun, gender: f, def: biléta, pl: biléta, pic: ticket }
      - { id: w4tjk5xh, sq: stación, en: station; stop, pos: noun, gender: m, def: stacióni, pl: stacióne, pic: bus-stop }
      - { id: wk13tg6k, sq: udhëtój, en: I travel, pos: verb, past: udhëtóva, part: udhëtúar }
    sentences:
      - id: sg7xmrx7
        sq: Një biletë për Berat, ju lutem.
        en: A ticket to Berat, please.
        also:
          - Një biletë për (në) Berat, (ju|të) lutem.
          - (Ju|Të) lutem, një biletë për (në) Berat.
      - id: srlrqkn5
        sq: Do të udhëtojmë me autobus.
        en: We will travel by bus.
        also:
          - (Ne) do (të) (udhëtojmë|shkojmë) me autobus.
        gap: udhëtojmë / udhëtojnë / udhëtoni
      - id: shqo0du0
        sq: Ku është stacioni?
        en: Where is the station?
        also:
          - Stacioni ku është?
          - Ku (ndodhet|bie) stacioni?
      - id: sxp347ox
        sq: Kush do të blejë biletat?
        en: Who will buy the tickets?
        also:
          - Kush do (të|t'i) (blejë|presë|marrë) biletat?
          - Kush do blejë biletat?
          - Biletat kush do t'i blejë?
        gap: blejë / blen / blesh
      - id: syl8oa4s
        sq: Do të të{you} pres te stacioni.
        en: I'll wait for you at the station. (informal)
        also:
          - (Unë) (do të të|do të|të) pres (te stacioni|tek stacioni|në stacion).
      - id: scymskpu
        sq: Do{will} vish edhe ti?
        en: Will you come too? (informal)
        also:
          - (A) do (të) vish (edhe|dhe) ti?
          - (Edhe|Dhe) ti do (të) vish?
          - (A) vjen edhe ti?
        gap: vish / vjen / vijë
      - id: s6grfbah
        sq: Po{ing} kërkoj stacionin, a është larg?
        en: I'm looking for the station, is it far?
        also:
          - (Unë) (po) kërkoj stacionin, (a është larg|është larg|larg është)?
          - (Unë) jam duke kërkuar stacionin, (a) është larg?
      - id: sqyslz7s
        sq: Vlora udhëton shpesh për punë.
        en: Vlora often travels for work.
        also:
          - Vlora shpesh udhëton për punë.
          - Shpesh Vlora udhëton për punë.
  - id: locnouxs
    title: "When does it leave?"
    words:
      - { id: w5knlvn8, sq: nísem, en: I set off; I depart, pos: verb, past: u nísa, part: nísur }
      - { id: wzumkwbm, sq: arríj, en: I arrive; I manage, pos: verb, past: arríta, part: arrítur }
      - { id: wbp5fe9h, sq: furgón, en: minibus, pos: noun, gender: m, def: furgóni, pl: furgóna, pic: minibus, note: It leaves when it is full. }
      - { id: weea5hmv, sq: shofér, en: driver, pos: noun, gender: m, def: shoféri, pl: shoférë }
      - { id: wwj4ht5x, sq: pasnésër, en: the day after tomorrow, pos: adverb }
      - { id: wgxo7iyu, sq: rreth, en: about; around, pos: preposition }
    sentences:
      - id: sk80l7zk
        sq: Kur niset furgoni?
        en: When does the minibus leave?
        also:
          - Kur (niset|ikën|do të niset) furgoni?
          - Furgoni kur (niset|ikën)?
          - Kur (niset|ikën) (minibusi|mikrobusi)?
        gap: niset / nisem / nisemi
      - id: sb7nve0o
        sq: Do të nisemi pasnesër.
        en: We'll set off the day after tomorrow.
        also:
          - (Ne) (do të|do) nisemi pasnesër.
          - (Ne) nisemi pasnesër.
          - Pasnesër (do të) nisemi.
      - id: sa70fgba
        sq: Rruga do të jetë{jam} rreth dy orë.
        en: The journey will be about two hours.
        also:
          - (Rruga|Udhëtimi) do (të) (jetë|zgjasë) (rreth|afërsisht|nja) dy orë.
        gap: jetë / është / jem
      - id: syxsk4rc
        sq: Kur do të arrijmë në Sarandë?
        en: When will we arrive in Saranda?
        also:
          - (Ne) kur (do të|do) (arrijmë|mbërrijmë) në Sarandë?
          - Kur (arrijmë|mbërrijmë) në Sarandë?
      - id: swav9ix5
        sq: Shoferi do të ndalojë për kafe{coffee}.
        en: The driver will stop for a coffee.
        also:
          - Shoferi do (të) (ndalojë|ndalet) për (një) kafe.
        gap: ndalojë / ndalon / ndalosh
      - id: swzktm9f
        sq: Do të të{you} telefonoj kur të{to} arrij.
        en: I'll phone you when I arrive. (informal)
        also:
          - (Unë) (do të të|do të|të) (telefonoj|marr|marr në telefon) kur të (arrij|mbërrij).
          - Kur të (arrij|mbërrij), (do të të|të) (telefonoj|marr|marr në telefon).
      - id: s1iext3m
        sq: Furgoni arrin rreth orës tetë.
        en: The minibus arrives at about eight o'clock.
        also:
          - Furgoni (arrin|mbërrin) (rreth orës tetë|nga ora tetë|aty nga ora tetë).
          - Furgoni vjen (rreth orës|nga ora|aty nga ora) tetë.
      - id: sgwq3eji
        sq: Pyet shoferin ku do të zbresim.
        en: Ask the driver where we'll get off. (informal)
        also:
          - (Pyet|Pyete) shoferin (se) ku (do të|do) zbresim.
  - id: lj6kpdum
    title: "Land, sea and air"
    words:
      - { id: wr9ujx9o, sq: tren, en: train, pos: noun, gender: m, def: tréni, pl: tréna, pic: train }
      - { id: wuts3t57, sq: avión, en: plane, pos: noun, gender: m, def: avióni, pl: aviónë, pic: airplane }
      - { id: w4xbt00j, sq: taksí, en: taxi, pos: noun, gender: f, def: taksía, pl: taksí, pic: taxi }
      - { id: wwledn1y, sq: tragét, en: ferry, pos: noun, gender: m, def: tragéti, pl: tragéte, pic: ferry }
      - { id: wad5yqdc, sq: aeropórt, en: airport, pos: noun, gender: m, def: aeropórti, pl: aeropórte, pic: airplane-departure }
      - { id: wvl334xg, sq: valíxhe, en: suitcase, pos: noun, gender: f, def: valíxhja, pl: valíxhe, pic: luggage }
    sentences:
      - id: s38i8onz
        sq: Do të marr një taksi.
        en: I'll take a taxi.
        also:
          - (Unë) do (të) marr (një) taksi.
      - id: sjoefdoz
        sq: Sot nuk ka tren.
        en: There's no train today.
        also:
          - Nuk ka (asnjë) tren sot.
          - Sot nuk ka asnjë tren.
      - id: spfcjpvs
        sq: Mami do të vijë me avion.
        en: Mum will come by plane.
        also:
          - (Mami|Mamaja|Nëna) do (të) vijë me (avion|aeroplan).
        gap: vijë / vjen / vish
      - id: smmpr9gy
        sq: Trageti niset në mbrëmje.
        en: The ferry leaves in the evening.
        also:
          - Trageti (niset|ikën|do të niset) në (mbrëmje|darkë).
          - Në mbrëmje niset trageti.
      - id: s7rejkxh
        sq: A do të jesh në aeroport?
        en: Will you be at the airport? (informal)
        also:
          - (A|Ti) do (të) jesh (në aeroport|te aeroporti)?
          - Do (të) jesh (në aeroport|te aeroporti)?
        gap: jesh / je / jetë
      - id: sajd4z24
        sq: Kjo valixhe nuk hyn në taksi.
        en: This suitcase doesn't fit in the taxi.
        also:
          - Kjo valixhe nuk (hyn|futet) (dot) në taksi.
      - id: smmu8y2n
        sq: Drita{name} do të fusë byrek në valixhe.
        en: Drita will put byrek in the suitcase.
        also:
          - Drita do (të) (fusë|vërë|vendosë) byrek në valixhe.
      - id: sv18vikb
        sq: Nxito, do të humbësh trenin!
        en: Hurry, you'll miss the train! (informal)
        also:
          - (Nxito|Shpejt|Shpejto), (se) do (të|ta) (humbësh|humbasësh) trenin!
          - (Nxito|Nxitohu|Shpejt), (se) (do (të) humbësh trenin|do ta humbësh trenin|do të të ikë treni)!
  - id: lit1ijjd
    title: At the ticket window
    words:
      - { id: wjhzxx1j, sq: vájtje-árdhje, en: return (ticket); round trip, pos: noun, gender: f, def: vájtje-árdhja, pic: left-right-arrow }
      - { id: w93uzxog, sq: orár, en: timetable; opening hours, pos: noun, gender: m, def: orári, pl: oráre }
      - { id: wdfxb5o7, sq: rádhë, en: queue; turn, pos: noun, gender: f, def: rádha, pl: rádhë }
      - { id: wzb9kxeu, sq: plot, en: full; plenty of, pos: adverb }
      - { id: wyx8xwmc, sq: bosh, en: empty, pos: adjective, fem: bosh }
      - { id: wq423clc, sq: vonésë, en: delay, pos: noun, gender: f, def: vonésa, pl: vonésa, pic: hourglass-not-done }
    sentences:
      - id: s2u8mta8
        sq: Dy bileta vajtje-ardhje, ju lutem.
        en: Two return tickets, please.
        also:
          - Dy bileta (vajtje-ardhje|vajtje ardhje|me kthim), (ju|të) lutem.
          - (Ju|Të) lutem, dy bileta (vajtje-ardhje|vajtje ardhje).
      - id: suk8c2mt
        sq: Orari do të ndryshojë në shtator.
        en: The timetable will change in September.
        also:
          - Orari (do ndryshojë|ndryshon) në shtator.
          - Në shtator (orari do të ndryshojë|do të ndryshojë orari).
      - id: s8iptjhz
        sq: Do të presim në radhë.
        en: We'll wait in the queue.
        also:
          - (Ne) do (të) (presim|rrimë) në radhë.
        gap: presim / presin / prisni
      - id: sxtx3z80
        sq: Autobusi është plot, por furgoni është bosh.
        en: The bus is full, but the minibus is empty.
        also:
          - Autobusi është plot, (por|po|kurse|ndërsa) furgoni (është) bosh.
        gap: plot / bosh / gati
      - id: sqs86d1p
        sq: Avioni do të ketë një orë vonesë.
        en: The plane will have a one-hour delay.
        also:
          - Avioni do (të) (ketë një orë|jetë një orë me) vonesë.
          - Avioni do (të) ketë (vonesë një orë|një vonesë prej një ore).
          - Avioni do (të) vonohet një orë.
        gap: ketë / ka / kenë
      - id: sq7710zd
        sq: Më falni për vonesën!
        en: Sorry for the delay! (polite)
        also:
          - (Na falni|Më vjen keq|Kërkoj ndjesë) për vonesën!
          - Ju kërkoj (ndjesë|falje) për vonesën!
      - id: snqdl2sj
        sq: Ku mund të{to} gjej orarin?
        en: Where can I find the timetable?
        also:
          - Ku (mund ta gjej|e gjej|ta gjej) orarin?
          - Orarin ku mund ta gjej?
      - id: sifpcmpy
        sq: Do të rrish një orë në radhë.
        en: You'll stand in the queue for an hour. (informal)
        also:
          - (Ti) do (të) (rrish|qëndrosh|presësh) ((për) një orë në radhë|në radhë (për) një orë).
  - id: livzt11v
    title: Safe journey
    words:
      - { id: wp1cvfl5, sq: udhëtím, en: journey; trip, pos: noun, gender: m, def: udhëtími, pl: udhëtíme }
      - { id: wy4g0iv4, sq: rrúgë të mbárë, en: have a good journey, pos: phrase, pic: waving-hand }
      - { id: wzdrin7w, sq: qëndrój, en: I stay; I stop; I stand, pos: verb, past: qëndróva, part: qëndrúar }
      - { id: wysbn6se, sq: fshat, en: village; countryside, pos: noun, gender: m, def: fsháti, pl: fshátra }
      - { id: w6zajpnk, sq: çoj, en: I take (somewhere); I send, pos: verb, past: çóva, part: çúar }
      - { id: wbuijzvp, sq: hip, en: I get on; I climb, pos: verb, past: hípa, part: hípur, also: [ hipi ] }
    sentences:
      - id: snwlklog
        sq: Mirupafshim dhe rrugë të mbarë!
        en: Goodbye, and have a good journey!
        also:
          - Mirupafshim (dhe|e) (rrugë|udhë|udhëtim) të mbarë!
      - id: s1e6qa1z
        sq: Sa ditë do të qëndroni?
        en: How many days will you stay? (polite)
        also:
          - (Ju) (për) sa ditë do (të) (qëndroni|rrini)?
        gap: qëndroni / qëndrosh / qëndrojnë
      - id: shbplwi8
        sq: Goni do të më{me} çojë në fshat.
        en: Goni will take me to the village.
        also:
          - Goni do (të) më (çojë|shpjerë) në fshat.
        gap: çojë / çon / çosh
      - id: s8iotc3t
        sq: Hipni, po{ing} nisemi!
        en: Get in, we're setting off! (plural)
        also:
          - (Hipni|Hyni|Futuni), (ne) po (nisemi|ikim)!
          - Hipni, u nisëm!
      - id: syhqthix
        sq: Do të jetë{jam} një udhëtim i gjatë.
        en: It will be a long journey.
        also:
          - Do (të) jetë (një) (udhëtim i gjatë|rrugë e gjatë).
      - id: skv0nhs3
        sq: Fëmijët do të qëndrojnë te gjyshja.
        en: The children will stay at Grandma's.
        also:
          - Fëmijët do (të) (qëndrojnë|rrinë) (te|tek) gjyshja.
        gap: qëndrojnë / qëndrojmë / qëndrojë
      - id: s66yvnxc
        sq: Qëndro edhe pak, është herët!
        en: Stay a little longer, it's early! (informal)
        also:
          - (Qëndro|Rri) (edhe pak|pak më shumë|pak më gjatë), është herët!
          - (Qëndro|Rri) edhe pak, se është herët!
      - id: srk0cqcv
        sq: Do të qëndrojmë një javë në fshat.
        en: We'll stay in the village for a week.
        also:
          - (Ne) do (të) (qëndrojmë|rrimë) ((për) një javë në fshat|në fshat (për) një javë).
forms:
  pyes: { pýet: you ask; he/she asks; ask! }
  hyj: { hyn: you go in; he/she/it goes in; it fits }
  udhëtoj: { udhëtójmë: we travel, udhëtón: you travel; he/she travels }
  blej: { bléjë: he/she buys (after të) }
  biletë: { bilétat: the tickets, biléta: tickets; the ticket }
  nisem: { níset: he/she/it sets off; leaves, nísemi: we set off }
  arrij: { arríjmë: we arrive, arrín: you arrive; he/she/it arrives }
  ndaloj: { ndalójë: he/she stops (after të) }
  fut: { fúsë: he/she puts in (after të) }
  vonesë: { vonésën: the delay (object) }
  qëndroj: { qëndróni: you stay; stay! (polite or plural), qëndrójnë: they stay, qëndrójë: he/she/it stays (after të), qëndró: stay!; stop!, qëndrójmë: we stay; we stop }
  çoj: { çójë: he/she takes (after të) }
  hip: { hípni: you get on; get on! (polite or plural) }
  valixhe: { valíxhen: the suitcase (object) }
  ulem: { úlet: he/she sits down }
  zbres: { zbrésë: he/she gets off (after të), zbrésim: we go down; we get off }
  fshat: { fshátin: the village (object) }
  do të: { do ta: "will … it (do të + e)" }
  stacion: { staciónin: the station (object) }
  orë: { órës: (of) the hour; o'clock }
  shofer: { shoférin: the driver (object) }
  humb: { húmbësh: you lose; you miss (after të) }
  tren: { trénin: the train (object) }
  orar: { orárin: the timetable (object) }
  rri: { rrish: you stay (after të) }
  rrugë: { rrúga: street; road; way (definite); the journey }
  kam: { kémi: we have; we have been (for a time) }
story:
  title: When it's full
  scene: Ema and Leo have found the minibus to Berat. The teacher plays the driver.
  lines:
    - { who: ema, sq: "Më falni, kur niset furgoni për Berat? Nuk shoh asnjë orar.", en: "Excuse me, when does the minibus to Berat leave? I can't see any timetable." }
    - { who: teacher, sq: "Tani, tani! Hipni! Orari jam unë.", en: "Now, now! Get in! I am the timetable." }
    - { who: ema, sq: "Kemi dyzet minuta që presim. Kur do të jetë{jam} tani?", en: "We've been waiting for forty minutes. When will it be now?" }
    - { who: teacher, sq: "Kur të{to} jemi plot. Kam edhe një vend bosh. Dikush do të vijë.", en: "When we're full. I still have one empty seat. Someone will come." }
    - { who: leo, sq: "Kështu do të arrijmë pasnesër. Sa kushton ai vend?", en: "At this rate we'll arrive the day after tomorrow. How much is that seat?" }
    - { who: teacher, sq: "Pesëqind lekë.", en: "Five hundred lekë." }
    - { who: leo, sq: "Urdhëroni. Një biletë për valixhen. Tani jemi plot!", en: "Here you are. One ticket for the suitcase. Now we're full!" }
    - { who: teacher, sq: "Shumë mirë! Por valixhja mund të{to} qëndrojë poshtë. Këtu do të ulet kjo zonjë.", en: "Very good! But the suitcase can stay on the floor. This lady will sit here." }
    - { who: ema, sq: "Kjo nuk është zonjë. Është pulë.", en: "That isn't a lady. It's a hen." }
    - { who: teacher, sq: "Ka biletë. Do të zbresë në fshatin e parë.", en: "She has a ticket. She'll get off at the first village." }
    - { who: ema, sq: "Vajtje-ardhje?", en: "A return?" }
    - { who: teacher, sq: "Jo. Po{ing} shkon për drekë.", en: "No. She's going for lunch." }
    - { who: leo, sq: "Mirë, mirë. Do të nisemi tani?", en: "All right, all right. Are we going to set off now?" }
    - { who: teacher, sq: "Menjëherë! Vetëm do të pi një kafe{coffee}.", en: "Straight away! I'll just have a coffee." }
names: [ Sarándë ]
