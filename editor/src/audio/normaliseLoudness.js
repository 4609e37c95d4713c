import { measureLevels } from './levels.js';

/** -19 dBFS. */
const TARGET_RMS = 0.112;
const LIMITER_THRESHOLD = 0.65;
/** Headroom for the overshoot of MP3 coding. */
const LIMITER_CEILING = 0.85;
/** Short enough to keep the burst of an initial stop consonant. */
const FADE_SECONDS = 0.003;

function limitPeak(sample) {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  if (excess <= 0) return sample;
  const range = LIMITER_CEILING - LIMITER_THRESHOLD;
  return Math.sign(sample) * (LIMITER_THRESHOLD + range * Math.tanh(excess / range));
}

/** Scales the speech to `TARGET_RMS`, with a soft limiter and a fade at each end. */
export function normaliseLoudness(audio) {
  const gain = TARGET_RMS / measureLevels(audio).speechRms;
  const fadeLength = audio.sampleRate * FADE_SECONDS;
  const lastIndex = audio.samples.length - 1;
  const samples = audio.samples.map((sample, index) => {
    const fadeGain = Math.min(1, index / fadeLength, (lastIndex - index) / fadeLength);
    return limitPeak(sample * gain) * fadeGain;
  });
  return { ...audio, samples };
}
