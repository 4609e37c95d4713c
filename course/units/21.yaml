id: u5k78or8
title: At the hotel
titleSq: Në hotel
pic: hotel
reasons: [ travel ]
lessons:
  - id: ljrk5l0w
    title: Checking in
    words:
      - { id: we1czd9o, sq: hotél, en: hotel, pos: noun, gender: m, def: hotéli, pl: hotéle, pic: hotel }
      - { id: wjhvx384, sq: rezervím, en: booking; reservation, pos: noun, gender: m, def: rezervími, pl: rezervíme }
      - { id: wj05vsiq, sq: pasapórtë, en: passport, pos: noun, gender: f, def: pasapórta, pl: pasapórta, pic: passport-control }
      - { id: w4h903vu, sq: persón, en: person (when counting), pos: noun, gender: m, def: persóni, pl: persóna, pic: bust-in-silhouette }
      - { id: w5gf73ly, sq: e, sense: it, en: him; her; it, pos: pronoun, note: It stands before the verb. }
      - { id: w2ge9btz, sq: i, sense: them, en: them, pos: pronoun, note: It stands before the verb. }
    sentences:
      - id: seng3sam
        sq: Kam një rezervim për dy persona.
        en: I have a booking for two people.
        also:
          - (Unë) kam (një) rezervim për dy (persona|veta|vetë).
      - id: s1fyl12s
        sq: E{it} keni pasaportën?
        en: Do you have your passport? (polite)
        also:
          - (A|Ju) (e) keni pasaportën (tuaj)?
          - (E) keni pasaportën (tuaj)?
          - Pasaportën (a) e keni?
          - (A) e keni pasaportën me vete?
        gap: E / I / Më
      - id: smiqxtzo
        sq: Ku është hoteli? Nuk e{it} shoh.
        en: Where is the hotel? I can't see it.
        also:
          - Ku është hoteli? (Unë) nuk (po) e (shoh|shikoj) (dot).
          - Ku është hoteli? (Unë) nuk mund ta (shoh|shikoj).
        gap: e / i / të
      - id: sbaqcguu
        sq: Valixhet? I{them} marr unë.
        en: The suitcases? I'll take them.
        also:
          - Valixhet? (Po i|Do t'i|I) (marr|mbaj) (unë).
          - Valixhet? Unë (do t'i|i) marr.
        gap: I / E / Ju
      - id: sv1j0so5
        sq: Dhoma më{me} pëlqen, e{it} marr.
        en: I like the room, I'll take it.
        also:
          - (Dhoma më pëlqen|Më pëlqen dhoma), (e|po e|do ta) marr.
      - id: sej7z40c
        sq: E{it} njeh këtë hotel?
        en: Do you know this hotel? (informal)
        also:
          - (A|Ti) e (njeh|di) këtë hotel?
          - E di këtë hotel?
          - Këtë hotel (a) e njeh?
      - id: s9w0zfto
        sq: Nuk e{it} di ku janë pasaportat.
        en: I don't know where the passports are.
        also:
          - (Unë) nuk (e) di (se) ku janë pasaportat.
      - id: ssr7ix9h
        sq: Pasaportën e{it} mbani ju?
        en: Are you keeping the passport? (polite)
        also:
          - (A) (po) e mbani (ju) pasaportën?
          - (A) do (ta|të) mbani (ju) pasaportën?
          - Pasaportën ((po) e|do ta) mbani (ju)?
  - id: l1fnx1o3
    title: Wake us at seven
    words:
      - { id: wjc94e8h, sq: múa, en: me (stressed), pos: pronoun, pic: person-raising-hand }
      - { id: w1mgl4ce, sq: ty, en: "you (stressed, informal object)", pos: pronoun, pic: index-pointing-at-the-viewer }
      - { id: wcybs8o0, sq: na, en: us; to us, pos: pronoun }
      - { id: w89enzqe, sq: thërrás, en: I call; I shout, pos: verb, past: thírra, part: thírrur, pic: megaphone, also: [ thërres ] }
      - { id: w6gcvz8r, sq: zgjoj, en: I wake (someone), pos: verb, past: zgjóva, part: zgjúar, pic: alarm-clock }
      - { id: wn1vuzug, sq: recepsión, en: reception, pos: noun, gender: m, def: recepsióni, pl: recepsióne, pic: bellhop-bell }
    sentences:
      - id: si4dy1ox
        sq: Na zgjoni në orën shtatë.
        en: Wake us at seven o'clock. (polite)
        also:
          - (Na zgjoni|Zgjonani) në (orën) shtatë.
        gap: Na / Ne / Më
      - id: sfodjx35
        sq: Ky çelës është për ty.
        en: This key is for you. (informal)
        also:
          - Për ty është ky çelës.
        gap: ty / ti / të
      - id: s8kzlm5d
        sq: Ka ndonjë mesazh për mua?
        en: Is there any message for me?
        also:
          - (A) ka (ndonjë mesazh|mesazhe) për mua?
        gap: mua / unë / më
      - id: seilnxig
        sq: Ju presim në recepsion.
        en: We'll wait for you at reception. (polite)
        also:
          - (Ne) (ju|do t'ju|po ju) presim (në recepsion|te recepsioni).
      - id: spoh1xe8
        sq: Mund të{to} na thërrisni një taksi?
        en: Can you call us a taxi? (polite)
        also:
          - (A) mund të na (thërrisni|thërritni|thirrni) një taksi?
          - (A) mund të (thërrisni|thirrni) një taksi për ne?
          - (A) na (thërrisni|thërritni) dot një taksi?
      - id: sosjmvoq
        sq: Mos e{it} zgjo, po{ing} fle!
        en: Don't wake him, he's sleeping! (informal)
        also:
          - Mos e zgjo (atë), (ai) (po fle|është duke fjetur|është në gjumë)!
      - id: s7hnldpc
        sq: Mund të{to} na tregosh dhomën?
        en: Can you show us the room? (informal)
        also:
          - (A) mund të na (e) tregosh dhomën?
          - (A) na (e) tregon dot dhomën?
      - id: sev9917j
        sq: Për çdo problem, telefononi në recepsion.
        en: For any problem, phone reception. (polite)
        also:
          - Për (çdo|ndonjë) problem, (telefononi në recepsion|telefononi recepsionin|i telefononi recepsionit|telefonojini recepsionit|merrni në telefon recepsionin).
          - Telefononi (në recepsion|recepsionin) për çdo problem.
          - Për (çdo|ndonjë) problem, merrni recepsionin (në telefon).
  - id: l3tqasmi
    title: "Can I help you?"
    words:
      - { id: wgd731dn, sq: ta, en: to … it; it to you (të + e), pos: pronoun }
      - { id: wosgbb89, sq: t'i, en: to … them; to … him or her (të + i), pos: pronoun }
      - { id: wgog19fl, sq: t'ju, en: to … you (të + ju), pos: pronoun }
      - { id: w9az807z, sq: i, sense: him, en: to him; to her, pos: pronoun }
      - { id: wq7mfkx5, sq: dërgój, en: I send, pos: verb, past: dërgóva, part: dërgúar, pic: outbox-tray }
    sentences:
      - id: svwjtt67
        sq: Si mund t'ju ndihmoj?
        en: How can I help you? (polite)
        also:
          - (Si|Me çfarë) (mund) t'ju ndihmoj?
        gap: t'ju / ta / t'i
      - id: soffpfdp
        sq: Mund ta shoh dhomën?
        en: Can I see the room?
        also:
          - (A) mund (ta|të) (shoh|shikoj) dhomën?
        gap: ta / t'i / t'ju
      - id: si8jfns7
        sq: Ku mund t'i lëmë çantat?
        en: Where can we leave the bags?
        also:
          - Ku mund (t'i|të) lëmë çantat?
          - Çantat ku mund t'i lëmë?
          - Ku mund (t'i|të) lëmë (valixhet|bagazhet)?
        gap: t'i / ta / na
      - id: sjgnkacd
        sq: Po{ing} i{him} dërgoj një mesazh.
        en: I'm sending her a message.
        also:
          - (Unë) po i (dërgoj|çoj|nis|shkruaj) (asaj) (një) mesazh.
          - (Unë) po i (dërgoj|çoj|nis) (një) mesazh asaj.
          - Asaj po i (dërgoj|çoj|nis) (një) mesazh.
      - id: sqhn9rv2
        sq: Do{will} t'ju dërgojmë adresën.
        en: We'll send you the address. (polite)
        also:
          - (Ne) do (t'ju|t'jua|t'ua) (dërgojmë|çojmë) adresën.
      - id: ssa9nb28
        sq: Faturën do ta paguaj nesër.
        en: I'll pay the bill tomorrow.
        also:
          - (Unë) do (ta|të) paguaj (faturën nesër|nesër faturën).
          - Nesër do (ta|të) paguaj faturën.
          - (Nesër do (ta|të) paguaj llogarinë|(Unë) do (ta|të) paguaj llogarinë nesër|Llogarinë do ta paguaj nesër).
      - id: sk0upsud
        sq: Çfarë t'i them?
        en: What shall I tell him?
        also:
          - (Çfarë t'i|Ç't'i|Çfarë duhet t'i|Çfarë do t'i) them (atij)?
      - id: s4g4q43r
        sq: Mund ta shikosh në hartë.
        en: You can see it on the map. (informal)
        also:
          - (Ti) mund ta (shikosh|shohësh) (atë) (në hartë|te harta).
  - id: lelq5blq
    title: One more towel
    words:
      - { id: w6eeyci9, sq: peshqír, en: towel, pos: noun, gender: m, def: peshqíri, pl: peshqírë }
      - { id: w18qxf51, sq: sapún, en: soap, pos: noun, gender: m, def: sapúni, pl: sapúnë, pic: soap }
      - { id: wnpyqmxq, sq: jastë́k, en: pillow, pos: noun, gender: m, def: jastë́ku, pl: jastë́kë }
      - { id: w6h3hx6p, sq: bataníje, en: blanket, pos: noun, gender: f, def: bataníja, pl: bataníje }
      - { id: wer05e03, sq: i pástër, en: clean, pos: adjective, fem: e pástër, pic: sparkles }
      - { id: woz56fcu, sq: ashensór, en: lift, pos: noun, gender: m, def: ashensóri, pl: ashensórë, pic: elevator }
    sentences:
      - id: sm2fkkxe
        sq: Na duhet edhe një peshqir.
        en: We need one more towel.
        also:
          - (Neve) na duhet (edhe një peshqir|një peshqir tjetër|një peshqir më shumë).
          - (Ne) kemi nevojë (edhe për|për edhe) një peshqir.
          - (Ne) kemi nevojë për një peshqir (tjetër|më shumë).
          - (Neve) na duhet edhe një peshqir tjetër.
        gap: Na / Më / Ju
      - id: sz3rx89j
        sq: Nuk ka sapun në banjë.
        en: There's no soap in the bathroom.
        also:
          - Në banjë nuk ka sapun.
          - Banja nuk ka sapun.
          - (Nuk ka sapun në banjo|Në banjo nuk ka sapun).
      - id: sy4pf3fn
        sq: Më{me} sillni një jastëk, ju lutem.
        en: Bring me a pillow, please. (polite)
        also:
          - Ju lutem, (më sillni|sillmëni) një jastëk.
          - Sillmëni një jastëk, ju lutem.
      - id: sqf1jhz0
        sq: Batanijet i{them} sjell unë.
        en: I'll bring the blankets.
        also:
          - (Unë) (do t'i|do të|po i|i) sjell batanijet.
          - (Batanijet do t'i sjell unë|I sjell unë batanijet|Do t'i sjell unë batanijet).
        gap: i / e / na
      - id: swre83dk
        sq: Dhoma është e pastër dhe e qetë.
        en: The room is clean and quiet.
        also:
          - Dhoma është e qetë dhe e pastër.
      - id: ssrc5grq
        sq: Mos e{it} merrni ashensorin, nuk punon.
        en: Don't take the lift, it isn't working. (polite)
        also:
          - Mos (e) (merrni|përdorni) ashensorin, (se) nuk (po) (punon|funksionon).
        gap: e / i / ta
      - id: sjre7fc3
        sq: Mund të{to} më{me} sjellësh një batanije?
        en: Can you bring me a blanket? (informal)
        also:
          - A mund të më sjellësh një batanije?
          - (A) më sjell dot një batanije?
          - (A) më sjell një batanije?
      - id: sxccw1jt
        sq: Zbresim me ashensor?
        en: Shall we go down in the lift?
        also:
          - (A) (të|do të) zbresim (poshtë) me (ashensor|ashensorin)?
          - (A) zbresim (poshtë) me (ashensor|ashensorin)?
  - id: l27l5lxf
    title: A room with a view
    words:
      - { id: wq31kxcj, sq: i ngróhtë, en: warm, pos: adjective, fem: e ngróhtë }
      - { id: wnjsxlip, sq: i ftóhtë, en: cold, pos: adjective, fem: e ftóhtë, pic: ice }
      - { id: wbhigb03, sq: pámje, en: view; appearance, pos: noun, gender: f, def: pámja, pl: pámje, pic: sunrise-over-mountains }
      - { id: wemsls7i, sq: internét, en: internet, pos: noun, gender: m, def: internéti, pic: wireless }
      - { id: wzltys4s, sq: fjalëkalím, en: password, pos: noun, gender: m, def: fjalëkalími, pl: fjalëkalíme, pic: locked-with-key }
      - { id: w246ghcr, sq: i mrekullúeshëm, en: wonderful, pos: adjective, fem: e mrekullúeshme }
      - { id: w9na2owl, sq: s'ka gjë, en: never mind; you're welcome, pos: phrase }
    sentences:
      - id: s3mvaotb
        sq: Nuk kemi ujë të ngrohtë.
        en: We have no hot water.
        also:
          - (Ne) nuk kemi ujë të (ngrohtë|nxehtë).
        gap: të ngrohtë / e ngrohtë / të ftohtë
      - id: svd0cwaa
        sq: Sa pamje e mrekullueshme!
        en: What a wonderful view!
        also:
          - (Çfarë pamjeje|Ç'pamje) e mrekullueshme!
      - id: s2pxj4vn
        sq: A ka internet në dhomë?
        en: Is there internet in the room?
        also:
          - Ka internet në dhomë?
          - Në dhomë (a) ka internet?
          - (A) ka internet dhoma?
      - id: s8rsytgy
        sq: Mund ta shkruani fjalëkalimin?
        en: Can you write down the password? (polite)
        also:
          - (A) mund (ta|të|të ma) shkruani fjalëkalimin?
          - (A) mund (ta|të|të ma) shënoni fjalëkalimin?
        gap: ta / t'i / e
      - id: s9gwkv0b
        sq: Dhoma na duket pak e ftohtë.
        en: The room seems a bit cold to us.
        also:
          - (Neve) dhoma na duket (pak|paksa) e ftohtë.
          - Na duket (pak|paksa) e ftohtë dhoma.
        gap: na / ne / më
      - id: sskh6dry
        sq: S'ka gjë, do ta rregullojmë.
        en: Never mind, we'll fix it.
        also:
          - (S'ka gjë|S'ka problem), (ne) (do ta|e) (rregullojmë|ndreqim).
          - S'prish punë, (ne) (do ta|e) (rregullojmë|ndreqim).
      - id: s4i6qesf
        sq: Na dërgoni fjalëkalimin me mesazh.
        en: Send us the password by message. (polite)
        also:
          - (Na (e) dërgoni|Dërgonani|Na (e) çoni) fjalëkalimin me (një) mesazh.
          - Fjalëkalimin na e dërgoni me mesazh.
          - Na (e) (dërgoni|çoni|nisni) (me mesazh fjalëkalimin|fjalëkalimin me mesazh).
      - id: s74wo0o8
        sq: Kjo dhomë ka pamje, të tjerat jo.
        en: This room has a view, the others don't.
        also:
          - Kjo dhomë (ka|është me) pamje, (të tjerat|kurse të tjerat|ndërsa të tjerat) (jo|nuk kanë).
story:
  title: A room with a view
  scene: Ema and Leo check in at a hotel in Berat, so as not to trouble Grandad Sokol. The teacher plays the receptionist.
  lines:
    - { who: teacher, sq: "Mirëmbrëma! Si mund t'ju ndihmoj?", en: "Good evening! How can I help you?" }
    - { who: ema, sq: "Kemi një rezervim. Dy dhoma me pamje. Ja pasaportat.", en: "We have a booking. Two rooms with a view. Here are the passports." }
    - { who: leo, sq: "Mund të{to} na zgjoni në tetë? Dhe mua më{me} duhen dy jastëkë.", en: "Can you wake us at eight? And I need two pillows." }
    - { who: ema, sq: "Leo, ku është valixhja ime? Nuk po{ing} e{it} shoh.", en: "Leo, where's my suitcase? I can't see it." }
    - { who: leo, sq: "E{it} ke te dera, bashkë me çantat. Prit… as çantat nuk i{them} shoh!", en: "It's by the door, along with the bags. Wait… I can't see the bags either!" }
    - { who: teacher, sq: "Dhe unë nuk po{ing} e{it} gjej rezervimin. Kompjuteri thotë se nuk i{them} doni më{more} dhomat.", en: "And I can't find the booking. The computer says that you don't want the rooms any more." }
    - { who: leo, sq: "Atje! Një burrë me kapelë po{ing} i{them} fut në makinë! Duhet ta ndalojmë!", en: "Over there! A man in a hat is putting them in a car! We have to stop him!" }
    - { who: ema, sq: "Atë kapelë e{it} njoh. Gjysh Sokol?", en: "I know that hat. Grandad Sokol?" }
    - { who: sokol, sq: "Në hotel? Ju vini në Berat dhe flini në hotel? Çfarë do të thonë njerëzit për mua?", en: "A hotel? You come to Berat and sleep in a hotel? What will people say about me?" }
    - { who: ema, sq: "Por këtu kanë ujë të ngrohtë dhe një pamje të mrekullueshme.", en: "But they have hot water here, and a wonderful view." }
    - { who: sokol, sq: "E{it} sheh atë shtëpi të bardhë, atje lart? Është shtëpia ime. Pamja jam unë!", en: "Do you see that white house up there? That's my house. I am the view!" }
    - { who: teacher, sq: "S'ka gjë, shkoni. Kështu na bën çdo javë. Ndonjëherë as nuk i{them} njeh.", en: "Never mind, off you go. He does this to us every week. Sometimes he doesn't even know them." }
glosses:
  - { id: wc7x9wcs, sq: "t'", en: to; you (short for të), pos: particle }
forms:
  punoj: { punón: you work; he/she/it works }
  fle: { fle: you sleep; he/she sleeps }
  pasaportë: { pasapórtën: the passport (object), pasapórtat: the passports }
  valixhe: { valíxhet: the suitcases }
  zgjoj: { zgjóni: you wake; wake! (polite or plural), zgjo: wake! }
  thërras: { thërrísni: you call (polite or plural) }
  dhomë: { dhómën: the room (object), dhómat: the rooms }
  lë: { lë́më: we leave; we let }
  dërgoj: { dërgójmë: we send, dërgóni: you send; send! (polite or plural) }
  sjell: { síllni: you bring; bring! (polite or plural), sjéllësh: (that) you bring }
  batanije: { bataníjet: the blankets }
  ashensor: { ashensórin: the lift (object) }
  fjalëkalim: { fjalëkalímin: the password (object) }
  rregulloj: { rregullójmë: we fix }
  duhet: { dúhen: they are needed }
  rezervim: { rezervímin: the booking (object) }
  ndaloj: { ndalójmë: we stop }
  njeri: { njérëzit: the people }
  tregoj: { tregósh: (that) you show; (that) you tell }
  mbaj: { mbáni: you keep; you hold (polite or plural) }
  ta: { ta: to … him or her }
  them: { thótë: he/she says; it says }
