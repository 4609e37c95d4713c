import { openClipStore } from '../audio/clipStore.js';
import { loadCourse } from '../course/loadCourse.js';
import { buildCourse } from './buildCourse.js';

/** Reads and builds the course in `courseDir`. Units need not be voiced yet. */
export function openCourse(courseDir) {
  const course = loadCourse(courseDir);
  course.units = course.units.filter((unit) => unit.story.lines.length);
  const clipStore = openClipStore(courseDir);
  return { course, clipStore, built: buildCourse(course, clipStore) };
}
