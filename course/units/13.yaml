id: uh902o9o
title: Clothes and colours
titleSq: Rroba dhe ngjyra
pic: dress
reasons: []
lessons:
  - id: lw2lhdya
    title: "What shall I wear?"
    words:
      - { id: w1s49fvt, sq: rróba, en: clothes, pos: noun, gender: f, def: rróbat }
      - { id: wjjl4tj7, sq: këmíshë, en: shirt, pos: noun, gender: f, def: këmísha, pl: këmísha, pic: necktie }
      - { id: wwqztyod, sq: fustán, en: dress, pos: noun, gender: m, def: fustáni, pl: fustáne, pic: dress }
      - { id: wzi194um, sq: xhakétë, en: jacket, pos: noun, gender: f, def: xhakéta, pl: xhakéta }
      - { id: wdllfxx0, sq: vesh, en: I put on; I wear, pos: verb, past: vésha, part: véshur }
      - { id: w8auzprn, sq: blúzë, en: top; T-shirt, pos: noun, gender: f, def: blúza, pl: blúza, pic: t-shirt }
    sentences:
      - id: svu0u3gh
        sq: Sot vesh një fustan.
        en: I'm wearing a dress today.
        also:
          - (Unë) sot (po|do të) vesh (një) fustan.
          - (Unë) (sot vesh (një) fustan|vesh (një) fustan sot).
          - Sot kam veshur (një) fustan.
          - (Unë) kam veshur (një) fustan sot.
      - id: sump23zg
        sq: Ku janë rrobat?
        en: Where are the clothes?
        also:
          - Rrobat ku janë?
        gap: rrobat / rrobave / këmishat
      - id: s1wowtzq
        sq: Sa bluzë e bukur!
        en: What a lovely top!
        also:
          - Çfarë bluze e bukur!
          - Ç'bluzë e bukur!
      - id: s5n0wtf9
        sq: Xhaketa jote është mbi krevat.
        en: Your jacket is on the bed. (informal)
        also:
          - Xhaketa jote është (mbi|në) (krevat|shtrat).
      - id: sgz490qj
        sq: Arbeni vesh këmishën e bardhë.
        en: Arben puts on the white shirt.
        also:
          - Arbeni (po|e) vesh këmishën e bardhë.
        gap: këmishën / këmisha / këmishat
      - id: sfvsdi0n
        sq: Këmishat janë akoma në ballkon.
        en: The shirts are still on the balcony.
        also:
          - Këmishat (janë (akoma|ende)|(akoma|ende) janë) në ballkon.
        gap: Këmishat / Këmisha / Këmishën
      - id: sidoghue
        sq: Kush lan rrobat në këtë shtëpi?
        en: Who washes the clothes in this house?
        also:
          - Kush i lan rrobat në këtë shtëpi?
          - Në këtë shtëpi kush (i) lan rrobat?
      - id: slbtxca8
        sq: Çfarë veshim sonte?
        en: What shall we wear tonight?
        also:
          - (Ne) çfarë (veshim|të veshim|do të veshim) sonte?
          - Sonte çfarë (veshim|të veshim|do të veshim)?
          - Ç'të veshim sonte?
  - id: llqqogrh
    title: Colours
    words:
      - { id: wryc22nz, sq: ngjýrë, en: colour, pos: noun, gender: f, def: ngjýra, pl: ngjýra, pic: artist-palette }
      - { id: wpkrdvim, sq: i kuq, en: red, pos: adjective, fem: e kúqe, pic: red-circle }
      - { id: w5rk1yy6, sq: i vérdhë, en: yellow, pos: adjective, fem: e vérdhë, pic: yellow-circle }
      - { id: w92i6xmw, sq: blu, en: blue, pos: adjective, fem: blu, pic: blue-circle }
      - { id: wbaqjoqp, sq: jeshíl, en: green, pos: adjective, fem: jeshíle, pic: green-circle, also: [ i gjelbër ] }
      - { id: wvchcydz, sq: káfe, sense: brown, en: brown, pos: adjective, fem: káfe, pic: brown-circle }
      - { id: wiorhw0t, sq: gri, en: grey, pos: adjective, fem: gri, pic: grey-heart }
    sentences:
      - id: sbifrf0o
        sq: Keni një ngjyrë tjetër?
        en: Do you have another colour? (polite)
        also:
          - (A|Ju) keni (një|ndonjë) ngjyrë tjetër?
          - (A) keni (ndonjë) ngjyrë tjetër?
      - id: scw8xxlc
        sq: Fustani i kuq është për sonte.
        en: The red dress is for tonight.
        gap: i kuq / e kuqe / të kuqe
      - id: sgzizp2m
        sq: Kërkoj një xhaketë kafe{brown} ose gri.
        en: I'm looking for a brown or grey jacket.
        also:
          - (Unë) (po) kërkoj një xhaketë (kafe|ngjyrë kafe|bojë kafe) ose gri.
      - id: slxlkknb
        sq: Era{name} ka një çantë jeshile.
        en: Era has a green bag.
        also:
          - Era ka një çantë të gjelbër.
        gap: jeshile / jeshil / blu
      - id: sp1y3bqg
        sq: Bluza e verdhë apo bluza blu?
        en: The yellow top or the blue top?
        also:
          - Bluza e verdhë apo (ajo blu|bluja)?
          - Bluzën e verdhë apo (bluzën|atë) blu?
        gap: e verdhë / i verdhë / të verdha
      - id: safw37hl
        sq: Çfarë ngjyre është macja jote?
        en: What colour is your cat? (informal)
        also:
          - (Çfarë ngjyre|Ç'ngjyrë) (është|ka) macja jote?
          - Macja jote çfarë ngjyre (është|ka)?
          - Çfarë ngjyre e ke macen?
      - id: sykxirek
        sq: Sa të bukura janë ngjyrat!
        en: How beautiful the colours are!
        also:
          - Sa të bukura që janë ngjyrat!
      - id: s50bb5q2
        sq: A shesin këmisha blu këtu?
        en: Do they sell blue shirts here?
        also:
          - (A) shesin (ata) (këmisha blu këtu|këtu këmisha blu)?
          - Këtu (a) shesin këmisha blu?
  - id: l3rzeeun
    title: Two of each
    words:
      - { id: w800tnyp, sq: këtá, en: these (masculine), pos: pronoun }
      - { id: wunxa6r0, sq: këtó, en: these (feminine), pos: pronoun }
      - { id: wipz8ugw, sq: këpúcë, en: shoe, pos: noun, gender: f, def: këpúca, pl: këpúcë, pic: mans-shoe }
      - { id: wj9om77e, sq: pantallóna, en: trousers, pos: noun, gender: f, def: pantallónat, pic: jeans }
      - { id: wz49zpgt, sq: çorápe, en: socks, pos: noun, gender: f, def: çorápet, pic: socks }
      - { id: w24hzxyq, sq: sýze, en: glasses, pos: noun, gender: f, def: sýzet, pic: glasses }
    sentences:
      - id: shlhhiyp
        sq: Sa kushtojnë këto këpucë?
        en: How much do these shoes cost?
        also:
          - Sa (kushtojnë|bëjnë) këto (këpucë|këpucët)?
          - Këto (këpucë|këpucët) sa (kushtojnë|bëjnë)?
        gap: këto / këta / kjo
      - id: swo5p2do
        sq: Kush janë këta djem?
        en: Who are these boys?
        also:
          - (Kush|Cilët) janë këta (djem|djemtë)?
          - Këta (djem|djemtë) kush janë?
        gap: këta / këto / ky
      - id: s4ghxb4p
        sq: Pantallonat janë pak të gjata.
        en: The trousers are a bit long.
        also:
          - Pantallonat janë (paksa|pakëz) të gjata.
          - Janë pak të gjata pantallonat.
      - id: sqrvzmg8
        sq: Gjyshi kërkon syzet çdo mëngjes.
        en: Grandad looks for his glasses every morning.
        also:
          - Gjyshi (i) kërkon syzet (e tij) çdo mëngjes.
          - Çdo mëngjes gjyshi (i) kërkon syzet (e tij).
      - id: soacdfvh
        sq: Ema, pse je pa{pa} çorape?
        en: Ema, why have you got no socks on?
        also:
          - Ema, (pse|përse) (je pa|nuk ke|nuk ke veshur) çorape?
          - Pse (je pa|nuk ke|nuk ke veshur) çorape, Ema?
      - id: sfmb3cjn
        sq: Këpucët e reja janë nën divan.
        en: The new shoes are under the sofa.
        also:
          - Këpucët e reja janë poshtë divanit.
        gap: Këpucët / Këpuca / Këpucën
      - id: syatjsmu
        sq: Këto këpucë janë të forta.
        en: These shoes are strong.
        also:
          - Janë të forta këto këpucë.
      - id: sq8q7zk1
        sq: Dua këto syze, jo të tjerat.
        en: I want these glasses, not the others.
        also:
          - ((Unë) dua këto syze|Këto syze dua), jo (ato) të tjerat.
  - id: lz5a4vtm
    title: Dressed up
    words:
      - { id: wsy5sts6, sq: kapélë, en: hat; cap, pos: noun, gender: f, def: kapéla, pl: kapéla, pic: billed-cap }
      - { id: w74myaxj, sq: pállto, en: coat, pos: noun, gender: f, def: pálltoja, pl: pállto, pic: coat }
      - { id: w7vypvml, sq: mbaj, en: I hold; I keep; I wear, pos: verb, past: mbájta, part: mbájtur }
      - { id: w302s67y, sq: modérn, en: modern, pos: adjective, fem: modérne }
      - { id: w6a8m3lx, sq: elegánt, en: elegant; smart, pos: adjective, fem: elegánte, pic: person-in-tuxedo }
      - { id: wooavkr3, sq: i një́jtë, en: same, pos: adjective, fem: e një́jtë, pic: heavy-equals-sign }
    sentences:
      - id: stuyltof
        sq: Gjyshi mban gjithmonë kapelë.
        en: Grandad always wears a hat.
        also:
          - Gjyshi (mban (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) mban) (një) (kapelë|kapele).
        gap: mban / mbaj / mbajnë
      - id: sbkeleas
        sq: Kjo pallto është shumë elegante.
        en: This coat is very smart.
        also:
          - Është shumë elegante kjo pallto.
        gap: elegante / elegant / modern
      - id: segge5uu
        sq: Mbaj syze vetëm kur lexoj.
        en: I only wear glasses when I read.
        also:
          - (Unë) (mbaj|vë) syze vetëm kur lexoj.
          - Vetëm kur lexoj (mbaj|vë) syze.
      - id: sivg7rte
        sq: Kemi të njëjtën xhaketë!
        en: We have the same jacket!
        also:
          - (Ne) kemi (të njëjtën xhaketë|xhaketë të njëjtë)!
      - id: sulf5873
        sq: Këto janë pantallona moderne, gjyshe!
        en: These are modern trousers, Grandma!
        also:
          - Gjyshe, këto janë pantallona moderne!
        gap: moderne / modern / elegant
      - id: swnnq72d
        sq: Sa elegant dukesh sot, Goni!
        en: How smart you look today, Goni!
        also:
          - Goni, sa elegant (që) dukesh sot!
          - Sa elegant që dukesh sot, Goni!
          - Sa elegant (që) je sot, Goni!
      - id: supu0a9v
        sq: A mbani syze, zotëri?
        en: Do you wear glasses, sir?
        also:
          - (Ju) mbani syze, zotëri?
          - Zotëri, (a) mbani syze?
          - A mbani ju syze, zotëri?
      - id: sj5ggz7r
        sq: Këto dy kapela janë të njëjta.
        en: These two hats are the same.
        also:
          - Këto dy (kapela|kapele) janë (të njëjta|njësoj|njëlloj).
  - id: ldypqhlo
    title: The right size
    words:
      - { id: wc1yn3x8, sq: cíli, en: which; which one, pos: pronoun, note: 'With a feminine noun it is "cila".', also: [ cila ] }
      - { id: w1zl4uwf, sq: másë, en: size; measure, pos: noun, gender: f, def: mása, pl: mása, pic: straight-ruler }
      - { id: wtypwt77, sq: më, sense: more, en: more; most; any more, pos: particle }
      - { id: wu0d8ske, sq: tépër, en: too; too much, pos: adverb }
      - { id: wb73cg6h, sq: tamám, en: just right; exactly, pos: adverb, pic: ok-hand }
      - { id: wus2cfr3, sq: zgjedh, en: I choose, pos: verb, past: zgjódha, part: zgjédhur }
    sentences:
      - id: stopcead
        sq: Cili fustan është më{more} i bukur?
        en: Which dress is prettier?
        gap: Cili / Cila / Cilat
      - id: sxvzvqyg
        sq: Keni një masë më{more} të madhe?
        en: Do you have a bigger size? (polite)
        also:
          - (A|Ju) keni (një|ndonjë) masë më të madhe?
          - (A) keni (ndonjë) masë më të madhe?
          - (A) keni (një) numër më të madh?
        gap: më / tepër / shumë
      - id: s1yvwz6v
        sq: Këto këpucë janë tepër të vogla.
        en: These shoes are too small.
        also:
          - Këto (këpucë|këpucët) janë (tepër|shumë) të vogla.
        gap: të vogla / të vegjël / e vogël
      - id: supye83t
        sq: Kjo masë është tamam.
        en: This size is just right.
        also:
          - Kjo masë është fiks.
          - Tamam është kjo masë.
          - Ky numër është (tamam|fiks).
      - id: spob5e10
        sq: Unë zgjedh rrobat, ti paguan!
        en: I choose the clothes, you pay! (informal)
        also:
          - Unë i zgjedh rrobat, ti paguan!
          - Rrobat i zgjedh unë, ti paguan!
      - id: senijkak
        sq: Cila është masa jote?
        en: Which is your size? (informal)
        also:
          - Masa jote cila është?
          - Çfarë mase (ke|mban|vesh)?
          - Cili është numri yt?
      - id: sz0hpufv
        sq: Nuk vesh më{more} rroba të zeza.
        en: I don't wear black clothes any more.
        also:
          - (Unë) nuk (vesh|mbaj) më rroba të zeza.
      - id: sp9x1jx2
        sq: Cilën ngjyrë zgjidhni?
        en: Which colour do you choose? (polite)
        also:
          - (Ju) (cilën ngjyrë|çfarë ngjyre) zgjidhni?
          - Cilën ngjyrë zgjidhni ju?
          - (Ju) ç'ngjyrë zgjidhni?
story:
  title: Red and black
  scene: Ema is tired of being greeted in English. She takes Era to a clothes shop as her stylist.
  lines:
    - { who: ema, sq: "Era{name}, pse të gjithë dinë që jam angleze?", en: "Era, why does everyone know that I'm English?" }
    - { who: era, sq: "Nga rrobat. Pallto gri, pantallona gri, çorape gri.", en: "From your clothes. Grey coat, grey trousers, grey socks." }
    - { who: ema, sq: "Atëherë sot zgjedh ti. Si dukem me këtë fustan jeshil?", en: "Then you choose today. How do I look in this green dress?" }
    - { who: era, sq: "Si sallatë.", en: "Like a salad." }
    - { who: ema, sq: "Faleminderit! Sallata është shumë e mirë. Po{but} me bluzën e verdhë?", en: "Thank you! Salad is very good. And in the yellow top?" }
    - { who: era, sq: "Si limon. Dhe me ato pantallona kafe{brown} dukesh si gjyshi.", en: "Like a lemon. And in those brown trousers you look like Grandad." }
    - { who: ema, sq: "Nuk ka më{more} ngjyra! Vetëm kjo këmishë e kuqe dhe këto pantallona të zeza.", en: "There are no more colours! Only this red shirt and these black trousers." }
    - { who: era, sq: "Tamam! Edhe kapelën e kuqe. Edhe syzet e zeza.", en: "Exactly! And the red cap. And the dark glasses." }
    - { who: ema, sq: "Nuk është pak tepër?", en: "Isn't it a bit much?" }
    - { who: era, sq: "Jo. Tani je shqiptare. Ja, Arbeni është këtu.", en: "No. Now you're Albanian. Look, Arben is here." }
    - { who: ema, sq: "Arben, si dukem? Elegante? Moderne?", en: "Arben, how do I look? Elegant? Modern?" }
    - { who: arben, sq: "E kuqe dhe e zezë! Ka ndeshje sonte? Në çfarë ore{orë} fillon?", en: "Red and black! Is there a match tonight? What time does it start?" }
glosses:
  - { id: wxcxuof0, sq: tésha, en: clothes (Kosovo), pos: noun, gender: f, def: téshat }
forms:
  orë: { óre: time; hour (after çfarë) }
  vesh: { vesh: you put on; he/she puts on, véshim: we put on; we wear }
  këmishë: { këmíshën: the shirt (object), këmíshat: the shirts }
  laj: { lan: you wash; he/she washes }
  ngjyrë: { ngjýre: colour (after çfarë), ngjýra: colours; the colour, ngjýrat: the colours }
  i gjatë: { të gjáta: long; tall (feminine plural) }
  këpucë: { këpúcët: the shoes }
  mbaj: { mban: you hold; he/she holds; wears, mbáni: you hold; you wear; hold! (polite or plural) }
  i njëjtë: { të një́jtën: the same (feminine object), të një́jta: the same (feminine plural) }
  dukem: { dúkesh: you look }
  cili: { cíla: which (feminine), cílën: which (feminine object) }
  bluzë: { blúzën: the top (object) }
  kapelë: { kapélën: the hat (object), kapéla: hats; the hat }
  fustan: { fustánet: the dresses }
  djalë: { djémtë: the boys }
  sy: { sýtë: the eyes }
  burrë: { búrrat: the men }
  shes: { shésin: they sell }
  i fortë: { të fórta: strong (feminine plural) }
  tjetër: { të tjérat: the others (feminine) }
  zgjedh: { zgjídhni: you choose; choose! (polite or plural), zgjedh: you choose; he/she chooses }
