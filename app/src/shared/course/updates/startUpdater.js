import { requiresNewerApp } from '@fole/core';
import { Asset } from 'expo-asset';
import { callServer } from '../../api/api';
import { selectFullAccess } from '../../store';
import { createJob } from '../../sync/createJob';
import { subscribeToSyncTriggers } from '../../sync/syncTriggers';
import { getActiveCourse, setActiveCourse } from '../activeCourse';
import { prefetchChanged, selectUpdateRequestCount, updateStatusChanged } from '../courseSlice';
import { createFileDownloader, fetchVerifiedBytes } from '../download';
import { invalidateCourseFiles } from '../reader';
import { assertOnline } from './assertOnline';
import { installUpdate } from './installUpdate';
import { prefetchCourse } from './prefetchCourse';

const UPDATE_STATUS_BY_ERROR_KIND = { checksum: 'checksumError', storage: 'storageError' };

const listChangedPaths = (oldCourse, newCourse) =>
  [...oldCourse.files.values()]
    .filter(({ path, checksum }) => newCourse.files.get(path)?.checksum !== checksum)
    .map(({ path }) => path);

function subscribeToSelector(store, selector, listener) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener();
  });
}

/**
 * Updates and prefetches the course in the background. An update is installed once its files are
 * stored, and becomes active once the app is idle.
 * @returns {{setIdle: (isIdle: boolean) => void, stop: () => void}}
 */
export function startUpdater({ apiUrl, store, serviceWorker, prefetchesCourse }) {
  const downloadFile = createFileDownloader(apiUrl, store);
  let activeCourse;
  let installedCourse;
  let isIdle = false;

  /** Prefers the website's static asset, which may be in the HTTP cache, to the API. */
  function fetchFile(file) {
    if (!file.requireAsset) return downloadFile(file);
    const { uri } = Asset.fromModule(file.requireAsset());
    return fetchVerifiedBytes(uri, file.checksum, { priority: 'low' }).catch(() =>
      downloadFile(file),
    );
  }

  function activateUpdateIfIdle() {
    if (!isIdle || installedCourse === activeCourse) return;
    const changedPaths = listChangedPaths(activeCourse, installedCourse);
    activeCourse = installedCourse;
    setActiveCourse(activeCourse);
    invalidateCourseFiles(changedPaths);
  }

  async function runUpdate() {
    try {
      await assertOnline();
      store.dispatch(updateStatusChanged('checking'));
      await serviceWorker?.checkForUpdate();
      const publishedManifest = await callServer({ apiUrl, route: 'GET /packs' });
      if (requiresNewerApp(publishedManifest)) {
        store.dispatch(updateStatusChanged('unsupportedFormat'));
        return;
      }
      installedCourse = await installUpdate({
        publishedManifest,
        installedCourse,
        activeCourse,
        fullAccess: selectFullAccess(store.getState()),
        fetchFile,
      });
      activateUpdateIfIdle();
      store.dispatch(updateStatusChanged('current'));
    } catch (error) {
      const status = UPDATE_STATUS_BY_ERROR_KIND[error.kind] ?? 'networkError';
      store.dispatch(updateStatusChanged(status));
      throw error;
    }
  }

  async function runPrefetch() {
    try {
      await prefetchCourse({ course: installedCourse, store, serviceWorker, fetchFile });
    } catch (error) {
      const status = error.kind === 'storage' ? 'storageError' : 'paused';
      store.dispatch(prefetchChanged({ status }));
      throw error;
    }
  }

  // One job for both steps, so that an update never deletes files during a prefetch.
  const job = createJob(async () => {
    activeCourse ??= await getActiveCourse();
    installedCourse ??= activeCourse;
    const errors = [];
    if (apiUrl) await runUpdate().catch((error) => errors.push(error));
    if (prefetchesCourse) await runPrefetch().catch((error) => errors.push(error));
    // A quick retry frees no disk space, so a storage error waits for the next trigger.
    const retryableError = errors.find((error) => error.kind !== 'storage');
    if (retryableError) throw retryableError;
  });

  const unsubscribeFunctions = [
    subscribeToSelector(store, selectFullAccess, job.runNow),
    subscribeToSelector(store, selectUpdateRequestCount, job.runNow),
    subscribeToSyncTriggers(job.runNow),
  ];
  job.runNow();

  return {
    setIdle(value) {
      isIdle = value;
      activateUpdateIfIdle();
    },
    stop() {
      job.stop();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
