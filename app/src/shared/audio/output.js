import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

// One player serves the whole app: Android falls silent after about forty.
let player;
let listening;

/** Recording mode would send the sound to an iPhone's earpiece. */
export const prepareOutput = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'duckOthers',
  });

export function silenceOutput() {
  listening?.remove();
  listening = undefined;
  player?.pause();
}

/** Plays a file at natural pitch, and calls `onEnd` with whether it could. */
export function startOutput(uri, rate, onEnd) {
  player ??= createAudioPlayer();
  player.replace({ uri });
  listening = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (didJustFinish || error) onEnd(!error);
  });
  player.setPlaybackRate(rate, 'high');
  player.play();
}
