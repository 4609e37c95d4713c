import { readFileSync } from 'node:fs';
import { packPaths } from '@fole/core';

export const getPackFileUrl = (path) => new URL(`../../app/packs/${path}`, import.meta.url);

/** A JSON file of the built course, from which a journey knows the right answers. */
export const readPack = (path) => JSON.parse(readFileSync(getPackFileUrl(path)));

export const catalogue = readPack(packPaths.catalogue);

export const unitAt = (index) =>
  readPack(packPaths.unit(catalogue.units.find((unit) => unit.index === index).id));
