id: urm4w76m
title: "North, south and abroad"
titleSq: "Veri, jug dhe diasporë"
pic: compass
reasons: [ roots, travel ]
lessons:
  - id: l4mxmmbn
    title: Either side of the Shkumbin
    words:
      - { id: wgqfsof4, sq: gegëríshte, en: Gheg (the northern dialect), pos: noun, gender: f, def: gegëríshtja }
      - { id: wbogzgi4, sq: toskëríshte, en: Tosk (the southern dialect), pos: noun, gender: f, def: toskëríshtja }
      - { id: whvjphf2, sq: veriór, en: northern, pos: adjective, fem: verióre }
      - { id: w9eqx7z7, sq: jugór, en: southern, pos: adjective, fem: jugóre }
      - { id: wnhfv0ny, sq: krahínë, en: region, pos: noun, gender: f, def: krahína, pl: krahína }
      - { id: w6yqedwt, sq: dallím, en: distinction; difference, pos: noun, gender: m, def: dallími, pl: dallíme, also: [ ndryshim ] }
    sentences:
      - id: sk224uxp
        sq: Gegërishtja flitet në veri, kurse toskërishtja në jug.
        en: Gheg is spoken in the north, whereas Tosk is spoken in the south.
        also:
          - Gegërishtja flitet në veri, (kurse|ndërsa) toskërishtja (flitet) në jug.
          - Në veri flitet (gegërishtja|gegërisht), (kurse|ndërsa) në jug (flitet) (toskërishtja|toskërisht).
        gap: flitet / flet / fliten
      - id: s8942gnv
        sq: Çdo krahinë ka fjalët dhe këngët e veta.
        en: Every region has its own words and songs.
        also:
          - (Çdo|Secila) (krahinë|zonë) (i) ka fjalët (dhe|e) këngët e (veta|saj).
          - (Çdo|Secili) rajon (i) ka fjalët (dhe|e) këngët e (veta|tij).
      - id: sw2myuf5
        sq: Në fillim nuk e{it} vija re dallimin mes dialekteve.
        en: At first I didn't notice the difference between the dialects.
        also:
          - (Në fillim|Fillimisht) (unë) nuk (e) (vija re|vura re|vëreja) (dallimin|ndryshimin) (mes|midis|ndërmjet) dialekteve.
        gap: dallimin / dallimi / dallimit
      - id: sb261id8
        sq: Babai ka theks verior, kurse nëna theks jugor.
        en: Father has a northern accent, whereas Mother has a southern accent.
        also:
          - (Babai|Babi) ka (një) theks verior, (kurse|ndërsa) (nëna|mami|mamaja) (ka) (një) theks jugor.
      - id: skpcftfh
        sq: Në krahinat jugore thonë "vajta" në vend të "shkova".
        en: In the southern regions they say "vajta" instead of "shkova".
        also:
          - Në (krahinat|zonat) (jugore|e jugut) (thonë|thuhet) "vajta" në vend të "shkova".
        gap: jugore / jugor / veriore
      - id: sl2v8l0y
        sq: Me gjithë dallimet, ne e{it} kuptojmë njëri-tjetrin.
        en: For all the differences, we understand each other.
        also:
          - (Me gjithë dallimet|Pavarësisht dallimeve|Pavarësisht nga dallimet|Pavarësisht ndryshimeve), (ne) ((e) kuptojmë njëri-tjetrin|kuptohemi|merremi vesh).
          - Me gjithë ndryshimet, (ne) ((e) kuptojmë njëri-tjetrin|kuptohemi|merremi vesh).
      - id: suzo3z3n
        sq: Si e{it} quani këtë në krahinën tuaj?
        en: What do you (plural) call this in your region?
        also:
          - (Ju) si (e quani këtë|i thoni kësaj) në (krahinën|zonën|rajonin) tuaj?
          - Si (e quani ju këtë|i thoni ju kësaj) në (krahinën|zonën|rajonin) tuaj?
          - Në (krahinën|zonën|rajonin) tuaj si (e quani këtë|i thoni kësaj)?
      - id: saq3i61u
        sq: Kam udhëtuar shumë nëpër krahinat veriore.
        en: I have travelled a lot through the northern regions.
        also:
          - (Unë) kam udhëtuar shumë (nëpër|në) (krahinat|zonat|rajonet) (veriore|e veriut).
  - id: lpl1lti4
    title: As they say in the north
    words:
      - { id: wvjcq8ca, sq: kallxój, en: I tell (Gheg), pos: verb, past: kallxóva, part: kallxúar, note: The standard word is tregoj. }
      - { id: wdwhd5n9, sq: vetúrë, en: car (usual in Kosovo), pos: noun, gender: f, def: vetúra, pl: vetúra, pic: automobile }
      - { id: w4mht4tw, sq: bash, en: exactly; right (mostly northern), pos: particle }
      - { id: wenfs6ir, sq: çíkë, en: girl (Gheg); a little bit, pos: noun, gender: f, def: çíka, pl: çíka, pic: girl, note: "In Tirana një çikë means \"a bit\"." }
      - { id: w1lqywqj, sq: náshta, en: maybe (Gheg), pos: adverb, note: The standard word is ndoshta. }
      - { id: wphx3gxe, sq: kah, en: towards; which way (Gheg), pos: preposition, note: The standard word is nga. }
    sentences:
      - id: s6h9n5et
        sq: Hajde, ulu këtu, se po{ing} të{you} kallxoj krejt.
        en: Come on, sit here, and I'll tell you everything. (informal, as in Kosovo)
        also:
          - Hajde, ulu këtu, (se|e|dhe) (po të|do të të|të) (kallxoj|tregoj) (krejt|gjithçka|çdo gjë).
      - id: s7m2ndd1
        sq: Veturën e{it} kam lënë bash para{before} shtëpisë.
        en: I've left the car right in front of the house. (as in Kosovo)
        also:
          - (Veturën|Makinën) e (kam lënë|lashë) (bash|pikërisht|tamam|mu) (para|përpara) (shtëpisë|shpisë).
          - (Unë) (e) (kam lënë|lashë) (veturën|makinën) (bash|pikërisht|tamam|mu) (para|përpara) (shtëpisë|shpisë).
          - (Kerrin e (kam lënë|lashë)|(Unë) (e) (kam lënë|lashë) kerrin) (bash|pikërisht|tamam|mu) (para|përpara) (shtëpisë|shpisë).
        gap: Veturën / Vetura / Veturës
      - id: s9assnrh
        sq: Daja im në Pejë ka dy djem e{and} një çikë.
        en: My uncle in Peja has two boys and a girl. (as in Kosovo)
        also:
          - (Daja|Xhaxhai|Axha) im në Pejë (i) ka dy djem (e|dhe) një (çikë|vajzë).
      - id: swl3z43w
        sq: Nashta vijmë nesër me veturë, nëse nuk bie borë.
        en: Maybe we'll come by car tomorrow, if it doesn't snow. (as in Kosovo)
        also:
          - (Nashta|Ndoshta|Mbase) (do të|) vijmë (nesër me (veturë|makinë)|me (veturë|makinë) nesër), (nëse nuk bie|po të mos bjerë) borë.
          - (Nashta|Ndoshta|Mbase) (do të|) vijmë (nesër me kerr|me kerr nesër), (nëse nuk bie|po të mos bjerë) borë.
        gap: Nashta / Bash / Kah
      - id: s5bdoz5r
        sq: A po{ing} më{me} kallxon kah bie çarshia?
        en: Will you tell me which way the bazaar is? (informal, as in Kosovo)
        also:
          - (A) (po) më (kallxon|tregon) (kah|nga) (bie|është) (çarshia|pazari)?
        gap: kah / çka / kush
      - id: s1bext9w
        sq: Prit një çikë, se erdha për dy minuta!
        en: Wait a bit, I'll be there in two minutes! (informal, as in Tirana)
        also:
          - Prit (një çikë|pak), (se) (erdha|vij|po vij|do të vij|jam aty) për dy minuta!
          - Prit (një çikë|pak), (se) do të jem (aty|atje) për dy minuta!
      - id: sjduibxz
        sq: Vetura u prish bash kur u nisëm.
        en: The car broke down just when we set off. (as in Kosovo)
        also:
          - ((Vetura|Makina|Kerri) u prish|U prish (vetura|makina|kerri)) (bash|pikërisht|tamam|taman|mu) kur u nisëm.
      - id: sn29wfne
        sq: Ani, thirre nesër, nashta e{it} gjen në shtëpi.
        en: All right, call him tomorrow, maybe you'll find him at home. (informal, as in Kosovo)
        also:
          - (Ani|Mirë|Në rregull), (thirre|merre (në telefon)|telefonoji) nesër, (nashta|ndoshta|mbase) (e gjen|do ta gjesh) në (shtëpi|shpi).
  - id: lmo7j6vr
    title: Across the sea
    words:
      - { id: wxztqn63, sq: arbërésh, en: Arbëresh (Italo-Albanian), pos: adjective, fem: arbëréshe }
      - { id: weq4eshx, sq: pakícë, en: minority, pos: noun, gender: f, def: pakíca, pl: pakíca }
      - { id: w3xlnnbv, sq: italián, en: Italian, pos: adjective, fem: italiáne }
      - { id: w11p1z84, sq: grek, en: Greek, pos: adjective, fem: gréke }
      - { id: wthpbeu5, sq: trashëgimí, en: heritage; inheritance, pos: noun, gender: f, def: trashëgimía }
      - { id: wd8ca7wc, sq: ndër, en: among, pos: preposition }
    sentences:
      - id: stlac459
        sq: Arbëreshët e{it} kanë ruajtur gjuhën për pesë shekuj.
        en: The Arbëresh have kept their language for five centuries.
        also:
          - Arbëreshët (e) kanë (ruajtur|mbajtur) gjuhën (e tyre|e vet|) (për pesë shekuj|prej pesë shekujsh).
        gap: ruajtur / ruajtën / ruajnë
      - id: s9zbp3y7
        sq: Në disa fshatra italiane tabelat janë në dy gjuhë.
        en: In some Italian villages the signs are in two languages.
        also:
          - Në (disa|ca) fshatra (italiane|të Italisë) tabelat janë në dy gjuhë.
          - Tabelat janë në dy gjuhë në disa fshatra (italiane|të Italisë).
      - id: sz6fpgr0
        sq: Në jug të{of} Shqipërisë jeton një pakicë greke.
        en: A Greek minority lives in the south of Albania.
        also:
          - Një (pakicë greke|minoritet grek) (jeton|banon) në (jug të|jugun e) Shqipërisë.
          - Në (jug të|jugun e) Shqipërisë (jeton|banon) një (pakicë greke|minoritet grek).
        gap: greke / grek / grekë
      - id: sc1i44yl
        sq: Këto këngë arbëreshe janë pjesë e{of} trashëgimisë sonë.
        en: These Arbëresh songs are part of our heritage.
        also:
          - Këto këngë arbëreshe janë një pjesë e trashëgimisë sonë.
        gap: trashëgimisë / trashëgimia / trashëgiminë
      - id: sup56rpv
        sq: Prizreni është ndër qytetet më{more} të bukura që kam parë.
        en: Prizren is among the most beautiful cities I have seen.
        also:
          - Prizreni është (ndër|një ndër|një nga|nga) qytetet më të bukura që kam parë (unë|ndonjëherë|).
      - id: sjmlce1g
        sq: Gjuha e{of} çdo pakice është pasuri për{për} të gjithë.
        en: The language of every minority is a treasure for everyone.
        also:
          - Gjuha e (çdo pakice|secilës pakicë) është (një) (pasuri|thesar) për të gjithë.
          - Gjuha e çdo minoriteti është (një) (pasuri|thesar) për të gjithë.
      - id: smyusqqt
        sq: Ai e{it} ka gruan italiane dhe nënën greke.
        en: His wife is Italian and his mother is Greek.
        also:
          - ((Ai) e ka gruan|Gruan e ka) italiane (dhe|e|kurse) nënën greke.
          - (Gruaja e tij|E shoqja|Bashkëshortja e tij) është italiane (dhe|kurse) (nëna (e tij)|e ëma) (është) greke.
      - id: shovk0b8
        sq: Banorët e{of} këtyre fshatrave i{them} quajmë arbëreshë.
        en: We call the inhabitants of these villages Arbëresh.
        also:
          - (Ne) i quajmë (banorët e këtyre fshatrave arbëreshë|arbëreshë banorët e këtyre fshatrave).
          - Banorët e këtyre fshatrave ne i quajmë arbëreshë.
  - id: l4qxjtlx
    title: Street talk
    words:
      - { id: wsuhj6we, sq: zhargón, en: slang, pos: noun, gender: m, def: zhargóni, pl: zhargóne }
      - { id: wsivn120, sq: çun, en: lad (Tirana), pos: noun, gender: m, def: çúni, pl: çúna, pic: boy }
      - { id: wkkeb7we, sq: gallátë, en: a laugh; fun (slang), pos: noun, gender: f, def: galláta, pic: rolling-on-the-floor-laughing }
      - { id: ws7qx7kf, sq: óre, en: "hey (familiar, to a man)", pos: interjection, also: [ more, mor ] }
      - { id: w96iodbr, sq: moj, en: "hey (familiar, to a woman)", pos: interjection }
      - { id: wthoxy86, sq: hiç, en: not at all (informal), pos: adverb, also: [ fare, aspak ] }
    sentences:
      - id: s9dqeliv
        sq: Mbrëmë dolëm me çunat dhe bëmë shumë gallatë.
        en: Last night we went out with the lads and had a great laugh.
        also:
          - Mbrëmë (ne) dolëm me (çunat|djemtë) (dhe|e) bëmë (shumë gallatë|gallatë të madhe|gallatë).
          - (Ne) dolëm (mbrëmë me çunat|me çunat mbrëmë) (dhe|e) bëmë (shumë gallatë|gallatë të madhe|gallatë).
          - Mbrëmë (ne) dolëm me (çunat|djemtë) (dhe|e) qeshëm shumë.
      - id: sv43s8y8
        sq: Ku je, ore{ore} çun, se u bë një orë!
        en: Where are you, lad, it's been an hour!
        also:
          - Ku je, (ore|o|mor|more) (çun|djalë), (se) (u bë|ka kaluar|kaloi) një orë!
          - (Ore|O) (çun|djalë), ku je, (se) (u bë|ka kaluar|kaloi) një orë!
        gap: ore / moj / hiç
      - id: shm1a4sd
        sq: Ha edhe pak, moj vajzë, nuk ke ngrënë hiç!
        en: Eat a bit more, my girl, you haven't eaten at all!
        also:
          - Ha (edhe pak|edhe një çikë|pak më shumë), moj (vajzë|gocë|bijë), nuk (ke ngrënë|hëngre) (hiç|fare|aspak)!
        gap: moj / ore / bash
      - id: sozy5ydx
        sq: Kur të rinjtë flasin në zhargon, nuk marr vesh hiç.
        en: When young people talk in slang, I don't understand at all.
        also:
          - Kur (të rinjtë flasin|flasin të rinjtë) (në|me) zhargon, (unë) nuk (marr vesh|kuptoj) (hiç|fare|aspak|asgjë).
          - (Unë) nuk (marr vesh|kuptoj) (hiç|fare|aspak) kur të rinjtë flasin (në|me) zhargon.
      - id: s9hdlknq
        sq: Mos u mërzit, ore{ore}, e{it} thashë për gallatë!
        en: Hey, don't be upset, I said it for a laugh! (to a man)
        also:
          - (Mos u mërzit, (ore|more|mor)|Ore, mos u mërzit), e thashë (për gallatë|për shaka|me shaka)!
          - (Mos u mërzit, (ore|more|mor)|(Ore|Ej), mos u mërzit), e thashë (për të qeshur|për gallatë|për shaka|me shaka)!
      - id: sx83hcu4
        sq: Këtë zhargon nuk e{it} gjen në asnjë fjalor.
        en: You (informal) won't find this slang in any dictionary.
        also:
          - Këtë zhargon nuk (e gjen (dot)|do ta gjesh) në asnjë fjalor.
          - (Ti) nuk ((e) gjen|do (ta|të) gjesh) këtë zhargon në asnjë fjalor.
          - ((Ti) nuk ke për ta gjetur këtë zhargon|Këtë zhargon nuk ke për ta gjetur) në asnjë fjalor.
        gap: asnjë / asgjë / askush
      - id: s1wyd5oa
        sq: Kur u ktheve, moj vajzë? Nuk të{you} dëgjuam hiç!
        en: When did you get back, my girl? We didn't hear you at all!
        also:
          - (Kur u ktheve, moj (vajzë|gocë|bijë)|Moj (vajzë|gocë|bijë), kur u ktheve)? (Ne) nuk të dëgjuam (hiç|fare|aspak)!
      - id: snp1xs7t
        sq: Mos fol gjepura, ore{ore}, se po{ing} na çmend!
        en: Don't talk nonsense, mate, you're driving us mad!
        also:
          - (Mos (fol|thuaj) (gjepura|budallallëqe|marrëzi), (ore|more)|Mos fol kot, (ore|more)|Ore, mos fol (gjepura|budallallëqe|kot)), (se) (po na çmend|na çmende)!
  - id: l5b7v2v0
    title: The right tone
    words:
      - { id: wrwgz0yy, sq: standárd, en: standard, pos: adjective, fem: standárde }
      - { id: w5x788hn, sq: shpréhje, en: expression, pos: noun, gender: f, def: shpréhja, pl: shpréhje }
      - { id: wsu68hal, sq: formál, en: formal, pos: adjective, fem: formále }
      - { id: w2ly79e8, sq: mirësjéllje, en: politeness, pos: noun, gender: f, def: mirësjéllja }
      - { id: wee7t3tb, sq: siklét, en: awkwardness; unease, pos: noun, gender: m, def: sikléti, pl: sikléte, pic: grimacing-face }
      - { id: w5z1sizm, sq: i kuptúeshëm, en: understandable, pos: adjective, fem: e kuptúeshme }
    sentences:
      - id: s13zg1k2
        sq: Në shkollë mësohet gjuha standarde, në shtëpi flitet dialekti.
        en: At school the standard language is taught; at home the dialect is spoken.
        also:
          - Në shkollë mësohet gjuha (standarde|letrare), (kurse|ndërsa|) në shtëpi flitet (dialekti|dialekt|në dialekt).
        gap: standarde / standard / standardi
      - id: sjnkdcfm
        sq: A është kjo shprehje tepër formale për një mik?
        en: Is this expression too formal for a friend?
        also:
          - (A) (është kjo shprehje|kjo shprehje është) (tepër|shumë) (formale|zyrtare) për një (mik|shok)?
          - (A) është (tepër|shumë) formale kjo shprehje për një (mik|shok)?
          - (A) (është kjo shprehje (tepër|shumë) formale|kjo shprehje është (tepër|shumë) formale|është (tepër|shumë) formale kjo shprehje) për një (shoqe|mike)?
        gap: formale / formal / formalë
      - id: st9lc841
        sq: Të moshuarve u{them} flasim me "ju" për mirësjellje.
        en: We address the elderly as "ju" out of politeness.
        also:
          - (Ne) u (flasim|drejtohemi) të moshuarve me "ju" (për mirësjellje|nga mirësjellja).
          - Të moshuarve u (flasim|drejtohemi) me "ju" (për mirësjellje|nga mirësjellja).
      - id: sd3qotvo
        sq: I{him} thashë "moj" drejtoreshës dhe u ndjeva në siklet.
        en: I said "moj" to the (female) director and felt awkward.
        also:
          - (Unë) i thashë ("moj" (drejtoreshës|drejtores)|(drejtoreshës|drejtores) "moj") (dhe|e) (u ndjeva|u vura|rashë) në siklet.
          - (Drejtoreshës|Drejtores) i thashë "moj" (dhe|e) (u ndjeva|u vura|rashë) në siklet.
      - id: s4cwwds7
        sq: Fol më{more} thjesht, që të jesh i kuptueshëm për{për} të gjithë.
        en: Speak more simply, so that you (informal) are understandable to everyone.
        also:
          - (Fol|Fol pak) më thjesht, (në mënyrë) që të jesh (i kuptueshëm|e kuptueshme) (për|nga) të gjithë.
        gap: jesh / je / ishe
      - id: s9xqrzvy
        sq: Mos ki siklet, këtë shprehje e{it} ngatërrojnë të gjithë.
        en: Don't feel awkward; everyone mixes up this expression. (informal)
        also:
          - Mos (ki|u ndie në|u vër në) siklet, (këtë shprehje e ngatërrojnë të gjithë|të gjithë (e) ngatërrojnë këtë shprehje).
          - Mos u ndiej në siklet, (këtë shprehje e ngatërrojnë të gjithë|të gjithë (e) ngatërrojnë këtë shprehje).
      - id: sgr0ly6m
        sq: A e{it} dinit se kjo shprehje ka dy kuptime?
        en: Did you (polite) know that this expression has two meanings?
        also:
          - (A) (e) dinit (ju) (se|që) kjo shprehje ka dy kuptime?
          - Ju e dinit (se|që) kjo shprehje ka dy kuptime?
      - id: sxbojel1
        sq: Nuk ke pse të{to} tregohesh kaq formal me ne.
        en: There's no reason for you (informal) to be so formal with us.
        also:
          - (Ti) nuk ke (pse|përse|arsye) të (tregohesh|jesh) (kaq|aq) (formal|formale|zyrtar|zyrtare) me ne.
          - Nuk ka (arsye|pse) të (tregohesh|jesh) (kaq|aq) (formal|formale) me ne.
  - id: lh6oian6
    title: Borrowed words
    words:
      - { id: wzyawh41, sq: përkthýes, en: translator; interpreter, pos: noun, gender: m, def: përkthýesi, pl: përkthýes }
      - { id: wkcdl2sk, sq: rrjédhshëm, en: fluently, pos: adverb }
      - { id: wgijxglc, sq: gjermán, en: German, pos: adjective, fem: gjermáne }
      - { id: wcu2a78l, sq: francéz, en: French, pos: adjective, fem: francéze }
      - { id: wijthq50, sq: turk, en: Turkish, pos: adjective, fem: túrke }
      - { id: wx5kdyjw, sq: avásh, en: slowly; gently (informal), pos: adverb, also: [ ngadalë ] }
    sentences:
      - id: sjgiagav
        sq: Ema flet aq rrjedhshëm sa nuk i{him} duhet më{more} përkthyes.
        en: Ema speaks so fluently that she no longer needs an interpreter.
        also:
          - Ema flet (aq|kaq) rrjedhshëm (sa|saqë) nuk (i duhet më|ka më nevojë për) (një) përkthyes.
      - id: s4dvwbpn
        sq: Shumë fjalë të{of} kuzhinës vijnë nga gjuha turke.
        en: Many kitchen words come from the Turkish language.
        also:
          - Shumë fjalë (të kuzhinës|kuzhine) (vijnë|e kanë origjinën|rrjedhin) (nga gjuha turke|nga turqishtja|prej gjuhës turke).
        gap: turke / turk / turq
      - id: sgp9rpan
        sq: Fol pak më{more} avash, se nuk jam përkthyes!
        en: Speak a bit more slowly, I'm not an interpreter! (informal)
        also:
          - Fol (pak|një çikë) më (avash|ngadalë), (se) (unë) nuk jam (përkthyes|përkthyese)!
      - id: snawlktb
        sq: Kushëriri im ka makinë gjermane dhe grua franceze.
        en: My cousin has a German car and a French wife.
        also:
          - Kushëriri im ka (një) (makinë|veturë) gjermane (dhe|e) (një) (grua|bashkëshorte) franceze.
        gap: franceze / francez / francezë
      - id: sj3cbli0
        sq: Një turist gjerman më{me} foli rrjedhshëm në gegërishte.
        en: A German tourist spoke to me fluently in Gheg.
        also:
          - Një (turist gjerman|turiste gjermane) (më foli|foli me mua) (rrjedhshëm (në gegërishte|gegërisht)|(në gegërishte|gegërisht) rrjedhshëm).
          - Një (turist gjerman|turiste gjermane) (më foli|foli me mua) rrjedhshëm në gegërisht.
        gap: gjerman / gjermane / gjermanë
      - id: sswav7kk
        sq: Kafeja turke pihet avash, me muhabet.
        en: Turkish coffee is drunk slowly, over a chat.
        also:
          - (Kafeja|Kafja) turke pihet (avash|ngadalë|avash-avash), (me muhabet|duke bërë muhabet|duke biseduar).
      - id: sg8icox5
        sq: Nesër më{me} duhesh si përkthyes te mjeku.
        en: Tomorrow I need you (informal) as an interpreter at the doctor's.
        also:
          - Nesër (më duhesh (ti)|kam nevojë për ty) si (përkthyes|përkthyese) te (mjeku|doktori|mjekja).
          - (Më duhesh|Kam nevojë për ty) (nesër si (përkthyes|përkthyese) te (mjeku|doktori)|si (përkthyes|përkthyese) te (mjeku|doktori) nesër).
      - id: s30p1j1y
        sq: Ai është i vetmi këtu që flet rrjedhshëm italisht.
        en: He is the only one here who speaks Italian fluently.
        also:
          - ((Ai) është i vetmi këtu|Këtu (ai) është i vetmi) që (flet (rrjedhshëm italisht|italisht rrjedhshëm)|(e) flet (rrjedhshëm italishten|italishten rrjedhshëm)).
