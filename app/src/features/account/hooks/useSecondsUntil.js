import { useEffect, useReducer } from 'react';

/** Counts down to a time. It reads the clock, so a visit to the mail app does not pause it. */
export function useSecondsUntil(time) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const seconds = Math.max(0, Math.ceil((time - Date.now()) / 1000));
  const isCounting = seconds > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(redraw, 1000);
    return () => clearInterval(timer);
  }, [isCounting, time]);

  return seconds;
}
