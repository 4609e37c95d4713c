id: utdq9cer
title: The whole clan
titleSq: I gjithë fisi
pic: deciduous-tree
reasons: [ partner, family, roots ]
lessons:
  - id: l840umcm
    title: "His father, her son"
    words:
      - { id: wsqtctd9, sq: i áti, en: his/her father, pos: noun, gender: m, def: i áti }
      - { id: wio03k6w, sq: e ë́ma, en: his/her mother, pos: noun, gender: f, def: e ë́ma }
      - { id: wc9njsof, sq: i bíri, en: his/her son, pos: noun, gender: m, def: i bíri }
      - { id: w10599xq, sq: e bíja, en: his/her daughter, pos: noun, gender: f, def: e bíja }
      - { id: wivy411f, sq: i shóqi, en: her husband, pos: noun, gender: m, def: i shóqi }
      - { id: w7gfx3zv, sq: e shóqja, en: his wife, pos: noun, gender: f, def: e shóqja, note: 'Without the article, "shoqja" is just "the friend".' }
    sentences:
      - id: suvytt0x
        sq: Drita{name} është e ëma e{of} Arbenit.
        en: Drita is Arben's mother.
        also:
          - Drita është (nëna|mamaja|mami) e Arbenit.
          - (E ëma|Nëna|Mamaja) e Arbenit është Drita.
        gap: ëma / bija / shoqja
      - id: s4tf9vgd
        sq: I ati punon në Itali.
        en: His father works in Italy.
        also:
          - (Babai|Babi) i tij punon në Itali.
      - id: sa7phltu
        sq: Fqinji erdhi me të birin.
        en: The neighbour came with his son.
        also:
          - (Fqinji|Komshiu) erdhi (bashkë) me (të birin|djalin|djalin e tij|djalin e vet).
        gap: birin / biri / birit
      - id: scgo6bms
        sq: E bija i{him} telefonon çdo mbrëmje.
        en: Her daughter phones her every evening.
        also:
          - (E bija|Vajza e saj) (i telefonon|e telefonon|e merr në telefon) çdo mbrëmje.
          - Çdo mbrëmje (i telefonon|e telefonon|e merr në telefon) e bija.
      - id: sje0rfsn
        sq: I shoqi gatuan, kurse ajo lan enët.
        en: Her husband cooks, whereas she washes the dishes.
        also:
          - (I shoqi|Burri i saj) gatuan, (kurse|ndërsa) ajo (i) lan enët.
          - (I shoqi|Burri i saj) gatuan, (kurse|ndërsa) ajo (i) lan pjatat.
      - id: s5noviio
        sq: Goni i{him} bleu lule së shoqes.
        en: Goni bought his wife flowers.
        also:
          - Goni i bleu lule (gruas|gruas së tij|gruas së vet).
          - Goni i bleu (së shoqes|gruas|gruas së tij) lule.
          - Goni bleu lule për (të shoqen|gruan|gruan e tij|gruan e vet).
        gap: shoqes / shoqja / shoqen
      - id: sl9axvw8
        sq: Ema flet anglisht me të ëmën.
        en: Ema speaks English with her mother.
        also:
          - Ema flet anglisht me (nënën|mamanë|mamin) (e saj|e vet).
          - Ema flet anglisht me (nënën|mamanë|mamin).
          - Me të ëmën Ema flet anglisht.
          - Ema flet me të ëmën (në) anglisht.
      - id: saam7bf6
        sq: Si e{it} quajnë të birin e{of} mësueses?
        en: What do they call the teacher's son?
        also:
          - Si e (quajnë|thërrasin) (të birin|djalin) e (mësueses|mësuesit)?
          - Si quhet (i biri|djali) i (mësueses|mësuesit)?
  - id: l32id8ui
    title: All my relatives
    words:
      - { id: wyhgzjde, sq: e mi, en: my (several things), pos: pronoun, note: 'With feminine plurals it is "e mia".' }
      - { id: w9lkz0q0, sq: e tu, en: your (several things), pos: pronoun, note: 'With feminine plurals it is "e tua".' }
      - { id: wk0sognq, sq: tánë, en: our (several things), pos: pronoun, note: 'With feminine plurals it is "tona".' }
      - { id: wy1sofzg, sq: të áfërm, en: relatives, pos: noun, gender: m, def: të áfërmit }
      - { id: wsc2jske, sq: fis, en: clan; extended family, pos: noun, gender: m, def: físi, pl: físe }
      - { id: wtuhffye, sq: të dy, en: both, pos: pronoun, note: 'The feminine is "të dyja".' }
    sentences:
      - id: s5js3vzz
        sq: Këta janë prindërit e mi.
        en: These are my parents.
        gap: mi / mia / tu
      - id: s6beg4b2
        sq: Ku jetojnë motrat e tua?
        en: Where do your sisters live?
        also:
          - Ku (jetojnë|banojnë) motrat (e tua|tuaja)?
          - Motrat (e tua|tuaja) ku (jetojnë|banojnë)?
        gap: tua / tu / mia
      - id: sd0z8ynd
        sq: Fëmijët tanë flasin dy gjuhë.
        en: Our children speak two languages.
        gap: tanë / ynë / jonë
      - id: s8rcqlj4
        sq: Kam shumë të afërm në Kosovë.
        en: I have a lot of relatives in Kosovo.
        also:
          - (Unë) kam (shumë|plot) të afërm në Kosovë.
          - Në Kosovë kam (shumë|plot) të afërm.
      - id: s11yfvke
        sq: Të dy vëllezërit e mi janë mjekë.
        en: Both my brothers are doctors.
        also:
          - (Që) të dy vëllezërit e mi janë (mjekë|doktorë).
          - Vëllezërit e mi janë (që) të dy (mjekë|doktorë).
          - (Që) të dy vëllezërit i kam (mjekë|doktorë).
      - id: suqj8i3d
        sq: Të dielën mblidhet gjithë fisi.
        en: On Sunday the whole clan gets together.
        also:
          - Të dielën mblidhet (i) (gjithë|tërë) fisi.
          - (I) (gjithë|tërë) fisi mblidhet të dielën.
          - Të dielën (i) (gjithë|tërë) fisi mblidhet.
      - id: s8kyenl5
        sq: Të afërmit e tu i{them} njohin vajzat tona.
        en: Your relatives know our daughters.
        also:
          - Të afërmit (e tu|tuaj) (i) njohin vajzat tona.
          - Të afërmit (e tu|tuaj) (i) njohin bijat tona.
      - id: s98wzknl
        sq: Të dyja shoqet e mia mësojnë shqip.
        en: Both my friends are learning Albanian. (women)
        also:
          - (Që) të dyja (shoqet|miket) e mia (po) mësojnë shqip.
          - (Shoqet|Miket) e mia (po) mësojnë të dyja shqip.
  - id: lyowfhro
    title: The in-laws
    words:
      - { id: w1n6kben, sq: vjéhërr, sense: man, en: father-in-law, pos: noun, gender: m, def: vjéhrri }
      - { id: wrn7o378, sq: vjéhërr, sense: woman, en: mother-in-law, pos: noun, gender: f, def: vjéhrra, pl: vjéhrra }
      - { id: w1ffpojz, sq: kunát, en: brother-in-law, pos: noun, gender: m, def: kunáti, pl: kunétër }
      - { id: wte6n9mx, sq: kunátë, en: sister-in-law, pos: noun, gender: f, def: kunáta, pl: kunáta }
      - { id: whjhch42, sq: núse, en: bride; daughter-in-law, pos: noun, gender: f, def: núsja, pl: núse, pic: woman-with-veil }
      - { id: wj6h1b11, sq: dhë́ndër, en: groom; son-in-law, pos: noun, gender: m, def: dhë́ndri, pl: dhëndúrë, pic: man-in-tuxedo }
    sentences:
      - id: sdzqooh6
        sq: Vjehrra ime gatuan për njëzet veta.
        en: My mother-in-law cooks for twenty people.
        also:
          - (Vjehrra ime|Vjehrra|Ime vjehërr) gatuan për njëzet (veta|vetë|persona|njerëz).
      - id: syahoj7c
        sq: Nusja dhe dhëndri po{ing} kërcejnë.
        en: The bride and groom are dancing.
        also:
          - Nusja (dhe|e) dhëndri po (kërcejnë|vallëzojnë).
          - Po (kërcejnë|vallëzojnë) nusja (dhe|e) dhëndri.
          - Nusja (dhe|e) dhëndri janë duke (kërcyer|vallëzuar).
      - id: sgyg030t
        sq: Vjehrri im e{it} bën vetë rakinë.
        en: My father-in-law makes the raki himself.
        also:
          - Vjehrri (im) e bën (vetë rakinë|rakinë vetë).
          - Vjehrri (im) rakinë e bën vetë.
        gap: Vjehrri / Vjehrra / Vjehrrin
      - id: sz3itbr8
        sq: Kunatat e mia dinë gjithçka.
        en: My sisters-in-law know everything.
        also:
          - Kunatat e mia (dinë çdo gjë|i dinë të gjitha).
        gap: mia / mi / tua
      - id: syyn7dcj
        sq: Kunati erdhi me djemtë e tij.
        en: My brother-in-law came with his sons.
        also:
          - (Kunati|Kunati im|Im kunat) erdhi (bashkë) me (djemtë|djemtë e tij|djemtë e vet|të bijtë).
        gap: tij / saj / tyre
      - id: seldgh9e
        sq: I ati i{of} nuses qau më{more} shumë se të gjithë.
        en: The bride's father cried more than everyone.
        also:
          - (I ati|Babai|Babi) i nuses qau më (shumë|tepër) (se|sesa|nga) të gjithë.
      - id: s5ws6nz1
        sq: Dhëndri ynë është anglez, por flet shqip.
        en: Our son-in-law is English, but he speaks Albanian.
        also:
          - Dhëndri ynë është anglez, (por|po) (ai) flet shqip.
      - id: smsyj3u5
        sq: Vjehrra ime më{me} quan bukuroshe.
        en: My mother-in-law calls me a beauty.
        also:
          - (Vjehrra ime|Vjehrra|Ime vjehërr) më (quan|thërret) bukuroshe.
          - (Vjehrra (ime)|Ime vjehërr) më thotë bukuroshe.
  - id: lk5mthwv
    title: "Who married whom?"
    words:
      - { id: wqgerpq5, sq: martóhem, en: I get married, pos: verb, past: u martóva, part: martúar, pic: wedding }
      - { id: wmdb872y, sq: fejóhem, en: I get engaged, pos: verb, past: u fejóva, part: fejúar, pic: ring }
      - { id: wv0hgil6, sq: ndáhem, en: I split up; I part, pos: verb, past: u ndáva, part: ndárë, pic: broken-heart }
      - { id: wntjdflt, sq: çift, en: couple; pair, pos: noun, gender: m, def: çífti, pl: çífte }
      - { id: wyb3qsxb, sq: lídhje, en: relationship; connection, pos: noun, gender: f, def: lídhja, pl: lídhje, pic: link }
      - { id: w8zb2j5g, sq: beqár, en: single (unmarried), pos: adjective, fem: beqáre }
    sentences:
      - id: saqex4lq
        sq: Je i martuar apo beqar?
        en: Are you married or single?
        also:
          - (A) (je|jeni) i martuar apo beqar?
          - (A) (je|jeni) e martuar apo beqare?
          - (Ti je|Ju jeni) (i martuar apo beqar|e martuar apo beqare)?
          - (A) jeni të martuar apo beqarë?
      - id: sfkdzqja
        sq: Prindërit e mi u martuan në Berat.
        en: My parents got married in Berat.
        also:
          - Prindërit e mi janë martuar në Berat.
        gap: martuan / martua / martuam
      - id: s7tl31sq
        sq: E bija e{of} fqinjit u fejua dje.
        en: The neighbour's daughter got engaged yesterday.
        also:
          - (E bija|Vajza) e (fqinjit|komshiut) u fejua dje.
          - Dje u fejua (e bija|vajza) e (fqinjit|komshiut).
          - (E bija|Vajza) e (fqinjës|komshies) u fejua dje.
          - Dje u fejua (e bija|vajza) e (fqinjës|komshies).
        gap: fejua / fejova / fejuan
      - id: sy8igys0
        sq: Jeni një çift shumë i bukur.
        en: You are a very beautiful couple.
        also:
          - (Ju) jeni (një) çift shumë i bukur.
      - id: strh7mms
        sq: Ajo u nda nga i shoqi vjet.
        en: She split up with her husband last year.
        also:
          - (Ajo) u nda (nga i shoqi|me të shoqin|nga burri|me burrin|nga burri i saj) (vjet|vitin e kaluar).
          - (Vjet|Vitin e kaluar) (ajo) u nda (nga i shoqi|me të shoqin|nga burri|me burrin).
        gap: shoqi / shoqin / shoqit
      - id: srtcow8d
        sq: Lidhja e tyre filloi në universitet.
        en: Their relationship began at university.
        also:
          - (Lidhja|Marrëdhënia) e tyre (filloi|nisi|ka filluar) në universitet.
      - id: s9byxmxs
        sq: Hallat e mia pyesin kur do të martohem.
        en: My aunts ask when I will get married.
        also:
          - (Hallat|Tezet) (e mia) (më) pyesin (se) kur do (të) martohem.
      - id: smzy5lmc
        sq: Çifti i ri u largua nga fshati.
        en: The young couple left the village.
        also:
          - Çifti i ri iku nga fshati.
          - Çifti i ri (e) la fshatin.
  - id: l2bnh1qr
    title: The new baby
    words:
      - { id: woy34j8r, sq: ngjaj, en: I look like; I take after, pos: verb, past: ngjáva, part: ngjárë }
      - { id: wqg42r0n, sq: binják, en: twin, pos: noun, gender: m, def: binjáku, pl: binjákë }
      - { id: wo8ekqov, sq: fóshnjë, en: baby, pos: noun, gender: f, def: fóshnja, pl: fóshnja, pic: baby, also: [ bebe ] }
      - { id: wetf7073, sq: máshkull, en: male, pos: noun, gender: m, def: máshkulli, pl: méshkuj, pic: male-sign }
      - { id: w3usj97x, sq: fémër, en: female, pos: noun, gender: f, def: fémra, pl: fémra, pic: female-sign }
      - { id: w1fjpzzt, sq: rris, en: I bring up; I increase, pos: verb, past: rríta, part: rrítur, also: [ rrit ] }
    sentences:
      - id: sdqb9mw6
        sq: Foshnja fle vetëm ditën.
        en: The baby only sleeps in the daytime.
        also:
          - (Foshnja|Bebi|Bebja) fle vetëm (ditën|gjatë ditës).
      - id: s8oog03i
        sq: Djali i{him} ngjan të atit.
        en: The boy looks like his father.
        also:
          - Djali i ngjan (babait|babit) (të tij|të vet).
          - Djali i ngjan (babait|babit).
          - Djali ngjan me (të atin|babanë|babain|babin).
          - Djali ngjan me (babanë|babain|babin) e (tij|vet).
          - Djali (duket|ngjan) si (i ati|babai i tij|babi i tij).
        gap: atit / ati / atin
      - id: sc3zbe2e
        sq: Nipërit e mi janë binjakë.
        en: My nephews are twins.
        also:
          - Nipat e mi janë binjakë.
        gap: mi / mia / tu
      - id: sy2g4ll6
        sq: Macja jote është mashkull apo femër?
        en: Is your cat male or female?
        also:
          - (A) është mashkull apo femër macja (jote|juaj)?
          - Macja juaj është mashkull apo femër?
          - (A) është macja (jote|juaj) mashkull apo femër?
      - id: s9n4w9wj
        sq: Gjyshja rriti shtatë fëmijë në këtë shtëpi.
        en: Grandma brought up seven children in this house.
        also:
          - Gjyshja ka rritur shtatë fëmijë në këtë shtëpi.
          - Në këtë shtëpi gjyshja (rriti|ka rritur) shtatë fëmijë.
      - id: s5bxpti9
        sq: Të dyja vajzat i{him} ngjajnë së ëmës.
        en: Both girls look like their mother.
        also:
          - (Që) të (dyja|dy) vajzat i ngjajnë (së ëmës|nënës|mamasë|nënës së tyre|mamasë së tyre).
          - Të (dyja|dy) vajzat ngjajnë me (të ëmën|nënën|nënën e tyre|mamanë).
        gap: ëmës / ëma / ëmën
      - id: s9yozjnh
        sq: Në fisin tonë ka më{more} shumë femra se meshkuj.
        en: In our clan there are more females than males.
        also:
          - Në fisin tonë ka më (shumë|tepër) femra (se|sesa) meshkuj.
          - Ka më shumë femra (se|sesa) meshkuj në fisin tonë.
      - id: sctx7yxa
        sq: Gjyshi është i vetmi mashkull në shtëpi.
        en: Grandad is the only male in the house.
        also:
          - Gjyshi është (mashkulli i vetëm|i vetmi mashkull) (në shtëpi|i shtëpisë).
          - (I vetmi mashkull|Mashkulli i vetëm) në shtëpi është gjyshi.
  - id: lb0x8sxn
    title: Generations
    words:
      - { id: wk7h1xq9, sq: vdes, en: I die, pos: verb, past: vdíqa, part: vdékur }
      - { id: w5jr6b6y, sq: vdékje, en: death, pos: noun, gender: f, def: vdékja, pl: vdékje, pic: headstone }
      - { id: wvqtg7a0, sq: brez, en: generation, pos: noun, gender: m, def: brézi, pl: bréza }
      - { id: w7bspkx6, sq: mbiémër, en: surname, pos: noun, gender: m, def: mbiémri, pl: mbiémra }
      - { id: w8ydkpk0, sq: krenár, en: proud, pos: adjective, fem: krenáre }
      - { id: wjaz7j25, sq: respékt, en: respect, pos: noun, gender: m, def: respékti }
    sentences:
      - id: siagemhp
        sq: Si e{it} keni mbiemrin?
        en: What is your surname? (polite)
        also:
          - Ju si e keni mbiemrin?
          - (Cili|Si) është mbiemri juaj?
          - Mbiemrin si e keni?
      - id: skvv5n5u
        sq: Jam krenar për fëmijët e mi.
        en: I am proud of my children.
        also:
          - (Unë) jam (krenar|krenare) (për|me) fëmijët e mi.
          - (Unë) krenohem (me|për) fëmijët e mi.
        gap: mi / tu / tij
      - id: snmmd8fi
        sq: Në shtëpinë tonë jetojnë tre breza.
        en: Three generations live in our house.
        also:
          - Tre breza (jetojnë|banojnë) në shtëpinë tonë.
          - Në shtëpinë tonë banojnë tre breza.
          - (Tri|Tre) gjenerata (jetojnë|banojnë) në shtëpinë tonë.
          - Në shtëpinë tonë (jetojnë|banojnë) (tri|tre) gjenerata.
      - id: sx8o5292
        sq: Kam shumë respekt për prindërit e tu.
        en: I have a lot of respect for your parents.
        also:
          - (Unë) kam (shumë respekt|respekt të madh) për prindërit (e tu|tuaj).
        gap: tu / tua / mi
      - id: scbmvs8o
        sq: I ati vdiq kur ajo ishte e vogël.
        en: Her father died when she was little.
        also:
          - (I ati (i)|Babai i saj|Babai (i)) (vdiq|ka vdekur) kur (ajo) ishte e vogël.
          - Kur (ajo) ishte e vogël, (i) vdiq (i ati|babai).
          - I (vdiq|ka vdekur) (i ati|babai) kur (ajo) ishte e vogël.
      - id: sl0v86t8
        sq: Pas vdekjes së gjyshit, e{it} shitëm tokën.
        en: After Grandad's death, we sold the land.
        also:
          - (Pas|Mbas) vdekjes së gjyshit, (ne) (e) shitëm tokën.
          - (Ne) (e) shitëm tokën pas vdekjes së gjyshit.
      - id: s6jz9cv6
        sq: Familjet tona kanë të njëjtin mbiemër.
        en: Our families have the same surname.
        also:
          - Familjet tona kanë mbiemër të njëjtë.
        gap: tona / tanë / jonë
      - id: sjz7d4dc
        sq: Ajo ndihet e vetme pas vdekjes së motrës.
        en: She feels alone after her sister's death.
        also:
          - (Ajo) ndihet (e vetme|vetëm|e vetmuar) (pas|mbas) vdekjes (së motrës (së saj)|së së motrës).
          - (Pas|Mbas) vdekjes (së motrës (së saj)|së së motrës), (ajo) ndihet (e vetme|vetëm|e vetmuar).
