import { migrate } from '@fole/server/src/config/database.js';
import { getReleaseDirectories } from '@fole/server/src/config/settings.js';
import { readReleaseJson } from '@fole/server/src/models/releaseFiles.js';
import { openClipStore } from '../audio/clipStore.js';
import { buildCourse } from '../build/buildCourse.js';
import { packCourse } from '../build/packCourse.js';
import { findCourseFaults } from '../check/courseFaults.js';
import { assertNoFaults } from '../check/report.js';
import { loadCourse } from '../course/loadCourse.js';
import { withDatabase } from '../withDatabase.js';
import { collectContentIds, readRetiredIds } from './contentIds.js';
import { estimateDownloadSize } from './downloadSize.js';
import { publishPacks } from './publishPacks.js';

function printSummary({ packs, newFiles }) {
  for (const { name, version, isChanged } of packs) {
    console.log(`${name.padEnd(6)} version ${version} (${isChanged ? 'new' : 'unchanged'})`);
  }
  if (!packs.some((pack) => pack.isChanged)) {
    console.log('Nothing has changed since the course was last published.');
    return;
  }
  const megabytes = (estimateDownloadSize(newFiles) / 1e6).toFixed(2);
  console.log(`Published. New files: ${newFiles.length}, at most ${megabytes} MB for a learner.`);
}

/** Checks the course in `courseDirectory`, and publishes it to the database at `env.DATABASE_URL`. */
export function publishCourse(courseDirectory, env) {
  return withDatabase(env.DATABASE_URL, async (db) => {
    // First, so that a wrong DATABASE_URL fails before the slow audio check.
    await migrate(env.DATABASE_URL);

    const course = loadCourse(courseDirectory);
    const retiredIds = readRetiredIds(courseDirectory, course.faults);
    assertNoFaults(await findCourseFaults(course, courseDirectory), courseDirectory);

    const clipStore = openClipStore(courseDirectory);
    const packedCourse = packCourse(buildCourse(course, clipStore), clipStore);
    const { packsDirectory } = getReleaseDirectories(env);
    const releaseIds = await collectContentIds((path) => readReleaseJson(packsDirectory, path));
    printSummary(await publishPacks(db, packedCourse, { retiredIds, releaseIds }));
  });
}
