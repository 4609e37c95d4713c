id: uql9yo7l
title: "Hello!"
titleSq: "Përshëndetje!"
pic: waving-hand
reasons: []
lessons:
  - id: lymbfn5f
    title: You and me
    words:
      - { id: ww55247t, sq: përshëndétje, en: hello, pos: interjection, pic: waving-hand, note: "Right with anyone, at any time of day." }
      - { id: wg1dg89x, sq: únë, en: I, pos: pronoun, pic: person-raising-hand }
      - { id: wsrahebc, sq: ti, en: you (informal), pos: pronoun, pic: index-pointing-at-the-viewer, note: "For one friend, relative or child." }
      - { id: wddtxpyv, sq: jam, en: I am, pos: verb, past: qéshë, part: qénë, note: 'The verb alone says who is meant, so "unë" can be left out.' }
      - { id: wqadfc02, sq: po, sense: "yes", en: "yes", pos: particle, pic: check-mark-button }
      - { id: wpu2ps7d, sq: jo, en: "no", pos: particle, pic: cross-mark }
      - { id: wrgsfd1l, sq: mësúese, en: teacher (woman), pos: noun, gender: f, def: mësúesja, pl: mësúese, pic: woman-teacher, note: 'A man is a "mësues".' }
    sentences:
      - id: s79pzvt0
        sq: Përshëndetje, Ema!
        en: Hello, Ema!
        also:
          - (Tungjatjeta|Tung), Ema!
      - id: su5r6pb2
        sq: Unë jam Leo.
        en: I am Leo.
        also:
          - Jam Leo.
        gap: jam / je / jo
      - id: sr5t5ud5
        sq: Ti je Ema?
        en: Are you Ema? (informal)
        also:
          - (A) je (ti) Ema?
          - Ema je (ti)?
        gap: je / jam / jo
      - id: s1zmrnze
        sq: Po{yes}, jam Ema.
        en: Yes, I'm Ema.
        also:
          - Po, unë jam Ema.
          - Po, Ema jam.
      - id: sylq2pko
        sq: Jo, unë jam Goni!
        en: No, I am Goni!
        also:
          - Jo, jam Goni!
        gap: Jo / Po / Ti
      - id: soil706c
        sq: Përshëndetje, unë jam mësuesja.
        en: Hello, I am the teacher.
        also:
          - Përshëndetje, (unë) jam (mësuesja|mësuesi).
  - id: lmt8xp7s
    title: "How are you?"
    words:
      - { id: wueqk5h9, sq: si, en: "how; like, as", pos: adverb }
      - { id: w3u6outt, sq: mírë, en: well; fine; good, pos: adverb, pic: thumbs-up }
      - { id: wnr50itz, sq: falemindérit, en: thank you, pos: interjection, pic: folded-hands, note: 'Literally "I bow to your honour".' }
      - { id: wbeyp27z, sq: shúmë, en: very; a lot; many, pos: adverb }
      - { id: wnmu6uuj, sq: po, sense: but, en: and what about; but, pos: conjunction, note: '"Po ti?" hands a question back: "And you?"' }
      - { id: wvbsn3q7, sq: edhé, en: too; also; and, pos: conjunction, note: 'It stands before the word it adds: "edhe unë" is "me too".' }
    sentences:
      - id: s1qvi88a
        sq: Si je?
        en: How are you? (informal)
        also:
          - Si je ti?
          - Ti si je?
        gap: je / jam / jo
      - id: syr71teq
        sq: Jam mirë, faleminderit.
        en: I'm fine, thank you.
        also:
          - Unë jam mirë, faleminderit.
          - Mirë (jam), faleminderit.
      - id: suvkboms
        sq: Shumë mirë, po{but} ti?
        en: Very well, and you? (informal)
        also:
          - Shumë mirë, (dhe|e) ti?
        gap: ti / unë / si
      - id: s4p0aigp
        sq: Edhe unë jam mirë.
        en: I'm fine too.
        also:
          - Edhe unë mirë (jam).
          - (Jam mirë|Mirë jam) edhe unë.
          - Dhe unë jam mirë.
        gap: Edhe / Shumë / Si
      - id: s6kje2zl
        sq: Faleminderit shumë, mësuese!
        en: Thank you very much, teacher!
        also:
          - Shumë faleminderit, (mësuese|mësues)!
          - (Ju|Të) faleminderit shumë, (mësuese|mësues)!
          - Faleminderit shumë, mësues!
      - id: s2h70mq6
        sq: Goni, je mirë?
        en: Goni, are you well?
        also:
          - Goni, (a) je mirë (ti)?
          - Goni, mirë je?
          - (A) je mirë, Goni?
  - id: lqpmyzm4
    title: "What's your name?"
    words:
      - { id: w1mrt0gh, sq: qúhem, en: my name is; I am called, pos: verb, past: u qúajta, part: qúajtur }
      - { id: wiqu2gpc, sq: gëzóhem, en: pleased to meet you; I am glad, pos: verb, past: u gëzóva, pic: handshake }
      - { id: wk2cez8w, sq: kush, en: who, pos: pronoun }
      - { id: w727hn7z, sq: dhe, en: and, pos: conjunction }
      - { id: w3k3dksu, sq: mik, en: friend; guest, pos: noun, gender: m, def: míku, pl: miq, pic: people-hugging, note: "One word serves for both, which says a lot about Albanian homes." }
      - { id: wlpvwcje, sq: më fal, en: sorry; excuse me (informal), pos: phrase }
    sentences:
      - id: sv7ec4tk
        sq: Si quhesh?
        en: What's your name? (informal)
        also:
          - Si quhesh ti?
          - Ti si quhesh?
          - Si e ke emrin?
          - Si të quajnë?
        gap: quhesh / quhem / jam
      - id: s9fvd3x6
        sq: Unë quhem Drita.
        en: My name is Drita.
        also:
          - Quhem Drita.
          - (Unë) jam Drita.
          - Emri im është Drita.
          - Më quajnë Drita.
          - (Unë) e kam emrin Drita.
        gap: quhem / quhesh / je
      - id: s3nw8y47
        sq: Gëzohem, unë jam Arbeni.
        en: Pleased to meet you, I'm Arben.
        also:
          - Gëzohem, jam Arbeni.
          - Gëzohem, (unë) quhem Arben.
          - Gëzohem që (të|ju) njoh, (unë) jam Arbeni.
      - id: s1uwywsm
        sq: Më fal, kush je ti?
        en: Sorry, who are you? (informal)
        also:
          - Më fal, (ti) kush je?
        gap: kush / si / dhe
      - id: suntywos
        sq: Unë dhe ti.
        en: You and I. (informal)
        also:
          - Ti (dhe|e) unë.
          - Unë e ti.
      - id: szrretj9
        sq: Faleminderit, Goni, je mik!
        en: Thanks, Goni, you're a friend!
        also:
          - Faleminderit, Goni, (ti) je (një) mik!
          - Faleminderit, Goni, (ti) je (një) shok!
  - id: lobcbene
    title: Morning to evening
    words:
      - { id: wp01tnt5, sq: mirëmëngjés, en: good morning, pos: interjection, pic: sunrise }
      - { id: we9ia9fu, sq: mirëdíta, en: good afternoon; good day, pos: interjection, pic: sun, note: From late morning until dusk. }
      - { id: wbablqjf, sq: mirëmbrë́ma, en: good evening, pos: interjection, pic: cityscape-at-dusk }
      - { id: wms6aj7l, sq: zotërí, en: sir; gentleman, pos: noun, gender: m, def: zotëría, pl: zotërínj, pic: man-in-tuxedo }
      - { id: wt4f7zo4, sq: zónjë, en: madam; lady; Mrs, pos: noun, gender: f, def: zónja, pl: zónja, pic: woman }
      - { id: wrflctbp, sq: këtú, en: here, pos: adverb, pic: round-pushpin }
    sentences:
      - id: sg09q4iv
        sq: Mirëmëngjes, zonjë!
        en: Good morning, madam!
      - id: sc1zinxl
        sq: Mirëdita, zotëri!
        en: Good afternoon, sir!
        gap: zotëri / zonjë / mësuese
      - id: sw6n2kit
        sq: Unë jam këtu!
        en: I'm here!
        also:
          - Jam këtu!
          - Këtu jam!
      - id: s3c9yywg
        sq: Mirëmëngjes, Era, si je?
        en: Good morning, Era, how are you?
        also:
          - Mirëmëngjes, Era, (si je ti|ti si je)?
        gap: Mirëmëngjes / Mirëmbrëma / Faleminderit
      - id: sp1pcyvv
        sq: Edhe ti je këtu?
        en: Are you here too? (informal)
        also:
          - (A) je edhe ti këtu?
          - (A) je këtu edhe ti?
          - Edhe ti këtu (je)?
          - Këtu je edhe ti?
        gap: je / jam / quhem
      - id: sl5knjoi
        sq: Mirëmbrëma, zonja dhe zotërinj!
        en: Good evening, ladies and gentlemen!
        also:
          - Mirëmbrëma, zonja e zotërinj!
  - id: ljnylnu2
    title: See you tomorrow
    words:
      - { id: w6c7vx6n, sq: mirupáfshim, en: goodbye, pos: interjection }
      - { id: wr7rysb8, sq: nátën e mírë, en: good night, pos: phrase, pic: crescent-moon, note: 'Only for parting. Friends shorten it to "natën".' }
      - { id: wj1ihtyv, sq: shíhemi, en: see you, pos: phrase, note: 'Literally "we see each other".' }
      - { id: w9hp3jeq, sq: nésër, en: tomorrow, pos: adverb }
      - { id: w1ysm3o1, sq: gáti, en: ready; almost, pos: adverb }
      - { id: wkl812u4, sq: në rrégull, en: all right; OK, pos: phrase, pic: ok-hand }
      - { id: wp5p7kez, sq: hájde, en: come; come on, pos: interjection, note: 'To several people, or politely, say "hajdeni".' }
    sentences:
      - id: sxx48ym7
        sq: Je gati?
        en: Are you ready? (informal)
        also:
          - (A) je gati (ti)?
          - Ti je gati?
          - Gati je?
        gap: Je / Jam / Quhesh
      - id: sc7dzhae
        sq: Hajde këtu, Leo!
        en: Come here, Leo!
        also:
          - Leo, (hajde|eja) këtu!
          - Eja këtu, Leo!
      - id: spvz6a6w
        sq: Faleminderit dhe mirupafshim!
        en: Thank you and goodbye!
        also:
          - Faleminderit e mirupafshim!
          - (Ju|Të) faleminderit (dhe|e) mirupafshim!
      - id: sd84s1hh
        sq: Në rregull, jam gati.
        en: All right, I'm ready.
        also:
          - (Në rregull|Mirë|Dakord), (unë) jam gati.
          - Në rregull, gati jam.
        gap: jam / je / quhem
      - id: suu38yf3
        sq: Natën e mirë, Era!
        en: Good night, Era!
        also:
          - Natën, Era!
      - id: stk2ozdx
        sq: Mirupafshim, shihemi nesër!
        en: Goodbye, see you tomorrow!
        gap: nesër / këtu / gati
