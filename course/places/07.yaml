title: Taxi
titleSq: Në taksi
pic: taxi
reasons: [ family, roots ]
scene: The teacher drives a taxi in Tirana. You are on your way to your grandmother's, and there is plenty of time to chat.
turns:
  - teacher:
      sq: Mirëdita! Ku t'ju çoj?
      en: Good afternoon! Where shall I take you?
    cue: Say "To this address, please."
    answer:
      sq: Në këtë adresë, ju lutem.
      en: To this address, please.
  - teacher:
      sq: Këtë rrugë nuk e{it} di. Çfarë ka aty afër?
      en: I don't know this street. What is there nearby?
    cue: Say that there is a school and a bakery.
    answer:
      sq: Ka një shkollë dhe një furrë.
      en: There's a school and a bakery.
  - teacher:
      sq: Te furra? E{it} di, sigurisht! Hipni!
      en: By the bakery? I know it, of course! Get in!
    cue: Ask how much it costs to get there.
    answer:
      sq: Sa kushton deri atje?
      en: How much is it to get there?
  - teacher:
      sq: Rreth pesëqind lekë. Sot ka shumë trafik.
      en: About five hundred lekë. There's a lot of traffic today.
    cue: Say "Never mind, I have time."
    answer:
      sq: S'ka gjë, kam kohë.
      en: Never mind, I have time.
  - teacher:
      sq: Sa mirë flisni shqip! Keni njeri këtu?
      en: How well you speak Albanian! Do you have anyone here?
    cue: Say yes, your grandmother lives here.
    answer:
      sq: Po{yes}, gjyshja ime jeton këtu.
      en: Yes, my grandmother lives here.
  - teacher:
      sq: Sa bukur! Ja furra. Tani majtas apo djathtas?
      en: How lovely! Here's the bakery. Left or right now?
    cue: Say "Left, then straight on."
    answer:
      sq: Majtas, pastaj drejt.
      en: Left, then straight on.
  - teacher:
      sq: Një zonjë po{ing} na shikon nga ballkoni.
      en: A lady is watching us from the balcony.
    cue: Say "It's Grandma!" and ask her politely to stop here.
    answer:
      sq: Është gjyshja! Ndaloni këtu, ju lutem.
      en: It's Grandma! Stop here, please.
  - teacher:
      sq: Pesëqind lekë. Mos harroni çantën!
      en: Five hundred lekë. Don't forget your bag!
    cue: Say "Here you are" and thank her very much.
    answer:
      sq: Urdhëroni. Shumë faleminderit!
      en: Here you are. Thank you very much!
quiz:
  - id: qz91aagv
    ask: listen
    sq: Ku t'ju çoj?
    en: Where shall I take you?
    wrong: [ "Where shall I wait for you?", "When shall I wake you?" ]
  - id: qu91m6ac
    ask: listen
    sq: Mos harroni çantën!
    en: Don't forget your bag!
    wrong: [ "Don't open your bag!", "Don't forget the address!" ]
  - id: qvlmpwgc
    ask: complete
    sq: Majtas, pastaj drejt.
    en: Left, then straight on.
    gap: Majtas / Djathtas / Poshtë
  - id: qkqcbu3k
    ask: build
    sq: Ndaloni këtu, ju lutem.
    en: Stop here, please. (polite)
    also:
      - Ju lutem, ndaloni këtu.
      - Ndalni këtu, ju lutem.
  - id: q7p38u2u
    ask: build
    sq: Sa kushton deri në qendër?
    en: How much is it as far as the centre?
    also:
      - Deri në qendër sa (kushton|bën)?
      - Sa bën deri në qendër?
      - Sa (kushton|bën|është) deri (në qendër|te qendra)?
forms:
  harroj: { harróni: forget!; you forget (polite or plural) }
