import { seededRandom } from '@fole/core';
import { lessonItems } from './lessonItems.js';
import { shardOf } from './media.js';
import { createPhraseBuilder } from './phrases.js';

const LESSONS_RECYCLED = 8;

/** A word's example is the shortest sentence of its lesson that says more than the word. */
function addExamples(words, sentences) {
  const shortestFirst = sentences.toSorted((a, b) => a.albanian.length - b.albanian.length);
  for (const word of words) {
    const holding = shortestFirst.filter((sentence) => sentence.wordIds.includes(word.id));
    const example = holding.find((sentence) => sentence.spans.length > 1) ?? holding[0];
    if (!example) continue;
    const { albanian, english, audioFile } = example;
    word.example = { albanian, english, audioFile };
  }
}

/** Every unit with its exercises, story and guidebook. A lesson's id seeds its exercises. */
export function buildUnits(course, lexicon, media) {
  const taughtWords = [...lexicon.values()].filter((word) => word.lessonId);
  const history = [];

  function buildLesson({ id, title, ...lesson }, build) {
    const words = lesson.words.map((word) => lexicon.get(word));
    const sentences = lesson.sentences.map((line) => build.sentence(line, lesson.words));
    addExamples(words, sentences);
    const recent = history.slice(-LESSONS_RECYCLED);
    const material = {
      words,
      sentences,
      earlierWords: recent.flatMap((earlier) => earlier.words),
      earlierSentences: recent.flatMap((earlier) => earlier.sentences),
      laterWords: taughtWords.slice(taughtWords.indexOf(words.at(-1)) + 1),
    };
    history.push(material);
    return { id, title, sentences, items: lessonItems(material, seededRandom(id)) };
  }

  return course.units.map((unit) => {
    const { id, index, level, title, titleSq, free, reasons, story, guidebook } = unit;
    const build = createPhraseBuilder(course, media, shardOf('unit', unit));
    return {
      id,
      index,
      level,
      title,
      titleSq,
      free,
      reasons,
      imageFile: media.picture(unit.pic),
      lessons: unit.lessons.map((lesson) => buildLesson(lesson, build)),
      story: {
        id: `${id}story`,
        title: story.title,
        scene: story.scene,
        lines: story.lines.map((line) => ({ characterId: line.who, ...build.phrase(line) })),
      },
      guidebook: { markdown: guidebook.markdown, phrases: guidebook.phrases.map(build.phrase) },
    };
  });
}
