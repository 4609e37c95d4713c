const ACUTE = '\u0301';

/** `shtëpí` → `shtëpi`. */
export const withoutStress = (text) => text.normalize('NFD').split(ACUTE).join('').normalize('NFC');

/** Splits stress-marked text into runs, so that a screen can underline the stressed vowels. */
export function stressRuns(stressed) {
  return stressed
    .normalize('NFD')
    .split(/([a-z]\u0308?\u0301)/i)
    .filter(Boolean)
    .map((run) => ({ text: withoutStress(run), marked: run.includes(ACUTE) }));
}

/** Drops case and punctuation. An apostrophe joins its neighbours, so `S’ka` equals `ska`. */
export const foldText = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/(^|\s)([stmçc])['’‘`´ʼ]\s+/g, '$1$2')
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/[\s!-/:-@[-`{-~«»\u2010-\u2027]+/g, ' ')
    .trim();

/** As typed on a keyboard without ë and ç. Keeps the length of composed text. */
export const foldLetters = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Everything that typing and searching overlook: case, punctuation, ë and ç. */
export const foldTyped = (text) => foldLetters(foldText(text));

export const hasCapital = (text) => text[0] !== text[0].toLowerCase();

/** `text`, opening with a capital if `model` does. */
export const capitalisedLike = (model, text) =>
  hasCapital(model) ? text[0].toUpperCase() + text.slice(1) : text;
