import { LEVEL_TEST_BANDS, REASONS } from '@fole/core';
import { z } from 'zod';

const PARTS_OF_SPEECH =
  'noun verb adjective adverb pronoun preposition conjunction number particle article interjection phrase';

// YAML reads `en: 100` and `en: true` as a number and a boolean.
const text = z
  .union([z.string(), z.number(), z.boolean()], { error: 'text is needed here' })
  .transform(String)
  .pipe(z.string().trim().min(1, 'text is needed here'));
const optional = text.optional();
const list = (entry) => z.array(entry).nullish().transform((entries) => entries ?? []);

const word = z.strictObject({
  id: optional,
  sq: text,
  sense: optional,
  en: text,
  pos: z.enum(PARTS_OF_SPEECH.split(' ')),
  gender: z.enum(['m', 'f', 'n']).optional(),
  def: optional,
  pl: optional,
  past: optional,
  part: optional,
  fem: optional,
  pic: optional,
  also: list(text),
  note: optional,
});

const line = z.strictObject({ sq: text, en: text });
const sentence = line.extend({ id: optional, also: list(text), gap: optional });
const question = sentence.extend({
  ask: z.enum(['listen', 'complete', 'build', 'type']),
  wrong: z.array(text).min(2).optional(),
});

const vocabulary = z.strictObject({
  glosses: list(word),
  forms: z.record(z.string(), z.record(z.string(), text)).nullish(),
  names: list(text),
});
const cover = { title: text, titleSq: text, pic: text, reasons: list(z.enum(REASONS).exclude(['other'])) };

export const unitSchema = vocabulary.extend({
  id: optional,
  ...cover,
  lessons: list(
    z.strictObject({ id: optional, title: text, words: list(word), sentences: list(sentence) }),
  ),
  story: z
    .strictObject({ title: text, scene: text, lines: list(line.extend({ who: text })) })
    .optional(),
});

export const placeSchema = vocabulary.extend({
  ...cover,
  scene: text,
  turns: list(z.strictObject({ teacher: line, cue: text, answer: line })),
  quiz: list(question),
});

const each = (keys, schema) => Object.fromEntries(keys.map((key) => [key, schema]));

export const levelTestSchema = vocabulary.extend(each(LEVEL_TEST_BANDS, list(question)));

export const firstPhrasesSchema = vocabulary.extend(
  each(REASONS, z.strictObject({ title: text, phrases: list(sentence) })),
);

export const soundsSchema = vocabulary.extend({
  letters: list(line.extend({ letter: text, like: text })),
  contrasts: list(z.strictObject({ title: text, tip: text, pairs: list(z.tuple([line, line])) })),
});

export const charactersSchema = list(
  z.strictObject({ id: text, name: text, voice: text, about: text }),
);
