import { isInterrogative, isYesNoQuestion } from './questions.js';
import { createWordSet } from './wordSet.js';

const ACUTE = '\u0301';

/** Letters whose IPA symbol is not the letter itself. Each phoneme is one character. */
// prettier-ignore
const PHONEME_BY_LETTER = {
  c: 'ʦ', ç: 'ʧ', dh: 'ð', e: 'ɛ', ë: 'ə', g: 'ɡ', gj: 'ɟ', ll: 'ɫ', nj: 'ɲ', o: 'ɔ',
  q: 'c', r: 'ɾ', rr: 'r', sh: 'ʃ', th: 'θ', x: 'ʣ', xh: 'ʤ', zh: 'ʒ',
};

const CLITICS = createWordSet(
  'a e i u ia iu ua ju jua ma më na ta të së në me te tek nga për prej mbi nën një dhe se që por po o',
);
/** The i of the pronouns "ia" and "iu", which is pronounced as the glide j. */
const GLIDE = /(?<=^|['’])i(?=[au]\u0301?$)/;

const PHRASE = /([^.,;:!?…—–]+)([.,;:!?…—–][^\p{L}\p{N}]*|$)/gu;
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
const LETTER = /(dh|gj|ll|nj|rr|sh|th|xh|zh|e\u0308|c\u0327|[\p{L}\p{N}])(\p{M}*)/gu;
const VOWEL = /[aɛəiɔuy]/;

const getSpelling = (word) => word.replaceAll(ACUTE, '').replaceAll('’', "'").normalize('NFC');

function transcribeLetters(word) {
  return [...word.replace(GLIDE, 'j').matchAll(LETTER)]
    .map(([, letter, marks]) => {
      const phoneme = PHONEME_BY_LETTER[letter.normalize('NFC')] ?? letter;
      return marks.includes(ACUTE) ? `ˈ${phoneme}` : phoneme;
    })
    .join('');
}

/** A monosyllable needs no stress mark in the course. */
function transcribeStressedWord(word) {
  const phonemes = transcribeLetters(word);
  return phonemes.includes('ˈ') ? phonemes : phonemes.replace(VOWEL, 'ˈ$&');
}

const transcribeUnstressedWord = (word) => transcribeLetters(word.replaceAll(ACUTE, ''));

/** Whether a word is unstressed before `nextSpelling`. The last word of a phrase never is. */
function isClitic(spelling, nextSpelling) {
  if (!nextSpelling) return false;
  const withoutElision = spelling.split("'").at(-1);
  const isFutureMarker = withoutElision === 'do' && /^(të|ta|t'.+)$/.test(nextSpelling);
  return CLITICS.has(withoutElision) || isFutureMarker;
}

function transcribePhrase({ words, spellings, punctuation }) {
  const transcriptions = words.map((word, index) => {
    const isQuestionWord = punctuation.includes('?') && isInterrogative(spellings, index);
    return isClitic(spellings[index], spellings[index + 1]) && !isQuestionWord
      ? transcribeUnstressedWord(word)
      : transcribeStressedWord(word);
  });
  return transcriptions.join(' ');
}

function getBoundaryMark(punctuation, sentence, isLastPhrase) {
  if (punctuation.includes('?')) return isYesNoQuestion(sentence) ? '↗?' : '?';
  if (punctuation.includes('!')) return '!';
  return isLastPhrase || /^\.(?!\.)/.test(punctuation) ? '.' : ',';
}

function splitPhrases(speech) {
  return [...speech.toLowerCase().normalize('NFD').matchAll(PHRASE)]
    .map(([, text, punctuation]) => ({ words: text.match(WORD), punctuation }))
    .filter(({ words }) => words)
    .map((phrase) => ({ ...phrase, spellings: phrase.words.map(getSpelling) }));
}

/**
 * Converts stress-marked Albanian to engine-independent IPA:
 * "Ti je në shtëpí?" gives "tˈi jˈɛ nə ʃtəpˈi↗?". `ˈ` directly precedes a stressed vowel, each
 * phrase ends in one of `,.!?`, and `↗` marks a question with rising intonation.
 */
export function toPhonemes(speech) {
  const phrases = splitPhrases(speech);
  const transcriptions = [];
  let sentence = [];
  for (const phrase of phrases) {
    sentence.push(phrase.spellings);
    const mark = getBoundaryMark(phrase.punctuation, sentence, phrase === phrases.at(-1));
    transcriptions.push(transcribePhrase(phrase) + mark);
    if (mark !== ',') sentence = [];
  }
  return transcriptions.join(' ');
}
