id: u8m7rm6o
title: Feelings and friends
titleSq: Ndjenja dhe miq
pic: people-hugging
reasons: [ partner ]
lessons:
  - id: l21urgwr
    title: "What do you feel?"
    words:
      - { id: wtc7xhjh, sq: ndjénjë, en: feeling, pos: noun, gender: f, def: ndjénja, pl: ndjénja }
      - { id: wv8f14k8, sq: ndíej, en: I feel (something), pos: verb, past: ndjéva, part: ndíer, also: [ ndjej ], note: 'You will often see it spelt "ndjej".' }
      - { id: wvim7avp, sq: buzëqésh, en: I smile, pos: verb, past: buzëqésha, part: buzëqéshur, pic: slightly-smiling-face }
      - { id: wdllx9r2, sq: lot, en: tear (from crying), pos: noun, gender: m, def: lóti, pl: lot, pic: crying-face }
      - { id: w3hmr6au, sq: disí, en: somehow; somewhat, pos: adverb }
      - { id: wd1fstoj, sq: aspák, en: not at all, pos: adverb }
    sentences:
      - id: scr97gtu
        sq: Nuk ndiej asgjë për atë djalë.
        en: I don't feel anything for that boy.
        also:
          - (Unë) nuk (ndiej|ndjej) (asgjë|gjë) për atë djalë.
          - Për atë djalë nuk (ndiej|ndjej) asgjë.
        gap: asgjë / askush / askund
      - id: smxwq6v6
        sq: Dikush po{ing} të{you} buzëqesh.
        en: Someone is smiling at you.
        also:
          - Dikush po ju buzëqesh.
          - Po (të|ju) buzëqesh dikush.
        gap: Dikush / Dikë / Dikujt
      - id: sanr26mv
        sq: Është një ndjenjë disi e çuditshme.
        en: It's a somewhat strange feeling.
        also:
          - (Kjo) është (një) ndjenjë (disi|pak|paksa) e çuditshme.
          - (Kjo) është (një) ndjesi (disi|pak|paksa) e çuditshme.
      - id: sndtijvh
        sq: Nuk jam aspak i mërzitur me ty.
        en: I'm not at all upset with you.
        also:
          - (Unë) nuk jam (aspak|fare) (i|e) mërzitur me (ty|ju).
          - (Unë) nuk jam (i|e) mërzitur (aspak|fare) me (ty|ju).
      - id: s3m1a2go
        sq: Askush nuk i{them} pa{shoh} lotët e mi.
        en: Nobody saw my tears.
        also:
          - (Askush|Asnjeri) nuk (m'i pa lotët|i pa lotët e mi).
          - Lotët e mi nuk i pa (askush|njeri|asnjeri).
      - id: s8xa4tjk
        sq: Leo nuk i{him} flet askujt për ndjenjat e tij.
        en: Leo doesn't talk to anyone about his feelings.
        also:
          - Leo nuk (i flet askujt|i flet njeriu|flet me askënd|flet me njeri|flet me asnjeri) për ndjenjat e (tij|veta).
        gap: askujt / askush / askënd
      - id: s4xdfya3
        sq: Gjyshja buzëqeshi me lot në sy.
        en: Grandma smiled with tears in her eyes.
        also:
          - Me lot në sy, gjyshja buzëqeshi.
          - Gjyshja buzëqeshi me lot ndër sy.
      - id: sax4ceax
        sq: Më fal, nuk më{me} shkoi aspak mendja.
        en: Sorry, it didn't cross my mind at all.
        also:
          - (Më fal|Më falni|Më vjen keq), nuk më (shkoi|vajti) ((aspak|fare) (mendja|në mendje|ndër mend)|(mendja|në mendje|ndër mend) (aspak|fare)).
  - id: lvklmfmd
    title: A true friend
    words:
      - { id: wmrfywho, sq: miqësí, en: friendship, pos: noun, gender: f, def: miqësía, pl: miqësí, pic: people-hugging }
      - { id: wm2r8fot, sq: besím, en: trust; faith, pos: noun, gender: m, def: besími, pl: besíme }
      - { id: wnm2vboj, sq: i sinqértë, en: honest; sincere, pos: adjective, fem: e sinqértë }
      - { id: w1rs82wp, sq: mbështés, en: I support, pos: verb, past: mbështéta, part: mbështétur, also: [ mbështet ] }
      - { id: wog1nvfr, sq: kushdó, en: anyone; whoever, pos: pronoun }
      - { id: wld9q4in, sq: çdokúsh, en: everyone; each person, pos: pronoun }
    sentences:
      - id: s8r4soym
        sq: Çdokush ka nevojë për një mik.
        en: Everyone needs a friend.
        also:
          - (Kushdo|Secili|Çdo njeri|Gjithkush|Çdokush) ka nevojë për një (mik|shok).
          - Të gjithë kanë nevojë për një (mik|shok).
          - (Secilit i|Çdokujt i|Kujtdo i|Të gjithëve u) duhet një (mik|shok).
      - id: ssvfyy7x
        sq: Ai nuk ka besim tek askush.
        en: He has no trust in anyone.
        also:
          - (Ai) nuk ka besim (tek askush|te askush|te njeri|tek asnjeri).
          - (Ai) nuk i (beson|zë besë) askujt.
        gap: askush / askënd / askujt
      - id: sd1khjqw
        sq: Dua dikë që më{me} mbështet.
        en: I want someone who supports me.
        also:
          - (Unë) dua (dikë|një njeri) që (më mbështet|të më mbështesë).
        gap: dikë / dikush / dikujt
      - id: sg54gcdx
        sq: Asgjë nuk e{it} prish miqësinë tonë.
        en: Nothing ruins our friendship.
        also:
          - Miqësinë tonë nuk e (prish|shkatërron) asgjë.
          - Asgjë nuk (e) (prish|shkatërron) miqësinë tonë.
          - Asgjë nuk (na e prish miqësinë|na e prish shoqërinë|e prish shoqërinë tonë).
        gap: Asgjë / Askush / Diçka
      - id: szprk1or
        sq: Kushdo mund të{to} bëjë një gabim.
        en: Anyone can make a mistake.
        also:
          - (Kushdo|Çdokush|Çdo njeri|Secili) mund të (bëjë një gabim|bëjë gabim|gabojë).
          - Gjithkush mund të (bëjë një gabim|bëjë gabim|gabojë).
      - id: shqpgjvz
        sq: Dua të{to} jesh i sinqertë me mua.
        en: I want you to be honest with me.
        also:
          - (Unë) dua (që) (ti) të jesh (i|e) sinqertë me mua.
          - (Unë) dua (që) (ju) të jeni (i|e|të) sinqertë me mua.
          - (Unë) dua (që) (ti) të jesh (i ndershëm|e ndershme) me mua.
      - id: sq7llzl3
        sq: Miqtë e mi më{me} kanë mbështetur në çdo gjë.
        en: My friends have supported me in everything.
        also:
          - (Miqtë|Shokët) (e mi) më (kanë mbështetur|mbështetën) (në|për) (çdo gjë|gjithçka).
          - (Shoqet|Miket) (e mia) më (kanë mbështetur|mbështetën) (në|për) (çdo gjë|gjithçka).
      - id: stqjcous
        sq: Mos ia trego sekretet e tua kujtdo.
        en: Don't tell your secrets to just anyone.
        also:
          - Mos ia (trego|thuaj) (sekretet (e tua) (kujtdo|çdokujt)|(kujtdo|çdokujt) sekretet (e tua)).
          - Mos ia (tregoni|thoni) (sekretet (tuaja) (kujtdo|çdokujt)|(kujtdo|çdokujt) sekretet (tuaja)).
          - Mos i (trego|thuaj) (kujtdo sekretet (e tua)|sekretet (e tua) kujtdo).
  - id: l30b7sot
    title: Far from home
    words:
      - { id: wri19rfz, sq: i vetmúar, en: lonely, pos: adjective, fem: e vetmúar }
      - { id: w2n2jrzr, sq: i vétëm, en: only; sole, pos: adjective, fem: e vétme }
      - { id: w5bv63nr, sq: mall, en: longing, pos: noun, gender: m, def: málli, note: '"Më ka marrë malli" is "I miss you" or "I am homesick".' }
      - { id: wytev2yu, sq: merák, en: worry, pos: noun, gender: m, def: meráku, pl: meráke, pic: worried-face, note: '"Mos u bëj merak" is "don''t worry".' }
      - { id: wmklacct, sq: kudó, en: everywhere; wherever, pos: adverb }
      - { id: wi5ql4dg, sq: i trishtúar, en: sad, pos: adjective, fem: e trishtúar, pic: pensive-face }
    sentences:
      - id: sa7c08kc
        sq: Pse dukesh kaq e trishtuar?
        en: Why do you look so sad? (to a woman)
        also:
          - (Pse|Përse) (më) (dukesh|dukeni) (kaq|aq) e (trishtuar|mërzitur)?
          - (Pse|Përse) (më) (dukesh|dukeni) (kaq|aq) e trishtë?
      - id: sz3nkeeb
        sq: Më{me} ka marrë{marr} malli për ty.
        en: I miss you.
        also:
          - Më (ka marrë|merr|mori) malli për (ty|ju).
          - (Ti) më mungon.
          - (Ju) më mungoni.
          - Kam mall për (ty|ju).
      - id: s46l85eq
        sq: Ndihem i vetmuar, nuk njoh askënd këtu.
        en: I feel lonely, I don't know anyone here.
        also:
          - (Unë) ndihem (i vetmuar|e vetmuar|vetëm), nuk njoh (askënd|njeri|asnjeri) këtu.
          - Ndihem (i vetmuar|e vetmuar|vetëm), këtu nuk njoh (askënd|njeri|asnjeri).
        gap: askënd / askush / askujt
      - id: sdd695z2
        sq: Mos u bëj merak, nuk ka ndodhur{ndodh} asgjë.
        en: Don't worry, nothing has happened.
        also:
          - Mos (u bëj merak|u bëni merak|ki merak|u shqetëso|u shqetësoni), nuk (ka ndodhur|ndodhi) (asgjë|gjë).
          - Mos (u bëj merak|u shqetëso), asgjë nuk ka ndodhur.
          - Mos (ki merak|kini merak|u bëni merak|u shqetësoni), (asgjë nuk ka ndodhur|nuk ka ndodhur asgjë).
        gap: asgjë / diçka / gjithçka
      - id: sepnleph
        sq: Ti je njeriu i vetëm që më{me} kupton.
        en: You are the only person who understands me.
        also:
          - (Ti) je (njeriu i vetëm|i vetmi njeri|personi i vetëm|i vetmi person|i vetmi|e vetmja) që më kupton.
      - id: sa2t9mp0
        sq: Kudo që shkoj, takoj shqiptarë.
        en: Wherever I go, I meet Albanians.
        also:
          - (Kudo|Ngado) që (të) shkoj, (unë) takoj shqiptarë.
        gap: Kudo / Kushdo / Askund
      - id: s7hcp0c1
        sq: Nëna ka gjithmonë merak për ne.
        en: Mother always worries about us.
        also:
          - (Nëna|Mami|Mamaja) (ka|bëhet) (gjithmonë|gjithnjë) merak për ne.
          - (Nëna|Mami|Mamaja) (shqetësohet gjithmonë|gjithmonë shqetësohet|gjithmonë ka merak|gjithmonë bëhet merak) për ne.
      - id: sltv9d7v
        sq: Mos ki merak, këto gjëra ndodhin kudo.
        en: Don't worry, these things happen everywhere.
        also:
          - Mos (ki merak|kini merak|u bëj merak|u bëni merak|u shqetëso|u shqetësoni), këto gjëra ndodhin (kudo|gjithandej|ngado).
  - id: lp3fsht6
    title: Falling out
    words:
      - { id: w5cm8efq, sq: zemëróhem, en: I get angry, pos: verb, past: u zemëróva, part: zemërúar, pic: pouting-face }
      - { id: w5a878d0, sq: xhelóz, en: jealous, pos: adjective, fem: xhelóze }
      - { id: wll5vvkb, sq: nervóz, en: irritable; on edge, pos: adjective, fem: nervóze, pic: face-with-steam-from-nose }
      - { id: wlfb8bok, sq: tállem, en: I tease; I make fun, pos: verb, past: u tálla, part: tállur, pic: winking-face-with-tongue }
      - { id: wpkj72jj, sq: budallá, en: fool, pos: noun, gender: m, def: budallái, pl: budallénj }
      - { id: w9gc6147, sq: lëndój, en: I hurt (someone), pos: verb, past: lëndóva, part: lëndúar, pic: broken-heart }
    sentences:
      - id: sa0u7if7
        sq: Po{ing} tallesh me mua?
        en: Are you making fun of me?
        also:
          - (A|Ti|Mos) po tallesh me mua?
          - (A) po talleni me mua?
          - (A) po më (tall|tallni)?
      - id: sk8naxp3
        sq: Gjyshi nuk zemërohet kurrë me askënd.
        en: Grandad never gets angry with anyone.
        also:
          - Gjyshi nuk (zemërohet|nxehet|inatoset) (kurrë|asnjëherë) me (askënd|njeri|asnjeri).
          - Gjyshi kurrë nuk zemërohet me (askënd|njeri).
          - Gjyshi (kurrë|asnjëherë) nuk (zemërohet|nxehet|inatoset) me (askënd|njeri|asnjeri).
        gap: askënd / askush / askujt
      - id: s448iff2
        sq: Nuk jam aspak xheloze, vetëm po{ing} pyes.
        en: I'm not at all jealous, I'm only asking.
        also:
          - (Unë) nuk jam (aspak|fare) (xheloz|xheloze), (vetëm|thjesht|veç) po pyes.
          - (Unë) nuk jam (xheloz|xheloze) (aspak|fare), (vetëm|thjesht) po pyes.
      - id: sw8i7r4z
        sq: Nuk dua të{to} lëndoj askënd.
        en: I don't want to hurt anyone.
        also:
          - (Unë) nuk dua të lëndoj (askënd|njeri|asnjeri).
        gap: Nuk / Mos / Jo
      - id: syusureh
        sq: Pa{pa} kafe{coffee}, Goni bëhet nervoz për çdo gjë.
        en: Without coffee, Goni gets irritable about everything.
        also:
          - Pa kafe, Goni (bëhet nervoz|nervozohet) për (çdo gjë|gjithçka).
          - Goni bëhet nervoz për (çdo gjë|gjithçka) pa kafe.
          - Pa kafe, Goni (nevrikoset|acarohet) për (çdo gjë|gjithçka).
        gap: çdo / asnjë / ndonjë
      - id: s2z8kwo8
        sq: Askush nuk mendon se je budalla.
        en: Nobody thinks that you are a fool.
        also:
          - (Askush|Asnjeri) nuk mendon (se|që) (ti) je (budalla|budallaqe).
      - id: s9yz4hlv
        sq: U zemërua dhe nuk tha asnjë fjalë.
        en: She got angry and didn't say a single word.
        also:
          - (Ajo) u (zemërua|inatos|nxeh) (dhe|e) nuk tha (asnjë|as edhe një) fjalë.
      - id: sry1xmlu
        sq: Pse po{ing} sillesh si budalla?
        en: Why are you behaving like a fool?
        also:
          - (Pse|Përse) (po) (sillesh|silleni) si (një) (budalla|budallaqe)?
  - id: lnlrrwws
    title: Making up
    words:
      - { id: w4ly1nyz, sq: fal, en: I forgive, pos: verb, past: fála, part: fálur, note: 'Also "I give away".' }
      - { id: w5bt8f4u, sq: fálje, en: apology; forgiveness, pos: noun, gender: f, def: fálja, pl: fálje, pic: person-bowing, note: '"Kërkoj falje" is "I apologise".' }
      - { id: woqmqrnh, sq: pajtóhem, en: I make up (after a quarrel), pos: verb, past: u pajtóva, part: pajtúar, pic: handshake }
      - { id: wfmar525, sq: gënjéshtër, en: lie, pos: noun, gender: f, def: gënjéshtra, pl: gënjéshtra, pic: lying-face }
      - { id: wdgyctxz, sq: fajtór, en: guilty; to blame, pos: adjective, fem: fajtóre }
      - { id: wci0lcnx, sq: çfarëdó, en: whatever; any, pos: pronoun }
    sentences:
      - id: s262crnw
        sq: Të{you} kërkoj falje për gjithçka.
        en: I apologise to you for everything.
        also:
          - (Unë) (të|ju) kërkoj (falje|ndjesë) për (gjithçka|çdo gjë).
      - id: s9pihoaj
        sq: Askush nuk është fajtor për këtë.
        en: Nobody is to blame for this.
        also:
          - (Askush|Asnjeri) nuk (është fajtor|ka faj|e ka fajin) për këtë.
          - Për këtë nuk (është fajtor|ka faj) (askush|njeri).
        gap: Askush / Askënd / Askujt
      - id: sq6j15hb
        sq: Nuk të{you} kam thënë asnjë gënjeshtër.
        en: I haven't told you a single lie.
        also:
          - (Unë) nuk (të|ju) kam thënë (asnjë|as edhe një) gënjeshtër.
        gap: asnjë / asgjë / askush
      - id: sy5wu08j
        sq: Çfarëdo që{që} të{to} bësh, nëna të{you} fal.
        en: Whatever you do, your mother forgives you.
        also:
          - Çfarëdo (që) të bësh, (nëna|mamaja) (jote) të fal.
          - Çfarëdo (që) të bëni, (nëna|mamaja) (juaj) ju fal.
          - Çfarëdo (që) të bësh, jot ëmë të fal.
        gap: Çfarëdo / Kushdo / Kudo
      - id: srcitsip
        sq: Zihemi çdo mëngjes dhe pajtohemi çdo mbrëmje.
        en: We quarrel every morning and make up every evening.
        also:
          - (Ne) (zihemi|grindemi) çdo mëngjes (dhe|e) pajtohemi çdo mbrëmje.
      - id: sxqu98ox
        sq: Ndihem fajtor, a do të më{me} falësh?
        en: I feel guilty, will you forgive me?
        also:
          - (Unë) ndihem (fajtor|fajtore|në faj), (a) do (të) më (falësh|falni)?
          - Ndihem (fajtor|fajtore), (a) më (fal|falni)?
          - (Unë) ndihem në faj, (a) më (fal|falni)?
      - id: scld2olh
        sq: U pajtuan pa{pa} i{him} thënë asgjë askujt.
        en: They made up without saying anything to anyone.
        also:
          - (Ata|Ato) u pajtuan pa i thënë (asgjë|gjë) askujt.
          - U pajtuan pa i thënë (askujt asgjë|askujt gjë|gjë askujt|gjë njeriu).
          - (Ata|Ato) u pajtuan pa i thënë (askujt asgjë|askujt gjë|gjë njeriu).
      - id: sfqjwna8
        sq: Pas asaj gënjeshtre, miqtë nuk më{me} besojnë më{more}.
        en: After that lie, my friends don't believe me any more.
        also:
          - (Pas|Mbas) asaj gënjeshtre, ((miqtë|shokët) (e mi)|shoqet (e mia)) nuk më besojnë më.
          - ((Miqtë|Shokët) (e mi)|Shoqet (e mia)) nuk më besojnë më (pas|mbas) asaj gënjeshtre.
  - id: l454ewzo
    title: Whenever you need me
    words:
      - { id: w1gplkvx, sq: míke, en: friend (woman), pos: noun, gender: f, def: míkja, pl: míke, also: [ shoqe, mikeshë ] }
      - { id: wmm4w3te, sq: dashurí, en: love, pos: noun, gender: f, def: dashuría, pl: dashurí, pic: red-heart }
      - { id: w6rxk9y0, sq: kurdó, en: whenever; at any time, pos: adverb }
      - { id: wf279q53, sq: ndokúsh, en: anybody (in questions), pos: pronoun }
      - { id: w5meql75, sq: i ménçur, en: wise, pos: adjective, fem: e ménçur }
      - { id: wsxxvicb, sq: amá, en: but; mind you, pos: conjunction }
    sentences:
      - id: suiho07b
        sq: Vlora është mikja ime më{more} e mirë.
        en: Vlora is my best friend.
        also:
          - Vlora është (shoqja|mikesha) ime më e (mirë|ngushtë).
          - (Mikja|Shoqja) ime më e mirë është Vlora.
      - id: s4o2xnf1
        sq: Më{me} telefono kurdo që{që} të{to} duash.
        en: Phone me whenever you want.
        also:
          - (Më telefono|Më merr|Më merr në telefon|Telefonomë) (kurdo që|kurdo|kur|sa herë) të duash.
          - Më (telefononi|merrni në telefon) (kurdo që|kurdo|kur) të doni.
          - Më (telefononi|merrni në telefon) sa herë (që) të doni.
        gap: kurdo / kushdo / kudo
      - id: slgfsnf3
        sq: A ka pyetur ndokush për mua?
        en: Has anybody asked about me?
        also:
          - (A) (ka pyetur|pyeti) (ndokush|njeri|dikush|kush|ndonjë njeri) për mua?
        gap: ndokush / çdokush / kushdo
      - id: s9utd7z3
        sq: Në dashuri askush nuk është i mençur.
        en: In love, nobody is wise.
        also:
          - (Askush|Asnjeri) nuk është i mençur në dashuri.
          - Në dashuri (asnjeri nuk është|nuk është askush) i mençur.
          - Në dashuri (askush|asnjeri) nuk është i urtë.
      - id: s3up78d8
        sq: Ta them, ama mos ia thuaj askujt.
        en: I'll tell you, but don't tell anyone.
        also:
          - (Do|Po) ta (them|tregoj), (ama|por|po) mos (ia|i) (thuaj|trego) (askujt|njeriu).
          - Jua them, (ama|por) mos (ia|i) thoni askujt.
          - (Do të ta|Do të të|Ta|Të) (them|tregoj), (ama|por|po) mos (ia|i) (thuaj|trego) (askujt|njeriu).
        gap: askujt / askush / askënd
      - id: s5p60yze
        sq: Drita{name} gatuan çdo gjë me dashuri.
        en: Drita cooks everything with love.
        also:
          - Drita gatuan (çdo gjë|gjithçka) me dashuri.
          - Drita (çdo gjë|gjithçka) e gatuan me dashuri.
      - id: sedpxan9
        sq: Kam një mike të mençur që më{me} jep këshilla.
        en: I have a wise friend who gives me advice. (a woman)
        also:
          - (Unë) kam një (mike|shoqe|mikeshë) të (mençur|zgjuar) (që|e cila) më (jep këshilla|këshillon).
      - id: smnbith0
        sq: Dashurinë nuk e{it} blen dot askush.
        en: Nobody can buy love.
        also:
          - (Askush|Asnjeri) nuk (e blen dot|mund ta blejë|mund të blejë) dashurinë.
          - Dashurinë nuk (e blen dot|mund ta blejë) (askush|njeri|asnjeri).
story:
  title: Nobody has time
  scene: Leo is homesick. At the café, his friends are behaving oddly.
  lines:
    - who: leo
      sq: Goni, ke pak kohë? Dua të{to} flas me dikë.
      en: Goni, have you got a moment? I want to talk to someone.
    - who: goni
      sq: Tani jo. Dhe mos hyr në kuzhinë! Aty nuk ka asgjë.
      en: Not now. And don't go into the kitchen! There's nothing there.
    - who: leo
      sq: Ema, po{but} ti? Pse ke miell kudo?
      en: Ema, what about you? Why have you got flour everywhere?
    - who: ema
      sq: Nuk mund t'i them asgjë askujt. Sidomos ty.
      en: I can't say anything to anyone. Especially you.
    - who: leo
      sq: Ka një javë që askush nuk ka kohë për mua. A kam lënduar ndokënd?
      en: For a week nobody has had time for me. Have I hurt anybody?
    - who: ema
      sq: Aspak! Pse je kaq i trishtuar?
      en: Not at all! Why are you so sad?
    - who: leo
      sq: Më{me} ka marrë{marr} malli për shtëpinë. Për zhurmën, për picën, për çdo gjë.
      en: I'm homesick. For the noise, for the pizza, for everything.
    - who: goni
      sq: Mjaft, nuk duroj më{more}. Ema, sille!
      en: Enough, I can't bear it any more. Ema, bring it in!
    - who: ema
      sq: Picë si në Nju Jork. Kemi provuar çdo natë. Kjo është e vetmja që nuk u dogj.
      en: Pizza like in New York. We've tried every night. This is the only one that didn't burn.
    - who: leo
      sq: Pse ka brumë edhe sipër?
      en: Why has it got pastry on top as well?
    - who: goni
      sq: Na ndihmoi pak Drita{name}. Hoqi edhe domatet.
      en: Drita helped us a little. She took the tomatoes off, too.
    - who: leo
      sq: Pra, është byrek.
      en: So it's a byrek.
    - who: ema
      sq: Ke lot në sy. Të{you} kërkojmë falje! Kaq e keqe është?
      en: You've got tears in your eyes. We're sorry! Is it that bad?
    - who: leo
      sq: Jo. Askush nuk më{me} ka bërë{bëj} kurrë një picë më{more} të mirë.
      en: No. Nobody has ever made me a better pizza.
forms:
  kërkoj: { kërkójmë: "we ask for; we look for" }
  dikush: { dikë́: someone (object), dikújt: to someone; someone's }
  askush: { askë́nd: nobody; anyone (object) }
  ndokush: { ndokë́nd: anybody (object) }
  lot: { lótët: the tears, lot: "tears" }
  ndjenjë: { ndjénjat: the feelings }
  buzëqesh: { buzëqésh: "you smile; he/she smiles", buzëqéshi: he/she smiled }
  mbështes: { mbështét: you support; he/she supports }
  miqësi: { miqësínë: the friendship (object) }
  tallem: { tállesh: you tease; you make fun }
  zemërohem: { zemëróhet: he/she gets angry, u zemërúa: he/she got angry }
  zihem: { zíhemi: we quarrel }
  pajtohem: { pajtóhemi: we make up, u pajtúan: they made up }
  fal: { fálësh: you forgive (after të), fal: I forgive; you forgive; he/she forgives }
  telefonoj: { telefonó: phone! }
  zhurmë: { zhúrmën: the noise (object) }
  picë: { pícën: the pizza (object) }
  sjell: { sílle: bring it! }
  i vetëm: { e vétmja: the only one (feminine) }
  digjem: { u dogj: he/she/it got burnt }
  heq: { hóqi: he/she took off }
  bëhem: { u bëj: become; get (after mos) }
  prish: { prish: I spoil; you spoil; he/she/it spoils }
  sekret: { sekrétet: the secrets }
  kushdo: { kujtdó: to anyone; anyone's }
  sillem: { síllesh: you behave }
  gënjeshtër: { gënjéshtre: "lie (of, to, after)" }
  besoj: { besójnë: they believe }
  dashuri: { dashurínë: love (object) }
  shkoj: { shkói: he/she/it went }
  mendje: { méndja: "mind (definite); më shkon mendja: it crosses my mind" }
  mall: { málli: "longing (definite); më ka marrë malli për: I miss" }
  them: { thë́në: "said; told (participle); saying (after pa)" }
  kam: { ka: "he/she has; there is; there are; it has been (a length of time)" }
  sy: { sy: "eyes" }
  falje: { fálje: "kërkoj falje: I apologise" }
glosses:
  - { id: wak11y9v, sq: kurgjó, en: nothing (Kosovo), pos: pronoun }
  - { id: wncqzqbl, sq: kurrkúsh, en: nobody (Kosovo), pos: pronoun }
names: [ Nju, Jork ]
