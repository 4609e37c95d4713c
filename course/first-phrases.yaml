partner:
  title: Meeting the parents
  phrases:
    - id: smydmm6z
      sq: Të{you} dua.
      en: I love you.
      also: [ (Unë) të dua (ty)., (Unë) të dashuroj. ]
    - id: sm1vwzap
      sq: Gëzohem që ju njoh.
      en: I'm pleased to meet you. (polite)
      also: [ Gëzohem (që po ju njoh|që ju njoha|që u njohëm)., Më vjen mirë që ju njoh., (Gëzohem|Më vjen mirë) që (po ju njoh|ju takoj|u njohëm). ]
      gap: Gëzohem / Quhem / Shihemi
    - id: svq7v1jl
      sq: Faleminderit për ftesën.
      en: Thank you for the invitation.
      also: [ (Ju|Të) (faleminderit|falënderoj) për ftesën. ]
      gap: Faleminderit / Mirupafshim / Përshëndetje
    - id: seirplq2
      sq: Këto lule janë për ju.
      en: These flowers are for you. (polite)
      also: [ Këto lulet janë për ju. ]
      gap: lule / mollë / foto
    - id: sut6rmxl
      sq: Keni një shtëpi shumë të bukur.
      en: You have a very beautiful home. (polite)
      also: [ (Ju) keni (një) shtëpi shumë të bukur. ]
      gap: shtëpi / familje / vajzë
    - id: styemv29
      sq: Kam dëgjuar shumë për ju.
      en: I've heard a lot about you. (polite)
      also: [ Unë kam dëgjuar shumë për ju. ]
    - id: syz8exbi
      sq: Gjithçka është shumë e shijshme.
      en: Everything is delicious.
      also: [ (Gjithçka|Çdo gjë) është (shumë) e shijshme., Të gjitha janë (shumë) të shijshme. ]
    - id: sm6esxi9
      sq: Vetëm pak, ju lutem.
      en: Just a little, please.
      also: [ "Vetëm pak, të lutem.", "(Ju|Të) lutem, vetëm pak." ]
      gap: pak / shumë / ujë
    - id: sd8zt1i8
      sq: Gëzuar! Për shëndetin tuaj!
      en: Cheers! To your health! (polite)
    - id: stul3gul
      sq: Po{ing} mësoj shqip për ty.
      en: I'm learning Albanian for you. (informal)
      also: [ (Unë) (po) mësoj shqip për ty., Për ty po mësoj shqip. ]
      gap: mësoj / flas / lexoj
    - id: st5eiy0k
      sq: Këtu ndihem si në shtëpi.
      en: I feel at home here.
      also: [ (Unë) ndihem si në (shtëpi|shtëpinë time) këtu., Këtu ndihem si në shtëpinë time. ]
    - id: s6s7hfmb
      sq: Natën e mirë, zemra ime.
      en: Good night, my darling.
      also: [ "Natën e mirë, (zemër|shpirt|shpirti im).", "Natën e mirë, (e dashur|i dashur|e dashura ime|i dashuri im)." ]
