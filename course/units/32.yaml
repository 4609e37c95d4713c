id: uuqqqidc
title: In the kitchen
titleSq: Në kuzhinë
pic: cooking
reasons: [ partner, family ]
lessons:
  - id: lgionwn4
    title: Pass me the flour
    words:
      - { id: wz54ju4j, sq: përgatít, en: I prepare, pos: verb, past: përgatíta, part: përgatítur, also: [ përgatis ] }
      - { id: wzm5kxf3, sq: míell, en: flour, pos: noun, gender: m, def: míelli }
      - { id: wglsrs9r, sq: vaj, en: oil, pos: noun, gender: m, def: váji, pl: vájra }
      - { id: whqh0ejb, sq: gjálpë, en: butter, pos: noun, gender: m, def: gjálpi, pic: butter }
      - { id: w78bobfy, sq: kos, en: yoghurt, pos: noun, gender: m, def: kósi }
      - { id: wix8a0g6, sq: ma, en: it to me, pos: pronoun, note: '"Më" and "e" joined into one word.' }
    sentences:
      - id: s45wnid4
        sq: Ma jep pak vajin, të lutem.
        en: Pass me the oil a moment, please.
        also:
          - (Ma|Më) (jep|kalo) (pak) vajin, të lutem.
          - (Ma|Më) (jepni|kaloni) (pak) vajin, ju lutem.
          - Të lutem, (ma|më) (jep|kalo) (pak) vajin.
        gap: Ma / Ta / Na
      - id: siwzh92c
        sq: Nxirre gjalpin nga frigoriferi.
        en: Take the butter out of the fridge.
        also:
          - (Nxirr|Nxirrni|Nxirreni|Hiqe) gjalpin nga frigoriferi.
        gap: Nxirre / Nxori / Nxjerrim
      - id: s8n3somw
        sq: Për byrekun na duhen miell, vaj dhe kos.
        en: For the byrek we need flour, oil and yoghurt.
        also:
          - Për (byrekun|byrek) (na duhen|na duhet|kemi nevojë për) miell, vaj (dhe|e) kos.
          - (Na duhen|Na duhet|Kemi nevojë për) miell, vaj (dhe|e) kos për (byrekun|byrek).
      - id: scs4hc2n
        sq: Më{me} ndihmo të{to} përgatit darkën.
        en: Help me prepare dinner.
        also:
          - (Më ndihmo|Ndihmomë|Më ndihmoni|Ndihmomëni) (të|ta) (përgatit|përgatis|bëj gati) darkën.
      - id: sb34wfyb
        sq: Merre miellin dhe vëre mbi tavolinë.
        en: Take the flour and put it on the table.
        also:
          - (Merre|Merr) miellin (dhe|e) (vëre|vendose) (mbi|në) tavolinë.
          - (Merreni|Merrni) miellin (dhe|e) (vëreni|vendoseni) (mbi|në) tavolinë.
        gap: vëre / vëri / vuri
      - id: spy8plhk
        sq: Kosin ta sjell unë tani.
        en: I'll bring you the yoghurt now.
        also:
          - (Unë) (po|do) ta sjell kosin tani.
          - (Unë) ta sjell (kosin tani|tani kosin).
          - Tani (po|do) ta sjell kosin.
          - (Po) jua sjell kosin tani.
          - Kosin (po) (ta|jua) sjell (unë) tani.
          - (Unë) (do të ta|do të të|po ta|po të|do t'jua|do t'ju) sjell (kosin tani|tani kosin).
          - Tani (do të ta|do të të|po të|do t'jua|do t'ju) sjell kosin.
      - id: sqb7kh7e
        sq: Përgatite ti sallatën, unë nuk kam kohë.
        en: You prepare the salad, I don't have time.
        also:
          - (Përgatite|Përgatit|Bëje) ti sallatën, (se) (unë) nuk kam kohë.
          - Sallatën (përgatite|bëje) ti, (se) (unë) nuk kam kohë.
          - Përgatiteni ju sallatën, (unë) nuk kam kohë.
          - Ti (përgatit|përgatite|bëj|bëje) sallatën, (se) (unë) nuk kam kohë.
      - id: soawp53a
        sq: Gjeje ti vajin, unë nuk po{ing} e{it} shoh.
        en: You find the oil, I can't see it.
        also:
          - ((Gjeje|Gjej) ti vajin|Ti (gjej|gjeje) vajin|Vajin gjeje ti|Gjejeni ju vajin), (se) (unë) nuk ((po) e (shoh|shikoj) (dot)|mund ta shoh).
  - id: ltcnokjx
    title: Pots and pans
    words:
      - { id: wu2cyp6p, sq: tenxhére, en: cooking pot, pos: noun, gender: f, def: tenxhérja, pl: tenxhére, pic: pot-of-food }
      - { id: wbrfxcv9, sq: tigán, en: frying pan, pos: noun, gender: m, def: tigáni, pl: tigánë, pic: cooking }
      - { id: wsl5ijt3, sq: tepsí, en: baking tray, pos: noun, gender: f, def: tepsía, pl: tepsí }
      - { id: wkqhma5y, sq: tas, en: bowl, pos: noun, gender: m, def: tási, pl: táse, pic: bowl-with-spoon }
      - { id: wm57gxqm, sq: sóbë, en: cooker; stove, pos: noun, gender: f, def: sóba, pl: sóba }
      - { id: wpxvnnl2, sq: i nxéhtë, en: hot, pos: adjective, fem: e nxéhtë }
    sentences:
      - id: s6jia6im
        sq: Mos e{it} prek tiganin, është i nxehtë!
        en: Don't touch the frying pan, it's hot!
        also:
          - Mos (e) (prek|prekni) tiganin, (se) është i nxehtë!
        gap: prek / preke / preka
      - id: s5ofunsj
        sq: Mbushe tenxheren me ujë.
        en: Fill the pot with water.
        also:
          - (Mbush|Mbushni|Mbusheni) tenxheren me ujë.
          - Tenxheren (mbushe|mbusheni) me ujë.
        gap: Mbushe / Mbushi / Mbusha
      - id: s1l2p6hy
        sq: Fute tepsinë në furrë.
        en: Put the baking tray in the oven.
        also:
          - (Fut|Futni|Futeni|Vëre|Vëreni|Vendose|Vendoseni) tepsinë në furrë.
          - (Fute|Fut|Futni|Futeni|Vër|Vëre|Vëreni|Vendos|Vendose|Vendosni|Vendoseni) (tepsinë|tavën) në furrë.
      - id: sf0zg84a
        sq: Ma sill atë tasin e madh.
        en: Bring me that big bowl.
        also:
          - (Ma|Më) (sill|sillni) atë (tasin e madh|tas të madh).
          - (Sillma|Sillmë) atë (tasin e madh|tas të madh).
      - id: shnz5rbx
        sq: Hiqe tenxheren nga soba.
        en: Take the pot off the cooker.
        also:
          - (Hiq|Hiqni|Hiqeni) tenxheren nga soba.
          - Tenxheren (hiqe|hiqeni) nga soba.
      - id: sq77102q
        sq: Thyeji vezët në një tas.
        en: Break the eggs into a bowl.
        also:
          - (Thyej|Thyeni|Thyejini) vezët në (një) tas.
        gap: Thyeji / Thyeje / Theva
      - id: s58uu90n
        sq: Laje tepsinë me ujë të nxehtë.
        en: Wash the baking tray with hot water.
        also:
          - (Laj|Lani|Lajeni) tepsinë me ujë të nxehtë.
          - Tepsinë (laje|lajeni) me ujë të nxehtë.
          - (Laje|Laj|Lani|Lajeni) (tepsinë|tavën) me ujë të (nxehtë|ngrohtë).
      - id: s1pnv2go
        sq: Kujdes kur ta kapësh tenxheren!
        en: Careful when you grab the pot!
        also:
          - (Ki) kujdes kur ((ta|të) kapësh|(e) kap) tenxheren!
          - (Kini) kujdes kur (ta|të|e) kapni tenxheren!
          - (Bëj kujdes kur (ta|të) kapësh|Bëni kujdes kur (ta|të) kapni) tenxheren!
  - id: l2fy262s
    title: Peel and chop
    words:
      - { id: wk30cg8s, sq: qépë, en: onion, pos: noun, gender: f, def: qépa, pl: qépë, pic: onion }
      - { id: wxucxzlf, sq: húdhër, en: garlic, pos: noun, gender: f, def: húdhra, pl: húdhra, pic: garlic }
      - { id: wm8zrzf7, sq: spec, en: pepper (vegetable), pos: noun, gender: m, def: spéci, pl: spéca, pic: bell-pepper }
      - { id: w266b0yn, sq: qërój, en: I peel, pos: verb, past: qëróva, part: qërúar }
      - { id: wcksz1sl, sq: grij, en: I chop; I mince, pos: verb, past: gríva, part: grírë }
      - { id: wym3g1cn, sq: fasúle, en: bean, pos: noun, gender: f, def: fasúlja, pl: fasúle, pic: beans }
    sentences:
      - id: szhcpkn2
        sq: Qëroji patatet dhe laji mirë.
        en: Peel the potatoes and wash them well.
        also:
          - (Qëroji|Qëro) patatet (dhe|e) laji mirë.
          - (Qërojini|Qëroni) patatet (dhe|e) lajini mirë.
        gap: laji / laje / lahu
      - id: s9s16oxj
        sq: Grije qepën me këtë thikë.
        en: Chop the onion with this knife.
        also:
          - (Grij|Grini|Grijeni|Prite|Priteni) qepën me këtë thikë.
          - Qepën (grije|grijeni) me këtë thikë.
        gap: Grije / Griji / Griva
      - id: ssogm948
        sq: Mos i{him} hidh shumë hudhër!
        en: Don't put a lot of garlic in it!
        also:
          - Mos (i) (hidh|hidhni|vër|vini|fut|futni) shumë (hudhër|hudhra)!
      - id: szqnj5jo
        sq: Lëri fasulet në ujë gjithë natën.
        en: Leave the beans in water all night.
        also:
          - (Lëri|Lër|Lini|Lërini) fasulet në ujë (gjithë|tërë) natën.
          - Fasulet (lëri|lërini) në ujë (gjithë|tërë) natën.
        gap: Lëri / Lëre / Lashë
      - id: syqabosi
        sq: Mbushi specat me oriz.
        en: Fill the peppers with rice.
        also:
          - (Mbush|Mbushni|Mbushini) specat me oriz.
          - Specat (mbushi|mbushini) me oriz.
      - id: smja4u28
        sq: Nuk po{ing} qaj, po{ing} grij qepë.
        en: I'm not crying, I'm chopping onions.
        also:
          - (Unë) nuk po qaj, po (grij|pres) (qepë|qepët).
      - id: s2kaphhe
        sq: Hudhrën ta qëroj unë, ti shiko fasulet.
        en: I'll peel the garlic for you, you watch the beans.
        also:
          - Hudhrën (po) ta qëroj unë, ti (shiko|shikoji|shih) fasulet.
          - (Po) ta qëroj unë hudhrën, ti (shiko|shikoji|shih) fasulet.
          - Unë (po|do) ta qëroj hudhrën, ti (shiko|shikoji|shih) fasulet.
          - (Hudhrën (po) ta qëroj unë|(Unë) do (ta|të) qëroj hudhrën për ty|(Unë) do të ta qëroj hudhrën), ti (shiko|shikoji|shih|shihi) fasulet.
      - id: spcjv2h1
        sq: Prite specin në copa të vogla.
        en: Cut the pepper into small pieces.
        also:
          - (Prite|Prit|Priteni|Prisni|Grije|Grijeni) specin në copa të vogla.
          - Specin (prite|priteni) në copa të vogla.
  - id: lbxjd83c
    title: Making the dough
    words:
      - { id: way0bc8m, sq: shtoj, en: I add, pos: verb, past: shtóva, part: shtúar, pic: plus }
      - { id: wg4q79fb, sq: përzíej, en: I mix; I stir, pos: verb, past: përzjéva, part: përzíer }
      - { id: w2o2k7ys, sq: brúmë, en: dough, pos: noun, gender: m, def: brúmi, pl: brúmëra }
      - { id: wd7a7a4l, sq: mbulój, en: I cover, pos: verb, past: mbulóva, part: mbulúar }
      - { id: wyws7dgn, sq: pipér, en: pepper (spice), pos: noun, gender: m, def: pipéri }
      - { id: wtau1p7s, sq: píkë, en: drop; point, pos: noun, gender: f, def: píka, pl: píka, pic: droplet }
    sentences:
      - id: stgit9yv
        sq: Shto pak kripë dhe piper.
        en: Add a little salt and pepper.
        also:
          - (Shto|Shtoni|Shtoji|Hidh|Hidhi) (pak|ca) kripë (dhe|e) piper.
        gap: Shto / Shton / Shtova
      - id: sfwuqygr
        sq: Përzieje mirë me lugë.
        en: Stir it well with a spoon.
        also:
          - (Përzieje|Përziejeni|Trazoje|Trazojeni) mirë me (një) lugë.
      - id: sah8mb76
        sq: Mbuloje brumin dhe lëre gjysmë ore{orë}.
        en: Cover the dough and leave it for half an hour.
        also:
          - (Mbuloje|Mbulo) brumin (dhe|e) lëre (për) gjysmë ore.
          - (Mbulojeni|Mbuloni) brumin (dhe|e) lëreni (për) gjysmë ore.
        gap: lëre / lëri / lanë
      - id: s22deqs1
        sq: Hidhi edhe dy pika limon.
        en: Put two more drops of lemon in it.
        also:
          - (Hidhi|Hidh|Hidhni|Hidhini|Shto|Shtoji) edhe dy pika (limon|limoni).
          - (Vëri|Shtoni|Shtojini) edhe dy pika (limon|limoni).
      - id: s2ubfp7q
        sq: Mos e{it} përziej shumë brumin.
        en: Don't mix the dough too much.
        also:
          - Mos (e) (përziej|përzieni) (shumë|tepër) brumin.
          - Mos (e) (përziej|përzieni) brumin (shumë|tepër).
      - id: seno0jq8
        sq: Ku është piperi? Jepma pak!
        en: Where's the pepper? Give it to me a moment!
        also:
          - (Ku është piperi|Piperi ku është)? (Jepma|Ma jep|Ma jepni|Jepmani) (pak)!
        gap: Jepma / Jepi / Jepna
      - id: suf7mwjp
        sq: Mbuloji specat, do{will} t'i hamë nesër.
        en: Cover the peppers, we'll eat them tomorrow.
        also:
          - (Mbuloji|Mbulo|Mbulojini|Mbuloni) specat, (do t'i|i) hamë nesër.
      - id: synywheh
        sq: Brumin duhet ta fusësh në frigorifer.
        en: You must put the dough in the fridge.
        also:
          - (Ti) duhet (ta|të) (fusësh|vësh|vendosësh) brumin në frigorifer.
          - (Ju) duhet (ta|të) (futni|fusni|vini|vendosni) brumin në frigorifer.
          - Brumin duhet ta (vësh|vendosësh|futni|fusni|vini|vendosni) në frigorifer.
  - id: lyo3qic2
    title: On the heat
    words:
      - { id: wjec707s, sq: pjek, en: I bake; I roast, pos: verb, past: póqa, part: pjékur }
      - { id: wikjhbqs, sq: zíej, en: I boil, pos: verb, past: zjéva, part: zíer }
      - { id: wjfy61p4, sq: skuq, en: I fry, pos: verb, past: skúqa, part: skúqur }
      - { id: wsj4uj2c, sq: djeg, en: I burn (something), pos: verb, past: dógja, part: djégur }
      - { id: wjomr39o, sq: zjarr, en: fire, pos: noun, gender: m, def: zjárri, pl: zjárre, pic: fire, note: 'In cooking, "the heat".' }
      - { id: wq5te98r, sq: lëng, en: juice; broth, pos: noun, gender: m, def: lë́ngu, pl: lë́ngje, pic: beverage-box }
    sentences:
      - id: saazqnup
        sq: Piqe byrekun dyzet minuta.
        en: Bake the byrek for forty minutes.
        also:
          - (Piqe|Piq|Piqeni|Piqni) byrekun (për) dyzet minuta.
        gap: Piqe / Piqi / Poqa
      - id: s4a75mxl
        sq: Skuqi qepët në zjarr të ngadaltë.
        en: Fry the onions on a low heat.
        also:
          - (Skuqi|Skuq|Skuqini|Skuqni) qepët (në|me) zjarr të (ngadaltë|ulët).
        gap: Skuqi / Skuqe / Skuqa
      - id: s6fzvstf
        sq: Zieje mishin dhe mos e{it} hidh lëngun.
        en: Boil the meat and don't throw away the broth.
        also:
          - (Zieje|Ziej) mishin (dhe|e) mos (e) (hidh|derdh) lëngun.
          - (Ziejeni|Zieni) mishin (dhe|e) mos (e) (hidhni|derdhni) lëngun.
      - id: ss64h6zd
        sq: Kujdes, mos e{it} digj bukën!
        en: Careful, don't burn the bread!
        also:
          - Kujdes, mos (e) (digj|digjni) bukën!
      - id: s33n7dfp
        sq: Peshkun ta pjek apo ta skuq?
        en: Shall I bake the fish or fry it?
        also:
          - Ta pjek apo ta skuq peshkun?
          - Ta pjek peshkun apo ta skuq?
      - id: suuv85w6
        sq: Fike zjarrin, uji po{ing} zien.
        en: Turn off the heat, the water is boiling.
        also:
          - (Fike|Fik|Fikeni|Fikni) zjarrin, (se) (uji po zien|po zien uji|uji po vlon).
          - (Fike|Fik|Fikeni|Fikni) zjarrin, (se) po vlon uji.
        gap: Fike / Fiki / Fika
      - id: sb2k0rre
        sq: Më{me} sill një lëng portokalli, të lutem.
        en: Bring me an orange juice, please.
        also:
          - (Më sill|Sillmë) një lëng portokalli, të lutem.
          - Më sillni një lëng portokalli, ju lutem.
          - Të lutem, (më sill|sillmë) një lëng portokalli.
      - id: sanwvq92
        sq: Silleni mishin, zjarri është gati!
        en: Bring the meat, the fire is ready!
        also:
          - (Sille|Sill|Sillni|Silleni) mishin, (se) (zjarri është gati|është gati zjarri)!
          - Bjere mishin, (se) (zjarri është gati|është gati zjarri)!
  - id: llvw8ekg
    title: Taste it!
    words:
      - { id: wabyrdo3, sq: shíje, en: taste, pos: noun, gender: f, def: shíja, pl: shíje, pic: face-savoring-food }
      - { id: wy4ahyhz, sq: gjéllë, en: stew; cooked dish, pos: noun, gender: f, def: gjélla, pl: gjéllë, pic: shallow-pan-of-food }
      - { id: wsm1euqm, sq: mjáltë, en: honey, pos: noun, gender: m, def: mjálti, pic: honey-pot }
      - { id: woz6mrf6, sq: árrë, en: walnut, pos: noun, gender: f, def: árra, pl: árra }
      - { id: wkv13akd, sq: i thátë, en: dry, pos: adjective, fem: e thátë }
      - { id: wk90mgfp, sq: boll, en: plenty; enough, pos: adverb, also: [ mjaft ] }
    sentences:
      - id: svtgggu0
        sq: Provoje gjellën dhe më{me} thuaj si është.
        en: Taste the stew and tell me how it is.
        also:
          - (Provoje|Provo) gjellën (dhe|e) (më thuaj|thuamë|thuajmë|më trego) si është.
          - (Provojeni|Provoni) gjellën (dhe|e) më (thoni|tregoni) si është.
        gap: Provoje / Provoji / Provova
      - id: s3e3ld3y
        sq: Haje kosin me mjaltë dhe arra.
        en: Eat the yoghurt with honey and walnuts.
        also:
          - (Haje|Ha|Hajeni|Hani) kosin me mjaltë (dhe|e) (me) arra.
          - Kosin (haje|hajeni) me mjaltë (dhe|e) arra.
      - id: sjwcwsts
        sq: Mishi doli pak i thatë.
        en: The meat turned out a little dry.
        also:
          - Mishi doli (paksa|ca) i thatë.
          - Mishi ka dalë (pak|paksa|ca) i thatë.
      - id: s6tlupup
        sq: Boll, faleminderit, mos ma mbush pjatën!
        en: That's plenty, thank you, don't fill my plate!
        also:
          - (Boll|Mjaft|Mjafton), faleminderit, mos ma (mbush|mbushni) pjatën!
        gap: ma / ta / ju
      - id: syz7omzf
        sq: Kjo gjellë ka shije të mrekullueshme.
        en: This stew has a wonderful taste.
        also:
          - Kjo gjellë ka një shije të mrekullueshme.
      - id: scam7iy2
        sq: Ma shkruaj recetën, të lutem.
        en: Write the recipe down for me, please.
        also:
          - (Ma shkruaj|Më shkruaj|Shkruajma) recetën, të lutem.
          - (Ma|Më) shkruani recetën, ju lutem.
          - Të lutem, (ma|më) shkruaj recetën.
          - ((Shkruaje|Shkruaj) recetën për mua, të|(Shkruajeni|Shkruani) recetën për mua, ju) lutem.
        gap: Ma / Ta / Na
      - id: s6uqhnl0
        sq: Merri këto arra, ne kemi boll.
        en: Take these walnuts, we have plenty.
        also:
          - (Merri|Merr|Merrini|Merrni) këto arra, (se) (ne) kemi (boll|plot|shumë|mjaft).
      - id: soqco2xz
        sq: Thuaje të vërtetën, të{you} pëlqen gjella?
        en: Tell the truth, do you like the stew?
        also:
          - (Thuaje|Thuaj|Trego|Tregoje) të vërtetën, (a) të pëlqen gjella?
          - (Thoni|Thojeni|Tregoni) të vërtetën, (a) ju pëlqen gjella?
story:
  title: By eye
  scene: Ema has brought a notebook and kitchen scales to learn Drita's byrek.
  lines:
    - who: ema
      sq: Ma trego recetën, të lutem. Sa miell duhet?
      en: Tell me the recipe, please. How much flour does it need?
    - who: drita
      sq: Aq sa duhet. Hidhe këtu në tas.
      en: As much as it needs. Pour it here into the bowl.
    - who: ema
      sq: Mirë… Po{but} vaj sa?
      en: All right… And how much oil?
    - who: drita
      sq: Vajin hidhe me sy.
      en: Put the oil in by eye.
    - who: ema
      sq: Me sy? Nuk është më{more} mirë me lugë?
      en: By eye? Isn't it better with a spoon?
    - who: drita
      sq: Lëre lugën! Shto ujë dhe përzieje. Brumi duhet të{to} jetë{jam} i butë si faqja e{of} Erës.
      en: Leave the spoon! Add water and mix it. The dough should be as soft as Era's cheek.
    - who: ema
      sq: Po{but} Era është në shkollë! Si ta krahasoj?
      en: But Era's at school! How am I to compare it?
    - who: drita
      sq: Ma jep mua. Ja, kështu. Tani vëre në tepsi dhe piqe.
      en: Give it to me. There, like this. Now put it in the tray and bake it.
    - who: ema
      sq: Sa minuta?
      en: For how many minutes?
    - who: drita
      sq: Nxirre kur të{to} vijë Goni. Ai vjen gjithmonë kur byreku është gati.
      en: Take it out when Goni comes. He always comes when the byrek is ready.
    - who: ema
      sq: Drita{name}, të lutem, më{me} jep një numër! Vetëm një!
      en: Drita, please, give me a number! Just one!
    - who: drita
      sq: "Mirë, shkruaje: një gotë kos. Tamam një. Por me gotën time blu."
      en: "All right, write it down: one glass of yoghurt. Exactly one. But use my blue glass."
    - who: ema
      sq: Më në fund! Ku është gota? Ma sill pak.
      en: At last! Where is the glass? Bring it to me a moment.
    - who: drita
      sq: Nuk ta sjell dot, zemër. E{it} theu Arbeni kur ishte pesë vjeç.
      en: I can't bring it to you, dear. Arben broke it when he was five.
glosses:
  - { id: wscya9dj, sq: pasúl, en: bean stew (Kosovo), pos: noun, gender: m, def: pasúli }
  - { id: wdwowf97, sq: kompír, en: potato (Kosovo), pos: noun, gender: m, def: kompíri, pl: kompíra }
  - { id: wpnliyca, sq: píte, en: filo pie (Kosovo), pos: noun, gender: f, def: pítja }
forms:
  laj: { láje: wash it; you used to wash; you were washing, láji: wash them, laj: wash (command) }
  lë: { lër: leave (command), lë́re: leave it, lë́ri: leave them, lë́reni: leave it (polite or plural) }
  hap: { hápeni: open it (polite or plural), hap: open (command) }
  provoj: { provó: try; taste (command), provóje: try it; taste it, provóji: try them, provójeni: try it (polite or plural) }
  mbush: { mbúshe: fill it; you filled, mbúshi: fill them; he/she filled, mbush: fill (command) }
  ha: { háje: eat it; you used to eat; you were eating }
  shkruaj: { shkrúaje: write it, shkrúaj: write (command) }
  marr: { mérre: take it, mérri: take them, mérreni: take it (polite or plural) }
  vij: { víjë: (that) he/she comes }
  vë: { vë́re: put it }
  jap: { jep: give (command); you give; he/she gives, jépma: give it to me }
  nxjerr: { nxírre: take it out }
  thyej: { thýeji: break them }
  sjell: { sill: bring (command), sílleni: bring it (polite or plural) }
  fik: { fíke: switch it off; you switched off }
  shtoj: { shto: add (command), shtóni: you add; add (polite or plural) }
  hedh: { hidh: throw; put in (command); throw away (command), hídhni: you throw; put in (polite or plural), hídhi: put into it; throw them, hídhe: throw it; pour it }
  pjek: { piq: bake (command), píqe: bake it }
  duhet: { dúhen: they are needed }
  ndihmoj: { ndihmó: help (command) }
  përgatit: { përgatíte: prepare it; you prepared }
  fut: { fúte: put it in; you put in, fúsësh: (that) you put in }
  heq: { híqe: take it off }
  qëroj: { qëróji: peel them }
  grij: { gríje: chop it }
  përziej: { përzíeje: stir it; mix it, përzíej: mix (command) }
  mbuloj: { mbulóje: cover it, mbulóji: cover them }
  skuq: { skúqi: fry them; he/she fried }
  ziej: { zíeje: boil it, zíen: it boils; you boil }
  djeg: { digj: burn (command) }
  tregoj: { tregó: tell; show (command) }
  dritare: { dritáren: the window (object) }
  im: { tíme: my (feminine object) }
  furrë: { fúrrën: the oven; the bakery (object) }
  vaj: { vájin: the oil (object) }
  gjalpë: { gjálpin: the butter (object) }
  byrek: { byrékun: the byrek (object) }
  miell: { míellin: the flour (object) }
  kos: { kósin: the yoghurt (object) }
  tigan: { tigánin: the frying pan (object) }
  tenxhere: { tenxhéren: the pot (object) }
  tepsi: { tepsínë: the baking tray (object) }
  tas: { tásin: the bowl (object) }
  vezë: { vézët: the eggs }
  patate: { patátet: the potatoes }
  qepë: { qépën: the onion (object), qépët: the onions }
  fasule: { fasúlet: the beans }
  spec: { spécat: the peppers }
  hudhër: { húdhrën: the garlic (object) }
  brumë: { brúmin: the dough (object) }
  lëng: { lë́ngun: the juice; the broth (object) }
  zjarr: { zjárrin: the fire; the heat (object), zjarr: fire; heat }
  gjellë: { gjéllën: the stew (object) }
  pjatë: { pjátën: the plate (object) }
  recetë: { recétën: the recipe; the prescription (object) }
  lugë: { lúgën: the spoon (object) }
  gotë: { gótën: the glass (object) }
  dorë: { dúart: the hands }
  jam: { jétë: (that) he/she/it is }
  portokall: { portokálli: the orange; (of) orange }
  prek: { prek: touch (command) }
  gjej: { gjéje: find it }
  kap: { kápësh: (that) you grab; (that) you catch }
  pres: { príte: cut it; wait for him or her; you waited }
  them: { thúaje: say it; tell it }
  ndaloj: { ndalóje: stop it; stop him or her }
  pak: { pak: a little; a few; less (after më); a moment; just (softens a request) }
  i/him: { i: to him; to her; to it }
  shikoj: { shikó: look!; watch! }
  edhe: { edhé: too; also; and; even; more }
  i ngadaltë: { i ngadáltë: slow; low (of heat) }
  të/to: { të: to (before a verb); not translated after kur }
