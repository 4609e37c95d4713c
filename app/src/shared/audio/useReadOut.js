import { useEffect, useEffectEvent } from 'react';
import { playingSound } from './speaker';
import { useVoice } from './useVoice';

const PAUSE_MS = 600;

/** Plays the clips of `phrases` in order, and stops when any other sound starts. */
export function useReadOut(phrases) {
  const { sayUnasked } = useVoice();
  const playClip = useEffectEvent(sayUnasked);
  useEffect(() => {
    let timeoutId;
    async function playFromIndex(index) {
      const outcome = await playClip(phrases[index]?.audioFile);
      if (outcome !== 'finished') return;
      timeoutId = setTimeout(() => {
        if (!playingSound()) playFromIndex(index + 1);
      }, PAUSE_MS);
    }
    playFromIndex(0);
    return () => clearTimeout(timeoutId);
  }, [phrases]);
}
