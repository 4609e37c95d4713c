import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 200;

/** Returns the whole seconds that remain, and calls `onEnd` at zero. Pauses in the background. */
export function useCountdown(durationSeconds, onEnd) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    let remainingMs = durationSeconds * 1000;
    let lastTickAt = Date.now();
    let isPaused = false;

    const subscription = AppState.addEventListener('change', (appState) => {
      isPaused = appState !== 'active';
      lastTickAt = Date.now();
    });
    const intervalId = setInterval(() => {
      if (isPaused) return;
      remainingMs -= Math.max(0, Date.now() - lastTickAt);
      lastTickAt = Date.now();
      setRemainingSeconds(Math.max(0, Math.ceil(remainingMs / 1000)));
      if (remainingMs > 0) return;
      clearInterval(intervalId);
      handleEnd();
    }, TICK_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [durationSeconds]);

  return remainingSeconds;
}
