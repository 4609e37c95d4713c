import { foldText, seededRandom } from '@fole/core';
import { lessonItems } from './lessonItems.js';
import { shardOf } from './media.js';
import { createPhraseBuilder } from './phrases.js';
import { createRelatedSentenceFinder } from './relatedSentences.js';

const LESSONS_RECYCLED = 8;
const LESSONS_PER_SHARD = 3;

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
  const headwords = new Map([...lexicon.values()].map((word) => [word.id, word.albanian]));
  const taughtWords = [...lexicon.values()].filter((word) => word.lessonId);
  const findRelatedSentences = createRelatedSentenceFinder(course.units);
  const history = [];
  const formsMet = new Set();
  const formKey = ({ wordId, stressed }) => `${wordId} ${foldText(stressed)}`;

  /** The forms in these sentences that no lesson has shown yet, each with its dictionary form. */
  function newFormsIn(sentences) {
    const spans = sentences.flatMap((sentence) => sentence.spans);
    return [...new Map(spans.map((span) => [formKey(span), span])).values()]
      .filter((span) => !formsMet.has(formKey(span)))
      .map((span) => ({ ...span, headword: headwords.get(span.wordId) }));
  }

  function buildLesson({ id, title, ...lesson }, build) {
    const words = lesson.words.map((word) => lexicon.get(word));
    const sentences = lesson.sentences.map((line) => build.sentence(line, lesson.words));
    addExamples(words, sentences);
    for (const { id: wordId, stressed } of words) formsMet.add(formKey({ wordId, stressed }));
    const recent = history.slice(-LESSONS_RECYCLED);
    const material = {
      words,
      sentences,
      newFormsIn,
      findRelatedSentences,
      earlierWords: recent.flatMap((earlier) => earlier.words),
      earlierSentences: recent.flatMap((earlier) => earlier.sentences),
      laterWords: taughtWords.slice(taughtWords.indexOf(words.at(-1)) + 1),
    };
    const items = lessonItems(material, seededRandom(id));
    history.push(material);
    for (const span of newFormsIn(sentences)) formsMet.add(formKey(span));
    // A recycled sentence makes the same item in two lessons.
    return {
      id,
      title,
      sentences,
      items: items.map((item) => ({ ...item, id: `${id}-${item.id}` })),
    };
  }

  return course.units.map((unit) => {
    const { id, index, level, title, titleSq, free, reasons, story, guidebook } = unit;
    const createBuilder = (kind) => createPhraseBuilder(course, media, shardOf(kind, unit));
    const readingBuilder = createBuilder('reading');
    return {
      id,
      index,
      level,
      title,
      titleSq,
      free,
      reasons,
      imageFile: media.picture(unit.pic),
      lessons: unit.lessons.map((lesson, lessonIndex) => {
        const shardNumber = Math.floor(lessonIndex / LESSONS_PER_SHARD) + 1;
        return buildLesson(lesson, createBuilder(`lessons${shardNumber}`));
      }),
      story: {
        id: `${id}story`,
        title: story.title,
        scene: story.scene,
        lines: story.lines.map((line) => ({
          characterId: line.who,
          ...readingBuilder.phrase(line),
        })),
      },
      guidebook: {
        markdown: guidebook.markdown,
        phrases: guidebook.phrases.map(readingBuilder.phrase),
      },
    };
  });
}
