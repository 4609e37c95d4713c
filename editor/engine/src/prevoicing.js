/** Silence to insert before the phrase. eSpeak adds another 15 ms before the release. */
export const PREVOICING_LEAD_MS = 45;

/** Long enough for the fade-out to overlap the release. */
const DURATION_SECONDS = 0.07;
const FADE_SECONDS = 0.015;
/** Similar to the voicing that eSpeak produces in the closure of a stop between vowels. */
const AMPLITUDE = 0.02;

/**
 * Mixes into `samples`, from `startIndex`, the voicing that precedes the release of b, d or g.
 * eSpeak omits it after a pause, but it distinguishes them from Albanian's unaspirated p, t and k.
 */
export function addPrevoicing({ samples, sampleRate }, startIndex, { pitchHz: [minHz, maxHz] }) {
  const frequency = (minHz + maxHz) / 2;
  for (let offset = 0; offset < DURATION_SECONDS * sampleRate; offset++) {
    const seconds = offset / sampleRate;
    const gain = Math.min(1, seconds / FADE_SECONDS, (DURATION_SECONDS - seconds) / FADE_SECONDS);
    samples[startIndex + offset] += AMPLITUDE * gain * Math.sin(2 * Math.PI * frequency * seconds);
  }
}
