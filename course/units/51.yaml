id: ubg5im5s
title: Regrets
titleSq: Sikur ta kisha ditur
pic: pensive-face
reasons: []
lessons:
  - id: lndavczi
    title: Missed chances
    words:
      - { id: w73qnyx2, sq: keqárdhje, en: regret; sympathy, pos: noun, gender: f, def: keqárdhja }
      - { id: warf3co8, sq: peng, en: lasting regret; pledge, pos: noun, gender: m, def: péngu, pl: péngje, note: "Më ka mbetur peng means \"I have always regretted it\"." }
      - { id: wlgx29kl, sq: gabój, en: I make a mistake, pos: verb, past: gabóva, part: gabúar }
      - { id: wbpv1uzy, sq: refuzój, en: I refuse; I turn down, pos: verb, past: refuzóva, part: refuzúar, pic: person-gesturing-no }
      - { id: wyg7i4zp, sq: shfrytëzój, en: I make use of, pos: verb, past: shfrytëzóva, part: shfrytëzúar }
      - { id: wf3tahrk, sq: fatkeqësísht, en: unfortunately, pos: adverb, also: [ për fat të keq ] }
    sentences:
      - id: ssdcblfk
        sq: Po{if} ta kisha{kam} ditur, nuk do të kisha{kam} refuzuar.
        en: If I had known, I wouldn't have refused.
        also:
          - (Po ta|Sikur ta|Nëse do ta) (kisha ditur|dija), (unë) nuk do (të|ta|) kisha refuzuar.
          - (Unë) nuk do (të|ta|) kisha refuzuar, (po ta|sikur ta|nëse do ta) (kisha ditur|dija).
        gap: ditur / dija / di
      - id: smiw7uoa
        sq: Më{me} ka mbetur peng që nuk mësova shqip nga gjyshja.
        en: I have always regretted that I didn't learn Albanian from Grandma.
        also:
          - Më ka (mbetur|ngelur) (gjithmonë) peng që nuk (mësova shqip|e mësova shqipen) (nga gjyshja|prej gjyshes).
          - E kam (pasur gjithmonë) peng që nuk (mësova shqip|e mësova shqipen) (nga gjyshja|prej gjyshes).
          - (Unë) (gjithmonë jam penduar|jam penduar gjithmonë) që nuk (mësova shqip|e mësova shqipen) (nga gjyshja|prej gjyshes).
          - (Gjithmonë më ka ardhur keq|Më ka ardhur gjithmonë keq|Gjithmonë më ka mbetur peng) që nuk (mësova shqip|e mësova shqipen) (nga gjyshja|prej gjyshes).
      - id: su315w27
        sq: Sikur ta kishim shfrytëzuar atë mundësi!
        en: If only we had made use of that opportunity!
        also:
          - (Ah) sikur (ta|të) kishim shfrytëzuar atë (mundësi|rast|shans)!
        gap: kishim / kemi / kishin
      - id: s90i9f7p
        sq: Do të kisha{kam} ardhur, por fatkeqësisht isha me grip.
        en: I would have come, but unfortunately I had the flu.
        also:
          - (Unë) do (të) kisha ardhur, (por|po) (fatkeqësisht|për fat të keq) (isha me|kisha) grip.
        gap: kisha / kam / kishte
      - id: s6xhpi35
        sq: Në vendin tënd, kushdo do të kishte gabuar.
        en: In your (informal) place, anyone would have made a mistake.
        also:
          - Në vendin tënd, (kushdo|çdokush|gjithkush) do (të) kishte (gabuar|bërë gabim|bërë një gabim).
          - (Kushdo|Çdokush|Gjithkush) do (të) kishte (gabuar|bërë gabim|bërë një gabim) në vendin tënd.
          - (Kushdo|Çdokush|Gjithkush) në vendin tënd do (të) kishte gabuar.
      - id: sqcd99p4
        sq: E{it} shitëm shtëpinë e{of} fshatit me shumë keqardhje.
        en: We sold the village house with great regret.
        also:
          - (Ne) (e) shitëm shtëpinë (e fshatit|në fshat) me (shumë keqardhje|keqardhje të madhe).
          - Me (shumë keqardhje|keqardhje të madhe) (e) shitëm shtëpinë (e fshatit|në fshat).
          - Shtëpinë e fshatit e shitëm me (shumë keqardhje|keqardhje të madhe).
      - id: scz195kw
        sq: Ai ishte gabimi më{more} i madh i{of} jetës sime.
        en: That was the biggest mistake of my life.
        also:
          - (Ai|Ky|) (ishte|ka qenë|qe) gabimi më i madh (i jetës sime|në jetën time).
      - id: suv4idyy
        sq: Fatkeqësisht, të kaluarën nuk e{it} ndryshojmë dot.
        en: Unfortunately, we can't change the past.
        also:
          - (Fatkeqësisht|Për fat të keq), (ne) nuk ((e) ndryshojmë dot|(mund|mundemi) (ta|të) ndryshojmë) (të kaluarën|të shkuarën).
          - (Fatkeqësisht|Për fat të keq), (të kaluarën|të shkuarën) nuk (e ndryshojmë dot|mund ta ndryshojmë).
  - id: lcy7r7oh
    title: I should have listened
    words:
      - { id: w5lysk9d, sq: paralajmërój, en: I warn, pos: verb, past: paralajmëróva, part: paralajmërúar, pic: warning }
      - { id: wkzfdjgi, sq: kokëfórtë, en: stubborn, pos: adjective, fem: kokëfórtë }
      - { id: w5ogtxp3, sq: këmbëngúl, en: I insist, pos: verb, past: këmbëngúla, part: këmbëngúlur }
      - { id: wzw3dpb9, sq: budallallë́k, en: silly thing; nonsense, pos: noun, gender: m, def: budallallë́ku, pl: budallallë́qe }
      - { id: wn7qze0y, sq: mend, en: good sense; brains, pos: noun, gender: f, def: méndtë, note: "Plural only. Ka mend means \"he is clever\"." }
      - { id: wr0pzdat, sq: veprím, en: action, pos: noun, gender: m, def: veprími, pl: vepríme }
    sentences:
      - id: sydizsjk
        sq: Duhej të{to} më{me} kishe paralajmëruar për specin!
        en: You (informal) should have warned me about the pepper!
        also:
          - (Ti) (duhej|duhet) të më kishe paralajmëruar për specin!
          - (Ti) duhej të më paralajmëroje për specin!
          - (Ti) (duhej|duhet) të më kishe paralajmëruar për piperin!
        gap: kishe / kisha / ishe
      - id: s2mk0vre
        sq: Po të mos ishte kaq kokëfortë, do të na kishte dëgjuar.
        en: If he weren't so stubborn, he would have listened to us.
        also:
          - (Po të mos|Sikur të mos|Nëse nuk do të) ishte (kaq|aq) kokëfortë, (ai) do (të) na kishte dëgjuar.
          - (Ai) do (të) na kishte dëgjuar (po të mos|sikur të mos|nëse nuk do të) ishte (kaq|aq) kokëfortë.
      - id: sdfuo16p
        sq: Nuk do të kisha{kam} ngrënë aq shumë, por Drita këmbënguli.
        en: I wouldn't have eaten so much, but Drita insisted.
        also:
          - (Unë) nuk do (të) kisha ngrënë (aq|kaq) (shumë), (por|po) (Drita këmbënguli|këmbënguli Drita|Drita nguli këmbë).
          - (Unë) nuk do (të) kisha ngrënë (aq|kaq) (shumë), (por|po) Drita insistoi.
        gap: ngrënë / hëngra / haja
      - id: sq4tegbq
        sq: Bëra një budallallëk dhe tani më{me} vjen turp.
        en: I did a silly thing and now I'm ashamed.
        also:
          - (Unë) (bëra|kam bërë) një budallallëk (dhe|e) tani (më vjen|kam) turp.
          - (Unë) (bëra|kam bërë) një marrëzi (dhe|e) tani (më vjen|kam) turp.
      - id: sk7c0qww
        sq: Po të kisha{kam} pasur mend, do ta kisha{kam} blerë atëherë.
        en: If I had had any sense, I would have bought it then.
        also:
          - (Po të|Sikur të|Nëse do të) kisha (pasur) mend, (unë) do ta kisha blerë (që) atëherë.
          - (Unë) do ta kisha blerë (që) atëherë, (po të|sikur të|nëse do të) kisha (pasur) mend.
          - (Po të|Sikur të|Nëse do të) kisha pasur pak mend, (unë) do ta kisha blerë (që) atëherë.
        gap: blerë / bleva / blija
      - id: sgdpo46i
        sq: Nuk do ta kisha{kam} pritur një veprim të tillë nga ti.
        en: I wouldn't have expected such an action from you (informal).
        also:
          - (Unë) nuk do (ta|të) kisha pritur një (veprim të tillë|të tillë veprim) (nga ti|prej teje).
          - (Nga ti|Prej teje) nuk do (ta|të) kisha pritur një veprim të tillë.
          - Një veprim të tillë nuk do ta kisha pritur (nga ti|prej teje).
      - id: sorbk5ab
        sq: Mos fol budallallëqe, do të kishte qenë çmenduri!
        en: Don't talk nonsense, it would have been madness! (informal)
        also:
          - Mos (fol|thuaj) (budallallëqe|marrëzi|gjepura), (kjo) do (të) kishte qenë (një) (çmenduri|marrëzi)!
          - Mos fol kot, do (të) kishte qenë (një) (çmenduri|marrëzi)!
          - Mos (fol|thuaj) marrëzira, (kjo) do (të) kishte qenë (një) çmenduri!
      - id: siut31aw
        sq: U përpoqa të{to} të{you} paralajmëroja, por nuk deshe të{to} dëgjoje.
        en: I tried to warn you (informal), but you didn't want to listen.
        also:
          - (Unë) (u përpoqa|u mundova|provova) të të (paralajmëroja|paralajmëroj), por (ti) nuk (deshe|doje) të (më) dëgjoje.
  - id: lgnuhhya
    title: "More haste, less speed"
    words:
      - { id: wnqzczxm, sq: nxitím, en: hurry; haste, pos: noun, gender: m, def: nxitími }
      - { id: wqwhyutb, sq: i pakujdésshëm, en: careless, pos: adjective, fem: e pakujdésshme }
      - { id: wkbccjc7, sq: pasójë, en: consequence, pos: noun, gender: f, def: pasója, pl: pasója }
      - { id: wryel0pa, sq: shmang, en: I avoid, pos: verb, past: shmánga, part: shmángur }
      - { id: w957lubd, sq: dëm, en: damage; harm, pos: noun, gender: m, def: dë́mi, pl: dë́me }
      - { id: w64n3833, sq: shkaktój, en: I cause, pos: verb, past: shkaktóva, part: shkaktúar }
    sentences:
      - id: s7dmfj24
        sq: Nga nxitimi i{them} lashë çelësat brenda.
        en: In my hurry I left the keys inside.
        also:
          - (Nga nxitimi|Prej nxitimit|Në nxitim|Në nxitim e sipër) (unë) (i) (lashë|harrova) (çelësat brenda|brenda çelësat).
          - (Unë) (i) (lashë|harrova) çelësat brenda nga nxitimi.
      - id: shybf395
        sq: Po të ishim nisur{nisem} herët, do ta kishim shmangur trafikun.
        en: If we had set off early, we would have avoided the traffic.
        also:
          - (Po të|Sikur të|Nëse do të) ishim nisur herët, (ne) do (ta|të) kishim shmangur trafikun.
          - (Ne) do (ta|të) kishim shmangur trafikun (po të|sikur të|nëse do të) ishim nisur herët.
        gap: ishim / ishin / jemi
      - id: sifds5xw
        sq: Aksidentin e{it} shkaktoi një shofer i pakujdesshëm.
        en: A careless driver caused the accident.
        also:
          - Një shofer i pakujdesshëm (e) (shkaktoi|ka shkaktuar) aksidentin.
          - Aksidentin e ka shkaktuar një shofer i pakujdesshëm.
      - id: seeleews
        sq: Dëmi mund të{to} kishte qenë shumë më{more} i madh.
        en: The damage could have been much greater.
        also:
          - Dëmi mund të (kishte qenë|ishte) shumë më i madh.
          - Mund të kishte qenë shumë më i madh dëmi.
        gap: qenë / ishte / jetë
      - id: swdt2yvp
        sq: Duhej t'i kishit menduar{mendoj} pasojat më{more} herët.
        en: You (plural) should have thought about the consequences earlier.
        also:
          - (Ju) (duhej|duhet) (t'i kishit menduar|të kishit menduar për) pasojat (më herët|më parë|më përpara).
          - (Ju) (duhej|duhet) (t'i kishit menduar (më herët|më parë)|të kishit menduar (më herët|më parë) për) pasojat.
        gap: kishit / kishin / kishim
      - id: sfod8gww
        sq: Sikur ta kishe mbyllur rubinetin, nuk do të kishte ndodhur{ndodh} asgjë.
        en: If you (informal) had turned off the tap, nothing would have happened.
        also:
          - (Sikur|Po|Nëse do) (ta|të) kishe mbyllur (rubinetin|çezmën), (nuk do (të) kishte ndodhur (asgjë|gjë)|asgjë nuk do (të) kishte ndodhur).
          - (Nuk do (të) kishte ndodhur (asgjë|gjë)|Asgjë nuk do (të) kishte ndodhur) (sikur|po|nëse do) (ta|të) kishe mbyllur (rubinetin|çezmën).
      - id: svpd9m9y
        sq: Nga nxitimi preva gishtin me thikë.
        en: In my hurry I cut my finger with a knife.
        also:
          - (Nga nxitimi|Prej nxitimit|Në nxitim|Në nxitim e sipër) (unë) (e) preva gishtin me (një) thikë.
          - (Unë) (e) preva gishtin me (një) thikë nga nxitimi.
      - id: s7e0cszs
        sq: Kjo ishte mënyra më{more} e mirë për të shmangur dëmin.
        en: This was the best way to avoid the damage.
        also:
          - (Kjo) (ishte|qe|ka qenë) mënyra më e mirë për (të|ta) (shmangur|evituar) dëmin.
  - id: lo6096wv
    title: A near thing
    words:
      - { id: we2ok4h1, sq: për pak, en: very nearly; for a little, pos: phrase }
      - { id: wf21auch, sq: shyqýr, en: thank goodness, pos: interjection }
      - { id: wh9uyvaq, sq: rrëshqás, en: I slip; I slide, pos: verb, past: rrëshqíta, part: rrëshqítur }
      - { id: w2a7rcgi, sq: grópë, en: pit; pothole, pos: noun, gender: f, def: grópa, pl: grópa, pic: hole }
      - { id: wlsfmibu, sq: pësój, en: I come to harm; I undergo, pos: verb, past: pësóva, part: pësúar }
      - { id: wgune49z, sq: mbërríj, en: I arrive, pos: verb, past: mbërríta, part: mbërrítur, also: [ arrij ] }
    sentences:
      - id: s2roahw8
        sq: Rrëshqita në shkallë dhe për pak rashë.
        en: I slipped on the stairs and very nearly fell.
        also:
          - (Unë) rrëshqita (në shkallë|te shkallët|nëpër shkallë) (dhe|e) (për pak|për pak sa nuk|gati sa nuk|gati|desh) rashë.
      - id: s3xhl4z3
        sq: Shyqyr që nuk keni pësuar gjë!
        en: Thank goodness you (plural) haven't come to any harm!
        also:
          - Shyqyr (që) (ju) nuk (keni pësuar|pësuat) (gjë|asgjë|asnjë dëm)!
      - id: sjx98ibo
        sq: Po të kishte pasur dritë, do ta kisha{kam} parë gropën.
        en: If there had been light, I would have seen the pothole.
        also:
          - (Po të|Sikur të|Nëse do të) kishte (pasur) dritë, (unë) do (ta|të) kisha parë gropën.
          - (Unë) do (ta|të) kisha parë gropën (po të|sikur të|nëse do të) kishte (pasur) dritë.
        gap: pasur / pati / ketë
      - id: shdc4gua
        sq: Me taksi do të kishim mbërritur në kohë.
        en: By taxi we would have arrived on time.
        also:
          - Me taksi (ne) do (të) kishim (mbërritur|arritur) në (kohë|orar).
          - (Ne) do (të) kishim (mbërritur|arritur) në (kohë|orar) me taksi.
        gap: kishim / kemi / kishit
      - id: sldpz38j
        sq: Pa{pa} ndihmën tënde do ta kisha{kam} pësuar keq.
        en: Without your (informal) help I would have come off badly.
        also:
          - Pa ndihmën tënde unë do ta kisha pësuar keq.
          - (Unë) do ta kisha pësuar keq pa ndihmën tënde.
        gap: pësuar / pësova / pësoja
      - id: sgp4ohz2
        sq: Shyqyr që mbërritët, se u bëmë merak!
        en: Thank goodness you (plural) have arrived, because we got worried!
        also:
          - Shyqyr (që) (mbërritët|arritët|erdhët|keni mbërritur), (se|sepse) (ne) (u bëmë merak|u shqetësuam)!
      - id: s4lxwuxz
        sq: Shyqyr që kanë shpëtuar të gjithë nga zjarri!
        en: Thank goodness they have all escaped from the fire!
        also:
          - Shyqyr (që) (ata) (kanë shpëtuar të gjithë|të gjithë kanë shpëtuar|shpëtuan të gjithë|të gjithë shpëtuan) (nga zjarri|prej zjarrit)!
          - Shyqyr (që) (i kanë shpëtuar të gjithë|të gjithë i kanë shpëtuar) zjarrit!
      - id: s3juuyz3
        sq: Mbërritëm në momentin e fundit dhe për pak e{it} humbëm anijen.
        en: We arrived at the last moment and very nearly missed the ship.
        also:
          - (Ne) (mbërritëm|arritëm) në (momentin|çastin) e fundit (dhe|e) (për pak|për pak sa nuk|gati sa nuk|gati|desh) (e) humbëm anijen.
  - id: lz5ikuj6
    title: What I shouldn't have said
    words:
      - { id: wd6p6jac, sq: hesht, en: I keep quiet, pos: verb, past: héshta, part: héshtur, pic: zipper-mouth-face }
      - { id: w9i1rosd, sq: ofendój, en: I offend, pos: verb, past: ofendóva, part: ofendúar, also: [ fyej ] }
      - { id: w7dx67uv, sq: zhgënjéj, en: I disappoint, pos: verb, past: zhgënjéva, part: zhgënjýer }
      - { id: wyqf6rsh, sq: ndjésë, en: apology; pardon, pos: noun, gender: f, def: ndjésa, note: Kërkoj ndjesë is a little more formal than kërkoj falje. }
      - { id: wgrn2qcv, sq: sjéllje, en: behaviour, pos: noun, gender: f, def: sjéllja, pl: sjéllje }
      - { id: wyuo2e09, sq: sqarój, en: I clear up; I clarify, pos: verb, past: sqaróva, part: sqarúar }
    sentences:
      - id: sgciqxg3
        sq: Do të kishte qenë më{more} mirë të{to} kisha{kam} heshtur.
        en: It would have been better if I had kept quiet.
        also:
          - Do (të) (kishte qenë|ishte) më mirë (të|po të|sikur të|nëse do të) kisha heshtur.
          - (Po të|Sikur të) kisha heshtur, do (të) (kishte qenë|ishte) më mirë.
          - Më mirë të kisha heshtur.
        gap: heshtur / heshta / hesht
      - id: s7bgro9s
        sq: Kërkoj ndjesë, nuk doja t'ju ofendoja.
        en: I apologise, I didn't want to offend you (polite).
        also:
          - (Ju) kërkoj (ndjesë|falje), (unë) nuk (doja|desha) t'ju (ofendoja|fyeja|ofendoj).
      - id: s6hm2k19
        sq: Sjellja e tij na zhgënjeu të gjithëve.
        en: His behaviour disappointed us all.
        also:
          - Sjellja e tij na (zhgënjeu|ka zhgënjyer) (të gjithëve|të gjithë).
          - Na zhgënjeu (të gjithëve|të gjithë) sjellja e tij.
      - id: skvplxbc
        sq: Po të më{me} kishe pyetur, do ta kisha{kam} sqaruar menjëherë.
        en: If you (informal) had asked me, I would have cleared it up at once.
        also:
          - (Po të|Sikur të|Nëse do të) më kishe pyetur (mua), (unë) do ta kisha sqaruar menjëherë.
          - (Unë) do ta kisha sqaruar menjëherë (po të|sikur të|nëse do të) më kishe pyetur.
        gap: kishe / kishte / ke
      - id: s7q7f8r0
        sq: Gjyshja do të ishte ofenduar po të mos kishim shkuar.
        en: Grandma would have been offended if we hadn't gone.
        also:
          - Gjyshja do (të) ishte (ofenduar|fyer) (po të mos|sikur të mos|nëse nuk do të) kishim (shkuar|vajtur).
          - (Po të mos|Sikur të mos|Nëse nuk do të) kishim (shkuar|vajtur), gjyshja do (të) ishte (ofenduar|fyer).
      - id: s9nc939g
        sq: Sikur të{to} mos ia kisha{kam} thënë ato fjalë!
        en: If only I hadn't said those words to her!
        also:
          - (Ah) sikur (unë) të mos (ia|i) kisha thënë (asaj) ato fjalë!
        gap: mos / nuk / pa
      - id: slzbnrsf
        sq: Dua ta dish se nuk desha të{to} të{you} zhgënjeja.
        en: I want you (informal) to know that I didn't want to disappoint you.
        also:
          - (Unë) dua (që) (ta|të) dish (se|që) nuk (desha|doja|kam dashur) të të (zhgënjeja|zhgënjej).
          - (Unë) dua që ti (ta|të) dish (se|që) nuk (desha|doja) të të (zhgënjeja|zhgënjej).
      - id: slgbskfw
        sq: Kërkoj ndjesë, nuk duhej të{to} të{you} kisha{kam} gënjyer.
        en: I apologise, I shouldn't have lied to you (informal).
        also:
          - (Të) kërkoj (ndjesë|falje), (unë) nuk ((duhej|duhet) të të kisha gënjyer|duhej të të gënjeja).
  - id: l35akog1
    title: Starting again
    words:
      - { id: w5wrcgxu, sq: dështój, en: I fail, pos: verb, past: dështóva, part: dështúar }
      - { id: wgdol4k7, sq: përpjékje, en: effort; attempt, pos: noun, gender: f, def: përpjékja, pl: përpjékje }
      - { id: wplcbexg, sq: heq dórë, en: I give up, pos: phrase }
      - { id: wp65sj3c, sq: nga e pára, en: from scratch, pos: phrase }
      - { id: w7su2ez1, sq: fajësój, en: I blame, pos: verb, past: fajësóva, part: fajësúar }
      - { id: wfpsmp8v, sq: néjse, en: anyway; never mind, pos: particle }
    sentences:
      - id: sbxntp7q
        sq: Pa{pa} ty do të kisha{kam} hequr dorë që në fillim.
        en: Without you (informal) I would have given up right at the start.
        also:
          - Pa ty (unë) do (të) (kisha hequr dorë|isha dorëzuar) që në fillim.
          - (Unë) do (të) (kisha hequr dorë|isha dorëzuar) që në fillim pa ty.
        gap: kisha / isha / kishe
      - id: s79but15
        sq: Përpjekja e parë dështoi, por mësuam shumë.
        en: The first attempt failed, but we learnt a lot.
        also:
          - (Përpjekja|Prova) e parë dështoi, (por|po|megjithatë) (ne) mësuam shumë (gjëra).
          - Tentativa e parë dështoi, (por|po) (ne) mësuam shumë (gjëra).
      - id: s96uvahe
        sq: Mos e{it} fajëso Leon, edhe ti do të kishe bërë{bëj} njësoj.
        en: Don't blame Leo, you (informal) would have done the same too.
        also:
          - Mos (e) fajëso Leon, edhe ti do (të) kishe (bërë|vepruar) njësoj.
          - Mos (e) fajëso Leon, edhe ti do (të) kishe bërë (të njëjtën gjë|të njëjtën).
          - Mos (ia vër fajin|i vër faj|ia hidh fajin) Leos, edhe ti do (të) kishe bërë (njësoj|të njëjtën gjë).
        gap: bërë / bëre / bëje
      - id: sgg3unth
        sq: Nejse, le ta fillojmë nga e para.
        en: Never mind, let's start it from scratch.
        also:
          - (Nejse|S'ka gjë), (le|hajde|) ta (fillojmë|nisim) (nga e para|nga fillimi).
          - (S'prish punë|S'ka problem), (le|hajde|) ta (fillojmë|nisim) (nga e para|nga fillimi).
      - id: soay9lu0
        sq: Plani nuk do të kishte dështuar po të na kishin ndihmuar.
        en: The plan wouldn't have failed if they had helped us.
        also:
          - Plani nuk do (të) kishte dështuar (po të|sikur të|nëse do të) na kishin ndihmuar (ata|ato|).
          - (Po të|Sikur të|Nëse do të) na kishin ndihmuar (ata|ato|), plani nuk do (të) kishte dështuar.
        gap: kishin / kishim / kanë
      - id: skxx6vhk
        sq: Pas kaq përpjekjesh, nuk heq dorë tani.
        en: After so many attempts, I'm not giving up now.
        also:
          - (Pas|Mbas) kaq (shumë) përpjekjesh, (unë) nuk (heq dorë|dorëzohem|do të heq dorë) tani.
          - (Unë) nuk (heq dorë|dorëzohem) tani, (pas|mbas) kaq (shumë) përpjekjesh.
      - id: sro088pr
        sq: Harroje atë që ndodhi dhe le të vazhdojmë.
        en: Forget what happened and let's carry on. (informal)
        also:
          - (Harroje|Harro) (atë që|çfarë) ndodhi (dhe|e) (le të|të|hajde të) vazhdojmë.
      - id: sea9ltub
        sq: Bëj edhe një përpjekje, se ka ende shpresë!
        en: Make one more attempt, because there is still hope! (informal)
        also:
          - Bëj (edhe një (përpjekje|provë|tentativë)|(edhe) një përpjekje tjetër), (se|sepse) (ka (ende|akoma) shpresë|(ende|akoma) ka shpresë|ka shpresë (ende|akoma))!
          - Bëj dhe një përpjekje, (se|sepse) (ka (ende|akoma)|(ende|akoma) ka) shpresë!
story:
  title: The old door
  scene: Prizren. Leo has spent the weekend clearing out his grandmother's house. Vlora comes to see.
  lines:
    - who: leo
      sq: Vlora, shiko sa pastër! I{them} hoqa të gjitha gjërat e vjetra.
      en: Vlora, look how clean it is! I got rid of all the old things.
    - who: vlora
      sq: Të lumtë! Po{but} dera e{of} dhomës së miqve ku është?
      en: Well done! But where's the door of the guest room?
    - who: leo
      sq: Ajo e zeza? I{him} dhashë një burri njëzet euro që ta merrte.
      en: That black one? I gave a man twenty euros to take it away.
    - who: vlora
      sq: Leo! Atë derë e{it} kishte bërë{bëj} stërgjyshi ynë me dorë!
      en: Leo! Our great-grandfather had made that door by hand!
    - who: leo
      sq: Çfarë? Po{if} ta kisha{kam} ditur, nuk do ta kisha{kam} prekur!
      en: What? If I had known, I wouldn't have touched it!
    - who: vlora
      sq: Po të më{me} kishe telefonuar, do të të{you} kisha{kam} paralajmëruar.
      en: If you had phoned me, I would have warned you.
    - who: leo
      sq: Çfarë budallallëku! Gjyshja do të ishte zhgënjyer shumë.
      en: What a stupid thing to do! Grandma would have been so disappointed.
    - who: vlora
      sq: Nejse, mos u mërzit. Të{you} kam sjellë{sjell} një dhuratë. Është mbi makinë.
      en: Never mind, don't be upset. I've brought you a present. It's on top of the car.
    - who: leo
      sq: Nuk e{it} meritoj. Kjo do të më{me} mbetet peng gjithë jetën.
      en: I don't deserve it. I'll regret this all my life.
    - who: vlora
      sq: E{it} gjeta sot në çarshi. Një derë e vjetër, sapo e{it} kishin pastruar.
      en: I found it in the bazaar today. An old door, they had just cleaned it.
    - who: leo
      sq: Sa e bukur! Prit, këtu poshtë ka një emër. Është mbiemri ynë!
      en: How beautiful! Wait, there's a name down here. It's our surname!
    - who: vlora
      sq: Shitësi ishte një burrë me kapelë të kuqe.
      en: The seller was a man in a red hat.
    - who: leo
      sq: Ai është! Shyqyr! Sa pagove?
      en: That's him! Thank goodness! How much did you pay?
    - who: vlora
      sq: Dyqind euro. Po të mos kisha{kam} këmbëngulur, do të kisha{kam} paguar treqind.
      en: Two hundred euros. If I hadn't insisted, I would have paid three hundred.
    - who: leo
      sq: Vlora, a shkon prapë në çarshi nesër? I{him} dhashë edhe dollapin.
      en: Vlora, will you go to the bazaar again tomorrow? I gave him the cupboard too.
glosses:
  - { id: wjfpzi0y, sq: çmendurí, en: madness, pos: noun, gender: f, def: çmenduría }
forms:
  pyes: { pýesja: I was asking; (if) I asked }
  nisem: { nísesha: I was setting off; I would set off }
  fshat: { fshátit: "(of, to) the village" }
  spec: { spécin: the pepper (object) }
  këmbëngul: { këmbëngúli: he/she insisted }
  shkaktoj: { shkaktói: he/she/it caused }
  pasojë: { pasójat: the consequences }
  gropë: { grópën: the pothole (object) }
  ndihmë: { ndíhmën: the help (object) }
  mbërrij: { mbërrítët: you arrived (polite or plural), mbërrítëm: we arrived }
  ofendoj: { ofendója: I was offending; offend (after të in the past) }
  zhgënjej: { zhgënjéu: he/she/it disappointed, zhgënjéja: I was disappointing; disappoint (after të in the past) }
  dështoj: { dështói: he/she/it failed }
  mësoj: { mësúam: we learnt }
  fajësoj: { fajësó: blame (command) }
  përpjekje: { përpjékjesh: attempts (after a preposition) }
  i pastër: { pástër: clean; cleanly }
  mik: { míqve: "(of, to) the guests; the friends" }
  mbetem: { mbétet: he/she/it remains }
  dollap: { dollápin: the cupboard (object) }
  heq dorë: { héqur dórë: given up }
  jetë: { jétës: "(of, to) life" }
  di: { dish: you know (subjunctive) }
  harroj: { harróje: forget it (command); you used to forget }
  vazhdoj: { vazhdójmë: we carry on }
  paguaj: { pagóve: you paid }
  bëhem: { u bë́më: we became; we got }
  i zi: { e zéza: the black one; black (feminine plural) }
  le të: { le ta: let's … it (le të + e) }
  budallallëk: { budallallë́ku: the silly thing; silly thing (after çfarë) }
  i kaluar: { të kalúarën: the past (object) }
  paralajmëroj: { paralajmërója: I was warning; warn (after të in the past) }
  dua: { déshe: you wanted }
  dëgjoj: { dëgjóje: you were listening; listen (after të in the past), dëgjúar: "heard; listening (participle); listened" }
  pres: { préva: I cut (in the past), prítur: "waited; waiting (participle); expected" }
  gisht: { gíshtin: the finger (object) }
  dëm: { dë́min: the damage (object) }
  anije: { aníjen: the ship (object) }
  do të: { do ta: will … it; would … it (do të + e) }
  film: { fílmin: the film (object) }
  tren: { trénit: "(of, to) the train" }
  mund: { múnda: I could; I managed to }
  faj: { fájin: the blame (object) }
  sikur: { sikúr: "what if; if" }
  nga: { nga: "where from; because of" }
  jam: { íshim: "we were; we had (before a participle)", íshte: "he/she/it was; he/she had (before a participle)", íshe: "you were; you had (before a participle)", ísha: "I was; I had (before a participle); I would be (after do të)" }
  mbyll: { mbýllur: "I close (participle); turned off" }
  shkallë: { shkállë: "stairs" }
  humb: { húmbëm: "we lost; we missed" }
  të gjithë: { të gjíthëve: "(of, to) everyone; all (of us, of you)" }
  fjalë: { fjálë: "words" }
  që: { që: "since (a time); so that" }
  edhe: { edhé: "even; more (before an amount)" }
  marr: { mérrte: "he/she used to take; he/she used to get; take (after të in the past)" }
  turp: { turp: "më vjen turp: I am ashamed" }
