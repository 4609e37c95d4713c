id: utbfffry
title: Town hall and neighbours
titleSq: Bashkia dhe fqinjët
pic: classical-building
reasons: [ roots ]
lessons:
  - id: l35hcoc8
    title: At the town hall
    words:
      - { id: w8fjkijs, sq: bashkí, en: town hall; municipality, pos: noun, gender: f, def: bashkía, pl: bashkí, pic: classical-building }
      - { id: w9bg6obn, sq: kryetár, en: chairman; head, pos: noun, gender: m, def: kryetári, pl: kryetárë, note: Kryetari i bashkisë is the mayor. }
      - { id: wwjb870y, sq: qendrór, en: central, pos: adjective, fem: qendróre }
      - { id: w1vnj4l0, sq: procedúrë, en: procedure, pos: noun, gender: f, def: procedúra, pl: procedúra }
      - { id: wrdb26ie, sq: vërtetím, en: written confirmation, pos: noun, gender: m, def: vërtetími, pl: vërtetíme, pic: page-facing-up }
      - { id: wdr331aj, sq: zyrtarísht, en: officially, pos: adverb }
    sentences:
      - id: sdtl15pb
        sq: Më falni, si shkohet te bashkia nga sheshi qendror?
        en: Excuse me, how does one get to the town hall from the central square?
        also:
          - (Më falni|Më fal), si (shkohet|mund të shkohet) (te bashkia|tek bashkia|në bashki) nga sheshi qendror?
          - (Më falni|Më fal), si shkohet nga sheshi qendror (te bashkia|në bashki)?
        gap: shkohet / shkuar / shkojnë
      - id: s71qgkyy
        sq: Kam për të marrë{marr} një vërtetim në bashki.
        en: I have a written confirmation to collect at the town hall.
        also:
          - (Unë) (kam për të marrë|duhet të marr|kam për të tërhequr) një vërtetim (në bashki|te bashkia|nga bashkia).
          - (Unë) kam një vërtetim (me shkrim) për të (marrë|tërhequr) (në bashki|te bashkia).
        gap: marrë / marr / mora
      - id: sauuozfn
        sq: Me kryetarin nuk flitet pa{pa} lënë takim.
        en: One can't talk to the chairman without making an appointment.
        also:
          - Me kryetarin nuk (flitet (dot)|mund të flitet|mund të flasësh) pa (lënë|caktuar) (një) takim.
          - Nuk (flitet (dot)|mund të flitet|mund të flasësh) me kryetarin pa (lënë|caktuar) (një) takim.
      - id: sxomliwo
        sq: Deri të premten procedura do të ketë përfunduar.
        en: By Friday the procedure will have finished.
        also:
          - Deri (të premten|ditën e premte) procedura do (të) ketë (përfunduar|mbaruar).
          - Procedura do (të) ketë (përfunduar|mbaruar) deri të premten.
        gap: ketë / ka / kenë
      - id: s7a3ll5w
        sq: Që nga sot jam zyrtarisht banor i{of} këtij qyteti.
        en: As of today I am officially a resident of this city.
        also:
          - (Që nga|Nga|Që|Prej) sot (unë) jam zyrtarisht (banor i|banore e) këtij qyteti.
          - (Që nga|Nga|Që|Prej) sot (unë) jam zyrtarisht një (banor i|banore e) këtij qyteti.
      - id: sf80gtg8
        sq: Vërtetimi merret në zyrën qendrore, por paguhet këtu.
        en: The confirmation is collected at the central office, but paid for here.
        also:
          - Vërtetimi (merret|tërhiqet) (në zyrën|te zyra|tek zyra) qendrore, (por|po) paguhet këtu.
      - id: sxpaq8ev
        sq: Bashkia është ngjitur me ndërtesën e{of} postës.
        en: The town hall is right next to the post office building.
        also:
          - Bashkia (është|ndodhet) (ngjitur me (ndërtesën|godinën) e|(fare|mu|) pranë (ndërtesës|godinës) së) postës.
      - id: sj565b3n
        sq: Kryetari i ri e{it} merr zyrtarisht detyrën nesër.
        en: The new chairman officially takes office tomorrow.
        also:
          - Kryetari i ri (e) (merr|fillon|nis) (zyrtarisht detyrën|detyrën zyrtarisht) nesër.
          - (Nesër kryetari i ri|Kryetari i ri nesër) (e) (merr|fillon|nis) (zyrtarisht detyrën|detyrën zyrtarisht).
  - id: l4lrsq84
    title: Election time
    words:
      - { id: whuhb34e, sq: partí, en: party (political), pos: noun, gender: f, def: partía, pl: partí }
      - { id: wazp75hf, sq: politíkë, en: politics; policy, pos: noun, gender: f, def: politíka, pl: politíka }
      - { id: wn873uvf, sq: fushátë, en: campaign, pos: noun, gender: f, def: fusháta, pl: fusháta, pic: megaphone }
      - { id: wdtfxfa0, sq: opozítë, en: opposition, pos: noun, gender: f, def: opozíta }
      - { id: w2s2rt1v, sq: përfaqësój, en: I represent, pos: verb, past: përfaqësóva, part: përfaqësúar }
      - { id: wadnttee, sq: korrupsión, en: corruption, pos: noun, gender: m, def: korrupsióni }
    sentences:
      - id: s30opon2
        sq: Në këtë tavolinë nuk flitet për politikë!
        en: At this table one doesn't talk about politics!
        also:
          - Në këtë (tavolinë|tryezë) nuk (flitet|bisedohet|diskutohet) për politikë!
          - Nuk (flitet|bisedohet|diskutohet) për politikë në këtë (tavolinë|tryezë)!
          - Në këtë (tavolinë|tryezë) nuk (flitet|bisedohet|diskutohet) për politikën!
        gap: flitet / flas / folur
      - id: s67jbm3b
        sq: Gjatë fushatës premtohet shumë dhe bëhet pak.
        en: During the campaign much is promised and little is done.
        also:
          - (Gjatë fushatës|Në fushatë) (premtohet shumë|shumë premtohet) (dhe|e) (bëhet pak|pak bëhet).
        gap: premtohet / premton / premtuar
      - id: swf1likd
        sq: Asnjë parti nuk më{me} përfaqëson plotësisht.
        en: No party represents me completely.
        also:
          - Asnjë parti nuk më përfaqëson (mua) (plotësisht|tërësisht|krejtësisht).
          - (Mua) nuk më përfaqëson (plotësisht asnjë parti|asnjë parti plotësisht).
      - id: s3yfvmwo
        sq: Opozita e{it} akuzon qeverinë për korrupsion.
        en: The opposition accuses the government of corruption.
        also:
          - Opozita (po) (e) akuzon (qeverinë për korrupsion|për korrupsion qeverinë).
      - id: skzgx573
        sq: Deri në mëngjes do{will} t'i kenë numëruar të gjitha votat.
        en: By morning they will have counted all the votes.
        also:
          - Deri në mëngjes (ata) do (t'i|të) kenë numëruar (të gjitha|gjithë) votat.
          - (Ata) do (t'i|të) kenë numëruar (të gjitha|gjithë) votat deri në mëngjes.
        gap: kenë / kanë / ketë
      - id: si0izimf
        sq: Të gjitha partitë thonë se do ta luftojnë korrupsionin.
        en: All the parties say they will fight corruption.
        also:
          - (Të gjitha|Gjithë) partitë thonë (se|që) (do (ta|të) luftojnë|kanë për ta luftuar) korrupsionin.
      - id: sotemzmb
        sq: Korrupsioni është vjedhje e{of} parave publike.
        en: Corruption is theft of public money.
        also:
          - Korrupsioni është (vjedhje|vjedhja|një vjedhje) e (parave|parasë) publike.
      - id: sck7mgsz
        sq: Pas fushatës do të vendosim për kë të{to} votojmë.
        en: After the campaign we will decide who to vote for.
        also:
          - (Pas|Mbas) fushatës (ne) do (të) vendosim (se) (për) kë (të|do të) votojmë.
          - (Ne) do (të) vendosim (pas fushatës (se) (për) kë (të|do të) votojmë|(se) (për) kë (të|do të) votojmë pas fushatës).
  - id: li67lak2
    title: Our street
    words:
      - { id: wq265nyc, sq: trotuár, en: pavement, pos: noun, gender: m, def: trotuári, pl: trotuáre }
      - { id: wpgife3g, sq: gaz, en: gas, pos: noun, gender: m, def: gázi, pl: gáze }
      - { id: wk31h3mr, sq: puním, en: piece of work; (plural) roadworks, pos: noun, gender: m, def: puními, pl: puníme, pic: construction }
      - { id: wzvbd6x3, sq: kosh, en: bin, pos: noun, gender: m, def: kóshi, pl: kósha, pic: wastebasket }
      - { id: w3by3fsx, sq: mirëmbáj, en: I maintain, pos: verb, past: mirëmbájta, part: mirëmbájtur }
      - { id: wdbj8q4k, sq: transpórt, en: transport, pos: noun, gender: m, def: transpórti, pic: bus }
    sentences:
      - id: s9lkqjdg
        sq: Në këtë trotuar nuk ecet nga makinat e parkuara.
        en: One can't walk on this pavement because of the parked cars.
        also:
          - Në këtë trotuar nuk (ecet (dot)|mund të ecet|mund të ecësh) (nga makinat e|për shkak të makinave të|prej makinave të) parkuara.
          - Nuk (ecet (dot)|mund të ecet|mund të ecësh) në këtë trotuar (nga makinat e|për shkak të makinave të) parkuara.
        gap: ecet / ecën / ecur
      - id: s9fngdy9
        sq: Thuhet se punimet do të kenë mbaruar para{before} dimrit.
        en: It is said that the roadworks will have finished before winter.
        also:
          - (Thuhet|Thonë) (se|që) punimet do (të) kenë (mbaruar|përfunduar) (para|përpara) dimrit.
          - (Thuhet|Thonë) (se|që) punimet (në rrugë|e rrugës|rrugore) do të kenë (mbaruar|përfunduar) (para|përpara) dimrit.
        gap: kenë / ketë / kanë
      - id: swlkrdun
        sq: Mbeturinat hidhen në kosh, jo pranë koshit.
        en: Rubbish is thrown in the bin, not next to the bin.
        also:
          - (Mbeturinat|Plehrat) hidhen (në kosh|te koshi), (dhe|e|) jo (pranë|afër) koshit.
          - (Mbeturinat|Plehrat) hidhen në kosh, (dhe|e|) jo ngjitur me koshin.
        gap: hidhen / hedhin / hidhet
      - id: sfnqof67
        sq: Kush e{it} mirëmban parkun, bashkia apo banorët?
        en: Who maintains the park, the town hall or the residents?
        also:
          - (Kush (e) mirëmban parkun|Parkun kush e mirëmban), bashkia apo banorët?
      - id: sqv30mjn
        sq: Në shkallë ndihet erë gazi, duhet lajmëruar dikush.
        en: There's a smell of gas on the stairs; someone must be told.
        also:
          - (Në shkallë|Te shkallët) (ndihet|vjen|ka|bie) erë (gazi|gaz), duhet (lajmëruar|njoftuar|të lajmërohet) dikush.
          - (Ndihet|Vjen|Ka|Bie) erë gazi në shkallë, duhet (lajmëruar|njoftuar) dikush.
          - ((Ndihet|Vjen|Ka|Bie) erë gazi (në shkallë|te shkallët)|(Në shkallë|Te shkallët) (ndihet|vjen|ka|bie) erë gazi), (duhet (lajmëruar|njoftuar) dikush|i duhet thënë dikujt).
      - id: sobzn3ya
        sq: Me transport publik udhëtohet lirë, por ngadalë.
        en: By public transport one travels cheaply, but slowly.
        also:
          - Me (transport|transportin) publik (udhëtohet|udhëton) lirë, (por|po) (ngadalë|avash).
      - id: sek6nevg
        sq: Ku ta vëmë koshin e ri?
        en: Where shall we put the new bin?
        also:
          - Ku (do) (ta|të) (vëmë|vendosim) (koshin|kazanin) e ri?
          - Koshin e ri ku (do) ta (vëmë|vendosim)?
      - id: sqd46w0s
        sq: Trotuari para{before} ndërtesës sonë sapo është shtruar.
        en: The pavement in front of our building has just been laid.
        also:
          - Trotuari (para|përpara) (ndërtesës sonë|pallatit tonë|godinës sonë) sapo (është shtruar|u shtrua).
  - id: lwu8jp09
    title: Over the fence
    words:
      - { id: w3v6m29g, sq: komshí, en: neighbour (informal), pos: noun, gender: m, def: komshíu, pl: komshínj, also: [ fqinj ] }
      - { id: wxyqqmun, sq: gardh, en: fence, pos: noun, gender: m, def: gárdhi, pl: gárdhe }
      - { id: weegdn8h, sq: pengój, en: I hinder; I get in the way of, pos: verb, past: pengóva, part: pengúar }
      - { id: w8mc90pr, sq: hall, en: trouble; worry, pos: noun, gender: m, def: hálli, pl: hálle }
      - { id: wpjhncv3, sq: pálë, en: pair; side (in a dispute), pos: noun, gender: f, def: pála, pl: pálë }
      - { id: wylhmgd2, sq: ndërhýj, en: I step in; I interfere, pos: verb, past: ndërhýra, part: ndërhýrë }
    sentences:
      - id: ssfomhxf
        sq: Komshiu i mirë njihet kur ke ndonjë hall.
        en: A good neighbour is known when you have some trouble.
        also:
          - (Komshiu|Fqinji|Një komshi|Një fqinj) i mirë (njihet|dallohet) kur ke (ndonjë|një|) (hall|problem|telash).
      - id: stkal0ei
        sq: Kemi për të rregulluar gardhin para se të{to} hyjnë dhitë.
        en: We have to mend the fence before the goats get in.
        also:
          - (Ne) (kemi për të (rregulluar|ndrequr|riparuar)|duhet (ta|të) (rregullojmë|ndreqim|riparojmë)) gardhin (para|përpara) se të (hyjnë|futen) dhitë.
          - (Ne) (kemi për të rregulluar|duhet (ta|të) (rregullojmë|ndreqim|riparojmë)) gardhin (para|përpara) se dhitë të (hyjnë|futen).
        gap: rregulluar / rregullojmë / rregulluam
      - id: s7kpclb4
        sq: A ju pengon makina ime aty ku e{it} kam lënë?
        en: Is my car in your (polite) way where I've left it?
        also:
          - (A) (po) ju pengon makina ime (aty|atje|) ku e (kam lënë|lashë)?
          - Makina ime (a) ju pengon (aty|atje|) ku e (kam lënë|lashë)?
      - id: s5rlef26
        sq: Duhen dëgjuar të dyja palët para se të{to} vendoset.
        en: Both sides must be heard before it is decided.
        also:
          - (Duhen dëgjuar|Duhet të dëgjohen) (të dyja|të dy) palët (para|përpara) se të vendoset.
          - (Të dyja|Të dy) palët (duhen dëgjuar|duhet të dëgjohen) (para|përpara) se të vendoset.
      - id: sklxuohx
        sq: Nuk kam për të ndërhyrë në sherrin e{of} komshinjve.
        en: I am not going to interfere in the neighbours' row.
        also:
          - (Unë) nuk (kam për të ndërhyrë|do (të) ndërhyj) në (sherrin|grindjen) e (komshinjve|fqinjëve).
        gap: ndërhyrë / ndërhyj / ndërhyra
      - id: sc9250r4
        sq: Komshinjtë do të kenë ikur, se nuk dëgjohet asgjë.
        en: The neighbours must have left, because nothing can be heard.
        also:
          - (Komshinjtë|Fqinjët) (do të|duhet të|do) (kenë ikur|jenë larguar), (se|sepse) nuk (po) dëgjohet (asgjë|gjë).
        gap: kenë / kanë / kishin
      - id: sreiocu7
        sq: Thuaju komshinjve ta ulin pak muzikën.
        en: Tell the neighbours to turn the music down a bit. (informal)
        also:
          - (Thuaju|U thuaj) (komshinjve|fqinjëve) (që) (ta|të) ulin (pak muzikën|muzikën pak).
      - id: sf5x08wt
        sq: Komshinjtë na ndihmojnë sa herë që kemi ndonjë hall.
        en: The neighbours help us whenever we have some trouble.
        also:
          - (Komshinjtë|Fqinjët) na ndihmojnë (sa herë (që)|çdo herë që|kurdo që) kemi (ndonjë|një) (hall|problem|telash).
          - Sa herë (që) kemi (ndonjë|një) (hall|problem|telash), (komshinjtë|fqinjët) na ndihmojnë.
  - id: l1jr0g79
    title: Rules are rules
    words:
      - { id: wmape57u, sq: i lígjshëm, en: lawful; legal, pos: adjective, fem: e lígjshme, also: [ ligjor ] }
      - { id: wsgnbkok, sq: shkel, en: I step on; I break (a rule), pos: verb, past: shkéla, part: shkélur }
      - { id: w5lwbf36, sq: detyrój, en: I force; I oblige, pos: verb, past: detyróva, part: detyrúar }
      - { id: wckuvo32, sq: inspektór, en: inspector, pos: noun, gender: m, def: inspektóri, pl: inspektórë }
      - { id: wrjmwvmg, sq: zbatój, en: I apply; I enforce, pos: verb, past: zbatóva, part: zbatúar }
      - { id: wy8g06p3, sq: drejtësí, en: justice, pos: noun, gender: f, def: drejtësía, pic: balance-scale }
    sentences:
      - id: sa9rm0f7
        sq: A është e ligjshme të{to} ndërtohet kaq afër lumit?
        en: Is it legal to build so close to the river?
        also:
          - (A) është e ligjshme (që) të (ndërtohet|ndërtosh) (kaq|aq) (afër|pranë) lumit?
        gap: ndërtohet / ndërtuar / ndërton
      - id: szhfcb3d
        sq: Kush e{it} shkel ligjin ka për të paguar gjobë.
        en: Whoever breaks the law is going to pay a fine.
        also:
          - (Kush|Kushdo që|Ai që) (e) shkel ligjin (ka për të paguar|do (të) paguajë) (një) gjobë.
          - (Kush|Kushdo që|Ai që) (e) thyen ligjin (ka për të paguar|do të paguajë) (një) gjobë.
        gap: paguar / paguajë / paguan
      - id: suhold9g
        sq: Inspektori i{them} detyroi ta prishnin katin e fundit.
        en: The inspector forced them to pull down the top floor.
        also:
          - (Inspektori|Inspektorja) i detyroi (ata) (që) (ta|të) (prishnin|prishin|shembnin) katin e (fundit|sipërm).
      - id: sdw22ny9
        sq: Ligjet janë të mira, por nuk zbatohen gjithmonë.
        en: The laws are good, but they aren't always enforced.
        also:
          - Ligjet janë të mira, (por|po) (nuk zbatohen (gjithmonë|gjithnjë)|jo (gjithmonë|gjithnjë) zbatohen).
        gap: zbatohen / zbatojnë / zbatohet
      - id: s8790ed1
        sq: Pa{pa} drejtësi nuk jetohet në paqe.
        en: Without justice one cannot live in peace.
        also:
          - Pa drejtësi nuk (jetohet (dot)|mund të jetohet|mund të jetosh|rrohet) në paqe.
          - Nuk (jetohet (dot)|mund të jetohet|mund të jetosh) në paqe pa drejtësi.
      - id: sifr6sg9
        sq: Askush nuk mund të{to} të{you} detyrojë të{to} firmosësh.
        en: Nobody can force you (informal) to sign.
        also:
          - (Askush|Asnjeri) nuk (mund të të detyrojë|të detyron dot) (që) të (firmosësh|nënshkruash).
          - Nuk (mund të të detyrojë|të detyron dot) (askush|njeri) të (firmosësh|nënshkruash).
      - id: sfr4bv9g
        sq: Polici{polic} na detyroi ta lëviznim makinën.
        en: The policeman forced us to move the car.
        also:
          - Polici na detyroi (që) (ta|të) (lëviznim|lëvizim|zhvendosnim|hiqnim) makinën.
      - id: s69bicom
        sq: Policët janë këtu për të zbatuar ligjin.
        en: The police officers are here to enforce the law.
        also:
          - (Policët|Oficerët e policisë) janë këtu (për (të|ta) zbatuar|që (të|ta) zbatojnë) ligjin.
  - id: l2k2gtkh
    title: Lending a hand
    words:
      - { id: wkz6dx5a, sq: vullnetár, en: volunteer, pos: noun, gender: m, def: vullnetári, pl: vullnetárë, pic: person-raising-hand }
      - { id: wowactv0, sq: anëtár, en: member, pos: noun, gender: m, def: anëtári, pl: anëtárë }
      - { id: wjd48gn3, sq: marr pjésë, en: I take part, pos: phrase }
      - { id: wibzegz8, sq: shoqátë, en: association, pos: noun, gender: f, def: shoqáta, pl: shoqáta }
      - { id: wchyumwx, sq: i moshúar, en: elderly, pos: adjective, fem: e moshúar, pic: older-person }
      - { id: wfm1y6er, sq: misión, en: mission, pos: noun, gender: m, def: misióni, pl: misióne }
    sentences:
      - id: s34ch7na
        sq: Kërkohen vullnetarë për të pastruar plazhin të dielën.
        en: Volunteers are wanted to clean the beach on Sunday.
        also:
          - (Kërkohen|Duhen|Nevojiten) vullnetarë (për (të|ta) pastruar plazhin|për pastrimin e plazhit|që të pastrojnë plazhin) të dielën.
        gap: Kërkohen / Kërkohet / Kërkoj
      - id: srp2mh5s
        sq: Si mund të{to} bëhem anëtar i{of} shoqatës suaj?
        en: How can I become a member of your (plural) association?
        also:
          - Si (mund të bëhem|bëhem) (anëtar i|anëtare e) shoqatës suaj?
          - Si mund të (bëhem (anëtar|anëtare)|anëtarësohem) në shoqatën tuaj?
      - id: slmnwjl3
        sq: Do të marr pjesë patjetër, ke për ta parë!
        en: I'll definitely take part, you'll (informal) see!
        also:
          - (Unë) (do (të) marr pjesë patjetër|patjetër (që) do (të) marr pjesë), (ke për (ta|të) parë|do (ta|të) shohësh)!
          - (Unë) (do të marr pjesë (patjetër|me siguri)|(patjetër|me siguri) do të marr pjesë), (ke për ta parë|do (ta|të) (shohësh|shikosh))!
      - id: s87m5y5j
        sq: Misioni ynë është të{to} ndihmojmë njerëzit e moshuar.
        en: Our mission is to help elderly people.
        also:
          - Misioni ynë është (që) (të|t'i) ndihmojmë (njerëzit e moshuar|të moshuarit|personat e moshuar).
      - id: s6vifkrc
        sq: Deri në mbrëmje vullnetarët do të kenë mbjellë njëqind pemë.
        en: By evening the volunteers will have planted a hundred trees.
        also:
          - Deri në (mbrëmje|darkë) vullnetarët do (të) kenë mbjellë njëqind pemë.
          - Vullnetarët do (të) kenë mbjellë njëqind pemë deri në (mbrëmje|darkë).
        gap: mbjellë / mbjellin / mbollën
      - id: s88b5dd7
        sq: Në mbledhje morën pjesë të gjithë anëtarët e{of} shoqatës.
        en: All the members of the association took part in the meeting.
        also:
          - (Të gjithë|Gjithë) anëtarët e shoqatës (morën|kanë marrë) pjesë në (mbledhje|takim).
        gap: shoqatës / shoqata / shoqatën
      - id: stgiavp1
        sq: A pranoni vullnetarë që nuk flasin mirë shqip?
        en: Do you (plural) accept volunteers who don't speak Albanian well?
        also:
          - (Ju) (a) pranoni vullnetarë (që|të cilët) nuk (flasin (mirë shqip|shqip mirë)|(e) flasin mirë shqipen)?
      - id: srvfenom
        sq: Vullnetarët janë kujdesur gjithë dimrin për zonjën e moshuar.
        en: The volunteers have looked after the elderly lady all winter.
        also:
          - Vullnetarët (janë kujdesur|u kujdesën) ((gjithë|tërë) dimrin për ((zonjën|gruan) e moshuar|të moshuarën)|për ((zonjën|gruan) e moshuar|të moshuarën) ((gjithë|tërë) dimrin|gjatë gjithë dimrit)).
          - (Gjithë|Tërë) dimrin vullnetarët (janë kujdesur|u kujdesën) për (zonjën|gruan) e moshuar.
story:
  title: One stamp
  scene: The town hall in Prizren. Leo needs a permit for a wedding in his courtyard. The teacher is the clerk.
  lines:
    - who: leo
      sq: Mirëdita. Ku merret leja për një dasmë në oborr? Më{me} duhet vetëm një vulë.
      en: Good afternoon. Where does one get the permit for a wedding in a courtyard? I only need one stamp.
    - who: teacher
      sq: Nuk jepet kaq lehtë. Keni për të mbledhur{mbledh} firmat e{of} të gjithë komshinjve.
      en: It isn't given so easily. You have to collect the signatures of all the neighbours.
    - who: vlora
      sq: Janë vetëm njëzet shtëpi, Leo. Deri në drekë do të kemi mbaruar.
      en: It's only twenty houses, Leo. We'll have finished by lunchtime.
    - who: teacher
      sq: Ja ku jeni! Kanë kaluar tri ditë. Çfarë ju pengoi?
      en: There you are! It's been three days. What held you up?
    - who: leo
      sq: Tridhjetë e{and} tetë çaje. Në atë rrugicë nuk firmoset pa{pa} u{self} ulur{ulem}.
      en: Thirty-eight teas. In that lane nothing gets signed without sitting down.
    - who: vlora
      sq: "Dhe të gjithë kishin të njëjtin hall: zhurma durohet vetëm po të jesh i ftuar."
      en: "And they all had the same worry: noise is only bearable if you're invited."
    - who: leo
      sq: Kështu që i{them} ftuam. Tetëdhjetë veta. Tani bëhemi pesëqind.
      en: So we invited them. Eighty people. That makes five hundred of us.
    - who: teacher
      sq: Të gjithë marrin pjesë? Po{but} atëherë kush ka për t'u ankuar?
      en: They're all taking part? But then who is going to complain?
    - who: leo
      sq: Askush. Do të hiqen edhe gardhet, që të ketë vend.
      en: Nobody. Even the fences are coming down, to make room.
    - who: teacher
      sq: Atëherë, zyrtarisht, është darkë në familje. Nuk kërkohet leje.
      en: Then, officially, it's a family dinner. No permit is required.
    - who: leo
      sq: Tri ditë për asgjë? Dua të paktën vulën, për kujtim!
      en: Three days for nothing? I want the stamp at least, as a souvenir!
    - who: teacher
      sq: Një moment. Këtu ka nëntëmbëdhjetë firma. Mungon shtëpia me portë jeshile.
      en: One moment. There are nineteen signatures here. The house with the green gate is missing.
    - who: vlora
      sq: Trokitëm çdo ditë. Zonja do të ketë qenë në punë.
      en: We knocked every day. The lady must have been at work.
    - who: teacher
      sq: Në punë ishte. Dhe thuhet se e{it} ka gjumin shumë të lehtë.
      en: She was at work. And it is said that she's a very light sleeper.
    - who: leo
      sq: E{it} kuptova. Zonjë, a do të na nderonit në dasmë?
      en: I see. Madam, would you do us the honour of coming to the wedding?
    - who: teacher
      sq: Meqë e{it} kërkon procedura. Pesëqind e{and} një. Ja vula!
      en: Since the procedure requires it. Five hundred and one. Here's your stamp!
glosses:
  - { id: wue21z4p, sq: komúnë, en: town hall; municipality (Kosovo), pos: noun, gender: f, def: komúna }
  - { id: w9arg42d, sq: kojshí, en: neighbour (Kosovo), pos: noun, gender: m, def: kojshíu }
  - { id: w4yb2esu, sq: fírmë, en: signature; firm, pos: noun, gender: f, def: fírma }
  - { id: wg8coj2s, sq: vjédhje, en: theft, pos: noun, gender: f, def: vjédhja }
  - { id: wmso73u6, sq: ngjítur me, en: right next to, pos: preposition }
forms:
  parkoj: { parkóhet: one parks, e parkúara: parked (feminine plural) }
  shkoj: { shkóhet: one goes, shku: gone (Kosovo); go (in "me shku") }
  kryetar: { kryetárin: the chairman (object) }
  paguaj: { pagúhet: it is paid for }
  fushatë: { fushátës: (of) the campaign }
  premtoj: { premtóhet: it is promised }
  përfaqësoj: { përfaqësón: you represent; he/she/it represents }
  akuzoj: { akuzón: you accuse; he/she/it accuses }
  qeveri: { qeverínë: the government (object) }
  votë: { vótat: the votes }
  parti: { partítë: the parties }
  luftoj: { luftójnë: they fight }
  korrupsion: { korrupsiónin: corruption (object) }
  eci: { écet: one walks }
  punim: { punímet: the roadworks }
  hedh: { hídhen: they are thrown }
  kosh: { kóshit: (of) the bin, kóshin: the bin (object) }
  mirëmbaj: { mirëmbán: you maintain; he/she maintains }
  park: { párkun: the park (object) }
  udhëtoj: { udhëtóhet: one travels }
  njoh: { njíhet: he/she/it is known }
  gardh: { gárdhin: the fence (object), gárdhet: the fences }
  hyj: { hýjnë: they go in }
  pengoj: { pengón: it is in the way, pengói: it held up; it hindered }
  palë: { pálët: the sides }
  sherr: { shérrin: the row (object) }
  komshi: { komshínjve: of the neighbours; to the neighbours, komshínjtë: the neighbours }
  dëgjoj: { dëgjóhet: it is heard }
  ligj: { lígjin: the law (object) }
  detyroj: { detyrói: he/she forced, detyrójë: (that he/she) force }
  prish: { príshnin: they were pulling down; (they would) pull down }
  zbatoj: { zbatóhen: they are enforced }
  jetoj: { jetóhet: one lives }
  firmos: { firmósësh: (that you) sign, firmóset: one signs; it is signed }
  kërkoj: { kërkóhen: they are wanted, kërkón: you look for; he/she looks for (also asks for); it requires }
  plazh: { plázhin: the beach (object) }
  shoqatë: { shoqátës: of the association }
  ndihmoj: { ndihmójmë: we help }
  vullnetar: { vullnetárët: the volunteers }
  anëtar: { anëtárët: the members }
  firmë: { fírmat: the signatures, fírma: signatures; the signature }
  çaj: { çáje: teas }
  duroj: { duróhet: it is bearable }
  ftoj: { ftúam: we invited }
  bëhem: { bë́hemi: we become }
  heq: { híqen: they are removed }
  vulë: { vúlën: the stamp (object) }
  trokas: { trokítëm: we knocked }
  nderoj: { nderónit: you honoured; (you would) honour (polite or plural) }
  marr pjesë: { mórën pjésë: they took part, márrin pjésë: they take part }
  merrem: { mérret: it is collected; one gets }
  ndihem: { ndíhet: it is felt; one can smell }
  zgjedhje: { zgjédhje: elections }
  ndërtesë: { ndërtésën: the building (object), ndërtésës: (of) the building }
  detyrë: { detýrën: the duty; the task; office (object) }
  para/money: { paráve: of the money }
  publik: { publíke: public (feminine) }
  vë: { vë́më: we put }
  them: { thúaju: tell them! }
  ul: { úlin: they lower; they turn down }
  lëviz: { lëvíznim: we were moving; (we would) move }
  polic: { polícët: the police officers }
  pranoj: { pranóni: you accept (polite or plural) }
  dimër: { dímrin: the winter (object) }
  zonjë: { zónjën: the lady (object) }
  qytet: { qytéti: the city; (of) a city }
  gaz: { gázi: the gas; (of) gas }
  shkel: { shkel: he/she breaks (a rule) }
  t'u: { t'u: to (before an -em verb) }
  shtroj: { shtrúar: laid; paved (participle) }
  deri: { déri: by (a time) }
  i ftuar: { i ftúar: guest }
  për të: { për të: "in order to; for (doing); to (after kam: have to, going to)" }
  për: { për: "for; about; in (a time from now); to (after kam: have to, going to)" }
  takim: { takím: meeting; date; appointment }
  lë: { lë́në: "they leave; left (participle); making (an appointment, after pa)" }
  nga: { nga: from; by; towards; where from; because of }
  duhet: { dúhen: they are needed; they must be (before a participle) }
  do të: { do të: will; would (before an imperfect); must (in a guess) }
  kush: { kush: who; whoever }
  jam: { jánë: they are; have (with an -em verb's participle) }
  vend: { vend: place; seat; country; room }
  me: { me: "with; by; to (before a verb, Gheg)" }
