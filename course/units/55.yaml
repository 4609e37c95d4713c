id: u5psi4q0
title: Restoring a house
titleSq: Restaurimi i shtëpisë
pic: hammer-and-wrench
reasons: [ roots ]
lessons:
  - id: lna582am
    title: The state of the place
    words:
      - { id: w821eiyw, sq: restaurój, en: I restore, pos: verb, past: restauróva, part: restaurúar }
      - { id: wnvwe29j, sq: i braktísur, en: abandoned, pos: adjective, fem: e braktísur, pic: derelict-house }
      - { id: wrybx8c6, sq: themél, en: foundation, pos: noun, gender: m, def: theméli, pl: theméle }
      - { id: w177l80x, sq: lagështí, en: damp; humidity, pos: noun, gender: f, def: lagështía, also: [ lagështirë ] }
      - { id: wruooflq, sq: shémbem, en: I collapse, pos: verb, past: u shémba, part: shémbur }
      - { id: w5flzhzq, sq: i jáshtëm, en: outer; external, pos: adjective, fem: e jáshtme }
    sentences:
      - id: szxh5suz
        sq: Leo po{ing} restauron një shtëpi të braktisur në Prizren.
        en: Leo is restoring an abandoned house in Prizren.
        also:
          - Leo (po restauron|është duke restauruar) një shtëpi të braktisur në Prizren.
          - Në Prizren Leo po restauron një shtëpi të braktisur.
      - id: sjaeop94
        sq: Themelet duhen kontrolluar nga një inxhinier.
        en: The foundations need checking by an engineer.
        also:
          - Themelet (duhen kontrolluar|duhet të kontrollohen|duhen parë) (nga një inxhinier|nga një inxhiniere|prej një inxhinieri).
        gap: kontrolluar / kontrollojnë / kontrolloi
      - id: sbpr64r4
        sq: Ka shumë lagështi, duhen hapur dritaret.
        en: There's a lot of damp, the windows need opening.
        also:
          - Ka shumë (lagështi|lagështirë), (duhen hapur dritaret|dritaret duhen hapur|duhet të hapen dritaret|dritaret duhet të hapen).
        gap: duhen / duheshin / duhem
      - id: sm7pkpbr
        sq: Muri i jashtëm u shemb gjatë dimrit.
        en: The outer wall collapsed during the winter.
        also:
          - Muri i jashtëm (u shemb|u rrëzua|është shembur|ra) gjatë dimrit.
          - Gjatë dimrit (muri i jashtëm (u shemb|u rrëzua)|(u shemb|u rrëzua) muri i jashtëm).
      - id: saivshto
        sq: Kjo kullë duhet restauruar para se të{to} shembet.
        en: This tower must be restored before it collapses.
        also:
          - Kjo kullë (duhet restauruar|duhet të restaurohet) (para|përpara) se të (shembet|rrëzohet).
        gap: restauruar / restauron / restauroi
      - id: s9xmg39p
        sq: Xhamat e thyer duhen hequr me kujdes.
        en: The broken panes must be removed with care.
        also:
          - Xhamat e thyer (duhen hequr|duhet të hiqen) me kujdes.
          - Duhen hequr me kujdes xhamat e thyer.
      - id: sgeo0cgz
        sq: Shkallët e jashtme janë në gjendje të keqe.
        en: The outer stairs are in bad condition.
        also:
          - Shkallët e jashtme janë në (një) gjendje të keqe.
      - id: sizkaok4
        sq: Lagështia futet në shtëpi nga themelet.
        en: The damp gets into the house from the foundations.
        also:
          - (Lagështia|Lagështira) (futet|hyn) (në shtëpi (nga themelet|prej themeleve)|(nga themelet|prej themeleve) në shtëpi).
  - id: lbunkdv8
    title: The roof first
    words:
      - { id: wu5euofa, sq: tjégull, en: roof tile, pos: noun, gender: f, def: tjégulla, pl: tjégulla }
      - { id: w5qz41hm, sq: taván, en: ceiling, pos: noun, gender: m, def: taváni, pl: taváne }
      - { id: w7d3nxvn, sq: tra, en: beam, pos: noun, gender: m, def: trári, pl: trárë }
      - { id: woglj4gh, sq: i kálbur, en: rotten, pos: adjective, fem: e kálbur }
      - { id: wk0ha0n2, sq: pikój, en: I drip; I leak, pos: verb, past: pikóva, part: pikúar, pic: droplet, note: "Mostly in the third person: çatia pikon." }
      - { id: wfyictyg, sq: zëvendësój, en: I replace, pos: verb, past: zëvendësóva, part: zëvendësúar }
    sentences:
      - id: suu23v1j
        sq: Tavani pikon sa herë bie shi.
        en: The ceiling drips every time it rains.
        also:
          - Tavani pikon (sa herë|sa herë që|çdo herë që) bie shi.
          - (Sa herë|Sa herë që|Çdo herë që) bie shi, (tavani pikon|pikon tavani).
      - id: spc4dami
        sq: Tjegullat e thyera duhen zëvendësuar para{before} vjeshtës.
        en: The broken tiles must be replaced before autumn.
        also:
          - Tjegullat e thyera (duhen (zëvendësuar|ndërruar)|duhet të (zëvendësohen|ndërrohen)) (para|përpara) vjeshtës.
          - (Para|Përpara) vjeshtës duhen (zëvendësuar|ndërruar) tjegullat e thyera.
        gap: e thyera / i thyer / e thyer
      - id: s2pucs7k
        sq: Mos e{it} prek atë tra, është i kalbur!
        en: Don't touch that beam, it's rotten!
        also:
          - Mos (e) (prek|prekni) atë tra, (se) është (i) kalbur!
          - Atë tra mos e (prek|prekni), (se) është (i) kalbur!
        gap: i kalbur / e kalbur / të kalbura
      - id: s9iy8h28
        sq: Çatia duhej rregulluar shumë vite më parë.
        en: The roof should have been fixed many years ago.
        also:
          - Çatia (duhej (rregulluar|riparuar|ndrequr)|(duhej|duhet) të ishte (rregulluar|riparuar)|duhej të rregullohej) shumë (vite|vjet) më parë.
          - Çatia (duhej (rregulluar|riparuar|ndrequr)|(duhej|duhet) të ishte (rregulluar|riparuar)) para shumë (vitesh|vjetësh).
        gap: duhej / duheshin / duhen
      - id: so9ijjvw
        sq: Sa tjegulla duhen blerë për gjithë çatinë?
        en: How many tiles need to be bought for the whole roof?
        also:
          - Sa tjegulla (duhen blerë|duhet të blihen) për (gjithë|të gjithë|tërë) çatinë?
      - id: sbg8vf3g
        sq: Trarët e{of} tavanit do{will} t'i zëvendësojmë një nga një.
        en: We will replace the ceiling beams one by one.
        also:
          - (Ne) do (t'i|të) (zëvendësojmë|ndërrojmë) (trarët e tavanit një nga një|një nga një trarët e tavanit).
          - Trarët e tavanit do t'i ndërrojmë një nga një.
      - id: s1503igs
        sq: Disa tjegulla kanë lëvizur dhe duhen rregulluar.
        en: Some tiles have moved and need fixing.
        also:
          - (Disa|Ca) tjegulla kanë lëvizur (dhe|e) (duhen (rregulluar|ndrequr|riparuar)|duhet të rregullohen).
          - (Disa|Ca) tjegulla kanë lëvizur (dhe|e) duan (rregulluar|ndrequr).
      - id: sqosczwe
        sq: Trarët e kalbur do{will} t'i hedhim.
        en: We will throw the rotten beams away.
        also:
          - (Ne) do (t'i|të) (hedhim|flakim) (tutje) trarët e kalbur.
          - Trarët e kalbur do t'i (hedhim|flakim) (tutje).
  - id: lj9yd277
    title: The toolbox
    words:
      - { id: wgd9aecu, sq: végël, en: tool, pos: noun, gender: f, def: végla, pl: végla, pic: wrench }
      - { id: wlu5d7hw, sq: çekíç, en: hammer, pos: noun, gender: m, def: çekíçi, pl: çekíçë, pic: hammer }
      - { id: wtqh9ew4, sq: gózhdë, en: nail (metal), pos: noun, gender: f, def: gózhda, pl: gózhdë }
      - { id: wczs7ues, sq: shárrë, en: saw, pos: noun, gender: f, def: shárra, pl: shárra, pic: carpentry-saw }
      - { id: w8vxaqs0, sq: dërrásë, en: plank; board, pos: noun, gender: f, def: dërrása, pl: dërrása }
      - { id: wyuj1exg, sq: i ndrýshkur, en: rusty, pos: adjective, fem: e ndrýshkur }
    sentences:
      - id: sm7yashd
        sq: Më{me} jep çekiçin dhe dy gozhdë, të lutem.
        en: Give me the hammer and two nails, please. (informal)
        also:
          - (Më jep|Ma jep|Jepmë) çekiçin (dhe|e) dy (gozhdë|gozhda), të lutem.
          - Të lutem, (më jep|ma jep|jepmë) çekiçin (dhe|e) dy (gozhdë|gozhda).
      - id: s83wprax
        sq: Kjo dërrasë duhet prerë me sharrë.
        en: This plank needs cutting with a saw.
        also:
          - Kjo dërrasë (duhet prerë|duhet të pritet) me (një) sharrë.
          - Duhet prerë me sharrë kjo dërrasë.
        gap: prerë / pret / preu
      - id: s84nhcs4
        sq: Veglat nuk duhen lënë jashtë në shi.
        en: Tools must not be left outside in the rain.
        also:
          - (Veglat|Mjetet) nuk (duhen lënë|duhet të lihen) (jashtë|përjashta) në shi.
          - Nuk duhen lënë veglat (jashtë|përjashta) në shi.
        gap: lënë / lanë / lija
      - id: su7nngvx
        sq: Kujdes, aty ka një gozhdë të ndryshkur!
        en: Careful, there's a rusty nail there!
        also:
          - Kujdes, (aty|atje) (ka një gozhdë të ndryshkur|është një gozhdë e ndryshkur)!
          - Kujdes, (ka një gozhdë të ndryshkur|është një gozhdë e ndryshkur) (aty|atje)!
      - id: snvwx8vj
        sq: Sharra ishte e ndryshkur, kurse çekiçi kishte humbur.
        en: The saw was rusty, while the hammer had gone missing.
        also:
          - Sharra ishte (e) ndryshkur, (kurse|ndërsa) çekiçi (kishte humbur|ishte zhdukur).
      - id: sv6hotjz
        sq: Dërrasat duhen matur dy herë dhe prerë një herë.
        en: Planks should be measured twice and cut once.
        also:
          - Dërrasat duhen matur dy herë (dhe|e) (duhen) prerë (vetëm) një herë.
          - Dërrasat duhet të maten dy herë (dhe|e) të priten një herë.
        gap: matur / masin / mati
      - id: swq0fv0y
        sq: Për çfarë përdoret kjo vegël?
        en: What is this tool used for?
        also:
          - Për çfarë (përdoret|shërben) (kjo vegël|ky mjet)?
          - (Kjo vegël|Ky mjet) për çfarë (përdoret|shërben)?
          - Përse (përdoret|shërben) (kjo vegël|ky mjet)?
      - id: si8mf1vh
        sq: A mund ta nxjerrësh këtë gozhdë nga dërrasa?
        en: Can you (informal) get this nail out of the plank?
        also:
          - (A) (mund|mundesh) (ta|të) (nxjerrësh|heqësh) këtë gozhdë (nga dërrasa|prej dërrasës)?
          - (A) e (nxjerr|heq) dot këtë gozhdë (nga dërrasa|prej dërrasës)?
  - id: lhjktyvc
    title: Water and wires
    words:
      - { id: wkqeym4i, sq: hidraulík, en: plumber, pos: noun, gender: m, def: hidraulíku, pl: hidraulíkë }
      - { id: w4v1r6oo, sq: elektricíst, en: electrician, pos: noun, gender: m, def: elektricísti, pl: elektricístë }
      - { id: wisaudh3, sq: tub, en: pipe, pos: noun, gender: m, def: túbi, pl: túba }
      - { id: wcmkszck, sq: prízë, en: socket (electric), pos: noun, gender: f, def: príza, pl: príza }
      - { id: wvd3dfiy, sq: instalój, en: I install, pos: verb, past: instalóva, part: instalúar }
      - { id: wz85idzi, sq: riparój, en: I repair, pos: verb, past: riparóva, part: riparúar, also: [ rregulloj ] }
    sentences:
      - id: situ6yff
        sq: Duhet thirrur hidrauliku, se ky tub pikon.
        en: The plumber needs to be called, because this pipe leaks.
        also:
          - (Duhet thirrur hidrauliku|Duhet të thirret hidrauliku|Duhet të thërrasim hidraulikun), (se|sepse) (ky tub (po) (pikon|rrjedh)|(po) (pikon|rrjedh) ky tub).
          - Hidrauliku (duhet thirrur|duhet të thirret), (se|sepse) ky tub (po) (pikon|rrjedh).
        gap: thirrur / thërret / thirri
      - id: snyolw0r
        sq: Elektricisti tha se prizat duheshin ndërruar të gjitha.
        en: The electrician said that the sockets all needed changing.
        also:
          - Elektricisti tha (se|që) (prizat (duheshin|duhen) (ndërruar|zëvendësuar) të gjitha|të gjitha prizat (duheshin|duhen) (ndërruar|zëvendësuar)|(duheshin|duhen) (ndërruar|zëvendësuar) të gjitha prizat).
        gap: duheshin / duhej / donin
      - id: so5nycl4
        sq: Ngrohja duhet instaluar para se të{to} vijë dimri.
        en: The heating must be installed before winter comes.
        also:
          - (Ngrohja (duhet instaluar|duhet të instalohet)|Duhet instaluar ngrohja) (para|përpara) se të vijë dimri.
          - (Para|Përpara) se të vijë dimri, duhet instaluar ngrohja.
      - id: sh1e948w
        sq: A mund ta riparoni sot lavatriçen e prishur?
        en: Can you (polite) repair the broken washing machine today?
        also:
          - (A) mund (ta|të) (riparoni|rregulloni|ndreqni) (sot lavatriçen e prishur|lavatriçen e prishur sot)?
      - id: srexon5x
        sq: Kjo prizë është e djegur dhe nuk duhet përdorur.
        en: This socket is burnt out and must not be used.
        also:
          - Kjo prizë është (e) djegur (dhe|e) nuk (duhet përdorur|duhet të përdoret).
        gap: përdorur / përdor / përdori
      - id: s9y1jrrz
        sq: Hidrauliku i{them} riparoi tubat, por tani nuk kemi drita.
        en: The plumber repaired the pipes, but now we have no power.
        also:
          - Hidrauliku (i) (riparoi|rregulloi|ndreqi) tubat, (por|po) tani (ne) nuk kemi (drita|korrent|energji|rrymë).
      - id: s2e5q1kp
        sq: Mbylle ujin, se tubi i ri nuk është lidhur{lidh} ende!
        en: Turn off the water, because the new pipe hasn't been connected yet! (informal)
        also:
          - (Mbylle|Mbyll) ujin, (se|sepse) tubi i ri (nuk është lidhur (ende|akoma)|(ende|akoma) nuk është lidhur)!
      - id: sgzt6995
        sq: Elektricisti u përpoq ta riparonte prizën.
        en: The electrician tried to repair the socket.
        also:
          - Elektricisti (u përpoq|u mundua|provoi) (që) (ta|të) (riparonte|rregullonte|ndreqte|riparojë|rregullojë) prizën.
  - id: lav61qcy
    title: Keeping the old
    words:
      - { id: wc8xznkf, sq: bójë, en: paint; ink, pos: noun, gender: f, def: bója, pl: bójëra }
      - { id: wsj9ggm9, sq: túllë, en: brick, pos: noun, gender: f, def: túlla, pl: túlla, pic: brick }
      - { id: wpzjt0x9, sq: materiál, en: material, pos: noun, gender: m, def: materiáli, pl: materiále }
      - { id: w1mq40ou, sq: i gdhéndur, en: carved, pos: adjective, fem: e gdhéndur }
      - { id: weze7aes, sq: origjinál, en: original, pos: adjective, fem: origjinále }
      - { id: wekbf5os, sq: i bréndshëm, en: inner; internal, pos: adjective, fem: e bréndshme }
    sentences:
      - id: sdqtzr84
        sq: Tavani i gdhendur duhet ruajtur ashtu siç është.
        en: The carved ceiling must be kept just as it is.
        also:
          - Tavani i gdhendur (duhet (ruajtur|mbajtur|lënë)|duhet të (ruhet|mbahet)) (ashtu|kështu|tamam|) siç është.
        gap: i gdhendur / e gdhendur / të gdhendura
      - id: swllx5w1
        sq: Nën bojën e vjetër gjetëm ngjyrën origjinale.
        en: Under the old paint we found the original colour.
        also:
          - (Nën bojën e vjetër|Poshtë bojës së vjetër) (ne) (e) (gjetëm|zbuluam) ngjyrën origjinale.
          - (Ne) (e) (gjetëm|zbuluam) ngjyrën origjinale (nën bojën e vjetër|poshtë bojës së vjetër).
      - id: sdhllnmq
        sq: Muret e brendshme janë ndërtuar me tulla.
        en: The inner walls are built of brick.
        also:
          - Muret e brendshme janë (ndërtuar|të ndërtuara|bërë|) (me tulla|me tullë|prej tulle|prej tullash).
      - id: sfqd00se
        sq: Këtu duhen përdorur vetëm materiale të{of} zonës.
        en: Only materials from the area should be used here.
        also:
          - Këtu (duhen përdorur|duhet të përdoren) vetëm (materiale të zonës|materiale nga zona|materialet e zonës).
          - Vetëm (materiale të zonës|materiale nga zona|materialet e zonës) (duhen përdorur|duhet të përdoren) këtu.
        gap: përdorur / përdorin / përdorën
      - id: sw5xxqou
        sq: Tullat e përdorura kushtojnë më{more} pak se të rejat.
        en: Used bricks cost less than new ones.
        also:
          - Tullat e përdorura kushtojnë më (pak|lirë) (se|sesa) (të rejat|ato të rejat|tullat e reja).
        gap: e përdorura / i përdorur / e përdorur
      - id: scn72lh2
        sq: Mos u ul aty, boja nuk është tharë ende!
        en: Don't sit there, the paint hasn't dried yet! (informal)
        also:
          - Mos u ul (aty|atje), (se) boja (nuk është tharë (ende|akoma)|(ende|akoma) nuk është tharë)!
      - id: s5ctkaxr
        sq: Kjo derë e gdhendur është punë dore.
        en: This carved door is handmade.
        also:
          - Kjo derë e gdhendur është (punim dore|(e) (punuar|bërë) me dorë).
      - id: sknuvu3h
        sq: Materialet e lira nuk zgjasin shumë.
        en: Cheap materials don't last long.
        also:
          - Materialet e lira nuk (zgjasin|zgjatin|rezistojnë) (shumë|gjatë|shumë kohë).
  - id: loevgkn8
    title: Nearly finished
    words:
      - { id: w9lkg756, sq: bodrúm, en: cellar, pos: noun, gender: m, def: bodrúmi, pl: bodrúme }
      - { id: w8gay5rm, sq: korridór, en: corridor; hallway, pos: noun, gender: m, def: korridóri, pl: korridóre }
      - { id: wqyzdfui, sq: mobílie, en: piece of furniture, pos: noun, gender: f, def: mobília, pl: mobílie, pic: couch-and-lamp, also: [ mobilje ] }
      - { id: w6a7u27y, sq: oxhák, en: chimney; fireplace, pos: noun, gender: m, def: oxháku, pl: oxháqe }
      - { id: wwd4lueg, sq: punëtór, en: worker, pos: noun, gender: m, def: punëtóri, pl: punëtórë, pic: construction-worker }
      - { id: whqrg60k, sq: thúajse, en: almost, pos: adverb, also: [ pothuajse, pothuaj ] }
    sentences:
      - id: sr6rxeqn
        sq: Punëtorët thuajse e{it} kanë mbaruar korridorin.
        en: The workers have almost finished the hallway.
        also:
          - Punëtorët (thuajse|pothuajse|pothuaj|gati) (e) kanë (mbaruar|përfunduar) korridorin.
          - Punëtorët e kanë (mbaruar|përfunduar) (thuajse|pothuajse) korridorin.
      - id: svcnmzco
        sq: Mobiliet e vjetra duhen çuar{çoj} në bodrum.
        en: The old furniture needs taking to the cellar.
        also:
          - (Mobiliet|Mobiljet) e vjetra (duhen (çuar|dërguar|zbritur)|duhet të çohen) në bodrum.
          - Duhen çuar në bodrum (mobiliet|mobiljet) e vjetra.
        gap: çuar / çojnë / çuan
      - id: s2ay4s2y
        sq: Oxhaku duhet pastruar një herë në vit.
        en: The chimney needs cleaning once a year.
        also:
          - Oxhaku (duhet pastruar|duhet të pastrohet|do pastruar) një herë në vit.
          - Një herë në vit (duhet pastruar oxhaku|oxhaku duhet pastruar).
        gap: duhet / duhen / duheshin
      - id: sluzjbf2
        sq: Korridori është plot me kuti të mbyllura.
        en: The hallway is full of closed boxes.
        also:
          - Korridori është (plot|plot me|i mbushur me|mbushur me) kuti të mbyllura.
      - id: seooex69
        sq: Punëtorët duhen paguar të premten, mos harro!
        en: The workers must be paid on Friday, don't forget!
        also:
          - Punëtorët (duhen paguar|duhet të paguhen) (të premten|ditën e premte), mos (harro|harroni)!
          - Mos (harro|harroni), punëtorët (duhen paguar|duhet të paguhen) (të premten|ditën e premte)!
        gap: paguar / paguajnë / paguan
      - id: spsc6l01
        sq: Me oxhakun e ndezur, shtëpia duket thuajse e re.
        en: With the fireplace lit, the house looks almost new.
        also:
          - Me oxhakun (e) ndezur, shtëpia duket (thuajse|pothuajse|pothuaj|gati) (si) e re.
          - Shtëpia duket (thuajse|pothuajse|pothuaj|gati) (si) e re me oxhakun (e) ndezur.
      - id: s6ot3ei5
        sq: Hajdeni t'i nxjerrim mobiliet në korridor!
        en: Come on, all of you, let's take the furniture out into the hallway!
        also:
          - (Hajdeni|Ejani) (të gjithë) (le) (t'i|të) nxjerrim (mobiliet|mobiljet) (jashtë) në korridor!
      - id: ssewehvz
        sq: Bodrumi është plot me plehra që duhen hedhur.
        en: The cellar is full of rubbish that needs throwing away.
        also:
          - Bodrumi është (plot|plot me|i mbushur me|mbushur me) (plehra|mbeturina) (që|të cilat) (duhen (hedhur|flakur)|duhet të hidhen).
story:
  title: Just one tap
  scene: Prizren. Leo has asked Arben, as an architect, to take a quick look at one small thing.
  lines:
    - who: leo
      sq: Faleminderit që erdhe. Shtëpia është thuajse gati. Duhet riparuar vetëm ky rubinet.
      en: Thanks for coming. The house is almost ready. Only this tap needs repairing.
    - who: vlora
      sq: Çdo mëngjes gjejmë ujë këtu poshtë. Leo e{it} ka ndërruar tri herë.
      en: Every morning we find water down here. Leo has changed it three times.
    - who: arben
      sq: Punë pesë minutash. Po{but} ky mur pse është i lagur?
      en: A five-minute job. But why is this wall wet?
    - who: leo
      sq: Mos e{it} shiko murin. Shiko rubinetin.
      en: Don't look at the wall. Look at the tap.
    - who: arben
      sq: Ka lagështi. Tullat duhen hequr. Edhe dërrasat janë të kalbura.
      en: There's damp. The bricks need taking out. The floorboards are rotten too.
    - who: leo
      sq: Ato janë origjinale!
      en: They're original!
    - who: arben
      sq: Origjinale janë edhe prizat. Mos i{them} prek, po të duash të{to} jetosh.
      en: The sockets are original too. Don't touch them, if you want to live.
    - who: vlora
      sq: "Po{ing} mbaj shënim: muri, dyshemeja, prizat. Tjetër?"
      en: "I'm making a note: the wall, the floor, the sockets. Anything else?"
    - who: arben
      sq: Oxhaku duhet ndërtuar nga e para. Dhe ai trari atje duhet zëvendësuar sot.
      en: The chimney needs building from scratch. And that beam there must be replaced today.
    - who: leo
      sq: Të paktën tavani është i bukur. Shiko atë pjesën e lyer me blu!
      en: At least the ceiling is beautiful. Look at that bit that's painted blue!
    - who: arben
      sq: Leo, ajo nuk është bojë. Është qielli.
      en: Leo, that isn't paint. It's the sky.
    - who: vlora
      sq: Domethënë uji vjen nga çatia?
      en: So the water is coming from the roof?
    - who: arben
      sq: Po{yes}. Duhen blerë nja pesëqind tjegulla.
      en: Yes. About five hundred tiles need to be bought.
    - who: leo
      sq: A ka ndonjë gjë në këtë shtëpi që nuk duhet ndërruar?
      en: Is there anything in this house that doesn't need changing?
    - who: arben
      sq: Sigurisht. Rubineti është perfekt.
      en: Of course. The tap is perfect.
glosses:
  - { id: wlscjap9, sq: me ndreq, en: to fix (Kosovo), pos: phrase }
  - { id: w3sj6mv3, sq: rrýmë, en: electricity (Kosovo); current, pos: noun, gender: f, def: rrýma }
  - { id: wch1987t, sq: tháhem, en: I get dry, pos: verb, past: u tháva, part: thárë }
  - { id: wa5yps0g, sq: pléhra, en: rubbish, pos: noun, gender: f, def: pléhrat }
forms:
  mur: { múret: the walls, múrin: the wall (object) }
  duhet: { dúheshin: they were needed; they had to be, dúhen: they must be; they are needed }
  thyej: { i thýer: broken, e thýer: broken, e thýera: broken (feminine plural), të thýera: broken (feminine plural) }
  restauroj: { restaurón: you restore; he/she restores }
  themel: { themélet: the foundations }
  shembem: { u shemb: it collapsed, shémbet: it collapses }
  xham: { xhámat: the panes }
  pikoj: { pikón: it drips; it leaks }
  tjegull: { tjégullat: the roof tiles }
  vjeshtë: { vjéshtës: "(of, to) autumn" }
  çati: { çatínë: the roof (object) }
  tra: { trárët: the beams }
  tavan: { tavánit: "(of, to) the ceiling" }
  zëvendësoj: { zëvendësójmë: we replace }
  çekiç: { çekíçin: the hammer (object) }
  vegël: { véglat: the tools }
  dërrasë: { dërrásat: the planks; the floorboards }
  prizë: { prízat: the sockets, prízën: the socket (object) }
  riparoj: { riparóni: you repair (polite or plural), riparói: he/she repaired, riparónte: he/she was repairing; repair (after të in the past) }
  tub: { túbat: the pipes }
  bojë: { bójën: the paint (object) }
  ngjyrë: { ngjýrën: the colour (object) }
  zonë: { zónës: "(of, to) the area" }
  tullë: { túllat: the bricks }
  përdor: { e përdórura: used (feminine plural), të përdórur: used, përdóret: it is used }
  i ri: { të réjat: the new ones (feminine); the news }
  punëtor: { punëtórët: the workers }
  korridor: { korridórin: the hallway (object) }
  mobilie: { mobíliet: the furniture }
  i mbyllur: { të mbýllura: closed (feminine plural) }
  oxhak: { oxhákun: the chimney; the fireplace (object) }
  vij: { érdhe: you came }
  i kalbur: { të kálbura: rotten (feminine plural) }
  jetoj: { jetósh: you live (subjunctive) }
  prish: { e príshur: broken; out of order }
  digjem: { e djégur: burnt }
  mbyll: { mbýlle: close it; turn it off (command) }
  ndez: { e ndézur: lit; switched on }
  lagem: { i lágur: wet }
  lyej: { e lýer: painted }
  ulem: { u ul: he/she sat down; sit (after mos) }
  humb: { húmbur: lost; gone missing }
  lidh: { lídhur: tied; connected }
  ndërroj: { ndërrúar: changed; replaced }
  futem: { fútet: he/she/it gets in }
  hedh: { hédhim: we throw; we throw away }
  nxjerr: { nxjérrësh: you take out (subjunctive), nxjérrim: we take out }
  përpiqem: { u përpóq: he/she tried }
  dorë: { dóre: (of a) hand; by hand }
  material: { materiálet: the materials }
  i lirë: { të líra: cheap; free (feminine plural) }
  zgjat: { zgjásin: they last }
  heq: { hiq: take off!; take away! }
  problem: { problémin: the problem (object) }
  ngrihem: { ngríhu: get up! }
  përfshij: { e përfshírë: included (feminine) }
  herë: { hérë: "times; sa herë: every time" }
  gozhdë: { gózhdë: "nails" }
  kuti: { kutí: "boxes" }
  minutë: { minútash: "minutes (after pas, para or prej); (of) minutes" }
  jam: { ë́shtë: "he/she/it is; has, has been (before a participle)" }
  shënim: { shëním: "mbaj shënim: I make a note" }
