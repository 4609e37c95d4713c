/**
 * The voices named in course/characters.yaml. `pitchHz` is the bottom and top of the intonation
 * range, `formantPercent` scales the formant frequencies (a shorter vocal tract has higher ones),
 * `flutter` adds pitch tremor and `roughness` (0 to 7) adds creak.
 */
export const VOICES = {
  teacher: { pitchHz: [145, 225], formantPercent: 110, wordsPerMinute: 155 },
  ema: { pitchHz: [205, 295], formantPercent: 117, wordsPerMinute: 150 },
  vlora: { pitchHz: [182, 256], formantPercent: 113, wordsPerMinute: 156, roughness: 1 },
  drita: {
    pitchHz: [118, 192],
    formantPercent: 107,
    wordsPerMinute: 152,
    flutter: 6,
    roughness: 2,
  },
  era: { pitchHz: [250, 360], formantPercent: 126, wordsPerMinute: 156 },
  leo: { pitchHz: [112, 172], formantPercent: 103, wordsPerMinute: 152 },
  arben: { pitchHz: [96, 142], formantPercent: 99, wordsPerMinute: 156 },
  goni: { pitchHz: [64, 102], formantPercent: 93, wordsPerMinute: 158, roughness: 1 },
  sokol: { pitchHz: [82, 120], formantPercent: 96, wordsPerMinute: 140, flutter: 10, roughness: 3 },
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

/** Words and short sentences, which beginners hear most, are spoken more slowly. */
const RATE_FACTORS = [
  { maxWordCount: 4, factor: 0.86 },
  { maxWordCount: 6, factor: 0.93 },
  { maxWordCount: Infinity, factor: 1 },
];

export function getWordsPerMinute({ wordsPerMinute }, phonemes) {
  const wordCount = phonemes.split(' ').length;
  const { factor } = RATE_FACTORS.find(({ maxWordCount }) => wordCount <= maxWordCount);
  return Math.round(wordsPerMinute * factor);
}