story:
  title: Three Albanians
  scene: Prizren, two days before the wedding. Sokol from Berat, Vlora from Prishtina and Leo from the Bronx try to make one shopping list.
  lines:
    - who: sokol
      sq: Dëgjo, moj çupë. Na duhen njëzet shalqinj dhe ca misër.
      en: Listen, my girl. We need twenty watermelons and some sweetcorn.
    - who: vlora
      sq: Çka është "çupë"? Nejse. Kallxo edhe një herë, se unë kam shkruar veç bostan e{and} kollomoq.
      en: What's a "çupë"? Never mind. Tell me again, because all I've written down is "bostan" and "kollomoq".
    - who: sokol
      sq: Ç'i{them} dua ato? Unë të{you} thashë shalqinj dhe misër!
      en: What would I want those for? I told you watermelons and sweetcorn!
    - who: leo
      sq: Avash, avash! I{them} marr unë. E{it} kam kerrin bash te porta.
      en: Easy, easy! I'll get them. I've got my "kerr" right by the gate.
    - who: sokol
      sq: Me qerre do të shkosh, ore{ore} çun? Po{but} kalin ku e{it} ke?
      en: You're going by cart, lad? And where's your horse?
    - who: leo
      sq: Çfarë kali? Kështu flasim ne në Bronks!
      en: What horse? That's how we talk in the Bronx!
    - who: vlora
      sq: Unë s'po{ing} ju kuptoj hiç. Nashta na duhet një përkthyes.
      en: I don't understand you two at all. Maybe we need an interpreter.
    - who: ema
      sq: Çfarë ka ndodhur{ndodh}? Dëgjoheni deri te kalaja.
      en: What's happened? You can be heard all the way to the castle.
    - who: sokol
      sq: Këta të dy nuk dinë shqip!
      en: These two don't know Albanian!
    - who: ema
      sq: Ma jepni listën. Gjysh, bostani është shalqi dhe kollomoqi është misër. Doni të njëjtën gjë.
      en: Give me the list. Grandad, "bostan" is watermelon and "kollomoq" is sweetcorn. You want the same thing.
    - who: ema
      sq: Vlora, "çupë" do të thotë çikë. Kurse Leo ka veturë, domethënë makinë, pa{pa} kalë.
      en: Vlora, "çupë" means girl. And what Leo has is a "veturë", that is to say a car, with no horse.
    - who: vlora
      sq: Bash kështu! Po{but} ti qysh i{them} di krejt këto?
      en: Exactly! But how do you know all this?
    - who: ema
      sq: Për mua të gjitha ishin fjalë të huaja. I{them} mësova pa{pa} dallim.
      en: To me they were all foreign words. I learnt them all alike.
    - who: leo
      sq: Pra, një angleze po{ing} na përkthen nga shqipja në shqip.
      en: So an Englishwoman is interpreting for us from Albanian into Albanian.
    - who: sokol
      sq: Dhe rrjedhshëm! Vetëm se ka një çikë theks.
      en: And fluently! Only she has a bit of an accent.
    - who: ema
      sq: Anglez?
      en: An English one?
    - who: sokol
      sq: Më{more} keq, moj bijë. Të{of} Tiranës.
      en: Worse, my girl. A Tirana one.
