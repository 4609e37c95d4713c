id: u49n3s94
title: The news
titleSq: Lajmet
pic: newspaper
reasons: []
lessons:
  - id: l8ovbd29
    title: On air
    words:
      - { id: wp550o19, sq: gazetár, en: journalist, pos: noun, gender: m, def: gazetári, pl: gazetárë }
      - { id: wntigmzo, sq: ngjárje, en: event, pos: noun, gender: f, def: ngjárja, pl: ngjárje }
      - { id: wgxqnyyp, sq: transmetój, en: I broadcast, pos: verb, past: transmetóva, part: transmetúar }
      - { id: wu03rnd6, sq: drejtpërdréjt, en: live (on air); directly, pos: adverb }
      - { id: wv0gff39, sq: kanál, en: channel, pos: noun, gender: m, def: kanáli, pl: kanále }
      - { id: wfr08l9b, sq: publikój, en: I make public; I release, pos: verb, past: publikóva, part: publikúar }
    sentences:
      - id: ss3ernbd
        sq: Ndeshja transmetohet drejtpërdrejt në orën tetë.
        en: The match is broadcast live at eight o'clock.
        also:
          - Ndeshja (transmetohet|jepet) (drejtpërdrejt|direkt) në (orën) tetë.
          - Në (orën) tetë ndeshja (transmetohet|jepet) (drejtpërdrejt|direkt).
        gap: transmetohet / transmeton / transmetohen
      - id: sy499859
        sq: Në cilin kanal jepen lajmet në anglisht?
        en: On which channel is the news shown in English?
        also:
          - Në (cilin kanal|ç'kanal|çfarë kanali) (jepen|transmetohen) lajmet (në) anglisht?
          - Lajmet në anglisht në cilin kanal (jepen|transmetohen)?
          - Në (cilin kanal|ç'kanal|çfarë kanali) shfaqen lajmet në anglisht?
        gap: jepen / jepet / japim
      - id: sz1d5x1e
        sq: Videoja u publikua mbrëmë nga një gazetar.
        en: The video was released last night by a journalist.
        also:
          - Videoja (u publikua|është publikuar) (mbrëmë nga një (gazetar|gazetare)|nga një (gazetar|gazetare) mbrëmë).
          - Mbrëmë videoja (u publikua|është publikuar) nga një (gazetar|gazetare).
        gap: u publikua / publikoi / u publikuan
      - id: sxi2sbh6
        sq: Për këtë ngjarje po{ing} flitet në të gjithë vendin.
        en: This event is being talked about all over the country.
        also:
          - (Për këtë ngjarje po flitet|Po flitet për këtë ngjarje) në (të gjithë|gjithë|tërë|mbarë) vendin.
          - (Për këtë ngjarje flitet|Flitet për këtë ngjarje) në (të gjithë|gjithë|tërë|mbarë) vendin.
      - id: sewde2tz
        sq: Gazetarët nuk u lejuan të{to} hynin në sallë.
        en: The journalists were not allowed to enter the hall.
        also:
          - Gazetarët nuk (u lejuan|lejoheshin) (që) të (hynin|futeshin|hyjnë) në sallë.
          - Gazetarëve nuk (iu lejua|u lejohej) (që) të (hynin|futeshin) në sallë.
      - id: sou04o3e
        sq: Rezultatet do të publikohen nesër në mëngjes.
        en: The results will be released tomorrow morning.
        also:
          - Rezultatet do (të) (publikohen|shpallen) nesër në mëngjes.
          - Nesër në mëngjes do (të) (publikohen|shpallen) rezultatet.
      - id: s1m478uw
        sq: Ngjarja u filmua nga kamerat e{of} sigurisë.
        en: The event was filmed by the security cameras.
        also:
          - Ngjarja (u filmua|është filmuar|u regjistrua) (nga kamerat e|prej kamerave të) sigurisë.
      - id: s4hhvvsb
        sq: E njëjta intervistë u transmetua në çdo kanal.
        en: The same interview was broadcast on every channel.
        also:
          - E njëjta intervistë (u transmetua|është transmetuar|u dha) në (çdo kanal|të gjitha kanalet).
          - Në (çdo kanal|të gjitha kanalet) (u transmetua|u dha) e njëjta intervistë.
  - id: lzpy9brr
    title: Government and parliament
    words:
      - { id: wgqnxg7a, sq: qeverí, en: government, pos: noun, gender: f, def: qevería, pl: qeverí }
      - { id: wbznygvc, sq: kryeminístër, en: prime minister, pos: noun, gender: m, def: kryeminístri, pl: kryeminístra }
      - { id: w1pg8tkk, sq: minístër, en: minister, pos: noun, gender: m, def: minístri, pl: minístra }
      - { id: wdc1llsu, sq: parlamént, en: parliament, pos: noun, gender: m, def: parlaménti, pl: parlaménte, also: [ kuvend ] }
      - { id: wzfge1f3, sq: ligj, en: law, pos: noun, gender: m, def: lígji, pl: lígje, pic: balance-scale }
      - { id: w94lhmth, sq: miratój, en: I approve; I pass (a law), pos: verb, past: miratóva, part: miratúar }
    sentences:
      - id: smbh5jk0
        sq: Ligji i ri u miratua dje nga parlamenti.
        en: The new law was passed by parliament yesterday.
        also:
          - Ligji i ri (u miratua|është miratuar) (dje nga (parlamenti|kuvendi)|nga (parlamenti|kuvendi) dje).
          - Dje (ligji i ri u miratua|u miratua ligji i ri) nga (parlamenti|kuvendi).
        gap: u miratua / miratoi / u miratuan
      - id: sao5iltm
        sq: Kryeministri pritet të{to} flasë sot pasdite.
        en: The prime minister is expected to speak this afternoon.
        also:
          - (Kryeministri pritet|Pritet që kryeministri) të flasë (sot|këtë) pasdite.
          - (Sot|Këtë) pasdite (kryeministri pritet të flasë|pritet të flasë kryeministri).
      - id: s6pi5yj9
        sq: Qeveria premtoi se pagat do të rriteshin.
        en: The government promised that wages would be raised.
        also:
          - Qeveria (premtoi|ka premtuar) (se|që) ((pagat|rrogat) do (të) (rriteshin|rriten)|do (të) (rriteshin|rriten) (pagat|rrogat)).
      - id: s1d0zkpn
        sq: Ministri u pyet për çmimet, por nuk u përgjigj.
        en: The minister was asked about prices, but did not answer.
        also:
          - (Ministri|Ministrja) u pyet (për çmimet|rreth çmimeve), (por|po) nuk (u përgjigj|dha përgjigje).
        gap: u pyet / pyeti / u pyetën
      - id: sble07fq
        sq: Ligjet bëhen në parlament, jo në kafene!
        en: Laws are made in parliament, not in the café!
        also:
          - Ligjet bëhen në (parlament|kuvend), (dhe|e|) jo në (kafene|kafe)!
        gap: bëhen / bëjnë / bëhet
      - id: s1mmt4oe
        sq: Vendimi është marrë{marr} nga qeveria e kaluar.
        en: The decision was taken by the previous government.
        also:
          - Vendimi (është marrë|u mor) (nga qeveria e (kaluar|mëparshme)|prej qeverisë së (kaluar|mëparshme)).
          - Vendimin e (mori|ka marrë) qeveria e (kaluar|mëparshme).
      - id: skskxuxo
        sq: Të drejtat e{of} fëmijëve mbrohen me ligj.
        en: Children's rights are protected by law.
        also:
          - Të drejtat e fëmijëve (mbrohen|janë të mbrojtura) (me ligj|nga ligji).
      - id: sjpflsmk
        sq: U miratuan rregulla të reja për mbrojtjen e{of} natyrës.
        en: New rules were approved for the protection of nature.
        also:
          - (U miratuan|Janë miratuar) rregulla të reja për (mbrojtjen e natyrës|të mbrojtur natyrën).
          - Rregulla të reja (u miratuan|janë miratuar) për (mbrojtjen e natyrës|të mbrojtur natyrën).
          - Për mbrojtjen e natyrës (u miratuan|janë miratuar) rregulla të reja.
  - id: lbwjb4it
    title: In the square
    words:
      - { id: wvzselbt, sq: protéstë, en: protest, pos: noun, gender: f, def: protésta, pl: protésta, pic: placard }
      - { id: wyuket4a, sq: túrmë, en: crowd, pos: noun, gender: f, def: túrma, pl: túrma }
      - { id: wuj1io5m, sq: zhvillój, en: I develop; I hold (an event), pos: verb, past: zhvillóva, part: zhvillúar, note: "Zhvillohet often means \"takes place\"." }
      - { id: wy6neycc, sq: qytetár, en: citizen, pos: noun, gender: m, def: qytetári, pl: qytetárë }
      - { id: w1wgoxb5, sq: deklarátë, en: statement, pos: noun, gender: f, def: deklaráta, pl: deklaráta }
      - { id: wz7im2g4, sq: zyrtár, en: official, pos: adjective, fem: zyrtáre }
    sentences:
      - id: smwoz4kl
        sq: Protesta u zhvillua para{before} parlamentit pa{pa} probleme.
        en: The protest was held in front of parliament without problems.
        also:
          - Protesta (u zhvillua|u mbajt|u bë) ((para|përpara) (parlamentit|kuvendit) pa probleme|pa probleme (para|përpara) (parlamentit|kuvendit)).
        gap: u zhvillua / zhvilloi / u zhvilluan
      - id: szuz3sn3
        sq: Një turmë e madhe është mbledhur{mblidhem} në shesh.
        en: A large crowd has gathered in the square.
        also:
          - Në shesh është mbledhur një turmë e madhe.
          - Është mbledhur një turmë e madhe në shesh.
      - id: s7dc00u3
        sq: Qytetarët këshillohen të{to} mos i{them} përdorin makinat.
        en: Citizens are advised not to use their cars.
        also:
          - (Qytetarët këshillohen|Këshillohen qytetarët) (që) të mos (i) përdorin makinat (e tyre).
        gap: këshillohen / këshillojnë / këshillohet
      - id: sdw7sbv4
        sq: Ende nuk është bërë{bëj} asnjë deklaratë zyrtare.
        en: No official statement has been made yet.
        also:
          - (Ende|Akoma) nuk është (bërë|dhënë) (asnjë|ndonjë) deklaratë zyrtare.
          - Nuk është (bërë|dhënë) (ende|akoma) (asnjë|ndonjë) deklaratë zyrtare.
          - Asnjë deklaratë zyrtare nuk është (bërë|dhënë) (ende|akoma).
      - id: st4vphjl
        sq: Rrugët kryesore u bllokuan nga turma.
        en: The main roads were blocked by the crowd.
        also:
          - Rrugët kryesore (u bllokuan|ishin bllokuar|ishin të bllokuara) (nga turma|prej turmës).
        gap: nga / me / te
      - id: senm24i8
        sq: Zgjedhjet zhvillohen një herë në katër vjet.
        en: Elections are held once every four years.
        also:
          - Zgjedhjet (zhvillohen|mbahen|bëhen) (një herë në|çdo|një herë në çdo) katër (vjet|vite).
      - id: s1r9d4xm
        sq: Protesta e{of} radhës do të zhvillohet të shtunën.
        en: The next protest will be held on Saturday.
        also:
          - Protesta (e radhës|e ardhshme|tjetër) do (të) (zhvillohet|mbahet|bëhet) (të shtunën|ditën e shtunë).
          - Të shtunën do (të) (zhvillohet|mbahet|bëhet) protesta (e radhës|e ardhshme|tjetër).
      - id: s6osothg
        sq: Qytetarët po{ing} ecin nëpër qytet me flamuj në duar.
        en: The citizens are walking through the city with flags in their hands.
        also:
          - Qytetarët (po ecin|ecin|janë duke ecur) (nëpër qytet|përmes qytetit) me flamuj (në duar|në dorë|nëpër duar|në duart e tyre).
  - id: lz3epy5h
    title: After the storm
    words:
      - { id: w11sk8f5, sq: përmbýtje, en: flood, pos: noun, gender: f, def: përmbýtja, pl: përmbýtje }
      - { id: wcfy84bb, sq: dëmtój, en: I damage, pos: verb, past: dëmtóva, part: dëmtúar }
      - { id: wpgg9vz4, sq: plagós, en: I injure; I wound, pos: verb, past: plagósa, part: plagósur }
      - { id: w3bbpkf5, sq: viktímë, en: victim; casualty, pos: noun, gender: f, def: viktíma, pl: viktíma }
      - { id: wyhdths6, sq: shpërndáj, en: I hand out; I share (online), pos: verb, past: shpërndáva, part: shpërndárë }
      - { id: wwr9q11q, sq: shpërthím, en: explosion, pos: noun, gender: m, def: shpërthími, pl: shpërthíme, pic: collision }
    sentences:
      - id: sp67gvu7
        sq: Qindra shtëpi u dëmtuan nga përmbytjet.
        en: Hundreds of houses were damaged by the floods.
        also:
          - Qindra (shtëpi|banesa) (u dëmtuan|janë dëmtuar) (nga përmbytjet|prej përmbytjeve).
          - Nga përmbytjet (u dëmtuan|janë dëmtuar) qindra (shtëpi|banesa).
        gap: u dëmtuan / dëmtuan / u dëmtua
      - id: sfi24dop
        sq: Dy persona u plagosën dhe u dërguan në spital.
        en: Two people were injured and were taken to hospital.
        also:
          - Dy (persona|njerëz|veta|vetë) u plagosën (dhe|e) (u dërguan|u çuan) në spital.
          - Dy (persona|njerëz|veta|vetë) u lënduan (dhe|e) (u dërguan|u çuan) në spital.
        gap: u plagosën / plagosën / u plagos
      - id: saxxfmrf
        sq: Për fat të mirë, nuk ka pasur viktima.
        en: Fortunately, there have been no casualties.
        also:
          - (Për fat të mirë|Fatmirësisht), nuk (ka pasur|pati|ka) (viktima|asnjë viktimë).
      - id: skw20vro
        sq: Në fshatra po{ing} shpërndahen ushqime dhe batanije.
        en: Food and blankets are being handed out in the villages.
        also:
          - (Në|Nëpër) fshatra po shpërndahen (ushqime|ushqim) (dhe|e) batanije.
          - (Ushqime (dhe|e) batanije po shpërndahen|Po shpërndahen ushqime (dhe|e) batanije) (në|nëpër) fshatra.
          - (Ushqim (dhe|e) batanije po shpërndahen|Po shpërndahen ushqim (dhe|e) batanije) (në|nëpër) fshatra.
        gap: shpërndahen / shpërndahem / shpërndarë
      - id: sb2zro7f
        sq: Shpërthimi u dëgjua deri në qendër të{of} qytetit.
        en: The explosion was heard as far as the city centre.
        also:
          - Shpërthimi (u dëgjua|është dëgjuar) deri (në qendër të|në qendrën e|te qendra e) qytetit.
      - id: skuzekz7
        sq: Ura është dëmtuar dhe do të mbyllet për një javë.
        en: The bridge has been damaged and will be closed for a week.
        also:
          - Ura (është dëmtuar|u dëmtua) (dhe|e) do (të) (mbyllet|jetë e mbyllur) (për) një javë.
      - id: srmg6ori
        sq: Gjatë natës u shpëtuan njëzet familje.
        en: Twenty families were rescued during the night.
        also:
          - Njëzet familje (u shpëtuan|janë shpëtuar) gjatë natës.
          - Gjatë natës (njëzet familje u shpëtuan|janë shpëtuar njëzet familje).
      - id: sziqt5qx
        sq: Pas përmbytjes, forcat e{of} ushtrisë u dërguan në veri.
        en: After the flood, army forces were sent to the north.
        also:
          - (Pas|Mbas) përmbytjes, forcat (e ushtrisë|ushtarake) (u dërguan|u çuan|janë dërguar) në veri.
          - Forcat (e ushtrisë|ushtarake) (u dërguan|u çuan|janë dërguar) në veri (pas|mbas) përmbytjes.
  - id: lsrakwal
    title: In court
    words:
      - { id: wowrbwq3, sq: hetím, en: investigation, pos: noun, gender: m, def: hetími, pl: hetíme }
      - { id: w5v583ms, sq: arrestój, en: I arrest, pos: verb, past: arrestóva, part: arrestúar }
      - { id: wbwcrt4t, sq: gjykátë, en: court (of law), pos: noun, gender: f, def: gjykáta, pl: gjykáta }
      - { id: w4qu52lm, sq: akuzój, en: I accuse, pos: verb, past: akuzóva, part: akuzúar }
      - { id: wn9p2h8d, sq: prokurór, en: prosecutor, pos: noun, gender: m, def: prokuróri, pl: prokurórë }
      - { id: wr40gozy, sq: i pafájshëm, en: innocent, pos: adjective, fem: e pafájshme }
    sentences:
      - id: sgqjkyuz
        sq: Hajduti u arrestua kur po{ing} flinte në makinë.
        en: The thief was arrested while he was sleeping in the car.
        also:
          - (Hajduti|Vjedhësi) u arrestua (kur|ndërsa|teksa) (po flinte|flinte|ishte duke fjetur) në makinë.
        gap: u arrestua / arrestoi / u arrestuan
      - id: s2j451h2
        sq: Ai akuzohet se ka vjedhur dyzet dele.
        en: He is accused of having stolen forty sheep.
        also:
          - (Ai) akuzohet (se|që) (ka vjedhur|vodhi) dyzet dele.
          - (Ai) akuzohet për vjedhjen e dyzet deleve.
        gap: akuzohet / akuzon / akuzohen
      - id: s88dmdby
        sq: Sipas prokurorit, hetimi nuk është mbyllur ende.
        en: According to the prosecutor, the investigation has not been closed yet.
        also:
          - Sipas (prokurorit|prokurores), hetimi (nuk është mbyllur (ende|akoma)|(ende|akoma) nuk është mbyllur).
      - id: so96icdb
        sq: Çështja do të dërgohet në gjykatë muajin tjetër.
        en: The case will be sent to court next month.
        also:
          - Çështja do (të) (dërgohet|çohet) në (gjykatë|gjyq) muajin (tjetër|e ardhshëm|që vjen).
          - Muajin (tjetër|e ardhshëm|që vjen) çështja do (të) (dërgohet|çohet) në (gjykatë|gjyq).
          - Rasti do (të) (dërgohet|çohet) në (gjykatë|gjyq) muajin (tjetër|e ardhshëm|që vjen).
        gap: dërgohet / dërgojë / dërguar
      - id: srq66v4r
        sq: Gjykata vendosi se gruaja ishte e pafajshme.
        en: The court decided that the woman was innocent.
        also:
          - Gjykata vendosi (se|që) gruaja (ishte|është) e pafajshme.
      - id: svhy15g1
        sq: Mos më{me} akuzo mua, torta u hëngër nga qeni!
        en: Don't accuse me, the cake was eaten by the dog! (informal)
        also:
          - Mos më akuzo (mua), (torta u hëngër nga qeni|tortën e hëngri qeni)!
          - Mos më akuzo (mua), (torta është ngrënë nga qeni|tortën e ka ngrënë qeni)!
      - id: sn7qpmpy
        sq: Burri është liruar, sepse ishte i pafajshëm.
        en: The man has been released, because he was innocent.
        also:
          - Burri (është liruar|u lirua|është lënë i lirë), (sepse|se|pasi|ngaqë) (ai) ishte i pafajshëm.
      - id: sphavcoy
        sq: Prokurori kërkoi një dënim më{more} të rëndë.
        en: The prosecutor asked for a heavier sentence.
        also:
          - (Prokurori|Prokurorja) (kërkoi|ka kërkuar) (një) dënim më të (rëndë|ashpër).
  - id: lq1d5tfa
    title: World news
    words:
      - { id: wej2j9k7, sq: ndërkombëtár, en: international, pos: adjective, fem: ndërkombëtáre }
      - { id: wvaky5a5, sq: botërór, en: worldwide; world (as in world cup), pos: adjective, fem: botëróre, pic: globe-showing-europe-africa }
      - { id: wz04y9ei, sq: krízë, en: crisis, pos: noun, gender: f, def: kríza, pl: kríza }
      - { id: w42kvnpv, sq: nënshkrúaj, en: I sign (formally), pos: verb, past: nënshkróva, part: nënshkrúar, pic: writing-hand, also: [ firmos ] }
      - { id: ws4p61va, sq: shpall, en: I announce; I declare, pos: verb, past: shpálla, part: shpállur, pic: loudspeaker }
      - { id: wreterge, sq: evropián, en: European, pos: adjective, fem: evropiáne, also: [ europian ] }
    sentences:
      - id: sqgb65qa
        sq: Marrëveshja u nënshkrua nga dhjetë vende evropiane.
        en: The agreement was signed by ten European countries.
        also:
          - Marrëveshja (u nënshkrua|u firmos|është nënshkruar) nga dhjetë (vende|shtete) (evropiane|europiane).
        gap: u nënshkrua / nënshkroi / u nënshkruan
      - id: sjmyy63a
        sq: Pavarësia e{of} Kosovës u shpall në shkurt.
        en: Kosovo's independence was declared in February.
        also:
          - Pavarësia e Kosovës (u shpall|është shpallur) në (muajin) shkurt.
          - Në shkurt u shpall pavarësia e Kosovës.
        gap: u shpall / shpalli / shpallet
      - id: sj0lilxc
        sq: Kriza botërore po{ing} ndihet edhe te ne.
        en: The world crisis is being felt here at home too.
        also:
          - Kriza botërore po ndihet edhe (te ne|tek ne|këtu|këtu te ne|në vendin tonë).
          - Edhe (te ne|tek ne|këtu) po ndihet kriza botërore.
      - id: szxmpmjn
        sq: Në jug po{ing} ndërtohet një aeroport ndërkombëtar.
        en: An international airport is being built in the south.
        also:
          - (Një aeroport ndërkombëtar (po ndërtohet|është duke u ndërtuar)|Po ndërtohet një aeroport ndërkombëtar) në jug.
        gap: ndërtohet / ndërton / ndërtohen
      - id: sedretfl
        sq: Thuhet se kriza do të zgjidhet së shpejti.
        en: It is said that the crisis will be resolved soon.
        also:
          - (Thuhet|Thonë) (se|që) kriza do (të) zgjidhet (së shpejti|shpejt).
          - (Thuhet|Thonë) (se|që) së shpejti kriza do (të) zgjidhet.
      - id: s5xftol1
        sq: Lajmi u përhap shpejt në gazetat ndërkombëtare.
        en: The news spread quickly in the international newspapers.
        also:
          - Lajmi u përhap (shpejt|me shpejtësi) (në|nëpër) gazetat ndërkombëtare.
      - id: sfhdiy5l
        sq: Ministrat e{it} nënshkruan marrëveshjen dje.
        en: The ministers signed the agreement yesterday.
        also:
          - Ministrat (e) (nënshkruan|firmosën) (marrëveshjen dje|dje marrëveshjen).
          - Dje ministrat (e) (nënshkruan|firmosën) marrëveshjen.
      - id: sod91pep
        sq: Një film shqiptar u shpall fitues i{of} festivalit.
        en: An Albanian film was declared the winner of the festival.
        also:
          - Një film shqiptar (u shpall|është shpallur) (fitues|fituesi) i festivalit.
          - Fitues i festivalit u shpall një film shqiptar.
story:
  title: Breaking news
  scene: A crowd has filled the street outside Goni's café. The teacher plays a television reporter.
  lines:
    - who: teacher
      sq: Jemi drejtpërdrejt nga Tirana, ku një rrugë është bllokuar nga qindra qytetarë.
      en: We are live from Tirana, where a street has been blocked by hundreds of citizens.
    - who: teacher
      sq: Zotëri, nga kush u organizua kjo protestë?
      en: Sir, who was this protest organised by?
    - who: goni
      sq: Cila protestë? A duket emri i{of} kafenesë në ekran?
      en: What protest? Can the café's name be seen on the screen?
    - who: teacher
      sq: Turma po{ing} bërtet. Çfarë kërkohet nga qeveria?
      en: The crowd is shouting. What is being demanded of the government?
    - who: goni
      sq: Nga qeveria asgjë. Por populli është ndarë{ndahem} në dy grupe.
      en: Of the government, nothing. But the people have split into two groups.
    - who: teacher
      sq: Pra, një krizë! A është plagosur njeri?
      en: So, a crisis! Has anyone been injured?
    - who: goni
      sq: Kushëririt tim iu dogj gjuha. U paralajmërua, por nuk priti.
      en: My cousin's tongue got burnt. He was warned, but he didn't wait.
    - who: teacher
      sq: Po{but} policia? A u thirr policia?
      en: And the police? Were the police called?
    - who: goni
      sq: Erdhi vetë. Ja ku është, në radhë. Gjithçka drejtohet nga ajo zonja.
      en: They came on their own. There they are, in the queue. Everything is being run by that lady.
    - who: teacher
      sq: Zonjë, një deklaratë! Çfarë po{ing} shpërndahet këtu?
      en: Madam, a statement! What is being handed out here?
    - who: drita
      sq: "Byrek. Më{me} martohet djali dhe sot vendoset: me djathë apo me mish?"
      en: "Byrek. My son is getting married and today it's being decided: cheese or meat?"
    - who: teacher
      sq: Vetëm kaq? Për këtë u ndërpre intervista me kryeministrin?
      en: Is that all? The interview with the prime minister was interrupted for this?
    - who: drita
      sq: Sa e dobët je, shpirt! Nuk hahet bukë në atë kanalin tuaj? Hape gojën.
      en: How thin you are, my dear! Does nobody eat at that channel of yours? Open your mouth.
    - who: teacher
      sq: Zonjë, jemi drejtpërdrejt, nuk më{me} lejohet… Oh. Edhe një copë, ju lutem.
      en: Madam, we're live, I'm not allowed… Oh. One more piece, please.
    - who: teacher
      sq: "Lajm i fundit: kriza u zgjidh. Fiton djathi!"
      en: "Breaking news: the crisis has been resolved. Cheese wins!"
glosses:
  - { id: wzofaib3, sq: kuvénd, en: assembly; parliament, pos: noun, gender: m, def: kuvéndi, pl: kuvénde }
  - { id: wztlew2y, sq: filmój, en: I film, pos: verb }
  - { id: wl9zrie3, sq: lirój, en: I release; I set free, pos: verb, past: liróva, part: lirúar }
  - { id: wnz77zwx, sq: dëním, en: sentence; punishment, pos: noun, gender: m, def: dëními }
  - { id: ww1b301t, sq: hetój, en: I investigate, pos: verb }
forms:
  ndërtoj: { ndërtóhet: it is built, ndërtóhen: they are built, ndërtóhej: it was being built, ndërtóheshin: they were being built, u ndërtúa: it was built, u ndërtúan: they were built }
  hap: { hápet: it is opened; it opens, u hap: it was opened; it opened }
  marr: { u mor: it was taken }
  flas: { flítet: it is spoken; it is talked about }
  shes: { shítet: it is sold; for sale }
  jap: { jépet: it is given; it is shown, jépen: they are given; they are shown }
  miratoj: { miratóhet: it is approved, u miratúa: it was approved, u miratúan: they were approved }
  transmetoj: { transmetóhet: it is broadcast, u transmetúa: it was broadcast }
  publikoj: { u publikúa: it was released, publikóhen: they are released }
  vend: { véndin: the place; the country (object) }
  gazetar: { gazetárët: the journalists }
  lejoj: { u lejúan: they were allowed }
  hyj: { hýnin: they were entering; enter (after të in the past) }
  rezultat: { rezultátet: the results }
  pres: { prítet: he/she/it is expected; it is cut }
  pagë: { págat: the wages }
  ligj: { lígjet: the laws }
  bëhem: { bë́hen: they become; they are made }
  zhvilloj: { u zhvillúa: it was held; it developed, zhvillóhen: they are held; they develop, zhvillóhet: it is held; it develops }
  parlament: { parlaméntit: "(of, to) parliament" }
  qytetar: { qytetárët: the citizens }
  këshilloj: { këshillóhen: they are advised }
  përdor: { përdórin: they use }
  bllokoj: { u bllokúan: they were blocked }
  zgjedhje: { zgjédhjet: the elections; the choices }
  dëmtoj: { u dëmtúan: they were damaged }
  përmbytje: { përmbýtjet: the floods, përmbýtjes: "(of, to) the flood" }
  plagos: { u plagósën: they were injured }
  dërgoj: { u dërgúan: they were sent; they were taken, dërgóhet: it is sent }
  dëgjoj: { u dëgjúa: it was heard }
  arrestoj: { u arrestúa: he/she was arrested }
  akuzoj: { akuzóhet: he/she is accused, akuzó: accuse (command) }
  prokuror: { prokurórit: "(of, to) the prosecutor" }
  muaj: { múajin: the month (object) }
  vendos: { vendósi: he/she decided; he/she placed, vendóset: it is decided; it is placed }
  ha: { u hë́ngër: it was eaten, háhet: it is eaten }
  nënshkruaj: { u nënshkrúa: it was signed, nënshkrúan: they signed; he/she signs }
  zgjidh: { zgjídhet: it is resolved, u zgjidh: it was resolved }
  gazetë: { gazétat: the newspapers }
  organizoj: { u organizúa: it was organised }
  kafene: { kafenésë: "(of, to) the café" }
  kërkoj: { kërkóhet: it is demanded; it is sought }
  kushëri: { kushërírit: "(of, to) the cousin" }
  digjem: { dogj: got burnt (after u or iu) }
  paralajmëroj: { u paralajmërúa: he/she was warned }
  drejtoj: { drejtóhet: it is run; he/she heads for }
  shpërndaj: { shpërndáhet: it is handed out, shpërndáhen: they are handed out }
  martohem: { martóhet: he/she gets married }
  ndërpres: { u ndërpré: it was interrupted }
  kryeministër: { kryeminístrin: the prime minister (object) }
  kanal: { kanálin: the channel (object) }
  shpall: { u shpall: it was declared }
  përhap: { u përháp: it spread }
  thërras: { u thirr: he/she/it was called }
  pyes: { u pýet: he/she was asked }
  përgjigjem: { u përgjígj: he/she answered }
  shpëtoj: { u shpëtúan: they were rescued }
  natë: { nátës: "(of, to) the night" }
  rritem: { rríteshin: they were growing; they would be raised }
  ndihem: { ndíhet: he/she feels; it is felt }
  mbyll: { mbýllet: it closes; it is closed }
  mblidhem: { mblédhur: gathered }
  im: { tim: "my (masculine; object, to or of)" }
  çështje: { çë́shtja: the matter; the case }
  filmoj: { u filmúa: it was filmed }
  kamerë: { kamérat: the cameras }
  i drejtë: { të dréjtat: the rights }
  mbroj: { mbróhen: they are protected }
  mbrojtje: { mbrójtjen: the protection; the defence (object) }
  natyrë: { natýrës: "(of, to) nature" }
  radhë: { rádhës: "(of, to) the queue; next (e radhës)" }
  forcë: { fórcat: the forces }
  ushtri: { ushtrísë: "(of, to) the army" }
  ministër: { minístrat: the ministers }
  marrëveshje: { marrëvéshjen: the agreement (object) }
  festival: { festiválit: "(of, to) the festival" }
  i njëjtë: { e një́jta: the same (feminine) }
  botoj: { botóhet: it is published }
  hetoj: { hetóhet: it is investigated }
  tjetër: { tjétër: "next" }
  dukem: { dúket: "he/she/it looks; it seems; it can be seen" }
  vij: { érdhi: "he/she came; it came" }
  bukë: { búkë: "food; a meal" }
  edhe: { edhé: "even; more (before an amount)" }
  i fundit: { i fúndit: "latest" }
  shtëpi: { shtëpí: "houses" }
  batanije: { bataníje: "blankets" }
  familje: { famílje: "families" }
  jam: { ë́shtë: "he/she/it is; has, has been (before a participle)", jánë: "they are; they have been (before a participle)" }
