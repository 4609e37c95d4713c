id: ufkdtxno
title: Castles and history
titleSq: Kala dhe histori
pic: castle
reasons: [ travel, roots ]
lessons:
  - id: l1hnc6ed
    title: Ancient times
    words:
      - { id: w9bio5o0, sq: shékull, en: century, pos: noun, gender: m, def: shékulli, pl: shékuj }
      - { id: wiklbf1c, sq: rrënójë, en: ruin, pos: noun, gender: f, def: rrënója, pl: rrënója }
      - { id: w41p8nna, sq: ilír, en: Illyrian, pos: adjective, fem: ilíre }
      - { id: w3v7lnh0, sq: romák, en: Roman, pos: adjective, fem: romáke }
      - { id: wcd4cubd, sq: perandorí, en: empire, pos: noun, gender: f, def: perandoría, pl: perandorí }
      - { id: ww6u017n, sq: themelój, en: I found, pos: verb, past: themelóva, part: themelúar }
    sentences:
      - id: sf8ty4zn
        sq: Durrësi u themelua në shekullin e shtatë para{before} Krishtit.
        en: Durrës was founded in the seventh century BC.
        also:
          - Durrësi (u themelua|është themeluar) në shekullin e shtatë (para Krishtit|para erës sonë).
        gap: shekullin / shekulli / shekullit
      - id: s70q0o15
        sq: Fiset ilire jetonin këtu para se të{to} vinin romakët.
        en: Illyrian tribes were living here before the Romans came.
        also:
          - (Fiset|Fise) ilire (jetonin|banonin) këtu (para|përpara) se (të vinin romakët|romakët të vinin).
          - (Para|Përpara) se të vinin romakët, këtu (jetonin|banonin) (fiset|fise) ilire.
          - Këtu (jetonin|banonin) (fiset|fise) ilire (para|përpara) se të vinin romakët.
        gap: jetonin / jetojnë / jetonte
      - id: svpypbnb
        sq: Kjo rrugë lidhte dy pjesët e{of} Perandorisë Romake.
        en: This road used to link the two parts of the Roman Empire.
        also:
          - Kjo rrugë (i) (lidhte|bashkonte) (dy|të dyja|të dy) pjesët e Perandorisë Romake.
          - (Kjo rrugë dikur|Dikur kjo rrugë) (i) (lidhte|bashkonte) (dy|të dyja|të dy) pjesët e Perandorisë Romake.
        gap: lidhte / lidh / lidhnin
      - id: s770w7lm
        sq: Po{ing} shëtisnim mes rrënojave kur pamë një gjarpër.
        en: We were strolling among the ruins when we saw a snake.
        also:
          - (Ne) (po shëtisnim|po shëtitnim|ishim duke shëtitur|po ecnim) ((mes|midis) rrënojave|nëpër rrënoja) kur pamë një gjarpër.
      - id: sx8c0ky4
        sq: Rrënojat kishin qenë nën tokë për shumë shekuj.
        en: The ruins had been underground for many centuries.
        also:
          - Rrënojat kishin (qenë|mbetur|qëndruar) (nën tokë|nën dhe) (për shumë shekuj|prej shumë shekujsh).
          - Për shumë shekuj rrënojat kishin qenë nën tokë.
      - id: sru70ur3
        sq: Teuta ishte një mbretëreshë ilire që nuk kishte frikë nga askush.
        en: Teuta was an Illyrian queen who was afraid of nobody.
        also:
          - Teuta (ishte|ka qenë|qe) (një) mbretëreshë ilire (që|e cila) nuk (kishte frikë nga (askush|asnjeri|njeri)|i trembej askujt).
      - id: syv9hr4j
        sq: Historia e{of} kishës fillon në shekullin e trembëdhjetë.
        en: The history of the church begins in the thirteenth century.
        also:
          - Historia e kishës nis në shekullin e trembëdhjetë.
      - id: syw0oypk
        sq: Kjo urë romake ka qëndruar në këmbë dy mijë vjet.
        en: This Roman bridge has stayed standing for two thousand years.
        also:
          - Kjo urë romake (ka qëndruar|ka mbetur|ka ndenjur) në këmbë (për) dy mijë (vjet|vite).
          - Kjo urë romake (qëndron|ka qëndruar|ka mbetur) në këmbë prej dy mijë (vjetësh|vitesh).
  - id: lg4qkyvd
    title: The siege
    words:
      - { id: wdn1ykjw, sq: kështjéllë, en: fortress; castle, pos: noun, gender: f, def: kështjélla, pl: kështjélla, pic: castle, also: [ kala ] }
      - { id: w739v5ck, sq: rrethój, en: I surround, pos: verb, past: rrethóva, part: rrethúar }
      - { id: wx892wxw, sq: sulmój, en: I attack, pos: verb, past: sulmóva, part: sulmúar }
      - { id: wphrk7tf, sq: armík, en: enemy, pos: noun, gender: m, def: armíku, pl: armíq }
      - { id: welxnu5w, sq: betéjë, en: battle, pos: noun, gender: f, def: betéja, pl: betéja, pic: crossed-swords }
      - { id: wo7ivzjs, sq: pushtój, en: I conquer; I occupy, pos: verb, past: pushtóva, part: pushtúar }
    sentences:
      - id: sgyvmtxq
        sq: Armiqtë e{it} rrethuan kështjellën për pesë muaj.
        en: The enemies surrounded the fortress for five months.
        also:
          - Armiqtë ((e) rrethuan|(e) mbajtën të rrethuar) (kështjellën|kalanë) (për) pesë muaj.
          - Për pesë muaj armiqtë (e) rrethuan (kështjellën|kalanë).
          - Armiqtë (e) rrethuan fortesën (për) pesë muaj.
        gap: rrethuan / rrethoi / rrethuam
      - id: s2ehb2m7
        sq: Ata sulmuan natën, kur rojet po{ing} flinin.
        en: They attacked at night, when the guards were sleeping.
        also:
          - (Ata) sulmuan natën, (kur|ndërsa|teksa) rojet (po flinin|flinin|ishin duke fjetur|ishin në gjumë).
          - (Ata) sulmuan natën, (kur|ndërsa|teksa) rojat (po flinin|flinin|ishin duke fjetur|ishin në gjumë).
        gap: flinin / fjetën / flenë
      - id: si4fm6lz
        sq: Kur mbërriti ndihma, beteja kishte mbaruar.
        en: When help arrived, the battle had ended.
        also:
          - Kur (mbërriti|erdhi|arriti) ndihma, beteja kishte (mbaruar|përfunduar).
          - Beteja kishte (mbaruar|përfunduar) kur (mbërriti|erdhi|arriti) ndihma.
          - Kur ndihma (mbërriti|erdhi|arriti), beteja kishte (mbaruar|përfunduar).
        gap: kishte / ka / kishin
      - id: szmgegin
        sq: E{it} sulmuan Krujën tri herë, por nuk e{it} pushtuan dot.
        en: They attacked Krujë three times, but couldn't conquer it.
        also:
          - (Ata) (e) sulmuan (Krujën (tri|tre) herë|(tri|tre) herë Krujën), (por|po) nuk (e (pushtuan|morën) dot|(mundën|arritën) ta pushtonin).
      - id: sz7nlvsq
        sq: Armiku nuk e{it} dinte nga vinte uji i{of} kështjellës.
        en: The enemy didn't know where the fortress's water came from.
        also:
          - Armiku nuk (e) dinte (se) (nga|nga ku|prej nga) vinte uji i (kështjellës|kalasë).
      - id: s3ddp9ei
        sq: Sot kështjellën e{it} pushtojnë vetëm turistët, pa{pa} betejë.
        en: Today only tourists conquer the castle, without a battle.
        also:
          - Sot (kështjellën|kalanë) e pushtojnë (vetëm|veç) turistët, pa (betejë|luftë).
          - Sot (vetëm|veç) turistët (e) pushtojnë (kështjellën|kalanë), pa (betejë|luftë).
      - id: s3mr6zx5
        sq: Ushtarët po{ing} hanin kur armiku sulmoi papritmas.
        en: The soldiers were eating when the enemy suddenly attacked.
        also:
          - Ushtarët (po hanin|ishin duke ngrënë) kur (armiku sulmoi (papritmas|papritur|befas)|(papritmas|papritur|befas) (sulmoi armiku|armiku sulmoi)|armiku (papritmas|papritur) sulmoi).
      - id: sj2zx5fc
        sq: Në luftë, edhe fqinji mund të{to} bëhet armik.
        en: In war, even a neighbour can become an enemy.
        also:
          - Në luftë, (madje) edhe (fqinji|komshiu|një fqinj|një komshi) mund të (bëhet (një)|kthehet në) armik.
          - Edhe (fqinji|komshiu|një fqinj|një komshi) mund të bëhet (një) armik në luftë.
  - id: lqhmcuyy
    title: Skanderbeg
    words:
      - { id: wdom4fua, sq: princ, en: prince, pos: noun, gender: m, def: prínci, pl: prínca, pic: prince }
      - { id: w8xs1r2o, sq: shpátë, en: sword, pos: noun, gender: f, def: shpáta, pl: shpáta }
      - { id: wx1p3cw2, sq: ármë, en: weapon, pos: noun, gender: f, def: árma, pl: ármë }
      - { id: w2lecmql, sq: trim, en: brave, pos: adjective, fem: tríme, also: [ i guximshëm ] }
      - { id: wpbwo619, sq: udhëhéq, en: I lead, pos: verb, past: udhëhóqa, part: udhëhéqur }
      - { id: waaywv83, sq: luftëtár, en: warrior, pos: noun, gender: m, def: luftëtári, pl: luftëtárë }
    sentences:
      - id: s4s6ple3
        sq: Skënderbeu i{them} udhëhoqi shqiptarët për njëzet e{and} pesë vjet.
        en: Skanderbeg led the Albanians for twenty-five years.
        also:
          - Skënderbeu (i) (udhëhoqi|ka udhëhequr|drejtoi) shqiptarët (për) njëzet e pesë (vjet|vite).
          - Për njëzet e pesë (vjet|vite) Skënderbeu (i) udhëhoqi shqiptarët.
        gap: udhëhoqi / udhëhoqa / udhëhequr
      - id: shkbzmu7
        sq: Ishte djali i{of} një princi dhe ishte rritur{rritem} larg atdheut.
        en: He was the son of a prince and had grown up far from his homeland.
        also:
          - (Ai) ishte (djali|biri|i biri) i një princi (dhe|e) ishte rritur larg (atdheut (të tij|të vet|)|nga atdheu).
          - (Ai) ishte (djalë|bir) princi (dhe|e) ishte rritur larg atdheut.
          - (Ai) ishte ((djali|biri|i biri) i një|djalë|bir) princi (dhe|e) ishte rritur larg (nga atdheu i (tij|vet)|vendlindjes).
      - id: s2fw8jx9
        sq: Thonë se shpatën e tij nuk e{it} ngrinte dot askush.
        en: They say that nobody could lift his sword.
        also:
          - (Thonë|Thuhet) (se|që) (askush|asnjeri) nuk ((e) ngrinte dot|mund (ta|të) ngrinte) shpatën e tij.
          - (Thonë|Thuhet) (se|që) shpatën e tij nuk (e ngrinte dot|mund ta ngrinte) (askush|njeri|asnjeri).
      - id: spf5hekt
        sq: Luftëtarët kishin pak armë, por i{them} njihnin mirë malet.
        en: The warriors had few weapons, but they knew the mountains well.
        also:
          - Luftëtarët kishin pak armë, (por|po) ((i) njihnin (mirë malet|malet mirë)|malet i njihnin mirë).
        gap: njihnin / njohin / njihte
      - id: szfcw3cl
        sq: Gratë ishin po aq trime sa burrat.
        en: The women were just as brave as the men.
        also:
          - Gratë (ishin|qenë|kanë qenë) (po) aq (trime|të guximshme) sa (edhe) burrat.
        gap: trime / trim / trima
      - id: szyrvy8s
        sq: Princat i{them} lanë{lë} armët te dera dhe u ulën bashkë.
        en: The princes left their weapons at the door and sat down together.
        also:
          - (Princat|Princërit) (i) lanë armët (e tyre) (te dera|tek dera|në derë) (dhe|e) u ulën (bashkë|së bashku).
      - id: sixwk0ii
        sq: Shqiptarët e{it} quajnë hero këtë princ trim.
        en: The Albanians call this brave prince a hero.
        also:
          - Shqiptarët e quajnë (hero këtë princ (trim|të guximshëm)|këtë princ (trim|të guximshëm) hero).
          - Këtë princ (trim|të guximshëm) shqiptarët e quajnë hero.
      - id: sccjatjh
        sq: Ai nuk e{it} dorëzoi armën dhe luftoi deri në vdekje.
        en: He didn't hand over his weapon and fought to the death.
        also:
          - (Ai) nuk (e) dorëzoi armën (e tij|e vet|) (dhe|e) luftoi deri në vdekje.
  - id: lb5wsjj1
    title: Legends
    words:
      - { id: wjlq9su5, sq: legjéndë, en: legend, pos: noun, gender: f, def: legjénda, pl: legjénda }
      - { id: wokbu6j6, sq: thesár, en: treasure, pos: noun, gender: m, def: thesári, pl: thesáre }
      - { id: wbfje0mw, sq: dragúa, en: dragon, pos: noun, gender: m, def: dragói, pl: dragónj, pic: dragon }
      - { id: wgs9jqto, sq: vras, en: I kill; I hurt, pos: verb, past: vráva, part: vrárë }
      - { id: wl4h5jku, sq: teksá, en: just as; while, pos: conjunction, also: [ ndërsa ] }
      - { id: wfwr3usx, sq: i vdékur, en: dead, pos: adjective, fem: e vdékur }
    sentences:
      - id: s40mrmr5
        sq: Sipas legjendës, në këtë shpellë jetonte një dragua.
        en: According to the legend, a dragon used to live in this cave.
        also:
          - Sipas legjendës, (në këtë shpellë (jetonte|banonte) një dragua|një dragua (jetonte|banonte) në këtë shpellë).
          - Sipas legjendës, (në këtë shpellë dikur|dikur në këtë shpellë) (jetonte|banonte) një dragua.
        gap: jetonte / jeton / jetonin
      - id: srjqx0ni
        sq: Teksa dragoi flinte, vajza i{him} mori thesarin.
        en: While the dragon slept, the girl took his treasure.
        also:
          - (Teksa|Ndërsa|Kur) dragoi (po) flinte, vajza ((i|ia) mori thesarin|(e) mori thesarin e tij).
          - Vajza (i|ia) mori thesarin (teksa|ndërsa) dragoi (po) flinte.
          - Ndërkohë që dragoi (po) flinte, vajza ((i|ia) mori thesarin|(e) mori thesarin e tij).
        gap: flinte / fjeti / fle
      - id: sh1jglh9
        sq: Djali i vogël e{it} vrau përbindëshin dhe shpëtoi qytetin.
        en: The youngest son killed the monster and saved the city.
        also:
          - Djali (më) i vogël (e) vrau përbindëshin (dhe|e) (e) shpëtoi qytetin.
        gap: vrau / vrava / vranë
      - id: s9700653
        sq: Të gjithë e{it} dinin të vdekur, por një ditë ai u kthye.
        en: Everyone thought him dead, but one day he came back.
        also:
          - Të gjithë (e (dinin|kujtonin|mendonin) të vdekur|(mendonin|kujtonin) se (kishte vdekur|ishte i vdekur)), (por|po) një ditë (ai) (u kthye|u rikthye).
      - id: sr356nv4
        sq: Teksa punonte në arë, një bujk gjeti një thesar.
        en: While he was working in the field, a farmer found a treasure.
        also:
          - (Teksa|Ndërsa|Kur) (punonte|po punonte|ishte duke punuar) në arë, një (bujk|fermer) gjeti një thesar.
          - Një (bujk|fermer) gjeti një thesar (teksa|ndërsa) (po) punonte në arë.
          - (Teksa|Ndërsa|Kur) (po) punonte në fushë, një (bujk|fermer) gjeti një thesar.
      - id: si6ry8yo
        sq: Në legjenda, heroi nuk vret kurrë pa{pa} arsye.
        en: In legends, the hero never kills without a reason.
        also:
          - (Në|Nëpër) legjenda, heroi (nuk vret (kurrë|asnjëherë)|(kurrë|asnjëherë) nuk vret) pa (arsye|shkak|një arsye).
      - id: sn1r299k
        sq: Askush nuk arriti ta gjente thesarin.
        en: Nobody managed to find the treasure.
        also:
          - (Askush|Asnjeri) nuk ((arriti|mundi|ia doli) (ta|të) (gjente|gjejë)|(e) gjeti dot) thesarin.
          - Thesarin nuk ((arriti|mundi) ta gjente|e gjeti dot) (askush|njeri).
      - id: snf0f0o8
        sq: Legjenda thotë se princesha e{it} vrau vetë dragoin.
        en: The legend says that the princess killed the dragon herself.
        also:
          - Legjenda (thotë|tregon) (se|që) (princesha (e vrau vetë dragoin|(e) vrau dragoin vetë|vetë (e) vrau dragoin)|dragoin e vrau vetë princesha|vetë princesha (e) vrau dragoin).
  - id: l5jss6ez
    title: A nation is born
    words:
      - { id: wdlgo4b6, sq: komb, en: nation, pos: noun, gender: m, def: kómbi, pl: kómbe }
      - { id: weqc1524, sq: lirí, en: freedom, pos: noun, gender: f, def: liría, pl: lirí }
      - { id: wsz4og9a, sq: osmán, en: Ottoman, pos: adjective, fem: osmáne }
      - { id: wcevdt3f, sq: kryengrítje, en: uprising, pos: noun, gender: f, def: kryengrítja, pl: kryengrítje }
      - { id: w1yl9970, sq: çlirój, en: I liberate, pos: verb, past: çliróva, part: çlirúar }
      - { id: whhoa4sp, sq: oficér, en: officer, pos: noun, gender: m, def: oficéri, pl: oficérë }
    sentences:
      - id: sikfytw1
        sq: Shqipëria ishte pjesë e{of} Perandorisë Osmane për gati pesë shekuj.
        en: Albania was part of the Ottoman Empire for nearly five centuries.
        also:
          - Shqipëria (ishte|ka qenë|qe) pjesë e Perandorisë Osmane për (gati|pothuajse|thuajse|afro) pesë shekuj.
          - Për (gati|pothuajse|thuajse|afro) pesë shekuj Shqipëria (ishte|ka qenë|qe) pjesë e Perandorisë Osmane.
      - id: sq61oyzh
        sq: Kryengritja filloi në veri dhe u përhap shpejt.
        en: The uprising began in the north and spread quickly.
        also:
          - Kryengritja (filloi|nisi) në veri (dhe|e) u përhap (shpejt|me shpejtësi).
        gap: filloi / fillon / filluan
      - id: swqph0k5
        sq: Ata kishin luftuar gjithë jetën për lirinë e{of} kombit.
        en: They had fought all their lives for the freedom of the nation.
        also:
          - (Ata|Ato|) kishin luftuar (gjithë|tërë|të gjithë) jetën (e tyre) për lirinë e kombit.
        gap: kishin / kanë / ishin
      - id: s11benjk
        sq: Kur u çlirua qyteti, njerëzit dolën në rrugë.
        en: When the city was liberated, people came out into the street.
        also:
          - Kur (u çlirua qyteti|qyteti u çlirua), njerëzit dolën (në|nëpër) rrugë.
          - Njerëzit dolën (në|nëpër) rrugë kur (u çlirua qyteti|qyteti u çlirua).
        gap: dolën / dalin / doli
      - id: subkgssy
        sq: Stërgjyshi im kishte qenë oficer në ushtrinë osmane.
        en: My great-grandfather had been an officer in the Ottoman army.
        also:
          - Stërgjyshi im kishte qenë (një) oficer (në ushtrinë|i ushtrisë) osmane.
      - id: sx23q3pc
        sq: Gjuha e{it} mbajti kombin bashkë kur mungonte liria.
        en: The language held the nation together when freedom was lacking.
        also:
          - Gjuha (e) (mbajti|ka mbajtur) (kombin (bashkë|të bashkuar)|(bashkë|të bashkuar) kombin) kur (mungonte liria|liria mungonte|nuk kishte liri).
      - id: siyts67u
        sq: Shumë burra dhe gra dhanë jetën për liri.
        en: Many men and women gave their lives for freedom.
        also:
          - Shumë burra (dhe|e) gra (e) (dhanë|kanë dhënë) jetën (e tyre) për (liri|lirinë).
      - id: sxrq4sm4
        sq: Shkoi në luftë si ushtar dhe u kthye oficer.
        en: He went to war as a soldier and came back an officer.
        also:
          - (Ai) (shkoi|vajti) në luftë (si) ushtar (dhe|e) u kthye (si) oficer.
  - id: ldezfhfp
    title: The twentieth century
    words:
      - { id: w6jrkp13, sq: diktatúrë, en: dictatorship, pos: noun, gender: f, def: diktatúra, pl: diktatúra }
      - { id: wlruagcp, sq: komunízëm, en: communism, pos: noun, gender: m, def: komunízmi }
      - { id: w4wiegav, sq: demokrací, en: democracy, pos: noun, gender: f, def: demokracía, pl: demokrací }
      - { id: wq7q8iz1, sq: pushtét, en: power (political), pos: noun, gender: m, def: pushtéti, pl: pushtéte }
      - { id: w9pu9swa, sq: dënój, en: I sentence; I punish, pos: verb, past: dënóva, part: dënúar }
      - { id: wpu5cqch, sq: arratísem, en: I escape; I flee, pos: verb, past: u arratísa, part: arratísur }
    sentences:
      - id: sszapic5
        sq: Gjatë komunizmit njerëzit prisnin në radhë për qumësht.
        en: During communism people used to queue for milk.
        also:
          - (Gjatë komunizmit|Në kohën e komunizmit|Në komunizëm) njerëzit (prisnin në|pritnin në|rrinin në|mbanin) radhë për qumësht.
          - Njerëzit (prisnin në|rrinin në|mbanin) radhë për qumësht gjatë komunizmit.
        gap: prisnin / presin / priste
      - id: swuvg69o
        sq: Diktatura qëndroi në pushtet mbi dyzet vjet.
        en: The dictatorship stayed in power for over forty years.
        also:
          - Diktatura (qëndroi|mbeti|ndenji) në pushtet (për) (mbi|më shumë se) dyzet (vjet|vite).
        gap: qëndroi / qëndron / qëndruan
      - id: s7fvxqxv
        sq: E{it} dënuan sepse kishte dëgjuar muzikë të huaj.
        en: They sentenced him because he had listened to foreign music.
        also:
          - (Ata) e dënuan (atë) (sepse|se|ngaqë) kishte dëgjuar muzikë të huaj.
      - id: s1m17wlw
        sq: Xhaxhai i tij u arratis duke notuar natën.
        en: His uncle escaped by swimming at night.
        also:
          - (Xhaxhai|Daja) i tij u arratis ((duke notuar|me not) natën|natën (duke notuar|me not)).
      - id: sp9wxyn7
        sq: Studentët dolën në shesh dhe kërkuan demokraci.
        en: The students came out into the square and demanded democracy.
        also:
          - (Studentët|Studentet) dolën (në shesh|te sheshi) (dhe|e) kërkuan (demokraci|demokracinë).
        gap: kërkuan / kërkoi / kërkuam
      - id: sczja75e
        sq: Në demokraci, pushteti i{him} përket popullit.
        en: In a democracy, power belongs to the people.
        also:
          - Në (një) demokraci, pushteti (i përket|është i) popullit.
          - Pushteti i përket popullit në (një) demokraci.
          - Në (një) demokraci, pushteti i takon popullit.
      - id: s44qb9yb
        sq: E{it} dënuan me vdekje, edhe pse ishte i pafajshëm.
        en: They sentenced him to death, even though he was innocent.
        also:
          - (Ata) e dënuan (atë) me vdekje, (edhe pse|megjithëse|ndonëse) (ai) ishte (i pafajshëm|pa faj).
          - (Edhe pse|Megjithëse|Ndonëse) ishte (i pafajshëm|pa faj), (ata) e dënuan me vdekje.
      - id: sage9t44
        sq: Gjatë diktaturës ishte e ndaluar të{to} dilje jashtë shtetit.
        en: During the dictatorship it was forbidden to go abroad.
        also:
          - (Gjatë diktaturës|Në kohën e diktaturës|Në diktaturë) (ishte e ndaluar|ndalohej) të (dilje|shkoje|udhëtoje|dilej) jashtë (shtetit|vendit|).
