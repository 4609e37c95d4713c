import { withoutStress } from '@fole/core';

const MOST_UNTAUGHT = 0.1;

function* untaughtFaults(lines, order, at) {
  const spans = lines.flatMap((line) => line.spans);
  const untaught = spans.filter(({ word }) => !(word.taught?.order <= order));
  const count = (some) => some.reduce((sum, span) => sum + span.stressed.split(' ').length, 0);
  if (count(untaught) > count(spans) * MOST_UNTAUGHT) {
    const words = [...new Set(untaught.map((span) => withoutStress(span.stressed)))].join(', ');
    const cause = `too many untaught words (${count(untaught)} of ${count(spans)}): ${words}`;
    yield { ...at, cause };
  }
}

/** A lesson uses the words that it teaches, and few that have not been taught. */
export function* teachingFaults(course) {
  for (const { lessons, story } of course.units) {
    for (const { words, sentences, order, at } of lessons) {
      yield* untaughtFaults(sentences, order, at);
      const used = new Set(sentences.flatMap(({ spans }) => spans.map((span) => span.word)));
      for (const { entry } of words.filter((word) => !used.has(word))) {
        yield { ...entry.at, cause: `"${entry.sq}" is in no sentence of its lesson` };
      }
    }
    yield* untaughtFaults(story.lines, lessons.at(-1)?.order, story.at);
    for (const { who, at } of story.lines) {
      const known = course.characters.some((character) => character.id === who);
      if (!known) yield { ...at, cause: `"${who}" is not in characters.yaml` };
    }
  }
}
