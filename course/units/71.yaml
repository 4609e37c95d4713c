id: uhhey9fg
title: Sayings and besa
titleSq: Fjalë të urta dhe besa
pic: handshake
reasons: [ roots, family ]
lessons:
  - id: lz3ap37s
    title: The word given
    words:
      - { id: waz0dx6w, sq: bésë, en: word of honour, pos: noun, gender: f, def: bésa, pic: handshake, note: A promise that is kept whatever it costs. }
      - { id: w77k87cq, sq: fjálë e úrtë, en: proverb, pos: phrase, also: [ proverb ] }
      - { id: wk42kkg7, sq: i ndérshëm, en: honest; honourable, pos: adjective, fem: e ndérshme }
      - { id: wgcl865g, sq: kanún, en: Kanun (the old customary law), pos: noun, gender: m, def: kanúni, pl: kanúne }
      - { id: wt7pfi7x, sq: betím, en: oath, pos: noun, gender: m, def: betími, pl: betíme }
      - { id: w97gq1lz, sq: ndërgjégje, en: conscience, pos: noun, gender: f, def: ndërgjégjja }
    sentences:
      - id: sstdhcpt
        sq: Besën shqiptari e{it} mban edhe kur i{him} kushton shtrenjtë.
        en: An Albanian keeps his word of honour even when it costs him dearly.
        also:
          - (Shqiptari|Një shqiptar) ((e) mban besën|besën e mban) edhe kur i kushton (shtrenjtë|shumë).
          - (Shqiptari|Një shqiptar) (e) mban (besën e (tij|vet)|fjalën e nderit) edhe kur i kushton (shtrenjtë|shumë).
        gap: Besën / Besa / Besës
      - id: sswhltvw
        sq: Këtë fjalë të urtë ma ka mësuar gjyshi.
        en: It was Grandad who taught me this proverb.
        also:
          - Këtë (fjalë të urtë|proverb) ma (ka mësuar|mësoi) gjyshi.
          - (Ishte gjyshi (ai) që|Gjyshi) (ma|më) (ka mësuar|mësoi) këtë (fjalë të urtë|proverb).
        gap: ma / ta / ia
      - id: sub008t0
        sq: Njeriut të ndershëm nuk i{him} duhet betimi.
        en: An honest person has no need of an oath.
        also:
          - (Njeriut|Një njeriu) të ndershëm nuk i (duhet|nevojitet) (betimi|betim).
          - (Njeriu|Një njeri) i ndershëm nuk ka nevojë për (betim|betimin|një betim).
          - (Njeriu|Një njeri|Një person) i ndershëm nuk ka nevojë për (be|betim|një betim).
        gap: i / e / u
      - id: sk5gminx
        sq: Kanunin e{it} mësonin përmendsh, brez pas brezi.
        en: They used to learn the Kanun by heart, generation after generation.
        also:
          - (Ata) (e) mësonin (Kanunin përmendsh|përmendsh Kanunin), brez pas brezi.
          - Brez pas brezi, Kanunin e mësonin përmendsh.
          - (Kanunin e mësonin përmendësh|(Ata) (e) mësonin (Kanunin përmendësh|përmendësh Kanunin)), brez pas brezi.
      - id: sr44yl09
        sq: Para{money} nuk kam, por ndërgjegjen e{it} kam të pastër.
        en: Money I don't have, but my conscience is clear.
        also:
          - ((Para|Lekë) nuk kam|(Unë) nuk kam (para|lekë)), (por|po) (ndërgjegjen e kam të|e kam ndërgjegjen të|ndërgjegjja ime është e) (pastër|qetë).
      - id: szwulpib
        sq: Të{you} jap besën se sekretin tënd nuk do ta dijë askush.
        en: I give you (informal) my word of honour that nobody will know your secret.
        also:
          - (Unë) (të|ta) jap (besën|fjalën) (time) (se|që) (sekretin tënd nuk do ta dijë (askush|njeri)|askush nuk do (ta|të) dijë sekretin tënd).
          - (Unë) të jap (besën (time)|fjalën e nderit) (se|që) (sekretin tënd nuk do ta (dijë|marrë vesh|mësojë) askush|askush nuk do ta (dijë|marrë vesh|mësojë) sekretin tënd).
      - id: smvbycxf
        sq: Për shqiptarët, besa është çështje nderi.
        en: For Albanians, besa is a matter of honour.
        also:
          - Për shqiptarët, besa është një çështje nderi.
          - Besa është (një) çështje nderi për shqiptarët.
      - id: s5zbocgr
        sq: Mendoje mirë para se ta japësh besën.
        en: Think it over well before you give your word of honour. (informal)
        also:
          - (Mendoje|Mendohu|Mendo) mirë (para|përpara) se (ta|të) japësh (besën (tënde)|fjalën e nderit).
          - (Para|Përpara) se (ta|të) japësh besën, (mendoje|mendohu|mendo) mirë.
  - id: ll7rr2hn
    title: The house belongs to the guest
    words:
      - { id: wku7ddui, sq: mikprítje, en: hospitality, pos: noun, gender: f, def: mikprítja }
      - { id: w2gzbzqr, sq: i zóti i shtëpísë, en: the host; the man of the house, pos: phrase }
      - { id: we15ej51, sq: nderój, en: I honour, pos: verb, past: nderóva, part: nderúar }
      - { id: wtx4latk, sq: stréhë, en: shelter, pos: noun, gender: f, def: stréha }
      - { id: wbcvqwao, sq: bujár, en: generous, pos: adjective, fem: bujáre }
      - { id: wgo614r4, sq: vátër, en: hearth, pos: noun, gender: f, def: vátra, pl: vátra }
    sentences:
      - id: sqohenue
        sq: Mikun e{it} nderojmë me bukë, kripë e{and} zemër.
        en: We honour a guest with bread, salt and heart.
        also:
          - ((Mikun|Mysafirin) e nderojmë|(Ne) (e) nderojmë (mikun|mysafirin)) me bukë, (me) kripë (e|dhe) (me) zemër.
        gap: Mikun / Miku / Mikut
      - id: sts2ve9e
        sq: Mikpritjen tuaj nuk do ta harroj kurrë.
        en: Your (plural) hospitality I will never forget.
        also:
          - Mikpritjen tuaj nuk (do ta harroj|kam për ta harruar) (kurrë|asnjëherë).
          - (Unë) nuk do (ta|të) harroj (kurrë|asnjëherë) mikpritjen tuaj.
        gap: ta / t'i / t'u
      - id: scexzzpy
        sq: Dollinë e parë e{it} ngre i zoti i shtëpisë.
        en: It is the host who raises the first toast.
        also:
          - I zoti i shtëpisë (e) ngre dollinë e parë.
          - Është i zoti i shtëpisë (ai) që (e) ngre dollinë e parë.
          - (Është mikpritësi (ai) që (e) ngre dollinë e parë|Dollinë e parë e ngre mikpritësi).
      - id: sx2hc91u
        sq: Të huajit i{him} jepnin strehë pa{pa} e{it} pyetur për emrin.
        en: They would give a stranger shelter without asking his name.
        also:
          - (Ata) i jepnin strehë (të huajit|një të huaji|një të panjohuri) pa (e pyetur për|ia pyetur|i pyetur) emrin.
          - (Të huajit|Një të huaji) i jepnin strehë pa (e pyetur për|ia pyetur) emrin.
          - ((Ata) i jepnin strehë (të huajit|një të huaji|një të panjohuri)|Të huajit i jepnin strehë) pa e pyetur si quhej.
        gap: i / e / u
      - id: sad4jc3t
        sq: Të varfër ishin, por njerëz më{more} bujarë nuk kam parë.
        en: Poor they were, but I have never seen more generous people.
        also:
          - (Të varfër ishin|(Ata) ishin të varfër), (por|po) (njerëz më bujarë nuk kam parë (kurrë)|nuk kam parë (kurrë|ndonjëherë|) njerëz më bujarë).
      - id: sy04o33i
        sq: Vendin pranë vatrës ia lënë gjithmonë mikut.
        en: The place by the hearth they always leave to the guest.
        also:
          - Vendin (pranë|afër) vatrës ia lënë (gjithmonë|gjithnjë) (mikut|mysafirit).
          - (Ata) (ia|i) lënë (gjithmonë|gjithnjë) (mikut|mysafirit) vendin (pranë|afër) vatrës.
          - Vendin (pranë vatrës|afër vatrës|te vatra) ((gjithmonë|gjithnjë) ia lënë|ia lënë (gjithmonë|gjithnjë)) (mikut|mysafirit).
      - id: sso1p12x
        sq: I zoti i shtëpisë nuk e{it} lë mikun të{to} ikë pa{pa} ngrënë.
        en: The host doesn't let a guest leave without eating.
        also:
          - (I zoti i shtëpisë|Mikpritësi) nuk (e (lë|lejon) (mikun|mysafirin)|(lë|lejon) një (mik|mysafir)) (që) të (ikë|largohet) pa ngrënë.
          - (Mikun|Mysafirin) i zoti i shtëpisë nuk e (lë|lejon) të (ikë|largohet) pa ngrënë.
      - id: slgtw0y8
        sq: '"Shtëpia është e{of} Zotit dhe e{of} mikut": kjo është mikpritja.'
        en: '"The house belongs to God and the guest": this is hospitality.'
        also:
          - '"Shtëpia (është e (Zotit|Perëndisë) dhe e|i përket (Zotit|Perëndisë) (dhe|e)) (mikut|mysafirit)": kjo është (mikpritja|mikpritje).'
  - id: l4510sg6
    title: Not to be taken literally
    words:
      - { id: w4knhj7l, sq: vras méndjen, en: I rack my brains, pos: phrase, pic: thinking-face, note: "Word for word, \"I kill the mind\"." }
      - { id: w1zaojzx, sq: një sy gjúmë, en: a nap, pos: phrase, pic: sleeping-face, note: "Word for word, \"one eye of sleep\"." }
      - { id: wqqnrfwi, sq: i bíe shkurt, en: I cut a long story short, pos: phrase }
      - { id: wm34fvvx, sq: me gjíthë zémër, en: wholeheartedly, pos: phrase }
      - { id: wp5pk9yg, sq: në májë të gjúhës, en: on the tip of the tongue, pos: phrase }
      - { id: wkdrc8dd, sq: si kókrra e móllës, en: fit as a fiddle, pos: phrase, note: "Word for word, \"like an apple\"." }
    sentences:
      - id: seystjre
        sq: Emrin e saj e{it} kam në majë të gjuhës.
        en: Her name is on the tip of my tongue.
        also:
          - (E kam emrin e saj|Emrin ia kam|Ia kam emrin) në majë të gjuhës.
          - E kam në majë të gjuhës emrin e saj.
        gap: Emrin / Emri / Emrit
      - id: szq0je12
        sq: Kam dy ditë që vras mendjen për dhuratën.
        en: I've been racking my brains about the present for two days.
        also:
          - (Kam dy ditë që|Prej dy ditësh|Ka dy ditë që) (po) (e) vras mendjen për dhuratën.
          - (Unë) (po) (e) vras mendjen për dhuratën prej dy ditësh.
      - id: spa0z42p
        sq: Bëra një sy gjumë dhe tani jam si kokrra e mollës.
        en: I had a nap and now I'm as fit as a fiddle.
        also:
          - (Unë) (bëra|mora) një sy gjumë (dhe|e) tani (jam|ndihem) si kokrra e mollës.
          - (Unë) (bëra|mora) një sy gjumë (dhe|e) tani (jam|ndihem) (si kokërr molle|top).
      - id: s6d82u0a
        sq: "Po{ing} i bie shkurt: mua më{me} pëlqen motra jote."
        en: "I'll cut a long story short: I like your (informal) sister."
        also:
          - "(Po i bie|T'i bie|Do t'i bie|I bie) shkurt: (mua) (më pëlqen motra jote|motra jote më pëlqen)."
          - (Po i bie|T'i bie|Do t'i bie) shkurt, (unë) (e) pëlqej motrën tënde.
        gap: mua / unë / meje
      - id: s3n4ukw4
        sq: Ty të{you} ndihmoj me gjithë zemër, atë jo.
        en: You (informal) I'll help wholeheartedly, him I won't.
        also:
          - Ty (të ndihmoj|do të të ndihmoj) me gjithë (zemër|qejf), (kurse|por|) atë jo.
          - Ty (të ndihmoj|do të të ndihmoj) me gjithë shpirt, (kurse|por|) atë jo.
        gap: Ty / Ti / Teje
      - id: sxt3clvh
        sq: Mos e{it} vrit mendjen, faturën e{it} paguaj unë.
        en: Don't give it a thought, I'm the one paying the bill. (informal)
        also:
          - Mos (e) (vrit|vra) mendjen, (faturën (po) e paguaj unë|(po) e paguaj unë faturën|faturën do ta paguaj unë).
          - Mos u (bëj merak|shqetëso), (faturën e paguaj unë|e paguaj unë faturën).
          - Mos e (vrit mendjen|çaj kokën), ((faturën|llogarinë) (po) e paguaj unë|jam unë që (e) paguaj (faturën|llogarinë)).
      - id: s7j07mxe
        sq: Ftesën tuaj e{it} pranojmë me gjithë zemër.
        en: We accept your (polite) invitation wholeheartedly.
        also:
          - (Ne) (e) pranojmë (ftesën tuaj me gjithë (zemër|qejf)|me gjithë (zemër|qejf) ftesën tuaj).
          - Ftesën tuaj e pranojmë me gjithë qejf.
      - id: s15ni4kk
        sq: Nuk ke pse ta vrasësh mendjen për këtë.
        en: There's no reason for you (informal) to rack your brains about this.
        also:
          - ((Ti) nuk ke|Nuk ka) (pse|përse|arsye) (ta|të) vrasësh mendjen për këtë (gjë|punë|).
          - Për këtë (gjë|punë|) nuk ke (pse|përse) (ta|të) vrasësh mendjen.
  - id: l8ljya5j
    title: Animals in sayings
    words:
      - { id: weejxi0t, sq: derr, en: pig, pos: noun, gender: m, def: dérri, pl: dérra, pic: pig }
      - { id: wkkaqdet, sq: mízë, en: fly (insect), pos: noun, gender: f, def: míza, pl: míza, pic: fly }
      - { id: wrua4y32, sq: búall, en: buffalo, pos: noun, gender: m, def: búalli, pl: búaj, pic: water-buffalo, note: "E bën mizën buall: he makes a mountain out of a molehill." }
      - { id: wzfkr759, sq: qíme, en: a hair, pos: noun, gender: f, def: qímja, pl: qíme }
      - { id: waciyswg, sq: majmún, en: monkey, pos: noun, gender: m, def: majmúni, pl: majmúnë, pic: monkey }
      - { id: wmx2ql44, sq: leh, en: I bark, pos: verb, past: léha, part: léhur }
    sentences:
      - id: savkb5jc
        sq: Mos e{it} bëj mizën buall, u vonova vetëm pak!
        en: Don't make a mountain out of a molehill (a buffalo of a fly), I was only a bit late!
        also:
          - Mos e (bëj|bëni) (mizën buall|qimen tra), (u vonova vetëm pak|vetëm pak u vonova|isha vetëm pak vonë)!
        gap: mizën / miza / mizës
      - id: s9mh5nlw
        sq: Qeni që leh shumë nuk të{you} kafshon.
        en: The dog that barks a lot doesn't bite you.
        also:
          - Qeni (që|i cili) leh shumë nuk (të) (kafshon|ha).
        gap: leh / lehin / lehur
      - id: scnstqui
        sq: Tezja ime e{it} bën qimen tra për çdo gjë.
        en: My aunt makes a fuss (a beam of a hair) about everything.
        also:
          - (Tezja|Halla) ime (e bën qimen tra|qimen e bën tra) për (çdo gjë|gjithçka).
          - Për (çdo gjë|gjithçka) (tezja|halla) ime e bën qimen tra.
      - id: scpaoa4a
        sq: Shikoje mirë makinën, mos bli derr në thes.
        en: Look the car over well, don't buy a pig in a poke. (informal)
        also:
          - (Shikoje|Shihe|Kontrolloje) (mirë makinën|makinën mirë), mos (bli|blej) (derr|derrin|një derr) në thes.
          - (Shikoje|Shihe|Kontrolloje) (mirë makinën|makinën mirë), mos e bli derrin në thes.
      - id: s6ndzohg
        sq: Pemës i{him} ngjitet si majmun, kurse shkallët e{it} lodhin.
        en: The tree he climbs like a monkey, whereas the stairs tire him.
        also:
          - (Ai) (i ngjitet pemës|ngjitet në pemë) si (një) majmun, (kurse|ndërsa) shkallët e lodhin.
          - (Pemës i ngjitet|Në pemë ngjitet) si (një) majmun, (kurse|ndërsa) shkallët e lodhin.
      - id: skwshf1k
        sq: Kush e{it} ka mizën nën kësulë, e{it} di vetë.
        en: Whoever has a guilty conscience (the fly under his cap) knows it himself.
        also:
          - (Kush|Ai që|Kushdo që) (e) ka mizën (nën|në) (kapelë|kësulë), e di vetë.
        gap: Kush / Kë / Kujt
      - id: si23v8c3
        sq: Qeni ynë leh shumë, por është besnik.
        en: Our dog barks a lot, but he is loyal.
        also:
          - Qeni ynë leh (shumë|tepër), (por|po) (ai) është besnik.
      - id: se6nmjpo
        sq: Mbylle dritaren, që të mos hyjë asnjë mizë.
        en: Close the window, so that not one fly gets in. (informal)
        also:
          - (Mbylle|Mbyll) dritaren, (në mënyrë që|që|) të mos (hyjë|futet) asnjë mizë.
          - (Mbylle|Mbyll) dritaren, (në mënyrë) që asnjë mizë të mos (hyjë|futet).
  - id: lgc52vf0
    title: Right and wrong
    words:
      - { id: wrcovxe1, sq: djall, en: devil, pos: noun, gender: m, def: djálli, pl: djaj, pic: smiling-face-with-horns }
      - { id: w2km8xyc, sq: mëkát, en: sin; a pity, pos: noun, gender: m, def: mëkáti, pl: mëkáte }
      - { id: wmknapvu, sq: ferr, en: hell, pos: noun, gender: m, def: férri }
      - { id: wgrx9zaz, sq: njerëzór, en: human; humane, pos: adjective, fem: njerëzóre }
      - { id: w52jp19m, sq: lakmí, en: greed, pos: noun, gender: f, def: lakmía }
      - { id: wbkdttlr, sq: kurth, en: trap, pos: noun, gender: m, def: kúrthi, pl: kúrthe, pic: mouse-trap }
    sentences:
      - id: s2tnxien
        sq: Është mëkat ta hedhësh gjithë këtë bukë.
        en: It's a sin to throw away all this bread.
        also:
          - Është (mëkat|gjynah) ((ta|të) hedhësh (gjithë|tërë) këtë|të hidhet (gjithë|tërë) kjo) bukë.
          - (Gjithë|Tërë) këtë bukë është mëkat ta hedhësh.
        gap: ta / t'i / t'u
      - id: ss98czqf
        sq: Djalli nuk është aq i zi sa e{it} bëjnë.
        en: The devil isn't as black as they make him.
        also:
          - (Djalli nuk është|Nuk është djalli) (aq|kaq) i zi sa (e bëjnë|ç'e bëjnë).
          - Dreqi nuk është (aq|kaq) i zi sa (e bëjnë|ç'e bëjnë).
      - id: sk7u9ziy
        sq: Dhelprën e{it} futi në kurth lakmia.
        en: It was greed that led the fox into the trap.
        also:
          - (Lakmia|Ishte lakmia (ajo) që) (e) (futi|çoi) dhelprën në kurth.
          - Dhelprën e (futi|çoi) (në kurth lakmia|lakmia në kurth).
          - ((Lakmia|Ishte lakmia (ajo) që) (e) (futi|çoi) dhelprën në grackë|Dhelprën e (futi|çoi) në grackë lakmia).
        gap: Dhelprën / Dhelpra / Dhelprës
      - id: sc6c0g15
        sq: Jetën ma bëri ferr ai qeni i{of} komshiut.
        en: That dog of the neighbour's has made my life hell.
        also:
          - (Ai) qeni i (komshiut|fqinjit) ma (bëri|ka bërë) jetën ferr.
          - (Jetën ma (bëri|ka bërë)|Ma (bëri|ka bërë) jetën) ferr (ai) qeni i (komshiut|fqinjit).
          - Ai (qen|qeni) i (komshiut|fqinjit) (ma|më) (bëri|ka bërë) jetën ferr.
        gap: ma / ta / ia
      - id: sm4m43yw
        sq: Të{to} gabosh është njerëzore, të{to} falësh është më{more} e vështirë.
        en: To err is human; to forgive is harder.
        also:
          - Të gabosh është (njerëzore|gjë njerëzore), (por|kurse|) të falësh është më (e) vështirë.
          - Është njerëzore të gabosh, (por|) është më e vështirë të falësh.
      - id: s9fhsfqt
        sq: Ku djallin i{them} kam lënë syzet?
        en: Where the devil have I left my glasses?
        also:
          - Ku (djallin|dreqin) (i) (kam lënë|lashë) syzet (e mia)?
          - Syzet ku (djallin|dreqin) i (kam lënë|lashë)?
          - Ku në djall i (kam lënë|lashë) syzet (e mia)?
      - id: ss34upr4
        sq: Lakmia e{it} bën njeriun të verbër.
        en: Greed makes a person blind.
        also:
          - Lakmia e (bën njeriun të verbër|bën të verbër njeriun|verbon njeriun).
          - Njeriun e verbon lakmia.
      - id: sv9rzeg8
        sq: Nga ky kurth nuk ke si të{to} shpëtosh.
        en: There's no way you (informal) can escape from this trap.
        also:
          - (Nga ky kurth|Prej këtij kurthi|Nga kjo grackë) nuk ((ke si|ka si|mund) të shpëtosh|shpëton dot).
          - Nuk ((ke si|ka si|ka (mënyrë|mundësi) (që)|mund) të (shpëtosh|ikësh|dalësh)|shpëton dot) (nga ky kurth|prej këtij kurthi|nga kjo grackë).
          - Nuk (ke si|ka si|mund) t'i shpëtosh (këtij kurthi|kësaj gracke).
  - id: ldtjwfel
    title: Grandfather's wisdom
    words:
      - { id: wv7z44vc, sq: urtësí, en: wisdom, pos: noun, gender: f, def: urtësía, also: [ mençuri ] }
      - { id: wu39pwxy, sq: i ártë, en: golden, pos: adjective, fem: e ártë }
      - { id: w9q37ckb, sq: véçse, en: only; nothing but, pos: conjunction }
      - { id: wjpshiv7, sq: përderisá, en: as long as; given that, pos: conjunction }
      - { id: wu2gxgbr, sq: korr, en: I reap, pos: verb, past: kórra, part: kórrur }
      - { id: wbxwtqm1, sq: dalëngadálë, en: little by little, pos: adverb }
    sentences:
      - id: sua0lf8a
        sq: Urtësinë nuk ta jep shkolla, ta japin vitet.
        en: It isn't school that gives you wisdom, it's the years.
        also:
          - (Urtësinë|Mençurinë) nuk ta jep shkolla, (por|(por) ta japin) vitet.
          - Nuk (ta|të) jep shkolla (urtësinë|mençurinë), (por|(por) ta japin) vitet.
          - Nuk është shkolla (ajo) që të jep (urtësi|urtësinë), (janë|por) vitet.
          - Nuk është shkolla (ajo) që të jep (mençuri|mençurinë), (janë|por) vitet.
        gap: Urtësinë / Urtësia / Urtësisë
      - id: s6i3za7y
        sq: Gjyshja fliste pak, por zemrën e{it} kishte të artë.
        en: Grandma spoke little, but she had a heart of gold.
        also:
          - Gjyshja fliste pak, (por|po) (e kishte zemrën të artë|kishte (një) zemër (të artë|ari|floriri)|zemrën e kishte flori).
          - Gjyshja fliste pak, (por|po) e kishte zemrën flori.
        gap: zemrën / zemra / zemrës
      - id: s5gltvm5
        sq: Nuk kërkoj veçse shëndet dhe pak qetësi.
        en: I ask for nothing but health and a little peace.
        also:
          - (Unë) nuk (kërkoj|dua) (gjë tjetër|asgjë|tjetër|) veçse shëndet (dhe|e) pak (qetësi|paqe).
          - (Unë) (kërkoj|dua) (vetëm|veç) shëndet (dhe|e) pak (qetësi|paqe).
          - (Unë) nuk kërkoj (asgjë|gjë tjetër) përveç shëndetit (dhe|e) pak (qetësie|paqeje).
      - id: s1cgky25
        sq: Përderisa e{it} ke dhënë fjalën, duhet ta mbash.
        en: Given that you (informal) have given your word, you must keep it.
        also:
          - (Përderisa|Meqë|Meqenëse) ((e) (ke dhënë|dhe) fjalën|fjalën e (ke dhënë|dhe)), duhet ta mbash.
          - (Përderisa|Meqë|Meqenëse) (e) ke dhënë fjalën, duhet ta mbash atë.
      - id: snemm5lx
        sq: Atë që mbjell sot, do ta korrësh nesër.
        en: What you (informal) sow today, you will reap tomorrow.
        also:
          - (Atë që|Çfarë) (mbjell|të mbjellësh) sot, (do ta korrësh|do të korrësh|e korr) nesër.
          - Ç'të mbjellësh sot, (do të|do ta) korrësh nesër.
        gap: korrësh / korrë / korrur
      - id: sv28mo6v
        sq: Nuk dua veçse të mirën tënde.
        en: I want nothing but what is good for you (informal).
        also:
          - (Unë) (nuk dua (gjë tjetër|asgjë|tjetër|) veçse|dua (vetëm|veç)) (të mirën tënde|atë që është e mirë për ty).
          - (Unë) nuk dua (asgjë|gjë tjetër) (përveç|veç) së mirës sate.
      - id: ssa7tdx7
        sq: Dalëngadalë, edhe këtë do ta harrosh.
        en: Little by little, you (informal) will forget this too.
        also:
          - (Dalëngadalë|Pak nga pak|Avash-avash), (ti) (edhe këtë do ta harrosh|do (ta|të) harrosh edhe këtë).
      - id: snay71dx
        sq: Dalëngadalë, edhe shqipen e{it} bëre tënden.
        en: Little by little, you (informal) have made Albanian your own too.
        also:
          - (Dalëngadalë|Pak nga pak|Avash-avash), (ti) (edhe shqipen e (bëre|ke bërë)|e (bëre|ke bërë) edhe shqipen) (tënden|tënde).
          - (Dalëngadalë|Pak nga pak), (ti) (e (bëre|ke bërë) shqipen|shqipen e (bëre|ke bërë)) edhe tënden.
story:
  title: The word given
  scene: Leo's courtyard, the night before the wedding. The tables are laid. Sokol wants a word with the groom.
  lines:
    - who: sokol
      sq: "Ulu, Arben. Po{ing} i bie shkurt: nusen nuk e{it} lë njeri të{to} presë."
      en: "Sit down, Arben. I'll be brief: nobody keeps a bride waiting."
    - who: arben
      sq: Mos e{it} bëj mizën buall, gjysh. Kur jam vonuar unë?
      en: Don't make a buffalo out of a fly, Grandad. When have I ever been late?
    - who: ema
      sq: Do të ketë edhe buall? Atë nuk e{it} kam në listë.
      en: There's going to be a buffalo too? I haven't got him on the list.
    - who: sokol
      sq: Është fjalë e urtë, bijë. Kau lidhet nga brirët, burri nga fjala.
      en: It's a proverb, my girl. An ox is bound by its horns, a man by his word.
    - who: ema
      sq: Edhe kau është i ftuar? Ku do{will} t'i ulim gjithë këto kafshë?
      en: The ox is invited too? Where are we going to seat all these animals?
    - who: sokol
      sq: "Nga ti, Arben, nuk dua veçse një gjë: besën. Nesër në dymbëdhjetë, këtu."
      en: "From you, Arben, I want only one thing: your besa. Tomorrow at twelve, here."
    - who: arben
      sq: Të{you} premtoj. Dymbëdhjetë, e shumta dymbëdhjetë e{and} pesë.
      en: I promise. Twelve, five past at the latest.
    - who: sokol
      sq: Premtime ke dhënë plot. Besën në fisin tonë nuk e{it} ka shkelur askush.
      en: Promises you have given in plenty. But nobody in our family has ever broken a besa.
    - who: arben
      sq: E{it} di. Ema, ty të{you} kam lënë të{to} presësh njëqind herë. Nesër jo. Ju jap besën.
      en: I know. Ema, I've kept you waiting a hundred times. Not tomorrow. I give you both my besa.
    - who: ema
      sq: Dyqind e{and} katërmbëdhjetë herë. Por të{you} besoj me gjithë zemër.
      en: Two hundred and fourteen times. But I believe you with all my heart.
    - who: sokol
      sq: Të lumtë. Tani shko bëj një sy gjumë. Hotelin e{it} ke pesë minuta larg.
      en: Well done. Now go and get some sleep. Your hotel is five minutes away.
    - who: arben
      sq: Pesë minuta? Jo, gjysh, ai është kurth. Ato pesë minuta i{them} njoh mirë unë.
      en: Five minutes? No, Grandad, that's a trap. I know those five minutes well.
    - who: ema
      sq: Ku po{ing} shkon me atë batanije?
      en: Where are you going with that blanket?
    - who: arben
      sq: Nën tavolinën tonë. Përderisa fle këtu, nuk kam si të{to} vonohem.
      en: Under our table. As long as I sleep here, there's no way I can be late.
    - who: ema
      sq: Gjysh, edhe kjo është shprehje?
      en: Grandad, is that an expression too?
    - who: sokol
      sq: Ende jo, bijë. Por pas njëqind vjetësh do të jetë{jam}.
      en: Not yet, my girl. But in a hundred years it will be.
glosses:
  - { id: wxd3yge4, sq: përméndsh, en: by heart, pos: adverb }
  - { id: warpe2oj, sq: thes, en: sack, pos: noun, gender: m, def: thési }
  - { id: wy9c0guf, sq: káu, en: the ox, pos: noun, gender: m }
  - { id: wcg3cr31, sq: bri, en: horn, pos: noun, gender: m, def: bríu }
  - { id: wy1epm8f, sq: pásha bésën, en: upon my word (Kosovo), pos: phrase }
  - { id: w2aceq1n, sq: e shúmta, en: at most, pos: phrase }
  - { id: wb144zsf, sq: lodh, en: I tire (someone), pos: verb }
  - { id: wkfb3qd9, sq: kësúlë, en: cap, pos: noun, gender: f, def: kësúla }
  - { id: wvbemqzm, sq: i vérbër, en: blind, pos: adjective }
forms:
  bri: { brírët: the horns }
  mik: { míkut: to the guest; to the friend, míkun: the guest; the friend (object) }
  mbjell: { mbjéllësh: (that you) sow, mbjell: you sow; he/she sows }
  korr: { kórrësh: (that you) reap }
  mizë: { mízën: the fly (object) }
  vras mendjen: { vráva méndjen: I racked my brains, vrit méndjen: rack your brains!, vrásësh méndjen: (that you) rack your brains }
  besë: { bésën: the word of honour (object) }
  fjalë e urtë: { fjálë të úrtë: proverb (object) }
  njeri: { njeríut: to the person; of the person }
  kanun: { kanúnin: the Kanun (object) }
  mësoj: { mësónin: they used to learn, mësúar: learnt; taught; learn (after për të) }
  ndërgjegje: { ndërgjégjen: the conscience (object) }
  di: { díjë: (that he/she) know }
  nderoj: { nderójmë: we honour }
  i huaj: { të húajit: to the stranger }
  jap: { jépnin: they used to give, jápin: they give }
  bujar: { bujárë: generous (plural) }
  vatër: { vátrës: (of) the hearth }
  kafshoj: { kafshón: you bite; he/she/it bites }
  qime: { qímen: the hair (object) }
  shikoj: { shikóje: look at it! }
  pemë: { pémës: to the tree; of the tree }
  ngjitem: { ngjítet: he/she climbs }
  lodh: { lódhin: they tire }
  hedh: { hédhësh: (that you) throw }
  fut: { fúti: he/she/it put in; it led (into) }
  gaboj: { gabósh: (that you) make a mistake }
  djall: { djállin: the devil (object) }
  urtësi: { urtësínë: wisdom (object) }
  vit: { vítet: the years }
  zemër: { zémrën: the heart (object) }
  mbaj: { mbash: (that you) keep, mban: you hold; he/she holds; wears; he/she keeps }
  shqip: { shqípen: "Albanian (the language, object)" }
  yti: { të́nden: yours; your own (feminine object) }
  pres: { présë: (that he/she) wait }
  lidhem: { lídhet: he/she/it is bound; it connects }
  ul: { úlim: we seat; we lower }
  hotel: { hotélin: the hotel (object) }
  mendoj: { mendóje: think it over!; you were thinking }
  iki: { íkë: (that he/she) leave }
  zot: { zótit: of God; to God }
  pranoj: { pranójmë: we accept }
  hyj: { hýjë: (that he/she/it) go in }
  shpëtoj: { shpëtósh: (that you) escape; (that you) save }
  i mirë: { të mírën: the good (object) }
  harroj: { harrósh: (that you) forget }
  nder: { ndéri: the honour; (of) honour }
  brez: { brézi: the generation; (of) a generation }
  leh: { leh: it barks }
  lë: { lë́në: they leave; left (participle), lë: you let; he/she lets }
  i ftuar: { i ftúar: guest }
  ha: { ngrë́në: eaten; eating (after pa) }
  kam: { kam: I have; I have been (for a time) }
  kush: { kush: who; whoever }
  jam: { jam: I am; I have (with an -em verb's participle) }
  pse: { pse: why; reason to (after nuk kam) }
  si: { si: "how; like, as; way to (after nuk kam)" }
  po/ing: { po: "(in progress: is …-ing, was …-ing); will (of something about to happen)" }
