id: uwc5b819
title: Likes and hobbies
titleSq: "Çfarë të pëlqen?"
pic: guitar
reasons: [ partner ]
lessons:
  - id: lirq2d6w
    title: I like this song
    words:
      - { id: w13b4ty0, sq: pëlqéj, en: I like; I please, pos: verb, past: pëlqéva, part: pëlqýer, pic: thumbs-up, note: 'Usually turned round: "më pëlqen" is "it pleases me".' }
      - { id: wrwrlhha, sq: më, sense: me, en: me; to me, pos: pronoun }
      - { id: wz627jep, sq: të, sense: you, en: you; to you (informal object), pos: pronoun }
      - { id: wds6m3hb, sq: muzíkë, en: music, pos: noun, gender: f, def: muzíka, pic: headphone }
      - { id: whf27jmz, sq: kë́ngë, en: song, pos: noun, gender: f, def: kë́nga, pl: kë́ngë, pic: musical-notes }
      - { id: wv1byej9, sq: këndój, en: I sing, pos: verb, past: këndóva, part: këndúar, pic: singer }
    sentences:
      - id: scutah9p
        sq: Më{me} pëlqen kjo këngë.
        en: I like this song.
        also:
          - Mua më pëlqen kjo këngë.
          - Kjo këngë më pëlqen.
          - (Unë) e pëlqej këtë këngë.
        gap: pëlqen / pëlqej / pëlqejnë
      - id: sk2lqmtp
        sq: A të{you} pëlqen muzika shqiptare?
        en: Do you like Albanian music? (informal)
        also:
          - (Ty) të pëlqen muzika (shqiptare|shqip)?
          - A të pëlqen muzika shqip?
          - (A) e pëlqen muzikën shqiptare?
        gap: muzika / muzikën / muzikës
      - id: swxhwrs1
        sq: Më{me} pëlqejnë këngët e vjetra.
        en: I like the old songs.
        also:
          - Mua më pëlqejnë këngët e vjetra.
          - Këngët e vjetra më pëlqejnë.
          - (Unë) (i) pëlqej këngët e vjetra.
        gap: pëlqejnë / pëlqen / pëlqejmë
      - id: s5hhp8ub
        sq: Drita{name} këndon kur gatuan.
        en: Drita sings when she cooks.
        also:
          - Kur gatuan, Drita këndon.
          - Drita këndon (ndërsa|teksa) gatuan.
      - id: swf8q79q
        sq: Këndo, po{ing} të{you} dëgjoj!
        en: Sing, I'm listening to you! (informal)
        also:
          - Këndo, (unë) (po) të dëgjoj!
      - id: sy25gqzd
        sq: Të{you} dua, por mos këndo.
        en: I love you, but don't sing. (informal)
        also:
          - (Unë) të dua, (por|po|ama) mos këndo.
      - id: spmyerne
        sq: Hajde, këndojmë një këngë bashkë!
        en: Come on, let's sing a song together!
        also:
          - (Hajde|Hajdeni|Eja|Ejani), (këndojmë|të këndojmë|le të këndojmë) (një këngë (bashkë|së bashku)|bashkë një këngë)!
      - id: sarzlwaf
        sq: Më{me} pëlqejnë filmat e vjetër.
        en: I like old films.
        also:
          - Mua më pëlqejnë filmat e vjetër.
          - Filmat e vjetër më pëlqejnë.
          - (Unë) (i) pëlqej filmat e vjetër.
  - id: l3r1w0m4
    title: Winning and losing
    words:
      - { id: wcfpnzr8, sq: lúaj, en: I play, pos: verb, past: lúajta, part: lúajtur }
      - { id: wnhcbe5f, sq: futbóll, en: football (the game), pos: noun, gender: m, def: futbólli }
      - { id: wqkz6xdi, sq: top, en: ball, pos: noun, gender: m, def: tópi, pl: tópa, pic: soccer-ball }
      - { id: wkooj7r0, sq: lójë, en: game, pos: noun, gender: f, def: lója, pl: lójëra, pic: game-die }
      - { id: wq2c0pak, sq: fitój, en: I win; I earn, pos: verb, past: fitóva, part: fitúar, pic: trophy }
      - { id: w8u3tsxc, sq: humb, en: I lose; I miss (a bus), pos: verb, past: húmba, part: húmbur, also: [ humbas ] }
    sentences:
      - id: s81446rh
        sq: Luajmë futboll pasdite?
        en: Shall we play football this afternoon?
        also:
          - (A|Të) luajmë futboll (sot) pasdite?
          - Luajmë futboll sot pasdite?
          - (Sot) pasdite (a) luajmë futboll?
        gap: Luajmë / Luajnë / Luani
      - id: snnk8qs3
        sq: Fëmijët po{ing} luajnë me top.
        en: The children are playing with a ball.
        also:
          - Fëmijët (po luajnë|luajnë|janë duke luajtur) me (një) top.
      - id: scaxrdsq
        sq: Nuk më{me} pëlqen kjo lojë.
        en: I don't like this game.
        also:
          - Mua nuk më pëlqen kjo lojë.
          - Kjo lojë nuk më pëlqen.
          - (Unë) nuk e pëlqej këtë lojë.
        gap: më / të / unë
      - id: sd62hf2w
        sq: Kush po{ing} fiton?
        en: Who's winning?
        also:
          - Kush (fiton|është duke fituar)?
      - id: s45k6el5
        sq: Kush humb, paguan kafen.
        en: Whoever loses pays for the coffee.
        also:
          - (Kush|Ai që) (humb|humbet), (e) paguan (kafen|kafenë).
          - Kush të humbasë, paguan (kafen|kafenë).
      - id: sqnumpwp
        sq: Më{me} pëlqen futbolli kur fitojmë.
        en: I like football when we win.
        also:
          - (Mua më pëlqen futbolli|Futbolli më pëlqen|Më pëlqen futbolli) kur (fitojmë|fitojmë ne|ne fitojmë).
          - Kur fitojmë, më pëlqen futbolli.
          - (Unë) e pëlqej futbollin kur fitojmë.
        gap: futbolli / futbollin / futbollit
      - id: ssblb0xg
        sq: Luaj futboll çdo të shtunë.
        en: I play football every Saturday.
        also:
          - Unë luaj futboll çdo të shtunë.
          - Çdo të shtunë (unë) luaj futboll.
      - id: snj5yuld
        sq: Po{ing} humbim lojën!
        en: We're losing the game!
        also:
          - (Ne) po (e) (humbim|humbasim) (lojën|ndeshjen)!
  - id: lyl8vlzt
    title: On the move
    words:
      - { id: wwngxulc, sq: notój, en: I swim, pos: verb, past: notóva, part: notúar, pic: person-swimming }
      - { id: wbkhx4ft, sq: vrapój, en: I run, pos: verb, past: vrapóva, part: vrapúar, pic: person-running }
      - { id: wk89fxgg, sq: kërcéj, en: I dance; I jump, pos: verb, past: kërcéva, part: kërcýer, pic: woman-dancing }
      - { id: wy53nskj, sq: shëtítje, en: walk; stroll, pos: noun, gender: f, def: shëtítja, pl: shëtítje, pic: person-walking }
      - { id: wgnxh61h, sq: qejf, en: fun; pleasure, pos: noun, gender: m, def: qéjfi, pl: qéjfe, pic: partying-face, note: '"Kam qejf" is "I enjoy", and "bëj qejf" is "I have fun".' }
      - { id: w2q510mn, sq: sport, en: sport, pos: noun, gender: m, def: spórti, pl: spórte, pic: person-lifting-weights }
    sentences:
      - id: sgb5x99l
        sq: Bëjmë një shëtitje?
        en: Shall we go for a walk?
        also:
          - (A|Të) (bëjmë|dalim për) një (shëtitje|xhiro)?
          - (Bëjmë|Dalim për|Shkojmë për) një (shëtitje|xhiro)?
          - Dalim (shëtitje|xhiro)?
          - (A|Të) (dalim|shkojmë) (për një shëtitje|për shëtitje|shëtitje)?
          - (Dalim|Shkojmë) (për) shëtitje?
      - id: s8ot23sh
        sq: Cili sport të{you} pëlqen?
        en: Which sport do you like? (informal)
        also:
          - (Ty) (cili sport|çfarë sporti) të pëlqen?
          - Cilin sport pëlqen?
        gap: të / më / ti
      - id: s47a6luk
        sq: Vrapoj në park çdo mëngjes.
        en: I run in the park every morning.
        also:
          - (Unë) vrapoj (në park çdo mëngjes|çdo mëngjes në park).
          - Çdo mëngjes (unë) vrapoj në park.
      - id: se0kdc31
        sq: Era{name} noton si peshk.
        en: Era swims like a fish.
        also:
          - Era noton si (një peshk|peshku).
        gap: noton / notoj / notojnë
      - id: s73tupnq
        sq: Kërcen me mua?
        en: Will you dance with me? (informal)
        also:
          - (A) (kërcen|do të kërcesh|do kërcesh|vallëzon) me mua?
      - id: sgv18iz3
        sq: Luajmë vetëm për qejf.
        en: We only play for fun.
        also:
          - (Ne) luajmë (vetëm|thjesht|sa) për (qejf|kënaqësi).
          - (Ne) luajmë (vetëm|thjesht) për argëtim.
      - id: sb86ilu2
        sq: Më{me} pëlqejnë shëtitjet e gjata.
        en: I like long walks.
        also:
          - Mua më pëlqejnë shëtitjet e gjata.
          - (Unë) (i) (pëlqej|kam qejf) shëtitjet e gjata.
        gap: shëtitjet / shëtitja / shëtitjen
      - id: sdcn0b9a
        sq: Vraponi, fëmijë, po{ing} fillon mësimi!
        en: Run, children, the lesson is starting!
        also:
          - (Vraponi, fëmijë|Fëmijë, vraponi), (po fillon mësimi|mësimi po fillon)!
          - Vraponi, fëmijë, (se) po (fillon|nis) mësimi!
  - id: lsgnsycq
    title: "How often?"
    words:
      - { id: w7mwwr1j, sq: shpesh, en: often, pos: adverb }
      - { id: w38f5ot5, sq: rrállë, en: rarely, pos: adverb }
      - { id: weaza146, sq: hérë, en: time (occasion), pos: noun, gender: f, def: héra, pl: hérë }
      - { id: w899odo9, sq: asnjëhérë, en: never; not once, pos: adverb, also: [ kurrë ] }
      - { id: wvqdy90q, sq: gjithashtú, en: also; as well, pos: adverb }
      - { id: wc4alrgt, sq: sidomós, en: especially, pos: adverb }
    sentences:
      - id: sf52m5x7
        sq: Vjen shpesh këtu?
        en: Do you come here often? (informal)
        also:
          - (A|Ti) vjen (shpesh këtu|këtu shpesh)?
          - Vjen këtu shpesh?
      - id: srcf2bep
        sq: Notoj tri herë në javë.
        en: I swim three times a week.
        also:
          - (Unë) (notoj|bëj not) (tri|tre) herë në javë.
        gap: herë / kohë / orë
      - id: sjp8tcaa
        sq: Dalim rrallë, sidomos në mbrëmje.
        en: We rarely go out, especially in the evening.
        also:
          - (Ne) (dalim rrallë|rrallë dalim), (sidomos|veçanërisht) (në mbrëmje|në darkë|mbrëmjeve).
        gap: rrallë / shpesh / gjithmonë
      - id: s935cv29
        sq: Gjyshi nuk humb asnjëherë.
        en: Grandad never loses.
        also:
          - Gjyshi nuk (humb|humbet) (asnjëherë|kurrë).
          - Gjyshi (asnjëherë|kurrë) nuk (humb|humbet).
        gap: asnjëherë / asgjë / askush
      - id: snl2e1vj
        sq: Leo këndon dhe gjithashtu kërcen.
        en: Leo sings and also dances.
        also:
          - Leo këndon (dhe|e) kërcen gjithashtu.
          - Leo (edhe) këndon edhe kërcen.
      - id: s2wlsupj
        sq: Më{me} pëlqen byreku, sidomos me djathë.
        en: I like byrek, especially with cheese.
        also:
          - (Mua) më pëlqen byreku, (sidomos|veçanërisht) (ai) me djathë.
          - (Unë) e pëlqej byrekun, sidomos me djathë.
      - id: sjpqc2w0
        sq: Luaj shpesh, por fitoj rrallë.
        en: I play often, but I rarely win.
        also:
          - (Unë) luaj shpesh, (por|po) (fitoj rrallë|rrallë fitoj).
      - id: sr02r00i
        sq: Sa herë në javë notoni?
        en: How many times a week do you swim? (polite)
        also:
          - (Ju) sa herë në javë (notoni|bëni not)?
          - (Ju) sa herë notoni në javë?
          - Sa herë në javë notoni ju?
  - id: ll81799h
    title: Free time
    words:
      - { id: w6ti5w96, sq: i preferúar, en: favourite, pos: adjective, fem: e preferúar }
      - { id: wyegwoxm, sq: interesánt, en: interesting, pos: adjective, fem: interesánte }
      - { id: wsjb2epz, sq: i mërzítshëm, en: boring; annoying, pos: adjective, fem: e mërzítshme, pic: yawning-face }
      - { id: wnxuyx6f, sq: urréj, en: I hate, pos: verb, past: urréva, part: urrýer, pic: angry-face }
      - { id: wrv1b2b6, sq: kitárë, en: guitar, pos: noun, gender: f, def: kitára, pl: kitára, pic: guitar }
      - { id: ww01ulk8, sq: i lírë, en: free; cheap, pos: adjective, fem: e lírë }
      - { id: wea5cg8y, sq: aq, en: that much; so, pos: adverb }
    sentences:
      - id: suzneesg
        sq: Kjo është kënga ime e preferuar.
        en: This is my favourite song.
        also:
          - Kjo është kënga ime e parapëlqyer.
          - Kënga ime e preferuar është kjo.
        gap: e preferuar / i preferuar / të preferuara
      - id: seobg99u
        sq: Çfarë bën në kohën e lirë?
        en: What do you do in your free time? (informal)
        also:
          - (Ti) (çfarë bën|ç'bën) në kohën (e|tënde të) lirë?
          - Në kohën e lirë çfarë bën?
      - id: smgbno05
        sq: Po{ing} mësoj kitarë me një shok.
        en: I'm learning the guitar with a friend.
        also:
          - (Unë) (po) mësoj (kitarë|kitarën|t'i bie kitarës) me një (shok|shoqe|mik|mike).
      - id: s69loq42
        sq: Libri është interesant, filmi i mërzitshëm.
        en: The book is interesting, the film boring.
        also:
          - Libri është interesant, (kurse|ndërsa) filmi (është) i mërzitshëm.
          - Libri është interesant, filmi është i mërzitshëm.
        gap: i mërzitshëm / e mërzitshme / i preferuar
      - id: s2yu008w
        sq: Urrej trafikun në mëngjes.
        en: I hate the traffic in the morning.
        also:
          - (Unë) (e) urrej trafikun (në mëngjes|e mëngjesit).
        gap: trafikun / trafiku / trafikut
      - id: sfirp8nu
        sq: Sporti nuk më{me} pëlqen aq shumë.
        en: I don't like sport that much.
        also:
          - (Mua) nuk më pëlqen ((edhe) aq shumë sporti|sporti (edhe) aq shumë).
          - Sporti nuk më pëlqen (edhe|dhe) aq (shumë).
          - (Unë) nuk e pëlqej (sportin aq shumë|aq shumë sportin).
          - (Mua) nuk më pëlqen (aq|dhe aq|edhe aq) sporti.
      - id: sbsw4p8k
        sq: Macja ime urren ujin.
        en: My cat hates water.
        also:
          - Macja ime e urren ujin.
      - id: sybvbec3
        sq: Kjo lojë është pak e mërzitshme.
        en: This game is a bit boring.
        also:
          - Kjo lojë është (paksa|pakëz) e mërzitshme.
          - Është pak e mërzitshme kjo lojë.
          - Kjo ndeshje është (pak|paksa) e mërzitshme.
story:
  title: Beginner's luck
  scene: Grandad Sokol is visiting Tirana with his box of dominoes. He needs someone to beat.
  lines:
    - { who: sokol, sq: "Ema, a të{you} pëlqejnë lojërat? Ulu, luajmë domino.", en: "Ema, do you like games? Sit down, let's play dominoes." }
    - { who: ema, sq: "Është hera ime e parë. Ju luani shpesh?", en: "It's my first time. Do you play often?" }
    - { who: sokol, sq: "Rrallë. Vetëm tri herë në ditë. Është loja ime e preferuar.", en: "Rarely. Only three times a day. It's my favourite game." }
    - { who: ema, sq: "Po{but} futbolli, ju pëlqen?", en: "What about football, do you like that?" }
    - { who: sokol, sq: "Njëzet e{and} dy burra dhe një top? I mërzitshëm! Fillo ti. Dhe mos qaj, luajmë për qejf.", en: "Twenty-two men and one ball? Boring! You start. And don't cry, we're playing for fun." }
    - { who: ema, sq: "Pesë këtu, gjashtë atje… Më falni, nuk kam më{more} asgjë. Po{ing} humb?", en: "Five here, six there… Sorry, I've got nothing left. Am I losing?" }
    - { who: era, sq: "Jo, Ema. Kush mbaron i pari, fiton!", en: "No, Ema. Whoever finishes first wins!" }
    - { who: sokol, sq: "Ndodh. Edhe një herë.", en: "It happens. Once more." }
    - { who: era, sq: "Dy me zero… Tre me zero! Gjysh, ti thua se nuk humb asnjëherë.", en: "Two nil… Three nil! Grandad, you say that you never lose." }
    - { who: ema, sq: "Sa lojë interesante! Dhe nuk është aq e vështirë. Luajmë prapë?", en: "What an interesting game! And it isn't that hard. Shall we play again?" }
    - { who: sokol, sq: "Jo, kjo është lojë për fëmijë. Era{name}, hap televizorin, po{ing} fillon futbolli.", en: "No, this is a game for children. Era, turn on the television, the football is starting." }
    - { who: era, sq: "Por futbolli nuk të{you} pëlqen!", en: "But you don't like football!" }
    - { who: sokol, sq: "Kush thotë? Është sporti im i preferuar.", en: "Says who? It's my favourite sport." }
glosses:
  - { id: wjecvpg2, sq: dominó, en: dominoes, pos: noun, gender: f, def: dominója }
forms:
  qaj: { qaj: cry (command) }
  humb: { humb: you lose; he/she loses, húmbim: we lose }
  pëlqej: { pëlqén: it pleases; you like; he/she likes, pëlqéjnë: they please; they like }
  shqiptar: { shqiptáre: Albanian (feminine) }
  këngë: { kë́ngët: the songs }
  i vjetër: { të vjétra: old (feminine plural) }
  këndoj: { këndón: you sing; he/she sings, këndó: sing!, këndójmë: we sing; let's sing }
  luaj: { lúan: you play; he/she plays, lúajmë: we play; let's play, lúani: you play (polite or plural), lúajnë: they play }
  fitoj: { fitón: you win; he/she wins; earns, fitójmë: we win }
  notoj: { notón: you swim; he/she swims, notóni: you swim; swim! (polite or plural) }
  kërcej: { kërcén: you dance; he/she dances }
  shëtitje: { shëtítjet: the walks }
  kohë: { kóhën: the time (object) }
  trafik: { trafíkun: the traffic (object) }
  lojë: { lójërat: the games, lójën: the game (object) }
  filloj: { filló: start! }
  i parë: { i pári: the first one }
  televizor: { televizórin: the television (object) }
  libër: { líbrat: the books }
  muzikë: { muzíkën: the music (object) }
  film: { fílmat: the films }
  vrapoj: { vrapóni: you run; run! (polite or plural) }
  urrej: { urrén: you hate; he/she hates }
  hap: { hap: you open; he/she opens; open!; turn on! }
  zero: { zéro: nil }
  qejf: { qejf: liking (after kam) }
