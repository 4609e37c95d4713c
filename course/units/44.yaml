id: u59tqyr0
title: The match
titleSq: Ndeshja
pic: soccer-ball
reasons: []
lessons:
  - id: linu85xq
    title: At the stadium
    words:
      - { id: wt26re80, sq: ndéshje, en: match (in sport), pos: noun, gender: f, def: ndéshja, pl: ndéshje }
      - { id: wpd3i3x3, sq: skuádër, en: team; squad, pos: noun, gender: f, def: skuádra, pl: skuádra, also: [ ekip ] }
      - { id: whcmurzv, sq: lojtár, en: player, pos: noun, gender: m, def: lojtári, pl: lojtárë, pic: person-bouncing-ball }
      - { id: w974iumd, sq: tifóz, en: fan; supporter, pos: noun, gender: m, def: tifózi, pl: tifózë }
      - { id: wgr98xm1, sq: stadiúm, en: stadium, pos: noun, gender: m, def: stadiúmi, pl: stadiúme, pic: stadium }
      - { id: w3vn6da8, sq: tashmë́, en: already; by now, pos: adverb }
    sentences:
      - id: so6os10x
        sq: Ndeshja sapo ka filluar.
        en: The match has just started.
        also:
          - Ndeshja sapo (filloi|nisi|ka nisur).
          - Sapo (filloi|ka filluar|nisi) ndeshja.
        gap: sapo / ende / kurrë
      - id: stjj2d8z
        sq: Stadiumi është tashmë plot.
        en: The stadium is already full.
        also:
          - (Tashmë stadiumi është|Stadiumi tashmë është) plot.
          - Stadiumi (është plot|është mbushur|u mbush) tashmë.
          - (Stadiumi është tashmë|Stadiumi tashmë është|Tashmë stadiumi është) i mbushur (plot).
        gap: tashmë / ende / rrallë
      - id: szbs2kzp
        sq: Lojtarët nuk kanë dalë ende.
        en: The players haven't come out yet.
        also:
          - Lojtarët (ende|akoma) nuk kanë dalë.
          - Lojtarët nuk kanë dalë akoma.
          - (Ende|Akoma) nuk kanë dalë lojtarët.
        gap: ende / sapo / shpesh
      - id: sxgrow1b
        sq: Me cilën skuadër je?
        en: Which team do you support?
        also:
          - (Ti) me (cilën skuadër|cilin ekip) je (tifoz|tifoze)?
          - Me (cilën skuadër|cilin ekip) jeni?
          - (Ti) me (cilën skuadër|cilin ekip) je?
          - (Cilën skuadër|Cilin ekip) (mbështet|mbështetni)?
          - Për (cilën skuadër|cilin ekip) (bën|bëni) tifo?
          - Me (cilën skuadër|cilin ekip) jeni (tifoz|tifoze|tifozë)?
      - id: sf797qn7
        sq: Jam tifoz i{of} kësaj skuadre prej dhjetë vjetësh.
        en: I have been a fan of this team for ten years.
        also:
          - (Unë) jam (tifoz i|tifoze e) (kësaj skuadre|këtij ekipi) prej dhjetë (vjetësh|vitesh).
          - (Kam|Ka) dhjetë (vjet|vite) që jam (tifoz i|tifoze e) (kësaj skuadre|këtij ekipi).
      - id: s631xbb7
        sq: Tifozët kënduan gjatë gjithë ndeshjes.
        en: The fans sang throughout the match.
        also:
          - Tifozët (kënduan|kanë kënduar|këndonin) (gjatë gjithë ndeshjes|gjithë ndeshjen|tërë ndeshjen).
          - Gjatë gjithë ndeshjes tifozët kënduan.
      - id: smqmbow6
        sq: Sapo pashë një lojtar të famshëm te stadiumi.
        en: I've just seen a famous player at the stadium.
        also:
          - (Unë) sapo (pashë|kam parë) një (lojtar|futbollist) të (famshëm|njohur) (te stadiumi|në stadium).
      - id: sf9tlqa8
        sq: Sapo dalin lojtarët, tifozët fillojnë të{to} këndojnë.
        en: As soon as the players come out, the fans start to sing.
        also:
          - (Sapo|Posa) (dalin lojtarët|lojtarët dalin), tifozët (fillojnë|nisin) të këndojnë.
          - Tifozët (fillojnë|nisin) të këndojnë (sapo|posa) (dalin lojtarët|lojtarët dalin).
          - Sa dalin lojtarët, tifozët (fillojnë|nisin) të këndojnë.
  - id: l71dju5h
    title: Goal!
    words:
      - { id: wlh5188d, sq: gol, en: goal, pos: noun, gender: m, def: góli, pl: góla, pic: goal-net }
      - { id: w8t1ssnh, sq: shënój, en: I score; I note down, pos: verb, past: shënóva, part: shënúar }
      - { id: w37hqbrr, sq: gjúaj, en: I shoot; I kick; I hunt, pos: verb, past: gjúajta, part: gjúajtur }
      - { id: wotesj42, sq: portiér, en: goalkeeper, pos: noun, gender: m, def: portiéri, pl: portiérë }
      - { id: wc2py619, sq: fort, en: hard; loudly, pos: adverb }
      - { id: wy18oxso, sq: saktësísht, en: exactly, pos: adverb, also: [ pikërisht, tamam ] }
    sentences:
      - id: s2kzstxk
        sq: Kush e{it} shënoi golin e parë?
        en: Who scored the first goal?
        also:
          - Kush (e) (shënoi|bëri) golin e parë?
          - Golin e parë kush e (shënoi|bëri)?
      - id: sswwpkke
        sq: Gjuaj më{more} fort!
        en: Shoot harder!
        also:
          - (Gjuaje|Gjuani|Godit|Godite) më fort!
        gap: fort / forcë / forta
      - id: sma4klyf
        sq: Portieri sot po{ing} luan shumë keq.
        en: The goalkeeper is playing very badly today.
        also:
          - Sot portieri po luan shumë keq.
          - Portieri (po luan|është duke luajtur) shumë keq sot.
        gap: keq / keqe / këqij
      - id: sl7oflvj
        sq: Sapo shënuam dhe ti nuk e{it} pe!
        en: We've just scored and you didn't see it!
        also:
          - (Ne) sapo (shënuam|bëmë gol|shënuam gol) (dhe|e) (ti) nuk e pe!
          - (Ne) sapo (shënuam|bëmë gol) (dhe|e) (ju) nuk e patë!
          - (Ne) sapo kemi (shënuar|shënuar gol|bërë gol) (dhe|e) ((ti) nuk e pe|(ju) nuk e patë)!
        gap: Sapo / Ende / Rrallë
      - id: srpky4m4
        sq: Nuk e{it} di saktësisht kur fillon.
        en: I don't know exactly when it starts.
        also:
          - (Unë) nuk (e) di (saktësisht|tamam|saktë|me saktësi) (se) kur (fillon|nis).
      - id: scjyvr98
        sq: Ai gjuajti fort, por portieri e{it} priti topin.
        en: He shot hard, but the goalkeeper stopped the ball.
        also:
          - (Ai) (gjuajti|goditi) fort, (por|po) portieri (e) (priti|ndaloi|kapi) topin.
          - (Ai) (gjuajti|goditi) fort, (por|po) portieri (e) ndali topin.
      - id: sc67at46
        sq: Sapo dola nga dhoma, ata bënë gol.
        en: As soon as I left the room, they scored a goal.
        also:
          - Sapo dola (unë) nga dhoma, (ata) (bënë|shënuan) (një) gol.
          - (Sa|Posa) dola (unë) nga dhoma, (ata) (bënë|shënuan) (një) gol.
      - id: sqrrylt7
        sq: Ai shënoi me një goditje të fortë.
        en: He scored with a powerful shot.
        also:
          - (Ai) (shënoi|shënoi gol|bëri gol) me një (goditje|gjuajtje) të (fortë|fuqishme).
  - id: lsvfj92o
    title: "What's the score?"
    words:
      - { id: wa5debt3, sq: fúshë, en: pitch; field, pos: noun, gender: f, def: fúsha, pl: fúsha }
      - { id: w3lvxk8v, sq: që nga, en: since, pos: preposition }
      - { id: w7wh5wvp, sq: sekóndë, en: second (of time), pos: noun, gender: f, def: sekónda, pl: sekónda, pic: stopwatch }
      - { id: wirifim1, sq: rezultát, en: result; score, pos: noun, gender: m, def: rezultáti, pl: rezultáte }
      - { id: w1rpalpe, sq: barazím, en: draw (in a match), pos: noun, gender: m, def: barazími, pl: barazíme, pic: heavy-equals-sign }
      - { id: w1c2m7jr, sq: gjyqtár, en: referee; judge, pos: noun, gender: m, def: gjyqtári, pl: gjyqtárë, also: [ arbitër ] }
    sentences:
      - id: s3npal3v
        sq: Sa është rezultati tani?
        en: What's the score now?
        also:
          - (Si|Cili) është rezultati tani?
          - Tani sa është rezultati?
          - Sa është tani rezultati?
      - id: szzvjsg3
        sq: Është ende barazim, një me një.
        en: It's still a draw, one all.
        also:
          - (Është akoma|Ende është|Akoma është|Janë ende|Jemi ende) barazim, një me një.
          - (Ende|Akoma) barazim, një me një.
        gap: ende / sapo / kurrë
      - id: sqacnkml
        sq: Nuk kemi fituar që nga shtatori.
        en: We haven't won since September.
        also:
          - (Ne) nuk kemi fituar (që nga shtatori|që në shtator|prej shtatorit|që prej shtatorit).
          - Që nga shtatori nuk kemi fituar.
          - (Ne) nuk fitojmë (që nga shtatori|që në shtator|prej shtatorit|që prej shtatorit).
        gap: shtatori / shtatorin / shtatorit
      - id: sym458aa
        sq: Kanë mbetur vetëm tridhjetë sekonda.
        en: There are only thirty seconds left.
        also:
          - (Kanë mbetur|Kanë ngelur|Mbeten) (vetëm|veç) (edhe) tridhjetë sekonda.
          - Vetëm tridhjetë sekonda kanë mbetur.
      - id: shlouhg0
        sq: Gjyqtari sapo e{it} nxori nga fusha.
        en: The referee has just sent him off the pitch.
        also:
          - (Gjyqtari|Arbitri) sapo e (nxori|ka nxjerrë|përjashtoi) (atë) (nga fusha|jashtë fushës).
      - id: s726ipcz
        sq: Bie shi që nga mëngjesi dhe fusha është liqen.
        en: It has been raining since the morning and the pitch is a lake.
        also:
          - (Po) bie shi (që nga mëngjesi|që në mëngjes|prej mëngjesit) (dhe|e) fusha është (një) liqen.
        gap: Bie / Bien / Bjerë
      - id: szi6zrh6
        sq: Goni po{ing} i{him} bërtet gjyqtarit prej një ore{orë}.
        en: Goni has been shouting at the referee for an hour.
        also:
          - Goni (po) i bërtet (gjyqtarit|arbitrit) (që) prej një ore.
          - Goni ka një orë (që i bërtet|që po i bërtet|duke i bërtitur) (gjyqtarit|arbitrit).
          - Ka një orë që Goni (po) i bërtet (gjyqtarit|arbitrit).
      - id: sr2d3z9z
        sq: Me këtë rezultat jemi të parët në grup.
        en: With this result we are first in the group.
        also:
          - Me këtë rezultat (ne) (jemi|dalim) (të parët|të parat) në grup.
          - (Ne) jemi (të parët|të parat) në grup me këtë rezultat.
          - Me këtë rezultat (ne) jemi (në vend të parë|në vendin e parë) në grup.
  - id: lerqt4j4
    title: In training
    words:
      - { id: wyz1xff5, sq: stërvítem, en: I train, pos: verb, past: u stërvíta, part: stërvítur, pic: person-lifting-weights }
      - { id: wgg26ilx, sq: trajnér, en: coach; trainer, pos: noun, gender: m, def: trajnéri, pl: trajnérë }
      - { id: wjf9tk5i, sq: fórcë, en: strength; force, pos: noun, gender: f, def: fórca, pl: fórca, pic: flexed-biceps, note: '"Forca!" is "Come on!"' }
      - { id: wdjbqxw4, sq: kapitén, en: captain, pos: noun, gender: m, def: kapiténi, pl: kapiténë }
      - { id: wdknwlc0, sq: vazhdimísht, en: constantly, pos: adverb }
      - { id: w3551vt3, sq: fuqí, en: power, pos: noun, gender: f, def: fuqía, pl: fuqí }
    sentences:
      - id: sw23sqor
        sq: Forca, djema, edhe pak!
        en: Come on, lads, a little more!
        also:
          - (Forca|Hajde|Hajdeni), (djema|çuna), edhe pak!
          - (Forca|Hajde|Hajdeni), djem, edhe pak!
      - id: s2ob6eut
        sq: Stërvitem me këtë trajner prej dy muajsh.
        en: I have been training with this coach for two months.
        also:
          - (Unë) (po) stërvitem me këtë trajner (që) prej dy muajsh.
          - (Kam|Ka) dy muaj që (po) stërvitem me këtë trajner.
          - Prej dy muajsh stërvitem me këtë trajner.
        gap: prej / nga / para
      - id: s8phb1at
        sq: Trajneri shikon vazhdimisht orën.
        en: The coach constantly looks at his watch.
        also:
          - Trajneri (e) (shikon|sheh) (vazhdimisht orën|orën vazhdimisht).
          - Trajneri vazhdimisht (shikon|sheh) orën.
          - Trajneri (vazhdimisht shikon|vazhdimisht sheh|shikon vazhdimisht|sheh vazhdimisht) orën e (tij|vet).
      - id: snfjgdzx
        sq: Nuk kam më{more} fuqi për të vrapuar.
        en: I have no strength left to run.
        also:
          - (Unë) nuk kam më (fuqi|forcë) (për të vrapuar|të vrapoj).
          - Nuk më ka mbetur (më) (fuqi|forcë) (për të vrapuar|të vrapoj).
      - id: so4x7999
        sq: Kapiteni ynë është tashmë dyzet vjeç.
        en: Our captain is already forty.
        also:
          - (Kapiteni ynë tashmë|Tashmë kapiteni ynë) është dyzet (vjeç).
          - Kapiteni ynë është dyzet vjeç tashmë.
        gap: tashmë / sapo / ende
      - id: sjlgzhla
        sq: Vajzat stërviten këtu që nga marsi.
        en: The girls have been training here since March.
        also:
          - Vajzat (po) stërviten këtu (që nga marsi|që në mars|prej marsit|që prej marsit).
          - Që nga marsi vajzat stërviten këtu.
        gap: stërviten / stërvitet / stërvitemi
      - id: smeeelpm
        sq: Kapiteni e{it} goditi topin me forcë.
        en: The captain struck the ball with force.
        also:
          - Kapiteni (e) (goditi|gjuajti) (topin me forcë|me forcë topin|fort topin|topin fort).
          - Kapiteni i ra (topit me forcë|me forcë topit|fort topit|topit fort).
      - id: ss2ypgl4
        sq: Trajneri ende nuk më{me} lejon të{to} luaj.
        en: The coach still doesn't let me play.
        also:
          - (Trajneri|Trajnerja) ((ende|akoma) nuk më (lejon|lë)|nuk më (lejon|lë) (ende|akoma)) të luaj.
  - id: llx3fq6k
    title: Never give up
    words:
      - { id: wpwbao1s, sq: luftój, en: I fight, pos: verb, past: luftóva, part: luftúar }
      - { id: wdbcibqp, sq: dorëzóhem, en: I give up, pos: verb, past: u dorëzóva, part: dorëzúar, pic: white-flag }
      - { id: wyw43jtr, sq: sulm, en: attack, pos: noun, gender: m, def: súlmi, pl: súlme }
      - { id: wqphsy6f, sq: mbrójtje, en: defence; protection, pos: noun, gender: f, def: mbrójtja, pl: mbrójtje, pic: shield }
      - { id: w1bobpqj, sq: plotësísht, en: fully, pos: adverb }
      - { id: wh9dq8iu, sq: krejt, en: completely, pos: adverb, also: [ krejtësisht, plotësisht ] }
    sentences:
      - id: s4nngv4f
        sq: Mos u dorëzoni, ka ende kohë!
        en: Don't give up, there is still time! (plural)
        also:
          - Mos u dorëzoni, (ka akoma|ende ka|akoma ka) kohë!
          - Mos u dorëzoni, ka kohë (ende|akoma)!
          - Mos hiqni dorë, (ka ende|ka akoma|ende ka|akoma ka) kohë!
        gap: ende / sapo / kurrë
      - id: s2pq4axj
        sq: Luftuam deri në sekondën e fundit.
        en: We fought until the last second.
        also:
          - (Ne) (luftuam|kemi luftuar) deri në sekondën e fundit.
      - id: s5n54x3b
        sq: Jam plotësisht dakord me trajnerin.
        en: I fully agree with the coach.
        also:
          - (Unë) jam (plotësisht|krejt|krejtësisht) dakord me trajnerin.
          - Pajtohem plotësisht me trajnerin.
        gap: plotësisht / plotë / plotësoj
      - id: s89ahizk
        sq: Sulmi luan mirë, kurse mbrojtja ende fle.
        en: The attack is playing well, whereas the defence is still asleep.
        also:
          - Sulmi (po) luan mirë, (kurse|ndërsa) mbrojtja (ende|akoma) (po) fle.
          - Sulmi (po) luan mirë, (kurse|ndërsa) mbrojtja (fle ende|fle akoma|është ende në gjumë).
          - Sulmi (po) luan mirë, (kurse|ndërsa) mbrojtja (po fle ende|po fle akoma|është akoma në gjumë).
        gap: mirë / mira / miri
      - id: sku029go
        sq: Portieri mbeti krejt vetëm.
        en: The goalkeeper was left completely alone.
        also:
          - Portieri (mbeti|ngeli) (krejt|krejtësisht|fare|plotësisht) (vetëm|i vetëm).
      - id: sw6nw7uz
        sq: Luan në sulm apo në mbrojtje?
        en: Do you play in attack or in defence?
        also:
          - (A) (luan|luani) në sulm apo (në) mbrojtje?
          - Ti luan në sulm apo (në) mbrojtje?
      - id: scscwp37
        sq: Kjo skuadër lufton fort dhe nuk dorëzohet lehtë.
        en: This team fights hard and doesn't give up easily.
        also:
          - (Kjo skuadër|Ky ekip) lufton (fort|shumë) (dhe|e) nuk dorëzohet (lehtë|kollaj|lehtësisht).
      - id: sx5kw7hw
        sq: Ata sulmojnë vazhdimisht, por ne luftojmë deri në fund.
        en: They attack constantly, but we fight to the end.
        also:
          - (Ata|Ato) (sulmojnë vazhdimisht|vazhdimisht sulmojnë|sulmojnë pa pushim), (por|po) (ne) luftojmë deri në fund.
          - Sulmojnë vazhdimisht, (por|po) (ne) luftojmë deri në fund.
  - id: llckronx
    title: Champions
    words:
      - { id: ww9w4ck1, sq: fitóre, en: victory, pos: noun, gender: f, def: fitórja, pl: fitóre, pic: trophy }
      - { id: wi1pora8, sq: húmbje, en: defeat; loss, pos: noun, gender: f, def: húmbja, pl: húmbje }
      - { id: wbygw3rb, sq: kampión, en: champion, pos: noun, gender: m, def: kampióni, pl: kampiónë, pic: 1st-place-medal }
      - { id: w2cvq51m, sq: bast, en: bet, pos: noun, gender: m, def: básti, pl: báste, note: '"Vë bast" is "I bet".' }
      - { id: wq2nu7qa, sq: shans, en: chance, pos: noun, gender: m, def: shánsi, pl: shánse }
      - { id: whhufqwz, sq: absolutísht, en: absolutely, pos: adverb }
    sentences:
      - id: skvlqrmb
        sq: Vë bast se do të fitojmë.
        en: I bet that we will win.
        also:
          - (Unë) vë bast (se|që) (ne) (do të|do) fitojmë.
          - Vë bast (se|që) fitojmë.
      - id: s41xefvu
        sq: Kjo është fitorja e parë që nga janari.
        en: This is the first victory since January.
        also:
          - (Kjo) është fitorja e parë (që nga janari|prej janarit|që prej janarit).
        gap: janari / janarit / janarin
      - id: s5w7opzv
        sq: Kemi ende një shans të vogël.
        en: We still have a small chance.
        also:
          - (Ne) (kemi ende|kemi akoma|ende kemi|akoma kemi) një (shans|mundësi) të vogël.
      - id: sdlt8q70
        sq: Tashmë jemi kampionë!
        en: We are already champions!
        also:
          - (Ne) (jemi tashmë|tashmë jemi) (kampionë|kampione)!
          - (Ne) jemi kampionë tashmë!
        gap: Tashmë / Ende / Sapo
      - id: shl8ki9o
        sq: Që nga ajo humbje, Goni nuk flet për futboll.
        en: Since that defeat, Goni hasn't talked about football.
        also:
          - (Që nga ajo humbje|Që prej asaj humbjeje), Goni nuk (flet|ka folur) (më) për futboll.
          - Goni nuk (flet|ka folur) (më) për (futboll|futbollin) që nga ajo humbje.
          - (Që nga ajo humbje|Që prej asaj humbjeje), Goni nuk (flet|ka folur) (më) për futbollin.
      - id: s5um59u3
        sq: E{it} meritojmë absolutisht këtë fitore.
        en: We absolutely deserve this victory.
        also:
          - (Ne) (e meritojmë absolutisht|absolutisht e meritojmë) këtë fitore.
          - Këtë fitore e meritojmë absolutisht.
          - (E meritojmë plotësisht këtë fitore|Këtë fitore e meritojmë plotësisht).
      - id: sxnbunml
        sq: E{it} presim këtë ditë prej vitesh.
        en: We have been waiting for this day for years.
        also:
          - (Ne) (po) (e) presim këtë ditë prej vitesh.
          - Prej vitesh (po) (e) presim këtë ditë.
          - (Kemi|Ka) vite që (e) presim këtë ditë.
          - (Ne) e kemi pritur këtë ditë (prej vitesh|për vite me radhë).
        gap: vitesh / vite / vitet
      - id: sonve879
        sq: Po të fitosh sot, bëhesh kampion.
        en: If you win today, you become champion.
        also:
          - (Po të fitosh|Nëse fiton|Po fitove) sot, (ti) (do të) bëhesh (kampion|kampione).
          - (Po të|Nëse) fitoni sot, (do të) bëheni (kampion|kampione|kampionë).
