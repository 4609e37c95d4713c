id: uv08g9a4
title: On the road
titleSq: Në rrugë
pic: automobile
reasons: [ travel ]
lessons:
  - id: l2h5stts
    title: Behind the wheel
    words:
      - { id: w2oj7dib, sq: ngas, en: I drive, pos: verb, past: ngáva, part: ngárë, pic: automobile }
      - { id: wat737yv, sq: paténtë, en: driving licence, pos: noun, gender: f, def: paténta, pl: paténta, pic: identification-card }
      - { id: whwkoovk, sq: timón, en: steering wheel, pos: noun, gender: m, def: timóni, pl: timónë }
      - { id: w52hnczk, sq: rrip, en: belt, pos: noun, gender: m, def: rrípi, pl: rrípa }
      - { id: wedymbdv, sq: parkój, en: I park, pos: verb, past: parkóva, part: parkúar, pic: p-button }
      - { id: w8im5qjz, sq: i kujdésshëm, en: careful, pos: adjective, fem: e kujdésshme }
    sentences:
      - id: sns6xk34
        sq: Duhet të{to} vësh rripin.
        en: You must put on your belt.
        also:
          - (Ti) duhet (të|ta) (vësh|vendosësh|lidhësh) rripin (e sigurimit).
          - (Ju) duhet (të|ta) (vini|vendosni|lidhni) rripin (e sigurimit).
        gap: vësh / vë / vuri
      - id: szx6fpiy
        sq: Nuk duhet të{to} ngasësh makinën pa{pa} patentë.
        en: You mustn't drive the car without a licence.
        also:
          - (Ti) nuk duhet (të|ta) ngasësh makinën pa patentë.
          - (Ju) nuk duhet (të|ta) ngisni makinën pa patentë.
          - Nuk duhet t'i (japësh|jepni) makinës pa patentë.
        gap: ngasësh / nget / ngava
      - id: s53lp4nh
        sq: Ku mund të{to} parkoj këtu afër?
        en: Where can I park near here?
        also:
          - Ku mund (të parkoj|ta parkoj makinën) (këtu afër|këtu pranë|këtu rrotull)?
          - Këtu afër ku mund të parkoj?
      - id: sp23l9e8
        sq: Mbaje timonin me të dyja duart.
        en: Hold the steering wheel with both hands.
        also:
          - (Mbaj|Mbaje|Mbani|Mbajeni) timonin me të (dyja|dy) duart.
          - (Mbaj|Mbaje|Mbani|Mbajeni) timonin me dy duar.
      - id: styubhjm
        sq: Natën duhet të{to} jesh më{more} i kujdesshëm.
        en: At night you should be more careful.
        also:
          - Natën (ti) duhet të jesh më (i kujdesshëm|e kujdesshme).
          - (Ti) duhet të jesh më (i kujdesshëm|e kujdesshme) natën.
          - Natën duhet të jeni më (të kujdesshëm|i kujdesshëm|e kujdesshme).
          - Natën duhet të (kesh|keni|bësh|bëni) më shumë kujdes.
          - Duhet të (kesh|keni|bësh|bëni) më shumë kujdes natën.
        gap: jesh / je / jetë
      - id: slmokmj6
        sq: Kush do ta ngasë makinën sot?
        en: Who is going to drive the car today?
        also:
          - Kush (do ta ngasë|do të ngasë|e nget) (makinën sot|sot makinën)?
          - Kush do t'i japë makinës sot?
          - Sot kush do ta ngasë makinën?
      - id: ss0je8vk
        sq: Ema e{it} mori patentën, por nuk parkon dot.
        en: Ema got her licence, but she can't park.
        also:
          - Ema (e) (mori|ka marrë) patentën, (por|po) (ajo) nuk (parkon dot|mund të parkojë|di të parkojë).
      - id: s77bpp82
        sq: Nuk të{you} lejoj ta ngasësh makinën time.
        en: I won't let you drive my car.
        also:
          - (Unë) nuk (do të) të (lejoj|lë) ((ta|të) ngasësh makinën time|t'i japësh makinës sime).
          - (Unë) nuk (ju|do t'ju) (lejoj|lë) ((ta|të) ngisni makinën time|t'i jepni makinës sime).
  - id: l9ebipjc
    title: "Is it allowed?"
    words:
      - { id: w4erf7e3, sq: lejóhet, en: it is allowed, pos: verb, past: u lejúa, part: lejúar }
      - { id: wczx3ijf, sq: ndalóhet, en: it is forbidden, pos: verb, past: u ndalúa, part: ndalúar, pic: prohibited }
      - { id: wegb3fxl, sq: rrégull, en: rule; order, pos: noun, gender: m, def: rrégulli, pl: rrégulla }
      - { id: w5wn1jo0, sq: gjóbë, en: fine (penalty), pos: noun, gender: f, def: gjóba, pl: gjóba }
      - { id: wzhwhgj0, sq: shpejtësí, en: speed, pos: noun, gender: f, def: shpejtësía, pl: shpejtësí }
      - { id: wt7rq62a, sq: tabélë, en: road sign; board, pos: noun, gender: f, def: tabéla, pl: tabéla, pic: placard }
    sentences:
      - id: sgb7rpjx
        sq: A lejohet të{to} parkoj këtu?
        en: Am I allowed to park here?
        also:
          - (A) (më) lejohet të parkoj këtu?
          - (A) (lejohem|mund) të parkoj këtu?
          - (A) lejohet parkimi këtu?
        gap: lejohet / ndalohet / lejoj
      - id: s9rxqzl9
        sq: Ndalohet duhani në autobus.
        en: Smoking is forbidden on the bus.
        also:
          - Në autobus (ndalohet|është i ndaluar) duhani.
          - Duhani (ndalohet|është i ndaluar) në autobus.
          - Ndalohet (pirja e duhanit|të pish duhan) në autobus.
          - Në autobus (ndalohet|është e ndaluar) (pirja e duhanit|të pish duhan).
          - (Është e ndaluar të pish duhan|Është e ndaluar pirja e duhanit|Pirja e duhanit është e ndaluar|Pirja e duhanit ndalohet) në autobus.
        gap: Ndalohet / Lejohet / Ndalohen
      - id: ssibua1p
        sq: Mora një gjobë për shpejtësi.
        en: I got a fine for speeding.
        also:
          - (Unë) (mora|hëngra) (një) gjobë për shpejtësi.
          - Më vunë (një) gjobë për shpejtësi.
      - id: sct84cef
        sq: Çfarë do të thotë ajo tabelë?
        en: What does that road sign mean?
        also:
          - Ç'do të thotë ajo (tabelë|shenjë)?
          - Ajo tabelë çfarë do të thotë?
          - Çfarë (kuptimi ka|do të thotë) ajo (tabelë|shenjë)?
          - (Çfarë do|Ç'do) të thotë ajo (tabelë|shenjë) rrugore?
      - id: shetnjt4
        sq: Rregullat janë njësoj për{për} të gjithë.
        en: The rules are the same for everyone.
        also:
          - Rregullat janë (të njëjta|njëlloj) për të gjithë.
      - id: sqejnlco
        sq: Nuk lejohet të{to} flasësh në telefon në timon.
        en: You aren't allowed to talk on the phone at the wheel.
        also:
          - (Nuk lejohet|Ndalohet) të (flasësh|flisni) në (telefon|celular) në timon.
          - Në timon (nuk lejohet|ndalohet) të (flasësh|flisni) në (telefon|celular).
          - Nuk (të lejohet të flasësh|ju lejohet të flisni) në (telefon|celular) në timon.
        gap: flasësh / flet / fol
      - id: s5n3s0it
        sq: Gjobën duhet ta paguani brenda javës.
        en: You must pay the fine within the week. (polite)
        also:
          - (Ju) duhet (ta|të) paguani gjobën brenda javës.
      - id: sryo9v73
        sq: Rregulli është i qartë, nuk lejohet të{to} ndalosh këtu.
        en: The rule is clear, you aren't allowed to stop here.
        also:
          - Rregulli është i qartë, (nuk lejohet|ndalohet) të (ndalosh|ndaloni|ndalesh) këtu.
          - Rregulli është i qartë, këtu (nuk lejohet|ndalohet) të (ndalosh|ndaloni|ndalesh).
          - Rregulli është i qartë, nuk (të lejohet të ndalosh|ju lejohet të ndaloni) këtu.
  - id: l9nwogz8
    title: Mind the bend
    words:
      - { id: wearhone, sq: kthésë, en: bend; turning, pos: noun, gender: f, def: kthésa, pl: kthésa, pic: right-arrow-curving-left }
      - { id: wsuvmf30, sq: korsí, en: lane (of a road), pos: noun, gender: f, def: korsía, pl: korsí }
      - { id: w88g4syk, sq: këmbësór, en: pedestrian, pos: noun, gender: m, def: këmbësóri, pl: këmbësórë, pic: person-walking }
      - { id: w7zgut78, sq: drejtím, en: direction, pos: noun, gender: m, def: drejtími, pl: drejtíme, pic: compass }
      - { id: wh2d32rv, sq: kilométër, en: kilometre, pos: noun, gender: m, def: kilométri, pl: kilométra }
      - { id: wge4f9sq, sq: ndal, en: I halt; I stop, pos: verb, past: ndála, part: ndálur, pic: stop-sign, also: [ ndaloj ] }
    sentences:
      - id: sal2y69v
        sq: Kujdes, kjo kthesë është e rrezikshme!
        en: Careful, this bend is dangerous!
        also:
          - (Ki|Kini|Bëj|Bëni) kujdes, kjo kthesë është e rrezikshme!
      - id: s9bvfyqc
        sq: Duhet të{to} qëndrosh në korsinë e djathtë.
        en: You should stay in the right lane.
        also:
          - (Ti) duhet të (qëndrosh|rrish) në korsinë e djathtë.
          - (Ju) duhet të (qëndroni|rrini) në korsinë e djathtë.
        gap: qëndrosh / qëndron / qëndro
      - id: scevo1b9
        sq: Makinat duhet të{to} ndalin kur kalojnë këmbësorët.
        en: Cars must stop when pedestrians are crossing.
        also:
          - Makinat duhet të (ndalin|ndalojnë|ndalen) kur (po) kalojnë (këmbësorët|këmbësorë).
          - Kur (po) kalojnë këmbësorët, makinat duhet të (ndalin|ndalojnë).
          - Makinat duhet të (ndalin|ndalojnë|ndalen) kur këmbësorët (po) kalojnë (rrugën).
        gap: duhet / duhen / duan
      - id: s5dvk4zu
        sq: Po{ing} shkojmë në drejtimin e gabuar.
        en: We are going in the wrong direction.
        also:
          - (Ne) (po shkojmë|po ecim|jemi duke shkuar) në (drejtimin e|drejtim të) gabuar.
      - id: s8r4qob4
        sq: Sa kilometra janë deri në Berat?
        en: How many kilometres is it to Berat?
        also:
          - Sa kilometra (ka|është|kemi) deri në Berat?
          - Sa kilometra larg është Berati?
      - id: sy5qtg4n
        sq: Ndal pak pas kthesës, të lutem.
        en: Stop just after the bend, please.
        also:
          - (Ndalo|Ndal|Ndalu) (pak|menjëherë|fill) (pas|mbas) kthesës, të lutem.
          - (Ndalni|Ndaloni) (pak|menjëherë|fill) (pas|mbas) kthesës, ju lutem.
          - Të lutem, (ndalo|ndal) (pak|menjëherë|fill) (pas|mbas) kthesës.
        gap: kthesës / kthesa / kthesën
      - id: sfzbvv6u
        sq: Kjo rrugë është vetëm për këmbësorë.
        en: This street is only for pedestrians.
        also:
          - Kjo rrugë është (vetëm|veç) për (këmbësorë|këmbësorët).
      - id: s8ojmntn
        sq: Ndalu, po{ing} kalon një këmbësor!
        en: Stop, a pedestrian is crossing!
        also:
          - (Ndalu|Ndal|Ndalo|Ndaloni|Ndalni|Ndaluni), (po kalon një këmbësor|një këmbësor po kalon|një këmbësor po kalon rrugën)!
          - (Ndalu|Ndal|Ndalo|Ndaloni), se po kalon një këmbësor!
  - id: lu5rzwty
    title: At the garage
    words:
      - { id: wuwmvdz5, sq: benzínë, en: petrol, pos: noun, gender: f, def: benzína, pic: fuel-pump }
      - { id: wjt2y5tv, sq: náftë, en: diesel, pos: noun, gender: f, def: náfta, pic: oil-drum }
      - { id: wncoo0s2, sq: gómë, en: tyre; rubber, pos: noun, gender: f, def: góma, pl: góma, pic: wheel }
      - { id: we872hk7, sq: fréna, en: brakes, pos: noun, gender: m, def: frénat }
      - { id: w9rcvs12, sq: mekaník, en: mechanic, pos: noun, gender: m, def: mekaníku, pl: mekaníkë, pic: mechanic }
      - { id: w7cvz1ec, sq: siguróhem, en: I make sure, pos: verb, past: u siguróva, part: sigurúar }
    sentences:
      - id: sz8rirdk
        sq: Makina është me benzinë apo me naftë?
        en: Is the car petrol or diesel?
        also:
          - Makina (është|punon|ecën) me benzinë apo (me) naftë?
          - (A) është me benzinë apo (me) naftë makina?
          - (A) është makina me benzinë apo (me) naftë?
      - id: swaar2x9
        sq: Duhet ta ndërrojmë këtë gomë.
        en: We have to change this tyre.
        also:
          - (Ne|Na) duhet (ta|të) ndërrojmë këtë gomë.
          - Duhet të ndërrojmë këtë gomë.
          - Këtë gomë duhet ta ndërrojmë.
        gap: ndërrojmë / ndërruam / ndërrojnë
      - id: socgxvn8
        sq: Mekaniku po{ing} kontrollon frenat.
        en: The mechanic is checking the brakes.
        also:
          - Mekaniku (po i kontrollon|është duke kontrolluar|po shikon) frenat.
          - Mekaniku është duke i kontrolluar frenat.
      - id: sd994bq7
        sq: Sigurohu që ke mjaft benzinë.
        en: Make sure that you have enough petrol.
        also:
          - Sigurohu (që|se) ke (mjaft benzinë|benzinë të mjaftueshme|benzinë mjaftueshëm).
          - Sigurohuni (që|se) keni (mjaft benzinë|benzinë të mjaftueshme).
          - (Sigurohu që të kesh|Sigurohu që ke|Sigurohuni që të keni|Sigurohuni që keni) (mjaft benzinë|mjaftueshëm benzinë|benzinë të mjaftueshme).
        gap: Sigurohu / Sigurohem / Sigurohet
      - id: sdsmthjf
        sq: Duhet ta çosh makinën te mekaniku.
        en: You should take the car to the mechanic.
        also:
          - (Ti) duhet (ta|të) çosh makinën te mekaniku.
          - (Ju) duhet (ta|të) çoni makinën te mekaniku.
        gap: çosh / çon / çove
      - id: sbyt4gku
        sq: Nafta është më{more} e lirë në Kosovë.
        en: Diesel is cheaper in Kosovo.
        also:
          - Në Kosovë nafta (është më e lirë|kushton më lirë|kushton më pak).
          - Nafta (kushton më lirë|kushton më pak) në Kosovë.
          - (Në Kosovë nafta është më lirë|Nafta është më lirë në Kosovë).
      - id: smocsj0a
        sq: Dua të{to} sigurohem që frenat punojnë.
        en: I want to make sure that the brakes work.
        also:
          - (Unë) dua të sigurohem (që|se) (frenat punojnë|frenat funksionojnë|punojnë frenat).
          - (Unë) dua të sigurohem (që|se) funksionojnë frenat.
      - id: sf86pkds
        sq: Kontrollo nëse goma ka ndonjë vrimë.
        en: Check whether the tyre has a hole.
        also:
          - (Kontrollo|Kontrolloni|Shiko|Shikoni|Shih) ((nëse|mos|se mos) goma ka|(nëse|a) ka goma) (ndonjë vrimë|një vrimë|vrimë).
          - (Kontrollo|Kontrolloni|Shiko|Shikoni|Shih) (nëse|a|mos|se mos) ka (ndonjë) vrimë goma.
  - id: l9gyju7w
    title: Let's push
    words:
      - { id: wtogspxi, sq: le të, en: let; let's, pos: particle }
      - { id: wfex8hvd, sq: shtyj, en: I push; I postpone, pos: verb, past: shtýva, part: shtýrë, pic: rightwards-pushing-hand }
      - { id: wkeozxbb, sq: ngec, en: I get stuck, pos: verb, past: ngéca, part: ngécur }
      - { id: wfnw5ory, sq: bllokój, en: I block, pos: verb, past: bllokóva, part: bllokúar }
      - { id: w608wo9i, sq: kamión, en: lorry, pos: noun, gender: m, def: kamióni, pl: kamiónë, pic: articulated-lorry }
      - { id: wph92lcn, sq: lëshój, en: I let go; I release, pos: verb, past: lëshóva, part: lëshúar }
    sentences:
      - id: sw352gta
        sq: Le të presim pak këtu.
        en: Let's wait here a bit.
        also:
          - (Le të|Të|Hajde të) presim (pak këtu|këtu pak).
        gap: presim / pritëm / presin
      - id: sqbyilai
        sq: Kemi ngecur në trafik.
        en: We are stuck in traffic.
        also:
          - (Ne) (kemi ngecur|ngecëm|kemi mbetur|kemi ngelur|jemi bllokuar) në trafik.
      - id: s5tm456b
        sq: Një kamion ka bllokuar rrugën.
        en: A lorry has blocked the road.
        also:
          - Një kamion (e) (ka bllokuar|bllokoi|ka zënë) rrugën.
          - Rrugën e ka bllokuar një kamion.
      - id: sb5kterh
        sq: Le të shtyjë Leo, unë mbaj timonin.
        en: Let Leo push, I'll hold the steering wheel.
        also:
          - (Le të shtyjë Leo|Leo le të shtyjë|Të shtyjë Leo), unë (po|do të) mbaj timonin.
          - Leo le të shtyjë, unë mbaj timonin.
          - (Le të shtyjë Leo|Leo le të shtyjë|Lëre Leon të shtyjë), (unë mbaj timonin|unë do të mbaj timonin|unë do ta mbaj timonin|timonin e mbaj unë).
        gap: shtyjë / shtyn / shtyu
      - id: snaxg8b1
        sq: Lëshoji frenat ngadalë.
        en: Release the brakes slowly.
        also:
          - (Lësho|Lëshoji|Lëshoni|Lëshojini) (frenat ngadalë|ngadalë frenat).
      - id: soxwx1d7
        sq: Le të kalojë kamioni i pari.
        en: Let the lorry go through first.
        also:
          - (Le të|Lëre të) kalojë (kamioni i pari|i pari kamioni|më parë kamioni|kamioni më parë|në fillim kamioni).
          - (Lëre|Lëreni) kamionin të kalojë (i pari|më parë).
        gap: kalojë / kalon / kaloi
      - id: sk01w6ol
        sq: Duhet t'i lëshosh rrugë ambulancës.
        en: You must give way to the ambulance.
        also:
          - (Ti) duhet t'i (lëshosh|hapësh) (rrugë|rrugën) ambulancës.
          - (Ju) duhet t'i (lëshoni|hapni) (rrugë|rrugën) ambulancës.
          - Duhet t'i (japësh|jepni) përparësi ambulancës.
      - id: snzmikq1
        sq: Kemi ngecur pas një kamioni dhe nuk lëvizim dot.
        en: We are stuck behind a lorry and can't move.
        also:
          - (Ne) (kemi ngecur|kemi mbetur|kemi ngelur|jemi bllokuar) (pas|mbas|prapa|mbrapa) një kamioni (dhe|e) nuk (lëvizim dot|po lëvizim dot|mund të lëvizim).
  - id: l8nvpp75
    title: Safety first
    words:
      - { id: w1qhtle4, sq: sigurí, en: safety; certainty, pos: noun, gender: f, def: siguría, note: '"Me siguri" is "for sure".' }
      - { id: wlo5htsq, sq: vëméndje, en: attention, pos: noun, gender: f, def: vëméndja }
      - { id: wy1yew81, sq: kam parasýsh, en: I bear in mind, pos: phrase }
      - { id: wcy01y33, sq: ul, en: I lower, pos: verb, past: úla, part: úlur }
      - { id: ww7gpn2y, sq: sidoqóftë, en: in any case, pos: adverb, also: [ gjithsesi ] }
      - { id: wveuyurk, sq: i detyrúar, en: obliged; forced, pos: adjective, fem: e detyrúar }
    sentences:
      - id: s7rpde9w
        sq: Ule shpejtësinë, ka një shkollë këtu.
        en: Lower your speed, there's a school here.
        also:
          - (Ul|Ule|Ulni|Uleni) shpejtësinë, (ka një shkollë këtu|këtu ka një shkollë|këtu ka shkollë).
          - (Ul|Ule|Ulni|Uleni) shpejtësinë, (ka shkollë këtu|këtu është një shkollë).
      - id: sp9o11re
        sq: Siguria e{of} fëmijëve vjen e para.
        en: The children's safety comes first.
        also:
          - Siguria e fëmijëve (është e para|vjen në fillim|është mbi të gjitha).
          - E para vjen siguria e fëmijëve.
          - Siguria e fëmijëve (është|vjen) në vend të parë.
      - id: sdgad6ah
        sq: Duhet t'i lexosh tabelat me vëmendje.
        en: You should read the signs attentively.
        also:
          - (Ti) duhet (t'i|të) lexosh (tabelat me vëmendje|me vëmendje tabelat|tabelat me kujdes|me kujdes tabelat).
          - (Ju) duhet (t'i|të) lexoni (tabelat me vëmendje|me vëmendje tabelat|tabelat me kujdes).
          - Duhet (t'i|të) (lexosh|lexoni) shenjat me (vëmendje|kujdes).
        gap: lexosh / lexon / lexo
      - id: sy3ddnrd
        sq: Ki parasysh që rruga ka shumë kthesa.
        en: Bear in mind that the road has a lot of bends.
        also:
          - (Ki|Kini|Mbaj|Mbani) parasysh (që|se) rruga ka shumë kthesa.
        gap: Ki / Kam / Kanë
      - id: sknqos4n
        sq: Nuk je i detyruar të{to} vish me makinë.
        en: You aren't obliged to come by car.
        also:
          - (Ti) nuk je (i|e) detyruar të vish me makinë.
          - (Ju) nuk jeni (i|e|të) detyruar të vini me makinë.
      - id: sgdwhp9t
        sq: Sidoqoftë, le të nisemi herët.
        en: In any case, let's set off early.
        also:
          - (Sidoqoftë|Gjithsesi), (le të|të|hajde të) nisemi (herët|shpejt).
          - Në çdo rast, (le të|të|hajde të) nisemi (herët|shpejt).
        gap: nisemi / nisem / nisen
      - id: sb3m02wt
        sq: Me siguri Arbeni ka ngecur diku.
        en: Arben has surely got stuck somewhere.
        also:
          - Arbeni (me siguri|sigurisht|patjetër) ka (ngecur|mbetur|ngelur) diku.
          - (Me siguri|Sigurisht) (që) Arbeni ka (ngecur|mbetur) diku.
      - id: sl2is8yy
        sq: Duhet të{to} mendosh edhe për sigurinë tënde.
        en: You must think about your safety too.
        also:
          - (Ti) duhet të mendosh edhe për sigurinë tënde.
          - (Ju) duhet të mendoni edhe për sigurinë tuaj.
story:
  title: The driving lesson
  scene: Goni is showing Ema how to drive in Tirana. The teacher plays a policewoman.
  lines:
    - who: ema
      sq: Rripi, pasqyrat, frenat. Goni, duhet ta vësh edhe ti rripin.
      en: Belt, mirrors, brakes. Goni, you must put your belt on too.
    - who: goni
      sq: Kjo makinë ka rrip? Mirë, le të nisemi. Pse ndalove?
      en: This car has a belt? Fine, let's go. Why have you stopped?
    - who: ema
      sq: Një këmbësor do{dua} të{to} kalojë. Jam e detyruar të{to} pres.
      en: A pedestrian wants to cross. I'm obliged to wait.
    - who: goni
      sq: E{it} trembe! Nuk ka parë kurrë një gjë të tillë.
      en: You've frightened him! He's never seen such a thing.
    - who: ema
      sq: Tabela thotë tridhjetë, kështu që po{ing} e{it} ul shpejtësinë.
      en: The sign says thirty, so I'm slowing down.
    - who: goni
      sq: Kemi bllokuar gjysmën e{of} Tiranës. Futu në atë korsi!
      en: We've blocked half of Tirana. Get into that lane!
    - who: ema
      sq: Nuk lejohet. Është vetëm për autobusë. Le të presin.
      en: It isn't allowed. It's only for buses. Let them wait.
    - who: teacher
      sq: Ndal! Policia. Patentën, ju lutem. Keni pirë gjë, zonjushë?
      en: Stop! Police. Your licence, please. Have you been drinking, miss?
    - who: ema
      sq: Një çaj me qumësht. Cilin rregull kam thyer?
      en: A tea with milk. Which rule have I broken?
    - who: teacher
      sq: Asnjë. Ju ndjek prej tre kilometrash. Kjo nuk është normale.
      en: None. I've been following you for three kilometres. It isn't normal.
    - who: goni
      sq: Është angleze, nuk e{it} bën me qëllim. Sa është gjoba?
      en: She's English, she doesn't do it on purpose. How much is the fine?
    - who: teacher
      sq: Nuk ka gjobë. A lejohet një foto? Na duhet për shkollën e{of} policisë.
      en: There's no fine. Is a photo allowed? We need it for the police college.
    - who: ema
      sq: Me kënaqësi, por jo këtu. Këtu ndalohet të{to} parkosh. Edhe për ju.
      en: With pleasure, but not here. Parking is forbidden here. For you too.
forms:
  pres: { présësh: you wait (after të) }
  pushoj: { pushósh: you rest (after të) }
  parkoj: { parkóni: you park (polite or plural), parkón: you park; he/she parks, parkósh: you park (after të) }
  provoj: { provójmë: we try }
  vë: { vësh: you put (after të) }
  rrip: { rrípin: the belt (object) }
  ngas: { ngásësh: you drive (after të), ngásë: he/she drives (after të) }
  mbaj: { mbáje: hold it!; keep it! }
  timon: { timónin: the steering wheel (object) }
  patentë: { paténtën: the driving licence (object) }
  rregull: { rrégullat: the rules }
  gjobë: { gjóbën: the fine (object) }
  qëndroj: { qëndrósh: you stay (after të) }
  korsi: { korsínë: the lane (object) }
  ndal: { ndálin: they stop, ndal: I stop; stop!, ndálu: stop! }
  kaloj: { kalójnë: they cross; they pass, kalójë: "he/she/it crosses, passes (after të)" }
  këmbësor: { këmbësórët: the pedestrians }
  drejtim: { drejtímin: the direction (object) }
  kthesë: { kthésës: "the bend (of, to, after)" }
  ndërroj: { ndërrójmë: we change }
  kontrolloj: { kontrollón: you check; he/she checks, kontrolló: check! }
  sigurohem: { siguróhu: make sure! }
  çoj: { çosh: you take (after të) }
  shtyj: { shtýjë: he/she pushes (after të) }
  lëshoj: { lëshóji: release them!, lëshósh: you let go; you yield (after të) }
  ambulancë: { ambuláncës: to or of the ambulance }
  ul: { úle: lower it! }
  shpejtësi: { shpejtësínë: the speed (object) }
  tabelë: { tabélat: the road signs }
  kam parasysh: { ki parasýsh: bear in mind! }
  pasqyrë: { pasqýrat: the mirrors }
  ndaloj: { ndalóve: you stopped, ndalósh: you stop (after të) }
  gjysmë: { gjýsmën: the half (object) }
  futem: { fútu: get in! }
  kilometër: { kilométrash: "kilometres (after prej, pas or para)" }
  shkollë: { shkóllën: the school (object) }
  polici: { policísë: of or to the police }
  tremb: { trémbe: you frightened }
  kerr: { kérrin: the car (object; Kosovo) }
  i parë: { e pára: the first one (feminine) }
  mendoj: { mendósh: you think (after të) }
  siguri: { sigurínë: safety (object), sigurí: "me siguri: surely" }
  thërras: { thërrásim: we call }
  rregulloj: { rregullósh: you fix (after të) }
  kamion: { kamióni: "the lorry; (of, to, behind) a lorry" }
  marr: { móri: "he/she took; he/she got" }
  qëllim: { qëllím: "me qëllim: on purpose" }
  edhe: { edhé: "even; more (before an amount)" }
  jap: { jápësh: "you give (after të); i jap makinës: I drive" }
glosses:
  - { id: weukmca1, sq: tremb, en: I frighten, pos: verb }
  - { id: whvg5xeo, sq: kerr, en: car (Kosovo), pos: noun, gender: m, def: kérri }
  - { id: w6y19pxi, sq: vozís, en: I drive (Kosovo), pos: verb }
names: [ Tiránës ]