family:
  title: Calling Grandma
  phrases:
    - id: s1b15vzv
      sq: Alo, gjyshe, jam unë!
      en: Hello, Grandma, it's me!
      also: [ "(Alo|Përshëndetje), (gjyshe|nëna), (jam unë|unë jam)!" ]
      gap: gjyshe / gjysh / mami
    - id: ss3kc2mx
      sq: Si je me shëndet?
      en: How is your health? (informal)
      also: [ Si je me shëndetin?, Si e ke shëndetin?, Si është shëndeti (yt)? ]
    - id: s16ufroz
      sq: Ne jemi të gjithë mirë.
      en: We are all well.
      also: [ (Ne) jemi (të gjithë|të gjitha) mirë., (Ne) (të gjithë|të gjitha) jemi mirë., (Ne) jemi mirë të gjithë. ]
      gap: mirë / këtu / gati
    - id: svdgu10y
      sq: Më{me} mungon shumë.
      en: I miss you very much. (informal)
      also: [ Ti më mungon shumë., Më ka marrë malli shumë (për ty)., Më ka marrë shumë malli (për ty). ]
    - id: subohh8b
      sq: Po{ing} mësoj shqip çdo ditë.
      en: I'm learning Albanian every day.
      also: [ (Unë) (po) mësoj shqip çdo ditë., Çdo ditë (po) mësoj shqip., (Unë) (po) mësoj shqip përditë. ]
      gap: ditë / javë / natë
    - id: sfhy5cl3
      sq: Fol pak më{more} ngadalë, të lutem.
      en: Speak a little more slowly, please. (informal)
      also: [ "Të lutem, fol pak më ngadalë." ]
      gap: ngadalë / shpejt / afër
    - id: sxv3i2yl
      sq: Si është gjyshi?
      en: How is Grandad?
      also: [ Gjyshi si është? ]
      gap: Si / Ku / Kush
    - id: s4k30e1t
      sq: Sa mirë që të{you} dëgjoj!
      en: It's so good to hear you! (informal)
      also: [ Sa mirë që po të dëgjoj!, Sa gëzohem që (po) të dëgjoj! ]
    - id: sicioj5z
      sq: Të fala nga mami dhe babi.
      en: Mum and Dad send their love.
      also: [ (Ke) të fala nga mami (dhe|e) babi., Mami (dhe|e) babi (të|ju) (bëjnë|dërgojnë|çojnë) të fala. ]
    - id: salfin87
      sq: Do të vij në verë{summer}.
      en: I'll come in the summer.
      also: [ (Unë) do (të) vij në verë., Në verë do (të) vij. ]
      gap: verë / dimër / vjeshtë
    - id: snkgezzf
      sq: Të{you} dua shumë, gjyshe.
      en: I love you very much, Grandma.
      also: [ "Gjyshe, (unë) të dua shumë.", "Unë të dua shumë, gjyshe." ]
      gap: dua / dëgjoj / kuptoj
    - id: s4y6ai3t
      sq: Të{you} përqafoj fort!
      en: I'm sending you a big hug! (informal)
      also: [ Një përqafim të madh!, (Po) të dërgoj një përqafim të (madh|fortë)! ]
roots:
  title: Finding the family village
  phrases:
    - id: s9z42sra
      sq: Familja ime është nga këto anë.
      en: My family is from these parts.
      also: [ Familja ime (është|vjen) nga (këto anë|kjo zonë). ]
      gap: ime / jote / juaj
    - id: svoz2hm1
      sq: Kam rrënjë shqiptare.
      en: I have Albanian roots.
      also: [ (Unë) kam (rrënjë|origjinë) shqiptare. ]
    - id: s2ka4em3
      sq: Gjyshi im ka lindur këtu.
      en: My grandfather was born here.
      also: [ Gjyshi im (lindi|u lind) këtu., Këtu (ka lindur|lindi) gjyshi im. ]
      gap: Gjyshi / Babai / Vëllai
    - id: shmp4ard
      sq: Jam këtu për herë të parë.
      en: I'm here for the first time.
      also: [ (Unë) jam (këtu për herë të parë|për herë të parë këtu). ]
    - id: striwqph
      sq: Si quhet ky fshat?
      en: What is this village called?
      also: [ Ky fshat si quhet?, Si e ka emrin ky fshat? ]
      gap: fshat / qytet / mal
    - id: s3zqczme
      sq: Po{ing} kërkoj shtëpinë e{of} gjyshes.
      en: I'm looking for my grandmother's house.
      also: [ (Unë) (po) kërkoj shtëpinë e gjyshes (sime). ]
    - id: sw22nmts
      sq: A e{it} njihni këtë familje?
      en: Do you know this family? (polite)
      also: [ (Ju) e njihni këtë familje?, Këtë familje (a) e njihni? ]
    - id: sxnxnffs
      sq: Kam një foto të vjetër.
      en: I have an old photo.
      also: [ (Unë) kam një (foto|fotografi) të vjetër. ]
      gap: vjetër / vogël / bukur
    - id: s3owauad
      sq: Kuptoj më{more} shumë sesa flas.
      en: I understand more than I speak.
      also: [ (Unë) kuptoj më (shumë|tepër) (sesa|se sa|nga sa|se) flas. ]
      gap: Kuptoj / Lexoj / Punoj
    - id: sppyd9is
      sq: Ndoshta jemi kushërinj!
      en: Maybe we're cousins!
      also: [ (Ndoshta|Mbase) (ne) jemi (kushërinj|kushërira)! ]
      gap: kushërinj / fqinj / shokë
    - id: smxaytd0
      sq: Më{me} tregoni diçka për gjyshin.
      en: Tell me something about my grandfather. (polite)
      also: [ (Më tregoni|Tregomëni|Më thoni) diçka për gjyshin (tim). ]
    - id: smi7s8tx
      sq: Do të kthehem patjetër.
      en: I'll definitely come back.
      also: [ (Unë) do (të) kthehem patjetër., Patjetër (që) do (të) kthehem. ]
