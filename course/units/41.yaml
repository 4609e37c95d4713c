id: udclf124
title: A new job
titleSq: Një punë e re
pic: briefcase
reasons: []
lessons:
  - id: ljjkaw8a
    title: The first day
    words:
      - { id: wwkjxfxx, sq: kompaní, en: company; firm, pos: noun, gender: f, def: kompanía, pl: kompaní, pic: office-building, also: [ firmë ] }
      - { id: w2drlqg8, sq: shef, en: boss, pos: noun, gender: m, def: shéfi, pl: shéfa }
      - { id: wsivsykl, sq: kolég, en: colleague, pos: noun, gender: m, def: kolégu, pl: kolégë, pic: office-worker }
      - { id: wcl3pvrs, sq: drejtór, en: director; manager, pos: noun, gender: m, def: drejtóri, pl: drejtórë }
      - { id: wym6gzji, sq: rrógë, en: salary, pos: noun, gender: f, def: rróga, pl: rróga, also: [ pagë ] }
      - { id: wjtuhp4a, sq: drejtój, en: I manage; I lead, pos: verb, past: drejtóva, part: drejtúar }
    sentences:
      - id: s1qpxzhr
        sq: Ky është kolegu që më{me} ndihmoi.
        en: This is the colleague who helped me.
        also:
          - Ky është kolegu (që|i cili) më (ndihmoi|ka ndihmuar).
          - Kjo është kolegia (që|e cila) më ndihmoi.
        gap: që / kush / çfarë
      - id: spv0av2u
        sq: Punoj në një kompani që organizon udhëtime.
        en: I work at a company that organises trips.
        also:
          - (Unë) punoj (në|për|te) një (kompani|firmë) (që|e cila) organizon udhëtime.
        gap: që / se / kush
      - id: sgtv5an2
        sq: Gruaja që drejton zyrën quhet Mira.
        en: The woman who manages the office is called Mira.
        also:
          - Gruaja (që|e cila) (e) drejton zyrën (quhet|e ka emrin) Mira.
          - Gruaja (që|e cila) (e) menaxhon zyrën (quhet|e ka emrin) Mira.
      - id: sineq18r
        sq: Rrogën e{it} marrim në fund të{of} muajit.
        en: We get our salary at the end of the month.
        also:
          - (Ne) (e) marrim (rrogën|pagën) në fund të muajit.
          - Pagën e marrim në fund të muajit.
          - Në fund të muajit (e) marrim (rrogën|pagën).
      - id: slamy3qs
        sq: Kam një shef që nuk bërtet kurrë.
        en: I have a boss who never shouts.
        also:
          - (Unë) kam një shef (që|i cili) nuk bërtet (kurrë|asnjëherë).
          - (Unë) kam një shefe (që|e cila) nuk bërtet (kurrë|asnjëherë).
      - id: s6n6ipfo
        sq: Burri që takove në ashensor ishte drejtori.
        en: The man you met in the lift was the director.
        also:
          - (Burri|Njeriu) që (ti) takove në ashensor ishte drejtori.
          - (Burri|Njeriu) që (ju) takuat në ashensor ishte drejtori.
        gap: takove / takova / takoi
      - id: spfpp2hm
        sq: Kolegët e mi pinë kafe{coffee} tri herë në ditë.
        en: My colleagues have coffee three times a day.
        also:
          - Kolegët e mi pinë kafe tre herë në ditë.
          - Koleget e mia pinë kafe (tri|tre) herë në ditë.
      - id: sl3z61yu
        sq: Drejtori që do{will} t'ju takojë nesër flet anglisht.
        en: The director who will meet you tomorrow speaks English. (polite)
        also:
          - (Drejtori (që|i cili)|(Drejtoresha|Drejtorja) (që|e cila)) (do t'ju takojë|do të takohet me ju) nesër flet anglisht.
  - id: ldyer0sm
    title: Deadlines
    words:
      - { id: wyrskdt6, sq: mblédhje, en: meeting (at work), pos: noun, gender: f, def: mblédhja, pl: mblédhje }
      - { id: wujd9z1k, sq: projékt, en: project, pos: noun, gender: m, def: projékti, pl: projékte }
      - { id: wgkvrpkh, sq: afát, en: deadline, pos: noun, gender: m, def: afáti, pl: afáte, pic: hourglass-not-done }
      - { id: wqqdv2yr, sq: rapórt, en: report, pos: noun, gender: m, def: rapórti, pl: rapórte, pic: bar-chart }
      - { id: w15nzz8t, sq: përfundój, en: I complete; I end up, pos: verb, past: përfundóva, part: përfundúar, pic: chequered-flag }
      - { id: wm6bmfo6, sq: çë́shtje, en: matter; issue, pos: noun, gender: f, def: çë́shtja, pl: çë́shtje }
    sentences:
      - id: ss71nhqm
        sq: E{it} lexove raportin që të{you} dërgova?
        en: Did you read the report I sent you?
        also:
          - (A) e (lexove|ke lexuar) raportin që të (dërgova|nisa|çova)?
          - (A) e (lexuat|keni lexuar) raportin që ju (dërgova|nisa|çova)?
          - (A) e (lexove|ke lexuar) raportin që të kam (dërguar|nisur|çuar)?
          - (A) e (lexuat|keni lexuar) raportin që ju kam (dërguar|nisur|çuar)?
        gap: që / se / çfarë
      - id: s8tin3n2
        sq: Afati i{of} projektit është të premten.
        en: The project's deadline is on Friday.
        also:
          - Afati (i fundit) i projektit (është|mbaron|përfundon) të premten.
      - id: s63vw7qp
        sq: Mbledhja që filloi në nëntë ende vazhdon.
        en: The meeting that began at nine is still going on.
        also:
          - Mbledhja që (filloi|nisi) në (orën) nëntë (ende|akoma) (po) vazhdon.
          - Mbledhja që (filloi|nisi) në (orën) nëntë (po) vazhdon (ende|akoma).
          - Takimi që (filloi|nisi) në (orën) nëntë (ende|akoma) (po) vazhdon.
          - Takimi që (filloi|nisi) në (orën) nëntë (po) vazhdon (ende|akoma).
      - id: sd6dlrkk
        sq: Kjo është një çështje që nuk pret.
        en: This is a matter that won't wait.
        also:
          - (Kjo) është (një) çështje që nuk (pret|mund të presë).
        gap: pret / presin / pres
      - id: sq48aeob
        sq: Duhet ta përfundojmë raportin sot.
        en: We must complete the report today.
        also:
          - (Ne) duhet (ta|të) (përfundojmë|mbarojmë) (raportin sot|sot raportin).
          - Sot duhet (ta|të) (përfundojmë|mbarojmë) raportin.
      - id: sr4xxpt0
        sq: Jam në mbledhje, të{you} marr pas pak.
        en: I'm in a meeting, I'll ring you in a bit.
        also:
          - (Unë) jam në (një) mbledhje, (të|ju|do të të|do t'ju) (marr|telefonoj|marr në telefon) pas pak.
          - (Unë) jam në (një) takim, (të|ju|do të të|do t'ju) (marr|telefonoj|marr në telefon) pas pak.
      - id: su8ec5wy
        sq: Afati që na dhanë është shumë i shkurtër.
        en: The deadline they gave us is very short.
        also:
          - Afati që (ata) na (dhanë|kanë dhënë) është (shumë|tepër) i shkurtër.
        gap: dhanë / dha / dhamë
      - id: s86omv4n
        sq: E{it} kemi zgjidhur çështjen që na shqetësonte.
        en: We have solved the matter that was bothering us.
        also:
          - (Ne) (e) (kemi zgjidhur|zgjidhëm) çështjen (që|e cila) (po) na shqetësonte.
          - (Ne) (e) (kemi zgjidhur|zgjidhëm) problemin që (po) na shqetësonte.
  - id: ln7uw29j
    title: The right person
    words:
      - { id: wpyebvry, sq: i áftë, en: capable, pos: adjective, fem: e áftë }
      - { id: wgrctdke, sq: përgjégjës, en: responsible, pos: adjective, fem: përgjégjëse }
      - { id: wzalmqik, sq: i gátshëm, en: willing; ready, pos: adjective, fem: e gátshme }
      - { id: wpsnle6a, sq: i sáktë, en: accurate; correct, pos: adjective, fem: e sáktë, pic: bullseye }
      - { id: w5xjwz2m, sq: i shkëlqýer, en: excellent, pos: adjective, fem: e shkëlqýer }
      - { id: w80gke0u, sq: vlerësój, en: I appreciate; I assess, pos: verb, past: vlerësóva, part: vlerësúar }
    sentences:
      - id: scagitna
        sq: Kush është përgjegjës për këtë projekt?
        en: Who is responsible for this project?
        also:
          - Kush (përgjigjet|është përgjegjëse) për këtë projekt?
          - Për këtë projekt kush është përgjegjës?
      - id: s3wxg09p
        sq: Kërkojmë një person të aftë që flet anglisht.
        en: We are looking for a capable person who speaks English.
        also:
          - (Ne) (po) kërkojmë një (person|njeri) të aftë (që flet|që të flasë|i cili flet) anglisht.
        gap: që / kush / cili
      - id: syxy30de
        sq: Jam i gatshëm të{to} filloj nesër.
        en: I am willing to start tomorrow.
        also:
          - (Unë) jam (i gatshëm|e gatshme|gati) (të filloj|të nis|për të filluar) nesër.
      - id: sokmy4fr
        sq: Numrat që më{me} dërgove nuk janë të saktë.
        en: The numbers you sent me are not accurate.
        also:
          - Numrat që më (dërgove|dërguat|nise|ke dërguar|keni dërguar) nuk janë të saktë.
          - Shifrat që më (dërgove|dërguat|nise|ke dërguar|keni dërguar) nuk janë të sakta.
        gap: janë / është / jemi
      - id: sqs6glvq
        sq: E{it} vlerësoj shumë atë që bëre.
        en: I really appreciate what you did.
        also:
          - (Unë) (e) vlerësoj (shumë|vërtet) atë që (bëre|bëtë|ke bërë|keni bërë).
          - (Unë) vërtet e vlerësoj atë që (bëre|bëtë|ke bërë|keni bërë).
        gap: atë / ai / asaj
      - id: sar1802s
        sq: Ideja që pate ishte e shkëlqyer.
        en: The idea you had was excellent.
        also:
          - Ideja që (pate|kishe|patët|kishit) ishte e (shkëlqyer|shkëlqyeshme).
      - id: sgt7p0v4
        sq: Shefi i{them} vlerëson ata që vijnë në kohë.
        en: The boss appreciates those who come on time.
        also:
          - (Shefi|Shefja) (i) vlerëson ata (që|të cilët) vijnë në (kohë|orar).
      - id: s6r2h84p
        sq: Të gjithë e{it} vlerësojnë, është profesionist i shkëlqyer.
        en: Everyone appreciates him, he is an excellent professional.
        also:
          - (Të gjithë e vlerësojnë (atë)|E vlerësojnë të gjithë), (ai) është (një) profesionist i (shkëlqyer|shkëlqyeshëm).
  - id: l6nr5sul
    title: Solving a problem
    words:
      - { id: w42rrzu8, sq: zgjidh, en: I solve; I untie, pos: verb, past: zgjídha, part: zgjídhur }
      - { id: wg9azt68, sq: zgjídhje, en: solution, pos: noun, gender: f, def: zgjídhja, pl: zgjídhje }
      - { id: wvjdt7xm, sq: shémbull, en: example, pos: noun, gender: m, def: shémbulli, pl: shémbuj }
      - { id: wo234x1t, sq: mendím, en: opinion; thought, pos: noun, gender: m, def: mendími, pl: mendíme, pic: thought-balloon }
      - { id: wgofg95v, sq: i qártë, en: clear, pos: adjective, fem: e qártë }
      - { id: wrywmoj4, sq: kryesór, en: main, pos: adjective, fem: kryesóre }
    sentences:
      - id: skaoth0u
        sq: A mund të{to} më{me} japësh një shembull?
        en: Can you give me an example?
        also:
          - (A) mund të më (japësh|jepni) një shembull?
          - (A) më (jep|jepni) (dot) një shembull?
      - id: szgswhfj
        sq: Ky është problemi kryesor që duhet të{to} zgjidhim.
        en: This is the main problem that we have to solve.
        also:
          - Ky është problemi kryesor që (ne) duhet (të|ta) zgjidhim.
          - Ky është problemi kryesor të cilin (ne) duhet ta zgjidhim.
        gap: kryesor / kryesore / kryesorë
      - id: sxrytrib
        sq: Zgjidhja që gjetëm është shumë e thjeshtë.
        en: The solution we found is very simple.
        also:
          - Zgjidhja që (ne) (gjetëm|kemi gjetur) është shumë e thjeshtë.
        gap: që / se / ku
      - id: st3fmzzr
        sq: Ajo që thua nuk është e qartë.
        en: What you're saying isn't clear.
        also:
          - (Ajo|Kjo) që (po) (thua|thoni) nuk është e qartë.
          - Nuk është e qartë (ajo që|çfarë) (po) (thua|thoni).
        gap: Ajo / Atë / Asaj
      - id: s4il8lan
        sq: Dua të{to} dëgjoj edhe mendimin tënd.
        en: I want to hear your opinion too.
        also:
          - (Unë) dua (të|ta) dëgjoj edhe mendimin (tënd|tuaj).
      - id: sfwi37of
        sq: Nuk ka problem që Goni nuk e{it} zgjidh.
        en: There's no problem that Goni doesn't solve.
        also:
          - Nuk ka (asnjë) problem që (Goni nuk e zgjidh|nuk e zgjidh Goni|Goni të mos e zgjidhë).
          - S'ka (asnjë) problem që (Goni nuk e zgjidh|nuk e zgjidh Goni).
      - id: sv7skvll
        sq: Për shembull, mund të{to} punojmë nga shtëpia.
        en: For example, we can work from home.
        also:
          - Për shembull, ne mund të punojmë nga shtëpia.
          - (Ne) mund të punojmë nga shtëpia, për shembull.
      - id: sauj5bkk
        sq: Kam një mendim tjetër për këtë detyrë.
        en: I have a different opinion about this task.
        also:
          - (Unë) kam (një) (mendim tjetër|tjetër mendim|mendim ndryshe|mendim të ndryshëm) për këtë detyrë.
          - Për këtë detyrë kam (një) (mendim tjetër|tjetër mendim|mendim ndryshe).
  - id: lrsggefl
    title: What we do
    words:
      - { id: wx3pxdsq, sq: ndërtój, en: I build, pos: verb, past: ndërtóva, part: ndërtúar, pic: building-construction }
      - { id: wvzpq4ms, sq: krijój, en: I create, pos: verb, past: krijóva, part: krijúar }
      - { id: wgglj5d9, sq: ekíp, en: team (at work or in sport), pos: noun, gender: m, def: ekípi, pl: ekípe, also: [ skuadër ] }
      - { id: w2q00116, sq: përkthéj, en: I translate, pos: verb, past: përkthéva, part: përkthýer }
      - { id: wf9uck1q, sq: sistém, en: system, pos: noun, gender: m, def: sistémi, pl: sistéme }
      - { id: wzcwz1cc, sq: fórmë, en: shape; form, pos: noun, gender: f, def: fórma, pl: fórma }
    sentences:
      - id: sdmmr1q4
        sq: Kjo është shkolla që ndërtuam vjet.
        en: This is the school that we built last year.
        also:
          - Kjo është shkolla që (ne) (e) (ndërtuam|kemi ndërtuar) (vjet|vitin e kaluar).
        gap: ndërtuam / ndërtuan / ndërtova
      - id: snvtbap3
        sq: Ekipi ynë krijon aplikacione për banka.
        en: Our team creates apps for banks.
        also:
          - (Ekipi ynë|Skuadra jonë) (krijon|bën) aplikacione për (banka|bankat).
      - id: scrscj66
        sq: Ka fjalë që nuk i{them} përkthej dot.
        en: There are words that I can't translate.
        also:
          - Ka fjalë që (unë) nuk (i përkthej dot|mund t'i përkthej).
        gap: i / e / u
      - id: s41fepz2
        sq: Sistemi që përdorim është shumë i ngadaltë.
        en: The system we use is very slow.
        also:
          - Sistemi që (ne) përdorim është (shumë|tepër) i ngadaltë.
          - Sistemi që (ne) përdorim është (shumë|tepër) i ngadalshëm.
      - id: svap2dd0
        sq: Ndërtesa që vizatoi Arbeni ka formë të çuditshme.
        en: The building that Arben drew has a strange shape.
        also:
          - Ndërtesa që (vizatoi Arbeni|Arbeni vizatoi|ka vizatuar Arbeni) ka (një) formë të çuditshme.
          - (Pallati|Godina) që (vizatoi Arbeni|Arbeni vizatoi|ka vizatuar Arbeni) ka (një) formë të çuditshme.
      - id: sq3hixrk
        sq: Zyra ku punon ekipi nuk ka dritare.
        en: The office where the team works has no windows.
        also:
          - Zyra (ku|në të cilën) (punon ekipi|ekipi punon) (nuk ka|është pa) dritare.
          - Zyra (ku|në të cilën) (punon skuadra|skuadra punon) (nuk ka|është pa) dritare.
        gap: ku / kur / kush
      - id: shz857sy
        sq: Ema përkthen gjithçka që shkruan drejtori.
        en: Ema translates everything that the director writes.
        also:
          - Ema përkthen (gjithçka|çdo gjë) që (shkruan drejtori|drejtori shkruan).
          - Ema përkthen gjithçka shkruan drejtori.
      - id: sk9lrf4w
        sq: Prova e parë e{of} sistemit shkoi mirë.
        en: The first test of the system went well.
        also:
          - Prova e parë e sistemit (doli|vajti) mirë.
          - Testi i parë i sistemit (shkoi|doli|vajti) mirë.
  - id: lafpiz5x
    title: A business that works
    words:
      - { id: wwgreujn, sq: biznés, en: business, pos: noun, gender: m, def: biznési, pl: biznése }
      - { id: wx17lm21, sq: suksés, en: success, pos: noun, gender: m, def: suksési, pl: suksése, pic: chart-increasing, note: '"Suksese!" wishes someone good luck.' }
      - { id: wsxokt5k, sq: interesón, en: it interests, pos: verb, past: interesói, part: interesúar }
      - { id: wjzvzglz, sq: nevojítet, en: it is needed, pos: verb, past: u nevojít, part: nevojítur }
      - { id: wluy3f42, sq: rëndësí, en: importance, pos: noun, gender: f, def: rëndësía, note: '"S''ka rëndësi" is "it doesn''t matter".' }
      - { id: warmz4ga, sq: i dréjtë, en: fair; straight, pos: adjective, fem: e dréjtë }
    sentences:
      - id: srlfchtd
        sq: Suksese në punën e re!
        en: Good luck in the new job!
        also:
          - (Sukses|Paç fat|Suksese) (në|me) punën e re!
          - Fat të mbarë (në|me) punën e re!
      - id: s2veb9ot
        sq: Biznesi që hapi motra ime pati sukses.
        en: The business my sister opened was a success.
        also:
          - Biznesi që (hapi motra ime|motra ime hapi|hapi ime motër) (pati sukses|ishte i suksesshëm|ishte një sukses|doli me sukses).
      - id: sjoe4rgs
        sq: Më{me} intereson puna që ofroni.
        en: I'm interested in the job you are offering. (polite)
        also:
          - (Mua) më intereson puna që (ju) (po) ofroni.
          - Puna që (po) ofroni më intereson.
          - Jam (i|e) interesuar për punën që (po) ofroni.
        gap: intereson / interesojnë / interesoj
      - id: smuwnzvp
        sq: Kemi gjithçka që na nevojitet.
        en: We have everything we need.
        also:
          - (Ne) kemi (gjithçka|çdo gjë) që na (nevojitet|duhet).
          - (Ne) kemi gjithçka na (nevojitet|duhet).
        gap: që / se / kush
      - id: sakhy8t2
        sq: Ajo që ka rëndësi është shëndeti.
        en: What matters is health.
        also:
          - Ajo që është e rëndësishme është shëndeti.
          - (Rëndësi ka|E rëndësishme është) shëndeti.
        gap: që / çfarë / se
      - id: sa4cztpz
        sq: Nuk është e drejtë të{to} punosh pa{pa} rrogë.
        en: It isn't fair to work without a salary.
        also:
          - Nuk është e drejtë (që) të (punosh|punoni) pa (rrogë|pagë).
      - id: sbyx6hy2
        sq: Për këtë biznes nevojitet shumë kohë.
        en: A lot of time is needed for this business.
        also:
          - Për këtë biznes duhet shumë kohë.
          - (Nevojitet|Duhet) shumë kohë për këtë biznes.
      - id: s4vdtcgt
        sq: Na nevojiten shërbimet që ofron ky biznes.
        en: We need the services that this business offers.
        also:
          - (Na nevojiten|Na duhen|Kemi nevojë për|Ne kemi nevojë për) shërbimet që (ofron ky biznes|ky biznes ofron).
          - Neve na (nevojiten|duhen) shërbimet që ofron ky biznes.
story:
  title: Word for word
  scene: It is Ema's first day as a translator at a travel company. The teacher plays her boss.
  lines:
    - who: teacher
      sq: Ema, e{it} përktheve faqen që të{you} dhashë në mëngjes?
      en: Ema, have you translated the page I gave you this morning?
    - who: ema
      sq: Po{yes}, është në internet. Rregullova edhe gjërat që nuk ishin të sakta.
      en: Yes, it's online. I also fixed the things that weren't accurate.
    - who: teacher
      sq: Cilat gjëra, për shembull?
      en: Which things, for example?
    - who: ema
      sq: “Hoteli që prek detin.” E{it} kontrollova në hartë. Nuk e{it} prek.
      en: "\"The hotel that touches the sea.\" I checked on the map. It doesn't."
    - who: teacher
      sq: Dhe çfarë shkrove?
      en: And what did you write?
    - who: ema
      sq: “Hoteli që nuk është shumë afër detit.”
      en: '"The hotel that is not very near the sea."'
    - who: teacher
      sq: O Zot! Po{but} “muzika që ju zgjon çdo mëngjes”?
      en: Oh God! And "the music that wakes you every morning"?
    - who: ema
      sq: “Fqinji ka një gomar.” Kështu është më{more} e qartë.
      en: "\"The neighbour has a donkey.\" It's clearer that way."
    - who: teacher
      sq: Ky është biznesi që kam ndërtuar për njëzet vjet! Fshije menjëherë!
      en: This is the business I've spent twenty years building! Delete it at once!
    - who: ema
      sq: Nuk hyj dot në sistem. Po{ing} vijnë shumë rezervime nga Anglia.
      en: I can't get into the system. Too many bookings are coming in from England.
    - who: teacher
      sq: Rezervime? Sa dhoma kanë mbetur?
      en: Bookings? How many rooms are left?
    - who: ema
      sq: Asnjë. Të gjithë duan dhomën që është pranë gomarit.
      en: None. They all want the room that's next to the donkey.
    - who: teacher
      sq: Punë e shkëlqyer! Nesër përkthe faqen që flet për autobusin tonë modern.
      en: Excellent work! Tomorrow, translate the page about our modern bus.
    - who: ema
      sq: Atë që nuk ka derë? Me kënaqësi.
      en: The one that has no door? With pleasure.
forms:
  raport: { rapórtet: the reports, rapórtin: the report (object) }
  takohem: { u takúam: we met }
  ndihmoj: { ndihmói: he/she helped }
  organizoj: { organizón: you organise; he/she/it organises }
  drejtoj: { drejtón: you manage; he/she manages }
  zyrë: { zýrën: the office (object) }
  rrogë: { rrógën: the salary (object) }
  bërtas: { bërtét: you shout; he/she shouts }
  takoj: { takóve: you met, takójë: he/she meets (after të) }
  koleg: { kolégët: the colleagues }
  lexoj: { lexóve: you read (past) }
  projekt: { projéktit: of or to the project }
  vazhdoj: { vazhdón: you carry on; he/she/it goes on }
  përfundoj: { përfundójmë: we complete }
  numër: { númrat: the numbers }
  dërgoj: { dërgóve: you sent }
  kam: { páte: you had }
  vlerësoj: { vlerësón: you appreciate; he/she appreciates, vlerësójnë: they appreciate }
  zgjidh: { zgjídhim: we solve, zgjidh: I solve; you solve; he/she solves }
  mendim: { mendímin: the opinion (object) }
  ndërtoj: { ndërtúam: we built }
  krijoj: { krijón: you create; he/she/it creates }
  përdor: { përdórim: we use }
  vizatoj: { vizatói: he/she drew }
  përkthej: { përkthén: you translate; he/she translates, përkthéve: you translated, përkthé: translate! }
  ofroj: { ofróni: you offer (polite or plural), ofrón: you offer; he/she/it offers }
  punoj: { punósh: you work (after të) }
  faqe: { fáqen: the page; the cheek (object) }
  gjë: { gjë́rat: the things }
  i saktë: { të sákta: accurate (feminine plural) }
  cili: { cílat: which (feminine plural) }
  det: { détin: the sea (object), détit: "the sea (of, to, near)" }
  shkruaj: { shkróve: you wrote }
  fshij: { fshíje: delete it!; wipe it! }
  gomar: { gomárit: "the donkey (of, to, next to)" }
  prek: { prek: I touch; you touch; he/she/it touches }
  sukses: { suksése: good luck!; successes }
  çështje: { çë́shtjen: the matter (object) }
  shqetësoj: { shqetësónte: he/she/it was bothering }
  sistem: { sistémit: of or to the system }
  nevojitet: { nevojíten: they are needed }
  shërbim: { shërbímet: the services }
  shkoj: { shkói: he/she/it went }
  marr: { márrim: we take; we get, marr: I take; I get; I phone }
  në: { në: in; to; at; on; per }
  pres: { pret: you wait; he/she/it waits; cuts }
  person: { persón: person (when counting); individual }
  atë: { atë́: that; him; her (object); what; the one (before që) }
  ajo: { ajó: she; that (feminine); it; what (ajo që) }
  tjetër: { tjétër: other; another; else; next; different }
  shumë: { shúmë: "very; a lot; many; too (much, many)" }
  flas: { flet: you speak; he/she/it speaks }
glosses:
  - { id: wahv085o, sq: profesioníst, en: professional, pos: noun, gender: m, def: profesionísti, pl: profesionístë }
