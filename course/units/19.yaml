id: un4qyd69
title: "I want to, I can, I must"
titleSq: "Dua, mund, duhet"
pic: flexed-biceps
reasons: []
lessons:
  - id: lymy5hen
    title: Can and must
    words:
      - { id: wd0750sp, sq: të, sense: to, en: to (before a verb), pos: particle, note: The verb after it still changes for the person. }
      - { id: wskui73b, sq: mund, en: can; may, pos: verb, note: 'It never changes: "mund të vij", "mund të vish".' }
      - { id: wgxrohsg, sq: dúhet, en: must; it is needed, pos: verb, past: u desh }
      - { id: wxau1wqa, sq: pushój, en: I rest; I stop, pos: verb, past: pushóva, part: pushúar, pic: person-in-bed }
      - { id: wetap7ci, sq: dot, en: "(can't) manage to", pos: particle, note: 'It follows a negative verb: "nuk vij dot" is "I can''t come".' }
      - { id: weqt4ln7, sq: patjétër, en: definitely; by all means, pos: adverb }
    sentences:
      - id: sc67pdna
        sq: Mund të{to} hyj?
        en: May I come in?
        also:
          - (A) mund të (hyj|futem) (brenda)?
          - Të hyj?
          - (A) mundem të hyj?
      - id: sc120tgl
        sq: Dua të{to} pushoj pak.
        en: I want to rest a little.
        also:
          - (Unë) dua të (pushoj|çlodhem) (pak|pakëz).
      - id: s518hzbu
        sq: Duhet të{to} vish patjetër!
        en: You must definitely come! (informal)
        also:
          - (Ti) duhet (të vish patjetër|patjetër të vish)!
          - Patjetër (që) duhet të vish!
        gap: vish / vjen / vijë
      - id: sddfsuxw
        sq: Më fal, sonte nuk dal dot.
        en: Sorry, I can't go out tonight.
        also:
          - (Më fal|Më falni|Më vjen keq), (sonte nuk (dal dot|mund të dal)|nuk (dal dot|mund të dal) sonte).
        gap: dot / mund / duhet
      - id: sw60xpl8
        sq: Ema duhet të{to} shkojë në punë.
        en: Ema has to go to work.
        also:
          - Ema duhet të ikë në punë.
          - Emës i duhet të shkojë në punë.
        gap: shkojë / shkon / shkosh
      - id: suqk8xsz
        sq: Mund të{to} flasësh më{more} ngadalë?
        en: Can you speak more slowly? (informal)
        also:
          - (A) mund të flasësh (pak) më (ngadalë|avash)?
        gap: flasësh / flet / flasë
      - id: slc1pbjl
        sq: Çfarë doni të{to} pini?
        en: What do you want to drink? (polite)
        also:
          - (Ju) çfarë (doni|dëshironi) (të pini|për të pirë)?
      - id: swpsx5hn
        sq: Dua të{to} vij, por nuk mundem.
        en: I want to come, but I can't.
        also:
          - (Unë) dua të vij, (por|po) nuk (mundem|mund|vij dot|kam mundësi).
  - id: lv4hesdf
    title: A good idea
    words:
      - { id: wvhn647n, sq: përdór, en: I use, pos: verb, past: përdóra, part: përdórur }
      - { id: wmw1o4iu, sq: jap, en: I give, pos: verb, past: dháshë, part: dhë́në, pic: palm-up-hand }
      - { id: wewjaw0l, sq: idé, en: idea, pos: noun, gender: f, def: idéja, pl: idé, pic: light-bulb }
      - { id: w7q6w4f5, sq: mundësí, en: possibility; chance, pos: noun, gender: f, def: mundësía, pl: mundësí }
      - { id: w8p13c6w, sq: mënýrë, en: way; manner, pos: noun, gender: f, def: mënýra, pl: mënýra }
      - { id: wuqjhur7, sq: i rëndësíshëm, en: important, pos: adjective, fem: e rëndësíshme, pic: red-exclamation-mark }
    sentences:
      - id: sg6ifbc3
        sq: Kam një ide!
        en: I have an idea!
        also:
          - Unë kam një ide!
          - Më erdhi një ide!
      - id: sbb84p4z
        sq: Mund të{to} përdor telefonin?
        en: Can I use the phone?
        also:
          - (A) mund (të|ta) përdor telefonin?
      - id: svx7pdxx
        sq: Mund të{to} më{me} japësh pak ujë?
        en: Can you give me a little water? (informal)
        also:
          - (A) mund të më japësh (pak|ca) ujë?
          - (A) më jep (dot) (pak|ca) ujë?
        gap: japësh / jap / jep
      - id: sdii6ccc
        sq: Duhet të{to} ketë një mënyrë tjetër.
        en: There must be another way.
        also:
          - Duhet të ketë (një|ndonjë) (mënyrë|rrugë) tjetër.
          - Duhet të ketë një tjetër mënyrë.
        gap: ketë / ka / kesh
      - id: sn2esc3z
        sq: Ke mundësi të{to} më{me} ndihmosh?
        en: Is it possible for you to help me? (informal)
        also:
          - (A) (ke mundësi|ka mundësi|mund|është e mundur) të më ndihmosh?
      - id: stax1fn9
        sq: Është e rëndësishme të{to} jesh këtu.
        en: It's important for you to be here. (informal)
        also:
          - (Është e rëndësishme|Ka rëndësi) (që|që ti) të jesh këtu.
          - Ka rëndësi të jesh këtu.
        gap: jesh / je / jem
      - id: s771uuzi
        sq: Nuk më{me} pëlqen mënyra si flet ai.
        en: I don't like the way he talks.
        also:
          - (Mua) nuk më pëlqen ((mënyra) (se) si flet (ai)|mënyra (se) si ai flet).
          - (Unë) nuk (e) pëlqej mënyrën (se) si (flet (ai)|ai flet).
      - id: sotz6q65
        sq: Mund të{to} përdorësh këtë kompjuter.
        en: You can use this computer. (informal)
        also:
          - (Ti) mund (të|ta) përdorësh këtë kompjuter.
          - Këtë kompjuter mund ta përdorësh.
  - id: l45780s0
    title: Hopes and dreams
    words:
      - { id: w4dmfqab, sq: shpresój, en: I hope, pos: verb, past: shpresóva, part: shpresúar, pic: crossed-fingers }
      - { id: wynugcwj, sq: ë́ndërr, en: dream, pos: noun, gender: f, def: ë́ndrra, pl: ë́ndrra, pic: thought-balloon }
      - { id: wdruw9xu, sq: jétë, en: life, pos: noun, gender: f, def: jéta, pl: jétë }
      - { id: wh541769, sq: vendós, en: I decide; I place, pos: verb, past: vendósa, part: vendósur }
      - { id: w38fbigo, sq: ndryshój, en: I change, pos: verb, past: ndryshóva, part: ndryshúar, pic: counterclockwise-arrows-button }
      - { id: w1yaeizq, sq: plan, en: plan, pos: noun, gender: m, def: pláni, pl: pláne, pic: clipboard }
    sentences:
      - id: s94c9xts
        sq: Shpresoj të{to} të{you} shoh nesër.
        en: I hope to see you tomorrow. (informal)
        also:
          - (Unë) shpresoj (që) (të të shoh|të të shikoj|të të takoj|të shihemi) nesër.
      - id: swucu3l0
        sq: Ke ndonjë plan për fundjavën?
        en: Do you have any plans for the weekend? (informal)
        also:
          - (A|Ti) ke (ndonjë plan|plane) për (fundjavën|fundjavë)?
          - Ke (ndonjë plan|plane) për (fundjavën|fundjavë)?
      - id: scz6qbnb
        sq: Ëndrra ime është të{to} jetoj këtu.
        en: My dream is to live here.
        also:
          - Ëndrra ime është që të jetoj këtu.
          - (E) kam ëndërr të jetoj këtu.
      - id: syasxfqx
        sq: Duhet të{to} vendosësh vetë.
        en: You have to decide yourself. (informal)
        also:
          - (Ti) duhet (të|ta) vendosësh vetë.
          - Duhet të vendosësh ti vetë.
        gap: vendosësh / vendos / vendosë
      - id: sfmrz7ve
        sq: Moti mund të{to} ndryshojë shpejt.
        en: The weather can change quickly.
        also:
          - (Moti|Koha) mund të (ndryshojë|ndërrojë) shpejt.
        gap: ndryshojë / ndryshon / ndryshosh
      - id: sqsck8vl
        sq: Çfarë do{dua} të{to} bësh në jetë{jetë}?
        en: What do you want to do in life? (informal)
        also:
          - (Ti) çfarë (do|dëshiron) të bësh në jetë?
        gap: bësh / bën / bëjë
      - id: sche9piv
        sq: Arbeni nuk mundet, duhet të{to} ndryshojmë planin.
        en: Arben can't, we have to change the plan.
        also:
          - Arbeni nuk (mundet|mund|ka mundësi), (ne) duhet (të|ta) (ndryshojmë|ndërrojmë) planin.
      - id: sxyrox7x
        sq: Shpresojmë të{to} vendosim sot.
        en: We hope to decide today.
        also:
          - (Ne) shpresojmë (që) (të|ta) vendosim sot.
  - id: ls0lzdgz
    title: Don't be afraid
    words:
      - { id: wja5hul5, sq: përpíqem, en: I try; I make an effort, pos: verb, past: u përpóqa, part: përpjékur }
      - { id: whc8a3d0, sq: fríkë, en: fear, pos: noun, gender: f, def: fríka, pic: fearful-face, note: '"Kam frikë" is "I am afraid".' }
      - { id: wy2giwu2, sq: méndje, en: mind, pos: noun, gender: f, def: méndja, pl: méndje, pic: brain }
      - { id: wlj0r6es, sq: kujtój, en: I remember; I remind, pos: verb, past: kujtóva, part: kujtúar }
      - { id: w1phwgy1, sq: i vërtétë, en: true; real, pos: adjective, fem: e vërtétë, note: '"E vërteta" is "the truth".' }
      - { id: wijnzwxh, sq: ke të dréjtë, en: you are right, pos: phrase, pic: check-mark-button }
    sentences:
      - id: s5gukg3d
        sq: Mos ki frikë!
        en: Don't be afraid! (informal)
        also:
          - Mos u (frikëso|tremb)!
      - id: syudy1m3
        sq: Po{ing} përpiqem të{to} flas vetëm shqip.
        en: I'm trying to speak only Albanian.
        also:
          - (Unë) (po) (përpiqem|mundohem) të flas vetëm shqip.
        gap: flas / flet / flasësh
      - id: s6wo8tra
        sq: Ke të drejtë, duhet të{to} ikim.
        en: You're right, we have to leave. (informal)
        also:
          - (Ti) ke të drejtë, (ne) duhet të (ikim|shkojmë|nisemi).
        gap: ikim / ikin / ikësh
      - id: s5ceeeab
        sq: Nuk mund të{to} jetë{jam} e vërtetë!
        en: It can't be true!
        also:
          - Kjo nuk mund të jetë e vërtetë!
          - Nuk ka mundësi (të jetë e vërtetë)!
        gap: jetë / është / jenë
      - id: s992asvt
        sq: Më{me} kujto të{to} blej bukë.
        en: Remind me to buy bread. (informal)
        also:
          - (Më kujto|Kujtomë|Ma kujto) (që) të (blej|marr) bukë.
      - id: skxg1gj6
        sq: Leo ndryshon mendje çdo pesë minuta.
        en: Leo changes his mind every five minutes.
        also:
          - Leo (ndryshon|ndërron) (mendje|mendim) çdo pesë minuta.
          - Leo e (ndryshon|ndërron) mendjen çdo pesë minuta.
          - Çdo pesë minuta Leo (ndryshon|ndërron) mendje.
      - id: sld5ei1i
        sq: Qeni ka frikë të{to} dalë{dal} jashtë.
        en: The dog is afraid to go outside.
        also:
          - Qeni ka frikë të dalë (përjashta).
      - id: s66jln4d
        sq: Kjo këngë më{me} kujton Beratin.
        en: This song reminds me of Berat.
        also:
          - Kjo këngë (ma kujton|më sjell ndër mend) Beratin.
  - id: lj3tzryj
    title: Homework
    words:
      - { id: wiprh34k, sq: létër, en: letter; paper, pos: noun, gender: f, def: létra, pl: létra, pic: envelope }
      - { id: wuedq5xr, sq: stiloláps, en: pen, pos: noun, gender: m, def: stilolápsi, pl: stilolápsa, pic: pen }
      - { id: wpz7d43q, sq: fletóre, en: notebook, pos: noun, gender: f, def: fletórja, pl: fletóre, pic: notebook }
      - { id: wod6d168, sq: detýrë, en: task; homework; duty, pos: noun, gender: f, def: detýra, pl: detýra, pic: memo }
      - { id: werb1cqx, sq: përgjígje, en: answer, pos: noun, gender: f, def: përgjígjja, pl: përgjígje }
      - { id: wu6cuohe, sq: përsërít, en: I repeat, pos: verb, past: përsëríta, part: përsërítur, pic: repeat-button, also: [ përsëris ] }
      - { id: wraz42da, sq: shpjegój, en: I explain, pos: verb, past: shpjegóva, part: shpjegúar }
    sentences:
      - id: s8t7jb2m
        sq: Mund të{to} përsëritni, ju lutem?
        en: Can you repeat that, please? (polite)
        also:
          - (A) mund (të|ta) (përsëritni|përsërisni), ju lutem?
          - Ju lutem, (a) mund (të|ta) (përsëritni|përsërisni)?
      - id: svu4fy45
        sq: Më{me} duhet një stilolaps.
        en: I need a pen.
        also:
          - Mua më duhet një stilolaps.
          - (Unë) kam nevojë për një stilolaps.
      - id: sc7gkm7t
        sq: Era{name} nuk do{dua} të{to} bëjë detyrat.
        en: Era doesn't want to do her homework.
        also:
          - Era nuk (do|dëshiron) (të|t'i) bëjë detyrat (e shtëpisë|e saj).
          - Era nuk (do|dëshiron) (të|t'i) bëjë detyrat.
        gap: bëjë / bën / bësh
      - id: sq5rrhes
        sq: Duhet të{to} shkruash përgjigjen në fletore.
        en: You must write the answer in the notebook. (informal)
        also:
          - (Ti) duhet (të|ta) shkruash përgjigjen në fletore.
          - Përgjigjen duhet ta shkruash në fletore.
        gap: shkruash / shkruan / shkruajë
      - id: srydlg63
        sq: Më{me} pëlqen të{to} shkruaj letra.
        en: I like writing letters.
        also:
          - (Mua më pëlqen|Kam qejf|Pëlqej) të shkruaj letra.
      - id: sr67ro5c
        sq: Prit, mund të{to} shpjegoj gjithçka!
        en: Wait, I can explain everything! (informal)
        also:
          - Prit, (unë) mund (të|ta|të të) shpjegoj (gjithçka|çdo gjë)!
          - Prit, mund t'i shpjegoj të gjitha!
        gap: mund / duhet / dua
      - id: s28axsib
        sq: Kjo detyrë nuk është e vështirë.
        en: This task isn't difficult.
        also:
          - Nuk është e vështirë kjo detyrë.
      - id: sctru56g
        sq: Nuk duhet të{to} shikosh përgjigjet!
        en: You mustn't look at the answers! (informal)
        also:
          - (Ti) nuk duhet (të|t'i) (shikosh|shohësh) përgjigjet!
story:
  title: I can't, I must study
  scene: Leo has promised his mother a letter in Albanian. He has been sitting in the café with a blank page since morning.
  lines:
    - { who: goni, sq: "Leo, mund të{to} lash gotat?", en: "Leo, can you wash the glasses?" }
    - { who: leo, sq: "Nuk vij dot. Duhet të{to} shkruaj një letër për mamin. Në shqip!", en: "I can't come. I have to write a letter for Mum. In Albanian!" }
    - { who: goni, sq: "Ke të drejtë, është e rëndësishme. Shkruaj!", en: "You're right, it's important. Write!" }
    - { who: leo, sq: "E dashur mami… Goni, ato gota nuk mund të{to} presin. Duhet të{to} pastroj edhe banjën.", en: "Dear Mum… Goni, those glasses can't wait. I must clean the toilet too." }
    - { who: era, sq: "Ti ke frikë nga një letër? Më{me} jep stilolapsin. Kushton një akullore.", en: "You're afraid of a letter? Give me the pen. It costs one ice cream." }
    - { who: leo, sq: "Ide shumë e mirë! Dua të{to} them se jeta këtu është e bukur.", en: "A very good idea! I want to say that life here is beautiful." }
    - { who: era, sq: "Ja, gati. Tani mund të{to} lexosh letrën.", en: "There, it's ready. Now you can read the letter." }
    - { who: leo, sq: "Por këtu nuk ka asnjë gabim! Mami më{me} njeh. Nuk beson kurrë që jam unë.", en: "But there isn't a single mistake here! Mum knows me. She'll never believe that it's me." }
    - { who: era, sq: "Do{dua} të{to} bëj gabime? Unë? Mund të{to} përpiqem, por është punë e vështirë.", en: "You want me to make mistakes? Me? I can try, but it's hard work." }
    - { who: leo, sq: "Të lutem. Letra duhet të{to} duket e vërtetë.", en: "Please. The letter has to look real." }
    - { who: era, sq: "Atëherë çmimi ndryshon. Një akullore për çdo gabim.", en: "Then the price changes. One ice cream for each mistake." }
    - { who: goni, sq: "Gabime si Leo? Më fal, Era{name}, nuk kam aq shumë akullore.", en: "Mistakes like Leo's? Sorry, Era, I haven't got that much ice cream." }
forms:
  gabim: { gabíme: mistakes }
  vij: { vish: you come (after të), víjë: he/she/it comes (after të) }
  shkoj: { shkosh: you go (after të), shkójë: he/she goes (after të) }
  flas: { flásësh: you speak (after të), flásë: he/she speaks (after të) }
  ha: { hash: you eat (after të), hájë: he/she eats (after të) }
  shoh: { shóhësh: you see (after të), shóhë: he/she sees (after të) }
  jam: { jem: I am (after të), jesh: you are (after të), jétë: he/she/it is (after të), jénë: they are (after të) }
  kam: { kem: I have (after të), kesh: you have (after të), kétë: he/she has; there is (after të), kénë: they have (after të) }
  telefon: { telefónin: the phone (object) }
  jap: { jápësh: you give (after të), jep: you give; he/she gives; give! }
  ndihmoj: { ndihmósh: you help (after të) }
  fundjavë: { fundjávën: the weekend (object) }
  vendos: { vendósësh: you decide (after të), vendósim: we decide; we place }
  ndryshoj: { ndryshón: you change; he/she/it changes, ndryshójë: he/she/it changes (after të), ndryshójmë: we change }
  bëj: { bësh: you do; you make (after të), bë́jë: he/she does; makes (after të) }
  kujtoj: { kujtó: remind!; remember!, kujtón: you remember; he/she/it reminds (also remembers) }
  dal: { dálë: he/she goes out (after të); gone out }
  përsërit: { përsërítni: you repeat; repeat! (polite or plural) }
  detyrë: { detýrat: the homework; the tasks }
  shkruaj: { shkrúash: you write (after të) }
  përgjigje: { përgjígjen: the answer (object), përgjígjet: the answers }
  letër: { létra: letters; the letter, létrën: the letter (object) }
  laj: { lash: you wash (after të) }
  gotë: { gótat: the glasses }
  mami: { mámin: Mum (object) }
  banjë: { bánjën: the bathroom (object) }
  stilolaps: { stilolápsin: the pen (object) }
  lexoj: { lexósh: you read (after të) }
  njoh: { njeh: you know; he/she knows }
  besoj: { besón: you believe; he/she believes }
  mund: { múndem: I can; I am able, múndet: he/she can; it is possible }
  mënyrë: { mënýra: the way; ways }
  përdor: { përdórësh: you use (after të) }
  plan: { plánin: the plan (object) }
  shpresoj: { shpresójmë: we hope }
  shikoj: { shikósh: you look (after të) }
  mos: { mos: not (after të) }
  nga: { nga: where from; of (after frikë) }
