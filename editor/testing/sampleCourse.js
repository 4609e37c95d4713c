import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REASONS } from '@fole/core';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { clipKey, openClipStore } from '../src/audio/clipStore.js';

export const UNIT_FILE = 'units/01.yaml';
export const SENTENCE_KEY = clipKey({ voice: 'teacher', speech: 'Dúa çaj.' });
export const STORY_LINE_KEY = clipKey({ voice: 'ema', speech: 'Nuk dúa çaj!' });

const CHARACTERS = '- { id: ema, name: Ema, voice: ema, about: A learner }\n';
const UNIT = `id: cafe
title: At the café
titleSq: Në kafene
pic: hot-beverage
lessons:
  - id: tea
    title: Tea
    words:
      - { id: w1, sq: dúa, en: I want, pos: verb }
      - { id: w2, sq: çaj, en: tea, pos: noun, gender: m, def: çáji }
      - { id: w3, sq: nuk, en: not, pos: adverb }
    sentences:
      - { id: s1, sq: Dua çaj., en: I want tea. }
story:
  title: No tea
  scene: A café.
  lines:
    - { who: ema, sq: Nuk dua çaj!, en: I do not want tea! }
`;

/** Writes a one-unit course without audio to a temporary directory. */
export function createSampleCourse() {
  const directory = createTempDirectory({
    [UNIT_FILE]: UNIT,
    'units/01.md': '',
    'characters.yaml': CHARACTERS,
    'first-phrases.yaml': REASONS.map((name) => `${name}: { title: Phrases }`).join('\n'),
    'level-test.yaml': '{}',
    'sounds.yaml': '{}',
  });
  return {
    directory,
    store: openClipStore(directory),
    replaceText(oldText, newText, file = UNIT_FILE) {
      const path = join(directory, file);
      writeFileSync(path, readFileSync(path, 'utf8').replace(oldText, newText));
    },
  };
}
