import { createTone } from './audioSignals.js';

/** A stand-in for the speech engine. The voice "silent" produces silence, and any other a tone. */
export const createEngine = () => ({
  synthesisePhonemes: (phonemes, voice) =>
    createTone({ seconds: 0.07 * phonemes.length, amplitude: voice === 'silent' ? 0 : 0.3 }),
});
