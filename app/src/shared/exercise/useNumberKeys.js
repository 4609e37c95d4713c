import { useKeys } from '../hooks/useKeys';

export const OPTION_KEYS = [...'1234567890qwertyuiop'];

/** Lets the number keys pick among `options`, and the letter row below them from the eleventh on. */
export function useNumberKeys(options, pick, enabled) {
  const bindings = options
    .slice(0, OPTION_KEYS.length)
    .map((option, index) => [OPTION_KEYS[index], () => pick(option)]);
  useKeys(Object.fromEntries(bindings), enabled);
}
