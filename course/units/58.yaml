id: uendtvmw
title: In my opinion
titleSq: Për mendimin tim
pic: thought-balloon
reasons: []
lessons:
  - id: lrdxr4n6
    title: "What do you think?"
    words:
      - { id: wnlu1mvn, sq: për mendímin tim, en: in my opinion, pos: phrase, also: [ sipas meje, sipas mendimit tim ] }
      - { id: wk2rm6fi, sq: personalísht, en: personally, pos: adverb }
      - { id: wsipvpqk, sq: shpreh, en: I express, pos: verb, past: shpréha, part: shpréhur }
      - { id: wg3s5yzj, sq: témë, en: topic, pos: noun, gender: f, def: téma, pl: téma }
      - { id: wpe4agdd, sq: diskutój, en: I discuss, pos: verb, past: diskutóva, part: diskutúar }
      - { id: w40c5hfm, sq: pikëpámje, en: point of view, pos: noun, gender: f, def: pikëpámja, pl: pikëpámje }
    sentences:
      - id: sxmnxnm5
        sq: Për mendimin tim, Tirana ka shumë makina.
        en: In my opinion, Tirana has too many cars.
        also:
          - (Për mendimin tim|Sipas meje|Sipas mendimit tim), Tirana ka (shumë|tepër|tepër shumë) makina.
          - Tirana ka (shumë|tepër) makina, (për mendimin tim|sipas meje|sipas mendimit tim).
      - id: sj9mevvb
        sq: Personalisht, nuk besoj se është ide e keqe.
        en: Personally, I don't believe it's a bad idea.
        also:
          - (Personalisht|Unë personalisht|Personalisht unë), nuk (besoj|mendoj) ((se|që) është|të jetë) (një) ide e keqe.
      - id: s6dn98dj
        sq: Secili mund ta shprehë mendimin e tij këtu.
        en: Everyone can express their opinion here.
        also:
          - (Secili|Çdokush|Gjithkush|Kushdo) mund (ta|të) shprehë mendimin (e tij|e vet|) këtu.
          - Këtu (secili|çdokush|gjithkush|kushdo) mund (ta|të) shprehë mendimin (e tij|e vet|).
          - (Këtu të gjithë mund (ta|të) shprehin mendimin e tyre|Të gjithë mund (ta|të) shprehin mendimin e tyre këtu).
        gap: shprehë / shprehur / shprehu
      - id: sw7nr3ke
        sq: Këtë temë më{more} mirë ta diskutojmë pas darke.
        en: We'd better discuss this topic after dinner.
        also:
          - Më mirë (ta|të|e) diskutojmë këtë temë (pas|mbas) (darke|darkës).
          - Këtë temë më mirë (ta|e) diskutojmë (pas|mbas) (darke|darkës).
        gap: diskutojmë / diskutuam / diskutojnë
      - id: szkuzkt4
        sq: E{it} kuptoj pikëpamjen tënde, por nuk jam dakord.
        en: I understand your (informal) point of view, but I don't agree.
        also:
          - (Unë) (e) kuptoj (pikëpamjen tënde|këndvështrimin tënd), (por|po) nuk (jam dakord|pajtohem|bie dakord).
          - Pikëpamjen tënde e kuptoj, (por|po) nuk (jam dakord|pajtohem).
        gap: jam / kam / bëj
      - id: sqc6urwt
        sq: Kemi pikëpamje të ndryshme, por diskutojmë pa{pa} u{self} zënë{zihem}.
        en: We have different points of view, but we discuss things without quarrelling.
        also:
          - (Ne) kemi pikëpamje të ndryshme, (por|po|megjithatë) (diskutojmë|i diskutojmë gjërat) pa u (zënë|grindur).
          - (Ne) kemi këndvështrime të ndryshme, (por|po|megjithatë) (diskutojmë|i diskutojmë gjërat) pa u (zënë|grindur).
      - id: s8nuoupt
        sq: Disa mendojnë ndryshe, por nuk e{it} shprehin hapur.
        en: Some think differently, but they don't express it openly.
        also:
          - (Disa|Ca) (njerëz) mendojnë ndryshe, (por|po|megjithatë) nuk e shprehin (hapur|haptas|hapur këtë).
          - (Disa|Ca) (njerëz) mendojnë ndryshe, (por|po|megjithatë) nuk e shprehin haptazi.
      - id: smn2dndd
        sq: E{it} kam të vështirë t'i shpreh mendimet në shqip.
        en: I find it hard to express my thoughts in Albanian.
        also:
          - ((Unë) e kam të vështirë|Më duket e vështirë|Është e vështirë për mua) (që) (t'i|të) shpreh mendimet (e mia) (në shqip|shqip|në gjuhën shqipe).
  - id: lstjpm7m
    title: "Yes, but"
    words:
      - { id: wsdqfcse, sq: megjithatë́, en: however; nevertheless, pos: conjunction }
      - { id: wl2904bc, sq: kundërshtój, en: I object; I contradict, pos: verb, past: kundërshtóva, part: kundërshtúar, pic: person-gesturing-no }
      - { id: wf0s38mi, sq: përkúndrazi, en: on the contrary, pos: adverb }
      - { id: wsdzm6p8, sq: padyshím, en: undoubtedly, pos: adverb, also: [ pa dyshim ] }
      - { id: wi98c970, sq: pjesërísht, en: partly, pos: adverb }
      - { id: wulyqxqe, sq: i arsýeshëm, en: reasonable, pos: adjective, fem: e arsýeshme }
    sentences:
      - id: sdefco8n
        sq: Qiraja është e lartë, megjithatë apartamenti na pëlqen.
        en: The rent is high; nevertheless, we like the flat.
        also:
          - Qiraja është e (lartë|shtrenjtë), (por) megjithatë ((apartamenti|banesa) na pëlqen|(neve) na pëlqen (apartamenti|banesa)).
          - Qiraja është e lartë, (sidoqoftë|gjithsesi) ((apartamenti|banesa) na pëlqen|na pëlqen (apartamenti|banesa)).
        gap: megjithatë / prandaj / sepse
      - id: shog6i4w
        sq: Nuk dua t'ju kundërshtoj, por e{it} keni gabim.
        en: I don't want to contradict you (polite), but you are wrong.
        also:
          - (Unë) nuk dua t'ju kundërshtoj, (por|po) (ju) (e keni gabim|jeni gabim|gaboni|gaboheni).
          - (Unë) nuk dua t'ju kundërshtoj, (por|po) (ju) nuk keni të drejtë.
      - id: s6vfmjk7
        sq: Nuk u mërzita, përkundrazi, u kënaqa shumë.
        en: I wasn't bored; on the contrary, I enjoyed myself a lot.
        also:
          - (Unë) nuk u mërzita, përkundrazi, (u kënaqa|u argëtova) shumë.
        gap: përkundrazi / pjesërisht / përndryshe
      - id: s872b2cs
        sq: Ky është padyshim byreku më{more} i mirë në qytet.
        en: This is undoubtedly the best byrek in town.
        also:
          - (Ky është (padyshim|pa dyshim)|(Padyshim|Pa dyshim) (që) ky është|Ky (padyshim|pa dyshim) është) byreku më i mirë (në qytet|i qytetit).
      - id: srjlzcj0
        sq: Jam vetëm pjesërisht dakord me atë që thatë.
        en: I only partly agree with what you (polite) said.
        also:
          - (Unë) (jam vetëm pjesërisht dakord|jam dakord vetëm pjesërisht|pajtohem vetëm pjesërisht) me (atë që|ato që|çfarë|sa) thatë (ju).
        gap: pjesërisht / plotësisht / padyshim
      - id: s62c5apb
        sq: Çmimi duket i arsyeshëm, megjithatë dua të{to} mendohem.
        en: The price seems reasonable; however, I want to think it over.
        also:
          - Çmimi (më) duket i arsyeshëm, (megjithatë|por|mirëpo|gjithsesi) (unë) dua (të mendohem|ta mendoj) (pak).
          - Çmimi (më) duket i arsyeshëm, sidoqoftë (unë) dua (të mendohem|ta mendoj) (pak).
      - id: sdj2ep1f
        sq: Është e kotë ta kundërshtosh gjyshin.
        en: It's pointless to contradict Grandad.
        also:
          - Është (e kotë|kot) (që) (ta|të) kundërshtosh gjyshin.
          - Nuk ka kuptim (që) (ta|të) kundërshtosh gjyshin.
      - id: s8xv0kh5
        sq: Duhet ta pranosh se plani im është i arsyeshëm.
        en: You (informal) must admit that my plan is reasonable.
        also:
          - (Ti) duhet (ta|të) pranosh (se|që) plani im është i arsyeshëm.
  - id: lc0403e7
    title: For and against
    words:
      - { id: wbf4z85h, sq: ndërsá, en: whereas; while, pos: conjunction, also: [ kurse ] }
      - { id: warlfgpo, sq: nga një́ra ánë, en: on the one hand, pos: phrase }
      - { id: wxehjan6, sq: nga ána tjétër, en: on the other hand; from the other side, pos: phrase }
      - { id: wfjlm0hi, sq: pozitív, en: positive, pos: adjective, fem: pozitíve, pic: thumbs-up }
      - { id: wbido31i, sq: negatív, en: negative, pos: adjective, fem: negatíve, pic: thumbs-down }
      - { id: w40ykozy, sq: mirëpó, en: but then; and yet, pos: conjunction }
    sentences:
      - id: suhjdoy5
        sq: Mua më{me} pëlqen deti, ndërsa Arbenit i{him} pëlqen mali.
        en: I like the sea, whereas Arben likes the mountains.
        also:
          - (Mua) më pëlqen deti, (ndërsa|kurse) Arbenit (i pëlqen mali|i pëlqejnë malet|mali).
        gap: ndërsa / prandaj / derisa
      - id: s2u6nhya
        sq: Nga njëra anë dua të{to} iki, nga ana tjetër më{me} vjen keq.
        en: On the one hand I want to leave; on the other hand I feel sorry.
        also:
          - Nga njëra anë (unë) dua të (iki|largohem), (por|ndërsa|kurse|) nga ana tjetër më vjen keq.
      - id: swqqxy6l
        sq: Jeta në fshat ka shumë anë pozitive.
        en: Life in the village has many positive sides.
        also:
          - (Jeta në fshat|Jeta e fshatit) ka (shumë|mjaft|plot) anë (pozitive|të mira).
      - id: s2j11l9t
        sq: Prisnim një përgjigje negative, mirëpo ata pranuan.
        en: We were expecting a negative answer, and yet they accepted.
        also:
          - (Ne) (po) prisnim (një) përgjigje negative, (mirëpo|por|megjithatë) (ata|ato|) pranuan.
          - (Ne) (po) prisnim (një) përgjigje negative, (e|dhe|por) (megjithatë|prapëseprapë) (ata|ato|) pranuan.
        gap: mirëpo / sepse / nëse
      - id: ss6zyz5i
        sq: Ti sheh anën pozitive, ndërsa unë shoh faturën.
        en: You (informal) see the positive side, while I see the bill.
        also:
          - Ti (e) (sheh|shikon) anën pozitive, (ndërsa|kurse) unë (shoh|shikoj|) faturën.
        gap: pozitive / pozitiv / negative
      - id: smhvj0hp
        sq: Donim të{to} dilnim, mirëpo filloi të{to} binte shi.
        en: We wanted to go out, but then it started to rain.
        also:
          - (Ne) (donim|deshëm) të dilnim, (mirëpo|por|por pastaj) (filloi|nisi) (të binte shi|të bjerë shi|shiu).
      - id: s9595ib4
        sq: Ne mendojmë për punën, ndërsa ata mendojnë për pushimet.
        en: We think about work, whereas they think about the holidays.
        also:
          - Ne mendojmë për (punën|punë), (ndërsa|kurse) (ata|ato) (mendojnë) për (pushimet|pushime).
      - id: svrltnbn
        sq: Në qytet njerëzit fitojnë më{more} shumë, mirëpo çmimet janë të larta.
        en: In the city people earn more, but then prices are high.
        also:
          - (Në qytet njerëzit fitojnë më (shumë|tepër)|Njerëzit fitojnë më (shumë|tepër) në qytet|Njerëzit në qytet fitojnë më (shumë|tepër)), (mirëpo|por|po) çmimet janë të larta.
  - id: l82t0vul
    title: Making your case
    words:
      - { id: w6lhyagx, sq: prandáj, en: therefore; that's why, pos: conjunction }
      - { id: w5iqw99z, sq: argumént, en: argument (a reason given), pos: noun, gender: m, def: arguménti, pl: arguménte }
      - { id: wtze0d1b, sq: fakt, en: fact, pos: noun, gender: m, def: fákti, pl: fákte }
      - { id: wdlpo3aa, sq: vërtetój, en: I prove, pos: verb, past: vërtetóva, part: vërtetúar }
      - { id: w7rb3drt, sq: bázë, en: basis; base, pos: noun, gender: f, def: báza, pl: báza }
      - { id: wfj5ws6k, sq: për më tépër, en: what's more, pos: phrase }
    sentences:
      - id: sjy6ky9e
        sq: Nuk i{them} kemi të gjitha faktet, prandaj duhet të{to} presim.
        en: We don't have all the facts, therefore we must wait.
        also:
          - (Ne) nuk (i) kemi (të gjitha|gjithë) faktet, (prandaj|ndaj|kështu që) duhet të presim.
        gap: prandaj / megjithatë / ndërsa
      - id: smqa40h7
        sq: Argumenti yt është i fortë, megjithatë nuk më{me} bind.
        en: Your (informal) argument is strong; nevertheless, it doesn't convince me.
        also:
          - Argumenti yt është i fortë, (megjithatë|por|mirëpo|por megjithatë) (mua) nuk më bind.
          - Argumenti yt është i fortë, (sidoqoftë|gjithsesi) (mua) nuk më bind.
      - id: smif4gqd
        sq: Si mund ta vërtetosh që ke të drejtë?
        en: How can you (informal) prove that you are right?
        also:
          - (Ti) si mund (ta|të) (vërtetosh|provosh) (që|se) ke të drejtë?
        gap: vërtetosh / vërteton / vërtetuar
      - id: sksk6dm2
        sq: Këto fjalë nuk kanë asnjë bazë, prandaj mos i{them} beso.
        en: These words have no basis, so don't believe them. (informal)
        also:
          - Këto fjalë (nuk kanë (asnjë) bazë|janë pa bazë), (prandaj|ndaj|kështu që) mos (i|u) beso.
      - id: s18cywi2
        sq: Treni është i ngadaltë dhe, për më tepër, vjen rrallë.
        en: The train is slow and, what's more, it comes rarely.
        also:
          - Treni është i ngadaltë (dhe|e), (për më tepër|përveç kësaj|veç kësaj), (vjen rrallë|rrallë vjen).
        gap: për më tepër / përkundrazi / për pak
      - id: s9jwuu0v
        sq: Fakti që hesht nuk do të thotë se jam dakord.
        en: The fact that I keep quiet doesn't mean that I agree.
        also:
          - Fakti (që|se) (unë) (hesht|po hesht|nuk flas) nuk do të thotë (se|që) (jam dakord|pajtohem).
      - id: sza3t8y6
        sq: Faktet tregojnë se kemi të drejtë.
        en: The facts show that we are right.
        also:
          - Faktet (e) (tregojnë|vërtetojnë|dëshmojnë) (se|që) (ne) kemi të drejtë.
      - id: sfdyhhkw
        sq: Ju nuk më{me} kuptoni, prandaj po{ing} e{it} shpjegoj përsëri.
        en: You (plural) don't understand me, that's why I'm explaining it again.
        also:
          - (Ju) nuk (po) më kuptoni, (prandaj|ndaj|kështu që) (unë) (po) e shpjegoj (përsëri|prapë|sërish|edhe një herë).
          - (Ju) nuk (po) më kuptoni, (prandaj|ndaj) (po) jua shpjegoj (përsëri|prapë|sërish|edhe një herë).
  - id: lj8faq2d
    title: A fair debate
    words:
      - { id: wdg50iia, sq: debát, en: debate, pos: noun, gender: m, def: debáti, pl: debáte }
      - { id: wpevj13u, sq: kritikój, en: I criticise, pos: verb, past: kritikóva, part: kritikúar }
      - { id: wmyk3al0, sq: respektój, en: I respect, pos: verb, past: respektóva, part: respektúar }
      - { id: wrwssl9i, sq: i kúndërt, en: opposite; contrary, pos: adjective, fem: e kúndërt }
      - { id: wkqrnxig, sq: theksój, en: I stress; I emphasise, pos: verb, past: theksóva, part: theksúar }
      - { id: wxzzp9cf, sq: në përgjithësí, en: in general, pos: phrase, also: [ përgjithësisht ] }
    sentences:
      - id: s23v7r9m
        sq: Debati ishte i gjatë, megjithatë askush nuk bërtiti.
        en: The debate was long; however, nobody shouted.
        also:
          - Debati (ishte|qe) i gjatë, (megjithatë|por|mirëpo) ((askush|asnjeri) nuk bërtiti|nuk bërtiti (askush|njeri|asnjeri)).
          - Debati (ishte|qe) i gjatë, (sidoqoftë|gjithsesi) ((askush|asnjeri) nuk bërtiti|nuk bërtiti (askush|njeri|asnjeri)).
      - id: smz0ku5r
        sq: Është e lehtë të{to} kritikosh kur nuk bën asgjë vetë.
        en: It's easy to criticise when you do nothing yourself.
        also:
          - Është (e lehtë|lehtë|kollaj) të kritikosh kur (nuk bën (asgjë|gjë) vetë|vetë nuk bën (asgjë|gjë)|nuk bën vetë asgjë).
        gap: kritikosh / kritikon / kritikove
      - id: spb9xr2z
        sq: E{it} respektoj vendimin tuaj, prandaj nuk do të këmbëngul.
        en: I respect your (polite) decision, that's why I won't insist.
        also:
          - (Unë) (e) respektoj vendimin tuaj, (prandaj|ndaj|kështu që) nuk (do të|do|) (këmbëngul|ngul këmbë|insistoj).
        gap: prandaj / mirëpo / përkundrazi
      - id: s8ffs944
        sq: Motra ime ka gjithmonë mendimin e kundërt.
        en: My sister always has the opposite opinion.
        also:
          - (Motra ime|Ime motër) (ka (gjithmonë|gjithnjë)|(gjithmonë|gjithnjë) ka) (mendimin e kundërt|mendim të kundërt).
      - id: smyjmt0g
        sq: Dua të{to} theksoj se nuk po{ing} kritikoj askënd.
        en: I want to stress that I'm not criticising anyone.
        also:
          - (Unë) (dua|dëshiroj) (të|ta) theksoj (se|që) nuk (po) kritikoj (askënd|njeri|asnjeri).
      - id: stxr8eib
        sq: Në përgjithësi të rinjtë ikin, ndërsa pleqtë rrinë.
        en: In general the young leave, whereas the old stay.
        also:
          - (Në përgjithësi|Përgjithësisht) të rinjtë (ikin|largohen), (ndërsa|kurse) (pleqtë|të moshuarit) (rrinë|qëndrojnë|mbeten).
          - (Në përgjithësi|Përgjithësisht) të rinjtë (ikin|largohen), (ndërsa|kurse) të vjetrit (rrinë|qëndrojnë|mbeten).
        gap: ndërsa / sepse / nëse
      - id: sswuo05j
        sq: Duhet ta dëgjosh idenë para se ta kritikosh.
        en: You (informal) must listen to the idea before you criticise it.
        also:
          - (Ti) duhet (ta|të) dëgjosh idenë (para|përpara) se ta kritikosh.
          - (Para|Përpara) se ta kritikosh, duhet (ta|të) dëgjosh idenë.
      - id: sblz0bii
        sq: Nuk e{it} kuptoj qëllimin e{of} këtij debati.
        en: I don't understand the purpose of this debate.
        also:
          - (Unë) nuk (po) (e) kuptoj (qëllimin|synimin) e këtij debati.
          - (Qëllimin|Synimin) e këtij debati nuk e kuptoj.
  - id: lp7zd106
    title: Putting it to the vote
    words:
      - { id: wf7exoqg, sq: votój, en: I vote, pos: verb, past: votóva, part: votúar, pic: ballot-box-with-ballot }
      - { id: w8bszqes, sq: vótë, en: vote, pos: noun, gender: f, def: vóta, pl: vóta }
      - { id: wtpu9f7z, sq: propozím, en: proposal, pos: noun, gender: m, def: propozími, pl: propozíme }
      - { id: wdvlrnfd, sq: kompromís, en: compromise, pos: noun, gender: m, def: kompromísi, pl: kompromíse }
      - { id: ww9g162d, sq: përfundím, en: conclusion, pos: noun, gender: m, def: përfundími, pl: përfundíme }
      - { id: wf8s7de6, sq: i përbáshkët, en: shared; common, pos: adjective, fem: e përbáshkët }
    sentences:
      - id: s3mcsnsz
        sq: Nuk po{ing} merremi vesh, prandaj le të votojmë.
        en: We can't agree, so let's vote.
        also:
          - (Ne) nuk (po) (merremi (dot) vesh|biem (dot) dakord), (prandaj|ndaj|kështu që) (le të|të|hajde të) votojmë.
          - (Ne) nuk (mund|mundemi) të (biem dakord|merremi vesh), (prandaj|ndaj|kështu që) (le të|të|hajde të) votojmë.
        gap: prandaj / ndërsa / megjithatë
      - id: s6awego2
        sq: Propozimi u miratua me vetëm një votë kundër.
        en: The proposal was approved with only one vote against.
        also:
          - Propozimi (u miratua|u pranua|është miratuar) (me vetëm një|vetëm me një) votë kundër.
        gap: u miratua / miratoi / u miratuan
      - id: sdbn39dh
        sq: Në martesë duhet bërë{bëj} ndonjë kompromis herë pas here.
        en: In marriage a compromise has to be made from time to time.
        also:
          - Në martesë (duhet bërë|duhet të bëhet|duhet të bësh) (ndonjë|një|) kompromis (herë pas here|ndonjëherë|nganjëherë).
          - (Në martesë (herë pas here|ndonjëherë)|(Herë pas here|Ndonjëherë) në martesë) (duhet bërë|duhet të bëhet) (ndonjë|një|) kompromis.
      - id: srfvio90
        sq: Arritëm në përfundimin se na duhej më{more} shumë kohë.
        en: We reached the conclusion that we needed more time.
        also:
          - (Ne) (arritëm|dolëm) në përfundimin (se|që) (na duhej|na duhet|kishim nevojë për|na nevojitej) më (shumë|tepër) kohë.
      - id: s4fl6h79
        sq: Jemi të ndryshëm, megjithatë kemi një qëllim të përbashkët.
        en: We are different; nevertheless, we have a common goal.
        also:
          - (Ne) jemi (të ndryshëm|të ndryshme|ndryshe), (megjithatë|por|mirëpo) kemi një (qëllim|objektiv|synim) të përbashkët.
          - (Ne) jemi (të ndryshëm|të ndryshme), (sidoqoftë|gjithsesi) kemi një (qëllim|objektiv|synim) të përbashkët.
        gap: të përbashkët / i përbashkët / të përbashkëta
      - id: sss5ggcv
        sq: Unë votova për propozimin, ndërsa ai votoi kundër.
        en: I voted for the proposal, whereas he voted against.
        also:
          - (Unë) votova (për propozimin|pro propozimit), (ndërsa|kurse) ai (votoi) kundër.
      - id: s93trk3q
        sq: Le të kthehemi te propozimi i parë.
        en: Let's go back to the first proposal.
        also:
          - (Le|Hajde|) të (kthehemi|rikthehemi) (te propozimi i parë|tek propozimi i parë|në propozimin e parë).
          - (Le) t'i (kthehemi|rikthehemi) propozimit të parë.
      - id: s9anl9gy
        sq: Propozimi i parë mori dy vota, ndërsa i dyti pesë.
        en: The first proposal got two votes, whereas the second got five.
        also:
          - Propozimi i parë (mori|fitoi) dy vota, (ndërsa|kurse) i dyti (mori|fitoi|) pesë (vota).
story:
  title: Berat or Tirana?
  scene: The family meets to decide where the wedding will be. Era is in the chair, with a wooden spoon.
  lines:
    - who: era
      sq: "Qetësi! Tema e{of} debatit: ku do të bëhet dasma? Secili ka një minutë."
      en: "Silence! The topic of the debate: where will the wedding be held? Everyone has one minute."
    - who: sokol
      sq: Për mendimin tim, në Berat. Atje kemi rrënjët dhe, për më tepër, rakinë.
      en: In my opinion, in Berat. That's where we have our roots and, what's more, the raki.
    - who: drita
      sq: Të{you} respektoj, baba, megjithatë nuk jam dakord. Tenxheret e mia janë në Tiranë.
      en: I respect you, Dad; however, I don't agree. My pans are in Tirana.
    - who: sokol
      sq: Tenxheret udhëtojnë, ndërsa hardhitë jo.
      en: Pans can travel, whereas vines can't.
    - who: era
      sq: Argument i fortë. Ema, cila është pikëpamja jote?
      en: A strong argument. Ema, what's your point of view?
    - who: ema
      sq: Nga njëra anë, nuk dua të{to} zhgënjej gjyshin. Nga ana tjetër, Drita banon përballë.
      en: On the one hand, I don't want to disappoint Grandad. On the other hand, Drita lives opposite.
    - who: ema
      sq: Prandaj nuk votoj. Ndërsa Arbeni është pesë minuta larg.
      en: That's why I'm not voting. And as for Arben, he's five minutes away.
    - who: era
      sq: Një votë për Beratin, një për Tiranën. Duhet gjetur një kompromis.
      en: One vote for Berat, one for Tirana. A compromise must be found.
    - who: drita
      sq: Kudo, vetëm jo në Berat!
      en: Anywhere, just not in Berat!
    - who: sokol
      sq: Kudo, vetëm jo në Tiranë!
      en: Anywhere, just not in Tirana!
    - who: leo
      sq: Më falni, a keni një shkallë? Më{me} duhet për oborrin në Prizren.
      en: Excuse me, have you got a ladder? I need it for the courtyard in Prizren.
    - who: era
      sq: Prizreni nuk është as Berat, as Tiranë. Sa i madh është oborri?
      en: Prizren is neither Berat nor Tirana. How big is the courtyard?
    - who: leo
      sq: Shumë i madh, mirëpo është krejt bosh. Pse po{ing} më{me} shikoni të gjithë?
      en: Very big, and yet it's completely empty. Why are you all looking at me?
    - who: era
      sq: Kush është për propozimin e{of} Leos? Të gjithë! Miratohet!
      en: Who is for Leo's proposal? Everyone! Carried!
    - who: leo
      sq: Cilin propozim? Unë kërkova vetëm një shkallë!
      en: What proposal? I only asked for a ladder!
    - who: drita
      sq: Merre, bir. Do të të{you} duhet për dritat e{of} dasmës.
      en: Take it, son. You'll need it for the wedding lights.
glosses:
  - { id: wflz6e8s, sq: hérë pas hére, en: from time to time, pos: phrase }
  - { id: w81abdvn, sq: i kótë, en: pointless, pos: adjective, fem: e kótë }
  - { id: w5hcdnag, sq: vdes uríe, en: I starve; I die of hunger, pos: phrase }
forms:
  diskutoj: { diskutónim: we were discussing, diskutójmë: we discuss }
  ftohem: { u ftoh: it went cold; he/she caught a cold }
  shpreh: { shpréhë: he/she express (subjunctive), shpréhin: they express }
  darkë: { dárke: dinner (after a preposition) }
  pikëpamje: { pikëpámjen: the point of view (object), pikëpámje: "points of view" }
  dal: { dílnim: we were going out; go out (after të in the past) }
  fakt: { fáktet: the facts }
  vërtetoj: { vërtetósh: you prove (subjunctive) }
  besoj: { besó: believe (command) }
  kritikoj: { kritikósh: you criticise (subjunctive) }
  i ri: { të rínjtë: the young; young people }
  iki: { íkin: they leave }
  marr vesh: { mérremi vesh: we agree; we understand each other }
  votoj: { votójmë: we vote, votói: he/she voted }
  përfundim: { përfundímin: the conclusion (object) }
  propozim: { propozímin: the proposal (object) }
  debat: { debátit: "(of, to) the debate", debáti: "the debate; (of, to) a debate" }
  tenxhere: { tenxhéret: the pans }
  udhëtoj: { udhëtójnë: they travel }
  hardhi: { hardhítë: the vines }
  banoj: { banón: you live; he/she lives }
  oborr: { obórrin: the courtyard (object) }
  mendoj: { mendójnë: they think }
  dëgjoj: { dëgjósh: you listen (subjunctive) }
  ide: { idénë: the idea (object) }
  mal: { máli: the mountain; the mountains }
  hap: { hápur: opened; openly }
  bind: { bind: I persuade; it convinces }
  plak: { pléqtë: the old; old people }
  pajtohem: { pajtóhem: I make up (after a quarrel); I agree }
  mendim: { mendímet: the thoughts; the opinions }
  kundërshtoj: { kundërshtósh: you contradict (subjunctive) }
  pranoj: { pranósh: you admit; you accept (subjunctive) }
  fitoj: { fitójnë: they earn; they win }
  i lartë: { të lárta: high (feminine plural) }
  tregoj: { tregójnë: they show; they tell }
  qëllim: { qëllímin: the purpose (object) }
  ke të drejtë: { kémi të dréjtë: we are right }
  respekt: { respéktin: the respect (object) }
  kuptoj: { kuptói: he/she understood }
  bie dakord: { bíem dakórd: we agree }
  vdes urie: { vdésësh uríe: (that you) starve }
  ha: { ha: you eat; he/she eats; eat! }
  shumë: { shúmë: "too (much, many)" }
  u/self: { u: "oneself (before a participle)" }
  zihem: { zë́në: "I quarrel (participle); quarrelling (after pa u)" }
  anë: { ánë: "sides" }
  bie: { bínte: "it was falling; it was ringing; fall (after të in the past)" }
  fjalë: { fjálë: "words" }
  marr: { móri: "he/she took; he/she/it got" }
  bëhem: { bë́het: "he/she/it becomes; it gets; it is done; it is held" }
  kudo: { kudó: "anywhere" }
  herë: { hérë: "times" }
  qetësi: { qetësí: "silence" }
  ndërsa: { ndërsá: "as for" }
  vij: { vjen: "you come; he/she/it comes; më vjen keq: I am sorry" }
names: [ Berátin, Léos ]
