import { findAudioDefect, findClipDefect } from './defects.js';
import { encodeMp3 } from './mp3.js';
import { normaliseLoudness } from './normaliseLoudness.js';
import { trimSilence } from './trimSilence.js';

function assertNoDefect(defect) {
  if (defect) throw new Error(`it ${defect}`);
}

/** Trims, normalises and encodes `audio`. Throws if it is unusable as the clip for `speech`. */
export async function createClip(audio, speech) {
  const trimmed = trimSilence(audio);
  assertNoDefect(findAudioDefect(trimmed, speech));
  const bytes = await encodeMp3(normaliseLoudness(trimmed));
  // Encoding adds padding, and a stored clip must pass `check`.
  assertNoDefect(await findClipDefect(bytes, speech));
  return bytes;
}
