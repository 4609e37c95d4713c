earlyA1:
  - id: q85h0jye
    ask: listen
    sq: Ne nuk jemi gati.
    en: We aren't ready.
    wrong: [ They aren't ready., We aren't far away., They aren't far away. ]
  - id: qgc0hpu5
    ask: complete
    sq: Ata janë këtu.
    en: They are here.
    gap: janë / jemi / jeni / është
  - id: qvqphkwb
    ask: build
    sq: Vëllai im nuk është këtu.
    en: My brother isn't here.
    also:
      - Im vëlla nuk është këtu.
      - Nuk është këtu vëllai im.
  - id: qfij0y3m
    ask: listen
    sq: Ku është motra jote?
    en: Where is your sister?
    wrong: [ Where is my sister?, Where is your daughter?, Where is my daughter? ]
  - id: q8qchkk2
    ask: complete
    sq: Ne kemi dy fëmijë.
    en: We have two children.
    gap: kemi / keni / kanë / jemi
  - id: qnmyl6xo
    ask: listen
    sq: Dua diçka pa{pa} qumësht.
    en: I want something without milk.
    wrong: [ I want something with milk., I have something without milk., I have something with milk. ]
  - id: qdq8hs1q
    ask: complete
    sq: Kjo është gjyshja ime.
    en: This is my grandmother.
    gap: ime / im / jote / yt
  - id: q31c4mtr
    ask: build
    sq: Sa vjeç është djali yt?
    en: How old is your son? (informal)
    also:
      - Djali yt sa vjeç është?
      - Sa vjeç (është yt bir|e ke djalin)?
  - id: qobg0spn
    ask: listen
    sq: Ajo është dyzet e{and} tetë vjeçe.
    en: She is forty-eight.
    wrong: [ She is twenty-eight., She is forty-seven., She is twenty-seven. ]
  - id: q3pnuead
    ask: complete
    sq: Ku punoni ju?
    en: Where do you work? (polite)
    gap: punoni / punon / punojmë / punojnë
  - id: qso17dta
    ask: build
    sq: Burri im kërkon një punë tjetër.
    en: My husband is looking for another job.
    also:
      - (Burri im|Im shoq) (po) kërkon (një punë tjetër|një tjetër punë|punë tjetër).
      - Bashkëshorti im (po) kërkon (një) punë tjetër.
  - id: q2nsalbk
    ask: complete
    sq: Ky është shoku im.
    en: This is my friend.
    gap: Ky / Kjo / Ku / Kush
  - id: q6mzb86c
    ask: listen
    sq: Pse jetojnë atje?
    en: Why do they live there?
    wrong: [ Why do we live there?, Why do they work there?, Why do we work there? ]
  - id: qdy5ms2z
    ask: complete
    sq: Gruaja ime flet pak shqip.
    en: My wife speaks a little Albanian.
    gap: flet / flas / flisni / flasin
  - id: qfqj7b6q
    ask: build
    sq: Kam një qen, por dua një mace.
    en: I have a dog, but I want a cat.
    also:
      - (Unë) kam (një) qen, (por|po) dua (një) mace.
  - id: qshvti68
    ask: listen
    sq: Kush ka një pyetje tjetër?
    en: Who has another question?
    wrong: [ Who wants another question?, Who has another book?, Who wants another book? ]
  - id: qqxcbftg
    ask: complete
    sq: Nga jeni ju?
    en: Where are you from? (polite)
    gap: Nga / Ku / Si / Pse
  - id: qnjnsm3k
    ask: complete
    sq: Vajza ime është në shkollë.
    en: My daughter is at school.
    gap: Vajza / Vajzë / Djali / Djalë
  - id: qom71zlf
    ask: build
    sq: Mendoj se ata jetojnë afër.
    en: I think that they live nearby.
    also:
      - (Unë) mendoj (se|që) (ata|ato) jetojnë afër.
      - (Unë) mendoj (se|që) (ata) (jetojnë|banojnë) (këtu) (afër|pranë).
  - id: q5cvdevg
    ask: listen
    sq: Kanë vetëm gjashtëmbëdhjetë.
    en: They only have sixteen.
    wrong: [ They only have sixty., We only have sixteen., We only have sixty. ]
  - id: qrwunn9t
    ask: complete
    sq: Ne mësojmë bashkë.
    en: We study together.
    gap: mësojmë / mësojnë / mësoni / mëson
  - id: qpwnto6m
    ask: listen
    sq: Gjyshi nuk di asgjë.
    en: Grandad doesn't know anything.
    wrong: [ Grandma doesn't know anything., Grandad doesn't say anything., Grandma doesn't say anything. ]
  - id: qr7my0cj
    ask: complete
    sq: Po{but} ti, si quhesh?
    en: And you, what's your name? (informal)
    gap: quhesh / quhem / quhet / quhemi
  - id: qa7niz8j
    ask: build
    sq: Çfarë do të thotë kjo fjalë?
    en: What does this word mean?
    also:
      - Kjo fjalë çfarë do të thotë?
      - (Ç'do të thotë|Çfarë kuptimi ka) kjo fjalë?
lateA1:
  - id: qqcxh4ud
    ask: listen
    sq: Çelësi është nën karrige.
    en: The key is under the chair.
    wrong: [ The key is on the chair., The keys are under the chair., The keys are on the chair. ]
  - id: qm31uhjj
    ask: complete
    sq: Po{ing} pres mjekun.
    en: I'm waiting for the doctor.
    gap: mjekun / mjeku / mjekut / mjekët
  - id: q8leox14
    ask: build
    sq: Duhet të{to} blej një këmishë të bardhë.
    en: I have to buy a white shirt.
    also:
      - Unë duhet të blej një këmishë të bardhë.
      - Më duhet të blej një këmishë të bardhë.
  - id: q3amb2cp
    ask: listen
    sq: Vij të enjten në shtatë pa{pa} çerek.
    en: I'm coming on Thursday at quarter to seven.
    wrong:
      - I'm coming on Thursday at quarter past seven.
      - I'm coming on Tuesday at quarter to seven.
      - I'm coming on Tuesday at quarter past seven.
  - id: quewtbvj
    ask: complete
    sq: Këto këpucë janë të vogla.
    en: These shoes are small.
    gap: të vogla / të vegjël / e vogël / i vogël
  - id: qnpivaxj
    ask: complete
    sq: Më{me} pëlqejnë këto këngë.
    en: I like these songs.
    gap: pëlqejnë / pëlqen / pëlqej / pëlqejmë
  - id: qh0v7pki
    ask: listen
    sq: Mos u kthe majtas!
    en: Don't turn left!
    wrong: [ Don't turn right!, He didn't turn left!, He didn't turn right! ]
  - id: qclygadu
    ask: build
    sq: Nuk mund ta hap derën.
    en: I can't open the door.
    also:
      - (Unë) nuk mund (ta|të) hap derën.
      - Derën nuk mund ta hap.
      - (Unë) nuk (e) hap dot derën.
      - Nuk mundem ta hap derën.
  - id: qhr7bsq7
    ask: complete
    sq: A mund të{to} vish nesër?
    en: Can you come tomorrow? (informal)
    gap: vish / vjen / vijë / eja
  - id: qzpxqkg8
    ask: listen
    sq: Do të na presin te ura.
    en: They will wait for us at the bridge.
    wrong:
      - We will wait for them at the bridge.
      - They waited for us at the bridge.
      - We waited for them at the bridge.
  - id: q70upg06
    ask: complete
    sq: Sonte shkojmë te gjyshja.
    en: We're going to Grandma's tonight.
    gap: gjyshja / gjyshen / gjyshes / gjyshe
  - id: qtkplfis
    ask: build
    sq: Motra e tij jeton në katin e tretë.
    en: His sister lives on the third floor.
    also:
      - Në katin e tretë jeton motra e tij.
      - Motra e tij banon në katin e tretë.
      - E motra (jeton|banon) në katin e tretë.
  - id: qq6udhg4
    ask: listen
    sq: I{him} dhembin këmbët.
    en: His legs hurt.
    wrong: [ My legs hurt., His leg hurts., My leg hurts. ]
  - id: q4y5gcnq
    ask: complete
    sq: Ku janë syzet? Nuk i{them} gjej.
    en: Where are the glasses? I can't find them.
    gap: i / e / u / na
  - id: qfkvkgyt
    ask: listen
    sq: Ishim të lodhur dhe kishim uri.
    en: We were tired and hungry.
    wrong: [ We are tired and hungry., We were tired and thirsty., We are tired and thirsty. ]
  - id: qanr7m5z
    ask: complete
    sq: Po{ing} flas me nënën tënde.
    en: I'm talking to your mother. (informal)
    gap: tënde / tënd / jote / time
  - id: qgagmgz3
    ask: build
    sq: Nuk më{me} pëlqen të{to} dal kur bie shi.
    en: I don't like going out when it rains.
    also:
      - Kur bie shi, nuk më pëlqen të dal.
      - Mua nuk më pëlqen të dal kur bie shi.
      - (Mua) nuk më pëlqen të dal jashtë kur bie shi.
  - id: qknwcwqb
    ask: complete
    sq: Mbrëmë ata punuan deri vonë.
    en: Last night they worked until late.
    gap: punuan / punuam / punojnë / punoi
  - id: qh5jhj8c
    ask: listen
    sq: Fqinji ynë po{ing} shet shtëpinë.
    en: Our neighbour is selling the house.
    wrong:
      - Their neighbour is selling the house.
      - Our neighbour is buying the house.
      - Their neighbour is buying the house.
  - id: qgnjjnqa
    ask: build
    sq: Çfarë do të bësh të shtunën?
    en: What will you do on Saturday? (informal)
    also:
      - (Ti) të shtunën çfarë do (të) bësh?
      - (Ti) çfarë do (të) bësh të shtunën?
  - id: qo2a0hza
    ask: complete
    sq: Nesër dyqani do të jetë{jam} i mbyllur.
    en: Tomorrow the shop will be closed.
    gap: jetë / është / jenë / ketë
  - id: qzev5hms
    ask: listen
    sq: Çfarë hëngre për drekë?
    en: What did you eat for lunch?
    wrong: [ What did she eat for lunch?, What do you eat for lunch?, What does she eat for lunch? ]
  - id: qdelwg7d
    ask: complete
    sq: Mos harro çantën!
    en: Don't forget the bag! (informal)
    gap: Mos / Nuk / Jo / Pa
  - id: qj06lb90
    ask: build
    sq: Dje harrova çantën time në zyrë.
    en: Yesterday I left my bag behind at the office.
    also:
      - Dje (unë) (e) harrova çantën (time) në zyrë.
      - (E) harrova çantën (time) (në zyrë dje|dje në zyrë).
      - Dje (e) harrova në zyrë çantën (time).
      - Dje (unë) (e) lashë çantën (time) në zyrë.
a2:
  - id: qt50f7yi
    ask: listen
    sq: Erdhën vonë dhe nuk gjetën asgjë.
    en: They came late and found nothing.
    wrong:
      - We came late and found nothing.
      - They came late and brought nothing.
      - We came late and brought nothing.
  - id: qhdklux0
    ask: complete
    sq: Kjo është dhoma e{of} vajzës.
    en: This is the girl's room.
    gap: vajzës / vajzën / vajza / vajzave
  - id: qcr8bqrs
    ask: build
    sq: Ia dhashë çelësin fqinjit.
    en: I gave the key to the neighbour.
    also:
      - (Unë) ia dhashë (çelësin fqinjit|fqinjit çelësin).
      - Çelësin ia dhashë fqinjit.
      - Fqinjit ia dhashë çelësin.
      - (Unë) ia dhashë çelësin (komshiut|fqinjës).
  - id: qkd8ne85
    ask: listen
    sq: Zgjoheshim herët çdo ditë.
    en: We used to wake up early every day.
    wrong:
      - They used to wake up early every day.
      - We have to wake up early every day.
      - They have to wake up early every day.
  - id: qwcpy4zl
    ask: complete
    sq: U{them} shkrova prindërve dje.
    en: I wrote to my parents yesterday.
    gap: U / I / E / Na
  - id: qzcwhnxk
    ask: complete
    sq: A ke qenë ndonjëherë në veri?
    en: Have you ever been to the north? (informal)
    gap: qenë / ishe / jesh / pasur
  - id: qp2emr7c
    ask: listen
    sq: Ma solli pasi mbaroi punën.
    en: She brought it to me after she finished work.
    wrong:
      - She brought it to you after she finished work.
      - She brought it to me before she finished work.
      - She brought it to you before she finished work.
  - id: ql47yz2p
    ask: build
    sq: Nuk e{it} kam parë kurrë këtë njeri.
    en: I have never seen this person.
    also:
      - (Unë) nuk e kam parë (kurrë|asnjëherë) këtë njeri.
      - Këtë njeri nuk e kam parë kurrë.
      - Kurrë nuk e kam parë këtë njeri.
      - Nuk e kam parë këtë njeri kurrë.
      - Këtë njeri kurrë nuk e kam parë.
      - (Unë) nuk e kam parë (kurrë|asnjëherë|ndonjëherë) këtë (njeri|person).
  - id: qptsklkh
    ask: complete
    sq: Kur isha i vogël, luaja në oborr.
    en: When I was little, I used to play in the yard.
    gap: luaja / luaje / luante / luaj
  - id: q3nvl0zm
    ask: listen
    sq: Po{ing} flinte kur ra zilja.
    en: He was sleeping when the bell rang.
    wrong:
      - I was sleeping when the bell rang.
      - He was talking when the bell rang.
      - I was talking when the bell rang.
  - id: qdzbncqw
    ask: complete
    sq: Iku pa{pa} thënë asnjë fjalë.
    en: He left without saying a word.
    gap: thënë / thotë / tha / thoshte
  - id: qua457oz
    ask: build
    sq: Ma trego librin që bleve dje.
    en: Show me the book that you bought yesterday. (informal)
    also:
      - (Më trego|Tregomë|Tregoma) librin që bleve dje.
      - (Ma trego|Më trego|Tregomë|Tregoma) librin që ke blerë dje.
  - id: q4wqch2u
    ask: complete
    sq: Dje gjyshi u rrëzua në shkallë.
    en: Yesterday Grandad fell on the stairs.
    gap: u rrëzua / u rrëzova / rrëzoi / rrëzohet
  - id: q42dcoti
    ask: listen
    sq: Po të nisesh tani, do të arrish para{before} nesh.
    en: If you set off now, you'll arrive before us.
    wrong:
      - If you set off now, you'll arrive before them.
      - If he sets off now, he'll arrive before us.
      - If he sets off now, he'll arrive before them.
  - id: qzholvs7
    ask: complete
    sq: Macja fle prapa dollapit.
    en: The cat sleeps behind the cupboard.
    gap: dollapit / dollapin / dollapi / dollapët
  - id: qwlri0va
    ask: build
    sq: Lahem para se të{to} ha mëngjes.
    en: I wash before I have breakfast.
    also:
      - Unë lahem para se të ha mëngjes.
      - Para se të ha mëngjes, (unë) lahem.
      - (Unë) lahem (para|përpara) se të ha (mëngjes|mëngjesin).
  - id: qedxxr8r
    ask: listen
    sq: Kjo rrugë është më{more} e ngushtë se tjetra.
    en: This road is narrower than the other one.
    wrong:
      - This road is as narrow as the other one.
      - This road is wider than the other one.
      - This road is as wide as the other one.
  - id: q5qv6zf5
    ask: complete
    sq: Kush është pronari i{of} kësaj shtëpie?
    en: Who is the owner of this house?
    gap: kësaj / këtij / këtë / këtyre
  - id: qrde7bbw
    ask: listen
    sq: E shoqja doli duke qeshur.
    en: His wife went out laughing.
    wrong:
      - His wife went out without laughing.
      - His mother went out laughing.
      - His mother went out without laughing.
  - id: qw6o4lwv
    ask: complete
    sq: Shokët e mi jetojnë jashtë shtetit.
    en: My friends live abroad.
    gap: e mi / e mia / im / e tu
  - id: qxq53d6e
    ask: build
    sq: Kemi ardhur për të mësuar gjuhën.
    en: We have come to learn the language.
    also:
      - (Ne) kemi ardhur (për të mësuar|të mësojmë|që të mësojmë) gjuhën.
      - Për të mësuar gjuhën kemi ardhur.
  - id: qbcfcu6a
    ask: complete
    sq: Fotot? Ua dërgova mbrëmë.
    en: The photos? I sent them to them last night.
    gap: Ua / Ia / Ma / Jua
  - id: qb84ekz8
    ask: listen
    sq: Le të presin derisa të{to} kthehem.
    en: Let them wait until I come back.
    wrong:
      - Let them wait until he comes back.
      - They may leave when I come back.
      - They may leave when he comes back.
  - id: qo1outaw
    ask: build
    sq: Kjo është pjesa më{more} e vjetër e{of} qytetit.
    en: This is the oldest part of the town.
    also:
      - Pjesa më e vjetër e qytetit është kjo.
forms:
  qesh: { qéshur: laughed; laughing (after duke) }
  mësoj: { mësójmë: we learn; we study, mësúar: learnt; learn (after për të) }
  mjek: { mjékun: the doctor (object) }
  pëlqej: { pëlqén: it pleases; you like; he/she likes, pëlqéjnë: they please; they like }
  vij: { vish: you come (after të), érdhën: they came }
  kthehem: { u kthe: "turn; come back (after mos)" }
  pres: { présin: they wait; they cut }
  derë: { dérën: the door (object) }
  kat: { kátin: the floor (object) }
  dhemb: { dhémbin: they hurt }
  këmbë: { kë́mbët: the legs; the feet }
  jam: { ísha: I was, íshim: we were, jétë: he/she/it is (after të), qénë: been }
  kam: { kíshim: we had }
  kam uri: { kíshim urí: we were hungry }
  nënë: { në́nën: the mother (object) }
  yt: { të́nde: your (feminine object) }
  punoj: { punúan: they worked }
  shtëpi: { shtëpínë: the house (object), shtëpíe: of a house }
  bëj: { bësh: you do; you make (after të) }
  ha: { hë́ngre: you ate }
  harroj: { harró: forget! }
  çantë: { çántën: the bag (object) }
  gjej: { gjétën: they found }
  vajzë: { vájzës: of the girl; to the girl }
  çelës: { çélësin: the key (object) }
  fqinj: { fqínjit: of the neighbour; to the neighbour }
  zgjohem: { zgjóheshim: we used to wake up }
  prind: { príndërve: of the parents; to the parents }
  sjell: { sólli: he/she brought }
  mbaroj: { mbarói: he/she finished }
  punë: { púnën: the work (object) }
  luaj: { lúaja: I used to play; I was playing }
  fle: { flínte: he/she was sleeping; he/she used to sleep }
  bie: { ra: he/she/it fell; it rang }
  iki: { íku: he/she left }
  blej: { bléve: you bought }
  rrëzohem: { u rrëzúa: he/she fell over }
  nisem: { nísesh: you set off }
  arrij: { arrísh: you arrive (after të) }
  ne: { nesh: us (after a preposition) }
  dollap: { dollápit: (of) the cupboard }
  tjetër: { tjétra: the other one (feminine) }
  kjo: { kësáj: of this; to this (feminine) }
  dal: { dóli: he/she went out }
  shok: { shókët: the friends }
  gjuhë: { gjúhën: the language (object) }
  foto: { fótot: the photos }
  qytet: { qytétit: of the town; to the town }
  libër: { líbrin: the book (object) }
  tregoj: { tregó: show!; tell! }
  shkoj: { shkójmë: we go }
  këngë: { kë́ngë: songs }
  them: { thë́në: said; told (participle); saying (after pa) }
  e mi: { e mi: my (masculine plural) }
