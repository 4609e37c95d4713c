id: usn6qh45
title: "Bank, post and papers"
titleSq: "Banka, posta dhe dokumentet"
pic: bank
reasons: [ roots ]
lessons:
  - id: l4euo8r1
    title: At the cash machine
    words:
      - { id: w9v4iiqu, sq: llogarí, en: account, pos: noun, gender: f, def: llogaría, pl: llogarí }
      - { id: wenlkyos, sq: bankomát, en: cash machine, pos: noun, gender: m, def: bankomáti, pl: bankomáte, pic: atm-sign }
      - { id: w2q4vweo, sq: tërhéq, en: I withdraw; I pull, pos: verb, past: tërhóqa, part: tërhéqur }
      - { id: ws4otel5, sq: kod, en: code, pos: noun, gender: m, def: kódi, pl: kóde, pic: input-numbers }
      - { id: wtg6ly7z, sq: borxh, en: debt, pos: noun, gender: m, def: bórxhi, pl: bórxhe, note: '"Të kam borxh" is "I owe you".' }
      - { id: wohz8mrr, sq: këmbéj, en: I change (money), pos: verb, past: këmbéva, part: këmbýer, pic: currency-exchange }
    sentences:
      - id: sglcof0t
        sq: Dua të{to} hap një llogari në këtë bankë.
        en: I want to open an account at this bank.
        also:
          - (Unë) (dua|dëshiroj) të hap (një) llogari (në këtë|te kjo) bankë.
        gap: këtë / kjo / kësaj
      - id: sxj3f9ci
        sq: Ky bankomat nuk ma kthen kartën.
        en: This cash machine won't give me my card back.
        also:
          - Ky bankomat nuk (po) (ma|më) (kthen|jep) kartën.
        gap: Ky / Këtë / Këtij
      - id: sq7md5r0
        sq: E{it} kam harruar kodin e{of} kësaj karte.
        en: I have forgotten the code for this card.
        also:
          - (Unë) (e) (kam harruar|harrova) kodin (e kësaj karte|për këtë kartë).
        gap: kësaj / këtij / këtë
      - id: sl3c6fpp
        sq: Sa mund të{to} tërheq nga kjo llogari?
        en: How much can I withdraw from this account?
        also:
          - Sa (para|lekë) mund të tërheq (nga kjo llogari|prej kësaj llogarie)?
      - id: sjsw3urb
        sq: Ku mund t'i këmbej këta dollarë?
        en: Where can I change these dollars?
        also:
          - Ku mund (t'i|të) (këmbej|thyej|ndërroj) këta dollarë?
          - Këta dollarë ku mund t'i (këmbej|thyej)?
      - id: s7gfao8d
        sq: Atij i{him} kam borxh një mijë lekë.
        en: I owe him a thousand lekë.
        also:
          - (Unë|Atij) i kam (borxh një mijë lekë|një mijë lekë borxh).
          - I kam (borxh një mijë lekë|një mijë lekë borxh).
          - (Unë) i kam (borxh atij një mijë lekë|një mijë lekë borxh atij).
          - (Unë) i detyrohem (atij) një mijë lekë.
      - id: snk74n40
        sq: Bankomati është përballë atij dyqani.
        en: The cash machine is opposite that shop.
        also:
          - Bankomati ndodhet përballë atij dyqani.
          - Përballë atij dyqani është bankomati.
      - id: sw1h4xhs
        sq: Ai do të ma kthejë borxhin pas dy javësh.
        en: He will repay his debt to me in two weeks.
        also:
          - (Ai) do (të) (ma|më) (kthejë|lajë|paguajë) borxhin (pas dy javësh|mbas dy javësh|për dy javë).
          - Borxhin do (të) ma (kthejë|lajë|paguajë) (pas dy javësh|për dy javë).
  - id: lbcyx20w
    title: Sending a parcel
    words:
      - { id: wvqvh9ls, sq: páko, en: parcel; packet, pos: noun, gender: f, def: pákoja, pl: páko, pic: package }
      - { id: wixaw1rx, sq: púllë, en: postage stamp, pos: noun, gender: f, def: púlla, pl: púlla }
      - { id: wj80qdbs, sq: postiér, en: postman, pos: noun, gender: m, def: postiéri, pl: postiérë }
      - { id: w8sg39fz, sq: dorëzój, en: I hand in; I deliver, pos: verb, past: dorëzóva, part: dorëzúar }
      - { id: wgava4rk, sq: peshój, en: I weigh, pos: verb, past: peshóva, part: peshúar, pic: balance-scale }
      - { id: wslhv9zy, sq: lístë, en: list, pos: noun, gender: f, def: lísta, pl: lísta, pic: spiral-notepad }
    sentences:
      - id: sjoidlkj
        sq: Sa peshon kjo pako?
        en: How much does this parcel weigh?
        also:
          - Kjo pako sa peshon?
        gap: kjo / këtë / kësaj
      - id: s2lctlsi
        sq: Më{me} duhen dy pulla për këtë zarf.
        en: I need two stamps for this envelope.
        also:
          - (Mua më duhen|Kam nevojë për|Dua) dy pulla për këtë zarf.
          - Për këtë zarf më duhen dy pulla.
      - id: suroceaa
        sq: Postieri ia dorëzoi pakon asaj zonje.
        en: The postman delivered the parcel to that lady.
        also:
          - Postieri (ia|i) (dorëzoi|dha|çoi) (pakon asaj zonje|asaj zonje pakon).
        gap: asaj / atij / ajo
      - id: s9q9mymf
        sq: Emri im nuk është në atë listë.
        en: My name isn't on that list.
        also:
          - Emri im nuk është tek ajo listë.
          - Në atë listë nuk është emri im.
      - id: scagxx4l
        sq: Postieri i{of} kësaj lagjeje i{them} njeh të gjithë.
        en: This neighbourhood's postman knows everyone.
        also:
          - Postieri i kësaj (lagjeje|zone) (i) njeh të gjithë.
      - id: si3paai1
        sq: Sa është çmimi i{of} këtyre pullave?
        en: What is the price of these stamps?
        also:
          - Cili është çmimi i këtyre pullave?
          - Sa kushtojnë këto pulla?
        gap: këtyre / këto / kësaj
      - id: sldeob53
        sq: Ku duhet t'i dorëzoj këto letra?
        en: Where do I have to hand in these papers?
        also:
          - Ku duhet (t'i|të) dorëzoj këto (letra|dokumente)?
          - Këto (letra|dokumente) ku duhet t'i dorëzoj?
      - id: s3cppkx5
        sq: Kjo është lista e{of} gjërave që po{ing} dërgoj.
        en: This is the list of the things that I am sending.
        also:
          - Kjo është lista e (gjërave|sendeve) që (unë) (po dërgoj|po nis|dërgoj|jam duke dërguar).
          - Kjo është lista me (gjërat|sendet) që po (dërgoj|nis).
  - id: l4o7hb7n
    title: Fill in this form
    words:
      - { id: wdml30s3, sq: dokumént, en: document, pos: noun, gender: m, def: dokuménti, pl: dokuménte, pic: page-facing-up }
      - { id: wg1760xy, sq: formulár, en: form (to fill in), pos: noun, gender: m, def: formulári, pl: formulárë, pic: clipboard }
      - { id: wordlijl, sq: plotësój, en: I fill in, pos: verb, past: plotësóva, part: plotësúar }
      - { id: wwh9bmn4, sq: firmós, en: I sign, pos: verb, past: firmósa, part: firmósur, pic: writing-hand, also: [ nënshkruaj ] }
      - { id: wdno5q90, sq: vúlë, en: official stamp; seal, pos: noun, gender: f, def: vúla, pl: vúla }
      - { id: wvdkw7g8, sq: i plótë, en: full; complete, pos: adjective, fem: e plótë }
    sentences:
      - id: seebl00l
        sq: Plotësoni këtë formular, ju lutem.
        en: Fill in this form, please. (polite)
        also:
          - Plotësojeni këtë formular, ju lutem.
          - Ju lutem, (plotësoni|plotësojeni) këtë formular.
        gap: këtë / ky / këtij
      - id: so77wxkf
        sq: Këtij dokumenti i{him} mungon vula.
        en: This document is missing the stamp.
        also:
          - I mungon vula këtij dokumenti.
          - (Në këtë|Te ky) dokument mungon vula.
        gap: Këtij / Kësaj / Ky
      - id: s7frni8f
        sq: Firmosni në fund të{of} kësaj faqeje.
        en: Sign at the bottom of this page. (polite)
        also:
          - (Firmosni|Nënshkruani) në (fund të|fundin e) kësaj faqeje.
        gap: kësaj / këtij / kjo
      - id: spy4caa0
        sq: Shkruani këtu emrin tuaj të plotë.
        en: Write your full name here. (polite)
        also:
          - Shkruani emrin (tuaj të|e) plotë këtu.
          - (Shkruani këtu|Këtu shkruani) emrin (tuaj të|e) plotë.
          - Shkruajeni (këtu emrin tuaj të plotë|emrin tuaj të plotë këtu).
      - id: slok1yr4
        sq: Atë nuk e{it} firmos pa{pa} e{it} lexuar.
        en: I won't sign that without reading it.
        also:
          - (Unë) nuk (e|do ta) (firmos|nënshkruaj) (atë) pa e lexuar.
          - Atë nuk (e|do ta) (firmos|nënshkruaj) pa e lexuar.
      - id: s9ry9aqo
        sq: Atë formular e{it} kam plotësuar tri herë.
        en: I have filled in that form three times.
        also:
          - (Unë) e (kam plotësuar|plotësova) atë formular (tri|tre) herë.
          - Atë formular e (kam plotësuar|plotësova) (tri|tre) herë.
      - id: sjclcezo
        sq: Pa{pa} këtë vulë, dokumentet nuk vlejnë.
        en: Without this stamp, the documents aren't valid.
        also:
          - Dokumentet nuk (vlejnë|kanë vlerë|janë të vlefshme) pa këtë vulë.
          - Pa këtë vulë, dokumentet nuk (kanë vlerë|janë të vlefshme).
      - id: sbs5w1sj
        sq: Plotësoni vetëm njërin nga këta formularë.
        en: Fill in only one of these forms. (polite)
        also:
          - Plotësoni (vetëm|veç) (njërin|një) (nga këta formularë|prej këtyre formularëve).
  - id: l7dbyk1k
    title: The residence permit
    words:
      - { id: wygtsx67, sq: léje, en: permit; permission, pos: noun, gender: f, def: léja, pl: léje, note: '"Me leje" is "excuse me" when you squeeze past.' }
      - { id: w71z8d1f, sq: certifikátë, en: certificate, pos: noun, gender: f, def: certifikáta, pl: certifikáta, pic: scroll }
      - { id: wxtbtaoq, sq: letërnjoftím, en: identity card, pos: noun, gender: m, def: letërnjoftími, pl: letërnjoftíme, pic: identification-card }
      - { id: wnyt044n, sq: skadón, en: it expires, pos: verb, past: skadói, part: skadúar }
      - { id: whfd1oqh, sq: i nevójshëm, en: necessary, pos: adjective, fem: e nevójshme }
      - { id: who3a7ks, sq: personál, en: personal, pos: adjective, fem: personále }
    sentences:
      - id: sgxzfc3t
        sq: Kjo leje skadon në fund të{of} këtij viti.
        en: This permit expires at the end of this year.
        also:
          - Kjo leje (skadon|mbaron) në (fund të|fundin e) këtij viti.
          - Kësaj lejeje i (mbaron|skadon) afati në (fund të|fundin e) këtij viti.
        gap: këtij / kësaj / këtë
      - id: sma0mrpq
        sq: A keni letërnjoftim ose pasaportë?
        en: Do you have an identity card or a passport? (polite)
        also:
          - (A|Ju) keni (një) (letërnjoftim|kartë identiteti) (ose|apo) (një) pasaportë?
          - Keni (letërnjoftim|kartë identiteti) (ose|apo) pasaportë?
      - id: sijtw9bl
        sq: Data e{of} asaj certifikate është e gabuar.
        en: The date of that certificate is wrong.
        also:
          - Data (e asaj certifikate|në atë certifikatë) është (e gabuar|gabim).
        gap: asaj / atij / atë
      - id: slkm9bcc
        sq: A janë të nevojshme të gjitha këto dokumente?
        en: Are all these documents necessary?
        also:
          - (A) (janë të nevojshme|duhen|nevojiten) (të gjitha|gjithë) këto dokumente?
          - Të gjitha këto dokumente janë të nevojshme?
          - (A) janë të gjitha këto dokumente të nevojshme?
        gap: këto / këta / këtyre
      - id: sb7icqu9
        sq: Numrin personal e{it} gjeni në letërnjoftim.
        en: You'll find the personal number on the identity card. (polite)
        also:
          - (E|Do ta) gjeni numrin personal (në letërnjoftim|te letërnjoftimi).
          - Numrin personal (e|do ta) gjeni (në letërnjoftim|te letërnjoftimi|në kartën e identitetit).
      - id: slyf7wow
        sq: Më{me} duhet certifikata e{of} lindjes së gjyshes.
        en: I need Grandma's birth certificate.
        also:
          - (Mua) më (duhet|nevojitet) certifikata e lindjes (së|e) gjyshes.
          - Kam nevojë për certifikatën e lindjes (së|të) gjyshes.
      - id: so3v9tl4
        sq: Kush u{them} dha leje atyre njerëzve?
        en: Who gave those people permission?
        also:
          - Kush u (dha|ka dhënë) (leje atyre njerëzve|atyre njerëzve leje)?
          - Kush ua dha lejen atyre njerëzve?
      - id: sppj8uem
        sq: Për lejen duhen disa të dhëna personale.
        en: Some personal details are needed for the permit.
        also:
          - Për lejen (duhen|nevojiten) (disa|ca) të dhëna personale.
          - (Duhen|Nevojiten) (disa|ca) të dhëna personale për lejen.
          - Disa të dhëna personale (duhen|nevojiten|janë të nevojshme) për lejen.
  - id: llssphsy
    title: The fifth counter
    words:
      - { id: we7gr84f, sq: sportél, en: counter; service window, pos: noun, gender: m, def: sportéli, pl: sportéle }
      - { id: wtcnhaga, sq: nëpúnës, en: clerk; official, pos: noun, gender: m, def: nëpúnësi, pl: nëpúnës, pic: man-office-worker }
      - { id: wbhs2nwf, sq: información, en: information, pos: noun, gender: m, def: informacióni, pl: informacióne, pic: information }
      - { id: wnygejl5, sq: durím, en: patience, pos: noun, gender: m, def: durími }
      - { id: wp1db9sw, sq: fotokópje, en: photocopy, pos: noun, gender: f, def: fotokópja, pl: fotokópje }
      - { id: wlcnruse, sq: i péstë, en: fifth, pos: adjective, fem: e péstë }
    sentences:
      - id: s7hm3agn
        sq: Për informacion, shkoni te sporteli i pestë.
        en: For information, go to the fifth counter. (polite)
        also:
          - Për informacion, shkoni në sportelin e pestë.
          - Shkoni (te sporteli i pestë|në sportelin e pestë) për informacion.
      - id: scaqfx2w
        sq: Fotokopjen ia dhashë atij nëpunësi.
        en: I gave the photocopy to that clerk.
        also:
          - (Unë) (ia|i) dhashë fotokopjen (atij nëpunësi|asaj nëpunëseje).
          - (Unë) (ia|i) dhashë atij nëpunësi fotokopjen.
          - (Ia dhashë fotokopjen|Fotokopjen ia dhashë) (atij punonjësi|asaj punonjëseje|asaj nëpunëseje).
        gap: atij / asaj / atë
      - id: sj5ogv9s
        sq: Në këto zyra duhet shumë durim.
        en: In these offices you need a lot of patience.
        also:
          - (Në|Te) këto zyra (të duhet|duhet|nevojitet|duhet të kesh) shumë durim.
          - (Të) duhet shumë durim në këto zyra.
          - Në këto zyra (ke|keni) nevojë për shumë durim.
      - id: sbt0vlop
        sq: Radha e{of} këtij sporteli nuk lëviz fare.
        en: This counter's queue isn't moving at all.
        also:
          - Radha (e këtij sporteli|te ky sportel|në këtë sportel) nuk (po) (lëviz|ecën) (fare|aspak).
        gap: këtij / ky / kësaj
      - id: stcxzmm0
        sq: Nga kush e{it} morët këtë informacion?
        en: Who did you get this information from? (polite)
        also:
          - (Nga kush|Prej kujt) e (morët|keni marrë) këtë informacion?
          - Këtë informacion nga kush e morët?
      - id: shovvv23
        sq: Nëpunësi kërkon një fotokopje të{of} këtyre dokumenteve.
        en: The clerk is asking for a photocopy of these documents.
        also:
          - (Nëpunësi|Nëpunësja) (po) kërkon një fotokopje të këtyre dokumenteve.
        gap: këtyre / këto / këtij
      - id: suvzvkt7
        sq: Kjo është hera e pestë që vij këtu.
        en: This is the fifth time I've come here.
        also:
          - (Kjo) është hera e pestë që (po) vij këtu.
          - (Kjo) është hera e pestë që kam ardhur këtu.
      - id: sctqf57d
        sq: Zonjusha tek ai sportel është shumë e sjellshme.
        en: The young lady at that counter is very polite.
        also:
          - (Zonjusha|Vajza) (tek ai sportel|në atë sportel) është shumë e sjellshme.
          - (Zonjusha|Vajza) te ai sportel është shumë e sjellshme.
  - id: liuty4sp
    title: "Is that possible?"
    words:
      - { id: wy7yn1zt, sq: i múndur, en: possible, pos: adjective, fem: e múndur }
      - { id: w10dsya5, sq: i pamúndur, en: impossible, pos: adjective, fem: e pamúndur }
      - { id: wlwz1ytw, sq: mjaftón, en: it is enough, pos: verb, past: mjaftói, part: mjaftúar }
      - { id: w2yqkgvg, sq: ekzistój, en: I exist, pos: verb, past: ekzistóva, part: ekzistúar }
      - { id: wtpwbjg3, sq: i mjaftúeshëm, en: sufficient, pos: adjective, fem: e mjaftúeshme }
      - { id: wfp3qsg7, sq: veç, en: separately; only, pos: adverb, note: 'Before a noun it means "apart from".' }
    sentences:
      - id: s7p631j6
        sq: A është e mundur këtë javë?
        en: Is it possible this week?
        also:
          - (A) (është e mundur|ka mundësi) këtë javë?
          - Këtë javë (a) (është e mundur|ka mundësi)?
        gap: këtë / kjo / këtij
      - id: sf8onpbp
        sq: Sipas këtij kompjuteri, unë nuk ekzistoj.
        en: According to this computer, I don't exist.
        also:
          - Sipas këtij kompjuteri, nuk ekzistoj.
          - (Unë) nuk ekzistoj sipas këtij kompjuteri.
        gap: këtij / ky / këtë
      - id: s5ccapnt
        sq: Mjafton një foto apo duhen dy?
        en: Is one photo enough, or are two needed?
        also:
          - (A) mjafton një (foto|fotografi) apo (duhen|nevojiten) dy?
          - Një foto (mjafton|është e mjaftueshme) apo duhen dy?
      - id: shkqtmx0
        sq: Pa{pa} atë dokument është e pamundur.
        en: Without that document it is impossible.
        also:
          - (Është e pamundur|Nuk është e mundur) pa atë dokument.
      - id: s4cf2q31
        sq: Nuk kam para{money} të mjaftueshme në atë llogari.
        en: I don't have sufficient money in that account.
        also:
          - (Unë) nuk kam (para të mjaftueshme|mjaft para|mjaftueshëm para) në atë llogari.
          - Në atë llogari nuk kam para të mjaftueshme.
          - (Unë) nuk kam (mjaft|mjaftueshëm) lekë në atë llogari.
      - id: s9qa6tpa
        sq: Këto dy fatura do{will} t'i paguaj veç.
        en: I will pay these two bills separately.
        also:
          - (Unë) do (t'i|të) paguaj (veç këto dy fatura|këto dy fatura veç|këto dy fatura veçmas|këto dy fatura veç e veç).
          - Këto dy fatura do t'i paguaj (veçmas|veç e veç).
      - id: sf5nvig6
        sq: Veç kësaj, zyra mbyllet në orën dy.
        en: Apart from this, the office closes at two o'clock.
        also:
          - (Veç|Përveç) kësaj, zyra mbyllet në (orën) dy.
        gap: kësaj / kjo / këtë
      - id: s3pydcmi
        sq: A është e mundur të{to} ktheheni nesër?
        en: Is it possible for you to come back tomorrow? (polite)
        also:
          - (A) (është e mundur|keni mundësi|ka mundësi) (që) të (ktheheni|vini përsëri|vini prapë) nesër?
          - (A) është e mundur (që ju|për ju) të ktheheni nesër?
          - (A) mund të (ktheheni|vini përsëri|vini prapë) nesër?
story:
  title: This paper, that paper
  scene: Ema needs a residence permit, and has brought Goni for support. The teacher plays the clerk.
  lines:
    - who: ema
      sq: Mirëdita. Ja formulari, certifikata dhe pesë fotokopje të{of} kësaj pasaporte.
      en: Good afternoon. Here are the form, the certificate and five photocopies of this passport.
    - who: teacher
      sq: Për këtë leje ju duhet edhe një llogari në bankë.
      en: For this permit you also need a bank account.
    - who: ema
      sq: Banka nuk ma hap atë llogari pa{pa} këtë leje.
      en: The bank won't open that account for me without this permit.
    - who: teacher
      sq: Ashtu është. Pa{pa} atë letër nuk ju jap dot këtë.
      en: That's right. Without that paper I can't give you this one.
    - who: ema
      sq: Atëherë cilën duhet të{to} marr në fillim?
      en: Then which one should I get first?
    - who: teacher
      sq: Të dyja.
      en: Both.
    - who: ema
      sq: Goni, a ke ndonjë kushëri në këtë zyrë?
      en: Goni, have you got a cousin in this office?
    - who: goni
      sq: Asnjë. Më{me} vjen turp. Mos ia thuaj askujt.
      en: Not one. I'm ashamed. Don't tell anyone.
    - who: ema
      sq: Mirë, do të pres para{before} këtij sporteli. Kam durim dhe kam drekën me vete.
      en: Fine, I'll wait in front of this counter. I have patience, and I have my lunch with me.
    - who: teacher
      sq: Një moment. E{it} njoh erën e{of} këtij byreku. Kush e{it} ka bërë{bëj}?
      en: One moment. I know the smell of this byrek. Who made it?
    - who: ema
      sq: Drita{name}, e ëma e{of} Arbenit.
      en: Drita, Arben's mother.
    - who: teacher
      sq: Ju jeni nusja e{of} Dritës? Asaj gruaje i{him} kam borxh njëqind dreka!
      en: You're Drita's daughter-in-law? I owe that woman a hundred lunches!
    - who: ema
      sq: Pra, nuk është më{more} e pamundur?
      en: So it isn't impossible any more?
    - who: teacher
      sq: "Sapo u kujtova: ekziston edhe një formular tjetër. Ja vula. Të fala Dritës!"
      en: "I've just remembered: there is another form. Here's the stamp. Regards to Drita!"
    - who: goni
      sq: Një byrek më{more} i fortë se gjithë fisi im!
      en: A byrek more powerful than my whole clan!
forms:
  djalë: { djáli: "the boy; the son; (of, to) a boy" }
  byrek: { byréku: "the byrek; (of, to) a byrek" }
  kompjuter: { kompjúteri: "the computer; (of, to) a computer" }
  nëpunës: { nëpúnësi: "the clerk; (of, to) a clerk" }
  sportel: { sportéli: "the counter; (of, to) a counter" }
  dyqan: { dyqáni: "the shop; (of, to) a shop" }
  ky: { këtíj: "this (masculine; of, to, from)" }
  këta: { këtýre: "these (of, to, from)" }
  ndërtesë: { ndërtése: "building (of, to, behind)" }
  zyrë: { zýre: "office (of, to, from)" }
  kthej: { kthen: you give back; he/she/it gives back, kthéjë: he/she gives back (after të) }
  kod: { kódin: the code (object) }
  kartë: { kárte: "card (of, to, from)" }
  peshoj: { peshón: you weigh; he/she/it weighs }
  dorëzoj: { dorëzói: he/she delivered }
  pako: { pákon: the parcel (object) }
  zonjë: { zónje: "lady (of, to, from)" }
  lagje: { lágjeje: "neighbourhood (of, to, from)" }
  pullë: { púllave: of the stamps }
  plotësoj: { plotësóni: fill in! (polite or plural); you fill in }
  firmos: { firmósni: sign! (polite or plural); you sign }
  faqe: { fáqeje: "page (of, to, from)" }
  dokument: { dokuménti: "the document; (of, to) a document", dokuméntet: the documents, dokuménteve: of the documents }
  vlen: { vléjnë: they are valid; they are worth }
  certifikatë: { certifikáte: "certificate (of, to, from)" }
  lindje: { líndjes: of birth; of the east }
  njeri: { njérëzve: to or of the people }
  fotokopje: { fotokópjen: the photocopy (object) }
  mbyll: { mbýllet: it closes }
  pasaportë: { pasapórte: "passport (of, to, from)" }
  cili: { cílën: which (feminine object) }
  drekë: { drékën: the lunch (object) }
  erë: { érën: the smell; the wind (object) }
  grua: { grúaje: "woman (of, to, from)" }
  ekzistoj: { ekzistón: you exist; he/she/it exists }
  hap: { hap: I open; you open; he/she/it opens }
  lëviz: { lëvíz: I move; you move; he/she/it moves }
  borxh: { bórxhin: the debt (object), borxh: 'debt; owed (kam borxh is "I owe")' }
  javë: { jávësh: "weeks (after pas, para or prej)" }
  gjë: { gjë́rave: of or to the things }
  njëri: { një́rin: one of them (masculine object) }
  leje: { léjen: the permit; the permission (object) }
  kthehem: { kthéheni: you come back (polite or plural) }
  jap: { jépini: give him/her! (polite or plural) }
  ai: { atíj: "to him; of that; that (of, to, from)" }
  ajo: { asáj: "to her; of that; that (of, to, from)" }
  ata: { atýre: "to them; of those; those (of, to, from)" }
  marr: { mórët: you took (polite or plural); you got }
  veç: { veç: separately; only; apart from }
  kjo: { kësáj: of this; to this (feminine); this (after a preposition) }
  turp: { turp: "shame; embarrassment; më vjen turp: I am ashamed" }
glosses:
  - { id: wlokfogw, sq: atësí, en: father's name (on a form), pos: noun, gender: f, def: atësía }
  - { id: wl6m7tv7, sq: me véte, en: with me; with you; with oneself, pos: phrase }
