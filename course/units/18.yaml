id: uvt2i88h
title: Weather and seasons
titleSq: "Si është moti?"
pic: sun-behind-rain-cloud
reasons: [ travel ]
lessons:
  - id: lrzmrxek
    title: Rain or shine
    words:
      - { id: wkcq4onu, sq: mot, en: weather, pos: noun, gender: m, def: móti, pic: sun-behind-rain-cloud }
      - { id: w9kn70te, sq: díell, en: sun, pos: noun, gender: m, def: díelli, pic: sun }
      - { id: wnqbzqyf, sq: shi, en: rain, pos: noun, gender: m, def: shíu, pl: shíra, pic: cloud-with-rain }
      - { id: wki5odgr, sq: bíe, en: I fall; I ring; I play (an instrument), pos: verb, past: ráshë, part: rë́në, note: 'Rain and snow "fall": "bie shi".' }
      - { id: wqum36g0, sq: ftóhtë, en: cold (weather or feeling), pos: adverb, pic: cold-face }
      - { id: w9oade9r, sq: vápë, en: heat; hot weather, pos: noun, gender: f, def: vápa, pic: hot-face }
      - { id: waignxby, sq: bórë, en: snow, pos: noun, gender: f, def: bóra, pic: snowflake, also: [ dëborë ] }
    sentences:
      - id: srqa0m6k
        sq: Si është moti sot?
        en: What's the weather like today?
        also:
          - Si është (moti|koha) sot?
          - (Sot si është|Si është sot) (moti|koha)?
      - id: se96kqsh
        sq: Po{ing} bie shi.
        en: It's raining.
        also:
          - Bie shi.
          - Është duke rënë shi.
        gap: bie / bën / del
      - id: s8vxa3xr
        sq: Ka diell, por bën ftohtë.
        en: It's sunny, but it's cold.
        also:
          - (Ka diell|Është me diell|Është diell), (por|po) (bën|është) ftohtë.
        gap: bën / bie / jam
      - id: skh9onpi
        sq: Sa vapë! Hap dritaren!
        en: It's so hot! Open the window! (informal)
        also:
          - (Sa vapë|Sa vapë që bën|Sa vapë bën|Sa nxehtë|Bën shumë vapë|Është shumë vapë)! (Hap|Hape) dritaren!
          - Sa (vapë|nxehtë) (që) (është|bën)! (Hap|Hape) dritaren!
          - (Është|Bën) kaq (vapë|nxehtë)! (Hap|Hape) dritaren!
      - id: sytzbdpg
        sq: Në Tiranë bie rrallë borë.
        en: It rarely snows in Tirana.
        also:
          - Në Tiranë (rrallë bie (borë|dëborë)|bie (borë|dëborë) rrallë|bie rrallë dëborë).
          - (Rrallë bie|Bie rrallë) (borë|dëborë) në Tiranë.
      - id: sc4e3b0k
        sq: Ke ftohtë? Merr pallton.
        en: Are you cold? Take the coat. (informal)
        also:
          - (A|Mos) ke ftohtë? (Merr|Merre) pallton.
          - Ke ftohtë? Merre pallton.
        gap: Ke / Je / Bën
      - id: sjh8c15t
        sq: Sa mot i bukur!
        en: What lovely weather!
        also:
          - (Çfarë moti|Ç'mot) i (bukur|mirë)!
          - Sa mot i mirë!
          - (Sa kohë|Çfarë kohe|Ç'kohë) e (bukur|mirë)!
      - id: sp6jyk6z
        sq: Unë dua diellin, Ema do{dua} shiun.
        en: I love the sun, Ema loves the rain.
        also:
          - (Unë) (e) dua diellin, Ema (e) do shiun.
          - Unë (e) dua diellin, (kurse|ndërsa) Ema (e) do shiun.
  - id: lclfxqu1
    title: Four seasons
    words:
      - { id: wf8cnhai, sq: pranvérë, en: spring, pos: noun, gender: f, def: pranvéra, pl: pranvéra, pic: tulip }
      - { id: weq94gvj, sq: vérë, sense: summer, en: summer, pos: noun, gender: f, def: véra, pic: beach-with-umbrella }
      - { id: w8oz7630, sq: vjéshtë, en: autumn, pos: noun, gender: f, def: vjéshta, pl: vjéshta, pic: fallen-leaf }
      - { id: wx55d6vy, sq: dímër, en: winter, pos: noun, gender: m, def: dímri, pl: dímra, pic: snowman }
      - { id: w6e1y1hs, sq: stínë, en: season, pos: noun, gender: f, def: stína, pl: stínë }
      - { id: wrwqfrs3, sq: érë, en: wind; smell, pos: noun, gender: f, def: éra, pl: érëra, pic: wind-face }
    sentences:
      - id: sgx8sg1t
        sq: Cila stinë të{you} pëlqen më{more} shumë?
        en: Which season do you like most? (informal)
        also:
          - (Ty) cila stinë të pëlqen më (shumë|tepër)?
          - Cilën stinë pëlqen më shumë?
      - id: susqbklc
        sq: Po{ing} vjen pranvera!
        en: Spring is coming!
        also:
          - Pranvera (po) vjen!
          - Vjen pranvera!
      - id: saj68yc4
        sq: Në verë{summer} flemë në ballkon.
        en: In summer we sleep on the balcony.
        also:
          - (Në verë|Verës|Gjatë verës) (ne) flemë në ballkon.
          - (Ne) flemë në ballkon në verë.
        gap: verë / vera / vjeshtë
      - id: s3ojutg8
        sq: Në vjeshtë bie shumë shi.
        en: It rains a lot in autumn.
        also:
          - Bie shumë shi (në vjeshtë|gjatë vjeshtës).
          - (Në vjeshtë|Gjatë vjeshtës) bie (shumë shi|shi shumë).
      - id: seax1sdf
        sq: Më{me} pëlqen dimri sepse bie borë.
        en: I like winter because it snows.
        also:
          - (Mua) më pëlqen dimri (sepse|se) bie (borë|dëborë).
          - (Dimri më pëlqen|E pëlqej dimrin) (sepse|se) bie borë.
        gap: sepse / pse / por
      - id: s6y8v5yd
        sq: Mbaj kapelën, se ka erë!
        en: Hold on to your hat, because it's windy! (informal)
        also:
          - (Mbaj|Mbaje) (kapelën|kapelen), (se|sepse) (ka|fryn|po fryn|bën) erë!
        gap: erë / shi / borë
      - id: s698o0bz
        sq: Në dimër ditët janë të shkurtra.
        en: In winter the days are short.
        also:
          - Ditët janë të shkurtra në dimër.
          - (Dimrit|Gjatë dimrit) ditët janë të shkurtra.
          - Ditët në dimër janë të shkurtra.
      - id: s9bqd5yr
        sq: Vera{summer} këtu është e gjatë.
        en: Summer is long here.
        also:
          - Këtu vera është e gjatë.
          - Vera është e gjatë këtu.
  - id: lrsf0qzu
    title: January to April
    words:
      - { id: whjz7gq2, sq: múaj, en: month, pos: noun, gender: m, def: múaji, pl: múaj, pic: spiral-calendar }
      - { id: w8w646i6, sq: janár, en: January, pos: noun, gender: m, def: janári }
      - { id: wyvl7s04, sq: shkurt, en: February, pos: noun, gender: m, def: shkúrti, note: 'Also the adverb "briefly".' }
      - { id: w62ghecv, sq: mars, en: March, pos: noun, gender: m, def: mársi }
      - { id: wzu91ji7, sq: prill, en: April, pos: noun, gender: m, def: prílli }
      - { id: wbc5q4m9, sq: ngróhtë, en: warm (weather or feeling), pos: adverb }
    sentences:
      - id: satjui9w
        sq: Janari është një muaj i gjatë.
        en: January is a long month.
        also:
          - Janari është muaj i gjatë.
      - id: ssaxzbja
        sq: Shkurti ka njëzet e{and} tetë ditë.
        en: February has twenty-eight days.
        also:
          - Muaji shkurt ka njëzet e tetë ditë.
        gap: Shkurti / Marsi / Prilli
      - id: sdj0dvka
        sq: Pranvera fillon në mars.
        en: Spring begins in March.
        also:
          - Pranvera (fillon|nis) në (muajin) mars.
          - Në mars (fillon|nis) pranvera.
        gap: mars / marsi / marsit
      - id: s91ztbg9
        sq: Në prill bën ngrohtë, por jo vapë.
        en: In April it's warm, but not hot.
        also:
          - Në prill (bën|është) ngrohtë, (por|po) jo (vapë|nxehtë).
          - (Bën|Është) ngrohtë në prill, (por|po) jo (vapë|nxehtë).
        gap: por / sepse / ose
      - id: swxjgvyu
        sq: Rrimë në Shqipëri dy muaj.
        en: We're staying in Albania for two months.
        also:
          - (Ne) (do të) (rrimë|qëndrojmë) (në Shqipëri (për) dy muaj|(për) dy muaj në Shqipëri).
          - (Ne) po (rrimë|qëndrojmë) në Shqipëri (për) dy muaj.
      - id: swdo4iua
        sq: Hyr brenda, këtu është ngrohtë.
        en: Come inside, it's warm here. (informal)
        also:
          - (Hyr|Eja|Hajde|Futu) brenda, (këtu (është|bën) ngrohtë|(është|bën) ngrohtë këtu).
      - id: shzgqbpd
        sq: Sa shpejt kalojnë muajt!
        en: How quickly the months pass!
        also:
          - Sa shpejt (që) (kalojnë|ikin) muajt!
      - id: s65bp1uu
        sq: Në janar netët janë të gjata.
        en: In January the nights are long.
        also:
          - Netët janë të gjata në janar.
          - Netët në janar janë të gjata.
  - id: lj4bn910
    title: The long summer
    words:
      - { id: wbvmjmym, sq: maj, en: May, pos: noun, gender: m, def: máji }
      - { id: wbkzar98, sq: qershór, en: June, pos: noun, gender: m, def: qershóri }
      - { id: wr3z80zj, sq: korrík, en: July, pos: noun, gender: m, def: korríku }
      - { id: w3ytd2fq, sq: gusht, en: August, pos: noun, gender: m, def: gúshti }
      - { id: wwyhcjp9, sq: det, en: sea, pos: noun, gender: m, def: déti, pl: déte, pic: water-wave }
      - { id: whnqzp0s, sq: mal, en: mountain, pos: noun, gender: m, def: máli, pl: mále, pic: mountain }
    sentences:
      - id: sh33vf9z
        sq: Në det apo në mal?
        en: To the sea or to the mountain?
      - id: s4c8p4t3
        sq: Maji është muaji im i preferuar.
        en: May is my favourite month.
        also:
          - Muaji im i preferuar është maji.
        gap: Maji / Marsi / Mali
      - id: st4t99xr
        sq: Shkolla mbaron në qershor.
        en: School finishes in June.
        also:
          - Shkolla (mbaron|përfundon|mbyllet) në qershor.
          - Në qershor mbaron shkolla.
      - id: s39yagzv
        sq: Në korrik notojmë çdo ditë.
        en: In July we swim every day.
        also:
          - Në korrik (ne) (notojmë|bëjmë not) (çdo ditë|përditë).
          - (Ne) (notojmë|bëjmë not) (çdo ditë|përditë) në korrik.
        gap: korrik / qershor / gusht
      - id: svv44kgd
        sq: Në gusht të gjithë shkojnë në det.
        en: In August everyone goes to the seaside.
        also:
          - Në gusht (të gjithë (shkojnë|ikin)|(shkojnë|ikin) të gjithë) në (det|plazh|bregdet).
          - Të gjithë (shkojnë|ikin) në (det|plazh|bregdet) në gusht.
      - id: sq3dqxph
        sq: Thonë se ka ende borë në mal.
        en: They say that there's still snow on the mountain.
        also:
          - (Ata) thonë (se|që) (ka (ende|akoma)|(ende|akoma) ka) borë në mal.
          - Thonë (se|që) në mal ka (ende|akoma) borë.
        gap: se / por / pse
      - id: sx76ftvk
        sq: Pushimet fillojnë në korrik.
        en: The holidays start in July.
        also:
          - Pushimet nisin në korrik.
          - Në korrik (fillojnë|nisin) pushimet.
      - id: suzkwg5f
        sq: Nga dritarja shohim malin.
        en: From the window we see the mountain.
        also:
          - Nga dritarja (ne) (shohim|shikojmë) malin.
          - (Ne) (e) (shohim|shikojmë) malin nga dritarja.
          - Nga dritarja (ne) e (shohim|shikojmë) malin.
  - id: l1ji8amx
    title: "What's the date?"
    words:
      - { id: werpwr8i, sq: shtatór, en: September, pos: noun, gender: m, def: shtatóri }
      - { id: w365rzwn, sq: tetór, en: October, pos: noun, gender: m, def: tetóri }
      - { id: wkuubrgz, sq: nëntór, en: November, pos: noun, gender: m, def: nëntóri }
      - { id: w8imumtg, sq: dhjetór, en: December, pos: noun, gender: m, def: dhjetóri }
      - { id: wjdh03pg, sq: dátë, en: date (on the calendar), pos: noun, gender: f, def: dáta, pl: dáta }
      - { id: wb94xr6t, sq: më, sense: "on", en: on (with dates), pos: preposition }
    sentences:
      - id: s6soan1d
        sq: Sa është data sot?
        en: What's the date today?
        also:
          - (Çfarë date|Ç'datë) është sot?
          - Sot sa është data?
          - Cila është data sot?
      - id: stxdult4
        sq: Sot është pesë shtator.
        en: Today is the fifth of September.
        also:
          - Sot është data pesë shtator.
          - Është pesë shtator sot.
        gap: shtator / tetor / nëntor
      - id: s4pazu5j
        sq: Kam ditëlindjen më{on} dhjetë tetor.
        en: My birthday is on the tenth of October.
        also:
          - (Unë) (e) kam ditëlindjen (më|në|më datë) dhjetë tetor.
          - (Ditëlindja ime është|Ditëlindjen e kam) (më|në|më datë) dhjetë tetor.
        gap: më / te / nga
      - id: s5ufw68i
        sq: Më{on} njëzet e{and} tetë nëntor kemi pushim.
        en: On the twenty-eighth of November we have a day off.
        also:
          - (Më|Në) njëzet e tetë nëntor (ne) (kemi pushim|jemi pushim|kemi një ditë pushim|kemi (një) ditë pushimi).
          - (Ne) (kemi|jemi) pushim (më|në) njëzet e tetë nëntor.
      - id: srxfumao
        sq: Motra ime vjen në dhjetor.
        en: My sister is coming in December.
        also:
          - (Motra ime|Ime motër|Motra) (vjen|do të vijë|po vjen) në dhjetor.
          - Në dhjetor vjen motra ime.
        gap: në / te / me
      - id: sfhar4ie
        sq: Në shtator deti është i qetë.
        en: In September the sea is calm.
        also:
          - Deti është i qetë në shtator.
      - id: ssi08dvf
        sq: Në cilën datë vini?
        en: On which date are you coming? (plural)
        also:
          - (Ju) në (cilën datë|çfarë date|ç'datë) (vini|do të vini|po vini)?
      - id: suiqonv2
        sq: Tetori është muaj i bukur për shëtitje.
        en: October is a lovely month for walks.
        also:
          - Tetori është një muaj i bukur për shëtitje.
          - Tetori është (një) muaj i (mrekullueshëm|këndshëm) për shëtitje.
story:
  title: Lovely weather
  scene: It has not rained for weeks, and Ema sits sighing at Drita's window. The family is worried.
  lines:
    - { who: drita, sq: "Ema, çfarë ke? Nuk po{ing} ha. Shiko sa ditë e bukur!", en: "Ema, what's the matter? You aren't eating. Look what a beautiful day it is!" }
    - { who: ema, sq: "Po{yes}, prapë diell. Diell në qershor, diell në korrik, diell në gusht.", en: "Yes, sun again. Sun in June, sun in July, sun in August." }
    - { who: arben, sq: "Ke vapë? Shkojmë në det! Në shtator nuk ka shumë njerëz.", en: "Are you hot? Let's go to the seaside! There aren't many people in September." }
    - { who: ema, sq: "Si është moti në det?", en: "What's the weather like at the seaside?" }
    - { who: arben, sq: "Me diell! Ose shkojmë në mal. Atje ka… edhe atje ka diell.", en: "Sunny! Or we can go to the mountains. There it's… it's sunny there too." }
    - { who: ema, sq: "Në Angli tani është vjeshtë. Bën ftohtë, ka erë dhe gjithçka është gri.", en: "In England it's autumn now. It's cold, it's windy and everything is grey." }
    - { who: drita, sq: "Sa keq! Mos qaj, zemër, tani je këtu.", en: "How awful! Don't cry, darling, you're here now." }
    - { who: arben, sq: "Prisni, ç'është kjo zhurmë? Po{ing} bie shi!", en: "Wait, what's that noise? It's raining!" }
    - { who: drita, sq: "Rrobat! Mbyllni dritaret! Të gjithë brenda! Ku është Ema?", en: "The washing! Shut the windows! Everyone inside! Where's Ema?" }
    - { who: arben, sq: "Në kopsht, pa{pa} xhaketë. Mendoj se po{ing} kërcen.", en: "In the garden, without a jacket. I think she's dancing." }
    - { who: ema, sq: "Kam ujë në këpucë dhe nuk shoh asgjë! Tamam si në shtëpi!", en: "I've got water in my shoes and I can't see a thing! Just like home!" }
    - { who: drita, sq: "Arben, vajza nuk është mirë. Po{ing} bëj një supë.", en: "Arben, the girl isn't well. I'm making some soup." }
forms:
  bëj: { bën: it makes; it is (weather) }
  qaj: { qaj: cry (command) }
  ha: { ha: you eat; he/she eats }
  dritare: { dritáren: the window (object), dritáret: the windows }
  pallto: { pállton: the coat (object) }
  hyj: { hyr: come in!; go in! }
  notoj: { notójmë: we swim }
  ditëlindje: { ditëlíndjen: the birthday (object) }
  shikoj: { shikó: look! }
  xhaketë: { xhakétën: the jacket (object) }
  bie: { bíe: it falls }
  mbaj: { mbaj: hold!; keep! }
  diell: { díellin: the sun (object) }
  shi: { shíun: the rain (object) }
  ditë: { dítët: the days }
  i shkurtër: { të shkúrtra: short (feminine plural) }
  muaj: { múajt: the months, múaj: months }
  kaloj: { kalójnë: they pass; they cross }
  natë: { nétët: the nights }
  pushim: { pushímet: the holidays }
  mal: { málin: the mountain (object) }
  shëtitje: { shëtítje: walks }
  shkoj: { shkójmë: we go; let's go }
  vapë: { vápë: hot (weather or feeling) }
