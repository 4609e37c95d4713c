id: u9szzey2
title: Morning to night
titleSq: Nga mëngjesi në mbrëmje
pic: alarm-clock
reasons: []
lessons:
  - id: lhgb92y2
    title: Waking up
    words:
      - { id: wf6vhju5, sq: zgjóhem, en: I wake up, pos: verb, past: u zgjóva, part: zgjúar, pic: yawning-face }
      - { id: w6hzxgai, sq: ngríhem, en: I get up, pos: verb, past: u ngríta, part: ngrítur, also: [çohem] }
      - { id: wrqg4adt, sq: çóhem, en: I stand up; I get out of bed, pos: verb, past: u çóva, part: çúar, also: [ngrihem] }
      - { id: w98krz8c, sq: zíle, en: bell; alarm, pos: noun, gender: f, def: zílja, pl: zíle, pic: bell }
      - { id: w9ll3bn5, sq: shtrat, en: bed, pos: noun, gender: m, def: shtráti, pl: shtrétër, pic: bed, also: [krevat] }
      - { id: wijp473s, sq: gjithnjë́, en: always, pos: adverb, also: [gjithmonë] }
  - id: lbuci34m
    title: Getting ready
    words:
      - { id: wk388omj, sq: láhem, en: I have a wash, pos: verb, past: u láva, part: lárë, pic: person-taking-bath, note: 'Also "I bathe" in the sea.' }
      - { id: w67yj6t0, sq: víshem, en: I get dressed, pos: verb, past: u vésha, part: véshur }
      - { id: wdafveq7, sq: kríhem, en: I comb my hair, pos: verb, past: u kréha, part: kréhur, pic: hair-pick }
      - { id: wg5ao4h0, sq: rrúhem, en: I shave, pos: verb, past: u rróva, part: rrúar, pic: razor }
      - { id: w9wzhde5, sq: fúrçë, en: brush, pos: noun, gender: f, def: fúrça, pl: fúrça, pic: toothbrush }
      - { id: wenhsqdv, sq: bë́hem, en: I become; I get, pos: verb, past: u bë́ra, part: bë́rë, note: '"Bëhem gati" is "I get ready".' }
  - id: lo06laen
    title: Out of the door
    words:
      - { id: w5breszk, sq: vonóhem, en: I am late, pos: verb, past: u vonóva, part: vonúar }
      - { id: wotpeg38, sq: largóhem, en: I go away; I leave, pos: verb, past: u largóva, part: largúar, also: [iki] }
      - { id: w980wajn, sq: fútem, en: I get in; I go in, pos: verb, past: u fúta, part: fútur, also: [hyj] }
      - { id: wffy43mp, sq: mundóhem, en: I try hard, pos: verb, past: u mundóva, part: mundúar, also: [përpiqem] }
      - { id: wde5c2c8, sq: zakón, en: habit; custom, pos: noun, gender: m, def: zakóni, pl: zakóne }
      - { id: wfo2elgf, sq: nganjëhérë, en: sometimes, pos: adverb, also: [ndonjëherë] }
  - id: l23qw3mo
    title: A long day
    words:
      - { id: w8ro1b4q, sq: mérrem, en: I deal (with), pos: verb, past: u móra, part: márrë, note: '"Me çfarë merresh?" is "What do you do for a living?"' }
      - { id: wrvc05rl, sq: kujdésem, en: I take care (of), pos: verb, past: u kujdésa, part: kujdésur }
      - { id: w4qkbwk7, sq: lódhem, en: I get tired, pos: verb, past: u lódha, part: lódhur, pic: tired-face }
      - { id: w63qibve, sq: mërzítem, en: I get bored; I get upset, pos: verb, past: u mërzíta, part: mërzítur, pic: unamused-face }
      - { id: wdn65hef, sq: energjí, en: energy, pos: noun, gender: f, def: energjía, pl: energjí, pic: high-voltage }
      - { id: wuo2cc2i, sq: mbas, en: after, pos: preposition, also: [pas], note: 'An everyday twin of "pas".' }
  - id: lceou57e
    title: The evening
    words:
      - { id: wn8cera3, sq: takóhem, en: I meet up, pos: verb, past: u takóva, part: takúar }
      - { id: wgh749nc, sq: mblídhem, en: I get together (with), pos: verb, past: u mblódha, part: mblédhur }
      - { id: wp8354xu, sq: çlódhem, en: I relax; I have a rest, pos: verb, past: u çlódha, part: çlódhur, also: [pushoj] }
      - { id: wwf5p8t5, sq: kënáqem, en: I enjoy myself, pos: verb, past: u kënáqa, part: kënáqur }
      - { id: w8c6tcm5, sq: qetësóhem, en: I calm down, pos: verb, past: u qetësóva, part: qetësúar, pic: person-in-lotus-position }
      - { id: w8637yhm, sq: i urítur, en: hungry, pos: adjective, fem: e urítur }
  - id: lvtfpnun
    title: Lights out
    words:
      - { id: w7tpimsw, sq: shtríhem, en: I lie down, pos: verb, past: u shtríva, part: shtrírë, pic: person-in-bed }
      - { id: wmfs0nmc, sq: ndez, en: I switch on; I light, pos: verb, past: ndéza, part: ndézur }
      - { id: w2yzll9w, sq: fik, en: I switch off; I put out, pos: verb, past: fíka, part: fíkur }
      - { id: wbwi5kr4, sq: pizháme, en: pyjamas, pos: noun, gender: f, def: pizhámet }
      - { id: wf6q6ly8, sq: më zë gjúmi, en: I fall asleep, pos: phrase, pic: sleeping-face, note: 'Literally "sleep catches me".' }
      - { id: w941v479, sq: gërhás, en: I snore, pos: verb, past: gërhíta, part: gërhítur, pic: zzz }
