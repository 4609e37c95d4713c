id: uayzd352
title: She said that
titleSq: Ajo tha se
pic: speaking-head
reasons: [ family, partner ]
lessons:
  - id: llmsm5cs
    title: "Have you heard?"
    words:
      - { id: wbvo0gpb, sq: përménd, en: I mention, pos: verb, past: përménda, part: përméndur }
      - { id: wcfrco8t, sq: thashethéme, en: gossip, pos: noun, gender: f, def: thashethémet, note: Used in the plural. }
      - { id: wlgt8l32, sq: gjója, en: supposedly, pos: particle }
      - { id: wv3cz7ki, sq: muhabét, en: chat, pos: noun, gender: m, def: muhabéti, pl: muhabéte, pic: speech-balloon, note: "Bëj muhabet means \"I have a chat\"." }
      - { id: wvi7v6y5, sq: detáj, en: detail, pos: noun, gender: m, def: detáji, pl: detáje, also: [ hollësi ] }
      - { id: w7p8ww8m, sq: përháp, en: I spread, pos: verb, past: përhápa, part: përhápur }
    sentences:
      - id: sqo8drgb
        sq: Goni përmendi se kishte një kushëri në Durrës.
        en: Goni mentioned that he had a cousin in Durrës.
        also:
          - Goni (e) përmendi (se|që) (kishte|ka) një (kushëri|kushërirë) në Durrës.
        gap: se / nëse / sa
      - id: s9e957fq
        sq: Thonë se janë fejuar, por janë vetëm thashetheme.
        en: They say that they've got engaged, but it's only gossip.
        also:
          - (Thonë|Thuhet) (se|që) (ata) janë fejuar, (por|po) (këto) janë (vetëm|thjesht|veç) thashetheme.
      - id: szgectyb
        sq: Nuk erdhi, gjoja se ishte i sëmurë.
        en: He didn't come, supposedly because he was ill.
        also:
          - (Ai) nuk erdhi, (gjoja se|gjoja sepse|se gjoja|sepse gjoja|gjoja) ishte (i) sëmurë.
      - id: sl5v0lq8
        sq: Bëmë pak muhabet dhe më{me} tha se po{ing} kërkonte punë.
        en: We had a bit of a chat and she told me that she was looking for work.
        also:
          - (Ne) (bëmë pak muhabet|bëmë një çikë muhabet|biseduam pak) (dhe|e) (ajo) më (tha|tregoi) (se|që) (po kërkonte|kërkonte|ishte duke kërkuar|po kërkon) punë.
        gap: kërkonte / kërkoja / kërkonin
      - id: stqm4hy3
        sq: Ema premtoi se do të na i{them} tregonte të gjitha detajet.
        en: Ema promised that she would tell us all the details.
        also:
          - Ema (na) premtoi (se|që) do (të) na (i) (tregonte|thoshte) të gjitha (detajet|hollësitë).
        gap: tregonte / tregoi / treguar
      - id: sjy9y7ii
        sq: Kush e{it} përhapi lajmin se po{ing} martoheshim?
        en: Who spread the news that we were getting married?
        also:
          - Kush (e) (përhapi|hapi|ka përhapur) (lajmin|fjalën) (se|që) (ne) (po martoheshim|do të martoheshim|po martohemi)?
      - id: sgcpnrlc
        sq: Ai tipi përhap thashetheme dhe gënjen për gjithçka.
        en: That guy spreads gossip and lies about everything.
        also:
          - Ai (tipi|tip|djalë|djali|njeri) (përhap|hap) thashetheme (dhe|e) gënjen për (gjithçka|çdo gjë).
      - id: srnsa8kw
        sq: Nuk i{them} kam besuar kurrë këto thashetheme.
        en: I have never believed this gossip.
        also:
          - (Unë) (nuk i kam besuar (kurrë|asnjëherë)|(kurrë|asnjëherë) nuk i kam besuar) këto thashetheme.
          - Këto thashetheme nuk i kam besuar (kurrë|asnjëherë).
          - (Unë) (nuk u kam besuar (kurrë|asnjëherë)|(kurrë|asnjëherë) nuk u kam besuar) këtyre thashethemeve.
  - id: lsjm6ngb
    title: She asked whether
    words:
      - { id: wi03fx98, sq: kureshtár, en: curious, pos: adjective, fem: kureshtáre, also: [ kurioz ] }
      - { id: wp39c775, sq: dyshój, en: I doubt; I suspect, pos: verb, past: dyshóva, part: dyshúar, pic: face-with-raised-eyebrow }
      - { id: wljbfvci, sq: interesóhem, en: I enquire; I take an interest, pos: verb, past: u interesóva, part: interesúar }
      - { id: wp7xf3on, sq: shpjegím, en: explanation, pos: noun, gender: m, def: shpjegími, pl: shpjegíme }
      - { id: wan5eol6, sq: përshëndét, en: I greet, pos: verb, past: përshëndéta, part: përshëndétur, pic: waving-hand, also: [ përshëndes ] }
      - { id: wjoadss0, sq: privát, en: private, pos: adjective, fem: priváte }
    sentences:
      - id: sp2597dm
        sq: Një fqinj kureshtar më{me} pyeti nëse isha e martuar.
        en: A curious neighbour asked me whether I was married.
        also:
          - Një (fqinj kureshtar|fqinj kurioz|fqinje kureshtare|komshi kureshtar) më pyeti (nëse|a|në) (isha|jam) (e martuar|i martuar).
          - Një (fqinje kurioze|komshi kurioz|komshie kureshtare|komshie kurioze) më pyeti (nëse|a) (isha|jam) (e martuar|i martuar).
        gap: nëse / sepse / që
      - id: s24ykj01
        sq: Na përshëndeti dhe na pyeti nga ishim.
        en: He greeted us and asked us where we were from.
        also:
          - (Ai) na përshëndeti (dhe|e) (na) pyeti (se) nga (ishim|jemi|vinim).
        gap: ishim / ishin / ishit
      - id: syodnnk7
        sq: Dyshoj se nuk na ka thënë gjithçka.
        en: I suspect that he hasn't told us everything.
        also:
          - (Unë) dyshoj (se|që) (ai) nuk na ka (thënë|treguar) (gjithçka|çdo gjë).
          - (Unë) dyshoj (se|që) (ai) nuk na i ka (thënë|treguar) të gjitha.
      - id: sim5ox5v
        sq: U interesova në agjenci nëse kishte ende bileta.
        en: I enquired at the agency whether there were still tickets.
        also:
          - (Unë) (u interesova|pyeta) (në agjenci|te agjencia|tek agjencia) (nëse|a) (kishte|ka) ((ende|akoma) bileta|bileta (ende|akoma)).
      - id: shny4gak
        sq: E{it} pyeta pse kishte ikur, por nuk më{me} dha asnjë shpjegim.
        en: I asked her why she had left, but she gave me no explanation.
        also:
          - (Unë) e pyeta (atë) (pse|përse|se pse) (kishte ikur|ishte larguar|iku), (por|po) (ajo) nuk më dha (asnjë) shpjegim.
        gap: kishte / kisha / kishin
      - id: sga96ivs
        sq: Më{me} pyetën sa fitoja, por kjo është çështje private.
        en: They asked me how much I earned, but that is a private matter.
        also:
          - (Ata|Ato|) më pyetën (se) sa (fitoja|fitoj), (por|po) (kjo) është (një) çështje (private|personale).
          - (Ata|Ato|) më pyetën (se) sa (fitoja|fitoj), (por|po) ajo është (një) çështje (private|personale).
      - id: ss3aqw86
        sq: Mësuesja na pyeti nëse e{it} kishim kuptuar shpjegimin.
        en: The teacher asked us whether we had understood the explanation.
        also:
          - (Mësuesja|Mësuesi) na pyeti (nëse|a) (e) (kishim kuptuar|kuptuam) shpjegimin.
      - id: s88753h2
        sq: Mund të{to} më{me} pyesësh për gjithçka, përveç jetës sime private.
        en: You (informal) can ask me about everything except my private life.
        also:
          - (Ti) (mund|mundesh) të më pyesësh për (gjithçka|çdo gjë), ((përveç|veç) jetës (sime)|përveçse për jetën (time)) (private|personale).
  - id: lxr86k8b
    title: Passing on a message
    words:
      - { id: wtwvenwe, sq: njoftój, en: I notify; I let know, pos: verb, past: njoftóva, part: njoftúar }
      - { id: ww9ixfbk, sq: konfirmój, en: I confirm, pos: verb, past: konfirmóva, part: konfirmúar, pic: check-mark-button }
      - { id: wmbors44, sq: anulój, en: I cancel, pos: verb, past: anulóva, part: anulúar }
      - { id: wiladew0, sq: porosí, en: order; message (to pass on), pos: noun, gender: f, def: porosía, pl: porosí }
      - { id: whyx16yd, sq: shëním, en: note (written), pos: noun, gender: m, def: shëními, pl: shëníme, pic: memo }
      - { id: wo9e4sjk, sq: përcjéll, en: I pass on; I see off, pos: verb, past: përcólla, part: përcjéllë }
    sentences:
      - id: snjere0e
        sq: Na njoftuan se e{it} kishin anuluar koncertin.
        en: They notified us that they had cancelled the concert.
        also:
          - (Ata|Ato|) na (njoftuan|lajmëruan) (se|që) (e) (kishin|kanë) anuluar koncertin.
        gap: kishin / kishim / ishin
      - id: s6lmnu36
        sq: Vlora konfirmoi se do të vinte të shtunën.
        en: Vlora confirmed that she would come on Saturday.
        also:
          - Vlora (e) konfirmoi (se|që) do (të) (vinte|vijë) (të shtunën|ditën e shtunë).
        gap: vinte / erdhi / vija
      - id: s3a8crg1
        sq: Mami la porosi të{to} mos e{it} prisnim për drekë.
        en: Mum left word that we shouldn't wait for her for lunch.
        also:
          - (Mami|Mamaja|Nëna) (la|ka lënë) (porosi|fjalë) (që) të mos e (prisnim|presim) për drekë.
      - id: sfw7vsmh
        sq: Në shënim shkruante se çelësi ishte te fqinji.
        en: The note said that the key was at the neighbour's.
        also:
          - (Në shënim shkruante|Në shënim shkruhej|Në shënim thuhej|Shënimi thoshte) (se|që) çelësi (ishte|është) te (fqinji|fqinja|komshiu).
      - id: syxgpap3
        sq: Daja tha se do të na përcillte deri te stacioni.
        en: Uncle said that he would see us off as far as the station.
        also:
          - (Daja|Xhaxhai|Xhaxhi) tha (se|që) do (të) na (përcillte|përcjellë|shoqëronte) deri (te stacioni|në stacion).
        gap: përcillte / përcolli / përcillja
      - id: s6w4qmvn
        sq: Thuaji të{to} më{me} njoftojë kur të{to} mbërrijë.
        en: Tell him to let me know when he arrives. (informal)
        also:
          - (Thuaji|I thuaj) (atij) (që) të më (njoftojë|lajmërojë) kur të (mbërrijë|arrijë|vijë).
      - id: snadryox
        sq: A mund t'i thuash se do të jem aty në shtatë?
        en: Can you (informal) tell her that I'll be there at seven?
        also:
          - (A) mund t'i (thuash|tregosh) (asaj) (se|që) (unë) do (të) jem (aty|atje) në (orën) shtatë?
      - id: sijnkjmw
        sq: Spitali më{me} njoftoi se e{it} kishte anuluar takimin.
        en: The hospital notified me that it had cancelled the appointment.
        also:
          - (Spitali më (njoftoi|lajmëroi)|Më (njoftoi|lajmëroi) spitali) (se|që) (e) (kishte|ka|kishin) anuluar takimin.
  - id: lge4k3qh
    title: That's not what I said
    words:
      - { id: w6tiqpwp, sq: keqkuptím, en: misunderstanding, pos: noun, gender: m, def: keqkuptími, pl: keqkuptíme }
      - { id: wp3qjzax, sq: ekzagjerój, en: I exaggerate, pos: verb, past: ekzagjeróva, part: ekzagjerúar }
      - { id: wdu3fba8, sq: mohój, en: I deny, pos: verb, past: mohóva, part: mohúar }
      - { id: wf8y2h6j, sq: pretendój, en: I claim, pos: verb, past: pretendóva, part: pretendúar }
      - { id: w9qgtdp0, sq: gënjeshtár, en: liar, pos: noun, gender: m, def: gënjeshtári, pl: gënjeshtárë, pic: lying-face }
      - { id: w7k7aru9, sq: shpik, en: I invent; I make up, pos: verb, past: shpíka, part: shpíkur }
    sentences:
      - id: sloyuur7
        sq: Ajo shpjegoi se kishte qenë vetëm një keqkuptim.
        en: She explained that it had only been a misunderstanding.
        also:
          - (Ajo) (shpjegoi|sqaroi) (se|që) (kishte qenë|ishte) (vetëm|thjesht|veç) (një) keqkuptim.
        gap: qenë / ishte / është
      - id: smlk2m51
        sq: Mos e{it} ekzagjero, unë thashë vetëm se isha i lodhur!
        en: Don't exaggerate, I only said that I was tired! (informal)
        also:
          - Mos (e ekzagjero|ekzagjero|e tepro), (unë) (thashë vetëm|vetëm thashë|thjesht thashë) (se|që) (isha|jam) (i lodhur|e lodhur)!
          - Mos e zmadho, (unë) (thashë vetëm|vetëm thashë|thjesht thashë) (se|që) (isha|jam) (i lodhur|e lodhur)!
        gap: thashë / tha / thanë
      - id: sa1xnvvl
        sq: Gjyshi e{it} mohoi që e{it} kishte ngrënë bakllavanë.
        en: Grandad denied that he had eaten the baklava.
        also:
          - Gjyshi (e) mohoi (se|që) (e) kishte ngrënë bakllavanë.
          - Gjyshi mohoi (ta|të) kishte ngrënë bakllavanë.
      - id: s3p8u152
        sq: Arbeni pretendonte se ishte pesë minuta larg.
        en: Arben was claiming that he was five minutes away.
        also:
          - Arbeni (po) pretendonte (se|që) (ishte|është|ndodhej) pesë minuta larg.
      - id: sv2l5izz
        sq: Nuk po{ing} them se je gënjeshtar, por nuk të{you} besoj.
        en: I'm not saying that you're a liar, but I don't believe you. (informal)
        also:
          - (Unë) nuk (po) them (se|që) (ti) je (gënjeshtar|gënjeshtare), (por|po) (unë) nuk të besoj.
      - id: sf4fobzw
        sq: Në fund pranuan se e{it} kishin shpikur historinë.
        en: In the end they admitted that they had made the story up.
        also:
          - (Në fund|Më në fund) (ata|ato|) (e) pranuan (se|që) ((e) kishin (shpikur|sajuar) historinë|historinë e kishin (shpikur|sajuar)).
        gap: shpikur / shpikën / shpiknin
      - id: s65s9lqu
        sq: Ti i{them} kuptove gabim fjalët e mia.
        en: You (informal) misunderstood my words.
        also:
          - (Ti) (i) (kuptove (gabim|keq)|keqkuptove|ke kuptuar (gabim|keq)|ke keqkuptuar) fjalët e mia.
          - (Ti) m'i (kuptove (gabim|keq)|keqkuptove) fjalët.
      - id: sjwefekt
        sq: Ishte një keqkuptim, askush nuk ka faj.
        en: It was a misunderstanding, nobody is to blame.
        also:
          - (Ishte|Qe|Ka qenë) (një) keqkuptim, ((askush|asnjeri) nuk (ka faj|e ka fajin|është fajtor)|nuk (ka faj|e ka fajin) (askush|njeri|asnjeri)|nuk është faji i askujt).
  - id: lo2ycmw5
    title: He told me to
    words:
      - { id: w66aspgh, sq: pëshpërít, en: I whisper, pos: verb, past: pëshpëríta, part: pëshpërítur, also: [ pëshpëris ] }
      - { id: wzk1zg4q, sq: úrdhër, en: command; order (to obey), pos: noun, gender: m, def: úrdhri, pl: úrdhra }
      - { id: wrfgm97f, sq: kërkésë, en: request; demand, pos: noun, gender: f, def: kërkésa, pl: kërkésa }
      - { id: wan9n9eu, sq: ndërprés, en: I interrupt; I cut off, pos: verb, past: ndërpréva, part: ndërprérë }
      - { id: wwne5u6w, sq: asnjë́ri, en: neither; none (of them), pos: pronoun, also: [ asnjëra ] }
      - { id: w1av0i3c, sq: mënjánë, en: aside, pos: adverb }
    sentences:
      - id: s5b86mcr
        sq: Më{me} pëshpëriti të{to} mos i{him} tregoja askujt.
        en: She whispered to me not to tell anyone.
        also:
          - (Ajo) më pëshpëriti (që) të mos (i|ia) (tregoja|thosha|tregoj) (askujt|njeriu|asnjeriu).
        gap: mos / nuk / as
      - id: sqp0f998
        sq: Drita{name} dha urdhër që të uleshim të gjithë.
        en: Drita gave the order for us all to sit down.
        also:
          - Drita (na) (dha urdhër|dha urdhrin|urdhëroi) (që) të (uleshim|ulemi) të gjithë.
          - Drita (dha urdhër|dha urdhrin|urdhëroi) që (ne) të gjithë të (uleshim|ulemi).
      - id: s67ydgya
        sq: Iu luta të{to} mos më{me} ndërpriste kur flisja.
        en: I begged him not to interrupt me when I was speaking.
        also:
          - (Unë) iu luta (atij) (që) të mos më (ndërpriste|ndërpresë) (kur|ndërsa) (po) flisja.
        gap: ndërpriste / ndërpreu / ndërprisja
      - id: sxrnpzlt
        sq: Shefi më{me} mori mënjanë dhe më{me} tha të{to} prisja.
        en: The boss took me aside and told me to wait.
        also:
          - (Shefi|Shefja) më (mori|tërhoqi|hoqi) mënjanë (dhe|e) më tha (që) të (prisja|pres).
        gap: prisja / prita / priste
      - id: s3qdzwcb
        sq: Na thanë ta bënim kërkesën në sportelin tjetër.
        en: They told us to make the request at the other counter.
        also:
          - (Ata|Ato|) na thanë (që) (ta|të) (bënim|bëjmë) kërkesën (në sportelin|te sporteli) tjetër.
      - id: syzc3niw
        sq: I{them} pyeta të dy, por asnjëri nuk dinte gjë.
        en: I asked them both, but neither knew anything.
        also:
          - (Unë) i pyeta të dy, (por|po) asnjëri (prej tyre) nuk dinte (gjë|asgjë).
          - (Unë) i pyeta të dyja, (por|po) asnjëra (prej tyre) nuk dinte (gjë|asgjë).
      - id: smxsu3ot
        sq: Prisni mënjanë derisa t'ju thërrasin.
        en: Wait to one side until they call you. (polite)
        also:
          - (Prisni|Pritni) mënjanë (derisa|gjersa) (ata) t'ju (thërrasin|thërresin).
      - id: sd9jhcqo
        sq: "Kam vetëm një kërkesë: të{to} mos i{him} tregosh askujt."
        en: "I have only one request: that you (informal) don't tell anyone."
        also:
          - "(Unë) kam (vetëm|veç) një kërkesë: (që (ti)) të mos (i|ia) (tregosh|thuash) (askujt|njeriu)."
          - "(Unë) kam (vetëm|veç) një kërkesë: mos (i|ia) (trego|thuaj) (askujt|njeriu)."
  - id: leptz1tf
    title: The guest list
    words:
      - { id: w407lx23, sq: numërój, en: I count, pos: verb, past: numëróva, part: numërúar, pic: abacus }
      - { id: wnqakd7h, sq: afërsísht, en: approximately, pos: adverb, also: [ përafërsisht, rreth ] }
      - { id: wscu0jku, sq: gjithséj, en: in total, pos: adverb }
      - { id: wjrasv6s, sq: sállë, en: hall, pos: noun, gender: f, def: sálla, pl: sálla }
      - { id: wr5uitha, sq: rezervój, en: I book; I reserve, pos: verb, past: rezervóva, part: rezervúar }
      - { id: wuv10m1g, sq: qíndra, en: hundreds, pos: number }
    sentences:
      - id: s2fjx145
        sq: Na pyetën sa veta do të ishim gjithsej.
        en: They asked us how many people we would be in total.
        also:
          - (Ata|Ato|) na pyetën (se) sa (veta|vetë|persona|njerëz) do (të) (ishim|jemi|bëheshim) gjithsej.
          - (Ata|Ato|) na pyetën (se) sa (veta|vetë|persona|njerëz) do (të) (ishim|jemi) në total.
        gap: pyetën / pyetëm / pyeti
      - id: sdmesg5o
        sq: U{them} thashë se prisnim afërsisht tridhjetë të ftuar.
        en: I told them that we were expecting approximately thirty guests.
        also:
          - (Unë) u thashë (atyre) (se|që) (po) (prisnim|presim) (afërsisht|rreth|përafërsisht) tridhjetë (të ftuar|mysafirë).
        gap: U / I / E
      - id: s67jyp39
        sq: Pronari tha se salla ishte e zënë deri në tetor.
        en: The owner said that the hall was taken until October.
        also:
          - (Pronari|Pronarja) tha (se|që) salla (ishte|është) (e zënë|e rezervuar) deri në tetor.
      - id: s4j6580z
        sq: Ti më{me} the se e{it} kishe rezervuar tavolinën!
        en: You (informal) told me that you had booked the table!
        also:
          - (Ti) më (the|ke thënë) (se|që) (e) (kishe|ke) rezervuar tavolinën!
          - (Ti) më (the|ke thënë) (se|që) (e) (kishe|ke) rezervuar tryezën!
        gap: the / tha / thashë
      - id: sxfi6kcp
        sq: Vjehrra po{ing} i{them} numëron kushërinjtë që nga mëngjesi.
        en: My mother-in-law has been counting the cousins since the morning.
        also:
          - Vjehrra (ime) po (i) numëron kushërinjtë (që nga mëngjesi|që në mëngjes|që prej mëngjesit).
          - (Që nga mëngjesi|Që në mëngjes) vjehrra (ime) po (i) numëron kushërinjtë.
      - id: suviv1r6
        sq: Kam dëgjuar se në dasmat shqiptare vijnë qindra njerëz.
        en: I have heard that hundreds of people come to Albanian weddings.
        also:
          - (Unë) kam dëgjuar (se|që) (në dasmat shqiptare vijnë qindra (njerëz|veta|vetë)|qindra (njerëz|veta|vetë) vijnë në dasmat shqiptare|vijnë qindra (njerëz|veta|vetë) në dasmat shqiptare).
      - id: s3dgl9q7
        sq: Darka do të përfundojë afërsisht në mesnatë.
        en: The dinner will finish at approximately midnight.
        also:
          - Darka do (të) (përfundojë|mbarojë) ((afërsisht|përafërsisht) në mesnatë|rreth mesnatës|aty nga mesnata).
      - id: sgro3l53
        sq: E{it} kemi caktuar datën, por nuk e{it} kemi rezervuar sallën.
        en: We have set the date, but we haven't booked the hall.
        also:
          - ((Ne) (e) kemi (caktuar|vendosur) datën|Datën e kemi (caktuar|vendosur)), (por|po) (nuk (e) kemi rezervuar sallën|sallën nuk e kemi rezervuar).
