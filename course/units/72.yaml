id: unsofolc
title: The wedding
titleSq: Dasma
pic: wedding
reasons: [ partner, family ]
lessons:
  - id: leuhp2vm
    title: The big day
    words:
      - { id: wxenv9wh, sq: ceremoní, en: ceremony, pos: noun, gender: f, def: ceremonía, pl: ceremoní }
      - { id: wdjrb7cl, sq: krushk, en: in-law (from the other family), pos: noun, gender: m, def: krúshku, pl: krushq, note: The krushq are also the party that comes to fetch the bride. }
      - { id: wm3rkw3p, sq: dasmór, en: wedding guest, pos: noun, gender: m, def: dasmóri, pl: dasmórë }
      - { id: w4vxgzkz, sq: véllo, en: veil, pos: noun, gender: f, def: vélloja, pl: véllo, pic: woman-with-veil }
      - { id: wyj8w0qk, sq: speciál, en: special, pos: adjective, fem: speciále, also: [ i veçantë ] }
      - { id: wvofbtaz, sq: buqétë, en: bouquet, pos: noun, gender: f, def: buqéta, pl: buqéta, pic: bouquet }
    sentences:
      - id: s8gfqw3l
        sq: Ceremonia fillon sapo të{to} mbërrijnë krushqit.
        en: The ceremony begins as soon as the in-laws arrive.
        also:
          - Ceremonia (fillon|nis|do të fillojë) sapo (të) (mbërrijnë|vijnë|arrijnë) krushqit.
          - Sapo (të) (mbërrijnë|vijnë|arrijnë) krushqit, (fillon ceremonia|ceremonia fillon).
          - Ceremonia (fillon|nis|do të fillojë) sapo krushqit të (mbërrijnë|vijnë|arrijnë).
        gap: mbërrijnë / mbërrijë / mbërritur
      - id: sfjiqtu1
        sq: Dasmorët kishin zënë{catch} vend para se të{to} dilte nusja.
        en: The wedding guests had taken their seats before the bride came out.
        also:
          - Dasmorët (kishin zënë (vend|vendet)|ishin ulur) (para|përpara) se (të dilte nusja|nusja të dilte).
          - (Para|Përpara) se të dilte nusja, dasmorët (kishin zënë (vend|vendet)|ishin ulur).
          - Dasmorët i kishin zënë vendet (e tyre) (para|përpara) se (të dilte nusja|nusja të dilte).
        gap: kishin / kanë / ishin
      - id: ss4u9zda
        sq: Këtë vello e{it} ka mbajtur edhe gjyshja ime.
        en: My grandmother wore this veil too.
        also:
          - Këtë vello e (ka mbajtur|mbajti|ka veshur|ka vënë) edhe gjyshja (ime).
          - Edhe gjyshja (ime) (e) (ka mbajtur|mbajti|ka veshur|ka vënë) këtë vello.
          - (Edhe gjyshja (ime) e (ka mbajtur|mbajti) këtë duvak|Këtë duvak e (ka mbajtur|mbajti) edhe gjyshja (ime)).
      - id: sa7us4r5
        sq: Për një ditë kaq speciale, ia vlente të{to} prisnim.
        en: For such a special day, it was worth our waiting.
        also:
          - Për një ditë (kaq|aq) (speciale|të veçantë), (ia vlente|ia vlejti|vlente) (të prisnim|të pritnim|pritja).
          - (Ia vlente|Ia vlejti) të prisnim për një ditë (kaq|aq) (speciale|të veçantë).
          - Për një ditë (kaq|aq) (speciale|të veçantë), ia vlejti që pritëm.
        gap: speciale / special / specialë
      - id: szpw6gam
        sq: Buqetën e{it} kapi Vlora, edhe pse nuk donte.
        en: It was Vlora who caught the bouquet, even though she didn't want to.
        also:
          - (Buqetën e (kapi|priti) Vlora|Vlora (e) (kapi|priti) buqetën|Ishte Vlora (ajo) që (e) kapi buqetën), (edhe pse|megjithëse|ndonëse) nuk donte.
      - id: suyq36pb
        sq: Sa bukur të{you} rrinka velloja, moj nuse!
        en: How beautifully the veil suits you, dear bride!
        also:
          - Sa (bukur|mirë) të (rrinka|rri|shkon|shkoka) velloja, (moj nuse|nuse e dashur|e dashur nuse)!
          - Sa (bukur|mirë) të (rrinka|rri|shkon|shkoka) duvaku, (moj nuse|nuse e dashur|e dashur nuse)!
      - id: sa5lu412
        sq: Dje ishim të huaj, sot jemi bërë{bëhem} krushq.
        en: Yesterday we were strangers; today we have become in-laws.
        also:
          - Dje (ne) ishim të (huaj|panjohur), (kurse|ndërsa|) sot (jemi bërë|u bëmë) krushq.
      - id: srhodldk
        sq: Kush do të jetë{jam} dëshmitar në ceremoni?
        en: Who will be a witness at the ceremony?
        also:
          - (Kush|Cili) do (të) jetë dëshmitar (në ceremoni|te ceremonia)?
          - Kush do (të) jetë dëshmitare në ceremoni?
          - Në ceremoni kush do (të) jetë dëshmitar?
  - id: lttsxk0b
    title: Strike up the band
    words:
      - { id: wrec2fhg, sq: orkéstër, en: band; orchestra, pos: noun, gender: f, def: orkéstra, pl: orkéstra }
      - { id: wwbwa7ss, sq: daúlle, en: drum, pos: noun, gender: f, def: daúllja, pl: daúlle, pic: long-drum }
      - { id: w4jy1smr, sq: vallëzój, en: I dance, pos: verb, past: vallëzóva, part: vallëzúar, pic: woman-dancing, also: [ kërcej ] }
      - { id: weofkypj, sq: véshje, en: outfit; clothing, pos: noun, gender: f, def: véshja, pl: véshje }
      - { id: wl3l03di, sq: shampánjë, en: champagne, pos: noun, gender: f, def: shampánja, pic: bottle-with-popping-cork }
      - { id: w2ekpkef, sq: madhështór, en: magnificent, pos: adjective, fem: madhështóre }
    sentences:
      - id: s2m4uko9
        sq: Sapo ra daullja, u ngritën të gjithë në valle.
        en: As soon as the drum sounded, everyone got up to dance.
        also:
          - Sapo (ra|u dëgjua) daullja, (u (ngritën|çuan) të gjithë|të gjithë u (ngritën|çuan)) (në valle|për të kërcyer|të kërcenin|për të vallëzuar).
          - Sapo (ra|u dëgjua) (lodra|tupani), (u (ngritën|çuan) të gjithë|të gjithë u (ngritën|çuan)) (në valle|për të kërcyer|të kërcenin).
      - id: sxv7a39x
        sq: Sa më{more} fort luante orkestra, aq më{more} shumë kërcenim.
        en: The louder the band played, the more we danced.
        also:
          - Sa më fort (luante|i binte) orkestra, aq më (shumë|tepër) (kërcenim|vallëzonim) (ne).
          - Sa më fort (që) (luante|i binte) (orkestra|grupi), aq më (shumë|tepër) (kërcenim|vallëzonim) (ne).
        gap: kërcenim / kërcejmë / kërcenin
      - id: s7pl2g59
        sq: A do të vallëzonit me mua, zonjë?
        en: Would you (polite) dance with me, madam?
        also:
          - (A) do (të) (vallëzonit|kërcenit) me mua, zonjë?
          - Zonjë, (a) do (të) (vallëzonit|kërcenit) me mua?
        gap: vallëzonit / vallëzonin / vallëzuat
      - id: siulccyx
        sq: Kjo veshje popullore qenka vërtet madhështore!
        en: This folk outfit is really magnificent, I must say!
        also:
          - Kjo veshje popullore (qenka|është) (vërtet|me të vërtetë) madhështore!
          - Ky kostum popullor (qenka|është) (vërtet|me të vërtetë) madhështor!
          - Kjo veshje popullore është (vërtet|me të vërtetë) madhështore, duhet ta them!
        gap: madhështore / madhështor / madhështorë
      - id: spp1xqj3
        sq: Shampanjën e{it} hapëm, por gjyshi kërkoi rakinë e vet.
        en: We opened the champagne, but Grandad asked for his own raki.
        also:
          - (Shampanjën e hapëm|(Ne) (e) hapëm shampanjën), (por|po) gjyshi kërkoi rakinë e (vet|tij).
      - id: s3810afz
        sq: Po të mos ishte lodhur{lodhem} orkestra, do të vallëzonim ende.
        en: If the band hadn't got tired, we would still be dancing.
        also:
          - (Po të mos|Sikur të mos|Nëse nuk do të) ishte lodhur orkestra, do (të) (vallëzonim|kërcenim) (ende|akoma).
          - (Po të mos|Sikur të mos|Nëse nuk do të) ishte lodhur orkestra, (ende|akoma) do (të) (vallëzonim|kërcenim).
          - (Po të mos|Sikur të mos|Nëse nuk do të) ishte lodhur orkestra, do (të) ishim (ende|akoma) duke (kërcyer|vallëzuar).
          - (Sikur orkestra të mos|Nëse orkestra nuk do të) ishte lodhur, ((ende|akoma) do të (vallëzonim|kërcenim)|do të (vallëzonim|kërcenim) (ende|akoma)|do të ishim (ende|akoma) duke (kërcyer|vallëzuar)).
      - id: sue624sf
        sq: Orkestra luajti gjithë mbrëmjen pa{pa} pushim.
        en: The band played all evening without a break.
        also:
          - (Orkestra|Grupi) (luajti|i ra) ((gjithë|tërë|të gjithë) mbrëmjen pa (pushim|pushuar|ndërprerje)|pa (pushim|pushuar|ndërprerje) (gjithë|tërë|të gjithë) mbrëmjen).
      - id: sdamjzlt
        sq: Kur nis daullja, të{you} vjen të{to} kërcesh.
        en: When the drum starts, you (informal) feel like dancing.
        also:
          - Kur ((nis|fillon) (të bjerë) (daullja|lodra|tupani)|daullja (nis|fillon)), ((të vjen|të vjen dëshira|ke qejf|ke dëshirë) të (kërcesh|vallëzosh)|të kërcehet).
  - id: lhq6f1rh
    title: Ladies and gentlemen
    words:
      - { id: wixinzrb, sq: fjalím, en: speech, pos: noun, gender: m, def: fjalími, pl: fjalíme }
      - { id: w16o4rx9, sq: mikrofón, en: microphone, pos: noun, gender: m, def: mikrofóni, pl: mikrofóna, pic: microphone }
      - { id: wgyemf5y, sq: i praníshëm, en: present (in the room), pos: adjective, fem: e praníshme }
      - { id: woao380m, sq: në émër të, en: on behalf of, pos: phrase }
      - { id: w6cu47fj, sq: pára së gjíthash, en: first of all, pos: phrase }
      - { id: wqqd05rw, sq: i sótëm, en: today's, pos: adjective, fem: e sótme }
    sentences:
      - id: s40w9ykw
        sq: Para së gjithash, dua t'i përshëndes të gjithë të pranishmit.
        en: First of all, I want to greet everyone present.
        also:
          - (Para së gjithash|Së pari|Në fillim|Fillimisht), (unë) (dua|dëshiroj) (t'i|të) (përshëndes|përshëndet) (të gjithë|gjithë) të pranishmit.
      - id: s61lffr4
        sq: Në emër të familjes sonë, ju uroj mirëseardhjen.
        en: On behalf of our family, I bid you (plural) welcome.
        also:
          - Në emër të familjes sonë, (unë) ju (uroj mirëseardhjen|uroj mirëseardhje|them mirë se vini|them mirë se erdhët).
          - (Unë) ju uroj mirëseardhjen në emër të familjes sonë.
          - Në emër të familjes sonë, ju uroj (mirë se erdhët|mirë se vini).
        gap: sonë / jonë / tanë
      - id: sq8s20gz
        sq: Më{me} thanë se fjalimi duhej të{to} ishte i shkurtër.
        en: They told me that the speech had to be short.
        also:
          - (Ata) më (thanë|kanë thënë) (se|që) fjalimi (duhej të ishte|duhet të jetë|duhet të ishte) i shkurtër.
        gap: ishte / ishin / qenë
      - id: s5gjum6h
        sq: Mos ia jepni mikrofonin xhaxhait, se nuk e{it} lëshon më{more}!
        en: Don't give Uncle the microphone, or he'll never let go of it! (plural)
        also:
          - Mos (ia|i) jepni (mikrofonin (xhaxhait|dajës)|(xhaxhait|dajës) mikrofonin), (se|përndryshe) nuk (e lëshon|do ta lëshojë) (më|kurrë)!
        gap: ia / ua / ma
      - id: svgolmmh
        sq: Dita{ditë} e sotme është më{more} e bukura e{of} jetës sime.
        en: Today is the most beautiful day of my life.
        also:
          - (Dita e sotme|Kjo ditë) është (dita më e bukur|më e bukura) (e jetës sime|në jetën time).
          - Sot është dita më e bukur (e jetës sime|në jetën time).
          - Kjo ditë e sotme është më e bukura e jetës sime.
      - id: s5o5fore
        sq: Nuk kam mbajtur kurrë fjalim me kaq njerëz të pranishëm.
        en: I have never made a speech with so many people present.
        also:
          - (Unë) (nuk kam mbajtur (kurrë|asnjëherë|ndonjëherë)|(kurrë|asnjëherë) nuk kam mbajtur) (një) fjalim me kaq (shumë) njerëz të pranishëm.
          - (Unë) (nuk kam mbajtur (kurrë|asnjëherë)|(kurrë|asnjëherë) nuk kam mbajtur) (një) fjalim me kaq (shumë) të pranishëm.
      - id: sqjp7ovd
        sq: Fjalimi yt ishte i shkurtër dhe shumë i këndshëm.
        en: Your (informal) speech was short and very pleasant.
        also:
          - Fjalimi yt (ishte|qe) i shkurtër (dhe|e) shumë i (këndshëm|pëlqyeshëm).
      - id: srmjrb4x
        sq: Fol në mikrofon, që të të{you} dëgjojë edhe gjyshja.
        en: Speak into the microphone, so that Grandma can hear you too. (informal)
        also:
          - Fol (në mikrofon|te mikrofoni), (në mënyrë) që ((të mund) të të dëgjojë edhe gjyshja|edhe gjyshja (të mund) të të dëgjojë).
  - id: lek0zell
    title: Giving thanks
    words:
      - { id: wb9epfsy, sq: mirënjóhje, en: gratitude, pos: noun, gender: f, def: mirënjóhja, pic: folded-hands }
      - { id: wmk1glg9, sq: falënderím, en: thanks, pos: noun, gender: m, def: falënderími, pl: falënderíme }
      - { id: w2yr5b2q, sq: përkushtím, en: devotion, pos: noun, gender: m, def: përkushtími }
      - { id: w1bkfa6c, sq: sakrifícë, en: sacrifice, pos: noun, gender: f, def: sakrifíca, pl: sakrifíca }
      - { id: wuvfwm84, sq: familjár, en: family (as in family life), pos: adjective, fem: familjáre }
      - { id: w2xwgt0b, sq: jashtëzakonísht, en: extremely, pos: adverb }
    sentences:
      - id: sef6hjnl
        sq: Nuk gjej fjalë për të shprehur mirënjohjen time.
        en: I can't find words to express my gratitude.
        also:
          - (Unë) nuk (gjej (dot)|po gjej|mund të gjej) (fjalë|fjalët) (për (të|ta) shprehur|(që) (të|ta) shpreh) mirënjohjen time.
        gap: time / ime / sime
      - id: sgn9lura
        sq: Një falënderim i veçantë shkon për ata që erdhën nga larg.
        en: A special thank-you goes to those who came from far away.
        also:
          - Një falënderim (i veçantë|special) (shkon për ata|u shkon atyre|është për ata) (që|të cilët) (erdhën|kanë ardhur) (nga larg|prej së largu).
      - id: sbls9dqa
        sq: Pa{pa} sakrificat e{of} prindërve, nuk do të kishim arritur këtu.
        en: Without our parents' sacrifices, we wouldn't have got here.
        also:
          - Pa sakrificat e prindërve (tanë), (ne) nuk do (të) kishim (arritur|mbërritur|ardhur) (deri) këtu.
          - (Ne) nuk do (të) kishim (arritur|mbërritur) (deri) këtu pa sakrificat e prindërve (tanë).
        gap: kishim / kemi / kishin
      - id: s8pe98b6
        sq: Na rritët me dashuri dhe përkushtim, dhe ju jemi mirënjohës.
        en: You (plural) raised us with love and devotion, and we are grateful to you.
        also:
          - (Ju) na (rritët|keni rritur) me dashuri (dhe|e) (me) përkushtim, (dhe|e) (ne) ju jemi (mirënjohës|mirënjohëse).
      - id: sqppudux
        sq: Kishim menduar{mendoj} një festë të vogël familjare.
        en: We had had a small family celebration in mind.
        also:
          - (Ne) (kishim menduar (për)|kishim (pasur) (ndërmend|në mendje)) një festë të vogël (familjare|në familje).
          - (Ne) kishim (pasur) ndër mend një festë të vogël familjare.
        gap: familjare / familjar / familja
      - id: shj7jy3t
        sq: Jemi jashtëzakonisht të lumtur që ju kemi mes nesh.
        en: We are extremely happy to have you (plural) among us.
        also:
          - (Ne) jemi jashtëzakonisht (të lumtur|të lumtura|të gëzuar) (që ju kemi|t'ju kemi|që jeni) (mes|midis|ndërmjet) nesh.
      - id: s11kna5b
        sq: Mbetëm jashtëzakonisht të befasuar nga dhurata juaj.
        en: We were extremely surprised by your (plural) present.
        also:
          - (Ne) (mbetëm|ishim) (jashtëzakonisht|tepër|jashtë mase) të (befasuar|befasuara|habitur|habitura|surprizuar) nga dhurata juaj.
          - (Ne) u (befasuam|habitëm) (jashtëzakonisht (shumë)|jashtë mase) nga dhurata juaj.
      - id: s2mie6be
        sq: Tregoji nënës mirënjohje çdo ditë, jo vetëm sot.
        en: Show your mother gratitude every day, not only today. (informal)
        also:
          - (Tregoji|Shprehi) ((nënës|mamasë) (sate) mirënjohje|mirënjohje (nënës|mamasë) (sate)) (çdo ditë|përditë), (dhe) jo vetëm sot.
          - (Tregoji|Tregoja|Shprehi|Shprehja) (nënës|mamasë) (sate) (mirënjohjen (tënde) (çdo ditë|përditë)|çdo ditë mirënjohjen (tënde)), (dhe) jo vetëm sot.
  - id: l4cw5m2k
    title: Side by side
    words:
      - { id: wsx2bkje, sq: i paharrúeshëm, en: unforgettable, pos: adjective, fem: e paharrúeshme }
      - { id: wh4vy2jn, sq: përjetój, en: I experience; I live through, pos: verb, past: përjetóva, part: përjetúar }
      - { id: wroprxn4, sq: i përjétshëm, en: eternal, pos: adjective, fem: e përjétshme, pic: infinity }
      - { id: wbsx17pz, sq: bashkój, en: I unite; I join together, pos: verb, past: bashkóva, part: bashkúar }
      - { id: wswzo8oo, sq: krah për krah, en: side by side, pos: phrase }
      - { id: weysm695, sq: shoqërój, en: I accompany, pos: verb, past: shoqëróva, part: shoqërúar }
    sentences:
      - id: s6kps3tl
        sq: Ajo që përjetuam sonte do të mbetet e paharrueshme.
        en: What we experienced tonight will remain unforgettable.
        also:
          - (Ajo që|Ajo çfarë|Çfarë) (përjetuam|kemi përjetuar) sonte do (të) (mbetet|ngelet|jetë) e paharrueshme.
          - (Ajo që|Ajo çfarë|Çfarë) (përjetuam|kemi përjetuar) sonte do të (mbetet|ngelet) e paharruar.
        gap: e paharrueshme / i paharrueshëm / të paharrueshëm
      - id: s106muh1
        sq: Dashuria juaj qoftë e përjetshme, si këto male!
        en: May your (plural) love be eternal, like these mountains!
        also:
          - (Qoftë dashuria juaj e përjetshme|Qoftë e përjetshme dashuria juaj|(Uroj që) dashuria juaj të jetë e përjetshme), si këto male!
        gap: qoftë / qofsh / qenka
      - id: slcchn1b
        sq: Kjo dasmë bashkoi dy familje dhe tri shtete.
        en: This wedding has united two families and three countries.
        also:
          - Kjo dasmë (bashkoi|ka bashkuar) dy familje (dhe|e) (tri|tre) (shtete|vende).
      - id: seh28tez
        sq: Sado e gjatë të{to} jetë{jam} rruga, do të ecim krah për krah.
        en: However long the road may be, we will walk side by side.
        also:
          - Sado e gjatë (që) (të jetë|qoftë) rruga, (ne) do (të) ecim krah për krah.
          - (Ne) do (të) ecim krah për krah, sado e gjatë (që) të jetë rruga.
          - Sado e gjatë (që) të jetë rruga, (ne) do të ecim (pranë|përkrah) njëri-tjetrit.
        gap: jetë / është / ishte
      - id: sb5v85d5
        sq: Nusen e{it} shoqëroi i ati deri te porta.
        en: The bride was accompanied to the gate by her father.
        also:
          - Nusen e (shoqëroi|përcolli) (i ati|babai (i saj)) deri (te porta|tek porta|në portë).
          - Nusja u shoqërua (nga (i ati|babai i saj) deri te porta|deri te porta nga (i ati|babai i saj)).
          - (I ati|Babai) (e) shoqëroi nusen deri te porta.
      - id: s5r2w33t
        sq: Fati ju shoqëroftë kudo që{që} të{to} shkoni!
        en: May luck accompany you (plural) wherever you go!
        also:
          - (Fati ju shoqëroftë|Ju shoqëroftë fati|(Uroj që) fati t'ju shoqërojë) kudo (që të|që|ku të|të) shkoni!
      - id: skwe37r6
        sq: Kalofsh një mbrëmje të paharrueshme!
        en: May you (informal) have an unforgettable evening!
        also:
          - (Kalofsh|Paç|(Të) uroj të kalosh|Të uroj) një mbrëmje të (paharrueshme|paharruar)!
      - id: sqre7twk
        sq: Do të jemi krah për krah derisa të{to} na ndajë vdekja.
        en: We will be side by side until death parts us.
        also:
          - (Ne) do (të) jemi (krah për krah|(pranë|përkrah) njëri-tjetrit) (derisa|deri kur|gjersa) (të na ndajë vdekja|vdekja të na ndajë).
  - id: ljzwatdg
    title: Only the beginning
    words:
      - { id: w5fcwoqn, sq: múaj mjálti, en: honeymoon, pos: phrase }
      - { id: w33hq1ct, sq: agím, en: dawn, pos: noun, gender: m, def: agími, pl: agíme, pic: sunrise }
      - { id: wti9skcf, sq: së fúndi, en: lastly; recently, pos: phrase }
      - { id: w3ukfe2k, sq: arrítje, en: achievement, pos: noun, gender: f, def: arrítja, pl: arrítje, pic: trophy }
      - { id: wf50ouih, sq: vazhdím, en: continuation, pos: noun, gender: m, def: vazhdími, pl: vazhdíme }
      - { id: wg9dzp9r, sq: përgëzój, en: I congratulate, pos: verb, past: përgëzóva, part: përgëzúar, pic: clapping-hands }
    sentences:
      - id: spaqtujf
        sq: Ku keni vendosur ta kaloni muajin e mjaltit?
        en: Where have you (plural) decided to spend your honeymoon?
        also:
          - (Ju) ku (keni vendosur|vendosët) (ta|të) (kaloni|bëni) muajin (e|tuaj të) mjaltit?
          - Muajin e mjaltit ku keni vendosur ta kaloni?
      - id: swcnfhg6
        sq: Kërcyem deri në agim dhe askush nuk donte të{to} ikte.
        en: We danced until dawn and nobody wanted to leave.
        also:
          - (Ne) (kërcyem|vallëzuam) deri në (agim|mëngjes) (dhe|e) (askush|asnjeri) nuk donte të (ikte|largohej).
        gap: Kërcyem / Kërcyen / Kërcyer
      - id: snlw6cxy
        sq: Së fundi, dua t'ju përgëzoj të dyve nga zemra.
        en: Lastly, I want to congratulate you both from the heart.
        also:
          - (Së fundi|Në fund|Për ta mbyllur), (unë) (dua|dëshiroj) t'ju (përgëzoj|uroj) ((të dyve|të dy) (nga zemra|me gjithë zemër)|(nga zemra|me gjithë zemër) (të dyve|të dy)).
          - (Së fundi|Së fundmi|Në fund), dua t'ju (përgëzoj|uroj) (të dyve (nga zemra|me zemër|përzemërsisht)|(nga zemra|me zemër|përzemërsisht) të dyve).
      - id: s4wpcaig
        sq: Udhëtimin do ta nisim nesër në agim.
        en: We will start the journey tomorrow at dawn.
        also:
          - (Udhëtimin do ta (nisim|fillojmë)|(Ne) do (ta|të) (nisim|fillojmë) udhëtimin) nesër në agim.
          - Nesër në agim do (ta|të) (nisim|fillojmë) udhëtimin.
      - id: speyg58s
        sq: Së fundi, ju uroj të gjitha të mirat.
        en: Lastly, I wish you (plural) all the best.
        also:
          - (Së fundi|Së fundmi|Në fund), (unë) ju (uroj|dëshiroj) (të gjitha|gjithë) të mirat.
      - id: sszqhj0e
        sq: Martesa nuk është fundi i{of} historisë, por vazhdimi i saj.
        en: Marriage is not the end of the story, but its continuation.
        also:
          - Martesa nuk është fundi i (historisë|përrallës), (por|po|është) vazhdimi i saj.
          - Martesa nuk është fundi i tregimit, (por|po|është) vazhdimi i tij.
        gap: historisë / historia / historinë
      - id: s6u6os2f
        sq: "Të{to} mësosh shqip është një arritje e madhe: të{you} përgëzoj!"
        en: "Learning Albanian is a great achievement: I congratulate you (informal)!"
        also:
          - "(Të mësosh (shqip|shqipen)|Mësimi i shqipes|Të mësuarit e shqipes) është (një) arritje e madhe: (unë) të (përgëzoj|uroj)!"
        gap: e madhe / i madh / të mëdha
      - id: sq2u9jez
        sq: Fillove me një "përshëndetje", vazhdimin shkruaje vetë.
        en: You (informal) began with a "hello"; write the continuation yourself.
        also:
          - (Ti) (fillove|nise|e nise|e fillove) me (një) "përshëndetje", (vazhdimin shkruaje vetë|shkruaje vetë vazhdimin|shkruaje vazhdimin vetë).
          - (Ti) (fillove|nise|e nise|e fillove) me një ("përshëndetje"|"tungjatjeta"), (vazhdimin shkruaje vetë|(shkruaje|shkruaj) vetë vazhdimin).
story:
  title: Five minutes
  scene: Noon in Prizren. Five hundred and one guests fill Leo's courtyard and the whole lane. Arben stands under the quince tree, on time.
  lines:
    - who: arben
      sq: Ora dymbëdhjetë fiks! E{it} mbajta besën, gjysh. Po{but} nusja ku është?
      en: Twelve o'clock sharp! I've kept my besa, Grandad. But where's the bride?
    - who: drita
      sq: Do të vijë, bir. Ha një copë byrek, se je bërë{bëhem} i bardhë si vello.
      en: She'll come, son. Have a piece of byrek, you've gone as white as a veil.
    - who: goni
      sq: "Po të mos vijë, mos u mërzit: kam një kushërirë."
      en: "If she doesn't come, don't worry: I have a cousin."
    - who: arben
      sq: Hesht, Goni, po{ing} bie telefoni! Ema, ku je? Të{you} presin pesëqind e{and} një dasmorë!
      en: Quiet, Goni, the phone's ringing! Ema, where are you? Five hundred and one guests are waiting for you!
    - who: ema
      sq: Po{ing} vij, zemër. Jam pesë minuta larg.
      en: I'm coming, darling. I'm five minutes away.
    - who: arben
      sq: Pesë minuta? Bobo! Kështu qenka të{to} presësh? Si më{me} ka duruar?
      en: Five minutes? Oh no! So this is what waiting is like? How has she put up with me?
    - who: sokol
      sq: "Ç'të{to} mbjellësh, do të korrësh. Por ajo është angleze: kur thotë pesë, janë pesë."
      en: "You reap what you sow. But she's English: when she says five, it's five."
    - who: vlora
      sq: Ja ku është, te porta me zogun! Le të bjerë daullja! Leo, ti po{ing} qan?
      en: There she is, at the gate with the bird! Let the drum sound! Leo, are you crying?
    - who: leo
      sq: Është alergjia jote. Sikur ta shihte gjyshja oborrin e vet kaq plot!
      en: It's your allergy. If only Grandma could see her courtyard so full!
    - who: ema
      sq: Ma jepni mikrofonin. Të dashur miq, ditën time të parë mendova se Goni quhej "Gëzohem".
      en: Give me the microphone. Dear friends, on my first day I thought Goni's name was "Pleased to meet you".
    - who: ema
      sq: Erdha për një njeri dhe gjeta pesëqind. Ju më{me} ushqyet, më{me} korrigjuat dhe më{me} bëtë tuajën.
      en: I came for one person and found five hundred. You fed me, you corrected me and you made me your own.
    - who: ema
      sq: Shqipen e{it} mësova duke pritur Arbenin. Prandaj e{it} flas kaq mirë.
      en: I learnt my Albanian while waiting for Arben. That's why I speak it so well.
    - who: ema
      sq: Arben, po të më{me} duhej, do të të{you} prisja prapë, gjithë jetën. Dhe kjo nuk është shprehje.
      en: Arben, if I had to, I would wait for you again, all my life. And that is not a figure of speech.
    - who: arben
      sq: Nuk ke për të pritur më{more}. Që sot, kudo që{që} të{to} shkojmë, do të vonohemi bashkë.
      en: You'll never have to wait again. From today, wherever we go, we'll be late together.
    - who: drita
      sq: U trashëgofshi, fëmijët e mi! Era{name}, ti pse nuk flet? Hë, sa gabime bëri?
      en: A long and happy life to you, my children! Era, why are you so quiet? Well, how many mistakes did she make?
    - who: era
      sq: Asnjë. E{it} kontrollova dy herë. Asnjë gabim, teta Ema.
      en: None. I checked twice. Not one mistake, Auntie Ema.
    - who: sokol
      sq: Atëherë ngrini{ngre} gotat! Mirë se erdhe në shtëpi, bijë.
      en: Then raise your glasses! Welcome home, my girl.
    - who: ema
      sq: "Mirë se ju gjeta. Dhe tani që e{it} di çfarë do të thotë: gëzohem."
      en: "It's good to be here with you. And now that I know what it means: gëzohem. I am glad."
glosses:
  - { id: whv6lnb5, sq: dársmë, en: wedding (Kosovo), pos: noun, gender: f, def: dársma }
  - { id: wjgi06qg, sq: për hajr, en: may it bring good (Kosovo), pos: phrase }
  - { id: whsx8z02, sq: mirëseárdhje, en: welcome, pos: noun, gender: f, def: mirëseárdhja }
  - { id: wcx21nn0, sq: téta, en: auntie, pos: noun, gender: f }
forms:
  martohem: { u martúa: he/she got married }
  mbërrij: { mbërríjnë: they arrive }
  dasmor: { dasmórët: the wedding guests }
  vlen: { iá vlénte: it was worth it }
  buqetë: { buqétën: the bouquet (object) }
  kap: { kápi: he/she caught }
  rri: { rrínka: it suits (said in admiration) }
  ngrihem: { u ngrítën: they got up }
  luaj: { lúante: he/she/it was playing, lúajti: he/she/it played }
  kërcej: { kërcénim: we were dancing, kërcésh: (that you) dance }
  vallëzoj: { vallëzónit: you danced; (you would) dance (polite or plural), vallëzónim: we were dancing; (we would) dance }
  shampanjë: { shampánjën: the champagne (object) }
  përshëndet: { përshëndés: I greet }
  i pranishëm: { të praníshmit: those present }
  mirëseardhje: { mirëseárdhjen: the welcome (object) }
  mikrofon: { mikrofónin: the microphone (object) }
  xhaxha: { xhaxháit: to the uncle; of the uncle }
  lëshoj: { lëshón: you let go; he/she lets go }
  mirënjohje: { mirënjóhjen: the gratitude (object) }
  sakrificë: { sakrifícat: the sacrifices }
  rris: { rrítët: you raised (polite or plural) }
  përjetoj: { përjetúam: we experienced }
  bashkoj: { bashkói: he/she/it united }
  shoqëroj: { shoqërói: he/she accompanied, shoqëróftë: may it accompany }
  muaj mjalti: { múajin e mjáltit: the honeymoon (object) }
  të dy: { të dýve: both; to both }
  mësoj: { mësósh: (that you) learn }
  filloj: { fillóve: you began }
  vazhdim: { vazhdímin: the continuation (object) }
  kushëri: { kushërírë: cousin (female) }
  zog: { zógun: the bird (object) }
  ushqej: { ushqýet: you fed (polite or plural) }
  korrigjoj: { korrigjúat: you corrected (polite or plural) }
  juaji: { túajën: yours; your own (feminine object) }
  vonohem: { vonóhemi: we are late }
  i bukur: { e búkura: the beautiful one (feminine) }
  ngre: { ngríni: raise! (polite or plural) }
  mbrëmje: { mbrë́mjen: the evening (object) }
  dëgjoj: { dëgjójë: (that he/she) hear }
  befasoj: { të befasúar: surprised (plural) }
  tregoj: { tregóji: show him/her!; tell him/her! }
  kaloj: { kalófsh: may you spend (time), kalóni: you spend (time); you cross (polite or plural) }
  ndaj: { ndájë: (that he/she/it) part; (that he/she) share }
  udhëtim: { udhëtímin: the journey (object) }
  nis: { nísim: we start; we send, nis: he/she/it starts }
  i mirë: { të mírat: the good things }
  bie: { bjérë: (that) it falls; (that) it sounds, bíe: it rings, ra: he/she/it fell; it rang; it struck; it sounded }
  i huaj: { të húaj: stranger }
  ha: { ha: you eat; he/she eats; eat! }
  mirë se vini: { mírë se érdhe: welcome (informal), mírë se kéni árdhur: welcome (polite or plural) }
  që: { që: that; who; which; since (a time); from (a time) }
  dal: { dílte: he/she was going out; it was coming out; he/she came out (after para se të), dálë: he/she goes out (after të); gone out; managed (with ia) }
  jam: { jémi: we are; we have (with an -em verb's participle), je: you are (informal); you have (with an -em verb's participle), íshte: he/she/it was; had (with an -em verb's participle) }
  sa: { sa: "how much; how many; how; as (in comparisons); the (in sa më …, aq më …)" }
  aq: { aq: "that much; so; the (in sa më …, aq më …)" }
  vij: { vjen: you come; he/she/it comes; you feel like (të vjen të …) }
  se: { se: that; because; than; or else }
  mbaj: { mbájtur: I hold; I keep; I wear (participle); given (a speech), mbaj: I hold; I keep; I wear; hold!; keep!; I give (a speech) }
  orë: { óra: hour; clock; watch (definite); o'clock }
  për të: { për të: "in order to; for (doing); to (after kam: have to, going to)" }
  pres: { prítur: waited; waiting (participle); wait (after për të) }
