id: u6ub2rh9
title: "What are you doing?"
titleSq: "Çfarë po bën?"
pic: telephone-receiver
reasons: [ partner ]
lessons:
  - id: lpkwxncd
    title: Right now
    words:
      - { id: wy0cwcc3, sq: po, sense: ing, en: "(in progress: is …-ing, was …-ing)", pos: particle, note: 'It stands before the verb: "po ha" is "I am eating".' }
      - { id: w573la8v, sq: dal, en: I go out; I come out, pos: verb, past: dóla, part: dálë }
      - { id: w5sw8ddv, sq: shoh, en: I see, pos: verb, past: páshë, part: párë, pic: eyes }
      - { id: wqwcrhg1, sq: pres, en: I wait; I cut, pos: verb, past: príta, part: prítur, pic: hourglass-not-done }
      - { id: wni0myk8, sq: rri, en: I stay; I sit, pos: verb, past: ndénja, part: ndénjur }
      - { id: w120o5w9, sq: ç', en: what (short form), pos: pronoun }
    sentences:
      - id: sxv1elq8
        sq: Ç'po{ing} bën?
        en: What are you doing? (informal)
        also:
          - (Ti) (çfarë po|ç'po|çfarë) bën?
          - (Çfarë po|Ç'po) bën ti?
          - Ç'bën?
      - id: sqtyfivl
        sq: Po{ing} dal nga shtëpia.
        en: I'm leaving the house.
        also:
          - (Unë) po (dal|iki) nga shtëpia.
          - (Unë) jam duke dalë nga shtëpia.
        gap: dal / del / dalim
      - id: ssezn109
        sq: Po{ing} pres një shoqe.
        en: I'm waiting for a friend.
        also:
          - (Unë) (po) pres një (shoqe|shok|mik|mike).
          - (Unë) jam duke pritur një (shoqe|shok|mik|mike).
        gap: pres / pret / presin
      - id: svlv8afp
        sq: Po{ing} shohim një film.
        en: We're watching a film.
        also:
          - (Ne) po (shohim|shikojmë) (një) film.
          - (Ne) jemi duke (parë|shikuar) një film.
        gap: shohim / shohin / shihni
      - id: sidd9bqt
        sq: Del sonte apo rri në shtëpi?
        en: Are you going out tonight or staying at home? (informal)
        also:
          - (Ti|A) del sonte apo rri në shtëpi?
          - (Ti) do (të) dalësh sonte apo do (të) rrish në shtëpi?
          - Sonte del apo rri në shtëpi?
          - Po del sonte apo po rri në shtëpi?
      - id: sfqy4exk
        sq: Prit pak, nuk po{ing} shoh asgjë!
        en: Wait a bit, I can't see anything! (informal)
        also:
          - Prit pak, (unë) nuk (po) (shoh|shikoj) (dot) (asgjë|gjë)!
      - id: s119kw2j
        sq: Shih kush po{ing} vjen!
        en: Look who's coming! (informal)
        also:
          - (Shih|Shiko) (se) kush (po) vjen!
      - id: ss9p9iiv
        sq: Po{ing} pres babin te shkolla.
        en: I'm waiting for Dad at the school.
        also:
          - (Unë) po (e) pres (babin|babanë|babain) (te shkolla|tek shkolla|në shkollë).
          - (Unë) jam duke pritur babin (te shkolla|në shkollë).
  - id: lbrb94d5
    title: On my way
    words:
      - { id: wk57nlih, sq: aló, en: hello (on the phone), pos: interjection, pic: telephone-receiver }
      - { id: whyows4c, sq: momént, en: moment, pos: noun, gender: m, def: moménti, pl: moménte }
      - { id: wppcfmws, sq: nxitój, en: I hurry, pos: verb, past: nxitóva, part: nxitúar }
      - { id: wa4tj45o, sq: lëvíz, en: I move, pos: verb, past: lëvíza, part: lëvízur }
      - { id: whjgbfss, sq: endé, en: still; yet, pos: adverb }
      - { id: wwao3pkf, sq: prápë, en: again (informal); still, pos: adverb, pic: repeat-button, also: [ përsëri ] }
    sentences:
      - id: sx74xd9c
        sq: Alo, kush po{ing} flet?
        en: Hello, who's speaking?
        also:
          - Alo, (kush flet|me kë flas|me kë po flas|kush është)?
      - id: sihbbj7b
        sq: Prisni një moment, ju lutem.
        en: Wait a moment, please. (polite)
        also:
          - (Prisni|Pritni) (një moment|një çast|pak), ju lutem.
          - Ju lutem, prisni (një moment|një çast|pak).
        gap: Prisni / Prit / Presim
      - id: sobaecqi
        sq: Nxito, filmi po{ing} fillon!
        en: Hurry, the film is starting! (informal)
        also:
          - (Nxito|Shpejt|Shpejto), (filmi po fillon|po fillon filmi)!
        gap: po / mos / nuk
      - id: s21o5s4i
        sq: Makinat nuk po{ing} lëvizin fare.
        en: The cars aren't moving at all.
        also:
          - Makinat nuk (po) lëvizin (fare|aspak|hiç).
          - Nuk po lëvizin fare makinat.
        gap: lëvizin / lëvizim / lëviz
      - id: sm2vnds4
        sq: Ema ende po{ing} pret te sheshi.
        en: Ema is still waiting at the square.
        also:
          - Ema ((ende|akoma) po pret|po pret (ende|akoma)) (te sheshi|tek sheshi|në shesh).
          - Ema është (ende|akoma) duke pritur (te sheshi|në shesh).
      - id: szv0hug7
        sq: Prapë po{ing} ha?
        en: Are you eating again? (informal)
        also:
          - (Ti) ((prapë|përsëri) po ha|po ha (prapë|përsëri))?
          - A po ha (prapë|përsëri)?
          - Prapë po ha ti?
      - id: shh58n7p
        sq: Nxitoni, ne po{ing} ikim!
        en: Hurry, we're leaving! (plural)
        also:
          - (Nxitoni|Shpejtoni|Shpejt), (ne) po (ikim|nisemi)!
          - (Nxitoni|Nxitohuni|Shpejtoni|Shpejt), (se) (ne) po (ikim|nisemi)!
      - id: se38pqim
        sq: Për momentin nuk po{ing} lëvizim.
        en: We aren't moving at the moment.
        also:
          - (Për momentin|Tani|Në këtë moment) (ne) nuk po lëvizim.
          - (Ne) nuk po lëvizim (për momentin|tani|në këtë moment).
          - Tani për tani (ne) nuk po lëvizim.
  - id: ls28bdzh
    title: "Come in, sit down"
    words:
      - { id: w645c7rb, sq: hyj, en: I go in; I enter, pos: verb, past: hýra, part: hýrë }
      - { id: woteczhq, sq: zbres, en: I go down; I get off, pos: verb, past: zbríta, part: zbrítur, pic: down-arrow }
      - { id: wk043zcc, sq: úlem, en: I sit down, pos: verb, past: u úla, part: úlur }
      - { id: w16ktnj4, sq: lë, en: I leave (something); I let, pos: verb, past: láshë, part: lë́në }
      - { id: w80xl94y, sq: vë, en: I put, pos: verb, past: vúra, part: vë́në }
      - { id: w6w12f9q, sq: fut, en: I put in, pos: verb, past: fúta, part: fútur, pic: inbox-tray, also: [ fus ] }
    sentences:
      - id: s75i9nt1
        sq: Hyni, dera është e hapur!
        en: Come in, the door is open! (polite)
        also:
          - (Hyni|Futuni|Ejani) (brenda), dera është (e) hapur!
          - Urdhëroni (brenda), dera është (e) hapur!
      - id: saoen6ui
        sq: Ulu këtu, po{ing} sjell kafen.
        en: Sit here, I'm bringing the coffee. (informal)
        also:
          - Ulu këtu, (unë) po (e) sjell (kafenë|kafen).
        gap: Ulu / Ulem / Uluni
      - id: swfdf3cc
        sq: Një minutë, po{ing} zbres!
        en: One minute, I'm coming down!
        also:
          - Një minutë, (unë) po (zbres|zbres poshtë|vij poshtë)!
        gap: zbres / zbret / zbresin
      - id: sc1pb0bm
        sq: Po{ing} lë një mesazh për Emën.
        en: I'm leaving a message for Ema.
        also:
          - Unë po lë një mesazh për Emën.
          - (Unë) po i lë (një mesazh Emës|Emës një mesazh).
      - id: su3tmtst
        sq: Drita{name} po{ing} vë pjatat mbi tavolinë.
        en: Drita is putting the plates on the table.
        also:
          - Drita po (i) (vë|vendos) pjatat (mbi|në) (tavolinë|tryezë).
      - id: s12dn6yw
        sq: Babi po{ing} fut çantat në makinë.
        en: Dad is putting the bags in the car.
        also:
          - (Babi|Babai) po (i) (fut|vë|vendos) çantat në makinë.
      - id: seydkrf0
        sq: Macja po{ing} hyn nga dritarja.
        en: The cat is coming in through the window.
        also:
          - Macja po (hyn|futet) (brenda) nga dritarja.
          - Po hyn macja nga dritarja.
        gap: hyn / hyj / hyjnë
      - id: smvampaq
        sq: Zbrit shpejt, jam poshtë!
        en: Come down quickly, I'm downstairs! (informal)
        also:
          - Zbrit shpejt, (unë jam|se jam) poshtë!
          - (Hajde|Eja) (shpejt poshtë|poshtë shpejt), (unë) jam poshtë!
  - id: loedyqqq
    title: "What's going on?"
    words:
      - { id: w7jhc4o8, sq: ndodh, en: it happens, pos: verb, past: ndódhi, part: ndódhur }
      - { id: wtgeg3d0, sq: qesh, en: I laugh, pos: verb, past: qésha, part: qéshur, pic: face-with-tears-of-joy }
      - { id: ws7pol8k, sq: qaj, en: I cry, pos: verb, past: qáva, part: qárë, pic: loudly-crying-face }
      - { id: wcw2jlqv, sq: shaká, en: joke, pos: noun, gender: f, def: shakája, pl: shaká, pic: winking-face-with-tongue }
      - { id: w4rlvfkx, sq: besój, en: I believe, pos: verb, past: besóva, part: besúar }
      - { id: wmzq01vy, sq: thjesht, en: simply; just, pos: adverb }
    sentences:
      - id: sqeqn6xl
        sq: Çfarë po{ing} ndodh këtu?
        en: What's happening here?
        also:
          - (Ç'po|Çfarë po|Çfarë) (ndodh|bëhet) këtu?
          - Ç'ndodh këtu?
      - id: smuuvtqj
        sq: Pse po{ing} qeshin të gjithë?
        en: Why is everyone laughing?
        also:
          - (Pse|Përse) ((po) qeshin të gjithë|të gjithë po qeshin)?
        gap: qeshin / qeshim / qesh
      - id: s8v2p6cy
        sq: Nuk po{ing} qaj, thjesht jam i lodhur.
        en: I'm not crying, I'm just tired.
        also:
          - (Unë) nuk po qaj, (thjesht jam|jam thjesht|jam vetëm|vetëm jam) (i|e) lodhur.
        gap: qaj / qan / qesh
      - id: sm36jxz6
        sq: Po{ing} bën shaka?
        en: Are you joking? (informal)
        also:
          - (A|Ti|Mos) (po) bën shaka?
          - Bën shaka?
          - Shaka po bën?
          - Po tallesh?
      - id: sx4udha8
        sq: Arbeni gati? Nuk besoj!
        en: Arben, ready? I don't believe it!
        also:
          - Arbeni gati? (Unë) nuk (e) besoj (dot)!
      - id: syg6xq0y
        sq: Mos qesh, po{ing} mësoj!
        en: Don't laugh, I'm learning! (informal)
        also:
          - Mos qesh, (unë po mësoj|jam duke mësuar|se po mësoj)!
        gap: Mos / Nuk / Po
      - id: skmkp2qp
        sq: Këto gjëra ndodhin.
        en: These things happen.
        also:
          - Ndodhin këto gjëra.
          - Gjëra të tilla ndodhin.
      - id: sa8ahts3
        sq: Mos besoni gjithçka që lexoni.
        en: Don't believe everything that you read. (polite)
        also:
          - Mos besoni (gjithçka|gjithçka që|çdo gjë që) lexoni.
          - Mos i besoni të gjitha ato që lexoni.
  - id: lil12d9p
    title: Catching up
    words:
      - { id: waey38vr, sq: bisedój, en: I chat; I talk, pos: verb, past: bisedóva, part: bisedúar, pic: speech-balloon }
      - { id: whpyiqvz, sq: rregullój, en: I fix; I tidy, pos: verb, past: rregullóva, part: rregullúar, pic: hammer-and-wrench }
      - { id: w9yxqfer, sq: kompjúter, en: computer, pos: noun, gender: m, def: kompjúteri, pl: kompjúterë, pic: laptop }
      - { id: wfpubjp6, sq: lajm, en: piece of news, pos: noun, gender: m, def: lájmi, pl: lájme }
      - { id: wcjs6npa, sq: hej, en: hey, pos: interjection }
      - { id: wsjfqf9b, sq: o, en: oh; hey (calling someone), pos: interjection, note: 'Put before a name to call out: "O Goni!"' }
      - { id: w5dztnrd, sq: ashtú, en: like that; so, pos: adverb, note: '"Ashtu?" is "Is that so?"' }
    sentences:
      - id: svjaofge
        sq: Hej, ku po{ing} shkoni?
        en: Hey, where are you going? (plural)
        also:
          - (Hej|Ej), (ju) ku (po) (shkoni|ikni)?
          - Hej, ku po shkoni ju?
      - id: spwr9ap7
        sq: Po{ing} bisedojmë për punën.
        en: We're chatting about work.
        also:
          - (Ne) po (bisedojmë|flasim) për (punën|punë).
          - (Ne) jemi duke (biseduar|folur) për (punën|punë).
        gap: bisedojmë / bisedojnë / bisedoni
      - id: szlmix3e
        sq: Kushëriri im po{ing} rregullon kompjuterin.
        en: My cousin is fixing the computer.
        also:
          - (Kushëriri im|Kushërira ime) po (e) (rregullon|ndreq|riparon) kompjuterin.
        gap: rregullon / rregulloj / rregullo
      - id: s2i14uhf
        sq: Gjyshi po{ing} sheh lajmet.
        en: Grandad is watching the news.
        also:
          - Gjyshi po (i) (sheh|shikon|ndjek) lajmet.
          - Gjyshi është duke (parë|shikuar) lajmet.
        gap: sheh / shoh / shohin
      - id: sjoxwup8
        sq: O Goni, kam një lajm të mirë!
        en: Hey Goni, I have some good news!
        also:
          - (O|Hej|Ej) Goni, (unë) kam (një lajm të mirë|lajme të mira|ca lajme të mira)!
      - id: s12yqd3u
        sq: Ashtu? Po{ing} vij menjëherë!
        en: Is that so? I'm coming straight away!
        also:
          - (Ashtu|Vërtet)? (Unë) (po) vij menjëherë!
          - Ashtu? Erdha menjëherë!
      - id: s2p268b2
        sq: Po{ing} rregullojnë rrugën prapë.
        en: They're fixing the road again.
        also:
          - (Ata) po (e) (rregullojnë|ndreqin|riparojnë) (rrugën (prapë|përsëri)|(prapë|përsëri) rrugën).
          - (Prapë|Përsëri) po (e) rregullojnë rrugën.
          - (Ata) po (e) rregullojnë (sërish rrugën|rrugën sërish).
      - id: stgxje1w
        sq: Hej, si po{ing} shkojnë punët?
        en: Hey, how are things going?
        also:
          - (Hej|Ej), si (po) (shkojnë|ecin) (punët|gjërat)?
story:
  title: Five minutes away
  scene: Arben is late for a date with Ema, as usual. She phones to ask how he is getting on.
  lines:
    - { who: ema, sq: "Alo, Arben? Ç'po{ing} bën? Unë po{ing} pres.", en: "Hello, Arben? What are you doing? I'm waiting." }
    - { who: arben, sq: "Po{ing} dal, zemër! Ja, po{ing} vesh këpucët. Pesë minuta!", en: "I'm just leaving, darling! Look, I'm putting my shoes on. Five minutes!" }
    - { who: ema, sq: "Ashtu? Po{but} tani?", en: "Is that so? And now?" }
    - { who: arben, sq: "Tani po{ing} zbres. Kati i tretë, kati i dytë… Po{ing} hyj në makinë.", en: "Now I'm going downstairs. Third floor, second floor… I'm getting into the car." }
    - { who: ema, sq: "Ç'është kjo zhurmë? Duket si pirun.", en: "What's that noise? It sounds like a fork." }
    - { who: arben, sq: "Është thjesht çelësi. Sa trafik! Asgjë nuk po{ing} lëviz.", en: "It's just the key. What traffic! Nothing is moving." }
    - { who: ema, sq: "Kujdes, djathtas! Macja po{ing} merr byrekun.", en: "Careful, on your right! The cat is taking the byrek." }
    - { who: arben, sq: "Hej, ik! Një moment… Ema, ku je ti?", en: "Hey, shoo! Wait a moment… Ema, where are you?" }
    - { who: ema, sq: "Në ballkon. Po{ing} bisedoj me Dritën. Nga këtu shohim divanin shumë mirë.", en: "On the balcony. I'm chatting with Drita. We can see the sofa very well from here." }
    - { who: drita, sq: "O Arben, sa makinë të bukur ke! Ka edhe televizor!", en: "Oh Arben, what a lovely car you have! It even has a television!" }
    - { who: arben, sq: "Mirë, mirë, mos qeshni. Po{ing} vij në ballkon.", en: "All right, all right, don't laugh. I'm coming out to the balcony." }
    - { who: ema, sq: "Kur?", en: "When?" }
    - { who: arben, sq: "Për pesë minuta.", en: "In five minutes." }
forms:
  ha: { ha: you eat; he/she eats }
  dal: { del: you go out; he/she goes out, dálim: we go out, dílni: you go out; go out! (polite or plural), dálin: they go out, dil: go out! }
  shoh: { sheh: you see; he/she sees; he/she watches, shóhim: we see; we watch, shíhni: you see (polite or plural), shóhin: they see, shih: look!; see! }
  pres: { pret: you wait; he/she waits; cuts, présim: we wait, prísni: you wait; wait! (polite or plural), présin: they wait, prit: wait! }
  rri: { rri: you stay; he/she stays, rrímë: we stay, rríni: you stay; stay! (polite or plural), rrínë: they stay }
  nxitoj: { nxitó: hurry!, nxitóni: you hurry; hurry! (polite or plural) }
  makinë: { makínat: the cars }
  lëviz: { lëvízin: they move, lëvízim: we move }
  hyj: { hýni: you go in; come in! (polite or plural), hyn: you go in; he/she/it goes in }
  ulem: { úlu: sit down!, úluni: sit down! (polite or plural) }
  kafe/coffee: { káfen: the coffee (object) }
  pjatë: { pjátat: the plates }
  çantë: { çántat: the bags }
  qesh: { qéshin: they laugh, qéshni: you laugh; laugh! (polite or plural), qesh: you laugh; he/she laughs; laugh! }
  vë: { vë: you put; he/she puts }
  fut: { fut: you put in; he/she puts in }
  bisedoj: { bisedójmë: we chat }
  punë: { púnën: the work (object), púnët: things; the jobs }
  rregulloj: { rregullón: you fix; he/she fixes, rregullójnë: they fix; they tidy }
  kompjuter: { kompjúterin: the computer (object) }
  lajm: { lájmet: the news }
  byrek: { byrékun: the byrek (object) }
  divan: { divánin: the sofa (object) }
  babi: { bábin: Dad (object) }
  moment: { moméntin: the moment (object) }
  zbres: { zbrit: come down!; get off! }
  ndodh: { ndódhin: they happen }
  besoj: { besóni: you believe; believe! (polite or plural) }
  nga: { nga: where from; through }
names: [ Drítën ]
