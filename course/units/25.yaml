id: umtpnz5d
title: The weekend
titleSq: Fundjava
pic: person-biking
reasons: []
lessons:
  - id: l93sw0s9
    title: A stroll by the lake
    words:
      - { id: wysuh9mp, sq: xhíro, en: stroll; ride, pos: noun, gender: f, def: xhíroja, pl: xhíro, pic: person-walking, also: [ shëtitje ], note: "Above all, the evening walk that the whole town takes." }
      - { id: wyg5h7y3, sq: liqén, en: lake, pos: noun, gender: m, def: liqéni, pl: liqéne }
      - { id: wus56tmf, sq: pikník, en: picnic, pos: noun, gender: m, def: pikníku, pl: pikníkë }
      - { id: w532ct5e, sq: stol, en: bench; stool, pos: noun, gender: m, def: stóli, pl: stóla }
      - { id: wzmiunbr, sq: fotografí, en: photograph, pos: noun, gender: f, def: fotografía, pl: fotografí, pic: framed-picture, also: [ foto ] }
      - { id: wmpnuyqs, sq: i kë́ndshëm, en: pleasant, pos: adjective, fem: e kë́ndshme }
    sentences:
      - id: sutzicxv
        sq: Të shtunën bëmë një xhiro te liqeni.
        en: On Saturday we went for a stroll by the lake.
        also:
          - Të shtunën (ne) bëmë (një) (xhiro|shëtitje) (te liqeni|nga liqeni|pranë liqenit).
          - (Ne) bëmë (një) (xhiro|shëtitje) (te liqeni|nga liqeni|pranë liqenit) të shtunën.
          - Të shtunën (ne) (bëmë (një) (xhiro|shëtitje)|dolëm (për) (xhiro|shëtitje)|shëtitëm) (te liqeni|pranë liqenit|buzë liqenit).
          - (Ne) (bëmë (një) (xhiro|shëtitje)|dolëm (për) (xhiro|shëtitje)|shëtitëm) (te liqeni|pranë liqenit|buzë liqenit) të shtunën.
        gap: bëmë / bëjmë / bënë
      - id: s7q5ahk0
        sq: Si e{it} kalove fundjavën?
        en: How did you spend the weekend?
        also:
          - (Ti) si e kalove fundjavën?
          - (Ju) si e kaluat fundjavën?
        gap: kalove / kalova / kaloi
      - id: sf7k5n7g
        sq: Kaluam një pasdite shumë të këndshme.
        en: We spent a very pleasant afternoon.
        also:
          - Ne kaluam një pasdite shumë të këndshme.
        gap: Kaluam / Kaluan / Kalojmë
      - id: s5ez96ek
        sq: Blemë bukë dhe djathë për piknikun.
        en: We bought bread and cheese for the picnic.
        also:
          - (Ne) blemë bukë (dhe|e) djathë për (piknikun|piknik).
          - Për piknikun blemë bukë (dhe|e) djathë.
      - id: s8vb1um9
        sq: Ema e{it} priti Arbenin një orë te stoli.
        en: Ema waited an hour for Arben at the bench.
        also:
          - Ema (e) priti Arbenin (për) një orë (te stoli|në stol).
          - Ema (e) priti (për) një orë Arbenin (te stoli|në stol).
          - Ema (e) priti Arbenin (te stoli|në stol) (për) një orë.
          - Ema priti një orë për Arbenin (te stoli|në stol).
      - id: srxggyl4
        sq: Kush e{it} bëri këtë fotografi?
        en: Who took this photograph?
        also:
          - Kush e (bëri|ka bërë) këtë (fotografi|foto)?
          - Këtë (fotografi|foto) kush e (bëri|ka bërë)?
      - id: sze2p36x
        sq: Fëmijët luajtën në park gjithë ditën.
        en: The children played in the park all day.
        also:
          - Fëmijët luajtën në park (gjithë|tërë) ditën.
          - Fëmijët luajtën (gjithë|tërë) ditën në park.
      - id: sfk0z7u2
        sq: A e{it} dërgove fotografinë nga pikniku?
        en: Did you send the photograph from the picnic?
        also:
          - (A) e (dërgove|dërguat|çove|çuat) (fotografinë|foton) (nga pikniku|e piknikut)?
          - (A) e (nise|nisët|ke dërguar|keni dërguar) (fotografinë|foton) (nga pikniku|e piknikut)?
  - id: lvpx0jxo
    title: Saturday chores
    words:
      - { id: wzs6x8ih, sq: fshij, en: I sweep; I wipe, pos: verb, past: fshíva, part: fshírë, pic: broom, note: 'Also "I delete".' }
      - { id: w828i2f6, sq: lýej, en: I paint (a wall), pos: verb, past: léva, part: lýer, pic: paintbrush }
      - { id: w3paghhs, sq: rrëmújë, en: mess, pos: noun, gender: f, def: rrëmúja, pl: rrëmúja }
      - { id: wuhko5se, sq: i pístë, en: dirty, pos: adjective, fem: e pístë }
      - { id: wqqtppch, sq: énë, en: dish; container, pos: noun, gender: f, def: éna, pl: énë, pic: fork-and-knife-with-plate, note: '"Laj enët" is "I do the washing-up".' }
      - { id: w1dm27y2, sq: hekurós, en: I iron, pos: verb, past: hekurósa, part: hekurósur }
    sentences:
      - id: s2ipe28b
        sq: Unë lava enët, Arbeni i{them} fshiu.
        en: I washed the dishes, Arben wiped them.
        also:
          - (Unë) (i) lava (enët|pjatat), Arbeni i fshiu.
        gap: fshiu / fshiva / fshinë
      - id: snf8xpw1
        sq: Kush e{it} bëri gjithë këtë rrëmujë?
        en: Who made all this mess?
        also:
          - Kush e (bëri|ka bërë) (gjithë|tërë) këtë rrëmujë?
      - id: s2pc7hlr
        sq: Javën e kaluar lyem kuzhinën.
        en: Last week we painted the kitchen.
        also:
          - Javën (e kaluar|që shkoi) (ne) (e) lyem kuzhinën.
          - (Ne) (e) lyem kuzhinën javën (e kaluar|që shkoi).
          - (Javën e shkuar (ne) (e) lyem kuzhinën|(Ne) (e) lyem kuzhinën javën e shkuar).
        gap: lyem / lyen / lyejmë
      - id: sn4al8st
        sq: I{them} pastrova dritaret, sepse ishin të pista.
        en: I cleaned the windows because they were dirty.
        also:
          - (Unë) (i) (pastrova|lava) dritaret, (sepse|se) ishin (të pista|pis).
          - (Unë) (i) (pastrova|lava) dritaret, (sepse|se) ishin të ndotura.
      - id: soucrsty
        sq: A e{it} hekurose këmishën e bardhë?
        en: Did you iron the white shirt?
        also:
          - (A) e (hekurose|hekurosët) këmishën e bardhë?
          - Ti e hekurose këmishën e bardhë?
          - Ju e hekurosët këmishën e bardhë?
        gap: hekurose / hekurosa / hekurosi
      - id: s9ljw1pp
        sq: Era{name} e{it} rregulloi vetë dhomën.
        en: Era tidied the room herself.
        also:
          - Era (e) rregulloi (vetë dhomën|dhomën vetë).
          - Era (e) sistemoi (vetë dhomën|dhomën vetë).
      - id: ssanvjys
        sq: Filluam në mëngjes dhe mbaruam në mbrëmje.
        en: We started in the morning and finished in the evening.
        also:
          - (Ne) filluam në mëngjes (dhe|e) mbaruam në (mbrëmje|darkë).
          - (Ne) (filluam|nisëm) në mëngjes (dhe|e) (mbaruam|përfunduam) në (mbrëmje|darkë).
      - id: sotg6biq
        sq: Ti mund të{to} fillosh me enët.
        en: You can start with the dishes.
        also:
          - (Ti) mund (të|ta) (fillosh|nisësh) (me|nga) (enët|pjatat).
          - (Ju) mund (të|ta) (filloni|nisni) (me|nga) (enët|pjatat).
  - id: lrxon333
    title: At the theatre
    words:
      - { id: wc74kdtx, sq: shfáqje, en: show; performance, pos: noun, gender: f, def: shfáqja, pl: shfáqje }
      - { id: wdc1xm19, sq: teátër, en: theatre, pos: noun, gender: m, def: teátri, pl: teátro, pic: performing-arts }
      - { id: wpr05hlp, sq: koncért, en: concert, pos: noun, gender: m, def: koncérti, pl: koncérte }
      - { id: w64cjtkv, sq: zgjat, en: it lasts, pos: verb, past: zgjáti, part: zgjátur, note: 'Also "I stretch out" or "I make longer".' }
      - { id: w8xpcntl, sq: duartrokás, en: I clap, pos: verb, past: duartrokíta, part: duartrokítur, pic: clapping-hands }
      - { id: wolhxbsi, sq: argëtúes, en: fun; entertaining, pos: adjective, fem: argëtúese }
    sentences:
      - id: s4s2foef
        sq: Mbrëmë shkuam në teatër.
        en: Last night we went to the theatre.
        also:
          - Mbrëmë (ne) (shkuam|vajtëm) në teatër.
          - (Ne) (shkuam|vajtëm) në teatër mbrëmë.
          - (Ne) shkuam mbrëmë në teatër.
        gap: shkuam / shkuat / shkojmë
      - id: sqlrpv2t
        sq: Shfaqja zgjati dy orë.
        en: The show lasted two hours.
        also:
          - Shfaqja zgjati për dy orë.
      - id: srdy6hms
        sq: A të{you} pëlqeu koncerti?
        en: Did you like the concert?
        also:
          - (A) (të|ju) pëlqeu koncerti?
          - Koncerti (a) (të|ju) pëlqeu?
          - Ty të pëlqeu koncerti?
        gap: pëlqeu / pëlqeve / pëlqejnë
      - id: snzwykxi
        sq: Filmi ishte argëtues dhe qeshëm shumë.
        en: The film was entertaining and we laughed a lot.
        also:
          - Filmi (ishte|qe) (argëtues|zbavitës) (dhe|e) (ne) qeshëm shumë.
      - id: s9yjehlb
        sq: Në fund të gjithë duartrokitën.
        en: At the end everyone clapped.
        also:
          - Të gjithë duartrokitën në fund.
          - Në fund duartrokitën të gjithë.
        gap: duartrokitën / duartrokita / duartrokitëm
      - id: smcycx2d
        sq: Nuk kuptova gjithçka, por muzika më{me} pëlqeu.
        en: I didn't understand everything, but I liked the music.
        also:
          - (Unë) nuk kuptova (gjithçka|çdo gjë), (por|po) (muzika më pëlqeu|më pëlqeu muzika).
          - (Unë) nuk i kuptova të gjitha, (por|po) (muzika më pëlqeu|më pëlqeu muzika).
      - id: sx2575yy
        sq: Sa paguat për biletat?
        en: How much did you (plural) pay for the tickets?
        also:
          - (Ju) sa paguat për biletat?
          - Sa paguat ju për biletat?
          - (Ju) sa i paguat biletat?
      - id: sellb8hs
        sq: E{it} filluan shfaqjen njëzet minuta me vonesë.
        en: They started the show twenty minutes late.
        also:
          - (Ata|Ato) (e) (filluan|nisën) shfaqjen (njëzet minuta me|me njëzet minuta) vonesë.
          - ((E) (filluan|nisën) shfaqjen|Shfaqjen e (filluan|nisën)) (njëzet minuta me|me njëzet minuta) vonesë.
  - id: lwjvrwxr
    title: A night out
    words:
      - { id: wf2wpo9f, sq: shoqërí, en: friends (as a group); company, pos: noun, gender: f, def: shoqëría, pl: shoqërí, note: 'Also "society".' }
      - { id: wzurhuqf, sq: organizój, en: I organise, pos: verb, past: organizóva, part: organizúar }
      - { id: w59lq9s9, sq: lokál, en: bar; café, pos: noun, gender: m, def: lokáli, pl: lokále }
      - { id: wk8lgyxh, sq: píje, en: drink, pos: noun, gender: f, def: píja, pl: píje, pic: tropical-drink }
      - { id: why4ipiz, sq: mesnátë, en: midnight, pos: noun, gender: f, def: mesnáta }
      - { id: wx4i7eav, sq: súper, en: great; super, pos: interjection }
    sentences:
      - id: sjbst47v
        sq: Goni organizoi një festë të vogël.
        en: Goni organised a small party.
        gap: organizoi / organizova / organizuan
      - id: saqj2npf
        sq: Të premten shkova në kinema me shoqërinë.
        en: On Friday I went to the cinema with my friends.
        also:
          - Të premten (unë) shkova në kinema me (shoqërinë|shokët|shoqet|miqtë).
          - Të premten (unë) shkova me (shoqërinë|shokët|shoqet|miqtë) në kinema.
          - (Unë) shkova në kinema me (shoqërinë|shokët|shoqet|miqtë) të premten.
          - Të premten (unë) shkova (në kinema me (miqtë e mi|shokët e mi|shoqet e mia)|me (miqtë e mi|shokët e mi|shoqet e mia) në kinema).
          - (Unë) shkova në kinema me (miqtë e mi|shokët e mi|shoqet e mia) të premten.
      - id: sf389egq
        sq: Pastaj provuam një lokal të ri.
        en: Then we tried a new bar.
        also:
          - (Pastaj|Më pas) (ne) provuam një (lokal|bar) të ri.
      - id: sbr3ssl8
        sq: Kush i{them} porositi këto pije?
        en: Who ordered these drinks?
        also:
          - Këto pije kush i porositi?
          - Kush i ka porositur këto pije?
        gap: porositi / porosita / porositëm
      - id: sxa7vxlt
        sq: Vajzat kënduan dhe kërcyen deri në mesnatë.
        en: The girls sang and danced until midnight.
        also:
          - Vajzat kënduan e kërcyen deri në mesnatë.
          - Vajzat kënduan (dhe|e) vallëzuan deri në mesnatë.
        gap: kënduan / kënduam / këndoi
      - id: s5qgt4xc
        sq: Faleminderit që na ftuat, kaluam super!
        en: Thanks for inviting us, we had a great time!
        also:
          - Faleminderit që na (ftuat|ftove), (ne) (e|ia) kaluam (super|shumë mirë|shumë bukur)!
          - Faleminderit që na (ftuat|ftove), (ne) kaluam (super|shumë mirë|shumë bukur)!
          - Faleminderit (që na ftuat|që na ftove|për ftesën), (ne) (u kënaqëm (shumë)|(ia) kaluam (super|shumë mirë|shumë bukur))!
      - id: sc77ymwz
        sq: Pse ike kaq herët mbrëmë?
        en: Why did you leave so early last night?
        also:
          - Pse (ike|ikët) (kaq|aq) (herët|shpejt) mbrëmë?
          - Pse (ike|ikët) mbrëmë (kaq|aq) (herët|shpejt)?
          - Ti pse ike (kaq|aq) (herët|shpejt) mbrëmë?
          - Pse u (largove|larguat) (kaq|aq) (herët|shpejt) mbrëmë?
      - id: sh7lk19m
        sq: Festa përfundoi në mesnatë.
        en: The party ended at midnight.
        also:
          - Festa mbaroi në mesnatë.
  - id: lvau18le
    title: In Grandad's garden
    words:
      - { id: wfjqzpi3, sq: mbush, en: I fill, pos: verb, past: mbúsha, part: mbúshur, note: 'Also for turning an age: "mbush njëzet vjeç".' }
      - { id: w7i4nazz, sq: frútë, en: fruit, pos: noun, gender: f, def: frúta, pl: frúta, also: [ frut ], note: Nearly always used in the plural. }
      - { id: weillixq, sq: qershí, en: cherry, pos: noun, gender: f, def: qershía, pl: qershí, pic: cherries }
      - { id: wn1rsxg9, sq: shpórtë, en: basket, pos: noun, gender: f, def: shpórta, pl: shpórta, pic: basket }
      - { id: we1of1o3, sq: ujís, en: I water, pos: verb, past: ujíta, part: ujítur }
      - { id: wvd6d032, sq: i fréskët, en: fresh; cool, pos: adjective, fem: e fréskët }
    sentences:
      - id: sukd3ygv
        sq: Gjyshi i{them} ujiti pemët herët në mëngjes.
        en: Grandad watered the trees early in the morning.
        also:
          - Gjyshi (i) (ujiti|vaditi) pemët (herët në mëngjes|në mëngjes herët).
          - Herët në mëngjes gjyshi (i) (ujiti|vaditi) pemët.
        gap: ujiti / ujita / ujitën
      - id: srskny95
        sq: Mbushëm tri shporta me qershi.
        en: We filled three baskets with cherries.
        also:
          - (Ne) mbushëm (tri|tre) shporta me qershi.
          - (Ne) mbushëm tre kosha me qershi.
        gap: Mbushëm / Mbushët / Mbushim
      - id: seeqqx2g
        sq: Këto fruta janë shumë të freskëta.
        en: This fruit is very fresh.
        also:
          - Kjo frutë është shumë e freskët.
          - Ky frut është shumë i freskët.
      - id: sw776eoy
        sq: Kush i{them} hëngri qershitë?
        en: Who ate the cherries?
        also:
          - Qershitë kush i hëngri?
          - Kush i ka ngrënë qershitë?
      - id: szg0hsbo
        sq: Pimë ujë të freskët dhe pushuam pak.
        en: We drank cool water and rested a little.
        also:
          - (Ne) pimë ujë të freskët (dhe|e) pushuam pak.
          - (Ne) pimë ujë të (freskët|ftohtë) (dhe|e) (pushuam|u çlodhëm) pak.
        gap: Pimë / Pinë / Piva
      - id: shzigx03
        sq: Më fal, harrova t'i ujis lulet.
        en: Sorry, I forgot to water the flowers.
        also:
          - (Më fal|Më falni), (unë) harrova (t'i|të) (ujis|ujit|ujisja|vadis|vadisja) lulet.
          - Më vjen keq, (unë) harrova (t'i|të) (ujis|ujit|ujisja|vadis|vadisja) lulet.
      - id: s1e0ukce
        sq: Gjyshi na dërgoi një shportë me fruta.
        en: Grandad sent us a basket of fruit.
        also:
          - Gjyshi na (dërgoi|çoi) një shportë me fruta.
      - id: segtfcj1
        sq: Tezja më{me} dërgon qershi çdo vit.
        en: My aunt sends me cherries every year.
        also:
          - ((Tezja|Halla) (ime)) më (dërgon|çon) (qershi çdo vit|çdo vit qershi).
          - Çdo vit (tezja|halla) (ime) më (dërgon|çon) qershi.
          - (Tezja|Halla) (ime) më (dërgon|çon) qershi përvit.
  - id: lpor3bwz
    title: A lazy Sunday
    words:
      - { id: w7mhujyb, sq: gazétë, en: newspaper, pos: noun, gender: f, def: gazéta, pl: gazéta, pic: newspaper }
      - { id: wzr6bt49, sq: rádio, en: radio, pos: noun, gender: f, def: rádioja, pl: rádio, pic: radio }
      - { id: wnsyyaib, sq: dembél, en: lazy, pos: adjective, fem: dembéle }
      - { id: w377bunu, sq: i zakónshëm, en: ordinary; usual, pos: adjective, fem: e zakónshme }
      - { id: wl0wwtph, sq: kursé, en: whereas; while, pos: conjunction }
      - { id: wmtbx3fr, sq: gjithsesí, en: anyway, pos: adverb }
    sentences:
      - id: scclxtuz
        sq: Ishte një e diel e zakonshme.
        en: It was an ordinary Sunday.
        also:
          - (Ishte|Qe) një e diel (e zakonshme|normale).
      - id: shv045he
        sq: Unë lexova gazetën, kurse Ema dëgjoi radion.
        en: I read the newspaper, while Ema listened to the radio.
        also:
          - (Unë) lexova gazetën, (kurse|ndërsa) Ema dëgjoi (radion|radio).
          - (Unë) lexoja gazetën, (kurse|ndërsa) Ema dëgjonte (radion|radio).
        gap: dëgjoi / dëgjova / dëgjove
      - id: sw009gka
        sq: Nuk jam dembel, jam thjesht i lodhur.
        en: I'm not lazy, I'm just tired.
        also:
          - (Unë) nuk jam dembel, (jam thjesht|thjesht jam|jam vetëm) i lodhur.
          - (Unë) nuk jam dembele, (jam thjesht|thjesht jam|jam vetëm) e lodhur.
          - (Unë) nuk jam (përtac, (jam thjesht|thjesht jam|jam vetëm) i|përtace, (jam thjesht|thjesht jam|jam vetëm) e) lodhur.
      - id: sk3450m7
        sq: A e{it} dëgjuat lajmin në radio?
        en: Did you (plural) hear the news on the radio?
        also:
          - (A|Ju) (e dëgjuat lajmin|i dëgjuat lajmet) në radio?
          - (E dëgjuat lajmin|I dëgjuat lajmet) në radio?
        gap: dëgjuat / dëgjuam / dëgjuan
      - id: sz9urabg
        sq: Vendosa të{to} vrapoj, por ndryshova mendje.
        en: I decided to run, but I changed my mind.
        also:
          - (Unë) vendosa të (vrapoj|vrapoja), (por|po) (ndryshova|ndërrova) mendje.
          - (Unë) vendosa të (vrapoj|vrapoja), (por|po) (ndryshova|ndërrova) mendim.
        gap: Vendosa / Vendose / Vendosi
      - id: sbtwffa3
        sq: Gjithsesi, kaluam një fundjavë të bukur.
        en: Anyway, we had a lovely weekend.
        also:
          - (Gjithsesi|Sidoqoftë), (ne) kaluam një fundjavë të (bukur|këndshme|mrekullueshme).
          - (Gjithsesi|Sidoqoftë), (ne) patëm një fundjavë të (bukur|këndshme|mrekullueshme).
      - id: s3etv2mj
        sq: Ne punuam, kurse ata biseduan gjithë mëngjesin.
        en: We worked, whereas they chatted all morning.
        also:
          - Ne punuam, (kurse|ndërsa) (ata|ato) biseduan (gjithë|tërë) mëngjesin.
          - Ne punuam, (kurse|ndërsa) (ata|ato) bënë muhabet (gjithë|tërë) mëngjesin.
      - id: scv2fyqr
        sq: Ne mbaruam, kurse ata vazhdojnë të{to} punojnë.
        en: We've finished, whereas they carry on working.
        also:
          - Ne (mbaruam|përfunduam), (kurse|ndërsa) (ata|ato) vazhdojnë (të punojnë|punën).
story:
  title: A restful weekend
  scene: Monday morning at Goni's. Ema and Arben are back from Grandad Sokol's.
  lines:
    - who: goni
      sq: Mirëmëngjes! Si e{it} kaluat fundjavën?
      en: Good morning! How did you spend the weekend?
    - who: ema
      sq: Shkuam në Berat. Gjyshi na ftoi{ftoj} të{to} pushojmë pak.
      en: We went to Berat. Grandad invited us for a little rest.
    - who: goni
      sq: Sa mirë! Po{but} pse po{ing} ecën kaq ngadalë?
      en: How nice! But why are you walking so slowly?
    - who: ema
      sq: Të shtunën gjyshi na zgjoi në orën pesë. Ujitëm gjithë kopshtin.
      en: On Saturday Grandad woke us at five. We watered the whole garden.
    - who: arben
      sq: Pastaj mbushëm njëzet shporta me qershi.
      en: Then we filled twenty baskets with cherries.
    - who: ema
      sq: Unë mbusha nëntëmbëdhjetë, kurse ti bëre fotografi.
      en: I filled nineteen, while you took photographs.
    - who: goni
      sq: Po{but} të dielën? Bëtë ndonjë xhiro?
      en: And on Sunday? Did you go for a stroll?
    - who: ema
      sq: Po{yes}, deri te dyqani. Blemë bojë dhe lyem shtëpinë.
      en: Yes, as far as the shop. We bought paint and painted the house.
    - who: arben
      sq: Mbaruam në mesnatë.
      en: We finished at midnight.
    - who: goni
      sq: Po{but} gjyshi çfarë bëri?
      en: And what did Grandad do?
    - who: ema
      sq: Lexoi gazetën. Ai pushoi shumë mirë.
      en: He read the newspaper. He had a very good rest.
    - who: arben
      sq: Ja, sapo më{me} shkroi. Na fton të{to} pushojmë edhe të shtunën tjetër.
      en: Look, he's just written to me. He's inviting us for a rest next Saturday too.
    - who: goni
      sq: Ema, ku po{ing} shkon? Nuk e{it} pive kafen!
      en: Ema, where are you going? You haven't drunk your coffee!
    - who: ema
      sq: Në bankë, të{to} pushoj pak në radhë. Atje ka karrige dhe nuk ka asnjë qershi.
      en: To the bank, for a little rest in the queue. They have chairs there, and not one cherry.
forms:
  ndryshoj: { ndryshóva: I changed }
  vendos: { vendósa: I decided; I placed }
  pastroj: { pastróva: I cleaned }
  punoj: { punóve: you worked, punói: he/she worked, punúam: we worked, punúat: you worked (polite or plural), punúan: they worked }
  laj: { láve: you washed, láu: he/she washed, lámë: we washed, látë: you washed (polite or plural), lánë: they washed, láva: I washed }
  lë: { lámë: we left }
  hap: { hápe: you opened; open it, hápi: he/she opened; open them, hápëm: we opened, hápët: you opened (polite or plural), hápën: they opened, hápa: I opened }
  blej: { bléu: he/she bought, bléve: you bought, blémë: we bought }
  fshij: { fshíu: he/she wiped; he/she swept }
  kërcej: { kërcýem: we danced, kërcýen: they danced, kërcéva: I danced; I jumped }
  lyej: { lýem: we painted, léva: I painted }
  vizitoj: { vizitúam: we visited }
  bëj: { bë́re: you did; you made; you took (a photo), bë́ri: he/she did; he/she made; he/she took (a photo), bë́më: we did; we made, bë́të: you did; you made (polite or plural) }
  kaloj: { kalóve: you spent; you passed, kalúam: we spent; we passed; we had (a good time), kalúat: you spent; you passed (polite or plural) }
  pres: { príti: he/she waited }
  luaj: { lúajtën: they played }
  jam: { íshte: he/she/it was, íshin: they were, jam: I am }
  hekuros: { hekuróse: you ironed; iron it }
  rregulloj: { rregullói: he/she tidied; he/she fixed }
  filloj: { fillúam: we started, fillósh: (that) you start, fillúan: they started }
  mbaroj: { mbarúam: we finished }
  shkoj: { shkúam: we went, shkon: you go; he/she goes }
  pëlqej: { pëlqéu: it pleased (someone liked it) }
  qesh: { qéshëm: we laughed }
  duartrokas: { duartrokítën: they clapped }
  paguaj: { pagúat: you paid (polite or plural) }
  organizoj: { organizói: he/she organised }
  provoj: { provúam: we tried }
  porosit: { porosíti: he/she ordered }
  këndoj: { këndúan: they sang }
  ftoj: { ftúat: you invited (polite or plural), fton: you invite; he/she invites, ftói: he/she invited }
  iki: { íke: you left }
  ujis: { ujíti: he/she watered, ujítëm: we watered }
  mbush: { mbúshëm: we filled, mbúsha: I filled }
  ha: { hë́ngri: he/she ate }
  pushoj: { pushúam: we rested, pushói: he/she rested, pushójmë: we rest }
  dërgoj: { dërgói: he/she sent, dërgón: you send; he/she sends }
  dëgjoj: { dëgjói: he/she heard; he/she listened, dëgjúat: you heard; you listened (polite or plural) }
  bisedoj: { bisedúan: they chatted }
  zgjoj: { zgjói: he/she woke (someone) }
  lexoj: { lexói: he/she read, lexóva: I read (in the past) }
  shkruaj: { shkrói: he/she wrote }
  pi: { píve: you drank, pímë: we drank; we drink }
  makinë: { makínën: the car (object) }
  kala: { kalánë: the castle (object) }
  fundjavë: { fundjávën: the weekend (object) }
  piknik: { pikníkun: the picnic (object) }
  fëmijë: { fëmíjët: the children }
  ditë: { dítën: the day (object) }
  enë: { énët: the dishes }
  javë: { jávën: the week (object) }
  kuzhinë: { kuzhínën: the kitchen (object) }
  dritare: { dritáret: the windows }
  i pistë: { të písta: dirty (feminine plural) }
  i freskët: { të fréskëta: fresh (feminine plural) }
  këmishë: { këmíshën: the shirt (object) }
  dhomë: { dhómën: the room (object) }
  biletë: { bilétat: the tickets }
  shoqëri: { shoqërínë: the group of friends (object) }
  vajzë: { vájzat: the girls }
  pemë: { pémët: the trees }
  qershi: { qershítë: the cherries }
  lule: { lúlet: the flowers }
  gazetë: { gazétën: the newspaper (object) }
  radio: { rádion: the radio (object) }
  lajm: { lájmin: the news (object) }
  mëngjes: { mëngjésin: the morning; breakfast (object) }
  kopsht: { kópshtin: the garden (object) }
  shtëpi: { shtëpínë: the house (object) }
  kafe/coffee: { káfen: the coffee (object) }
  ai: { të: him; it (after a preposition) }
  zgjat: { zgjáti: it lasted; he/she stretched out }
  fotografi: { fotografínë: the photograph (object) }
  shfaqje: { shfáqjen: the show (object) }
  përfundoj: { përfundói: it ended; he/she finished }
  vazhdoj: { vazhdójnë: they continue }
  vonesë: { vonésë: delay; late (me vonesë) }
  tjetër: { tjétër: other; another; else; next }
  ja: { ja: here is; here you are; look }
  # The first wording of a form is the course default. These keep the senses of later units local.
  zë/voice: { zë: voice }
  qira: { qirá: rent }
  në: { në: in; to; at; on }
  të/to: { të: to (before a verb) }
  te: { te: to; at (a person or spot) }
  për: { për: for; about; in (a time from now) }
  kam: { kam: I have }
  atë: { atë́: that; him; her (object) }
  ajo: { ajó: she; that (feminine); it }
names: [ Arbénin, Berát ]
