// expo-audio's web player makes an element for each clip and drops the promise of play(). Safari
// lets only an element that a tap has started play again, and an interrupted play() rejects.
const element = new Audio();

export const prepareOutput = () => {};

export function silenceOutput() {
  element.onended = null;
  element.pause();
}

/** Plays a file at natural pitch, and calls `onEnd` with whether it could. */
export function startOutput(uri, rate, onEnd) {
  element.src = uri;
  element.playbackRate = rate;
  element.onended = () => onEnd(true);
  element.play().catch(() => onEnd(false));
}
