id: uuve2ef3
title: If I could
titleSq: Sikur të mundja
pic: crystal-ball
reasons: []
lessons:
  - id: lohvt9b0
    title: If we won the lottery
    words:
      - { id: w8pqtnqr, sq: lotarí, en: lottery, pos: noun, gender: f, def: lotaría, pl: lotarí, also: [ llotari ] }
      - { id: wd6av7qv, sq: pasurí, en: wealth; fortune, pos: noun, gender: f, def: pasuría, pl: pasurí, pic: money-bag }
      - { id: wzqpkpro, sq: vílë, en: villa, pos: noun, gender: f, def: víla, pl: víla, pic: house-with-garden }
      - { id: wo1eghmu, sq: pishínë, en: swimming pool, pos: noun, gender: f, def: pishína, pl: pishína }
      - { id: wjyhrltb, sq: luksóz, en: luxurious, pos: adjective, fem: luksóze }
      - { id: wcxtosez, sq: përballój, en: I afford; I cope with, pos: verb, past: përballóva, part: përballúar }
    sentences:
      - id: sct22s5z
        sq: Çfarë do të bëje sikur të{to} fitoje lotarinë?
        en: What would you (informal) do if you won the lottery?
        also:
          - (Çfarë |Ç')do të bëje (ti) (sikur të|po të|nëse do të) fitoje (lotarinë|llotarinë)?
          - (Sikur të|Po të|Nëse do të) fitoje (lotarinë|llotarinë), (çfarë |ç')do të bëje (ti)?
          - (Çfarë |Ç')do (të) bëje (ti) (sikur|po|nëse do) (të|ta) fitoje (lotarinë|llotarinë)?
        gap: fitoje / fiton / fituar
      - id: s8zmk222
        sq: Do të blija një vilë të vogël pranë detit.
        en: I would buy a small villa near the sea.
        also:
          - (Unë) do (të) blija një vilë të vogël (pranë|afër|buzë) detit.
        gap: blija / blej / bleva
      - id: sbsr2emi
        sq: Po të kishim pishinë, fëmijët nuk do të dilnin nga uji.
        en: If we had a swimming pool, the children wouldn't get out of the water.
        also:
          - (Po të|Sikur të|Nëse do të) kishim (një) pishinë, fëmijët nuk do (të) dilnin (nga uji|prej ujit).
          - Fëmijët nuk do (të) dilnin (nga uji|prej ujit) (po të|sikur të|nëse do të) kishim (një) pishinë.
        gap: kishim / kemi / kishin
      - id: sw44o8yz
        sq: Nuk do ta përballonim dot një hotel kaq luksoz.
        en: We wouldn't be able to afford such a luxurious hotel.
        also:
          - (Ne) nuk do (ta|të) përballonim dot një hotel (kaq|aq) luksoz.
          - (Ne) nuk (do të mund|mund|do të mundnim) (ta|të) përballonim një hotel (kaq|aq) luksoz.
          - Një hotel (kaq|aq) luksoz nuk do ta përballonim dot.
      - id: sscpdwru
        sq: Një dasmë e tillë do të kushtonte një pasuri.
        en: Such a wedding would cost a fortune.
        also:
          - Një (dasmë e tillë|dasmë si kjo) do (të) kushtonte një pasuri (të tërë).
      - id: sltt52ay
        sq: Edhe sikur të{to} ishte e pasur, Drita do të gatuante vetë.
        en: Even if she were rich, Drita would do the cooking herself.
        also:
          - Edhe (sikur të|po të|nëse do të) ishte e pasur, Drita do (të) gatuante vetë.
          - Drita do (të) gatuante vetë edhe (sikur të|po të|nëse do të) ishte e pasur.
      - id: syoz9y2j
        sq: A do të donit një dhomë pranë pishinës?
        en: Would you (polite) like a room near the swimming pool?
        also:
          - (A) (ju) do (të) (donit|dëshironit) një dhomë (pranë|afër) pishinës?
          - (A) (do t'ju pëlqente|dëshironi) një dhomë (pranë|afër) pishinës?
      - id: s6l6svh6
        sq: Gjyshi do{will} t'ua jepte gjithë pasurinë fëmijëve.
        en: Grandad would give all his wealth to the children.
        also:
          - Gjyshi do (t'ua|t'u) jepte ((gjithë|të gjithë|tërë) pasurinë (e tij|e vet|) fëmijëve|fëmijëve (gjithë|të gjithë|tërë) pasurinë (e tij|e vet|)).
  - id: lartqktz
    title: If I were you
    words:
      - { id: w2gs5tj7, sq: në véndin tënd, en: in your place, pos: phrase, note: "Po të isha në vendin tënd is how to say \"if I were you\"." }
      - { id: w9837umi, sq: këshillój, en: I advise, pos: verb, past: këshillóva, part: këshillúar }
      - { id: wzkab8ee, sq: sugjerój, en: I suggest, pos: verb, past: sugjeróva, part: sugjerúar }
      - { id: wste5ruy, sq: preferój, en: I prefer, pos: verb, past: preferóva, part: preferúar }
      - { id: wosd110s, sq: rrezikój, en: I risk, pos: verb, past: rrezikóva, part: rrezikúar }
      - { id: wd1ost84, sq: veprój, en: I act; I take action, pos: verb, past: vepróva, part: veprúar }
    sentences:
      - id: shupa0r3
        sq: Po të isha në vendin tënd, do të prisja pak.
        en: If I were you (informal), I would wait a little.
        also:
          - (Po të|Sikur të|Nëse do të) isha (unë) (në vendin tënd|si ti), do (të) prisja (pak|një çikë).
          - Në vendin tënd, (unë) do (të) prisja pak.
          - (Unë) do (të) prisja pak, (po të|sikur të|nëse do të) isha në vendin tënd.
        gap: isha / jam / ishe
      - id: s34ix03a
        sq: Çfarë do të më{me} këshillonit ju, doktor?
        en: What would you advise me, doctor? (polite)
        also:
          - (Ju) çfarë do (të) më këshillonit, (doktor|doktore|doktoreshë)?
          - (Doktor|Doktore|Doktoreshë), (ju) çfarë do (të) më këshillonit?
          - Çfarë do (të) më këshillonit ju, (doktor|doktore|doktoreshë)?
      - id: s756ai3r
        sq: Do të sugjeroja të{to} niseshim pak më{more} herët.
        en: I would suggest that we set off a little earlier.
        also:
          - (Unë) do (të) sugjeroja (që) të (niseshim|nisemi) pak më (herët|shpejt).
      - id: sojhrg6e
        sq: Do të preferoja të{to} rrija në shtëpi sonte.
        en: I would prefer to stay at home tonight.
        also:
          - (Unë) do (të) preferoja të (rrija|qëndroja|rri|qëndroj) (në shtëpi sonte|sonte në shtëpi).
          - Sonte (unë) do (të) preferoja të (rrija|qëndroja|rri|qëndroj) në shtëpi.
        gap: preferoja / preferonte / preferova
      - id: smkkl7n0
        sq: Unë nuk do ta rrezikoja punën për kaq pak.
        en: I wouldn't risk my job for so little.
        also:
          - (Unë) nuk do (ta|të) rrezikoja punën (time) për (kaq|aq) pak.
          - Për kaq pak (unë) nuk do (ta|të) rrezikoja punën (time).
      - id: sim6flwk
        sq: Si do të vepronte gjyshi në këtë situatë?
        en: How would Grandad act in this situation?
        also:
          - Si do (të) vepronte (gjyshi në këtë situatë|në këtë situatë gjyshi)?
          - Gjyshi si do (të) vepronte në këtë situatë?
          - Në këtë situatë, si do (të) vepronte gjyshi?
        gap: vepronte / veprojë / vepronin
      - id: smvazfyq
        sq: Po{if} ta dije të vërtetën, nuk do të flisje kështu.
        en: If you (informal) knew the truth, you wouldn't talk like this.
        also:
          - (Po|Sikur|Nëse do) (ta|të) dije të vërtetën, (ti) nuk do (të) flisje kështu.
          - (Ti) nuk do (të) flisje kështu, (po|sikur|nëse do) (ta|të) dije të vërtetën.
      - id: stmb9bvn
        sq: Në vendin tënd, do ta mbaja këtë punë.
        en: In your (informal) place, I would keep this job.
        also:
          - (Po të isha) në vendin tënd, (unë) (do (ta|të) mbaja këtë punë|këtë punë do ta mbaja).
          - (Unë) do (ta|të) mbaja këtë punë, (po të isha) në vendin tënd.
  - id: lbar479m
    title: Another life
    words:
      - { id: w4aafycx, sq: profesión, en: profession, pos: noun, gender: m, def: profesióni, pl: profesióne }
      - { id: w9q1199y, sq: pilót, en: pilot, pos: noun, gender: m, def: pilóti, pl: pilótë, pic: man-pilot }
      - { id: wjtkl22h, sq: shkrimtár, en: writer, pos: noun, gender: m, def: shkrimtári, pl: shkrimtárë }
      - { id: woc31qq7, sq: talént, en: talent, pos: noun, gender: m, def: talénti, pl: talénte }
      - { id: wtewqmze, sq: férmë, en: farm, pos: noun, gender: f, def: férma, pl: férma }
      - { id: wysu6bn6, sq: perfékt, en: perfect, pos: adjective, fem: perfékte, also: [ i përsosur ] }
    sentences:
      - id: ssgq99yp
        sq: Çfarë profesioni do të zgjidhnit po të ishit njëzet vjeç?
        en: What profession would you (polite) choose if you were twenty?
        also:
          - (Çfarë profesioni|Cilin profesion|Ç'profesion) do (të) zgjidhnit (po të|sikur të|nëse do të) ishit njëzet (vjeç|vjeçe)?
          - (Po të|Sikur të|Nëse do të) ishit njëzet (vjeç|vjeçe), (çfarë profesioni|cilin profesion|ç'profesion) do (të) zgjidhnit?
      - id: suee7iqv
        sq: Do të bëhesha pilot, po të mos kisha{kam} frikë.
        en: I would become a pilot if I weren't afraid.
        also:
          - (Unë) do (të) bëhesha (pilot|pilote), (po të mos|sikur të mos|nëse nuk do të) kisha frikë.
          - (Po të mos|Sikur të mos|Nëse nuk do të) kisha frikë, (unë) do (të) bëhesha (pilot|pilote).
        gap: mos / nuk / jo
      - id: s4iaqgu3
        sq: Ah, sikur të{to} kisha{kam} talent për muzikë!
        en: Ah, if only I had a talent for music!
        also:
          - (Ah|Eh|) sikur të kisha (unë) talent për (muzikë|muzikën)!
          - (Ah|Eh), të kisha talent për (muzikë|muzikën)!
        gap: kisha / kam / pata
      - id: sff9wkvn
        sq: Një shkrimtar do ta tregonte më{more} bukur këtë histori.
        en: A writer would tell this story more beautifully.
        also:
          - Një (shkrimtar|shkrimtare) do ta (tregonte|rrëfente) (më bukur këtë histori|këtë histori më bukur).
          - Këtë histori një (shkrimtar|shkrimtare) do ta (tregonte|rrëfente) më bukur.
      - id: sm1b4j9j
        sq: Sikur të{to} jetonim në një fermë, do të zgjoheshim në pesë.
        en: If we lived on a farm, we would wake up at five.
        also:
          - (Sikur të|Po të|Nëse do të) jetonim në (një) fermë, do (të) zgjoheshim në (orën) pesë.
          - (Ne) do (të) zgjoheshim në (orën) pesë (sikur të|po të|nëse do të) jetonim në (një) fermë.
        gap: zgjoheshim / zgjohemi / zgjoheshin
      - id: sqhhgsm5
        sq: Arbeni do të ishte perfekt, po të vinte në kohë.
        en: Arben would be perfect if he came on time.
        also:
          - Arbeni do (të) ishte (perfekt|i përsosur), (po të|sikur të|nëse do të) vinte në (kohë|orar).
          - (Po të|Sikur të|Nëse do të) vinte në (kohë|orar), Arbeni do (të) ishte (perfekt|i përsosur).
      - id: sovfubba
        sq: Po të mos isha mësues, do të bëhesha shkrimtar.
        en: If I weren't a teacher, I would become a writer.
        also:
          - (Po të mos|Sikur të mos|Nëse nuk do të) isha (mësues, (unë) do (të) bëhesha shkrimtar|mësuese, (unë) do (të) bëhesha shkrimtare).
          - (Unë) do (të) bëhesha (shkrimtar (po të mos|sikur të mos|nëse nuk do të) isha mësues|shkrimtare (po të mos|sikur të mos|nëse nuk do të) isha mësuese).
      - id: s6cmmiyq
        sq: Asnjë pilot nuk do ta ulte avionin në këtë mjegull.
        en: No pilot would land the plane in this fog.
        also:
          - Asnjë pilot nuk do (ta|të) ulte (avionin|aeroplanin) (në|me) këtë mjegull.
          - (Në|Me) këtë mjegull asnjë pilot nuk do (ta|të) ulte (avionin|aeroplanin).
  - id: lmzrsutq
    title: A desert island
    words:
      - { id: wq9ckd7m, sq: i shkrétë, en: deserted; poor (to be pitied), pos: adjective, fem: e shkrétë }
      - { id: wuf4khqy, sq: oqeán, en: ocean, pos: noun, gender: m, def: oqeáni, pl: oqeáne, pic: water-wave }
      - { id: w6ktgnj4, sq: kasólle, en: hut, pos: noun, gender: f, def: kasóllja, pl: kasólle, pic: hut }
      - { id: wctfhq5j, sq: mjet, en: means; tool; vehicle, pos: noun, gender: m, def: mjéti, pl: mjéte }
      - { id: w4i0f337, sq: i dobíshëm, en: useful, pos: adjective, fem: e dobíshme }
      - { id: wd5q3u3a, sq: nevójë, en: need, pos: noun, gender: f, def: nevója, pl: nevója }
    sentences:
      - id: s93jh1se
        sq: Kë do të merrje në një ishull të shkretë?
        en: Who would you (informal) take to a desert island?
        also:
          - (Ti) kë do (të) merrje (me vete) në një ishull të shkretë?
          - Në një ishull të shkretë kë do (të) merrje (me vete)?
        gap: merrje / marrësh / more
      - id: sna4whgp
        sq: Një thikë do të ishte më{more} e dobishme se një telefon.
        en: A knife would be more useful than a phone.
        also:
          - Një thikë do (të) ishte më e dobishme (se|sesa) një (telefon|celular).
          - Thika do (të) ishte më e dobishme (se|sesa) (telefoni|celulari).
      - id: smqubsr9
        sq: Si do ta ndërtonit kasollen pa{pa} asnjë mjet?
        en: How would you (plural) build the hut without any tools?
        also:
          - (Ju) si do (ta|të) ndërtonit kasollen pa (asnjë mjet|mjete|asnjë vegël|vegla)?
        gap: ndërtonit / ndërtoni / ndërtonin
      - id: sdas183s
        sq: Do të rrinim gjithë ditën duke parë oqeanin.
        en: We would spend all day looking at the ocean.
        also:
          - (Ne) do (të) (rrinim|kalonim) (gjithë|tërë) ditën duke (parë|shikuar) oqeanin.
          - (Ne) do ta kalonim (të gjithë|gjithë|tërë) ditën duke (parë|shikuar) oqeanin.
          - (Gjithë|Tërë) ditën do (të) rrinim duke (parë|shikuar) oqeanin.
      - id: sut2pxwn
        sq: Atje nuk do të ishte nevoja të{to} punoje.
        en: There would be no need for you (informal) to work there.
        also:
          - (Atje|Aty) nuk do (të) (ishte nevoja|kishte nevojë|kishe nevojë) (që) të punoje.
          - Nuk do (të) ((ishte nevoja|kishte nevojë) (që|që ti|)|kishe nevojë) të punoje (atje|aty).
      - id: skqehxzr
        sq: Po të shihnin një anije, do të ndiznin një zjarr të madh.
        en: If they saw a ship, they would light a big fire.
        also:
          - (Po të|Sikur të|Nëse do të) (shihnin|shikonin) (një|ndonjë) anije, (ata|ato|) do (të) ndiznin një zjarr të madh.
          - (Ata|Ato|) do (të) ndiznin një zjarr të madh (po të|sikur të|nëse do të) (shihnin|shikonin) (një|ndonjë) anije.
        gap: shihnin / shohin / panë
      - id: syyf69gf
        sq: Me ty do të vija edhe në fund të{of} botës.
        en: With you (informal) I would come even to the end of the world.
        also:
          - Me ty (unë) do (të) vija (edhe|deri|edhe deri) në (fund të|fundin e) botës.
          - (Unë) do (të) vija me ty (edhe|deri|edhe deri) në (fund të|fundin e) botës.
      - id: stfkbmgr
        sq: Kasollen do ta ndërtonim pranë ujit.
        en: We would build the hut near the water.
        also:
          - ((Ne) do (ta|të) ndërtonim kasollen|Kasollen (ne) do ta ndërtonim) (pranë|afër) ujit.
  - id: lms64ngb
    title: Three wishes
    words:
      - { id: wq6mj41y, sq: zánë, en: fairy, pos: noun, gender: f, def: zána, pl: zána, pic: woman-fairy, note: In the old songs the zana is a fierce spirit of the mountains. }
      - { id: w949gvtb, sq: shkop, en: stick; wand, pos: noun, gender: m, def: shkópi, pl: shkopínj }
      - { id: w6ebowf1, sq: magjík, en: magical, pos: adjective, fem: magjíke }
      - { id: wro0qygj, sq: i padúkshëm, en: invisible, pos: adjective, fem: e padúkshme, pic: dotted-line-face }
      - { id: wsty6nd2, sq: princéshë, en: princess, pos: noun, gender: f, def: princésha, pl: princésha, pic: princess }
      - { id: wd0q6uj5, sq: vállë, en: I wonder (in a question), pos: particle }
    sentences:
      - id: ss9fe4y8
        sq: Çfarë do{will} t'i kërkoje një zane, po{if} ta takoje?
        en: What would you (informal) ask a fairy for, if you met her?
        also:
          - (Ti) çfarë do t'i kërkoje një zane, (po ta|sikur ta|nëse do ta) takoje?
          - (Po të|Sikur të|Nëse do të) takoje një zanë, çfarë do t'i kërkoje?
      - id: sz7wt2l6
        sq: Me një shkop magjik do{will} t'i laja enët për një sekondë.
        en: With a magic wand I would wash the dishes in a second.
        also:
          - Me një shkop magjik (unë) do (t'i|të) laja enët (për|në) një sekondë.
          - (Unë) do (t'i|të) laja enët (për|në) një sekondë me një shkop magjik.
          - Me një shkop magjik (unë) do (t'i|të) laja pjatat (për|në) një sekondë.
        gap: laja / laj / lava
      - id: sclfmc1a
        sq: Ku do të shkoje sikur të{to} ishe i padukshëm?
        en: Where would you (informal) go if you were invisible?
        also:
          - (Ti) ku do (të) shkoje (sikur të|po të|nëse do të) ishe (i padukshëm|e padukshme)?
          - (Sikur të|Po të|Nëse do të) ishe (i padukshëm|e padukshme), ku do (të) shkoje?
        gap: ishe / je / ishte
      - id: shctt0o9
        sq: Mbesa ime nuk do të donte të{to} ishte princeshë, por mbretëreshë.
        en: My niece wouldn't want to be a princess, but a queen.
        also:
          - (Mbesa ime|Ime mbesë) nuk do (të) (donte|dëshironte) të (ishte|bëhej) princeshë, (por|po) mbretëreshë.
      - id: sjrpevn6
        sq: Vallë, a do të ishim më{more} të lumtur?
        en: Would we be happier, I wonder?
        also:
          - Vallë, (a) do (të) ishim më (të lumtur|të lumtura)?
          - (A) do (të) ishim (vallë më (të lumtur|të lumtura)|më (të lumtur|të lumtura), vallë)?
        gap: ishim / jemi / ishin
      - id: sa6nemp1
        sq: Sikur të{to} mundja, do ta ndaloja kohën sonte.
        en: If I could, I would stop time tonight.
        also:
          - (Sikur të|Po të|Nëse do të) (mundja|mundesha), (unë) do (ta|të) (ndaloja|ndalja) kohën sonte.
          - (Sikur të|Po të|Nëse do të) (mundja|mundesha), sonte do (ta|të) (ndaloja|ndalja) kohën.
          - (Unë) do (ta|të) (ndaloja|ndalja) kohën sonte, (sikur të|po të) (mundja|mundesha).
      - id: sjs9pg8m
        sq: Vallë, është magji apo vetëm fat?
        en: Is it magic or only luck, I wonder?
        also:
          - Vallë, (a) është magji apo (vetëm|thjesht|veç) fat?
          - (A) është (vallë magji apo (vetëm|thjesht|veç) fat|magji apo (vetëm|thjesht|veç) fat, vallë)?
      - id: s443grqt
        sq: Zana shfaqet natën dhe zhduket në mëngjes.
        en: The fairy appears at night and disappears in the morning.
        also:
          - Zana (shfaqet|del) natën (dhe|e) (zhduket në mëngjes|në mëngjes zhduket).
  - id: l2fuwf1r
    title: Dreams and reality
    words:
      - { id: whqaf9rh, sq: hapësírë, en: space, pos: noun, gender: f, def: hapësíra, pl: hapësíra, pic: milky-way }
      - { id: wwfmvbcn, sq: planét, en: planet, pos: noun, gender: m, def: planéti, pl: planétë, pic: ringed-planet }
      - { id: w7uyg90c, sq: realitét, en: reality, pos: noun, gender: m, def: realitéti, pl: realitéte }
      - { id: wdot9h39, sq: supozój, en: I suppose, pos: verb, past: supozóva, part: supozúar }
      - { id: w7z377l0, sq: i múndshëm, en: possible; likely, pos: adjective, fem: e múndshme, also: [ i mundur ] }
      - { id: w2gdroui, sq: ndonjë́ri, en: any one (of them), pos: pronoun, also: [ ndonjëra ] }
    sentences:
      - id: smyze39k
        sq: A do të udhëtoje në hapësirë, po të të{you} ftonin?
        en: Would you (informal) travel into space if they invited you?
        also:
          - (A) do (të) udhëtoje (ti) në hapësirë, (po të|sikur të|nëse do të) të ftonin?
          - (Po të|Sikur të|Nëse do të) të ftonin, (a) do (të) udhëtoje në hapësirë?
      - id: s870a9wj
        sq: Goni do të gjente një kushëri edhe në një planet tjetër.
        en: Goni would find a cousin even on another planet.
        also:
          - Goni do (të|ta|) gjente një kushëri edhe në një (planet tjetër|tjetër planet).
          - Edhe në një planet tjetër Goni do (të|ta|) gjente një kushëri.
        gap: gjente / gjejë / gjeti
      - id: sinms9n2
        sq: Le të supozojmë se ke një vit pushim.
        en: Let's suppose that you (informal) have a year off.
        also:
          - (Le) të supozojmë (se|që) (ti) ke një vit (pushim|pushime).
          - (Le) (të supozojmë|ta zëmë) (se|që) (ti) ke një vit (pushim|të lirë).
      - id: stlgzrfz
        sq: Kjo do të ishte zgjidhja më{more} e mirë e mundshme.
        en: This would be the best possible solution.
        also:
          - (Kjo) do (të) ishte zgjidhja më e mirë (e mundshme|e mundur).
        gap: ishte / jetë / ishin
      - id: s8ow4m3a
        sq: Sa do të doja që kjo ëndërr të{to} bëhej realitet!
        en: How I would like this dream to become reality!
        also:
          - Sa (shumë) do (të) (doja|dëshiroja|më pëlqente) (që) kjo ëndërr të bëhej realitet!
          - Sa (shumë) do (të) (doja|dëshiroja|më pëlqente) (që) të bëhej realitet kjo ëndërr!
        gap: bëhej / bëhesha / bëheshin
      - id: san07g8l
        sq: Po{but} sikur të{to} na ndihmonte ndonjëri nga djemtë?
        en: What if one of the boys helped us?
        also:
          - Po sikur të na ndihmonte (ndonjëri|njëri|ndonjë|një) (nga djemtë|prej djemve)?
          - Po sikur (ndonjëri|njëri|ndonjë|një) (nga djemtë|prej djemve) të na ndihmonte?
      - id: sf8cfoq2
        sq: Kemi shumë plane, por realiteti është ndryshe.
        en: We have a lot of plans, but reality is different.
        also:
          - (Ne) kemi (shumë|plot) plane, (por|po) realiteti është (ndryshe|i ndryshëm|tjetër).
      - id: s6r5omv4
        sq: Imagjino pamjen e{of} planetit tonë nga hapësira!
        en: Imagine the view of our planet from space! (informal)
        also:
          - (Imagjino|Imagjinoje|Përfytyro) pamjen e planetit tonë (nga hapësira|prej hapësirës)!
story:
  title: The lottery ticket
  scene: At Goni's café, Ema and Arben are adding up the cost of a small wedding.
  lines:
    - who: ema
      sq: Edhe me tridhjetë të ftuar, mezi e{it} përballojmë dasmën.
      en: Even with thirty guests, we can barely afford the wedding.
    - who: goni
      sq: Ja kafet, dhe një biletë lotarie nga unë. I{them} shet kushëriri im.
      en: Here are the coffees, and a lottery ticket from me. My cousin sells them.
    - who: arben
      sq: Ema, çfarë do të bënim sikur të{to} fitonim?
      en: Ema, what would we do if we won?
    - who: ema
      sq: Do{will} t'i fusnim paratë në bankë.
      en: We would put the money in the bank.
    - who: arben
      sq: Jo! Do të blinim një ishull, dhe unë do të ndërtoja një vilë me pishinë.
      en: No! We would buy an island, and I would build a villa with a pool.
    - who: ema
      sq: Pse do të na duhej pishina? Do të kishim oqeanin.
      en: Why would we need the pool? We would have the ocean.
    - who: arben
      sq: Për mamin. Ajo ka frikë nga valët.
      en: For Mum. She's afraid of the waves.
    - who: ema
      sq: Edhe mamaja jote do të jetonte në ishullin tonë?
      en: Your mum would live on our island too?
    - who: arben
      sq: Vetëm në katin e dytë. Ndryshe kush do të na ushqente?
      en: Only on the second floor. Who would feed us otherwise?
    - who: ema
      sq: Atëherë unë do të preferoja një kasolle në anën tjetër!
      en: Then I would prefer a hut on the other side!
    - who: arben
      sq: Do të më{me} lije vetëm? Pas gjithë asaj pune me vilën?
      en: You would leave me on my own? After all that work on the villa?
    - who: goni
      sq: Po të isha si ju, do ta shihja një herë biletën.
      en: If I were you, I would take a look at the ticket first.
    - who: ema
      sq: Prit pak. Arben, fituam! Fituam dyqind lekë!
      en: Hang on. Arben, we've won! We've won two hundred lekë!
    - who: goni
      sq: Perfekt! Aq bëjnë të dyja kafet.
      en: Perfect! That's what the two coffees come to.
    - who: arben
      sq: Iku ishulli. Po{but} tani, kush do{will} t'ia thotë mamit?
      en: There goes the island. Now who's going to tell Mum?
forms:
  shkoj: { shkóje: you were going; you would go, shkónim: we were going; we would go, shkónit: you were going; you would go (polite or plural), shkónin: they were going; they would go, shkója: I was going; I would go, shkónte: he/she was going; he/she would go }
  fitoj: { fitója: I was winning or earning; (if) I won, fitóje: you were winning; (if) you won, fitónim: we were winning; (if) we won, fitúam: we won }
  bëj: { bë́je: you were doing; you would do; do it, bë́nim: we were doing; we would do, bë́nin: they were doing; they would do, bë́jnë: "they do; they make; they come to (a price)" }
  lotari: { lotarínë: the lottery (object), lotaríe: (of a) lottery }
  blej: { blíja: I used to buy; I would buy, blínim: we used to buy; we would buy }
  dal: { dílnin: they were going out; they would get out }
  përballoj: { përballónim: we could afford; we would afford, përballójmë: we afford; we cope with }
  kushtoj: { kushtónte: it cost; it would cost }
  gatuaj: { gatúante: he/she was cooking; he/she would cook }
  pres: { prísja: I was waiting; I would wait }
  këshilloj: { këshillónit: you advised; you would advise (polite or plural) }
  sugjeroj: { sugjerója: I was suggesting; I would suggest }
  nisem: { níseshim: we were setting off; (that) we set off }
  preferoj: { preferója: I preferred; I would prefer }
  rrezikoj: { rrezikója: I was risking; I would risk }
  veproj: { veprónte: he/she acted; he/she would act }
  marr: { mérrje: you were taking; you would take }
  ndërtoj: { ndërtónit: you were building; you would build (polite or plural), ndërtója: I was building; I would build, ndërtónim: we were building; we would build }
  kasolle: { kasóllen: the hut (object) }
  rri: { rrínim: we used to stay; we would stay, rríja: I was staying; (that) I stay }
  oqean: { oqeánin: the ocean (object) }
  shoh: { shíhnin: they used to see; (if) they saw, shíhja: "I used to see; I would look at; I would see", párë: "seen; looking at (after duke)" }
  ndez: { ndíznin: they used to light; they would light }
  kërkoj: { kërkóje: you were looking for; you would ask for }
  zanë: { záne: "(of, to) a fairy" }
  takoj: { takóje: you used to meet; (if) you met }
  dua: { dónte: he/she wanted; he/she would want, dója: I wanted; I would like, dónit: you wanted; you would like (polite or plural) }
  mund: { múndja: I could }
  ndaloj: { ndalója: I used to stop; I would stop }
  udhëtoj: { udhëtóje: you were travelling; you would travel }
  ftoj: { ftónin: they used to invite; (if) they invited }
  gjej: { gjénte: he/she used to find; he/she would find }
  supozoj: { supozójmë: we suppose }
  ndihmoj: { ndihmónte: he/she was helping; (if) he/she helped }
  kafe/coffee: { káfet: the coffees }
  fut: { fúsnim: we used to put in; we would put in }
  para/money: { parátë: the money }
  valë: { válët: the waves }
  ishull: { íshullin: the island (object) }
  ushqej: { ushqénte: he/she used to feed; he/she would feed }
  lë: { líje: you used to leave; you would leave }
  punë: { púne: "(of, to) work" }
  vilë: { vílën: the villa (object) }
  di: { díje: you knew }
  flas: { flísje: you were talking; you would talk, flísja: "I used to speak; I was speaking; speak (after të in the past)" }
  botë: { bótës: "(of, to) the world" }
  i ftuar: { të ftúar: guests }
  zgjedh: { zgjídhnit: you were choosing; you would choose (polite or plural) }
  profesion: { profesióni: the profession; profession (after çfarë) }
  bëhem: { bë́hesha: I was becoming; I would become, bë́hej: "he/she/it was becoming; it was getting; (that) it become" }
  tregoj: { tregónte: he/she was telling; he/she would tell }
  zgjohem: { zgjóheshim: we used to wake up; we would wake up }
  vij: { víja: I was coming; I would come, vínte: he/she was coming; (if) he/she came }
  laj: { lája: I was washing; I would wash }
  jetoj: { jetónte: he/she was living; he/she would live, jetónim: we were living; (if) we lived, jetója: I used to live; I would live }
  lexoj: { lexója: I was reading; I would read }
  ha: { hánim: we were eating; (if) we ate }
  jam: { íshte: he/she/it was; would be, íshim: we were; we would be, ísha: "I was; I would be (after do të)" }
  pishinë: { pishínës: "(of, to) the swimming pool" }
  jap: { jépte: he/she was giving; he/she would give }
  pasuri: { pasurínë: the wealth (object) }
  mbaj: { mbája: I was keeping; I would keep }
  ul: { últe: he/she was lowering; he/she would land (a plane) }
  avion: { aviónin: the plane (object) }
  ujë: { újit: "(of, to) the water" }
  shfaqem: { shfáqet: he/she/it appears }
  zhdukem: { zhdúket: he/she/it disappears }
  pamje: { pámjen: the view (object) }
  planet: { planétit: "(of, to) the planet" }
  do të: { do të: would (before an imperfect), do ta: will … it; would … it (do të + e) }
  do/will: { do: would (before an imperfect) }
  ndryshe: { ndrýshe: "different; otherwise" }
  mundësi: { mundësínë: the chance (object) }
  ato: { to: "them (feminine, after a preposition)" }
  fluturoj: { fluturónim: we were flying; (if) we flew }
  sikur: { sikúr: "what if; if" }
  kam: { kíshim: "we had; we would have (after do të)" }
  punoj: { punóje: "you used to work; you were working; (that) you work" }
  ynë: { tónë: "our (object); our (masculine; of, to)" }
  herë: { hérë: "times; një herë: once, first" }
  iki: { íku: "he/she left; it is gone" }
  nga: { nga: "where from; of (after frikë)" }
  pushim: { pushím: "rest; time off" }
