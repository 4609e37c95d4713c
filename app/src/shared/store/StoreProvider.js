import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createStore } from './createStore';
import { startClock } from './startClock';
import { readState } from './storage/read';
import { startSaving } from './storage/startSaving';

/**
 * Shows `loading` until the saved state is read, then its children. No store exists before that,
 * so defaults can never be written over a slow or failed read.
 *
 * `renderError(retry, { reason, salvage })` shows a read that failed. The reason is 'failed',
 * 'newer' or 'damaged'; for the last, `salvage()` sets the damaged values aside and opens the rest.
 * A `store` that is handed in is used as it is, and not saved.
 */
export function StoreProvider({ store: given, loading = null, renderError, children }) {
  const [attempt, setAttempt] = useState({ salvage: false });
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (given) return;
    let current = true;
    let stops = [];
    readState(attempt)
      .then((state) => {
        if (!current) return;
        const store = createStore(state);
        stops = [startSaving(store), startClock(store)];
        setOutcome({ attempt, store });
      })
      .catch((error) => current && setOutcome({ attempt, reason: error?.reason ?? 'failed' }));
    return () => {
      current = false;
      stops.forEach((stop) => stop());
    };
  }, [given, attempt]);

  const { store = given, reason } = outcome?.attempt === attempt ? outcome : {};
  if (store) return <Provider store={store}>{children}</Provider>;
  if (!reason) return loading;
  const retry = () => setAttempt({ salvage: false });
  return renderError(retry, { reason, salvage: () => setAttempt({ salvage: true }) });
}
