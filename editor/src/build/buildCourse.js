import { assignWordShards } from './assignWordShards.js';
import { buildCommon, buildSpokenParts } from './common.js';
import { buildLexicon } from './lexicon.js';
import { createMedia } from './media.js';
import { buildPlace } from './places.js';
import { buildUnits } from './units.js';

/** The course as the app reads it, the same every time. Free parts come first: see `createMedia`. */
export function buildCourse(course, clipStore) {
  const media = createMedia(clipStore);
  const spokenParts = buildSpokenParts(media);
  assignWordShards(course, media);
  const lexicon = buildLexicon(course, media);
  const common = buildCommon(course, media);
  const placesThatAre = (free) =>
    course.places
      .filter((place) => place.free === free)
      .map((place) => buildPlace(place, course, media));
  const freePlaces = placesThatAre(true);
  const units = buildUnits(course, lexicon, media);
  return {
    ...common,
    spokenParts,
    media,
    units,
    places: [...freePlaces, ...placesThatAre(false)],
    words: [...lexicon.values()],
    characters: course.characters.map(({ id, name, voice, about }) => ({
      id,
      name,
      about,
      drawingFile: `drawings/${id}.js`,
      voiceId: voice,
    })),
  };
}
