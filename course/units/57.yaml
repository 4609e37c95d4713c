id: ubukf6yr
title: Blessings and condolences
titleSq: Urime dhe ngushëllime
pic: dove
reasons: [ family, partner, roots ]
lessons:
  - id: lm1w2o6y
    title: A blessing
    words:
      - { id: wgmusv1a, sq: bekój, en: I bless, pos: verb, past: bekóva, part: bekúar }
      - { id: w6gs9qeq, sq: bekím, en: blessing, pos: noun, gender: m, def: bekími, pl: bekíme }
      - { id: wb77gajp, sq: mbarësí, en: good fortune; prosperity, pos: noun, gender: f, def: mbarësía, pic: four-leaf-clover }
      - { id: wg1smw43, sq: perëndí, en: god; deity, pos: noun, gender: f, def: perëndía, pl: perëndí }
      - { id: w2o14pcr, sq: amín, en: amen, pos: interjection }
      - { id: w5uo5mrj, sq: dhë́ntë Zóti, en: God grant, pos: phrase }
    sentences:
      - id: sxxzikq0
        sq: Zoti të{you} bekoftë, bir, ty dhe familjen tënde!
        en: May God bless you, son, you and your family!
        also:
          - (Zoti të bekoftë|Të bekoftë Zoti|Perëndia të bekoftë), bir, ty (dhe|e) familjen tënde!
          - Bir, (Zoti të bekoftë|të bekoftë Zoti) ty (dhe|e) familjen tënde!
        gap: bekoftë / bekofsh / bekoi
      - id: s1zz7wa7
        sq: Para{before} dasmës shkuam të{to} merrnim bekimin e{of} gjyshit.
        en: Before the wedding we went to get Grandad's blessing.
        also:
          - (Para|Përpara) dasmës (ne) (shkuam|vajtëm) (të merrnim|për të marrë|që të merrnim) bekimin e gjyshit.
          - (Ne) (shkuam|vajtëm) (të merrnim|për të marrë) bekimin e gjyshit (para|përpara) dasmës.
      - id: sv17a0vf
        sq: Paçi shëndet dhe mbarësi gjithë vitin!
        en: May you (plural) have health and good fortune all year!
        also:
          - (Ju) paçi shëndet (dhe|e) (mbarësi|fat) (gjithë vitin|tërë vitin|gjatë gjithë vitit)!
        gap: Paçi / Paça / Paçin
      - id: s20cuyd3
        sq: Dhëntë Zoti të{to} shihemi prapë së shpejti!
        en: God grant that we see each other again soon!
        also:
          - (Dhëntë|Dashtë) Zoti (të|që të|e) (shihemi|takohemi) (prapë|përsëri|sërish) (së shpejti|shpejt)!
      - id: soh322jc
        sq: Perëndia ju ruajttë kudo që{që} të{to} shkoni!
        en: May God keep you (plural) wherever you go!
        also:
          - ((Perëndia|Zoti) ju (ruajttë|ruajtë)|Ju (ruajttë|ruajtë) (Perëndia|Zoti)) (kudo|ngado) (që të|që|të) shkoni!
      - id: sk68aw5s
        sq: Amin, qofshim gjithmonë bashkë si sot!
        en: Amen, may we always be together like today!
        also:
          - Amin, (qofshim (gjithmonë|gjithnjë|përherë)|gjithmonë qofshim) (bashkë|së bashku) si sot!
        gap: qofshim / qofshin / qofsha
      - id: sf9a9931
        sq: Paçi gjithmonë bekimin e{of} Zotit!
        en: May you (plural) always have God's blessing!
        also:
          - (Ju) (e) paçi (gjithmonë|gjithnjë|përherë) bekimin e (Zotit|Perëndisë)!
          - (Gjithmonë paçi bekimin e (Zotit|Perëndisë)|Paçi bekimin e (Zotit|Perëndisë) gjithmonë)!
      - id: slohc2ue
        sq: Perëndia qoftë me ju gjatë udhëtimit!
        en: May God be with you (plural) during the journey!
        also:
          - ((Perëndia|Zoti) qoftë|Qoftë (Perëndia|Zoti)) me ju gjatë (udhëtimit|rrugës)!
  - id: lo9evenr
    title: A new baby
    words:
      - { id: ww7r5m34, sq: me jétë të gjátë, en: long life (said of a baby), pos: phrase }
      - { id: w8l3auwb, sq: djep, en: cradle, pos: noun, gender: m, def: djépi, pl: djépe }
      - { id: w6d6y8vp, sq: i porsalíndur, en: newborn, pos: adjective, fem: e porsalíndur, pic: baby, also: [ i sapolindur ] }
      - { id: wloenmvt, sq: sýri i keq, en: the evil eye, pos: phrase, pic: nazar-amulet }
      - { id: w6y9gfm5, sq: éngjëll, en: angel, pos: noun, gender: m, def: éngjëlli, pl: éngjëj, pic: baby-angel }
      - { id: wq0h7mj8, sq: vizítë, en: visit, pos: noun, gender: f, def: vizíta, pl: vizíta }
    sentences:
      - id: szk3y2ts
        sq: Me jetë të gjatë, ju rroftë vajza!
        en: Long life to her, may your (plural) daughter live long!
        also:
          - (Qoftë) me jetë të gjatë, ju rroftë (vajza|goca|çupa)!
          - Ju rroftë (vajza|goca), me jetë të gjatë!
          - (Pastë) jetë të gjatë, ju rroftë (vajza|goca)!
        gap: rroftë / rrofshin / rrofsha
      - id: s29u7geh
        sq: Po{ing} fle në djep si një engjëll.
        en: He is sleeping in the cradle like an angel.
        also:
          - (Ai) (po fle|fle|është duke fjetur) (në djep si (një) engjëll|si (një) engjëll në djep).
      - id: s2bidtyj
        sq: Nesër do të shkojmë për vizitë te foshnja e porsalindur.
        en: Tomorrow we'll go to visit the newborn baby.
        also:
          - Nesër (ne) do (të) shkojmë (për vizitë te (foshnja|bebja) e (porsalindur|sapolindur)|(të vizitojmë|për të vizituar) (foshnjën|beben) e (porsalindur|sapolindur)).
          - (Ne) do (të) shkojmë nesër për vizitë te (foshnja|bebja) e (porsalindur|sapolindur).
      - id: sw2de8tw
        sq: U rrittë i shëndetshëm dhe u bëftë njëqind vjeç!
        en: May he grow up healthy and live to be a hundred!
        also:
          - U rrittë (i shëndetshëm|me shëndet) (dhe|e) u bëftë njëqind (vjeç)!
        gap: u bëftë / u bëfshin / u bë
      - id: s9eo1jgu
        sq: Mos e{it} zëntë syri i keq këtë vogëlush!
        en: May the evil eye not catch this little one!
        also:
          - Mos e (zëntë|marrtë) syri i keq këtë (vogëlush|vogëlushe)!
          - Këtë (vogëlush|vogëlushe) mos e (zëntë|marrtë) syri i keq!
        gap: Mos / Nuk / Pa
      - id: stts02f6
        sq: Faleminderit për vizitën, ju ardhshim për gëzime!
        en: Thank you for the visit, may we come to you (plural) on happy occasions!
        also:
          - (Ju) faleminderit për vizitën, (ju) ardhshim (për|në|ndër) gëzime!
      - id: skbyo8q6
        sq: A beson gjyshja jote në syrin e keq?
        en: Does your (informal) grandmother believe in the evil eye?
        also:
          - ((A) beson gjyshja jote|Gjyshja jote (a) beson) (në syrin e keq|te syri i keq)?
          - ((A) i beson gjyshja jote|Gjyshja jote (a) i beson) syrit të keq?
      - id: stkhppvr
        sq: Shikojeni si fle, qenka një engjëll i vërtetë!
        en: "Look how he sleeps: why, he's a real angel! (plural)"
        also:
          - (Shikojeni|Shikoni|Shiheni|Shihni) (se) si (po) fle, (ai) qenka (një) engjëll i vërtetë!
  - id: lpegk4je
    title: "A new couple, a new home"
    words:
      - { id: wlxsd2ky, sq: u trashëgófshi, en: may your marriage be long and happy, pos: phrase }
      - { id: wcupwzv5, sq: prag, en: threshold; doorstep, pos: noun, gender: m, def: prágu, pl: prágje }
      - { id: w9zpez2b, sq: bollë́k, en: plenty; abundance, pos: noun, gender: m, def: bollë́ku }
      - { id: wbbpcsrw, sq: harmoní, en: harmony, pos: noun, gender: f, def: harmonía }
      - { id: wtcovq94, sq: me kë́mbë të mbárë, en: with a lucky start, pos: phrase, note: "Said when someone enters a new home, job or family." }
      - { id: wldhz9gg, sq: përjétë, en: for life, pos: adverb }
    sentences:
      - id: s7u801yj
        sq: U trashëgofshi dhe u plakshi bashkë!
        en: May your marriage be long and happy, and may you grow old together!
        also:
          - U trashëgofshi (dhe|e) u plakshi (bashkë|së bashku)!
        gap: u plakshi / u plakën / u plakshim
      - id: sw38ewwa
        sq: E gëzofshi shtëpinë e re, me këmbë të mbarë!
        en: May you (plural) enjoy the new house, with a lucky start!
        also:
          - (E) gëzofshi shtëpinë e re, (hyfshi) me këmbë të mbarë!
          - Me këmbë të mbarë, (e) gëzofshi shtëpinë e re!
        gap: gëzofshi / gëzofshin / gëzofsha
      - id: szwinvad
        sq: Nusja e{it} kalon pragun me këmbën e djathtë.
        en: The bride crosses the threshold with her right foot.
        also:
          - Nusja (e) (kalon|kapërcen) pragun me këmbën e djathtë.
          - Nusja e (kalon|kapërcen) me këmbën e djathtë pragun.
      - id: sf5rz5qa
        sq: Kjo shtëpi pastë gjithmonë bukë dhe bollëk!
        en: May this house always have bread and plenty!
        also:
          - Kjo shtëpi pastë (gjithmonë|gjithnjë|përherë) bukë (dhe|e) bollëk!
          - Pastë (gjithmonë|gjithnjë|përherë) bukë (dhe|e) bollëk kjo shtëpi!
          - (Kjo shtëpi pastë gjithmonë bukë (dhe|e) (begati|bereket)|Pastë gjithmonë bukë (dhe|e) (begati|bereket) kjo shtëpi)!
      - id: sn4dupvv
        sq: Jetofshin në paqe dhe në harmoni!
        en: May they live in peace and in harmony!
        also:
          - (Ata|Ato|) (jetofshin|rrofshin) në paqe (dhe|e) (në) harmoni!
        gap: Jetofshin / Jetofshim / Jetoftë
      - id: sjik2ebv
        sq: Qofshi të lumtur përjetë, ti dhe Ema!
        en: May you be happy for life, you and Ema!
        also:
          - Qofshi (të lumtur (përjetë|gjithë jetën|përgjithmonë)|përjetë të lumtur), ti (dhe|e) Ema!
          - Ti (dhe|e) Ema qofshi të lumtur (përjetë|gjithë jetën|përgjithmonë)!
          - Qofshi të lumtur (për jetë|për gjithë jetën), ti (dhe|e) Ema!
      - id: sz338qyn
        sq: Mos rrini në prag, futuni brenda!
        en: Don't stand on the doorstep, come inside! (plural)
        also:
          - Mos (rrini|qëndroni) (në prag|te pragu|në prag të derës), (futuni|hyni|ejani|hajdeni) brenda!
      - id: s9dph02a
        sq: Dhëndri premton se do ta dojë përjetë.
        en: The groom promises that he will love her for life.
        also:
          - Dhëndri (i) premton (se|që) do ta (dojë|dashurojë) (atë) (përjetë|gjithë jetën|për gjithë jetën|përgjithmonë).
  - id: l8qcpf8s
    title: Offering condolences
    words:
      - { id: wwwu3bp8, sq: ngushëllím, en: condolence; comfort, pos: noun, gender: m, def: ngushëllími, pl: ngushëllíme }
      - { id: w1czc8qr, sq: ngushëllój, en: I console; I offer condolences, pos: verb, past: ngushëllóva, part: ngushëllúar, pic: people-hugging }
      - { id: wm3g9o0g, sq: ndërrój jétë, en: I pass away, pos: phrase }
      - { id: wgjnnvvr, sq: hidhërím, en: sorrow, pos: noun, gender: m, def: hidhërími, pl: hidhëríme, pic: crying-face }
      - { id: wscbi5s3, sq: të rróni vétë, en: may you yourselves live on (said to mourners), pos: phrase }
      - { id: wapgbul6, sq: i dhímbshëm, en: painful, pos: adjective, fem: e dhímbshme }
    sentences:
      - id: s1u51g18
        sq: Ngushëllime, më{me} vjen shumë keq për babanë tuaj.
        en: My condolences, I am very sorry about your (polite) father.
        also:
          - (Ngushëllime|Ngushëllimet e mia), më (vjen|erdhi) shumë keq për babanë tuaj.
          - (Ngushëllime|Ngushëllimet e mia), më (vjen|erdhi) shumë keq për (babain|babin) tuaj.
      - id: s203k5ce
        sq: Fqinji ynë ndërroi jetë mbrëmë, në moshën nëntëdhjetë vjeç.
        en: Our neighbour passed away last night, at the age of ninety.
        also:
          - ((Fqinji|Komshiu) ynë ndërroi jetë mbrëmë|Mbrëmë ndërroi jetë (fqinji|komshiu) ynë|Mbrëmë (fqinji|komshiu) ynë ndërroi jetë), në moshën (nëntëdhjetë vjeç|nëntëdhjetëvjeçare).
          - (Fqinji ynë|Komshiu ynë|Fqinja jonë) (ndërroi jetë|u nda nga jeta) mbrëmë, në moshën nëntëdhjetëvjeçare.
          - ((Fqinji|Komshiu) ynë u nda nga jeta mbrëmë, në moshën nëntëdhjetë vjeç|Fqinja jonë (ndërroi jetë|u nda nga jeta) mbrëmë, në moshën nëntëdhjetë (vjeç|vjeçe)).
      - id: sacnstbb
        sq: E gjithë lagjja shkoi ta ngushëllonte familjen.
        en: The whole neighbourhood went to offer condolences to the family.
        also:
          - (E gjithë|Gjithë|E tërë|Tërë) lagjja (shkoi|vajti) ((ta|të) ngushëllonte|për (të|ta) ngushëlluar) familjen.
      - id: suq0wxia
        sq: Të rroni vetë dhe ta kujtoni gjithmonë!
        en: May you yourselves live on and always remember him!
        also:
          - (Të rroni vetë|Të rroni) (dhe|e) ta (kujtoni|mbani mend) (gjithmonë|gjithnjë)!
          - Rrofshi vetë (dhe|e) e kujtofshi gjithmonë!
      - id: s20lmq4k
        sq: Mos paçi më{more} hidhërime në këtë shtëpi!
        en: May you (plural) have no more sorrows in this house!
        also:
          - Mos paçi (më hidhërime|më hidhërim|hidhërime të tjera) në këtë shtëpi!
          - Në këtë shtëpi mos paçi më (hidhërime|hidhërim)!
        gap: paçi / paçim / kishit
      - id: s3c609fi
        sq: Është një humbje e dhimbshme, Zoti ju dhëntë forcë.
        en: It is a painful loss, may God give you (plural) strength.
        also:
          - Është (një) humbje e dhimbshme, (Zoti ju dhëntë|ju dhëntë Zoti|Perëndia ju dhëntë) (forcë|fuqi).
        gap: dhëntë / dha / dhënë
      - id: sl9opk0p
        sq: E{it} ndaj me ju këtë hidhërim të madh.
        en: I share this great sorrow with you (plural).
        also:
          - (Unë) (e) ndaj (me ju këtë (hidhërim të madh|dhimbje të madhe)|këtë (hidhërim të madh|dhimbje të madhe) me ju).
          - Këtë hidhërim të madh e ndaj me ju.
      - id: sxeb9n30
        sq: Vdekja e saj qe shumë e dhimbshme për ne.
        en: Her death was very painful for us.
        also:
          - Vdekja e saj (qe|ishte|ka qenë) shumë e (dhimbshme|dhembshme) për ne.
          - Për ne vdekja e saj (qe|ishte|ka qenë) shumë e (dhimbshme|dhembshme).
  - id: l3srzwsb
    title: The last farewell
    words:
      - { id: wuljojvq, sq: varrím, en: funeral, pos: noun, gender: m, def: varrími, pl: varríme, pic: coffin }
      - { id: w1zwj4bk, sq: varr, en: grave, pos: noun, gender: m, def: várri, pl: várre, pic: headstone }
      - { id: wtyg8l8h, sq: prift, en: priest, pos: noun, gender: m, def: prífti, pl: priftërínj }
      - { id: wz51boe8, sq: hóxhë, en: imam, pos: noun, gender: m, def: hóxha, pl: hoxhallárë, also: [ imam ] }
      - { id: wdwxntr5, sq: lútje, en: prayer; plea, pos: noun, gender: f, def: lútja, pl: lútje, pic: palms-up-together }
      - { id: wefzs47u, sq: parájsë, en: paradise; heaven, pos: noun, gender: f, def: parájsa }
    sentences:
      - id: s6pmf8pz
        sq: Varrimi bëhet nesër në orën dymbëdhjetë.
        en: The funeral is being held tomorrow at twelve o'clock.
        also:
          - Varrimi (bëhet|do të bëhet|është|zhvillohet|do të zhvillohet) nesër në (orën) dymbëdhjetë.
          - Nesër në (orën) dymbëdhjetë (bëhet|do të bëhet) varrimi.
          - (Varrimi|Funerali) (bëhet|do të bëhet|mbahet|do të mbahet|zhvillohet) nesër në (orën) dymbëdhjetë.
      - id: sp8rhzqa
        sq: Leo çoi lule te varri i{of} stërgjyshit.
        en: Leo took flowers to his great-grandfather's grave.
        also:
          - Leo çoi lule (te varri i|në varrin e) stërgjyshit (të tij|të vet|).
      - id: s94p10jg
        sq: Prifti dhe hoxha erdhën bashkë për ngushëllim.
        en: The priest and the imam came together to offer condolences.
        also:
          - Prifti (dhe|e) (hoxha|imami) erdhën (bashkë|së bashku) (për ngushëllim|për të ngushëlluar|të ngushëllonin).
      - id: saxcfg88
        sq: Zoti i{them} dëgjoftë lutjet e tua, nënë!
        en: May God hear your prayers, mother!
        also:
          - (Zoti|Perëndia) ((i) dëgjoftë lutjet e tua|t'i dëgjoftë lutjet), nënë!
          - Nënë, (Zoti|Perëndia) ((i) dëgjoftë lutjet e tua|t'i dëgjoftë lutjet)!
          - T'i dëgjoftë Zoti lutjet, nënë!
        gap: dëgjoftë / dëgjofshin / dëgjofsh
      - id: sij9i0cz
        sq: Ishte grua e mirë, i{him} qoftë shpirti në parajsë!
        en: She was a good woman, may her soul be in heaven!
        also:
          - (Ajo) (ishte|ka qenë) (një) grua e mirë, (i qoftë shpirti|shpirti i qoftë|shpirti i saj qoftë|qoftë shpirti i saj) në parajsë!
      - id: soawydl8
        sq: Pushoftë në paqe, nuk do ta harrojmë kurrë.
        en: May he rest in peace, we will never forget him.
        also:
          - (Pushoftë|U prehtë) në paqe, (ne) (nuk do ta harrojmë (kurrë|asnjëherë)|kurrë nuk do ta harrojmë).
        gap: Pushoftë / Pushofsh / Pushoi
      - id: si33uxj4
        sq: A duhet të{to} çojmë lule në varrim?
        en: Should we take flowers to the funeral?
        also:
          - (A) (duhet) të çojmë lule në (varrim|funeral)?
      - id: s9x7dicn
        sq: Thonë se njerëzit e mirë shkojnë në parajsë kur vdesin.
        en: They say that good people go to heaven when they die.
        also:
          - (Thonë|Thuhet|Ata thonë) (se|që) (njerëzit e mirë shkojnë në parajsë kur vdesin|kur vdesin, njerëzit e mirë shkojnë në parajsë|njerëzit e mirë, kur vdesin, shkojnë në parajsë).
  - id: lsidrb3t
    title: Everyday blessings
    words:
      - { id: w7u5z35r, sq: të lúmshin dúart, en: bless your hands (praise for a cook or maker), pos: phrase }
      - { id: wfiis17e, sq: shpërbléj, en: I reward; I repay, pos: verb, past: shpërbléva, part: shpërblýer }
      - { id: wm58dxhj, sq: mirësí, en: kindness, pos: noun, gender: f, def: mirësía, pl: mirësí }
      - { id: woq3re1e, sq: filxhán, en: cup, pos: noun, gender: m, def: filxháni, pl: filxhánë, pic: teacup-without-handle }
      - { id: wcha9w40, sq: mallkój, en: I curse, pos: verb, past: mallkóva, part: mallkúar }
      - { id: wxp6ra3s, sq: larg qóftë, en: God forbid, pos: phrase }
    sentences:
      - id: sxhlugzx
        sq: Të lumshin duart, byreku qenka i mrekullueshëm!
        en: Bless your hands, the byrek is wonderful! (informal)
        also:
          - Të lumshin duart, (byreku (qenka|është) (i mrekullueshëm|mrekulli)|(qenka|është) (i mrekullueshëm|mrekulli) byreku)!
      - id: sg9ct3fs
        sq: Zoti ta shpërbleftë gjithë këtë mirësi!
        en: May God repay you (informal) for all this kindness!
        also:
          - (Zoti ta shpërbleftë|Ta shpërbleftë Zoti) (gjithë|të gjithë|tërë) këtë mirësi!
          - (Zoti të shpërbleftë|Të shpërbleftë Zoti) për (gjithë|të gjithë|tërë) këtë mirësi!
          - (Zoti ta shpërbleftë|Ta shpërbleftë Zoti) për (gjithë|të gjithë|tërë) këtë mirësi!
        gap: shpërbleftë / shpërblefsh / shpërbleu
      - id: sud11btu
        sq: "Gjyshi ngriti filxhanin dhe tha: \"Rrofshi sa malet!\""
        en: Grandad raised his cup and said, "May you all live as long as the mountains!"
        also:
          - "Gjyshi (e) ngriti filxhanin (e tij) (dhe|e) tha: \"(Rrofshi|Jetofshi) sa malet!\""
          - 'Gjyshi (e) ngriti filxhanin (e tij) (dhe|e) tha: "(Rrofshi|Jetofshi) (të gjithë) sa malet!"'
        gap: Rrofshi / Rrofshin / Rroftë
      - id: skzxt9ua
        sq: Larg qoftë, mos na ndodhtë kurrë një gjë e tillë!
        en: God forbid, may such a thing never happen to us!
        also:
          - (Larg qoftë|Qoftë larg|Mos o Zot|Zoti na (ruajttë|ruajtë)), (mos na ndodhtë kurrë (një gjë e tillë|diçka e tillë)|(një gjë e tillë|diçka e tillë) mos na ndodhtë kurrë)!
        gap: mos / nuk / jo
      - id: s4n327rq
        sq: Gjyshja nuk mallkonte njeri, vetëm televizorin.
        en: Grandma never used to curse anyone, only the television.
        also:
          - Gjyshja nuk mallkonte (kurrë) (njeri|askënd|asnjeri), (vetëm televizorin|veç televizorit|përveç televizorit).
      - id: sp9yyf9e
        sq: Të{you} shkoftë mbarë sot në intervistë!
        en: May it go well for you (informal) at the interview today!
        also:
          - Të (shkoftë|ectë) mbarë (sot në intervistë|në intervistë sot|intervista sot|sot intervista)!
          - Të (shkoftë|vaftë) (mbarë|mirë) (sot në intervistë|në intervistë sot|intervista sot|sot intervista)!
      - id: s5q23ljr
        sq: Edhe juve ju ardhshin vetëm lajme të mira!
        en: May only good news come to you (plural) too!
        also:
          - Ju ardhshin (edhe juve vetëm lajme të mira|vetëm lajme të mira edhe juve)!
      - id: sg3fbtyc
        sq: E{it} falënderoj Zotin për mirësinë tuaj.
        en: I thank God for your (polite) kindness.
        also:
          - (Unë) (e) falënderoj (Zotin|Perëndinë) për mirësinë tuaj.
story:
  title: The wrong pocket
  scene: "Ema has two visits to pay today: one to a new baby and one to a family in mourning. She rehearses first."
  lines:
    - who: ema
      sq: Jam gati. Urimet për foshnjën i{them} kam në xhepin e majtë, ngushëllimet në të djathtin.
      en: I'm ready. I've got the wishes for the baby in my left pocket and the condolences in the right.
    - who: drita
      sq: Hajde të{to} bëjmë një provë. Unë jam nëna dhe ky është djepi.
      en: Let's have a rehearsal. I'm the mother and this is the cradle.
    - who: ema
      sq: Më{me} vjen shumë keq. Qoftë i fundit!
      en: I'm so sorry. May it be the last!
    - who: drita
      sq: Larg qoftë! Ata duan edhe tre të tjerë! Xhepi tjetër, shpirt.
      en: God forbid! They want three more! The other pocket, my dear.
    - who: ema
      sq: Më fal. Me jetë të gjatë! U rrittë me nënë e{and} me baba!
      en: Sorry. Long life to him! May he grow up with his mother and father!
    - who: drita
      sq: Të lumtë! Tani jemi te familja e{of} këpucarit, që ndërroi jetë njëqind vjeç.
      en: Well done! Now we're with the family of the shoemaker, who has passed away at a hundred.
    - who: ema
      sq: Sa i qetë qenka! A fle gjithë natën?
      en: How peaceful he is! Does he sleep all night?
    - who: drita
      sq: Bobo! Zoti na ruajttë! Baba, thuaji ti diçka.
      en: Oh no! God preserve us! Dad, you say something to her.
    - who: ema
      sq: Më{more} mirë të{to} mos vij. Do{will} t'i ofendoj të gjithë.
      en: I'd better not come. I'll offend everyone.
    - who: sokol
      sq: Dëgjo, bijë. Njerëzit harrojnë çfarë the, por nuk harrojnë që erdhe.
      en: Listen, my girl. People forget what you said, but they don't forget that you came.
    - who: ema
      sq: Po{but} ti, gjysh, si i{them} mban mend gjithë këto fjalë?
      en: But Grandad, how do you remember all these words?
    - who: sokol
      sq: "Nuk i{them} mbaj mend. Jap dorën, kollitem pak dhe them: \"Paçi shëndet!\""
      en: I don't. I shake hands, cough a little and say, "May you have health!"
    - who: ema
      sq: Në dasma apo në varrime?
      en: At weddings or at funerals?
    - who: sokol
      sq: Kudo, prej tetëdhjetë vjetësh. Ndryshoj vetëm fytyrën.
      en: Everywhere, for eighty years. I only change my face.
    - who: drita
      sq: Edhe në dasmën time vetëm atë the? Unë qava një orë!
      en: Was that all you said at my wedding too? I cried for an hour!
    - who: sokol
      sq: Eh, atë ditë u kollita shumë bukur.
      en: Ah well, I coughed beautifully that day.
glosses:
  - { id: worri34c, sq: krýet shëndósh, en: my condolences (Kosovo), pos: phrase }
  - { id: wl004jqo, sq: rroj, en: I live, pos: verb }
  - { id: wlt2kx7g, sq: bíjë, en: daughter; my girl, pos: noun, gender: f, def: bíja }
  - { id: wdc2g49m, sq: shëndóshë e mírë, en: safe and sound, pos: phrase }
  - { id: wqbr8nff, sq: u préhtë në páqe, en: may he or she rest in peace, pos: phrase }
forms:
  jam: { qófsha: may I be, qofsh: may you be, qófshim: may we be, qófshi: may you be (polite or plural), qófshin: may they be, qe: he/she/it was; you were (simple past) }
  kam: { páça: may I have, paç: may you have, pástë: may he/she/it have, páçim: may we have, páçi: may you have (polite or plural), páçin: may they have }
  jetoj: { jetófsha: may I live, jetófsh: may you live, jetóftë: may he/she live, jetófshim: may we live, jetófshi: may you live (polite or plural), jetófshin: may they live, jetójë: (that he/she) live }
  vij: { árdhtë: may he/she/it come, árdhshim: may we come, árdhshin: may they come, vjen: "you come; he/she/it comes; më vjen keq: I am sorry" }
  jap: { dhë́ntë: may he/she give }
  shërohem: { u shërófsh: may you get well }
  mërzitem: { u mërzítsh: may you be sad }
  bekoj: { bekóftë: may he/she bless }
  marr: { mérrnim: we were taking; get (after të in the past) }
  bekim: { bekímin: the blessing (object) }
  ruaj: { rúajttë: may he/she keep safe }
  rroj: { rróftë: may he/she live long, rrófshi: may you live long (polite or plural) }
  rritem: { u rríttë: may he/she grow up }
  bëhem: { u bë́ftë: may he/she become, bë́het: "he/she/it becomes; it gets; it is done; it is held" }
  zë/catch: { zë́ntë: may it catch }
  vizitë: { vizítën: the visit (object) }
  plakem: { u plákshi: may you grow old (polite or plural) }
  e gëzofsh: { e gëzófshi: may you enjoy it (polite or plural) }
  prag: { prágun: the threshold (object) }
  këmbë: { kë́mbën: the foot; the leg (object) }
  ndërroj jetë: { ndërrói jétë: he/she passed away }
  ngushëlloj: { ngushëllónte: he/she was consoling; console (after të in the past) }
  kujtoj: { kujtóni: you remember (polite or plural) }
  çoj: { çói: he/she took (somewhere), çójmë: we take (somewhere) }
  stërgjysh: { stërgjýshit: "(of, to) the great-grandfather" }
  dëgjoj: { dëgjóftë: may he/she hear }
  lutje: { lútjet: the prayers }
  pushoj: { pushóftë: may he/she rest }
  harroj: { harrójmë: we forget, harrójnë: they forget }
  shpërblej: { shpërbléftë: may he/she repay }
  ngre: { ngríti: he/she raised }
  filxhan: { filxhánin: the cup (object) }
  mal: { málet: the mountains }
  ndodh: { ndódhtë: may it happen }
  mallkoj: { mallkónte: he/she used to curse }
  foshnjë: { fóshnjën: the baby (object) }
  ngushëllim: { ngushëllímet: the condolences }
  i djathtë: { të djáthtin: the right one (object) }
  këpucar: { këpucárit: "(of, to) the shoemaker" }
  fytyrë: { fytýrën: the face (object) }
  tjetër: { të tjérë: other; more (masculine plural) }
  ju: { júve: to you (polite or plural) }
  të gjithë: { e gjíthë: the whole; all }
  zot: { zótit: "(of, to) God; (of, to) Mr", zótin: God; Mr (object) }
  udhëtim: { udhëtímit: "(of, to) the journey" }
  syri i keq: { sýrin e keq: the evil eye (object) }
  shikoj: { shikójeni: "look at him, her or it (polite or plural command)" }
  futem: { fútuni: come in; go in (polite or plural command) }
  premtoj: { premtón: you promise; he/she promises }
  dua: { dójë: he/she love; he/she want (subjunctive) }
  vdes: { vdésin: they die }
  mirësi: { mirësínë: the kindness (object) }
  largohem: { largóhesh: you leave }
  qoftë: { qóftë: "may he/she be" }
  shkoj: { shkói: "he/she went; it went" }
  lule: { lúle: "flowers" }
  mbarë: { mbárë: "good, lucky (after a linking article)" }
  fjalë: { fjálë: "words" }
  dorë: { dórën: "the hand (object); jap dorën: I shake hands" }
  edhe: { edhé: "even; more (before an amount)" }
