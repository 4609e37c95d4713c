id: ujcm33zp
title: Gifts and birthdays
titleSq: Dhurata dhe ditëlindje
pic: wrapped-gift
reasons: [ partner, family ]
lessons:
  - id: lfk3ca3z
    title: "What shall we give her?"
    words:
      - { id: wflm07l4, sq: dhurój, en: I give (as a gift), pos: verb, past: dhuróva, part: dhurúar, pic: wrapped-gift }
      - { id: wcu26re3, sq: u, sense: them, en: to them, pos: pronoun }
      - { id: won15ulc, sq: lódër, en: toy, pos: noun, gender: f, def: lódra, pl: lódra, pic: teddy-bear }
      - { id: wtlpgja8, sq: parfúm, en: perfume, pos: noun, gender: m, def: parfúmi, pl: parfúme }
      - { id: wd3u532y, sq: çokollátë, en: chocolate, pos: noun, gender: f, def: çokolláta, pl: çokolláta, pic: chocolate-bar }
      - { id: w8ett3ur, sq: i veçántë, en: special, pos: adjective, fem: e veçántë }
    sentences:
      - id: sswz4sw8
        sq: I{him} dhurova Erës një lodër.
        en: I gave Era a toy as a present.
        also:
          - (Unë) i (dhurova|bëra dhuratë) (Erës një lodër|një lodër Erës).
          - Erës i (dhurova|bëra dhuratë) një lodër.
          - (Unë) i dhashë Erës një lodër (si) dhuratë.
        gap: Erës / Era / Erën
      - id: s13pbkxl
        sq: Çfarë t'i blejmë mamasë për ditëlindje?
        en: What shall we buy Mum for her birthday?
        also:
          - Çfarë (do) t'i blejmë (mamasë|mamit|nënës) për ditëlindje?
          - (Mamasë|Mamit|Nënës) çfarë (do) t'i blejmë për ditëlindje?
          - (Çfarë (do) t'i|Ç't'i) blejmë (mamasë|mamit|nënës) për (ditëlindje|ditëlindjen (e saj))?
      - id: s19ht970
        sq: Arbeni i{him} bleu Emës një parfum.
        en: Arben bought Ema a perfume.
        also:
          - Arbeni i bleu një parfum Emës.
          - Arbeni bleu një parfum për Emën.
        gap: i / e / u
      - id: sn6bngox
        sq: U{them} solla fëmijëve ca çokollata.
        en: I brought the children some chocolates.
        also:
          - (Unë) u (solla|prura) fëmijëve (ca|disa) çokollata.
          - (Unë) u (solla|prura) (ca|disa) çokollata fëmijëve.
          - Fëmijëve u solla (ca|disa) çokollata.
        gap: U / E / Na
      - id: spt7a7fr
        sq: Dua t'i dhuroj gjyshit diçka të veçantë.
        en: I want to give Grandad something special.
        also:
          - (Unë) dua t'i (dhuroj|jap) (gjyshit diçka të veçantë|diçka të veçantë gjyshit).
          - Gjyshit dua t'i (dhuroj|jap) diçka të veçantë.
      - id: shjpgbug
        sq: Asaj nuk i{him} pëlqen ky parfum.
        en: She doesn't like this perfume.
        also:
          - Nuk i pëlqen ky parfum.
          - Ky parfum nuk i pëlqen (asaj).
          - (Ajo) nuk e pëlqen këtë parfum.
      - id: s5v6xhq6
        sq: Atyre u{them} pëlqejnë lodrat e reja.
        en: They like the new toys.
        also:
          - U pëlqejnë lodrat e reja.
          - Lodrat e reja u pëlqejnë (atyre).
          - (Ata|Ato) i pëlqejnë lodrat e reja.
      - id: snzq5om7
        sq: Bëji gjyshes një dhuratë të veçantë.
        en: Give Grandma a special present.
        also:
          - (Bëji|Bëjini|Jepi|Jepini) (gjyshes një dhuratë të veçantë|një dhuratë të veçantë gjyshes).
          - Gjyshes (bëji|bëjini|jepi|jepini) një dhuratë të veçantë.
  - id: ltdjbo6a
    title: Invitations
    words:
      - { id: wkg6fko1, sq: kartolínë, en: greetings card; postcard, pos: noun, gender: f, def: kartolína, pl: kartolína }
      - { id: wyy0gdsf, sq: zarf, en: envelope, pos: noun, gender: m, def: zárfi, pl: zárfe, pic: envelope }
      - { id: wv7r4md2, sq: ftésë, en: invitation, pos: noun, gender: f, def: ftésa, pl: ftésa }
      - { id: w2w3msjn, sq: falënderój, en: I thank, pos: verb, past: falënderóva, part: falënderúar }
      - { id: w5hqjn2y, sq: i ftúar, en: invited, pos: adjective, fem: e ftúar, note: 'Also a noun: "të ftuarit" are the guests.' }
      - { id: w7yirafa, sq: përkét, en: it belongs, pos: verb, past: përkíti, part: përkítur }
    sentences:
      - id: s1fwagwn
        sq: I{him} shkrova gjyshes një kartolinë.
        en: I wrote Grandma a card.
        also:
          - (Unë) i shkrova (gjyshes një kartolinë|një kartolinë gjyshes).
          - Gjyshes i shkrova një kartolinë.
        gap: gjyshes / gjyshja / gjyshen
      - id: sf4kyo7i
        sq: Ju falënderoj për ftesën.
        en: I thank you (polite) for the invitation.
        also:
          - Unë ju falënderoj për ftesën.
          - (Ju) faleminderit për ftesën.
      - id: sv11mfbi
        sq: U{them} dërguam ftesa edhe fqinjëve.
        en: We sent invitations to the neighbours too.
        also:
          - (Ne) u (dërguam|çuam) ftesa edhe (fqinjëve|komshinjve).
          - Edhe (fqinjëve|komshinjve) u (dërguam|çuam) ftesa.
        gap: fqinjëve / fqinjët / fqinjit
      - id: sbavxokt
        sq: Kujt i{him} përket ky zarf?
        en: Who does this envelope belong to?
        also:
          - Ky zarf kujt i përket?
          - I kujt është ky zarf?
        gap: Kujt / Kush / Kë
      - id: sj3pivct
        sq: Edhe ti je e ftuar në festë.
        en: You're invited to the party too.
        also:
          - (Edhe ti je (i|e) ftuar|Je (i|e) ftuar edhe ti) në festë.
          - Edhe ju jeni (i|e|të) ftuar në festë.
      - id: sae8w5gd
        sq: E{it} futa kartolinën në zarf.
        en: I put the card in the envelope.
        also:
          - (Unë) (e) (futa|vura|vendosa) kartolinën në zarf.
          - Kartolinën e (futa|vura) në zarf.
      - id: s5b0qwhm
        sq: Kjo shtëpi i{him} përket familjes së Arbenit.
        en: This house belongs to Arben's family.
        also:
          - Kjo shtëpi është e familjes së Arbenit.
      - id: suy7b8va
        sq: Të tjerëve u{them} dërgova ftesa me postë.
        en: I sent the others invitations by post.
        also:
          - (Unë) u (dërgova|çova|nisa) (të tjerëve ftesa me postë|ftesa të tjerëve me postë|ftesa me postë të tjerëve).
          - Të tjerëve u (çova|nisa) ftesa me postë.
  - id: lvw3hmad
    title: Don't tell her!
    words:
      - { id: wxqkt6sr, sq: surprízë, en: surprise, pos: noun, gender: f, def: surpríza, pl: surpríza, pic: astonished-face }
      - { id: wwyxgdm3, sq: sekrét, en: secret, pos: noun, gender: m, def: sekréti, pl: sekréte, pic: shushing-face }
      - { id: w2wioyp7, sq: fsheh, en: I hide (something), pos: verb, past: fshéha, part: fshéhur }
      - { id: wvnqsab2, sq: zbulój, en: I discover; I find out, pos: verb, past: zbulóva, part: zbulúar }
      - { id: wx7bxn7t, sq: gënjéj, en: I tell a lie, pos: verb, past: gënjéva, part: gënjýer, pic: lying-face }
      - { id: wy270atr, sq: hë, en: "well?; go on", pos: interjection }
    sentences:
      - id: slkbc1nc
        sq: Mos i{him} thuaj Dritës, është sekret!
        en: Don't tell Drita, it's a secret!
        also:
          - Mos (i|ia) (thuaj|thoni|trego|tregoni) Dritës, është (një) sekret!
          - Mos (i|ia) (thuaj|thoni|trego|tregoni) Dritës, është (një) e fshehtë!
        gap: Dritës / Drita / Dritën
      - id: sjev9gzz
        sq: Po{ing} u{them} bëjmë prindërve një surprizë.
        en: We're giving our parents a surprise.
        also:
          - (Ne) po u bëjmë (prindërve (tanë) një surprizë|një surprizë prindërve (tanë)).
          - Prindërve po u bëjmë një surprizë.
        gap: u / e / na
      - id: sjvx8war
        sq: Ku e{it} fshehe dhuratën?
        en: Where did you hide the present?
        also:
          - (Ti) ku e fshehe dhuratën?
          - (Ju) ku e fshehët dhuratën?
          - Dhuratën ku e (fshehe|fshehët)?
          - Ku e (ke|keni) fshehur dhuratën?
      - id: sejeigys
        sq: Hë, çfarë i{him} the atij?
        en: Well, what did you tell him?
        also:
          - (Hë|Epo), (çfarë i|ç'i) (the|thatë) (atij)?
        gap: atij / ai / atë
      - id: shn6d82o
        sq: Era{name} e{it} zbuloi menjëherë sekretin tonë.
        en: Era discovered our secret straight away.
        also:
          - Era (e) zbuloi (menjëherë sekretin tonë|sekretin tonë menjëherë).
      - id: s6qf81mu
        sq: Nuk e{it} gënjej dot mamanë.
        en: I can't lie to Mum.
        also:
          - (Unë) nuk (e gënjej dot|mund ta gënjej) (mamanë|mamin|nënën).
          - (Mamanë|Mamin|Nënën) nuk (e gënjej dot|mund ta gënjej).
      - id: soqm2c3h
        sq: Nuk i{him} tregova askujt për surprizën.
        en: I didn't tell anyone about the surprise.
        also:
          - (Unë) nuk i (tregova|thashë) (askujt|njeriu|asnjeriu) për surprizën.
          - Askujt nuk i (tregova|thashë) për surprizën.
      - id: sut3mq4j
        sq: Më{me} premto se do ta mbash sekret.
        en: Promise me that you'll keep it a secret.
        also:
          - (Më premto|Premtomë) (se|që) do ta mbash (sekret|të fshehtë).
          - (Më premtoni|Premtomëni) (se|që) do ta mbani (sekret|të fshehtë).
  - id: lumfcth6
    title: Make a wish
    words:
      - { id: wrae0xbv, sq: qirí, en: candle, pos: noun, gender: m, def: qiríri, pl: qirínj, pic: candle }
      - { id: wjyc3n84, sq: fryj, en: I blow, pos: verb, past: frýva, part: frýrë, pic: wind-face }
      - { id: wb7p46x2, sq: tullumbáce, en: balloon, pos: noun, gender: f, def: tullumbácja, pl: tullumbáce, pic: balloon }
      - { id: wptygus7, sq: dëshírë, en: wish, pos: noun, gender: f, def: dëshíra, pl: dëshíra }
      - { id: wx58kpwm, sq: festój, en: I celebrate, pos: verb, past: festóva, part: festúar, pic: partying-face }
      - { id: wo54g0p0, sq: edhé njëqínd, en: many happy returns, pos: phrase, note: 'Literally "another hundred".' }
    sentences:
      - id: sn6l7wcn
        sq: Gëzuar ditëlindjen, edhe njëqind!
        en: Happy birthday, many happy returns!
        also:
          - (Gëzuar ditëlindjen|Urime ditëlindjen|Urime për ditëlindjen), (edhe njëqind|u bëfsh njëqind)!
          - (Gëzuar ditëlindjen|Urime ditëlindjen|Urime për ditëlindjen), u bëfsh njëqind vjeç!
      - id: stcnrepp
        sq: Sot festojmë ditëlindjen e{of} gjyshit.
        en: Today we're celebrating Grandad's birthday.
        also:
          - Sot (ne) (po) festojmë ditëlindjen e gjyshit.
          - (Ne) (po) festojmë ditëlindjen e gjyshit sot.
      - id: skciqmc6
        sq: Leo fryu pesëdhjetë tullumbace.
        en: Leo blew up fifty balloons.
        also:
          - Leo fryu pesëdhjetë balona.
      - id: s55cy9mx
        sq: Era{name} mendoi një dëshirë dhe u{them} fryu qirinjve.
        en: Era thought of a wish and blew out the candles.
        also:
          - Era mendoi një dëshirë (dhe|e) (u fryu qirinjve|(i) (fryu|fiku) qirinjtë).
          - Era mendoi një dëshirë (dhe|e) (i) shoi qirinjtë.
        gap: qirinjve / qiriri / qiririn
      - id: sl2lhkli
        sq: I{him} dhashë djalit një tullumbace të kuqe.
        en: I gave the boy a red balloon.
        also:
          - (Unë) i dhashë djalit një tullumbace të kuqe.
          - (Unë) i dhashë një tullumbace të kuqe djalit.
          - Djalit i dhashë një tullumbace të kuqe.
        gap: djalit / djali / djalin
      - id: s8kzky5m
        sq: Tortës i{him} mungon një qiri.
        en: The cake is missing one candle.
        also:
          - I mungon një qiri tortës.
          - Në tortë mungon një qiri.
        gap: Tortës / Torta / Tortën
      - id: sdg1chdm
        sq: Ku ke dëshirë ta festosh?
        en: Where would you like to celebrate it?
        also:
          - Ku (ke dëshirë|dëshiron|do|ke qejf) ta festosh?
          - Ku (keni dëshirë|dëshironi|doni|keni qejf) ta festoni?
          - Ku do të (doje ta festoje|donit ta festonit)?
      - id: smhx6ppa
        sq: Mos e{it} thuaj dëshirën me zë{voice}!
        en: Don't say your wish out loud!
        also:
          - Mos e (thuaj dëshirën (tënde)|thoni dëshirën (tuaj)) me zë (të lartë)!
          - Mos e (thuaj|thoni) me zë (të lartë) dëshirën!
  - id: lrtl8mzv
    title: It's my treat
    words:
      - { id: wy7estn0, sq: qerás, en: I treat (to a drink or a sweet), pos: verb, past: qerása, part: qerásur }
      - { id: wa6iaxg8, sq: ofrój, en: I offer, pos: verb, past: ofróva, part: ofrúar }
      - { id: wxflnsxu, sq: cópë, en: piece, pos: noun, gender: f, def: cópa, pl: cópa }
      - { id: w7z1ivhl, sq: ndaj, en: I share; I divide, pos: verb, past: ndáva, part: ndárë }
      - { id: w9atj54g, sq: karaméle, en: sweet (in a wrapper), pos: noun, gender: f, def: karamélja, pl: karaméle, pic: candy }
      - { id: wt3xcd5t, sq: secíli, en: each one, pos: pronoun, note: 'The feminine is "secila". "Nga një" means "one each".' }
    sentences:
      - id: sxn6bxkt
        sq: Sot ju qeras unë!
        en: Today I'm treating you (plural)!
        also:
          - Sot (unë) (po) ju qeras!
          - Sot po ju qeras unë!
          - (Po) ju qeras unë sot!
          - (Unë) (po) ju qeras sot!
      - id: sjg1lu05
        sq: Drita{name} u{them} ofroi mysafirëve karamele.
        en: Drita offered the guests sweets.
        also:
          - Drita u ofroi karamele (mysafirëve|miqve|të ftuarve).
          - Drita u ofroi (miqve|të ftuarve) karamele.
          - Drita u ofroi (mysafirëve ëmbëlsira|ëmbëlsira mysafirëve).
          - Drita (i) qerasi mysafirët me (karamele|ëmbëlsira).
        gap: mysafirëve / mysafirët / mysafirit
      - id: s3hv3glt
        sq: I{him} lamë{lë} Arbenit një copë tortë.
        en: We left Arben a piece of cake.
        also:
          - (Ne) i lamë (Arbenit një copë (tortë|torte)|një copë (tortë|torte) Arbenit).
          - Arbenit i lamë një copë (tortë|torte).
          - (Ne) lamë një copë tortë për Arbenin.
        gap: Arbenit / Arbeni / Arbenin
      - id: s65pjgun
        sq: Era{name} u{them} ndau karamele shoqeve.
        en: Era shared out sweets to her friends.
        also:
          - Era u ndau karamele (shokëve|miqve|shoqeve të saj).
          - Era u ndau (shoqeve|shokëve|miqve) karamele.
          - Era u (ndau|shpërndau) (karamele (shoqeve|shokëve|miqve) (të saj)|(shoqeve|shokëve|miqve) (të saj) karamele).
      - id: skvp7kqa
        sq: Secili mori nga një copë.
        en: Each one took a piece.
        also:
          - (Secili|Secila) mori (nga) një copë.
      - id: sph29v5i
        sq: Çfarë mund t'ju ofroj?
        en: What can I offer you (polite)?
        also:
          - Ç'mund t'ju ofroj?
          - Çfarë t'ju ofroj?
          - Me çfarë (mund) t'ju qeras?
      - id: s52va5cx
        sq: Goni i{him} solli secilit nga një kafe{coffee}.
        en: Goni brought each one a coffee.
        also:
          - Goni i solli (secilit|secilës) (nga) një kafe.
          - Goni i solli (nga) një kafe (secilit|secilës).
        gap: secilit / secili / secilin
      - id: sil4tqbw
        sq: Leo do{dua} të{to} paguajë, por sot qeras unë.
        en: Leo wants to pay, but today it's my treat.
        also:
          - Leo (do|dëshiron) të paguajë, (por|po) (sot (po) qeras unë|(po) qeras unë sot|sot e kam unë).
          - Leo (do|dëshiron) të paguajë, (por|po) sot paguaj unë.
  - id: lly6uz3y
    title: Just what I wanted
    words:
      - { id: wkmc3dxk, sq: përqafój, en: I hug, pos: verb, past: përqafóva, part: përqafúar, pic: people-hugging }
      - { id: wl2il272, sq: puth, en: I kiss, pos: verb, past: pútha, part: púthur, pic: face-blowing-a-kiss }
      - { id: wnj4kkox, sq: meritój, en: I deserve, pos: verb, past: meritóva, part: meritúar }
      - { id: wi8p6sh6, sq: i përsósur, en: perfect, pos: adjective, fem: e përsósur }
      - { id: wvxukc94, sq: i kënáqur, en: pleased; satisfied, pos: adjective, fem: e kënáqur, pic: smiling-face-with-smiling-eyes }
      - { id: wro97rzg, sq: natyrísht, en: naturally; of course, pos: adverb, also: [ sigurisht ] }
    sentences:
      - id: sknkct8r
        sq: Kjo dhuratë është e përsosur!
        en: This present is perfect!
        also:
          - Kjo dhuratë është perfekte!
      - id: sbmio27u
        sq: Ema e{it} përqafoi Dritën dhe i{him} dha lulet.
        en: Ema hugged Drita and gave her the flowers.
        also:
          - Ema (e) përqafoi Dritën (dhe|e) (i|ia) dha lulet.
        gap: i / u / na
      - id: suaq4loa
        sq: Gjyshja më{me} puthi në faqe.
        en: Grandma kissed me on the cheek.
        also:
          - Gjyshja më puthi mua në faqe.
      - id: s4knxh1p
        sq: Natyrisht që e{it} meriton!
        en: Of course you deserve it!
        also:
          - (Natyrisht|Sigurisht) (që) ((ti) e meriton|(ju) e meritoni)!
          - Patjetër që ((ti) e meriton|(ju) e meritoni)!
      - id: s8hqw9zr
        sq: A je e kënaqur me dhuratën?
        en: Are you pleased with the present?
        also:
          - (A) (je|jeni) (i|e) kënaqur (me dhuratën|nga dhurata)?
          - (A) jeni të kënaqur (me dhuratën|nga dhurata)?
      - id: sj9qlbxf
        sq: Festa u{them} pëlqeu të gjithëve.
        en: Everyone liked the party.
        also:
          - Të gjithëve u pëlqeu festa.
          - Të gjithë e pëlqyen festën.
        gap: u / e / më
      - id: sk447zv5
        sq: Natyrisht, babait i{him} dhuruam sërish çorape.
        en: Naturally, we gave Dad socks again.
        also:
          - (Natyrisht|Sigurisht), (babait|babit) i (dhuruam|dhamë) (sërish|përsëri|prapë) çorape.
          - (Natyrisht|Sigurisht), (ne) i (dhuruam|dhamë) (babait|babit) ((sërish|përsëri|prapë) çorape|çorape (sërish|përsëri|prapë)).
        gap: babait / babai / babanë
      - id: scup0hvo
        sq: Më bëhet qejfi që je e kënaqur.
        en: I'm glad that you're pleased.
        also:
          - (Më bëhet qejfi|Më vjen mirë|Gëzohem) që (je (i|e)|jeni (i|e|të)) kënaqur.
          - (Më bëhet qejfi|Më vjen mirë|Gëzohem) që jeni të kënaqura.
          - Jam (i|e) (lumtur|gëzuar) që (je (i|e)|jeni (i|e|të)) kënaqur.
story:
  title: The surprise
  scene: It is Drita's birthday. The family is whispering outside her kitchen.
  lines:
    - who: ema
      sq: Festa është sonte. Dritës nuk i{him} thatë gjë, apo jo?
      en: The party is tonight. You didn't tell Drita anything, did you?
    - who: arben
      sq: Natyrisht që jo! I{him} thashë vetëm Gonit.
      en: Of course not! I only told Goni.
    - who: era
      sq: Dhe Goni u{them} tha vetëm kushërinjve.
      en: And Goni only told his cousins.
    - who: ema
      sq: Ai ka dyzet kushërinj! Po{but} ti, Era, kujt i{him} the?
      en: He has forty cousins! And you, Era, who did you tell?
    - who: era
      sq: Askujt. Vetëm mësueses dhe shoqeve.
      en: Nobody. Only my teacher and my friends.
    - who: arben
      sq: Po{ing} vjen mami! Ku t'i fsheh tullumbacet?
      en: Mum's coming! Where shall I hide the balloons?
    - who: drita
      sq: Hë, çfarë po{ing} bëni këtu?
      en: Well, what are you doing here?
    - who: ema
      sq: Asgjë! Nuk po{ing} të{you} bëjmë asnjë surprizë.
      en: Nothing! We're not giving you any surprise.
    - who: drita
      sq: Ema, zemër, ti nuk di të{to} gënjesh. Sa njerëz ftuat?
      en: Ema, dear, you don't know how to lie. How many people did you invite?
    - who: ema
      sq: Dhjetë. U{them} porosita pica.
      en: Ten. I ordered them pizzas.
    - who: drita
      sq: Do të vijnë gjashtëdhjetë. Bëra pesë byrekë, dy pula dhe tortën.
      en: Sixty are coming. I've made five byreks, two chickens and the cake.
    - who: arben
      sq: Mami, gatove vetë për surprizën tënde?
      en: Mum, you cooked for your own surprise?
    - who: drita
      sq: Mysafirëve nuk u{them} jap pica unë. Tani, në çfarë ore{orë} duhet të{to} qaj?
      en: I don't give guests pizzas. Now, what time do I have to cry?
glosses:
  - { id: wz7j9jow, sq: balónë, en: kite; balloon (Kosovo), pos: noun, gender: f, def: balóna }
  - { id: w9onws3b, sq: pícë, en: pizza, pos: noun, gender: f, def: píca, pl: píca }
  - { id: wwbyfrfq, sq: më bë́het qéjfi, en: I'm glad, pos: phrase }
forms:
  porosit: { porosíta: I ordered }
  tregoj: { tregóva: I told; I showed }
  fut: { fúta: I put in (in the past) }
  shkruaj: { shkróva: I wrote }
  orë: { óre: time; hour (after çfarë) }
  di: { di: you know; he/she knows }
  pëlqej: { pëlqéjnë: they please (someone likes them) }
  dërgoj: { dërgúam: we sent, dërgóva: I sent }
  vij: { víjnë: they come }
  them: { thúaj: say; tell (command) }
  jap: { dha: he/she gave }
  telefonoj: { telefonóve: you phoned }
  fsheh: { fshéhe: you hid }
  zbuloj: { zbulói: he/she discovered }
  festoj: { festójmë: we celebrate, festósh: (that) you celebrate }
  fryj: { frýu: he/she blew; he/she blew up }
  mendoj: { mendói: he/she thought }
  ofroj: { ofrói: he/she offered }
  ndaj: { ndáu: he/she shared out }
  sjell: { sólli: he/she brought }
  përqafoj: { përqafói: he/she hugged }
  puth: { púthi: he/she kissed }
  meritoj: { meritón: you deserve; he/she deserves }
  gënjej: { gënjésh: (that) you tell a lie }
  gatuaj: { gatóve: you cooked }
  mama: { mamánë: Mum (object) }
  fqinj: { fqínjëve: "(of, to) the neighbours" }
  yt: { të́nde: your (feminine object) }
  ynë: { tónë: "our (object; of, to)" }
  ai: { atíj: to him; of that }
  ajo: { asáj: to her; of that }
  ata: { atýre: to them; of those }
  ne: { néve: to us }
  ju: { júve: to you (polite or plural) }
  askush: { askújt: to nobody; (not) to anyone }
  secili: { secílit: "(of, to) each one" }
  të gjithë: { të gjíthëve: "(of, to) everyone" }
  prind: { príndërve: "(of, to) the parents" }
  karamele: { karamélet: the sweets }
  ditëlindje: { ditëlíndjen: the birthday (object) }
  lodër: { lódrat: the toys }
  ftesë: { ftésën: the invitation (object) }
  kartolinë: { kartolínën: the card (object) }
  familje: { famíljes: "(of, to) the family" }
  dhuratë: { dhurátën: the present (object) }
  sekret: { sekrétin: the secret (object) }
  surprizë: { surprízën: the surprise (object) }
  qiri: { qirínjve: "(of, to) the candles" }
  djalë: { djálit: "(of, to) the boy" }
  tortë: { tórtës: "(of, to) the cake", tórtën: the cake (object) }
  mysafir: { mysafírëve: "(of, to) the guests" }
  shoqe: { shóqeve: "(of, to) the friends (girls or women)" }
  baba: { babáit: "(of, to) Dad" }
  kushëri: { kushërínjve: "(of, to) the cousins" }
  tullumbace: { tullumbácet: the balloons }
  dhuroj: { dhurúam: we gave (as a gift), dhuróva: I gave (as a gift) }
  dritë: { drítën: the light (object) }
  bëj: { bë́ji: give him or her (a present); make them }
  tjetër: { të tjérëve: "(of, to) the others" }
  premtoj: { premtó: promise (command) }
  dëshirë: { dëshírën: the wish (object) }
  paguaj: { pagúajë: (that) he/she pays }
  zë/voice: { zë: voice; aloud (me zë) }
  nga: { nga: from; by; towards; where from; each (before a number) }
names: [ Drítën ]
