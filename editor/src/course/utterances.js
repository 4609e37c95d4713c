import { SPOKEN_PARTS, withoutStress } from '@fole/core';
import { commonLines, linesOfPlace, linesOfUnit } from './lines.js';

const TEACHER = 'teacher';

/** A word or form said by itself. An elided `s'` or `t'` gets its vowel back. */
export const formUtterance = (stressed) => ({ voice: TEACHER, speech: stressed.replace(/'$/, 'ë') });

export const lineUtterance = ({ speech, who }, characters) => ({
  voice: characters.find((character) => character.id === who)?.voice ?? TEACHER,
  speech,
});

/**
 * Everything that needs a clip, once each and in course order. `heard` counts the places where a
 * learner meets it. Lines with an unresolved word are left out.
 */
export function listUtterances(course) {
  const found = new Map();
  const add = (utterance, text, english, at) => {
    const key = `${utterance.voice} ${utterance.speech.toLowerCase()}`;
    if (!found.has(key)) found.set(key, { ...utterance, text, english, heard: 0, ...at });
    found.get(key).heard += 1;
  };
  const addForm = (stressed, english, at) =>
    add(formUtterance(stressed), withoutStress(stressed), english, at);
  const addWord = ({ entry }, at = entry.at) => addForm(entry.sq, entry.en, at);
  const addLine = (line) => {
    if (line.speech && line.english) {
      add(lineUtterance(line, course.characters), line.albanian, line.english, line.at);
    }
    for (const span of line.spans) {
      addForm(span.stressed, span.meaning, line.at);
      if (span.stressed !== span.word.entry.sq) addWord(span.word, line.at);
    }
  };

  commonLines(course).forEach(addLine);
  for (const stressed of Object.values(SPOKEN_PARTS)) {
    addForm(stressed, 'part of a number or a time', { file: 'sounds.yaml', line: 1 });
  }
  for (const unit of course.units) {
    unit.lessons.flatMap((lesson) => lesson.words).forEach((word) => addWord(word));
    linesOfUnit(unit).forEach(addLine);
  }
  course.places.flatMap(linesOfPlace).forEach(addLine);
  course.dictionary.words.filter((word) => !word.taught).forEach((word) => addWord(word));
  return [...found.values()];
}
