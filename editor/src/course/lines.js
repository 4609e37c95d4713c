export const sentencesOfUnit = (unit) => unit.lessons.flatMap((lesson) => lesson.sentences);

export const linesOfUnit = (unit) => [
  ...sentencesOfUnit(unit),
  ...unit.story.lines,
  ...unit.guidebook.phrases,
];

export const linesOfPlace = (place) => [
  ...place.turns.flatMap((turn) => [turn.teacher, turn.answer]),
  ...place.quiz,
];

const commonSentences = (course) => [
  ...course.levelTest.flatMap((band) => band.questions),
  ...course.firstPhrases.flatMap((set) => set.phrases),
];

/** The lines that belong to no unit or place. */
export const commonLines = (course) => [
  ...commonSentences(course),
  ...course.letters.map((letter) => letter.example),
  ...course.contrasts.flatMap((contrast) => contrast.pairs.flat()),
];

/** All running Albanian. What a guidebook mentions in passing has no `english`. */
export const allLines = (course) => [
  ...course.units.flatMap(linesOfUnit),
  ...course.places.flatMap(linesOfPlace),
  ...commonLines(course),
];

/** The lines that exercises are made from. */
export const allSentences = (course) => [
  ...course.units.flatMap(sentencesOfUnit),
  ...course.places.flatMap((place) => place.quiz),
  ...commonSentences(course),
];
