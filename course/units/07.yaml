id: u98oexne
title: At home
titleSq: Në shtëpi
pic: house
reasons: [ partner, family ]
lessons:
  - id: lzd6m45n
    title: The grand tour
    words:
      - { id: wcn49c2f, sq: shtëpí, en: house; home, pos: noun, gender: f, def: shtëpía, pl: shtëpí, pic: house }
      - { id: wbbdjkwi, sq: dhómë, en: room, pos: noun, gender: f, def: dhóma, pl: dhóma }
      - { id: wcnqh4xp, sq: kuzhínë, en: kitchen, pos: noun, gender: f, def: kuzhína, pl: kuzhína }
      - { id: w4wf6tnm, sq: bánjë, en: bathroom; toilet, pos: noun, gender: f, def: bánja, pl: bánja, pic: bathtub }
      - { id: war5uv8b, sq: ballkón, en: balcony, pos: noun, gender: m, def: ballkóni, pl: ballkóne }
      - { id: w1mxa5gn, sq: kopsht, en: garden, pos: noun, gender: m, def: kópshti, pl: kópshte }
    sentences:
      - id: spv7u9si
        sq: Kjo është shtëpia ime.
        en: This is my house.
        gap: shtëpia / shtëpi / dhoma
      - id: sgdy73fu
        sq: Më fal, ku është banja?
        en: Excuse me, where is the bathroom?
        also:
          - (Më fal|Më falni), ku është (banja|banjoja|tualeti)?
          - (Më fal|Më falni), (banja|tualeti) ku është?
        gap: banja / banjë / kuzhina
      - id: snlhlnf5
        sq: Shtëpia ka tri dhoma dhe një ballkon.
        en: The house has three rooms and a balcony.
        also:
          - Shtëpia ka (tri|tre) dhoma (dhe|e) (një) ballkon.
      - id: sqwy8ht5
        sq: Mami është akoma në kuzhinë.
        en: Mum is still in the kitchen.
        also:
          - Mami (është akoma|është ende|akoma është|ende është) në kuzhinë.
        gap: kuzhinë / kuzhina / kopshti
      - id: sstc7tsl
        sq: Në kopsht ka limonë.
        en: There are lemons in the garden.
        also:
          - Ka limonë në kopsht.
      - id: se3l2xc7
        sq: Dhoma jote është gati.
        en: Your room is ready. (informal)
        also:
          - Është gati dhoma jote.
      - id: scigf53h
        sq: Mama, ku është dhoma ime?
        en: Mum, where is my room?
        also:
          - (Mama|Mami), (ku është dhoma ime|dhoma ime ku është|ku e kam dhomën)?
          - Ku është dhoma ime, (mama|mami)?
          - Nënë, (ku është dhoma ime|dhoma ime ku është)?
      - id: s9u8ld3n
        sq: Hajdeni në kuzhinë, çaji është gati!
        en: Come to the kitchen, the tea is ready! (plural)
        also:
          - (Hajdeni|Ejani) në kuzhinë, (çaji është gati|është gati çaji)!
          - (Hajdeni|Ejani) (në kuzhinë|te kuzhina), (se) çaji është gati!
  - id: lekb5lyn
    title: "Where is the cat?"
    words:
      - { id: w4hympsg, sq: tavolínë, en: table, pos: noun, gender: f, def: tavolína, pl: tavolína }
      - { id: ws9v8jmj, sq: karríge, en: chair, pos: noun, gender: f, def: karrígia, pl: karríge, pic: chair }
      - { id: wceu51gn, sq: krevát, en: bed, pos: noun, gender: m, def: kreváti, pl: kreváte, pic: bed }
      - { id: wwplyq91, sq: diván, en: sofa, pos: noun, gender: m, def: diváni, pl: diváne, pic: couch-and-lamp }
      - { id: wjy4a70u, sq: mbi, en: on; above, pos: preposition }
      - { id: w70bw519, sq: nën, en: under, pos: preposition }
    sentences:
      - id: s7s1tmmp
        sq: Macja është nën tavolinë.
        en: The cat is under the table.
        gap: nën / mbi / pa
        also:
          - Macja është (nën tryezë|poshtë tavolinës|poshtë tryezës).
      - id: sxmrjta0
        sq: Libri yt është mbi krevat.
        en: Your book is on the bed. (informal)
        also:
          - Libri yt është (mbi|në) (krevat|shtrat).
        gap: Libri / Libër / Libra
      - id: sky2nk5o
        sq: A ka një karrige tjetër?
        en: Is there another chair?
        also:
          - (A) ka (një|ndonjë) karrige tjetër?
          - (A) ka edhe një karrige?
          - (A) ka karrige tjetër?
        gap: ka / kam / janë
      - id: smd32fjc
        sq: Divani nuk është për qen!
        en: The sofa is not for dogs!
        also:
          - Divani nuk është për qentë!
      - id: sfl70u77
        sq: Kjo është karrigia ime, Bubi!
        en: This is my chair, Bubi!
        also:
          - Bubi, kjo është karrigia ime!
      - id: s62nmpkv
        sq: Pse ka akullore në divan?
        en: Why is there ice cream on the sofa?
        also:
          - (Pse|Përse) ka akullore (në|mbi) divan?
      - id: sgf3j7of
        sq: Birra jote është mbi tavolinë.
        en: Your beer is on the table. (informal)
        also:
          - Birra jote është (mbi|në) (tavolinë|tryezë).
          - Birrën e ke (mbi|në) (tavolinë|tryezë).
      - id: s5ucrilv
        sq: A lexoni në krevat?
        en: Do you read in bed? (polite)
        also:
          - (A) lexoni (ju) në (krevat|shtrat)?
          - Ju (a) lexoni në (krevat|shtrat)?
  - id: lek2g3vh
    title: The lost key
    words:
      - { id: w27wt8bk, sq: çélës, en: key, pos: noun, gender: m, def: çélësi, pl: çélësa, pic: key }
      - { id: w8tuigwg, sq: dérë, en: door, pos: noun, gender: f, def: déra, pl: dýer, pic: door }
      - { id: w1xn06s7, sq: çántë, en: bag, pos: noun, gender: f, def: çánta, pl: çánta, pic: handbag }
      - { id: wfp0p4ts, sq: atý, en: there (near you), pos: adverb }
      - { id: wfngxuyg, sq: brénda, en: inside, pos: adverb }
      - { id: wlgartnn, sq: jáshtë, en: outside; abroad, pos: adverb }
    sentences:
      - id: s2ivvdya
        sq: Ku është çelësi im?
        en: Where is my key?
        also:
          - Çelësi im ku është?
          - Ku e kam çelësin?
        gap: çelësi / çelës / çelësa
      - id: s4mh864g
        sq: Ndoshta është në çantë.
        en: Maybe it's in the bag.
        also:
          - (Ndoshta|Mbase) (ai|ajo) është në çantë.
          - Mbase është në çantë.
          - (Ndoshta|Mbase) është te çanta.
      - id: sr1p4qyz
        sq: Çanta jote është aty, mbi karrige.
        en: Your bag is there, on the chair. (informal)
        also:
          - Çanta jote është (aty|atje), (mbi|në) karrige.
        gap: Çanta / Çantë / Dera
      - id: s9eoc9f4
        sq: Kush është në derë?
        en: Who is at the door?
        also:
          - Kush është te dera?
      - id: sgngcvud
        sq: Hajde brenda, byreku është gati!
        en: Come inside, the byrek is ready!
        also:
          - (Hajde|Eja|Hajdeni|Ejani) brenda, byreku është gati!
          - (Hyr|Hyni|Futu|Futuni) brenda, byreku është gati!
      - id: sa23u8xt
        sq: Çelësi është brenda, ne jemi jashtë.
        en: The key is inside, we are outside.
        also:
          - Çelësi është brenda, jemi jashtë.
      - id: s1jkow2d
        sq: Kërko përsëri në çantë.
        en: Look in the bag again. (informal)
        also:
          - (Kërko|Shiko|Shih) (përsëri|prapë|sërish|edhe një herë) në çantë.
          - (Kërko|Shiko|Shih) në çantë (përsëri|prapë|sërish|edhe një herë).
          - (Kërko|Shiko|Shih) (përsëri|prapë|sërish|edhe një herë) te çanta.
      - id: sy8drnj2
        sq: Kam dy vëllezër që jetojnë jashtë.
        en: I have two brothers who live abroad.
        also:
          - (Unë) kam dy vëllezër (që|të cilët) (jetojnë|banojnë) (jashtë|jashtë shtetit|jashtë vendit).
  - id: l7j0lh9b
    title: "Upstairs, downstairs"
    words:
      - { id: wqyx7kmt, sq: dritáre, en: window, pos: noun, gender: f, def: dritárja, pl: dritáre, pic: window }
      - { id: wrdj9rug, sq: drítë, en: light, pos: noun, gender: f, def: dríta, pl: dríta, pic: light-bulb, note: '"S''ka drita" means that the power is off.' }
      - { id: wctlv0dq, sq: televizór, en: television, pos: noun, gender: m, def: televizóri, pl: televizórë, pic: television }
      - { id: w7nzzvtl, sq: shikój, en: I look; I watch, pos: verb, past: shikóva, part: shikúar, pic: eyes }
      - { id: w7i1s3xm, sq: lart, en: up; upstairs, pos: adverb, pic: up-arrow }
      - { id: wnzzx2qw, sq: póshtë, en: down; downstairs, pos: adverb, pic: down-arrow }
    sentences:
      - id: sa0yy5uk
        sq: Kuzhina është poshtë, dhoma është lart.
        en: The kitchen is downstairs, the room is upstairs.
        also:
          - Kuzhina është poshtë, dhoma (është) (lart|sipër).
      - id: svkf5xql
        sq: Macja shikon nga dritarja.
        en: The cat is looking out of the window.
        also:
          - Macja (po) (shikon|sheh) (jashtë) nga dritarja.
        gap: dritarja / dritare / dera
      - id: shpx1xck
        sq: Këtu ka shumë dritë.
        en: There is a lot of light here.
        also:
          - Ka shumë dritë këtu.
      - id: siaca89o
        sq: Televizori nuk punon.
        en: The television doesn't work.
        also:
          - Nuk (punon|funksionon) televizori.
          - Televizori nuk funksionon.
        gap: Televizori / Televizor / Telefoni
      - id: s765gbvv
        sq: Sot s'ka ujë dhe s'ka drita{dritë}.
        en: Today there's no water and there's no power.
        also:
          - Sot s'ka ujë e s'ka drita.
          - S'ka ujë dhe s'ka drita sot.
          - Sot s'ka (as) ujë (dhe) as drita.
          - Sot s'ka ujë (dhe|e) s'ka (korrent|rrymë|energji).
      - id: sikjzyvz
        sq: Ne nuk shikojmë shumë televizor.
        en: We don't watch much television.
        also:
          - (Ne) nuk (shikojmë|shohim) shumë (televizor|televizion).
      - id: s8vchxfq
        sq: Ata shikojnë televizor në kuzhinë.
        en: They watch television in the kitchen.
        also:
          - (Ata) (shikojnë|shohin) (televizor|televizion) në kuzhinë.
          - Ato (shikojnë|shohin) (televizor|televizion) në kuzhinë.
      - id: spattpa4
        sq: Lart jetojnë dy gra nga Kosova.
        en: Two women from Kosovo live upstairs.
        also:
          - (Lart|Sipër) (jetojnë|banojnë) dy gra nga Kosova.
          - Dy gra nga Kosova (jetojnë|banojnë) (lart|sipër).
          - (Dy gra nga Kosova (jetojnë|banojnë) në katin e sipërm|Në katin e sipërm (jetojnë|banojnë) dy gra nga Kosova).
  - id: lo3tmh2c
    title: "Is anyone home?"
    words:
      - { id: w6nivwg8, sq: dikúsh, en: someone, pos: pronoun }
      - { id: w86543ly, sq: askúsh, en: nobody, pos: pronoun, note: 'With a verb, keep the "nuk".' }
      - { id: wqamzscu, sq: njerí, en: person; anyone, pos: noun, gender: m, def: njeríu, pl: njérëz, pic: person-standing }
      - { id: wz4im639, sq: fqinj, en: neighbour, pos: noun, gender: m, def: fqínji, pl: fqínjë }
      - { id: wb5q9j6k, sq: zhúrmë, en: noise, pos: noun, gender: f, def: zhúrma, pl: zhúrma, pic: speaker-high-volume }
      - { id: w41bogeu, sq: gjë, en: thing; anything, pos: noun, gender: f, def: gjë́ja, pl: gjë́ra }
      - { id: wcaoqkpa, sq: gjithçká, en: everything, pos: pronoun }
    sentences:
      - id: sekkw2ct
        sq: A ka njeri në shtëpi?
        en: Is anyone at home?
        also:
          - (A) (ka|është) (njeri|ndonjëri) në shtëpi?
          - (A) është dikush në shtëpi?
          - (A) është ndokush në shtëpi?
      - id: sgg030ji
        sq: Dikush është në banjë.
        en: Someone is in the bathroom.
        also:
          - Është dikush në (banjë|tualet).
          - Ka njeri në banjë.
          - Në banjë është dikush.
        gap: Dikush / Askush / Diçka
      - id: s9pwmnsz
        sq: Çfarë është kjo zhurmë?
        en: What is this noise?
        also:
          - Ç'është kjo zhurmë?
          - Kjo zhurmë çfarë është?
      - id: s48sryt8
        sq: Fqinji im di gjithçka.
        en: My neighbour knows everything.
        also:
          - (Fqinji im|Fqinja ime|Komshiu im) di (gjithçka|çdo gjë).
          - (Fqinji im|Fqinja ime|Komshiu im) i di të gjitha.
        gap: Fqinji / Fqinj / Njeriu
      - id: svnxtu44
        sq: Askush nuk jeton lart.
        en: Nobody lives upstairs.
        also:
          - Askush nuk (jeton|banon) (lart|sipër).
          - (Lart|Sipër) nuk (jeton|banon) (askush|njeri).
          - Nuk (jeton|banon) (askush|njeri) (lart|sipër).
      - id: s26purau
        sq: "Dua vetëm një gjë: një krevat."
        en: "I want only one thing: a bed."
        also:
          - "(Unë) dua vetëm një gjë: një (krevat|shtrat)."
          - "Vetëm një gjë dua: një krevat."
      - id: smky1lt9
        sq: Ju kuptoni gjithçka!
        en: You understand everything! (polite)
        also:
          - (Ju) kuptoni (gjithçka|çdo gjë)!
          - (Ju) i kuptoni të gjitha!
      - id: st1nd3h2
        sq: Fqinji im është polic.
        en: My neighbour is a policeman.
        also:
          - Komshiu im është polic.
          - (Fqinjin|Komshiun) e kam polic.