story:
  title: The siege
  scene: Berat castle. The teacher is guiding a party of tourists. Nearby, Sokol is showing Leo and Era round.
  lines:
    - who: teacher
      sq: Këto mure janë të{of} shekullit të trembëdhjetë. Ju lutem, më{me} ndiqni.
      en: These walls date from the thirteenth century. Please follow me.
    - who: sokol
      sq: Muret i{them} di kushdo. Këtu, Leo, nën këtë pemë, u bë beteja e madhe.
      en: Anyone knows about the walls. Here, Leo, under this tree, the great battle took place.
    - who: leo
      sq: Çfarë beteje? Kush sulmoi?
      en: What battle? Who attacked?
    - who: sokol
      sq: Armiqtë erdhën nga Fieri. Kishin pushtuar gjithë jugun dhe nuk kishin humbur kurrë.
      en: The enemy came from Fier. They had conquered the whole south and had never lost.
    - who: sokol
      sq: Luftuan tri ditë e{and} tri net. Dielli digjte dhe buka kishte mbaruar.
      en: They fought for three days and three nights. The sun was burning and the bread had run out.
    - who: teacher
      sq: Zonja dhe zotërinj, ku po{ing} shkoni? Rrënojat janë këtej!
      en: Ladies and gentlemen, where are you going? The ruins are this way!
    - who: sokol
      sq: Trimat tanë ranë një nga një. Mbeti vetëm një luftëtar, i rrethuar nga të gjitha anët.
      en: Our brave men fell one by one. Only one warrior was left, surrounded on all sides.
    - who: leo
      sq: Çfarë armësh kishte? Shpatë?
      en: What weapons did he have? A sword?
    - who: sokol
      sq: Vetëm një gur. Teksa armiku qeshte, ai e{it} ngriti lart dhe e{it} përplasi me forcë.
      en: Just one stone. While the enemy was laughing, he raised it high and slammed it down.
    - who: leo
      sq: Dhe e{it} çliroi Beratin me një gur? Çfarë legjende!
      en: And he freed Berat with one stone? What a legend!
    - who: teacher
      sq: Më falni, zotëri, unë kam studiuar histori. Në cilin shekull ndodhi kjo?
      en: Excuse me, sir, I have a degree in history. In which century did this happen?
    - who: sokol
      sq: Në të njëzetin. Në gusht të{of} vitit shtatëdhjetë e{and} katër.
      en: In the twentieth. In August of seventy-four.
    - who: era
      sq: Ishte finalja e{of} dominosë. Guri ishte gjashtë me gjashtë, dhe trimi ishte gjyshi.
      en: It was the dominoes final. The "stone" was the double six, and the hero was Grandad.
    - who: teacher
      sq: Po{but} ata që ranë një nga një?
      en: And the ones who fell one by one?
    - who: sokol
      sq: "Ranë në gjumë. Ejani, miq, t'ju tregoj thesarin: një radio, dhe punon ende!"
      en: "They fell asleep. Come along, friends, let me show you the treasure: a radio, and it still works!"
