id: u5l16x0u
title: When I was little
titleSq: Kur isha fëmijë
pic: kite
reasons: [ family, roots ]
lessons:
  - id: li73s8jl
    title: Growing up
    words:
      - { id: wlc70t67, sq: fëmijërí, en: childhood, pos: noun, gender: f, def: fëmijëría }
      - { id: wqw3tcyj, sq: dikúr, en: once; long ago, pos: adverb }
      - { id: wp28a7yg, sq: rrítem, en: I grow up, pos: verb, past: u rríta, part: rrítur }
      - { id: w82l1hpo, sq: lind, en: I am born, pos: verb, past: línda, part: líndur, note: 'Also "I give birth" and, of the sun, "it rises".' }
      - { id: w4hnurcx, sq: móshë, en: age, pos: noun, gender: f, def: mósha, pl: mósha }
      - { id: wl1bpzny, sq: vogëlúsh, en: little one, pos: noun, gender: m, def: vogëlúshi, pl: vogëlúshë, pic: child }
    sentences:
      - id: s4wboubn
        sq: Dikur jetonim në një fshat të vogël.
        en: We once lived in a small village.
        also:
          - Dikur (ne) (jetonim|banonim|kemi jetuar) në një fshat të vogël.
          - (Ne) (dikur jetonim|jetonim dikur) në një fshat të vogël.
        gap: jetonim / jetojmë / jetonin
      - id: sa7knuy9
        sq: Gjyshja ime ka lindur në Prizren.
        en: My grandmother was born in Prizren.
        also:
          - (Gjyshja ime|Gjyshja) (lindi|ka lindur|u lind) në Prizren.
      - id: si1sw11l
        sq: Në moshën tënde unë punoja çdo ditë.
        en: At your age I used to work every day.
        also:
          - Në moshën (tënde|tuaj) (unë) punoja (çdo ditë|përditë).
          - (Unë) punoja (çdo ditë|përditë) në moshën (tënde|tuaj).
        gap: punoja / punoje / punonte
      - id: snrzyx09
        sq: Vogëlushi rritej shpejt dhe hante shumë.
        en: The little one was growing fast and ate a lot.
        also:
          - (Vogëlushi|Vogëlushja|I vogli) (po) rritej shpejt (dhe|e) hante shumë.
          - E vogla (po) rritej shpejt (dhe|e) hante shumë.
        gap: hante / haja / hanin
      - id: suqeflzh
        sq: Çfarë doje të{to} bëheshe kur ishe e vogël?
        en: What did you want to become when you were little?
        also:
          - (Ti) çfarë doje të bëheshe kur ishe (e vogël|i vogël|fëmijë)?
          - (Ju) çfarë donit të bëheshit kur ishit (të vegjël|i vogël|e vogël|fëmijë)?
      - id: sq1kjhby
        sq: Në fëmijëri doja të{to} bëhesha mjek.
        en: In my childhood I wanted to become a doctor.
        also:
          - Në (fëmijëri|fëmijërinë time) (unë) doja të bëhesha (mjek|mjeke|doktor|doktore).
          - (Unë) doja të bëhesha (mjek|mjeke|doktor|doktore) në fëmijëri.
          - Në (fëmijëri|fëmijërinë time) (unë) doja të bëhesha doktoreshë.
      - id: sm3x0xe9
        sq: Dikur fëmijët rriteshin pa{pa} internet.
        en: Long ago children grew up without the internet.
        also:
          - Fëmijët dikur rriteshin pa internet.
          - (Shumë) kohë më parë fëmijët rriteshin pa internet.
      - id: szf8b0im
        sq: Vogëlushja besonte gjithçka që i{him} thoshim.
        en: The little girl believed everything that we told her.
        also:
          - (Vogëlushja|Vajza e vogël) besonte (gjithçka|çdo gjë) (që) (ne) i (thoshim|tregonim).
  - id: ld5chmlf
    title: Games in the yard
    words:
      - { id: wa8gc1af, sq: kúkull, en: doll, pos: noun, gender: f, def: kúkulla, pl: kúkulla, pic: nesting-dolls }
      - { id: wttn50f7, sq: vizatój, en: I draw, pos: verb, past: vizatóva, part: vizatúar }
      - { id: w9ok4wi6, sq: ngjítem, en: I climb, pos: verb, past: u ngjíta, part: ngjítur, pic: person-climbing }
      - { id: w4d62064, sq: fshíhem, en: I hide (myself), pos: verb, past: u fshéha, part: fshéhur, pic: face-with-peeking-eye }
      - { id: wjy53y0f, sq: obórr, en: yard, pos: noun, gender: m, def: obórri, pl: obórre }
      - { id: wm3ordrr, sq: zíhem, en: I quarrel, pos: verb, past: u zúra, part: zë́në }
    sentences:
      - id: sbthtopt
        sq: Luanim gjithë ditën në oborr.
        en: We used to play in the yard all day.
        also:
          - (Ne) luanim ((gjithë|tërë) ditën në oborr|në oborr (gjithë|tërë) ditën).
        gap: Luanim / Luajmë / Luanin
      - id: s9as7pfi
        sq: Arbeni vizatonte shtëpi në çdo mur.
        en: Arben used to draw houses on every wall.
        also:
          - Arbeni vizatonte shtëpi (mbi çdo mur|në të gjitha muret).
        gap: vizatonte / vizatoja / vizaton
      - id: szbj0j4q
        sq: Kisha{kam} një kukull që fliste.
        en: I had a doll that talked.
        also:
          - Unë kisha një kukull që fliste.
      - id: sjoo4wyb
        sq: Ngjiteshim në pemë dhe hanim qershi.
        en: We used to climb trees and eat cherries.
        also:
          - (Ne) (ngjiteshim|hipnim) (në|nëpër) pemë (dhe|e) hanim qershi.
      - id: siht6zck
        sq: Unë fshihesha gjithmonë prapa derës.
        en: I always used to hide behind the door.
        also:
          - (Unë) (fshihesha (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) fshihesha) (prapa|pas|mbrapa) derës.
        gap: fshihesha / fshihej / fshihem
      - id: stna9g0h
        sq: A ziheshe shpesh me motrën?
        en: Did you often quarrel with your sister?
        also:
          - (A) (ziheshe|grindeshe) shpesh me motrën (tënde)?
          - (A) (ziheshit|grindeshit) shpesh me motrën (tuaj)?
          - Ti ziheshe shpesh me motrën (tënde)?
      - id: s7ovwu1f
        sq: Djemtë ziheshin për topin në oborr.
        en: The boys used to quarrel over the ball in the yard.
        also:
          - Djemtë (ziheshin|grindeshin) (për topin në oborr|në oborr për topin).
      - id: se35a367
        sq: Kur kthehesha nga shkolla, luaja në oborr.
        en: When I came back from school, I used to play in the yard.
        also:
          - Kur (unë) (kthehesha|vija) nga shkolla, (unë) luaja në oborr.
          - (Unë) luaja në oborr kur (kthehesha|vija) nga shkolla.
  - id: lk9b4gmh
    title: Schooldays
    words:
      - { id: wbosalc4, sq: klásë, en: class; classroom, pos: noun, gender: f, def: klása, pl: klása }
      - { id: wbdx2uw0, sq: nxë́nës, en: pupil, pos: noun, gender: m, def: nxë́nësi, pl: nxë́nës }
      - { id: w5jv9z2q, sq: laps, en: pencil, pos: noun, gender: m, def: lápsi, pl: lápsa, pic: pencil }
      - { id: w3v1oea3, sq: nótë, en: mark (at school), pos: noun, gender: f, def: nóta, pl: nóta, note: "Marks run from 4, a fail, to 10." }
      - { id: wc1div7o, sq: síllem, en: I behave, pos: verb, past: u sólla, part: sjéllë }
      - { id: wnoa2phn, sq: lejój, en: I allow; I let, pos: verb, past: lejóva, part: lejúar }
    sentences:
      - id: spozfj1v
        sq: Në klasë ishim dyzet nxënës.
        en: There were forty of us pupils in the class.
        also:
          - (Ne) ishim dyzet nxënës në klasë.
        gap: ishim / ishit / jemi
      - id: sa0tj3zw
        sq: Vlora merrte gjithmonë nota të mira.
        en: Vlora always used to get good marks.
        also:
          - Vlora (merrte (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) merrte) nota të mira.
        gap: merrte / merrja / merrnin
      - id: s3o13ayk
        sq: Në klasën e parë shkruanim me laps.
        en: In the first year we wrote in pencil.
        also:
          - Në (klasën e|klasë të|vitin e) parë (ne) shkruanim me laps.
          - (Ne) shkruanim me laps në (klasën e|klasë të) parë.
      - id: sq48846h
        sq: Mami nuk më{me} lejonte të{to} dilja natën.
        en: Mum didn't allow me to go out at night.
        also:
          - (Mami|Mamaja|Nëna) nuk më (lejonte|linte) të dilja natën.
      - id: szis5uly
        sq: Goni nuk sillej mirë në shkollë.
        en: Goni didn't use to behave well at school.
        also:
          - Në shkollë Goni nuk sillej mirë.
        gap: sillej / sillesha / sillet
      - id: scl5rif9
        sq: Nxënësit çoheshin kur vinte mësuesi.
        en: The pupils used to stand up when the teacher came.
        also:
          - Nxënësit (çoheshin|ngriheshin) (në këmbë) kur vinte (mësuesi|mësuesja).
          - Kur vinte (mësuesi|mësuesja), nxënësit (çoheshin|ngriheshin) (në këmbë).
      - id: su9jckpy
        sq: E{it} dija përgjigjen, por kisha{kam} turp.
        en: I knew the answer, but I was embarrassed.
        also:
          - (Unë) (e) dija përgjigjen, (por|po) (kisha|më vinte) turp.
      - id: sg7vvsve
        sq: Më{me} lejo ta përdor pak lapsin tënd.
        en: Let me use your pencil for a moment.
        also:
          - (Më lejo|Lejomë|Më lër|Lërmë) (ta|të) përdor ((pak|një moment|për një moment) lapsin tënd|lapsin tënd për (pak|një moment|një çast)).
          - (Më lejoni|Lejomëni|Më lini) (ta|të) përdor ((pak|një moment|për një moment) lapsin tuaj|lapsin tuaj për (pak|një moment|një çast)).
  - id: luvarrwc
    title: Summers in the village
    words:
      - { id: wadcnp2w, sq: lópë, en: cow, pos: noun, gender: f, def: lópa, pl: lópë, pic: cow }
      - { id: wtlkrf70, sq: déle, en: sheep, pos: noun, gender: f, def: délja, pl: déle, pic: ewe }
      - { id: w1lbr3ed, sq: dhi, en: goat, pos: noun, gender: f, def: dhía, pl: dhi, pic: goat }
      - { id: w4q3po50, sq: hardhí, en: vine, pos: noun, gender: f, def: hardhía, pl: hardhí }
      - { id: w97nh2xv, sq: mbledh, en: I gather; I pick, pos: verb, past: mblódha, part: mblédhur }
      - { id: wkpmlu7j, sq: plak, en: old man, pos: noun, gender: m, def: pláku, pl: pleq, pic: old-man }
    sentences:
      - id: sqvqrga9
        sq: Gjyshi kishte dy lopë dhe dhjetë dele.
        en: Grandad had two cows and ten sheep.
        also:
          - Gjyshi kishte dy lopë e dhjetë dele.
      - id: sj1zvink
        sq: Çdo shtator mblidhnim rrushin.
        en: Every September we used to pick the grapes.
        also:
          - Çdo shtator (ne) (mblidhnim|vilnim) (rrushin|rrush).
          - (Ne) (mblidhnim|vilnim) (rrushin|rrush) çdo shtator.
        gap: mblidhnim / mbledhim / mblidhnin
      - id: s58hkj87
        sq: Pleqtë rrinin nën hardhi dhe pinin kafe{coffee}.
        en: The old men used to sit under the vine and drink coffee.
        also:
          - Pleqtë (rrinin|uleshin) (nën hardhi|poshtë hardhisë) (dhe|e) pinin kafe.
        gap: pinin / pinim / pinte
      - id: slg7t05c
        sq: Dhia jonë i{them} hante të gjitha lulet.
        en: Our goat used to eat all the flowers.
        also:
          - Dhia jonë (i) hante (të gjitha|gjithë) lulet.
      - id: s89nau07
        sq: Një plak na sillte qumësht çdo mëngjes.
        en: An old man used to bring us milk every morning.
        also:
          - Çdo mëngjes një plak na sillte qumësht.
          - Një plak na sillte çdo mëngjes qumësht.
          - (Çdo mëngjes një (burrë) i moshuar na sillte qumësht|Një (burrë) i moshuar na sillte qumësht çdo mëngjes).
        gap: sillte / sjell / sillnin
      - id: sjdj5xff
        sq: Shkoja me delet në mal.
        en: I used to go up the mountain with the sheep.
        also:
          - (Unë) (shkoja|ngjitesha) (në mal me delet|me delet në mal).
          - (Unë) dilja (në mal me delet|me delet në mal).
      - id: skyptsri
        sq: Lopa më{me} dukej e madhe sa një autobus.
        en: The cow seemed as big as a bus to me.
        also:
          - (Mua) lopa më dukej (aq) e madhe sa (një autobus|autobusi).
          - (Mua) lopa më dukej sa një autobus.
      - id: s9bc1xkm
        sq: E{it} ndihmoja gjyshin të{to} mblidhte ullinjtë.
        en: I used to help Grandad pick the olives.
        also:
          - (Unë) (e) ndihmoja gjyshin (që) (të|t'i) (mblidhte|vilte) ullinjtë.
          - (Unë) (e) ndihmoja gjyshin për të (mbledhur|vjelë) ullinjtë.
  - id: lgoa7efv
    title: Bedtime stories
    words:
      - { id: wylem6u3, sq: përrállë, en: fairy tale, pos: noun, gender: f, def: përrálla, pl: përrálla }
      - { id: w84dipcn, sq: përbíndësh, en: monster, pos: noun, gender: m, def: përbíndëshi, pl: përbíndësha, pic: ogre }
      - { id: wsp3f56c, sq: heró, en: hero, pos: noun, gender: m, def: herói, pl: herónj, pic: man-superhero }
      - { id: wnepv9b9, sq: errësírë, en: darkness, pos: noun, gender: f, def: errësíra }
      - { id: wphdosly, sq: magjí, en: magic, pos: noun, gender: f, def: magjía, pl: magjí, pic: magic-wand }
      - { id: wcgjskol, sq: mbroj, en: I protect, pos: verb, past: mbrójta, part: mbrójtur, pic: shield }
    sentences:
      - id: s7loqky3
        sq: Gjyshja na tregonte përralla çdo natë.
        en: Grandma used to tell us fairy tales every night.
        also:
          - Çdo natë gjyshja na tregonte përralla.
          - Gjyshja na tregonte çdo natë përralla.
          - (Gjyshja na tregonte përralla çdo mbrëmje|Çdo mbrëmje gjyshja na tregonte përralla).
        gap: tregonte / tregon / tregoja
      - id: s8xn6u46
        sq: A kishe frikë nga errësira?
        en: Were you afraid of the dark?
        also:
          - (A) (kishe|kishit) frikë nga errësira?
          - (A) e (kishe|kishit) frikë errësirën?
          - Ti kishe frikë nga errësira?
      - id: sf33y5iz
        sq: Mendoja se nën krevat jetonte një përbindësh.
        en: I thought a monster lived under the bed.
        also:
          - (Unë) (mendoja|kujtoja) (se|që) (nën krevat|nën shtrat|poshtë krevatit) jetonte një përbindësh.
          - (Unë) (mendoja|kujtoja) (se|që) një përbindësh jetonte (nën krevat|nën shtrat|poshtë krevatit).
          - (Unë) (mendoja|kujtoja) (se|që) (poshtë shtratit jetonte një përbindësh|një përbindësh jetonte poshtë shtratit).
        gap: Mendoja / Mendoje / Mendonte
      - id: sbnv6vqt
        sq: Babai ishte heroi im, dinte gjithçka.
        en: Dad was my hero, he knew everything.
        also:
          - (Babai|Babi) ishte heroi im, (ai) dinte (gjithçka|çdo gjë).
          - (Babai|Babi) ishte heroi im, (ai) i dinte të gjitha.
      - id: stbyivjc
        sq: Vëllai i madh më{me} mbronte gjithmonë.
        en: My big brother always used to protect me.
        also:
          - Vëllai (im) i madh (më mbronte (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) më mbronte).
      - id: scdcmvcl
        sq: Atëherë besonim te magjia.
        en: Back then we believed in magic.
        also:
          - Atëherë (ne) besonim (te magjia|në magji).
          - (Ne) besonim (te magjia|në magji) atëherë.
          - (Në atë kohë|Asokohe) (ne) besonim (te magjia|në magji).
        gap: besonim / besojmë / besonit
      - id: sm7jizij
        sq: Në fund të{of} përrallës heroi fitonte gjithmonë.
        en: At the end of the tale the hero always won.
        also:
          - Në (fund të|fundin e) përrallës heroi (fitonte (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) fitonte).
          - Në (fund të|fundin e) përrallës (fitonte (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) fitonte) heroi.
      - id: sx4eyqt9
        sq: Kur isha i vogël, nuk flija dot në errësirë.
        en: When I was little, I couldn't sleep in the dark.
        also:
          - Kur isha (i vogël|e vogël|fëmijë), (unë) nuk (flija dot|mund të flija) në errësirë.
          - (Unë) nuk (flija dot|mund të flija) në errësirë kur isha (i vogël|e vogël|fëmijë).
  - id: l4e6ca0c
    title: "Do you remember?"
    words:
      - { id: wuh4u9es, sq: kujtóhem, en: I recall, pos: verb, past: u kujtóva, part: kujtúar, note: 'Most often "më kujtohet": it comes back to me.' }
      - { id: w6yg3twe, sq: kujtím, en: memory; keepsake, pos: noun, gender: m, def: kujtími, pl: kujtíme }
      - { id: walmbmqx, sq: mbaj mend, en: I remember, pos: verb, past: mbájta mend, part: mbájtur mend }
      - { id: wv5ji1v9, sq: qúaj, en: I call (by a name), pos: verb, past: qúajta, part: qúajtur }
      - { id: w7d2q3lt, sq: i várfër, en: poor, pos: adjective, fem: e várfër }
      - { id: wi43dcsk, sq: i pásur, en: rich, pos: adjective, fem: e pásur, pic: money-mouth-face }
    sentences:
      - id: s16ayl1f
        sq: A të{you} kujtohet ku luanim?
        en: Do you remember where we used to play?
        also:
          - (A) (të|ju) kujtohet (se) ku luanim?
          - (A) (e) (mban|mbani) mend (se) ku luanim?
      - id: skz8ea83
        sq: Ishim të varfër, por ndiheshim të pasur.
        en: We were poor, but we felt rich.
        also:
          - (Ne) ishim të varfër, (por|po) ndiheshim të pasur.
          - (Ne) ishim të varfra, (por|po) ndiheshim të pasura.
        gap: ndiheshim / ndihemi / ndiheshin
      - id: sj6jjxex
        sq: Nuk e{it} mbaj mend si quhej.
        en: I don't remember what he was called.
        also:
          - (Unë) nuk (e) mbaj mend (se) si quhej (ai).
          - Nuk më kujtohet (se) si quhej (ai).
          - ((Unë) nuk (e) mbaj mend|Nuk më kujtohet) (se) si e (kishte emrin|quanin).
        gap: quhej / quhesha / quheshin
      - id: slvbq2xh
        sq: Shokët e{it} quanin Leon “shqiptari”.
        en: His friends used to call Leo "the Albanian".
        also:
          - (Shokët|Miqtë) (e tij) e (quanin|thërrisnin) Leon “shqiptari”.
          - Leon shokët e (quanin|thërrisnin) “shqiptari”.
        gap: quanin / quante / quajnë
      - id: ss7z2yw8
        sq: Kam kujtime të bukura nga fëmijëria.
        en: I have beautiful memories of my childhood.
        also:
          - (Unë) kam kujtime të bukura (nga fëmijëria (ime)|të fëmijërisë).
      - id: s8z246fr
        sq: Mbaj mend që gjyshja bënte bukë vetë.
        en: I remember that Grandma used to make bread herself.
        also:
          - (Mbaj mend|Unë mbaj mend|Më kujtohet) (që|se) gjyshja (bënte bukë vetë|e bënte vetë bukën|e bënte bukën vetë|bënte vetë bukë).
      - id: smzggdv9
        sq: Më{me} kujtohet sa shumë të{you} pëlqente deti.
        en: I remember how much you used to like the sea.
        also:
          - (Më kujtohet|Mbaj mend|E mbaj mend) (se) sa (shumë) (të|ju) pëlqente deti.
          - (Më kujtohet|Mbaj mend|E mbaj mend) (se) sa (shumë) e (doje|pëlqeje) detin.
      - id: s47e2ytl
        sq: I{them} njihja të gjithë, por tani mbaj mend vetëm fytyrat.
        en: I used to know them all, but now I only remember the faces.
        also:
          - (Unë) i njihja të (gjithë|gjitha), (por|po) tani ((u) mbaj mend|më kujtohen) vetëm fytyrat.
          - (Dikur) i njihja të (gjithë|gjitha), (por|po) tani (mbaj mend|më kujtohen|kujtoj) vetëm fytyrat.
story:
  title: The good child
  scene: Era has come home with a nine out of ten and a torn dress. Leo and Grandad Sokol are at lunch.
  lines:
    - who: drita
      sq: Era{name}, prapë në pemë? Në moshën tënde unë rrija në shtëpi dhe lexoja.
      en: Era, up a tree again? At your age I used to stay at home and read.
    - who: leo
      sq: Edhe gjyshja ime ngjitej në pemë. Kishte një ftua në oborr, dhe prej andej shihte kalanë.
      en: My grandma used to climb trees too. She had a quince in the yard, and from there she could see the castle.
    - who: drita
      sq: Unë jo. Sillesha mirë, nuk zihesha me njeri dhe merrja vetëm dhjeta.
      en: Not me. I behaved well, never quarrelled with anyone and only got tens.
    - who: sokol
      sq: Vërtet? Mua më{me} kujtohet ndryshe.
      en: Really? I remember it differently.
    - who: drita
      sq: Baba, ha, se po{ing} ftohet gjella.
      en: Dad, eat, the stew is getting cold.
    - who: era
      sq: Trego, gjysh! Si ishte ajo?
      en: Tell us, Grandad! What was she like?
    - who: sokol
      sq: Gjithë lagjja e{it} quante “dhia”. Ngjitej në çdo mur.
      en: The whole neighbourhood called her "the goat". She climbed every wall.
    - who: era
      sq: Po{but} në shkollë a shkonte?
      en: And did she go to school?
    - who: sokol
      sq: Nisej çdo mëngjes. Pastaj fshihej te hardhia ime dhe më{me} hante rrushin.
      en: She set off every morning. Then she hid in my vine and ate my grapes.
    - who: drita
      sq: Ai është plak, nuk mban mend mirë.
      en: He's an old man, he doesn't remember properly.
    - who: sokol
      sq: Mbaj mend edhe byrekun e parë që bëre. Nuk e{it} hante as qeni.
      en: I even remember the first byrek you made. Not even the dog would eat it.
    - who: drita
      sq: Era{name}, zemër, nënta është notë shumë e mirë. Pse nuk del të{to} ngjitesh pak në pemë?
      en: Era, dear, nine is a very good mark. Why don't you go out and climb a tree for a bit?
    - who: era
      sq: Jo, faleminderit. Sot dua të{to} rri në shtëpi. Vazhdo, gjysh!
      en: No, thank you. Today I want to stay at home. Go on, Grandad!
forms:
  sa: { sa: "as (in comparisons)" }
  punoj: { punója: I used to work; I was working, punóje: you used to work; you were working, punónte: he/she used to work; he/she was working, punónim: we used to work; we were working, punónit: you used to work; you were working (polite or plural), punónin: they used to work; they were working, punójsha: I used to work (Kosovo) }
  hap: { hápja: I used to open; I was opening, hápje: you used to open; you were opening, hápte: he/she used to open; he/she was opening, hápnim: we used to open; we were opening, hápnit: you used to open; you were opening (polite or plural), hápnin: they used to open; they were opening }
  bëj: { bë́nte: he/she was doing; he/she used to make }
  luaj: { lúanim: we used to play; we were playing }
  jam: { ísha: I was, íshe: you were, íshim: we were }
  kam: { kíshte: he/she had; there was, kíshe: you had }
  shkoj: { shkója: I used to go; I was going, shkónte: he/she used to go; he/she was going }
  pëlqej: { pëlqénte: it used to please (someone liked it) }
  ha: { hánte: he/she used to eat; he/she was eating, hánim: we used to eat; we were eating, ha: eat (command) }
  lexoj: { lexója: I used to read; I was reading }
  shkruaj: { shkrúanim: we used to write; we were writing }
  pi: { pínin: they used to drink; they were drinking }
  marr: { mérrja: I used to take; I used to get, mérrte: he/she used to take; he/she used to get }
  dal: { dílni: you go out (polite or plural), dílja: I used to go out; I was going out; (that) I went out, del: you go out; he/she goes out }
  flas: { flísja: I used to speak; I was speaking, flíste: he/she used to speak; he/she was speaking }
  vij: { vínte: he/she used to come; he/she was coming }
  shoh: { shíhte: he/she could see; he/she was watching }
  fle: { flíja: I used to sleep; I was sleeping; (that) I slept }
  mendoj: { mendója: I used to think; I was thinking }
  sjell: { síllte: he/she used to bring; he/she was bringing }
  rri: { rríja: I used to stay; I was staying, rrínin: they used to sit; they used to stay }
  çohem: { çóheshin: they used to stand up; they were getting up }
  lahem: { láhesha: I used to wash; I was washing, láheshe: you used to wash; you were washing, láhej: he/she used to wash; he/she was washing, láheshim: we used to wash; we used to bathe, láheshit: you used to wash; you were washing (polite or plural), láheshin: they used to wash; they were washing }
  bëhem: { bë́hesha: I was becoming; (that) I became, bë́heshe: you were becoming; (that) you became }
  nisem: { nísej: he/she used to set off; he/she was setting off }
  duhet: { dúhej: had to; it was needed }
  tregoj: { tregónte: he/she used to tell; he/she was telling }
  dua: { dója: I wanted, dóje: you wanted, dójsha: I wanted (Kosovo) }
  jetoj: { jetónim: we used to live; we were living, jetónte: he/she used to live; he/she was living }
  rritem: { rrítej: he/she used to grow up; he/she was growing up, rríteshin: they used to grow up; they were growing up }
  vizatoj: { vizatónte: he/she used to draw; he/she was drawing }
  ngjitem: { ngjítesh: you climb, ngjítej: he/she used to climb; he/she was climbing, ngjíteshim: we used to climb; we were climbing }
  fshihem: { fshíhesha: I used to hide; I was hiding, fshíhej: he/she used to hide; he/she was hiding }
  zihem: { zíhesha: I used to quarrel; I was quarrelling, zíheshe: you used to quarrel; you were quarrelling, zíheshin: they used to quarrel; they were quarrelling }
  lejoj: { lejónte: he/she allowed; he/she used to let, lejó: allow; let (command) }
  sillem: { síllesha: I used to behave; I was behaving, síllej: he/she used to behave; he/she was behaving }
  di: { díja: I knew, dínte: he/she knew }
  mbledh: { mblídhnim: we used to pick; we were picking, mblídhte: he/she used to pick; he/she was picking; (that) he/she picked }
  dukem: { dúkej: he/she/it seemed; it could be seen }
  mbroj: { mbrónte: he/she used to protect; he/she was protecting }
  besoj: { besónim: we believed; we used to believe, besónte: he/she believed; he/she used to believe }
  fitoj: { fitónte: he/she used to win; he/she was winning }
  kujtohem: { kujtóhet: it comes to mind; he/she recalls }
  ndihem: { ndíheshim: we used to feel; we were feeling }
  quhem: { qúhej: he/she/it was called }
  quaj: { qúante: he/she used to call, qúanin: they used to call }
  ftohem: { ftóhet: it gets cold; he/she catches a cold }
  mbaj mend: { mban mend: you remember; he/she remembers }
  vazhdoj: { vazhdó: go on (command) }
  gjyshe: { gjýshen: the grandmother (object) }
  të gjithë: { të gjítha: all (feminine) }
  djalë: { djémtë: the boys }
  shok: { shókët: the friends }
  moshë: { móshën: the age (object) }
  motër: { mótrën: the sister (object) }
  top: { tópin: the ball (object) }
  klasë: { klásën: the class (object); the school year (object) }
  nxënës: { nxë́nësit: "the pupils; (of, to) the pupil" }
  përgjigje: { përgjígjen: the answer (object) }
  rrush: { rrúshin: the grapes (object) }
  plak: { pléqtë: the old men }
  dele: { délet: the sheep (plural) }
  përrallë: { përrállës: "(of, to) the fairy tale" }
  shqiptar: { shqiptári: the Albanian }
  dhjetë: { dhjéta: tens (top marks) }
  nëntë: { në́nta: the nine }
  vogëlush: { vogëlúshja: the little girl }
  them: { thóshim: we used to say; we were telling }
  kthehem: { kthéhesha: I used to come back; I was coming back }
  laps: { lápsin: the pencil (object) }
  ndihmoj: { ndihmója: I used to help; I was helping }
  ulli: { ullínjtë: the olives }
  njoh: { njíhja: I knew; I used to know }
  fytyrë: { fytýrat: the faces }
  pak: { pak: a little; a few; less (after më); a moment }
  nga: { nga: from; by; towards; where from; of (after frikë) }
  te: { te: to; at (a person or spot); in }
names: [ Dúrrës, Léon ]
