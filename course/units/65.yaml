id: uv5vv6k6
title: Rivers and forests
titleSq: Lumenj dhe pyje
pic: national-park
reasons: [ travel ]
lessons:
  - id: lbnp0fo7
    title: Along the river
    words:
      - { id: wyqn9s4i, sq: natýrë, en: nature, pos: noun, gender: f, def: natýra, pic: national-park }
      - { id: wpqujxdm, sq: méqë, en: since; seeing that, pos: conjunction, also: [ meqenëse ] }
      - { id: w92fzosv, sq: rrjedh, en: I flow, pos: verb, past: rródha, part: rrjédhur }
      - { id: wgfgrte2, sq: përrúa, en: stream, pos: noun, gender: m, def: përrói, pl: përrénj }
      - { id: wofjlbm3, sq: përgjátë, en: along, pos: preposition }
      - { id: we30ucbz, sq: tej, en: beyond; further, pos: adverb, note: "Më tej means \"further on\"." }
    sentences:
      - id: s2q6g90m
        sq: Meqë koha është e mirë, ta kalojmë ditën në natyrë.
        en: Since the weather is good, let's spend the day out in nature.
        also:
          - (Meqë|Meqenëse) (koha është e mirë|moti është i mirë|është kohë e mirë|bën kohë e mirë), (le|hajde|) (ta|të) kalojmë ditën në natyrë.
          - (Meqë|Meqenëse) (koha është e mirë|moti është i mirë|është kohë e mirë), (le|hajde|) (ta|të) kalojmë ditën jashtë në natyrë.
        gap: Meqë / Megjithëse / Sado
      - id: s34vgyq8
        sq: Vjosa rrjedh e lirë nga malet deri në det.
        en: The Vjosa flows free from the mountains to the sea.
        also:
          - Vjosa rrjedh (e lirë|lirshëm|lirisht) (nga malet|prej maleve) (deri në|në) det.
        gap: rrjedh / rrjedhin / rrjedhur
      - id: svc2nmq9
        sq: Ecëm përgjatë përroit derisa gjetëm një urë.
        en: We walked along the stream until we found a bridge.
        also:
          - (Ne) ecëm (përgjatë|gjatë|anës) përroit derisa gjetëm një urë.
          - (Ne) ecëm buzë përroit derisa gjetëm një urë.
        gap: përroit / përroi / përrua
      - id: sb5ookrl
        sq: Pak më{more} tej ka një përrua me ujë të pastër.
        en: A little further on there is a stream with clean water.
        also:
          - Pak më (tej|tutje|andej) (ka|është|ndodhet) një përrua me ujë të pastër.
          - Ka një përrua me ujë të pastër pak më (tej|tutje).
          - Pak më (larg|përpara) (ka|është|ndodhet) një përrua me ujë të pastër.
      - id: swnv61xp
        sq: Meqë e{it} do{dua} kaq shumë natyrën, fli ti jashtë!
        en: Since you (informal) love nature so much, you sleep outside!
        also:
          - (Meqë|Meqenëse) (ti) (e do (kaq|aq) shumë natyrën|e do natyrën (kaq|aq) shumë|të pëlqen (kaq|aq) shumë natyra), (fli ti jashtë|fli jashtë (ti)|ti fli jashtë)!
      - id: sjt0261x
        sq: Meqë lumi rridhte shpejt, nuk shkuam më{more} tej.
        en: Since the river was flowing fast, we didn't go any further.
        also:
          - (Meqë|Meqenëse|Ngaqë) lumi (po) rridhte (shpejt|me shpejtësi), (ne) nuk (shkuam|vajtëm|vazhduam) më (tej|tutje).
      - id: sw2lk3qb
        sq: Natyra këtu ka një bukuri mahnitëse.
        en: Nature here has a stunning beauty.
        also:
          - Këtu natyra ka (një) bukuri mahnitëse.
          - Natyra këtu ka bukuri mahnitëse.
      - id: s5cpuzv2
        sq: Meqë jemi të lodhur, le të ulemi pak mbi bar{grass}.
        en: Since we are tired, let's sit down on the grass for a bit.
        also:
          - (Meqë|Meqenëse) (jemi të lodhur|jemi të lodhura|jemi lodhur|u lodhëm), (le të|hajde të|hajde|të) ulemi (pak (mbi|në) bar|(mbi|në) bar (për) pak).
  - id: lsk8dd89
    title: In the forest
    words:
      - { id: wtv63iq5, sq: lis, en: oak, pos: noun, gender: m, def: lísi, pl: lísa, pic: deciduous-tree }
      - { id: wocbr78u, sq: píshë, en: pine, pos: noun, gender: f, def: písha, pl: písha, pic: evergreen-tree }
      - { id: wx5zyhrr, sq: gjéthe, en: leaf, pos: noun, gender: f, def: gjéthja, pl: gjéthe, pic: leaf-fluttering-in-wind }
      - { id: wf5xvkma, sq: ngáqë, en: because; owing to the fact that, pos: conjunction, also: [ sepse ] }
      - { id: wshqdzv4, sq: i gjélbër, en: green, pos: adjective, fem: e gjélbër, pic: green-circle, also: [ jeshil ] }
      - { id: wiczw5os, sq: i déndur, en: dense, pos: adjective, fem: e déndur }
    sentences:
      - id: sai8drrd
        sq: Pushuam nën hijen e{of} një lisi të vjetër.
        en: We rested in the shade of an old oak.
        also:
          - (Ne) (pushuam|u çlodhëm) (nën|në) hijen e një lisi (të vjetër|plak).
      - id: sv9m0zd0
        sq: Pishat mbeten të gjelbra edhe në mes të{of} dimrit.
        en: Pines stay green even in the middle of winter.
        also:
          - Pishat (mbeten|qëndrojnë|rrinë) (të gjelbra|jeshile) edhe në mes të dimrit.
          - Edhe në mes të dimrit pishat (mbeten|qëndrojnë|rrinë) (të gjelbra|jeshile).
        gap: të gjelbra / e gjelbër / i gjelbër
      - id: seyo7ss2
        sq: E{it} humbëm rrugën ngaqë pylli ishte shumë i dendur.
        en: We lost our way because the forest was very dense.
        also:
          - (Ne) (e) humbëm rrugën (ngaqë|sepse|se) pylli ishte (shumë|tepër) i dendur.
          - Ngaqë pylli ishte (shumë|tepër) i dendur, (e) humbëm rrugën.
        gap: ngaqë / ndonëse / prandaj
      - id: s7l260sp
        sq: Në vjeshtë gjethet e{of} lisit bëhen të verdha.
        en: In autumn the leaves of the oak turn yellow.
        also:
          - Në vjeshtë gjethet e lisit zverdhen.
          - Gjethet e lisit (bëhen të verdha|zverdhen) në vjeshtë.
        gap: lisit / lisi / lisin
      - id: s186jh28
        sq: Ngaqë bie shumë shi, lugina është gjithmonë e gjelbër.
        en: Because it rains a lot, the valley is always green.
        also:
          - (Ngaqë|Meqë|Meqenëse) bie shumë shi, lugina është (gjithmonë|gjithnjë) (e gjelbër|jeshile).
          - Lugina është (gjithmonë|gjithnjë) (e gjelbër|jeshile) (ngaqë|sepse|se) bie shumë shi.
      - id: smfoexk1
        sq: Mjegulla ishte aq e dendur sa nuk dukeshin pishat.
        en: The fog was so dense that the pines couldn't be seen.
        also:
          - Mjegulla ishte (aq|kaq) e dendur (sa|saqë) (nuk (dukeshin|shiheshin) pishat|pishat nuk (dukeshin|shiheshin)).
      - id: si6e7uyx
        sq: Kur fryn erë, gjethet bien në tokë.
        en: When the wind blows, the leaves fall to the ground.
        also:
          - Kur (fryn erë|fryn era|era fryn), gjethet bien (në tokë|përtokë|përdhe).
          - Gjethet bien (në tokë|përtokë|përdhe) kur fryn (erë|era).
      - id: sz27jzl1
        sq: Pishat marrin flakë shpejt kur nuk bie shi.
        en: Pines catch fire quickly when it doesn't rain.
        also:
          - Pishat (marrin (flakë|zjarr) shpejt|marrin shpejt (flakë|zjarr)|ndizen shpejt) kur nuk bie shi.
          - Kur nuk bie shi, pishat (marrin (flakë|zjarr)|ndizen) shpejt.
  - id: lhn5wwsu
    title: Wild neighbours
    words:
      - { id: wg2pse10, sq: dhélpër, en: fox, pos: noun, gender: f, def: dhélpra, pl: dhélpra, pic: fox }
      - { id: wim45ery, sq: lépur, en: rabbit; hare, pos: noun, gender: m, def: lépuri, pl: lépuj, pic: rabbit }
      - { id: wvj3dbe0, sq: qénie, en: being; creature, pos: noun, gender: f, def: qénia, pl: qénie, also: [ krijesë ] }
      - { id: wbpehvu1, sq: flútur, en: butterfly, pos: noun, gender: f, def: flútura, pl: flútura, pic: butterfly }
      - { id: wxy7sx65, sq: i rrállë, en: rare, pos: adjective, fem: e rrállë }
      - { id: wie9bsw5, sq: sáqë, en: "that (after \"so much\")", pos: conjunction }
    sentences:
      - id: stk9dvfq
        sq: Lepuri iku aq shpejt saqë nuk e{it} pamë fare.
        en: The hare ran off so fast that we didn't see it at all.
        also:
          - Lepuri (iku|vrapoi|u largua) (aq|kaq) shpejt (saqë|sa) (ne) nuk e pamë (fare|aspak).
        gap: saqë / meqë / ngaqë
      - id: spanqeva
        sq: Një dhelpër vjen çdo natë për pulat e{of} gjyshit.
        en: A fox comes every night for Grandad's hens.
        also:
          - (Çdo natë|Përnatë) (vjen një dhelpër|një dhelpër vjen) për pulat e gjyshit.
          - Një dhelpër vjen për pulat e gjyshit çdo natë.
      - id: sbqphego
        sq: Kjo flutur është aq e rrallë saqë mbrohet me ligj.
        en: This butterfly is so rare that it is protected by law.
        also:
          - Kjo flutur është (aq|kaq) e rrallë (saqë|sa) (mbrohet|është e mbrojtur) (me ligj|nga ligji).
        gap: aq / shumë / sado
      - id: su0hfhd4
        sq: Çdo qenie e gjallë ka nevojë për ujë.
        en: Every living being needs water.
        also:
          - Çdo (qenie|krijesë) e gjallë (ka nevojë për|do) ujë.
          - Çdo qenieje të gjallë i duhet ujë.
          - Çdo gjallesë ka nevojë për ujë.
        gap: e gjallë / i gjallë / të gjalla
      - id: siwzbkqr
        sq: Kishte aq shumë flutura sa fëmijët harruan telefonat.
        en: There were so many butterflies that the children forgot their phones.
        also:
          - Kishte (aq|kaq) (shumë) flutura (sa|saqë) fëmijët (i) harruan (telefonat|celularët) (e tyre).
      - id: s3lzisvq
        sq: A e{it} pe dhelprën që kaloi rrugën?
        en: Did you (informal) see the fox that crossed the road?
        also:
          - (Ti) (a) (e) (pe|shikove) dhelprën (që|e cila) (e) (kaloi|kapërceu) rrugën?
      - id: sp6pg9v9
        sq: Lepuri i egër nuk mbahet në kafaz.
        en: A wild rabbit isn't kept in a cage.
        also:
          - (Lepuri|Një lepur) i egër nuk mbahet në (një) kafaz.
      - id: slhv1p59
        sq: Dhelpra ishte fshehur{fshihem} aq mirë saqë nuk e{it} gjetëm.
        en: The fox had hidden so well that we didn't find it.
        also:
          - Dhelpra ishte fshehur (aq|kaq) mirë (saqë|sa) (ne) nuk e gjetëm (dot).
  - id: ln0089hf
    title: A changing climate
    words:
      - { id: wdspel0v, sq: për shkak të, en: because of, pos: preposition }
      - { id: wkldam60, sq: klímë, en: climate, pos: noun, gender: f, def: klíma }
      - { id: wtutcs7w, sq: thatësírë, en: drought, pos: noun, gender: f, def: thatësíra, pl: thatësíra }
      - { id: w25yuxy9, sq: shkrij, en: I melt, pos: verb, past: shkríva, part: shkrírë }
      - { id: wz3a7t7r, sq: báltë, en: mud, pos: noun, gender: f, def: bálta }
      - { id: wn1fg1tb, sq: shkak, en: cause, pos: noun, gender: m, def: shkáku, pl: shkáqe }
    sentences:
      - id: sd6w4thf
        sq: Për shkak të thatësirës, sivjet kemi pak ullinj.
        en: Because of the drought, we have few olives this year.
        also:
          - (Për shkak të thatësirës|Nga thatësira|Prej thatësirës), ((sivjet|këtë vit) kemi pak ullinj|kemi pak ullinj (sivjet|këtë vit)).
          - (Sivjet|Këtë vit) kemi pak ullinj (për shkak të thatësirës|nga thatësira).
        gap: thatësirës / thatësira / thatësirën
      - id: savhcm1b
        sq: Klima po{ing} ndryshon aq shpejt sa e{it} shohim me sy.
        en: The climate is changing so fast that we can see it with our own eyes.
        also:
          - Klima (po ndryshon|është duke ndryshuar) (aq|kaq) shpejt (sa|saqë) (e shohim|mund ta shohim|e shikojmë) me (sy|sytë tanë).
      - id: sznntslp
        sq: Kur shkrin bora, rruga e{of} fshatit mbushet me baltë.
        en: When the snow melts, the village road fills with mud.
        also:
          - Kur (shkrin bora|bora shkrin|shkrihet bora), rruga e fshatit mbushet (me|plot) baltë.
          - Rruga e fshatit mbushet me baltë kur (shkrin bora|bora shkrin|shkrihet bora).
          - Kur ((shkrin|shkrihet) dëbora|dëbora shkrin|(bora|dëbora) shkrihet), rruga e fshatit mbushet me baltë.
      - id: s1bztvjz
        sq: Shkaku i{of} zjarrit në pyll nuk dihet ende.
        en: The cause of the fire in the forest is not yet known.
        also:
          - Shkaku i zjarrit në pyll (nuk dihet (ende|akoma)|(ende|akoma) nuk dihet).
          - ((Ende|Akoma) nuk dihet|Nuk dihet (ende|akoma)) shkaku i zjarrit në pyll.
      - id: sxs7cst9
        sq: Akulli po{ing} shkrin për shkak të ndryshimit të{of} klimës.
        en: The ice is melting because of climate change.
        also:
          - Akulli po (shkrin|shkrihet) (për shkak të (ndryshimit të klimës|ndryshimeve klimatike)|nga ndryshimi i klimës).
          - Për shkak të ndryshimit të klimës, akulli po (shkrin|shkrihet).
        gap: ndryshimit / ndryshimi / ndryshimin
      - id: szmx8bzu
        sq: Makina ngeci në baltë për shkak të shiut.
        en: The car got stuck in the mud because of the rain.
        also:
          - Makina (ngeci|ngeli|mbeti) në baltë (për shkak të shiut|nga shiu|prej shiut).
          - (Për shkak të shiut|Nga shiu), makina (ngeci|ngeli|mbeti) në baltë.
        gap: shiut / shiu / shi
      - id: srfdcx13
        sq: Klima e{of} Tokës po{ing} bëhet më{more} e ngrohtë.
        en: The Earth's climate is getting warmer.
        also:
          - Klima e Tokës (po ngrohet|është duke u bërë më e ngrohtë).
      - id: sybnl628
        sq: Thatësira është një kërcënim serioz për zonën tonë.
        en: The drought is a serious threat to our area.
        also:
          - Thatësira është (një) kërcënim (serioz|i rëndë) për (zonën|krahinën|rajonin) tonë.
  - id: lyg0op9r
    title: Keeping it clean
    words:
      - { id: wp6q3ret, sq: mjedís, en: environment, pos: noun, gender: m, def: mjedísi, pl: mjedíse }
      - { id: w5am6y3p, sq: ndótje, en: pollution, pos: noun, gender: f, def: ndótja }
      - { id: wkmj0cnz, sq: mbeturínë, en: piece of rubbish; waste, pos: noun, gender: f, def: mbeturína, pl: mbeturína, pic: wastebasket, note: "Mostly in the plural, mbeturina." }
      - { id: wm0vvqwx, sq: plastík, en: plastic, pos: adjective, fem: plastíke }
      - { id: w399ey5o, sq: riciklój, en: I recycle, pos: verb, past: riciklóva, part: riciklúar, pic: recycling-symbol }
      - { id: wrtpsc2p, sq: si pasójë, en: as a result, pos: phrase }
    sentences:
      - id: scii8tpl
        sq: Merrini mbeturinat me vete kur të{to} largoheni.
        en: Take your rubbish with you when you leave. (plural)
        also:
          - (Merrini|Merrni) ((mbeturinat|plehrat) (tuaja) me vete|me vete (mbeturinat|plehrat)) kur (të) (largoheni|ikni).
          - Kur (të) (largoheni|ikni), (merrini|merrni) (mbeturinat|plehrat) me vete.
      - id: s95ss5jj
        sq: Meqë qeset plastike e{it} dëmtojnë mjedisin, mbaj një çantë.
        en: Since plastic bags harm the environment, I carry a bag.
        also:
          - (Meqë|Meqenëse|Ngaqë) qeset plastike (e) dëmtojnë (mjedisin|ambientin), (unë) mbaj (një) çantë (me vete).
        gap: plastike / plastik / plastikë
      - id: sna3u2fz
        sq: Ka më{more} shumë makina dhe, si pasojë, më{more} shumë ndotje.
        en: There are more cars and, as a result, more pollution.
        also:
          - Ka më (shumë|tepër) makina (dhe|e), (si pasojë|për pasojë|si rezultat), (ka) më (shumë|tepër) ndotje.
          - Ka më (shumë|tepër) makina (dhe|e), (si|për) rrjedhim, (ka) më (shumë|tepër) ndotje.
      - id: sco6hqrm
        sq: Në shtëpi i{them} riciklojmë letrat dhe shishet plastike.
        en: At home we recycle paper and plastic bottles.
        also:
          - Në shtëpi (ne) riciklojmë (letrën|letrat|letër) (dhe|e) (shishet|shishe) plastike.
          - (Ne) riciklojmë (letrën|letrat|letër) (dhe|e) (shishet|shishe) plastike në shtëpi.
        gap: riciklojmë / riciklojnë / riciklohen
      - id: s4swmrua
        sq: Për shkak të ndotjes, këtu nuk ka më{more} peshq.
        en: Because of the pollution, there are no more fish here.
        also:
          - (Për shkak të ndotjes|Nga ndotja|Prej ndotjes), (këtu nuk ka më (peshq|peshk)|nuk ka më (peshq|peshk) këtu).
          - Këtu nuk ka më (peshq|peshk) (për shkak të ndotjes|nga ndotja).
        gap: ndotjes / ndotja / ndotjen
      - id: s38acfvn
        sq: Secili mund të{to} bëjë diçka për të mbrojtur mjedisin.
        en: Everyone can do something to protect the environment.
        also:
          - (Secili|Çdokush|Gjithkush|Kushdo) mund të bëjë diçka (për (të|ta) mbrojtur|që (të|ta) mbrojë) (mjedisin|ambientin).
          - Të gjithë mund të bëjnë diçka për (të|ta) mbrojtur (mjedisin|ambientin).
      - id: s166g8sj
        sq: Anash rrugës kishte një grumbull mbeturinash.
        en: At the side of the road there was a pile of rubbish.
        also:
          - (Anash|Anës|Buzë|Në anë të) rrugës (kishte|ishte) një (grumbull|pirg) (mbeturinash|plehrash|me mbeturina|me plehra).
          - Kishte një (grumbull|pirg) (mbeturinash|plehrash|me mbeturina|me plehra) (anash|anës|buzë|në anë të) rrugës.
      - id: sklwgkcy
        sq: Ndotja i{them} shkatërron lumenjtë, prandaj duhet t'i mbrojmë.
        en: Pollution destroys the rivers, so we must protect them.
        also:
          - Ndotja (i) shkatërron lumenjtë, (prandaj|ndaj|kështu që) (ne) duhet t'i mbrojmë (ata).
  - id: ld8rpa1j
    title: Planting for tomorrow
    words:
      - { id: w8ni7fwo, sq: mbjell, en: I plant; I sow, pos: verb, past: mbólla, part: mbjéllë }
      - { id: w4der3in, sq: fárë, en: seed, pos: noun, gender: f, def: fára, pl: fára }
      - { id: wlagbno9, sq: bímë, en: plant, pos: noun, gender: f, def: bíma, pl: bímë, pic: seedling }
      - { id: wk9xr99q, sq: árë, en: field (for crops), pos: noun, gender: f, def: ára, pl: ára }
      - { id: w5yo864l, sq: livádh, en: meadow, pos: noun, gender: m, def: livádhi, pl: livádhe }
      - { id: wr5u7ndg, sq: në sájë të, en: thanks to, pos: preposition, also: [ falë ] }
    sentences:
      - id: s2f7j1l4
        sq: Gjyshi e{it} mbolli këtë arrë kur lindi Arbeni.
        en: Grandad planted this walnut tree when Arben was born.
        also:
          - Gjyshi (e) (mbolli|ka mbjellë) këtë (arrë|pemë arre) kur (lindi Arbeni|Arbeni lindi).
          - Këtë arrë e (mbolli|ka mbjellë) gjyshi kur lindi Arbeni.
          - (Gjyshi (e) (mbolli|ka mbjellë) këtë (arrë|pemë arre)|Këtë (arrë|pemë arre) e (mbolli|ka mbjellë) gjyshi) kur (lindi|ka lindur) Arbeni.
        gap: mbolli / mbolla / mbjellë
      - id: s94szfhm
        sq: Nga një farë kaq e vogël del një bimë e{of} tërë.
        en: From such a small seed comes a whole plant.
        also:
          - Nga një farë (kaq|aq) e vogël (del|rritet|mbin) një bimë e (tërë|plotë).
          - Një bimë e (tërë|plotë) (del|rritet|mbin) nga një farë (kaq|aq) e vogël.
      - id: sfxgpeyb
        sq: Në sajë të shiut, livadhet janë plot me lule.
        en: Thanks to the rain, the meadows are full of flowers.
        also:
          - (Në sajë të|Falë) shiut, livadhet janë (plot (me)|mbushur me) lule.
          - Livadhet janë (plot (me)|mbushur me) lule (në sajë të|falë) shiut.
        gap: shiut / shiu / shiun
      - id: sbnciul4
        sq: Çfarë do të mbillni në këtë arë në pranverë?
        en: What will you (plural) plant in this field in spring?
        also:
          - (Ju) çfarë do (të) mbillni (në këtë arë në pranverë|në pranverë në këtë arë)?
          - Në pranverë çfarë do (të) mbillni në këtë arë?
          - (Çfarë do|Ç'do) të mbillni (në këtë (arë|fushë) në pranverë|në pranverë në këtë (arë|fushë))?
      - id: sc0upxbh
        sq: Bimët e mia mbijetuan në sajë të fqinjës.
        en: My plants survived thanks to the (female) neighbour.
        also:
          - Bimët e mia (mbijetuan|shpëtuan) (në sajë të|falë) (fqinjës|komshies).
          - (Në sajë të|Falë) (fqinjës|komshies), bimët e mia (mbijetuan|shpëtuan).
        gap: fqinjës / fqinja / fqinjën
      - id: sdlipnsu
        sq: Dhitë e{it} lanë{lë} livadhin dhe hynë në arën tonë.
        en: The goats left the meadow and went into our field.
        also:
          - Dhitë ((e) lanë livadhin|dolën nga livadhi|ikën nga livadhi) (dhe|e) (hynë|u futën) në arën tonë.
          - Dhitë ((e) lanë livadhin|dolën nga livadhi|ikën nga livadhi) (dhe|e) (hynë|u futën) në fushën tonë.
      - id: sxl7os7x
        sq: Në këtë copë toke do të mbjell domate.
        en: On this piece of land I will plant tomatoes.
        also:
          - Në këtë (copë|pjesë) toke (unë) do (të) mbjell domate.
          - (Unë) do (të) mbjell domate në këtë (copë toke|copë tokë|pjesë toke).
          - Në këtë copë tokë do (të) mbjell domate.
      - id: s3hu0pcz
        sq: Sapo të{to} mbarojmë punët në arë, do të hamë drekë.
        en: As soon as we finish the jobs in the field, we will have lunch.
        also:
          - Sapo (të|t'i) (mbarojmë|përfundojmë) punët në (arë|fushë), (ne) do (të) (hamë drekë|hamë drekën|drekojmë).
          - (Ne) do (të) (hamë drekë|drekojmë) sapo (të|t'i) (mbarojmë|përfundojmë) punët në (arë|fushë).
story:
  title: The perfect photo
  scene: Ema and Arben walk along the Vjosa to take their engagement pictures. Grandad Sokol is the photographer, with his new phone.
  lines:
    - who: ema
      sq: Meqë buxheti mbaroi, fotot do të na i{them} bësh ti, gjysh.
      en: Since the budget has run out, you will be taking our photos, Grandad.
    - who: sokol
      sq: Punë e lehtë. Shtyp butonin dhe kaq. Dilni te ai lisi, përtej përroit!
      en: An easy job. You press the button and that's it. Go and stand by that oak, across the stream!
    - who: arben
      sq: Këtu fryn aq shumë erë sa nuk shoh gjë. I{them} kam flokët e{of} Emës në sy.
      en: It's so windy here that I can't see a thing. I've got Ema's hair in my eyes.
    - who: sokol
      sq: Çudi, këtu në ekran nuk lëviz asnjë qime. Provojmë në livadh.
      en: Odd, here on the screen not a hair is moving. Let's try in the meadow.
    - who: ema
      sq: Sa natyrë e bukur! Arben, mos ma tërhiq fustanin.
      en: What beautiful countryside! Arben, don't pull my dress.
    - who: arben
      sq: Nuk jam unë. Është një dhi, dhe po{ing} e{it} ha.
      en: It isn't me. It's a goat, and she's eating it.
    - who: sokol
      sq: Ngaqë është i gjelbër! Shkoni pak më{more} tej, buzë lumit.
      en: That's because it's green! Go a bit further, to the edge of the river.
    - who: arben
      sq: Nuk lëviz dot për shkak të baltës. Më{me} mbeti këpuca brenda.
      en: I can't move because of the mud. My shoe's stuck in it.
    - who: ema
      sq: Mos lëviz! Shiko perëndimin. Dhe një flutur m'u ul në dorë!
      en: Don't move! Look at the sunset. And a butterfly has landed on my hand!
    - who: arben
      sq: Je aq e bukur saqë e{it} harrova këpucën. Tani, gjysh!
      en: You're so beautiful that I've forgotten my shoe. Now, Grandad!
    - who: sokol
      sq: Bëra dyqind. Të{to} them të drejtën, rrallë kam parë fytyrë kaq të pashme.
      en: I've taken two hundred. To tell the truth, I've rarely seen such a handsome face.
    - who: ema
      sq: Fytyrë? Vetëm një? Ma jep pak telefonin.
      en: Face? Only one? Give me the phone a moment.
    - who: ema
      sq: Gjysh, në të gjitha je ti. Ja hunda jote, ja veshi yt.
      en: Grandad, you're in all of them. Here's your nose, here's your ear.
    - who: arben
      sq: Nuk e{it} vure re që po{ing} shihje veten gjithë ditën?
      en: Didn't you notice you were looking at yourself all day?
    - who: sokol
      sq: E{it} vura re. Por meqë po{ing} dilja aq mirë, nuk desha ta prishja.
      en: I did. But since I was coming out so well, I didn't want to spoil it.
names: [ Vjósa ]
glosses:
  - { id: w48brxiq, sq: sivjét, en: this year, pos: adverb }
  - { id: wm4al57w, sq: véshi, en: the ear, pos: noun, gender: m }
  - { id: ww7cjk43, sq: bukurí, en: beauty, pos: noun, gender: f, def: bukuría }
  - { id: wqnazuyv, sq: mahnítës, en: stunning; amazing, pos: adjective, fem: mahnítëse }
  - { id: wehz7t9b, sq: bar, sense: grass, en: grass, pos: noun, gender: m }
  - { id: waty7y0x, sq: flákë, en: flame, pos: noun, gender: f, def: fláka }
  - { id: w9ltfjdl, sq: kafáz, en: cage, pos: noun, gender: m, def: kafázi }
  - { id: wij2ylji, sq: kërcëním, en: threat, pos: noun, gender: m, def: kërcëními }
  - { id: wosftxb5, sq: ánash, en: at the side (of), pos: adverb }
  - { id: wbqhkvxh, sq: grúmbull, en: pile; heap, pos: noun, gender: m, def: grúmbulli }
forms:
  borë: { bórës: of the snow }
  shi: { shíut: of the rain }
  shkak: { shkákun: the cause (object) }
  kaloj: { kalójmë: we spend (time); we cross, kalói: he/she spent (time); he/she crossed; it crossed }
  përrua: { përróit: (of) the stream }
  natyrë: { natýrën: nature (object) }
  fle: { fli: sleep! }
  rrjedh: { rrídhte: it was flowing, rrjedh: it flows }
  hije: { híjen: the shade (object) }
  pishë: { píshat: the pines }
  mbetem: { mbéten: they stay; they remain }
  i gjelbër: { të gjélbra: green (feminine plural) }
  humb: { húmbëm: we lost }
  gjethe: { gjéthet: the leaves }
  lis: { lísit: of the oak, lísi: the oak; (of) an oak }
  i verdhë: { të vérdha: yellow (feminine plural) }
  pulë: { púlat: the hens }
  mbroj: { mbróhet: it is protected, mbrójmë: we protect }
  harroj: { harrúan: they forgot }
  telefon: { telefónat: the phones }
  dhelpër: { dhélprën: the fox (object) }
  thatësirë: { thatësírës: of the drought }
  shkrij: { shkrin: it melts }
  zjarr: { zjárrit: of the fire }
  di: { díhet: it is known }
  ndryshim: { ndryshímit: of the change }
  klimë: { klímës: of the climate }
  marr: { mérrini: take them! (polite or plural), márrin: they take; they catch (fire) }
  mbeturinë: { mbeturínat: the rubbish, mbeturínash: (of) rubbish }
  largohem: { largóheni: you leave (polite or plural) }
  qese: { qéset: the bags }
  dëmtoj: { dëmtójnë: they harm }
  mjedis: { mjedísin: the environment (object) }
  ricikloj: { riciklójmë: we recycle }
  letër: { létrat: the papers; the letters }
  ndotje: { ndótjes: of the pollution }
  mbjell: { mbólli: he/she planted, mbíllni: you plant (polite or plural) }
  lind: { líndi: he/she was born }
  livadh: { livádhet: the meadows, livádhin: the meadow (object) }
  bimë: { bímët: the plants }
  mbijetoj: { mbijetúan: they survived }
  fqinj: { fqínjës: of the neighbour; to the neighbour (female) }
  dhi: { dhítë: the goats }
  hyj: { hýnë: they went in }
  arë: { árën: the field (object) }
  fryj: { fryn: it blows }
  tërheq: { tërhíq: pull! }
  lumë: { lúmit: of the river, luménjtë: the rivers }
  baltë: { báltës: of the mud }
  këpucë: { këpúcën: the shoe (object) }
  i drejtë: { të dréjtën: the truth; the right (object) }
  vë re: { vúre re: you noticed, vúra re: I noticed }
  shoh: { shíhje: you were looking at; you were seeing }
  prish: { príshja: I was spoiling; (I would) spoil }
  lë: { lánë: they left }
  ulem: { úlemi: we sit down, u ul: he/she sat down; it landed }
  bie: { bíen: they fall }
  mbaj: { mbáhet: it is kept; it is held }
  tokë: { tókës: of the earth; of the land, tóke: (of) land }
  zonë: { zónën: the area (object) }
  shkatërroj: { shkatërrón: you destroy; he/she/it destroys }
  sa: { sa: how much; how many; how; that (after aq); what …! }
  arrë: { árrë: walnut tree }
  shtyp: { shtyp: you press; press! }
  dal: { del: you go out; he/she/it comes out; it comes up, dílja: I used to go out; I was going out; I was coming out (in a photo) }
  ta: { ta: to … it; it to you (të + e); let's … it }
  iki: { íku: he/she left; it ran off }
  i gjallë: { e gjállë: alive; living }
  jam: { íshte: he/she/it was; had (with an -em verb's participle) }
  rrugë: { rrúgës: "(of, to) the street; (of, to) the road" }
  bëj: { bësh: you do; you make (after të); you take (photos), bë́ra: I did; I made; I took (photos) }
  mbaroj: { mbarói: he/she finished; it ran out }
  buzë: { búzë: lip; edge; at the edge of }
  pak: { pak: a little; a few; less (after më); for a moment }
  nga: { nga: from; by; towards; where from; because of }
