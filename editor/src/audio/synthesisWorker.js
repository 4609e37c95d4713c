import { workerData } from 'piscina';
import { createClip } from './createClip.js';
import { toPhonemes } from './phonemes.js';

const { createEngine } = await import(workerData.engineUrl);
const engine = await createEngine();

export default function synthesiseClip({ voice, speech }) {
  return createClip(engine.synthesisePhonemes(toPhonemes(speech), voice), speech);
}
