id: uqp4tpfa
title: By the sea
titleSq: Pranë detit
pic: beach-with-umbrella
reasons: [ travel ]
lessons:
  - id: lsmkjrfl
    title: On the beach
    words:
      - { id: wnujm6yl, sq: plazh, en: beach, pos: noun, gender: m, def: plázhi, pl: plázhe, pic: beach-with-umbrella }
      - { id: w3pe94e7, sq: rë́rë, en: sand, pos: noun, gender: f, def: rë́ra }
      - { id: wfhjl6qq, sq: válë, en: wave, pos: noun, gender: f, def: vála, pl: válë, pic: water-wave, also: [ dallgë ] }
      - { id: w3774eqc, sq: breg, en: shore; bank (of a river), pos: noun, gender: m, def: brégu, pl: brígje }
      - { id: w9250n7x, sq: dúke, en: while (doing); by (doing), pos: particle }
      - { id: webxfjhi, sq: guáskë, en: shell, pos: noun, gender: f, def: guáska, pl: guáska, pic: spiral-shell }
    sentences:
      - id: s6m5l3j9
        sq: Jemi duke shkuar në plazh.
        en: We are going to the beach.
        also:
          - (Ne) (jemi duke shkuar|po shkojmë|po ikim) në plazh.
        gap: shkuar / shkojmë / shkuam
      - id: s30d5rzd
        sq: Fëmijët janë duke luajtur me rërë.
        en: The children are playing with sand.
        also:
          - Fëmijët po luajnë me rërë.
        gap: luajtur / luajnë / luan
      - id: scy3990m
        sq: Sot deti ka valë të mëdha.
        en: The sea has big waves today.
        also:
          - Sot deti ka dallgë të mëdha.
          - Deti (sot ka|ka sot) (valë|dallgë) të mëdha.
          - Deti ka (valë|dallgë) të mëdha sot.
      - id: sff8x2io
        sq: Duke ecur në breg, gjeta një guaskë.
        en: While walking on the shore, I found a shell.
        also:
          - (Unë) gjeta një guaskë duke (ecur|shëtitur) në breg.
          - (Ndërsa|Kur|Teksa) (po) ecja në breg, gjeta një guaskë.
          - Duke (ecur|shëtitur) (në breg|buzë detit|në breg të detit), gjeta një guaskë.
        gap: Duke / Pa / Nga
      - id: skg7kl0h
        sq: Era{name} erdhi duke vrapuar nga plazhi.
        en: Era came running from the beach.
        also:
          - Era erdhi nga plazhi (duke vrapuar|me vrap).
          - Era erdhi me vrap nga plazhi.
      - id: swo7w1vp
        sq: Rëra është shumë e nxehtë në drekë.
        en: The sand is very hot at lunchtime.
        also:
          - Në drekë rëra është shumë e nxehtë.
          - Rëra është shumë e nxehtë në kohën e drekës.
          - Në kohën e drekës rëra është shumë e nxehtë.
      - id: s7vu3gqk
        sq: E{it} kaluam mëngjesin duke mbledhur{mbledh} guaska.
        en: We spent the morning collecting shells.
        also:
          - (Ne) (e) kaluam (mëngjesin|paraditen) duke mbledhur guaska.
          - Mëngjesin e kaluam duke mbledhur guaska.
      - id: syiiuigw
        sq: Plazhi i{of} hotelit është privat.
        en: The hotel's beach is private.
  - id: lboh410d
    title: Sun and shade
    words:
      - { id: w1ff6rl2, sq: shezlóng, en: sunlounger, pos: noun, gender: m, def: shezlóngu, pl: shezlóngë }
      - { id: wxd2c12u, sq: híje, en: shade; shadow, pos: noun, gender: f, def: híja, pl: híje }
      - { id: w72w4b7p, sq: rróba bánje, en: swimming costume, pos: phrase, pic: one-piece-swimsuit }
      - { id: wwlz6dtq, sq: krem, en: cream; lotion, pos: noun, gender: m, def: krémi, pl: krémra, pic: lotion-bottle }
      - { id: wm22xgra, sq: dígjem, en: I get burnt, pos: verb, past: u dógja, part: djégur }
      - { id: wh2ycand, sq: nxíhem, en: I get a tan, pos: verb, past: u nxíva, part: nxírë }
    sentences:
      - id: s6864fqy
        sq: Sa kushtojnë dy shezlongë dhe një çadër?
        en: How much are two sunloungers and an umbrella?
        also:
          - Sa (kushtojnë|bëjnë|janë) dy shezlongë (dhe|e|me) një çadër?
      - id: sdl0bryi
        sq: Mos dil në diell pa{pa} vënë krem.
        en: Don't go out in the sun without putting on cream.
        also:
          - Mos (dil|dilni) në diell pa (vënë|vendosur|u lyer me) krem.
        gap: pa / duke / me
      - id: skeoknhf
        sq: Unë nuk nxihem, vetëm digjem.
        en: I don't tan, I only burn.
        also:
          - (Unë) nuk nxihem, (unë) (vetëm|veç|thjesht) digjem.
      - id: s5nnqf92
        sq: Më{me} duhen rroba banje të reja.
        en: I need a new swimming costume.
        also:
          - (Mua) më duhen (një palë) rroba (banje|banjoje) të reja.
          - (Unë) kam nevojë për (një palë) rroba banje të reja.
          - (Mua) më duhet një (kostum banje i ri|kostum i ri banje).
      - id: s269izv8
        sq: Gjyshi rri në hije duke lexuar gazetën.
        en: Grandad sits in the shade reading the newspaper.
        also:
          - Gjyshi (rri|rri ulur|ulet) në hije (duke lexuar|dhe lexon|e lexon) gazetën.
        gap: lexuar / lexon / lexoi
      - id: sgarr0ud
        sq: U dogja duke fjetur në shezlong.
        en: I got burnt while sleeping on the sunlounger.
        also:
          - (Unë) u dogja (duke fjetur|kur po flija|ndërsa flija|ndërsa po flija) (në|mbi) shezlong.
          - Duke fjetur në shezlong, u dogja.
        gap: fjetur / fle / flinte
      - id: sbpxqnvc
        sq: Arbeni nxihet edhe në hije.
        en: Arben gets a tan even in the shade.
        also:
          - Arbeni nxihet (dhe|madje edhe) në hije.
          - Edhe në hije Arbeni nxihet.
      - id: s6s966jt
        sq: Më{me} është djegur{digjem} fytyra, a ke pak krem?
        en: My face has got burnt, have you got a little cream?
        also:
          - (Më është djegur fytyra|Fytyra më është djegur|M'u dogj fytyra|Fytyra ime është djegur), (a) (ke|keni) (pak|ca) krem?
  - id: l735ttwz
    title: In the water
    words:
      - { id: waqhoqt0, sq: zhýtem, en: I dive, pos: verb, past: u zhýta, part: zhýtur }
      - { id: w9ncg4ok, sq: i théllë, en: deep, pos: adjective, fem: e théllë }
      - { id: wbnlsxcc, sq: i cékët, en: shallow, pos: adjective, fem: e cékët }
      - { id: wzezcotf, sq: mbýtem, en: I drown; I choke, pos: verb, past: u mbýta, part: mbýtur }
      - { id: wnllqt62, sq: i krípur, en: salty, pos: adjective, fem: e krípur }
      - { id: wriu4kkt, sq: lágem, en: I get wet, pos: verb, past: u lága, part: lágur, pic: sweat-droplets }
    sentences:
      - id: s46fx068
        sq: A është i thellë uji këtu?
        en: Is the water deep here?
        also:
          - (A) është (i thellë uji|uji i thellë) këtu?
          - (Uji këtu|Këtu uji) (a) është i thellë?
          - Uji është i thellë këtu?
      - id: s8a68q53
        sq: Në Durrës deti është i cekët.
        en: In Durrës the sea is shallow.
        also:
          - Deti (në Durrës është i cekët|është i cekët në Durrës).
      - id: suoc75gh
        sq: Mos u zhyt pa{pa} parë ku janë gurët.
        en: Don't dive without seeing where the stones are.
        also:
          - Mos u (zhyt|zhytni) pa (parë|shikuar) (se) ku janë gurët.
          - Mos u (hidh|hidhni) (në ujë) pa (parë|shikuar) (se) ku janë gurët.
        gap: parë / sheh / pashë
      - id: s10ag5zb
        sq: Drita{name} noton pa{pa} i{them} lagur flokët.
        en: Drita swims without getting her hair wet.
        also:
          - Drita (noton|bën not) pa (i) lagur flokët.
        gap: pa / duke / për
      - id: sntf31kq
        sq: Ndihmë, dikush po{ing} mbytet!
        en: Help, someone is drowning!
        also:
          - Ndihmë, (po mbytet dikush|dikush është duke u mbytur|po mbytet një njeri)!
      - id: sv086btb
        sq: Duke notuar, piva shumë ujë të kripur.
        en: While swimming, I drank a lot of salty water.
        also:
          - (Unë) piva shumë ujë të kripur (duke notuar|kur po notoja|ndërsa notoja).
          - (Kur|Ndërsa) (po) notoja, piva shumë ujë të kripur.
        gap: notuar / notoj / notova
      - id: s2xzc83h
        sq: U lagëm duke pritur autobusin.
        en: We got wet waiting for the bus.
        also:
          - (Ne) u lagëm (duke pritur|kur po prisnim|ndërsa prisnim) autobusin.
          - Duke pritur autobusin, u lagëm.
      - id: so3evs1z
        sq: Hajde të{to} futemi, uji nuk është i thellë.
        en: Come on, let's get in, the water isn't deep.
        also:
          - (Hajde|Hajdeni|Eja|Ejani) (të) (futemi|hyjmë), uji nuk është i thellë.
          - (Hajde|Hajdeni|Eja|Ejani) (të) (futemi|hyjmë), nuk është i thellë uji.
          - (Hajde|Hajdeni|Eja|Ejani), le të (futemi|hyjmë), uji nuk është i thellë.
  - id: l4h4o6u9
    title: A boat trip
    words:
      - { id: wef0l6yj, sq: për të, en: in order to; for (doing), pos: particle }
      - { id: wkmew3y1, sq: aníje, en: ship, pos: noun, gender: f, def: aníja, pl: aníje, pic: ship }
      - { id: wfpnc6mr, sq: íshull, en: island, pos: noun, gender: m, def: íshulli, pl: íshuj, pic: desert-island }
      - { id: w45cm23d, sq: port, en: port; harbour, pos: noun, gender: m, def: pórti, pl: pórte }
      - { id: wosj13sh, sq: peshkatár, en: fisherman, pos: noun, gender: m, def: peshkatári, pl: peshkatárë }
      - { id: wz6zh9bi, sq: i káltër, en: sky blue, pos: adjective, fem: e káltër }
    sentences:
      - id: smblzc12
        sq: Kemi ardhur këtu për të pushuar.
        en: We have come here to rest.
        also:
          - (Ne) (kemi ardhur|erdhëm) këtu (për të pushuar|të pushojmë|që të pushojmë|për t'u çlodhur).
        gap: pushuar / pushojmë / pushuam
      - id: s670numq
        sq: Anija është duke hyrë në port.
        en: The ship is entering the port.
        also:
          - Anija po (hyn|futet) në port.
          - Anija është duke u futur në port.
        gap: duke / pa / për
      - id: sezhdxqd
        sq: Morëm një varkë për të shkuar në ishull.
        en: We took a boat to go to the island.
        also:
          - (Ne) morëm një varkë (për të shkuar|që të shkonim|të shkonim) (në ishull|tek ishulli).
          - Për të shkuar në ishull, morëm një varkë.
        gap: shkuar / shkojmë / shkuam
      - id: sv5mj150
        sq: Uji rreth ishullit është i kaltër.
        en: The water around the island is sky blue.
        also:
          - Uji (rreth|përreth|rrotull) ishullit është (i kaltër|bojëqielli).
          - (Rreth|Përreth) ishullit uji është i kaltër.
      - id: sapc01rq
        sq: Peshkatarët zgjohen herët për të dalë në det.
        en: The fishermen wake early to go out to sea.
        also:
          - Peshkatarët (zgjohen|ngrihen|çohen) herët (për të dalë|që të dalin) në det.
      - id: sa4g71lt
        sq: A keni diçka për të pirë?
        en: Have you got something to drink?
        also:
          - (A) (ke|keni) (diçka|ndonjë gjë|gjë) për të pirë?
      - id: s691iarj
        sq: Zbritëm në port për të parë anijet.
        en: We went down to the port to see the ships.
        also:
          - (Ne) zbritëm (në port|te porti) (për të parë|për të shikuar|që të shihnim|të shihnim) anijet.
          - (Ne) zbritëm (në port|te porti) për t'i (parë|shikuar) anijet.
      - id: s3tawt1r
        sq: Anija largohet nga porti pas dy orësh.
        en: The ship leaves the port in two hours.
        also:
          - Anija (largohet|niset|del|ikën) nga porti (pas dy orësh|mbas dy orësh|për dy orë).
          - Pas dy orësh anija (largohet|niset|del|ikën) nga porti.
          - Anija (e) lë portin (pas dy orësh|mbas dy orësh).
  - id: lhd0xq4l
    title: Fresh from the grill
    words:
      - { id: wli5my92, sq: mídhje, en: mussel, pos: noun, gender: f, def: mídhja, pl: mídhje }
      - { id: wwvgjj9v, sq: karkaléc, en: prawn, pos: noun, gender: m, def: karkaléci, pl: karkaléca, pic: shrimp, note: 'In full "karkalec deti". On land it is a grasshopper.' }
      - { id: wh099gt3, sq: oktapód, en: octopus, pos: noun, gender: m, def: oktapódi, pl: oktapódë, pic: octopus }
      - { id: wq1hg2nx, sq: zgárë, en: grill, pos: noun, gender: f, def: zgára, pl: zgára, also: [ skarë ] }
      - { id: wisvyds1, sq: shijój, en: I enjoy; I savour, pos: verb, past: shijóva, part: shijúar, pic: face-savoring-food }
      - { id: wgo4ekn8, sq: shalqí, en: watermelon, pos: noun, gender: m, def: shalqíri, pl: shalqínj, pic: watermelon }
    sentences:
      - id: smxboev4
        sq: Një oktapod në zgarë, ju lutem.
        en: One grilled octopus, please.
        also:
          - Një oktapod (në zgarë|zgare|në skarë), (ju|të) lutem.
          - (Ju|Të) lutem, një oktapod (në zgarë|zgare).
          - Një oktapod (të|i) pjekur në (zgarë|skarë), (ju|të) lutem.
      - id: s3tsujuh
        sq: Mos ik nga Saranda pa{pa} provuar midhjet.
        en: Don't leave Saranda without trying the mussels.
        also:
          - Mos (ik|ikni|u largo|u largoni) nga Saranda pa (i) provuar midhjet.
        gap: provuar / provon / provo
      - id: sr15mzqb
        sq: Jam duke qëruar karkalecat.
        en: I am peeling the prawns.
        also:
          - (Unë) (jam duke qëruar|po qëroj|po i qëroj) karkalecat.
          - (Unë) jam duke i qëruar karkalecat.
        gap: qëruar / qëroj / qërova
      - id: sifs33zv
        sq: Më{me} duhet një thikë për të prerë shalqirin.
        en: I need a knife to cut the watermelon.
        also:
          - (Më duhet|Kam nevojë për|Dua) një thikë (për të prerë|që të pres|të pres) (shalqirin|shalqinin).
      - id: seng9s1b
        sq: Ha ngadalë për ta shijuar.
        en: Eat slowly to enjoy it.
        also:
          - Ha ngadalë që ta shijosh.
          - Hani ngadalë (për ta shijuar|që ta shijoni).
          - Haje ngadalë (për ta shijuar|që ta shijosh).
        gap: shijuar / shijoj / shijova
      - id: sfz7obne
        sq: Në verë{summer} hamë shalqi me djathë.
        en: In summer we eat watermelon with cheese.
        also:
          - (Ne) hamë shalqi me djathë në verë.
          - (Në verë|Verës|Gjatë verës) (ne) hamë shalqi me djathë.
      - id: sl0g5kbv
        sq: Leo porositi karkaleca pa{pa} pyetur për çmimin.
        en: Leo ordered prawns without asking about the price.
        also:
          - Leo porositi karkaleca (deti) pa pyetur (për çmimin|sa kushtojnë|sa kushtonin).
      - id: sg081iev
        sq: Ku t'i hedh guaskat e{of} midhjeve?
        en: Where shall I throw the mussel shells?
        also:
          - Ku (duhet) (t'i|të) hedh guaskat e midhjeve?
          - Guaskat e midhjeve ku t'i hedh?
          - Ku (t'i|të) hedh guackat e midhjeve?
  - id: l95gfuc5
    title: After sunset
    words:
      - { id: wrncs4qp, sq: perëndím, en: sunset; west, pos: noun, gender: m, def: perëndími, pl: perëndíme, pic: sunset }
      - { id: weehk6ci, sq: yll, en: star, pos: noun, gender: m, def: ýlli, pl: ýje, pic: star }
      - { id: wyw2km1p, sq: hë́në, en: moon, pos: noun, gender: f, def: hë́na, pic: crescent-moon }
      - { id: wvkhqt8g, sq: qíell, en: sky, pos: noun, gender: m, def: qíelli, pl: qíej }
      - { id: wy9embzb, sq: i mahnítshëm, en: stunning, pos: adjective, fem: e mahnítshme, pic: star-struck }
      - { id: wt4aduaw, sq: mushkónjë, en: mosquito, pos: noun, gender: f, def: mushkónja, pl: mushkónja, pic: mosquito }
    sentences:
      - id: snlilkdj
        sq: Sonte qielli është plot me yje.
        en: Tonight the sky is full of stars.
        also:
          - Sonte qielli është (plot|i mbushur me) yje.
          - Qielli sonte është plot (me) yje.
          - Qielli është plot (me) yje sonte.
      - id: s9ryurfb
        sq: Dolëm në ballkon për të parë perëndimin.
        en: We went out on the balcony to see the sunset.
        also:
          - (Ne) dolëm në ballkon (për të parë|për të shikuar|që të shihnim|të shihnim) perëndimin (e diellit).
        gap: parë / pamë / pashë
      - id: sdqwp8jo
        sq: Hëna është duke dalë mbi det.
        en: The moon is coming out over the sea.
        also:
          - Hëna po del mbi det.
          - Mbi det (po del|është duke dalë) hëna.
          - (Po del|Është duke dalë) hëna mbi det.
        gap: dalë / del / doli
      - id: sh2oolvg
        sq: Pamja nga këtu është e mahnitshme.
        en: The view from here is stunning.
        also:
          - Pamja (nga këtu|prej këtu|që këtej|prej këtej) është (e mahnitshme|mahnitëse).
          - (Nga këtu|Që këtej) pamja është (e mahnitshme|mahnitëse).
          - Pamja (nga këtu|prej këtu|që këtej|prej këtej) është e mrekullueshme.
      - id: sxs4szhq
        sq: Mushkonjat më{me} kanë lënë pa{pa} gjumë.
        en: The mosquitoes have left me without sleep.
        also:
          - Mushkonjat më (lanë|kanë lënë) pa (gjumë|fjetur).
          - Më lanë pa gjumë mushkonjat.
      - id: sczvfqqk
        sq: Na zuri gjumi duke parë yjet.
        en: We fell asleep looking at the stars.
        also:
          - Na zuri gjumi duke (parë|shikuar) yjet.
          - Duke (parë|shikuar) yjet, na zuri gjumi.
        gap: duke / pa / për
      - id: sztbmg9q
        sq: Ishte një perëndim i mahnitshëm.
        en: It was a stunning sunset.
        also:
          - (Ishte|Qe) (një) perëndim (dielli) (i mahnitshëm|mahnitës).
          - (Ishte|Qe) (një) perëndim (dielli) i mrekullueshëm.
      - id: sfkgjw4z
        sq: Perëndimi është momenti më{more} i bukur i{of} ditës.
        en: Sunset is the most beautiful moment of the day.
        also:
          - Perëndimi (i diellit) është (momenti|çasti) më i bukur i ditës.
          - (Momenti|Çasti) më i bukur i ditës është perëndimi (i diellit).
story:
  title: Two sunloungers
  scene: August on the coast. Ema and Arben can't find a patch of sand, but they do find Goni.
  lines:
    - who: ema
      sq: Kemi një orë duke kërkuar dy shezlongë. Nuk e{it} shoh as rërën!
      en: We've been looking for two sunloungers for an hour. I can't even see the sand!
    - who: goni
      sq: Doni një plazh bosh? Kam një kushëri peshkatar. Ai di një ishull sekret.
      en: Do you want an empty beach? I have a cousin who's a fisherman. He knows a secret island.
    - who: arben
      sq: Sa kohë duhet për të shkuar atje?
      en: How long does it take to get there?
    - who: goni
      sq: Njëzet minuta me varkë. Por ikni pa{pa} bërë{bëj} zhurmë!
      en: Twenty minutes by boat. But leave without making a noise!
    - who: ema
      sq: Sa ujë i kaltër! Arben, pse janë duke ardhur gjithë këto varka pas nesh?
      en: What blue water! Arben, why are all these boats coming after us?
    - who: arben
      sq: Kanë dalë për të zënë{catch} peshk.
      en: They've come out to catch fish.
    - who: ema
      sq: Me rroba banje dhe me shalqi?
      en: In swimming costumes, and with watermelon?
    - who: arben
      sq: Ja ishulli! Oh, jo. Këtu ka më{more} shumë njerëz se në Tiranë.
      en: Here's the island! Oh, no. There are more people here than in Tirana.
    - who: ema
      sq: Goni, ti the se ishte sekret.
      en: Goni, you said it was a secret.
    - who: goni
      sq: Sekret është! Kushëriri ua thotë të gjithëve, por një nga një.
      en: It is a secret! My cousin tells everyone, but one at a time.
    - who: ema
      sq: Shikoni atë breg përballë. Rërë, hije dhe asnjë njeri. Është i mahnitshëm!
      en: Look at that shore opposite. Sand, shade and not one person. It's stunning!
    - who: arben
      sq: Ema, ai është plazhi ynë. Prej andej erdhëm.
      en: Ema, that's our beach. That's where we came from.
    - who: goni
      sq: Doni të{to} shkoni? Kam një kushëri tjetër. Por është sekret!
      en: Do you want to go? I have another cousin. But it's a secret!
forms:
  dal: { dálë: "go out; coming out; gone out (participle)" }
  ha: { ngrë́në: "eat; eating; eaten (participle)", ha: "eat (command)" }
  shoh: { párë: "see; seeing; seen (participle)" }
  dëgjoj: { dëgjúar: "heard; listening (participle)" }
  edhe: { edhé: "even" }
  nxihem: { nxíhet: he/she gets a tan }
  zhytem: { u zhyt: dive (after mos); he/she dived }
  gur: { gúrët: the stones }
  mbytem: { mbýtet: he/she drowns }
  lagem: { u lágëm: we got wet, lágur: I get wet (participle); getting (something) wet }
  ishull: { íshullit: "the island (of, to, around)" }
  peshkatar: { peshkatárët: the fishermen }
  zbres: { zbrítëm: we went down }
  anije: { aníjet: the ships }
  midhje: { mídhjet: the mussels, mídhjeve: of the mussels }
  karkalec: { karkalécat: the prawns }
  pres: { prérë: cut (participle) }
  shalqi: { shalqírin: the watermelon (object) }
  çmim: { çmímin: the price (object) }
  perëndim: { perëndímin: the sunset (object) }
  mushkonjë: { mushkónjat: the mosquitoes }
  yll: { ýjet: the stars }
  rërë: { rë́rën: the sand (object) }
  iki: { íkni: leave! (polite or plural); you leave }
  shikoj: { shikóni: look! (polite or plural); you look }
  hotel: { hotélit: of or to the hotel }
  futem: { fútemi: we get in }
  largohem: { largóhet: he/she/it leaves }
  orë: { órësh: "hours (after pas, para or prej)" }
  guaskë: { guáskat: the shells }
  duke: { dúke: while (doing); by (doing); …-ing (after jam) }
  jam: { ë́shtë: he/she/it is; he/she/it has (with -em verbs) }
  për: { për: for; about; in (a time from now); in order to }
  zë/catch: { zúri: "he/she/it caught; na zuri gjumi: we fell asleep" }
  kam: { kémi: we have; we have been (for a length of time) }
  sa: { sa: how much; how many; how; as (in comparisons); what (in exclamations) }
  u/self: { u: oneself (marks the past of -em verbs); oneself (before a participle) }
  shkoj: { shku: gone (Kosovo); going (after tu) }
glosses:
  - { id: weatez1y, sq: túe, en: while doing (Kosovo), pos: particle }
  - { id: w1nsnwsf, sq: not, en: swimming, pos: noun, gender: m, def: nóti }
names: [ Saránda ]
