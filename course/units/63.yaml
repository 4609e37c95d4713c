id: ubji2f4p
title: Leaving and returning
titleSq: Ikje dhe kthime
pic: airplane-departure
reasons: [ roots, family ]
lessons:
  - id: l1tyas4o
    title: Why people leave
    words:
      - { id: wd3fe1b0, sq: emigrój, en: I emigrate, pos: verb, past: emigróva, part: emigrúar }
      - { id: wumzettr, sq: emigránt, en: emigrant, pos: noun, gender: m, def: emigránti, pl: emigrántë }
      - { id: wlbszda8, sq: mërgím, en: life abroad; exile, pos: noun, gender: m, def: mërgími, also: [ kurbet ] }
      - { id: wmimai3m, sq: vízë, en: visa, pos: noun, gender: f, def: víza, pl: víza, pic: passport-control }
      - { id: wbt67jum, sq: ambasádë, en: embassy, pos: noun, gender: f, def: ambasáda, pl: ambasáda }
      - { id: waw3slib, sq: papunësí, en: unemployment, pos: noun, gender: f, def: papunësía }
    sentences:
      - id: ssxgud0c
        sq: Vëllai i{of} nënës sime emigroi kur ishte njëzet vjeç.
        en: My mother's brother emigrated when he was twenty.
        also:
          - Vëllai i (nënës|mamasë) sime (emigroi|ka emigruar) (kur ishte|në moshën) njëzet vjeç.
          - Vëllai i mamit tim emigroi kur ishte njëzet vjeç.
          - (Daja im|Vëllai i (nënës|mamit|mamasë)) (emigroi|ka emigruar) kur ishte njëzet vjeç.
        gap: sime / ime / time
      - id: so9aoxhz
        sq: Shumë të rinj largohen nga vendi ynë prej papunësisë.
        en: Many young people leave our country because of unemployment.
        also:
          - Shumë të rinj (largohen|ikin) nga vendi ynë (nga papunësia|prej papunësisë|për shkak të papunësisë).
          - (Nga papunësia|Për shkak të papunësisë) shumë të rinj (largohen|ikin) nga vendi ynë.
          - Shumë të rinj (e) lënë vendin tonë (nga papunësia|prej papunësisë|për shkak të papunësisë).
        gap: ynë / tonë / sonë
      - id: snizh41i
        sq: Nesër kam takim në ambasadë për vizën time.
        en: Tomorrow I have an appointment at the embassy for my visa.
        also:
          - Nesër (unë) kam (një) takim (në ambasadë|te ambasada) për vizën (time).
          - (Unë) kam (një) takim (nesër në ambasadë për vizën (time)|në ambasadë nesër për vizën (time)|në ambasadë për vizën (time) nesër).
        gap: time / ime / sime
      - id: ss37tp2o
        sq: Gjyshi im kaloi dyzet vjet në mërgim.
        en: My grandfather spent forty years living abroad.
        also:
          - (Gjyshi im|Im gjysh) (kaloi|ka kaluar) dyzet (vjet|vite) (në mërgim|në kurbet|në emigracion|jashtë shtetit|jashtë vendit).
      - id: sumh35av
        sq: Emigrantët u{them} dërgojnë para{money} familjeve të tyre çdo muaj.
        en: Emigrants send money to their families every month.
        also:
          - Emigrantët u (dërgojnë|çojnë) (para|lekë) familjeve (të tyre|të veta|) çdo muaj.
          - Çdo muaj emigrantët u (dërgojnë|çojnë) (para|lekë) familjeve (të tyre|të veta|).
      - id: sgn0qhnv
        sq: A ia dhanë vizën motrës sate?
        en: Did they give your (informal) sister the visa?
        also:
          - (A) (ia|i) dhanë (vizën motrës sate|motrës sate vizën)?
          - Motrës sate (a) ia dhanë vizën?
      - id: sxtchodw
        sq: Miliona emigrantë kthehen në shtëpi për festa.
        en: Millions of emigrants return home for the holidays.
        also:
          - (Me) miliona (emigrantë|mërgimtarë) (kthehen|rikthehen) në (shtëpi|atdhe) (për festa|për festat|gjatë festave|për pushime).
          - Për (festa|festat) miliona emigrantë (kthehen|rikthehen) në shtëpi.
      - id: sgtjwrdg
        sq: Gruas sime i{him} duhet vizë për Shtetet e Bashkuara.
        en: My wife needs a visa for the United States.
        also:
          - (Gruas sime|Sime shoqeje|Bashkëshortes sime) i (duhet|nevojitet) (një) vizë për (në) Shtetet e Bashkuara.
          - (Gruaja ime|Ime shoqe|Bashkëshortja ime) ka nevojë për (një) vizë për (në) Shtetet e Bashkuara.
  - id: lu54n6dz
    title: "Mine or yours?"
    words:
      - { id: w7c3c7lu, sq: ími, en: mine, pos: pronoun, also: [ imja ], note: The feminine is imja. }
      - { id: w5wo5kq6, sq: ýti, en: yours (informal), pos: pronoun, also: [ jotja ], note: The feminine is jotja. }
      - { id: wixh5kfc, sq: bagázh, en: luggage, pos: noun, gender: m, def: bagázhi, pl: bagázhe, pic: luggage }
      - { id: wdjbt0d6, sq: paketój, en: I pack, pos: verb, past: paketóva, part: paketúar, pic: package }
      - { id: wvpzrj4c, sq: péshë, en: weight, pos: noun, gender: f, def: pésha, pl: pésha }
      - { id: wf72otjl, sq: aeroplán, en: aeroplane, pos: noun, gender: m, def: aeropláni, pl: aeroplánë, pic: airplane, also: [ avion ] }
    sentences:
      - id: shlrr05l
        sq: Më falni, ky bagazh është imi, jo juaji.
        en: Excuse me, this luggage is mine, not yours (polite).
        also:
          - Më falni, ky bagazh është (i) imi, (dhe|e|) jo (i) juaji.
          - Më falni, këto bagazhe janë të miat, (dhe|e|) jo tuajat.
        gap: imi / imja / timin
      - id: srx7e2x0
        sq: Valixhja ime është këtu, po{but} jotja ku është?
        en: My suitcase is here, but where is yours (informal)?
        also:
          - Valixhja ime është këtu, (po|por) ((e) jotja ku është|ku është (e) jotja)?
        gap: jotja / yti / tënde
      - id: s8kiolmr
        sq: I{them} paketova rrobat e mia, tani po{ing} paketoj të tuat.
        en: I've packed my clothes; now I'm packing yours (informal).
        also:
          - (Unë) (i) (paketova|kam paketuar) rrobat e mia, tani (po (i) paketoj|jam duke paketuar) të tuat.
          - Rrobat e mia i (paketova|kam paketuar), tani po paketoj të tuat.
      - id: s9n2fh4x
        sq: Gjysma e{of} peshës së bagazhit tim është djathë.
        en: Half the weight of my luggage is cheese.
        also:
          - Gjysma e peshës së (valixhes sime|bagazheve të mia) është djathë.
        gap: tim / im / sime
      - id: swxx0yn2
        sq: Në aeroplan vendi im ishte larg nga yti.
        en: On the plane my seat was far from yours (informal).
        also:
          - Në (aeroplan|avion) vendi im ishte larg (nga (i) yti|tëndit).
          - Vendi im (në (aeroplan|avion) ishte larg nga (i) yti|ishte larg nga (i) yti në (aeroplan|avion)).
          - Në (aeroplan|avion) ndenjësja ime ishte larg nga (e) jotja.
      - id: skhol7rs
        sq: Nëse çanta jote është plot, përdor timen.
        en: If your (informal) bag is full, use mine.
        also:
          - (Nëse|Në qoftë se) (çanta jote është plot|e ke çantën plot), (përdor|përdore) timen.
          - (Përdor|Përdore) timen (nëse|në qoftë se) çanta jote është plot.
          - Po qe se (çanta jote është plot|e ke çantën plot), (përdor|përdore) timen.
      - id: sozuyor6
        sq: Bagazhin tënd e{it} gjeta, por timin jo.
        en: I found your (informal) luggage, but not mine.
        also:
          - (Bagazhin tënd e gjeta|(Unë) (e) gjeta bagazhin tënd), (por|po) (timin jo|jo timin).
      - id: sajbaqps
        sq: Kjo kompani ajrore lejon vetëm një bagazh në bord.
        en: This airline allows only one piece of luggage on board.
        also:
          - Kjo (kompani|linjë|shoqëri) ajrore lejon ((vetëm|veç) një bagazh në bord|në bord (vetëm|veç) një bagazh).
  - id: lr8avusq
    title: Saying goodbye
    words:
      - { id: wttlvi5b, sq: nísje, en: departure, pos: noun, gender: f, def: nísja, pl: nísje, pic: airplane-departure }
      - { id: wtdtejre, sq: mbërrítje, en: arrival, pos: noun, gender: f, def: mbërrítja, pl: mbërrítje, pic: airplane-arrival }
      - { id: wlru1jf4, sq: fluturím, en: flight, pos: noun, gender: m, def: fluturími, pl: fluturíme }
      - { id: wraio4ir, sq: distáncë, en: distance, pos: noun, gender: f, def: distánca, pl: distánca, also: [ largësi ] }
      - { id: wsj8zmun, sq: përlótem, en: I well up (with tears), pos: verb, past: u përlóta, part: përlótur, pic: face-holding-back-tears }
      - { id: wyy2ushg, sq: matánë, en: on the other side, pos: adverb }
    sentences:
      - id: s9og1occ
        sq: Nisja e{of} fluturimit tonë është shtyrë dy orë.
        en: The departure of our flight has been put back two hours.
        also:
          - Nisja e fluturimit tonë (është shtyrë|u shty) (me|për|) dy orë.
        gap: tonë / ynë / sonë
      - id: sz3sb2vd
        sq: Pas mbërritjes, mos harro t'i telefonosh nënës sate.
        en: After arrival, don't forget to phone your (informal) mother.
        also:
          - (Pas|Mbas) mbërritjes, mos harro t'i telefonosh (nënës|mamasë) (sate).
          - Mos harro t'i telefonosh (nënës|mamasë) (sate) (pas|mbas) mbërritjes.
          - (Pas|Mbas) mbërritjes, mos harro (ta|të) marrësh (nënën|mamanë) (tënde) në telefon.
          - (Pas|Mbas) mbërritjes, mos harro (ta|të) marrësh në telefon (nënën|mamanë) (tënde).
        gap: sate / jote / yt
      - id: s3mrf7m0
        sq: Babai im përlotet sa herë që më{me} përcjell në aeroport.
        en: My father wells up every time he sees me off at the airport.
        also:
          - (Babai im|Im atë|Babi im|Babi|Babai) përlotet (sa herë (që)|çdo herë që) më përcjell në aeroport.
          - Sa herë (që) më përcjell në aeroport, (babai im|im atë|babi|babai) përlotet.
      - id: shavfq78
        sq: Distanca nuk e{it} ka ndryshuar miqësinë tonë.
        en: Distance hasn't changed our friendship.
        also:
          - (Distanca|Largësia) nuk (e) (ka ndryshuar|ndryshoi) (miqësinë|shoqërinë) tonë.
        gap: tonë / jonë / sonë
      - id: so7owkxs
        sq: Gjysma e{of} familjes sonë jeton matanë detit.
        en: Half of our family lives on the other side of the sea.
        also:
          - Gjysma e familjes sonë (jeton|banon) (matanë|përtej|në anën tjetër të) detit.
      - id: syfbhwb3
        sq: Fluturimi im është në mëngjes, kurse yti në mbrëmje.
        en: My flight is in the morning, whereas yours (informal) is in the evening.
        also:
          - Fluturimi im është në mëngjes, (kurse|ndërsa) (i) yti (është) në (mbrëmje|darkë).
      - id: sim5yzxw
        sq: Nxitoni, se fluturimi juaj niset për njëzet minuta!
        en: Hurry up, your flight leaves in twenty minutes! (plural)
        also:
          - (Nxitoni|Shpejtoni|Nxitohuni), (se|sepse|) fluturimi juaj niset (për njëzet minuta|pas njëzet minutash)!
      - id: s5ovqbz4
        sq: Përlotem kur shoh fotografitë, se më{me} mungojnë prindërit.
        en: I well up when I see the photographs, because I miss my parents.
        also:
          - (Unë) përlotem kur (i) (shoh|shikoj) (fotografitë|fotot), (se|sepse) (më mungojnë|më merr malli për|më ka marrë malli për|kam mall për) prindërit (e mi).
  - id: l1gjgp7j
    title: A new country
    words:
      - { id: w225qtin, sq: shtetësí, en: citizenship, pos: noun, gender: f, def: shtetësía, pl: shtetësí }
      - { id: w2bjn1x6, sq: léje qëndrími, en: residence permit, pos: phrase, pic: identification-card }
      - { id: wdvm2326, sq: banésë, en: dwelling; home, pos: noun, gender: f, def: banésa, pl: banésa }
      - { id: w2xj26wj, sq: integróhem, en: I integrate; I settle in, pos: verb, past: u integróva, part: integrúar }
      - { id: wjjmsshn, sq: komunitét, en: community, pos: noun, gender: m, def: komunitéti, pl: komunitéte }
      - { id: wx7o793w, sq: véndas, en: local; native, pos: adjective, fem: véndase }
    sentences:
      - id: s9sqre80
        sq: Gruaja ime mori shtetësinë pas shtatë vitesh.
        en: My wife got citizenship after seven years.
        also:
          - (Gruaja ime|Ime shoqe|Bashkëshortja ime) (e) mori (shtetësinë|nënshtetësinë) (pas|mbas) shtatë (vitesh|vjetësh|viteve).
          - (Pas|Mbas) shtatë (vitesh|vjetësh) (gruaja ime|ime shoqe) (e) mori shtetësinë.
      - id: seothhfd
        sq: Burrit tim i{him} duhet një leje qëndrimi për të punuar.
        en: My husband needs a residence permit to work.
        also:
          - (Burrit tim|Tim shoqi|Bashkëshortit tim) i duhet (një) leje qëndrimi (për të punuar|që të punojë).
          - (Burri im|Im shoq|Bashkëshorti im) ka nevojë për (një) leje qëndrimi (për të punuar|që të punojë).
        gap: tim / im / sime
      - id: s7s19igd
        sq: Ju lutem, shkruani këtu adresën e{of} banesës suaj.
        en: Please write the address of your (polite) home here.
        also:
          - Ju lutem, shkruani (këtu adresën e (banesës|shtëpisë) suaj|adresën e (banesës|shtëpisë) suaj këtu).
          - Shkruani (këtu adresën e (banesës|shtëpisë) suaj|adresën e (banesës|shtëpisë) suaj këtu), ju lutem.
          - (Ju lutem, shkruajeni këtu adresën e (banesës|shtëpisë) suaj|Shkruajeni këtu adresën e (banesës|shtëpisë) suaj, ju lutem).
        gap: suaj / juaj / tuaja
      - id: sw7tczu0
        sq: Fëmijët tanë u integruan më{more} shpejt se ne.
        en: Our children settled in faster than we did.
        also:
          - Fëmijët tanë (u integruan|u përshtatën|janë integruar|u ambientuan) më shpejt (se|sesa) ne.
        gap: tanë / tona / ynë
      - id: s168uzyy
        sq: Në qytetin tonë ka një komunitet të madh shqiptar.
        en: In our town there is a large Albanian community.
        also:
          - (Në qytetin tonë|Qyteti ynë) ka një komunitet të madh (shqiptar|shqiptarësh).
          - Ka një komunitet të madh (shqiptar|shqiptarësh) në qytetin tonë.
          - Në qytetin tonë ka një bashkësi të madhe (shqiptare|shqiptarësh).
      - id: s22gmfuo
        sq: Që të integrohesh, duhet të{to} flasësh me banorët vendas.
        en: In order to settle in, you (informal) have to talk to the local residents.
        also:
          - (Që të integrohesh|Për t'u integruar), (ti) duhet të (flasësh|bisedosh) me (banorët vendas|vendasit).
          - (Ti) duhet të (flasësh|bisedosh) me (banorët vendas|vendasit) (që të integrohesh|për t'u integruar).
          - (Që të (përshtatesh|ambientohesh)|Për t'u (përshtatur|ambientuar)), (ti) duhet të (flasësh|bisedosh) me (banorët vendas|vendasit).
      - id: shi93ewf
        sq: Sa kohë mund të{to} qëndroj këtu pa{pa} leje qëndrimi?
        en: How long can I stay here without a residence permit?
        also:
          - (Sa kohë|Për sa kohë|Sa gjatë|Sa) mund të (qëndroj|rri) këtu pa (një) leje qëndrimi?
      - id: sdlsfced
        sq: Vëllai im përpiqet të{to} mbajë kontakt me komunitetin tonë.
        en: My brother tries to keep in contact with our community.
        also:
          - (Vëllai im|Im vëlla) (përpiqet|mundohet) (që) të (mbajë kontakt|mbajë kontakte|mbajë lidhje|qëndrojë në kontakt|rrijë në kontakt) me (komunitetin|bashkësinë) tonë.
  - id: lalbgeek
    title: Between two homes
    words:
      - { id: w3p7swrf, sq: atdhé, en: homeland, pos: noun, gender: m, def: atdhéu }
      - { id: w2cp36dz, sq: diaspórë, en: diaspora, pos: noun, gender: f, def: diaspóra }
      - { id: wk979fwb, sq: gjúhë amtáre, en: mother tongue, pos: phrase }
      - { id: wo4qswpw, sq: identitét, en: identity, pos: noun, gender: m, def: identitéti, pl: identitéte }
      - { id: wygubiky, sq: ndërmjét, en: between, pos: preposition, also: [ midis, mes ] }
      - { id: wrvywya3, sq: i áfërt, en: close; nearby, pos: adjective, fem: e áfërt }
    sentences:
      - id: sytw8lzj
        sq: Dua t'ua mësoj gjuhën amtare fëmijëve të mi.
        en: I want to teach my children their mother tongue.
        also:
          - (Unë) dua (t'ua|t'u) mësoj (fëmijëve (të mi) gjuhën (e tyre) amtare|gjuhën (e tyre) amtare fëmijëve (të mi)).
          - (Unë) dua (t'ua|t'u) mësoj fëmijëve (të mi) gjuhën e nënës.
        gap: të mi / të mia / tim
      - id: ssidvkps
        sq: Çdo verë{summer} diaspora kthehet në atdhe me makinat plot.
        en: Every summer the diaspora returns to the homeland with its cars full.
        also:
          - Çdo verë diaspora (kthehet|rikthehet) në atdhe me (makinat plot|makina plot|makinat e mbushura).
          - Diaspora (kthehet|rikthehet) (çdo verë në atdhe|në atdhe çdo verë) me (makinat|makina) plot.
          - (Çdo verë diaspora (kthehet|rikthehet) në atdhe|Diaspora (kthehet|rikthehet) në atdhe çdo verë) me makinat e (saj|veta) plot.
      - id: sgd1hm39
        sq: Gjuha është pjesë e{of} identitetit tonë.
        en: Language is part of our identity.
        also:
          - Gjuha është një pjesë e identitetit tonë.
        gap: tonë / ynë / sonë
      - id: s1cx12ka
        sq: Jetoj ndërmjet dy vendeve dhe të dyja janë të miat.
        en: I live between two countries and both are mine.
        also:
          - (Unë) jetoj (ndërmjet|midis|mes) dy (vendeve|vendesh|shteteve) (dhe|e) (që) të dyja janë të miat.
      - id: sn2iiicc
        sq: Ajo ishte shoqja më{more} e afërt e{of} gjyshes sime.
        en: She was my grandmother's closest friend.
        also:
          - (Ajo) (ishte|ka qenë) (shoqja|mikja) më e (afërt|ngushtë) e gjyshes sime.
          - (Ajo) (ishte|ka qenë) mikesha më e (afërt|ngushtë) e gjyshes sime.
        gap: sime / time / ime
      - id: slenz1lc
        sq: Atdheu yt tani është bërë{bëhem} edhe imi.
        en: Your (informal) homeland has now become mine too.
        also:
          - Atdheu yt (tani|tashmë) (është bërë|u bë) edhe (i) imi.
          - (Tani|Tashmë) atdheu yt (është bërë|u bë) edhe (i) imi.
      - id: svdxlsev
        sq: Djemve të mi u{them} flas vetëm në gjuhën amtare.
        en: I speak to my sons only in our mother tongue.
        also:
          - (Djemve (të mi) u flas|(Unë) u flas djemve (të mi)|(Unë) flas me djemtë (e mi)|Me djemtë (e mi) flas) (vetëm|veç) në gjuhën (tonë) amtare.
      - id: si8xif6q
        sq: Dëshira e vetme e{of} gjyshit tim ishte të{to} shihte atdheun.
        en: My grandfather's only wish was to see his homeland.
        also:
          - (Dëshira e vetme|E vetmja dëshirë) e (gjyshit tim|gjyshit|tim gjyshi) ishte (që) (të|ta) (shihte|shikonte) (atdheun|vendlindjen) (e tij|e vet|).
  - id: lmr3mx6m
    title: Coming home
    words:
      - { id: whivrb5h, sq: kthim, en: return, pos: noun, gender: m, def: kthími, pl: kthíme }
      - { id: wyyf8ced, sq: rikthéhem, en: I come back again, pos: verb, past: u rikthéva, part: rikthýer }
      - { id: wkh68def, sq: mirëprés, en: I welcome, pos: verb, past: mirëpríta, part: mirëprítur }
      - { id: wvlprzl5, sq: prónë, en: property, pos: noun, gender: f, def: próna, pl: próna }
      - { id: w83tsrf8, sq: pensión, en: pension; retirement, pos: noun, gender: m, def: pensióni, pl: pensióne }
      - { id: wg3t4wyd, sq: i përhérshëm, en: permanent, pos: adjective, fem: e përhérshme }
    sentences:
      - id: st5vgbor
        sq: Kur të{to} dalim në pension, do të rikthehemi në fshatin tonë.
        en: When we retire, we will come back to our village.
        also:
          - Kur të dalim në pension, (ne) do (të) (rikthehemi|kthehemi) në fshatin tonë.
          - (Ne) do (të) (rikthehemi|kthehemi) në fshatin tonë kur të dalim në pension.
        gap: tonë / ynë / sonë
      - id: sarbcb4s
        sq: E gjithë lagjja po{ing} e{it} pret kthimin tënd.
        en: The whole neighbourhood is waiting for your (informal) return.
        also:
          - (E gjithë|Gjithë|Tërë) lagjja (po (e) pret|(e) pret|është duke pritur) (kthimin|rikthimin) tënd.
        gap: tënd / yt / tënde
      - id: s9g8v5x5
        sq: Fqinjët na mirëpritën sikur të{to} ishim fëmijët e tyre.
        en: The neighbours welcomed us as if we were their children.
        also:
          - (Fqinjët|Komshinjtë) na (mirëpritën|pritën) (sikur|si) të ishim fëmijët e tyre.
      - id: sk6o93l9
        sq: Kjo tokë ka qenë gjithmonë pronë e{of} familjes sime.
        en: This land has always been my family's property.
        also:
          - Kjo tokë (ka qenë (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) ka qenë) (pronë|prona) e familjes sime.
        gap: sime / time / imja
      - id: sbyav64j
        sq: Po të gjesh një punë të përhershme, a do të kthehesh?
        en: If you (informal) find a permanent job, will you come back?
        also:
          - (Po të gjesh|Nëse gjen|Po gjete) (një) punë të përhershme, (a) do (të) (kthehesh|rikthehesh)?
          - (A) do (të) (kthehesh|rikthehesh) (po të gjesh|nëse gjen) (një) punë të përhershme?
      - id: si6270ae
        sq: Këtë herë nuk e{it} bleva biletën e{of} kthimit.
        en: This time I didn't buy the return ticket.
        also:
          - (Këtë herë|Këtë radhë|Kësaj here) (unë) nuk ((e) bleva biletën e kthimit|bleva biletë kthimi).
          - (Unë) nuk (e) bleva biletën e kthimit këtë (herë|radhë).
      - id: spbprlg2
        sq: Prona jonë nuk është në shitje.
        en: Our property isn't for sale.
        also:
          - Prona jonë nuk (është për shitje|shitet|është për t'u shitur).
      - id: sjx25psb
        sq: Udhëtimi i{of} kthimit më{me} duket gjithmonë më{more} i shkurtër.
        en: The return journey always seems shorter to me.
        also:
          - (Mua) udhëtimi i kthimit (më duket (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) më duket) më i shkurtër.
          - (Mua) rruga e kthimit (më duket (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) më duket) më e shkurtër.
story:
  title: Whose suitcase?
  scene: Prizren. The house is nearly finished. Vlora finds Leo in the hall with four suitcases.
  lines:
    - who: vlora
      sq: Leo, të kujt janë gjithë këto valixhe?
      en: Leo, whose are all these suitcases?
    - who: leo
      sq: Kjo është imja, ato dy janë të{of} gjyshes sonë, kurse e kuqja është jotja.
      en: This one is mine, those two are our grandmother's, and the red one is yours.
    - who: leo
      sq: Ma jep hua? Nesër kam fluturimin për në Amerikë.
      en: Will you lend it to me? I have my flight to America tomorrow.
    - who: vlora
      sq: Nesër? Pra, e{it} ke vendosur përfundimisht?
      en: Tomorrow? So you've decided once and for all?
    - who: leo
      sq: Po{yes}. Nuk mund të{to} jetoj gjithë jetën ndërmjet dy shtëpive.
      en: Yes. I can't live between two homes all my life.
    - who: vlora
      sq: E{it} kuptoj. Mërgimi është fati i{of} familjes sonë.
      en: I understand. Living abroad is our family's fate.
    - who: leo
      sq: Vlora, mos u përlote?
      en: Vlora, are you welling up?
    - who: vlora
      sq: Jo, është alergji. Jam mjeke, e{it} di vetë.
      en: No, it's an allergy. I'm a doctor, I should know.
    - who: vlora
      sq: Merr këtë ftua nga oborri ynë. Jepja nënës sate, nga atdheu.
      en: Take this quince from our courtyard. Give it to your mother, from the homeland.
    - who: vlora
      sq: Dhe mbaje çelësin. Do të jetë{jam} yti, edhe po të rikthehesh kur të{to} dalësh në pension.
      en: And keep the key. It will be yours, even if you come back when you retire.
    - who: leo
      sq: Në pension? Sa vonesë mendon se do të ketë aeroplani?
      en: When I retire? How late do you think the plane is going to be?
    - who: vlora
      sq: Mos bëj shaka. Ma jep bagazhin. Prit, kjo valixhe nuk paska peshë fare!
      en: Don't joke. Give me the luggage. Wait, this suitcase weighs nothing at all!
    - who: leo
      sq: Janë bosh të gjitha. Po{ing} shkoj të{to} marr gjërat e mia. Kthehem të martën.
      en: They're all empty. I'm going to fetch my things. I'm back on Tuesday.
    - who: vlora
      sq: Domethënë, do të jetosh këtu? Përgjithmonë?
      en: You mean you're going to live here? For good?
    - who: leo
      sq: Këtu e{it} kam shtëpinë. Prapë alergjia?
      en: This is where my home is. The allergy again?
    - who: vlora
      sq: Hesht. Dhe ma kthe ftoin.
      en: Be quiet. And give me back the quince.
glosses:
  - { id: wr4lvmgp, sq: ýni, en: ours, pos: pronoun }
  - { id: wssnf0gg, sq: júaji, en: yours (polite or plural), pos: pronoun }
  - { id: wq4sr7ev, sq: e jémja, en: mine (feminine) (Kosovo), pos: pronoun }
  - { id: wr88cvkk, sq: gurbét, en: life abroad (Kosovo), pos: noun, gender: m, def: gurbéti }
  - { id: wehg21a9, sq: Shtétet e Bashkúara, en: the United States, pos: phrase }
  - { id: whdbzv4e, sq: ajrór, en: air (as in airline), pos: adjective, fem: ajróre }
  - { id: wldug7pu, sq: në bord, en: on board, pos: phrase }
  - { id: wcpuwbuh, sq: shítje, en: sale, pos: noun, gender: f, def: shítja }
forms:
  yni: { jóna: ours (feminine) }
  motër: { mótrës: of the sister; to the sister }
  yt: { sáte: 'your (feminine, after "of" or "to")' }
  ynë: { sónë: 'our (feminine, after "of" or "to")', tónë: 'our (object; masculine after "of" or "to")' }
  juaj: { súaj: 'your (polite or plural; feminine, after "of" or "to")' }
  imi: { ímja: mine (feminine), tímen: mine (feminine object), tímin: mine (masculine object) }
  yti: { jótja: yours (feminine) }
  emigroj: { emigrói: he/she emigrated }
  papunësi: { papunësísë: (of) unemployment }
  vizë: { vízën: the visa (object) }
  kaloj: { kalói: he/she spent (time); he/she crossed }
  emigrant: { emigrántët: the emigrants }
  dërgoj: { dërgójnë: they send }
  familje: { famíljeve: to the families; of the families }
  peshë: { péshës: of the weight }
  bagazh: { bagázhit: of the luggage, bagázhin: the luggage (object) }
  fluturim: { fluturímit: of the flight, fluturímin: the flight (object) }
  mbërritje: { mbërrítjes: (of) the arrival }
  telefonoj: { telefonósh: (that you) phone }
  përlotem: { përlótet: he/she wells up, u përlóte: you welled up }
  banesë: { banésës: of the home }
  integrohem: { u integrúan: they settled in, integróhesh: you settle in }
  gjuhë amtare: { gjúhën amtáre: the mother tongue (object) }
  identitet: { identitétit: of the identity }
  vend: { véndeve: (of) the countries; (of) the places }
  rikthehem: { rikthéhemi: we come back, rikthéhesh: you come back }
  kthim: { kthímin: the return (object), kthímit: of the return }
  mirëpres: { mirëprítën: they welcomed }
  gjej: { gjesh: (that you) find }
  kthehem: { kthéhesh: you come back, kthéhen: they come back }
  i kuq: { e kúqja: the red one }
  shtëpi: { shtëpíve: (of) the homes }
  jap: { jépja: give it to him/her! }
  dal: { dálësh: (that you) go out; you retire (with në pension), dálim: we go out; we retire (with në pension) }
  kthej: { kthe: give back! }
  milion: { milióna: millions }
  grua: { grúas: to the wife; of the wife; of the woman }
  lejoj: { lejón: you allow; he/she/it allows }
  fotografi: { fotografítë: the photographs }
  mungoj: { mungójnë: 'they are missing (më mungojnë is "I miss them")' }
  përpiqem: { përpíqet: he/she tries }
  komunitet: { komunitétin: the community (object) }
  djalë: { djémve: to the sons; of the boys, djálit: "(of, to) the boy; (of, to) the son" }
  atdhe: { atdhéun: the homeland (object) }
  im: { tim: 'my (masculine; object, or after "of" or "to")' }
  përdor: { përdór: you use; he/she uses; use! }
  hesht: { hesht: be quiet! }
  mos: { mos: by any chance (in a question) }
  prej: { prej: because of }
  takim: { takím: meeting; date; appointment }
  përcjell: { përcjéll: I pass on; I see off; he/she sees off }
  shoh: { shíhte: he/she could see; he/she was watching; see (after të in the past) }
  marr: { móri: he/she took; he/she got }
  jam: { ë́shtë: he/she/it is; has (with an -em verb's participle) }
