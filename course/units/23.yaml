id: ug01h3il
title: A guest in the house
titleSq: "Mirë se vini!"
pic: house-with-garden
reasons: [ partner, family, roots ]
lessons:
  - id: ld9sx587
    title: At the door
    words:
      - { id: wuqnxkhj, sq: mírë se víni, en: welcome, pos: phrase, pic: hugging-face, also: [ mirë se erdhët, mirë se erdhe, mirë se vjen ] }
      - { id: wcogpm81, sq: mírë se ju gjéta, en: glad to be here (reply to a welcome), pos: phrase, note: 'Literally "well that I found you".' }
      - { id: w5awq43z, sq: mysafír, en: guest, pos: noun, gender: m, def: mysafíri, pl: mysafírë }
      - { id: w5oynazj, sq: ftoj, en: I invite, pos: verb, past: ftóva, part: ftúar }
      - { id: wp8dsrpz, sq: heq, en: I take off; I remove, pos: verb, past: hóqa, part: héqur }
      - { id: wmrdwy7g, sq: shápka, en: slippers, pos: noun, gender: f, def: shápkat, pic: thong-sandal }
    sentences:
      - id: s7subz4z
        sq: Mirë se vini në shtëpinë time!
        en: Welcome to my home! (polite)
        also:
          - Mirë se (vini|erdhët|keni ardhur) në shtëpinë time!
        gap: time / ime / tim
      - id: sujmca9q
        sq: Faleminderit, mirë se ju gjeta!
        en: Thank you, I'm glad to be here! (answering a welcome)
        also:
          - Faleminderit, mirë se të gjeta!
          - Mirë se (ju|të) gjeta, faleminderit!
      - id: slwrfucz
        sq: Sonte kemi mysafirë.
        en: We have guests tonight.
        also:
          - (Ne) (kemi (mysafirë|miq|të ftuar) sonte|sonte kemi (mysafirë|miq|të ftuar)).
      - id: s6gghjmv
        sq: T'i heq këpucët?
        en: Shall I take off my shoes?
        also:
          - (A) (duhet) (t'i|të) heq këpucët?
      - id: sq211t27
        sq: Ja, këto shapka janë për ty.
        en: Here, these slippers are for you. (informal)
        also:
          - (Ja|Urdhëro), këto (shapka|shapkat|pantofla) janë për ty.
      - id: supul684
        sq: Dua ta ftoj edhe vëllanë tënd.
        en: I want to invite your brother too. (informal)
        also:
          - (Unë) dua (ta|të) ftoj (edhe|dhe) (vëllanë tënd|vëllain tënd|tët vëlla).
        gap: tënd / yt / tënde
      - id: shrtlntm
        sq: Mysafirët arrijnë në orën tetë.
        en: The guests arrive at eight o'clock.
        also:
          - (Mysafirët|Miqtë|Të ftuarit) (do të) (arrijnë|mbërrijnë|vijnë) në (orën) tetë.
      - id: suf2pp7u
        sq: Leo harron t'i heqë këpucët.
        en: Leo forgets to take off his shoes.
        also:
          - Leo harron (t'i|të) heqë (këpucët|këpucët e tij|këpucët e veta).
  - id: l2tod4v4
    title: Our house is your house
    words:
      - { id: wdc8bqm5, sq: ýnë, en: our, pos: pronoun, note: 'With a feminine noun it is "jonë".', also: [ jonë ] }
      - { id: wrmim1r3, sq: júaj, en: your (polite or plural), pos: pronoun }
      - { id: wourrkak, sq: i tij, en: his, pos: pronoun }
      - { id: wsx5lqrk, sq: i saj, en: her (belonging to her), pos: pronoun }
      - { id: wz1u2h3c, sq: i týre, en: their, pos: pronoun }
      - { id: wokd8nq3, sq: prind, en: parent, pos: noun, gender: m, def: príndi, pl: príndër, pic: person-feeding-baby }
    sentences:
      - id: sw5dp2me
        sq: Shtëpia jonë është shtëpia juaj.
        en: Our home is your home. (polite)
        also:
          - Shtëpia jonë është (edhe) (shtëpia juaj|juaja).
        gap: jonë / ynë / tonë
      - id: s6kwswmo
        sq: Si janë prindërit?
        en: How are your parents?
        also:
          - Si i (ke|keni) prindërit?
          - Si janë prindërit (e tu|tuaj)?
          - Prindërit (e tu|tuaj) si janë?
          - Prindërit si (janë|i ke|i keni)?
      - id: s4bpjgve
        sq: Nëna e tij gatuan shumë mirë.
        en: His mother cooks very well.
        also:
          - (Mamaja e tij|Mami i tij|E ëma) gatuan shumë mirë.
        gap: e tij / i tij / e saj
      - id: sjshml0b
        sq: Ema vjen me babanë e saj.
        en: Ema is coming with her father.
        also:
          - Ema (vjen|po vjen|do të vijë) me (babanë|babain|babin) e (saj|vet).
          - Ema (po) vjen me (të atin|babanë).
        gap: e saj / i saj / e tyre
      - id: s8tw279v
        sq: Djali i tyre jeton në Angli.
        en: Their son lives in England.
        also:
          - (Djali|Biri) i tyre (jeton|banon) në Angli.
      - id: sdqaq85u
        sq: Sot ti je mysafiri ynë.
        en: Today you are our guest. (informal)
        also:
          - Sot (ti) je (mysafiri ynë|miku ynë|mysafirja jonë).
          - (Ti) je (mysafiri ynë|miku ynë|mysafirja jonë) sot.
      - id: sw28xkke
        sq: Dua ta njoh familjen tuaj.
        en: I want to get to know your family. (polite)
        also:
          - (Unë) dua (ta njoh|të njoh|të njihem me) familjen tuaj.
      - id: sq7yakaa
        sq: Prindërit e saj janë amerikanë.
        en: Her parents are American.
        also:
          - (Ajo) i ka prindërit amerikanë.
  - id: ll37o84n
    title: Never empty-handed
    words:
      - { id: wbut5rhd, sq: dhurátë, en: present; gift, pos: noun, gender: f, def: dhuráta, pl: dhuráta, pic: wrapped-gift }
      - { id: wqpp1f3n, sq: lúle, en: flower, pos: noun, gender: f, def: lúlja, pl: lúle, pic: tulip }
      - { id: w9gn1yig, sq: ëmbëlsírë, en: dessert; sweet, pos: noun, gender: f, def: ëmbëlsíra, pl: ëmbëlsíra, pic: shortcake }
      - { id: wn80iysk, sq: rakí, en: raki (fruit brandy), pos: noun, gender: f, def: rakía, pic: tumbler-glass }
      - { id: wri97k2u, sq: i shíjshëm, en: tasty; delicious, pos: adjective, fem: e shíjshme, pic: face-savoring-food }
      - { id: wajic6kv, sq: i ë́mbël, en: sweet, pos: adjective, fem: e ë́mbël, pic: honey-pot }
    sentences:
      - id: sxvdikrd
        sq: Këto lule janë për nënën tënde.
        en: These flowers are for your mother. (informal)
        also:
          - Këto (lule|lulet) janë për (nënën tënde|mamanë tënde|mamin tënd).
        gap: tënde / jote / tënd
      - id: s8tbttrv
        sq: Kemi një dhuratë të vogël për ju.
        en: We have a little present for you. (polite)
        also:
          - Ne kemi një dhuratë të vogël për ju.
          - Për ju kemi një dhuratë të vogël.
      - id: si793oci
        sq: Byreku juaj është shumë i shijshëm.
        en: Your byrek is very tasty. (polite)
        also:
          - Byreku juaj është shumë i mirë.
          - Është shumë i shijshëm byreku juaj.
        gap: juaj / tuaj / ynë
      - id: seyj70zr
        sq: Duhet ta provosh rakinë tonë!
        en: You must try our raki! (informal)
        also:
          - (Ti) duhet (ta|të) provosh rakinë tonë!
        gap: tonë / jonë / ynë
      - id: szk7f5op
        sq: Ka gjithmonë vend për ëmbëlsirë.
        en: There's always room for dessert.
        also:
          - (Gjithmonë ka|Ka gjithmonë|Gjithnjë ka) vend për (ëmbëlsirë|ëmbëlsirën).
          - Për ëmbëlsirë ka gjithmonë vend.
      - id: sx9fl25t
        sq: E{it} doni kafen të ëmbël?
        en: Would you like your coffee sweet? (polite)
        also:
          - (A) e (doni|dëshironi) (kafen|kafenë) (të ëmbël|me sheqer)?
          - (Kafen|Kafenë) e doni të ëmbël?
      - id: sxv4rkw1
        sq: Mysafirët dëshirojnë raki apo verë{wine}?
        en: Would the guests like raki or wine?
        also:
          - (Mysafirët|Miqtë|Të ftuarit) (dëshirojnë|duan) raki apo verë?
          - (A) (dëshirojnë|duan) ((mysafirët|miqtë|të ftuarit) raki apo verë|raki apo verë (mysafirët|miqtë|të ftuarit))?
      - id: sxrf0w66
        sq: Kjo ëmbëlsirë është me çokollatë.
        en: This dessert has chocolate in it.
        also:
          - Kjo ëmbëlsirë ka çokollatë (brenda).
          - Në këtë ëmbëlsirë ka çokollatë.
          - Kjo ëmbëlsirë përmban çokollatë.
  - id: l2vj635c
    title: Raise your glass
    words:
      - { id: wnl78b91, sq: gëzúar, en: cheers; happy (in wishes), pos: interjection, pic: clinking-glasses }
      - { id: w87m5rds, sq: féstë, en: party; holiday, pos: noun, gender: f, def: fésta, pl: fésta, pic: party-popper }
      - { id: wzo1dsrf, sq: urój, en: I wish; I congratulate, pos: verb, past: uróva, part: urúar }
      - { id: w7845xka, sq: fat, en: luck; fate, pos: noun, gender: m, def: fáti, pl: fáte, pic: four-leaf-clover }
      - { id: wlxe7rw8, sq: kënaqësí, en: pleasure, pos: noun, gender: f, def: kënaqësía, pl: kënaqësí }
      - { id: wj22l8d0, sq: nder, en: honour; favour, pos: noun, gender: m, def: ndéri, pl: ndére }
    sentences:
      - id: su01gvj4
        sq: Gëzuar festën!
        en: Happy holiday!
        also:
          - (Gëzuar festat|Urime festën|Urime për festën)!
      - id: s65gaz4p
        sq: Gëzuar, për familjen tonë!
        en: Cheers, to our family!
        gap: tonë / jonë / tuaj
      - id: ssv392c7
        sq: Ju uroj shëndet dhe fat!
        en: I wish you health and luck! (polite)
        also:
          - (Unë) ju (uroj|dëshiroj) shëndet (dhe|e) fat!
        gap: Ju / Të / Na
      - id: swz8fjms
        sq: Vij me kënaqësi në festën tënde.
        en: I'll gladly come to your party. (informal)
        also:
          - (Unë) (do të) vij (me kënaqësi|me qejf|me gjithë qejf) në festën tënde.
          - (Do të) vij në festën tënde me kënaqësi.
          - Me kënaqësi (do të) vij në festën tënde.
          - (Me qejf|Me gjithë qejf) (do të) vij në festën tënde.
          - (Unë) (do të) vij në festën tënde (me kënaqësi|me qejf|me gjithë qejf).
        gap: tënde / jote / tënd
      - id: sudg349e
        sq: Është nder për mua.
        en: It's an honour for me.
        also:
          - Është një nder për mua.
          - Për mua është (një) nder.
      - id: sl9syjo7
        sq: Kam fat që të{you} kam.
        en: I'm lucky to have you. (informal)
        also:
          - (Unë) (kam fat|jam me fat) që të kam (ty).
      - id: s8k0fsnm
        sq: Kënaqësia është imja!
        en: The pleasure is mine!
        also:
          - Është kënaqësia ime!
          - Kënaqësia është e imja!
      - id: sqk67xel
        sq: Kam nderin t'ju ftoj në festë.
        en: I have the honour of inviting you to the party. (polite)
        also:
          - (Unë) kam nderin (që) t'ju ftoj në festë.
  - id: lrd51cfc
    title: Round the table
    words:
      - { id: wnndvsjo, sq: xhaxhá, en: uncle (father's brother), pos: noun, gender: m, def: xhaxhái, pl: xhaxhallárë }
      - { id: wdtyi3u7, sq: dájë, en: uncle (mother's brother), pos: noun, gender: m, def: dája, pl: dajallárë }
      - { id: ww9gr1rw, sq: téze, en: aunt (mother's sister), pos: noun, gender: f, def: tézja, pl: téze }
      - { id: wkucwaaa, sq: hállë, en: aunt (father's sister), pos: noun, gender: f, def: hálla, pl: hálla }
      - { id: wjat1knr, sq: bir, en: son (affectionate), pos: noun, gender: m, def: bíri, pl: bij, pic: boy }
      - { id: wvry4o4s, sq: shpirt, en: soul; darling, pos: noun, gender: m, def: shpírti, pl: shpírtra, pic: sparkling-heart }
      - { id: wzjzfq9v, sq: zot, en: God; Mr; master, pos: noun, gender: m, def: zóti, note: '"Zoti" before a surname is "Mr".' }
    sentences:
      - id: sb73rz6d
        sq: Xhaxhai im bën raki vetë.
        en: My uncle makes raki himself. (father's brother)
        also:
          - Xhaxhai (im) (bën vetë raki|e bën vetë rakinë|e bën rakinë vetë|bën raki vetë).
      - id: suvc4wzq
        sq: E{it} njeh dajën tim?
        en: Do you know my uncle? (mother's brother, informal)
        also:
          - (A|Ti) e njeh dajën tim?
          - Dajën tim (a) e njeh?
        gap: tim / im / ime
      - id: s5i5hfze
        sq: Tezja dhe halla po{ing} flasin për ty.
        en: Mum's sister and Dad's sister are talking about you. (informal)
        also:
          - Tezja (dhe|e) halla (po) (flasin|bisedojnë) për ty.
          - Motra e (mamit|mamasë|nënës) dhe motra e (babit|babait) (po) (flasin|bisedojnë) për ty.
      - id: swkmvbe4
        sq: Ha edhe pak, bir!
        en: Eat a little more, son!
        also:
          - Ha (edhe pak|dhe pak|pak më shumë|edhe ca), (bir|biri im|o bir|djalë)!
          - Bir, ha (edhe pak|pak më shumë)!
      - id: sn2lay2e
        sq: Shpirt, ku e{it} ke gotën tënde?
        en: Darling, where's your glass? (informal)
        also:
          - (Shpirt|Zemër), (ku e ke gotën (tënde)|ku është gota jote)?
          - (E dashur|I dashur), (ku e ke gotën (tënde)|ku është gota jote)?
        gap: tënde / tënd / jote
      - id: sksnfd9r
        sq: O Zot, sa shumë ushqim!
        en: Oh God, what a lot of food!
        also:
          - (O Zot|O Zoti im|Zoti im|O Perëndi), (sa|kaq) shumë ushqim!
          - (O Zot|O Zoti im|Zoti im|O Perëndi), sa ushqim!
      - id: sj47hsqv
        sq: Sot shkojmë te halla e tij.
        en: Today we're going to his aunt's. (father's sister)
        also:
          - Sot (ne) (shkojmë|po shkojmë|do të shkojmë) (te|tek) halla e tij.
          - (Ne) (shkojmë|po shkojmë|do të shkojmë) te halla e tij sot.
        gap: e tij / i tij / e saj
      - id: s9kaj31d
        sq: Babi dhe xhaxhai nuk duken si vëllezër.
        en: Dad and my uncle don't look like brothers.
        also:
          - (Babi|Babai) (dhe|e) (xhaxhai|daja) (im) nuk (duken (si)|ngjajnë si) vëllezër.
story:
  title: No means more
  scene: The whole family has gathered at Sokol's table in Berat. Era has appointed herself Ema's teacher of manners.
  lines:
    - { who: era, sq: "Dëgjo, Ema. Një mysafir i mirë thotë tri herë jo. Pastaj thotë po{yes}.", en: "Listen, Ema. A good guest says no three times, and then says yes." }
    - { who: ema, sq: "Për çdo pyetje? Në rregull.", en: "To every question? All right." }
    - { who: drita, sq: "Ema, shpirt, do{dua} pak ëmbëlsirë?", en: "Ema, darling, would you like a little dessert?" }
    - { who: ema, sq: "Jo, faleminderit. Jo, vërtet. Jo, jo. Po{yes}, me kënaqësi!", en: "No, thank you. No, really. No, no. Yes, with pleasure!" }
    - { who: sokol, sq: "Tamam shqiptare! Merrni gotat. Ema, është nder të{to} të{you} kemi në shtëpinë tonë.", en: "A true Albanian! Take your glasses. Ema, it's an honour to have you in our home." }
    - { who: sokol, sq: "Nuk je më{more} mysafire, je vajza jonë. Kam vetëm një pyetje: a e{it} do{dua} nipin tim?", en: "You're no longer a guest, you're our girl. I have just one question: do you love my grandson?" }
    - { who: ema, sq: "Jo, faleminderit.", en: "No, thank you." }
    - { who: drita, sq: "O Zot! Nuk e{it} do{dua} djalin tim?", en: "Oh God! You don't love my son?" }
    - { who: ema, sq: "Jo, vërtet.", en: "No, really." }
    - { who: sokol, sq: "Arbenin tonë? As pak? Sillni ujë për hallën!", en: "Our Arben? Not even a little? Bring some water for his aunt!" }
    - { who: ema, sq: "Jo, jo. Era{name}, tri janë? Atëherë po{yes}! E{it} dua me shpirt!", en: "No, no. Era, is that three? Then yes! I love him with all my soul!" }
    - { who: era, sq: "Ema, kjo është vetëm për ushqimin!", en: "Ema, that's only for food!" }
    - { who: sokol, sq: "Gëzuar! Tani më{me} jepni një raki. Dhe mos më{me} pyesni tri herë.", en: "Cheers! Now give me a raki. And don't ask me three times." }
glosses:
  - { id: wovkwn53, sq: áxhë, en: "uncle, father's brother (Kosovo)", pos: noun, gender: m, def: áxha }
  - { id: w6dzdmdq, sq: míxhë, en: "uncle, father's brother (Kosovo)", pos: noun, gender: m, def: míxha }
forms:
  vetë: { vétë: himself; herself; themselves }
  ha: { ha: you eat; he/she eats; eat! }
  im: { tim: my (masculine object), tíme: my (feminine object) }
  yt: { tënd: your (masculine object), të́nde: your (feminine object) }
  ynë: { jónë: our (feminine), tónë: our (object) }
  juaj: { túaj: "your (polite or plural, object)" }
  shtëpi: { shtëpínë: the house (object) }
  vëlla: { vëllánë: the brother (object) }
  baba: { babánë: the father (object) }
  prind: { príndërit: the parents }
  familje: { famíljen: the family (object) }
  nënë: { në́nën: the mother (object) }
  motër: { mótrën: the sister (object) }
  provoj: { provósh: you try (after të) }
  raki: { rakínë: the raki (object) }
  festë: { féstën: the party; the holiday (object) }
  dajë: { dájën: the uncle (object) }
  gotë: { gótën: the glass (object) }
  dëgjoj: { dëgjó: listen! }
  mysafir: { mysafíre: guest (a woman) }
  nip: { nípin: the grandson; the nephew (object) }
  djalë: { djálin: the boy; the son (object) }
  hallë: { hállën: the aunt (object) }
  jap: { jépni: you give; give! (polite or plural) }
  pyes: { pýesni: you ask; ask! (polite or plural) }
  arrij: { arríjnë: they arrive }
  heq: { héqë: (that) he/she takes off }
  amerikan: { amerikánë: American (masculine plural) }
  dëshiroj: { dëshirójnë: they would like }
  nder: { ndérin: the honour (object) }
  njoh: { njoh: I get to know }
