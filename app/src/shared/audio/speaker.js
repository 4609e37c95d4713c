import { findClip } from './clips';
import { joinSlices } from './joinSlices';
import { prepareOutput, silenceOutput, startOutput } from './output';

let current = null;
const listeners = new Set();

function setCurrent(playback) {
  current = playback;
  listeners.forEach((listener) => listener());
}

function end(playback, outcome) {
  if (!playback || playback !== current) return;
  silenceOutput();
  setCurrent(null);
  playback.resolve(outcome);
}

async function begin(playback, sound, rate) {
  const clips = sound.uri ? [] : [sound].flat();
  const [slices] = await Promise.all([Promise.all(clips.map(findClip)), prepareOutput()]);
  if (playback !== current) return;
  const onEnd = (played) => end(playback, played ? 'finished' : 'failed');
  startOutput(sound.uri ?? joinSlices(slices), rate, onEnd);
}

/** A sound is an `audioFile`, a list of them to be joined, or a recording's `{uri}`. */
export const nameOfSound = (sound) => sound?.uri ?? String(sound);

export const playingSound = () => current?.name;

export function watchSpeaker(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stops what is playing, or only what `owner` started. */
export function stopSound(owner) {
  if (!owner || current?.owner === owner) end(current, 'stopped');
}

/**
 * Plays a sound in place of whatever is playing.
 * @returns {Promise<'finished'|'stopped'|'failed'>}
 */
export function playSound(sound, { rate, owner }) {
  stopSound();
  return new Promise((resolve) => {
    const playback = { name: nameOfSound(sound), owner, resolve };
    setCurrent(playback);
    begin(playback, sound, rate).catch(() => end(playback, 'failed'));
  });
}
