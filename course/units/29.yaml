id: uanb4353
title: Renting a flat
titleSq: Shtëpi me qira
pic: house
reasons: [ partner ]
lessons:
  - id: lnzqnkzz
    title: The advert
    words:
      - { id: wpidh2nd, sq: qirá, en: rent, pos: noun, gender: f, def: qirája, pl: qirá, note: '"Marr me qira" is "I rent", and "jap me qira" is "I let".' }
      - { id: wm8wcc1n, sq: apartamént, en: flat; apartment, pos: noun, gender: m, def: apartaménti, pl: apartaménte }
      - { id: wfrd4i2n, sq: agjencí, en: agency, pos: noun, gender: f, def: agjencía, pl: agjencí }
      - { id: w3rc4bsi, sq: njoftím, en: notice; advert, pos: noun, gender: m, def: njoftími, pl: njoftíme, pic: placard }
      - { id: wewgvwrt, sq: zónë, en: area, pos: noun, gender: f, def: zóna, pl: zóna }
      - { id: wdlpfj2z, sq: ndërtésë, en: building, pos: noun, gender: f, def: ndërtésa, pl: ndërtésa, pic: office-building }
    sentences:
      - id: szhgax97
        sq: Po{ing} kërkojmë një apartament me qira.
        en: We're looking for a flat to rent.
        also:
          - (Ne) (po) kërkojmë (një) (apartament|shtëpi) me qira.
          - (Ne) (po) kërkojmë (një) banesë me qira.
      - id: s3zety38
        sq: Agjencia është përballë postës.
        en: The agency is opposite the post office.
        also:
          - Agjencia ndodhet përballë postës.
          - Agjencia (është|ndodhet) përballë zyrës (postare|së postës).
        gap: postës / posta / postën
      - id: srbdf6ab
        sq: E{it} pashë njoftimin tuaj në internet.
        en: I saw your (polite) advert on the internet.
        also:
          - (Unë) (e) pashë njoftimin tuaj në internet.
          - Njoftimin tuaj e pashë në internet.
          - (Unë) (e) pashë (shpalljen|reklamën) tuaj në internet.
      - id: szcr0gd4
        sq: Duam një zonë të qetë afër liqenit.
        en: We want a quiet area near the lake.
        also:
          - (Ne) duam një (zonë|lagje) të qetë (afër|pranë) liqenit.
        gap: liqenit / liqeni / liqenin
      - id: sggwfoxv
        sq: Sa është qiraja në muaj?
        en: How much is the rent per month?
        also:
          - Sa kushton qiraja në muaj?
          - Sa është qiraja mujore?
          - Qiraja sa është në muaj?
      - id: su2yrqyg
        sq: Është një ndërtesë e re pranë shkollës.
        en: It's a new building next to the school.
        also:
          - Është (një) ndërtesë e re (pranë shkollës|afër shkollës|ngjitur me shkollën).
          - Është (një) pallat i ri (pranë|afër) shkollës.
          - Është (një) pallat i ri ngjitur me shkollën.
      - id: sb95f4qe
        sq: Apartamenti nuk është larg qendrës.
        en: The flat isn't far from the centre.
        also:
          - (Apartamenti|Shtëpia) nuk është larg (qendrës|nga qendra).
          - Banesa nuk është larg (qendrës|nga qendra).
        gap: qendrës / qendra / qendrën
      - id: sm4szp3l
        sq: Jam i interesuar për këtë apartament.
        en: I'm interested in this flat.
        also:
          - (Unë) jam (i|e) interesuar për këtë (apartament|banesë|shtëpi).
          - Më intereson (ky apartament|kjo banesë|kjo shtëpi).
          - ((Unë) interesohem për këtë (apartament|banesë)|(Ky apartament|Kjo banesë) më intereson).
  - id: l5qpzgru
    title: Behind the wardrobe
    words:
      - { id: wf26ojeu, sq: prápa, en: behind, pos: preposition, also: [ pas, mbrapa ] }
      - { id: wag5cilw, sq: midís, en: between, pos: preposition, also: [ mes ] }
      - { id: w221fmsg, sq: sípër, en: above; on top of, pos: preposition, note: 'On its own it means "upstairs".' }
      - { id: waep74uy, sq: dolláp, en: cupboard; wardrobe, pos: noun, gender: m, def: dollápi, pl: dollápë }
      - { id: wf0h61ny, sq: raft, en: shelf, pos: noun, gender: m, def: ráfti, pl: ráfte }
      - { id: wxjo7rek, sq: mur, en: wall, pos: noun, gender: m, def: múri, pl: múre, pic: brick }
    sentences:
      - id: s2qry2j5
        sq: Macja është prapa dollapit.
        en: The cat is behind the wardrobe.
        also:
          - Macja është (pas|mbrapa|mbas) dollapit.
        gap: dollapit / dollapi / dollapin
      - id: slz7ompf
        sq: Ka një raft sipër krevatit.
        en: There is a shelf above the bed.
        also:
          - (Ka|Është) një raft (sipër krevatit|mbi krevat|sipër shtratit|mbi shtrat).
          - (Sipër krevatit|Mbi krevat|Sipër shtratit|Mbi shtrat) (ka|është) një raft.
      - id: sysftlfn
        sq: Banja është midis kuzhinës dhe dhomës së gjumit.
        en: The bathroom is between the kitchen and the bedroom.
        also:
          - Banja (është|ndodhet) (midis|mes|ndërmjet) kuzhinës (dhe|e) dhomës së gjumit.
          - Banjoja (është|ndodhet) (midis|mes|ndërmjet) kuzhinës (dhe|e) dhomës së gjumit.
        gap: kuzhinës / kuzhina / kuzhinën
      - id: snsddozo
        sq: E{it} vumë divanin pranë murit.
        en: We put the sofa next to the wall.
        also:
          - (Ne) (e) (vumë|vendosëm) divanin (pranë|afër) murit.
          - Divanin e (vumë|vendosëm) (pranë|afër) murit.
          - (Ne) (e) (vumë|vendosëm) divanin ngjitur me murin.
      - id: s7cnc50w
        sq: Kush jeton sipër nesh?
        en: Who lives above us?
        also:
          - Kush (jeton|banon|rri) (sipër nesh|mbi ne)?
        gap: nesh / ne / na
      - id: svuyvd7n
        sq: Valixhet janë sipër dollapit.
        en: The suitcases are on top of the wardrobe.
        also:
          - Valixhet janë mbi dollap.
      - id: sccro0w9
        sq: Çfarë ka prapa murit?
        en: What is there behind the wall?
        also:
          - (Çfarë ka|Ç'ka|Çfarë është) (prapa|pas|mbrapa|mbas) murit?
      - id: sekq5k4e
        sq: I{them} fsheha karamelet sipër dollapit.
        en: I hid the sweets on top of the wardrobe.
        also:
          - (Unë) (i) (fsheha|kam fshehur) karamelet (sipër dollapit|mbi dollap).
          - Karamelet i (fsheha|kam fshehur) (sipër dollapit|mbi dollap).
  - id: lpcz3ppx
    title: Furnished
    words:
      - { id: wtujtq30, sq: qilím, en: rug, pos: noun, gender: m, def: qilími, pl: qilíma }
      - { id: w19trgwm, sq: pérde, en: curtain, pos: noun, gender: f, def: pérdja, pl: pérde }
      - { id: wp3yd9lp, sq: llámbë, en: lamp; light bulb, pos: noun, gender: f, def: llámba, pl: llámba, pic: light-bulb }
      - { id: w5qp7kcv, sq: kolltúk, en: armchair, pos: noun, gender: m, def: kolltúku, pl: kolltúkë }
      - { id: wuh2vej7, sq: prej, en: from; made of, pos: preposition, note: 'With a length of time it means "for" or "since".' }
      - { id: wyq9xkbq, sq: dru, en: wood, pos: noun, gender: m, def: drúri, pl: dru, pic: wood }
    sentences:
      - id: sygu7mkd
        sq: Kjo tavolinë është prej druri.
        en: This table is made of wood.
        also:
          - Kjo tavolinë është (e bërë prej druri|e drunjtë).
          - Kjo (tavolinë|tryezë) është ((e) bërë) prej druri.
        gap: druri / drurin / drutë
      - id: speccd12
        sq: Qilimin e{it} kemi dhuratë prej gjyshit.
        en: We got the rug as a present from Grandad.
        also:
          - Qilimin e (kemi|morëm) (si) dhuratë (prej gjyshit|nga gjyshi).
          - (Ne) e (kemi|morëm) qilimin (si) dhuratë (prej gjyshit|nga gjyshi).
          - (Tapetin e (kemi|morëm)|(Ne) e (kemi|morëm) tapetin) (si) dhuratë (prej gjyshit|nga gjyshi).
        gap: gjyshit / gjyshi / gjyshin
      - id: sga4zi6y
        sq: Na duhet një llambë pranë kolltukut.
        en: We need a lamp next to the armchair.
        also:
          - (Na duhet|Neve na duhet|Kemi nevojë për) një llambë (pranë|afër) kolltukut.
        gap: kolltukut / kolltuku / kolltukun
      - id: sjurrdev
        sq: Dera e{of} ballkonit është prapa perdes.
        en: The balcony door is behind the curtain.
        also:
          - Dera e ballkonit (është|ndodhet) (prapa|pas|mbrapa|mbas) perdes.
      - id: sdbftu1h
        sq: Arbeni do{dua} një kolltuk prej lëkure.
        en: Arben wants a leather armchair.
        also:
          - Arbeni (do|dëshiron) një kolltuk (prej) lëkure.
      - id: sh1rmo9m
        sq: E{it} lashë çelësin poshtë qilimit.
        en: I left the key under the rug.
        also:
          - (Unë) (e) lashë çelësin (poshtë qilimit|nën qilim).
          - Çelësin e lashë (poshtë qilimit|nën qilim).
          - ((Unë) (e) lashë çelësin|Çelësin e lashë) (poshtë tapetit|nën tapet).
      - id: stbrzyu0
        sq: Kush prej jush i{them} zgjodhi këto perde?
        en: Which of you chose these curtains?
        also:
          - (Kush|Cili|Cila) (prej jush|nga ju) (i) zgjodhi këto perde?
      - id: s3h7err3
        sq: Mbylli perdet, ka shumë diell.
        en: Close the curtains, it's very sunny.
        also:
          - (Mbylli|Mbyll|Mbyllini|Mbyllni) perdet, (se) (ka|është) shumë diell.
  - id: loxqgko3
    title: "Does it work?"
    words:
      - { id: wdt2djyo, sq: lavatríçe, en: washing machine, pos: noun, gender: f, def: lavatríçja, pl: lavatríçe }
      - { id: w86zb3w5, sq: ngróhje, en: heating, pos: noun, gender: f, def: ngróhja }
      - { id: wgfk1a69, sq: kondicionér, en: air conditioner, pos: noun, gender: m, def: kondicionéri, pl: kondicionérë }
      - { id: w2thie8l, sq: rubinét, en: tap, pos: noun, gender: m, def: rubinéti, pl: rubinéta, pic: potable-water }
      - { id: wjrup6vn, sq: funksionón, en: it works, pos: verb, past: funksionói, part: funksionúar, also: [ punon ] }
      - { id: whwgpb3y, sq: përvéç, en: except; apart from, pos: preposition }
    sentences:
      - id: srf1zkx4
        sq: Kondicioneri nuk funksionon fare.
        en: The air conditioner doesn't work at all.
        also:
          - Kondicioneri nuk (funksionon|punon) (fare|aspak).
          - Nuk (funksionon|punon) (fare|aspak) kondicioneri.
      - id: szj8e1aj
        sq: A ka ngrohje gjatë dimrit?
        en: Is there heating during the winter?
        also:
          - (A) ka ngrohje (gjatë dimrit|në dimër)?
          - Gjatë dimrit (a) ka ngrohje?
        gap: dimrit / dimri / dimrin
      - id: sj3ff3h0
        sq: Gjithçka funksionon, përveç lavatriçes.
        en: Everything works except the washing machine.
        also:
          - (Gjithçka|Çdo gjë) (funksionon|punon), përveç lavatriçes.
          - Përveç lavatriçes, (gjithçka|çdo gjë) (funksionon|punon).
          - Të gjitha (funksionojnë|punojnë), përveç lavatriçes.
          - ((Gjithçka|Çdo gjë) (funksionon|punon)|Të gjitha (funksionojnë|punojnë)), përveç makinës larëse.
        gap: lavatriçes / lavatriçja / lavatriçen
      - id: soqrm7rf
        sq: E{it} hapa rubinetin, por nuk ka ujë.
        en: I turned on the tap, but there's no water.
        also:
          - (Unë) (e) hapa (rubinetin|çezmën), (por|po) nuk ka ujë.
      - id: sy9zfxj9
        sq: Mos e{it} përdorni lavatriçen pas mesnate.
        en: Don't use the washing machine after midnight.
        also:
          - Mos (e) (përdor|përdorni) lavatriçen (pas|mbas) (mesnate|mesnatës).
      - id: sgypck8d
        sq: Pronari do ta rregullojë rubinetin brenda javës.
        en: The owner will fix the tap within the week.
        also:
          - (Pronari|Pronarja) do (ta|të) rregullojë (rubinetin|çezmën) brenda javës.
          - (Pronari|Pronarja|I zoti i shtëpisë) do (ta|të) (rregullojë|ndreqë) (rubinetin|çezmën) brenda javës.
        gap: javës / java / javën
      - id: se77gf8n
        sq: Të gjithë kanë kondicioner, përveç meje.
        en: Everyone has an air conditioner except me.
        also:
          - Të gjithë kanë (një) kondicioner, (përveç|veç) meje.
          - Përveç meje, të gjithë kanë (një) kondicioner.
      - id: s22oygvu
        sq: Arbeni nuk di ta përdorë lavatriçen.
        en: Arben doesn't know how to use the washing machine.
        also:
          - Arbeni nuk (di|(e) di (se) si) (ta|të) përdorë (lavatriçen|makinën larëse).
          - Arbeni nuk (e) di (se) si përdoret (lavatriçja|makina larëse).
  - id: l677b6yy
    title: Peace and quiet
    words:
      - { id: w4kpz0j2, sq: qetësí, en: quiet; calm, pos: noun, gender: f, def: qetësía }
      - { id: wwwjmfvf, sq: i ngúshtë, en: narrow; tight, pos: adjective, fem: e ngúshtë, note: 'Of a friend, "close".' }
      - { id: wjyj677p, sq: i érrët, en: dark, pos: adjective, fem: e érrët }
      - { id: wecbwbny, sq: rehát, en: comfortably; at ease, pos: adverb }
      - { id: wn35knhx, sq: përréth, en: all around, pos: preposition }
      - { id: wkn9vypv, sq: kúndër, en: against, pos: preposition }
    sentences:
      - id: sqbao2qo
        sq: Kuzhina është e ngushtë dhe e errët.
        en: The kitchen is narrow and dark.
      - id: s1jhjg33
        sq: Përreth pallatit ka shumë pemë.
        en: There are lots of trees all around the block.
        also:
          - Ka (shumë|plot) pemë (përreth|rreth) pallatit.
          - (Përreth|Rreth) pallatit ka (shumë|plot) pemë.
          - (Ka (shumë|plot) pemë rreth e rrotull pallatit|Rreth e rrotull pallatit ka (shumë|plot) pemë).
        gap: pallatit / pallati / pallatin
      - id: sbdvd8bx
        sq: Pas punës dua vetëm pak qetësi.
        en: After work I just want a little quiet.
        also:
          - (Pas|Mbas) (punës|pune) (unë) dua (vetëm|thjesht) pak qetësi.
          - (Unë) dua (vetëm|thjesht) pak qetësi (pas|mbas) (punës|pune).
          - (Pas|Mbas) (punës|pune) (unë) thjesht dua pak qetësi.
      - id: sie54u22
        sq: Këtu do të flini shumë rehat.
        en: You (plural) will sleep very comfortably here.
        also:
          - (Ju) do të flini shumë rehat këtu.
          - Këtu ju do të flini shumë rehat.
      - id: s7ah69i7
        sq: Nuk kam asgjë kundër kafshëve.
        en: I have nothing against animals.
        also:
          - (Unë) nuk kam (asgjë|gjë) kundër kafshëve.
        gap: kafshëve / kafshët / kafsha
      - id: sjg9jehm
        sq: Pse jeni të gjithë kundër meje?
        en: Why are you all against me?
        also:
          - (Pse|Përse) jeni (ju) të (gjithë|gjitha) kundër meje?
          - Pse të gjithë jeni kundër meje?
      - id: sy80msv2
        sq: Ndihem rehat pranë teje.
        en: I feel at ease next to you.
        also:
          - (Unë) ndihem rehat (pranë|afër) (teje|jush).
          - (Pranë|Afër) (teje|jush) ndihem rehat.
          - ((Unë) ndihem (i|e) qetë (pranë|afër) (teje|jush)|(Pranë|Afër) (teje|jush) ndihem (i|e) qetë).
        gap: teje / ti / ty
      - id: sqblug1p
        sq: Më{me} pëlqen qetësia e{of} mëngjesit.
        en: I like the quiet of the morning.
        also:
          - Mua më pëlqen qetësia e mëngjesit.
          - Qetësia e mëngjesit më pëlqen.
          - (Unë) e pëlqej qetësinë e mëngjesit.
  - id: l84darvo
    title: Signing the contract
    words:
      - { id: wxn2zi6x, sq: kontrátë, en: contract, pos: noun, gender: f, def: kontráta, pl: kontráta, pic: memo }
      - { id: wb3e7bws, sq: marrëvéshje, en: agreement; deal, pos: noun, gender: f, def: marrëvéshja, pl: marrëvéshje, pic: handshake }
      - { id: wtnxad7p, sq: sipás, en: according to, pos: preposition }
      - { id: wef8usex, sq: përfshíj, en: I include, pos: verb, past: përfshíva, part: përfshírë }
      - { id: w4oane17, sq: kusht, en: condition (of a deal), pos: noun, gender: m, def: kúshti, pl: kúshte }
      - { id: w6xmos2e, sq: váret, en: it depends, pos: verb, past: u var, part: várur }
    sentences:
      - id: s2f0338c
        sq: A e{it} përfshin qiraja edhe ujin?
        en: Does the rent include the water too?
        also:
          - (A) (e) përfshin qiraja edhe ujin?
          - Qiraja (e) përfshin edhe ujin?
          - (A) përfshihet edhe uji në qira?
      - id: suiavbs1
        sq: Sipas kontratës, paguajmë në fillim të{of} muajit.
        en: According to the contract, we pay at the beginning of the month.
        also:
          - Sipas kontratës, ne paguajmë në fillim të muajit.
        gap: kontratës / kontrata / kontratën
      - id: sdsdg4wu
        sq: Çmimi varet nga zona.
        en: The price depends on the area.
        also:
          - Çmimi varet prej zonës.
      - id: sfv2m65s
        sq: E{it} marrim apartamentin, por me një kusht.
        en: We'll take the flat, but on one condition.
        also:
          - (Ne) (e|do ta|po e) marrim (apartamentin|shtëpinë), (por|po) me një kusht.
          - (Ne) (e|do ta|po e) marrim banesën, (por|po) me një kusht.
      - id: sih0try9
        sq: Kjo është një marrëveshje midis nesh.
        en: This is an agreement between us.
        also:
          - Kjo është (një) marrëveshje (midis|mes|ndërmjet) nesh.
        gap: nesh / ne / na
      - id: smhvf6jj
        sq: Sipas teje, a janë të mira kushtet?
        en: In your opinion, are the conditions good?
        also:
          - Sipas (teje|jush|mendimit tënd|mendimit tuaj), (a) janë të mira kushtet?
          - Sipas (teje|jush|mendimit tënd|mendimit tuaj), (kushtet janë|a janë kushtet) të mira?
          - Për mendimin (tënd|tuaj), ((a) janë të mira kushtet|(kushtet janë|a janë kushtet) të mira)?
        gap: teje / ti / ty
      - id: sde5q98h
        sq: Kontratën do ta marrim prej agjencisë.
        en: We will get the contract from the agency.
        also:
          - Kontratën do ta marrim nga agjencia.
          - (Ne) do (ta|të) marrim kontratën (prej agjencisë|nga agjencia).
      - id: sbufxbn7
        sq: Sipas marrëveshjes, qiranë e{it} paguan kompania.
        en: According to the agreement, the company pays the rent.
        also:
          - Sipas marrëveshjes, ((kompania|firma) (e) paguan qiranë|qiranë e paguan firma).
story:
  title: The perfect flat
  scene: Ema and Arben need more room. The teacher plays the letting agent.
  lines:
    - who: teacher
      sq: "Ja apartamenti: dy dhoma gjumi, afër qendrës dhe larg zhurmës."
      en: "Here's the flat: two bedrooms, near the centre and far from the noise."
    - who: ema
      sq: Sa qetësi! A funksionon ngrohja?
      en: How quiet it is! Does the heating work?
    - who: teacher
      sq: Gjithçka funksionon. Lavatriçja është prapa derës, kondicioneri sipër dollapit.
      en: Everything works. The washing machine is behind the door, the air conditioner above the wardrobe.
    - who: arben
      sq: Po{but} qiraja sa është?
      en: And how much is the rent?
    - who: teacher
      sq: Vetëm njëzet mijë lekë. Përfshin edhe ujin.
      en: Only twenty thousand lekë. It includes the water too.
    - who: ema
      sq: Kaq lirë? Në këtë zonë? Ku është problemi?
      en: So cheap? In this area? Where's the catch?
    - who: teacher
      sq: Ka vetëm një kusht. Sipas kontratës, kjo perde duhet të{to} rrijë e hapur gjatë darkës.
      en: There's just one condition. According to the contract, this curtain must stay open during dinner.
    - who: ema
      sq: Pse? Çfarë ka prapa perdes?
      en: Why? What's behind the curtain?
    - who: arben
      sq: Një ballkon, tamam përballë nesh. Prit… Unë i{them} njoh ato lule.
      en: A balcony, right opposite us. Wait… I know those flowers.
    - who: drita
      sq: Arben! Ema! Ju pëlqen? Pronarja është shoqja ime!
      en: Arben! Ema! Do you like it? The owner is my friend!
    - who: arben
      sq: Mami, ne duam të{to} jetojmë pak larg teje!
      en: Mum, we want to live a little way away from you!
    - who: drita
      sq: Po{but} larg jeni, bir! Ka një rrugë të{of} tërë midis nesh.
      en: But you are far away, son! There's a whole street between us.
    - who: ema
      sq: Po{but} perdja pse duhet të{to} rrijë e hapur?
      en: But why does the curtain have to stay open?
    - who: drita
      sq: Dua të{to} shoh sa hani!
      en: I want to see how much you eat!
glosses:
  - { id: wp1b11rv, sq: tepíh, en: rug (Kosovo), pos: noun, gender: m, def: tepíhi }
  - { id: w8djwsrn, sq: ngat, en: next to; near (Kosovo), pos: preposition }
forms:
  rregulloj: { rregullójë: (that) he/she fixes }
  kërkoj: { kërkójmë: we look for }
  zgjedh: { zgjódhi: he/she chose }
  përdor: { përdórni: you use; use! (polite or plural), përdórë: (that) he/she uses }
  përfshij: { përfshín: it includes; you include }
  rri: { rríjë: "(that) he/she/it stays", rri: you stay; he/she stays; stay! }
  javë: { jávës: "(of, to) the week" }
  dhomë: { dhómës: "(of, to) the room" }
  pemë: { pémëve: "(of, to) the trees" }
  pronar: { pronárja: the owner (woman) }
  lëkurë: { lëkúre: (of) leather }
  juaj: { túaj: "your (polite or plural: object; of, to)" }
  ne: { nesh: us (after a preposition) }
  ju: { jush: "you (polite or plural, after a preposition)" }
  unë: { méje: me (after a preposition) }
  ti: { téje: you (after a preposition) }
  mur: { múrit: "(of, to) the wall" }
  park: { párkut: "(of, to) the park" }
  raft: { ráftit: "(of, to) the shelf" }
  postë: { póstës: "(of, to) the post office" }
  njoftim: { njoftímin: the advert (object) }
  liqen: { liqénit: "(of, to) the lake" }
  shkollë: { shkóllës: "(of, to) the school" }
  qendër: { qéndrës: "(of, to) the centre" }
  dollap: { dollápit: "(of, to) the wardrobe" }
  krevat: { krevátit: "(of, to) the bed" }
  gjumë: { gjúmit: (of) sleep, gjúmi: sleep; (of) sleep }
  valixhe: { valíxhet: the suitcases }
  qilim: { qilímin: the rug (object), qilímit: "(of, to) the rug" }
  kolltuk: { kolltúkut: "(of, to) the armchair" }
  ballkon: { ballkónit: "(of, to) the balcony" }
  perde: { pérdes: "(of, to) the curtain", pérdet: the curtains }
  dimër: { dímrit: "(of, to) the winter" }
  lavatriçe: { lavatríçes: "(of, to) the washing machine", lavatríçen: the washing machine (object) }
  rubinet: { rubinétin: the tap (object) }
  mesnatë: { mesnáte: midnight (after a preposition) }
  pallat: { pallátit: "(of, to) the block of flats" }
  punë: { púnës: "(of, to) the work" }
  kontratë: { kontrátës: "(of, to) the contract", kontrátën: the contract (object) }
  muaj: { múajit: "(of, to) the month" }
  apartament: { apartaméntin: the flat (object) }
  kusht: { kúshtet: the conditions }
  agjenci: { agjencísë: "(of, to) the agency" }
  zhurmë: { zhúrmës: "(of, to) the noise" }
  darkë: { dárkës: "(of, to) the dinner" }
  në fillim: { në fillím: at the beginning }
  dru: { drúri: the wood; (of) wood }
  interesohem: { i interesúar: interested }
  mbyll: { mbýlli: close them; he/she closed }
  mëngjes: { mëngjésit: "(of, to) the morning" }
  marrëveshje: { marrëvéshjes: "(of, to) the agreement" }
  qira: { qirá: rent; to rent (me qira) }
  në: { në: in; to; at; on; per }
  poshtë: { póshtë: down; downstairs; under }
  prej: { prej: from; made of; for; since (of time); of }
  hap: { hápa: I opened; I turned on }
  nga: { nga: from; by; towards; where from; on (after varet) }
  marr: { márrim: we take; we get }
