id: uczagvq9
title: What a surprise!
titleSq: Çfarë surprize!
pic: astonished-face
reasons: [ family ]
lessons:
  - id: l28dkfrb
    title: Well I never!
    words:
      - { id: wpgfbhb2, sq: habítem, en: I am surprised, pos: verb, past: u habíta, part: habítur, pic: astonished-face, also: [ çuditem ] }
      - { id: wpdfoc1g, sq: çudí, en: wonder; strange thing, pos: noun, gender: f, def: çudía, pl: çudíra }
      - { id: w59o8bpn, sq: mos më thúaj, en: you don't say; don't tell me, pos: phrase }
      - { id: wx9geii9, sq: i jashtëzakónshëm, en: extraordinary, pos: adjective, fem: e jashtëzakónshme }
      - { id: w1nb8fcz, sq: befasój, en: I take by surprise, pos: verb, past: befasóva, part: befasúar }
      - { id: w3xpwr2v, sq: eh, en: ah well, pos: interjection }
    sentences:
      - id: se18o7lq
        sq: Sa çudi, ti folke shqip shumë mirë!
        en: How amazing, you speak Albanian very well! (informal, surprised)
        also:
          - (Sa çudi|Çudi|Çfarë çudie|Ç'çudi), (ti) (folke shqip shumë mirë|folke shumë mirë shqip|e folke shqipen shumë mirë|e folke shumë mirë shqipen)!
        gap: folke / folka / folkam
      - id: saoeohva
        sq: Pamja nga këtu qenka e jashtëzakonshme!
        en: Why, the view from here is extraordinary!
        also:
          - Pamja (nga këtu|prej këtu|që këtu|prej këtej) qenka e jashtëzakonshme!
          - Qenka e jashtëzakonshme pamja (nga këtu|prej këtu|që këtu)!
          - Pamja që këtej qenka e jashtëzakonshme!
        gap: qenka / qenke / qenkan
      - id: sr6m1oo1
        sq: Mos më thuaj, Goni paska edhe një kushëri tjetër!
        en: You don't say, so Goni has yet another cousin!
        also:
          - Mos më (thuaj|thoni), Goni paska edhe një kushëri (tjetër)!
        gap: paska / paskam / qenka
      - id: s3vywj6g
        sq: "U habita kur e{it} pashë orën: qenka mesnatë!"
        en: "I was surprised when I saw the time: why, it's midnight!"
        also:
          - "(Unë) (u habita|u çudita) kur (e) pashë orën: qenka (mesnatë|mesnata)!"
      - id: sr2flclp
        sq: Na befasove, nuk e{it} dinim që këndoje kaq bukur!
        en: You took us by surprise, we didn't know that you sang so beautifully! (informal)
        also:
          - (Ti) na (befasove|habite|surprizove), (ne) nuk e dinim (që|se) (këndoje|këndon) kaq bukur!
      - id: sc2veloi
        sq: Eh, sa shpejt ikka koha me ju!
        en: Ah well, how quickly time goes with you all! (surprised)
        also:
          - (Eh|Ah), sa shpejt (ikka|kaluaka|shkuaka) koha me ju!
          - (Eh|Ah), me ju sa shpejt (ikka|kaluaka) koha!
          - Epo, sa shpejt (ikka|kaluaka|shkuaka) koha me ju!
      - id: smu5zves
        sq: Nuk do ta besosh, po{but} paskam fituar!
        en: You (informal) won't believe it, but it turns out I've won!
        also:
          - (Ti) nuk (do ta besosh|ke për ta besuar), (po|por) (unë) paskam fituar!
      - id: st62uwgl
        sq: Sa çudi, paskemi të njëjtat mendime!
        en: How amazing, it turns out we have the same opinions!
        also:
          - (Sa çudi|Çudi|Çfarë çudie|Ç'çudi), (ne) paskemi (të njëjtat (mendime|opinione)|(mendime|opinione) të njëjta)!
  - id: lof0jrvo
    title: How you've changed!
    words:
      - { id: wjpnigxe, sq: i páshëm, en: handsome; good-looking, pos: adjective, fem: e páshme }
      - { id: w29mb6uq, sq: dobësóhem, en: I lose weight; I grow weak, pos: verb, past: u dobësóva, part: dobësúar }
      - { id: wfayysu3, sq: shëndóshem, en: I put on weight, pos: verb, past: u shëndósha, part: shëndóshur }
      - { id: w4er18pi, sq: plákem, en: I grow old, pos: verb, past: u pláka, part: plákur }
      - { id: wp5ktkno, sq: krejtësísht, en: completely, pos: adverb, also: [ plotësisht, krejt, tërësisht ] }
      - { id: wmn0qiej, sq: i lezétshëm, en: cute; lovely, pos: adjective, fem: e lezétshme }
    sentences:
      - id: sre6p9kn
        sq: Sa i pashëm qenke me këtë kostum!
        en: How handsome you are in this suit! (informal, surprised)
        also:
          - Sa (i pashëm|i bukur) (që) qenke (ti) me këtë kostum!
          - Me këtë kostum sa i pashëm qenke!
        gap: qenke / qenka / qenkam
      - id: ss64qul8
        sq: Qenke dobësuar, bir, ulu e{and} ha!
        en: Why, you've lost weight, son, sit down and eat!
        also:
          - (Ti) qenke dobësuar, (bir|biro|djalë), ulu (e ha|dhe ha|të hash)!
          - Bir, (ti) qenke dobësuar, ulu (e ha|dhe ha|të hash)!
        gap: Qenke / Paske / Qenkan
      - id: s7rv5tl5
        sq: Qenkam shëndoshur, nuk më{me} bëjnë më{more} pantallonat!
        en: Why, I've put on weight, my trousers don't fit me any more!
        also:
          - (Unë) qenkam shëndoshur, (nuk më (bëjnë|nxënë|rrinë|hyjnë) më pantallonat|pantallonat (e mia) nuk më (bëjnë|nxënë|rrinë|hyjnë) më)!
      - id: s4itvcj8
        sq: Ju nuk qenkeni plakur fare, zonjë!
        en: Why, you haven't aged at all, madam!
        also:
          - (Ju) nuk qenkeni plakur (fare|aspak|hiç), zonjë!
          - Zonjë, (ju) nuk qenkeni plakur (fare|aspak|hiç)!
      - id: sf8c46x9
        sq: Lagjja jonë e vjetër paska ndryshuar krejtësisht!
        en: Why, our old neighbourhood has changed completely!
        also:
          - Lagjja jonë e vjetër paska ndryshuar (krejtësisht|plotësisht|krejt|tërësisht|fare)!
          - Paska ndryshuar (krejtësisht|plotësisht|krejt) lagjja jonë e vjetër!
      - id: sfcdbzsh
        sq: Sa të lezetshëm qenkan fëmijët e tu!
        en: How cute your children are! (informal, surprised)
        also:
          - Sa të lezetshëm (që) qenkan fëmijët e tu!
          - Fëmijët e tu sa të lezetshëm qenkan!
          - Sa të lezetshëm i paske fëmijët!
        gap: qenkan / qenka / qenkemi
      - id: snq9dehs
        sq: Sa e lezetshme qenka vajza juaj!
        en: How cute your daughter is! (polite, surprised)
        also:
          - Sa e lezetshme (që) qenka (vajza|bija|goca) juaj!
          - Vajza juaj sa e lezetshme qenka!
          - Sa të lezetshme e paskeni vajzën!
      - id: sl201lk2
        sq: "E{it} pashë shokun tënd: qenka plakur shumë!"
        en: "I saw your (informal) friend: why, he has aged a lot!"
        also:
          - "(Unë) (e) pashë (shokun|mikun) tënd: (ai) qenka plakur shumë!"
  - id: ljbinsm8
    title: Paying compliments
    words:
      - { id: wjmy803n, sq: komplimént, en: compliment, pos: noun, gender: m, def: kompliménti, pl: kompliménte }
      - { id: wa5wand1, sq: arómë, en: scent; aroma, pos: noun, gender: f, def: aróma, pl: aróma }
      - { id: wvgajby6, sq: i shkëlqýeshëm, en: splendid, pos: adjective, fem: e shkëlqýeshme, also: [ i shkëlqyer ] }
      - { id: w81hq7d1, sq: biskótë, en: biscuit, pos: noun, gender: f, def: biskóta, pl: biskóta, pic: cookie }
      - { id: wft5mueo, sq: stil, en: style, pos: noun, gender: m, def: stíli, pl: stíle }
      - { id: wq2w5e5x, sq: ekspért, en: expert, pos: noun, gender: m, def: ekspérti, pl: ekspértë }
    sentences:
      - id: s52ko0id
        sq: Çfarë arome të mirë paska ky çaj!
        en: What a good aroma this tea has! (surprised)
        also:
          - (Çfarë arome|Ç'aromë|Sa aromë) (të mirë|të këndshme) paska ky çaj!
          - Sa erë të mirë paska ky çaj!
        gap: paska / qenka / paskan
      - id: s6ekop8m
        sq: Këto biskota i{them} paske bërë{bëj} vetë?
        en: So you made these biscuits yourself? (informal, surprised)
        also:
          - (Ti) i paske bërë vetë këto biskota?
          - Këto biskota i paske bërë ti vetë?
          - Vetë i paske bërë këto biskota?
          - (Ti) i paske bërë këto biskota vetë?
          - (Pra|Domethënë), ((ti) i paske bërë vetë këto biskota|këto biskota i paske bërë (ti) vetë)?
        gap: paske / qenke / paskam
      - id: svpn8tzh
        sq: Ema, ti gatuake si një eksperte!
        en: Ema, you cook like an expert! (surprised)
        also:
          - Ema, (ti) gatuake si (një) (eksperte|ekspert)!
          - (Ti) gatuake si (një) (eksperte|ekspert), Ema!
          - Ema, (ti) gatuake si (një) (mjeshtre|profesioniste)!
      - id: swygidvl
        sq: E{it} paskeni rregulluar shtëpinë me shumë stil!
        en: Why, you (plural) have done up the house with a lot of style!
        also:
          - (Ju) e paskeni rregulluar (shtëpinë me shumë stil|me shumë stil shtëpinë)!
          - Shtëpinë e paskeni rregulluar me shumë stil!
          - ((Ju) e paskeni rregulluar shtëpinë|Shtëpinë e paskeni rregulluar) me shumë shije!
        gap: paskeni / paskemi / qenkeni
      - id: skucm6by
        sq: Kjo verë{wine} e{of} gjyshit qenka e shkëlqyeshme!
        en: Why, this wine of Grandad's is splendid!
        also:
          - Kjo (verë|vera) e gjyshit qenka (e shkëlqyeshme|e shkëlqyer|e mrekullueshme)!
          - Qenka (e shkëlqyeshme|e shkëlqyer|e mrekullueshme) kjo (verë|vera) e gjyshit!
      - id: sz58a668
        sq: Ti ditke të{to} bësh edhe komplimente!
        en: So you (informal) know how to pay compliments too!
        also:
          - (Ti) ditke (të bësh edhe|edhe të bësh) komplimente!
          - Edhe komplimente ditke të bësh (ti)!
          - (Pra|Domethënë), (ti) ditke (të bësh edhe|edhe të bësh) komplimente!
      - id: slkhfd4n
        sq: Këto qenkan biskotat e famshme të{of} gjyshes!
        en: So these are Grandma's famous biscuits!
        also:
          - (Pra|Domethënë), këto qenkan biskotat e famshme të gjyshes!
      - id: smsxofc1
        sq: Paskeni zgjedhur një restorant të shkëlqyeshëm!
        en: Why, you (plural) have chosen a splendid restaurant!
        also:
          - (Ju) paskeni zgjedhur (një) restorant (të shkëlqyeshëm|të shkëlqyer|të mrekullueshëm)!
  - id: l5008riz
    title: Nasty surprises
    words:
      - { id: wmpabasm, sq: bobó, en: oh no; oh dear, pos: interjection }
      - { id: wcomyvy6, sq: i fríkshëm, en: frightening, pos: adjective, fem: e fríkshme }
      - { id: wpxacejy, sq: merimángë, en: spider, pos: noun, gender: f, def: merimánga, pl: merimánga, pic: spider }
      - { id: wkz6hg2e, sq: fantázmë, en: ghost, pos: noun, gender: f, def: fantázma, pl: fantázma, pic: ghost }
      - { id: we69xk28, sq: ngel, en: I am left; I get stuck, pos: verb, past: ngéla, part: ngélur, also: [ mbetem ] }
      - { id: w3nzwvbx, sq: njóllë, en: stain, pos: noun, gender: f, def: njólla, pl: njólla }
    sentences:
      - id: s5t69fix
        sq: Bobo, e{it} paskam lënë portofolin në shtëpi!
        en: Oh no, it turns out I've left my wallet at home!
        also:
          - (Bobo|Obobo|O jo|Oh jo), (e) paskam (lënë|harruar) (portofolin|kuletën) në shtëpi!
          - (Bobo|Obobo), portofolin e paskam (lënë|harruar) në shtëpi!
        gap: paskam / qenkam / paska
      - id: s5zlmwsh
        sq: Paske një njollë të madhe në këmishë!
        en: Why, you (informal) have a big stain on your shirt!
        also:
          - (Ti) paske një njollë të madhe (në këmishë|te këmisha|në këmishën tënde)!
          - Në këmishë paske një njollë të madhe!
      - id: sv0tmdo7
        sq: Sa e frikshme qenka kjo merimangë!
        en: How frightening this spider is! (surprised)
        also:
          - Sa e frikshme (që) qenka kjo merimangë!
          - Kjo merimangë sa e frikshme qenka!
      - id: sl2j84vf
        sq: Nuk paska qenë fantazmë, por macja e{of} fqinjit!
        en: So it wasn't a ghost, but the neighbour's cat!
        also:
          - Nuk (paska qenë|qenka) (një) fantazmë, (por|po) macja e (fqinjit|komshiut|fqinjes)!
          - (Pra|Domethënë), nuk (paska qenë|qenka) (një) fantazmë, (por|po) macja e (fqinjit|komshiut|fqinjes)!
        gap: qenë / ishte / jetë
      - id: sntjr5rv
        sq: Bobo, paskemi ngelur pa{pa} benzinë në mes të{of} malit!
        en: Oh no, it turns out we're left without petrol halfway up the mountain!
        also:
          - (Bobo|Obobo|O jo|Oh jo), (ne) paskemi (ngelur|mbetur) (pa benzinë në mes të malit|në mes të malit pa benzinë)!
          - (Bobo|Obobo|O jo|Oh jo), (ne) paskemi (ngelur|mbetur) pa benzinë në gjysmë të malit!
        gap: paskemi / paskeni / paskan
      - id: s3dryl6t
        sq: Një burrë kaq i madh paska frikë nga merimangat?
        en: So such a big man is afraid of spiders?
        also:
          - Një burrë (kaq|aq) i madh (paska frikë|u trembka) (nga merimangat|prej merimangave)?
          - (Pra|Domethënë), një burrë (kaq|aq) i madh paska frikë nga merimangat?
      - id: sqr0selt
        sq: Kur shoh një merimangë, vdes nga frika!
        en: When I see a spider, I die of fright!
        also:
          - Kur (unë) (shoh|shikoj) (një|ndonjë|) merimangë, (unë) vdes (nga frika|prej frikës)!
          - (Unë) vdes (nga frika|prej frikës) kur (shoh|shikoj) (një|ndonjë|) merimangë!
      - id: seogzilm
        sq: Bobo, sa i tmerrshëm qenka ky trafik!
        en: Oh no, how terrible this traffic is! (surprised)
        also:
          - (Bobo|Obobo|O jo|Oh jo), (sa i tmerrshëm (që) qenka ky trafik|ky trafik sa i tmerrshëm qenka)!
  - id: lztk10fx
    title: It's a small world
    words:
      - { id: wcemy7gd, sq: rastësí, en: coincidence, pos: noun, gender: f, def: rastësía, pl: rastësí }
      - { id: wv31k0m7, sq: i paprítur, en: unexpected, pos: adjective, fem: e paprítur }
      - { id: wr42yy1d, sq: çuditërísht, en: strangely; surprisingly, pos: adverb }
      - { id: wxu4nfhr, sq: i pazakóntë, en: unusual, pos: adjective, fem: e pazakóntë, also: [ i pazakonshëm ] }
      - { id: whz05xxw, sq: me sa dúket, en: apparently, pos: phrase }
      - { id: wr1nuilo, sq: qëllój, en: I happen to; I hit, pos: verb, past: qëllóva, part: qëllúar, note: "Më qëlloi means \"it happened to me\", and ia qëllova \"I guessed right\"." }
    sentences:
      - id: s31dfvz5
        sq: Çfarë rastësie, qenkemi nga i njëjti fshat!
        en: What a coincidence, it turns out we're from the same village!
        also:
          - (Çfarë rastësie|Ç'rastësi), (ne) qenkemi (nga i njëjti fshat|nga një fshat|prej të njëjtit fshat)!
        gap: qenkemi / qenkeni / paskemi
      - id: sl5cd3z2
        sq: Na paskan ardhur mysafirë të papritur!
        en: Why, some unexpected guests have come to see us!
        also:
          - Na paskan ardhur (disa|ca|) (mysafirë|miq) të papritur!
          - (Disa|Ca) (mysafirë|miq) të papritur na paskan ardhur!
        gap: paskan / paska / paskemi
      - id: st9fbxiy
        sq: Çuditërisht, sot nuk paska fare trafik!
        en: Surprisingly, it turns out there's no traffic at all today!
        also:
          - (Çuditërisht|Për çudi), sot nuk paska ((fare|aspak|hiç) trafik|trafik (fare|aspak|hiç))!
          - (Çuditërisht|Për çudi), nuk paska ((fare|aspak|hiç) trafik|trafik (fare|aspak|hiç)) sot!
      - id: szufantw
        sq: Paskeni një emër të pazakontë, nga vjen?
        en: Why, you (polite) have an unusual name, where does it come from?
        also:
          - (Ju) paskeni (një) emër (të pazakontë|të pazakonshëm), (nga|prej nga) vjen?
      - id: s13dwkbz
        sq: Me sa duket, paska rënë borë gjithë natën.
        en: Apparently it has snowed all night. (surprised)
        also:
          - (Me sa duket|Siç duket|Si duket), paska rënë (borë|dëborë) (gjithë|tërë) natën.
          - (Me sa duket|Siç duket), (gjithë|tërë) natën paska rënë (borë|dëborë).
          - Paska rënë (borë|dëborë) (gjithë|tërë) natën.
        gap: rënë / ra / bie
      - id: sgbym1uv
        sq: Qëlloi që ishim në të njëjtin avion.
        en: It so happened that we were on the same plane.
        also:
          - (Qëlloi|Rastisi|Ndodhi) (që|që ne|të|që të) ishim në të njëjtin (avion|aeroplan).
          - (Ne) qëlluam në të njëjtin (avion|aeroplan).
      - id: sgci9xn0
        sq: Çfarë rastësie, paske punuar me babin tim!
        en: What a coincidence, it turns out you (informal) have worked with my dad!
        also:
          - (Çfarë rastësie|Ç'rastësi), (ti) paske punuar me ((babin|babanë|babain) tim|tim atë)!
      - id: shaih1rx
        sq: Me sa duket, edhe ju banuakeni këndej!
        en: Apparently you live round here too! (plural, surprised)
        also:
          - (Me sa duket|Siç duket|Si duket), (edhe ju banuakeni|edhe ju jetuakeni) (këndej|këtej|këtu afër|këtu rrotull)!
          - (Me sa duket|Siç duket), (banuakeni|jetuakeni) edhe ju (këndej|këtej|këtu afër|këtu rrotull)!
  - id: ltl8j981
    title: Lost for words
    words:
      - { id: wyk7zlee, sq: reagój, en: I react, pos: verb, past: reagóva, part: reagúar }
      - { id: we4nfbwn, sq: me gójë hápur, en: open-mouthed, pos: phrase, pic: face-with-open-mouth }
      - { id: w7wp2dl0, sq: i hutúar, en: confused; absent-minded, pos: adjective, fem: e hutúar, pic: confused-face }
      - { id: wwlc4rke, sq: i trondítur, en: shocked, pos: adjective, fem: e trondítur }
      - { id: wyqlwjyn, sq: humór, en: humour; mood, pos: noun, gender: m, def: humóri }
      - { id: w1rf21tz, sq: shfáqem, en: I appear; I turn up, pos: verb, past: u shfáqa, part: shfáqur }
    sentences:
      - id: s1t92r7r
        sq: Si reagoi Drita kur e{it} mori vesh?
        en: How did Drita react when she found out?
        also:
          - (Si reagoi Drita|Drita si reagoi) kur (e mori vesh|mori vesh|e mësoi|e zbuloi)?
      - id: s14zrdt3
        sq: "Mbeta me gojë hapur: ata qenkan martuar fshehurazi!"
        en: "I was left open-mouthed: it turns out they've got married secretly!"
        also:
          - "(Unë) (mbeta|ngela) (me gojë hapur|gojëhapur): (ata) qenkan martuar (fshehurazi|fshehtas)!"
        gap: qenkan / qenka / qenkemi
      - id: speam85w
        sq: Sa i hutuar qenkam, syzet i{them} paskam në kokë!
        en: How absent-minded I am, it turns out I have my glasses on my head!
        also:
          - Sa (i hutuar|e hutuar) (që) (qenkam|jam), (syzet i paskam|i paskam syzet) (në|mbi) kokë!
        gap: paskam / paske / paskan
      - id: s8q4o7k2
        sq: Jemi ende të tronditur nga ai lajm.
        en: We are still shocked by that news.
        also:
          - (Ne) (jemi (ende|akoma)|(ende|akoma) jemi) (të tronditur|të tronditura) (nga ai lajm|prej atij lajmi).
          - (Ne) (jemi (ende|akoma)|(ende|akoma) jemi) (të shokuar|të shokuara) nga ai lajm.
      - id: srga5xm9
        sq: Shefi qenka me humor të mirë sot!
        en: Why, the boss is in a good mood today!
        also:
          - (Shefi|Shefja) (qenka (me humor të mirë|në humor (të mirë)) sot|sot qenka (me humor të mirë|në humor (të mirë)))!
          - Sot (shefi|shefja) qenka (me humor të mirë|në humor (të mirë))!
          - ((Shefi|Shefja) qenka (me humor|në qejf) sot|Sot (shefi|shefja) qenka (me humor|në qejf))!
        gap: qenka / qenke / paska
      - id: six0fn1i
        sq: Pas dhjetë vjetësh, u shfaq papritur te dera.
        en: After ten years, he suddenly turned up at the door.
        also:
          - (Pas|Mbas) dhjetë (vjetësh|vitesh), (ai) (u shfaq (papritur|papritmas|befas)|papritur u shfaq) (te dera|në derë).
          - (Ai) u shfaq (papritur|papritmas) (te dera|në derë) (pas|mbas) dhjetë (vjetësh|vitesh).
          - (Pas|Mbas) dhjetë (vjetësh|vitesh), (ai) (papritmas|befas) u shfaq (te dera|në derë).
      - id: sv7ryrxe
        sq: Paske qarë? Dukesh shumë e tronditur.
        en: So you (informal) have been crying? You look very shocked.
        also:
          - (Pra) (ti) paske qarë? (Ti) (dukesh|më dukesh) shumë (e|i) (tronditur|shokuar).
      - id: sw3udtpj
        sq: Plaku paska shumë humor!
        en: Why, the old man has a great sense of humour!
        also:
          - (Plaku|I moshuari) paska (shumë humor|shumë sens humori|(një) sens të (madh|mirë) humori)!
          - Paska shumë humor plaku!
story:
  title: You're early!
  scene: Sunday lunch at Drita's is at two. At half past one, the doorbell rings.
  lines:
    - who: era
      sq: Gjyshe, eja shpejt! Paska ardhur Arbeni!
      en: Grandma, come quickly! Arben has actually come!
    - who: drita
      sq: Mos më thuaj! Bobo, qenka prishur ora e{of} kuzhinës!
      en: You don't say! Oh no, the kitchen clock must have broken!
    - who: ema
      sq: Jo, ora është në rregull. Ai paska ardhur gjysmë ore{orë} më{more} herët.
      en: No, the clock is fine. He really has come half an hour early.
    - who: arben
      sq: Mirëdita. Mami, këto janë për ty.
      en: Good afternoon. Mum, these are for you.
    - who: drita
      sq: Paske sjellë{sjell} edhe lule! Qenke edhe rruar!
      en: You've even brought flowers! You've even shaved!
    - who: era
      sq: Qenka i pashëm! Nuk e{it} kisha{kam} parë kurrë pa{pa} vrapuar.
      en: Why, he's handsome! I had never seen him when he wasn't running.
    - who: drita
      sq: Afrohu pak, bir. Nuk paske temperaturë. Të{you} dhemb gjë?
      en: Come a bit closer, son. Well, you've no temperature. Does anything hurt?
    - who: arben
      sq: Jam mirë. Çuditërisht, ju nuk qenkeni fare të zemëruara.
      en: I'm fine. Strangely, you're not angry at all.
    - who: ema
      sq: Të zemëruara? Jemi të tronditura! Ti ditke të{to} vish herët!
      en: Angry? We're in shock! So you do know how to come early!
    - who: arben
      sq: Herët? Po{but} dreka nuk ishte në dymbëdhjetë?
      en: Early? But wasn't lunch at twelve?
    - who: era
      sq: Në dy. Ti e{it} paske lexuar gabim mesazhin.
      en: At two. So you misread the message.
    - who: ema
      sq: Domethënë lulet qenkan për të kërkuar falje.
      en: So the flowers are to say sorry.
    - who: drita
      sq: Shyqyr, qenka djali im! Për pak thirra doktorin.
      en: Thank goodness, it is my son after all! I very nearly called the doctor.
    - who: arben
      sq: Pra, paskam edhe gjysmë ore{orë} kohë! Po{ing} zbres të{to} pi një kafe{coffee}.
      en: So I've actually got another half an hour! I'm popping down for a coffee.
    - who: era
      sq: Gjyshe, shtroje drekën në dy e{and} pesë.
      en: Grandma, serve lunch at five past two.
glosses:
  - { id: wzpg8qtd, sq: këndéj, en: round here; this way, pos: adverb }
  - { id: wewzwlpx, sq: i guxímshëm, en: brave; daring, pos: adjective, fem: e guxímshme }
forms:
  jam: { qénkam: "I am (surprised); I have (before a participle)", qénke: "you are (surprised); you have (before a participle)", qénka: "he/she/it is (surprised); he/she/it has (before a participle)", qénkemi: we are (surprised), qénkeni: "you are (surprised; polite or plural); you have (before a participle)", qénkan: "they are (surprised); they have (before a participle)" }
  kam: { páskam: I have (surprised), páske: you have (surprised), páska: he/she/it has; there is (surprised), páskemi: we have (surprised), páskeni: you have (surprised; polite or plural), páskan: they have (surprised) }
  punoj: { punúakam: I work (surprised), punúake: you work (surprised), punúaka: he/she works (surprised), punúakemi: we work (surprised), punúakeni: you work (surprised; polite or plural), punúakan: they work (surprised) }
  flas: { fólke: you speak (surprised) }
  befasoj: { befasóve: you took by surprise }
  këndoj: { këndóje: you sang; you were singing }
  iki: { íkka: he/she/it goes (surprised) }
  aromë: { aróme: aroma (after çfarë) }
  gatuaj: { gatúake: you cook (surprised) }
  ekspert: { ekspérte: expert (a woman) }
  di: { dítke: you know (surprised) }
  mal: { málit: "(of, to) the mountain" }
  merimangë: { merimángat: the spiders }
  rastësi: { rastësíe: coincidence (after çfarë) }
  i njëjtë: { i një́jti: the same }
  qëlloj: { qëllói: it so happened; he/she hit }
  reagoj: { reagói: he/she reacted }
  shfaqem: { u shfaq: he/she/it turned up }
  afrohem: { afróhu: come closer (command) }
  zemërohem: { të zemërúara: angry (feminine plural) }
  i tronditur: { të trondítura: shocked (feminine plural) }
  doktor: { doktórin: the doctor (object) }
  shtroj: { shtróje: serve it; lay it (command) }
  besoj: { besósh: you believe (subjunctive) }
  marr vesh: { móri vesh: he/she found out }
  bëj: { bë́jnë: they do; they fit }
  ha: { ha: I eat; eat! }
  biskotë: { biskótat: the biscuits }
  banoj: { banúakeni: you live (surprised; polite or plural) }
  juaj: { júaja: yours (polite or plural; a feminine thing) }
  treg: { trégun: the market (object) }
  orë: { órën: "the hour; o'clock (object); the time; the clock" }
  edhe: { edhé: "even; more (before an amount)" }
  nga: { nga: "where from; of (with frikë)" }
  vrapoj: { vrapúar: "I run (participle); running (after pa)" }
  sa: { sa: "as (in comparisons); what (in an exclamation)" }
  lule: { lúle: "flowers" }
