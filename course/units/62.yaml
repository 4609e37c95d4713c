id: u800k876
title: Money and business
titleSq: Paratë dhe biznesi
pic: chart-increasing
reasons: []
lessons:
  - id: l644utrt
    title: Parts of the whole
    words:
      - { id: wfpndhb0, sq: për qind, en: per cent, pos: phrase, also: [ përqind ] }
      - { id: woeoewqc, sq: përqíndje, en: percentage, pos: noun, gender: f, def: përqíndja, pl: përqíndje }
      - { id: wn8jahfz, sq: një e tréta, en: a third, pos: phrase }
      - { id: whsf9s6v, sq: dyfísh, en: double; twice as much, pos: adverb }
      - { id: w71q2tlp, sq: sasí, en: quantity, pos: noun, gender: f, def: sasía, pl: sasí }
      - { id: w1012w48, sq: mesatár, en: average, pos: adjective, fem: mesatáre }
    sentences:
      - id: spglpsrg
        sq: Sot të gjitha këpucët janë me tridhjetë për qind ulje.
        en: Today all the shoes are thirty per cent off.
        also:
          - Sot (të gjitha|gjithë) këpucët (janë me|kanë) (tridhjetë (për qind|përqind) (ulje|zbritje)|(ulje|zbritje) tridhjetë (për qind|përqind)).
          - (Të gjitha|Gjithë) këpucët (janë me|kanë) tridhjetë (për qind|përqind) (ulje|zbritje) sot.
          - Sot (të gjitha|gjithë) këpucët janë tridhjetë (për qind|përqind) më (lirë|të lira).
      - id: sh28iqpp
        sq: Një e treta e{of} rrogës më{me} shkon për ushqim.
        en: A third of my salary goes on food.
        also:
          - Një e treta e (rrogës|pagës) (më|sime) (shkon|ikën) për (ushqim|ushqime).
        gap: rrogës / rroga / rrogën
      - id: s1p4o3hu
        sq: Në gusht hotelet në breg të{of} detit kushtojnë dyfish.
        en: In August the hotels by the sea cost double.
        also:
          - Në gusht hotelet (në breg të detit|buzë detit|pranë detit|në bregdet) kushtojnë (dyfish|dyfishin|dy herë më shumë).
          - Hotelet (në breg të detit|buzë detit|pranë detit|në bregdet) kushtojnë (dyfish|dyfishin|dy herë më shumë) në gusht.
      - id: s2hzbrwe
        sq: Sa është përqindja që merr agjencia?
        en: What is the percentage that the agency takes?
        also:
          - (Sa|Cila) është përqindja që (merr|mban) agjencia?
          - (Çfarë përqindjeje|Sa përqindje|Ç'përqindje) (merr|mban) agjencia?
        gap: përqindja / përqindjen / përqindjes
      - id: sieiqga9
        sq: Për sasi të mëdha ju bëjmë një çmim më{more} të mirë.
        en: For large quantities we give you (polite) a better price.
        also:
          - Për sasi të mëdha (ne) ju (bëjmë|japim|ofrojmë) (një) çmim më të mirë.
          - (Ne) ju (bëjmë|japim|ofrojmë) (një) çmim më të mirë për sasi të mëdha.
      - id: ss2ph45b
        sq: Paga mesatare u rrit me tetë për qind.
        en: The average wage rose by eight per cent.
        also:
          - (Paga|Rroga) mesatare (u rrit|është rritur) (me) tetë (për qind|përqind).
        gap: mesatare / mesatar / mesatarë
      - id: sv9gdja0
        sq: Para{before} Krishtlindjeve biletat kushtojnë dyfish.
        en: Before Christmas the tickets cost double.
        also:
          - (Para|Përpara) (Krishtlindjeve|Krishtlindjes) biletat kushtojnë (dyfish|dyfishin|dy herë më shumë).
          - Biletat kushtojnë (dyfish|dyfishin|dy herë më shumë) (para|përpara) (Krishtlindjeve|Krishtlindjes).
      - id: s1clvy24
        sq: Dyzet për qind e{of} klientëve paguajnë me kartë.
        en: Forty per cent of the customers pay by card.
        also:
          - Dyzet (për qind|përqind) e klientëve paguajnë me kartë.
          - Dyzet (për qind|përqind) e klientëve paguan me kartë.
  - id: lrnfs8g4
    title: The household budget
    words:
      - { id: wml4zn6q, sq: buxhét, en: budget, pos: noun, gender: m, def: buxhéti, pl: buxhéte }
      - { id: w58a72n9, sq: të árdhura, en: income, pos: noun, gender: f, def: të árdhurat, note: Plural only. }
      - { id: w2adbj8o, sq: shpenzím, en: expense, pos: noun, gender: m, def: shpenzími, pl: shpenzíme, pic: money-with-wings }
      - { id: wcixyiie, sq: kursím, en: saving, pos: noun, gender: m, def: kursími, pl: kursíme }
      - { id: w25bfkcz, sq: mujór, en: monthly, pos: adjective, fem: mujóre }
      - { id: wtsp3qls, sq: plus, en: plus, pos: adverb, pic: plus }
    sentences:
      - id: sw7pcfb7
        sq: Buxheti i{of} dasmës mbaroi që javën e parë.
        en: The wedding budget ran out in the very first week.
        also:
          - Buxheti (i dasmës|për dasmën) (mbaroi|u mbarua) që (në) javën e parë.
          - Që (në) javën e parë (mbaroi|u mbarua) buxheti i dasmës.
      - id: sryyw604
        sq: Shpenzimet tona janë më{more} të mëdha se të ardhurat.
        en: Our expenses are greater than our income.
        also:
          - Shpenzimet (tona janë|i kemi) më të (mëdha|larta) (se|sesa) të ardhurat (tona).
        gap: janë / është / kanë
      - id: s56a5t4e
        sq: Qiraja mujore është katërqind euro, plus uji dhe dritat.
        en: The monthly rent is four hundred euros, plus water and electricity.
        also:
          - Qiraja mujore është katërqind euro, plus (uji|ujin) (dhe|e) dritat.
          - Qiraja (mujore është katërqind euro|është katërqind euro në muaj), plus uji (dhe|e) (dritat|energjia (elektrike)|rryma|korrenti).
          - Qiraja mujore është katërqind euro, plus (ujin (dhe|e) (energjinë (elektrike)|rrymën|korrentin)|ujë (dhe|e) (drita|rrymë|energji (elektrike))).
        gap: mujore / mujor / muaj
      - id: shwpsae6
        sq: Gjysmën e{of} kursimeve e{it} shpenzova për çatinë.
        en: I spent half of my savings on the roof.
        also:
          - (Unë) (e) (shpenzova|harxhova) gjysmën e kursimeve (të mia) për çatinë.
          - Gjysmën e kursimeve (të mia) e (shpenzova|harxhova) për çatinë.
        gap: kursimeve / kursimet / kursime
      - id: ssi3tipk
        sq: Përpiqemi të{to} lëmë mënjanë dhjetë për qind të{of} të ardhurave.
        en: We try to put aside ten per cent of our income.
        also:
          - (Ne) (përpiqemi|mundohemi) të (lëmë mënjanë|vëmë mënjanë|heqim mënjanë|kursejmë) dhjetë (për qind|përqind) të të ardhurave (tona).
      - id: s8eh0mc6
        sq: Kafeja është shpenzimi më{more} i madh në buxhetin tim mujor.
        en: Coffee is the biggest expense in my monthly budget.
        also:
          - (Kafeja|Kafja) është shpenzimi më i madh (në buxhetin|i buxhetit) tim mujor.
          - Shpenzimi më i madh (në buxhetin|i buxhetit) tim mujor është (kafeja|kafja).
      - id: s4iacc4e
        sq: Këto kursime i{them} mbajmë si rezervë.
        en: We keep these savings as a reserve.
        also:
          - (Këto kursime (ne) i (mbajmë|ruajmë)|(Ne) (i) (mbajmë|ruajmë) këto kursime) (si|si një|për|) rezervë.
      - id: sv7qcqxq
        sq: Do të doja të{to} udhëtoja, por me këtë buxhet nuk mundem.
        en: I would like to travel, but on this budget I can't.
        also:
          - ((Unë) do (të) (doja|dëshiroja)|(Mua) do (të) më pëlqente) të (udhëtoja|udhëtoj), (por|po) (me këtë buxhet nuk (mundem|mund|kam mundësi)|nuk (mundem|kam mundësi) me këtë buxhet).
  - id: lp5oedjy
    title: Borrowing and paying
    words:
      - { id: wpy0sm04, sq: kredí, en: bank loan, pos: noun, gender: f, def: kredía, pl: kredí }
      - { id: wn2t84ni, sq: interés, en: interest, pos: noun, gender: m, def: interési, pl: interésa }
      - { id: w4hnbj8k, sq: këst, en: instalment, pos: noun, gender: m, def: kë́sti, pl: kë́ste }
      - { id: wd8mzlrz, sq: húa, en: on loan, pos: adverb, note: "Marr hua is \"I borrow\" and jap hua \"I lend\"." }
      - { id: w9hifcbn, sq: pagésë, en: payment, pos: noun, gender: f, def: pagésa, pl: pagésa, pic: credit-card }
      - { id: we8envem, sq: monédhë, en: coin; currency, pos: noun, gender: f, def: monédha, pl: monédha, pic: coin }
    sentences:
      - id: srxdzjxo
        sq: Morëm një kredi me katër për qind interes.
        en: We took out a loan at four per cent interest.
        also:
          - (Ne) (morëm|kemi marrë) (një) kredi me (katër (për qind|përqind) interes|interes katër (për qind|përqind)).
      - id: sl9xtclh
        sq: A mund ta paguaj frigoriferin me këste?
        en: Can I pay for the fridge in instalments?
        also:
          - (A) (mund|mundem) (ta|të) paguaj (frigoriferin me këste|me këste frigoriferin)?
          - Frigoriferin (a) mund ta paguaj me këste?
          - (A) (mund|mundem) të paguaj (për frigoriferin me këste|me këste për frigoriferin)?
        gap: këste / këstit / kësti
      - id: shglhx73
        sq: A mundesh të{to} më{me} japësh hua dy mijë lekë?
        en: Can you (informal) lend me two thousand lekë?
        also:
          - (A) (mund|mundesh) të më japësh ((hua|borxh) dy mijë lekë|dy mijë lekë (hua|borxh))?
          - (A) më jep (dot) ((hua|borxh) dy mijë lekë|dy mijë lekë (hua|borxh))?
          - (A) (mund|mundesh) të më huazosh dy mijë lekë?
        gap: japësh / marrësh / japë
      - id: sdumlu3o
        sq: Pagesa e{of} këstit të parë bëhet në janar.
        en: Payment of the first instalment is made in January.
        also:
          - Pagesa e këstit të parë (bëhet|kryhet) në (muajin) janar.
          - Në janar (bëhet|kryhet) pagesa e këstit të parë.
        gap: këstit / kësti / këstin
      - id: sq24m8wg
        sq: Në cilën monedhë dëshironi ta bëni pagesën?
        en: In which currency do you (polite) wish to make the payment?
        also:
          - (Në|Me) (cilën monedhë|çfarë monedhe|ç'monedhë) (dëshironi|doni) (ta|të) (bëni|kryeni) pagesën?
          - (Në|Me) (cilën valutë|çfarë valute) (dëshironi|doni) (ta|të) (bëni|kryeni) pagesën?
      - id: sxkxnbww
        sq: I{them} kemi paguar tashmë dy të tretat e{of} kredisë.
        en: We have already paid two thirds of the loan.
        also:
          - (Ne) (i) kemi (paguar|shlyer) (tashmë) dy të tretat e kredisë.
          - (Ne) tashmë (i) kemi (paguar|shlyer) dy të tretat e kredisë.
      - id: sadt6ljx
        sq: Pyeta në bankë për një kredi me interes të ulët.
        en: I asked at the bank about a low-interest loan.
        also:
          - (Unë) ((e) pyeta bankën|(pyeta|u interesova) (në bankë|te banka)) për (një) kredi me interes të ulët.
      - id: suxgkgft
        sq: Paratë që more hua duhet t'i kthesh.
        en: You (informal) must return the money that you borrowed.
        also:
          - (Ti) duhet (t'i|të) kthesh (paratë|lekët) që (i) (more|ke marrë) (hua|borxh).
          - (Paratë|Lekët) që (i) (more|ke marrë) (hua|borxh) duhet t'i kthesh.
  - id: l5fl9lij
    title: Starting a business
    words:
      - { id: w3jkb657, sq: sipërmárrës, en: entrepreneur, pos: noun, gender: m, def: sipërmárrësi, pl: sipërmárrës }
      - { id: wwfosele, sq: investój, en: I invest, pos: verb, past: investóva, part: investúar }
      - { id: whwvcfo7, sq: fitím, en: profit, pos: noun, gender: m, def: fitími, pl: fitíme }
      - { id: w5hi3a9g, sq: sigurím, en: insurance, pos: noun, gender: m, def: sigurími, pl: siguríme }
      - { id: wntvdy3c, sq: konkurréncë, en: competition (in business), pos: noun, gender: f, def: konkurrénca }
      - { id: wk396lzo, sq: i suksésshëm, en: successful, pos: adjective, fem: e suksésshme }
    sentences:
      - id: sae8rvww
        sq: Një sipërmarrës i suksesshëm nuk ka frikë nga konkurrenca.
        en: A successful entrepreneur isn't afraid of competition.
        also:
          - Një (sipërmarrës i suksesshëm|sipërmarrëse e suksesshme) nuk (ka frikë nga konkurrenca|e ka frikë konkurrencën|i trembet konkurrencës).
        gap: konkurrenca / konkurrencën / konkurrencës
      - id: sg1iaxg8
        sq: I{them} investuan të gjitha kursimet në një bujtinë.
        en: They invested all their savings in a guesthouse.
        also:
          - (Ata|Ato|) (i) (investuan|kanë investuar) (të gjitha|gjithë) kursimet (e tyre|e veta|) (në|te) një bujtinë.
      - id: sbkt6c1q
        sq: Fitimin do ta ndajmë në tri pjesë të barabarta.
        en: We'll divide the profit into three equal parts.
        also:
          - (Ne) do (ta|të) ndajmë fitimin në (tri|tre) pjesë të barabarta.
          - Fitimin do ta ndajmë në tre pjesë të barabarta.
        gap: Fitimin / Fitimi / Fitimit
      - id: stbvril4
        sq: Sigurimi mbulon vetëm një të katërtën e{of} dëmit.
        en: The insurance covers only a quarter of the damage.
        also:
          - (Sigurimi|Siguracioni) mbulon (vetëm|veç) (një të katërtën e|një çerek të|çerekun e) dëmit.
        gap: dëmit / dëmi / dëmin
      - id: suys9mwz
        sq: "Goni nuk ka konkurrencë: kafenetë e tjera i{them} kanë kushërinjtë."
        en: "Goni has no competition: his cousins have the other cafés."
        also:
          - "Goni nuk ka konkurrencë: kushërinjtë (e tij) (i) kanë kafenetë e tjera."
          - "Goni nuk ka konkurrencë: kafenetë e tjera i kanë kushërinjtë e tij."
      - id: sfitbrgq
        sq: Po të investosh tani, fitimi mund të{to} jetë{jam} dyfish.
        en: If you (informal) invest now, the profit may be double.
        also:
          - (Po të investosh|Nëse investon|Në qoftë se investon|Po investove) tani, fitimi mund të jetë (dyfish|i dyfishtë|dy herë më i madh).
      - id: siorqvzl
        sq: A e{it} ke paguar sigurimin e{of} makinës?
        en: Have you (informal) paid the car insurance?
        also:
          - (A) (ti) (e) (ke paguar|pagove) (sigurimin|siguracionin) e makinës?
          - (Sigurimin|Siguracionin) e makinës (a) e (ke paguar|pagove)?
      - id: sovsdyja
        sq: Kompania ka investuar miliona euro në këtë projekt.
        en: The company has invested millions of euros in this project.
        also:
          - (Kompania|Firma) (ka investuar|investoi) miliona euro (në këtë|te ky|për këtë) projekt.
          - Në këtë projekt (kompania|firma) ka investuar miliona euro.
  - id: l1fe5b8l
    title: Making and selling
    words:
      - { id: wm05ssme, sq: tregtí, en: trade; commerce, pos: noun, gender: f, def: tregtía }
      - { id: wcid8ouq, sq: prodhój, en: I produce, pos: verb, past: prodhóva, part: prodhúar }
      - { id: w1jva601, sq: eksportój, en: I export, pos: verb, past: eksportóva, part: eksportúar }
      - { id: wqxx1asq, sq: fabríkë, en: factory, pos: noun, gender: f, def: fabríka, pl: fabríka, pic: factory }
      - { id: w2suzqen, sq: pazár, en: bazaar; bargaining, pos: noun, gender: m, def: pazári, pl: pazáre, note: "Bëj pazar is \"I haggle\" or \"I do the shopping\"." }
      - { id: w56ewcao, sq: reklámë, en: advert, pos: noun, gender: f, def: rekláma, pl: rekláma }
    sentences:
      - id: s333q1t2
        sq: Kjo fabrikë prodhon dy mijë këmisha në ditë.
        en: This factory produces two thousand shirts a day.
        also:
          - Kjo fabrikë (prodhon|bën) dy mijë këmisha (në|çdo) ditë.
        gap: prodhon / prodhohet / prodhojnë
      - id: szlgc2bi
        sq: Gjysmën e{of} vajit e{it} eksportojmë, gjysmën e{it} mbajmë për vete.
        en: We export half of the oil and keep half for ourselves.
        also:
          - Gjysmën e vajit e eksportojmë (dhe|e|kurse) gjysmën (tjetër) e mbajmë për vete.
          - (Ne) (e) eksportojmë gjysmën e vajit (dhe|e) (gjysmën (tjetër) e mbajmë|(e) mbajmë gjysmën) për vete.
        gap: vajit / vaji / vajin
      - id: syrah7p8
        sq: Familja e tij merret me tregti prej shumë vitesh.
        en: His family has been in trade for many years.
        also:
          - Familja e tij (merret|është marrë) me tregti (prej shumë vitesh|prej vitesh|për shumë vite).
          - Prej shumë vitesh familja e tij merret me tregti.
          - Familja e tij ka shumë (vite|vjet) që merret me tregti.
      - id: skfe7ntv
        sq: Mos e{it} bli qilimin pa{pa} bërë{bëj} pak pazar.
        en: Don't buy the rug without haggling a bit. (informal)
        also:
          - Mos (e) (bli|blej) qilimin pa bërë (pak|një çikë) pazar.
          - Qilimin mos e (bli|blej) pa bërë (pak|një çikë) pazar.
          - Mos (e) (bli|blej) tapetin pa bërë (pak|një çikë) pazar.
      - id: sxddt90c
        sq: Reklama më{more} e mirë është një klient i kënaqur.
        en: The best advert is a satisfied customer.
        also:
          - (Një klient|Klienti) i kënaqur është reklama më e mirë.
          - Reklama më e mirë është klienti i kënaqur.
      - id: scfru76m
        sq: Këto këpucë prodhohen në Shqipëri dhe eksportohen në Itali.
        en: These shoes are produced in Albania and exported to Italy.
        also:
          - Këto këpucë (prodhohen|bëhen) në Shqipëri (dhe|e) eksportohen në Itali.
        gap: prodhohen / prodhojnë / prodhohet
      - id: sto5v4i6
        sq: Bëj pak pazar para se të{to} biesh dakord.
        en: Haggle a bit before you agree. (informal)
        also:
          - Bëj (pak|një çikë) pazar (para|përpara) se të (biesh dakord|pranosh).
          - (Para|Përpara) se të (biesh dakord|pranosh), bëj (pak|një çikë) pazar.
      - id: skry3sw7
        sq: Fabrika prodhon çanta, por lëkurën e{it} blen në Itali.
        en: The factory produces bags, but it buys the leather in Italy.
        also:
          - Fabrika (prodhon|bën) çanta, (por|po) (lëkurën e blen|(e) blen lëkurën) në Itali.
  - id: lrmkj9ga
    title: The economy
    words:
      - { id: w5ha7arb, sq: ekonomí, en: economy, pos: noun, gender: f, def: ekonomía, pl: ekonomí }
      - { id: wiebza24, sq: táksë, en: tax, pos: noun, gender: f, def: táksa, pl: táksa }
      - { id: wofzndn6, sq: rrítje, en: growth; rise, pos: noun, gender: f, def: rrítja, pl: rrítje, pic: chart-increasing }
      - { id: wq94cybd, sq: miliárd, en: billion, pos: noun, gender: m, def: miliárdi, pl: miliárdë }
      - { id: wsbafe8n, sq: financiár, en: financial, pos: adjective, fem: financiáre }
      - { id: w2eez6m8, sq: llogarít, en: I calculate, pos: verb, past: llogaríta, part: llogarítur, pic: abacus, also: [ llogaris ] }
    sentences:
      - id: sko4daov
        sq: Ekonomia pati një rritje prej tre për qind.
        en: The economy had growth of three per cent.
        also:
          - Ekonomia (pati|kishte|ka pasur|shënoi) (një) rritje (prej|me|) tre (për qind|përqind).
          - Ekonomia u rrit (me) tre (për qind|përqind).
      - id: st805gmn
        sq: A janë të përfshira taksat në këtë çmim?
        en: Are taxes included in this price?
        also:
          - (A) (janë të përfshira|janë përfshirë|përfshihen) taksat në këtë çmim?
          - Taksat (a) (janë të përfshira|janë përfshirë|përfshihen) në këtë çmim?
          - (A) janë taksat të përfshira në këtë çmim?
        gap: taksat / taksave / taksën
      - id: s9zytujp
        sq: Autostrada e re kushtoi gati një miliard euro.
        en: The new motorway cost nearly a billion euros.
        also:
          - Autostrada e re (kushtoi|ka kushtuar) (gati|pothuajse|thuajse|afërsisht|afro) një miliard euro.
        gap: miliard / milion / mijë
      - id: s33f44su
        sq: Pas dasmës do të kemi nevojë për ndihmë financiare.
        en: After the wedding we will need financial help.
        also:
          - (Pas|Mbas) dasmës ((ne) do (të) kemi nevojë për|do (të) na duhet) ndihmë financiare.
          - ((Ne) do (të) kemi nevojë për|Do (të) na duhet) ndihmë financiare (pas|mbas) dasmës.
        gap: financiare / financiar / financiarë
      - id: sah0melt
        sq: A e{it} ke llogaritur sa taksa duhet të{to} paguash?
        en: Have you (informal) calculated how much tax you have to pay?
        also:
          - (A) (ti) (e) (ke llogaritur|llogarite) (se) sa (taksa|taksë) duhet të paguash?
          - (A) (ti) (e) (ke llogaritur|llogarite) (se) sa tatim duhet të paguash?
      - id: srlgmtdj
        sq: Rritja e{of} çmimeve po{ing} e{it} dëmton ekonominë e{of} vendit.
        en: The rise in prices is damaging the country's economy.
        also:
          - Rritja e çmimeve (po (e) dëmton|(e) dëmton|është duke (e) dëmtuar) ekonominë e (vendit|shtetit).
      - id: s6tsf5c7
        sq: Ekonomia po{ing} rritet, por rrogat mbeten të ulëta.
        en: The economy is growing, but wages remain low.
        also:
          - Ekonomia (po rritet|rritet|është duke u rritur|është në rritje), (por|po|mirëpo) (rrogat|pagat) (mbeten|ngelen|qëndrojnë) të ulëta.
      - id: sb8s87io
        sq: Çdo ndryshim i{of} taksave i{them} prek bizneset e vogla.
        en: Every change in taxes affects small businesses.
        also:
          - Çdo ndryshim (i taksave|në taksa) ((i) prek|ndikon (te|tek|në)) bizneset e vogla.
story:
  title: Ten per cent
  scene: Goni's café. The guest list has reached four hundred and twenty, and Goni is quoting for the food.
  lines:
    - who: arben
      sq: Goni, kemi katërqind e{and} njëzet të ftuar dhe buxhet për tridhjetë.
      en: Goni, we have four hundred and twenty guests and a budget for thirty.
    - who: goni
      sq: Mos u bëj merak! Ushqimi kushton një milion lekë, por për ju ka ulje.
      en: Don't worry! The food costs a million lekë, but for you there's a discount.
    - who: arben
      sq: Një milion? Do të na duhet një kredi me njëqind këste!
      en: A million? We'll need a loan with a hundred instalments!
    - who: goni
      sq: "Prit. Mishin e{it} sjell një kushëri: ju heq njëzet për qind nga fatura."
      en: "Wait. A cousin is bringing the meat: he's taking twenty per cent off your bill."
    - who: ema
      sq: Nga e gjithë fatura? Po{ing} e{it} shkruaj.
      en: Off the whole bill? I'm writing it down.
    - who: goni
      sq: "Shkruaje! Një tjetër prodhon verë{wine}: ai ju heq një të katërtën."
      en: "Write it down! Another one produces wine: he's taking off a quarter."
    - who: goni
      sq: "Ai me fabrikën e{of} djathit nuk e{it} duron konkurrencën: tridhjetë për qind."
      en: "The one with the cheese factory can't stand competition: thirty per cent."
    - who: arben
      sq: Po{but} torta?
      en: And the cake?
    - who: goni
      sq: Njëzet e{and} pesë, po të ketë sipër një reklamë të vogël.
      en: Twenty-five, if it has a small advert on top.
    - who: goni
      sq: Plus dhjetë për qind nga unë, se ju kam si familje.
      en: Plus ten per cent from me, because you're like family.
    - who: ema
      sq: "Faleminderit, Goni. I{them} llogarita: bëjnë njëqind e{and} dhjetë për qind."
      en: "Thank you, Goni. I've added them up: they make a hundred and ten per cent."
    - who: goni
      sq: E{it} sheh? Askush në Tiranë nuk ta jep këtë përqindje!
      en: You see? Nobody in Tirana gives you that percentage!
    - who: ema
      sq: Domethënë, ti na ke borxh njëqind mijë lekë.
      en: In other words, you owe us a hundred thousand lekë.
    - who: goni
      sq: Si? Po{but} fitimi im ku shkoi?
      en: What? And where has my profit gone?
    - who: ema
      sq: Mos u bëj merak. Mund të{to} paguash me këste, pa{pa} interes.
      en: Don't worry. You can pay in instalments, interest-free.
    - who: goni
      sq: Dyzet kushërinj kam, dhe asnjëri nuk studioi për ekonomi!
      en: Forty cousins I've got, and not one of them studied economics!
glosses:
  - { id: wvob6hqq, sq: présje, en: comma; decimal point, pos: noun, gender: f, def: présja }
  - { id: wbwtbugm, sq: páre, en: money (informal; usual in Kosovo), pos: noun, gender: f, def: párja }
  - { id: wtyt9ym3, sq: rezérvë, en: reserve; spare, pos: noun, gender: f, def: rezérva }
  - { id: wvkmlh26, sq: bíe dakórd, en: I come to an agreement, pos: phrase }
forms:
  i tretë: { të trétat: thirds, të trétën: the third (feminine object) }
  i katërt: { e kátërta: the fourth; quarter, të kátërtën: the fourth; quarter (object) }
  rrogë: { rrógës: of the salary, rrógat: the wages }
  rritem: { u rrit: it rose; he/she grew up, rrítet: he/she/it grows; it rises }
  hotel: { hotélet: the hotels }
  shpenzim: { shpenzímet: the expenses }
  kursim: { kursímeve: of the savings, kursímet: the savings }
  përpiqem: { përpíqemi: we try }
  të ardhura: { të árdhurave: of the income }
  buxhet: { buxhétin: the budget (object) }
  mund: { múndesh: you can }
  këst: { kë́stit: of the instalment }
  pagesë: { pagésën: the payment (object) }
  kredi: { kredísë: of the loan }
  investoj: { investúan: they invested, investósh: (that you) invest }
  fitim: { fitímin: the profit (object) }
  ndaj: { ndájmë: we divide; we share }
  i barabartë: { të barabárta: equal (feminine plural) }
  mbuloj: { mbulón: you cover; he/she/it covers }
  dëm: { dë́mit: of the damage }
  kafene: { kafenétë: the cafés }
  prodhoj: { prodhón: you produce; he/she/it produces, prodhóhen: they are produced }
  vaj: { vájit: of the oil }
  eksportoj: { eksportójmë: we export, eksportóhen: they are exported }
  vetja: { véte: oneself (after a preposition) }
  merrem: { mérret: he/she/it deals (with); it is taken }
  përfshij: { të përfshíra: included (feminine plural) }
  taksë: { táksat: the taxes, táksave: "(of, to) the taxes" }
  kushtoj: { kushtói: it cost }
  çmim: { çmímeve: of the prices }
  dëmtoj: { dëmtón: you damage; he/she/it damages }
  ekonomi: { ekonomínë: the economy (object), ekonomí: economics }
  fabrikë: { fabríkën: the factory (object) }
  djathë: { djáthit: of the cheese }
  duroj: { durón: you put up with; he/she puts up with }
  konkurrencë: { konkurréncën: the competition (object) }
  studioj: { studiói: he/she studied }
  dritë: { drítat: the lights; the electricity }
  Krishtlindje: { Krishtlíndjeve: (of) Christmas }
  udhëtoj: { udhëtója: I was travelling; (I would) travel }
  kthej: { kthesh: (that you) return; give back }
  sigurim: { sigurímin: the insurance (object) }
  milion: { milióna: millions }
  lëkurë: { lëkúrën: the leather; the skin (object) }
  i ulët: { të úlëta: low (feminine plural) }
  biznes: { biznéset: the businesses }
  bie dakord: { bíesh dakórd: (that you) agree }
  dua: { dója: I wanted; (I would) like }
  prek: { prek: you touch; he/she/it touches; it affects }
  heq: { heq: you take off; he/she takes off }
  bëj: { bëj: do; make (command) }
  mendoj: { mendóve: you thought }
  pagë: { págës: "(of, to) the wage" }
  mbaroj: { mbarói: he/she finished; it ran out }
  që: { që: that; who; which; since (a time); as early as }
  në: { në: in; to; at; on; per }
  kam: { páti: he/she had; it had }
  prej: { prej: from; made of; for; since (of time); of (an amount) }
  borxh: { borxh: 'debt; owed (kam borxh is "I owe")' }
  si: { si: "how; like, as; what?" }
  shkoj: { shkói: he/she went; it went }
  jap: { dháshë: I gave; I paid }
  nga: { nga: from; by; towards; where from; of (after frikë) }
  lë: { lë́më: we leave; we let; we put (aside) }
  hua: { húa: on loan; lend (with jap); borrow (with marr) }
