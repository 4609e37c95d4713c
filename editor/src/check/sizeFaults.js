import { levelOfUnit } from '../course/levels.js';
import { tokenise } from '../course/tokens.js';

function* needs(at, what, found, least, most = Infinity) {
  if (found.length >= least && found.length <= most) return;
  const range = most === Infinity ? `at least ${least}` : [...new Set([least, most])].join(' to ');
  yield { ...at, cause: `needs ${range} ${what}, but has ${found.length}` };
}

function* unitSizeFaults({ index, lessons, story, guidebook, at }) {
  const level = levelOfUnit(index);
  yield* needs(at, 'lessons', lessons, level.lessons, level.lessons);
  for (const lesson of lessons) {
    yield* needs(lesson.at, 'words', lesson.words, 5, 7);
    yield* needs(lesson.at, 'sentences', lesson.sentences, 6, 8);
    const gapped = lesson.sentences.filter((sentence) => sentence.gap);
    yield* needs(lesson.at, 'sentences with a gap', gapped, 2);
  }
  yield* needs(story.at, 'story lines', story.lines, level.storyLines);
  if (!guidebook.source) return;
  const words = tokenise(guidebook.source).text.match(/\S*\p{L}\S*/gu) ?? [];
  yield* needs(guidebook.at, 'words', words, 200, 450);
  yield* needs(guidebook.at, 'examples', guidebook.examples, 6);
  yield* needs(guidebook.at, 'table', guidebook.source.match(/^\|? *:?-+:? *\|/gm) ?? [], 1);
}

export function* sizeFaults(course) {
  for (const unit of course.units) yield* unitSizeFaults(unit);
  for (const { turns, quiz, at } of course.places) {
    yield* needs(at, 'turns', turns, 8);
    yield* needs(at, 'quiz questions', quiz, 5, 5);
  }
  for (const { questions, at } of course.levelTest) yield* needs(at, 'questions', questions, 20);
  for (const { phrases, at } of course.firstPhrases) yield* needs(at, 'phrases', phrases, 12, 12);
}
