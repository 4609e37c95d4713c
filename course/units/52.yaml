id: uayzd352
title: She said that
titleSq: Ajo tha se
pic: speaking-head
reasons: [family, partner]
lessons:
  - id: llmsm5cs
    title: "Have you heard?"
    words:
      - { id: wbvo0gpb, sq: përménd, en: I mention, pos: verb, past: përménda, part: përméndur }
      - { id: wcfrco8t, sq: thashethéme, en: gossip, pos: noun, gender: f, def: thashethémet, note: Used in the plural. }
      - { id: wlgt8l32, sq: gjója, en: supposedly, pos: particle }
      - { id: wv3cz7ki, sq: muhabét, en: chat, pos: noun, gender: m, def: muhabéti, pl: muhabéte, pic: speech-balloon, note: "Bëj muhabet means \"I have a chat\"." }
      - { id: wvi7v6y5, sq: detáj, en: detail, pos: noun, gender: m, def: detáji, pl: detáje, also: [hollësi] }
      - { id: w7p8ww8m, sq: përháp, en: I spread, pos: verb, past: përhápa, part: përhápur }
  - id: lsjm6ngb
    title: She asked whether
    words:
      - { id: wi03fx98, sq: kureshtár, en: curious, pos: adjective, fem: kureshtáre, also: [kurioz] }
      - { id: wp39c775, sq: dyshój, en: I doubt; I suspect, pos: verb, past: dyshóva, part: dyshúar, pic: face-with-raised-eyebrow }
      - { id: wljbfvci, sq: interesóhem, en: I enquire; I take an interest, pos: verb, past: u interesóva, part: interesúar }
      - { id: wp7xf3on, sq: shpjegím, en: explanation, pos: noun, gender: m, def: shpjegími, pl: shpjegíme }
      - { id: wan5eol6, sq: përshëndét, en: I greet, pos: verb, past: përshëndéta, part: përshëndétur, pic: waving-hand }
      - { id: wjoadss0, sq: privát, en: private, pos: adjective, fem: priváte }
  - id: lxr86k8b
    title: Passing on a message
    words:
      - { id: wtwvenwe, sq: njoftój, en: I notify; I let know, pos: verb, past: njoftóva, part: njoftúar }
      - { id: ww9ixfbk, sq: konfirmój, en: I confirm, pos: verb, past: konfirmóva, part: konfirmúar, pic: check-mark-button }
      - { id: wmbors44, sq: anulój, en: I cancel, pos: verb, past: anulóva, part: anulúar }
      - { id: wiladew0, sq: porosí, en: order; message (to pass on), pos: noun, gender: f, def: porosía, pl: porosí }
      - { id: whyx16yd, sq: shëním, en: note (written), pos: noun, gender: m, def: shëními, pl: shëníme, pic: memo }
      - { id: wo9e4sjk, sq: përcjéll, en: I pass on; I see off, pos: verb, past: përcólla, part: përcjéllë }
  - id: lge4k3qh
    title: That's not what I said
    words:
      - { id: w6tiqpwp, sq: keqkuptím, en: misunderstanding, pos: noun, gender: m, def: keqkuptími, pl: keqkuptíme }
      - { id: wp3qjzax, sq: ekzagjerój, en: I exaggerate, pos: verb, past: ekzagjeróva, part: ekzagjerúar }
      - { id: wdu3fba8, sq: mohój, en: I deny, pos: verb, past: mohóva, part: mohúar }
      - { id: wf8y2h6j, sq: pretendój, en: I claim, pos: verb, past: pretendóva, part: pretendúar }
      - { id: w9qgtdp0, sq: gënjeshtár, en: liar, pos: noun, gender: m, def: gënjeshtári, pl: gënjeshtárë, pic: lying-face }
      - { id: w7k7aru9, sq: shpik, en: I invent; I make up, pos: verb, past: shpíka, part: shpíkur }
  - id: lo2ycmw5
    title: He told me to
    words:
      - { id: w66aspgh, sq: pëshpërít, en: I whisper, pos: verb, past: pëshpëríta, part: pëshpërítur, also: [pëshpëris] }
      - { id: wzk1zg4q, sq: úrdhër, en: command; order (to obey), pos: noun, gender: m, def: úrdhri, pl: úrdhra }
      - { id: wrfgm97f, sq: kërkésë, en: request; demand, pos: noun, gender: f, def: kërkésa, pl: kërkésa }
      - { id: wan9n9eu, sq: ndërprés, en: I interrupt; I cut off, pos: verb, past: ndërpréva, part: ndërprérë }
      - { id: wwne5u6w, sq: asnjë́ri, en: neither; none (of them), pos: pronoun, also: [asnjëra] }
      - { id: w1av0i3c, sq: mënjánë, en: aside, pos: adverb }
  - id: leptz1tf
    title: The guest list
    words:
      - { id: w407lx23, sq: numërój, en: I count, pos: verb, past: numëróva, part: numërúar, pic: abacus }
      - { id: wnqakd7h, sq: afërsísht, en: approximately, pos: adverb, also: [përafërsisht, rreth] }
      - { id: wscu0jku, sq: gjithséj, en: in total, pos: adverb }
      - { id: wjrasv6s, sq: sállë, en: hall, pos: noun, gender: f, def: sálla, pl: sálla }
      - { id: wr5uitha, sq: rezervój, en: I book; I reserve, pos: verb, past: rezervóva, part: rezervúar }
      - { id: wuv10m1g, sq: qíndra, en: hundreds, pos: number }