story:
  title: Who is who
  scene: Sixty relatives are coming to lunch on Sunday. At Goni's café, Era tests Ema on a family photo.
  lines:
    - who: era
      sq: Edhe një herë. Kush është kjo me fustan të kuq?
      en: Once more. Who is this in the red dress?
    - who: ema
      sq: Halla Mira. Ky është i shoqi, kurse kjo është e bija.
      en: Aunt Mira. This is her husband, and this is her daughter.
    - who: era
      sq: Gabim! Ajo është nusja e{of} djalit. Po{but} këta të dy?
      en: Wrong! That's her son's wife. And these two?
    - who: ema
      sq: Binjakët, kushërinjtë e tu. Po{but} ky burri me kapelë, pranë tortës?
      en: The twins, your cousins. And this man in the hat, next to the cake?
    - who: era
      sq: Ky është… Gjyshe, kush është ky?
      en: That's… Grandma, who is this?
    - who: drita
      sq: Është nga fisi i{of} burrit tim. Ka njëzet vjet që vjen në çdo dasmë.
      en: He's from my husband's family. He's been coming to every wedding for twenty years.
    - who: era
      sq: Jo, halla Mira thotë se është nga të afërmit e tu.
      en: No, Aunt Mira says he's one of your relatives.
    - who: drita
      sq: Nga të afërmit e mi? Nuk na ngjan fare!
      en: One of my relatives? He looks nothing like us!
    - who: ema
      sq: Si e{it} ka mbiemrin? Dua ta shkruaj në fletore.
      en: What's his surname? I want to write it in my notebook.
    - who: drita
      sq: Nuk e{it} kam pyetur kurrë. E{it} ka gjithmonë gojën plot.
      en: I've never asked him. He always has his mouth full.
    - who: goni
      sq: Ja kafet tuaja. O, shiko, Fatmiri! Kushëriri im!
      en: Here are your coffees. Oh, look, it's Fatmir! My cousin!
    - who: ema
      sq: Dhe çfarë lidhjeje ka me këtë familje?
      en: And what connection does he have with this family?
    - who: goni
      sq: "Asnjë. Një herë solli karriget dhe dikush i{him} tha: “Ulu, ha!”"
      en: None. He delivered the chairs once and somebody told him, "Sit down, eat!"
    - who: drita
      sq: Unë i{him} thashë. Epo, tani është njeriu ynë. E{it} presim të dielën!
      en: That was me. Well, he's one of us now. We'll expect him on Sunday!
