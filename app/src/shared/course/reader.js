import QuickLRU from 'quick-lru';
import { openPackFile } from './packFiles';

// Enough for a unit, its media and the common files, so that memory stays level over a long day.
const loads = new QuickLRU({ maxSize: 40 });
const subscriptions = new Set();

function remember(path, load) {
  if (!loads.has(path)) {
    const entry = {};
    entry.promise = load().then(
      (value) => (entry.value = value),
      (error) => {
        loads.delete(path);
        throw error;
      },
    );
    loads.set(path, entry);
  }
  return loads.get(path).promise;
}

export const openCourseFile = (path) => remember(path, () => openPackFile(path));

/** The contents of a JSON file of the course, at one of core's `packPaths`. */
export const readCourse = (path) =>
  remember(path, async () => JSON.parse(await (await openPackFile(path)).text()));

/** What `readCourse` has in memory already, so that a screen need not flash while it loads. */
export const peekCourse = (path) => loads.get(path)?.value;

/** Calls `listener` when an update changes the file at `path`. Returns the unsubscribe function. */
export function subscribeToCourseFile(path, listener) {
  const subscription = { path, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/** Evicts the files at `paths` from memory, and notifies their subscribers. */
export function invalidateCourseFiles(paths) {
  for (const path of paths) loads.delete(path);
  for (const { path, listener } of subscriptions) {
    if (paths.includes(path)) listener();
  }
}
