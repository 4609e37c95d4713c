const LONG_WORD = 6;
const ENDING_LENGTH = 2;
const LIKE_AN_ENDING = /([aeiu]|[aeiou][mnst]|[eo]j|[aeu]r|sh)$/;

/**
 * Whether `given` is the long word `expected` with one letter added, dropped, changed or swapped.
 * The course cannot list every inflection, so a change that yields a plausible ending is no slip.
 */
export function isSlip(expected, given) {
  if (expected.length < LONG_WORD || expected === given) return false;
  let at = 0;
  while (expected[at] === given[at]) at += 1;
  const restMatches = (skipExpected, skipGiven) =>
    expected.slice(at + skipExpected) === given.slice(at + skipGiven);

  if (expected[at] === given[at + 1] && expected[at + 1] === given[at] && restMatches(2, 2)) {
    return true;
  }
  if (at >= expected.length - ENDING_LENGTH && LIKE_AN_ENDING.test(given)) return false;
  return restMatches(1, 1) || restMatches(1, 0) || restMatches(0, 1);
}
