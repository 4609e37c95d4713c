id: ul3fls3t
title: My day
titleSq: Dita ime
pic: sunrise
reasons: []
lessons:
  - id: l347ea4r
    title: "First, coffee"
    words:
      - { id: w9zlere6, sq: ha, en: I eat, pos: verb, past: hë́ngra, part: ngrë́në, pic: fork-and-knife }
      - { id: wgkbc3ji, sq: pi, en: I drink, pos: verb, past: píva, part: pírë, pic: cup-with-straw }
      - { id: wadlmwsn, sq: bëj, en: I do; I make, pos: verb, past: bë́ra, part: bë́rë }
      - { id: wkgfzeom, sq: zakonísht, en: usually, pos: adverb }
      - { id: w4s17zkl, sq: pastáj, en: then; afterwards, pos: adverb }
      - { id: whqit5i1, sq: dush, en: shower, pos: noun, gender: m, def: dúshi, pl: dúshe, pic: shower, note: 'You "do" a shower: "bëj dush".' }
    sentences:
      - id: sc532i6r
        sq: Çfarë ha për mëngjes?
        en: What do you eat for breakfast? (informal)
        also:
          - (Ti) çfarë ha (për|në) mëngjes?
          - Çfarë ha ti (për|në) mëngjes?
        gap: ha / hamë / hanë
      - id: sq85a5ue
        sq: Zakonisht ha bukë me djathë.
        en: I usually eat bread with cheese.
        also:
          - (Unë zakonisht|Zakonisht unë) ha bukë me djathë.
          - (Unë) ha zakonisht bukë me djathë.
      - id: s7fbp0ai
        sq: Bëj dush, pastaj pi një kafe{coffee}.
        en: I have a shower, then I drink a coffee.
        also:
          - (Unë) bëj (një) dush, (dhe) pastaj pi një kafe.
          - (Unë) bëj (një) dush, (dhe) pastaj pi kafe.
        gap: Bëj / Bën / Bëjmë
      - id: sifz26h2
        sq: Çfarë bëni të dielën?
        en: What are you doing on Sunday? (plural)
        also:
          - (Ju) çfarë (do të) bëni të dielën?
          - Të dielën çfarë (do të) bëni (ju)?
          - Çfarë bëni ju të dielën?
      - id: s5f0ifqc
        sq: Ne hamë drekë në orën tre.
        en: We eat lunch at three o'clock.
        also:
          - (Ne) hamë (drekë|drekën) në (orën) tre.
          - (Ne) e hamë drekën në (orën) tre.
          - (Ne) drekën e hamë në (orën) tre.
        gap: hamë / hani / hanë
      - id: s1pkicog
        sq: Në Angli pinë çaj çdo orë.
        en: In England they drink tea every hour.
        also:
          - Në Angli (ata|ato) pinë çaj çdo orë.
          - (Ata) pinë çaj çdo orë në Angli.
      - id: snjn1emx
        sq: Dushi nuk punon, çfarë bëjmë?
        en: The shower doesn't work, what do we do?
        also:
          - (Dushi nuk (punon|funksionon)|Nuk punon dushi), (çfarë bëjmë|çfarë të bëjmë|ç'bëjmë|ç'të bëjmë)?
          - Dushi nuk (punon|funksionon), (si t'ia|si do t'ia|çfarë do të) bëjmë?
      - id: so97t86i
        sq: Zakonisht fillojnë punë në tetë.
        en: They usually start work at eight.
        also:
          - (Ata) zakonisht (fillojnë punë|fillojnë punën|e fillojnë punën) në (orën) tetë.
          - (Zakonisht ata|Zakonisht ato|Ato zakonisht) (fillojnë punë|fillojnë punën|e fillojnë punën) në (orën) tetë.
          - (Ata) (zakonisht (e) nisin punën|(e) (fillojnë|nisin) punën zakonisht) në (orën) tetë.
  - id: lv2wy1cn
    title: Out of the door
    words:
      - { id: wrhoyb2g, sq: íki, en: I leave; I go away, pos: verb, past: íka, part: íkur }
      - { id: wxyvcc1q, sq: éci, en: I walk, pos: verb, past: éca, part: écur, pic: person-walking }
      - { id: wq49ikzc, sq: hap, en: I open, pos: verb, past: hápa, part: hápur, pic: unlocked }
      - { id: w306ipi4, sq: mbyll, en: I close, pos: verb, past: mbýlla, part: mbýllur, pic: locked }
      - { id: w9zlwj4i, sq: shpejt, en: quickly; soon, pos: adverb }
      - { id: wdiy9f9w, sq: gjithmónë, en: always, pos: adverb }
    sentences:
      - id: s4bvq049
        sq: Unë iki në orën tetë.
        en: I leave at eight o'clock.
        also:
          - (Unë) (iki|nisem|dal) në (orën) tetë.
          - Në orën tetë (unë) iki.
        gap: iki / ikën / ikim
      - id: s4ihu7p9
        sq: Pse ecën kaq shpejt?
        en: Why do you walk so fast? (informal)
        also:
          - (Ti) (pse|përse) ecën (kaq|aq) shpejt?
          - Pse ecën ti kaq shpejt?
        gap: ecën / eci / ecin
      - id: sffg5s9z
        sq: Arbeni ikën gjithmonë vonë.
        en: Arben always leaves late.
        also:
          - Arbeni (gjithmonë|gjithnjë) (ikën|niset|del) vonë.
          - Arbeni (ikën|niset|del) (gjithmonë|gjithnjë) vonë.
      - id: sliq3ga3
        sq: Çdo mëngjes ecim gjysmë ore{orë}.
        en: Every morning we walk for half an hour.
        also:
          - Çdo mëngjes (ne) ecim (për) (një) gjysmë ore.
          - (Ne) ecim (për) (një) gjysmë ore çdo mëngjes.
      - id: sa1fuuky
        sq: Kur hapni dhe kur mbyllni?
        en: When do you open and when do you close? (plural)
        also:
          - (Ju) kur hapni (dhe|e) kur mbyllni?
          - (Ju) kur e hapni (dhe|e) kur e mbyllni?
      - id: s8v6h4vf
        sq: Hapim herët dhe mbyllim vonë.
        en: We open early and close late.
        also:
          - (Ne) hapim herët (dhe|e) mbyllim vonë.
          - (Ne) e hapim herët dhe e mbyllim vonë.
        gap: Hapim / Hapin / Hapni
      - id: s3o67re3
        sq: Gjyshi dhe gjyshja ecin ngadalë.
        en: Grandad and Grandma walk slowly.
        also:
          - Gjyshi (dhe|e) gjyshja ecin (ngadalë|avash).
      - id: shcosq96
        sq: Të dielën mbyllin herët.
        en: On Sunday they close early.
        also:
          - Të dielën (ata) (e) mbyllin herët.
          - (Ata) (e) mbyllin herët të dielën.
          - (Të dielën ato|Ata të dielën|Ato të dielën) mbyllin herët.
          - (Të dielën|Të dielave) (ata) mbyllin (herët|shpejt).
  - id: lgct0bzm
    title: "Who's cooking?"
    words:
      - { id: wcmnmfp2, sq: gatúaj, en: I cook, pos: verb, past: gatóva, part: gatúar, pic: cook }
      - { id: wvzbk0v1, sq: laj, en: I wash, pos: verb, past: láva, part: lárë, pic: soap }
      - { id: wuljh3y8, sq: pastrój, en: I clean, pos: verb, past: pastróva, part: pastrúar, pic: broom }
      - { id: wcwevc64, sq: dárkë, en: dinner; evening, pos: noun, gender: f, def: dárka, pl: dárka, pic: pot-of-food }
      - { id: wboxfff9, sq: ndihmój, en: I help, pos: verb, past: ndihmóva, part: ndihmúar }
      - { id: w2y5s827, sq: vétë, en: myself; yourself; on one's own, pos: pronoun, note: 'It never changes. After a number it means "people".' }
    sentences:
      - id: s6344nr2
        sq: Kush gatuan sonte?
        en: Who's cooking tonight?
        also:
          - Kush (po gatuan|do të gatuajë) sonte?
          - Sonte kush gatuan?
        gap: gatuan / gatuaj / gatuajmë
      - id: s46694b7
        sq: Darka është gati, hajde!
        en: Dinner is ready, come on!
        also:
          - (Hajde|Hajdeni|Eja), darka është gati!
          - Darka është gati, (hajdeni|eja|ejani)!
      - id: s41ds8ry
        sq: Unë gatuaj, ti pastron. Dakord?
        en: I cook, you clean. Agreed? (informal)
        also:
          - Unë gatuaj, ti pastron. Në rregull?
      - id: s77aoh3l
        sq: Të shtunën lajmë dhe pastrojmë gjithçka.
        en: On Saturday we wash and clean everything.
        also:
          - Të shtunën (ne) lajmë (dhe|e) pastrojmë (gjithçka|çdo gjë).
          - (Ne) lajmë (dhe|e) pastrojmë (gjithçka|çdo gjë) të shtunën.
        gap: lajmë / lajnë / lani
      - id: sif673vr
        sq: Burri im ndihmon shumë në kuzhinë.
        en: My husband helps a lot in the kitchen.
        also:
          - (Im shoq|Bashkëshorti im) ndihmon shumë në kuzhinë.
      - id: s217ycsq
        sq: Gjyshi jeton vetëm dhe gatuan vetë.
        en: Grandad lives alone and does his own cooking.
        also:
          - Gjyshi (jeton|banon) vetëm (dhe|e) gatuan vetë.
      - id: s9y2v36q
        sq: Çfarë gatuani për darkë?
        en: What are you cooking for dinner? (plural)
        also:
          - (Ju) çfarë (gatuani|po gatuani|do të gatuani) për darkë?
          - Për darkë çfarë (do të) gatuani?
          - (Ç'po|Ç'do të) gatuani për darkë?
      - id: syts7et7
        sq: Djali dhe vajza ndihmojnë në shtëpi.
        en: The boy and the girl help at home.
        also:
          - Djali e vajza ndihmojnë në shtëpi.
  - id: luzmc2qb
    title: Keeping in touch
    words:
      - { id: wbu3k4re, sq: shkrúaj, en: I write, pos: verb, past: shkróva, part: shkrúar, pic: writing-hand }
      - { id: wmtpq0uj, sq: mesázh, en: message, pos: noun, gender: m, def: mesázhi, pl: mesázhe, pic: speech-balloon }
      - { id: w3lucqj3, sq: pýes, en: I ask, pos: verb, past: pýeta, part: pýetur, pic: person-raising-hand }
      - { id: wq4m6rax, sq: takój, en: I meet, pos: verb, past: takóva, part: takúar, pic: handshake }
      - { id: wlctpyca, sq: telefonój, en: I phone; I call, pos: verb, past: telefonóva, part: telefonúar, pic: telephone-receiver }
      - { id: wp32e9kt, sq: harrój, en: I forget, pos: verb, past: harróva, part: harrúar }
    sentences:
      - id: s8hz37pj
        sq: Mami telefonon çdo mbrëmje.
        en: Mum phones every evening.
        also:
          - Çdo mbrëmje (mami telefonon|telefonon mami).
          - Mami (telefonon|merr në telefon) çdo (mbrëmje|darkë).
      - id: sfc6dz7q
        sq: Ajo pyet gjithmonë çfarë ha.
        en: She always asks what I eat.
        also:
          - (Ajo) (më) pyet (gjithmonë|gjithnjë) (se) çfarë ha (unë).
          - (Ajo) gjithmonë (më) pyet (se) çfarë ha (unë).
        gap: pyet / pyes / pyesin
      - id: s3n224cp
        sq: Shkruaj një mesazh dhe iki.
        en: I write a message and leave.
        also:
          - (Unë) shkruaj një mesazh (dhe|e) (iki|largohem).
        gap: Shkruaj / Shkruan / Shkruajnë
      - id: spmphuiq
        sq: Pasdite takoj disa shokë.
        en: In the afternoon I meet some friends.
        also:
          - (Pasdite|Pasditen) (unë) (takoj|takohem me) (disa|ca) (shokë|shoqe|miq).
          - (Unë) takoj (disa|ca) (shokë|shoqe|miq) pasdite.
          - Pasditeve (takoj|takohem me) (disa|ca) (shokë|shoqe|miq).
      - id: sg1ln9xd
        sq: Mësoj dhjetë fjalë, harroj nëntë.
        en: I learn ten words, I forget nine.
        also:
          - (Unë) mësoj dhjetë fjalë, (dhe) harroj nëntë.
      - id: ste70wg9
        sq: Era{name} shkruan pa{pa} gabime.
        en: Era writes without mistakes.
        gap: shkruan / shkruaj / shkruani
      - id: s7dnlndl
        sq: Babi harron gjithçka.
        en: Dad forgets everything.
        also:
          - (Babi|Babai) harron (gjithçka|çdo gjë).
          - (Babi|Babai) i harron të gjitha.
      - id: swqp71ky
        sq: Vlora takon shumë njerëz në spital.
        en: Vlora meets a lot of people at the hospital.
        also:
          - Vlora takohet me shumë njerëz në spital.
          - Në spital Vlora takon shumë njerëz.
          - Vlora takon plot njerëz në spital.
  - id: llq4dmaz
    title: Lights out
    words:
      - { id: wifm84l0, sq: fle, en: I sleep, pos: verb, past: fjéta, part: fjétur, pic: person-in-bed }
      - { id: wxldj08g, sq: gjúmë, en: sleep, pos: noun, gender: m, def: gjúmi, pic: zzz }
      - { id: wo48t6fc, sq: kúrrë, en: never, pos: adverb, note: 'With a verb, keep the "nuk".', also: [ asnjëherë ] }
      - { id: wk72k5hz, sq: ndonjëhérë, en: sometimes; ever, pos: adverb }
      - { id: wwuta1n5, sq: kështú, en: like this; so, pos: adverb }
      - { id: w87qmy63, sq: fáre, en: at all; completely, pos: adverb }
      - { id: wkcpfpi2, sq: epó, en: well; oh well, pos: interjection }
    sentences:
      - id: swsoohdw
        sq: Sa orë fle zakonisht?
        en: How many hours do you usually sleep? (informal)
        also:
          - (Ti) zakonisht sa orë fle?
          - Ti sa orë fle zakonisht?
          - Sa orë fle ti zakonisht?
      - id: szvkfz1p
        sq: Leo është akoma në gjumë.
        en: Leo is still asleep.
        also:
          - Leo (është ende|akoma është|ende është) në gjumë.
          - Leo (po) fle (akoma|ende).
          - Leo (akoma|ende) (po) fle.
      - id: sad5kvxx
        sq: Nuk pi kurrë kafe{coffee} në darkë.
        en: I never drink coffee in the evening.
        also:
          - (Unë) nuk pi (kurrë|asnjëherë) kafe në (darkë|mbrëmje).
          - (Unë) (kurrë|asnjëherë) nuk pi kafe në (darkë|mbrëmje).
          - Në (darkë|mbrëmje) nuk pi kurrë kafe.
        gap: kurrë / kur / gjithmonë
      - id: scczv1sn
        sq: Ndonjëherë flemë deri në drekë.
        en: Sometimes we sleep until lunchtime.
        also:
          - (Ndonjëherë|Nganjëherë) (ne) flemë (gjumë) deri në drekë.
          - Ne ndonjëherë flemë deri në drekë.
        gap: flemë / flenë / fle
      - id: srh7imy2
        sq: Sot nuk kam fare kohë.
        en: Today I have no time at all.
        also:
          - Sot (unë) nuk kam (fare kohë|kohë fare|aspak kohë).
          - (Unë) nuk kam (fare kohë|kohë fare|aspak kohë) sot.
      - id: shmpqcgq
        sq: Epo, kështu është çdo ditë.
        en: Oh well, it's like this every day.
        also:
          - Epo, është kështu çdo ditë.
          - Epo, çdo ditë (kështu është|është kështu).
      - id: szzgk5yh
        sq: Ndonjëherë gatuajmë bashkë.
        en: Sometimes we cook together.
        also:
          - (Ndonjëherë|Nganjëherë) (ne) gatuajmë (bashkë|së bashku).
          - Ne (ndonjëherë|nganjëherë) gatuajmë (bashkë|së bashku).
          - (Ne) gatuajmë bashkë (ndonjëherë|nganjëherë).
      - id: sugh8dcj
        sq: Pse nuk telefononi kurrë?
        en: Why do you never phone? (plural)
        also:
          - (Ju) (pse|përse) nuk (telefononi|merrni në telefon) (kurrë|asnjëherë)?
          - (Ju) pse nuk merrni (kurrë|asnjëherë) në telefon?
          - (Ju) pse (kurrë|asnjëherë) nuk telefononi?
story:
  title: A hard day's work
  scene: For her homework, Era has to describe a grown-up's working day. She has chosen Goni.
  lines:
    - who: era
      sq: Unë pyes, ti flet. Çfarë bën në mëngjes?
      en: I ask, you talk. What do you do in the morning?
    - who: goni
      sq: Bëj dush dhe pi një kafe{coffee}. Pastaj eci deri këtu.
      en: I have a shower and drink a coffee. Then I walk here.
    - who: era
      sq: Dhe fillon puna?
      en: And work begins?
    - who: goni
      sq: Po{yes}. Hap në shtatë dhe pi një kafe{coffee}. Provoj gjithçka vetë.
      en: Yes. I open at seven and drink a coffee. I test everything myself.
    - who: era
      sq: Ngadalë, se nuk shkruaj kaq shpejt. Pastaj?
      en: Slowly, I don't write that fast. Then?
    - who: goni
      sq: Takoj disa kushërinj. Me çdo kushëri pi një kafe{coffee}.
      en: I meet a few cousins. With each cousin I drink a coffee.
    - who: era
      sq: Nuk bën kurrë pushim?
      en: Don't you ever take a break?
    - who: goni
      sq: Sigurisht! Pasdite mbyll për gjysmë ore{orë} dhe iki për një kafe{coffee}.
      en: Of course! In the afternoon I close for half an hour and go for a coffee.
    - who: era
      sq: Janë katërmbëdhjetë kafe{coffee}. Po{but} kur fle?
      en: That's fourteen coffees. And when do you sleep?
    - who: goni
      sq: Epo, ky është problemi. Nuk fle fare.
      en: Well, that's the problem. I don't sleep at all.
    - who: era
      sq: Dhe nuk kupton pse?
      en: And you don't understand why?
    - who: goni
      sq: Kuptoj shumë mirë. Ndonjëherë, në darkë, pi një çaj.
      en: I understand perfectly. Sometimes, in the evening, I drink a tea.
forms:
  punoj: { punón: you work; he/she/it works }
  ha: { hámë: we eat; let's eat, háni: you eat (polite or plural), hánë: they eat }
  pi: { pi: I drink; you drink; he/she drinks, pímë: we drink, píni: you drink (polite or plural), pínë: they drink }
  bëj: { bën: you do; he/she/it does (also makes), bë́jmë: we do; we make, bë́ni: you do; you make (polite or plural), bë́jnë: they do; they make }
  fle: { flémë: we sleep, flíni: you sleep (polite or plural), flénë: they sleep }
  iki: { íkën: you leave; he/she leaves; they left, íkim: we leave; let's go }
  eci: { écën: you walk; he/she walks, écim: we walk, écin: they walk }
  hap: { hap: I open; you open; he/she opens; open!, hápim: we open, hápni: you open; open! (polite or plural), hápin: they open }
  mbyll: { mbýllim: we close, mbýllni: you close; close! (polite or plural), mbýllin: they close }
  gatuaj: { gatúan: you cook; he/she cooks, gatúani: you cook; cook! (polite or plural), gatúajmë: we cook }
  pastroj: { pastrón: you clean; he/she cleans, pastrójmë: we clean }
  laj: { lájmë: we wash }
  ndihmoj: { ndihmón: you help; he/she helps, ndihmójnë: they help }
  telefonoj: { telefonón: you phone; he/she phones, telefonóni: you phone; phone! (polite or plural) }
  pyes: { pýet: you ask; he/she asks }
  shkruaj: { shkrúan: you write; he/she writes }
  filloj: { fillójnë: they start }
  harroj: { harrón: you forget; he/she forgets }
  takoj: { takón: you meet; he/she meets }
