id: uf9wmfym
title: Better and cheaper
titleSq: Më mirë dhe më lirë
pic: balance-scale
reasons: [ travel ]
lessons:
  - id: lmfa5e2m
    title: "What's the difference?"
    words:
      - { id: w114o3r7, sq: sesá, en: than, pos: conjunction, also: [ se ] }
      - { id: wju0vj8w, sq: krahasój, en: I compare, pos: verb, past: krahasóva, part: krahasúar, pic: balance-scale }
      - { id: whcq43w4, sq: ndryshím, en: difference; change, pos: noun, gender: m, def: ndryshími, pl: ndryshíme }
      - { id: wjaz8gti, sq: njësój, en: the same; alike, pos: adverb, pic: heavy-equals-sign }
      - { id: woigdoov, sq: ndrýshe, en: differently, pos: adverb }
      - { id: wq51no7h, sq: i ndrýshëm, en: different; various, pos: adjective, fem: e ndrýshme }
    sentences:
      - id: s6bwhiwo
        sq: Tirana është më{more} e madhe se Berati.
        en: Tirana is bigger than Berat.
        also:
          - Tirana është më e madhe sesa Berati.
        gap: se / si / sa
      - id: s3hcvjlz
        sq: Këtu domatet kushtojnë më{more} pak sesa në dyqan.
        en: Here tomatoes cost less than in the shop.
        also:
          - (Këtu domatet|Domatet këtu) kushtojnë më (pak|lirë) (sesa|se) në dyqan.
        gap: pak / shumë / mirë
      - id: scbotlwt
        sq: Cili është ndryshimi midis tyre{ata}?
        en: What is the difference between them?
        also:
          - (Cili|Ku) është (ndryshimi|dallimi) (midis|mes|ndërmjet) tyre?
          - Çfarë ndryshimi ka (midis|mes) tyre?
          - Cila është diferenca (midis|mes|ndërmjet) tyre?
      - id: sg59zimt
        sq: Duken njësoj, por kanë çmime të ndryshme.
        en: They look the same, but they have different prices.
        also:
          - (Ata|Ato) duken (njësoj|njëlloj), (por|po) kanë çmime të ndryshme.
          - Duken (njësoj|njëlloj), (por|po) kanë çmime të ndryshme.
          - ((Ato) duken të njëjta|(Ata) duken të njëjtë), (por|po) kanë çmime të ndryshme.
      - id: s6ycvbnv
        sq: Drita{name} i{them} krahason gjithmonë çmimet.
        en: Drita always compares the prices.
        also:
          - Drita (i) krahason (gjithmonë|gjithnjë) çmimet.
          - Drita (gjithmonë|gjithnjë) (i) krahason çmimet.
      - id: sbpb27i6
        sq: Në fotografi xhaketa duket ndryshe.
        en: In the photograph the jacket looks different.
        also:
          - Xhaketa duket ndryshe në (fotografi|foto).
          - Në foto xhaketa duket ndryshe.
          - Në (fotografi|foto) xhaketa duket e ndryshme.
      - id: sgnctc4p
        sq: Më{more} mirë vonë sesa kurrë!
        en: Better late than never!
        also:
          - Më mirë vonë se kurrë!
        gap: sesa / sepse / sipas
      - id: sl3ulwlh
        sq: Do ta kuptosh menjëherë ndryshimin.
        en: You'll understand the difference straight away.
        also:
          - Do (ta|të) (kuptosh|kuptoni) (menjëherë (ndryshimin|dallimin)|(ndryshimin|dallimin) menjëherë).
          - (Ti do (ta|të) kuptosh|Ju do (ta|të) kuptoni) (menjëherë (ndryshimin|dallimin)|(ndryshimin|dallimin) menjëherë).
          - (Ndryshimin|Dallimin|Diferencën) do ta (kuptosh|kuptoni) menjëherë.
          - Do (ta|të) (kuptosh|kuptoni) (menjëherë diferencën|diferencën menjëherë).
  - id: lxrxclxn
    title: Thicker and softer
    words:
      - { id: wen8dy41, sq: i rë́ndë, en: heavy, pos: adjective, fem: e rë́ndë, note: 'Of an illness, "serious".' }
      - { id: w29u8pgk, sq: i gjérë, en: wide, pos: adjective, fem: e gjérë }
      - { id: wj3rial6, sq: i hóllë, en: thin (of things), pos: adjective, fem: e hóllë }
      - { id: wu02ijwm, sq: i tráshë, en: thick, pos: adjective, fem: e tráshë }
      - { id: wfkbj797, sq: i bútë, en: soft; mild, pos: adjective, fem: e bútë }
      - { id: wyhxwiz1, sq: paksá, en: slightly, pos: adverb, also: [ pak ] }
    sentences:
      - id: sz0vka3p
        sq: Kjo valixhe është më{more} e rëndë se ajo.
        en: This suitcase is heavier than that one.
        also:
          - Kjo valixhe është më e rëndë (se|sesa) ajo (tjetra).
        gap: më / shumë / aq
      - id: sy7xxr4a
        sq: A keni një batanije më{more} të trashë?
        en: Do you (polite) have a thicker blanket?
        also:
          - (A) keni (një|ndonjë) batanije më të trashë?
          - (A) keni batanije më të trashë?
        gap: trashë / hollë / gjerë
      - id: stecdudg
        sq: Ky jastëk është paksa më{more} i butë.
        en: This pillow is slightly softer.
        also:
          - Ky jastëk është pak më i butë.
      - id: ss7bphn2
        sq: Për verën{summer} dua diçka më{more} të hollë.
        en: For the summer I want something thinner.
        also:
          - Për (verën|verë) (unë) dua diçka më të hollë.
          - (Unë) dua diçka më të hollë për (verën|verë).
          - Për (verën|verë) dua një gjë më të hollë.
      - id: si3yni98
        sq: Divani është më{more} i gjerë se dera!
        en: The sofa is wider than the door!
        also:
          - Divani është më i gjerë sesa dera!
        gap: dera / derën / derës
      - id: s65ur2t5
        sq: Kjo pallto nuk është aq e rëndë sa duket.
        en: This coat isn't as heavy as it looks.
        also:
          - Kjo pallto nuk është aq e rëndë sa ç'duket.
      - id: si5crj3t
        sq: Këto këpucë janë paksa të ngushta.
        en: These shoes are slightly tight.
        also:
          - Këto këpucë janë (pak|ca) të ngushta.
          - Këto këpucë më rrinë (pak|paksa) ngushtë.
      - id: sj67m75d
        sq: I{them} kam gishtat më{more} të hollë se ti.
        en: I have thinner fingers than you.
        also:
          - (Unë) (i kam gishtat|kam gishta) më të hollë (se|sesa) (ti|ju).
          - (Unë) gishtat i kam më të hollë (se|sesa) (ti|ju).
  - id: lgc6cfd7
    title: In the sales
    words:
      - { id: wnqfzkud, sq: úlje, en: discount, pos: noun, gender: f, def: úlja, pl: úlje, also: [ zbritje ] }
      - { id: w9ybpgam, sq: ofértë, en: offer, pos: noun, gender: f, def: oférta, pl: oférta }
      - { id: w68cf4o9, sq: fálas, en: free of charge, pos: adverb }
      - { id: w5him0ui, sq: kurséj, en: I save (money or time), pos: verb, past: kurséva, part: kursýer }
      - { id: w3pf9rqw, sq: shpenzój, en: I spend (money), pos: verb, past: shpenzóva, part: shpenzúar, pic: money-with-wings }
      - { id: whgq3cfd, sq: dollár, en: dollar, pos: noun, gender: m, def: dollári, pl: dollárë, pic: dollar-banknote }
    sentences:
      - id: s93eljdp
        sq: A mund të{to} më{me} bëni një ulje?
        en: Can you (polite) give me a discount?
        also:
          - (A) mund të më bëni (një|ndonjë|pak) (ulje|zbritje)?
          - (A) më bëni dot një (ulje|zbritje)?
          - (A) mund të më bëni (një) (ulje|zbritje) çmimi?
      - id: sxo0iat5
        sq: Kjo është oferta më{more} e mirë.
        en: This is the best offer.
        also:
          - Oferta më e mirë është kjo.
        gap: oferta / ofertën / ofertës
      - id: swj9yief
        sq: Blen dy dhe merr një falas.
        en: You buy two and get one free.
        also:
          - (Ti) blen dy (dhe|e) merr një falas.
          - (Ju) blini dy (dhe|e) merrni një falas.
      - id: s55kgtjh
        sq: Arbeni shpenzon më{more} shumë se unë.
        en: Arben spends more than me.
        also:
          - Arbeni (shpenzon|harxhon) më (shumë|tepër) (se|sesa) unë.
        gap: unë / meje / ime
      - id: sjdm0m5t
        sq: Me këtë ofertë kursen dhjetë dollarë.
        en: With this offer you save ten dollars.
        also:
          - Me këtë ofertë (ti kursen|kurseni|ju kurseni) dhjetë dollarë.
          - (Kursen|Kurseni) dhjetë dollarë me këtë ofertë.
      - id: scwg7u0d
        sq: Duhet të{to} shpenzojmë më{more} pak dhe të{to} kursejmë më{more} shumë.
        en: We must spend less and save more.
        also:
          - (Ne) duhet të (shpenzojmë|harxhojmë) më pak (dhe|e) të kursejmë më (shumë|tepër).
        gap: pak / keq / vonë
      - id: sfzgi2du
        sq: Te Goni kafeja kushton më{more} pak se një dollar.
        en: At Goni's coffee costs less than a dollar.
        also:
          - (Te Goni kafeja|Kafeja te Goni) kushton më (pak|lirë) (se|sesa) një dollar.
          - (Te Goni kafja|Kafja te Goni) kushton më (pak|lirë) (se|sesa) një dollar.
      - id: ser34ihb
        sq: Sot i{them} shesim të gjitha me ulje.
        en: Today we're selling everything at a discount.
        also:
          - Sot (ne) (po) (i shesim të gjitha|shesim (gjithçka|çdo gjë)) me (ulje|zbritje).
          - (Ne) (po) (i shesim të gjitha|shesim (gjithçka|çdo gjë)) me (ulje|zbritje) sot.
  - id: lalkr009
    title: The fastest of all
    words:
      - { id: wewr6huo, sq: i shpéjtë, en: fast; quick, pos: adjective, fem: e shpéjtë, pic: racing-car }
      - { id: waopp00t, sq: i ngadáltë, en: slow, pos: adjective, fem: e ngadáltë, pic: snail }
      - { id: wbmf9lqn, sq: i fuqíshëm, en: powerful, pos: adjective, fem: e fuqíshme, pic: flexed-biceps }
      - { id: wgy8swbr, sq: i dóbët, en: weak; thin (of people), pos: adjective, fem: e dóbët }
      - { id: ws8q9nbj, sq: i thjéshtë, en: simple, pos: adjective, fem: e thjéshtë }
      - { id: w3y67wmi, sq: goxhá, en: pretty; quite, pos: adverb, also: [ mjaft ] }
    sentences:
      - id: sujkiy8f
        sq: Cila është rruga më{more} e shpejtë?
        en: Which is the fastest way?
        also:
          - Cila rrugë është më e shpejtë?
          - Cila rrugë është më e shpejta?
          - Cila është mënyra më e shpejtë?
        gap: shpejtë / ngadaltë / gjerë
      - id: s3yqf3nq
        sq: Treni është më{more} i ngadaltë se autobusi.
        en: The train is slower than the bus.
        also:
          - Treni është më i (ngadaltë|ngadalshëm) (se|sesa) autobusi.
        gap: autobusi / autobusin / autobusit
      - id: sktiuk7v
        sq: Më{me} duhet një kompjuter më{more} i fuqishëm.
        en: I need a more powerful computer.
        also:
          - Mua më duhet një kompjuter më i fuqishëm.
          - (Unë) kam nevojë për një kompjuter më të fuqishëm.
      - id: smtlhb23
        sq: Interneti këtu është goxha i dobët.
        en: The internet here is pretty weak.
        also:
          - (Interneti këtu|Këtu interneti) është (goxha|mjaft) i dobët.
          - Interneti është (goxha|mjaft) i dobët këtu.
      - id: scrszt4m
        sq: Gjyshi do{dua} telefonin më{more} të thjeshtë.
        en: Grandad wants the simplest phone.
        also:
          - Gjyshi (do|dëshiron) (telefonin|celularin) më të thjeshtë.
        gap: telefonin / telefoni / telefonit
      - id: smim90nj
        sq: Era{name} është më{more} e shpejta nga të gjithë.
        en: Era is the fastest of all.
        also:
          - Era është më e shpejta (nga të gjitha|e të gjithëve|e të gjithave).
          - Era është më e shpejtë se të gjithë.
      - id: s4lkwmyw
        sq: Tani flet goxha më{more} mirë se vjet.
        en: Now you speak quite a lot better than last year.
        also:
          - Tani (flet|ti flet|flisni|ju flisni) (goxha|shumë|mjaft) më mirë (se|sesa) (vjet|vitin e kaluar).
      - id: sgzpb3nz
        sq: Besomë, është më{more} e thjeshtë sesa duket.
        en: Believe me, it's simpler than it looks.
        also:
          - (Besomë|Më beso|Besomëni|Më besoni), është më (e|i) thjeshtë (sesa duket|se ç'duket|nga sa duket|nga ç'duket).
  - id: l58zi207
    title: "Is it worth it?"
    words:
      - { id: wiyyyz6s, sq: cilësí, en: quality, pos: noun, gender: f, def: cilësía, pl: cilësí }
      - { id: wlfu25oz, sq: vlen, en: it is worth, pos: verb, past: vléjti, part: vléjtur, note: '"Ia vlen" is "it''s worth it". Of a ticket or an offer, "it is valid".' }
      - { id: wyqqg66c, sq: zgjédhje, en: choice, pos: noun, gender: f, def: zgjédhja, pl: zgjédhje, note: 'The plural also means "elections".' }
      - { id: w2744s4s, sq: i dúhur, en: right; suitable, pos: adjective, fem: e dúhur }
      - { id: wctmwyke, sq: i shëmtúar, en: ugly, pos: adjective, fem: e shëmtúar }
      - { id: wa01ht2w, sq: i tíllë, en: such; like that, pos: pronoun }
    sentences:
      - id: s4uldg3b
        sq: Kushton më{more} shumë, por ia vlen.
        en: It costs more, but it's worth it.
        also:
          - (Kushton më (shumë|tepër|shtrenjtë)|Është më shtrenjtë), (por|po) ia vlen.
      - id: si06mw5y
        sq: Cilësia është më{more} e rëndësishme se çmimi.
        en: Quality is more important than price.
        also:
          - Cilësia (është më e rëndësishme|ka më shumë rëndësi) (se|sesa) çmimi.
        gap: më / shumë / kaq
      - id: sl148fxg
        sq: Mendoj se bëre zgjedhjen e duhur.
        en: I think you made the right choice.
        also:
          - (Unë) (mendoj|besoj) (se|që) (bëre|bëtë|ke bërë|keni bërë) zgjedhjen e duhur.
      - id: s4hnbv81
        sq: Kjo është llamba më{more} e shëmtuar në botë!
        en: This is the ugliest lamp in the world!
        also:
          - Kjo është llamba më e shëmtuar e botës!
        gap: llamba / llambën / llambës
      - id: svj5r4xy
        sq: Një qilim i tillë vlen shumë më{more} tepër.
        en: A rug like that is worth much more.
        also:
          - Një qilim (i tillë|si ai|si ky) vlen shumë më (tepër|shumë).
          - Një tapet (i tillë|si ai|si ky) vlen shumë më (tepër|shumë).
      - id: s3pgibl9
        sq: Nuk po{ing} e{it} gjej masën e duhur.
        en: I can't find the right size.
        also:
          - (Unë) nuk (po) (e) gjej (dot) masën e duhur.
          - (Unë) nuk mund (ta|të) gjej masën e duhur.
          - (Unë) nuk ((po) (e) gjej (dot)|mund (ta|të) gjej) numrin e duhur.
      - id: s8ua4uti
        sq: Një cilësi të tillë nuk e{it} gjen askund.
        en: You won't find such quality anywhere.
        also:
          - (Një) cilësi të tillë nuk (e gjen|e gjeni|do ta gjesh|do ta gjeni) askund.
          - Nuk (gjen|gjeni|do të gjesh|do të gjeni) askund (një) cilësi të tillë.
          - Nuk (gjen|gjeni|do të gjesh|do të gjeni) (një) cilësi të tillë askund.
          - Cilësi të tillë nuk (gjen|gjeni|do të gjesh|do të gjeni) askund.
      - id: skohcf54
        sq: Këpucë të tilla kushtojnë më{more} pak në treg.
        en: Shoes like that cost less at the market.
        also:
          - (Këpucë të tilla|Këpucë si ato) kushtojnë më (pak|lirë) në (treg|pazar).
          - Në (treg|pazar) këpucë të tilla kushtojnë më (pak|lirë).
          - Këpucë të tilla janë më të lira në (treg|pazar).
  - id: l1aro6k0
    title: Taking it back
    words:
      - { id: w88pzxrq, sq: kliént, en: customer; client, pos: noun, gender: m, def: kliénti, pl: kliéntë }
      - { id: wgc3s1pd, sq: shítës, en: shop assistant; seller, pos: noun, gender: m, def: shítësi, pl: shítës }
      - { id: wn26l1zv, sq: garancí, en: guarantee, pos: noun, gender: f, def: garancía, pl: garancí }
      - { id: wg2b6w94, sq: ndërrój, en: I swap; I exchange, pos: verb, past: ndërróva, part: ndërrúar, pic: clockwise-vertical-arrows }
      - { id: wzaem7f6, sq: shumícë, en: majority; most, pos: noun, gender: f, def: shumíca, pl: shumíca }
      - { id: wt8vzvls, sq: i sjéllshëm, en: polite, pos: adjective, fem: e sjéllshme }
    sentences:
      - id: s9f5pob4
        sq: Dua ta ndërroj me një masë më{more} të madhe.
        en: I want to exchange it for a bigger size.
        also:
          - (Unë) dua ta ndërroj me një (masë më të madhe|numër më të madh).
        gap: madhe / madh / vogël
      - id: sqjy3tni
        sq: Ky shitës është më{more} i sjellshëm se tjetri.
        en: This shop assistant is more polite than the other one.
        also:
          - Ky shitës është më i sjellshëm (se|sesa) (ai) tjetri.
          - Kjo shitëse është më e sjellshme (se|sesa) (ajo) tjetra.
        gap: se / si / që
      - id: svowi7en
        sq: Lavatriçja ka dy vjet garanci.
        en: The washing machine has a two-year guarantee.
        also:
          - Lavatriçja ka (dy vite garanci|garanci dy vjet|garanci dyvjeçare).
      - id: sypq4q1a
        sq: Shumica e{of} klientëve zgjedhin më{more} të lirën.
        en: Most customers choose the cheapest one.
        also:
          - Shumica e klientëve (zgjedhin|zgjedh) më të (lirën|lirin).
      - id: stectfx4
        sq: Leo është klienti më{more} i mirë i{of} furrës.
        en: Leo is the bakery's best customer.
        also:
          - Klienti më i mirë i furrës është Leo.
          - Leo është klienti më i mirë i furrës së bukës.
        gap: klienti / klientin / klientit
      - id: shw8heh9
        sq: Pa{pa} garanci, shitësi nuk e{it} ndërron.
        en: Without a guarantee, the seller won't exchange it.
        also:
          - Pa garanci, (shitësi|shitësja) nuk (e ndërron|do ta ndërrojë).
          - (Shitësi|Shitësja) nuk (e ndërron|do ta ndërrojë) pa garanci.
      - id: sjkf0e1t
        sq: Në shumicën e{of} dyqaneve mund të{to} paguash me kartë.
        en: In most shops you can pay by card.
        also:
          - Në shumicën e dyqaneve mund të (paguani|paguhet) me kartë.
          - Mund të (paguash|paguani) me kartë në shumicën e dyqaneve.
      - id: s6o47cwe
        sq: Ktheje në dyqan, është ende në garanci.
        en: Take it back to the shop, it's still under guarantee.
        also:
          - (Ktheje|Kthejeni) (në dyqan|te dyqani), (se) (është (ende|akoma) në|(ende|akoma) është në|ka (ende|akoma)) garanci.
          - (Ktheje|Kthejeni) (në dyqan|te dyqani), (se) është (ende|akoma) me garanci.
