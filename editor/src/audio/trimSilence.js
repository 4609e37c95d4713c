import { measureLevels, MIN_SPEECH_FRAMES } from './levels.js';

const MARGIN_FRAMES = 1;
/** A longer gap separates speech from a click or a breath. A stop consonant's closure is shorter. */
const MAX_GAP_FRAMES = 20;
/** The length of a weak fricative such as f, th or h, which can be as quiet as room noise. */
const MAX_FRICATIVE_FRAMES = 12;
/** -46 dB relative to the speech. */
const AUDIBLE_FRACTION = 0.005;

/** The stretches of frames above the noise floor, each as `{start, end}` frame indices. */
function findSegments({ frameRms, speechRms, noiseRms }) {
  const threshold = Math.min(speechRms / 8, Math.max(speechRms * AUDIBLE_FRACTION, noiseRms * 2));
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

/** How many frames to keep outside the speech, from `firstIndex` on in `direction` (1 or -1). */
function countMarginFrames({ frameRms, speechRms }, firstIndex, direction) {
  const isAudible = (offset) =>
    frameRms[firstIndex + offset * direction] > speechRms * AUDIBLE_FRACTION;
  let audibleCount = 0;
  while (audibleCount < MAX_FRICATIVE_FRAMES && isAudible(audibleCount)) audibleCount++;
  return audibleCount + MARGIN_FRAMES;
}

/** Removes leading and trailing silence, and any isolated click in it. */
export function trimSilence(audio) {
  const levels = measureLevels(audio);
  const segments = findSegments(levels).filter((segment) => containsSpeech(segment, levels));
  if (!segments.length) return audio;
  const { start } = segments[0];
  const { end } = segments.at(-1);
  const startFrame = Math.max(0, start - countMarginFrames(levels, start - 1, -1));
  const endFrame = end + countMarginFrames(levels, end, 1);
  const { frameLength } = levels;
  return {
    ...audio,
    samples: audio.samples.subarray(startFrame * frameLength, endFrame * frameLength),
  };
}
