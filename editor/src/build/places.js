import { shardOf } from './media.js';
import { createPhraseBuilder } from './phrases.js';
import { questionItems } from './questions.js';

export function buildPlace(place, course, media) {
  const { id, level, title, titleSq, free, reasons, scene } = place;
  const build = createPhraseBuilder(course, media, shardOf('place', place));
  return {
    id,
    level,
    title,
    titleSq,
    free,
    reasons,
    scene,
    imageFile: media.picture(place.pic),
    turns: place.turns.map(({ teacher, cue, answer }) => ({
      teacher: build.phrase(teacher),
      cue,
      answer: build.phrase(answer),
    })),
    quiz: questionItems(place.quiz, build),
  };
}
