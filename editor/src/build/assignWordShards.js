import { allLines } from '../course/lines.js';
import { formUtterance } from '../course/utterances.js';
import { commonShard } from './media.js';

const UNITS_PER_PICTURE_SHARD = 6;
const LAST_UNIT_WITH_TWO_FORM_SHARDS = 16;

function assignPictureShards({ units, places }, media) {
  for (const { pic } of [...units, ...places]) media.picture(pic, commonShard('covers'));
  for (const unit of units) {
    const shard = commonShard(`words-${Math.ceil(unit.index / UNITS_PER_PICTURE_SHARD)}`);
    const words = unit.lessons.flatMap((lesson) => lesson.words);
    for (const { entry } of words) media.picture(entry.pic, shard);
  }
}

/** Early units teach the words with the most forms, so each has two shards, by lesson parity. */
function getFormsShardKind({ taught }) {
  if (!taught || taught.unit.number > LAST_UNIT_WITH_TWO_FORM_SHARDS) return 'forms';
  return `forms${(taught.unit.lessons.indexOf(taught.lesson) % 2) + 1}`;
}

/**
 * A clip's shard is that of the unit that defines its word, not of the unit that first uses it.
 * Otherwise one edited sentence could move a common clip, and change every unit that refers to it.
 */
function assignClipShards(course, media) {
  const { words } = course.dictionary;
  const unitIdsByFile = new Map(course.units.map((unit) => [unit.at.file, unit.id]));
  const getShard = (kind, { entry }) =>
    commonShard(`${kind}-${unitIdsByFile.get(entry.at.file) ?? 'talk'}`);

  const formsByWord = new Map(words.map((word) => [word, new Set()]));
  for (const { word, stressed } of allLines(course).flatMap((line) => line.spans)) {
    formsByWord.get(word).add(stressed);
  }

  for (const word of words) media.clip(formUtterance(word.entry.sq), getShard('words', word));
  for (const [word, forms] of formsByWord) {
    for (const form of [...forms].sort())
      media.clip(formUtterance(form), getShard(getFormsShardKind(word), word));
  }
}

/** Puts each word's clips and picture in free shards, because cards outlast a subscription. */
export function assignWordShards(course, media) {
  assignPictureShards(course, media);
  assignClipShards(course, media);
}
