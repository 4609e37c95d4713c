id: uetcxcub
title: The body and the chemist
titleSq: Në farmaci
pic: pill
reasons: [ travel ]
lessons:
  - id: lhmp27eg
    title: "Where does it hurt?"
    words:
      - { id: wd9z7hry, sq: dhemb, en: it hurts, pos: verb, past: dhémbi, part: dhémbur, note: '"Më dhemb koka" is literally "the head hurts me".' }
      - { id: w5rhykw6, sq: kókë, en: head, pos: noun, gender: f, def: kóka, pl: kóka }
      - { id: wans2n6r, sq: bark, en: stomach; belly, pos: noun, gender: m, def: bárku, pl: bárqe }
      - { id: wrliyk6u, sq: fyt, en: throat, pos: noun, gender: m, def: fýti }
      - { id: w4mz17nm, sq: dhëmb, en: tooth, pos: noun, gender: m, def: dhë́mbi, pl: dhë́mbë, pic: tooth }
      - { id: w5w2nnr9, sq: shpínë, en: back, pos: noun, gender: f, def: shpína, pl: shpína }
    sentences:
      - id: so31e4fr
        sq: Më{me} dhemb koka.
        en: My head hurts.
        also:
          - (Mua) (po) më dhemb koka.
          - Koka më dhemb.
          - Kam dhimbje koke.
        gap: koka / kokën / kokës
      - id: sc4k2i3x
        sq: Ku ju dhemb?
        en: Where does it hurt? (polite)
        also:
          - Ku po ju dhemb?
      - id: s40ysuwb
        sq: Ha shumë, pastaj i{him} dhemb barku.
        en: He eats a lot, then his stomach hurts.
        also:
          - (Ai) ha shumë, (pastaj|më pas) i dhemb (barku|stomaku).
        gap: i / e / më
      - id: sf4n29xb
        sq: S'këndoj dot, më{me} dhemb fyti.
        en: I can't sing, my throat hurts.
        also:
          - (Unë) (nuk këndoj dot|nuk mund të këndoj), (se) më dhemb (fyti|gryka).
      - id: suinmxhm
        sq: A të{you} dhembin dhëmbët?
        en: Do your teeth hurt? (informal)
        also:
          - (Po|Mos|Ty) të dhembin dhëmbët?
          - Të dhembin dhëmbët?
        gap: dhembin / dhemb / dhëmbi
      - id: s4pyxld6
        sq: Më{me} dhemb shpina nga ky krevat.
        en: My back hurts from this bed.
        also:
          - Nga ky krevat më dhemb (shpina|kurrizi|mesi).
          - (Po) më dhemb (shpina|kurrizi|mesi) nga ky krevat.
          - ((Po) më dhemb (shpina|kurrizi|mesi) nga ky shtrat|Nga ky shtrat më dhemb (shpina|kurrizi|mesi)).
      - id: sc0mr2ld
        sq: Të{you} dhemb koka? Pusho pak.
        en: Does your head hurt? Rest a little. (informal)
        also:
          - (A) (po) të dhemb koka? (Pusho|Çlodhu) pak.
          - (A) ke dhimbje koke? (Pusho|Çlodhu) pak.
      - id: sbzzhf09
        sq: Mbani shpinën drejt.
        en: Keep your back straight. (polite)
        also:
          - (Mbani|Mbajeni) ((shpinën|kurrizin) drejt|drejt (shpinën|kurrizin)).
  - id: ldsxeo3a
    title: Head to toe
    words:
      - { id: w2bc2tay, sq: trup, en: body, pos: noun, gender: m, def: trúpi, pl: trúpa, pic: person-standing }
      - { id: w8xntko8, sq: dórë, en: hand, pos: noun, gender: f, def: dóra, pl: dúar, pic: raised-hand }
      - { id: wxpu98e2, sq: kë́mbë, en: leg; foot, pos: noun, gender: f, def: kë́mba, pl: kë́mbë, pic: leg }
      - { id: w8x6u0lr, sq: krah, en: arm; wing, pos: noun, gender: m, def: kráhu, pl: kráhë, pic: flexed-biceps }
      - { id: wos78vgk, sq: gójë, en: mouth, pos: noun, gender: f, def: gója, pl: gójë, pic: mouth }
      - { id: wtkns37y, sq: húndë, en: nose, pos: noun, gender: f, def: húnda, pl: húndë, pic: nose }
    sentences:
      - id: sklcwl8g
        sq: Hapni gojën, ju lutem.
        en: Open your mouth, please. (polite)
        also:
          - Hapeni gojën, ju lutem.
          - Ju lutem, (hapni|hapeni) gojën.
        gap: gojën / goja / gojës
      - id: sv8svqyq
        sq: Na dhembin këmbët.
        en: Our feet hurt.
        also:
          - (Neve) (po) na dhembin këmbët.
          - Këmbët na dhembin.
        gap: dhembin / dhemb / kemi
      - id: sj9wzxb7
        sq: Ku mund t'i laj duart?
        en: Where can I wash my hands?
        also:
          - Ku (mund) (t'i|të) laj duart?
      - id: sxlqq6t4
        sq: Nuk e{it} lëviz dot krahun.
        en: I can't move my arm.
        also:
          - (Unë) nuk (e lëviz dot|po e lëviz dot|mund ta lëviz|mund të lëviz|lëviz dot) krahun.
        gap: krahun / krahu / krahut
      - id: so8wmyaa
        sq: Pse e{it} ke hundën të kuqe?
        en: Why is your nose red? (informal)
        also:
          - (Pse|Përse) e ke hundën të kuqe?
          - Pse (është hunda jote|hunda jote është) e kuqe?
      - id: s3siv84w
        sq: Trupi do{dua} gjumë, jo kafe{coffee}.
        en: The body needs sleep, not coffee.
        also:
          - (Trupi kërkon|Trupit i duhet) gjumë, jo kafe.
          - Trupi ka nevojë për gjumë, jo (për) kafe.
      - id: s799yvba
        sq: Lëvizni krahët, jo trupin.
        en: Move your arms, not your body. (polite)
        also:
          - Lëvizini krahët, jo trupin.
      - id: s3shws97
        sq: Mbaji këmbët ngrohtë.
        en: Keep your feet warm. (informal)
        also:
          - (Mbaji|Mbaj) (këmbët (ngrohtë|të ngrohta)|ngrohtë këmbët).
  - id: l8tv8yp7
    title: Under the weather
    words:
      - { id: wswsg5zz, sq: ndíhem, en: I feel, pos: verb, past: u ndjéva, part: ndíer }
      - { id: wvt2rglk, sq: i sëmúrë, en: ill, pos: adjective, fem: e sëmúrë, pic: face-with-thermometer }
      - { id: w9yq95at, sq: temperatúrë, en: temperature; fever, pos: noun, gender: f, def: temperatúra, pl: temperatúra, pic: thermometer }
      - { id: wk5xh7d8, sq: kóllë, en: cough, pos: noun, gender: f, def: kólla }
      - { id: wkpefw5f, sq: grip, en: flu, pos: noun, gender: m, def: grípi, pic: sneezing-face }
      - { id: w32z5i2c, sq: dhímbje, en: pain; ache, pos: noun, gender: f, def: dhímbja, pl: dhímbje, pic: face-with-head-bandage }
    sentences:
      - id: smkmhbz9
        sq: Si ndihesh sot?
        en: How do you feel today? (informal)
        also:
          - (Ti) si (po) (ndihesh|ndjehesh) sot?
          - Sot si (po) ndihesh?
          - Si e ndien veten sot?
        gap: ndihesh / ndihem / ndihet
      - id: s2lbjtm0
        sq: Nuk ndihem mirë.
        en: I don't feel well.
        also:
          - (Unë) nuk (po) (ndihem|ndjehem) mirë.
          - Nuk e (ndiej|ndjej) veten mirë.
      - id: swqcaxyd
        sq: Era{name} është e sëmurë me grip.
        en: Era is ill with flu.
        also:
          - Era është (e) sëmurë (me grip|nga gripi).
          - Era është me grip.
      - id: sz0rhmgz
        sq: Fëmija ka temperaturë dhe kollë.
        en: The child has a temperature and a cough.
        also:
          - Fëmija ka (temperaturë|ethe) (dhe|e) kollë.
        gap: ka / është / bën
      - id: sr3xwqw2
        sq: Kam një dhimbje të fortë këtu.
        en: I have a severe pain here.
        also:
          - (Unë) kam (një) dhimbje të (fortë|madhe) këtu.
          - Këtu kam (një) dhimbje të (fortë|madhe).
      - id: s529b078
        sq: Gjyshja ndihet shumë më{more} mirë.
        en: Grandma feels much better.
        also:
          - Gjyshja (po) (ndihet|ndjehet) shumë më mirë.
        gap: ndihet / ndihem / ndihen
      - id: s49fcm4a
        sq: Qëndro në shtëpi, je me grip.
        en: Stay at home, you have flu. (informal)
        also:
          - (Qëndro|Rri) në shtëpi, (se) (ti) (je me|ke) grip.
      - id: siktd8l1
        sq: E{it} kam fëmijën të sëmurë.
        en: My child is ill.
        also:
          - Fëmija im është (i) sëmurë.
          - (Unë) (e) kam fëmijën (të) sëmurë.
          - Fëmijën e kam (të) sëmurë.
  - id: l4vpy6ax
    title: At the chemist's
    words:
      - { id: wvpr42rd, sq: farmací, en: chemist's; pharmacy, pos: noun, gender: f, def: farmacía, pl: farmací, pic: medical-symbol }
      - { id: wp1orkkx, sq: iláç, en: medicine, pos: noun, gender: m, def: iláçi, pl: iláçe, pic: pill }
      - { id: wmffcic9, sq: kam nevójë për, en: I need, pos: phrase, note: 'Literally "I have need for".' }
      - { id: wyeplele, sq: doktór, en: doctor (the everyday word), pos: noun, gender: m, def: doktóri, pl: doktórë, pic: health-worker }
      - { id: w48v05du, sq: recétë, en: prescription; recipe, pos: noun, gender: f, def: recéta, pl: recéta }
      - { id: w3xic0do, sq: alergjí, en: allergy, pos: noun, gender: f, def: alergjía, pl: alergjí }
    sentences:
      - id: sxb7452y
        sq: Ka ndonjë farmaci të hapur?
        en: Is there a chemist's open?
        also:
          - (A) ka (ndonjë|një) farmaci (të) hapur?
      - id: s26z85lv
        sq: Kam nevojë për një doktor.
        en: I need a doctor.
        also:
          - (Unë) kam nevojë për (një) (doktor|mjek).
          - Më duhet (një) (doktor|mjek).
        gap: për / me / nga
      - id: sk13fxrm
        sq: Keni ndonjë ilaç për kollën?
        en: Do you have any medicine for a cough? (polite)
        also:
          - (A) keni (ndonjë ilaç|ilaç|ilaçe|një ilaç) (për kollën|për kollë|kundër kollës)?
      - id: sobkw639
        sq: Për këtë ilaç duhet recetë.
        en: A prescription is needed for this medicine.
        also:
          - Për këtë ilaç (duhet|nevojitet) (një) recetë.
          - (Duhet|Nevojitet) (një) recetë për këtë ilaç.
      - id: srnrk6bz
        sq: Kam alergji nga vezët.
        en: I'm allergic to eggs.
        also:
          - (Unë) kam alergji (nga vezët|nga veza|ndaj vezëve|prej vezëve).
          - (Unë) jam (alergjik|alergjike) (nga vezët|ndaj vezëve).
        gap: Kam / Jam / Bëj
      - id: spsi9q8d
        sq: Kur duhet ta pi ilaçin?
        en: When should I take the medicine?
        also:
          - Kur (duhet) (ta|të) (pi|marr) ilaçin?
          - Ilaçin kur duhet ta (pi|marr)?
        gap: ilaçin / ilaçi / ilaçet
      - id: sq3lzgzg
        sq: Jepi ilaçin dy herë në ditë.
        en: Give him the medicine twice a day. (informal)
        also:
          - (Jepi|Jepja) (atij) ilaçin dy herë në ditë.
          - Ilaçin jepja dy herë në ditë.
      - id: sun7a4s5
        sq: Doktori do{will} t'ju japë një recetë.
        en: The doctor will give you a prescription. (polite)
        also:
          - (Doktori|Mjeku|Doktoresha|Mjekja) do t'ju japë (një) recetë.
          - (Doktori|Mjeku|Doktoresha|Mjekja) do ju japë një recetë.
  - id: lu9kw258
    title: Get well soon
    words:
      - { id: w2gmj9sz, sq: shëndét, en: "health; bless you!", pos: noun, gender: m, def: shëndéti }
      - { id: w9l7y7sk, sq: të shkúara, en: get well soon, pos: phrase, note: 'Literally "may they be things past".' }
      - { id: wd6sk97m, sq: gjak, en: blood, pos: noun, gender: m, def: gjáku, pic: drop-of-blood }
      - { id: wqdwkl7n, sq: frýmë, en: breath, pos: noun, gender: f, def: frýma, pic: face-exhaling, note: '"Marr frymë" is "I breathe".' }
      - { id: wj9jhcay, sq: prek, en: I touch, pos: verb, past: préka, part: prékur }
      - { id: wyzkj584, sq: gjátë, en: during; for a long time, pos: preposition }
      - { id: w9apz86j, sq: sapó, en: as soon as; just now, pos: conjunction }
    sentences:
      - id: s4bzsocg
        sq: Të shkuara, miku im!
        en: Get well soon, my friend!
        also:
          - (Të shkuara|Shërim të shpejtë), (miku im|shoku im|mikja ime|shoqja ime|mik|shok)!
      - id: skcuk6pn
        sq: Merrni{marr} frymë ngadalë.
        en: Breathe slowly. (polite)
        also:
          - Merrni frymë (avash|me ngadalë).
        gap: frymë / gjak / shëndet
      - id: s57846me
        sq: Ju dhemb kur ju prek këtu?
        en: Does it hurt when I touch you here? (polite)
        also:
          - (A) ju dhemb kur (ju) prek këtu?
        gap: dhemb / dhembin / dhimbje
      - id: s1h90m17
        sq: Më{me} del gjak nga hunda.
        en: My nose is bleeding.
        also:
          - (Po) më (del|rrjedh) gjak nga (hunda|hundët).
      - id: sih89922
        sq: Pini shumë ujë gjatë ditës.
        en: Drink plenty of water during the day. (polite)
        also:
          - Gjatë ditës pini shumë ujë.
          - Pini (ujë shumë|mjaft ujë) gjatë ditës.
      - id: sinuai5d
        sq: Më{me} telefono sapo të{to} ndihesh mirë.
        en: Phone me as soon as you feel well. (informal)
        also:
          - (Më telefono|Telefonomë|Më merr|Më merr në telefon) sapo të ndihesh (më) mirë.
          - Sapo të ndihesh (më) mirë, (më telefono|telefonomë|më merr|më merr në telefon).
        gap: sapo / gjatë / sepse
      - id: sip8kz3f
        sq: Shëndeti është gjëja më{more} e rëndësishme.
        en: Health is the most important thing.
        also:
          - Gjëja më e rëndësishme është shëndeti.
          - Shëndeti është më i rëndësishmi.
      - id: sg43wa2l
        sq: Sapo të{to} kthehemi, shkojmë te doktori.
        en: As soon as we get back, we'll go to the doctor's.
        also:
          - Sapo të kthehemi, (do të) shkojmë te (doktori|mjeku).
          - (Ne) (do të) shkojmë te (doktori|mjeku) sapo të kthehemi.
          - (Sapo|Sa|Posa) të kthehemi, (do|do të) shkojmë te (doktori|mjeku).
story:
  title: The draught
  scene: Drita has come to Berat to cook for the guests. After lunch Leo lies groaning on the sofa, and phones his cousin Vlora, the doctor.
  lines:
    - { who: leo, sq: "Vlora, kam nevojë për ty. Ndihem shumë keq.", en: "Vlora, I need you. I feel terrible." }
    - { who: vlora, sq: "Ku të{you} dhemb? Koka? Fyti?", en: "Where does it hurt? Your head? Your throat?" }
    - { who: leo, sq: "Barku. Nuk marr dot frymë. Nuk i{them} shoh dot këmbët.", en: "My stomach. I can't breathe. I can't see my feet." }
    - { who: drita, sq: "Doktoreshë, e{it} di unë çfarë ka. Është nga korrenti! Fle me dritare të hapur!", en: "Doctor, I know what's wrong with him. It's the draught! He sleeps with the window open!" }
    - { who: vlora, sq: "Ka temperaturë? Kollë? Ndonjë alergji?", en: "Has he got a temperature? A cough? Any allergy?" }
    - { who: drita, sq: "Jo, por del jashtë sapo lan kokën. Dhe pa{pa} çorape!", en: "No, but he goes outside as soon as he's washed his hair. And with no socks!" }
    - { who: vlora, sq: "Leo, çfarë po{ing} ha këto ditë?", en: "Leo, what have you been eating these days?" }
    - { who: leo, sq: "Vetëm pak byrek. Tri pjata në mëngjes dhe katër në drekë.", en: "Just a little byrek. Three plates in the morning and four at lunch." }
    - { who: drita, sq: "E{it} dëgjon? Vetëm katër! Djali është i sëmurë.", en: "Do you hear that? Only four! The boy is ill." }
    - { who: vlora, sq: "Nuk i{him} duhen ilaçe. Receta ime është kjo: asnjë ushqim deri nesër. Të shkuara, Leo!", en: "He doesn't need medicine. This is my prescription: no food until tomorrow. Get well soon, Leo!" }
    - { who: drita, sq: "Patjetër, doktoreshë, asnjë ushqim. Leo, hap gojën.", en: "Of course, doctor, no food. Leo, open your mouth." }
    - { who: leo, sq: "Por Vlora thotë…", en: "But Vlora says…" }
    - { who: drita, sq: "Kjo nuk është ushqim, zemër. Është supë.", en: "This isn't food, darling. It's soup." }
glosses:
  - { id: wtjgfgm6, sq: korrént, en: draught; electric current, pos: noun, gender: m, def: korrénti }
  - { id: wvvud937, sq: barnatóre, en: chemist's (Kosovo), pos: noun, gender: f, def: barnatórja }
  - { id: w75ldcqc, sq: bárna, en: medicines (Kosovo), pos: noun, gender: f, def: bárnat }
forms:
  dua: { do: you want; he/she wants; it needs }
  dal: { del: you go out; he/she goes out; it comes out }
  pi: { píni: you drink; drink! (polite or plural), pi: you drink; he/she drinks; I take (medicine) }
  fle: { fle: you sleep; he/she sleeps }
  ha: { ha: you eat; he/she eats }
  dhemb: { dhémbin: they hurt }
  dhëmb: { dhë́mbët: the teeth }
  gojë: { gójën: the mouth (object) }
  këmbë: { kë́mbët: the legs; the feet }
  dorë: { dúart: the hands }
  krah: { kráhun: the arm (object), kráhët: the arms }
  hundë: { húndën: the nose (object) }
  ndihem: { ndíhesh: you feel, ndíhet: he/she feels, ndíheni: you feel (polite or plural) }
  kollë: { kóllën: the cough (object) }
  vezë: { vézët: the eggs }
  ilaç: { iláçin: the medicine (object) }
  ditë: { dítës: (of) the day }
  telefonoj: { telefonó: phone! }
  dëgjoj: { dëgjón: you hear; he/she hears }
  kokë: { kókën: the head (object) }
  doktor: { doktoréshë: doctor (a woman) }
  pjatë: { pjáta: plates; the plate }
  pushoj: { pushó: rest! }
  shpinë: { shpínën: the back (object) }
  trup: { trúpin: the body (object) }
  mbaj: { mbáji: keep them; hold them, mbáni: keep!; hold! (polite or plural) }
  jap: { jépi: give him; give her; give them, jápë: (that) he/she gives }
  drejt: { drejt: upright }
  i fortë: { i fórtë: tough; severe }
  nga: { nga: where from; to (after alergji) }
