import { openClipStore } from '../audio/clipStore.js';
import { assertNoFaults } from '../check/report.js';
import { textFaults } from '../check/textFaults.js';
import { loadCourse } from '../course/loadCourse.js';
import { buildCourse } from './buildCourse.js';

/**
 * Loads and builds the course in `courseDirectory`. Throws if its text has faults. A line with no
 * audio clip is allowed, and gets `audioFile: null`.
 */
export function openCourse(courseDirectory) {
  const course = loadCourse(courseDirectory);
  assertNoFaults(textFaults(course), courseDirectory);
  const clipStore = openClipStore(courseDirectory);
  return { course, clipStore, built: buildCourse(course, clipStore) };
}
