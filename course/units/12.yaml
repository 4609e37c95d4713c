id: uc9139zt
title: People and looks
titleSq: "Si duket?"
pic: busts-in-silhouette
reasons: [ partner, family ]
lessons:
  - id: lu69j272
    title: Big and small
    words:
      - { id: wcdz0xh3, sq: i mírë, en: good; kind, pos: adjective, fem: e mírë, pic: thumbs-up }
      - { id: we7cbff9, sq: i búkur, en: beautiful; handsome, pos: adjective, fem: e búkur }
      - { id: w8c3enby, sq: i madh, en: big; elder, pos: adjective, fem: e mádhe, pic: elephant }
      - { id: wme6aq49, sq: i vógël, en: small; younger, pos: adjective, fem: e vógël, pic: pinching-hand }
      - { id: w3kj1lah, sq: i, sense: of, en: linking article (masculine); of, pos: article, note: Ties a describing word or an owner to a masculine noun. }
      - { id: wn7tc9n9, sq: e, sense: of, en: linking article (often feminine); of, pos: article, note: "Used after a feminine noun, and straight after a definite object or a definite plural." }
      - { id: wyat6tdk, sq: të, sense: of, en: linking article (often plural); of, pos: article, note: "Used after an indefinite plural or object, and in the other cases." }
    sentences:
      - id: strgd6ec
        sq: Goni është njeri i{of} mirë.
        en: Goni is a good person.
        also:
          - Goni është një njeri i mirë.
          - Goni është (një) person i mirë.
        gap: i / e / të
      - id: sfgwm0sb
        sq: Sa e bukur je sot!
        en: How beautiful you are today! (informal, to a woman)
        also:
          - Sa e bukur (që) je (ti) sot!
      - id: s47k4hpe
        sq: Ky është vëllai im i madh.
        en: This is my big brother.
        gap: madh / madhe / vogël
      - id: sn2raokv
        sq: Kemi një shtëpi të vogël.
        en: We have a small house.
        also:
          - Ne kemi një shtëpi të vogël.
        gap: të / e / i
      - id: sfs086p1
        sq: Byreku yt është shumë i mirë!
        en: Your byrek is very good! (informal)
        also:
          - Është shumë i mirë byreku yt!
          - Shumë i mirë është byreku yt!
      - id: s3njm85q
        sq: Kjo është një pyetje e{of} mirë.
        en: This is a good question.
        also:
          - Kjo është pyetje e mirë.
      - id: s5kqvqtd
        sq: Këtu kam miq të{of} mirë.
        en: I have good friends here.
        also:
          - Këtu (unë) kam (miq|shokë) të mirë.
          - (Unë) kam (miq|shokë) të mirë këtu.
      - id: s4pif834
        sq: Vera{wine} këtu është shumë e mirë.
        en: The wine here is very good.
        also:
          - Këtu vera është shumë e mirë.
          - Vera është shumë e mirë këtu.
  - id: lpnzocbw
    title: "Do you know him?"
    words:
      - { id: w9cvs4m8, sq: i ri, en: young; new, pos: adjective, fem: e re }
      - { id: wcju07yd, sq: i vjétër, en: old (not new), pos: adjective, fem: e vjétër, note: For things and old friends. It is rude about a person's age. }
      - { id: wirdsfo5, sq: i gjátë, en: tall; long, pos: adjective, fem: e gjátë, pic: giraffe }
      - { id: w3ufjk02, sq: i shkúrtër, en: short, pos: adjective, fem: e shkúrtër }
      - { id: wv1yckqu, sq: dúkem, en: I look; I seem, pos: verb, past: u dúka, part: dúkur }
      - { id: w3sn94yl, sq: njoh, en: I know (a person or place), pos: verb, past: njóha, part: njóhur }
    sentences:
      - id: sjgwfo6g
        sq: Nuk njoh njeri këtu.
        en: I don't know anyone here.
        also:
          - (Unë) nuk njoh (njeri|askënd|asnjeri) këtu.
          - Këtu (unë) nuk njoh (njeri|askënd|asnjeri).
        gap: njoh / di / njeh
      - id: sg1efrtz
        sq: Dukeni shumë e re, zonjë!
        en: You look very young, madam!
        also:
          - Ju dukeni shumë e re, zonjë!
          - Zonjë, (ju) dukeni shumë e re!
        gap: re / ri / rinj
      - id: s8dzjooc
        sq: Si duket, i gjatë apo i shkurtër?
        en: What does he look like, tall or short?
        also:
          - (Ai si duket|Si duket ai|Si është|Si është ai), i gjatë apo i shkurtër?
      - id: swppdraf
        sq: Ne jemi shokë të vjetër.
        en: We are old friends.
        also:
          - (Ne) jemi (shokë|miq) të vjetër.
          - (Ne) jemi (shoqe|mike) të vjetra.
        gap: të / i / e
      - id: soz4r5ev
        sq: Gjyshi ka një telefon të ri.
        en: Grandad has a new phone.
        also:
          - Gjyshi ka (një) (telefon|celular) të ri.
      - id: s5ghu2c5
        sq: Kush është ajo vajzë e gjatë?
        en: Who is that tall girl?
        also:
          - (Kush|Cila) është ajo (vajzë|vajza) e gjatë?
          - Ajo (vajzë|vajza) e gjatë kush është?
      - id: si4si91i
        sq: Njohim një mjek shumë të mirë.
        en: We know a very good doctor.
        also:
          - (Ne) njohim një (mjek|mjeke|doktor|doktoreshë) shumë të mirë.
      - id: ss3d0r66
        sq: Kemi fqinjë të rinj.
        en: We have new neighbours.
        also:
          - (Ne) kemi (fqinjë|komshinj) të rinj.
  - id: lh8brplb
    title: Her mother's eyes
    words:
      - { id: wd14q8eb, sq: sy, en: eye, pos: noun, gender: m, def: sýri, pl: sy, pic: eye }
      - { id: wg1oqsdd, sq: flókë, en: hair, pos: noun, gender: m, def: flókët, pic: person-curly-hair, note: Plural in Albanian. }
      - { id: wabasknl, sq: fytýrë, en: face, pos: noun, gender: f, def: fytýra, pl: fytýra, pic: neutral-face }
      - { id: wfgpamvp, sq: i zi, en: black, pos: adjective, fem: e zézë, pic: black-circle }
      - { id: wl0lg32k, sq: i bárdhë, en: white, pos: adjective, fem: e bárdhë, pic: white-circle }
      - { id: wa88ggp9, sq: mjékër, en: beard; chin, pos: noun, gender: f, def: mjékra, pl: mjékra, pic: man-beard }
    sentences:
      - id: sawb2tco
        sq: Ke sy shumë të bukur.
        en: You have very beautiful eyes. (informal)
        also:
          - Ti ke sy shumë të bukur.
          - (Ti) i ke sytë shumë të bukur.
      - id: s84mdr11
        sq: Gjyshja ka flokë të bardhë.
        en: Grandma has white hair.
        also:
          - Gjyshja i ka flokët të bardhë.
          - Gjyshja ka flokë të bardha.
          - Gjyshja i ka flokët e bardhë.
        gap: të / i / së
      - id: sfs63yku
        sq: Arbeni ka mjekër të zezë.
        en: Arben has a black beard.
        also:
          - Arbeni ka një mjekër të zezë.
          - Arbeni e ka mjekrën të zezë.
        gap: zezë / zi / zinj
      - id: smxaau85
        sq: Nuk harroj kurrë një fytyrë.
        en: I never forget a face.
        also:
          - (Unë) nuk (e) harroj (kurrë|asnjëherë) një fytyrë.
          - (Unë) (kurrë|asnjëherë) nuk (e) harroj një fytyrë.
      - id: sru40h2n
        sq: Qeni është i zi, macja e bardhë.
        en: The dog is black, the cat white.
        also:
          - Qeni është i zi, macja është e bardhë.
        gap: zi / zezë / zinj
      - id: s9rp7w7e
        sq: Vlora ka flokë të gjatë.
        en: Vlora has long hair.
        also:
          - Vlora i ka flokët të gjatë.
          - Vlora ka flokë të gjata.
          - Vlora i ka flokët e gjatë.
      - id: sd73juxv
        sq: Fytyra jote thotë gjithçka.
        en: Your face says everything. (informal)
        also:
          - Fytyra jote (thotë|tregon) (gjithçka|çdo gjë).
          - Fytyra jote i thotë të gjitha.
      - id: syee9bzi
        sq: Kemi dy mace të bardha.
        en: We have two white cats.
        also:
          - Ne kemi dy mace të bardha.
  - id: l9hr6m41
    title: Tired but happy
    words:
      - { id: wqd6mbqu, sq: i lódhur, en: tired, pos: adjective, fem: e lódhur, pic: yawning-face }
      - { id: w9ab1izc, sq: i lúmtur, en: happy, pos: adjective, fem: e lúmtur, pic: beaming-face-with-smiling-eyes }
      - { id: w4goj7ml, sq: i zë́në, en: busy; taken, pos: adjective, fem: e zë́në }
      - { id: wjgc08rz, sq: i sígurt, en: sure; safe, pos: adjective, fem: e sígurt }
      - { id: wfdkwtd1, sq: i qétë, en: calm; quiet, pos: adjective, fem: e qétë, pic: person-in-lotus-position }
      - { id: wtvkbd4h, sq: i martúar, en: married, pos: adjective, fem: e martúar, pic: ring }
    sentences:
      - id: sqf9khab
        sq: Jam e lodhur, por e lumtur.
        en: I'm tired but happy. (a woman speaking)
        also:
          - (Unë) jam e lodhur, (por|po) (jam) e lumtur.
          - (Unë) jam e lodhur, (por|po) (jam) e gëzuar.
      - id: s8jv6xt8
        sq: A je i martuar?
        en: Are you married? (informal, to a man)
        also:
          - (Ti) je i martuar?
          - A je ti i martuar?
          - I martuar je?
        gap: i / e / të
      - id: sqgwt225
        sq: Kjo karrige është e zënë.
        en: This chair is taken.
        also:
          - Është e zënë kjo karrige.
        gap: e / i / të
      - id: so4lhwyg
        sq: Je i sigurt që është ajo?
        en: Are you sure that it's her? (informal, to a man)
        also:
          - (A|Ti) je i sigurt (që|se) është ajo?
          - Je i sigurt se është ajo?
      - id: s6cqae2f
        sq: Babai im është burrë i qetë.
        en: My father is a quiet man.
        also:
          - (Babai im|Babi im|Im atë) është (një) (burrë|njeri) i qetë.
      - id: sjqc2ia4
        sq: Ata duken të lumtur bashkë.
        en: They look happy together.
        also:
          - (Ata) duken të lumtur (bashkë|së bashku).
          - (Ato) duken të lumtura (bashkë|së bashku).
        gap: duken / duket / dukem
      - id: sethihdy
        sq: Mami dhe gjyshja janë të lodhura.
        en: Mum and Grandma are tired.
        also:
          - (Mami|Mamaja|Nëna) (dhe|e) gjyshja janë të lodhura.
      - id: shka4mfw
        sq: Vajza, a jeni të sigurta?
        en: Girls, are you sure?
        also:
          - Vajza, (ju) jeni të sigurta?
          - (A) jeni të sigurta, vajza?
          - Goca, (a) jeni të sigurta?
  - id: l20w09v0
    title: "What is she like?"
    words:
      - { id: wj1wezu6, sq: i zgjúar, en: clever; awake, pos: adjective, fem: e zgjúar, pic: nerd-face }
      - { id: wy0e2yzi, sq: i fórtë, en: strong, pos: adjective, fem: e fórtë, pic: flexed-biceps }
      - { id: w8qr03lx, sq: i keq, en: bad, pos: adjective, fem: e kéqe, pic: thumbs-down }
      - { id: wvnfuinn, sq: i dáshur, en: dear; loving, pos: adjective, fem: e dáshur, pic: smiling-face-with-hearts, note: '"I dashuri" is a boyfriend and "e dashura" a girlfriend.' }
      - { id: wexyw9nn, sq: i vështírë, en: difficult, pos: adjective, fem: e vështírë }
      - { id: wer6ufng, sq: i léhtë, en: easy; light, pos: adjective, fem: e léhtë, pic: feather }
      - { id: wkt2199x, sq: të gjíthë, en: everyone; all, pos: pronoun, note: 'In the singular, "i gjithë" and "e gjithë" mean "the whole".' }
    sentences:
      - id: s8fpvzc3
        sq: Era{name} është shumë e zgjuar.
        en: Era is very clever.
        also:
          - Era është shumë e mençur.
        gap: e / i / të
      - id: sgsa89e6
        sq: Kjo kafe{coffee} është shumë e fortë.
        en: This coffee is very strong.
        also:
          - Është shumë e fortë kjo kafe.
      - id: stovuig3
        sq: Nuk është djalë i keq.
        en: He isn't a bad lad.
        also:
          - (Ai) nuk është (një) djalë i keq.
        gap: keq / keqe / fortë
      - id: s1c4gqdi
        sq: Mësimi është i lehtë apo i vështirë?
        en: Is the lesson easy or difficult?
        also:
          - (A) është mësimi i lehtë apo i vështirë?
          - (A) është i lehtë apo i vështirë mësimi?
      - id: s1p0pdza
        sq: Nëna jote është shumë e dashur.
        en: Your mother is very loving. (informal)
        also:
          - (Mamaja jote|Mami yt|Jot ëmë) është shumë e dashur.
      - id: sqkwg5vb
        sq: Të gjithë pyesin a jam i martuar.
        en: Everyone asks whether I'm married. (a man speaking)
        also:
          - Të gjithë (më) pyesin (a|nëse|në) jam i martuar.
          - Të gjithë (më) pyesin nëse unë jam i martuar.
      - id: sc7ikb3y
        sq: Era{name} bën pyetje të vështira.
        en: Era asks difficult questions.
      - id: su9mc18c
        sq: Ne nuk themi fjalë të këqija.
        en: We don't say bad words.
        also:
          - Nuk themi fjalë të këqija.
story:
  title: A small girl with short hair
  scene: Leo is meeting his cousin off the Prishtina bus. All he has is his mother's description, so he asks a stranger for help.
  lines:
    - who: leo
      sq: Më falni, zonjë. Kërkoj një vajzë të vogël nga Prishtina.
      en: Excuse me, madam. I'm looking for a little girl from Prishtina.
    - who: vlora
      sq: Unë njoh shumë njerëz atje. Si duket?
      en: I know a lot of people there. What does she look like?
    - who: leo
      sq: Mami thotë se është e shkurtër dhe ka flokë të shkurtër.
      en: Mum says that she's short and has short hair.
    - who: vlora
      sq: Këtu s'ka fëmijë. Edhe unë kërkoj një djalë të vogël.
      en: There are no children here. I'm looking for a little boy myself.
    - who: leo
      sq: Vërtet? Si është ai?
      en: Really? What is he like?
    - who: vlora
      sq: I bukur, i qetë, pa{pa} flokë fare. Ja fotoja.
      en: Handsome, quiet, with no hair at all. Here's the photo.
    - who: leo
      sq: Kjo foto është shumë e vjetër. Ky jam unë!
      en: This photo is very old. That's me!
    - who: vlora
      sq: Leo? Je i sigurt? Ti ke mjekër!
      en: Leo? Are you sure? You've got a beard!
    - who: leo
      sq: Vlora? Por ti je e gjatë!
      en: Vlora? But you're tall!
    - who: vlora
      sq: Jam tridhjetë vjeçe, Leo. Jam mjeke.
      en: I'm thirty, Leo. I'm a doctor.
    - who: leo
      sq: Atëherë nuk do{dua} akullore, apo jo?
      en: Then you don't want an ice cream, do you?
    - who: vlora
      sq: Sigurisht që dua. Dhe ja qumështi yt.
      en: Of course I do. And here's your milk.
forms:
  dukem: { dúket: he/she/it looks; it seems, dúkeni: you look (polite or plural), dúken: they look; they seem }
  pyes: { pýesin: they ask }
  i mirë: { të míra: good (feminine plural) }
  i madh: { të mëdhénj: big (masculine plural), të mëdhá: big (feminine plural) }
  i vogël: { të végjël: small (masculine plural), të vógla: small (feminine plural) }
  i ri: { të rinj: young; new (masculine plural), të réja: young; new (feminine plural) }
  i zi: { të zinj: black (masculine plural), të zéza: black (feminine plural) }
  i bukur: { të búkura: beautiful (feminine plural) }
  njoh: { njóhim: we know }
  fytyrë: { fytýra: the face; faces }
  i bardhë: { të bárdha: white (feminine plural) }
  i lodhur: { të lódhura: tired (feminine plural) }
  i sigurt: { të sígurta: sure; safe (feminine plural) }
  i vështirë: { të vështíra: difficult (feminine plural) }
  i keq: { të këqíja: bad (feminine plural) }
  mace: { máce: cats }
  bëj: { bën: you do; he/she/it does (also makes); it costs; he/she asks (a question) }
glosses:
  - { id: wehzvdi5, sq: mashalláh, en: bless him; bless her (said with a compliment), pos: interjection }
names: [ Prishtínë, Prishtína ]
