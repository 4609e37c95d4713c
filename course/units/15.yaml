id: ui8u8c59
title: Finding the way
titleSq: "Majtas apo djathtas?"
pic: compass
reasons: [ travel, roots ]
lessons:
  - id: ldjpdt0d
    title: Left and right
    words:
      - { id: wnw98958, sq: májtas, en: left; to the left, pos: adverb, pic: left-arrow }
      - { id: wdkqfb0v, sq: djáthtas, en: right; to the right, pos: adverb, pic: right-arrow }
      - { id: w4otgikn, sq: drejt, en: straight on; towards, pos: adverb, pic: up-arrow }
      - { id: wsxf1of2, sq: vazhdój, en: I continue; I carry on, pos: verb, past: vazhdóva, part: vazhdúar }
      - { id: wfodzvct, sq: kthéhem, en: I turn; I come back, pos: verb, past: u kthéva, part: kthýer, pic: right-arrow-curving-left }
      - { id: w1dkl6w2, sq: këtéj, en: this way; round here, pos: adverb }
    sentences:
      - id: sikabgdy
        sq: Vazhdo drejt.
        en: Carry straight on. (informal)
        also:
          - (Vazhdo|Ec|Shko) drejt (përpara).
      - id: syaice6j
        sq: Kthehu majtas te furra.
        en: Turn left at the bakery. (informal)
        also:
          - (Kthehu|Merr) (majtas|në të majtë) (te|tek) furra.
          - (Te|Tek) furra (kthehu|merr) majtas.
        gap: Kthehu / Kthehem / Kthehuni
      - id: s4pm13tt
        sq: Ejani këtej, ju lutem.
        en: Come this way, please. (polite)
        also:
          - Ju lutem, (ejani|hajdeni) këtej.
          - Hajdeni këtej, ju lutem.
        gap: Ejani / Eja / Vijnë
      - id: safnyjb7
        sq: Te sheshi kthehuni djathtas.
        en: At the square, turn right. (polite)
        also:
          - (Te sheshi|Tek sheshi|Në shesh) (kthehuni|merrni) (djathtas|në të djathtë).
          - (Kthehuni|Merrni) (djathtas|në të djathtë) (te sheshi|tek sheshi|në shesh).
      - id: saoheqtw
        sq: Shko drejt deri te parku.
        en: Go straight on as far as the park. (informal)
        also:
          - (Shko|Ec|Vazhdo|Ik) drejt deri (te parku|tek parku|në park).
        gap: Shko / Shkoj / Shkojmë
      - id: sv8zbm1x
        sq: Kthehem për pesë minuta.
        en: I'll be back in five minutes.
        also:
          - (Unë) (do të) (kthehem|vij) (për pesë minuta|pas pesë minutash).
          - Për pesë minuta (kthehem|vij).
      - id: snos35yj
        sq: Ec më{more} ngadalë, të lutem!
        en: Walk more slowly, please! (informal)
        also:
          - Të lutem, ec më (ngadalë|avash)!
          - Ec më avash, të lutem!
      - id: sc4wnsmf
        sq: Kthehemi apo vazhdojmë?
        en: Shall we turn back or carry on?
        also:
          - Të kthehemi (mbrapsht) apo të vazhdojmë?
          - Kthehemi (pas|prapa|mbrapsht) apo vazhdojmë?
          - (A) të (kthehemi|kthehemi pas|kthehemi prapa|kthehemi mbrapsht) apo të vazhdojmë?
          - Do të kthehemi (pas) apo do të vazhdojmë?
  - id: lv1clmnf
    title: Mind the road
    words:
      - { id: wy1voiat, sq: mos, en: don't, pos: particle, pic: prohibited }
      - { id: wc8uhjaw, sq: ndalój, en: I stop; I forbid, pos: verb, past: ndalóva, part: ndalúar, pic: stop-sign }
      - { id: w2nuszt8, sq: kalój, en: I cross; I pass; I spend (time), pos: verb, past: kalóva, part: kalúar, pic: children-crossing }
      - { id: wfa6qfnh, sq: kujdés, en: "care; careful!", pos: noun, gender: m, def: kujdési, pic: warning }
      - { id: w8dngapn, sq: semafór, en: traffic light, pos: noun, gender: m, def: semafóri, pl: semafórë, pic: vertical-traffic-light }
      - { id: w3y5lte0, sq: úrë, en: bridge, pos: noun, gender: f, def: úra, pl: úra, pic: bridge-at-night }
    sentences:
      - id: s6oe05f6
        sq: Kujdes, vjen një makinë!
        en: Careful, a car is coming!
        also:
          - (Ki|Kini) kujdes, (po) vjen një makinë!
          - Kujdes, (po vjen një makinë|një makinë po vjen)!
      - id: s1ph6eow
        sq: Ndaloni te semafori, ju lutem.
        en: Stop at the traffic light, please. (polite)
        also:
          - Ju lutem, (ndaloni|ndalni|qëndroni) (te semafori|në semafor).
          - (Ndaloni|Ndalni|Qëndroni) (te semafori|tek semafori|në semafor), ju lutem.
          - Ndaluni (te semafori|në semafor), ju lutem.
        gap: Ndaloni / Ndalo / Ndalojnë
      - id: sih6q8ze
        sq: Kalo urën dhe kthehu djathtas.
        en: Cross the bridge and turn right. (informal)
        also:
          - (Kalo|Kaloje) urën (dhe|e) (kthehu|merr) (djathtas|në të djathtë).
        gap: Kalo / Kaloj / Kaloni
      - id: sr95bf3d
        sq: Mos kalo, semafori është i kuq!
        en: Don't cross, the light is red! (informal)
        also:
          - Mos kalo, (është i kuq semafori|drita është e kuqe)!
        gap: Mos / Nuk / Jo
      - id: swxa7fsy
        sq: Ki kujdes në rrugë!
        en: Take care on the road! (informal)
        also:
          - (Ki|Bëj) kujdes (në rrugë|rrugës)!
          - Kujdes (në rrugë|rrugës)!
      - id: s7vr2lp0
        sq: Mos ik, është akoma herët.
        en: Don't go, it's still early. (informal)
        also:
          - Mos (ik|shko), (është (akoma|ende)|(akoma|ende) është) herët.
      - id: s3t9ea5w
        sq: Ndalo pak, jam e lodhur!
        en: Stop a moment, I'm tired! (informal)
        also:
          - (Ndalo|Ndal|Prit) (pak|një moment|një çast|një minutë), jam (i|e) lodhur!
          - Ndalu (pak|një moment|një çast), jam (i|e) lodhur!
      - id: s5ua0qxi
        sq: Kaloj këtej çdo ditë.
        en: I pass by here every day.
        also:
          - (Unë) kaloj ((këtej|këtu) (çdo ditë|përditë)|(çdo ditë|përditë) (këtej|këtu)).
          - (Çdo ditë|Përditë) (unë) kaloj (këtej|këtu).
  - id: lmwh28am
    title: Second on the left
    words:
      - { id: wf55rklj, sq: i párë, en: first, pos: adjective, fem: e párë, pic: 1st-place-medal }
      - { id: wwicioyr, sq: i dýtë, en: second, pos: adjective, fem: e dýtë, pic: 2nd-place-medal }
      - { id: w3e2zaz8, sq: i trétë, en: third, pos: adjective, fem: e trétë, pic: 3rd-place-medal }
      - { id: w4ucawgm, sq: i kátërt, en: fourth, pos: adjective, fem: e kátërt }
      - { id: wbjoayrk, sq: i fúndit, en: last, pos: adjective, fem: e fúndit }
      - { id: ws5fnrxn, sq: kat, en: floor; storey, pos: noun, gender: m, def: káti, pl: káte }
    sentences:
      - id: s2cgsz2g
        sq: Merrni rrugën e parë majtas.
        en: Take the first street on the left. (polite)
        also:
          - Merrni rrugën e parë (në të majtë|nga e majta).
        gap: e parë / i parë / e dytë
      - id: smvav074
        sq: Banja është dera e dytë djathtas.
        en: The bathroom is the second door on the right.
        also:
          - (Banja|Tualeti) është dera e dytë (djathtas|në të djathtë).
        gap: e dytë / i dytë / dy
      - id: s1rzmeda
        sq: Jetoj në katin e tretë.
        en: I live on the third floor.
        also:
          - (Unë) (jetoj|banoj|rri) në katin e tretë.
        gap: katin / kati / kate
      - id: s1hn0op9
        sq: Ky është kati i katërt?
        en: Is this the fourth floor?
        also:
          - (A) është ky kati i katërt?
          - Kati i katërt është ky?
      - id: sl91z7wt
        sq: Vazhdoni deri te shtëpia e fundit.
        en: Carry on as far as the last house. (polite)
        also:
          - (Vazhdoni|Ecni) deri ((te|tek) shtëpia|në shtëpinë) e fundit.
      - id: spkdb8jw
        sq: Goni, kjo është kafeja e katërt!
        en: Goni, this is the fourth coffee!
        also:
          - Goni, kjo është kafja e katërt!
          - Kjo është (kafeja|kafja) e katërt, Goni!
      - id: snngl9fy
        sq: Në cilin kat jeton?
        en: Which floor do you live on? (informal)
        also:
          - (Ti) (në cilin kat|në çfarë kati|në ç'kat) (jeton|banon)?
          - Në cilin kat (jeton|banon) ti?
      - id: s7hw9ekq
        sq: Kati i parë apo i dyti?
        en: The first floor or the second?
        also:
          - Kati i parë apo (kati) i dytë?
  - id: lqigmarw
    title: Landmarks
    words:
      - { id: w5f7mr4p, sq: pára, sense: before, en: before; in front of; ago, pos: preposition }
      - { id: w92o1c75, sq: pas, en: after; behind, pos: preposition }
      - { id: w5xld6ft, sq: pránë, en: next to; close by, pos: preposition }
      - { id: woionxgq, sq: përbállë, en: opposite, pos: preposition }
      - { id: wluazg8n, sq: fund, en: end; bottom; skirt, pos: noun, gender: m, def: fúndi, pl: fúnde }
      - { id: wtt6e9d8, sq: pallát, en: block of flats; palace, pos: noun, gender: m, def: palláti, pl: palláte, pic: office-building }
    sentences:
      - id: sc9a7wkj
        sq: Posta është këtu pranë.
        en: The post office is close by.
        also:
          - Posta është (këtu) (pranë|afër).
      - id: s6w3uwns
        sq: Pyet te dyqani përballë.
        en: Ask at the shop opposite. (informal)
        also:
          - Pyet (tek dyqani|në dyqanin) përballë.
        gap: përballë / pranë / pas
      - id: sc1yki17
        sq: Pallati im është në fund, majtas.
        en: My block of flats is at the end, on the left.
        also:
          - Pallati im është në fund, në të majtë.
          - Pallati im është majtas, në fund.
      - id: sy2pmkl9
        sq: Ti ec para{before}, unë vij pas.
        en: You walk in front, I'll come behind. (informal)
        also:
          - (Ti ec|Ec ti|Ec) (para|përpara), unë (po|do të) vij (pas|prapa|mbrapa).
          - (Ti ec|Ec ti|Ec) (para|përpara), unë vij (pas|prapa|mbrapa|nga pas).
          - Ti ecën (para|përpara), unë vij (pas|prapa|mbrapa).
        gap: ec / ecni / ecim
      - id: s31zeg4i
        sq: Shkoni deri në fund, pastaj djathtas.
        en: Go as far as the end, then right. (polite)
        also:
          - (Shkoni|Ecni|Vazhdoni) deri në fund, (pastaj|më pas) (djathtas|në të djathtë).
        gap: Shkoni / Shko / Shkojnë
      - id: s2b39418
        sq: Mos ndalo para{before} pallatit.
        en: Don't stop in front of the block of flats. (informal)
        also:
          - Mos (ndalo|qëndro) (para|përpara) pallatit.
      - id: s3x8gjkk
        sq: Pallati përballë ka dhjetë kate.
        en: The block of flats opposite has ten floors.
        also:
          - Pallati përballë është (me dhjetë kate|dhjetëkatësh).
      - id: sq42wccg
        sq: Kaloni sheshin, banka është përballë.
        en: Cross the square, the bank is opposite. (polite)
        also:
          - (Kaloni|Kalojeni) sheshin, (banka është përballë|përballë është banka).
          - (Kaloni|Kalojeni) sheshin, banka ndodhet përballë.
  - id: lkhsh5g2
    title: Lost
    words:
      - { id: wf7lrgjt, sq: gjej, en: I find, pos: verb, past: gjéta, part: gjétur }
      - { id: wovkfqiw, sq: hártë, en: map, pos: noun, gender: f, def: hárta, pl: hárta, pic: world-map }
      - { id: w3w3i7ht, sq: adrésë, en: address, pos: noun, gender: f, def: adrésa, pl: adrésa }
      - { id: wf0c5smn, sq: políc, en: police officer, pos: noun, gender: m, def: políci, pl: polícë, pic: police-officer }
      - { id: wby7dflg, sq: ndíhmë, en: help, pos: noun, gender: f, def: ndíhma, pl: ndíhma, pic: sos-button }
      - { id: wkt6dav9, sq: tregój, en: I show; I tell, pos: verb, past: tregóva, part: tregúar }
      - { id: wkipwwvs, sq: andéj, en: that way; over there, pos: adverb }
    sentences:
      - id: sirb4c1r
        sq: Ndihmë! Ku jam?
        en: Help! Where am I?
        also:
          - Ndihmë! Ku (jam unë|ndodhem)?
      - id: sg1um9fa
        sq: Pyet policin atje.
        en: Ask the police officer over there. (informal)
        also:
          - (Pyet|Pyete) (atë) policin (atje|aty|andej).
          - (Pyet|Pyete) policin atje tej.
        gap: Pyet / Pyes / Pyesin
      - id: sh24uf9t
        sq: Ku gjej një hartë?
        en: Where can I find a map?
        also:
          - Ku (mund të|të) gjej një hartë?
        gap: gjej / gjen / gjeni
      - id: spnajig8
        sq: Shkruani adresën këtu, ju lutem.
        en: Write the address here, please. (polite)
        also:
          - (Shkruani|Shkruajeni) (adresën këtu|këtu adresën), ju lutem.
          - Ju lutem, (shkruani|shkruajeni) (adresën këtu|këtu adresën).
        gap: Shkruani / Shkruaj / Shkruan
      - id: swdo3i5v
        sq: Harta tregon një urë këtu.
        en: The map shows a bridge here.
        also:
          - Këtu harta tregon një urë.
      - id: swi0yjny
        sq: Mos shko andej, eja këtej!
        en: Don't go that way, come this way! (informal)
        also:
          - Mos (shko|ik) andej, (eja|hajde) këtej!
        gap: eja / ejani / vij
      - id: scjr43ne
        sq: Polici{polic} tregon rrugën në hartë.
        en: The police officer shows the way on the map.
        also:
          - Polici (e tregon|po tregon) rrugën në hartë.
          - Polici tregon në hartë rrugën.
          - Policja (e) tregon rrugën në hartë.
      - id: s2rmkg2y
        sq: Turistët nuk gjejnë adresën.
        en: The tourists can't find the address.
        also:
          - Turistët nuk (po) (e) gjejnë (dot) adresën.
          - Turistët nuk mund (ta|të) gjejnë adresën.
story:
  title: Straight on
  scene: Leo has talked all morning, so Goni has sent him out with an urgent parcel. The teacher plays a police officer.
  lines:
    - { who: leo, sq: "Më falni, kërkoj këtë adresë. Harta nuk tregon asgjë.", en: "Excuse me, I'm looking for this address. The map doesn't show anything." }
    - { who: teacher, sq: "Jeni shumë larg! Dëgjoni me kujdes. Vazhdoni drejt dhe kaloni urën.", en: "You're a long way off! Listen carefully. Carry straight on and cross the bridge." }
    - { who: leo, sq: "Urën? Por unë andej vij.", en: "The bridge? But that's the way I've come." }
    - { who: teacher, sq: "Te semafori i dytë kthehuni majtas. Mos shkoni djathtas!", en: "At the second traffic light, turn left. Don't go right!" }
    - { who: leo, sq: "Majtas, jo djathtas. Po{but} pastaj?", en: "Left, not right. And then?" }
    - { who: teacher, sq: "Merrni rrugën e tretë. Në fund gjeni një pallat të verdhë.", en: "Take the third street. At the end you'll find a yellow block of flats." }
    - { who: leo, sq: "Me një dyqan përballë? Dhe me një kafene poshtë?", en: "With a shop opposite? And with a café downstairs?" }
    - { who: teacher, sq: "Tamam! Adresa është mbi kafene, në katin e dytë.", en: "Exactly! The address is above the café, on the second floor." }
    - { who: leo, sq: "Por unë punoj në atë kafene! Lart jeton Goni!", en: "But I work in that café! Goni lives upstairs!" }
    - { who: teacher, sq: "Goni? Është kushëriri im! Ju jeni Leo, djali që flet shumë?", en: "Goni? He's my cousin! Are you Leo, the lad who talks a lot?" }
    - { who: leo, sq: "Unë? Unë nuk flas shumë. Ndoshta pak në mëngjes, kur pi kafe{coffee}, ose kur…", en: "Me? I don't talk a lot. Maybe a little in the morning, when I drink coffee, or when…" }
    - { who: teacher, sq: "Kuptoj. Kaloni edhe nga parku. Dhe ecni ngadalë, ju lutem.", en: "I see. Go round by the park as well. And walk slowly, please." }
forms:
  vazhdoj: { vazhdó: carry on!, vazhdóni: you carry on; carry on! (polite or plural), vazhdójmë: we carry on }
  kthehem: { kthéhu: turn!; come back!, kthéhuni: turn!; come back! (polite or plural), u kthe: turn; come back (after mos), kthéhemi: we turn; we come back }
  vij: { éja: come!, éjani: come! (polite or plural) }
  shkoj: { shko: go! }
  eci: { ec: walk!, écni: you walk; walk! (polite or plural) }
  ndaloj: { ndaló: stop!, ndalóni: you stop; stop! (polite or plural) }
  kaloj: { kaló: cross!; pass!, kalóni: you cross; cross!; pass! (polite or plural) }
  urë: { úrën: the bridge (object) }
  kam: { ki: have!, kíni: have! (polite or plural) }
  iki: { ik: go!; leave! }
  rrugë: { rrúgën: the street; the way (object) }
  kat: { kátin: the floor (object) }
  pallat: { pallátit: (of) the block of flats }
  polic: { polícin: the police officer (object) }
  pyes: { pýet: you ask; he/she asks; ask! }
  shkruaj: { shkrúani: you write; write! (polite or plural) }
  adresë: { adrésën: the address (object) }
  tregoj: { tregón: you show; he/she/it shows; tells }
  dëgjoj: { dëgjóni: you listen; listen! (polite or plural) }
  gjej: { gjéni: you find; find! (polite or plural), gjéjnë: they find }
  harroj: { harró: forget! }
  hartë: { hártën: the map (object) }
  bankë: { bánkës: (of) the bank }
  cili: { cílin: which (masculine object) }
  i dytë: { i dýti: the second one }
  shesh: { shéshin: the square (object) }
  andej: { andéj: from there }
