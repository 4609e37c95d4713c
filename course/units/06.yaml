id: uknwkbw2
title: Work and languages
titleSq: "A flet shqip?"
pic: speaking-head
reasons: []
lessons:
  - id: lxyxer3m
    title: A little Albanian
    words:
      - { id: wb9ofcf0, sq: flas, en: I speak; I talk, pos: verb, past: fóla, part: fólur, pic: speaking-head }
      - { id: wa9qd6zs, sq: shqip, en: Albanian (language); in Albanian, pos: adverb }
      - { id: wrzdvifq, sq: anglísht, en: English (language); in English, pos: adverb }
      - { id: wz214hzi, sq: pak, en: a little; a few, pos: adverb, pic: pinching-hand }
      - { id: whq6t1xb, sq: kuptój, en: I understand, pos: verb, past: kuptóva, part: kuptúar }
      - { id: wgqrws6w, sq: gjúhë, en: language; tongue, pos: noun, gender: f, def: gjúha, pl: gjúhë, pic: tongue }
    sentences:
      - id: s641kxd2
        sq: Flas pak shqip.
        en: I speak a little Albanian.
        also:
          - Unë flas pak shqip.
        gap: Flas / Flet / Flasin
      - id: s6fmb5v1
        sq: A flisni anglisht?
        en: Do you speak English? (polite)
        also:
          - (Ju) flisni anglisht?
          - A flisni ju anglisht?
        gap: flisni / flasim / flas
      - id: s7rm1wx7
        sq: Më fal, nuk kuptoj.
        en: Sorry, I don't understand.
        also:
          - (Më fal|Më falni), (unë) nuk (po) (e) kuptoj.
          - Më vjen keq, (unë) nuk (po) (e) kuptoj.
      - id: spywinzn
        sq: Vlora flet katër gjuhë.
        en: Vlora speaks four languages.
        gap: flet / flas / flisni
      - id: sqe3mefx
        sq: Ne flasim vetëm shqip.
        en: We speak only Albanian.
        also:
          - Flasim vetëm shqip.
      - id: ssja66mn
        sq: Edhe qeni kupton shqip!
        en: Even the dog understands Albanian!
        also:
          - (Madje) (edhe|dhe) qeni kupton shqip!
          - Edhe qeni e kupton shqipen!
  - id: lwfilfdc
    title: At work
    words:
      - { id: wbhrir1o, sq: punój, en: I work, pos: verb, past: punóva, part: punúar }
      - { id: wdhr7tqg, sq: púnë, en: work; job, pos: noun, gender: f, def: púna, pl: púnë, pic: briefcase, note: '"Kam punë" is how you say that you are busy.' }
      - { id: woa46l84, sq: mjek, en: doctor, pos: noun, gender: m, def: mjéku, pl: mjékë, pic: health-worker, note: 'A woman is a "mjeke".', also: [ doktor ] }
      - { id: w7dtsz4u, sq: arkitékt, en: architect, pos: noun, gender: m, def: arkitékti, pl: arkitéktë }
      - { id: wm727anu, sq: studént, en: student, pos: noun, gender: m, def: studénti, pl: studéntë, pic: student }
      - { id: wiiub9hb, sq: zýrë, en: office, pos: noun, gender: f, def: zýra, pl: zýra, pic: office-building }
      - { id: wcelcq93, sq: spitál, en: hospital, pos: noun, gender: m, def: spitáli, pl: spitále, pic: hospital }
    sentences:
      - id: shaxp5cl
        sq: Ku punon?
        en: Where do you work? (informal)
        also:
          - Ku punon ti?
          - Ti ku punon?
        gap: punon / punoj / punojnë
      - id: s1he3oue
        sq: Punoj në një zyrë.
        en: I work in an office.
        also:
          - (Unë) punoj në (një) zyrë.
        gap: Punoj / Punon / Punoni
      - id: sggho7go
        sq: Arbeni është arkitekt.
        en: Arben is an architect.
      - id: s92oq816
        sq: Je student apo mjek?
        en: Are you a student or a doctor? (informal)
        also:
          - (Ti|A) je student apo (mjek|doktor)?
          - Je student apo doktor?
          - (Ti) je studente apo (mjeke|doktoreshë)?
          - A je studente apo (mjeke|doktoreshë)?
      - id: stvctugj
        sq: Ato punojnë në spital.
        en: They work at the hospital. (women)
        also:
          - Punojnë në spital.
          - (Ato) punojnë te spitali.
        gap: punojnë / punojmë / punon
      - id: sfb2krtj
        sq: Sot kam shumë punë.
        en: I have a lot of work today.
        also:
          - (Unë) kam shumë punë sot.
          - (Sot unë|Unë sot) kam shumë punë.
  - id: ltat7f3u
    title: "Why Albanian?"
    words:
      - { id: wkfa786s, sq: jetój, en: I live, pos: verb, past: jetóva, part: jetúar }
      - { id: wjmrnk1w, sq: mësój, en: I learn; I teach, pos: verb, past: mësóva, part: mësúar }
      - { id: wrau6tak, sq: shkóllë, en: school, pos: noun, gender: f, def: shkólla, pl: shkólla, pic: school }
      - { id: wa2rmsup, sq: pse, en: why, pos: adverb }
      - { id: w94m1wlj, sq: sepsé, en: because, pos: conjunction }
      - { id: wnigu0hv, sq: fjálë, en: word, pos: noun, gender: f, def: fjála, pl: fjálë }
    sentences:
      - id: s9095bab
        sq: Pse mëson shqip?
        en: Why are you learning Albanian? (informal)
        also:
          - (Pse|Përse) (po) mëson shqip (ti)?
          - Ti pse (po) mëson shqip?
        gap: Pse / Ku / Kush
      - id: srsc08p9
        sq: Sepse familja ime flet shqip.
        en: Because my family speaks Albanian.
        also:
          - Se familja ime flet shqip.
      - id: s53uslnm
        sq: Jetojmë bashkë në Tiranë.
        en: We live together in Tirana.
        also:
          - (Ne) (jetojmë|banojmë) (bashkë|së bashku) në Tiranë.
        gap: Jetojmë / Jetojnë / Jetoni
      - id: s5dd4du2
        sq: Era{name} mëson anglisht në shkollë.
        en: Era learns English at school.
        also:
          - Në shkollë Era mëson anglisht.
      - id: sexnp15i
        sq: Ku jetoni tani?
        en: Where do you live now? (polite)
        also:
          - (Ju) ku (jetoni|banoni) tani?
          - Ku (jetoni|banoni) ju tani?
          - Tani ku (jetoni|banoni)?
        gap: jetoni / jetoj / jetojmë
      - id: sa0742s4
        sq: Kuptoj vetëm dy fjalë.
        en: I understand only two words.
        also:
          - Unë kuptoj vetëm dy fjalë.
          - Vetëm dy fjalë kuptoj.
  - id: ldzdcatr
    title: "Slowly, please"
    words:
      - { id: webyn0lf, sq: di, en: I know (a fact), pos: verb, past: díta, part: dítur, note: 'On its own, "I know" is "e di" and "I don''t know" is "nuk e di".' }
      - { id: wk4aa49k, sq: them, en: I say; I tell, pos: verb, past: tháshë, part: thë́në, pic: speech-balloon }
      - { id: wgoowhna, sq: ngadálë, en: slowly, pos: adverb, pic: snail }
      - { id: wi5d1m9q, sq: përsërí, en: again, pos: adverb, pic: repeat-button, also: [ prapë ] }
      - { id: w5hocap1, sq: pýetje, en: question, pos: noun, gender: f, def: pýetja, pl: pýetje, pic: red-question-mark }
      - { id: wegq3ppt, sq: do të thótë, en: it means, pos: phrase, note: 'Literally "it wants to say".' }
    sentences:
      - id: skzzj32x
        sq: Kam një pyetje.
        en: I have a question.
        also:
          - Unë kam një pyetje.
      - id: sjvjjsq4
        sq: Çfarë do të thotë kjo fjalë?
        en: What does this word mean?
        also:
          - Kjo fjalë çfarë do të thotë?
          - Ç'do të thotë kjo fjalë?
          - (Çfarë kuptimi|Ç'kuptim) ka kjo fjalë?
      - id: sahol0sd
        sq: Përsëri, ju lutem, por ngadalë.
        en: Again, please, but slowly.
        also:
          - (Përsëri|Prapë|Edhe një herë), (ju|të) lutem, (por|po) ngadalë.
      - id: sracu1cf
        sq: Ti di shumë fjalë!
        en: You know a lot of words! (informal)
        also:
          - Di shumë fjalë!
        gap: di / dimë / dinë
      - id: sk4s8qo4
        sq: Unë them po{yes}, ai thotë jo.
        en: I say yes, he says no.
        gap: thotë / them / thua
      - id: s4mro37u
        sq: Çfarë thua? Një kafe{coffee}?
        en: What do you say? A coffee? (informal)
        also:
          - (Çfarë|Si) thua (ti), një kafe?
          - Ç'thua, një kafe?
        gap: thua / them / thonë
  - id: l4klys8f
    title: I think so
    words:
      - { id: wm0fufdf, sq: kërkój, en: I look for; I ask for, pos: verb, past: kërkóva, part: kërkúar, pic: magnifying-glass-tilted-left }
      - { id: wjxfe65i, sq: mendój, en: I think, pos: verb, past: mendóva, part: mendúar, pic: thinking-face }
      - { id: wyzr6z1d, sq: se, en: that; because; than, pos: conjunction }
      - { id: wfb9hs26, sq: lexój, en: I read, pos: verb, past: lexóva, part: lexúar }
      - { id: wvi3akko, sq: líbër, en: book, pos: noun, gender: m, def: líbri, pl: líbra, pic: closed-book }
      - { id: wmmjlsp5, sq: dëgjój, en: I hear; I listen, pos: verb, past: dëgjóva, part: dëgjúar, pic: ear }
      - { id: wbfude65, sq: që, en: that; who; which, pos: conjunction, note: 'Before a time it means "since", and before "të" it means "so that".' }
    sentences:
      - id: ssh2dp4x
        sq: Leo kërkon punë.
        en: Leo is looking for work.
        also:
          - Leo (po) kërkon (një) punë.
        gap: kërkon / kërkoj / kërkojnë
      - id: s58qjn9n
        sq: Mendoj se ajo kupton.
        en: I think that she understands.
        also:
          - (Unë) mendoj (se|që) (ajo) (e) kupton.
      - id: seg8yjgq
        sq: Ky libër është për fëmijë.
        en: This book is for children.
        also:
          - Ky libër është për fëmijët.
      - id: shtbqxw0
        sq: Lexoj shqip, por shumë ngadalë.
        en: I read Albanian, but very slowly.
        also:
          - (Unë) lexoj shqip, (por|po) shumë ngadalë.
        gap: Lexoj / Lexon / Lexoni
      - id: svvhjq63
        sq: Drita{name} flet, ne dëgjojmë.
        en: Drita talks, we listen.
        gap: dëgjojmë / dëgjojnë / dëgjoni
      - id: sxekfx5z
        sq: Kam një shok që flet shqip.
        en: I have a friend who speaks Albanian.
        also:
          - (Unë) kam një (shok|shoqe|mik|mike) që flet shqip.
story:
  title: The job interview
  scene: Leo needs a job. He has a plan for any question that he doesn't understand, which is to say yes.
  lines:
    - who: leo
      sq: Goni, kërkoj punë. Flas shqip shumë mirë!
      en: Goni, I'm looking for work. I speak Albanian very well!
    - who: goni
      sq: Vërtet? Kam tri pyetje. Ku jeton?
      en: Really? I have three questions. Where do you live?
    - who: leo
      sq: Po{yes}.
      en: Yes.
    - who: goni
      sq: Përsëri, ngadalë. Ku jeton?
      en: Again, slowly. Where do you live?
    - who: leo
      sq: Po{yes}, sigurisht!
      en: Yes, of course!
    - who: goni
      sq: Në rregull. Sa gjuhë flet?
      en: All right. How many languages do you speak?
    - who: leo
      sq: Po{yes}, faleminderit.
      en: Yes, thank you.
    - who: goni
      sq: Mendoj se nuk kupton asgjë. A punon pa{pa} para{money}?
      en: I don't think you understand anything. Will you work for no money?
    - who: leo
      sq: Pa{pa} para{money}? Jo, zotëri! Kush punon pa{pa} para{money}? Unë jo!
      en: For no money? No, sir! Who works for no money? Not me!
    - who: goni
      sq: Ja, tani flet shqip!
      en: There, now you're speaking Albanian!
    - who: leo
      sq: Do të thotë që kam punë?
      en: Does that mean that I have a job?
    - who: goni
      sq: Po{yes}.
      en: Yes.
forms:
  flas: { flet: you speak; he/she speaks, flásim: we speak, flísni: you speak (polite or plural), flásin: they speak }
  kuptoj: { kuptón: you understand; he/she understands }
  punoj: { punón: you work; he/she works, punójmë: we work, punóni: you work (polite or plural), punójnë: they work }
  mësoj: { mësón: you learn; he/she learns (also teaches) }
  jetoj: { jetón: you live; he/she lives, jetójmë: we live, jetóni: you live (polite or plural), jetójnë: they live }
  di: { dímë: we know, díni: you know (polite or plural), dínë: they know }
  them: { thúa: you say, thótë: he/she says, thémi: we say, thóni: you say (polite or plural), thónë: they say }
  kërkoj: { kërkón: you look for; he/she looks for (also asks for) }
  lexoj: { lexón: you read; he/she reads }
  dëgjoj: { dëgjójmë: we listen; we hear }
  mjek: { mjéke: doctor (woman) }
  pyetje: { pýetje: questions }
