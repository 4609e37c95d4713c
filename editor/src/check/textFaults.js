import { idFaults } from './idFaults.js';
import { sentenceFaults } from './sentenceFaults.js';
import { sizeFaults } from './sizeFaults.js';
import { teachingFaults } from './teachingFaults.js';
import { wordFaults } from './wordFaults.js';

const RULES = [idFaults, wordFaults, sentenceFaults, teachingFaults, sizeFaults];

/** Every fault in the course's text, as `{file, line, cause}`. */
export const textFaults = (course) => [
  ...course.faults,
  ...RULES.flatMap((rule) => [...rule(course)]),
];
