import { foldText } from '@fole/core';
import { MOST_ANSWERS } from '../course/acceptedAnswers.js';
import { allSentences, sentencesOfUnit } from '../course/lines.js';

const repeatIn = (options) =>
  options.find((option, at) => options.slice(0, at).map(sameOption).includes(sameOption(option)));
const sameOption = (option) => option.toLowerCase();

function* causesIn({ albanian, english, answers, gap, ask, wrong }) {
  if (answers.length > MOST_ANSWERS) yield `also gives more than ${MOST_ANSWERS} answers`;
  else if (answers.some((answer) => /[()|]/.test(answer))) yield 'a bracket or | has no partner';
  if (ask === 'listen' && !wrong) yield 'a listen question needs wrong';
  if (ask === 'complete' && !gap) yield 'a complete question needs a gap';
  if (/\p{L}\{/u.test(english)) yield 'a {label} belongs in sq only';

  const repeat =
    repeatIn([english, ...(wrong ?? [])]) ??
    (gap && repeatIn([albanian.slice(gap.from, gap.to), ...gap.wrong]));
  if (repeat) yield `the option "${repeat}" stands twice`;

  const others = answers.slice(1).map(foldText);
  for (const option of gap?.wrong ?? []) {
    const filled = albanian.slice(0, gap.from) + option + albanian.slice(gap.to);
    if (others.includes(foldText(filled))) yield `the distractor "${option}" is also right`;
  }
}

export function* sentenceFaults(course) {
  for (const sentence of allSentences(course)) {
    for (const cause of causesIn(sentence)) yield { ...sentence.at, cause };
  }
  const seen = new Map();
  for (const { albanian, at } of course.units.flatMap(sentencesOfUnit)) {
    const first = seen.get(foldText(albanian));
    if (first) yield { ...at, cause: `this sentence is already at ${first.file}:${first.line}` };
    else seen.set(foldText(albanian), at);
  }
}