story:
  title: The best phone
  scene: Era has dragged Grandad Sokol to a phone shop. The teacher plays the assistant.
  lines:
    - who: era
      sq: Gjyshit i{him} duhet një telefon i ri. Ky është më{more} i vjetër se unë!
      en: Grandad needs a new phone. This one is older than me!
    - who: teacher
      sq: Ja telefoni ynë më{more} i mirë. Është më{more} i hollë dhe më{more} i shpejtë se të gjithë.
      en: Here's our best phone. It's thinner and faster than all the rest.
    - who: sokol
      sq: Pse më{more} i shpejtë? Unë flas ngadalë. Sa zgjat bateria?
      en: Why faster? I talk slowly. How long does the battery last?
    - who: teacher
      sq: Goxha. Pothuajse një ditë.
      en: Quite a while. Almost a day.
    - who: sokol
      sq: Bateria ime zgjat dy javë. A është më{more} i fortë, të paktën?
      en: My battery lasts two weeks. Is it stronger, at least?
    - who: teacher
      sq: Ka një vit garanci. Vetëm nuk duhet të{to} bjerë.
      en: It has a year's guarantee. It just mustn't be dropped.
    - who: sokol
      sq: Ky ra nga kalaja e{of} Beratit dhe theu një gur.
      en: This one fell off Berat castle and broke a stone.
    - who: teacher
      sq: Vërtet? Dy javë, thatë? Unë ndërrova tre telefona këtë vit…
      en: Really? Two weeks, you said? I've gone through three phones this year…
    - who: era
      sq: Zonjë, ju duhet t'i shisni diçka!
      en: Madam, you're supposed to sell him something!
    - who: teacher
      sq: Zotëri, ju bëj një ofertë. Sa doni për të{ai}?
      en: Sir, I'll make you an offer. How much do you want for it?
    - who: sokol
      sq: Nuk e{it} shes. Një telefon i tillë vlen më{more} shumë se ky dyqan.
      en: I'm not selling. A phone like this is worth more than this shop.
    - who: era
      sq: Gjysh, me telefonin e ri mund të{to} luash domino. Edhe natën.
      en: Grandad, on the new phone you can play dominoes. Even at night.
    - who: sokol
      sq: Domino? Pse nuk fole{flas} më parë? Zonjë, dua dy!
      en: Dominoes? Why didn't you say so before? Madam, I want two!