names: [ Dúrrësi, Kríshtit, Teúta, Krújën, Skënderbéu, Fíeri ]
glosses:
  - { id: wo2xks90, sq: nëntëqínd, en: nine hundred, pos: number }
  - { id: w6vuyyah, sq: finále, en: final (of a contest), pos: noun, gender: f, def: finálja }
  - { id: wi4c8260, sq: dominó, en: dominoes, pos: noun, gender: f, def: dominója }
  - { id: wiiak0df, sq: i njëzétë, en: twentieth, pos: adjective }
  - { id: w4bd4jms, sq: i shtátë, en: seventh, pos: adjective }
  - { id: wlgju7x8, sq: i trembëdhjétë, en: thirteenth, pos: adjective }
  - { id: wu0j1a12, sq: i pesëmbëdhjétë, en: fifteenth, pos: adjective }
  - { id: wdueasat, sq: paprítmas, en: suddenly, pos: adverb }
  - { id: wuh2bmef, sq: i ndalúar, en: forbidden, pos: adjective }
forms:
  fle: { flínin: they were sleeping }
  sulmoj: { sulmúan: they attacked, sulmói: he/she attacked }
  armik: { armíqtë: the enemies }
  shekull: { shékullin: the century (object), shékullit: of the century }
  luftoj: { luftói: he/she fought, luftúan: they fought }
  themeloj: { u themelúa: it was founded }
  fis: { físet: the tribes; the clans }
  jetoj: { jetónin: they were living }
  vij: { vínin: they were coming; (they would) come; they came (after para se të), vínte: he/she used to come; he/she was coming; it came }
  romak: { romákët: the Romans }
  lidh: { lídhte: it linked; he/she was tying }
  pjesë: { pjésët: the parts }
  perandori: { perandorísë: of the empire }
  shëtit: { shëtísnim: we were strolling }
  rrënojë: { rrënójave: (of) the ruins, rrënójat: the ruins }
  rrethoj: { rrethúan: they surrounded, i rrethúar: surrounded }
  kështjellë: { kështjéllën: the fortress; the castle (object), kështjéllës: of the fortress }
  roje: { rójet: the guards }
  mbërrij: { mbërríti: he/she/it arrived }
  pushtoj: { pushtúan: they conquered, pushtójnë: they conquer }
  udhëheq: { udhëhóqi: he/she led }
  atdhe: { atdhéut: (of) the homeland; (from) the homeland }
  shpatë: { shpátën: the sword (object) }
  ngre: { ngrínte: he/she lifted; he/she was lifting }
  luftëtar: { luftëtárët: the warriors }
  njoh: { njíhnin: they knew }
  princ: { príncat: the princes, prínci: the prince; (of) a prince }
  armë: { ármët: the weapons, ármësh: (of) weapons, ármën: the weapon (object) }
  ulem: { u úlën: they sat down }
  legjendë: { legjéndës: (of) the legend, legjénde: (of) a legend }
  thesar: { thesárin: the treasure (object) }
  vras: { vráu: he/she killed, vret: you kill; he/she kills }
  përbindësh: { përbíndëshin: the monster (object) }
  shpëtoj: { shpëtói: he/she saved; he/she escaped }
  di: { dínin: they knew; they took (someone) to be }
  liri: { lirínë: the freedom (object) }
  komb: { kómbit: of the nation, kómbin: the nation (object) }
  çliroj: { u çlirúa: it was liberated, çlirói: he/she freed }
  ushtri: { ushtrínë: the army (object) }
  mungoj: { mungónte: it was lacking }
  komunizëm: { komunízmit: (of) communism }
  pres: { prísnin: they used to wait; they were waiting }
  qëndroj: { qëndrói: he/she/it stayed }
  dënoj: { dënúan: they sentenced }
  arratisem: { u arratís: he/she escaped }
  student: { studéntët: the students }
  kërkoj: { kërkúan: they demanded; they looked for }
  popull: { pópullit: to the people; of the people }
  ndjek: { ndíqni: follow! (polite or plural) }
  betejë: { betéje: (of) a battle }
  jug: { júgun: the south (object) }
  djeg: { dígjte: it was burning }
  trim: { trímat: the brave men, trími: the brave man; the hero }
  bie: { ránë: they fell }
  anë: { ánët: the sides }
  i njëzetë: { të njëzétin: the twentieth one (object) }
  vit: { vítit: of the year }
  domino: { dominósë: of dominoes }
  kishë: { kíshës: of the church }
  ushtar: { ushtárët: the soldiers }
  ha: { hánin: they were eating }
  quaj: { qúajnë: they call }
  arrij: { arríti: he/she managed; he/she arrived }
  dragua: { dragóin: the dragon (object) }
  diktaturë: { diktatúrës: (of) the dictatorship }
  dal: { dílje: you were going out; (you would) go out }
  mbi: { mbi: over }
  dorëzoj: { dorëzói: he/she handed over; he/she delivered }
  punoj: { punón: you work; he/she/it works }
  përplas: { përplási: he/she slammed; he/she crashed }
  nga: { nga: from; by; towards; where from; of (after frikë) }
  jam: { íshte: he/she/it was; had (with an -em verb's participle) }
  i/him: { i: to him; to her; from him or her (with marr) }
  dëgjoj: { dëgjúar: heard; listening; listened (participle) }
  bëhem: { u bë: he/she/it became; it was done; it took place }
