import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { packPaths } from '@fole/core';
import { z } from 'zod';
import { readSource } from '../course/sourceFile.js';

const RETIRED_FILE = 'retired.yaml';

const idSchema = z.string(
  'write each id as text, such as "- place-20", with quotes if it is a number',
);
const retiredIdsSchema = z.array(idSchema, 'must be a list of ids').nullable();

/** The ids listed in retired.yaml. A syntax or schema error is appended to `faults`. */
export function readRetiredIds(courseDirectory, faults) {
  if (!existsSync(join(courseDirectory, RETIRED_FILE))) return [];
  return readSource(courseDirectory, RETIRED_FILE, retiredIdsSchema, faults) ?? [];
}

/**
 * The ids that progress records may refer to, each mapped to a description for error messages.
 * @param {(path: string) => object|Promise<object|undefined>} readJson reads a pack file
 */
export async function collectContentIds(readJson) {
  const { units = [], places = [] } = (await readJson(packPaths.catalogue)) ?? {};
  const words = (await readJson(packPaths.lexicon)) ?? [];
  return Object.fromEntries([
    ...units.map(({ id, title }) => [id, `the unit “${title}”`]),
    ...units.flatMap((unit) => unit.lessons).map(({ id, title }) => [id, `the lesson “${title}”`]),
    ...places.map(({ id, title }) => [`place-${id}`, `the place “${title}”`]),
    ...words.map(({ id, albanian }) => [id, `the word “${albanian}”`]),
  ]);
}

/** Throws if `currentIds` drops one of `previousIds` without retiring it, or reuses a retired id. */
export function assertIdsPreserved({ previousIds, currentIds, retiredIds }) {
  const messages = [];
  for (const [id, description] of Object.entries(previousIds)) {
    if (Object.hasOwn(currentIds, id) || retiredIds.includes(id)) continue;
    messages.push(
      `Learners may hold ${id}, ${description}. Put the id back, or list it in ${RETIRED_FILE}.`,
    );
  }
  for (const id of retiredIds) {
    if (!Object.hasOwn(currentIds, id)) continue;
    messages.push(`${id} is in ${RETIRED_FILE}, but is the id of ${currentIds[id]}.`);
  }
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
