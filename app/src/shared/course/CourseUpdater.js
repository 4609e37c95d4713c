import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../services';
import { createJob } from '../sync/createJob';
import { createFileDownloader } from './download';
import { setFileDownloader } from './packFiles';

// Keeps the network and the JavaScript thread free while the first screen loads.
const START_DELAY_MS = 2500;

// Routes with no exercise or form in progress, where an update may activate.
const IDLE_ROUTE = /^\/(welcome|path|talk|practice|profile|settings|unit\/\w+)$/;

/** Runs the course updater, and tells it and the service worker when the app is idle. */
export function CourseUpdater() {
  const { apiUrl, serviceWorker, prefetchesCourse } = useServices();
  const store = useStore();
  const isIdle = IDLE_ROUTE.test(usePathname());
  const [updater, setUpdater] = useState(null);

  // A layout effect runs before the effect in which a screen requests its first file.
  useLayoutEffect(() => setFileDownloader(createFileDownloader(apiUrl, store)), [apiUrl, store]);

  useEffect(() => {
    if (!apiUrl && !prefetchesCourse) return undefined;
    let isCancelled = false;
    let startedUpdater;
    // In a browser the import is a network request, so it is retried like one.
    const importJob = createJob(async () => {
      const { startUpdater } = await import('./updates/startUpdater');
      if (isCancelled) return;
      startedUpdater = startUpdater({ apiUrl, store, serviceWorker, prefetchesCourse });
      setUpdater(startedUpdater);
    });
    importJob.runWithin(START_DELAY_MS);
    return () => {
      isCancelled = true;
      importJob.stop();
      startedUpdater?.stop();
    };
  }, [apiUrl, store, serviceWorker, prefetchesCourse]);

  useLayoutEffect(() => {
    updater?.setIdle(isIdle);
    serviceWorker?.setIdle(isIdle);
  }, [updater, serviceWorker, isIdle]);

  return null;
}
