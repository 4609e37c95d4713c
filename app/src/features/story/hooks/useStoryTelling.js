import { useEffect, useEffectEvent, useState } from 'react';
import { stopSound } from '../../../shared/audio/speaker';
import { useVoice } from '../../../shared/audio/useVoice';

const PAUSE_BETWEEN_LINES_MS = 700;

/** Reveals and says a story's lines: one for each `next`, or one after another while `running`. */
export function useStoryTelling(lines) {
  const { say, sayUnasked } = useVoice();
  const [{ shown, running, silent }, setStep] = useState({ shown: 1, running: false });
  const isLast = shown === lines.length;
  const next = () => setStep({ shown: shown + 1, running });
  const pause = () => setStep({ shown, running: false, silent: true });

  const tell = useEffectEvent(() => (running ? say : sayUnasked)(lines[shown - 1].audioFile));
  const follow = useEffectEvent((outcome) =>
    outcome === 'finished' && !isLast ? next() : pause(),
  );

  useEffect(() => {
    if (silent) return undefined;
    let timer;
    let current = true;
    tell().then((outcome) => {
      if (current && running) timer = setTimeout(() => follow(outcome), PAUSE_BETWEEN_LINES_MS);
    });
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [shown, running, silent]);

  function stop() {
    stopSound();
    pause();
  }

  const run = () => setStep({ shown: isLast ? 1 : shown, running: true });
  return { shown, isLast, running, next, run, stop };
}