names: [ Péjë, Bronks ]
glosses:
  - { id: who05jye, sq: në vend të, en: instead of, pos: preposition }
  - { id: wesndv6c, sq: asht, en: is (Gheg), pos: verb }
  - { id: wytqjkr1, sq: nánë, en: mother (Gheg), pos: noun, gender: f, def: nána }
  - { id: wl9jbfg4, sq: Shqipní, en: Albania (Gheg), pos: noun, gender: f, def: Shqipnía }
  - { id: wd2gjp91, sq: grúe, en: woman (Gheg), pos: noun, gender: f, def: grúeja }
  - { id: wraca54e, sq: çúpë, en: girl (southern), pos: noun, gender: f, def: çúpa }
  - { id: wv11p3e7, sq: mísër, en: sweetcorn; maize, pos: noun, gender: m, def: mísri }
  - { id: wao5qh6t, sq: bostán, en: watermelon (Kosovo), pos: noun, gender: m, def: bostáni }
  - { id: wobrfck1, sq: kollomóq, en: sweetcorn; maize (Kosovo), pos: noun, gender: m, def: kollomóqi }
  - { id: wnej5giv, sq: kerr, en: car (northern and American Albanian), pos: noun, gender: m, def: kérri }
  - { id: whv5qsc5, sq: qérre, en: cart, pos: noun, gender: f, def: qérrja }
  - { id: wsdf8c14, sq: áni, en: all right; never mind (mostly Kosovo), pos: particle }
  - { id: wo1tf1h2, sq: gjépura, en: nonsense, pos: noun, gender: f }
  - { id: wegk8t1b, sq: çmend, en: I drive mad; you drive mad, pos: verb }
  - { id: wnykeszq, sq: tregóhem, en: I show myself to be; I act, pos: verb }
  - { id: wgkqm5nz, sq: italísht, en: Italian (language); in Italian, pos: adverb }
