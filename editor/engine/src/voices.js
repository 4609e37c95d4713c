/**
 * The voices named in course/characters.yaml. `pitchHz` is the bottom and top of the intonation
 * range, `formantPercent` scales the formant frequencies (a shorter vocal tract has higher ones),
 * `flutter` adds pitch tremor and `roughness` (0 to 7) adds creak.
 */
export const VOICES = {
  teacher: { pitchHz: [145, 225], formantPercent: 110, wordsPerMinute: 135 },
  ema: { pitchHz: [205, 295], formantPercent: 117, wordsPerMinute: 138 },
  vlora: { pitchHz: [178, 250], formantPercent: 113, wordsPerMinute: 150, roughness: 1 },
  drita: {
    pitchHz: [122, 205],
    formantPercent: 107,
    wordsPerMinute: 140,
    flutter: 6,
    roughness: 2,
  },
  era: { pitchHz: [250, 360], formantPercent: 126, wordsPerMinute: 148 },
  leo: { pitchHz: [108, 165], formantPercent: 103, wordsPerMinute: 142 },
  arben: { pitchHz: [92, 136], formantPercent: 99, wordsPerMinute: 148 },
  goni: { pitchHz: [66, 108], formantPercent: 93, wordsPerMinute: 152, roughness: 1 },
  sokol: { pitchHz: [80, 116], formantPercent: 96, wordsPerMinute: 124, flutter: 10, roughness: 3 },
};

const SHARED_ATTRIBUTES = [
  // Intonation patterns for a full stop, a comma, a question mark and an exclamation mark.
  'tunes s1 c6 q1 e1',
  // The Albanian default of 150 against 300 leaves unstressed vowels too short for a learner.
  'stressLength 180 170 200 200 0 0 290 300',
  'consonants 125 125',
  // A high-frequency roll-off that reduces the buzz of formant synthesis.
  'tone 600 170 1200 130 2000 100 4000 70',
  'formant 0 100 80 100',
];

const FORMANT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];
const FORMANT_STRENGTH_PERCENT = 75;
const HIGH_VOICE_MIN_HZ = 120;

/** The settings of one voice in eSpeak's voice variant format. */
export function formatVariantFile(name, { pitchHz, formantPercent, flutter = 1, roughness = 0 }) {
  const [minHz, maxHz] = pitchHz;
  // The harmonics of a high voice are far apart, and narrow formants would fall between them.
  const bandwidthPercent = minHz >= HIGH_VOICE_MIN_HZ ? 150 : 110;
  const formants = FORMANT_NUMBERS.map(
    (number) =>
      `formant ${number} ${formantPercent} ${FORMANT_STRENGTH_PERCENT} ${bandwidthPercent}`,
  );
  return [
    'language variant',
    `name ${name}`,
    `pitch ${minHz} ${maxHz}`,
    `flutter ${flutter}`,
    `roughness ${roughness}`,
    ...SHARED_ATTRIBUTES,
    ...formants,
    '',
  ].join('\n');
}

const SINGLE_WORD_RATE_FACTOR = 0.88;

/** The speaking rate for `phonemes`. A word on its own is said more slowly than a sentence. */
export function getWordsPerMinute({ wordsPerMinute }, phonemes) {
  const isSingleWord = !phonemes.includes(' ');
  return isSingleWord ? Math.round(wordsPerMinute * SINGLE_WORD_RATE_FACTOR) : wordsPerMinute;
}
