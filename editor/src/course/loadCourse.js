import { LEVEL_TEST_BANDS, REASONS } from '@fole/core';
import { Dictionary } from './dictionary.js';
import { readGuidebook } from './guidebook.js';
import { FREE_LEVEL, FREE_PLACES, levelOfPlace, levelOfUnit } from './levels.js';
import { createLineReader } from './lineReader.js';
import { readSources } from './readSources.js';

const coverOf = ({ title, titleSq, pic, reasons, at }) => ({ title, titleSq, pic, reasons, at });

/** Enters all words before any forms, so that each file can build on every other. */
function fillDictionary(sources, faults) {
  const dictionary = new Dictionary(faults);
  const taughtIn = new Map();
  for (const unit of sources.units) {
    for (const lesson of unit.lessons) {
      const taught = { unit, lesson, order: taughtIn.size };
      const words = lesson.words.map((entry) => dictionary.addWord(entry, taught));
      taughtIn.set(lesson, { order: taught.order, words });
    }
  }
  const { units, places, levelTest, firstPhrases, sounds } = sources;
  const files = [...units, ...places, levelTest, firstPhrases, sounds].filter(Boolean);
  for (const file of files) file.glosses.forEach((entry) => dictionary.addWord(entry));
  for (const file of files) {
    dictionary.addForms(file.forms ?? {});
    file.names.forEach((name) => dictionary.addName(name, file.atKey('names')));
  }
  return { dictionary, taughtIn };
}

/**
 * Reads the whole course and resolves every running word. It never throws on what an author wrote:
 * whatever is wrong is in `faults`, each as `{file, line, cause}`.
 */
export function loadCourse(courseDir) {
  const faults = [];
  const sources = readSources(courseDir, faults);
  const { dictionary, taughtIn } = fillDictionary(sources, faults);
  const read = createLineReader(dictionary, faults);

  const units = sources.units.map((unit) => ({
    ...coverOf(unit),
    id: unit.id,
    index: unit.number,
    level: levelOfUnit(unit.number).name,
    free: levelOfUnit(unit.number).name === FREE_LEVEL,
    lessons: unit.lessons.map((lesson) => ({
      ...taughtIn.get(lesson),
      id: lesson.id,
      title: lesson.title,
      sentences: lesson.sentences.map(read.sentence),
      at: lesson.at,
    })),
    story: {
      ...unit.story,
      lines: (unit.story?.lines ?? []).map((line) => ({ ...read.line(line), who: line.who })),
      at: unit.atKey('story'),
    },
    guidebook: readGuidebook(courseDir, unit.at.file.replace('.yaml', '.md'), read.text, faults),
  }));

  const places = sources.places.map((place) => ({
    ...coverOf(place),
    id: place.number,
    level: levelOfPlace(place.number).name,
    free: place.number <= FREE_PLACES,
    scene: place.scene,
    turns: place.turns.map(({ teacher, cue, answer }) => ({
      teacher: read.line(teacher),
      cue,
      answer: read.line(answer),
    })),
    quiz: place.quiz.map(read.sentence),
  }));

  const { levelTest, firstPhrases, sounds, characters } = sources;
  return {
    units,
    places,
    characters,
    dictionary,
    faults,
    levelTest: (levelTest ? LEVEL_TEST_BANDS : []).map((band) => ({
      band,
      questions: levelTest[band].map(read.sentence),
      at: levelTest.atKey(band),
    })),
    firstPhrases: (firstPhrases ? REASONS : []).map((reason) => ({
      reason,
      title: firstPhrases[reason].title,
      phrases: firstPhrases[reason].phrases.map(read.sentence),
      at: firstPhrases.atKey(reason),
    })),
    letters: (sounds?.letters ?? []).map((entry) => ({
      letter: entry.letter,
      like: entry.like,
      example: read.line(entry),
    })),
    contrasts: (sounds?.contrasts ?? []).map(({ title, tip, pairs }) => ({
      title,
      tip,
      pairs: pairs.map((pair) => pair.map(read.line)),
    })),
  };
}
