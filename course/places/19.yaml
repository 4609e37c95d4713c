title: Town hall
titleSq: Në bashki
pic: classical-building
reasons: [ roots ]
scene: You need your mother's birth certificate to apply for citizenship. The teacher is the clerk at the registry office.
turns:
  - teacher:
      sq: Tjetri, ju lutem! Për çfarë keni ardhur?
      en: Next, please! What have you come about?
    cue: Say that you need your mother's birth certificate.
    answer:
      sq: Më{me} duhet certifikata e{of} lindjes së nënës sime.
      en: I need my mother's birth certificate.
  - teacher:
      sq: Certifikatat tani merren në internet. Nuk ju kanë thënë?
      en: Certificates are obtained online now. Haven't they told you?
    cue: Say that you tried, but her name isn't found in the system.
    answer:
      sq: E{it} provova, por emri i saj nuk gjendet në sistem.
      en: I tried, but her name isn't found in the system.
  - teacher:
      sq: Atëherë duhet kërkuar në librat e vjetër. Kur është larguar{largohem} nga Shqipëria?
      en: Then it has to be looked for in the old books. When did she leave Albania?
    cue: Say that she emigrated when she was twenty.
    answer:
      sq: Ka emigruar kur ishte njëzet vjeçe.
      en: She emigrated when she was twenty.
  - teacher:
      sq: Ja ku qenka! Mbiemri është shkruar ndryshe, prandaj nuk dilte. Për çfarë ju duhet?
      en: Why, here she is! The surname is spelt differently, which is why it didn't come up. What do you need it for?
    cue: Say that you would like to apply for Albanian citizenship.
    answer:
      sq: Do të doja të{to} aplikoja për shtetësinë shqiptare.
      en: I would like to apply for Albanian citizenship.
  - teacher:
      sq: Në fillim duhet korrigjuar gabimi, por kërkesa duhet firmosur nga ajo vetë.
      en: The mistake must be corrected first, but the request has to be signed by her.
    cue: Say that you have a power of attorney, which she has signed herself.
    answer:
      sq: Kam një prokurë, të cilën e{it} ka firmosur vetë.
      en: I have a power of attorney, which she has signed herself.
  - teacher:
      sq: E{it} paskeni edhe të përkthyer, edhe me vulë! Po{but} fotokopje keni?
      en: Why, you have it both translated and stamped! But do you have a photocopy?
    cue: Say that you made three, as you had been warned.
    answer:
      sq: Bëra tri, meqë më{me} kishin paralajmëruar.
      en: I made three, as I had been warned.
  - teacher:
      sq: Njëzet vjet në këtë sportel, dhe është hera e parë që s'mungon asgjë!
      en: Twenty years at this counter, and it's the first time that nothing is missing!
    cue: Ask if it could be ready within the week.
    answer:
      sq: A mund të{to} bëhet gati brenda javës?
      en: Could it be ready within the week?
  - teacher:
      sq: Ejani të premten, deri atëherë do ta kem mbaruar. Dhe të fala nënës!
      en: Come on Friday, I'll have finished it by then. And my regards to your mother!
    cue: Thank her, and say that she'll be very glad when she finds out.
    answer:
      sq: Faleminderit! Do të gëzohet shumë kur ta marrë vesh.
      en: Thank you! She'll be very glad when she finds out.
quiz:
  - id: qtzwblar
    ask: listen
    sq: Mbiemri është shkruar ndryshe.
    en: The surname is spelt differently.
    wrong: [ "The surname has been left out.", "The first name is spelt correctly." ]
  - id: quezapww
    ask: listen
    sq: Ejani të premten, deri atëherë do ta kem mbaruar.
    en: Come on Friday, I'll have finished it by then.
    wrong: [ "Come on Thursday, I'll have found it by then.", "Come on Friday, I'll start it then." ]
  - id: qj7ygd6j
    ask: complete
    sq: Kërkesa duhet firmosur nga nëna juaj.
    en: The request must be signed by your mother.
    gap: firmosur / firmos / firmosa
  - id: q4yns4lf
    ask: build
    sq: Emri i saj nuk gjendet në sistem.
    en: Her name isn't found in the system.
    also:
      - Në sistem nuk gjendet emri i saj.
      - Nuk gjendet (emri i saj në sistem|në sistem emri i saj).
  - id: q8b3fvlw
    ask: build
    sq: Dua të{to} aplikoj për shtetësinë shqiptare.
    en: I want to apply for Albanian citizenship.
    also:
      - (Unë) (dua|dëshiroj) të aplikoj për (shtetësinë|shtetësi) shqiptare.
      - (Unë) (dua|dëshiroj) të aplikoj për (nënshtetësinë|nënshtetësi) shqiptare.
glosses:
  - { id: wbyy94fe, sq: prokúrë, en: power of attorney, pos: noun, gender: f, def: prokúra, pl: prokúra }
  - { id: wvzmd8ao, sq: i përkthýer, en: translated, pos: adjective, fem: e përkthýer }
forms:
  marr vesh: { márrë vesh: (that) he/she finds out }
  certifikatë: { certifikátat: the certificates }
  marr: { mérren: they are obtained; they are taken }
  gjej: { gjéndet: it is found }
  aplikoj: { aplikója: I was applying; (that) I applied }
  shtetësi: { shtetësínë: the citizenship (object) }
  gëzohem: { gëzóhet: he/she is glad }
  deri: { déri: by (a time) }
  dua: { dója: I wanted; (I would) like }
  brenda: { brénda: within }
  tjetër: { tjétri: the other one; the next one }
  jam: { ë́shtë: he/she/it is; has (with an -em verb's participle) }
  edhe: { edhé: too; also; and; even; both (edhe … edhe) }
  dal: { dílte: he/she was going out; it was coming out; it came up }
