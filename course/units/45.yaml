id: uj7frzr2
title: A trip to Kosovo
titleSq: Një udhëtim në Kosovë
pic: derelict-house
reasons: [ roots, family, travel ]
lessons:
  - id: lwmmci96
    title: At the border
    words:
      - { id: w7j3w8y3, sq: kufí, en: border; limit, pos: noun, gender: m, def: kufíri, pl: kufíj, pic: passport-control }
      - { id: w9med1lp, sq: éuro, en: euro, pos: noun, gender: f, def: éuroja, pl: éuro, pic: euro-banknote }
      - { id: w26ulb57, sq: cent, en: cent, pos: noun, gender: m, def: cénti, pl: céntë }
      - { id: wwgz6idv, sq: dogánë, en: customs, pos: noun, gender: f, def: dogána, pl: dogána, pic: customs }
      - { id: wt5u4u2f, sq: autostrádë, en: motorway, pos: noun, gender: f, def: autostráda, pl: autostráda, pic: motorway }
      - { id: wyc7w7zi, sq: ndódhem, en: I am situated; I find myself, pos: verb, past: u ndódha, part: ndódhur }
    sentences:
      - id: s6931fx0
        sq: Prizreni ndodhet afër kufirit.
        en: Prizren is situated near the border.
        also:
          - Prizreni (ndodhet|është|gjendet) (afër|pranë) kufirit.
        gap: Prizreni / Prizrenin / Prizrenit
      - id: siwo4ld8
        sq: Në Kosovë paguajmë me euro.
        en: In Kosovo we pay in euros.
        also:
          - Në Kosovë (ne) paguajmë (me|në) euro.
          - (Ne) paguajmë (me|në) euro në Kosovë.
        gap: Kosovë / Kosova / Kosovës
      - id: sxocwvhi
        sq: Kafeja kushton një euro e{and} njëzet centë.
        en: The coffee costs one euro and twenty cents.
        also:
          - (Kafeja|Kafja) (kushton|bën) një euro (e|dhe) njëzet (centë|cent).
      - id: swz2pbmm
        sq: Kjo autostradë lidh Tiranën me Prishtinën.
        en: This motorway links Tirana with Prishtina.
        also:
          - Kjo autostradë e lidh Tiranën me Prishtinën.
        gap: Prishtinën / Prishtina / Prishtinës
      - id: scqeev7o
        sq: Në doganë na pyetën vetëm për rakinë.
        en: At customs they only asked us about the raki.
        also:
          - (Ata) na pyetën vetëm për rakinë në doganë.
          - (Te dogana|Në doganë) (ata) na pyetën vetëm për rakinë.
      - id: sszssx7g
        sq: E{it} kaluam kufirin për dhjetë minuta.
        en: We crossed the border in ten minutes.
        also:
          - (Ne) (e) kaluam kufirin (për|në) dhjetë minuta.
          - Kufirin e kaluam (për|në) dhjetë minuta.
          - (Ne) (e) kaluam kufirin brenda dhjetë minutash.
      - id: s7bwquhe
        sq: Tani ndodhemi në autostradë, pranë Kukësit.
        en: We are now on the motorway, near Kukës.
        also:
          - Tani (ne) (ndodhemi|jemi) në autostradë, (pranë|afër) Kukësit.
          - (Ne) (ndodhemi|jemi) tani në autostradë, (pranë|afër) Kukësit.
      - id: sliy146v
        sq: Sapo e{it} kalova kufirin, jam në një shtet tjetër.
        en: I have just crossed the border, I'm in another country.
        also:
          - (Unë) sapo (e) (kalova|kam kaluar) kufirin, (jam|ndodhem) në një ((shtet|vend) tjetër|tjetër (shtet|vend)).
  - id: lz9t3dq5
    title: "Qysh je?"
    words:
      - { id: wwyzvvgw, sq: qysh, en: how (Kosovo), pos: adverb }
      - { id: wiwtg5jy, sq: tung, en: hi; bye (Kosovo), pos: interjection, pic: waving-hand }
      - { id: wc6i2hxq, sq: çka, en: what (Kosovo), pos: pronoun }
      - { id: w6bn50px, sq: tash, en: now (Kosovo), pos: adverb }
      - { id: wrkyqgf9, sq: shpi, en: house; home (Kosovo), pos: noun, gender: f, def: shpía, pl: shpi, pic: house }
      - { id: wuyiaell, sq: tungjatjéta, en: hello (traditional), pos: interjection, note: 'Literally "may your life be long".' }
    sentences:
      - id: sguinjp1
        sq: Tung, Vlora, qysh je?
        en: Hi, Vlora, how are you? (as in Kosovo)
        also:
          - Tung, Vlora, (si je|qysh je ti|qysh jeni|a je mirë)?
      - id: s56ndyz2
        sq: Çka po{ing} bën tash?
        en: What are you doing now? (as in Kosovo)
        also:
          - (Ti) çka po bën (ti) tash?
          - Çka po bëni tash?
          - Tash çka po (bën|bëni)?
        gap: Çka / Qysh / Kush
      - id: s624xczi
        sq: A je në shpi?
        en: Are you at home? (as in Kosovo)
        also:
          - (A) (je|jeni) (në shpi|te shpia)?
      - id: stlvwvka
        sq: Tungjatjeta, a jeni nga Gjakova?
        en: Hello, are you from Gjakova? (traditional and polite)
        also:
          - Tungjatjeta, (ju) jeni nga Gjakova?
          - Tungjatjeta, (a) jeni prej (Gjakove|Gjakovës)?
        gap: Gjakova / Gjakovën / Gjakovës
      - id: sfhfo8bf
        sq: Qysh e{it} ke emrin?
        en: What's your name? (as in Kosovo)
        also:
          - (Ti) qysh (e ke emrin|quhesh)?
          - Qysh (e keni emrin|quheni)?
          - Qysh (të|ju) quajnë?
        gap: Qysh / Tash / Tung
      - id: scwf1sbi
        sq: Tash po{ing} shkoj te shpia, tung!
        en: I'm going home now, bye! (as in Kosovo)
        also:
          - (Unë) tash po shkoj (te shpia|në shpi), tung!
          - (Unë) po shkoj (te shpia|në shpi) tash, tung!
      - id: sl8yegqb
        sq: Çka ka të re në Prishtinë?
        en: What's new in Prishtina? (as in Kosovo)
        also:
          - Në Prishtinë çka ka të re?
      - id: s49nuuot
        sq: A po{ing} hamë diç tash?
        en: Shall we eat something now? (as in Kosovo)
        also:
          - (A) (po) hamë (diç|diçka) tash?
          - Tash a po hamë (diç|diçka)?
  - id: lyct5hfb
    title: A different accent
    words:
      - { id: wdxm6q7e, sq: dialékt, en: dialect, pos: noun, gender: m, def: dialékti, pl: dialékte }
      - { id: wjgubsth, sq: theks, en: accent; stress, pos: noun, gender: m, def: théksi, pl: théksa }
      - { id: w9d3gvqm, sq: dallój, en: I tell apart; I make out, pos: verb, past: dallóva, part: dallúar }
      - { id: wn876b1p, sq: domethë́në, en: that is; I mean; so, pos: particle }
      - { id: wu1mmlci, sq: mbáse, en: maybe, pos: adverb, also: [ ndoshta ] }
      - { id: wvimnfoz, sq: bre, en: mate; come on (for emphasis), pos: interjection }
    sentences:
      - id: sm0asjkq
        sq: Më{me} pëlqen shumë theksi i{of} Prizrenit.
        en: I really like the accent of Prizren.
        also:
          - (Mua) më pëlqen (shumë|vërtet) theksi i Prizrenit.
          - Theksi i Prizrenit më pëlqen shumë.
          - Theksi i Prizrenit më pëlqen vërtet.
        gap: Prizrenit / Prizreni / Prizrenin
      - id: sl52ew1u
        sq: Hajde, bre, po{ing} na presin!
        en: Come on, mate, they're waiting for us!
        also:
          - (Hajde|Eja), (bre|mor|ore), (ata) (po na presin|janë duke na pritur)!
          - (Hajde|Eja), (more|shok|o shok), (ata) (po na presin|janë duke na pritur)!
      - id: sfi8ig28
        sq: Gjuha shqipe ka dy dialekte kryesore.
        en: The Albanian language has two main dialects.
        also:
          - Shqipja ka dy dialekte kryesore.
      - id: s8kcrrh4
        sq: Domethënë, ti je nga Peja?
        en: So that means you're from Peja?
        also:
          - (Domethënë|Pra), (je|ti je|jeni|ju jeni) nga Peja?
          - (Pra) (kjo) do të thotë (se|që) (ti) je nga Peja?
          - (Pra) domethënë (se) (je|ti je|jeni|ju jeni) nga Peja?
        gap: Peja / Pejën / Pejës
      - id: sjvczbpi
        sq: Të{you} dallova menjëherë nga theksi.
        en: I picked you out at once by your accent.
        also:
          - (Unë) (të|ju) (dallova|njoha) (menjëherë nga theksi|nga theksi menjëherë).
          - Nga theksi (të|ju) (dallova|njoha) menjëherë.
          - (Unë) (të (dallova|njoha) menjëherë nga theksi yt|ju (dallova|njoha) menjëherë nga theksi juaj).
      - id: s6j687zc
        sq: Mbase nuk e{it} kupton dialektin tonë.
        en: Maybe he doesn't understand our dialect.
        also:
          - (Mbase|Ndoshta) (ai) nuk (e) kupton dialektin tonë.
        gap: dialektin / dialekti / dialektit
      - id: sfec8o55
        sq: Ende nuk i{them} dalloj dot dialektet.
        en: I still can't tell the dialects apart.
        also:
          - (Unë) (ende|akoma) nuk (i dalloj dot|mund t'i dalloj|i dalloj) dialektet.
          - Nuk i dalloj dot (ende|akoma) dialektet.
      - id: s67frmdc
        sq: Disa fjalë ndryshojnë sipas dialektit.
        en: Some words change according to the dialect.
        also:
          - (Disa|Ca) fjalë ndryshojnë (sipas|në varësi të) dialektit.
  - id: l89vdtmy
    title: Old Prizren
    words:
      - { id: wf6ikc1k, sq: çarshí, en: old bazaar, pos: noun, gender: f, def: çarshía, pl: çarshí }
      - { id: w406d1e3, sq: krúa, en: drinking fountain, pos: noun, gender: m, def: krói, pl: króje, pic: fountain }
      - { id: wkopf36g, sq: kalldrë́m, en: cobbled street, pos: noun, gender: m, def: kalldrë́mi, pl: kalldrë́me }
      - { id: wf2kh467, sq: kódër, en: hill, pos: noun, gender: f, def: kódra, pl: kódra }
      - { id: wfc6fzw9, sq: tunél, en: tunnel, pos: noun, gender: m, def: tunéli, pl: tunéle }
      - { id: wtskugdx, sq: përtéj, en: beyond; across, pos: preposition }
    sentences:
      - id: syf38nml
        sq: Kalaja e{of} Prizrenit është mbi një kodër.
        en: Prizren's castle is on a hill.
        also:
          - Kalaja e Prizrenit (është|ndodhet) (mbi|në) (një) kodër.
          - Kështjella e Prizrenit (është|ndodhet) (mbi|në) (një) kodër.
      - id: s6b07jhp
        sq: Çarshia ndodhet përtej urës.
        en: The old bazaar is across the bridge.
        also:
          - (Çarshia|Çarshia e vjetër|Pazari i vjetër) (ndodhet|është) (përtej|matanë) urës.
        gap: urës / ura / urën
      - id: svla3y8w
        sq: Kush pi ujë te ky krua, kthehet në Prizren.
        en: Whoever drinks water at this fountain returns to Prizren.
        also:
          - (Kush|Kushdo që|Ai që) pi ujë (te ky|në këtë|nga ky) krua, kthehet në Prizren.
          - (Kush|Kushdo që|Ai që) pi ujë (te ky shatërvan|në këtë shatërvan|nga ky shatërvan|te kjo çezmë|në këtë çezmë|nga kjo çezmë), kthehet në Prizren.
        gap: Prizren / Prizreni / Prizrenit
      - id: s72tnw7t
        sq: Me këto këpucë nuk eci dot në kalldrëm.
        en: In these shoes I can't walk on the cobbles.
        also:
          - Me këto këpucë nuk (eci dot|mund të eci) (në|mbi|nëpër) kalldrëm.
          - (Unë) nuk (eci dot|mund të eci) (në|mbi|nëpër) kalldrëm me këto këpucë.
      - id: s6baoc6d
        sq: Rruga për në Kosovë kalon përmes një tuneli.
        en: The road to Kosovo goes through a tunnel.
        also:
          - Rruga për (në) Kosovë kalon (përmes një tuneli|nëpër një tunel|në një tunel).
      - id: snu6jsqn
        sq: Këtë unazë e{it} bleva në çarshinë e{of} Gjakovës.
        en: I bought this ring in Gjakova's old bazaar.
        also:
          - (Unë) (e) (bleva|kam blerë) këtë unazë në çarshinë (e|e vjetër të) Gjakovës.
          - Këtë unazë e (bleva|kam blerë) në çarshinë (e|e vjetër të) Gjakovës.
          - (E bleva këtë unazë|E kam blerë këtë unazë|Këtë unazë e bleva|Këtë unazë e kam blerë) në pazarin e vjetër të Gjakovës.
        gap: Gjakovës / Gjakova / Gjakovën
      - id: s6l9oiza
        sq: Përtej atyre kodrave fillon Shqipëria.
        en: Beyond those hills Albania begins.
        also:
          - Shqipëria (fillon|nis) (përtej|matanë|pas) atyre kodrave.
          - (Përtej|Matanë|Pas) atyre kodrave (fillon|nis) Shqipëria.
      - id: sp8mar32
        sq: Në çarshi nuk e{it} dëgjon zhurmën e{of} makinave.
        en: In the old bazaar you don't hear the noise of the cars.
        also:
          - Në (çarshi|çarshinë e vjetër|pazarin e vjetër) nuk ((e) (dëgjon|dëgjoni) zhurmën|dëgjohet zhurma) e makinave.
          - Nuk (e) (dëgjon|dëgjoni) zhurmën e makinave në (çarshi|çarshinë e vjetër|pazarin e vjetër).
  - id: lzgbpmmr
    title: Asking the neighbours
    words:
      - { id: w81d1ego, sq: rrugícë, en: lane; alley, pos: noun, gender: f, def: rrugíca, pl: rrugíca }
      - { id: w8v1g6rz, sq: mbrápa, en: at the back; behind, pos: adverb, also: [ prapa ] }
      - { id: wpi5uns2, sq: banór, en: resident, pos: noun, gender: m, def: banóri, pl: banórë }
      - { id: w89oyblk, sq: pórtë, en: gate, pos: noun, gender: f, def: pórta, pl: pórta, note: "In football, the goal." }
      - { id: w1qiqqrj, sq: rrótull, en: around; round and round, pos: adverb }
      - { id: ww4mbtzf, sq: i panjóhur, en: unknown, pos: adjective, fem: e panjóhur, note: 'Also a noun: "a stranger".' }
    sentences:
      - id: stdhhwsg
        sq: Po{ing} kërkoj një portë të vjetër prej druri.
        en: I'm looking for an old wooden gate.
        also:
          - (Unë) (po kërkoj|kërkoj|jam duke kërkuar) një (portë|derë) të vjetër (prej) druri.
      - id: sumtzk3m
        sq: Ku të{you} nxjerr kjo rrugicë?
        en: Where does this lane take you?
        also:
          - Ku (të çon|ju çon|të nxjerr|del) kjo rrugicë?
          - Kjo rrugicë ku (të çon|të nxjerr|del)?
          - Ku (të çon|ju çon|të nxjerr|del) ky sokak?
      - id: syhib0jj
        sq: Shumë banorë të{of} Prizrenit flasin tri gjuhë.
        en: Many residents of Prizren speak three languages.
        also:
          - (Shumë|Mjaft) banorë të Prizrenit flasin (tri|tre) gjuhë.
        gap: Prizrenit / Prizreni / Prizren
      - id: smni79l3
        sq: Oborri është mbrapa, ejani me mua.
        en: The yard is at the back, come with me. (plural)
        also:
          - Oborri (është|ndodhet) (nga) (mbrapa|prapa), (ejani|hajdeni) me mua.
          - Oborri (është|ndodhet) nga pas, (ejani|hajdeni) me mua.
      - id: slfkc69h
        sq: Kemi një orë që vijmë rrotull.
        en: We've been going round and round for an hour.
        also:
          - (Ne) kemi një orë që (po) (vijmë|sillemi) (rrotull|vërdallë).
          - Ka një orë që (po) (vijmë|sillemi) (rrotull|vërdallë).
          - (Po) (vijmë|sillemi) (rrotull|vërdallë) prej një ore.
      - id: skt76wvw
        sq: Një grua e panjohur na hapi portën.
        en: An unknown woman opened the gate for us.
        also:
          - Një grua e panjohur na e hapi (portën|derën).
          - Portën na e hapi një grua e panjohur.
        gap: portën / porta / portës
      - id: sxm9pr5n
        sq: Banorët e{of} rrugicës e{it} mbajnë mend gjyshen.
        en: The residents of the lane remember Grandma.
        also:
          - Banorët e rrugicës (e) (mbajnë mend|kujtojnë) gjyshen.
          - Banorët e sokakut (e) (mbajnë mend|kujtojnë) gjyshen.
        gap: rrugicës / rrugica / rrugicën
      - id: socjkao0
        sq: Porta është e rëndë, tërhiqe fort.
        en: The gate is heavy, pull it hard.
        also:
          - (Porta|Dera) është e rëndë, (tërhiqe|tërhiqeni) (fort|me forcë).
  - id: l6q1v8s8
    title: Grandma's house
    words:
      - { id: whg66t9q, sq: lúftë, en: war, pos: noun, gender: f, def: lúfta, pl: lúftëra, pic: crossed-swords }
      - { id: wmdoaxt3, sq: páqe, en: peace, pos: noun, gender: f, def: páqja, pic: dove }
      - { id: w260gzhf, sq: vendlíndje, en: birthplace, pos: noun, gender: f, def: vendlíndja, pl: vendlíndje }
      - { id: wvufrknn, sq: rrë́një, en: root, pos: noun, gender: f, def: rrë́nja, pl: rrë́një }
      - { id: w6r9u9i9, sq: ftúa, en: quince, pos: noun, gender: m, def: ftói, pl: ftonj }
      - { id: w7yevqwz, sq: lamtumírë, en: farewell, pos: interjection }
    sentences:
      - id: s534xvwj
        sq: Rrënjët e mia janë në Kosovë.
        en: My roots are in Kosovo.
        also:
          - (Unë) i kam rrënjët në Kosovë.
          - Rrënjët i kam në Kosovë.
      - id: sai61r8o
        sq: Pas luftës, shumë familje u kthyen në vendlindje.
        en: After the war, many families returned to their birthplace.
        also:
          - (Pas|Mbas) luftës, shumë familje u kthyen në (vendlindje|vendlindjen e tyre).
          - Shumë familje u kthyen në (vendlindje|vendlindjen e tyre) pas luftës.
      - id: s7jatzng
        sq: Duam vetëm të{to} jetojmë në paqe.
        en: We only want to live in peace.
        also:
          - (Ne) (duam vetëm|vetëm duam|duam veç|thjesht duam|duam thjesht) të (jetojmë|rrojmë) në paqe.
      - id: sgkiu1ce
        sq: Gjyshja mbante gjithmonë një ftua në dollap.
        en: Grandma always kept a quince in the cupboard.
        also:
          - Gjyshja (gjithmonë mbante|mbante gjithnjë) një ftua në dollap.
      - id: sh999t9v
        sq: Ajo iku pa{pa} i{him} thënë lamtumirë Prizrenit.
        en: She left without saying farewell to Prizren.
        also:
          - (Ajo) (iku|u largua) pa i thënë (lamtumirë Prizrenit|Prizrenit lamtumirë).
        gap: Prizrenit / Prizreni / Prizrenin
      - id: sani02im
        sq: Prishtina është vendlindja e{of} babait tim.
        en: Prishtina is my father's birthplace.
        also:
          - Prishtina është vendlindja e (babit tim|tim eti).
          - Vendlindja e (babait tim|babit tim|tim eti) është Prishtina.
        gap: Prishtina / Prishtinën / Prishtinës
      - id: say1f4tu
        sq: E{it} vizitova Kosovën për të gjetur rrënjët e mia.
        en: I visited Kosovo to find my roots.
        also:
          - (Unë) (e) vizitova Kosovën (për të gjetur|për t'i gjetur|që të gjej|që të gjeja) rrënjët e mia.
        gap: Kosovën / Kosova / Kosovës
      - id: sy2e6t5t
        sq: Gjyshja mendonte çdo ditë për vendlindjen.
        en: Grandma thought about her birthplace every day.
        also:
          - (Gjyshja mendonte çdo ditë|Gjyshja çdo ditë mendonte|Çdo ditë gjyshja mendonte) për (vendlindjen|vendlindjen e saj|vendlindjen e vet).
          - Gjyshja mendonte për (vendlindjen|vendlindjen e saj|vendlindjen e vet) çdo ditë.
          - Gjyshja (mendonte përditë për|e mendonte (çdo ditë|përditë)) vendlindjen (e saj).
story:
  title: The gate with the bird
  scene: Leo and Vlora are in the old lanes of Prizren, with the photo and the key. The teacher plays an elderly neighbour.
  lines:
    - who: vlora
      sq: Ja kroi, ja kalaja mbi kodër. Kjo duhet të{to} jetë{jam} rrugica.
      en: Here's the fountain, there's the castle on the hill. This must be the lane.
    - who: teacher
      sq: Tungjatjeta! Qysh jeni? Çka po{ing} lypni?
      en: Hello! How are you? What are you looking for?
    - who: leo
      sq: Vlora, kam një vit që mësoj shqip. Çfarë gjuhe është kjo?
      en: Vlora, I've been learning Albanian for a year. What language is this?
    - who: vlora
      sq: Shqip, bre! Po{ing} pyet çfarë kërkojmë.
      en: Albanian, mate! She's asking what we're looking for.
    - who: leo
      sq: Një portë me një zog, zonjë. Mbrapa ka një ftua.
      en: A gate with a bird on it, madam. There's a quince tree behind it.
    - who: teacher
      sq: Shpia e{of} Hasanit? I kujt je ti, bre djalë?
      en: Hasan's house? Whose boy are you, then?
    - who: leo
      sq: Jam nipi i tij. Kam ardhur nga Amerika.
      en: I'm his grandson. I've come from America.
    - who: teacher
      sq: Tash po{ing} të{you} dalloj. I{them} ke sytë e{of} gjyshes. Kthehu, porta është pas teje.
      en: Now I can see it. You have your grandmother's eyes. Turn round, the gate is behind you.
    - who: leo
      sq: Zogu! Gjyshja e{it} ruajti këtë çelës gjithë jetën. Po{but} pse nuk punon?
      en: The bird! Grandma kept this key all her life. But why doesn't it work?
    - who: teacher
      sq: Se porta është e hapur. Nuk e{it} kam mbyllur kurrë.
      en: Because the gate is open. I've never locked it.
    - who: vlora
      sq: Leo, shiko ftoin! Është ende i gjallë!
      en: Leo, look at the quince! It's still alive!
    - who: teacher
      sq: "Ajo nuk më{me} tha lamtumirë. Më{me} tha: “Ujite ftoin, se vij shpejt.”"
      en: She didn't say farewell to me. She said, "Water the quince, I'll be back soon."
    - who: leo
      sq: Dhe ju e{it} keni ujitur për pesëdhjetë vjet?
      en: And you've watered it for fifty years?
    - who: teacher
      sq: Çdo mbrëmje. Tash merre kovën. E{it} ke ti radhën.
      en: Every evening. Now take the bucket. It's your turn.
forms:
  ndodhem: { ndódhet: it is situated, ndódhemi: we are; we find ourselves }
  kufi: { kufírit: "the border (of, to, near)", kufírin: the border (object) }
  pyes: { pýetën: they asked }
  dialekt: { dialéktin: the dialect (object), dialéktet: the dialects, dialéktit: "the dialect (of, to, according to)" }
  urë: { úrës: "the bridge (of, to, across)" }
  çarshi: { çarshínë: the old bazaar (object) }
  kodër: { kódrave: "the hills (of, to, beyond)" }
  portë: { pórtën: the gate (object) }
  banor: { banórët: the residents }
  rrugicë: { rrugícës: of or to the lane }
  mbaj mend: { mbájnë mend: they remember }
  rrënjë: { rrë́njët: the roots }
  luftë: { lúftës: "the war (of, to, after)" }
  kthehem: { u kthýen: they returned }
  mbaj: { mbánte: he/she used to keep; was holding }
  ftua: { ftóin: "the quince (object); the quince tree (object)", ftúa: "quince tree" }
  ujis: { ujíte: water it!; you watered }
  radhë: { rádhën: the turn; the queue (object) }
  lyp: { lýpni: you look for (polite or plural; Kosovo) }
  kovë: { kóvën: the bucket (object) }
  gjuhë: { gjúhe: language (after çfarë; of or to a), gjúhë: "languages" }
  ruaj: { rúajti: he/she kept; he/she saved }
  lidh: { lidh: I tie; it links }
  nxjerr: { nxjerr: "it brings out; it leads (of a road)" }
  im: { tim: "my (masculine; object, to or of)" }
  tunel: { tunéli: the tunnel; a tunnel (after përmes një) }
  shkoj: { shku: gone; go (after me; Kosovo) }
  ndryshoj: { ndryshójnë: they change; they differ }
  makinë: { makínave: of or to the cars }
  tërheq: { tërhíqe: pull it! }
  mendoj: { mendónte: he/she used to think; he/she was thinking }
  vendlindje: { vendlíndjen: the birthplace (object) }
  them: { thë́në: "said; told (participle); saying (after pa)" }
  ha: { hámë: "we eat; a po hamë: shall we eat (Kosovo)" }
  rrotull: { rrótull: "vij rrotull: I go round and round" }
  punoj: { punón: "you work; he/she works; it works" }
  mbyll: { mbýllur: "I close (participle); locked" }
  fjalë: { fjálë: "words" }
  këpucë: { këpúcë: "shoes" }
  familje: { famílje: "families" }
  kush: { kush: "whoever" }
glosses:
  - { id: w9sqa3o7, sq: lyp, en: I look for; I ask for (Kosovo), pos: verb }
  - { id: wv44t5wy, sq: kóvë, en: bucket, pos: noun, gender: f, def: kóva, pl: kóva }
  - { id: wjk34mag, sq: diç, en: something (Kosovo), pos: pronoun }
names: [ Prishtínën, Prishtínës, Prizrénin, Prizrénit, Tiránën, Kúkësit, Gjakóva, Gjakóvës, Péja, Kosóvën, Hasánit ]
