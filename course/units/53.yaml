id: u20tbieq
title: The interview
titleSq: Intervista
pic: briefcase
reasons: []
lessons:
  - id: l8thgmo4
    title: The vacancy
    words:
      - { id: wy9wg9ql, sq: i cíli, en: who; which (joining two clauses), pos: pronoun, also: [ e cila ], note: "It agrees with its noun: i cili, e cila, të cilët, të cilat." }
      - { id: wqt19k3l, sq: vend púne, en: job; post, pos: phrase }
      - { id: wb9cvf2e, sq: aplikój, en: I apply, pos: verb, past: aplikóva, part: aplikúar }
      - { id: wepwhh45, sq: kandidát, en: candidate, pos: noun, gender: m, def: kandidáti, pl: kandidátë }
      - { id: wu8rcddx, sq: intervístë, en: interview, pos: noun, gender: f, def: intervísta, pl: intervísta }
      - { id: wcmp9wko, sq: pozición, en: position, pos: noun, gender: m, def: pozicióni, pl: pozicióne }
    sentences:
      - id: s1bo8mkg
        sq: Dëshiroj të{to} aplikoj për këtë vend pune.
        en: I wish to apply for this job.
        also:
          - (Unë) (dëshiroj|dua) të aplikoj për këtë (vend pune|punë|pozicion).
      - id: sc0x2xph
        sq: Kërkojmë një kandidat i cili flet mirë anglisht.
        en: We are looking for a candidate who speaks English well.
        also:
          - (Ne) (po) kërkojmë një (kandidat (i cili|që)|kandidate (e cila|që)) (flet|të flasë) (mirë anglisht|anglisht mirë).
        gap: i cili / e cila / të cilët
      - id: sbtiobxc
        sq: Pozicioni për{për} të cilin aplikova është në Tiranë.
        en: The position for which I applied is in Tirana.
        also:
          - (Pozicioni|Vendi i punës) për të cilin (unë) (aplikova|kam aplikuar) është në Tiranë.
        gap: të cilin / të cilën / i cili
      - id: s4kpi6ru
        sq: Intervista, e cila zgjati një orë, shkoi shumë mirë.
        en: The interview, which lasted an hour, went very well.
        also:
          - Intervista, (e cila|që) zgjati një orë, (shkoi|vajti|doli) shumë mirë.
        gap: e cila / i cili / të cilat
      - id: s7s87odg
        sq: Kandidatët të cilët vijnë me vonesë duhet të{to} presin.
        en: Candidates who come late must wait.
        also:
          - Kandidatët (të cilët|që) (vijnë|mbërrijnë) (me vonesë|vonë) duhet të presin.
      - id: so7wfc23
        sq: A mund të{to} vini për një intervistë të hënën?
        en: Can you (polite) come for an interview on Monday?
        also:
          - (A) mund të vini (ju) (për (një) intervistë (të hënën|ditën e hënë)|(të hënën|ditën e hënë) për (një) intervistë)?
      - id: ssrtia4k
        sq: Kandidatët duhet të{to} kenë përvojë dhe të{to} jenë mbi njëzet vjeç.
        en: Candidates must have experience and be over twenty.
        also:
          - Kandidatët duhet të kenë (përvojë|eksperiencë) (dhe|e) (duhet) të jenë mbi njëzet vjeç.
      - id: sutm0yq9
        sq: Kandidati duhet të{to} jetë{jam} në gjendje të{to} punojë në grup.
        en: The candidate must be able to work in a team.
        also:
          - (Kandidati|Kandidatja) duhet të jetë në gjendje (të punojë|që të punojë|për të punuar) në (një) (grup|ekip|skuadër).
          - (Kandidati duhet të jetë i aftë|Kandidatja duhet të jetë e aftë) (të punojë|për të punuar) në (një) (grup|ekip|skuadër).
  - id: lxb3882g
    title: Tell us about yourself
    words:
      - { id: wq93jczh, sq: prezantój, en: I introduce; I present, pos: verb, past: prezantóva, part: prezantúar }
      - { id: wuv8hs90, sq: diplómë, en: degree; diploma, pos: noun, gender: f, def: diplóma, pl: diplóma, pic: graduation-cap }
      - { id: wrfz993s, sq: studiój, en: I study, pos: verb, past: studióva, part: studiúar }
      - { id: wczbabdx, sq: inxhiniér, en: engineer, pos: noun, gender: m, def: inxhiniéri, pl: inxhiniérë }
      - { id: wbc9vp07, sq: karriérë, en: career, pos: noun, gender: f, def: karriéra, pl: karriéra }
      - { id: wz7cclry, sq: aktualísht, en: currently, pos: adverb }
    sentences:
      - id: sa61f6mz
        sq: Më{me} lejoni t'ju prezantoj kolegun me të cilin punoj.
        en: Allow me to introduce to you the colleague with whom I work. (polite)
        also:
          - (Më lejoni|Lejomëni) t'ju prezantoj (kolegun me të cilin|kolegen me të cilën) (unë) punoj.
        gap: të cilin / i cili / të cilët
      - id: s9rfij0n
        sq: Universiteti në të cilin kam studiuar ndodhet në Angli.
        en: The university at which I studied is in England.
        also:
          - Universiteti (në të cilin|ku) (unë) (kam studiuar|studiova) (ndodhet|është|gjendet) në Angli.
      - id: sfrupve8
        sq: Aktualisht punoj si inxhinier në një kompani të huaj.
        en: I currently work as an engineer in a foreign company.
        also:
          - (Aktualisht|Aktualisht unë|Unë aktualisht) punoj (si) (inxhinier|inxhiniere) në një (kompani|firmë) të huaj.
          - (Unë) punoj aktualisht (si) (inxhinier|inxhiniere) në një (kompani|firmë) të huaj.
          - (Për momentin|Tani) (unë) punoj (si) (inxhinier|inxhiniere) në një (kompani|firmë) të huaj.
      - id: s8wnm7gv
        sq: Kjo është diploma ime, të cilën e{it} mora vjet.
        en: This is my diploma, which I got last year.
        also:
          - Kjo është diploma ime, (të cilën e|që e|që) (mora|kam marrë) (vjet|vitin e kaluar).
        gap: të cilën / të cilin / e cila
      - id: slwev29q
        sq: E{it} fillova karrierën në një zyrë shumë të vogël.
        en: I began my career in a very small office.
        also:
          - (Unë) (e) (fillova|nisa|kam filluar|kam nisur) karrierën (time) në një zyrë shumë të vogël.
          - Karrierën (time) e (fillova|nisa) në një zyrë shumë të vogël.
      - id: s4rkmw5a
        sq: Inxhinieri të cilit i{him} shkruat është me pushime.
        en: The engineer to whom you (polite) wrote is on holiday.
        also:
          - (Inxhinieri të cilit|Inxhinierja së cilës) (ju) i (shkruat|keni shkruar) është (me|në) pushime.
        gap: të cilit / të cilin / së cilës
      - id: sdmo9cne
        sq: Gjatë kohës së lirë studioj gjuhë të huaja.
        en: During my free time I study foreign languages.
        also:
          - (Gjatë kohës (së|sime të) lirë|Në kohën (e|time të) lirë) (unë) (studioj|mësoj) gjuhë të huaja.
          - (Unë) (studioj|mësoj) gjuhë të huaja (gjatë kohës (së|sime të) lirë|në kohën (e|time të) lirë).
      - id: sjuwnmot
        sq: Gjatë karrierës sime kam krijuar dy kompani.
        en: During my career I have created two companies.
        also:
          - Gjatë karrierës (sime) (unë) kam (krijuar|themeluar|hapur) dy (kompani|firma).
          - (Unë) kam (krijuar|themeluar|hapur) dy (kompani|firma) gjatë karrierës (sime).
  - id: l3b28t56
    title: Strengths and weaknesses
    words:
      - { id: wbzovp0j, sq: aftësí, en: skill; ability, pos: noun, gender: f, def: aftësía, pl: aftësí }
      - { id: w850ddzh, sq: dobësí, en: weakness, pos: noun, gender: f, def: dobësía, pl: dobësí }
      - { id: wexnug3j, sq: i përpíktë, en: punctual; precise, pos: adjective, fem: e përpíktë }
      - { id: w8brhni5, sq: i besúeshëm, en: reliable, pos: adjective, fem: e besúeshme }
      - { id: w1hirbbj, sq: presión, en: pressure, pos: noun, gender: m, def: presióni, pl: presióne }
      - { id: wb23w37x, sq: përshtátem, en: I adapt, pos: verb, past: u përshtáta, part: përshtátur }
    sentences:
      - id: sr0c6dzg
        sq: Cila është dobësia juaj më{more} e madhe?
        en: What is your (polite) greatest weakness?
        also:
          - Cila është (dobësia juaj më e madhe|pika juaj më e dobët)?
      - id: sb88j35k
        sq: Këto janë aftësi të cilat i{them} kam fituar në punë.
        en: These are skills which I have gained at work.
        also:
          - Këto janë aftësi (të cilat (unë) i|që (unë) (i)) kam (fituar|marrë) në punë.
        gap: të cilat / të cilët / e cila
      - id: s1dsl5jg
        sq: Na duhet një person i cili është i përpiktë dhe i besueshëm.
        en: We need a person who is punctual and reliable.
        also:
          - (Na duhet|Neve na duhet|Na nevojitet|Kemi nevojë për) një (person|njeri) (i cili|që) (është|të jetë) i përpiktë (dhe|e) i besueshëm.
        gap: i cili / të cilin / të cilit
      - id: so2boyez
        sq: Si punoni kur jeni nën presion?
        en: How do you (polite) work when you are under pressure?
        also:
          - (Ju) si punoni (kur jeni) nën presion?
          - Si punoni ju kur jeni nën presion?
          - Kur jeni nën presion, si punoni?
          - Si punoni (ju) kur jeni nën trysni?
      - id: s2h9wzga
        sq: Përshtatem shpejt me njerëzit me të cilët punoj.
        en: I adapt quickly to the people with whom I work.
        also:
          - (Unë) (përshtatem shpejt me njerëzit|u përshtatem shpejt njerëzve) me të cilët punoj.
      - id: sebrn9dz
        sq: Ajo është një kolege e besueshme, së cilës i{him} tregoj gjithçka.
        en: She is a reliable colleague, to whom I tell everything.
        also:
          - (Ajo) është (një) kolege e besueshme, së cilës (unë) i (tregoj|them) (gjithçka|çdo gjë).
        gap: së cilës / të cilit / e cila
      - id: soddf6g6
        sq: Çfarë mendoni për mënyrën si punojmë?
        en: What do you (polite) think of the way we work?
        also:
          - (Ju) (çfarë |ç'|si )mendoni për mënyrën (si|se si|sesi|me të cilën) (ne) punojmë?
          - Si ju duket mënyra (si|se si|sesi) (ne) punojmë?
          - (Ju) (çfarë |ç')mendoni për mënyrën tonë të punës?
      - id: s50h2tzs
        sq: Nuk e{it} humb kontrollin kur jam nën presion.
        en: I don't lose control when I am under pressure.
        also:
          - (Unë) nuk (e) (humb|humbas) kontrollin kur jam nën (presion|trysni).
          - Kur jam nën (presion|trysni), (unë) nuk (e) (humb|humbas) kontrollin.
  - id: lasdn6x0
    title: What the job involves
    words:
      - { id: w7ww15vz, sq: përgjegjësí, en: responsibility, pos: noun, gender: f, def: përgjegjësía, pl: përgjegjësí }
      - { id: whz26hg2, sq: bashkëpunój, en: I work together; I cooperate, pos: verb, past: bashkëpunóva, part: bashkëpunúar, pic: handshake }
      - { id: w161nefy, sq: departamént, en: department, pos: noun, gender: m, def: departaménti, pl: departaménte }
      - { id: wlhpnsdu, sq: objektív, en: goal; target, pos: noun, gender: m, def: objektívi, pl: objektíva, pic: bullseye }
      - { id: wz5q3378, sq: krýej, en: I carry out, pos: verb, past: kréva, part: krýer }
      - { id: werr627o, sq: kryesísht, en: mainly, pos: adverb }
    sentences:
      - id: svu7rk47
        sq: Çfarë përgjegjësish do të kisha{kam} në këtë pozicion?
        en: What responsibilities would I have in this position?
        also:
          - (Çfarë përgjegjësish|Ç'përgjegjësi|Cilat përgjegjësi) do (të) kisha (unë) në këtë (pozicion|vend pune)?
          - Në këtë pozicion, çfarë përgjegjësish do (të) kisha?
      - id: ssqqaa0z
        sq: Kompanitë me të cilat bashkëpunojmë janë kryesisht shqiptare.
        en: The companies with which we cooperate are mainly Albanian.
        also:
          - (Kompanitë|Firmat) me të cilat (ne) bashkëpunojmë (janë kryesisht|kryesisht janë) shqiptare.
        gap: të cilat / të cilët / të cilën
      - id: s3lr08r4
        sq: Ky është departamenti në të cilin do të punoni.
        en: This is the department in which you (polite) will work.
        also:
          - Ky është departamenti (në të cilin|ku) (ju) do (të) punoni.
        gap: të cilin / të cilën / i cili
      - id: s3cc18zw
        sq: Objektivi ynë është të{to} gjejmë klientë të rinj.
        en: Our goal is to find new clients.
        also:
          - (Objektivi|Qëllimi|Synimi) ynë është (që) të gjejmë klientë të rinj.
      - id: saqg6a5a
        sq: I{them} kam kryer të gjitha detyrat që më{me} keni dhënë.
        en: I have carried out all the tasks which you (polite) have given me.
        also:
          - (Unë) (i) kam kryer të gjitha detyrat (të cilat (ju) m'i|që (ju) (më|m'i)) keni dhënë.
      - id: sbzixj7c
        sq: Drejtori, zyra e{of} të cilit është lart, ju pret tani.
        en: The director, whose office is upstairs, will see you (polite) now.
        also:
          - (Drejtori, zyra e të cilit|Drejtoresha, zyra e së cilës) (është|ndodhet) (lart|sipër), (ju pret|do t'ju presë|do t'ju takojë) tani.
        gap: të cilit / së cilës / të cilëve
      - id: su9g77nl
        sq: Departamenti i{of} sigurisë ka shumë përgjegjësi.
        en: The security department has many responsibilities.
        also:
          - (Departamenti|Sektori) i sigurisë ka (shumë|mjaft|plot) përgjegjësi.
      - id: szdt3sd8
        sq: Ne kontrollojmë kryesisht faturat dhe porositë.
        en: We mainly check the bills and the orders.
        also:
          - (Ne) (kontrollojmë kryesisht|kryesisht kontrollojmë) faturat (dhe|e) porositë.
          - Kryesisht ne kontrollojmë faturat (dhe|e) porositë.
  - id: l3uz44d8
    title: Pay and conditions
    words:
      - { id: wqmyh60e, sq: págë, en: pay; wage, pos: noun, gender: f, def: pága, pl: pága, also: [ rrogë ] }
      - { id: w9wwxbfh, sq: turn, en: shift (at work), pos: noun, gender: m, def: túrni, pl: túrne }
      - { id: wuz41mm1, sq: trajním, en: training course, pos: noun, gender: m, def: trajními, pl: trajníme }
      - { id: wd64fdkw, sq: i përkóhshëm, en: temporary, pos: adjective, fem: e përkóhshme }
      - { id: wnjxcoy6, sq: shpërblím, en: bonus; reward, pos: noun, gender: m, def: shpërblími, pl: shpërblíme }
      - { id: wyssal6y, sq: me kóhë të plótë, en: full-time, pos: phrase }
    sentences:
      - id: svlx8xoa
        sq: Kërkoj një punë me kohë të plotë.
        en: I am looking for a full-time job.
        also:
          - (Unë) (kërkoj|po kërkoj|jam duke kërkuar) (një) punë me kohë të plotë.
          - (Unë) (kërkoj|po kërkoj|jam duke kërkuar) (një) punë me orar të plotë.
      - id: sylo3dqz
        sq: Paga për{për} të cilën folëm nuk e{it} përfshin shpërblimin.
        en: The pay about which we spoke does not include the bonus.
        also:
          - (Paga|Rroga) për të cilën (ne) (folëm|biseduam|kemi folur) nuk (e) përfshin shpërblimin.
          - (Paga|Rroga) për të cilën (ne) (folëm|biseduam|kemi folur) nuk (e) përfshin bonusin.
        gap: të cilën / të cilin / e cila
      - id: s71ffbn3
        sq: A do të ishit gati të{to} punonit me turne?
        en: Would you (polite) be prepared to work shifts?
        also:
          - (A) do (të) ishit (ju) (gati|i gatshëm|e gatshme|të gatshëm) (të punonit|të punoni|për të punuar) me turne?
      - id: shqirp4a
        sq: Ofrojmë një trajnim, i cili zgjat dy javë.
        en: We offer a training course, which lasts two weeks.
        also:
          - (Ne) ofrojmë një (trajnim|kurs trajnimi), (i cili|që) zgjat dy javë.
        gap: i cili / e cila / të cilin
      - id: swj32orv
        sq: Kontrata është e përkohshme, por paga është e mirë.
        en: The contract is temporary, but the pay is good.
        also:
          - Kontrata është e përkohshme, (por|po) (paga|rroga) është e mirë.
      - id: sc1mz0jy
        sq: Kolegët të cilëve u{them} dhamë shpërblim kishin punuar natën.
        en: The colleagues to whom we gave a bonus had worked at night.
        also:
          - Kolegët të cilëve (ne) u (dhamë|kemi dhënë) (një) shpërblim kishin punuar (natën|gjatë natës).
          - Kolegët të cilëve (ne) u (dhamë|kemi dhënë) (një) bonus kishin punuar (natën|gjatë natës).
        gap: të cilëve / të cilit / të cilët
      - id: sv2l0oby
        sq: Ju ofrojmë një kontratë me kohë të plotë.
        en: We are offering you (polite) a full-time contract.
        also:
          - (Ne) (po) ju ofrojmë (një) kontratë me (kohë|orar) të plotë.
      - id: s8q83cfa
        sq: Paga është e ulët, por mundësitë janë të mëdha.
        en: The pay is low, but the opportunities are great.
        also:
          - (Paga|Rroga) është e (ulët|vogël), (por|po) mundësitë janë të mëdha.
          - (Paga|Rroga) është e (ulët|vogël), (por|po) mundësitë janë të shkëlqyera.
  - id: lit2x1uj
    title: We'll be in touch
    words:
      - { id: wttd6p5r, sq: i nderúar, en: dear (formal); honoured, pos: adjective, fem: e nderúar }
      - { id: w4pqz5wz, sq: paraqítem, en: I report; I present myself, pos: verb, past: u paraqíta, part: paraqítur }
      - { id: wwlwbmqv, sq: punësój, en: I employ; I hire, pos: verb, past: punësóva, part: punësúar }
      - { id: wxm11cn7, sq: i përshtátshëm, en: suitable, pos: adjective, fem: e përshtátshme }
      - { id: wbju183b, sq: mirënjóhës, en: grateful, pos: adjective, fem: mirënjóhëse }
      - { id: w2ngkf3h, sq: përshtýpje, en: impression, pos: noun, gender: f, def: përshtýpja, pl: përshtýpje }
    sentences:
      - id: sg2ztkuy
        sq: E nderuar zonjë, ju falënderoj për përgjigjen.
        en: Dear Madam, I thank you for your reply.
        also:
          - (E nderuar zonjë|Zonjë e nderuar), (ju falënderoj|unë ju falënderoj|faleminderit|ju faleminderit) për përgjigjen (tuaj).
        gap: E nderuar / I nderuar / Të nderuar
      - id: sb9xdujg
        sq: Ju lutemi të{to} paraqiteni në zyrë në orën nëntë.
        en: We kindly ask you to report to the office at nine o'clock.
        also:
          - Ju lutemi (të paraqiteni|që të paraqiteni|paraqituni) (në zyrë në (orën) nëntë|në (orën) nëntë në zyrë).
      - id: s2v5ya3e
        sq: Vajza të cilën e{it} punësuam na la përshtypje shumë të mirë.
        en: The young woman whom we hired made a very good impression on us.
        also:
          - Vajza (të cilën e|që e|që) (punësuam|morëm në punë) na (la|bëri) (një) përshtypje shumë të mirë.
          - (E reja|Gruaja e re|Vajza e re) (të cilën e|që e|që) (punësuam|morëm në punë) na (la|bëri) (një) përshtypje shumë të mirë.
        gap: të cilën / të cilin / së cilës
      - id: sq2tdbrn
        sq: Cila ditë do të ishte më{more} e përshtatshme për ju?
        en: Which day would be most suitable for you (polite)?
        also:
          - Cila ditë do (të) ishte (më e përshtatshme|më e përshtatshmja) për ju?
          - Për ju, cila ditë do (të) ishte (më e përshtatshme|më e përshtatshmja)?
      - id: spjotvjk
        sq: Do{will} t'ju isha mirënjohës po të më{me} njoftonit këtë javë.
        en: I would be grateful to you (polite) if you let me know this week.
        also:
          - (Unë) do (t'ju|të) isha (mirënjohës|mirënjohëse) (po të|nëse do të|nëse|sikur të) më (njoftonit|lajmëronit) këtë javë.
          - (Unë) do (t'ju|të) isha (mirënjohës|mirënjohëse) nëse më (njoftoni|lajmëroni) këtë javë.
        gap: njoftonit / njoftonin / njoftuar
      - id: s7yzh5w0
        sq: Pse duhet t'ju punësojmë pikërisht ju?
        en: Why should we hire you (polite) in particular?
        also:
          - (Pse|Përse) (duhet) t'ju (punësojmë|marrim në punë) (pikërisht|tamam) ju?
      - id: soow7mq8
        sq: Nëse ju punësojmë, kur mund të{to} filloni?
        en: If we hire you (polite), when can you start?
        also:
          - (Nëse ju|Në qoftë se ju|Po t'ju) (punësojmë|marrim në punë), kur (mund|mundeni) të (filloni|nisni)?
          - Kur (mund|mundeni) të (filloni|nisni), (nëse ju|në qoftë se ju|po t'ju) (punësojmë|marrim në punë)?
      - id: s3i5tfif
        sq: Duhet të{to} paraqiteni në zyrë para{before} orës tetë.
        en: You (polite) must report to the office before eight o'clock.
        also:
          - (Ju) duhet të paraqiteni ((në zyrë|te zyra) (para|përpara) orës tetë|(para|përpara) orës tetë (në zyrë|te zyra)).
story:
  title: The right man for the job
  scene: Arben has an interview at the office that looks after old monuments. The teacher plays the director.
  lines:
    - who: teacher
      sq: Urdhëroni, uluni. Intervista, e cila ishte në orën dhjetë, fillon në dhjetë e{and} pesë.
      en: Do come in and sit down. The interview, which was at ten o'clock, begins at five past ten.
    - who: arben
      sq: Kërkoj ndjesë. Autobusi me të cilin erdha ngeci në trafik.
      en: I apologise. The bus on which I came got stuck in traffic.
    - who: teacher
      sq: Sipas adresës që na keni dërguar, ju banoni përballë.
      en: According to the address which you sent us, you live across the road.
    - who: arben
      sq: Po{yes}. Ishte gabim që mora autobusin.
      en: Yes. It was a mistake to take the bus.
    - who: teacher
      sq: Më{me} flisni pak për karrierën tuaj.
      en: Tell me a little about your career.
    - who: arben
      sq: Kam studiuar në Tiranë dhe aktualisht merrem kryesisht me ndërtesa të vjetra.
      en: I studied in Tirana and I currently deal mainly with old buildings.
    - who: teacher
      sq: A keni ndonjë dobësi të cilën duhet ta dimë?
      en: Do you have any weakness that we should know about?
    - who: arben
      sq: Vonohem pesë minuta. Gjithmonë pesë, asnjëherë gjashtë. Në këtë jam shumë i përpiktë.
      en: I'm five minutes late. Always five, never six. In that I'm very punctual.
    - who: teacher
      sq: Interesante. Projekti për{për} të cilin keni aplikuar është një kullë e vjetër me orë.
      en: Interesting. The project for which you've applied is an old clock tower.
    - who: teacher
      sq: Kandidatët të cilët erdhën para{before} jush donin ta ndërronin orën. Po{but} ju?
      en: The candidates who came before you wanted to replace the clock. What about you?
    - who: arben
      sq: Pse ta ndërroj? E{it} shoh çdo ditë dhe më{me} duket shumë e saktë.
      en: Why replace it? I see it every day and it seems very accurate to me.
    - who: teacher
      sq: Ajo orë është pesë minuta mbrapa prej njëqind vjetësh. Qyteti e{it} do{dua} ashtu.
      en: That clock has been five minutes slow for a hundred years. The city likes it that way.
    - who: arben
      sq: Mbrapa? Po{but} unë me atë e{it} rregulloj orën time që kur isha fëmijë!
      en: Slow? But I've been setting my watch by it since I was a child!
    - who: teacher
      sq: Atëherë jeni njeriu më{more} i përshtatshëm. Paraqituni të hënën në orën tetë.
      en: Then you are the most suitable person. Report on Monday at eight o'clock.
    - who: arben
      sq: Ju jam shumë mirënjohës! Në tetë fiks?
      en: I'm very grateful to you! At eight sharp?
    - who: teacher
      sq: Për ju, në tetë pa{pa} pesë.
      en: For you, at five to eight.
glosses:
  - { id: wey54h4j, sq: i úlët, en: low, pos: adjective, fem: e úlët }
forms:
  i cili: { e cíla: who; which (feminine), të cílin: whom; which (masculine object), të cílën: whom; which (feminine object), të cílët: who; whom; which (masculine plural), të cílat: who; whom; which (feminine plural), të cílit: to whom; whose (masculine), së cílës: to whom; whose (feminine), të cílëve: to whom; whose (masculine plural), të cílave: to whom; whose (feminine plural) }
  ndihmoj: { ndihmójë: he/she help (subjunctive) }
  lejoj: { lejóni: allow; you allow (polite or plural) }
  prezantoj: { prezantóhem: I introduce myself }
  kandidat: { kandidátët: the candidates }
  koleg: { kolégun: the colleague (object), kolége: colleague (a woman) }
  karrierë: { karriérën: the career (object), karriérës: "(of, to) the career" }
  shkruaj: { shkrúat: you wrote (polite or plural) }
  përgjegjësi: { përgjegjësísh: responsibilities (after çfarë), përgjegjësí: "responsibilities" }
  kompani: { kompanítë: the companies, kompaní: "companies" }
  bashkëpunoj: { bashkëpunójmë: we cooperate }
  shpërblim: { shpërblímin: the bonus; the reward (object) }
  ofroj: { ofrójmë: we offer }
  jap: { dhámë: we gave }
  ju lutem: { ju lútemi: we kindly ask you; please }
  paraqitem: { paraqíteni: you report (polite or plural), paraqítuni: report (polite command) }
  punësoj: { punësúam: we hired, punësójmë: we hire }
  njoftoj: { njoftónit: you were notifying; (if) you let know (polite or plural) }
  ngec: { ngéci: he/she/it got stuck }
  adresë: { adrésës: "(of, to) the address" }
  banoj: { banóni: you live (polite or plural) }
  dua: { dónin: they wanted, dója: "I wanted; I would like" }
  ndërroj: { ndërrónin: they were changing; change (after të in the past), ndërrój: I change; I replace }
  mendoj: { mendóni: you think (polite or plural) }
  mënyrë: { mënýrën: the way (object) }
  kam: { kénë: they have (subjunctive), kísha: "I had; I would have (after do të)" }
  jam: { jénë: they be (subjunctive), íshit: "you were (polite or plural); you would be (after do të)", íshte: "he/she/it was; would be (after do të)", ísha: "I was; I would be (after do të)" }
  flas: { flísni: you speak; speak! (polite or plural) }
  rregulloj: { rregullój: I fix; I set (a clock) }
  pushim: { pushíme: holidays }
  punoj: { punójë: he/she work (subjunctive), punónit: "you used to work; you were working (polite or plural); (that) you work" }
  gjendje: { gjéndje: able (në gjendje të + verb) }
  kohë: { kóhës: "(of, to) the time" }
  kontroll: { kontróllin: the control; the check-up (object) }
  siguri: { sigurísë: "(of, to) security" }
  kontrolloj: { kontrollójmë: we check }
  faturë: { fatúrat: the bills }
  porosi: { porosítë: the orders }
  mundësi: { mundësítë: the opportunities }
  humb: { humbás: I lose; I miss }
  pyetje: { pýetjen: the question (object) }
  shkoj: { shkói: "he/she went; it went" }
  person: { persón: "individual" }
  bëj: { bë́ja: "I was doing; I used to do; I used to make; ask (with pyetje)" }
  pres: { pret: "you wait; he/she waits; cuts; he/she receives (a visitor)" }
  orë: { órën: "the hour; o'clock (object); the clock; the watch" }
  pa: { pa: "to (in clock times)" }
  gjuhë: { gjúhë: "languages" }
  aftësi: { aftësí: "skills" }
  javë: { jávë: "weeks" }
  fitoj: { fitúar: "I win; I earn (participle); gained" }
