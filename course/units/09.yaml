id: ulpji39i
title: "What time is it?"
titleSq: "Sa është ora?"
pic: alarm-clock
reasons: []
lessons:
  - id: lo1a0ec4
    title: On the dot
    words:
      - { id: wdd3vpkg, sq: órë, en: hour; clock; watch, pos: noun, gender: f, def: óra, pl: órë, pic: mantelpiece-clock }
      - { id: w8wymu8t, sq: çerék, en: quarter, pos: noun, gender: m, def: çeréku, pl: çerékë }
      - { id: wzeq7jq6, sq: kur, en: when, pos: adverb }
      - { id: wa2i11z9, sq: vónë, en: late, pos: adverb }
      - { id: wbeyjiuj, sq: hérët, en: early, pos: adverb }
      - { id: wb903yui, sq: fiks, en: exactly; on the dot, pos: adverb, pic: bullseye }
    sentences:
      - id: sitoukc9
        sq: Sa është ora?
        en: What time is it?
        also:
          - Ora sa është?
          - Sa (shkoi|vajti) ora?
        gap: ora / orë / minuta
      - id: sxq3stwe
        sq: Ora është tetë fiks.
        en: It's exactly eight o'clock.
        also:
          - (Ora është|Është ora|Është) (tetë fiks|fiks tetë|tetë plot).
          - Është (fiks|saktësisht) ora tetë.
      - id: syrve2n4
        sq: Është dy e{and} një çerek.
        en: It's a quarter past two.
        also:
          - (Ora është|Është ora|Është) dy e (një) çerek.
          - (Ora) është dy e pesëmbëdhjetë.
      - id: swyci69f
        sq: Kur shihemi përsëri?
        en: When shall we see each other again?
        also:
          - Kur (do të) (shihemi|takohemi) (përsëri|prapë|sërish)?
        gap: Kur / Ku / Kush
      - id: shkn5euq
        sq: Gjashtë pa{pa} një çerek? Shumë herët!
        en: A quarter to six? Too early!
        also:
          - Gjashtë pa (një) çerek? (Shumë|Tepër) herët!
        gap: pa / me / për
      - id: shommr2a
        sq: Hajde, Arben, është vonë!
        en: Come on, Arben, it's late!
        also:
          - Arben, hajde, është vonë!
          - Eja, Arben, është vonë!
      - id: sl6majce
        sq: Sa orë mësoni në shkollë?
        en: How many hours do you study at school? (plural)
        also:
          - (Ju) sa orë (mësoni|studioni|bëni mësim) në shkollë?
          - Sa orë (mësoni|studioni) ju në shkollë?
      - id: sjagz0s5
        sq: Ne mendojmë se është akoma herët.
        en: We think that it's still early.
        also:
          - (Ne) mendojmë (se|që) (është (akoma|ende)|(akoma|ende) është) herët.
  - id: l7esnt49
    title: Monday to Friday
    words:
      - { id: w7rfek94, sq: dítë, en: day, pos: noun, gender: f, def: díta, pl: dítë, pic: sun }
      - { id: wz7yvqiw, sq: e hë́në, en: Monday, pos: noun, gender: f, def: e hë́na }
      - { id: wyqyvvzy, sq: e mártë, en: Tuesday, pos: noun, gender: f, def: e márta }
      - { id: w7f3xtbb, sq: e mërkúrë, en: Wednesday, pos: noun, gender: f, def: e mërkúra }
      - { id: w9tlfqbi, sq: e énjte, en: Thursday, pos: noun, gender: f, def: e énjtja }
      - { id: w2r55jo0, sq: e prémte, en: Friday, pos: noun, gender: f, def: e prémtja }
    sentences:
      - id: sl2giz2g
        sq: Çfarë dite është sot?
        en: What day is it today?
        also:
          - Sot çfarë dite është?
          - Ç'ditë është sot?
      - id: sqcsolfo
        sq: Sot është e hënë, përsëri.
        en: Today is Monday, again.
        also:
          - Sot është (përsëri|prapë) e hënë.
          - Sot është e hënë, prapë.
          - (Përsëri|Prapë) është e hënë sot.
        gap: hënë / martë / premte
      - id: sgn9zx2d
        sq: Nesër është e martë apo e mërkurë?
        en: Is tomorrow Tuesday or Wednesday?
        also:
          - (A) është e martë apo e mërkurë nesër?
          - (A) është nesër e martë apo e mërkurë?
      - id: snl3hyuv
        sq: Shihemi të enjten në orën pesë.
        en: See you on Thursday at five o'clock.
        also:
          - Shihemi të enjten (në|në orën|më) pesë.
          - Shihemi në orën pesë të enjten.
        gap: orën / orë / ditë
      - id: sddiwn26
        sq: Të premten punoj vetëm katër orë.
        en: On Friday I work only four hours.
        also:
          - (Unë) punoj vetëm katër orë të premten.
          - (Të premten unë|Unë të premten) punoj vetëm katër orë.
        gap: orë / ora / orën
      - id: sikazugy
        sq: Vlora është këtu për tri ditë.
        en: Vlora is here for three days.
        also:
          - Vlora është këtu për tre ditë.
      - id: syvq4g46
        sq: Të mërkurën ata mësojnë anglisht.
        en: On Wednesday they study English.
        also:
          - Të mërkurën (ata) (mësojnë|studiojnë) anglisht.
          - (Ata) (mësojnë|studiojnë) anglisht të mërkurën.
          - (Të mërkurën ato|Ata të mërkurën|Ato të mërkurën) (mësojnë|studiojnë) anglisht.
          - Ato (mësojnë|studiojnë) anglisht të mërkurën.
          - Ditën e mërkurë (ata) (mësojnë|studiojnë) anglisht.
      - id: s93jnf7s
        sq: E premtja është akoma larg!
        en: Friday is still a long way off!
        also:
          - E premtja (është (akoma|ende)|(akoma|ende) është) (shumë) larg!
          - Është (akoma|ende) (shumë) larg e premtja!
  - id: l77pqpt0
    title: The weekend
    words:
      - { id: wqgyp62o, sq: e shtúnë, en: Saturday, pos: noun, gender: f, def: e shtúna }
      - { id: wymm5qkc, sq: e díel, en: Sunday, pos: noun, gender: f, def: e díela }
      - { id: wg1wdonh, sq: jávë, en: week, pos: noun, gender: f, def: jáva, pl: jávë, pic: spiral-calendar }
      - { id: wjr424do, sq: fundjávë, en: weekend, pos: noun, gender: f, def: fundjáva, pl: fundjáva }
      - { id: wysrddc9, sq: pushím, en: break; day off, pos: noun, gender: m, def: pushími, pl: pushíme, pic: beach-with-umbrella, note: 'The plural, "pushime", is a holiday.' }
      - { id: wozfczvp, sq: çdo, en: every; each, pos: pronoun }
    sentences:
      - id: sr6law6x
        sq: Mësoj shqip çdo ditë.
        en: I learn Albanian every day.
        also:
          - Unë mësoj shqip çdo ditë.
          - Çdo ditë (unë) mësoj shqip.
          - (Unë) mësoj çdo ditë shqip.
          - (Unë) mësoj shqip përditë.
          - Përditë mësoj shqip.
        gap: ditë / dita / javë
      - id: sb35gr77
        sq: Sot është e shtunë, s'ka shkollë!
        en: Today is Saturday, there's no school!
        also:
          - Është e shtunë sot, s'ka shkollë!
      - id: sjgnra7t
        sq: Të dielën jam pushim.
        en: On Sunday I have the day off.
        also:
          - Të dielën (unë) (jam|kam) pushim.
          - (Unë) (jam|kam) pushim të dielën.
          - Të dielën e kam pushim.
          - Të dielën (e) kam ditë pushimi.
        gap: dielën / diel / shtunën
      - id: s1r1wcf3
        sq: A punon në fundjavë?
        en: Do you work at the weekend? (informal)
        also:
          - (Ti) punon në fundjavë?
          - A punon ti në fundjavë?
          - Në fundjavë punon?
          - (A) punon (ti) gjatë fundjavës?
      - id: ssj1v25q
        sq: Shihemi për dy javë!
        en: See you in two weeks!
        also:
          - Shihemi pas dy javësh!
      - id: skmn0qwm
        sq: Çdo të shtunë jemi në Berat.
        en: Every Saturday we're in Berat.
        also:
          - (Ne) jemi në Berat çdo të shtunë.
          - Çdo të shtunë ne jemi në Berat.
      - id: s5jhy9ei
        sq: Java ka shtatë ditë.
        en: A week has seven days.
        also:
          - Një javë ka shtatë ditë.
      - id: svphe8ah
        sq: Pushimi është vetëm dhjetë minuta.
        en: The break is only ten minutes.
        also:
          - Pushimi zgjat vetëm dhjetë minuta.
  - id: lr0rwa6s
    title: Parts of the day
    words:
      - { id: w11aaa0z, sq: mëngjés, en: morning; breakfast, pos: noun, gender: m, def: mëngjési, pl: mëngjése, pic: sunrise }
      - { id: w9s66t46, sq: drékë, en: lunch; midday, pos: noun, gender: f, def: dréka, pl: dréka, pic: fork-and-knife-with-plate }
      - { id: wb0gcpxw, sq: pasdíte, en: afternoon; in the afternoon, pos: noun, gender: f, def: pasdítja, pl: pasdíte }
      - { id: w6vmt67r, sq: mbrë́mje, en: evening, pos: noun, gender: f, def: mbrë́mja, pl: mbrë́mje, pic: cityscape-at-dusk }
      - { id: wv1xvqnl, sq: nátë, en: night, pos: noun, gender: f, def: náta, pl: net, pic: night-with-stars }
      - { id: wwtaibl7, sq: sónte, en: tonight, pos: adverb }
    sentences:
      - id: ssy8t5ny
        sq: Në mëngjes nuk flas me njeri.
        en: In the morning I don't talk to anyone.
        also:
          - Në mëngjes (unë) nuk flas me (njeri|askënd|asnjeri).
          - (Unë) nuk flas me (njeri|askënd|asnjeri) në mëngjes.
        gap: mëngjes / mëngjesi / mbrëmje
      - id: szus4fir
        sq: Dreka është në orën dy.
        en: Lunch is at two o'clock.
        also:
          - Dreka është (në|më) dy.
        gap: Dreka / Drekë / Nata
      - id: s96q2ay3
        sq: Je në shtëpi nesër pasdite?
        en: Are you at home tomorrow afternoon? (informal)
        also:
          - (A|Ti) je në shtëpi nesër pasdite?
          - Nesër pasdite (a) je në shtëpi?
      - id: smw5hzo1
        sq: Në mbrëmje lexojmë ose shikojmë televizor.
        en: In the evening we read or watch television.
        also:
          - Në (mbrëmje|darkë) (ne) lexojmë ose (shikojmë|shohim) televizor.
          - (Ne) lexojmë ose (shikojmë|shohim) televizor në (mbrëmje|darkë).
      - id: sjidhiho
        sq: Sonte kemi miq në shtëpi.
        en: Tonight we have guests at home.
        also:
          - Sonte (ne) kemi (miq|mysafirë) në shtëpi.
          - (Ne) kemi (miq|mysafirë) në shtëpi sonte.
          - Sonte (ne) kemi të ftuar në shtëpi.
      - id: sd8ylb0s
        sq: Vlora punon ditë e{and} natë.
        en: Vlora works day and night.
        also:
          - Vlora punon (natë e ditë|ditë dhe natë|ditën dhe natën|ditën e natën).
      - id: scm4d1ta
        sq: Sa kushton nata?
        en: How much is it per night?
        also:
          - Sa (kushton|është|bën) (nata|një natë|për një natë|për natë)?
      - id: sw5x57zx
        sq: Mbrëmja është për miq, jo për punë.
        en: The evening is for friends, not for work.
        also:
          - Mbrëmja është për (miq|miqtë|shokë|shokët), jo për (punë|punën).
  - id: le8g1rgf
    title: "When does it start?"
    words:
      - { id: wjjb28ol, sq: fillój, en: I start; I begin, pos: verb, past: fillóva, part: fillúar }
      - { id: w2sab142, sq: mbarój, en: I finish, pos: verb, past: mbaróva, part: mbarúar, pic: chequered-flag }
      - { id: wigsk0rn, sq: takím, en: meeting; date, pos: noun, gender: m, def: takími, pl: takíme, pic: handshake }
      - { id: w7ygqf7u, sq: déri, en: until; as far as, pos: preposition }
      - { id: wcu060b4, sq: kóhë, en: time; weather, pos: noun, gender: f, def: kóha, pl: kóhë, pic: hourglass-not-done }
      - { id: w91ql1z9, sq: film, en: film, pos: noun, gender: m, def: fílmi, pl: fílma, pic: clapper-board }
      - { id: we0q7dd5, sq: mësím, en: lesson, pos: noun, gender: m, def: mësími, pl: mësíme }
    sentences:
      - id: sd11e6hd
        sq: Kur fillon filmi?
        en: When does the film start?
        also:
          - Filmi kur (fillon|nis)?
          - Kur nis filmi?
        gap: fillon / filloj / mbaron
      - id: saoo9yaq
        sq: Ke kohë për një kafe{coffee}?
        en: Do you have time for a coffee? (informal)
        also:
          - (A|Ti) ke kohë për një kafe?
        gap: kohë / orë / ditë
      - id: sputjpet
        sq: Mësimi mbaron në dhjetë e{and} gjysmë.
        en: The lesson finishes at half past ten.
        also:
          - Mësimi (mbaron|përfundon) në (orën) dhjetë e (gjysmë|tridhjetë).
      - id: sxmeuvrb
        sq: Kam një takim të martën.
        en: I have a meeting on Tuesday.
        also:
          - (Unë) kam (një) takim të martën.
          - Të martën (unë) kam (një) takim.
      - id: sgphksqt
        sq: Punojmë deri në orën katër.
        en: We work until four o'clock.
        also:
          - (Ne) punojmë deri në (orën) katër.
        gap: deri / çdo / kur
      - id: s91odmzf
        sq: Fillojmë tani apo për pesë minuta?
        en: Shall we start now or in five minutes?
        also:
          - (A|Të|Ne|Do të) fillojmë tani apo (për pesë minuta|pas pesë minutash)?
          - Fillojmë tani apo pas pesë minutash?
      - id: stmkc804
        sq: Kur filloni punë nesër?
        en: When do you start work tomorrow? (polite)
        also:
          - (Ju) kur (do të) filloni (punë|punën) nesër?
          - (Ju) kur e filloni punën nesër?
          - Nesër kur (filloni punë|filloni punën|e filloni punën)?
          - (Ju) kur (e|do ta|do të) (filloni|nisni) punën nesër?
      - id: se3aetec
        sq: Sot mbarojmë herët.
        en: We finish early today.
        also:
          - (Ne) (sot (mbarojmë|përfundojmë) herët|(mbarojmë|përfundojmë) herët sot).
          - Sot ne mbarojmë herët.
          - (Ne) (sot do të (mbarojmë|përfundojmë) herët|do të (mbarojmë|përfundojmë) herët sot).
          - (Ne) sot mbarojmë shpejt.
