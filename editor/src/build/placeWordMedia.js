import { commonLines, linesOfPlace, linesOfUnit } from '../course/lines.js';
import { formUtterance } from '../course/utterances.js';
import { commonShard } from './media.js';

const UNITS_IN_PICTURE_SHARD = 6;

/**
 * Puts each word's clip and picture in a free shard, as a lapsed subscriber still reviews them.
 * Shards follow the units, so that a lesson needs few of them.
 */
export function placeWordMedia(course, media) {
  const placeWords = (words, shard) =>
    words.forEach(({ entry }) => media.clip(formUtterance(entry.sq), shard));
  const placeForms = (lines, shard) =>
    lines
      .flatMap((line) => line.spans)
      .forEach((span) => media.clip(formUtterance(span.stressed), shard));

  for (const { pic } of [...course.units, ...course.places])
    media.picture(pic, commonShard('covers'));
  for (const unit of course.units) {
    const shard = commonShard(`words-${unit.id}`);
    const words = unit.lessons.flatMap((lesson) => lesson.words);
    placeWords(words, shard);
    placeForms(linesOfUnit(unit), shard);
    const pictures = commonShard(`words-${Math.ceil(unit.index / UNITS_IN_PICTURE_SHARD)}`);
    for (const { entry } of words) media.picture(entry.pic, pictures);
  }
  placeForms(
    [...commonLines(course), ...course.places.flatMap(linesOfPlace)],
    commonShard('words-talk'),
  );
  placeWords(course.dictionary.words, commonShard('words-glossed'));
}