story:
  title: Thirty guests
  scene: At Goni's café, Ema tries to find out what has happened to her small wedding.
  lines:
    - who: goni
      sq: Ema, kushëriri im konfirmoi se e{it} ka rezervuar sallën. Treqind vende!
      en: Ema, my cousin has confirmed that he's booked the hall. Three hundred seats!
    - who: ema
      sq: Treqind? Ne thamë se donim tridhjetë të ftuar! Kush të{you} tha treqind?
      en: Three hundred? We said that we wanted thirty guests! Who told you three hundred?
    - who: goni
      sq: Nuk përmend emra. Më{me} tha të{to} mos tregoja, pastaj më{me} kërkoi një akullore.
      en: I mention no names. She told me not to tell, and then she asked me for an ice cream.
    - who: ema
      sq: Era{name}, lëre akulloren dhe eja këtu. Çfarë të{you} tha Arbeni?
      en: Era, leave the ice cream and come here. What did Arben tell you?
    - who: era
      sq: Tha se dasma do të ishte në shtator dhe se numri ishte tridhjetë.
      en: He said that the wedding would be in September and that the number was thirty.
    - who: ema
      sq: Po{but} ti çfarë i{him} the gjyshes?
      en: And what did you tell your grandma?
    - who: era
      sq: Tridhjetë. Unë nuk gaboj kurrë. Pastaj ajo më{me} dha një shënim për Gonin.
      en: Thirty. I never make mistakes. Then she gave me a note for Goni.
    - who: drita
      sq: Mirëdita! Për çfarë po{ing} pëshpëritni?
      en: Good afternoon! What are you whispering about?
    - who: ema
      sq: Drita{name}, ka një keqkuptim. A të{you} tha Era që numri ishte tridhjetë?
      en: Drita, there's a misunderstanding. Did Era tell you that the number was thirty?
    - who: drita
      sq: Ma tha, shpirt. E{it} pyeta dy herë nëse ishte e sigurt.
      en: She did, my dear. I asked her twice whether she was sure.
    - who: drita
      sq: Mendova se ishin pak, por thashë se duhej të{to} vendosnit ju.
      en: I thought that it wasn't many, but I said that it was for you two to decide.
    - who: ema
      sq: Atëherë pse ka treqind vende salla?
      en: Then why does the hall have three hundred seats?
    - who: drita
      sq: "Numëro vetë: tridhjetë tavolina, me nga dhjetë veta."
      en: "Count for yourself: thirty tables, with ten people each."
    - who: ema
      sq: Jo tavolina! Tridhjetë njerëz gjithsej!
      en: Not tables! Thirty people in total!
    - who: drita
      sq: E{it} dëgjove, Goni? Dhe Arbeni më{me} thoshte se Ema nuk bënte kurrë shaka!
      en: Did you hear her, Goni? And Arben kept telling me that Ema never made jokes!
