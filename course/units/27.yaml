id: u2p266ql
title: "Whose is it?"
titleSq: "E kujt është?"
pic: label
reasons: []
lessons:
  - id: lz3dohcr
    title: Lost and found
    words:
      - { id: wv5r3yz0, sq: i kujt, en: whose, pos: pronoun, note: 'The article agrees with the thing owned: "i kujt", "e kujt", "të kujt".' }
      - { id: wat8f0ke, sq: pronár, en: owner, pos: noun, gender: m, def: pronári, pl: pronárë }
      - { id: wv8fc4pr, sq: send, en: object; item, pos: noun, gender: m, def: séndi, pl: sénde }
      - { id: wdvkd7sp, sq: kutí, en: box, pos: noun, gender: f, def: kutía, pl: kutí, pic: package }
      - { id: wu5hzsjw, sq: mamá, en: mum; mother, pos: noun, gender: f, def: mamája, pl: mamá, also: [ mami, nënë ] }
      - { id: wtj6l512, sq: mësúes, en: teacher (man), pos: noun, gender: m, def: mësúesi, pl: mësúes, pic: man-teacher }
    sentences:
      - id: serhhgxd
        sq: E kujt është kjo kuti?
        en: Whose is this box?
        also:
          - Kjo kuti e kujt është?
          - E kujt është kjo kutia?
      - id: sur1s3z3
        sq: Kjo është çanta e{of} mamasë.
        en: This is Mum's bag.
        also:
          - Kjo është çanta e (mamit|nënës).
        gap: mamasë / mamaja / mamanë
      - id: srb28k6n
        sq: I kujt është ky telefon?
        en: Whose is this phone?
        also:
          - Ky (telefon|celular) i kujt është?
          - I kujt është ky celular?
      - id: s8q5iupx
        sq: Goni është pronari i{of} lokalit.
        en: Goni is the owner of the café.
        also:
          - Goni është pronari i (lokalit|kafenesë|kafes).
          - Pronari i (lokalit|kafenesë) është Goni.
          - Goni është i zoti i (lokalit|kafenesë).
        gap: lokalit / lokali / lokalin
      - id: s8wlttd6
        sq: Syzet e{of} mësuesit janë mbi tavolinë.
        en: The teacher's glasses are on the table.
        also:
          - Syzet e (mësuesit|mësueses) janë (mbi|në) tavolinë.
          - Syzet e (mësuesit|mësueses) janë (mbi|në) tryezë.
        gap: mësuesit / mësuesi / mësuesin
      - id: swffw8on
        sq: Sendet e{of} gjyshes janë në këtë kuti.
        en: Grandma's things are in this box.
        also:
          - (Sendet|Gjërat) e gjyshes janë (në këtë|te kjo) kuti.
          - Në këtë kuti janë (sendet|gjërat) e gjyshes.
      - id: saychf0n
        sq: Mamaja e{of} Arbenit e{it} njeh pronarin.
        en: Arben's mum knows the owner.
        also:
          - (Mamaja e|Mami i|Mami e|Nëna e|E ëma e) Arbenit (e) njeh (pronarin|pronaren).
      - id: sc8k91n4
        sq: Ku e{it} vure kutinë e{of} telefonit?
        en: Where did you put the phone's box?
        also:
          - Ku e (vure|vutë|vendose|vendosët|ke vënë|keni vënë) kutinë e (telefonit|celularit)?
          - Kutinë e (telefonit|celularit) ku e (vure|vutë)?
          - Ku e (le|latë|ke lënë|keni lënë) kutinë e (telefonit|celularit)?
  - id: l3n1m491
    title: The corner of the street
    words:
      - { id: wnc4cnwc, sq: qóshe, en: corner, pos: noun, gender: f, def: qóshja, pl: qóshe }
      - { id: w1zfqjah, sq: hýrje, en: entrance, pos: noun, gender: f, def: hýrja, pl: hýrje }
      - { id: wjegkc9l, sq: dálje, en: exit, pos: noun, gender: f, def: dálja, pl: dálje }
      - { id: wfs5brv8, sq: i májtë, en: left (side), pos: adjective, fem: e májtë, pic: left-arrow }
      - { id: whvd1db2, sq: i djáthtë, en: right (side), pos: adjective, fem: e djáthtë, pic: right-arrow }
      - { id: wnpfo7k0, sq: universitét, en: university, pos: noun, gender: m, def: universitéti, pl: universitéte, pic: graduation-cap }
    sentences:
      - id: sevvx1oj
        sq: Ku është hyrja e{of} universitetit?
        en: Where is the entrance of the university?
        also:
          - Hyrja e universitetit ku është?
          - Ku ndodhet hyrja e universitetit?
        gap: universitetit / universiteti / universitetin
      - id: s5g91dq1
        sq: Të{you} pres te qoshja e{of} rrugës.
        en: I'll wait for you at the corner of the street.
        also:
          - (Unë) (të|ju|do të të|do t'ju) pres (te qoshja e|në qoshen e|te cepi i|në cep të|në qoshe të) rrugës.
          - (Unë) (të|ju|do të të|do t'ju) pres në cepin e rrugës.
        gap: rrugës / rruga / rrugën
      - id: sur28pyn
        sq: Dalja është në anën e majtë.
        en: The exit is on the left side.
        also:
          - Dalja është (në anën e majtë|nga ana e majtë|në krahun e majtë|majtas|në të majtë).
      - id: sg1jp6dd
        sq: Farmacia është në anën e djathtë të{of} sheshit.
        en: The chemist's is on the right side of the square.
        also:
          - Farmacia (është|ndodhet) (në anën e djathtë të|në krahun e djathtë të|në të djathtë të) sheshit.
      - id: snkehhow
        sq: Ky është çelësi i{of} hyrjes.
        en: This is the key to the entrance.
        also:
          - Çelësi i hyrjes është ky.
        gap: i / e / së
      - id: sm76uib2
        sq: Nuk e{it} gjetëm dot daljen e{of} muzeut.
        en: We couldn't find the museum's exit.
        also:
          - (Ne) nuk (e) gjetëm (dot) daljen e muzeut.
          - Daljen e muzeut nuk e gjetëm (dot).
          - (Ne) nuk mundëm (ta|të) (gjenim|gjejmë) daljen e muzeut.
      - id: sbnfksym
        sq: Universiteti është në qendër të{of} qytetit.
        en: The university is in the centre of the city.
        also:
          - Universiteti (është|ndodhet) në (qendër të|qendrën e) qytetit.
      - id: swmlvw42
        sq: Shtëpia e{of} vëllait ka dy hyrje.
        en: My brother's house has two entrances.
        also:
          - Shtëpia e (vëllait tim|tim vëllai) ka dy hyrje.
  - id: l7cnirku
    title: The neighbour's animals
    words:
      - { id: wsimhs45, sq: káfshë, en: animal, pos: noun, gender: f, def: káfsha, pl: káfshë, pic: paw-prints }
      - { id: wp0rzh13, sq: bisht, en: tail, pos: noun, gender: m, def: bíshti, pl: bíshta }
      - { id: wjz1kwee, sq: zog, en: bird, pos: noun, gender: m, def: zógu, pl: zogj, pic: bird }
      - { id: w5qp9b64, sq: folé, en: nest, pos: noun, gender: f, def: foléja, pl: folé, pic: nest-with-eggs }
      - { id: wb8i8j4a, sq: zë, sense: voice, en: voice, pos: noun, gender: m, def: zë́ri, pl: zë́ra, pic: speaking-head }
      - { id: wa6knq8m, sq: lloj, en: kind; sort, pos: noun, gender: m, def: llóji, pl: llóje }
    sentences:
      - id: sz0v1hqp
        sq: Qeni i{of} fqinjit ka bisht të gjatë.
        en: The neighbour's dog has a long tail.
        also:
          - Qeni i (fqinjit|komshiut|fqinjës) ka (një) bisht të gjatë.
          - Qeni i (fqinjit|komshiut) e ka bishtin të gjatë.
        gap: fqinjit / fqinji / fqinjin
      - id: spx7csub
        sq: Foleja e{of} zogut është mbi dritare.
        en: The bird's nest is above the window.
        also:
          - Foleja e zogut është sipër dritares.
          - Mbi dritare është foleja e zogut.
        gap: zogut / zogu / zogun
      - id: sefq20ow
        sq: Kjo është kafsha e preferuar e{of} Erës.
        en: This is Era's favourite animal.
        also:
          - Kafsha e preferuar e Erës është kjo.
          - Kjo është kafsha e parapëlqyer e Erës.
      - id: s6qbh3vq
        sq: Ky nuk është zëri i{of} Dritës.
        en: This isn't Drita's voice.
        gap: Dritës / Drita / Dritën
      - id: sesqv59n
        sq: Çfarë lloji është ky zog?
        en: What kind is this bird?
        also:
          - Ky zog çfarë lloji është?
          - (Çfarë lloj|Ç'lloj) zogu është ky?
      - id: s1itrbwx
        sq: Në mëngjes më{me} zgjon kënga e{of} zogjve.
        en: In the morning the birds' song wakes me.
        also:
          - Në mëngjes kënga e zogjve më zgjon.
          - Kënga e zogjve më zgjon në mëngjes.
      - id: sry14pqn
        sq: A i{them} di emrat e{of} kafshëve në shqip?
        en: Do you know the names of the animals in Albanian?
        also:
          - (A) i (di|dini) emrat e kafshëve (në) shqip?
          - Ti i di emrat e kafshëve (në) shqip?
      - id: sqg0djne
        sq: Nga kuzhina dëgjoj zërat e{of} grave.
        en: I hear the women's voices from the kitchen.
        also:
          - (Unë) (po) (i) dëgjoj zërat e grave nga kuzhina.
          - Nga kuzhina (unë) (po) (i) dëgjoj zërat e grave.
  - id: lp9cty7d
    title: Grandma's ring
    words:
      - { id: wrw3732b, sq: unázë, en: ring, pos: noun, gender: f, def: unáza, pl: unáza, pic: ring }
      - { id: wkrpfwa5, sq: várëse, en: necklace, pos: noun, gender: f, def: várësja, pl: várëse }
      - { id: wn7txvtw, sq: ar, en: gold, pos: noun, gender: m, def: ári, also: [ flori ], note: 'In everyday speech also "flori".' }
      - { id: wkqbq1bi, sq: argjénd, en: silver, pos: noun, gender: m, def: argjéndi }
      - { id: wsyst3t8, sq: vlérë, en: value, pos: noun, gender: f, def: vléra, pl: vléra }
      - { id: wq0sr005, sq: lëkúrë, en: leather; skin, pos: noun, gender: f, def: lëkúra, pl: lëkúra }
    sentences:
      - id: s6kujrw5
        sq: Kjo është unaza e{of} gjyshes.
        en: This is Grandma's ring.
        gap: gjyshes / gjyshja / gjyshen
      - id: s4ewtdzi
        sq: Varësja e{of} Emës nuk ka shumë vlerë.
        en: Ema's necklace doesn't have much value.
        also:
          - Varësja e Emës nuk ka vlerë të madhe.
          - Varësja e Emës nuk vlen shumë.
          - Gjerdani i Emës nuk (ka shumë vlerë|ka vlerë të madhe|vlen shumë).
      - id: shb11yc8
        sq: Është ar apo argjend?
        en: Is it gold or silver?
        also:
          - (A) është (ar|flori) apo argjend?
          - (A) është prej (ari|floriri) apo (prej) argjendi?
      - id: svwspnuf
        sq: Çmimi i{of} arit ndryshon çdo ditë.
        en: The price of gold changes every day.
        also:
          - Çmimi i (arit|floririt) ndryshon (çdo ditë|përditë).
        gap: i / e / të
      - id: sxtbgy2c
        sq: Më{me} pëlqen ngjyra e{of} lëkurës.
        en: I like the colour of the leather.
        also:
          - Mua më pëlqen ngjyra e lëkurës.
          - Ngjyra e lëkurës më pëlqen.
      - id: svyb8kip
        sq: Askush nuk e{it} di vlerën e{of} unazës.
        en: Nobody knows the value of the ring.
        also:
          - (Askush|Asnjeri) nuk (e) di vlerën e unazës.
          - Vlerën e unazës nuk e di (askush|njeri).
        gap: unazës / unaza / unazën
      - id: sumy6rky
        sq: Të kujt janë këto varëse?
        en: Whose are these necklaces?
        also:
          - Këto varëse të kujt janë?
          - (Të kujt janë këta gjerdanë|Këta gjerdanë të kujt janë)?
      - id: ssryxj07
        sq: Gjyshja e{it} mban arin nën krevat.
        en: Grandma keeps the gold under the bed.
        also:
          - Gjyshja (e) (mban|ruan) (arin|floririn) (nën krevat|nën shtrat|poshtë krevatit|poshtë shtratit).
          - (Arin|Floririn) gjyshja e (mban|ruan) nën (krevat|shtrat).
  - id: l6h6znc8
    title: The land of the eagles
    words:
      - { id: wi9lhjvo, sq: flamúr, en: flag, pos: noun, gender: m, def: flamúri, pl: flamúj, pic: triangular-flag }
      - { id: w50ne0yw, sq: shqipónjë, en: eagle, pos: noun, gender: f, def: shqipónja, pl: shqipónja, pic: eagle }
      - { id: w7u990pr, sq: kryeqytét, en: capital city, pos: noun, gender: m, def: kryeqytéti, pl: kryeqytéte }
      - { id: wcuisgto, sq: mbret, en: king, pos: noun, gender: m, def: mbréti, pl: mbrétër, pic: person-with-crown }
      - { id: wj7nm508, sq: mbretëréshë, en: queen, pos: noun, gender: f, def: mbretërésha, pl: mbretërésha }
      - { id: w4n7oszm, sq: tókë, en: land; ground; earth, pos: noun, gender: f, def: tóka, pl: tóka, pic: globe-showing-europe-africa }
    sentences:
      - id: sqb5mkuy
        sq: Tirana është kryeqyteti i{of} Shqipërisë.
        en: Tirana is the capital of Albania.
        also:
          - Kryeqyteti i Shqipërisë është Tirana.
        gap: Shqipërisë / Shqipëria / Shqipërinë
      - id: spoeuj22
        sq: Shqiponja e{of} flamurit ka dy koka.
        en: The eagle on the flag has two heads.
        also:
          - Shqiponja (e flamurit|në flamur) ka dy (koka|kokë|krerë).
      - id: s3ktii6t
        sq: Flamuri i{of} Kosovës është blu.
        en: The flag of Kosovo is blue.
        also:
          - Flamuri i Kosovës është i kaltër.
        gap: Kosovës / Kosova / Kosovën
      - id: sc8r4iup
        sq: Kjo ishte shtëpia e{of} mbretit.
        en: This was the king's house.
        also:
          - Kjo (qe|ka qenë) shtëpia e mbretit.
        gap: mbretit / mbreti / mbretin
      - id: sij3dxjk
        sq: Drita{name} është mbretëresha e{of} kuzhinës.
        en: Drita is the queen of the kitchen.
        also:
          - Mbretëresha e kuzhinës është Drita.
      - id: s78tajya
        sq: Kjo tokë është e{of} gjyshit.
        en: This land is Grandad's.
        also:
          - Kjo është toka e gjyshit.
      - id: so9qqgdm
        sq: Rrugët e{of} kryeqytetit janë plot me flamuj.
        en: The streets of the capital are full of flags.
        also:
          - Rrugët e kryeqytetit janë (plot|mbushur me) flamuj.
          - Rrugët e kryeqytetit janë të mbushura me flamuj.
      - id: sy21wmi2
        sq: Dje vizituam qendrën e{of} kryeqytetit.
        en: Yesterday we visited the centre of the capital.
        also:
          - Dje (ne) (e) vizituam qendrën e kryeqytetit.
          - (Ne) (e) vizituam qendrën e kryeqytetit dje.
  - id: lms73zq6
    title: The title of the book
    words:
      - { id: wscge1e6, sq: títull, en: title, pos: noun, gender: m, def: títulli, pl: títuj }
      - { id: wras1f6o, sq: autór, en: author, pos: noun, gender: m, def: autóri, pl: autórë }
      - { id: wl0xvr4b, sq: fáqe, en: page; cheek, pos: noun, gender: f, def: fáqja, pl: fáqe, pic: page-facing-up }
      - { id: wqkw2w9a, sq: kuptím, en: meaning; sense, pos: noun, gender: m, def: kuptími, pl: kuptíme }
      - { id: wg5vcy9y, sq: shénjë, en: sign; mark, pos: noun, gender: f, def: shénja, pl: shénja }
      - { id: wgmpb3xk, sq: fillím, en: beginning, pos: noun, gender: m, def: fillími, pl: fillíme }
    sentences:
      - id: sj57g6hm
        sq: Cili është titulli i{of} librit?
        en: What is the title of the book?
        also:
          - Si është titulli i librit?
          - Si e ka titullin libri?
        gap: librit / libri / librin
      - id: sgckg3go
        sq: E{it} harrova emrin e{of} autorit.
        en: I forgot the author's name.
        also:
          - (Unë) (e) harrova emrin e (autorit|autores).
          - Emrin e (autorit|autores) e harrova.
          - (Unë) (e) kam harruar emrin e (autorit|autores).
      - id: sl7odi7s
        sq: Nuk e{it} di kuptimin e{of} fjalës.
        en: I don't know the meaning of the word.
        also:
          - (Unë) nuk (e) di kuptimin e fjalës.
          - Kuptimin e fjalës nuk e di.
        gap: fjalës / fjala / fjalën
      - id: sxpktud1
        sq: Vura një shenjë në fund të{of} faqes.
        en: I put a mark at the bottom of the page.
        also:
          - (Unë) (vura|vendosa|bëra) një shenjë në (fund të|fundin e) faqes.
        gap: faqes / faqja / faqen
      - id: s8uj1zjn
        sq: Fillimi i{of} filmit nuk ka kuptim.
        en: The beginning of the film makes no sense.
        also:
          - Fillimi i filmit nuk ka (asnjë kuptim|fare kuptim|kuptim fare).
      - id: sw6zwqr7
        sq: Mungon faqja e parë e{of} letrës.
        en: The first page of the letter is missing.
        also:
          - Faqja e parë e letrës mungon.
      - id: s3rk0a64
        sq: Ky është vetëm fillimi i{of} historisë.
        en: This is only the beginning of the story.
        also:
          - Ky është (vetëm|veç|thjesht) fillimi i (historisë|tregimit).
      - id: salp5aye
        sq: Cili është kuptimi i{of} emrit tënd?
        en: What is the meaning of your name?
        also:
          - Cili është kuptimi i emrit tuaj?
          - (Çfarë kuptimi ka|Ç'kuptim ka|Çfarë do të thotë) emri (yt|juaj)?
          - Ç'do të thotë emri (yt|juaj)?
story:
  title: Grandma's box
  scene: Vlora is visiting Tirana. Leo shows her their grandmother's box, which has come by post from the Bronx.
  lines:
    - who: vlora
      sq: E kujt është kjo kuti e vjetër?
      en: Whose is this old box?
    - who: leo
      sq: E{of} gjyshes. Ndoshta këtu është adresa e{of} shtëpisë.
      en: Grandma's. Maybe the address of the house is in here.
    - who: vlora
      sq: Një unazë, një varëse… Po{but} ky çelës i madh?
      en: A ring, a necklace… And this big key?
    - who: leo
      sq: "Nuk e{it} di. Shiko këtë fotografi: një derë me një zog."
      en: "I don't know. Look at this photograph: a door with a bird on it."
    - who: vlora
      sq: Është dera e{of} shtëpisë në Prizren! Dhe ky është çelësi i{of} derës!
      en: It's the door of the house in Prizren! And this is the key to the door!
    - who: leo
      sq: Ka edhe një letër. “Sulltani, mbreti i{of} zemrës sime.”
      en: There's a letter too. "Sultan, the king of my heart."
    - who: vlora
      sq: Sulltani? Po{but} emri i{of} gjyshit ishte Hasan!
      en: Sultan? But Grandad's name was Hasan!
    - who: leo
      sq: "“Ka sy jeshilë dhe zë{voice} të ëmbël. Çdo natë vjen te dritarja e{of} kuzhinës.”"
      en: "\"He has green eyes and a sweet voice. Every night he comes to the kitchen window.\""
    - who: vlora
      sq: Çdo natë? Gjyshja jonë? Mjaft, nuk dua të{to} di!
      en: Every night? Our grandma? Enough, I don't want to know!
    - who: leo
      sq: Mirë, po{ing} e{it} mbyll kutinë.
      en: All right, I'm closing the box.
    - who: vlora
      sq: Jo, jo! Lexo edhe fundin e{of} faqes.
      en: No, no! Read the end of the page too.
    - who: leo
      sq: "“Ha shumë peshk dhe ka një bisht të mrekullueshëm.”"
      en: "\"He eats a lot of fish and has a wonderful tail.\""
    - who: vlora
      sq: Bisht?
      en: A tail?
    - who: leo
      sq: Ja edhe fotografia e{of} Sulltanit. Është macja e{of} fqinjit.
      en: And here's Sultan's photograph. He's the neighbour's cat.
forms:
  takoj: { takóva: I met }
  di: { di: you know; he/she knows }
  lloj: { llóji: the kind; kind (after çfarë) }
  pëlqej: { pëlqén: it pleases (someone likes it) }
  zgjoj: { zgjon: you wake; he/she/it wakes (someone) }
  lexoj: { lexó: read (command) }
  vij: { vjen: you come; he/she comes }
  njoh: { njeh: you know; he/she knows }
  ndryshoj: { ndryshón: you change; he/she/it changes }
  mungoj: { mungón: he/she/it is missing }
  shikoj: { shikó: look; watch (command) }
  makinë: { makínës: "(of, to) the car" }
  fëmijë: { fëmíjëve: "(of, to) the children" }
  kuzhinë: { kuzhínës: "(of, to) the kitchen" }
  vajzë: { vájzës: "(of, to) the girl", vájze: "(of, to) a girl" }
  shtëpi: { shtëpísë: "(of, to) the house" }
  emër: { émrat: the names, émrit: "(of, to) the name" }
  rrugë: { rrúgës: "(of, to) the street", rrúgët: the streets }
  gjysh: { gjýshit: "(of, to) the grandfather" }
  gjyshe: { gjýshes: "(of, to) the grandmother" }
  zog: { zógut: "(of, to) the bird", zógjve: "(of, to) the birds" }
  vëlla: { vëllánë: the brother (object), vëlláit: "(of, to) the brother" }
  mësuese: { mësúeses: "(of, to) the teacher" }
  mësues: { mësúesit: "(of, to) the teacher" }
  mama: { mamásë: "(of, to) Mum" }
  lokal: { lokálit: "(of, to) the café" }
  send: { séndet: the things }
  pronar: { pronárin: the owner (object) }
  universitet: { universitétit: "(of, to) the university" }
  anë: { ánën: the side (object) }
  shesh: { shéshit: "(of, to) the square" }
  hyrje: { hýrjes: "(of, to) the entrance" }
  dalje: { dáljen: the exit (object) }
  muze: { muzéut: "(of, to) the museum" }
  qytet: { qytétit: "(of, to) the city" }
  fqinj: { fqínjit: "(of, to) the neighbour" }
  kafshë: { káfshëve: "(of, to) the animals" }
  ar: { árit: (of) gold, árin: the gold (object) }
  lëkurë: { lëkúrës: "(of, to) the leather; the skin" }
  vlerë: { vlérën: the value (object) }
  unazë: { unázës: "(of, to) the ring" }
  Shqipëri: { Shqipërísë: "(of, to) Albania" }
  Kosovë: { Kosóvës: "(of, to) Kosovo" }
  flamur: { flamúrit: "(of, to) the flag" }
  mbret: { mbrétit: "(of, to) the king" }
  kryeqytet: { kryeqytétit: "(of, to) the capital" }
  libër: { líbrit: "(of, to) the book" }
  autor: { autórit: "(of, to) the author" }
  kuptim: { kuptímin: the meaning (object) }
  fjalë: { fjálës: "(of, to) the word" }
  faqe: { fáqes: "(of, to) the page" }
  film: { fílmit: "(of, to) the film" }
  letër: { létrës: "(of, to) the letter" }
  histori: { historísë: "(of, to) the story" }
  derë: { dérës: "(of, to) the door" }
  zemër: { zémrës: "(of, to) the heart" }
  im: { síme: "my (of, to: feminine)" }
  ynë: { jónë: our (feminine) }
  jeshil: { jeshílë: green (masculine plural) }
  kuti: { kutínë: the box (object) }
  fund: { fúndin: the end (object) }
  kush: { kujt: to whom }
  burrë: { búrri: "the man; the husband; (of, to) a man" }
  telefon: { telefónit: "(of, to) the phone" }
  zë/voice: { zë́rat: the voices }
  grua: { gráve: "(of, to) the women" }
  mbaj: { mban: you keep; he/she keeps }
  cili: { cíli: which; which one; what }
  yt: { tënd: "your (masculine object); your (of, to)" }
names: [ Arbénit, Émës, Gónit, Sokólit, Érës, Drítës, Sulltáni, Sulltánit, Hasán ]