forms:
  kerr: { kérrin: the car (object) }
  kallxoj: { kallxó: tell! (Gheg), kallxón: you tell; he/she tells (Gheg) }
  dallim: { dallímin: the difference (object), dallímet: the differences }
  dialekt: { dialékteve: (of) the dialects }
  krahinë: { krahínat: the regions, krahínën: the region (object) }
  shkoj: { vájta: I went (southern), shku: gone (Kosovo); go (in "me shku") }
  kuptoj: { kuptójmë: we understand }
  veturë: { vetúrën: the car (object) }
  arbëresh: { arbëréshët: the Arbëresh, arbëréshë: Arbëresh (plural) }
  trashëgimi: { trashëgimísë: of the heritage }
  qytet: { qytétet: the cities }
  pakicë: { pakíce: of a minority }
  çun: { çúnat: the lads }
  mësoj: { mësóhet: it is taught; it is learnt }
  i moshuar: { të moshúarve: to the elderly }
  drejtor: { drejtoréshës: to the director (female) }
  ngatërroj: { ngatërrójnë: they mix up }
  pi: { píhet: it is drunk }
  dëgjoj: { dëgjóheni: you are heard (polite or plural) }
  listë: { lístën: the list (object) }
  vë re: { víja re: I noticed; I used to notice }
  i vet: { e véta: its own; his own; her own (feminine plural) }
  quaj: { qúani: you call (polite or plural), qúajmë: we call }
  thërras: { thírre: call him/her!; you called }
  fshat: { fshátrave: of the villages }
  kthehem: { u kthéve: you came back }
  di: { dínit: you knew (polite or plural) }
  tregohem: { tregóhesh: you show yourself to be; you act }
  duhet: { dúhesh: you are needed }
  i vetëm: { i vétmi: the only one }
  kalë: { káli: the horse; (of) a horse }
  sa: { sa: that (after aq) }
  krejt: { krejt: all; everything (Kosovo) }
  bie: { bíe: it falls; it lies (of a place) }
  ha: { ha: you eat; he/she eats; eat! }
  me: { me: "with; by; despite (with gjithë); to (before a verb, Gheg)" }
  po/ing: { po: "(in progress: is …-ing, was …-ing); will (of something about to happen)" }
  vij: { érdha: I came; I'll be right there }
  bëhem: { u bë: he/she/it became; it was done; it has been (of time) }
  pse: { pse: why; reason to (after nuk kam) }
  ç': { ç': what (short form); what for }
  edhe: { edhé: too; also; and; even; more (before një or pak) }
  pasuri: { pasurí: wealth; fortune; treasure }
  them: { thóni: you say (polite or plural); you call (a thing) }