story:
  title: No time for coffee
  scene: Ema and Leo are at a table in Goni's with their diaries open, trying to arrange a coffee.
  lines:
    - who: ema
      sq: Leo, kur ke kohë për një kafe{coffee}? Të hënën?
      en: Leo, when do you have time for a coffee? On Monday?
    - who: leo
      sq: Të hënën punoj deri vonë. Të martën në mëngjes?
      en: On Monday I work till late. Tuesday morning?
    - who: ema
      sq: Kam mësim. Fillon në nëntë dhe mbaron në drekë.
      en: I have a lesson. It starts at nine and finishes at lunchtime.
    - who: leo
      sq: Të mërkurën pasdite, në katër e{and} gjysmë?
      en: Wednesday afternoon, at half past four?
    - who: ema
      sq: Kam një takim. Po{but} në fundjavë?
      en: I have a meeting. What about the weekend?
    - who: leo
      sq: Të dielën kam pushim, por vetëm një çerek ore{orë}.
      en: On Sunday I have a break, but only a quarter of an hour.
    - who: ema
      sq: Atëherë për tri javë, të enjten, në orën pesë fiks.
      en: In three weeks, then, on the Thursday, at five on the dot.
    - who: leo
      sq: Dakord. Sa keq që nuk kemi kohë!
      en: Agreed. What a shame that we have no time!
    - who: goni
      sq: "Një pyetje: a dini sa është ora?"
      en: "One question: do you know what time it is?"
    - who: ema
      sq: Shtatë pa{pa} dhjetë. Pse?
      en: Ten to seven. Why?
    - who: goni
      sq: Sepse keni dy orë këtu. Janë gjashtë kafe{coffee}.
      en: Because you've been here for two hours. That's six coffees.
    - who: leo
      sq: Dy orë? Por unë sot punoj!
      en: Two hours? But I'm working today!
    - who: goni
      sq: Po{yes}, Leo. Këtu.
      en: Yes, Leo. Here.
forms:
  shihemi: { shíhemi: see you; we see each other }
  orë: { órën: the hour; o'clock (object), óre: of an hour, órë: hours }
  ditë: { díte: (of a) day, dítë: days }
  e hënë: { të hë́nën: on Monday }
  e martë: { të mártën: on Tuesday }
  e mërkurë: { të mërkúrën: on Wednesday }
  e enjte: { të énjten: on Thursday }
  e premte: { të prémten: on Friday }
  e shtunë: { të shtúnën: on Saturday }
  e diel: { të díelën: on Sunday }
  lexoj: { lexójmë: we read }
  filloj: { fillón: you start; he/she/it starts, fillójmë: we start, fillóni: you start; start! (polite or plural) }
  mbaroj: { mbarón: you finish; he/she/it finishes, mbarójmë: we finish }
  mësoj: { mësóni: you learn; you study (polite or plural), mësójnë: they learn; they study (also teach) }
  mendoj: { mendójmë: we think }
  jo: { jo: not }
  natë: { náta: night (definite); per night }
  kam: { kéni: you have (polite or plural); you have been (for a time) }
  sa: { sa: as (in comparisons); what (in an exclamation) }
  keq: { keq: a shame (after sa) }
