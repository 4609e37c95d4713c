/**
 * A repeatable stream of numbers in [0, 1): the same seed always gives the same stream.
 * The seed is hashed with FNV-1a and drives a SplitMix32 generator.
 * @param {string} seed
 */
export function seededRandom(seed) {
  let state = 0x811c9dc5;
  for (const character of String(seed)) {
    state = Math.imul(state ^ character.codePointAt(0), 0x01000193);
  }
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Up to `count` different entries of `list`, in random order. `list` is left as it is. */
export function sample(list, count, random) {
  const pool = [...list];
  const size = Math.max(0, Math.min(count, pool.length));
  for (let index = 0; index < size; index++) {
    const other = index + Math.floor(random() * (pool.length - index));
    [pool[index], pool[other]] = [pool[other], pool[index]];
  }
  return pool.slice(0, size);
}

/** A copy of `list` in random order. */
export const shuffle = (list, random) => sample(list, list.length, random);
