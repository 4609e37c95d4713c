import { toMnemonics } from './mnemonics.js';

const PHRASE = / ?([^,.!?↗]+)(↗\?|[,.!?])/g;
const INITIAL_VOICED_STOP = /^[bdɡʣʤɟ]/;

/** For each boundary mark: the punctuation that selects eSpeak's tune, and the following pause. */
const PROSODY_BY_MARK = {
  ',': { punctuation: ',', pitchRange: 50, pauseMs: 140 },
  '.': { punctuation: '.', pitchRange: 50, pauseMs: 360 },
  '!': { punctuation: '!', pitchRange: 50, pauseMs: 360 },
  // eSpeak rises at every question mark, but only a yes/no question should.
  '?': { punctuation: '.', pitchRange: 60, pauseMs: 360 },
  '↗?': { punctuation: '?', pitchRange: 80, pauseMs: 360 },
};

/** Splits the output of `toPhonemes` into phrases of `{text, isPrevoiced, pitchRange, pauseMs}`. */
export function toEspeakPhrases(phonemes) {
  return [...phonemes.matchAll(PHRASE)].map(([, phrase, mark]) => {
    const { punctuation, ...prosody } = PROSODY_BY_MARK[mark];
    return {
      text: toMnemonics(phrase) + punctuation,
      isPrevoiced: INITIAL_VOICED_STOP.test(phrase),
      ...prosody,
    };
  });
}
