import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useApi } from '../api/api';
import { useBilling } from '../billing/billing';
import { useToast } from '../components/Toast';
import { createJob } from './createJob';

/** Syncs while someone is signed in. A guest never even loads the code for it. */
export function SyncKeeper() {
  const api = useApi();
  const store = useStore();
  const billing = useBilling();
  const toast = useToast();

  useEffect(() => {
    if (!api) return undefined;
    const warn = (message) => toast(message, { tone: 'warning' });
    let isWanted = true;
    let stopSync;
    // A browser may fail to fetch the code, so loading it is retried like any call.
    const loading = createJob(async () => {
      const { startSync } = await import('./startSync');
      if (isWanted) stopSync = startSync({ api, store, billing, warn });
    });
    loading.runNow();
    return () => {
      isWanted = false;
      loading.stop();
      stopSync?.();
    };
  }, [api, store, billing, toast]);

  return null;
}
