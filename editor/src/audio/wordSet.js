/** The set of the space-separated `words`. */
export const createWordSet = (words) => new Set(words.split(' '));
