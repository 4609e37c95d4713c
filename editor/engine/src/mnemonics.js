/** The eSpeak mnemonic of each of the 36 Albanian phonemes. */
// prettier-ignore
const MNEMONICS = {
  a: 'a', ɛ: 'E', ə: '@', i: 'i', ɔ: 'O', u: 'u', y: 'y',
  p: 'p', b: 'b', t: 't', d: 'd', k: 'k', ɡ: 'g',
  ʦ: 'ts', ʣ: 'dz', ʧ: 'tS', ʤ: 'dZ', c: 'c', ɟ: 'dZ;',
  f: 'f', v: 'v', θ: 'T', ð: 'D', s: 's', z: 'z', ʃ: 'S', ʒ: 'Z', h: 'h',
  m: 'm', n: 'n', ɲ: 'n^', l: 'l', ɫ: 'll', ɾ: '**', r: 'R2', j: 'j',
};

const STRESS_MARK = 'ˈ';
const PHONEME = /ˈ?./g;
const VOWEL = /[aɛəiɔuy]/;
const PALATAL_STOP = /[cɟ]/;
const STRESSED_NON_PALATAL_VOWEL = /ˈ[aɛəɔu]/;
const INITIAL_NASAL_BEFORE_STOP = /^[mnN](?=\|[pbdg])/;

const isVowel = (phoneme) => VOWEL.test(phoneme);
const isStressed = (phoneme) => phoneme.startsWith(STRESS_MARK);

/** The mnemonic of the `phoneme` at `index` of `wordPhonemes`. */
function selectAllophone(phoneme, index, wordPhonemes) {
  const previous = wordPhonemes[index - 1] ?? '';
  const next = wordPhonemes[index + 1] ?? '';
  // In the Albanian table, `V` is the long stressed ë and `@/` the light word-final one.
  if (phoneme === 'ˈə') return "'V";
  if (phoneme === 'ə' && !next && wordPhonemes.some(isStressed)) return '@/';
  // `l` turns dark before a consonant or a pause, where it would merge with ll.
  if (phoneme === 'l' && !isVowel(next)) return 'l/4';
  // `**` has no release of its own, so it is barely audible unless a vowel follows.
  if (phoneme === 'ɾ' && !isVowel(next)) return '*';
  // A palatal glide into the vowel separates q from ç and gj from xh.
  if (PALATAL_STOP.test(phoneme) && STRESSED_NON_PALATAL_VOWEL.test(next)) {
    return `${MNEMONICS[phoneme]}|;`;
  }
  // After a vowel, `R2` alone is little longer than the tap.
  if (phoneme === 'r' && isVowel(previous)) return 'R|R2';
  if (phoneme === 'n' && (next === 'k' || next === 'ɡ')) return 'N';

  const mnemonic = MNEMONICS[phoneme.at(-1)];
  if (!mnemonic) throw new Error(`"${phoneme.at(-1)}" is not an Albanian phoneme`);
  return isStressed(phoneme) ? `'${mnemonic}` : mnemonic;
}

function convertWord(word) {
  // Without the separator, eSpeak reads `t` + `S` as the affricate `tS`.
  return word.match(PHONEME).map(selectAllophone).join('|');
}

/** Converts the IPA words of one `phrase` to eSpeak input that bypasses its spelling rules. */
export function toMnemonics(phrase) {
  const mnemonics = phrase.split(' ').map(convertWord).join(' ');
  // After a pause, the nasal of mb, nd or ng lasts only 20 ms unless it is marked as syllabic.
  return `[[${mnemonics.replace(INITIAL_NASAL_BEFORE_STOP, '$&-')}]]`;
}
