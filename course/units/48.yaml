id: u2b8zhic
title: Plans and promises
titleSq: Plane dhe premtime
pic: ring
reasons: [ partner ]
lessons:
  - id: l870jyv4
    title: Before and after
    words:
      - { id: wt74659b, sq: pára se, en: before (doing), pos: conjunction }
      - { id: w3wk6bfm, sq: pasí, en: after (doing); since, pos: conjunction }
      - { id: wjy2ow5h, sq: derisá, en: until, pos: conjunction }
      - { id: wyrfu0uz, sq: që të, en: so that, pos: conjunction }
      - { id: wv7pdo0t, sq: sa hérë që, en: every time that, pos: conjunction }
      - { id: wxfw4jdt, sq: së shpéjti, en: soon, pos: adverb, pic: soon-arrow }
    sentences:
      - id: sg9ab9eo
        sq: Ha diçka para se të{to} ikësh.
        en: Eat something before you leave.
        also:
          - Ha diçka (para se|përpara se) të (ikësh|nisesh|dalësh|largohesh).
          - Hani diçka (para se|përpara se) të (ikni|niseni|dilni|largoheni).
          - Para se të ikësh, ha diçka.
        gap: ikësh / ikën / ike
      - id: sju8kixf
        sq: Do të flasim pasi të{to} mbaroj punën.
        en: We'll talk after I finish work.
        also:
          - (Ne) (do të) flasim (pasi|mbasi) (të|ta) (mbaroj|përfundoj) punën.
          - Pasi (të|ta) mbaroj punën, (do të) flasim.
          - (Ne) (do të) flasim (pasi|mbasi) të mbaroj punë.
        gap: pasi / derisa / pas
      - id: sxy6betl
        sq: Do të pres derisa të{to} vish.
        en: I will wait until you come.
        also:
          - (Unë) do (të) pres (derisa|deri kur|gjersa) të (vish|vish ti|vini|vini ju).
          - (Unë) (do të të|të) pres derisa të vish.
        gap: derisa / deri / pasi
      - id: ssztvwb4
        sq: Po{ing} mësoj shqip që të flas me gjyshen.
        en: I'm learning Albanian so that I can talk to Grandma.
        also:
          - (Unë) (po) mësoj shqip (që të flas|që të mund të flas|për të folur|që të bisedoj) me gjyshen.
          - (Unë) (po) mësoj shqip në mënyrë që (të mund) të flas me gjyshen.
      - id: s4qckau5
        sq: Sa herë që të{you} shoh, buzëqesh.
        en: Every time I see you, I smile.
        also:
          - (Sa herë|Sa herë që|Çdo herë që) (të|ju) (shoh|shikoj), (unë) buzëqesh.
          - (Unë) buzëqesh (sa herë|sa herë që|çdo herë që) (të|ju) (shoh|shikoj).
      - id: sshcbwjl
        sq: Shpresoj të{to} takohemi së shpejti.
        en: I hope we meet soon.
        also:
          - (Unë) shpresoj (që) të (takohemi|shihemi) (së shpejti|shpejt).
      - id: suhb5skj
        sq: Pasi hëngrëm darkë, dolëm për një xhiro.
        en: After we had dinner, we went out for a stroll.
        also:
          - (Pasi|Mbasi) hëngrëm (darkë|darkën), dolëm (për një xhiro|xhiro|një xhiro|për një shëtitje|shëtitje).
          - Dolëm (për një xhiro|xhiro|për një shëtitje) pasi hëngrëm (darkë|darkën).
          - (Pasi|Mbasi) hëngrëm (darkë|darkën), dolëm për (xhiro|shëtitje).
      - id: shu1cz0r
        sq: Eja para se të{to} fillojë filmi.
        en: Come before the film starts.
        also:
          - (Eja|Ejani|Hajde|Hajdeni) (para|përpara) se (të (fillojë|nisë) filmi|filmi të (fillojë|nisë)).
  - id: l6mryhzv
    title: The future
    words:
      - { id: wsprb4b2, sq: e árdhme, en: future, pos: noun, gender: f, def: e árdhmja, pic: crystal-ball }
      - { id: wnfcpilf, sq: qëllím, en: aim; purpose, pos: noun, gender: m, def: qëllími, pl: qëllíme, pic: bullseye }
      - { id: w87nah0n, sq: vendím, en: decision, pos: noun, gender: m, def: vendími, pl: vendíme }
      - { id: wleev4v8, sq: planifikój, en: I plan, pos: verb, past: planifikóva, part: planifikúar }
      - { id: wldadjqa, sq: i árdhshëm, en: next; coming, pos: adjective, fem: e árdhshme }
      - { id: wwbtnnop, sq: kam ndërménd, en: I intend, pos: phrase }
    sentences:
      - id: ss5io30c
        sq: Çfarë planesh keni për{për} të ardhmen?
        en: What plans do you have for the future? (plural)
        also:
          - (Ju) (çfarë planesh|ç'plane) keni për të ardhmen?
          - Cilat janë planet tuaja për të ardhmen?
      - id: spgqbihr
        sq: Vitin e ardhshëm kam ndërmend të{to} jetoj në Shqipëri.
        en: Next year I intend to live in Albania.
        also:
          - (Vitin e ardhshëm|Vitin tjetër|Vitin që vjen) (unë) (kam ndërmend|kam në plan|planifikoj|mendoj) të jetoj në Shqipëri.
          - (Unë) kam ndërmend të jetoj në Shqipëri vitin (e ardhshëm|tjetër|që vjen).
          - (Vitin e ardhshëm|Vitin tjetër|Vitin që vjen) (unë) synoj të jetoj në Shqipëri.
      - id: s6ge92e6
        sq: Fol me mua para se të{to} marrësh një vendim.
        en: Talk to me before you make a decision.
        also:
          - (Fol|Bisedo) me mua (para|përpara) se të (marrësh një vendim|marrësh vendim|vendosësh).
          - Flisni me mua (para|përpara) se të (merrni një vendim|vendosni).
          - Para se të marrësh (një) vendim, fol me mua.
          - Flisni me mua (para|përpara) se të merrni vendim.
        gap: marrësh / merr / more
      - id: se0qpggd
        sq: Qëllimi im është të{to} flas pa{pa} frikë.
        en: My aim is to speak without fear.
        also:
          - (Qëllimi|Synimi) im është (që) të flas pa frikë.
      - id: sop31m1k
        sq: Ema planifikon gjithçka që të mos ketë surpriza.
        en: Ema plans everything so that there are no surprises.
        also:
          - Ema (e) planifikon (gjithçka|çdo gjë) (në mënyrë) që të mos ketë (surpriza|të papritura).
        gap: mos / nuk / jo
      - id: sm5p1kqu
        sq: Më fal, nuk e{it} bëra me qëllim.
        en: Sorry, I didn't do it on purpose.
        also:
          - (Më fal|Më falni|Më vjen keq), (unë) nuk e (bëra|kam bërë) (me qëllim|me dashje|qëllimisht).
      - id: sqd4bcyo
        sq: Vendimin do ta marrim javën e ardhshme.
        en: We will make the decision next week.
        also:
          - (Ne) do (ta|të) marrim vendimin javën (e ardhshme|tjetër|që vjen).
          - Vendimin do ta marrim javën (tjetër|që vjen).
          - Javën (e ardhshme|tjetër|që vjen) do (ta|të) marrim vendimin.
        gap: ardhshme / ardhshëm / kaluar
      - id: syp9m773
        sq: Në të ardhmen dua të{to} fitoj më{more} shumë.
        en: In the future I want to earn more.
        also:
          - Në të ardhmen (unë) dua të fitoj më (shumë|tepër).
          - (Unë) dua të fitoj më (shumë|tepër) në të ardhmen.
  - id: lm0ztpts
    title: Hopes and dreams
    words:
      - { id: wmpths0m, sq: shprésë, en: hope, pos: noun, gender: f, def: shprésa, pl: shprésa, pic: crossed-fingers }
      - { id: wmkmcnw9, sq: ëndërrój, en: I dream, pos: verb, past: ëndërróva, part: ëndërrúar, pic: thought-balloon }
      - { id: wrcz9bmf, sq: imagjinój, en: I imagine, pos: verb, past: imagjinóva, part: imagjinúar }
      - { id: wjpic6z5, sq: realizój, en: I achieve; I make come true, pos: verb, past: realizóva, part: realizúar }
      - { id: wjvofo0i, sq: guxím, en: courage, pos: noun, gender: m, def: guxími }
      - { id: wvpkpkzj, sq: caktój, en: I set (a date), pos: verb, past: caktóva, part: caktúar }
    sentences:
      - id: s69kutut
        sq: Ëndërroj një shtëpi të vogël pranë detit.
        en: I dream of a small house by the sea.
        also:
          - (Unë) ëndërroj (për) një shtëpi të vogël (pranë|afër|buzë) detit.
      - id: sx4f21u7
        sq: Nuk e{it} imagjinoj dot jetën pa{pa} ty.
        en: I can't imagine life without you.
        also:
          - (Unë) nuk (e imagjinoj dot|mund ta imagjinoj|e mendoj dot|e përfytyroj dot) jetën pa (ty|ju).
          - Jetën pa ty nuk e imagjinoj dot.
          - Jetën pa ty nuk mund ta imagjinoj.
          - (Unë) nuk mund ta (përfytyroj|mendoj) jetën pa (ty|ju).
      - id: sroog2rn
        sq: Duhet guxim që të realizosh një ëndërr.
        en: It takes courage to make a dream come true.
        also:
          - (Duhet|Të duhet|Do|Nevojitet) guxim (që të realizosh|për të realizuar|të realizosh) një ëndërr.
          - (Që të realizosh|Për të realizuar) një ëndërr duhet guxim.
          - Duhet (guxim|kurajë) (që të realizosh|për të realizuar|për ta bërë realitet|që ta bësh realitet) një ëndërr.
        gap: realizosh / realizon / realizove
      - id: st1nqe2j
        sq: Do ta caktojmë datën pasi të{to} flasim me prindërit.
        en: We will set the date after we talk to our parents.
        also:
          - (Ne) do (ta|të) (caktojmë|vendosim) datën pasi të (flasim|bisedojmë) me prindërit (tanë).
          - Pasi të flasim me prindërit (tanë), do (ta|të) caktojmë datën.
          - Datën do ta caktojmë pasi të flasim me prindërit.
          - Datën do ta (caktojmë|vendosim) pasi të (flasim|bisedojmë) me prindërit (tanë).
        gap: pasi / derisa / pas
      - id: skzoz9we
        sq: Mos e{it} humb shpresën kaq shpejt.
        en: Don't lose hope so quickly.
        also:
          - Mos (e) (humb|humbni|humbisni) shpresën (kaq|aq) shpejt.
          - Mos i (humb|humbni) shpresat kaq shpejt.
      - id: srgk9wc5
        sq: Leo nuk u dorëzua derisa e{it} realizoi ëndrrën.
        en: Leo didn't give up until he made his dream come true.
        also:
          - Leo nuk (u dorëzua|hoqi dorë) derisa (e) realizoi ëndrrën (e tij|e vet).
        gap: derisa / sepse / nëse
      - id: snas8zjf
        sq: Imagjino sa bukur do të jetë{jam}!
        en: Imagine how lovely it will be!
        also:
          - (Imagjino|Imagjinoni|Mendo|Mendoni) (se) sa (bukur|mirë|e bukur) do (të) jetë!
      - id: s9aityaz
        sq: Shpresojmë ta realizojmë atë që kemi ëndërruar.
        en: We hope to achieve what we have dreamt of.
        also:
          - (Ne) shpresojmë (që) (ta|të) (realizojmë|arrijmë) atë që kemi ëndërruar.
          - (Ne) shpresojmë të (realizojmë|arrijmë) çfarë kemi ëndërruar.
  - id: lhtqa69z
    title: Second thoughts
    words:
      - { id: wunbikfz, sq: dyshím, en: doubt, pos: noun, gender: m, def: dyshími, pl: dyshíme, pic: face-with-raised-eyebrow }
      - { id: wqigqf1r, sq: bind, en: I persuade, pos: verb, past: bínda, part: bíndur }
      - { id: wgdp275l, sq: pendóhem, en: I regret, pos: verb, past: u pendóva, part: pendúar }
      - { id: wj2yb3bw, sq: mendóhem, en: I think it over, pos: verb, past: u mendóva, part: mendúar, pic: thinking-face }
      - { id: wmx36s7a, sq: premtím, en: promise, pos: noun, gender: m, def: premtími, pl: premtíme }
      - { id: w5h15pyo, sq: mbaj fjálën, en: I keep my word, pos: verb, past: mbájta fjálën, part: mbájtur fjálën }
    sentences:
      - id: susu9fq5
        sq: Mendohu mirë para se të{to} përgjigjesh.
        en: Think it over well before you answer.
        also:
          - (Mendohu|Mendo|Mendoje) mirë (para|përpara) se të përgjigjesh.
          - (Mendohuni|Mendoni) mirë (para|përpara) se të përgjigjeni.
          - Para se të përgjigjesh, mendohu mirë.
        gap: përgjigjesh / përgjigjem / përgjigjet
      - id: srtbjxlc
        sq: Nuk kam asnjë dyshim për këtë.
        en: I have no doubt about this.
        also:
          - (Unë) nuk kam asnjë dyshim për këtë (gjë).
          - (Unë) nuk kam dyshim për këtë.
          - Për këtë nuk kam (asnjë) dyshim.
      - id: s5dfb0tj
        sq: Eja me ne, nuk do të pendohesh.
        en: Come with us, you won't regret it.
        also:
          - (Eja|Hajde) me ne, nuk (do të pendohesh|do pendohesh|ke për t'u penduar).
          - (Ejani|Hajdeni) me ne, nuk do (të) pendoheni.
      - id: sf2lry5v
        sq: Drita{name} foli derisa na bindi të gjithëve.
        en: Drita talked until she persuaded us all.
        also:
          - Drita foli (derisa|gjersa) na (bindi|mbushi mendjen) të gjithëve.
          - Drita foli derisa na bindi të gjithë.
        gap: derisa / deri / nëse
      - id: sgs2d1vd
        sq: Sa herë që bëj një premtim, e{it} mbaj fjalën.
        en: Every time I make a promise, I keep my word.
        also:
          - (Sa herë|Sa herë që|Çdo herë që) (bëj një premtim|jap një premtim|premtoj), (unë) (e) mbaj fjalën.
      - id: sqpws0il
        sq: Më{me} duhet pak kohë që të mendohem.
        en: I need a little time to think it over.
        also:
          - (Më duhet|Dua|Kam nevojë për) (pak|ca) kohë (që të mendohem|të mendohem|për t'u menduar|për të menduar).
          - (Më duhet|Dua|Kam nevojë për) (pak|ca) kohë (për ta menduar|që ta mendoj).
        gap: mendohem / mendohet / mendohu
      - id: su8lm4wf
        sq: Si ta bind babanë që të vijë?
        en: How can I persuade Dad to come?
        also:
          - Si (mund) ta bind (babanë|babin|babain) (që të vijë|të vijë|për të ardhur)?
      - id: syd0z9av
        sq: Në fillim nuk e{it} besoja, por më{me} ke bindur.
        en: At first I didn't believe it, but you have persuaded me.
        also:
          - (Në fillim|Fillimisht) (unë) nuk e (besoja|besova), (por|po) ((ti) më (ke bindur|binde)|(ju) më (keni bindur|bindët)).
  - id: lrujyrls
    title: The question
    words:
      - { id: wfdlokiz, sq: dashuróhem, en: I fall in love, pos: verb, past: u dashuróva, part: dashurúar, pic: smiling-face-with-heart-eyes }
      - { id: wj5w2tfy, sq: propozój, en: I propose, pos: verb, past: propozóva, part: propozúar }
      - { id: w4v961q6, sq: romantík, en: romantic, pos: adjective, fem: romantíke }
      - { id: wsgt18oe, sq: trëndafíl, en: rose, pos: noun, gender: m, def: trëndafíli, pl: trëndafíla, pic: rose }
      - { id: wvf58xx2, sq: púthje, en: kiss, pos: noun, gender: f, def: púthja, pl: púthje, pic: kiss-mark }
      - { id: wz1f7yv4, sq: i emocionúar, en: excited; moved, pos: adjective, fem: e emocionúar, pic: face-holding-back-tears }
    sentences:
      - id: ssrpsyml
        sq: U dashurova sapo të{you} pashë.
        en: I fell in love as soon as I saw you.
        also:
          - (Unë) (u dashurova|rashë në dashuri) sapo (të|ju) pashë.
          - Sapo (të|ju) pashë, (u dashurova|rashë në dashuri).
        gap: sapo / derisa / ende
      - id: s2f5h93u
        sq: Bli trëndafila para se t'i propozosh.
        en: Buy roses before you propose to her.
        also:
          - Bli trëndafila (para|përpara) se t'i propozosh (asaj).
          - Para se t'i propozosh, bli trëndafila.
          - Blini trëndafila para se t'i propozoni.
      - id: s7qewt3g
        sq: Ai nuk është romantik, por i{them} lan enët.
        en: He isn't romantic, but he washes the dishes.
        also:
          - (Ai) nuk është romantik, (por|po|ama) (ai) (i) lan enët.
          - (Ai) nuk është romantik, (por|po|ama) (ai) (i) lan pjatat.
      - id: sjed30ub
        sq: Më{me} jep një puthje para se të{to} flesh.
        en: Give me a kiss before you go to sleep.
        also:
          - (Më jep|Jepmë) një puthje (para|përpara) se të (flesh|shkosh të flesh|biesh të flesh).
          - Para se të flesh, (më jep|jepmë) një puthje.
          - (Më jep|Jepmë) një puthje (para|përpara) se të biesh në gjumë.
        gap: flesh / fle / fjete
      - id: st07uie0
        sq: Jam aq e emocionuar sa nuk flas dot.
        en: I'm so excited that I can't speak.
        also:
          - (Unë) jam (aq|kaq) (i|e) emocionuar (sa|saqë|që) nuk (flas dot|mund të flas).
      - id: secyklju
        sq: Pasi i{him} propozoi, qanë të dy.
        en: After he proposed to her, they both cried.
        also:
          - (Pasi|Mbasi) (ai) i propozoi, (qanë të dy|të dy qanë|që të dy qanë).
          - (Pasi|Mbasi) (ai) i propozoi asaj, (qanë të dy|të dy qanë|që të dy qanë).
        gap: Pasi / Derisa / Pas
      - id: stg7rdhn
        sq: Kush vjen në Berat, dashurohet me qytetin.
        en: Whoever comes to Berat falls in love with the town.
        also:
          - (Kush|Kushdo që|Ai që) vjen në Berat, (dashurohet|bie në dashuri) me qytetin.
      - id: sndolact
        sq: Sa romantike, më{me} shkroi një letër dashurie!
        en: How romantic, he wrote me a love letter!
        also:
          - Sa (romantike|romantik), (ai) më (shkroi|ka shkruar) një letër dashurie!
  - id: linivoy5
    title: For ever
    words:
      - { id: wvpfv9rk, sq: i fejúar, en: engaged, pos: adjective, fem: e fejúar, note: 'Also a noun: "i fejuari" is the fiancé and "e fejuara" the fiancée.' }
      - { id: w5513wlp, sq: dásmë, en: wedding, pos: noun, gender: f, def: dásma, pl: dásma, pic: wedding }
      - { id: wljrf8c7, sq: përgjithmónë, en: for ever, pos: adverb, pic: infinity }
      - { id: w3xuvkll, sq: lumturí, en: happiness, pos: noun, gender: f, def: lumturía, pic: smiling-face-with-hearts }
      - { id: wp722taz, sq: së báshku, en: together, pos: adverb, also: [ bashkë ] }
      - { id: waf115n4, sq: fejésë, en: engagement, pos: noun, gender: f, def: fejésa, pl: fejésa, pic: ring }
    sentences:
      - id: ssjoywm5
        sq: Kjo është e fejuara ime, Ema.
        en: This is my fiancée, Ema.
        also:
          - Kjo është Ema, e fejuara ime.
        gap: fejuara / fejuari / fejesa
      - id: sog3pjk4
        sq: Dua të{to} jetojmë së bashku përgjithmonë.
        en: I want us to live together for ever.
        also:
          - (Unë) dua (që) (ne) të (jetojmë|rrojmë) (së bashku|bashkë) përgjithmonë.
          - (Unë) dua (që) të jetojmë përgjithmonë (së bashku|bashkë).
      - id: s3026jgl
        sq: Urime për fejesën, ju uroj shumë lumturi!
        en: Congratulations on the engagement, I wish you much happiness! (plural)
        also:
          - (Urime për|Urime|Gëzuar) fejesën, (unë) ju (uroj|dëshiroj) shumë lumturi!
      - id: s56irlmc
        sq: Po{ing} kursejmë që të bëjmë dasmën në verë{summer}.
        en: We are saving so that we can have the wedding in summer.
        also:
          - (Ne) (po) kursejmë (para|lekë) (që të bëjmë|që ta bëjmë|për të bërë|për ta bërë) dasmën në verë.
          - (Ne) (po) kursejmë (që të bëjmë|që ta bëjmë|për të bërë|për ta bërë) dasmën në verë.
          - (Ne) (po) kursejmë që të mund (të|ta) bëjmë dasmën në verë.
        gap: bëjmë / bëmë / bënë
      - id: ss3tamy8
        sq: Jemi të fejuar dhe do të martohemi së shpejti.
        en: We are engaged and will get married soon.
        also:
          - (Ne) jemi (të) fejuar (dhe|e) (do të martohemi së shpejti|së shpejti do të martohemi|do martohemi së shpejti|do të martohemi shpejt).
      - id: ssxa6yad
        sq: Në dasmë do të kërcejmë derisa të{to} dalë dielli.
        en: At the wedding we will dance until the sun comes up.
        also:
          - Në dasmë (ne) do (të) (kërcejmë|vallëzojmë) derisa të (dalë|lindë) dielli.
          - (Ne) do (të) kërcejmë në dasmë derisa të (dalë|lindë) dielli.
        gap: dalë / del / doli
      - id: s9j1tnc6
        sq: Lumturia është të{to} jemi të gjithë së bashku.
        en: Happiness is all of us being together.
        also:
          - (Lumturia|Lumturi) është (të|kur) jemi të gjithë (së bashku|bashkë).
      - id: sn7s1o6s
        sq: Fejesa ishte sekrete derisa e{it} mori vesh Era{name}.
        en: The engagement was secret until Era found out.
        also:
          - Fejesa ishte (sekrete|sekret|e fshehtë) (derisa|gjersa) (e (mori vesh|zbuloi) Era|Era e (mori vesh|zbuloi)).
          - Fejesa ishte (sekrete|sekret|e fshehtë) deri kur (e (mori vesh|zbuloi) Era|Era e (mori vesh|zbuloi)).
story:
  title: Five minutes
  scene: Arben has booked the whole café for the evening. Ema doesn't know that his family is hiding behind Goni's counter.
  lines:
    - who: ema
      sq: Trëndafila, qirinj dhe ti ke ardhur në kohë. Arben, je i sëmurë?
      en: Roses, candles, and you've come on time. Arben, are you ill?
    - who: arben
      sq: Jo. Dua të{to} të{you} pyes diçka. Por pasi të{to} vijë kafeja.
      en: No. I want to ask you something. But after the coffee comes.
    - who: goni
      sq: Ja kafeja. Është e katërta. Guxim, vëlla, para se të{to} mbyll lokalin!
      en: Here's the coffee. It's the fourth. Courage, brother, before I close the café!
    - who: arben
      sq: Le të presim derisa të{to} dalë hëna. Edhe pesë minuta.
      en: Let's wait until the moon comes out. Five more minutes.
    - who: era
      sq: Xhaxhi, pyete tani! Na dhembin gjunjët!
      en: Uncle, ask her now! Our knees hurt!
    - who: ema
      sq: Pse po{ing} flet frigoriferi me zërin e{of} Erës?
      en: Why is the fridge talking in Era's voice?
    - who: drita
      sq: Këtu nuk ka njeri! Vazhdo, bir, para se të{to} ftohet byreku.
      en: There's nobody here! Carry on, son, before the byrek gets cold.
    - who: arben
      sq: Ema, sa herë që imagjinoj të ardhmen, ti je aty. Duke më{me} pritur.
      en: Ema, every time I imagine the future, you're there. Waiting for me.
    - who: ema
      sq: Kjo është shumë e saktë.
      en: That's very accurate.
    - who: arben
      sq: Dua që të jemi së bashku përgjithmonë. A do të martohesh me mua?
      en: I want us to be together for ever. Will you marry me?
    - who: ema
      sq: Është vendim i madh, duhet të{to} mendohem. Të{you} përgjigjem për pesë minuta.
      en: It's a big decision, I must think it over. I'll answer you in five minutes.
    - who: arben
      sq: Pesë minutat e tua apo të miat?
      en: Your five minutes or mine?
    - who: ema
      sq: Të tuat. Që ta shohësh si është të{to} presësh… Po{yes}! Po{yes}, sigurisht që po{yes}!
      en: Yours. So that you see what it's like to wait… Yes! Yes, of course I will!
    - who: era
      sq: Ishin vetëm tri sekonda.
      en: That was only three seconds.
    - who: drita
      sq: Sa lumturi! Do të bëjmë një dasmë të vogël. Jua premtoj!
      en: What happiness! We'll have a small wedding. I promise you!
forms:
  pushoj: { pushójë: it stops; he/she rests (after të), pushói: it stopped; he/she rested }
  fjalë: { fjálën: the word (object) }
  iki: { íkësh: you leave (after të) }
  plan: { plánesh: plans (after çfarë) }
  e ardhme: { të árdhmen: the future (object) }
  marr: { márrësh: you take (after të) }
  planifikoj: { planifikón: you plan; he/she plans }
  vendim: { vendímin: the decision (object) }
  realizoj: { realizósh: you make come true (after të), realizói: he/she made come true, realizójmë: we achieve }
  caktoj: { caktójmë: we set }
  datë: { dátën: the date (object) }
  shpresë: { shprésën: the hope (object) }
  dorëzohem: { u dorëzúa: he/she gave up }
  ëndërr: { ë́ndrrën: the dream (object) }
  imagjinoj: { imagjinó: imagine! }
  mendohem: { mendóhu: think it over! }
  pendohem: { pendóhesh: you regret }
  bind: { bíndi: he/she persuaded }
  baba: { babánë: the father (object) }
  blej: { bli: buy! }
  propozoj: { propozósh: you propose (after të), propozói: he/she proposed }
  fle: { flesh: you sleep (after të) }
  qaj: { qánë: they cried }
  dashurohem: { dashuróhet: he/she falls in love }
  i fejuar: { e fejúara: the fiancée }
  fejesë: { fejésën: the engagement (object) }
  dasmë: { dásmën: the wedding (object) }
  martohem: { martóhemi: we get married }
  kërcej: { kërcéjmë: we dance }
  i katërt: { e kátërta: the fourth one (feminine) }
  lokal: { lokálin: the café (object) }
  gju: { gjúnjët: the knees }
  zë/voice: { zë́rin: the voice (object) }
  e tu: { të túat: yours (feminine plural) }
  e mi: { të míat: mine (feminine plural) }
  minutë: { minútat: the minutes }
  humb: { humb: I lose; lose (after mos) }
  ha: { ha: I eat; eat! }
  rri: { rri: I stay; stay! }
  dal: { dálë: he/she/it comes out (after të) }
  filloj: { fillójë: he/she/it starts (after të) }
  besoj: { besója: I believed; I used to believe }
  dashuri: { dashuríe: (of) love }
  lëshoj: { lëshóje: let it go! }
  sekret: { sekréte: secrets; secret (feminine) }
  qëllim: { qëllím: "me qëllim: on purpose" }
  të gjithë: { të gjíthëve: "(of, to) everyone; all (of us, of you)" }
  sa: { sa: "as (in comparisons); what (in an exclamation); that (after aq)" }
  kush: { kush: "whoever" }
  edhe: { edhé: "even; more (before an amount)" }
  që: { që: "since (a time); so that" }
glosses:
  - { id: wqlnkj1x, sq: búkur, en: beautifully; lovely, pos: adverb }
  - { id: w9zbqu1n, sq: xháxhi, en: uncle (as a child says it), pos: noun, gender: m, def: xháxhi }
