id: uglnag7l
title: Life online
titleSq: Jeta në internet
pic: globe-with-meridians
reasons: []
lessons:
  - id: lk7942sy
    title: Followers
    words:
      - { id: wo5wcq46, sq: rrjet, en: network; net, pos: noun, gender: m, def: rrjéti, pl: rrjéte }
      - { id: wu131zsn, sq: profíl, en: profile, pos: noun, gender: m, def: profíli, pl: profíle, pic: bust-in-silhouette }
      - { id: wp344vso, sq: postój, en: I post, pos: verb, past: postóva, part: postúar }
      - { id: wnh9utx4, sq: ndjékës, en: follower, pos: noun, gender: m, def: ndjékësi, pl: ndjékës }
      - { id: wwpk7gww, sq: komént, en: comment, pos: noun, gender: m, def: koménti, pl: koménte, pic: speech-balloon }
      - { id: wz8xgr4b, sq: sociál, en: social, pos: adjective, fem: sociále }
    sentences:
      - id: sk1kugkq
        sq: Sa orë në ditë kalon në rrjetet sociale?
        en: How many hours a day do you (informal) spend on social networks?
        also:
          - Sa orë në ditë (kalon|harxhon|rri) (ti) në (rrjetet|rrjete) sociale?
          - Sa orë (kalon|harxhon|rri) (në ditë në rrjetet sociale|në rrjetet sociale në ditë)?
        gap: sociale / social / socialë
      - id: spwvgefg
        sq: Në foton e{of} profilit dukesh dhjetë vjet më{more} i ri.
        en: In your profile photo you (informal) look ten years younger.
        also:
          - (Në foton|Te fotoja|Në fotografinë) e profilit (tënd) dukesh dhjetë (vjet|vite) më (i ri|e re).
          - (Ti) dukesh dhjetë (vjet|vite) më (i ri|e re) në foton e profilit (tënd).
          - Në (foton|fotografinë) tënde të profilit (ti) dukesh dhjetë (vjet|vite) më (i ri|e re).
        gap: profilit / profili / profilin
      - id: svpv30k8
        sq: Mos e{it} posto atë video pa{pa} më{me} pyetur!
        en: Don't post that video without asking me! (informal)
        also:
          - Mos (e) (posto|publiko) atë video pa më pyetur (mua)!
          - Atë video mos e (posto|publiko) pa më pyetur (mua)!
        gap: posto / poston / postuar
      - id: s6yo4mwb
        sq: Macja e{of} Gonit ka më{more} shumë ndjekës se unë.
        en: Goni's cat has more followers than I do.
        also:
          - Macja e Gonit ka më (shumë|tepër) ndjekës (se|sesa) (kam) unë.
      - id: stmllr5o
        sq: 'Tezja shkruan të njëjtin koment nën çdo foto: "Yll!"'
        en: 'My aunt writes the same comment under every photo: "A star!"'
        also:
          - '(Tezja|Halla) (ime) (shkruan|lë|bën) të njëjtin koment (nën çdo foto|poshtë çdo fotoje): "(Një) yll!"'
      - id: siorx7u3
        sq: Postova një foto dhe mora komente të papritura.
        en: I posted a photo and got unexpected comments.
        also:
          - (Unë) (postova|publikova) një (foto|fotografi) (dhe|e) (mora|më erdhën) komente të papritura.
      - id: sexd940s
        sq: Kjo këngëtare ka afro dy milionë ndjekës.
        en: This (female) singer has nearly two million followers.
        also:
          - Kjo këngëtare ka (afro|gati|pothuajse|thuajse|afërsisht) dy milionë ndjekës.
      - id: sonjq2sv
        sq: Të{you} lashë një koment, përgjigju kur të{to} kesh kohë.
        en: I left you (informal) a comment; reply when you have time.
        also:
          - (Unë) të (lashë|kam lënë) një koment, (përgjigju|më kthe përgjigje|kthe përgjigje) kur (të kesh|ke) kohë.
  - id: lcjhm7l3
    title: Try again
    words:
      - { id: wrx0ak0f, sq: përdorúes, en: user, pos: noun, gender: m, def: përdorúesi, pl: përdorúes }
      - { id: wtsn8ztt, sq: klikój, en: I click, pos: verb, past: klikóva, part: klikúar, pic: computer-mouse }
      - { id: wdojhh2n, sq: i vléfshëm, en: valid; valuable, pos: adjective, fem: e vléfshme }
      - { id: wuz9weat, sq: i pavléfshëm, en: invalid; worthless, pos: adjective, fem: e pavléfshme }
      - { id: wl079miv, sq: rivendós, en: I reset; I put back, pos: verb, past: rivendósa, part: rivendósur }
      - { id: w3cuqvjh, sq: rifillój, en: I start again, pos: verb, past: rifillóva, part: rifillúar, pic: counterclockwise-arrows-button }
    sentences:
      - id: szp9ffbk
        sq: Klikoni këtu për të rivendosur fjalëkalimin tuaj.
        en: Click here to reset your password. (polite)
        also:
          - (Klikoni|Shtypni) këtu (për (të|ta) rivendosur|që (të|ta) rivendosni) fjalëkalimin (tuaj).
          - Për (të|ta) rivendosur fjalëkalimin (tuaj), klikoni këtu.
        gap: rivendosur / rivendos / rifilluar
      - id: s2fcnwk5
        sq: Emri i{of} përdoruesit është i pavlefshëm, provoni përsëri.
        en: The user name is invalid, try again. (polite)
        also:
          - Emri i përdoruesit (është i pavlefshëm|nuk është i vlefshëm), (provoni|provojeni) (përsëri|sërish|prapë).
        gap: i pavlefshëm / i vlefshëm / e pavlefshme
      - id: sjy3rjjj
        sq: Kodi është i vlefshëm vetëm për pesë minuta.
        en: The code is valid for only five minutes.
        also:
          - Kodi (është i vlefshëm|vlen) (vetëm për|për vetëm|vetëm) pesë minuta.
      - id: s8ldc5wm
        sq: Klikova gabimisht dhe tani duhet të{to} rifilloj nga e para.
        en: I clicked by mistake and now I have to start again from scratch.
        also:
          - (Unë) klikova (gabimisht|pa dashje) (dhe|e) tani (më) duhet të (rifilloj|filloj|filloj përsëri) (nga e para|nga fillimi).
          - (Unë) klikova (gabimisht|pa dashje) (dhe|e) tani (më) duhet (të|ta) (nis|filloj|rifilloj) (nga e para|nga fillimi|nga zeroja).
      - id: sj6v6bk3
        sq: Oferta është e vlefshme vetëm për përdoruesit e rinj.
        en: The offer is valid only for new users.
        also:
          - Oferta (është e vlefshme|vlen) (vetëm|veç) për (përdoruesit e rinj|përdorues të rinj).
        gap: e vlefshme / i vlefshëm / e pavlefshme
      - id: s45t7zwr
        sq: Sapo erdhi interneti, mësimi rifilloi.
        en: As soon as the internet came back, the lesson started again.
        also:
          - Sapo (erdhi|u kthye|u rikthye) interneti, (mësimi rifilloi|rifilloi mësimi|mësimi filloi (përsëri|sërish|prapë)).
          - Mësimi rifilloi sapo (erdhi|u kthye|u rikthye) interneti.
          - Sapo interneti (erdhi|u kthye|u rikthye), (mësimi rifilloi|rifilloi mësimi|mësimi filloi (përsëri|sërish|prapë)).
      - id: s7q23or4
        sq: Sa herë që fus një kod, më{me} del i pavlefshëm.
        en: Every time I enter a code, it comes up as invalid.
        also:
          - (Sa herë (që)|Çdo herë që) (fus|fut|vendos|shkruaj) një kod, (më) del (si) i pavlefshëm.
      - id: so5ol1yi
        sq: Po të humbësh, mund ta rifillosh lojën.
        en: If you (informal) lose, you can start the game again.
        also:
          - (Po të humbësh|Nëse humb|Nëse humbet|Po humbe), mund (ta|të) (rifillosh lojën|(fillosh|nisësh) (lojën (përsëri|sërish|prapë|nga e para)|(përsëri|sërish|prapë) lojën)).
  - id: lbhsful9
    title: At the keyboard
    words:
      - { id: wqlfbysu, sq: teknologjí, en: technology, pos: noun, gender: f, def: teknologjía, pl: teknologjí }
      - { id: wqnf0ww0, sq: elektroník, en: electronic, pos: adjective, fem: elektroníke }
      - { id: w2u3vvzg, sq: prográm, en: program; programme, pos: noun, gender: m, def: prográmi, pl: prográme }
      - { id: w8fadrz4, sq: dósje, en: folder; file, pos: noun, gender: f, def: dósja, pl: dósje, pic: file-folder }
      - { id: wfqotjqd, sq: tastiérë, en: keyboard, pos: noun, gender: f, def: tastiéra, pl: tastiéra, pic: keyboard }
      - { id: wsjfkdsj, sq: përditësój, en: I update, pos: verb, past: përditësóva, part: përditësúar }
    sentences:
      - id: st6a1liw
        sq: Teknologjia është e mrekullueshme, kur punon.
        en: Technology is wonderful, when it works.
        also:
          - Teknologjia është (e mrekullueshme|mrekulli|fantastike), kur (punon|funksionon).
          - Kur (punon|funksionon), teknologjia është e mrekullueshme.
      - id: sguaw9a7
        sq: Biletën elektronike e{it} ke në dosjen "Udhëtime".
        en: You (informal) have the electronic ticket in the "Trips" folder.
        also:
          - (Ti) (e) ke biletën elektronike (në dosjen|te dosja) "Udhëtime".
          - Biletën elektronike e ke te dosja "Udhëtime".
          - ((Ti) (e) ke biletën elektronike|Biletën elektronike e ke) (në dosjen|te dosja) "Udhëtimet".
        gap: elektronike / elektronik / elektronikë
      - id: sq95vhxp
        sq: Që kur e{it} përditësova, programi është i papërdorshëm.
        en: Ever since I updated it, the program has been unusable.
        also:
          - (Që kur|Qëkur|Që nga koha që) e përditësova, programi (është|është bërë|ka qenë) i papërdorshëm.
          - Programi (është|është bërë|ka qenë) i papërdorshëm (që kur|qëkur) e përditësova.
          - (Që kur|Qëkur) e kam përditësuar, programi (është|është bërë|ka qenë) i papërdorshëm.
        gap: i papërdorshëm / i përdorshëm / e papërdorshme
      - id: s1s0tls6
        sq: Tastiera ime nuk i{them} ka të gjitha shkronjat e{of} shqipes.
        en: My keyboard doesn't have all the letters of Albanian.
        also:
          - Tastiera ime nuk (i) ka (të gjitha|gjithë) shkronjat (e shqipes|e gjuhës shqipe|shqipe).
          - Tastiera ime nuk (i) ka (të gjitha|gjithë) germat (e shqipes|e gjuhës shqipe).
      - id: s9pfg5e9
        sq: Mbylle programin dhe rihape pas një minute.
        en: Close the program and reopen it after a minute. (informal)
        also:
          - (Mbylle|Mbyll) programin (dhe|e) (rihape|hape (përsëri|sërish|prapë)) (pas|mbas) një minute.
      - id: szslrubq
        sq: Është e pamundur ta hapësh dosjen pa{pa} e{it} përditësuar telefonin.
        en: It's impossible to open the file without updating the phone.
        also:
          - Është e pamundur ((ta|të) hapësh (dosjen|skedarin)|të hapet dosja) pa (e) përditësuar (telefonin|celularin).
          - Është e pamundur të hapet skedari pa (e) përditësuar (telefonin|celularin).
        gap: e pamundur / e mundur / e pasigurt
      - id: s2yrwsro
        sq: Kamera nuk punon me këtë program.
        en: The camera doesn't work with this program.
        also:
          - Kamera nuk (punon|funksionon) me këtë program.
          - Me këtë program (kamera nuk (punon|funksionon)|nuk (punon|funksionon) kamera).
      - id: szltq1qm
        sq: Hiqi dosjet e vjetra para se ta përditësosh telefonin.
        en: Remove the old files before you update the phone. (informal)
        also:
          - (Hiqi|Hiq|Fshiji|Fshi) (dosjet e vjetra|skedarët e vjetër) (para|përpara) se (ta|të) përditësosh (telefonin|celularin).
          - (Para|Përpara) se (ta|të) përditësosh (telefonin|celularin), (hiqi|hiq|fshiji|fshi) (dosjet e vjetra|skedarët e vjetër).
  - id: lp1grzi8
    title: Too good to be true
    words:
      - { id: wwdlnfzq, sq: të dhë́na, en: data; details, pos: noun, gender: f, def: të dhë́nat, pic: bar-chart, note: Used in the plural. }
      - { id: wqecfjz3, sq: i rrémë, en: fake; false, pos: adjective, fem: e rréme }
      - { id: wp0lloa2, sq: mashtrím, en: scam; fraud, pos: noun, gender: m, def: mashtrími, pl: mashtríme }
      - { id: wprdk6tf, sq: i dyshímtë, en: suspicious, pos: adjective, fem: e dyshímtë }
      - { id: wa4t1sib, sq: mosbesím, en: distrust, pos: noun, gender: m, def: mosbesími }
      - { id: wx2zr935, sq: i pasígurt, en: unsafe; unsure, pos: adjective, fem: e pasígurt }
    sentences:
      - id: snos4ask
        sq: Mos ia jep askujt të dhënat e{of} kartës.
        en: Don't give anyone your card details. (informal)
        also:
          - Mos (ia|i) jep (askujt|njeriu|asnjeriu) të dhënat e kartës (sate).
          - Të dhënat e kartës (sate) mos ia jep (askujt|njeriu|asnjeriu).
          - Mos ia jep të dhënat e kartës (sate) askujt.
      - id: sfon7z85
        sq: Dikush ka hapur një profil të rremë me emrin tim.
        en: Someone has opened a fake profile in my name.
        also:
          - Dikush (ka hapur|hapi|ka krijuar) një profil (të rremë|fals) (me|në) emrin tim.
        gap: të rremë / të rreme / e rreme
      - id: se9w61nh
        sq: Ky mesazh më{me} duket i dyshimtë, mund të{to} jetë{jam} mashtrim.
        en: This message looks suspicious to me; it may be a scam.
        also:
          - (Mua) ky mesazh më duket i dyshimtë, (mund të jetë|ndoshta është|mbase është) (një) mashtrim.
      - id: sbb4wksh
        sq: Lajmet e rreme krijojnë mosbesim mes njerëzve.
        en: Fake news creates distrust among people.
        also:
          - Lajmet e rreme (krijojnë|sjellin|shkaktojnë) mosbesim ((mes|midis|ndërmjet) njerëzve|te njerëzit).
        gap: mosbesim / besim / besoj
      - id: sijqkde4
        sq: Mos bëj pagesa nga një rrjet i pasigurt.
        en: Don't make payments from an unsafe network. (informal)
        also:
          - Mos (bëj|kryej) pagesa (nga një rrjet i pasigurt|në një rrjet të pasigurt).
        gap: i pasigurt / i sigurt / e pasigurt
      - id: sv69nht2
        sq: Gjyshi e{it} shikon me mosbesim çdo gjë që është falas.
        en: Grandad looks with distrust at everything that is free.
        also:
          - Gjyshi (e) (shikon|sheh) me mosbesim (çdo gjë|gjithçka) (që është) falas.
          - Gjyshi (e) (shikon|sheh) (çdo gjë|gjithçka) (që është) falas me mosbesim.
      - id: s4bf7oqr
        sq: Dikush m'i vodhi të dhënat me një mesazh të rremë.
        en: Someone stole my details with a fake message.
        also:
          - Dikush ((m'i|më) (vodhi|ka vjedhur) të dhënat|(i) (vodhi|ka vjedhur) të dhënat e mia) me një mesazh (të rremë|fals).
      - id: sg2x4wy8
        sq: Pse u{them} besojmë kaq lehtë lajmeve të rreme?
        en: Why do we believe fake news so easily?
        also:
          - (Pse|Përse) u besojmë ((kaq|aq) (lehtë|kollaj) lajmeve të rreme|lajmeve të rreme (kaq|aq) (lehtë|kollaj))?
          - (Pse|Përse) (i) besojmë ((kaq|aq) (lehtë|kollaj) lajmet e rreme|lajmet e rreme (kaq|aq) (lehtë|kollaj))?
  - id: ly9jtdv8
    title: Staying in touch
    words:
      - { id: whf84ye5, sq: komunikój, en: I communicate, pos: verb, past: komunikóva, part: komunikúar }
      - { id: w5xf8kn7, sq: nëpërmjét, en: by means of; via, pos: preposition, also: [ përmes ] }
      - { id: wks4o90q, sq: médie, en: media, pos: noun, gender: f, def: média, pl: média, also: [ media ] }
      - { id: woh1e6zb, sq: rishikój, en: I review; I look at again, pos: verb, past: rishikóva, part: rishikúar }
      - { id: w8f8etae, sq: mosmarrëvéshje, en: disagreement, pos: noun, gender: f, def: mosmarrëvéshja, pl: mosmarrëvéshje }
      - { id: wyslbrmp, sq: reál, en: real, pos: adjective, fem: reále, also: [ i vërtetë ] }
    sentences:
      - id: ss2adkqu
        sq: Me kushërinjtë në Amerikë komunikojmë nëpërmjet internetit.
        en: We communicate with our cousins in America via the internet.
        also:
          - Me kushërinjtë (tanë) në Amerikë komunikojmë (nëpërmjet|përmes|me anë të) internetit.
          - (Ne) komunikojmë me kushërinjtë (tanë) në Amerikë (nëpërmjet|përmes|me anë të) internetit.
        gap: internetit / interneti / internetin
      - id: sc71t7kc
        sq: Jeta reale nuk është si në mediat sociale.
        en: Real life isn't like it is on social media.
        also:
          - Jeta (reale|e vërtetë) nuk është (si|siç është|ashtu si) në (mediat|rrjetet) sociale.
      - id: sqbl8xlx
        sq: Rishikoje mesazhin para se t'ia dërgosh shefit.
        en: Look at the message again before you send it to the boss. (informal)
        also:
          - ((Rishikoje|Rishiko) mesazhin|Shikoje (përsëri|edhe një herë|prapë) mesazhin) (para|përpara) se t'ia (dërgosh|nisësh|çosh) (shefit|shefes).
          - Shihe (përsëri|edhe një herë|prapë) mesazhin (para|përpara) se t'ia (dërgosh|nisësh|çosh) (shefit|shefes).
      - id: sabdjmb6
        sq: Mosmarrëveshjet zgjidhen më{more} mirë me kafe{coffee} sesa me mesazhe.
        en: Disagreements are settled better over coffee than by text.
        also:
          - Mosmarrëveshjet zgjidhen më mirë me (një) kafe (sesa|se) me (mesazhe|mesazh).
        gap: Mosmarrëveshjet / Marrëveshjet / Mosmarrëveshja
      - id: srs3f1t8
        sq: U njohëm nëpërmjet një aplikacioni, por dashuria është reale.
        en: We met via an app, but the love is real.
        also:
          - (Ne) (u njohëm|u takuam|jemi njohur) (nëpërmjet|përmes|me anë të) një aplikacioni, (por|po) dashuria është (reale|e vërtetë).
        gap: reale / real / realitet
      - id: sgs5wnrs
        sq: Mediat e{it} kanë ndryshuar mënyrën si komunikojmë.
        en: The media have changed the way we communicate.
        also:
          - (Mediat (e) kanë|Media (e) ka) ndryshuar mënyrën (si|se si|me të cilën) (ne) komunikojmë.
      - id: s9f7z9xa
        sq: Askush nuk e{it} mban mend arsyen e{of} mosmarrëveshjes.
        en: Nobody remembers the reason for the disagreement.
        also:
          - (Askush|Asnjeri) nuk (e) (mban mend|kujton) (arsyen|shkakun) e mosmarrëveshjes.
          - (Arsyen|Shkakun) e mosmarrëveshjes nuk e mban mend (askush|njeri).
          - Askujt nuk i kujtohet (arsyeja e|shkaku i) mosmarrëveshjes.
      - id: s525eklo
        sq: Interneti është mundësia jonë e vetme për të komunikuar.
        en: The internet is our only way to communicate.
        also:
          - Interneti është ((mundësia|mënyra) jonë e vetme|e vetmja (mundësi|mënyrë) që kemi) (për të komunikuar|që të komunikojmë).
  - id: ldl136za
    title: Switching off
    words:
      - { id: wfl6x8r9, sq: varësí, en: addiction; dependence, pos: noun, gender: f, def: varësía, pl: varësí }
      - { id: wnvw2o2w, sq: i pafúnd, en: endless, pos: adjective, fem: e pafúnd, pic: infinity }
      - { id: wztnwypl, sq: i dë́mshëm, en: harmful, pos: adjective, fem: e dë́mshme }
      - { id: wbgyd230, sq: robót, en: robot, pos: noun, gender: m, def: robóti, pl: robótë, pic: robot }
      - { id: wgbwy7wk, sq: modél, en: model, pos: noun, gender: m, def: modéli, pl: modéle }
      - { id: wi2n3znj, sq: i përdítshëm, en: daily; everyday, pos: adjective, fem: e përdítshme }
    sentences:
      - id: shgxa89w
        sq: Varësia nga telefoni është e dëmshme për gjumin.
        en: Addiction to the phone is harmful to sleep.
        also:
          - Varësia (nga telefoni|nga celulari|ndaj telefonit|prej telefonit) është e dëmshme për gjumin.
        gap: e dëmshme / i dëmshëm / e padëmshme
      - id: snzdvd5n
        sq: Grupi i{of} familjes është një bisedë e pafund.
        en: The family group is one endless conversation.
        also:
          - Grupi (i familjes|familjar) është (një) (bisedë (e pafund|pa fund|e pafundme)|muhabet (i pafund|pa fund)).
      - id: ssp74fn4
        sq: Kompjuteri më{me} kërkon të{to} vërtetoj se nuk jam robot.
        en: The computer is asking me to prove that I'm not a robot.
        also:
          - Kompjuteri (po) më kërkon (që) të (vërtetoj|provoj) (se|që) nuk jam (një) robot.
      - id: sbman6d1
        sq: Modeli i ri është njësoj, vetëm se kushton dyfish.
        en: The new model is the same, except that it costs double.
        also:
          - Modeli i ri është (njësoj|i njëjtë), (vetëm se|veçse|vetëm që|por) kushton (dyfish|dyfishin|dy herë më shumë).
          - Modeli i ri është (njësoj|i njëjtë|i njëjti), (vetëm se|veçse|përveçse) kushton (dyfish|dyfishin).
      - id: s5syvqm2
        sq: Interneti është bërë{bëhem} pjesë e{of} jetës së përditshme.
        en: The internet has become part of everyday life.
        also:
          - Interneti (është bërë|u bë) (një) pjesë e jetës (së|sonë të) përditshme.
          - Interneti (është bërë|u bë) pjesë e përditshmërisë.
        gap: së përditshme / i përditshëm / të përditshëm
      - id: sy8qtn0e
        sq: Një shëtitje e përditshme pa{pa} telefon të{you} bën mirë.
        en: A daily walk without a phone does you (informal) good.
        also:
          - Një (shëtitje|ecje|xhiro) e përditshme pa (telefon|celular) të bën mirë.
          - Të bën mirë një (shëtitje|ecje|xhiro) e përditshme pa (telefon|celular).
        gap: e përditshme / i përditshëm / e dëmshme
      - id: sei56a66
        sq: Është çmenduri të{to} paguash kaq shumë për modelin e ri.
        en: It's madness to pay so much for the new model.
        also:
          - Është (një) (çmenduri|marrëzi) (që) të (paguash|paguhet) (kaq|aq) (shumë) për modelin e ri.
      - id: sgndz049
        sq: Roboti vjen vërdallë nëpër shtëpi dhe e{it} frikëson macen.
        en: The robot wanders around the house and frightens the cat.
        also:
          - Roboti (vjen vërdallë|vjen rrotull|sillet vërdallë|sillet|endet|vërtitet|bredh) nëpër shtëpi (dhe (e)|e) (frikëson|tremb) macen.
story:
  title: Grandad goes viral
  scene: Leo asks Era why nobody watches his videos about the house. Grandad Sokol keeps interrupting.
  lines:
    - who: leo
      sq: Kam postuar dyzet video për shtëpinë dhe kam vetëm njëmbëdhjetë ndjekës.
      en: I've posted forty videos about the house and I have only eleven followers.
    - who: era
      sq: Dhjetë. Njëri është profil i rremë. E{it} hapa unë, se më erdhi keq.
      en: Ten. One is a fake profile. I opened it, because I felt sorry for you.
    - who: sokol
      sq: Era{name}, ky telefoni thotë se fjalëkalimi im është i pavlefshëm.
      en: Era, this phone says my password is invalid.
    - who: era
      sq: Prit, gjysh. Leo, videoja "Si thahet boja" zgjat dy orë. Është e pafund!
      en: Wait, Grandad. Leo, the video "How paint dries" lasts two hours. It's endless!
    - who: leo
      sq: Por është shumë e dobishme! Rrjetet sociale duan punë dhe durim.
      en: But it's very useful! Social networks take work and patience.
    - who: sokol
      sq: Tani më{me} pyet a jam robot. Në këtë moshë!
      en: Now it's asking me if I'm a robot. At my age!
    - who: era
      sq: Ma jep, ta rivendos unë. Gjysh, ç'janë gjithë këto komente?
      en: Give it here, I'll reset it for you. Grandad, what are all these comments?
    - who: sokol
      sq: Ku di unë? Që kur klikova diçka te Vjosa, nuk pushon.
      en: How should I know? Ever since I clicked something by the Vjosa, it hasn't stopped.
    - who: era
      sq: I{them} paske postuar të gjitha fotot e tua! Ke tetëdhjetë mijë ndjekës!
      en: You've gone and posted all your photos! You have eighty thousand followers!
    - who: leo
      sq: E pamundur! Duhet të{to} jetë{jam} ndonjë mashtrim. Në këtë duket vetëm veshi!
      en: Impossible! It must be some scam. In this one you can only see his ear!
    - who: era
      sq: Veshi ka dalë{dal} edhe në media. Një kompani nga Italia e{it} do{dua} si model.
      en: The ear has even been in the media. A company in Italy wants him as a model.
    - who: sokol
      sq: Tetëdhjetë mijë njerëz më{me} ndjekin? Mos i{him} thoni Dritës, se i{them} fton në dasmë.
      en: Eighty thousand people are following me? Don't tell Drita, or she'll invite them to the wedding.
    - who: leo
      sq: Unë rishikoj çdo video dhjetë herë. Cili është sekreti yt?
      en: I go over every video ten times. What's your secret?
    - who: sokol
      sq: "Teknologjia është si macja, bir: vjen te ai që nuk e{it} thërret."
      en: "Technology is like a cat, son: it comes to the one who doesn't call it."
    - who: sokol
      sq: Mos u mërzit, të{you} përmend unë nesër. Vetëm më{me} trego si ndizet.
      en: Cheer up, I'll give you a mention tomorrow. Just show me how it switches on.
names: [ Italía ]
glosses:
  - { id: weom8yme, sq: mbúshës, en: charger (Kosovo), pos: noun, gender: m, def: mbúshësi }
  - { id: w90lidjb, sq: i papërdórshëm, en: unusable, pos: adjective }
  - { id: w6ll6ja3, sq: shkrónjë, en: letter (of the alphabet), pos: noun, gender: f, def: shkrónja }
  - { id: wsj7g03r, sq: riháp, en: I reopen, pos: verb }
  - { id: wwp9a5qt, sq: tháhem, en: I dry; I get dry, pos: verb }
  - { id: w8klm304, sq: në qóftë se, en: if, pos: conjunction }
  - { id: wiv8roru, sq: áfro, en: nearly; about, pos: adverb }
  - { id: wpm5qiqi, sq: çmendurí, en: madness, pos: noun, gender: f, def: çmenduría }
  - { id: ws0bvj20, sq: vërdállë, en: around; round and round, pos: adverb }
  - { id: w6dmma99, sq: frikësój, en: I frighten, pos: verb }
  - { id: wvq5i85k, sq: më érdhi keq, en: I felt sorry, pos: phrase }
forms:
  rrjet: { rrjétet: the networks }
  profil: { profílit: of the profile }
  postoj: { postó: post! }
  i papritur: { të paprítura: unexpected (feminine plural) }
  klikoj: { klikóni: click! (polite or plural) }
  përdorues: { përdorúesit: of the user; the users }
  rifilloj: { rifillói: it started again, rifillósh: (that you) start again }
  dosje: { dósjen: the folder; the file (object), dósjet: the files; the folders }
  shkronjë: { shkrónjat: the letters }
  shqip: { shqípes: of Albanian }
  program: { prográmin: the program (object) }
  rihap: { rihápe: reopen it! }
  minutë: { minúte: (of) a minute }
  hap: { hápësh: (that you) open }
  kartë: { kártës: of the card }
  krijoj: { krijójnë: they create }
  komunikoj: { komunikójmë: we communicate }
  internet: { internétit: (of) the internet }
  medie: { médiat: the media }
  rishikoj: { rishikóje: look at it again! }
  dërgoj: { dërgósh: (that you) send }
  shef: { shéfit: to the boss; of the boss }
  mosmarrëveshje: { mosmarrëvéshjet: the disagreements, mosmarrëvéshjes: of the disagreement }
  zgjidh: { zgjídhen: they are settled; they are solved }
  njoh: { u njóhëm: we met; we got to know each other }
  gjumë: { gjúmin: sleep (object) }
  thahem: { tháhet: it dries }
  pushoj: { pushón: it stops; he/she rests }
  ndjek: { ndjékin: they follow }
  thërras: { thërrét: you call; he/she calls }
  ndez: { ndízet: it is switched on }
  këngëtar: { këngëtáre: singer (female) }
  milion: { miliónë: million (after a number) }
  përgjigjem: { përgjígju: answer!; reply! }
  fut: { fus: I put in; I enter }
  heq: { híqi: remove them! }
  përditësoj: { përditësósh: (that you) update }
  vjedh: { vódhi: he/she stole }
  besoj: { besójmë: we believe }
  lajm: { lájmeve: to the news; of the news }
  arsye: { arsýen: the reason (object) }
  model: { modélin: the model (object) }
  frikësoj: { frikësón: you frighten; he/she/it frightens }
  aplikacion: { aplikacióni: the app; (of) an app }
  kaloj: { kalón: you spend (time); you pass; he/she/it passes }
  dal: { del: you go out; he/she/it comes out; it comes up, dálë: he/she goes out (after të); gone out; appeared }
  punoj: { punón: you work; he/she/it works }
  them: { thóni: tell!; you say (polite or plural) }
  dukem: { dúket: he/she/it looks; it seems; it can be seen }
  që: { që: since (a time) }
  në: { në: in; to; at; on; per }
  vij: { érdhi: he/she came; it came }
  kërkoj: { kërkón: you look for; he/she looks for (also asks for); it asks }
  jam: { ë́shtë: he/she/it is; has (with an -em verb's participle) }
  dua: { dúan: they want; they love; they need }
  a: { a: (opens a yes-or-no question); or; whether }
  pyes: { pýet: you ask; he/she asks; it asks }
  ku: { ku: 'where; how (in "ku di unë?")' }
  se: { se: that; because; than; or else }
  mbush: { mbúshe: fill it; you filled; charge it }
