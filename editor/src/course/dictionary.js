import { hasCapital, withoutStress } from '@fole/core';
import { straightenApostrophes } from './sourceFile.js';
import { bare, spellingOf, stressFault } from './tokens.js';

const LINKING_ARTICLES = ['i', 'e', 'të', 'së'];
const LEADING_ARTICLE = /^(i|e|të|së) /;
const TAKES_ARTICLE = ['adjective', 'noun', 'pronoun', 'number'];

export const PRINCIPAL_FORMS = {
  def: 'definite',
  pl: 'plural',
  past: 'simple past',
  part: 'participle',
  fem: 'feminine',
};

const keyOf = (form, sense) => [spellingOf(form), sense?.toLowerCase()].filter(Boolean).join('/');
const where = ({ file, line }) => `${file}:${line}`;

/** `i mirë` stands for `e mirë`, `të mirë` and `së mirë` too. */
function withEveryArticle(word, form) {
  const varies = TAKES_ARTICLE.includes(word.entry.pos) && LEADING_ARTICLE.test(form);
  return varies ? LINKING_ARTICLES.map((one) => form.replace(LEADING_ARTICLE, `${one} `)) : [form];
}

/** Every word of the course, and which words each spelling can be. */
export class Dictionary {
  #byKey = new Map();
  #readings = new Map();
  #names = new Map();
  #faults;

  constructor(faults) {
    this.#faults = faults;
  }

  get words() {
    return [...this.#byKey.values()];
  }

  get spellings() {
    return [...this.#readings.keys(), ...this.#names.keys()];
  }

  /** One `{word, stressed, implied, written}` for each word that can be spelt so. */
  readingsOf(spelling) {
    return this.#readings.get(spelling.toLowerCase()) ?? [];
  }

  /** The stress-marked name, if `text` is one. */
  nameFor(text) {
    return this.#names.get(text)?.stressed;
  }

  /** Whether `text` is only ever written with a capital. */
  isProper(text) {
    const readings = this.readingsOf(text);
    return readings.length ? readings.every(({ stressed }) => hasCapital(stressed)) : this.#names.has(text);
  }

  /** @param {{unit: object, lesson: object, order: number}} [taught] absent for a gloss */
  addWord(entry, taught) {
    const key = keyOf(entry.sq, entry.sense);
    const earlier = this.#byKey.get(key);
    if (earlier?.taught) {
      const cause = `"${key}" is already taught at ${where(earlier.entry.at)}: remove this entry or give it a sense`;
      this.#faults.push({ ...entry.at, cause });
      return earlier;
    }
    const label = entry.sense?.toLowerCase() ?? spellingOf(entry.sq);
    const word = earlier ?? { id: entry.id, label, entry, taught, spellings: new Set() };
    this.#byKey.set(key, word);

    const headword = this.#addForm(word, entry.sq, entry.at, entry.en);
    for (const reading of headword) reading.isHeadword = true;
    if (earlier) for (const reading of headword) reading.written.set(entry.at.file, entry.en);
    const fields = Object.keys(PRINCIPAL_FORMS).filter((field) => entry[field]);
    for (const form of new Set(fields.map((field) => entry[field]))) {
      const names = fields.filter((field) => entry[field] === form).map((field) => PRINCIPAL_FORMS[field]);
      this.#addForm(word, form, entry.at, `${entry.en} (${names.join(' or ')})`);
    }
    return word;
  }

  addForms(forms) {
    for (const [heading, meanings] of Object.entries(forms)) {
      const word = this.#byKey.get(keyOf(...straightenApostrophes(heading).split('/')));
      if (!word) {
        const near = [...this.#byKey.keys()].filter((key) => key.startsWith(`${heading}/`));
        const advice = near.length ? `write ${near.join(' or ')}` : 'add it to glosses';
        this.#faults.push({ ...forms.atKey(heading), cause: `no word "${heading}": ${advice}` });
        continue;
      }
      for (const [form, meaning] of Object.entries(meanings)) {
        const at = meanings.atKey(form);
        const readings = this.#addForm(word, straightenApostrophes(form), at, meaning);
        for (const reading of readings) reading.written.set(at.file, meaning);
      }
    }
  }

  addName(stressed, at) {
    const name = withoutStress(stressed);
    if (!this.#names.has(name)) this.#names.set(name, { stressed, at });
    this.#checkStress(stressed, at, this.#names.get(name));
  }

  #addForm(word, form, at, implied) {
    const variants = withEveryArticle(word, bare(form));
    const readings = variants.map((stressed) => {
      const spelling = spellingOf(stressed);
      const known = this.readingsOf(spelling);
      const reading = known.find((other) => other.word === word);
      if (reading) return reading;
      const added = { word, stressed, at, implied, written: new Map() };
      word.spellings.add(spelling);
      this.#readings.set(spelling, [...known, added]);
      return added;
    });
    this.#checkStress(variants[0], at, readings[0]);
    return readings;
  }

  #checkStress(stressed, at, first) {
    const differs = first.stressed.toLowerCase() !== stressed.toLowerCase();
    const cause =
      stressFault(stressed) ??
      (differs && `"${stressed}" is stressed "${first.stressed}" at ${where(first.at)}`);
    if (cause) this.#faults.push({ ...at, cause });
  }
}