forms:
  pres: { présim: "we expect; we wait" }
  ha: { ha: "eat (command)" }
  i ati: { të átin: his/her father (object), të átit: to or of his/her father }
  i biri: { të bírin: his/her son (object), të bírit: to or of his/her son }
  e ëma: { të ë́mën: his/her mother (object), së ë́mës: to or of his/her mother }
  e shoqja: { të shóqen: his wife (object), së shóqes: to or of his wife }
  shoqe: { shóqen: the friend (woman; object), shóqet: the friends (women) }
  e mi: { e mía: my (feminine plural) }
  e tu: { e túa: your (feminine plural) }
  tanë: { tóna: our (feminine plural) }
  juaj: { túaj: "your (polite or plural; masculine plural)", túaja: your (polite or plural; feminine plural) }
  të dy: { të dýja: both (feminine), të dy: both; the two }
  im: { tim: "my (masculine; object, to or of)" }
  prind: { príndërit: the parents }
  motër: { mótrat: the sisters }
  i martuar: { të martúara: married (feminine plural) }
  mik: { míqtë: the friends }
  vëlla: { vëllézërit: the brothers }
  mblidhem: { mblídhet: it gathers; he/she gets together }
  njoh: { njóhin: they know }
  kërcej: { kërcéjnë: they dance }
  kunatë: { kunátat: the sisters-in-law }
  nuse: { núses: of or to the bride, núsja: bride; daughter-in-law (definite); the young wife }
  qaj: { qáu: he/she cried }
  martohem: { u martúan: they got married }
  fejohem: { u fejúa: he/she got engaged }
  ndahem: { u nda: he/she split up }
  filloj: { fillói: he/she/it began }
  hallë: { hállat: the aunts (father's sisters) }
  ngjaj: { ngjan: you look like; he/she looks like, ngjájnë: they look like }
  nip: { nípërit: the nephews; the grandsons }
  rris: { rríti: he/she brought up }
  fis: { físin: the clan (object), físit: of or to the clan }
  mbiemër: { mbiémrin: the surname (object) }
  vdes: { vdiq: he/she died }
  vdekje: { vdékjes: "the death (of, to, after)" }
  shes: { shítëm: we sold }
  tokë: { tókën: the land (object) }
  familje: { famíljet: the families }
  i njëjtë: { të një́jtin: the same (masculine object) }
  binjak: { binjákët: the twins }
  kushëri: { kushërínjtë: the cousins }
  burrë: { búrrit: of or to the man; of or to the husband }
  gojë: { gójën: the mouth (object) }
  kafe/coffee: { káfet: the coffees }
  lidhje: { lídhjeje: connection (after çfarë; of or to a) }
  karrige: { karríget: the chairs }
  quaj: { qúajnë: they call, qúan: you call; he/she calls }
  largohem: { u largúa: he/she/it left }
  i vetëm: { i vétmi: the only (masculine), e vétme: alone; only (feminine) }
  edhe: { edhé: too; also; and; even; more }
  djalë: { djálit: "(of, to) the boy; (of, to) the son" }
  kam: { ka: he/she has; there is; there are; it has been (a length of time) }
glosses:
  - { id: w2kai1b4, sq: véta, en: people (after a number), pos: noun, gender: m, def: vétat }
  - { id: wesikh5x, sq: áxhë, en: "uncle, father's brother (Kosovo)", pos: noun, gender: m, def: áxha }
  - { id: w74atioc, sq: míxhë, en: "uncle, father's brother (Kosovo)", pos: noun, gender: m, def: míxha }
  - { id: wl0hmdj5, sq: bácë, en: "older man, respectfully (Kosovo)", pos: noun, gender: m, def: báca }
  - { id: wl0csrq0, sq: bukuróshe, en: beauty; pretty girl, pos: noun, gender: f, def: bukuróshja }
names: [ Fatmíri ]
