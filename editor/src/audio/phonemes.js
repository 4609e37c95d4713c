const ACUTE = '\u0301';

/** Letters whose IPA symbol is not the letter itself. Each sound is one character. */
// prettier-ignore
const SOUNDS = {
  c: 'ʦ', ç: 'ʧ', dh: 'ð', e: 'ɛ', ë: 'ə', g: 'ɡ', gj: 'ɟ', ll: 'ɫ', nj: 'ɲ', o: 'ɔ',
  q: 'c', r: 'ɾ', rr: 'r', sh: 'ʃ', th: 'θ', x: 'ʣ', xh: 'ʤ', zh: 'ʒ',
};

const wordSet = (words) => new Set(words.split(' '));
const CLITICS = wordSet(
  'a e i u ia iu ua ju ma më na ta të së në me te tek nga për prej mbi nën një dhe se që por po o',
);
const QUESTION_WORDS = wordSet(
  'çfarë çka ku kur kush kë kujt nga pse përse sa si cili cila cilin cilën cilët cilat cilit cilës',
);
const GLIDES = { ia: 'ja', iu: 'ju' };

const PHRASE = /([^.,;:!?…—–]+)([.,;:!?…—–][^\p{L}\p{N}]*|$)/gu;
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
const LETTER = /(dh|gj|ll|nj|rr|sh|th|xh|zh|e\u0308|c\u0327|[\p{L}\p{N}])(\p{M}*)/gu;
const VOWEL = /[aɛəiɔuy]/;

const spelling = (word) => word.replaceAll(ACUTE, '').replaceAll('’', "'").normalize('NFC');

function soundOut(word) {
  return [...word.normalize('NFD').matchAll(LETTER)]
    .map(([, letter, marks]) => {
      const sound = SOUNDS[letter.normalize('NFC')] ?? letter;
      return marks.includes(ACUTE) ? `ˈ${sound}` : sound;
    })
    .join('');
}

function wordPhonemes(word, nextWord) {
  const parts = spelling(word).split("'");
  const head = parts.pop();
  const isFutureMarker = head === 'do' && /^(të|ta|t'.+)$/.test(spelling(nextWord ?? ''));
  const isClitic = CLITICS.has(head) || isFutureMarker;
  const sounds = soundOut(isClitic ? parts.join('') + (GLIDES[head] ?? head) : word);
  if ((isClitic && nextWord) || sounds.includes('ˈ')) return sounds;
  return sounds.replace(VOWEL, 'ˈ$&');
}

/** Whether a question expects yes or no, given the spelt words of each of its phrases. */
function expectsYesOrNo(phrases) {
  if (phrases.at(-1).at(-1) === 'jo') return true;
  if (phrases.flat().includes('apo')) return false;
  if (phrases.some(([first]) => first === 'a')) return true;
  return !phrases.some((words) => {
    const opening = words.slice(0, 3);
    // Further in, "nga" is only "from": "Je nga Tirana?", but "Ti nga je?".
    const asks = (word, at) =>
      word.startsWith("ç'") ||
      (QUESTION_WORDS.has(word) &&
        (word !== 'nga' || /^(je|jeni|është|janë|vjen|vini|vijnë)$/.test(words[at + 1] ?? 'je')));
    return opening.some(asks) && !opening.some((word) => word === 'di' || word === 'dini');
  });
}

function closingMark(punctuation, sentence, isLast) {
  if (punctuation.includes('?')) return expectsYesOrNo(sentence) ? '↗?' : '?';
  if (punctuation.includes('!')) return '!';
  return isLast || /^\.(?!\.)/.test(punctuation) ? '.' : ',';
}

/**
 * Turns stress-marked Albanian into IPA that no engine has shaped:
 * "Ti je në shtëpí?" gives "tˈi jˈɛ nə ʃtəpˈi↗?". `ˈ` stands straight before a stressed vowel, each
 * phrase ends in one of `,.!?`, and `↗` marks a question that rises.
 */
export function toPhonemes(speech) {
  const phrases = [...speech.toLowerCase().normalize('NFD').matchAll(PHRASE)]
    .map(([, text, punctuation]) => ({ words: text.match(WORD), punctuation }))
    .filter(({ words }) => words);
  let sentence = [];
  return phrases
    .map(({ words, punctuation }, index) => {
      sentence.push(words.map(spelling));
      const mark = closingMark(punctuation, sentence, index === phrases.length - 1);
      if (mark !== ',') sentence = [];
      return words.map((word, at) => wordPhonemes(word, words[at + 1])).join(' ') + mark;
    })
    .join(' ');
}
