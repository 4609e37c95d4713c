import { allSentences } from '../course/lines.js';

/** Everything that carries an id, as `{id, at}`. */
const identified = (course) => [
  ...course.units,
  ...course.units.flatMap((unit) => unit.lessons),
  ...course.dictionary.words.map((word) => word.entry),
  ...allSentences(course),
];

export function* idFaults(course) {
  const seen = new Map();
  const toldFiles = new Set();
  for (const { id, at } of identified(course)) {
    if (!id) {
      if (!toldFiles.has(at.file)) yield { ...at, cause: 'an id is missing: run the ids command' };
      toldFiles.add(at.file);
    } else if (!/^[a-z0-9]{1,24}$/.test(id)) {
      yield { ...at, cause: `the id "${id}" may hold only a–z and digits, 24 at most` };
    } else if (seen.has(id)) {
      const first = seen.get(id);
      yield { ...at, cause: `the id "${id}" is already used at ${first.file}:${first.line}` };
    } else {
      seen.set(id, at);
    }
  }
}
