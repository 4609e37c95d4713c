import { measureLevels, MIN_SPEECH_FRAMES } from './levels.js';

const MARGIN_FRAMES = 2;
/** A longer gap separates speech from a click or a breath. A stop consonant's closure is shorter. */
const MAX_GAP_FRAMES = 20;

/** The stretches of audible frames, each as `{start, end}` frame indices. */
function findSegments({ frameRms, speechRms, noiseRms }) {
  // Above the noise floor, yet low enough to keep a weak final consonant.
  const threshold = Math.min(speechRms / 8, Math.max(speechRms / 100, noiseRms * 2));
  const segments = [];
  frameRms.forEach((rms, index) => {
    if (rms < threshold) return;
    const current = segments.at(-1);
    if (current && index - current.end <= MAX_GAP_FRAMES) current.end = index + 1;
    else segments.push({ start: index, end: index + 1 });
  });
  return segments;
}

function containsSpeech({ start, end }, { frameRms, speechRms }) {
  const loudFrames = frameRms.subarray(start, end).filter((rms) => rms > speechRms / 5);
  return loudFrames.length >= MIN_SPEECH_FRAMES;
}

/** Removes leading and trailing silence, and any isolated click in it. */
export function trimSilence(audio) {
  const levels = measureLevels(audio);
  const segments = findSegments(levels).filter((segment) => containsSpeech(segment, levels));
  if (!segments.length) return audio;
  const startSample = Math.max(0, segments[0].start - MARGIN_FRAMES) * levels.frameLength;
  const endSample = (segments.at(-1).end + MARGIN_FRAMES) * levels.frameLength;
  return { ...audio, samples: audio.samples.subarray(startSample, endSample) };
}
