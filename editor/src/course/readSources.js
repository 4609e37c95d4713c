import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as schemas from './schemas.js';
import { readSource } from './sourceFile.js';

/** The YAML files of a folder of the course, in order. */
function filesIn(courseDir, folder) {
  const path = join(courseDir, folder);
  const names = existsSync(path) ? readdirSync(path) : [];
  return names
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => `${folder}/${name}`);
}

/** Every file of the course as its author wrote it. Files that cannot be read are left out. */
export function readSources(courseDir, faults) {
  const read = (file, schema) => readSource(courseDir, file, schema, faults);
  const numbered = (folder, schema) =>
    filesIn(courseDir, folder).flatMap((file) => {
      const number = Number(file.match(/\/(\d\d)\.yaml$/)?.[1]);
      if (!number) faults.push({ file, line: 1, cause: 'name the file by number, as in 07.yaml' });
      const source = number ? read(file, schema) : null;
      return source ? [Object.assign(source, { number })] : [];
    });
  return {
    units: numbered('units', schemas.unitSchema),
    places: numbered('places', schemas.placeSchema),
    levelTest: read('level-test.yaml', schemas.levelTestSchema),
    firstPhrases: read('first-phrases.yaml', schemas.firstPhrasesSchema),
    sounds: read('sounds.yaml', schemas.soundsSchema),
    characters: read('characters.yaml', schemas.charactersSchema) ?? [],
  };
}