glosses:
  - { id: wgcpv6wf, sq: dominó, en: dominoes, pos: noun, gender: f, def: dominója }
forms:
  edhe: { edhé: "even" }
  tepër: { tépër: "more (after më)" }
  pak: { pak: "less (after më)" }
  sa: { sa: "as (in comparisons)" }
  lë: { líni: you leave; you let; leave (polite or plural) }
  luaj: { lúash: (that) you play }
  paguaj: { pagúash: (that) you pay }
  gjej: { gjen: you find; he/she finds }
  bie: { bjérë: (that) it falls }
  mendoj: { mendón: you think; he/she thinks }
  zgjedh: { zgjédhin: they choose }
  krahasoj: { krahasón: you compare; he/she compares }
  shpenzoj: { shpenzón: you spend; he/she spends, shpenzójmë: we spend }
  kursej: { kursén: you save; he/she saves, kurséjmë: we save }
  ndërroj: { ndërrón: you exchange; he/she exchanges, ndërróva: I swap; I exchange (simple past); I replaced }
  vlen: { iá vlen: it is worth it }
  i ngushtë: { të ngúshta: narrow; tight (feminine plural) }
  ata: { týre: them (after a preposition) }
  tjetër: { tjétri: the other one }
  cili: { cíla: which (feminine), cíli: which; which one; what }
  i mirë: { i míri: the good one, e míra: the good one (feminine); good (feminine plural) }
  i keq: { i kéqi: the bad one }
  i madh: { i mádhi: the big one }
  i shpejtë: { e shpéjta: the fast one (feminine); fast (feminine plural) }
  i lirë: { të lírën: the cheap one (feminine object) }
  domate: { domátet: the tomatoes }
  çmim: { çmímet: the prices }
  verë/summer: { vérën: the summer (object) }
  zgjedhje: { zgjédhjen: the choice (object) }
  masë: { másën: the size (object) }
  klient: { kliéntëve: "(of, to) the customers" }
  furrë: { fúrrës: "(of, to) the bakery" }
  shumicë: { shumícën: the majority (object) }
  dyqan: { dyqáneve: "(of, to) the shops" }
  kuptoj: { kuptósh: (that) you understand }
  ndryshim: { ndryshímin: the difference; the change (object) }
  gisht: { gíshtat: the fingers }
  besoj: { besómë: believe me }
  i tillë: { të tílla: such; like that (feminine plural) }
  kthej: { kthéje: take it back; turn it }
  të gjithë: { të gjítha: all (feminine); everything }
  nga: { nga: from; by; towards; where from; of (after a superlative) }
  goxha: { goxhá: pretty; quite; quite a lot }
  thyej: { théu: he/she/it broke }
names: [ Beráti, Berátit ]