travel:
  title: Getting around
  phrases:
    - id: s6ls87ho
      sq: Mirëdita, a flisni anglisht?
      en: Good afternoon, do you speak English? (polite)
      also: [ "Mirëdita, (ju) flisni anglisht?" ]
      gap: flisni / mësoni / lexoni
    - id: sfq68k3c
      sq: Një kafe{coffee} dhe një ujë, ju lutem.
      en: A coffee and a water, please.
      also: [ "Një kafe (dhe|e) një ujë, (ju|të) lutem.", "(Ju|Të) lutem, një kafe (dhe|e) një ujë." ]
      gap: ujë / çaj / birrë
    - id: sywe54n3
      sq: Sa kushton kjo?
      en: How much does this cost?
      also: [ Sa kushton (ky)?, (Kjo|Ky) sa kushton?, Sa bën (kjo|ky)? ]
      gap: Sa / Ku / Kush
    - id: s9vhkf3m
      sq: Më falni, ku është banja?
      en: Excuse me, where is the toilet?
      also: [ "(Më falni|Më fal), ku është (banja|tualeti)?" ]
      gap: ku / si / kush
    - id: sd8y8qrp
      sq: A shkon ky autobus në qendër?
      en: Does this bus go to the centre?
      also: [ Shkon ky autobus në qendër?, Ky autobus (a) shkon në qendër?, (A) shkon në qendër ky autobus? ]
    - id: s4pkdk6z
      sq: Dy bileta, ju lutem.
      en: Two tickets, please.
      also: [ "Dy bileta, të lutem.", "(Ju|Të) lutem, dy bileta." ]
      gap: Dy / Një / Pesë
    - id: swmevzus
      sq: Ndaloni këtu, ju lutem.
      en: Stop here, please. (polite)
      also: [ "Ju lutem, ndaloni këtu.", "(Ndalni|Ndaluni|Qëndroni) këtu, ju lutem." ]
      gap: këtu / atje / nesër
    - id: s1myxpmw
      sq: Kam një rezervim për sonte.
      en: I have a booking for tonight.
      also: [ (Unë) kam (një) rezervim për sonte. ]
    - id: sowek4n3
      sq: Mund të{to} paguaj me kartë?
      en: Can I pay by card?
      also: [ A mund të paguaj me kartë? ]
    - id: srb0yj6x
      sq: A mund të{to} më{me} ndihmoni?
      en: Can you help me? (polite)
      also: [ (Ju) mund të më ndihmoni?, (A) më ndihmoni dot? ]
    - id: sb7j0vsn
      sq: Sa vend i bukur!
      en: What a beautiful place!
      also: [ Çfarë vendi i bukur!, Ç'vend i bukur! ]
    - id: s1cx21z2
      sq: Faleminderit për gjithçka!
      en: Thank you for everything!
      also: [ (Ju|Të) faleminderit për (gjithçka|çdo gjë|të gjitha)!, Faleminderit për (çdo gjë|të gjitha)! ]
other:
  title: Everyday basics
  phrases:
    - id: sl2snwf8
      sq: Përshëndetje, si jeni?
      en: Hello, how are you? (polite)
      also: [ "Përshëndetje, (ju si jeni|si jeni ju)?" ]
      gap: si / ku / kush
    - id: sajxl1bk
      sq: Jam mirë, faleminderit.
      en: I'm well, thank you.
      also: [ "(Unë jam mirë|Mirë jam|Mirë), faleminderit." ]
      gap: mirë / gati / këtu
    - id: sap0dzcz
      sq: Si quheni?
      en: What's your name? (polite)
      also: [ Ju si quheni?, Si quheni ju?, Si e keni emrin?, Si ju quajnë? ]
    - id: sl7as4m0
      sq: Gëzohem shumë!
      en: I'm very pleased to meet you!
      also: [ Gëzohem shumë që (ju|të) njoh! ]
    - id: sn6wveqc
      sq: Flas vetëm pak shqip.
      en: I only speak a little Albanian.
      also: [ (Unë) flas (vetëm pak shqip|shqip vetëm pak). ]
      gap: Flas / Lexoj / Mësoj
    - id: sacyhn20
      sq: Më falni, nuk kuptoj.
      en: Sorry, I don't understand.
      also: [ "(Më falni|Më fal), (unë) nuk (po) (e) kuptoj.", "Më vjen keq, (unë) nuk (po) (e) kuptoj." ]
      gap: kuptoj / punoj / flas
    - id: sh4tj16p
      sq: Edhe një herë, ju lutem.
      en: Once more, please.
      also: [ "(Edhe një herë|Përsëri), (ju|të) lutem.", "(Ju|Të) lutem, edhe një herë." ]
    - id: sokxsj98
      sq: Si thuhet kjo në shqip?
      en: How do you say this in Albanian?
      also: [ Si thuhet (kjo) (në) shqip?, Si i thonë kësaj (në) shqip? ]
    - id: sidiqg3d
      sq: Pimë një kafe{coffee} bashkë?
      en: Shall we have a coffee together?
      also: [ (A|Të) pimë një kafe (bashkë|së bashku)?, Pimë bashkë një kafe?, Pimë një kafe së bashku? ]
      gap: bashkë / nesër / tani
    - id: sh06fylg
      sq: S'ka problem.
      en: No problem.
      also: [ S'ka gjë., Asnjë problem., Pa problem. ]
    - id: sesqi2i8
      sq: Më{me} pëlqen shumë këtu.
      en: I like it here very much.
      also: [ Këtu më pëlqen shumë., Mua më pëlqen shumë këtu. ]
    - id: s88ezob8
      sq: Mirupafshim, shihemi nesër!
      en: Goodbye, see you tomorrow!
      gap: nesër / sonte / atje
forms:
  lind: { líndur: born }
  dëgjoj: { dëgjúar: heard }
  ftesë: { ftésën: the invitation (object) }
  shëndet: { shëndétin: the health (object) }
  juaj: { túaj: "your (polite or plural, object)" }
  mungoj: { mungón: you are missed; he/she/it is missing }
  flas: { fol: speak! }
  shqiptar: { shqiptáre: Albanian (feminine) }
  shtëpi: { shtëpínë: the house (object) }
  gjyshe: { gjýshes: of the grandmother; to the grandmother }
  njoh: { njíhni: you know (polite or plural) }
  tregoj: { tregóni: you tell; tell!; show! (polite or plural) }
  shkoj: { shkon: you go; he/she/it goes }
  ndaloj: { ndalóni: you stop; stop! (polite or plural) }
  ndihmoj: { ndihmóni: you help; help! (polite or plural) }
  quhem: { qúheni: you are called (polite or plural) }
  them: { thúhet: it is said }
  pëlqej: { pëlqén: it pleases; you like; he/she likes }
  biletë: { biléta: tickets; the ticket }
  anë: { ánë: sides; parts (of a country) }
  rrënjë: { rrë́një: roots }
  fort: { fort: tightly }