story:
  title: Someone in the kitchen
  scene: Ema is alone in the flat when she hears something. She phones Arben from the bedroom.
  lines:
    - who: ema
      sq: Arben, dëgjoj një zhurmë. Dikush është në kuzhinë!
      en: Arben, I can hear a noise. Someone is in the kitchen!
    - who: arben
      sq: Ndoshta është macja.
      en: Maybe it's the cat.
    - who: ema
      sq: Ne nuk kemi mace! Kush tjetër ka çelës?
      en: We don't have a cat! Who else has a key?
    - who: arben
      sq: Askush. Vetëm motra ime. Dhe fqinji. Dhe Goni.
      en: Nobody. Only my sister. And the neighbour. And Goni.
    - who: ema
      sq: Askush do të thotë tre njerëz?
      en: Nobody means three people?
    - who: arben
      sq: Ndoshta katër. Ku je tani?
      en: Maybe four. Where are you now?
    - who: ema
      sq: Nën krevat.
      en: Under the bed.
    - who: drita
      sq: Ema, zemër, pse je aty poshtë? Ka byrek mbi tavolinë.
      en: Ema, darling, why are you down there? There's byrek on the table.
    - who: ema
      sq: Gjithçka në rregull, Arben. Është nëna jote. Edhe ajo ka çelës.
      en: Everything's all right, Arben. It's your mother. She has a key too.
    - who: arben
      sq: Sa mirë! Unë jam këtu, jashtë.
      en: Oh good! I'm here, outside.
    - who: ema
      sq: Hajde brenda, pra!
      en: Well, come in!
    - who: arben
      sq: Si? Unë nuk kam çelës.
      en: How? I don't have a key.
forms:
  punoj: { punón: you work; he/she/it works }
  dhomë: { dhóma: the room; rooms }
  dritë: { dríta: the light; lights; electricity }
  njeri: { njérëz: people }
  shikoj: { shikón: you look; he/she looks (also watches), shikójmë: we look; we watch, shikójnë: they look; they watch }
  hajde: { hájdeni: come; come on (polite or plural) }
  birrë: { bírra: the beer; beers }
  lexoj: { lexóni: you read; read! (polite or plural) }
  kërkoj: { kërkó: look!; search!; ask for! }
  kuptoj: { kuptóni: you understand (polite or plural) }
  qen: { qen: dogs }
  nga: { nga: where from; through }
