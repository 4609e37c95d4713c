id: umda58um
title: Calls and messages
titleSq: Telefonata dhe mesazhe
pic: mobile-phone
reasons: [ partner, family ]
lessons:
  - id: lbk7hwtv
    title: Pick up!
    words:
      - { id: wlyj8cnj, sq: telefonátë, en: phone call, pos: noun, gender: f, def: telefonáta, pl: telefonáta, pic: telephone-receiver }
      - { id: wylax0iz, sq: përgjígjem, en: I answer, pos: verb, past: u përgjígja, part: përgjígjur }
      - { id: wanf64ra, sq: thírrje, en: call; shout, pos: noun, gender: f, def: thírrja, pl: thírrje }
      - { id: w2j881i9, sq: shqetësój, en: I disturb; I bother, pos: verb, past: shqetësóva, part: shqetësúar }
      - { id: wgkv67cv, sq: urgjént, en: urgent, pos: adjective, fem: urgjénte }
      - { id: w54odm5f, sq: bisédë, en: conversation, pos: noun, gender: f, def: biséda, pl: biséda, pic: speech-balloon }
    sentences:
      - id: sslnuq3a
        sq: Pse nuk më{me} përgjigjesh?
        en: Why don't you answer me?
        also:
          - (Ti) (pse|përse) nuk (po) më përgjigjesh?
          - (Ju) (pse|përse) nuk (po) më përgjigjeni?
          - (Pse|Përse) nuk (po) më (kthen|ktheni) përgjigje?
        gap: përgjigjesh / përgjigjem / përgjigjet
      - id: s2wmlt11
        sq: Duhet të{to} bëj një telefonatë urgjente.
        en: I have to make an urgent phone call.
        also:
          - (Unë|Më) duhet të bëj një telefonatë urgjente.
        gap: urgjente / urgjent / urgjenca
      - id: sgipop8z
        sq: Kam nëntë thirrje të humbura nga mami.
        en: I have nine missed calls from Mum.
        also:
          - (Unë) kam nëntë (thirrje|telefonata) të humbura nga (mami|mamaja|nëna).
      - id: sz8ncdos
        sq: Më falni që po{ing} ju shqetësoj kaq vonë.
        en: Sorry to disturb you so late. (polite)
        also:
          - (Më falni|Më vjen keq) që (po) ju shqetësoj kaq vonë.
          - (Më falni|Më vjen keq) që (po) ju bezdis kaq vonë.
      - id: s5sec2fp
        sq: Më{me} merr në telefon, është urgjente!
        en: Phone me, it's urgent!
        also:
          - (Më merr|Më merrni|Merrmë) në telefon, është urgjente!
          - Më (telefono|telefononi), është urgjente!
          - Telefonomë, është urgjente!
      - id: s6sc8gpu
        sq: Biseda me tezen zgjati dy orë.
        en: The conversation with my aunt lasted two hours.
        also:
          - Biseda me (tezen|hallën) (time) zgjati dy orë.
      - id: srb7jfmm
        sq: I{him} telefonova Arbenit, por nuk u përgjigj.
        en: I phoned Arben, but he didn't answer.
        also:
          - (Unë) (i telefonova Arbenit|e mora Arbenin në telefon|e mora në telefon Arbenin|e telefonova Arbenin), (por|po) (ai) nuk (u|m'u) përgjigj.
        gap: përgjigj / përgjigja / përgjigjën
      - id: s3wgd6t7
        sq: Ende nuk e{it} kam kuptuar pse është kaq urgjente.
        en: I still haven't understood why it's so urgent.
        also:
          - (Unë) ((ende|akoma) nuk (e) kam kuptuar|nuk (e) kam kuptuar (ende|akoma)) (se) (pse|përse) është (kaq|aq) urgjente.
  - id: l4mai94k
    title: My battery is dying
    words:
      - { id: wlf1mj1w, sq: celulár, en: mobile phone, pos: noun, gender: m, def: celulári, pl: celulárë, pic: mobile-phone }
      - { id: wqpq1hso, sq: baterí, en: battery, pos: noun, gender: f, def: batería, pl: baterí, pic: battery }
      - { id: wj1qt8b1, sq: karikúes, en: charger, pos: noun, gender: m, def: karikúesi, pl: karikúes, pic: electric-plug }
      - { id: wze3lv7y, sq: ekrán, en: screen, pos: noun, gender: m, def: ekráni, pl: ekráne }
      - { id: w33tolx7, sq: sinjál, en: signal, pos: noun, gender: m, def: sinjáli, pl: sinjále, pic: antenna-bars }
      - { id: wxg25c0f, sq: m'i, en: them to me, pos: pronoun, note: '"Më" and "i" joined into one word.' }
    sentences:
      - id: sh0qnqrv
        sq: Këtu nuk ka sinjal fare.
        en: There's no signal at all here.
        also:
          - Këtu nuk ka (fare|aspak) sinjal.
          - Nuk ka (sinjal fare|fare sinjal|aspak sinjal) këtu.
          - Këtu nuk ka (valë fare|fare valë|aspak valë).
          - Nuk ka (valë fare|fare valë|aspak valë) këtu.
      - id: s9npdupc
        sq: M'i dërgo fotot sonte.
        en: Send me the photos tonight.
        also:
          - (M'i|Më) (dërgo|dërgoni|nis|nisni|ço) (fotot|fotografitë) sonte.
          - Dërgomi (fotot|fotografitë) sonte.
          - Fotot m'i (dërgo|dërgoni) sonte.
        gap: M'i / Ma / T'i
      - id: szdarqhe
        sq: Po{ing} më{me} mbaron bateria.
        en: My battery is running out.
        also:
          - Po më (bie|ikën|mbarohet) bateria.
          - (Bateria po më|Bateria ime po|Bateria po) mbaron.
      - id: szt62zde
        sq: A ma jep pak karikuesin?
        en: Will you give me the charger for a bit?
        also:
          - (A) ma (jep|jepni) (pak karikuesin|karikuesin pak|karikuesin për pak)?
          - (A) mund të ma (japësh|jepni) pak karikuesin?
          - (A) do (të) ma (japësh|jepni) (pak karikuesin|karikuesin pak|karikuesin për pak)?
        gap: ma / m'i / ta
      - id: syino0qn
        sq: Ekrani i{of} celularit u thye përsëri.
        en: The screen of the mobile broke again.
        also:
          - Ekrani i (celularit|telefonit) u thye (përsëri|prapë|sërish).
          - U thye (përsëri|prapë|sërish) ekrani i (celularit|telefonit).
          - Ekrani i (celularit|telefonit) u prish (përsëri|prapë|sërish).
      - id: sg0bx1cy
        sq: Mesazhet m'i lexon mbesa.
        en: My granddaughter reads the messages to me.
        also:
          - Mbesa (ime) (m'i|më) lexon mesazhet.
          - Mesazhet m'i lexon mbesa ime.
        gap: m'i / ma / t'i
      - id: sj1g0cvy
        sq: Celularin ta kthej pas pesë minutash.
        en: I'll give you the mobile back in five minutes.
        also:
          - (Do) ta kthej (celularin|telefonin) (pas pesë minutash|për pesë minuta).
          - (Celularin|Telefonin) (do) ta kthej (pas pesë minutash|për pesë minuta).
          - (Do të ta|Do t'jua|Jua) kthej (celularin|telefonin) (pas pesë minutash|për pesë minuta).
          - (Celularin|Telefonin) (do të ta|do t'jua|jua) kthej (pas pesë minutash|për pesë minuta).
      - id: sjseamv3
        sq: E{it} solle karikuesin apo e{it} harrove përsëri?
        en: Did you bring the charger or forget it again?
        also:
          - (A) e solle karikuesin apo e harrove (përsëri|prapë|sërish)?
          - (A) e sollët karikuesin apo e harruat (përsëri|prapë|sërish)?
          - (A) e solle karikuesin apo (përsëri|prapë|sërish) e harrove?
          - ((A) e more karikuesin|Karikuesin e (solle|more)) apo e harrove (përsëri|prapë|sërish)?
  - id: lllbyjxo
    title: Pass it on
    words:
      - { id: wn8hdi7o, sq: iá, en: it to him/her; them to him/her, pos: pronoun }
      - { id: wcwyux26, sq: nis, en: I send off; I start, pos: verb, past: nísa, part: nísur }
      - { id: wlv261uo, sq: të fála, en: regards; best wishes, pos: phrase }
      - { id: wn2l2wwu, sq: lajmërój, en: I let (someone) know, pos: verb, past: lajmëróva, part: lajmërúar }
      - { id: wtvwkezs, sq: gabimísht, en: by mistake, pos: adverb }
      - { id: wt30mypd, sq: kontákt, en: contact, pos: noun, gender: m, def: kontákti, pl: kontákte }
    sentences:
      - id: snnqlnob
        sq: Ia dhashë numrin tënd Gonit.
        en: I gave your number to Goni.
        also:
          - (Unë) (ia|i) dhashë (numrin tënd|numrin tuaj) Gonit.
          - (Unë) (ia|i) dhashë Gonit numrin (tënd|tuaj).
          - Numrin (tënd|tuaj) ia dhashë Gonit.
        gap: Ia / Ma / Ta
      - id: s81kppkp
        sq: Ke të fala nga gjyshi.
        en: Grandad sends you his regards.
        also:
          - (Keni) të fala nga gjyshi.
          - Gjyshi (të|ju) (bën|dërgon|çon) të fala.
      - id: s2toesmh
        sq: Më{me} lajmëro kur të{to} arrish.
        en: Let me know when you arrive.
        also:
          - (Më lajmëro|Lajmëromë|Më njofto|Më thuaj) kur të (arrish|mbërrish).
          - Më (lajmëroni|njoftoni) kur të (arrini|mbërrini).
          - Njoftomë kur të (arrish|mbërrish).
      - id: sm9xbdxn
        sq: Mesazhin ia nisa gabimisht vjehrrës.
        en: I sent the message to my mother-in-law by mistake.
        also:
          - (Unë) ia (nisa|dërgova|çova) (mesazhin gabimisht|gabimisht mesazhin) vjehrrës (sime).
          - (Unë) ia (nisa|dërgova|çova) mesazhin vjehrrës (sime) gabimisht.
          - Mesazhin ia (nisa|dërgova|çova) (gabimisht vjehrrës|vjehrrës gabimisht).
          - (Gabimisht|Pa dashje) ia (nisa|dërgova|çova) mesazhin vjehrrës (sime).
          - (Unë) ia (nisa|dërgova|çova) mesazhin vjehrrës (sime) pa dashje.
        gap: ia / ma / m'i
      - id: sdvopmu1
        sq: Nuk të{you} gjej te kontaktet e mia.
        en: I can't find you in my contacts.
        also:
          - (Unë) nuk (po) (të|ju) gjej (dot) (te|në) kontaktet e mia.
          - (Unë) nuk (mund të të gjej|mund t'ju gjej|të gjej|të gjej dot|po të gjej) (te kontaktet e mia|në kontaktet e mia|te kontaktet|në kontakte).
      - id: s2uypjbs
        sq: Mos ia trego këtë foto mamit!
        en: Don't show this photo to Mum!
        also:
          - Mos ia (trego|tregoni) këtë (foto|fotografi) (mamit|mamasë|nënës)!
          - Mos ia (trego|tregoni) (mamit|mamasë|nënës) këtë (foto|fotografi)!
        gap: ia / ma / ta
      - id: s9kkggf3
        sq: A mund t'ia nisësh adresën Vlorës?
        en: Can you send the address to Vlora?
        also:
          - (A) mund (t'ia|t'i) (nisësh|nisni|dërgosh|dërgoni|çosh) (adresën Vlorës|Vlorës adresën)?
      - id: sky2q8ba
        sq: Vlora do të ta dërgojë kontaktin e{of} mjekut.
        en: Vlora will send you the doctor's contact details.
        also:
          - Vlora (do të ta|do të të|do t'jua|do t'ju) (dërgojë|nisë|çojë) kontaktin e (mjekut|doktorit|mjekes|doktoreshës).
  - id: lqmuhh35
    title: The family group
    words:
      - { id: w5eg2c22, sq: úa, en: it to them; them to them, pos: pronoun }
      - { id: wfuznmqw, sq: vídeo, en: video, pos: noun, gender: f, def: vídeoja, pl: vídeo, pic: film-frames }
      - { id: wn88owlw, sq: kamérë, en: camera (video), pos: noun, gender: f, def: kaméra, pl: kaméra, pic: video-camera }
      - { id: wimsqx6y, sq: grup, en: group, pos: noun, gender: m, def: grúpi, pl: grúpe, pic: busts-in-silhouette }
      - { id: wtverrik, sq: rúaj, en: I keep; I save; I guard, pos: verb, past: rúajta, part: rúajtur, pic: floppy-disk }
      - { id: wc7nvnze, sq: tingëllón, en: it sounds, pos: verb, past: tingëllói, part: tingëllúar }
    sentences:
      - id: s67kjcez
        sq: Hape kamerën, nuk të{you} shoh!
        en: Turn on the camera, I can't see you!
        also:
          - (Hape|Hap|Ndize|Ndiz) kamerën, nuk (po) të (shoh|shikoj) (dot)!
          - (Hapeni|Hapni|Ndizeni|Ndizni) kamerën, nuk (po) ju (shoh|shikoj) (dot)!
          - (Hape|Hap|Ndize|Ndiz) kamerën, nuk mund të të (shoh|shikoj)!
          - (Hapeni|Hapni|Ndizeni|Ndizni) kamerën, nuk mund t'ju (shoh|shikoj)!
      - id: slo9amne
        sq: Ua dërgova videon prindërve.
        en: I sent the video to my parents.
        also:
          - (Unë) (ua|u) (dërgova|nisa|çova) videon prindërve (të mi).
          - (Unë) (ua|u) (dërgova|nisa|çova) prindërve (të mi) videon.
          - Videon ua (dërgova|nisa) prindërve (të mi).
        gap: Ua / Ia / Ma
      - id: smfh0w00
        sq: Grupi i{of} familjes nuk fle kurrë.
        en: The family group never sleeps.
        also:
          - Grupi i familjes (nuk fle asnjëherë|kurrë nuk fle).
          - Grupi familjar nuk fle (kurrë|asnjëherë).
      - id: sqgs1mou
        sq: E{it} ruajte numrin tim?
        en: Did you save my number?
        also:
          - (A) e (ruajte|ruajtët|ke ruajtur|keni ruajtur) numrin tim?
          - (A) ma (ruajte|ruajtët) numrin?
        gap: ruajte / ruajta / ruajti
      - id: s3svg6er
        sq: Zëri yt tingëllon ndryshe në telefon.
        en: Your voice sounds different on the phone.
        also:
          - Në telefon zëri (yt|juaj) tingëllon ndryshe.
          - Zëri (juaj|të) tingëllon ndryshe në telefon.
          - Zëri (yt|juaj) (dëgjohet|duket) ndryshe në telefon.
      - id: s535qipv
        sq: Kush ua tha lajmin kushërinjve?
        en: Who told the cousins the news?
        also:
          - Kush (ua|u) (tha|tregoi|dha) (lajmin kushërinjve|kushërinjve lajmin)?
        gap: ua / ia / ta
      - id: ssntplak
        sq: Drita{name} i{them} ruan videot dhe ua tregon shoqeve.
        en: Drita saves the videos and shows them to her friends.
        also:
          - Drita (i) ruan videot (dhe|e) ua tregon (shoqeve|miqve|mikeve) (të saj).
          - Drita (i) ruan videot (dhe|e) ua tregon ((shoqeve|mikeve) të veta|miqve të vet).
      - id: sgoddlpx
        sq: Ia nisa videon grupit dhe të gjithë po{ing} e{it} shikojnë.
        en: I sent the video to the group and everyone is watching it.
        also:
          - (Unë) (ia|i) (nisa|dërgova|çova) (videon grupit|grupit videon) (dhe|e) të gjithë po e (shikojnë|shohin).
          - (Unë) (e) (nisa|dërgova|çova) videon (në grup|te grupi) (dhe|e) të gjithë po e (shikojnë|shohin).
  - id: lm5rhocv
    title: Press this button
    words:
      - { id: wog60up0, sq: júa, en: it to you; them to you (polite or plural), pos: pronoun }
      - { id: wuvgtppa, sq: aplikación, en: app, pos: noun, gender: m, def: aplikacióni, pl: aplikacióne }
      - { id: wfyf1cgx, sq: shkarkój, en: I download; I unload, pos: verb, past: shkarkóva, part: shkarkúar, pic: inbox-tray }
      - { id: wrujx9bo, sq: shtyp, en: I press, pos: verb, past: shtýpa, part: shtýpur }
      - { id: wwr4bgxp, sq: butón, en: button (on a device), pos: noun, gender: m, def: butóni, pl: butóna }
      - { id: wpvk18hk, sq: lídhem, en: I connect; I get through, pos: verb, past: u lídha, part: lídhur, pic: wireless }
    sentences:
      - id: sxreqyw0
        sq: Shtypni butonin jeshil, ju lutem.
        en: Press the green button, please. (polite)
        also:
          - (Shtypni|Shtypeni) butonin (jeshil|e gjelbër), ju lutem.
          - Ju lutem, (shtypni|shtypeni) butonin (jeshil|e gjelbër).
      - id: sksfyydt
        sq: Nuk lidhem dot me internetin.
        en: I can't connect to the internet.
        also:
          - (Unë) nuk (po) lidhem dot (me internetin|në internet).
          - (Unë) nuk mund të lidhem (me internetin|në internet).
      - id: slubmq4g
        sq: Shkarkova një aplikacion për gjuhën shqipe.
        en: I downloaded an app for the Albanian language.
        also:
          - (Unë) (shkarkova|kam shkarkuar) një aplikacion për (gjuhën shqipe|shqipen).
      - id: sz3lwc76
        sq: Zonjë, jua shpjegoj unë.
        en: Madam, I'll explain it to you.
        also:
          - Zonjë, (unë) (jua|po jua|do t'jua|do jua) shpjegoj.
          - (Po) jua shpjegoj (unë), zonjë.
        gap: jua / ma / ia
      - id: si3waeeg
        sq: Kush jua dha fjalëkalimin?
        en: Who gave you the password? (polite)
        also:
          - Fjalëkalimin kush jua dha?
          - Kush (ju dha|jua ka dhënë) fjalëkalimin?
        gap: jua / ia / ma
      - id: sf0gpc7z
        sq: Era{name} ia shkarkoi aplikacionin gjyshit.
        en: Era downloaded the app for Grandad.
        also:
          - Era (ia|i) shkarkoi gjyshit aplikacionin.
          - Era (e) shkarkoi aplikacionin për gjyshin.
        gap: ia / ua / jua
      - id: szh6qul6
        sq: Shtypa një buton dhe u zhduk gjithçka.
        en: I pressed a button and everything disappeared.
        also:
          - (Unë) shtypa një buton (dhe|e) (gjithçka u zhduk|çdo gjë u zhduk|u zhduk çdo gjë|u zhduk gjithçka).
          - (Unë) shtypa një buton (dhe|e) (u zhdukën të gjitha|të gjitha u zhdukën).
      - id: s9wurgh6
        sq: E{it} kam shtypur butonin, por nuk shoh asnjë ndryshim.
        en: I have pressed the button, but I don't see any change.
        also:
          - (Unë) (e) (kam shtypur|shtypa) butonin, (por|po) nuk (po) (shoh|shikoj) (asnjë|ndonjë) ndryshim.
          - (Unë) (e) (kam shtypur|shtypa) butonin, (por|po) nuk (po) (shoh|shikoj) ndryshim.
  - id: ln3onulj
    title: Speak soon
    words:
      - { id: wkiagk2b, sq: iá dal, en: I manage; I succeed, pos: verb, past: iá dóla, part: iá dálë }
      - { id: wuf9is5j, sq: marr vesh, en: I find out; I understand, pos: verb, past: móra vesh, part: márrë vesh }
      - { id: wrdxfulv, sq: dëgjóhemi, en: speak soon, pos: phrase, pic: call-me-hand, note: 'Literally "we hear each other".' }
      - { id: wdwxhd7n, sq: línjë, en: line (phone or bus), pos: noun, gender: f, def: línja, pl: línja }
      - { id: w7alydyb, sq: dirékt, en: directly; straight away, pos: adverb }
      - { id: wguj1ces, sq: ej, en: hey (to a friend), pos: interjection, also: [ hej ] }
    sentences:
      - id: sfuzud9u
        sq: Ej, dëgjohemi nesër në mëngjes!
        en: Hey, speak to you tomorrow morning!
        also:
          - (Ej|Hej), (dëgjohemi|flasim) nesër në mëngjes!
      - id: sv78qgoa
        sq: Linja është e zënë, provo më{more} vonë.
        en: The line is busy, try later.
        also:
          - Linja është e zënë, (provoni|provoje|provojeni) më vonë.
      - id: s524s8lt
        sq: Mos u shqetëso, do{will} t'ia dalësh!
        en: Don't worry, you'll manage!
        also:
          - Mos u (shqetëso|bëj merak), (ti) (do t'ia dalësh|do ia dalësh|ia del)!
          - Mos u shqetësoni, (ju) do t'ia dilni!
          - Mos (u shqetëso|u bëj merak|ki merak), do t'ia dalësh (mbanë)!
          - Mos (u shqetësoni|u bëni merak|kini merak), do t'ia dilni (mbanë)!
        gap: dalësh / dalë / dalim
      - id: ssqc2vvv
        sq: Nuk të{you} marr vesh, fol më{more} ngadalë.
        en: I don't understand you, speak more slowly.
        also:
          - Nuk (po) të (marr vesh|kuptoj), fol më ngadalë.
          - Nuk (po) ju (marr vesh|kuptoj), flisni më ngadalë.
          - Nuk (po) të (marr vesh|kuptoj), fol më avash.
      - id: sugxq1nq
        sq: Pse nuk ia thua direkt?
        en: Why don't you say it to her directly?
        also:
          - (Pse|Përse) nuk ia (thua|thoni) (direkt|drejtpërdrejt) (asaj)?
          - Pse nuk ia (thua|thoni) asaj direkt?
        gap: ia / ua / ma
      - id: suc94fvm
        sq: Si e{it} more vesh kaq shpejt?
        en: How did you find out so quickly?
        also:
          - Si (e) (more|morët) vesh (kaq|aq) shpejt?
          - Si e (mësove|mësuat|zbulove|zbuluat) (kaq|aq) shpejt?
        gap: more / mora / mori
      - id: s20rooul
        sq: Ia dola, fola shqip në telefon!
        en: I managed it, I spoke Albanian on the phone!
        also:
          - (Unë) ia (dola|arrita), fola në telefon (në) shqip!
          - Ia (dola|arrita), fola (në) shqip në telefon!
          - Unë ia dola, fola shqip në telefon!
          - Ia dola mbanë, fola (në) shqip në telefon!
      - id: surr3hx2
        sq: Nuk më{me} more vesh? Po{ing} e{it} përsëris.
        en: Didn't you understand me? I'll repeat it.
        also:
          - (A) nuk më (more vesh|morët vesh|kuptove|kuptuat)? (Po e|Do ta|E) (përsëris|përsërit).
          - (A) nuk më (more vesh|morët vesh|kuptove|kuptuat)? (Po e|Do ta) them (prapë|përsëri|edhe një herë).
story:
  title: The wrong group
  scene: Leo is on the phone to Vlora about the old photo of the door. Era is doing her homework at the next table.
  lines:
    - who: leo
      sq: Alo, Vlora? Ta nisa foton e{of} derës. E{it} more?
      en: Hello, Vlora? I've sent you the photo of the door. Did you get it?
    - who: vlora
      sq: Nuk ma nise vetëm mua. Ua nise të gjithëve, në grupin e{of} fisit.
      en: You didn't send it just to me. You sent it to everyone, in the clan's group.
    - who: leo
      sq: Gabimisht! Sa veta janë në atë grup?
      en: By mistake! How many people are in that group?
    - who: vlora
      sq: Dyqind. Dhe të gjithë po{ing} shkruajnë.
      en: Two hundred. And they're all typing.
    - who: leo
      sq: Era{name}, është urgjente! Cilin buton duhet të{to} shtyp? Dua ta fshij!
      en: Era, it's urgent! Which button do I have to press? I want to delete it!
    - who: era
      sq: Ma jep celularin. Shumë vonë, ke nëntëdhjetë përgjigje.
      en: Give me the mobile. Too late, you've got ninety replies.
    - who: leo
      sq: M'i lexo ti. Unë nuk guxoj.
      en: You read them to me. I don't dare.
    - who: era
      sq: “Derë e bukur. Kur do të martohesh?” “Të fala. Pse je akoma beqar?”
      en: '"Nice door. When are you getting married?" "Regards. Why are you still single?"'
    - who: leo
      sq: Të gjitha janë kështu?
      en: Are they all like that?
    - who: era
      sq: Vetëm tetëdhjetë e{and} nëntë. Një hallë të{you} ka dërguar një video nga Prizreni.
      en: Only eighty-nine. An aunt has sent you a video from Prizren.
    - who: leo
      sq: Një rrugë e ngushtë, një krua, kalaja lart… Është rruga e{of} gjyshes!
      en: A narrow street, a fountain, the castle up above… It's Grandma's street!
    - who: vlora
      sq: Ia dole, Leo! Po{but} adresën, a ta ka shkruar?
      en: You did it, Leo! And the address, has she written it down for you?
    - who: era
      sq: "Jo. Thotë: “Adresën jua jep vajza e{of} fqinjit. Është mësuese dhe beqare.”"
      en: No. She says, "The neighbour's daughter will give you the address. She's a teacher, and single."
forms:
  fshij: { fshij: "I delete" }
  marr vesh: { móre vesh: "you found out; you understood" }
  dërgoj: { dërgó: send!, dërgójë: he/she sends (after të) }
  përgjigjem: { përgjígjesh: you answer, u përgjígj: he/she answered }
  teze: { tézen: the aunt (mother's sister; object) }
  karikues: { karikúesin: the charger (object) }
  celular: { celulárit: of the mobile, celulárin: the mobile (object) }
  mesazh: { mesázhet: the messages, mesázhin: the message (object) }
  minutë: { minútash: "minutes (after pas, para or prej)" }
  numër: { númrin: the number (object) }
  yt: { tënd: "your (masculine; object, to or of)" }
  lajmëroj: { lajmëró: let (someone) know! }
  vjehërr/woman: { vjéhrrës: to or of the mother-in-law }
  kontakt: { kontáktet: the contacts, kontáktin: the contact (object) }
  mami: { mámit: to Mum; Mum's }
  nis: { nísësh: you send (after të), níse: you sent; send it! }
  kamerë: { kamérën: the camera (object) }
  video: { vídeon: the video (object), vídeot: the videos }
  ruaj: { rúajte: you saved; you kept, rúan: "you keep; he/she keeps, saves" }
  shtyp: { shtýpni: press! (polite or plural); you press }
  buton: { butónin: the button (object) }
  internet: { internétin: the internet (object) }
  shqip: { shqípe: Albanian (of the language; feminine) }
  fjalëkalim: { fjalëkalímin: the password (object) }
  shkarkoj: { shkarkói: he/she downloaded }
  aplikacion: { aplikaciónin: the app (object) }
  zhdukem: { u zhduk: he/she/it disappeared }
  shqetësohem: { u shqetësó: worry (after mos) }
  ia dal: { t'iá dálësh: you manage (after do or të), iá dóle: you managed it }
  foto: { fóton: the photo (object) }
  grup: { grúpin: the group (object), grúpit: of or to the group }
  shkruaj: { shkrúajnë: they write }
  cili: { cílin: which (masculine object) }
  martohem: { martóhesh: you get married }
  i humbur: { të húmbura: lost; missed (feminine plural) }
  thërras: { thirr: I call (Kosovo) }
  t'i: { t'i: them to you }
  sjell: { sólle: you brought }
  harroj: { harróve: you forgot }
  mjek: { mjékut: of or to the doctor }
  përsërit: { përsërís: I repeat }
  kthej: { kthéni: give back! (polite or plural); you give back }
  marr: { merr: you take; he/she takes; take!; phone! (merr në telefon), móre: you took; you phoned; you got, marr: I take; I get; I phone }
  mbaroj: { mbarón: you finish; he/she/it finishes; it runs out }
  pak: { pak: a little; a few; less (after më); a moment }
  të/to: { të: to (before a verb); not translated after kur }
  te: { te: to; at (a person or spot); in }
  hap: { hápe: you opened; open it; turn it on }
  shumë: { shúmë: "very; a lot; many; too (much, many)" }
glosses:
  - { id: wqdjmnfo, sq: i húmbur, en: lost; missed, pos: adjective, fem: e húmbur }
names: [ Vlórës ]
