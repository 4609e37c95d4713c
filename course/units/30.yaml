id: uixolkxs
title: Morning to night
titleSq: Nga mëngjesi në mbrëmje
pic: alarm-clock
reasons: []
lessons:
  - id: l5yz914h
    title: Waking up
    words:
      - { id: wtagpe0d, sq: zgjóhem, en: I wake up, pos: verb, past: u zgjóva, part: zgjúar }
      - { id: wxqqzi3x, sq: ngríhem, en: I get up, pos: verb, past: u ngríta, part: ngrítur, also: [ çohem ] }
      - { id: wau4q90r, sq: çóhem, en: I stand up; I get out of bed, pos: verb, past: u çóva, part: çúar, also: [ ngrihem ] }
      - { id: wp0qj7ro, sq: zíle, en: bell; alarm, pos: noun, gender: f, def: zílja, pl: zíle, pic: bell }
      - { id: wpkg6ljj, sq: shtrat, en: bed, pos: noun, gender: m, def: shtráti, pl: shtrétër, pic: bed, also: [ krevat ] }
      - { id: wgzqw4zh, sq: gjithnjë́, en: always, pos: adverb, also: [ gjithmonë ] }
    sentences:
      - id: sccn5p1p
        sq: Zgjohem çdo ditë në orën shtatë.
        en: I wake up at seven o'clock every day.
        also:
          - (Unë) zgjohem (çdo ditë|përditë) në (orën) shtatë.
          - (Çdo ditë|Përditë) (unë) zgjohem në (orën) shtatë.
          - (Unë) zgjohem në (orën) shtatë (çdo ditë|përditë).
        gap: Zgjohem / Zgjoj / Zgjohet
      - id: s4mosif4
        sq: Zilja bie, por Arbeni nuk zgjohet.
        en: The alarm rings, but Arben doesn't wake up.
        also:
          - (Zilja bie|Bie zilja|Bie alarmi|Alarmi bie), (por|po) Arbeni nuk zgjohet.
        gap: zgjohet / zgjon / zgjohesh
      - id: so6zdrxk
        sq: Në çfarë ore{orë} çohesh zakonisht?
        en: What time do you usually get up?
        also:
          - (Në çfarë ore|Në ç'orë|Kur) (çohesh|ngrihesh|çoheni|ngriheni) zakonisht?
          - Zakonisht (në çfarë ore|në ç'orë|kur) (çohesh|ngrihesh|çoheni|ngriheni)?
      - id: sn58euur
        sq: Gjyshi ngrihet gjithnjë para{before} nesh.
        en: Grandad always gets up before us.
        also:
          - Gjyshi (ngrihet|çohet) (gjithnjë|gjithmonë) (para|përpara) nesh.
          - Gjyshi (gjithnjë|gjithmonë) (ngrihet|çohet) (para|përpara) nesh.
      - id: s5harpck
        sq: Në dimër mezi ngrihem nga shtrati.
        en: In winter I can barely get out of bed.
        also:
          - Në dimër (unë) mezi (ngrihem|çohem|dal) nga (shtrati|krevati).
          - (Unë) mezi (ngrihem|çohem|dal) nga (shtrati|krevati) në dimër.
      - id: s7d39fft
        sq: Të dielën çohemi shumë vonë.
        en: On Sunday we get up very late.
        also:
          - (Të dielën|Të dielave) (ne) (çohemi|ngrihemi) shumë vonë.
          - (Ne) (çohemi|ngrihemi) shumë vonë (të dielën|të dielave).
        gap: çohemi / çoheni / çojmë
      - id: std8f2tt
        sq: Zgjohu, kafeja është gati!
        en: Wake up, the coffee is ready!
        also:
          - (Zgjohu|Zgjohuni|Çohu|Çohuni), (kafeja është gati|kafja është gati|është gati kafeja)!
      - id: s3g9gyv8
        sq: Përpiqu të{to} zgjohesh herët nesër.
        en: Try to wake up early tomorrow.
        also:
          - ((Përpiqu|Mundohu) të zgjohesh|(Përpiquni|Mundohuni) të zgjoheni) (herët nesër|nesër herët).
          - Nesër ((përpiqu|mundohu) të zgjohesh|(përpiquni|mundohuni) të zgjoheni) herët.
          - ((Përpiqu|Mundohu) të (çohesh|ngrihesh)|(Përpiquni|Mundohuni) të (çoheni|ngriheni)) (herët nesër|nesër herët).
  - id: l709wut5
    title: Getting ready
    words:
      - { id: wk4r5wq2, sq: láhem, en: I have a wash, pos: verb, past: u láva, part: lárë, pic: person-taking-bath, note: 'Also "I bathe" in the sea.' }
      - { id: wffiqhjl, sq: víshem, en: I get dressed, pos: verb, past: u vésha, part: véshur }
      - { id: wr4rjjzq, sq: kríhem, en: I comb my hair, pos: verb, past: u kréha, part: kréhur, pic: hair-pick }
      - { id: wi7iider, sq: rrúhem, en: I shave, pos: verb, past: u rróva, part: rrúar, pic: razor }
      - { id: w1o1ngep, sq: fúrçë, en: brush, pos: noun, gender: f, def: fúrça, pl: fúrça, pic: toothbrush }
      - { id: wm3fzhsg, sq: bë́hem, en: I become; I get, pos: verb, past: u bë́ra, part: bë́rë, note: '"Bëhem gati" is "I get ready".' }
    sentences:
      - id: skuwa6lg
        sq: Lahem dhe vishem për dhjetë minuta.
        en: I wash and get dressed in ten minutes.
        also:
          - (Unë) lahem (dhe|e) vishem (për|në) dhjetë minuta.
          - (Unë) lahem (dhe|e) vishem brenda dhjetë (minutash|minutave).
        gap: Lahem / Laj / Lahet
      - id: shqmok2h
        sq: Prit pak, po{ing} bëhem gati!
        en: Wait a moment, I'm getting ready!
        also:
          - (Prit|Prisni) (pak|një moment|një çast|një minutë), (unë) po bëhem gati!
          - (Prit|Prisni) (pak|një moment|një çast|një minutë), (unë) po përgatitem!
      - id: sp3ujl62
        sq: Leo rruhet vetëm një herë në javë.
        en: Leo shaves only once a week.
        also:
          - Leo rruhet veç një herë në javë.
        gap: rruhet / rruhem / rruhen
      - id: s5zhkq4x
        sq: Ku është furça ime e{of} dhëmbëve?
        en: Where is my toothbrush?
        also:
          - Furça ime e dhëmbëve ku është?
          - Ku e kam furçën e dhëmbëve?
      - id: sr7si23g
        sq: Era{name} po{ing} krihet para{before} pasqyrës.
        en: Era is combing her hair in front of the mirror.
        also:
          - Era po (krihet|kreh flokët|i kreh flokët) (para|përpara) pasqyrës.
      - id: s338alpf
        sq: Fëmijët lahen dhe vishen vetë.
        en: The children wash and get dressed by themselves.
        also:
          - Fëmijët lahen e vishen vetë.
        gap: vishen / veshin / vishemi
      - id: st10jtdz
        sq: Bëhu gati, po{ing} bëhet vonë!
        en: Get ready, it's getting late!
        also:
          - (Bëhu|Bëhuni) gati, (se) po bëhet vonë!
          - (Përgatitu|Përgatituni), (se) po bëhet vonë!
      - id: smqplyxn
        sq: Largohu nga pasqyra, dua të{to} rruhem!
        en: Get away from the mirror, I want to shave!
        also:
          - (Largohu|Largohuni|Ik|Ikni|Hiqu) nga pasqyra, (se) (unë) dua të rruhem!
  - id: lvfx6m5c
    title: Out of the door
    words:
      - { id: wd3c8mfz, sq: vonóhem, en: I am late, pos: verb, past: u vonóva, part: vonúar }
      - { id: wtzufbk0, sq: largóhem, en: I go away; I leave, pos: verb, past: u largóva, part: largúar, also: [ iki ] }
      - { id: wo3wywqa, sq: fútem, en: I get in; I go in, pos: verb, past: u fúta, part: fútur, also: [ hyj ] }
      - { id: wkk9obf1, sq: mundóhem, en: I try hard, pos: verb, past: u mundóva, part: mundúar, also: [ përpiqem ] }
      - { id: w31qav0r, sq: zakón, en: habit; custom, pos: noun, gender: m, def: zakóni, pl: zakóne }
      - { id: werlmw3j, sq: nganjëhérë, en: sometimes, pos: adverb, also: [ ndonjëherë ] }
    sentences:
      - id: st5fxxjc
        sq: Më fal, do të vonohem pak.
        en: Sorry, I'll be a little late.
        also:
          - (Më fal|Më falni), (unë) do (të) vonohem pak.
          - (Më fal|Më falni), do të (vij|jem) pak me vonesë.
          - Më vjen keq, (unë) do (të) vonohem pak.
          - (Më fal|Më falni|Më vjen keq), do të (vij|jem) pak vonë.
      - id: s5fzfaac
        sq: Mundohem të{to} nisem herët.
        en: I try hard to set off early.
        also:
          - (Unë) (mundohem|përpiqem) (shumë) të nisem (herët|shpejt).
      - id: s126rhpp
        sq: Nganjëherë autobusi vonohet gjysmë ore{orë}.
        en: Sometimes the bus is half an hour late.
        also:
          - (Nganjëherë|Ndonjëherë) autobusi (vonohet gjysmë ore|vjen gjysmë ore me vonesë).
          - Autobusi (nganjëherë|ndonjëherë) vonohet gjysmë ore.
          - (Nganjëherë|Ndonjëherë) autobusi vonon gjysmë ore.
        gap: vonohet / vonohem / vonohen
      - id: shudqobp
        sq: Nuk mund të{to} futesh pa{pa} biletë.
        en: You can't go in without a ticket.
        also:
          - Nuk mund të (futesh|futeni|hysh|hyni) pa biletë.
          - Nuk (futesh|futeni|hyn|hyni) dot pa biletë.
          - Ti nuk mund të (futesh|hysh) pa biletë.
          - Nuk (mund të) hyhet pa biletë.
        gap: futesh / futem / futet
      - id: s895trq2
        sq: E{it} kam zakon të{to} pi kafe{coffee} te Goni.
        en: It's my habit to have coffee at Goni's.
        also:
          - (Unë) (e) kam zakon (të pi kafe|ta pi kafen|të pi një kafe) te Goni.
          - Është zakoni im (të pi kafe|ta pi kafen) te Goni.
      - id: snoef1lb
        sq: Mos u largo, po{ing} nisemi tani!
        en: Don't go away, we're setting off now!
        also:
          - Mos (u largo|u largoni|ik|ikni), (ne) (po) nisemi tani!
          - Mos (u largo|u largoni|ik|ikni), tani (po) nisemi!
      - id: s51swq99
        sq: Ata largohen nga zyra në orën pesë.
        en: They leave the office at five o'clock.
        also:
          - (Ata|Ato) (largohen|ikin|dalin) nga zyra në (orën) pesë.
          - (Largohen|Ikin|Dalin) nga zyra në (orën) pesë.
        gap: largohen / largohemi / largohet
      - id: syckz6ly
        sq: Mundohu të{to} mos vonohesh këtë herë.
        en: Try not to be late this time.
        also:
          - ((Mundohu|Përpiqu) të mos vonohesh|(Mundohuni|Përpiquni) të mos vonoheni) (këtë herë|këtë radhë|kësaj here).
          - (Këtë herë|Këtë radhë) ((mundohu|përpiqu) të mos vonohesh|(mundohuni|përpiquni) të mos vonoheni).
          - (Mundohu|Përpiqu) të mos vish (vonë|me vonesë) (këtë herë|këtë radhë).
  - id: lpz5u8k9
    title: A long day
    words:
      - { id: wycqxx7b, sq: mérrem, en: I deal (with), pos: verb, past: u móra, part: márrë, note: '"Me çfarë merresh?" is "What do you do for a living?"' }
      - { id: wkezhyr6, sq: kujdésem, en: I take care (of), pos: verb, past: u kujdésa, part: kujdésur }
      - { id: wnq6a5oa, sq: lódhem, en: I get tired, pos: verb, past: u lódha, part: lódhur, pic: tired-face }
      - { id: wc241fa9, sq: mërzítem, en: I get bored; I get upset, pos: verb, past: u mërzíta, part: mërzítur, pic: unamused-face }
      - { id: wywb29b6, sq: energjí, en: energy, pos: noun, gender: f, def: energjía, pl: energjí, pic: high-voltage }
      - { id: w6ls586s, sq: mbas, en: after, pos: preposition, also: [ pas ], note: 'An everyday twin of "pas".' }
    sentences:
      - id: sl8s2ayi
        sq: Me çfarë merresh ti?
        en: What do you do for a living?
        also:
          - (Ti) me çfarë merresh?
          - (Ju) me çfarë merreni?
          - Me çfarë merreni ju?
          - (Çfarë pune|Ç'punë) (bën|bëni)?
          - Me se (merresh (ti)|merreni (ju))?
        gap: merresh / merr / merrem
      - id: s53xbyvc
        sq: Vlora lodhet shumë në spital.
        en: Vlora gets very tired at the hospital.
        also:
          - Në spital Vlora lodhet shumë.
      - id: sb4bd9hb
        sq: Kush kujdeset për qenin gjatë ditës?
        en: Who takes care of the dog during the day?
        also:
          - Kush kujdeset për qenin ditën?
          - Gjatë ditës kush kujdeset për qenin?
        gap: kujdeset / kujdesem / kujdesemi
      - id: sms6nokn
        sq: Mbas drekës nuk kam më{more} energji.
        en: After lunch I have no more energy.
        also:
          - (Mbas|Pas) (drekës|dreke) (unë) nuk kam më energji.
          - (Unë) nuk kam më energji (mbas|pas) (drekës|dreke).
          - (Mbas|Pas) (drekës|dreke) (unë) nuk kam më fuqi.
      - id: sjvh04ol
        sq: Mërzitem kur rri gjithë ditën në shtëpi.
        en: I get bored when I stay at home all day.
        also:
          - (Unë) mërzitem kur (rri|qëndroj) ((gjithë|tërë) ditën në shtëpi|në shtëpi (gjithë|tërë) ditën).
      - id: srt2xw4s
        sq: Mos u mërzit, merrem unë me këtë.
        en: Don't get upset, I'll deal with this.
        also:
          - Mos u (mërzit|mërzitni), (do të|po) merrem (unë) me këtë.
          - Mos u (mërzit|mërzitni), (merrem unë me këtë|me këtë merrem unë|unë merrem me këtë).
          - Mos u (mërzit|mërzitni), (do të) merrem unë me këtë punë.
      - id: s8rbhcx9
        sq: A nuk lodheni kurrë ju?
        en: Don't you (plural) ever get tired?
        also:
          - (A) nuk lodheni (kurrë|asnjëherë|ndonjëherë) (ju)?
          - Ju nuk lodheni (kurrë|asnjëherë|ndonjëherë)?
        gap: lodheni / lodhemi / lodhen
      - id: stlhnhiy
        sq: Kur mërzitem, orët kalojnë ngadalë.
        en: When I get bored, the hours pass slowly.
        also:
          - Kur (unë) mërzitem, orët (kalojnë|ecin) (ngadalë|avash).
          - Orët (kalojnë|ecin) (ngadalë|avash) kur mërzitem.
  - id: ltd76xq9
    title: The evening
    words:
      - { id: wrsqheho, sq: takóhem, en: I meet up, pos: verb, past: u takóva, part: takúar }
      - { id: wbvs4e7o, sq: mblídhem, en: I get together (with), pos: verb, past: u mblódha, part: mblédhur }
      - { id: w7ab30ll, sq: çlódhem, en: I relax; I have a rest, pos: verb, past: u çlódha, part: çlódhur, also: [ pushoj ] }
      - { id: wceckgti, sq: kënáqem, en: I enjoy myself, pos: verb, past: u kënáqa, part: kënáqur }
      - { id: w3q7uzho, sq: qetësóhem, en: I calm down, pos: verb, past: u qetësóva, part: qetësúar, pic: person-in-lotus-position }
      - { id: w3ds5tla, sq: i urítur, en: hungry, pos: adjective, fem: e urítur }
    sentences:
      - id: sfdyh1dm
        sq: Ku do të takohemi sonte?
        en: Where will we meet tonight?
        also:
          - Ku (do) takohemi sonte?
          - Sonte ku (do të) takohemi?
        gap: takohemi / takojmë / takohen
      - id: s9o3yic0
        sq: Në mbrëmje mblidhemi të gjithë te Drita.
        en: In the evening we all get together at Drita's.
        also:
          - Në (mbrëmje|darkë) (ne) (mblidhemi të gjithë|të gjithë mblidhemi) te Drita.
          - (Ne) mblidhemi të gjithë te Drita në (mbrëmje|darkë).
        gap: mblidhemi / mblidhen / mblidhet
      - id: s3y3ax5d
        sq: Arbeni kthehet nga puna shumë i uritur.
        en: Arben comes back from work very hungry.
        also:
          - Arbeni (kthehet|vjen) (shumë i uritur nga puna|nga puna shumë i uritur).
      - id: s6o7naoa
        sq: Qetësohem kur dëgjoj muzikë.
        en: I calm down when I listen to music.
        also:
          - Unë qetësohem kur dëgjoj muzikë.
          - Kur dëgjoj muzikë, (unë) qetësohem.
      - id: s2jud8o5
        sq: Pse nuk ulesh të{to} çlodhesh pak?
        en: Why don't you sit down and relax a little?
        also:
          - (Ti) pse nuk ulesh (të çlodhesh|të pushosh|dhe çlodhesh|e të çlodhesh) pak?
          - (Ju) pse nuk uleni (të çlodheni|të pushoni|dhe çlodheni|e të çlodheni) pak?
          - Pse nuk (ulesh (të|dhe) qetësohesh|uleni (të|dhe) qetësoheni) pak?
      - id: s9c5p1bb
        sq: Fëmijët kënaqen shumë te gjyshi.
        en: The children really enjoy themselves at Grandad's.
        also:
          - Fëmijët kënaqen vërtet te gjyshi.
          - Te gjyshi fëmijët kënaqen shumë.
          - Fëmijët argëtohen (shumë|vërtet) te gjyshi.
        gap: kënaqen / kënaqet / kënaqemi
      - id: sy9g5ege
        sq: Qetësohu, nuk po{ing} largohem!
        en: Calm down, I'm not going away!
        also:
          - (Qetësohu|Qetësohuni), (unë) nuk po (largohem|iki)!
      - id: s7ydu34l
        sq: Po{ing} kënaqemi, nuk duam të{to} largohemi!
        en: We're enjoying ourselves, we don't want to leave!
        also:
          - (Ne) po (kënaqemi|argëtohemi), nuk duam të (largohemi|ikim)!
  - id: l7oeeuxw
    title: Lights out
    words:
      - { id: wxt27j5r, sq: shtríhem, en: I lie down, pos: verb, past: u shtríva, part: shtrírë, pic: person-in-bed }
      - { id: wpt6vjv6, sq: ndez, en: I switch on; I light, pos: verb, past: ndéza, part: ndézur }
      - { id: wd0re7xo, sq: fik, en: I switch off; I put out, pos: verb, past: fíka, part: fíkur }
      - { id: w3zwy6pc, sq: pizháme, en: pyjamas, pos: noun, gender: f, def: pizhámet }
      - { id: wvuyn6em, sq: më zë gjúmi, en: I fall asleep, pos: phrase, pic: sleeping-face, note: 'Literally "sleep catches me".' }
      - { id: wjuhbwgx, sq: gërhás, en: I snore, pos: verb, past: gërhíta, part: gërhítur, pic: zzz }
    sentences:
      - id: su2xtsz4
        sq: Vesh pizhamet dhe shtrihem.
        en: I put on my pyjamas and lie down.
        also:
          - (Unë) (i) vesh pizhamet (dhe|e) shtrihem.
          - (Unë) (i) vesh pizhamat (dhe|e) shtrihem.
        gap: Vesh / Vishem / Vishet
      - id: suuls0i0
        sq: A mund ta fikësh dritën{dritë}?
        en: Can you switch off the light?
        also:
          - (A) mund (ta|të) (fikësh|fikni|shuash|shuani) dritën?
          - (A) e (fik|fikni) dot dritën?
      - id: s33nlxts
        sq: Nuk më zë gjumi kur pi kafe{coffee} vonë.
        en: I can't fall asleep when I drink coffee late.
        also:
          - (Mua) nuk më zë (dot) gjumi kur pi kafe vonë.
          - Kur pi kafe vonë, nuk (më zë gjumi|fle dot).
          - Nuk fle dot kur pi kafe vonë.
      - id: sz324kz7
        sq: Goni shtrihet në divan dhe ndez televizorin.
        en: Goni lies down on the sofa and switches on the television.
        also:
          - Goni shtrihet (në|mbi) divan (dhe|e) (ndez|hap) televizorin.
        gap: shtrihet / shtrihem / shtrihen
      - id: shvm0n2z
        sq: Unë nuk gërhas kurrë!
        en: I never snore!
        also:
          - (Unë) nuk (gërhas|gërhij) (kurrë|asnjëherë)!
          - (Unë) (kurrë|asnjëherë) nuk gërhas!
      - id: shbewge9
        sq: Kur ti gërhet, zgjohen edhe fqinjët.
        en: When you snore, even the neighbours wake up.
        also:
          - Kur (ti gërhet|gërhet ti|gërhet), (zgjohen edhe (fqinjët|komshinjtë)|edhe (fqinjët|komshinjtë) zgjohen).
          - Kur (ju) (gërhisni|gërhitni), zgjohen edhe fqinjët.
        gap: zgjohen / zgjojnë / zgjohemi
      - id: sc5hg31h
        sq: Fik llambën dhe më zë gjumi menjëherë.
        en: I switch off the lamp and fall asleep at once.
        also:
          - (Unë) (e) fik llambën (dhe|e) (më zë gjumi menjëherë|menjëherë më zë gjumi).
          - (Unë) (e) fik llambën (dhe|e) fle menjëherë.
      - id: sz7inzxh
        sq: Ndize dritën{dritë}, nuk shoh asgjë.
        en: Switch on the light, I can't see anything.
        also:
          - (Ndize|Ndiz|Ndizeni|Ndizni|Hape|Hap) dritën, (se) nuk ((po) (shoh|shikoj) (dot)|mund të (shoh|shikoj)) (asgjë|gjë).
story:
  title: The new Arben
  scene: Arben has written out a new daily routine. Era is checking it.
  lines:
    - who: arben
      sq: Kam një plan. Nuk do të vonohem më{more} kurrë!
      en: I have a plan. I'm never going to be late again!
    - who: era
      sq: Vërtet? Në çfarë ore{orë} zgjohesh, sipas planit?
      en: Really? What time do you wake up, according to the plan?
    - who: arben
      sq: Në gjashtë. Ngrihem menjëherë, rruhem, vishem dhe lahem.
      en: At six. I get up at once, shave, get dressed and have a wash.
    - who: era
      sq: Gabim. Në fillim lahesh, pastaj vishesh.
      en: Wrong. First you wash, then you get dressed.
    - who: arben
      sq: Dakord. Në shtatë nisem për në punë dhe futem i pari në zyrë.
      en: All right. At seven I set off for work and I'm the first into the office.
    - who: ema
      sq: Po{but} mbas punës?
      en: And after work?
    - who: arben
      sq: Merrem me sport, takohem me ty dhe kujdesem për darkën.
      en: I do some sport, meet up with you and take care of dinner.
    - who: ema
      sq: Dhe nuk lodhesh?
      en: And you don't get tired?
    - who: arben
      sq: Fare! Në dhjetë fik telefonin, shtrihem dhe më zë gjumi.
      en: Not a bit! At ten I switch off my phone, lie down and fall asleep.
    - who: era
      sq: Plan i bukur. Kur fillon?
      en: A fine plan. When does it start?
    - who: arben
      sq: Të hënën, pa{pa} diskutim!
      en: On Monday, no question!
    - who: ema
      sq: Arben, sot është e hënë. Ora është njëmbëdhjetë dhe ti je me pizhame.
      en: Arben, today is Monday. It's eleven o'clock and you're in your pyjamas.
    - who: arben
      sq: Shumë mirë! Atëherë kam një javë kohë të{to} bëhem gati.
      en: Excellent! Then I have a week to get ready.
glosses:
  - { id: w24v1s71, sq: diskutím, en: discussion, pos: noun, gender: m, def: diskutími, pl: diskutíme }
forms:
  bie: { bíe: it falls; it rings }
  orë: { óre: of an hour; time (after çfarë), órët: the hours, óra: hour; clock; watch (definite); o'clock; the time }
  zgjohem: { zgjóhesh: you wake up, zgjóhet: he/she wakes up, zgjóhemi: we wake up, zgjóheni: you wake up (polite or plural), zgjóhen: they wake up, zgjóhu: wake up (command) }
  vishem: { víshesh: you get dressed, víshet: he/she gets dressed, víshemi: we get dressed, vísheni: you get dressed (polite or plural), víshen: they get dressed }
  takohem: { takóhemi: we meet }
  ulem: { úluni: sit down (polite or plural command), úlesh: you sit down }
  vonohem: { u vonó: be late (after mos), vonóhet: he/she/it is late, vonóhesh: you are late }
  lodhem: { lódhesh: you get tired, lódhet: he/she gets tired, lódheni: you get tired (polite or plural) }
  mërzitem: { mërzítesh: you get bored; you get upset, u mërzít: he/she got upset; get upset (after mos) }
  çohem: { çóhesh: you get up, çóhemi: we get up }
  ngrihem: { ngríhet: he/she gets up }
  rruhem: { rrúhet: he/she shaves }
  krihem: { kríhet: he/she combs his/her hair }
  lahem: { láhesh: you wash, láhen: they wash }
  bëhem: { bë́hu: become; get (command), bë́het: he/she/it becomes; it gets; it is done }
  futem: { fútesh: you go in }
  largohem: { u largó: go away (after mos), largóhen: they go away; they leave, largóhu: go away (command), largóhemi: we go away; we leave }
  nisem: { nísemi: we set off }
  merrem: { mérresh: you deal (with); you do (for a living), mérrem: I deal (with); I do (an activity) }
  kujdesem: { kujdéset: he/she takes care }
  mblidhem: { mblídhemi: we get together }
  kthehem: { kthéhet: he/she comes back }
  çlodhem: { çlódhesh: you relax }
  kënaqem: { kënáqen: they enjoy themselves, kënáqemi: we enjoy ourselves }
  qetësohem: { qetësóhu: calm down (command) }
  fik: { fíkësh: (that) you switch off }
  shtrihem: { shtríhet: he/she lies down }
  gërhas: { gërhét: you snore; he/she snores }
  ditë: { dítës: "(of, to) the day" }
  pasqyrë: { pasqýrës: "(of, to) the mirror" }
  fqinj: { fqínjët: the neighbours }
  darkë: { dárkën: the dinner (object) }
  dhëmb: { dhë́mbëve: "(of, to) the teeth" }
  qen: { qénin: the dog (object) }
  drekë: { drékës: "(of, to) the lunch" }
  televizor: { televizórin: the television (object) }
  llambë: { llámbën: the lamp (object) }
  plan: { plánit: "(of, to) the plan" }
  i parë: { i pári: the first one }
  ndez: { ndez: you switch on; he/she switches on, ndíze: switch it on; light it }
  përpiqem: { përpíqu: try (command), përpíqen: they try }
  mundohem: { mundóhu: try (command), mundóhesh: you try hard }
  pak: { pak: a little; a few; less (after më); a moment }
  në: { në: in; to; at; on; per }
  fare: { fáre: at all; completely; not at all }
