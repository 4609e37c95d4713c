id: uaaywo7y
title: "Where are you from?"
titleSq: "Nga je?"
pic: globe-showing-europe-africa
reasons: [ roots ]
lessons:
  - id: l3b9zn69
    title: Near and far
    words:
      - { id: wf1ivaf1, sq: nga, en: from; by; towards, pos: preposition, note: 'The noun after it takes its "the" form: "nga Anglia". In a question it means "where from".' }
      - { id: wxbrixl1, sq: aí, en: he; that (masculine), pos: pronoun, pic: man }
      - { id: wahbxha8, sq: ajó, en: she; that (feminine), pos: pronoun, pic: woman }
      - { id: wl6uxke0, sq: Shqipërí, en: Albania, pos: noun, gender: f, def: Shqipëría }
      - { id: waia07dp, sq: Anglí, en: England, pos: noun, gender: f, def: Anglía }
      - { id: wnvpggil, sq: Ameríkë, en: America, pos: noun, gender: f, def: Ameríka, pic: statue-of-liberty }
      - { id: wlgtsw50, sq: Kosóvë, en: Kosovo, pos: noun, gender: f, def: Kosóva }
    sentences:
      - id: swdaqrdv
        sq: Nga je ti?
        en: Where are you from? (informal)
        also:
          - (Ti) nga je?
          - Nga vjen (ti)?
          - Prej nga (je|vjen) (ti)?
      - id: sm7fflry
        sq: Jam nga Anglia.
        en: I'm from England.
        also:
          - (Unë) (jam|vij) nga Anglia.
        gap: Jam / Je / Është
      - id: se6i6jwq
        sq: Ai është nga Amerika.
        en: He is from America.
        also:
          - (Ai) (është|vjen) nga Amerika.
        gap: është / jam / je
      - id: stigbnrm
        sq: Ajo është nga Kosova.
        en: She is from Kosovo.
        also:
          - (Ajo) (është|vjen) nga Kosova.
        gap: Ajo / Ai / Ti
      - id: sh0rjmap
        sq: Edhe Goni është nga Shqipëria.
        en: Goni is from Albania too.
        also:
          - Dhe Goni është nga Shqipëria.
          - Edhe Goni nga Shqipëria është.
          - Goni është gjithashtu nga Shqipëria.
      - id: s5motwbk
        sq: Më fal, kush është ajo?
        en: Sorry, who is she?
        also:
          - (Më fal|Më falni), (kush është ajo|ajo kush është)?
  - id: lv1l81t4
    title: "Are you Albanian?"
    words:
      - { id: wvk7z931, sq: nuk, en: not, pos: particle, note: It stands straight before the verb. }
      - { id: wnsg7p30, sq: a, en: "(opens a yes-or-no question); or", pos: particle, note: "It can be left out: your voice then asks the question." }
      - { id: wx2vfia9, sq: shqiptár, en: Albanian, pos: adjective, fem: shqiptáre, note: 'For people and things. The language is "shqip".' }
      - { id: wuxhychm, sq: angléz, en: English, pos: adjective, fem: angléze }
      - { id: w5uf3l5z, sq: amerikán, en: American, pos: adjective, fem: amerikáne }
      - { id: wm4q1a52, sq: por, en: but, pos: conjunction }
    sentences:
      - id: ss0a8ao0
        sq: A je shqiptar?
        en: Are you Albanian? (informal, to a man)
        also:
          - (Ti) je shqiptar?
          - A je ti shqiptar?
          - (A) je shqiptar ti?
          - Shqiptar je (ti)?
      - id: syx8an1v
        sq: Jo, jam anglez.
        en: No, I'm English.
        also:
          - Jo, (unë) jam (anglez|angleze).
      - id: s4659ppb
        sq: Ema nuk është amerikane.
        en: Ema isn't American.
        gap: nuk / jo / a
      - id: sferqwg8
        sq: Ajo është angleze.
        en: She is English.
        also:
          - Është angleze.
        gap: angleze / anglez / Anglia
      - id: s3j2gyd4
        sq: Leo është amerikan, por edhe shqiptar.
        en: Leo is American, but also Albanian.
        also:
          - Leo është amerikan, (por|po) (është) (edhe|dhe) shqiptar.
      - id: s6s0fkno
        sq: A është mësuesja shqiptare?
        en: Is the teacher Albanian? (a woman)
        also:
          - Mësuesja është shqiptare?
          - (A) është shqiptare mësuesja?
          - Është mësuesja shqiptare?
          - Shqiptare është mësuesja?
        gap: shqiptare / shqiptar / Shqipëria
  - id: lev7tm92
    title: All of us
    words:
      - { id: wazeukfl, sq: ne, en: we; us, pos: pronoun }
      - { id: w3j5cojt, sq: ju, en: you (polite or plural), pos: pronoun, note: 'For several people, or one person you treat with respect. It is also the object "you".' }
      - { id: wwc9kq89, sq: atá, en: they (men or mixed); those, pos: pronoun }
      - { id: w9qdg09m, sq: ató, en: they (women); those, pos: pronoun }
      - { id: wn3nqf00, sq: báshkë, en: together, pos: adverb, pic: people-hugging }
      - { id: wgc7ghql, sq: turíst, en: tourist, pos: noun, gender: m, def: turísti, pl: turístë, note: 'A woman is a "turiste".' }
    sentences:
      - id: sc0qa053
        sq: Ne jemi bashkë.
        en: We are together.
        also:
          - (Ne) jemi (bashkë|së bashku).
        gap: jemi / jeni / janë
      - id: s8po94tm
        sq: Si jeni, zonjë?
        en: How are you, madam?
        also:
          - (Ju si jeni|Si jeni ju), zonjë?
          - Zonjë, si jeni (ju)?
        gap: jeni / jemi / janë
      - id: s5kkwe03
        sq: Ata janë turistë.
        en: They are tourists.
        also:
          - Janë (turistë|turiste).
          - Ato janë turiste.
        gap: janë / është / jemi
      - id: sp4h6v6x
        sq: Po{but} ju, nga jeni?
        en: And you, where are you from? (polite)
        also:
          - (Dhe|E) ju, nga jeni?
          - Po ju, nga vini?
      - id: swt9l2p8
        sq: Unë nuk jam turist!
        en: I am not a tourist!
        also:
          - (Unë) nuk jam (turist|turiste)!
      - id: swcjjoko
        sq: Ato janë Drita dhe Era.
        en: They are Drita and Era.
        also:
          - (Ato) janë Drita (dhe|e) Era.
  - id: lpz5bah0
    title: "Where are you now?"
    words:
      - { id: wpz1rccb, sq: ku, en: where, pos: adverb }
      - { id: wf8na9mr, sq: në, en: in; to; at; on, pos: preposition, note: 'A noun on its own after it has no "the" ending: "në Shqipëri".' }
      - { id: wljld91g, sq: atjé, en: there; over there, pos: adverb }
      - { id: wz79tbn4, sq: taní, en: now, pos: adverb }
      - { id: wp9em3mq, sq: áfër, en: near; nearby, pos: adverb }
      - { id: wxrgtigz, sq: larg, en: far; far away, pos: adverb }
      - { id: wkex3183, sq: apó, en: or (in questions), pos: conjunction, note: '"Apo jo?" at the end is "isn''t it?", "aren''t you?" and all their kin.' }
    sentences:
      - id: shfar9i8
        sq: Ku je tani?
        en: Where are you now? (informal)
        also:
          - (Ti ku je|Ku je ti) tani?
          - Tani ku je (ti)?
        gap: Ku / Kush / Si
      - id: sfhznpku
        sq: Jam shumë afër!
        en: I'm very near!
        also:
          - (Unë) jam shumë (afër|pranë)!
      - id: s1gq13rs
        sq: Tani jemi në Shqipëri.
        en: We're in Albania now.
        also:
          - (Ne) jemi në Shqipëri tani.
          - (Tani ne|Ne tani) jemi në Shqipëri.
        gap: në / nga / apo
      - id: sacix6ba
        sq: Këtu apo atje?
        en: Here or there?
        also:
          - Këtu apo aty?
      - id: sz0p87lq
        sq: Amerika është shumë larg.
        en: America is very far away.
      - id: saacmykm
        sq: Vlora është në Kosovë, apo jo?
        en: Vlora is in Kosovo, isn't she?
        also:
          - Vlora në Kosovë është, apo jo?
        gap: Kosovë / Angli / Shqipëri
  - id: lhqzy2sq
    title: "Really?"
    words:
      - { id: wl4ryoyb, sq: vërtét, en: really, pos: adverb, pic: astonished-face }
      - { id: w92ng7j2, sq: pra, en: so; then, pos: conjunction }
      - { id: w39680pm, sq: ndóshta, en: maybe; perhaps, pos: adverb, pic: person-shrugging }
      - { id: wimttxye, sq: sigurísht, en: of course; certainly, pos: adverb }
      - { id: ww7gtxpr, sq: s', en: not (short form), pos: particle, note: 'The same as "nuk", joined to the next word.' }
      - { id: wf3r4oq8, sq: keq, en: badly; bad, pos: adverb, pic: thumbs-down }
    sentences:
      - id: s5s7d07j
        sq: Vërtet je nga Tirana?
        en: Are you really from Tirana? (informal)
        also:
          - (A) je vërtet nga Tirana?
          - Ti (je vërtet|vërtet je) nga Tirana?
          - Vërtet nga Tirana je?
          - (A) je me të vërtetë nga Tirana?
      - id: sk2y74d7
        sq: Sigurisht, jemi gati!
        en: Of course, we're ready!
        also:
          - (Sigurisht|Natyrisht|Patjetër), (ne) jemi gati!
        gap: jemi / janë / jeni
      - id: sc8hhsi4
        sq: S'jam keq, faleminderit.
        en: I'm not bad, thanks.
        also:
          - Unë s'jam keq, faleminderit.
          - Jo keq, faleminderit.
      - id: su3j4q46
        sq: Pra, ju jeni bashkë?
        en: So, are you together?
        also:
          - Pra, (a) jeni bashkë?
          - Pra, a jeni ju bashkë?
          - (Ju) jeni bashkë, pra?
        gap: jeni / jemi / je
      - id: sac6pe3q
        sq: Ndoshta ata janë atje.
        en: Maybe they are there.
        also:
          - (Ndoshta|Mbase) janë (atje|aty).
          - (Ndoshta|Mbase) (ata|ato) janë (atje|aty).
        gap: janë / jeni / është
      - id: sygc9e5g
        sq: Arbeni s'është këtu, sigurisht.
        en: Arben isn't here, of course.
        also:
          - Sigurisht, Arbeni s'është këtu.
          - Sigurisht që Arbeni s'është këtu.
          - Arbeni s'është këtu, natyrisht.
          - Natyrisht (që) Arbeni s'është këtu.
story:
  title: Not a tourist
  scene: Leo wants to be taken for a local. His baseball cap and enormous rucksack are not helping.
  lines:
    - who: goni
      sq: Mirëdita! Ju jeni turist, apo jo?
      en: Good afternoon! You're a tourist, aren't you?
    - who: leo
      sq: Jo, s'jam turist. Jam shqiptar!
      en: No, I'm not a tourist. I'm Albanian!
    - who: goni
      sq: Vërtet? Nga jeni?
      en: Really? Where are you from?
    - who: leo
      sq: Nga Bronksi.
      en: From the Bronx.
    - who: goni
      sq: Ku është Bronksi? Në Shqipëri apo në Kosovë?
      en: Where is the Bronx? In Albania or in Kosovo?
    - who: leo
      sq: Nuk është shumë afër. Është në Amerikë.
      en: It isn't very near. It's in America.
    - who: goni
      sq: Pra, jeni amerikan. Turist!
      en: So you're American. A tourist!
    - who: leo
      sq: Por atje janë shumë shqiptarë! Mira, Beni, Toni…
      en: But there are lots of Albanians there! Mira, Beni, Toni…
    - who: goni
      sq: Toni? Toni nga Tirana?
      en: Toni? Toni from Tirana?
    - who: leo
      sq: Po{yes}, ai!
      en: Yes, him!
    - who: goni
      sq: Ai është kushëriri im!
      en: He's my cousin!
    - who: leo
      sq: Pra, jam turist apo jo?
      en: So am I a tourist or not?
    - who: goni
      sq: Ti? Turist? Ti je mik! Hajde!
      en: You? A tourist? You're a friend! Come on in!
forms:
  nga: { nga: from; where from; by; towards }
  jam: { ë́shtë: he/she/it is, jémi: we are, jéni: you are (polite or plural), jánë: they are }
  shqiptar: { shqiptárë: Albanians; Albanian (masculine plural) }
names: [ Vlóra, Tiránë, Tirána, Brónksi, Míra, Béni, Tóni ]
