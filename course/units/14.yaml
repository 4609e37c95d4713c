id: uvrth1sf
title: Around town
titleSq: Në qytet
pic: cityscape
reasons: [ travel ]
lessons:
  - id: lllatct9
    title: Coming and going
    words:
      - { id: wx6ci5ti, sq: shkoj, en: I go, pos: verb, past: shkóva, part: shkúar }
      - { id: wf412dif, sq: vij, en: I come, pos: verb, past: érdha, part: árdhur }
      - { id: w13zp4r1, sq: te, en: to; at (a person or spot), pos: preposition, note: 'The noun after it takes its "the" form: "te banka".', also: [ tek ] }
      - { id: wui1s3i4, sq: qytét, en: city; town, pos: noun, gender: m, def: qytéti, pl: qytéte, pic: cityscape }
      - { id: wvn4ociy, sq: qéndër, en: centre, pos: noun, gender: f, def: qéndra, pl: qéndra }
      - { id: wz02f42v, sq: shesh, en: square (in a town), pos: noun, gender: m, def: shéshi, pl: shéshe }
    sentences:
      - id: svuzx0ja
        sq: Shkojmë në qendër?
        en: Shall we go to the centre?
        also:
          - (A|Të) (shkojmë|ikim) në qendër?
          - Ikim në qendër?
        gap: Shkojmë / Shkojnë / Shkoni
      - id: sa55z1if
        sq: Vij edhe unë!
        en: I'm coming too!
        also:
          - (Po|Do të) vij (edhe|dhe) unë!
          - (Edhe|Dhe) unë (po) vij!
          - Vij dhe unë!
      - id: s1nmof2y
        sq: Shihemi te sheshi në orën gjashtë.
        en: See you at the square at six o'clock.
        also:
          - (Shihemi|Takohemi) (te sheshi|tek sheshi|në shesh) në (orën) gjashtë.
          - (Shihemi|Takohemi) në (orën) gjashtë (te sheshi|në shesh).
        gap: sheshi / shesh / sheshin
      - id: s3p8skay
        sq: Të dielën shkoj te gjyshja.
        en: On Sunday I'm going to Grandma's.
        also:
          - (Unë) të dielën (do të) shkoj (te|tek) gjyshja.
          - (Unë) (do të) shkoj (te|tek) gjyshja të dielën.
          - (Të dielën po shkoj te gjyshja|Po shkoj te gjyshja të dielën).
        gap: te / në / me
      - id: s7ch9mf5
        sq: Ky qytet nuk fle kurrë.
        en: This city never sleeps.
        also:
          - Ky qytet nuk fle asnjëherë.
          - Ky qytet (kurrë|asnjëherë) nuk fle.
      - id: s8vv450x
        sq: Arbeni vjen vonë nga puna.
        en: Arben comes back late from work.
        also:
          - Arbeni (vjen|kthehet) (vonë nga puna|nga puna vonë).
        gap: puna / punën / punës
      - id: skxgibys
        sq: Kur vini në Shqipëri?
        en: When are you coming to Albania? (plural)
        also:
          - (Ju) kur (do të|po|do) vini në Shqipëri?
          - Ju kur vini në Shqipëri?
      - id: slxkx13w
        sq: Tirana dhe Berati janë qytete të bukura.
        en: Tirana and Berat are beautiful cities.
        also:
          - Tirana e Berati janë qytete të bukura.
  - id: l6lx4pwo
    title: Errands
    words:
      - { id: w65us9b8, sq: dyqán, en: shop, pos: noun, gender: m, def: dyqáni, pl: dyqáne, pic: convenience-store }
      - { id: w7ufsp67, sq: bánkë, en: bank, pos: noun, gender: f, def: bánka, pl: bánka, pic: bank }
      - { id: w9r0qsbs, sq: fúrrë, en: bakery; oven, pos: noun, gender: f, def: fúrra, pl: fúrra }
      - { id: wsy17iue, sq: kafené, en: café, pos: noun, gender: f, def: kafenéja, pl: kafené }
      - { id: wtgla4hl, sq: póstë, en: post office; post, pos: noun, gender: f, def: pósta, pl: pósta, pic: post-office }
      - { id: wwjgvw1w, sq: i hápur, en: open, pos: adjective, fem: e hápur, pic: unlocked }
      - { id: w84ye1jt, sq: i mbýllur, en: closed, pos: adjective, fem: e mbýllur, pic: locked }
    sentences:
      - id: s7gg5tjf
        sq: A është i hapur dyqani?
        en: Is the shop open?
        also:
          - (A) është (i) hapur dyqani?
          - Dyqani (a) është (i) hapur?
          - (A) është dyqani (i) hapur?
      - id: stpab59l
        sq: Banka është e mbyllur sot.
        en: The bank is closed today.
        also:
          - Sot banka është (e) mbyllur.
          - Banka (sot është (e) mbyllur|është mbyllur sot).
        gap: e mbyllur / i mbyllur / e hapur
      - id: si9sto8p
        sq: Drita{name} vjen nga furra me bukë.
        en: Drita comes from the bakery with bread.
        also:
          - Drita (po) vjen (nga furra me bukë|me bukë nga furra).
        gap: furra / furrën / furrës
      - id: skffd9uq
        sq: Shkoj në postë, pastaj në treg.
        en: I'm going to the post office, then to the market.
        also:
          - (Unë) (po) shkoj (në postë|te posta), pastaj (në treg|te tregu|në pazar).
      - id: sq1h0odm
        sq: Jemi te kafeneja, hajde!
        en: We're at the café, come along!
        also:
          - (Ne) jemi (te kafeneja|tek kafeneja|në kafene|te kafja), (hajde|eja|hajdeni|ejani)!
          - (Ne) jemi (te kafeneja|në kafene|në kafe), (hajde|eja) (edhe ti)!
        gap: kafeneja / kafene / kafenenë
      - id: s9b6m06g
        sq: Dyqanet janë të hapura deri vonë.
        en: The shops are open until late.
        also:
          - Dyqanet (janë|rrinë) (hapur|të hapura) deri vonë.
      - id: st0n2jzm
        sq: Më falni, kërkoj bankën.
        en: Excuse me, I'm looking for the bank.
        also:
          - (Më falni|Më fal), (unë) (po) kërkoj bankën.
          - (Më falni|Më fal), (unë) jam duke kërkuar bankën.
      - id: saews7do
        sq: Kush hap dyqanin nesër?
        en: Who is opening the shop tomorrow?
        also:
          - Kush (e hap|do të hapë|do ta hapë) dyqanin nesër?
          - Nesër kush (e) hap dyqanin?
          - Kush ((po) (e) hap|do të hapë|do ta hapë) (nesër dyqanin|dyqanin nesër)?
  - id: l8znemp6
    title: Seeing the sights
    words:
      - { id: w33pmxxh, sq: park, en: park, pos: noun, gender: m, def: párku, pl: párqe, pic: national-park }
      - { id: w7ui0u2k, sq: muzé, en: museum, pos: noun, gender: m, def: muzéu, pl: muzé, pic: classical-building }
      - { id: w6bf9yk3, sq: kíshë, en: church, pos: noun, gender: f, def: kísha, pl: kísha, pic: church }
      - { id: wlvvh29i, sq: xhamí, en: mosque, pos: noun, gender: f, def: xhamía, pl: xhamí, pic: mosque }
      - { id: wecui5z0, sq: kinemá, en: cinema, pos: noun, gender: f, def: kinemája, pl: kinemá, pic: cinema }
      - { id: w7rdrokv, sq: vizitój, en: I visit, pos: verb, past: vizitóva, part: vizitúar }
    sentences:
      - id: susnre4m
        sq: Fëmijët shkojnë në park pasdite.
        en: The children go to the park in the afternoon.
        also:
          - (Pasdite|Pasditeve) fëmijët shkojnë (në park|te parku).
          - Fëmijët shkojnë ((në park|te parku) pasdite|pasdite (në park|te parku)).
        gap: park / parku / parkut
      - id: s3ugbth8
        sq: Nesër vizitojmë muzeun.
        en: We're visiting the museum tomorrow.
        also:
          - (Ne) nesër (do të) vizitojmë muzeun.
          - (Ne) (do të) vizitojmë muzeun nesër.
          - Nesër ne (do të) vizitojmë muzeun.
        gap: muzeun / muzeu / muzeut
      - id: se9fzwpl
        sq: Kisha{kishë} dhe xhamia janë shumë afër.
        en: The church and the mosque are very close.
        also:
          - Kisha (dhe|e) xhamia janë shumë (afër|pranë).
      - id: s7rtqbkk
        sq: Vjen në kinema sonte?
        en: Are you coming to the cinema tonight? (informal)
        also:
          - (A) (vjen|do të vish|do vish|po vjen) (në kinema sonte|sonte në kinema)?
          - Ti (vjen|do të vish) në kinema sonte?
        gap: Vjen / Vij / Vijnë
      - id: sn4c9dqb
        sq: Turistët vizitojnë xhaminë e vjetër.
        en: The tourists visit the old mosque.
        also:
          - Turistët (po|e) vizitojnë xhaminë e vjetër.
      - id: s3xl52hc
        sq: Muzeu është i mbyllur të hënën.
        en: The museum is closed on Monday.
        also:
          - Të hënën muzeu është (i) mbyllur.
          - Muzeu është (i) mbyllur (të hënën|ditën e hënë).
      - id: sx5jm32e
        sq: Gjyshja shkon në kishë çdo të diel.
        en: Grandma goes to church every Sunday.
        also:
          - Çdo të diel gjyshja shkon në kishë.
          - Gjyshja shkon çdo të diel në kishë.
      - id: s29w2cef
        sq: Sot vizitoj qendrën, nesër parkun.
        en: Today I'm visiting the centre, tomorrow the park.
        also:
          - Sot (unë) (vizitoj|po vizitoj|do të vizitoj) qendrën, nesër parkun.
          - Sot (vizitoj|po vizitoj|do të vizitoj) qendrën, (kurse|ndërsa) nesër parkun.
  - id: lr2u7uoe
    title: Quicker on foot
    words:
      - { id: wvpqryhd, sq: rrúgë, en: street; road; way, pos: noun, gender: f, def: rrúga, pl: rrúgë, pic: motorway }
      - { id: wfi1f432, sq: makínë, en: car, pos: noun, gender: f, def: makína, pl: makína, pic: automobile }
      - { id: wvlo6xqf, sq: biçiklétë, en: bicycle, pos: noun, gender: f, def: biçikléta, pl: biçikléta, pic: bicycle }
      - { id: wj8y9v25, sq: në kë́mbë, en: on foot; standing, pos: phrase, pic: person-walking }
      - { id: w62txwui, sq: trafík, en: traffic, pos: noun, gender: m, def: trafíku }
      - { id: waxmcfgg, sq: lágje, en: neighbourhood, pos: noun, gender: f, def: lágjja, pl: lágje, pic: houses }
    sentences:
      - id: suj2qx06
        sq: Në këmbë apo me makinë?
        en: On foot or by car?
        also:
          - Më këmbë apo me makinë?
      - id: s6ot8d28
        sq: Ema shkon në punë me biçikletë.
        en: Ema goes to work by bicycle.
        also:
          - Ema (shkon|ikën) (në punë me biçikletë|me biçikletë në punë).
        gap: shkon / shkoj / shkojnë
      - id: sf5demm6
        sq: Ka shumë trafik në këtë rrugë.
        en: There is a lot of traffic on this road.
        also:
          - Në këtë rrugë ka shumë trafik.
          - Kjo rrugë ka shumë trafik.
        gap: këtë / kjo / këto
      - id: s56qjrob
        sq: Jetojmë në një lagje të qetë.
        en: We live in a quiet neighbourhood.
        also:
          - (Ne) (jetojmë|banojmë) në një lagje të qetë.
      - id: s5kgz75t
        sq: Makina ime është te posta.
        en: My car is by the post office.
        also:
          - Makina ime është (tek posta|pranë postës|afër postës).
          - (Makinën e kam|E kam makinën) te posta.
        gap: posta / postën / postës
      - id: suxithgp
        sq: Ata vijnë në këmbë nga qendra.
        en: They come on foot from the centre.
        also:
          - (Ata|Ato) vijnë (në këmbë nga qendra|nga qendra në këmbë).
          - Vijnë (në këmbë nga qendra|nga qendra në këmbë).
      - id: spyw6r6k
        sq: Si quhet kjo rrugë?
        en: What is this street called?
        also:
          - Kjo rrugë si quhet?
          - Si e ka emrin kjo rrugë?
      - id: szlerbzi
        sq: Spitali është në këtë rrugë.
        en: The hospital is on this street.
        also:
          - Spitali ndodhet në këtë rrugë.
          - Në këtë rrugë është spitali.
  - id: lgyltrml
    title: Somewhere nice
    words:
      - { id: wlyrvwna, sq: vend, en: place; seat; country, pos: noun, gender: m, def: véndi, pl: vénde, pic: round-pushpin }
      - { id: w9ge8pih, sq: ndonjë́, en: any; some, pos: pronoun }
      - { id: w7vj3wja, sq: asnjë́, en: no; not one; none, pos: pronoun }
      - { id: woffzbgd, sq: dikú, en: somewhere, pos: adverb }
      - { id: w318m3o9, sq: tek, en: to; at (before a vowel), pos: preposition, note: '"Tek unë" is "at my place".' }
      - { id: wbe4rkmv, sq: bótë, en: world, pos: noun, gender: f, def: bóta, pl: bótë, pic: globe-showing-europe-africa }
    sentences:
      - id: sivxgdcz
        sq: Ka ndonjë bankë këtu afër?
        en: Is there a bank near here?
        also:
          - (A) ka (ndonjë|një) bankë (këtu afër|këtu pranë|afër këtu|këtej)?
          - (A) ka bankë këtu afër?
          - (A) ka bankë këtu pranë?
      - id: sw038fiq
        sq: Nuk ka asnjë vend për makinën.
        en: There isn't a single space for the car.
        also:
          - Për makinën nuk ka asnjë vend.
          - Nuk ka as edhe një vend për makinën.
        gap: asnjë / asgjë / askush
      - id: ss5tqtun
        sq: Shkojmë diku për kafe{coffee}?
        en: Shall we go somewhere for a coffee?
        also:
          - (Të) (shkojmë|ikim|dalim) diku për (një) kafe?
          - A shkojmë diku për (një) kafe?
        gap: diku / dikush / diçka
      - id: sejyr9ee
        sq: Sonte hamë darkë tek unë.
        en: We're having dinner at my place tonight.
        also:
          - (Ne) sonte (do të) hamë darkë (tek|te) unë.
          - (Ne) (do të) hamë darkë (tek|te) unë sonte.
          - Sonte (do të) hamë darkë në shtëpinë time.
        gap: tek / në / me
      - id: sn75diuj
        sq: Sa e vogël është bota!
        en: How small the world is!
        also:
          - Sa e vogël (që është|qenka) bota!
          - Sa botë e vogël!
      - id: s7twps2u
        sq: Shqipëria është një vend i bukur.
        en: Albania is a beautiful country.
        also:
          - Shqipëria është vend i bukur.
      - id: s85bfgsx
        sq: Vendet këtu janë të zëna.
        en: The seats here are taken.
        also:
          - Këtu vendet janë të zëna.
          - Janë të zëna vendet këtu.
      - id: s8ttu1sa
        sq: Ka ndonjë tualet këtu?
        en: Is there a toilet here?
        also:
          - (A) ka (ndonjë|një) (tualet|banjë) këtu?
          - (A) ka (tualet|banjë) këtu?
          - Këtu (a) ka (ndonjë) (tualet|banjë)?