story:
  title: The lucky seat
  scene: Albania are two goals down, and everyone is watching at Goni's. Arben comes back in from taking a call.
  lines:
    - who: arben
      sq: Dola vetëm për një minutë. Pse po{ing} bërtisni kaq fort?
      en: I only went out for a minute. Why are you shouting so loudly?
    - who: leo
      sq: Sapo shënuam! Tani është dy me një.
      en: We've just scored! It's two-one now.
    - who: arben
      sq: Oh, harrova syzet jashtë. Vij për dhjetë sekonda.
      en: Oh, I left my glasses outside. Back in ten seconds.
    - who: goni
      sq: Gol! Barazim! Forca, Shqipëri!
      en: Goal! We're level! Come on, Albania!
    - who: arben
      sq: Prapë? Mjaft, tani nuk lëviz më{more} nga kjo karrige.
      en: Again? That's it, I'm not moving from this chair now.
    - who: ema
      sq: Interesante. Që nga fillimi, shënojmë pikërisht kur Arbeni është jashtë.
      en: Interesting. Since the start, we've scored exactly when Arben is outside.
    - who: goni
      sq: Arben, vëlla, sapo më{me} mbaruan limonët. Shko të{to} blesh ca.
      en: Arben, brother, I've just run out of lemons. Go and buy some.
    - who: arben
      sq: Ke ende një shportë plot! E{it} pres këtë ndeshje prej një viti!
      en: You've still got a full basket! I've been waiting for this match for a year!
    - who: leo
      sq: Kanë mbetur dy minuta. Skuadra ka nevojë për ty. Jashtë.
      en: There are two minutes left. The team needs you. Outside.
    - who: arben
      sq: Mirë, dorëzohem. Por jeni krejt të çmendur.
      en: All right, I give up. But you're completely mad.
    - who: leo
      sq: Kapiteni merr topin, gjuan… Gol! Fitore!
      en: The captain gets the ball, he shoots… Goal! Victory!
    - who: arben
      sq: Ja limonët. Ej, pse po{ing} më{me} ngrini{ngre} lart? Unë nuk pashë absolutisht asgjë!
      en: Here are the lemons. Hey, why are you lifting me up? I saw absolutely nothing!
    - who: goni
      sq: Lojtari më{more} i mirë i{of} ndeshjes! Të martën luajmë me Italinë. Ti shkon në Berat.
      en: Man of the match! On Tuesday we play Italy. You're going to Berat.
