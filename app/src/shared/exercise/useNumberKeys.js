import { useKeys } from '../hooks/useKeys';

const KEYS = [...'1234567890'];

/** Lets the number keys pick among the first ten `options`. */
export function useNumberKeys(options, pick, enabled) {
  const bindings = options
    .slice(0, KEYS.length)
    .map((option, at) => [KEYS[at], () => pick(option)]);
  useKeys(Object.fromEntries(bindings), enabled);
}
