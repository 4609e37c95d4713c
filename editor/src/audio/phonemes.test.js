import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toPhonemes } from './phonemes.js';

const ALPHABET =
  'a b c ç d dh e ë f g gj h i j k l ll m n nj o p q r rr s sh t th u v x xh y z zh'.split(' ');

test('each of the 36 letters has its own phoneme', () => {
  const phonemes = ALPHABET.map((letter) => toPhonemes(letter).replace(/[ˈ.]/g, ''));
  assert.equal(phonemes.join(''), 'abʦʧdðɛəfɡɟhijklɫmnɲɔpcɾrsʃtθuvʣʤyzʒ');
});

const TRANSCRIPTIONS = {
  'the marked vowel is stressed': ['shtëpí', 'ʃtəpˈi.'],
  'ë can be stressed': ['ë́shtë', 'ˈəʃtə.'],
  'a monosyllable is stressed without a mark': ['çaj', 'ʧˈaj.'],
  'clitics are unstressed': ['ma jep në dórë', 'ma jˈɛp nə dˈɔɾə.'],
  'a clitic that ends a phrase is stressed': ['Po, po vij.', 'pˈɔ, pɔ vˈij.'],
  'the future marker "do" is unstressed': ['do të vij', 'dɔ tə vˈij.'],
  'the verb "do" is stressed': ['do çaj', 'dˈɔ ʧˈaj.'],
  'the interrogative "nga" is stressed': ['Nga je?', 'nɡˈa jˈɛ?'],
  'the pronoun "ia" is one syllable': ["t'iá jap", 'tja jˈap.'],
  'an apostrophe separates a digraph': ["s'ha", 'shˈa.'],
  'a letter before a digraph stays separate': ['kujdésshëm', 'kujdˈɛsʃəm.'],
  'quotation marks are ignored': ['Tha: “Jo!”', 'θˈa, jˈɔ!'],
};
for (const [description, [speech, expected]] of Object.entries(TRANSCRIPTIONS)) {
  test(description, () => assert.equal(toPhonemes(speech), expected));
}

const RISING_QUESTIONS = [
  'Je mírë?',
  'A díni sa ë́shtë óra?',
  'E di ku ë́shtë?',
  'Je nga Tirána?',
  'Ju dhemb kur ju prek?',
  'Gabíme si Léo?',
  'Vjen, apó jo?',
];
for (const question of RISING_QUESTIONS) {
  test(`"${question}" rises`, () => assert.match(toPhonemes(question), /↗\?$/));
}

const FALLING_QUESTIONS = [
  'Si je, Éma?',
  'Po ti kur vjen?',
  'Po fitími im ku shkói?',
  "Në ç'órë níset?",
  'Nga e di?',
  'Káfe apó çaj?',
  'Pse nuk thátë jo?',
];
for (const question of FALLING_QUESTIONS) {
  test(`"${question}" does not rise`, () => assert.match(toPhonemes(question), /[^↗]\?$/));
}

test('each sentence of a line has its own intonation', () => {
  assert.equal(toPhonemes('Ku je? Vjen?'), 'kˈu jˈɛ? vjˈɛn↗?');
});

test('letter case and Unicode normalisation do not affect the phonemes', () => {
  const word = fc.string({ unit: fc.constantFrom(...ALPHABET, 'á', 'ë́'), minLength: 1 });
  const property = fc.property(word, (speech) => {
    assert.equal(toPhonemes(speech.toUpperCase().normalize('NFD')), toPhonemes(speech));
  });
  fc.assert(property, { seed: 4 });
});