story:
  title: Mr Pleased-to-meet-you
  scene: It is Ema's first morning in Tirana. She walks into the corner café, determined to learn the owner's name.
  lines:
    - who: goni
      sq: Mirëmëngjes! Si je?
      en: Good morning! How are you?
    - who: ema
      sq: Mirë, faleminderit. Unë quhem Ema.
      en: Fine, thank you. My name is Ema.
    - who: goni
      sq: Gëzohem!
      en: Pleased to meet you!
    - who: ema
      sq: Përshëndetje, Gëzohem!
      en: Hello, Pleased-to-meet-you!
    - who: goni
      sq: Jo, jo! Unë quhem Goni.
      en: No, no! My name is Goni.
    - who: ema
      sq: Goni Gëzohem?
      en: Goni Pleased-to-meet-you?
    - who: goni
      sq: Jo! Ti je Ema, unë jam Goni. Dhe gëzohem!
      en: No! You are Ema, I am Goni. And I'm pleased to meet you!
    - who: ema
      sq: Më fal, Goni! Edhe unë gëzohem.
      en: Sorry, Goni! I'm pleased to meet you too.
    - who: leo
      sq: Mirëmëngjes! Unë jam Leo. Po{but} ti, si quhesh?
      en: Good morning! I'm Leo. And you, what's your name?
    - who: ema
      sq: Gëzohem!
      en: Pleased to meet you!
    - who: leo
      sq: Përshëndetje, Gëzohem! Si je?
      en: Hello, Pleased-to-meet-you! How are you?
    - who: goni
      sq: Mësuese! Hajde këtu!
      en: Teacher! Come here!
forms:
  zonjë: { zónja: the lady; Mrs; ladies }
  jam: { je: you are (informal) }
  quhem: { qúhesh: your name is; you are called }
names: [ Éma, Léo, Góni, Dríta, Arbén, Arbéni, Éra ]
