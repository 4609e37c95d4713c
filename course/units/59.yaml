id: unsrz9zc
title: Making a complaint
titleSq: Kam një ankesë
pic: incoming-envelope
reasons: [ travel ]
lessons:
  - id: l1ke6tby
    title: I'd like to see the manager
    words:
      - { id: wxkj5srk, sq: ankésë, en: complaint, pos: noun, gender: f, def: ankésa, pl: ankésa }
      - { id: wwh5r8z6, sq: ankóhem, en: I complain, pos: verb, past: u ankóva, part: ankúar }
      - { id: wo5ptj2g, sq: shërbím, en: service, pos: noun, gender: m, def: shërbími, pl: shërbíme, pic: bellhop-bell }
      - { id: wns5p9tz, sq: i pakënáqur, en: dissatisfied, pos: adjective, fem: e pakënáqur, pic: unamused-face }
      - { id: w57ofh2n, sq: menaxhér, en: manager, pos: noun, gender: m, def: menaxhéri, pl: menaxhérë, pic: man-office-worker }
      - { id: wp55ytey, sq: shërbéj, en: I serve, pos: verb, past: shërbéva, part: shërbýer }
    sentences:
      - id: sx36acka
        sq: Do të doja të{to} flisja me menaxherin, ju lutem.
        en: I would like to speak to the manager, please.
        also:
          - (Unë) do (të) (doja|dëshiroja) të (flisja|flas|bisedoja) me menaxherin, (ju|të) lutem.
          - (Ju|Të) lutem, (unë) do (të) (doja|dëshiroja) të (flisja|flas|bisedoja) me menaxherin.
          - (Unë) do (të) (doja|dëshiroja) të (flisja|flas) me (menaxheren|përgjegjësin), (ju|të) lutem.
          - (Unë) (dëshiroj|doja|desha) të flas me menaxherin, (ju|të) lutem.
        gap: doja / dua / donte
      - id: s1kxi8s3
        sq: Ku mund të{to} bëj një ankesë për shërbimin?
        en: Where can I make a complaint about the service?
        also:
          - Ku mund të bëj (një) ankesë (për|në lidhje me|lidhur me) shërbimin?
          - Ku mund të ankohem (për|në lidhje me) shërbimin?
      - id: sdhcxuo8
        sq: Nuk dua të{to} ankohem, por supa është e ftohtë.
        en: I don't want to complain, but the soup is cold.
        also:
          - (Unë) nuk (dua|dëshiroj) të (ankohem|qahem), (por|po) supa (është|qenka) e ftohtë.
        gap: ankohem / ankohet / ankuar
      - id: skykyyyv
        sq: Kemi një orë këtu dhe askush nuk na ka shërbyer.
        en: We've been here an hour and nobody has served us.
        also:
          - (Ne) (kemi një orë (që jemi) këtu|jemi këtu prej një ore) (dhe|e) (askush|asnjeri) nuk na ka shërbyer.
          - (Ne) (kemi një orë (që jemi) këtu|jemi këtu prej një ore) (dhe|e) nuk na ka shërbyer (askush|asnjeri|njeri).
          - Ka një orë që jemi këtu (dhe|e) ((askush|asnjeri) nuk na ka shërbyer|nuk na ka shërbyer (askush|asnjeri|njeri)).
      - id: sy9bwsao
        sq: Një klient i pakënaqur nuk kthehet më{more} këtu.
        en: A dissatisfied customer doesn't come back here again.
        also:
          - (Një klient|Klienti) i pakënaqur nuk (kthehet|vjen) (më|përsëri|prapë|sërish) këtu.
          - (Një klient|Klienti) i pakënaqur nuk (kthehet|vjen) këtu (më|përsëri|prapë|sërish).
      - id: shkrayzn
        sq: A do të ishte e mundur të{to} na shërbenit jashtë?
        en: Would it be possible for you (polite) to serve us outside?
        also:
          - (A) do (të) (ishte e mundur|kishit mundësi|kishte mundësi) (që) të na (shërbenit|shërbeni) (jashtë|përjashta).
        gap: ishte / ishit / kishte
      - id: s8zfbhc1
        sq: Jemi të pakënaqur me cilësinë e{of} shërbimit.
        en: We are dissatisfied with the quality of the service.
        also:
          - (Ne) (jemi (të pakënaqur|të pakënaqura)|nuk jemi (të kënaqur|të kënaqura)) (me cilësinë|nga cilësia) e shërbimit.
      - id: shqh50z5
        sq: Do të dëshiroja ta bëja ankesën me shkrim.
        en: I would like to make the complaint in writing.
        also:
          - (Unë) do (të) (dëshiroja|doja) (ta|të) (bëja|bëj) (ankesën me shkrim|me shkrim ankesën).
          - (Unë) dëshiroj (ta|të) bëj ankesën me shkrim.
          - Ankesën do (të) (dëshiroja|doja) ta (bëja|bëj) me shkrim.
  - id: lsme30ha
    title: Taking it back
    words:
      - { id: wbwt7em6, sq: defékt, en: fault (in a machine), pos: noun, gender: m, def: defékti, pl: defékte }
      - { id: wsb9qbl5, sq: pajísje, en: device; appliance, pos: noun, gender: f, def: pajísja, pl: pajísje }
      - { id: wshz01vz, sq: prodúkt, en: product, pos: noun, gender: m, def: prodúkti, pl: prodúkte }
      - { id: w51rxz85, sq: blérje, en: purchase, pos: noun, gender: f, def: blérja, pl: blérje, pic: shopping-bags }
      - { id: w872adfo, sq: kupón, en: till receipt; voucher, pos: noun, gender: m, def: kupóni, pl: kupónë, pic: receipt }
      - { id: wq5svkns, sq: rimbursój, en: I refund, pos: verb, past: rimbursóva, part: rimbursúar }
    sentences:
      - id: szsgxcmh
        sq: Kjo pajisje ka pasur defekt që ditën e parë.
        en: This device has had a fault since the first day.
        also:
          - Kjo pajisje (ka (pasur) (një)|ka qenë me|është me) defekt (që (në) ditën e parë|që nga dita e parë|prej ditës së parë).
      - id: sgn68csd
        sq: Do të doja ta ktheja këtë produkt, se nuk punon.
        en: I would like to return this product, because it doesn't work.
        also:
          - (Unë) do (të) (doja|dëshiroja) (ta|të) (ktheja|kthej) këtë produkt, (se|sepse) nuk (punon|funksionon).
        gap: ktheja / ktheva / kthente
      - id: sw3a1w3t
        sq: A e{it} keni ruajtur kuponin e{of} blerjes?
        en: Have you (polite) kept the receipt for the purchase?
        also:
          - (A) (ju) (e) keni (ruajtur|mbajtur) (kuponin|faturën) e blerjes?
          - (Kuponin|Faturën) e blerjes (a) e keni (ruajtur|mbajtur)?
        gap: blerjes / blerja / blerjen
      - id: syrq6s6g
        sq: Pa{pa} kupon nuk mundemi t'ju rimbursojmë, zonjë.
        en: Without a receipt we can't refund you, madam.
        also:
          - Pa (kupon|faturë|kuponin) nuk ((mund|mundemi) t'ju rimbursojmë|ju rimbursojmë dot), zonjë.
          - (Ne) nuk ((mund|mundemi) t'ju rimbursojmë|ju rimbursojmë dot) pa (kupon|faturë|kuponin), zonjë.
          - Zonjë, pa (kupon|faturë) nuk ((mund|mundemi) t'ju rimbursojmë|ju rimbursojmë dot).
          - Pa (kupon|faturë) nuk ((mund|mundemi) t'jua kthejmë|jua kthejmë dot) (paratë|lekët), zonjë.
      - id: s7eilvw6
        sq: Do të preferonit një produkt tjetër apo paratë?
        en: Would you (polite) prefer another product or the money?
        also:
          - (A) (ju) do (të) preferonit një (produkt tjetër|tjetër produkt) apo (paratë|lekët)?
        gap: preferonit / preferonim / preferonin
      - id: sof9l884
        sq: Pajisja u prish vetëm dy ditë pas blerjes.
        en: The appliance broke down only two days after the purchase.
        also:
          - Pajisja u prish (vetëm|veç) dy ditë (pas|mbas) blerjes.
          - (Vetëm|Veç) dy ditë (pas|mbas) blerjes (pajisja u prish|u prish pajisja).
      - id: sphnkway
        sq: Ky celular ka një defekt, a mund ta kthejmë?
        en: This mobile has a fault, can we return it?
        also:
          - Ky (celular|telefon) (ka (një)|është me) defekt, (a) ((mund|mundemi) ta kthejmë|e kthejmë dot)?
      - id: sgtdyc9n
        sq: Këtë lloj produkti nuk e{it} shesim më{more}.
        en: We don't sell this kind of product any more.
        also:
          - (Ne) nuk (e) shesim më këtë (lloj|tip) produkti.
          - Këtë (lloj|tip) produkti (ne) nuk e shesim më.
  - id: l676w3d5
    title: This is unacceptable
    words:
      - { id: wc2wf8fq, sq: bezdís, en: I bother, pos: verb, past: bezdísa, part: bezdísur }
      - { id: w5kc508a, sq: i padurúeshëm, en: unbearable, pos: adjective, fem: e padurúeshme }
      - { id: w10ry4h9, sq: shqetësím, en: inconvenience; concern, pos: noun, gender: m, def: shqetësími, pl: shqetësíme }
      - { id: w8809rwk, sq: i papranúeshëm, en: unacceptable, pos: adjective, fem: e papranúeshme }
      - { id: wp1dnili, sq: trajtój, en: I treat, pos: verb, past: trajtóva, part: trajtúar }
      - { id: w25ueqpt, sq: tualét, en: toilet, pos: noun, gender: m, def: tualéti, pl: tualéte, pic: toilet }
    sentences:
      - id: sh0xt6ia
        sq: Më falni që ju bezdis, por tualeti nuk ka ujë.
        en: Sorry to bother you (polite), but the toilet has no water.
        also:
          - (Më falni|Më vjen keq) që (po) ju (bezdis|shqetësoj), (por|po) (tualeti|banja|në tualet) nuk ka ujë.
          - Më falni për (shqetësimin|bezdinë), (por|po) (tualeti|banja|në tualet) nuk ka ujë.
      - id: szav0fta
        sq: Zhurma e{of} lokalit poshtë është bërë{bëhem} e padurueshme.
        en: The noise from the bar downstairs has become unbearable.
        also:
          - Zhurma (e lokalit|nga lokali|e barit|nga bari) poshtë (është bërë|u bë) e padurueshme.
        gap: e padurueshme / i padurueshëm / të padurueshme
      - id: sbjs64ml
        sq: Ju kërkojmë ndjesë për shqetësimin, zotëri.
        en: We apologise for the inconvenience, sir.
        also:
          - (Ne) (ju) kërkojmë (ndjesë|falje) për shqetësimin, zotëri.
          - Zotëri, (ne) (ju) kërkojmë (ndjesë|falje) për shqetësimin.
          - Na falni për shqetësimin, zotëri.
          - (Ne) (ju) kërkojmë (ndjesë|falje) për bezdinë, zotëri.
      - id: svhfsr0o
        sq: Është e papranueshme t'i trajtoni klientët kështu!
        en: It is unacceptable for you (plural) to treat customers like this!
        also:
          - Është e papranueshme (që (ju)) (t'i|të) trajtoni klientët (kështu|në këtë mënyrë)!
          - Është e papranueshme (që (ju)) (t'i|të) trajtoni (kështu|në këtë mënyrë) klientët!
      - id: sfcdhgff
        sq: Do{will} t'ju lutesha ta ulnit pak muzikën.
        en: I would ask you (polite) to turn the music down a little.
        also:
          - (Unë) do t'ju (lutesha|kërkoja) (që) (ta|të) (ulnit|ulni) (pak muzikën|muzikën pak|pak zërin e muzikës).
        gap: lutesha / lutej / luteshin
      - id: s52znw92
        sq: A do{will} t'ju bezdiste po të hapja dritaren?
        en: Would it bother you (polite) if I opened the window?
        also:
          - (A) do t'ju (bezdiste|shqetësonte) (po|sikur|nëse do) (të|ta) hapja dritaren?
        gap: hapja / hapa / hapur
      - id: sc84au2x
        sq: Askush nuk më{me} ka trajtuar ndonjëherë kaq keq.
        en: Nobody has ever treated me so badly.
        also:
          - (Askush|Asnjeri) nuk më ka trajtuar (ndonjëherë|kurrë|asnjëherë) (kaq|aq) keq.
          - Nuk më ka trajtuar (ndonjëherë|kurrë|asnjëherë) (askush|njeri|asnjeri) (kaq|aq) keq.
      - id: szeyeuy6
        sq: Gjendja e{of} kësaj dhome është e papranueshme.
        en: The state of this room is unacceptable.
        also:
          - Kjo dhomë është në (një) gjendje të papranueshme.
          - Është e papranueshme gjendja e kësaj dhome.
  - id: lnly5yni
    title: Still waiting
    words:
      - { id: wp4s99zc, sq: mungésë, en: lack; absence, pos: noun, gender: f, def: mungésa, pl: mungésa }
      - { id: wvxjl5hq, sq: shtésë, en: extra; addition, pos: noun, gender: f, def: shtésa, pl: shtésa, note: "It also follows a noun: pagesë shtesë, an extra charge." }
      - { id: w3biepo6, sq: elektrík, en: electric, pos: adjective, fem: elektríke, pic: high-voltage }
      - { id: w9108zjb, sq: dërgésë, en: delivery, pos: noun, gender: f, def: dërgésa, pl: dërgésa, pic: delivery-truck }
      - { id: w4gij4g7, sq: sa më párë, en: as soon as possible, pos: phrase, also: [ sa më shpejt ] }
      - { id: w7jba4bt, sq: garantój, en: I guarantee, pos: verb, past: garantóva, part: garantúar }
    sentences:
      - id: s7vrwl8r
        sq: Dërgesa duhej të{to} kishte mbërritur javën e kaluar.
        en: The delivery should have arrived last week.
        also:
          - Dërgesa (duhej|duhet) të kishte (mbërritur|ardhur|arritur) javën (e kaluar|që shkoi|që kaloi).
          - Dërgesa duhej të (mbërrinte|vinte) javën (e kaluar|që shkoi|që kaloi).
          - Dërgesa (duhej|duhet) të kishte (mbërritur|ardhur|arritur) javën e shkuar.
        gap: kishte / ishte / kishin
      - id: sjslckb0
        sq: Banorët ankohen për mungesën e{of} energjisë elektrike.
        en: The residents are complaining about the lack of electric power.
        also:
          - Banorët (po ankohen|ankohen|janë duke u ankuar) për mungesën e (energjisë elektrike|rrymës elektrike|dritave|korrentit).
      - id: sgcypww0
        sq: A mund të{to} më{me} thoni çfarë është kjo shtesë në faturë?
        en: Can you (polite) tell me what this extra on the bill is?
        also:
          - (A) (mund|mundeni) të më (thoni|tregoni) (se) (çfarë është|ç'është) kjo shtesë (në faturë|te fatura)?
      - id: sowpt2yw
        sq: Do të donim ta merrnim dërgesën sa më parë.
        en: We would like to receive the delivery as soon as possible.
        also:
          - (Ne) do (të) (donim|dëshironim) (ta|të) (merrnim|marrim) dërgesën sa më (parë|shpejt) (të jetë e mundur).
          - (Ne) do (të) (donim|dëshironim) (ta|të) (merrnim|marrim) sa më (parë|shpejt) dërgesën.
        gap: donim / donin / duam
      - id: sxmga922
        sq: Ju garantoj se nuk do të ketë vonesa të tjera.
        en: I guarantee you (polite) that there will be no further delays.
        also:
          - (Unë) ju garantoj (se|që) nuk do (të) ketë (vonesa të tjera|më vonesa|vonesa të mëtejshme).
        gap: ketë / ka / jetë
      - id: s1dmkp83
        sq: Na duhet një batanije shtesë, se soba elektrike nuk punon.
        en: We need an extra blanket, because the electric stove doesn't work.
        also:
          - ((Neve) na duhet|(Ne) kemi nevojë për) një batanije (shtesë|tjetër|më shumë), (se|sepse) (soba elektrike nuk (punon|funksionon)|nuk (punon|funksionon) soba elektrike).
      - id: s70p6nbp
        sq: Zakonisht dërgesa arrin brenda dy ditësh.
        en: The delivery usually arrives within two days.
        also:
          - (Zakonisht dërgesa (arrin|mbërrin|vjen)|Dërgesa zakonisht (arrin|mbërrin|vjen)|Dërgesa (arrin|mbërrin|vjen) zakonisht) brenda dy (ditësh|ditëve).
      - id: saokl2dw
        sq: Na e{it} kanë ndërprerë energjinë elektrike pa{pa} na njoftuar.
        en: They have cut off our electric power without notifying us.
        also:
          - (Ata) na (e) (kanë (ndërprerë|prerë)|ndërprenë|prenë) (energjinë|rrymën) (elektrike) pa na (njoftuar|lajmëruar).
          - (Ata) na (i) (kanë (ndërprerë|prerë)|ndërprenë|prenë) dritat pa na (njoftuar|lajmëruar).
  - id: ln4sjic2
    title: A formal letter
    words:
      - { id: w5lbxwms, sq: në lídhje me, en: regarding, pos: phrase, also: [ lidhur me ] }
      - { id: wr0g89rp, sq: bashkëngjít, en: I attach; I enclose, pos: verb, past: bashkëngjíta, part: bashkëngjítur, pic: paperclip }
      - { id: wqwppcqn, sq: kópje, en: copy, pos: noun, gender: f, def: kópja, pl: kópje }
      - { id: wca0l5fm, sq: me respékt, en: yours sincerely; with respect, pos: phrase }
      - { id: wfeb8nvk, sq: sigurój, en: I assure; I secure, pos: verb, past: siguróva, part: sigurúar }
      - { id: wovlx74w, sq: informój, en: I inform, pos: verb, past: informóva, part: informúar }
    sentences:
      - id: sf5q57t8
        sq: Ju shkruaj në lidhje me faturën e{of} muajit mars.
        en: I am writing to you (polite) regarding the bill for March.
        also:
          - (Unë) (po) ju shkruaj (në lidhje me|lidhur me|për) faturën e (muajit mars|marsit).
        gap: faturën / fatura / faturës
      - id: sqezh71w
        sq: Po{ing} ju bashkëngjit një kopje të{of} kontratës.
        en: I am attaching a copy of the contract for you (polite).
        also:
          - (Unë) (po) ju (bashkëngjit|bashkëngjis) një kopje të kontratës.
          - (Unë) (po) (bashkëngjit|bashkëngjis) një kopje të kontratës për ju.
          - (Unë) (po) ju bashkëlidh një kopje të kontratës.
          - (Unë) (po) ju dërgoj bashkëngjitur një kopje të kontratës.
      - id: s4w9tbz4
        sq: Ju informojmë se zyra do të jetë{jam} e mbyllur nesër.
        en: We inform you (polite) that the office will be closed tomorrow.
        also:
          - (Ne) ju (informojmë|njoftojmë) (se|që) (zyra do (të) jetë (e) mbyllur nesër|nesër zyra do (të) jetë (e) mbyllur|zyra nesër do (të) jetë (e) mbyllur).
      - id: srsi6iz6
        sq: Ju siguroj se kjo nuk do të ndodhë më{more}.
        en: I assure you (polite) that this will not happen again.
        also:
          - (Unë) ju (siguroj|garantoj) (se|që) kjo (gjë) nuk do (të) (ndodhë (më|përsëri|sërish|prapë)|përsëritet (më)).
        gap: ndodhë / ndodhi / ndodhte
      - id: s321a3zr
        sq: Do{will} t'ju isha mirënjohës po të më{me} informonit me shkrim.
        en: I would be grateful if you (polite) informed me in writing.
        also:
          - (Unë) do (t'ju|të) isha (mirënjohës|mirënjohëse) (po të|nëse do të|nëse|sikur të) më (informonit|njoftonit) me shkrim.
        gap: isha / jam / kisha
      - id: sisg0zst
        sq: Pres përgjigjen tuaj. Me respekt, Ema.
        en: I await your reply. Yours sincerely, Ema.
        also:
          - (Unë) (po) (e) pres përgjigjen tuaj. (Me respekt|Sinqerisht|Me nderime), Ema.
          - (Jam|Mbetem|) në pritje të përgjigjes suaj. (Me respekt|Sinqerisht), Ema.
      - id: svwwliy8
        sq: Ju informojmë se dokumentet tuaja janë të gatshme.
        en: We inform you (polite) that your documents are ready.
        also:
          - (Ne) ju (informojmë|njoftojmë) (se|që) dokumentet tuaja janë (të gatshme|gati).
      - id: s83lvxmy
        sq: Për dijeni, po{ing} ju dërgoj një kopje të{of} faturës.
        en: For your information, I am sending you (polite) a copy of the bill.
        also:
          - Për (dijeni|dijeninë tuaj|informacion|informacionin tuaj), (unë) (po) ju dërgoj një kopje të faturës.
          - (Unë) (po) ju dërgoj (për dijeni një kopje të faturës|një kopje të faturës për (dijeni|dijeninë tuaj)).
  - id: lgod279l
    title: Putting it right
    words:
      - { id: wm5069ze, sq: konsumatór, en: consumer, pos: noun, gender: m, def: konsumatóri, pl: konsumatórë }
      - { id: wi95oqew, sq: avokát, en: lawyer, pos: noun, gender: m, def: avokáti, pl: avokátë }
      - { id: w5n44dxz, sq: shqyrtój, en: I look into; I examine, pos: verb, past: shqyrtóva, part: shqyrtúar, pic: magnifying-glass-tilted-left }
      - { id: wz63khq0, sq: justifikím, en: excuse, pos: noun, gender: m, def: justifikími, pl: justifikíme }
      - { id: w4pvsu8n, sq: mashtrój, en: I cheat; I deceive, pos: verb, past: mashtróva, part: mashtrúar }
      - { id: w6d5m3ag, sq: përfundimísht, en: once and for all, pos: adverb }
    sentences:
      - id: skm6pou5
        sq: Si konsumator, keni të drejtë të{to} ankoheni.
        en: As a consumer, you (polite) have the right to complain.
        also:
          - Si (konsumator|konsumatore), (ju) keni (të drejtë|të drejtën) (të ankoheni|për t'u ankuar|të bëni ankesë).
      - id: syifsgnm
        sq: Ankesa juaj do të shqyrtohet brenda dhjetë ditësh.
        en: Your (polite) complaint will be looked into within ten days.
        also:
          - Ankesa juaj do (të) shqyrtohet brenda dhjetë (ditësh|ditëve).
          - Brenda dhjetë (ditësh|ditëve) (ankesa juaj do (të) shqyrtohet|do (të) shqyrtohet ankesa juaj).
        gap: shqyrtohet / shqyrtohen / shqyrtojë
      - id: sc1bjp1y
        sq: Do të doja një zgjidhje, jo një justifikim tjetër.
        en: I would like a solution, not another excuse.
        also:
          - (Unë) do (të) (doja|dëshiroja) një zgjidhje, (dhe|e|) jo një (justifikim tjetër|tjetër justifikim).
          - (Unë) do (të) (doja|dëshiroja) zgjidhje, jo një (justifikim tjetër|tjetër justifikim).
      - id: sg4trqrl
        sq: "Shitësi na mashtroi: ky nuk është mjaltë i vërtetë!"
        en: "The seller cheated us: this isn't real honey!"
        also:
          - "(Shitësi|Shitësja) na (mashtroi|ka mashtruar|gënjeu): ky nuk (është|qenka) mjaltë i vërtetë!"
          - "Na (mashtroi|ka mashtruar) (shitësi|shitësja): ky nuk (është|qenka) mjaltë i vërtetë!"
      - id: sjeqlxps
        sq: Do{will} t'ju këshilloja të{to} flisnit me një avokat.
        en: I would advise you (polite) to talk to a lawyer.
        also:
          - (Unë) do t'ju (këshilloja|sugjeroja) (që) të (flisnit|flisni|bisedonit|bisedoni) me një (avokat|avokate).
        gap: flisnit / flisnim / folët
      - id: suc8cpmj
        sq: Shpresoj ta zgjidhim këtë çështje përfundimisht, pa{pa} avokatë.
        en: I hope we settle this matter once and for all, without lawyers.
        also:
          - (Unë) shpresoj (që) (ta|të) (zgjidhim|mbyllim) këtë (çështje|punë) (përfundimisht|një herë e mirë), pa avokatë.
          - (Unë) shpresoj (që) (ta|të) (zgjidhim|mbyllim) (përfundimisht|një herë e mirë) këtë (çështje|punë), pa avokatë.
          - (Unë) shpresoj (që) (ta|të) (zgjidhim|mbyllim) këtë (çështje|punë) një herë e përgjithmonë, pa avokatë.
      - id: sp96grcq
        sq: Avokati mendon se na kanë mashtruar.
        en: The lawyer thinks that they have cheated us.
        also:
          - (Avokati|Avokatja) mendon (se|që) (ata|ato|) na (kanë mashtruar|mashtruan).
      - id: s8u507qa
        sq: Si konsumator, dua t'i mbroj të drejtat e mia.
        en: As a consumer, I want to protect my rights.
        also:
          - Si (konsumator|konsumatore), (unë) (dua|dëshiroj) (t'i|të) mbroj të drejtat e mia.
          - (Unë) (dua|dëshiroj) (t'i|të) mbroj të drejtat e mia si (konsumator|konsumatore).
story:
  title: Dear Sir
  scene: Goni's café. The wedding invitations have come back from the printer, and Ema has opened the box.
  lines:
    - who: ema
      sq: Treqind ftesa, Arben! Dhe në të gjitha shkruan "Ema dhe Agroni".
      en: Three hundred invitations, Arben! And they all say "Ema and Agron".
    - who: arben
      sq: Të paktën data është e saktë. Kush është Agroni?
      en: At least the date is right. Who is Agron?
    - who: ema
      sq: Nuk e{it} di. Merr stilolapsin, do të bëjmë një ankesë.
      en: I don't know. Get your pen, we're going to make a complaint.
    - who: ema
      sq: '"I nderuar zotëri, ju shkruaj në lidhje me një defekt të vogël: dhëndrin."'
      en: '"Dear Sir, I am writing regarding a small fault: the groom."'
    - who: arben
      sq: Unë jam defekti? Pse nuk i{him} bërtet në telefon, si të gjithë?
      en: I'm the fault? Why don't you shout at him on the phone, like everyone else?
    - who: ema
      sq: Po{ing} bërtas. Kështu bërtasim ne në Angli. Vazhdo!
      en: I am shouting. This is how we shout in England. Carry on!
    - who: ema
      sq: "\"Do{will} t'ju isha mirënjohëse po{if} ta zëvendësonit sa më parë. Me respekt, Ema.\""
      en: '"I would be grateful if you replaced him as soon as possible. Yours sincerely, Ema."'
    - who: goni
      sq: Bobo, sa letër e ftohtë! Ma jep mua, pronarin e{it} kam kushëri.
      en: Oh dear, what a cold letter! Give it to me, the owner is my cousin.
    - who: ema
      sq: Natyrisht. Thuaji se jam pak e pakënaqur.
      en: Naturally. Tell him I'm a little dissatisfied.
    - who: arben
      sq: '"Pak"? Goni, thuaji të{to} gjejë një avokat.'
      en: '"A little"? Goni, tell him to find a lawyer.'
    - who: goni
      sq: 'Ia nisa me foto. Ja përgjigjja: "E{it} shqyrtuam ankesën dhe ju ofrojmë dy zgjidhje."'
      en: "I've sent him a photo of it. Here's the reply: \"We have looked into the complaint and offer you two solutions.\""
    - who: goni
      sq: '"E para: ju bëjmë ftesa të reja falas, por dërgesa zgjat një muaj."'
      en: '"The first: we make you new invitations free of charge, but delivery takes a month."'
    - who: ema
      sq: Një muaj? Kjo është e papranueshme! Po{but} e dyta?
      en: A month? That is unacceptable! And the second?
    - who: goni
      sq: '"Ju informojmë me kënaqësi se Agroni është i lirë atë ditë."'
      en: '"We are pleased to inform you that Agron is free that day."'
    - who: ema
      sq: "Një pyetje vetëm: ky Agroni a vjen në kohë?"
      en: "Just one question: does this Agron turn up on time?"
    - who: arben
      sq: "Ema! Goni, shkruaji menjëherë: presim një muaj!"
      en: "Ema! Goni, write to him at once: we'll wait a month!"
names: [ Agróni ]
glosses:
  - { id: wo79plje, sq: dijení, en: knowledge; information, pos: noun, gender: f, def: dijenía }
forms:
  lutem: { lútesha: I was asking; (I would) ask }
  ndërroj: { ndërrónit: you changed; (you would) change (polite or plural) }
  telefonoj: { telefonónit: you phoned; (you would) phone (polite or plural) }
  porosi: { porosínë: the order (object) }
  vëmendje: { vëméndjen: the attention (object) }
  menaxher: { menaxhérin: the manager (object) }
  shërbim: { shërbímin: the service (object), shërbímit: "(of, to) the service" }
  shërbej: { shërbénit: you served; (you would) serve (polite or plural) }
  kthej: { kthéja: I was returning; (I would) return, kthéjmë: we return (something), kthéu: he/she gave back; he/she turned; he/she replied (with përgjigje) }
  blerje: { blérjes: (of) the purchase }
  mund: { múndemi: we can, múndeni: you can (polite or plural) }
  kupon: { kupónin: the receipt (object) }
  rimbursoj: { rimbursójmë: we refund }
  preferoj: { preferónit: you preferred; (you would) prefer (polite or plural) }
  shqetësim: { shqetësímin: the inconvenience (object) }
  trajtoj: { trajtóni: you treat (polite or plural) }
  klient: { kliéntët: the customers }
  bezdis: { bezdíste: it bothered; (it would) bother }
  ankohem: { ankóhen: they complain, ankóheni: you complain (polite or plural) }
  mungesë: { mungésën: the lack (object) }
  energji: { energjísë: of the energy; of the power, energjínë: the energy; the power (object) }
  dërgesë: { dërgésën: the delivery (object) }
  tjetër: { të tjéra: other; further (feminine plural) }
  informoj: { informójmë: we inform, informónit: you informed (polite or plural) }
  ndodh: { ndódhë: (that it) happen }
  shqyrtoj: { shqyrtóhet: it is looked into, shqyrtúam: we looked into }
  ditë: { dítësh: days (after a preposition) }
  mashtroj: { mashtrói: he/she cheated }
  këshilloj: { këshillója: I advised; (I would) advise }
  flas: { flísnit: you were speaking; (you would) speak (polite or plural), flísja: I used to speak; I was speaking; (I would) speak }
  dhëndër: { dhë́ndrin: the groom (object) }
  bërtas: { bërtásim: we shout }
  zëvendësoj: { zëvendësónit: you replaced (polite or plural) }
  gjej: { gjéjë: (that he/she) find }
  ankesë: { ankésën: the complaint (object) }
  i dytë: { e dýta: the second one }
  i parë: { e pára: the first one; first (feminine plural) }
  shkruaj: { shkrúaji: write to him/her!, shkrúan: you write; he/she writes; it says }
  prish: { u prish: it broke down }
  cilësi: { cilësínë: the quality (object) }
  dëshiroj: { dëshirója: I wished; (I would) like }
  dhomë: { dhóme: "(of, to) a room" }
  faturë: { fatúrës: "(of, to) the bill" }
  dua: { dója: I wanted; (I would) like, dónim: we wanted; (we would) like }
  ke të drejtë: { kéni të dréjtë: you have the right; you are right (polite or plural) }
  brenda: { brénda: within }
  kërkoj: { kërkójmë: we ask for; we look for }
  produkt: { prodúkti: "the product; (of, to) a product" }
  shikoj: { shikójë: (that he/she) look }
  njoftoj: { njoftóni: you let know; let know! (polite or plural) }
  bëj: { bë́ja: I was doing; I used to do; I used to make; (I would) make, bën: you do; he/she/it does (also makes); it is all right }
  kam: { kémi: we have; we have been (for a time), kam: I have }
  lokal: { lokálit: "(of, to) the café; (of, to) the bar" }
  jam: { ë́shtë: he/she/it is; has (with an -em verb's participle), jam: I am }
  hap: { hápja: I used to open; I was opening; (if) I opened }
  them: { thóni: you say; you tell (polite or plural) }
  marr: { mérrnim: we were taking; get (after të in the past); (we would) receive }
  duhet: { dúhej: had to; it was needed; should have }
  # The first wording of a form is the course default: these keep later, narrower senses local.
  te: { te: to; at (a person or spot) }
  pse: { pse: why }
  dot: { dot: (can't) manage to }
  që: { që: that; who; which; since (a time) }
  në: { në: in; to; at; on }
  si: { si: "how; like, as" }
  ta: { ta: to … it; it to you (të + e) }
  a: { a: (opens a yes-or-no question); or }
  ku: { ku: where }
  se: { se: that; because; than }
  i/him: { i: to him; to her }
  aq: { aq: that much; so }
  për të: { për të: in order to; for (doing) }
  për: { për: for; about; in (a time from now) }
  kush: { kush: who }
  me: { me: with; by }
  po/ing: { po: "(in progress: is …-ing, was …-ing)" }
  ç': { ç': what (short form) }
  shumë: { shúmë: very; a lot; many }
