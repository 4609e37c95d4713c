const said = ({ albanian, english, audioFile }) => ({ albanian, english, audioFile });

const exportItem = ({ id, type, promptText, audioFile, imageFile, options, answer, wordIds }) => ({
  id,
  type,
  promptText,
  audioFile,
  imageFile,
  options,
  answer,
  wordIds,
});

/** The built course as flat lists, for other programs to read. */
export const exportCourse = ({ course, built: { units, words, characters, places } }) => ({
  units: units.map(({ id, level, index, title, free, story, lessons }, at) => ({
    id,
    level,
    index,
    title,
    free,
    guidebookMd: course.units[at].guidebook.source.replace(/\{[^{}]*\}/g, ''),
    storyId: story.id,
    lessonIds: lessons.map((lesson) => lesson.id),
  })),
  lessons: units.flatMap((unit) =>
    unit.lessons.map(({ id, title, items }) => ({
      id,
      unitId: unit.id,
      title,
      items: items.map(exportItem),
    })),
  ),
  words,
  stories: units.map(({ story: { id, title, lines } }) => ({
    id,
    title,
    lines: lines.map((line) => ({ characterId: line.characterId, ...said(line) })),
  })),
  characters,
  places: places.map(({ id, title, free, turns, quiz }) => ({
    id,
    title,
    free,
    turns: turns.map(({ teacher, cue, answer }) => ({
      prompt: teacher.albanian,
      audioFile: teacher.audioFile,
      cue,
      modelAnswer: answer.albanian,
    })),
    quiz: quiz.map(exportItem),
  })),
  sentences: units
    .flatMap((unit) => unit.lessons)
    .flatMap((lesson) =>
      lesson.sentences.map(({ id, albanian, english }) => ({
        id,
        lessonId: lesson.id,
        albanian,
        english,
      })),
    ),
});
