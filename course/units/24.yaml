id: u3rgamcp
title: Yesterday
titleSq: Dje
pic: castle
reasons: [ family, roots ]
lessons:
  - id: lx27vc6b
    title: "Where were you?"
    words:
      - { id: wporbdw9, sq: dje, en: yesterday, pos: adverb }
      - { id: w92axn5l, sq: mbrë́më, en: last night, pos: adverb }
      - { id: w3sr6xyo, sq: pardjé, en: the day before yesterday, pos: adverb }
      - { id: w5nyxv7z, sq: më párë, en: earlier; ago; first, pos: phrase }
      - { id: wieihg7o, sq: i kalúar, en: last; past, pos: adjective, fem: e kalúar }
      - { id: wssjqt6v, sq: vjet, en: last year; years (after a number), pos: adverb }
    sentences:
      - id: sl0uep4w
        sq: Ku ishe dje?
        en: Where were you yesterday? (informal)
        also:
          - (Ti) ku (ishe|ke qenë|qe) dje?
          - (Ku ishe ti dje|Dje ku ishe)?
        gap: ishe / isha / ishte
      - id: snjefu32
        sq: Mbrëmë punova deri vonë.
        en: Last night I worked until late.
        also:
          - (Unë) punova deri vonë mbrëmë.
          - (Mbrëmë|Dje në darkë|Dje në mbrëmje) (unë) punova deri vonë.
        gap: punova / punoj / punoi
      - id: sl20h9bu
        sq: Pardje hëngra drekë te Drita.
        en: The day before yesterday I had lunch at Drita's.
        also:
          - Pardje (unë) (hëngra drekë|hëngra drekën|drekova) (te|tek) Drita.
          - (Unë) (hëngra drekë|drekova) (te|tek) Drita pardje.
      - id: sbk9h2i9
        sq: Çfarë bëre javën e kaluar?
        en: What did you do last week? (informal)
        also:
          - (Ti) (çfarë bëre|ç'bëre) javën (e kaluar|e shkuar|që shkoi|që kaloi)?
          - Javën e kaluar çfarë bëre?
        gap: bëre / bëra / bën
      - id: swk9698l
        sq: Vjet shkuam në Kosovë.
        en: Last year we went to Kosovo.
        also:
          - (Vjet|Vitin e kaluar|Vitin që shkoi) (ne) (shkuam|vajtëm) në Kosovë.
          - (Ne) (shkuam|vajtëm) në Kosovë (vjet|vitin e kaluar).
      - id: si1hpo7y
        sq: Arbeni telefonoi një orë më parë.
        en: Arben phoned an hour ago.
        also:
          - Arbeni (telefonoi|mori në telefon|mori) (një orë më parë|para një ore).
          - (Një orë më parë|Para një ore) (telefonoi Arbeni|Arbeni telefonoi).
      - id: s35adpuu
        sq: Më{me} kërkove dje?
        en: Did you look for me yesterday? (informal)
        also:
          - (A|Ti) më (kërkove|ke kërkuar) (mua) dje?
          - Më ke kërkuar dje?
          - Dje (a) më kërkove?
      - id: sipscvij
        sq: Mbrëmë e{it} ndryshuam planin.
        en: Last night we changed the plan.
        also:
          - (Mbrëmë|Dje në darkë|Dje në mbrëmje) (ne) (e) (ndryshuam|ndërruam) planin.
          - (Ne) (e) (ndryshuam|ndërruam) planin mbrëmë.
          - Planin e (ndryshuam|ndërruam) mbrëmë.
  - id: lomt20xq
    title: A strange story
    words:
      - { id: w2mtwjx8, sq: në fillím, en: at first, pos: phrase }
      - { id: wuelwe9z, sq: më në fund, en: at last; finally, pos: phrase, pic: chequered-flag }
      - { id: wa8acv2e, sq: paprítur, en: suddenly, pos: adverb }
      - { id: wgn71b7g, sq: në fakt, en: in fact; actually, pos: phrase }
      - { id: w5qgcii5, sq: historí, en: story; history, pos: noun, gender: f, def: historía, pl: historí, pic: scroll }
      - { id: wlfuiikq, sq: i çudítshëm, en: strange, pos: adjective, fem: e çudítshme, pic: face-with-raised-eyebrow }
    sentences:
      - id: s8fdg955
        sq: Në fillim nuk kuptova asgjë.
        en: At first I didn't understand anything.
        also:
          - (Në fillim|Fillimisht) (unë) nuk (kuptova|kuptoja) (asgjë|gjë).
          - Nuk (kuptova|kuptoja) asgjë në fillim.
        gap: kuptova / kuptove / kuptoj
      - id: sk0v20ea
        sq: Papritur filloi shiu.
        en: Suddenly the rain started.
        also:
          - (Papritur|Papritmas|Befas) ((filloi|nisi) shiu|shiu filloi|filloi të binte shi|filloi të bjerë shi).
          - Shiu (filloi|nisi) papritur.
        gap: filloi / fillova / filluan
      - id: snsmrrek
        sq: Më në fund mbaruam!
        en: At last we finished!
        also:
          - Më në fund (ne) (e) (mbaruam|përfunduam)!
          - (Mbaruam|Përfunduam) më në fund!
      - id: sxlbu1dh
        sq: Në fakt, nuk kisha{kam} kohë.
        en: Actually, I didn't have time.
        also:
          - (Në fakt|Në të vërtetë), (unë) nuk (kisha|pata) kohë.
        gap: kisha / isha / kishte
      - id: sji7quyf
        sq: Gjyshi na tregoi një histori.
        en: Grandad told us a story.
        also:
          - Gjyshi na (tregoi|rrëfeu) një (histori|tregim|përrallë).
      - id: sgau85dj
        sq: Ishte një ditë e çuditshme.
        en: It was a strange day.
        also:
          - (Ishte|Qe) (një) ditë e çuditshme.
      - id: s6fqgkol
        sq: Në fakt, nuk e{it} kuptuam historinë.
        en: Actually, we didn't understand the story.
        also:
          - (Në fakt|Në të vërtetë), (ne) nuk (e) kuptuam (historinë|tregimin).
          - (Në fakt|Në të vërtetë), (historinë|tregimin) nuk e kuptuam.
      - id: soih1kju
        sq: Ëndrrat janë shpesh të çuditshme.
        en: Dreams are often strange.
        also:
          - (Ëndrrat shpesh|Shpesh ëndrrat) janë të çuditshme.
  - id: l1acm0vj
    title: A day in Berat
    words:
      - { id: w831omyt, sq: kalá, en: castle, pos: noun, gender: f, def: kalája, pl: kalá, pic: castle }
      - { id: wweft0s4, sq: lúmë, en: river, pos: noun, gender: m, def: lúmi, pl: luménj }
      - { id: wsna1egg, sq: várkë, en: boat, pos: noun, gender: f, def: várka, pl: várka, pic: canoe }
      - { id: wgvn4igb, sq: pémë, en: tree, pos: noun, gender: f, def: péma, pl: pémë, pic: deciduous-tree }
      - { id: wapm5wr7, sq: gur, en: stone, pos: noun, gender: m, def: gúri, pl: gúrë, pic: rock }
      - { id: wlfucstd, sq: shëtít, en: I stroll; I go for a walk, pos: verb, past: shëtíta, part: shëtítur, pic: person-walking, also: [ shëtis ] }
    sentences:
      - id: syqyorn9
        sq: Dje vizituam kalanë.
        en: Yesterday we visited the castle.
        also:
          - Dje (ne) (e) vizituam (kalanë|kështjellën).
          - (Ne) (e) vizituam (kalanë|kështjellën) dje.
        gap: vizituam / vizituan / vizitojmë
      - id: si8ih0kh
        sq: E{it} kaluan lumin me varkë.
        en: They crossed the river by boat.
        also:
          - (Ata|Ato) (e) kaluan lumin me (një) varkë.
          - (E) kaluan lumin me (një) varkë.
          - Lumin e kaluan me varkë.
        gap: kaluan / kaluam / kaluat
      - id: sxob776v
        sq: Hëngrëm bukë nën një pemë.
        en: We had a meal under a tree.
        also:
          - (Ne) hëngrëm (bukë) (nën një pemë|poshtë një peme).
          - (Ne) hëngrëm (drekë|një vakt) nën një pemë.
      - id: s3c0r1at
        sq: Rruga kishte shumë gurë.
        en: The road had a lot of stones.
        also:
          - Rruga kishte plot gurë.
          - Kishte shumë gurë rruga.
        gap: kishte / ishte / kishin
      - id: s9zjlor5
        sq: Më{me} pëlqen të{to} shëtit në Berat.
        en: I like strolling in Berat.
        also:
          - (Mua) më pëlqen të (shëtit|shëtis|bëj shëtitje) (në|nëpër) Berat.
          - Kam qejf të (shëtit|shëtis) (në|nëpër) Berat.
      - id: ssoyzsaz
        sq: Turistët bënë njëqind foto te lumi.
        en: The tourists took a hundred photos by the river.
        also:
          - Turistët bënë njëqind (foto|fotografi) (te lumi|tek lumi|pranë lumit|buzë lumit).
      - id: s9fumcz7
        sq: Ku mund ta kaloj lumin?
        en: Where can I cross the river?
        also:
          - Ku mund (ta|të) (kaloj|kapërcej) lumin?
          - Lumin ku mund ta kaloj?
      - id: sov96fyr
        sq: Zbrit menjëherë nga pema!
        en: Get down from the tree at once! (informal)
        also:
          - Zbrit (poshtë) nga pema menjëherë!
  - id: l8314qpx
    title: All day long
    words:
      - { id: w449szya, sq: të́rë, en: whole; entire, pos: pronoun, also: [ gjithë ] }
      - { id: wveqaoie, sq: gjíthë, en: all; all the, pos: pronoun }
      - { id: w486aykj, sq: pjésë, en: part; piece, pos: noun, gender: f, def: pjésa, pl: pjésë, pic: puzzle-piece }
      - { id: w3ew5cv3, sq: ánë, en: side, pos: noun, gender: f, def: ána, pl: ánë }
      - { id: wn0dxgf4, sq: mes, en: middle; between; among, pos: noun, gender: m, def: mési }
      - { id: wgau8tih, sq: së, en: of (linking article after a feminine noun), pos: article, note: 'Also in set phrases such as "së bashku", together.' }
    sentences:
      - id: sca5f3ie
        sq: Kënduam gjithë natën.
        en: We sang all night.
        also:
          - (Ne) kënduam (gjithë|tërë|të gjithë) natën.
          - (Gjithë|Tërë) natën kënduam.
        gap: Kënduam / Kënduan / Këndova
      - id: s1ga7fmn
        sq: Të{you} kërkova tërë ditën!
        en: I looked for you the whole day! (informal)
        also:
          - (Unë) të (kërkova|kam kërkuar) (tërë|gjithë|të gjithë) ditën!
          - (Tërë|Gjithë) ditën të kërkova!
      - id: sui1bkmq
        sq: Kush e{it} hëngri pjesën time?
        en: Who ate my piece?
        also:
          - Kush (e|ma) hëngri (pjesën|copën) time?
          - Kush hëngri (pjesën|copën) time?
          - Kush ma hëngri (pjesën|copën)?
        gap: hëngri / hëngra / hëngre
      - id: sxsfqlnh
        sq: Ne ishim në anën tjetër.
        en: We were on the other side.
        also:
          - (Ne) ishim (në anën|nga ana) tjetër.
        gap: ishim / ishin / kishim
      - id: s9pfxj4z
        sq: Varka ndaloi në mes.
        en: The boat stopped in the middle.
        also:
          - Varka (u ndal|qëndroi|ndali) në mes.
      - id: s42wlx7k
        sq: Ishim pranë kalasë së Beratit.
        en: We were next to the castle of Berat.
        also:
          - (Ne) ishim (pranë|afër) (kalasë|kështjellës) së Beratit.
          - (Ne) ishim ngjitur me (kalanë|kështjellën) e Beratit.
      - id: sbyag7ew
        sq: E{it} kërkuam stacionin në anën tjetër.
        en: We looked for the station on the other side.
        also:
          - (Ne) (e) kërkuam stacionin (në anën|nga ana) tjetër.
          - Stacionin e kërkuam (në anën|nga ana) tjetër.
      - id: s5dp1o29
        sq: Në Berat harrova gjithë problemet.
        en: In Berat I forgot all my problems.
        also:
          - Në Berat (unë) (i) harrova (gjithë|tërë|të gjitha) problemet (e mia).
          - (Unë) (i) harrova (gjithë|tërë|të gjitha) problemet (e mia) në Berat.
          - Në Berat (i) harrova (gjithë|tërë|të gjitha) hallet (e mia).
  - id: lkxesrc7
    title: Until next time
    words:
      - { id: wu1fp8yb, sq: kthej, en: I give back; I turn (something), pos: verb, past: kthéva, pic: right-arrow-curving-left }
      - { id: w2vll4k0, sq: kap, en: I catch; I grab, pos: verb, past: kápa, part: kápur }
      - { id: wvpn9r2u, sq: hedh, en: I throw; I pour, pos: verb, past: hódha, part: hédhur, pic: litter-in-bin-sign }
      - { id: wvxh1ys5, sq: premtój, en: I promise, pos: verb, past: premtóva, part: premtúar }
      - { id: wso1cjsi, sq: mungój, en: I am missing; I am absent, pos: verb, past: mungóva, part: mungúar, note: '"Më mungon" is "I miss you".' }
      - { id: wupukk9l, sq: siç, en: as; the way that, pos: conjunction }
      - { id: wmvg415k, sq: sikúr, en: as if; if only, pos: conjunction }
    sentences:
      - id: sax0upoh
        sq: Më{me} mungove shumë!
        en: I missed you a lot! (informal)
        also:
          - (Ti) më (mungove|ke munguar) shumë!
          - Më (mori|ka marrë) (shumë malli|malli shumë) (për ty)!
        gap: mungove / mungova / mungoi
      - id: s2hfi9tv
        sq: Premtova se do ta kthej librin.
        en: I promised that I would give the book back.
        also:
          - (Unë) premtova (se|që) do (ta|të) (kthej|ktheja) librin.
          - (Unë) premtova (ta|të) kthej librin.
        gap: Premtova / Premtove / Premtoj
      - id: scc68s0o
        sq: Vrapova dhe e{it} kapa autobusin.
        en: I ran and caught the bus.
        also:
          - (Unë) vrapova (dhe|dhe e|e) (kapa|zura) autobusin.
      - id: sexomony
        sq: Mos e{it} hidh biletën!
        en: Don't throw the ticket away! (informal)
        also:
          - Mos (e) hidh tej biletën!
          - Mos hidh biletën!
          - Biletën mos e hidh!
      - id: sy5229da
        sq: Siç e{it} sheh, nuk të{you} harrova.
        en: As you can see, I didn't forget you. (informal)
        also:
          - Siç (po) (e) (sheh|shikon), (unë) nuk të (harrova|kam harruar).
          - Siç mund ta shohësh, nuk të harrova.
      - id: s5ct65f7
        sq: Leo bëri sikur nuk dëgjoi.
        en: Leo acted as if he didn't hear.
        also:
          - Leo (bëri|u bë|u soll) sikur nuk (e) (dëgjoi|dëgjonte).
        gap: bëri / bëra / bënë
      - id: spbjej8h
        sq: Më{me} duket sikur ishte dje.
        en: It seems to me as if it was yesterday.
        also:
          - (Mua) më duket sikur (ishte|ka qenë|të ishte) dje.
      - id: s3q47ajz
        sq: Po{ing} e{it} hedh çelësin, kape!
        en: I'm throwing the key, catch it! (informal)
        also:
          - (Unë) po (e|ta) hedh çelësin, (kape|prite)!
          - (Unë) po hedh çelësin, (kape|prite)!
glosses:
  - { id: w5epnxg9, sq: po, sense: if, en: if, pos: conjunction }
  - { id: wbdv77mw, sq: m', en: me (short for më), pos: pronoun }
  - { id: w3ay04tl, sq: t'u, en: to … them (të + u), pos: pronoun }
  - { id: w5fbhnr5, sq: t'iá, en: to … it to him or her (të + ia), pos: pronoun }
story:
  title: What I did yesterday
  scene: Back in Tirana, Ema and Leo can't wait to tell Goni about their last day in Berat.
  lines:
    - { who: goni, sq: "Më në fund! Më{me} munguat. Kafeneja ishte tepër e qetë.", en: "At last! I missed you. The café was too quiet." }
    - { who: ema, sq: "Goni, dje ishte një ditë shumë e çuditshme. Në fillim shkuam në kala…", en: "Goni, yesterday was a very strange day. First we went to the castle…" }
    - { who: goni, sq: "Dhe Leo harroi çantën mbi një gur.", en: "And Leo left his bag on a stone." }
    - { who: leo, sq: "Po{yes}! Por një burrë vrapoi me çantën time deri te lumi. Pastaj e{it} kaluam lumin…", en: "Yes! But a man ran all the way to the river with my bag. Then we crossed the river…" }
    - { who: goni, sq: "Me një varkë blu. Dhe varka ndaloi në mes.", en: "In a blue boat. And the boat stopped in the middle." }
    - { who: ema, sq: "Po{yes}… Kishim frikë, por papritur na ndihmoi një djalë. Dhe një zonjë na ftoi{ftoj} për drekë.", en: "Yes… We were scared, but suddenly a lad helped us. And a lady invited us to lunch." }
    - { who: goni, sq: "Ti hëngre peshk. Leo hëngri gjithë byrekun.", en: "You ate fish. Leo ate the whole byrek." }
    - { who: leo, sq: "Vetëm një pjesë! Prit, nga e{it} di? Ishe edhe ti atje?", en: "Only part of it! Wait, how do you know? Were you there too?" }
    - { who: goni, sq: "Jo. Burri ishte kushëriri im. Edhe djali. Zonja është tezja. Më{me} telefonuan tërë ditën.", en: "No. The man was my cousin. So was the lad. The lady is my aunt. They were phoning me all day." }
    - { who: ema, sq: "Dhe ne menduam se kishim fat!", en: "And we thought that we were lucky!" }
    - { who: leo, sq: "Mua do të më{me} duhet fat në Prizren. Premtova se do ta gjej shtëpinë ku jetoi gjyshja.", en: "I'm going to need luck in Prizren. I promised that I would find the house where my grandmother lived." }
    - { who: goni, sq: "Në Prizren? Pse nuk më{me} tregove më parë? Kam një kushëri atje!", en: "In Prizren? Why didn't you tell me earlier? I have a cousin there!" }
forms:
  kap: { kápa: I caught, kápe: catch it; you caught }
  premtoj: { premtóva: I promised }
  kërkoj: { kërkóva: I looked for; I asked for, kërkóve: you looked for; you asked for, kërkúam: we looked for; we asked for }
  kuptoj: { kuptóva: I understood, kuptúam: we understood }
  punoj: { punóva: I worked }
  di: { di: you know; he/she knows }
  jam: { ísha: I was, íshe: you were, íshte: he/she/it was, íshim: we were, íshit: you were (polite or plural), íshin: they were }
  kam: { kísha: I had, kíshe: you had, kíshte: he/she/it had; there was, kíshim: we had, kíshit: you had (polite or plural), kíshin: they had }
  shkoj: { shkóve: you went, shkói: he/she went, shkúam: we went, shkúat: you went (polite or plural), shkúan: they went, shkóva: I went }
  bëj: { bë́re: you did; you made, bë́ri: he/she did; made; he/she acted (with sikur), bë́më: we did; we made, bë́të: you did; you made (polite or plural), bë́në: they did; they made; they took (photos), bë́ra: I did; I made }
  ha: { hë́ngre: you ate, hë́ngri: he/she ate, hë́ngrëm: we ate, hë́ngrët: you ate (polite or plural), hë́ngrën: they ate, hë́ngra: I ate }
  javë: { jávën: the week (object) }
  telefonoj: { telefonói: he/she phoned, telefonúan: they phoned }
  filloj: { fillói: he/she/it started }
  mbaroj: { mbarúam: we finished }
  tregoj: { tregói: he/she told; showed, tregóve: you told; you showed }
  vizitoj: { vizitúam: we visited }
  kala: { kalánë: the castle (object), kalásë: (of) the castle }
  kaloj: { kalúam: we crossed; we spent (time), kalúat: you crossed; you spent (time) (polite or plural), kalúan: they crossed; they passed }
  lumë: { lúmin: the river (object) }
  këndoj: { këndúam: we sang }
  natë: { nátën: the night (object); at night }
  ditë: { dítën: the day (object); by day }
  pjesë: { pjésën: the part; the piece (object) }
  anë: { ánën: the side (object) }
  ndaloj: { ndalói: he/she/it stopped }
  mungoj: { mungóve: you were missed; you were absent, mungúat: you were missed (polite or plural) }
  libër: { líbrin: the book (object) }
  autobus: { autobúsin: the bus (object) }
  hedh: { hidh: throw!; pour! }
  biletë: { bilétën: the ticket (object) }
  dëgjoj: { dëgjói: he/she heard }
  harroj: { harrói: he/she forgot, harróva: I forgot }
  vrapoj: { vrapói: he/she ran, vrapóva: I ran }
  ndihmoj: { ndihmói: he/she helped }
  ftoj: { ftói: he/she invited }
  mendoj: { mendúam: we thought }
  jetoj: { jetói: he/she lived }
  ndryshoj: { ndryshúam: we changed }
  ëndërr: { ë́ndrrat: the dreams }
  problem: { problémet: the problems }
  do të: { do ta: will … it (do të + e); would … it }
names: [ Berátit ]
