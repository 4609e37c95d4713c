import { packPaths, sumFileSizes } from '@fole/core';
import { selectFullAccess, selectNextLesson } from '../../store';
import { writeInstalledManifest } from '../activeCourse';
import { prefetchChanged, selectPrefetch } from '../courseSlice';
import { readCourse } from '../reader';
import { assertOnline } from './assertOnline';
import { sortByDownloadPriority } from './downloadOrder';
import {
  fetchAndStoreFiles,
  findMissingFiles,
  listRequiredFiles,
  throwStorageError,
} from './storedFiles';

/** Stores every accessible file of `course` for offline use, and reports progress to `store`. */
export async function prefetchCourse({ course, store, serviceWorker, fetchFile }) {
  const fullAccess = selectFullAccess(store.getState());
  const requiredFiles = listRequiredFiles(course, { fullAccess });
  const missingFiles = await findMissingFiles(requiredFiles);
  const totalBytes = sumFileSizes(requiredFiles);
  let storedBytes = totalBytes - sumFileSizes(missingFiles);
  store.dispatch(prefetchChanged({ storedBytes, totalBytes }));

  if (missingFiles.length > 0) {
    await assertOnline();
    store.dispatch(prefetchChanged({ status: 'downloading' }));
  }
  await serviceWorker?.install();

  const catalogue = await readCourse(packPaths.catalogue);
  const nextUnitIndex = selectNextLesson(store.getState(), catalogue).unit.index;
  const sortedFiles = sortByDownloadPriority(missingFiles, catalogue.units, nextUnitIndex);
  await fetchAndStoreFiles(sortedFiles, fetchFile, (file) => {
    storedBytes += file.size;
    store.dispatch(prefetchChanged({ storedBytes }));
  });

  if (selectPrefetch(store.getState()).status === 'complete') return;
  // The website's next release starts from this complete copy: see `loadInstalledCourse`.
  if (serviceWorker) await writeInstalledManifest(course.manifest).catch(throwStorageError);
  store.dispatch(prefetchChanged({ status: 'complete' }));
}
