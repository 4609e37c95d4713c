import { existsSync } from 'node:fs';
import { relative, resolve, sep } from 'node:path';

const stem = (file) => file.replace(/\.(yaml|md)$/, '');

/** The name inside the course of a file given from the working folder or from the course's. */
export function courseFileName(courseDir, given) {
  const path = [resolve(given), resolve(courseDir, given)].find((one) => existsSync(one));
  const name = path && relative(courseDir, path).replaceAll(sep, '/');
  if (!name || name.startsWith('..') || stem(name) === name) {
    throw new Error(`${given} is not a file of the course.`);
  }
  return name;
}

/** Tells whether a `{file}` is among the files given, a unit and its guidebook counting as one. */
export function fileFilter(courseDir, given) {
  const stems = given.map((file) => stem(courseFileName(courseDir, file)));
  return ({ file }) => stems.length === 0 || stems.includes(stem(file));
}
