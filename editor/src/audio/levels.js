const FRAME_SECONDS = 0.01;
/** A burst of fewer frames is a click, not speech. */
export const MIN_SPEECH_FRAMES = 6;

const SILENCE_RMS = 0.004;
const CLIPPING_AMPLITUDE = 0.99;
/** A few full-scale samples are an inaudible peak. */
const MAX_CLIPPED_FRACTION = 0.0005;

export function computeRms(values) {
  let sumOfSquares = 0;
  for (let index = 0; index < values.length; index++) sumOfSquares += values[index] * values[index];
  return Math.sqrt(sumOfSquares / (values.length || 1));
}

/** The RMS amplitude of each frame, of the speech without its pauses, and of the noise floor. */
export function measureLevels({ samples, sampleRate }) {
  const frameLength = Math.round(sampleRate * FRAME_SECONDS);
  const frameCount = Math.ceil(samples.length / frameLength);
  const frameRms = Float32Array.from({ length: frameCount }, (_, index) =>
    computeRms(samples.subarray(index * frameLength, (index + 1) * frameLength)),
  );
  const sorted = frameRms.toSorted();
  // The loudest few frames may be a click, so they are not the reference.
  const referenceRms = sorted.at(-MIN_SPEECH_FRAMES) ?? 0;
  const speechFrames = frameRms.filter((rms) => rms > referenceRms / 10 && rms < referenceRms * 2);
  return {
    frameLength,
    frameRms,
    speechRms: computeRms(speechFrames),
    noiseRms: sorted[Math.floor(frameCount / 10)] ?? 0,
  };
}

export const isSilent = (audio) => measureLevels(audio).speechRms < SILENCE_RMS;

export function isClipped({ samples }) {
  let clippedCount = 0;
  for (let index = 0; index < samples.length; index++) {
    if (Math.abs(samples[index]) >= CLIPPING_AMPLITUDE) clippedCount++;
  }
  return clippedCount > samples.length * MAX_CLIPPED_FRACTION;
}
