import { differingWords } from './difference.js';
import { isSlip } from './slip.js';
import { foldText, foldTyped } from './spelling.js';

function hasOneSlip(expected, given, knownForms) {
  const [wanted, typed] = [expected, given].map((text) => foldTyped(text).split(' '));
  if (wanted.length !== typed.length) return false;
  const changed = wanted.flatMap((word, at) => (word === typed[at] ? [] : [[word, typed[at]]]));
  return changed.length === 1 && !knownForms.has(changed[0][1]) && isSlip(...changed[0]);
}

/** A wrong answer is always corrected to the first answer, since that is the one with a clip. */
function gradeText(answers, given, { typed, knownForms }) {
  const verdict = (right, expected, remark, fold) => ({
    right,
    remark,
    expected,
    marks: differingWords(expected, given, fold),
  });
  const equalUnder = (fold) => {
    const folded = fold(given);
    return answers.find((answer) => fold(answer) === folded);
  };

  const exact = equalUnder(foldText);
  if (exact) return verdict(true, exact, null);
  if (!typed) return verdict(false, answers[0], null);
  const undotted = equalUnder(foldTyped);
  if (undotted) return verdict(true, undotted, 'spelling');
  const slipped = answers.find((answer) => hasOneSlip(answer, given, knownForms));
  return slipped ? verdict(true, slipped, 'slip') : verdict(false, answers[0], null, foldTyped);
}

/**
 * Grades a response: the chosen option, the typed text, the tiles joined by spaces, or, for
 * matching pairs, the ids of the words that were mismatched on the way.
 * @param {Set<string>} knownForms every word form of the course, under `foldTyped`
 * @returns {{right: boolean, remark: 'spelling'|'slip'|null, expected: string, marks: object[]}}
 *   `marks` are the ranges of `expected` that differ from the response
 */
export function gradeAnswer(item, response, knownForms) {
  if (item.type === 'type' || item.type === 'build') {
    return gradeText(item.answer, response, { typed: item.type === 'type', knownForms });
  }
  const right = item.type === 'pairs' ? response.length === 0 : item.answer.includes(response);
  return { right, remark: null, expected: item.answer[0], marks: [] };
}
