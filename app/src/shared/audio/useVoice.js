import { useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../components/Toast';
import { selectSettings } from '../store';
import { nameOfSound, playingSound, playSound, stopSound, watchSpeaker } from './speaker';

/**
 * Speaks at the learner's speed until the component goes. `say` answers a tap; `sayUnasked` is
 * silent when the voice is off. Both resolve as `playSound` does.
 */
export function useVoice() {
  const { voiceOn, speed } = useSelector(selectSettings);
  const owner = useId();
  const toast = useToast();
  useEffect(() => () => stopSound(owner), [owner]);

  async function say(sound, { rate = speed } = {}) {
    const outcome = await playSound(sound, { rate, owner });
    if (outcome === 'failed')
      toast('That sound could not be played. Check your connection.', { tone: 'warning' });
    return outcome;
  }

  const sayUnasked = async (sound) =>
    voiceOn && sound ? playSound(sound, { rate: speed, owner }) : 'stopped';

  return { voiceOn, say, sayUnasked };
}

/** Says `sound` when it appears or changes, unless the voice is off. */
export function useSaidOnArrival(sound) {
  const { sayUnasked } = useVoice();
  const arrive = useEffectEvent(() => sayUnasked(sound));
  const name = nameOfSound(sound);
  useEffect(() => void arrive(), [name]);
}

export const useIsPlaying = (sound) =>
  useSyncExternalStore(watchSpeaker, () => playingSound() === nameOfSound(sound));