forms:
  orë: { órën: "the watch; the time (object)", óre: "hour (after para, pas or prej)" }
  prej: { prej: "for; since (of time)" }
  vrapoj: { vrapón: you run; he/she runs, vrapóni: run! (polite or plural); you run }
  gjuaj: { gjúan: you shoot; he/she shoots, gjúajti: he/she shot, gjúaj: I shoot; shoot! }
  muaj: { múajsh: "months (after prej, pas or para)" }
  kush: { kë: whom }
  lojtar: { lojtárët: the players }
  skuadër: { skuádre: "team (of, to, from)" }
  tifoz: { tifózët: the fans }
  ndeshje: { ndéshjes: "the match (of, to, during)" }
  shënoj: { shënói: he/she scored, shënúam: we scored, shënójmë: we score }
  gol: { gólin: the goal (object) }
  shoh: { pe: you saw }
  bëj: { bë́në: they did; they made }
  gjyqtar: { gjyqtárit: to or of the referee }
  djalë: { djéma: lads; boys }
  stërvitem: { stërvíten: they train }
  dorëzohem: { u dorëzóni: give up (after mos; polite or plural), dorëzóhet: he/she/it gives up }
  luftoj: { luftúam: we fought, luftón: you fight; he/she/it fights, luftójmë: we fight, luftóni: fight! (polite or plural); you fight }
  sekondë: { sekóndën: the second (object) }
  trajner: { trajnérin: the coach (object) }
  mbetem: { mbéti: he/she/it was left }
  meritoj: { meritójmë: we deserve }
  vit: { vítesh: "years (after prej, pas or para)" }
  bërtas: { bërtísni: you shout (polite or plural) }
  mbaroj: { mbarúan: they ran out; they finished }
  limon: { limónët: the lemons }
  blej: { blesh: you buy (after të) }
  ngre: { ngríni: you lift (polite or plural) }
  pres: { príti: he/she stopped (a ball); he/she waited }
  forcë: { fórca: come on!; the strength }
  këndoj: { këndójnë: they sing }
  i parë: { të párët: the first ones }
  lejoj: { lejón: you let; he/she lets }
  sulmoj: { sulmójnë: they attack }
  fitoj: { fitósh: you win; you earn (after të) }
  filloj: { fillúan: they began }
  dal: { dálin: they come out; they go out }
  fuqi: { fuqí: "strength" }
  edhe: { edhé: "even; more (before an amount)" }
  marr: { merr: "you take; he/she takes; take!; he/she gets" }
glosses:
  - { id: wwv2z912, sq: léhtë, en: easily; lightly, pos: adverb }
  - { id: ww9u8tg1, sq: kuqezínj, en: red-and-blacks (Albania's team), pos: noun, gender: m, def: kuqezínjtë }
  - { id: wy3p4xcf, sq: godítje, en: shot; blow, pos: noun, gender: f, def: godítja, pl: godítje }
  - { id: w4ms7wxp, sq: një me një, en: one all (a score), pos: phrase }
  - { id: wicuo1kg, sq: dy me një, en: two-one (a score), pos: phrase }
names: [ Italínë ]