glosses:
  - { id: wxamc4lt, sq: me árdhë, en: to come (Kosovo), pos: phrase }
forms:
  kthehem: { kthéheshin: they were coming back; they would come back }
  banoj: { banónte: he/she lived; he/she was living }
  vonohem: { vonóheshim: we used to be late; be late (after të in the past) }
  përmend: { përméndi: he/she mentioned }
  premtoj: { premtói: he/she promised }
  detaj: { detájet: the details }
  përhap: { përhápi: he/she spread, përháp: you spread; he/she spreads }
  martohem: { martóheshim: we were getting married }
  përshëndet: { përshëndéti: he/she greeted }
  njoftoj: { njoftúan: they notified, njoftójë: he/she let know (subjunctive), njoftói: he/she/it notified }
  koncert: { koncértin: the concert (object) }
  konfirmoj: { konfirmói: he/she confirmed }
  pres: { prísnim: "we were waiting; we were expecting; wait (after të in the past)", prísja: "I was waiting; I would wait; wait (after të in the past)" }
  shkruaj: { shkrúante: he/she was writing; it said }
  përcjell: { përcíllte: he/she was seeing off; he/she would see off }
  them: { thúaji: tell him; tell her (command), thúash: you say; you tell (subjunctive) }
  mbërrij: { mbërríjë: he/she arrives (subjunctive) }
  shpjegoj: { shpjegói: he/she explained }
  ekzagjeroj: { ekzagjeró: exaggerate (command) }
  mohoj: { mohói: he/she denied }
  pretendoj: { pretendónte: he/she was claiming }
  pranoj: { pranúan: they admitted; they accepted }
  histori: { historínë: the story; the history (object) }
  pëshpërit: { pëshpëríti: he/she whispered, pëshpërítni: you whisper (polite or plural) }
  tregoj: { tregója: I was telling; tell (after të in the past), tregósh: you tell; you show (subjunctive), tregónte: "he/she used to tell; he/she was telling; he/she would tell" }
  ulem: { úleshim: we used to sit down; sit down (after të in the past) }
  lutem: { lúta: I begged (after u or iu) }
  ndërpres: { ndërpríste: he/she was interrupting; interrupt (after të in the past) }
  kërkesë: { kërkésën: the request (object) }
  sportel: { sportélin: the counter (object) }
  numëroj: { numërón: you count; he/she counts, numëró: count (command) }
  dasmë: { dásmat: the weddings }
  sallë: { sállën: the hall (object) }
  dua: { dónim: we wanted }
  kërkoj: { kërkói: he/she asked for; he/she looked for }
  akullore: { akullóren: the ice cream (object) }
  vendos: { vendósnit: you were deciding; decide (after të in the past) }
  dëgjoj: { dëgjóve: you heard }
  kuptoj: { kuptóve: you understood }
  fjalë: { fjálët: the words }
  jam: { jem: I be (subjunctive), jánë: "they are; they have (before a participle)", íshim: "we were; we would be (after do të)", íshte: "he/she/it was; would be (after do të)" }
  i ftuar: { të ftúar: guests }
  nga: { nga: from; where from; each (before a number) }
  gënjej: { gënjén: you lie; he/she lies }
  shpjegim: { shpjegímin: the explanation (object) }
  pyes: { pýesësh: you ask (subjunctive) }
  takim: { takímin: the meeting; the appointment (object) }
  thërras: { thërrásin: they call }
  përfundoj: { përfundójë: he/she/it finish (subjunctive), përfundón: you complete; he/she completes; it ends }
  njoh: { njíhte: he/she knew (a person or place) }
  fle: { fléjë: (that he/she) sleep }
  pi: { píjë: (that he/she) drink; smoke }
  vij: { vínte: "he/she used to come; he/she was coming; he/she would come" }
  bëj: { bë́nim: "we were doing; we would do; make (after të in the past)", bë́ja: "I was doing; I used to do; I used to make; give (regards, after të in the past)" }
  herë: { hérë: "times" }
  shaka: { shaká: "jokes" }
  a: { a: "whether" }
  cigare: { cigáre: "cigarettes" }
names: [ Gónin ]