story:
  title: Where the bakery was
  scene: Ema is meeting Leo "at the cinema". She asks Goni the way, and learns that in Tirana places keep their old names.
  lines:
    - { who: ema, sq: "Goni, kam takim me Leon te kinemaja. Ku është?", en: "Goni, I'm meeting Leo at the cinema. Where is it?" }
    - { who: goni, sq: "Afër. Shkon te furra, pastaj te posta. Aty është kinemaja.", en: "Nearby. You go to the bakery, then to the post office. The cinema is right there." }
    - { who: ema, sq: "Por në këtë rrugë nuk ka asnjë furrë.", en: "But there isn't a single bakery in this street." }
    - { who: goni, sq: "Sigurisht që jo. Furra tani është dyqan. Shet këpucë.", en: "Of course not. The bakery is a shop now. It sells shoes." }
    - { who: ema, sq: "Po{but} posta?", en: "And the post office?" }
    - { who: goni, sq: "Posta është kafene. Aty punon kushëriri im. Dhe kinemaja është bankë.", en: "The post office is a café. My cousin works there. And the cinema is a bank." }
    - { who: ema, sq: "Pra, kur dikush thotë te kinemaja, unë shkoj te banka.", en: "So when someone says at the cinema, I go to the bank." }
    - { who: goni, sq: "Tamam! Tani je nga Tirana.", en: "Exactly! Now you're from Tirana." }
    - { who: leo, sq: "Alo, Ema? Është ora shtatë. Vjen apo jo?", en: "Hello, Ema? It's seven o'clock. Are you coming or not?" }
    - { who: ema, sq: "Jam këtu, te kinemaja! Është e mbyllur. Ti ku je?", en: "I'm here, at the cinema! It's closed. Where are you?" }
    - { who: leo, sq: "Edhe unë te kinemaja, në qendër. Është e hapur, dhe filmi fillon tani.", en: "I'm at the cinema too, in the centre. It's open, and the film is starting now." }
    - { who: ema, sq: "Një kinema me filma? Leo, ti je akoma turist!", en: "A cinema with films? Leo, you're still a tourist!" }
forms:
  fle: { fle: you sleep; he/she/it sleeps }
  shkoj: { shkon: you go; he/she/it goes, shkójmë: we go, shkóni: you go; go! (polite or plural), shkójnë: they go }
  vij: { vjen: you come; he/she/it comes, víjmë: we come, víni: you come (polite or plural), víjnë: they come }
  dyqan: { dyqánet: the shops, dyqánin: the shop (object) }
  i hapur: { të hápura: open (feminine plural) }
  fëmijë: { fëmíjët: the children }
  vizitoj: { vizitójmë: we visit, vizitójnë: they visit }
  muze: { muzéun: the museum (object) }
  turist: { turístët: the tourists }
  xhami: { xhamínë: the mosque (object) }
  makinë: { makínën: the car (object) }
  qytet: { qytétin: the town (object) }
  bankë: { bánkën: the bank (object) }
  qendër: { qéndrën: the centre (object) }
  park: { párkun: the park (object) }
  vend: { véndet: the places; the seats, vend: room; space }
  i zënë: { të zë́na: busy; taken (feminine plural) }
names: [ Léon ]
