id: u800k876
title: Money and business
titleSq: Paratë dhe biznesi
pic: chart-increasing
reasons: []
lessons:
  - id: l644utrt
    title: Parts of the whole
    words:
      - { id: wfpndhb0, sq: për qind, en: per cent, pos: phrase, also: [përqind] }
      - { id: woeoewqc, sq: përqíndje, en: percentage, pos: noun, gender: f, def: përqíndja, pl: përqíndje }
      - { id: wn8jahfz, sq: një e tréta, en: a third, pos: phrase }
      - { id: whsf9s6v, sq: dyfísh, en: double; twice as much, pos: adverb }
      - { id: w71q2tlp, sq: sasí, en: quantity, pos: noun, gender: f, def: sasía, pl: sasí }
      - { id: w1012w48, sq: mesatár, en: average, pos: adjective, fem: mesatáre }
  - id: lrnfs8g4
    title: The household budget
    words:
      - { id: wml4zn6q, sq: buxhét, en: budget, pos: noun, gender: m, def: buxhéti, pl: buxhéte }
      - { id: w58a72n9, sq: të árdhura, en: income, pos: noun, gender: f, def: të árdhurat, note: Plural only. }
      - { id: w2adbj8o, sq: shpenzím, en: expense, pos: noun, gender: m, def: shpenzími, pl: shpenzíme, pic: money-with-wings }
      - { id: wcixyiie, sq: kursím, en: saving, pos: noun, gender: m, def: kursími, pl: kursíme }
      - { id: w25bfkcz, sq: mujór, en: monthly, pos: adjective, fem: mujóre }
      - { id: wtsp3qls, sq: plus, en: plus, pos: adverb, pic: plus }
  - id: lp5oedjy
    title: Borrowing and paying
    words:
      - { id: wpy0sm04, sq: kredí, en: bank loan, pos: noun, gender: f, def: kredía, pl: kredí }
      - { id: wn2t84ni, sq: interés, en: interest, pos: noun, gender: m, def: interési, pl: interésa }
      - { id: w4hnbj8k, sq: këst, en: instalment, pos: noun, gender: m, def: kë́sti, pl: kë́ste }
      - { id: wd8mzlrz, sq: húa, en: on loan, pos: adverb, note: "Marr hua is \"I borrow\" and jap hua \"I lend\"." }
      - { id: w9hifcbn, sq: pagésë, en: payment, pos: noun, gender: f, def: pagésa, pl: pagésa, pic: credit-card }
      - { id: we8envem, sq: monédhë, en: coin; currency, pos: noun, gender: f, def: monédha, pl: monédha, pic: coin }
  - id: l5fl9lij
    title: Starting a business
    words:
      - { id: w3jkb657, sq: sipërmárrës, en: entrepreneur, pos: noun, gender: m, def: sipërmárrësi, pl: sipërmárrës }
      - { id: wwfosele, sq: investój, en: I invest, pos: verb, past: investóva, part: investúar }
      - { id: whwvcfo7, sq: fitím, en: profit, pos: noun, gender: m, def: fitími, pl: fitíme }
      - { id: w5hi3a9g, sq: sigurím, en: insurance, pos: noun, gender: m, def: sigurími, pl: siguríme }
      - { id: wntvdy3c, sq: konkurréncë, en: competition (in business), pos: noun, gender: f, def: konkurrénca }
      - { id: wk396lzo, sq: i suksésshëm, en: successful, pos: adjective, fem: e suksésshme }
  - id: l1fe5b8l
    title: Making and selling
    words:
      - { id: wm05ssme, sq: tregtí, en: trade; commerce, pos: noun, gender: f, def: tregtía }
      - { id: wcid8ouq, sq: prodhój, en: I produce, pos: verb, past: prodhóva, part: prodhúar }
      - { id: w1jva601, sq: eksportój, en: I export, pos: verb, past: eksportóva, part: eksportúar }
      - { id: wqxx1asq, sq: fabríkë, en: factory, pos: noun, gender: f, def: fabríka, pl: fabríka, pic: factory }
      - { id: w2suzqen, sq: pazár, en: bazaar; bargaining, pos: noun, gender: m, def: pazári, pl: pazáre, note: "Bëj pazar is \"I haggle\" or \"I do the shopping\"." }
      - { id: w56ewcao, sq: reklámë, en: advert, pos: noun, gender: f, def: rekláma, pl: rekláma }
  - id: lrmkj9ga
    title: The economy
    words:
      - { id: w5ha7arb, sq: ekonomí, en: economy, pos: noun, gender: f, def: ekonomía, pl: ekonomí }
      - { id: wiebza24, sq: táksë, en: tax, pos: noun, gender: f, def: táksa, pl: táksa }
      - { id: wofzndn6, sq: rrítje, en: growth; rise, pos: noun, gender: f, def: rrítja, pl: rrítje, pic: chart-increasing }
      - { id: wq94cybd, sq: miliárd, en: billion, pos: noun, gender: m, def: miliárdi, pl: miliárdë }
      - { id: wsbafe8n, sq: financiár, en: financial, pos: adjective, fem: financiáre }
      - { id: w2eez6m8, sq: llogarít, en: I calculate, pos: verb, past: llogaríta, part: llogarítur, pic: abacus, also: [llogaris] }
