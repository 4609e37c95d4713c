id: u56mc7nl
title: "Songs, films and books"
titleSq: "Këngë, filma dhe libra"
pic: clapper-board
reasons: []
lessons:
  - id: lid4m623
    title: An old song
    words:
      - { id: wjh6pqyi, sq: melodí, en: tune; melody, pos: noun, gender: f, def: melodía, pl: melodí, pic: musical-notes }
      - { id: whc7da4m, sq: rítëm, en: rhythm, pos: noun, gender: m, def: rítmi, pl: rítme }
      - { id: w6ikwr2g, sq: varg, en: line (of verse); string, pos: noun, gender: m, def: várgu, pl: várgje }
      - { id: wnry8fm2, sq: popullór, en: folk; popular, pos: adjective, fem: popullóre }
      - { id: w2frpevd, sq: violínë, en: violin, pos: noun, gender: f, def: violína, pl: violína, pic: violin }
      - { id: wcqlterr, sq: sikúrse, en: just like; as, pos: conjunction, also: [ siç, ashtu si ] }
    sentences:
      - id: s8j2r8e9
        sq: Më{me} duket sikur e{it} kam dëgjuar diku këtë melodi.
        en: I feel as if I have heard this tune somewhere.
        also:
          - Më duket (sikur|se) (e) kam dëgjuar (diku këtë melodi|këtë melodi diku).
          - Këtë melodi më duket (sikur|se) e kam dëgjuar diku.
          - (Më duket|Ndihem) sikur (këtë melodi e kam dëgjuar diku|e kam dëgjuar (diku këtë melodi|këtë melodi diku)).
        gap: sikur / sado / saqë
      - id: satbr6zn
        sq: Sa më{more} i shpejtë ritmi, aq më{more} e vështirë vallja.
        en: The faster the rhythm, the harder the dance.
        also:
          - Sa më i shpejtë (të jetë|është|) ritmi, aq më e vështirë (është|bëhet|) vallja.
          - Sa më i shpejtë (të jetë|është|) ritmi, aq më i vështirë (është|bëhet|) kërcimi.
        gap: aq / kaq / sa
      - id: sjpvw3jg
        sq: Di vetëm vargun e parë, pastaj bëj sikur këndoj.
        en: I only know the first line; after that I pretend to sing.
        also:
          - (Unë) di (vetëm|veç) (vargun|rreshtin) e parë, (pastaj|më pas|pas tij) bëj sikur (po) këndoj.
          - (Unë) e di vetëm (vargun|rreshtin) e parë, (pastaj|më pas) bëj sikur (po) këndoj.
        gap: këndoj / kënduar / këndon
      - id: srb3y3o8
        sq: Gjyshja, sikurse nëna e saj, dinte qindra këngë popullore.
        en: Grandma, just like her mother, knew hundreds of folk songs.
        also:
          - Gjyshja, (sikurse|ashtu si|si|njësoj si) (edhe) (nëna e saj|e ëma|nëna e vet), dinte qindra këngë popullore.
          - Gjyshja, (sikurse|ashtu si|tamam si|njësoj si) (nëna e saj|e ëma|nëna e vet), dinte (me) qindra këngë popullore.
      - id: s9tyonff
        sq: Në duart e tij violina duket sikur qan.
        en: In his hands the violin seems to be crying.
        also:
          - Në duart e tij (violina duket sikur|duket sikur violina) (po) qan.
          - Violina duket sikur (po) qan në duart e tij.
          - Violina në duart e tij duket sikur (po) qan.
      - id: sdxemy86
        sq: Muzika popullore, sikurse gjuha, ndryshon nga veriu në jug.
        en: Folk music, just like the language, changes from north to south.
        also:
          - Muzika popullore, (sikurse|ashtu si|si|njësoj si) (edhe) gjuha, ndryshon nga veriu në jug.
      - id: s7aht9g2
        sq: Dëgjoje këtë melodi, do të të{you} pëlqejë.
        en: Listen to this tune, you'll like it. (informal)
        also:
          - (Dëgjoje|Dëgjo) këtë melodi, (se) (do (të) të pëlqejë|do ta pëlqesh|ka për të të pëlqyer).
      - id: st1taw7w
        sq: Vajza ime dëshiron të{to} luajë në violinë.
        en: My daughter would like to play the violin.
        also:
          - (Vajza ime|Ime bijë) (dëshiron|do|ka dëshirë) (të luajë (në|me|) violinë|t'i bjerë violinës).
          - (Vajza ime|Ime bijë) do të (donte|dëshironte) (të luante (në) violinë|t'i binte violinës).
  - id: l3w280ui
    title: On the screen
    words:
      - { id: w86z9s2g, sq: regjisór, en: film director, pos: noun, gender: m, def: regjisóri, pl: regjisórë, pic: clapper-board }
      - { id: w7xy418u, sq: rol, en: role, pos: noun, gender: m, def: róli, pl: róle }
      - { id: wxqoutsf, sq: komedí, en: comedy, pos: noun, gender: f, def: komedía, pl: komedí }
      - { id: wx7xfzxv, sq: seriál, en: TV series, pos: noun, gender: m, def: seriáli, pl: seriále, pic: television }
      - { id: w94jmq7f, sq: sezón, en: season (of a series or sport), pos: noun, gender: m, def: sezóni, pl: sezóne }
      - { id: wkgn6s7m, sq: emocionúes, en: exciting, pos: adjective, fem: emocionúese }
    sentences:
      - id: s33lyc5w
        sq: Regjisori i{him} dha rolin kryesor një vajze të panjohur.
        en: The director gave the main role to an unknown girl.
        also:
          - (Regjisori|Regjisorja) (i|ia) dha (rolin kryesor një vajze të panjohur|një vajze të panjohur rolin kryesor).
          - Rolin kryesor regjisori ia dha një vajze të panjohur.
      - id: ssc4w7yy
        sq: Babi qesh me këtë komedi sikur ta shihte për herë të parë.
        en: Dad laughs at this comedy as if he were seeing it for the first time.
        also:
          - (Babi|Babai) qesh me këtë komedi (sikur ta (shihte|shikonte)|sikur (po) e (sheh|shikon)) për herë të parë.
        gap: shihte / shihja / parë
      - id: sw7rgqx1
        sq: Mos më{me} trego si mbaron sezoni i fundit!
        en: Don't tell me how the last season ends! (informal)
        also:
          - Mos (më|ma) (trego|thuaj) (se) si (mbaron|përfundon) sezoni i fundit!
      - id: sfa3j2i7
        sq: Sa më{more} shumë zgjat seriali, aq më{more} pak e{it} kuptoj.
        en: The longer the series goes on, the less I understand it.
        also:
          - Sa më (shumë|tepër|gjatë) (zgjat|vazhdon) seriali, aq më pak e kuptoj (unë).
          - Sa më (shumë|tepër|gjatë) që (zgjat|vazhdon) seriali, aq më pak e kuptoj.
        gap: pak / shumë / mirë
      - id: sqo4zgd1
        sq: Fundi ishte aq emocionues sa harruam të{to} hanim.
        en: The ending was so exciting that we forgot to eat.
        also:
          - Fundi (ishte|qe) (aq|kaq) emocionues (sa|saqë) (ne) harruam të (hanim|hamë).
          - Përfundimi ishte (aq|kaq) emocionues (sa|saqë) harruam të (hanim|hamë).
        gap: emocionues / emocionuese / emocion
      - id: sfnyz0gy
        sq: Drita{name} flet me aktorët e{of} serialit sikur t'i kishte fqinj.
        en: Drita talks to the actors in the series as if they were her neighbours.
        also:
          - Drita (flet me aktorët e|u flet aktorëve të) serialit (sikur|si) (t'i kishte (fqinj|komshinj)|të ishin (fqinjët|komshinjtë) e saj).
      - id: swjgjjak
        sq: Seriali është i bazuar në një histori të vërtetë.
        en: The series is based on a true story.
        also:
          - Seriali (është (i) bazuar|bazohet|mbështetet) në një (histori|ngjarje) (të vërtetë|reale).
      - id: sue8h3zh
        sq: Filmat e{of} këtij regjisori kanë gjithmonë skena emocionuese.
        en: This director's films always have exciting scenes.
        also:
          - Filmat e (këtij regjisori|kësaj regjisoreje) (kanë (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) kanë) skena emocionuese.
  - id: l5s7xy5z
    title: A good book
    words:
      - { id: witp14kr, sq: román, en: novel, pos: noun, gender: m, def: románi, pl: románe, pic: closed-book }
      - { id: wh0o12yz, sq: tregím, en: short story, pos: noun, gender: m, def: tregími, pl: tregíme }
      - { id: w31tbo04, sq: poezí, en: poem; poetry, pos: noun, gender: f, def: poezía, pl: poezí }
      - { id: wff8f2q5, sq: personázh, en: character (in a story), pos: noun, gender: m, def: personázhi, pl: personázhe }
      - { id: wkx4rxf2, sq: kapítull, en: chapter, pos: noun, gender: m, def: kapítulli, pl: kapítuj }
      - { id: wdbszj2f, sq: botój, en: I publish, pos: verb, past: botóva, part: botúar }
    sentences:
      - id: smc6hlrb
        sq: Ky roman është botuar në më{more} shumë se dyzet gjuhë.
        en: This novel has been published in more than forty languages.
        also:
          - Ky roman (është botuar|u botua) në (më shumë se|mbi|më tepër se) dyzet gjuhë.
        gap: botuar / botoi / boton
      - id: s5b7b9sg
        sq: Edhe një kapitull, pastaj e{it} fik dritën.
        en: One more chapter, then I'll turn off the light.
        also:
          - (Edhe një kapitull|Një kapitull tjetër), (pastaj|dhe pastaj) ((e) fik|do (ta|të) fik) dritën.
          - Edhe një kapitull tjetër, (dhe) pastaj ((e) fik|do (ta|të) fik) dritën.
      - id: s5l9vaig
        sq: Ndihem sikur i{them} njoh personazhet e{of} këtij tregimi.
        en: I feel as if I know the characters in this short story.
        also:
          - (Ndihem|Më duket) sikur (i) njoh personazhet (e këtij tregimi|në këtë tregim).
        gap: tregimi / tregim / tregimin
      - id: srd5lhl5
        sq: Arbeni më{me} shkroi një poezi, por e{it} mbaroi me vonesë.
        en: Arben wrote me a poem, but he finished it late.
        also:
          - Arbeni më (shkroi|ka shkruar) një (poezi|vjershë), (por|po) e (mbaroi|përfundoi) (me vonesë|vonë).
      - id: s90b8um6
        sq: Sa më{more} i keq personazhi, aq më{more} interesant romani.
        en: The worse the character, the more interesting the novel.
        also:
          - Sa më i keq (të jetë|është|) personazhi, aq më interesant (është|bëhet|) romani.
        gap: Sa / Si / Se
      - id: sxtk6v4r
        sq: Ajo i{them} botoi tregimet e para kur ishte studente.
        en: She published her first short stories when she was a student.
        also:
          - (Ajo) (i) (botoi|ka botuar) tregimet (e para|e saj të para|e veta të para) kur ishte studente.
          - Kur ishte studente, (ajo) (i) botoi tregimet (e para|e saj të para).
          - Tregimet (e para|e saj të para) (ajo) i (botoi|ka botuar) kur ishte studente.
      - id: sl08al90
        sq: Nuk dua që personazhi kryesor të{to} vdesë.
        en: I don't want the main character to die.
        also:
          - (Unë) nuk dua (që personazhi kryesor të vdesë|(që) të vdesë personazhi kryesor).
      - id: smhgk5ss
        sq: Romani është aq i bukur sa nuk dua të{to} mbarojë.
        en: The novel is so good that I don't want it to end.
        also:
          - Romani është (aq|kaq) i (bukur|mirë) (sa|saqë) (unë) nuk dua (që) të (mbarojë|përfundojë).
  - id: lmxs7glc
    title: At the gallery
    words:
      - { id: w9i7wqb2, sq: art, en: art, pos: noun, gender: m, def: árti, pl: árte, pic: artist-palette }
      - { id: wffwojw5, sq: artíst, en: artist, pos: noun, gender: m, def: artísti, pl: artístë, pic: artist }
      - { id: wzanxrug, sq: piktúrë, en: painting, pos: noun, gender: f, def: piktúra, pl: piktúra, pic: framed-picture }
      - { id: wguyu4xa, sq: ekspozítë, en: exhibition, pos: noun, gender: f, def: ekspozíta, pl: ekspozíta }
      - { id: wa2tnoat, sq: vépër, en: work (of art); deed, pos: noun, gender: f, def: vépra, pl: vépra }
      - { id: wchgb184, sq: frymëzój, en: I inspire, pos: verb, past: frymëzóva, part: frymëzúar }
    sentences:
      - id: snz5le1y
        sq: Të premten hapet një ekspozitë me artistë të rinj.
        en: On Friday an exhibition of young artists opens.
        also:
          - Të premten (hapet|do të hapet|çelet) një ekspozitë (me artistë të rinj|e artistëve të rinj).
          - Një ekspozitë (me artistë të rinj|e artistëve të rinj) hapet të premten.
      - id: sau6ooi0
        sq: Gruaja në pikturë duket sikur po{ing} na shikon.
        en: The woman in the painting looks as if she is watching us.
        also:
          - (Gruaja (në pikturë|te piktura) duket sikur|Duket sikur gruaja (në pikturë|te piktura)) (po) na (shikon|sheh|vështron).
        gap: sikur / sepse / sesa
      - id: s7neb4t4
        sq: Nuk marr vesh nga arti modern, por bëj sikur e{it} kuptoj.
        en: I know nothing about modern art, but I pretend to understand it.
        also:
          - (Unë) nuk (marr vesh (fare|gjë|) nga arti modern|di (asgjë|gjë) për artin modern), (por|po) bëj sikur (e kuptoj|marr vesh).
          - (Unë) nuk di (asgjë|gjë) (për artin|rreth artit) modern, (por|po) (bëj|shtirem) sikur e kuptoj.
      - id: s1062jg8
        sq: Dritaret e{of} Beratit kanë frymëzuar shumë artistë.
        en: The windows of Berat have inspired many artists.
        also:
          - Dritaret e Beratit (kanë frymëzuar|frymëzuan) (shumë|mjaft|plot) artistë.
        gap: frymëzuar / frymëzuan / frymëzojnë
      - id: sqpn0hzy
        sq: Sa më{more} gjatë e{it} shoh këtë vepër, aq më{more} shumë më{me} pëlqen.
        en: The longer I look at this work, the more I like it.
        also:
          - Sa më (gjatë|shumë) (e) (shoh|shikoj) këtë vepër, aq më (shumë|tepër) (më pëlqen|e pëlqej).
          - Sa më (gjatë|shumë) që e (shoh|shikoj) këtë vepër, aq më (shumë|tepër) (më pëlqen|e pëlqej).
        gap: aq / sa / saqë
      - id: sy7cnzh2
        sq: Kjo bakllava nuk është ëmbëlsirë, është vepër arti!
        en: This baklava isn't a dessert, it's a work of art!
        also:
          - Kjo bakllava nuk është (një) ëmbëlsirë, (është|por) (një) vepër arti!
      - id: strsfsb9
        sq: Ekspozita ka tërhequr mijëra vizitorë.
        en: The exhibition has attracted thousands of visitors.
        also:
          - Ekspozita (ka tërhequr|tërhoqi) (me) mijëra vizitorë.
      - id: scpa42v6
        sq: Teksa shikoja pikturat, harrova sa ishte ora.
        en: While I was looking at the paintings, I forgot what time it was.
        also:
          - (Teksa|Ndërsa|Kur) (po) (i) (shikoja|shihja) pikturat, harrova (se) sa ishte ora.
          - Duke (parë|shikuar) pikturat, harrova (se) sa ishte ora.
  - id: l9f70t7o
    title: The more I read
    words:
      - { id: wjd83ilr, sq: përkthím, en: translation, pos: noun, gender: m, def: përkthími, pl: përkthíme }
      - { id: wkmu2gqs, sq: përshkrúaj, en: I describe, pos: verb, past: përshkróva, part: përshkrúar }
      - { id: w5e34ht5, sq: klasík, en: classic; classical, pos: adjective, fem: klasíke }
      - { id: w3y59rto, sq: i ndërlikúar, en: complicated, pos: adjective, fem: e ndërlikúar, also: [ i komplikuar ] }
      - { id: wqlpt3az, sq: poét, en: poet, pos: noun, gender: m, def: poéti, pl: poétë }
      - { id: w9b3d3sz, sq: tërësísht, en: entirely, pos: adverb, also: [ krejtësisht, plotësisht ] }
    sentences:
      - id: sz5p6hro
        sq: Sa më{more} shumë lexoj, aq më{more} pak më{me} duhet përkthimi.
        en: The more I read, the less I need the translation.
        also:
          - Sa më (shumë|tepër) (që) lexoj, aq më pak (më duhet përkthimi|kam nevojë për (përkthimin|përkthim)).
        gap: përkthimi / përkthimin / përkthimit
      - id: sj91mqd1
        sq: Poeti i{them} përshkruan malet sikur t'i kishte para{before} syve.
        en: The poet describes the mountains as if he had them before his eyes.
        also:
          - Poeti (i) përshkruan malet (sikur t'i kishte|si t'i kishte|sikur i ka) (para|përpara) syve (të tij).
        gap: kishte / ka / kishin
      - id: sp8tm1vf
        sq: Fillova me një roman klasik, por ishte tepër i ndërlikuar.
        en: I started with a classic novel, but it was too complicated.
        also:
          - (Unë) (fillova|nisa) me një roman klasik, (por|po) ishte (tepër|shumë) i (ndërlikuar|komplikuar).
          - (Unë) e (fillova|nisa) me një roman klasik, (por|po) ishte (tepër|shumë) i (ndërlikuar|komplikuar).
      - id: s8m1e0lf
        sq: Filmi është tërësisht ndryshe nga libri.
        en: The film is entirely different from the book.
        also:
          - Filmi është (tërësisht|krejtësisht|krejt|plotësisht) (ndryshe|i ndryshëm) (nga libri|prej librit).
      - id: so57exms
        sq: Si do ta përshkruaje këtë poet me tri fjalë?
        en: How would you (informal) describe this poet in three words?
        also:
          - (Ti) si do (ta|të) përshkruaje këtë poet (me|në) (tri|tre) fjalë?
          - Si do ta përshkruaje ti këtë poet (me|në) (tri|tre) fjalë?
      - id: sb8dw6hn
        sq: Sa më{more} e ndërlikuar fjalia, aq më{more} i vështirë përkthimi.
        en: The more complicated the sentence, the harder the translation.
        also:
          - Sa më e (ndërlikuar|komplikuar) (të jetë|është|) fjalia, aq më i vështirë (është|bëhet|) përkthimi.
        gap: e ndërlikuar / i ndërlikuar / të ndërlikuara
      - id: synniveo
        sq: Ky poet francez përshkruan dhimbjen e{of} dashurisë.
        en: This French poet describes the pain of love.
        also:
          - Ky poet francez (e) përshkruan (dhimbjen|dhembjen) e dashurisë.
      - id: sbhx8zyp
        sq: Përkthimi e{it} ka ruajtur shpirtin e{of} poezisë.
        en: The translation has kept the spirit of the poem.
        also:
          - Përkthimi (e) (ka ruajtur|ruajti) (shpirtin|frymën) e (poezisë|vjershës).
  - id: l9g2z1ww
    title: The festival
    words:
      - { id: wavk16yh, sq: festivál, en: festival, pos: noun, gender: m, def: festiváli, pl: festivále }
      - { id: w7riagdn, sq: publík, en: audience; public, pos: noun, gender: m, def: publíku, note: "Also an adjective: transporti publik." }
      - { id: wd0tnqbm, sq: prékës, en: moving; touching, pos: adjective, fem: prékëse }
      - { id: wq59isb1, sq: fitúes, en: winner, pos: noun, gender: m, def: fitúesi, pl: fitúes, pic: 1st-place-medal }
      - { id: w2g4l5mo, sq: mbresëlë́nës, en: impressive, pos: adjective, fem: mbresëlë́nëse }
      - { id: wkl80cig, sq: veçanërísht, en: particularly, pos: adverb, also: [ sidomos ] }
    sentences:
      - id: sydraiks
        sq: Çdo dhjetor e gjithë familja ndjek festivalin e{of} këngës.
        en: Every December the whole family follows the song festival.
        also:
          - Çdo dhjetor (e gjithë|gjithë|tërë) familja (e) (ndjek|shikon|sheh) festivalin e këngës.
          - (E gjithë|Gjithë|Tërë) familja (e) ndjek festivalin e këngës çdo dhjetor.
      - id: sexx5t56
        sq: Publiku duartrokiste sikur të{to} mos donte të{to} ikte.
        en: The audience was clapping as if it didn't want to leave.
        also:
          - Publiku (po) duartrokiste sikur (të mos|nuk) donte të (ikte|largohej).
        gap: mos / nuk / pa
      - id: spslln96
        sq: Kënga e fundit ishte veçanërisht prekëse.
        en: The last song was particularly moving.
        also:
          - Kënga e fundit (qe|ka qenë) veçanërisht prekëse.
          - Veçanërisht prekëse ishte kënga e fundit.
        gap: prekëse / prekës / prekur
      - id: swiomqed
        sq: Fituesi bëri sikur nuk e{it} priste çmimin.
        en: The winner pretended he wasn't expecting the prize.
        also:
          - Fituesi (bëri|u shtir|bënte) sikur nuk (po) (e) priste çmimin.
        gap: sikur / sepse / sado
      - id: sm8s4ja1
        sq: Kostumet ishin mbresëlënëse, veçanërisht ato të{of} veriut.
        en: The costumes were impressive, particularly those of the north.
        also:
          - (Kostumet|Veshjet) ishin mbresëlënëse, (veçanërisht|sidomos) ato (të veriut|nga veriu).
      - id: sk4hy9vb
        sq: Sa më{more} i madh publiku, aq më{more} bukur këndon ajo.
        en: The bigger the audience, the more beautifully she sings.
        also:
          - Sa më i madh (të jetë|është|) publiku, aq më (bukur|mirë) këndon (ajo).
      - id: spq6m338
        sq: Mbrëmë pamë një shfaqje vërtet mbresëlënëse.
        en: Last night we saw a really impressive show.
        also:
          - ((Mbrëmë|Dje në mbrëmje) (ne) (pamë|shikuam)|(Ne) pamë mbrëmë) një shfaqje (vërtet|me të vërtetë) mbresëlënëse.
          - (Ne) (pamë|shikuam) një shfaqje (vërtet|me të vërtetë) mbresëlënëse mbrëmë.
      - id: sb5rdbu5
        sq: Publiku i{them} kishte zënë{catch} të gjitha vendet.
        en: The audience had taken all the seats.
        also:
          - (Publiku (i) kishte|Spektatorët (i) kishin) zënë (të gjitha|gjithë|tërë) (vendet|ndenjëset|karriget).
story:
  title: The first dance
  scene: Goni's café. Ema has chosen the song for the first dance, and plays it on her phone.
  lines:
    - who: ema
      sq: E{it} gjeta këngën tonë! Është popullore, me violinë. Dëgjoni sa melodi prekëse!
      en: I've found our song! It's a folk song, with a violin. Listen, what a moving tune!
    - who: arben
      sq: Ah, kjo. Zemër, a i{them} kupton vargjet?
      en: Ah, this one. Darling, do you understand the words?
    - who: ema
      sq: Jo, janë në dialekt. Por sa më{more} shumë e{it} dëgjoj, aq më{more} shumë mendoj për ty.
      en: No, they're in dialect. But the more I listen to it, the more I think of you.
    - who: goni
      sq: Më falni. Më{me} hyri diçka në sy.
      en: Excuse me. I've got something in my eye.
    - who: ema
      sq: E{it} sheh? Edhe Goni po{ing} qan. Apo bën sikur?
      en: You see? Even Goni is crying. Or is he pretending?
    - who: arben
      sq: Po{but} sikur të{to} zgjidhnim diçka më{more} klasike? Ritmi është pak i ndërlikuar.
      en: What if we chose something more classical? The rhythm is a bit complicated.
    - who: ema
      sq: Jo. Ai këndon sikur t'i ishte thyer zemra. Goni, dua përkthimin.
      en: No. He sings as if his heart were broken. Goni, I want the translation.
    - who: goni
      sq: Epo, poeti përshkruan dikë me sy të mëdhenj e{and} të zinj.
      en: Well, the poet is describing someone with big black eyes.
    - who: ema
      sq: Si Arbeni! Vazhdo.
      en: Like Arben! Go on.
    - who: goni
      sq: Dhe me veshë veçanërisht të gjatë.
      en: And with particularly long ears.
    - who: arben
      sq: Është gomar, Ema. Kënga është tërësisht për një gomar.
      en: It's a donkey, Ema. The song is entirely about a donkey.
    - who: ema
      sq: Për një gomar? Po{but} pse qan ai burri?
      en: About a donkey? But why is the man crying?
    - who: goni
      sq: Se e{it} pret çdo mbrëmje te porta, dhe gomari nuk vjen kurrë në kohë.
      en: Because he waits for it at the gate every evening, and the donkey never comes on time.
    - who: goni
      sq: 'Në vargun e fundit thotë: "Prapë nuk të{you} ndërroj me asnjë kalë."'
      en: "In the last line he says: \"Even so, I wouldn't swap you for any horse.\""
    - who: arben
      sq: E{it} kuptove tani? Gjejmë një tjetër.
      en: Now do you see? We'll find another.
    - who: ema
      sq: Kurrë! Duket sikur e{it} kam shkruar vetë.
      en: Never! It's as if I had written it myself.
glosses:
  - { id: w8zht41u, sq: kángë, en: song (Kosovo), pos: noun, gender: f, def: kánga }
  - { id: wbj07vdx, sq: kínse, en: as if; supposedly (Kosovo), pos: conjunction }
  - { id: wiee56cq, sq: çiftelí, en: two-stringed lute, pos: noun, gender: f, def: çiftelía }
  - { id: wzks0qyh, sq: bazój, en: I base, pos: verb }
  - { id: wxwov668, sq: vizitór, en: visitor, pos: noun, gender: m, def: vizitóri, pl: vizitórë }
forms:
  varg: { várgun: the line (object), várgjet: the lines; the lyrics }
  rol: { rólin: the role (object) }
  harroj: { harrúam: we forgot }
  serial: { seriálit: of the series }
  personazh: { personázhet: the characters }
  botoj: { botói: he/she published }
  tregim: { tregímet: the short stories, tregími: the short story; (of) a short story }
  student: { studénte: student (female) }
  përshkruaj: { përshkrúan: you describe; he/she describes, përshkrúaje: you described; (you would) describe }
  sy: { sýve: (of) the eyes }
  festival: { festiválin: the festival (object) }
  këngë: { kë́ngës: of the song, kë́ngën: the song (object) }
  duartrokas: { duartrokíste: he/she/it was clapping }
  iki: { íkte: he/she was leaving; (would) leave }
  kostum: { kostúmet: the costumes }
  veri: { veríut: of the north }
  hyj: { hýri: he/she/it went in }
  zgjedh: { zgjídhnim: we were choosing; (we would) choose }
  përkthim: { përkthímin: the translation (object) }
  veshi: { véshë: ears }
  çmim: { çmímin: the prize; the price (object) }
  dëgjoj: { dëgjóje: listen to it!; you were listening }
  pëlqej: { pëlqéjë: (that it) please }
  luaj: { lúajë: (that he/she) play }
  bazoj: { i bazúar: based }
  vdes: { vdésë: (that he/she) die }
  mbaroj: { mbarójë: (that he/she/it) end }
  shikoj: { shikója: I was looking at }
  pikturë: { piktúrat: the paintings }
  dhimbje: { dhímbjen: the pain (object) }
  dashuri: { dashurísë: of love }
  shpirt: { shpírtin: the spirit; the soul (object) }
  poezi: { poezísë: of the poem }
  art: { árti: the art; (of) art }
  regjisor: { regjisóri: the director; (of) a director }
  ndjek: { ndjek: you follow; he/she follows }
  i parë: { e pára: first (feminine plural); the first one (feminine) }
  tërheq: { tërhéqur: attracted; pulled; withdrawn (participle) }
  sa: { sa: "how much; how many; how; that (after aq); the (in sa më …, aq më …); as … as possible (sa më …); what …!" }
  aq: { aq: "that much; so; the (in sa më …, aq më …)" }
  ha: { hánim: we used to eat; we were eating; eat (after të in the past) }
  edhe: { edhé: too; also; and; even; more (before një or pak) }
  nga: { nga: from; by; towards; where from; about (after marr vesh) }
  sikur: { sikúr: as if; if only; what if }
  shoh: { shíhte: he/she could see; he/she was watching; (as if) he/she were seeing }
  bëj: { bëj: I do; I make; do; make (command); I pretend (with sikur), bën: you do; he/she/it does (also makes); he/she pretends (with sikur), bë́ri: he/she did; made; he/she pretended (with sikur) }
  pres: { príste: he/she used to wait; he/she was waiting; he/she was expecting }
