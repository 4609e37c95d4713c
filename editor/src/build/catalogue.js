const coverOf = ({ id, level, title, titleSq, free, reasons, imageFile }) => ({
  id,
  level,
  title,
  titleSq,
  free,
  reasons,
  imageFile,
});

/** The outline that the app holds from the start. Everything else loads when it is opened. */
export const catalogueOf = ({ units, places, characters }) => ({
  units: units.map((unit) => ({
    ...coverOf(unit),
    index: unit.index,
    storyId: unit.story.id,
    storyTitle: unit.story.title,
    lessons: unit.lessons.map(({ id, title }) => ({ id, title })),
  })),
  places: places.map(coverOf),
  characters,
});
