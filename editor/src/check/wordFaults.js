import { pictureSvg } from '../course/pictures.js';

export function* wordFaults(course) {
  const entries = course.dictionary.words.map((word) => word.entry);
  for (const { pic, at } of [...entries, ...course.units, ...course.places]) {
    if (pic && !pictureSvg(pic)) yield { ...at, cause: `there is no picture named "${pic}"` };
  }
  for (const { entry, taught } of course.dictionary.words) {
    if (taught && entry.pos === 'noun' && !(entry.gender && entry.def)) {
      yield { ...entry.at, cause: `the noun "${entry.sq}" needs its gender and def` };
    }
  }
}
