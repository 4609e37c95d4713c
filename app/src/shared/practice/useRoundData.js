import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '../store/actions';

/**
 * Calls `load`, which may be async, once for each round. `restart` begins a round with a new
 * `roundId`, and so also retries a failed load.
 * @returns {{data?: any, error?: Error, roundId: string, restart: () => void}}
 */
export function useRoundData(load) {
  const [{ roundId, data, error }, setState] = useState(() => ({ roundId: newId() }));
  const loadData = useEffectEvent(async () => load());

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (value) => isCurrent && setState({ roundId, data: value }),
      (loadError) => isCurrent && setState({ roundId, error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [roundId]);

  return { data, error, roundId, restart: () => setState({ roundId: newId() }) };
}
