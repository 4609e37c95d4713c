import { foldTyped, SPOKEN_PARTS } from '@fole/core';
import { allSentences } from '../course/lines.js';
import { formUtterance } from '../course/utterances.js';
import { commonShard } from './media.js';
import { createPhraseBuilder } from './phrases.js';
import { questionItems } from './questions.js';

/** Every word that the course holds in any form, so that the grader never takes one for a slip. */
function knownForms(course) {
  const written = allSentences(course).flatMap(({ answers, gap }) => [
    ...answers,
    ...(gap?.wrong ?? []),
  ]);
  const words = new Set(
    [...course.dictionary.spellings, ...written].flatMap((text) => text.split(' ')),
  );
  return [...new Set([...words].flatMap((word) => foldTyped(word).split(' ')))].sort();
}

/** What every learner has, whatever their level or access. */
export function buildCommon(course, media) {
  const builderFor = (shard) => createPhraseBuilder(course, media, commonShard(shard));
  const [test, phrases, sounds] = ['level-test', 'first-phrases', 'sounds'].map(builderFor);
  const wordsOf = (line) => [...new Set(line.spans.map((span) => span.word))];
  return {
    knownForms: knownForms(course),
    levelTest: Object.fromEntries(
      course.levelTest.map(({ band, questions }) => [band, questionItems(questions, test)]),
    ),
    firstPhrases: Object.fromEntries(
      course.firstPhrases.map((set) => [
        set.reason,
        {
          title: set.title,
          phrases: set.phrases.map((line) => phrases.sentence(line, wordsOf(line))),
        },
      ]),
    ),
    sounds: {
      letters: course.letters.map((letter) => ({
        ...letter,
        example: sounds.phrase(letter.example),
      })),
      contrasts: course.contrasts.map((contrast) => ({
        ...contrast,
        pairs: contrast.pairs.map((pair) => pair.map(sounds.phrase)),
      })),
    },
  };
}

/** The clips from which numbers and times are joined, together so that joining never waits. */
export const buildSpokenParts = (media) =>
  Object.fromEntries(
    Object.entries(SPOKEN_PARTS).map(([part, stressed]) => [
      part,
      media.clip(formUtterance(stressed), commonShard('numbers')),
    ]),
  );
