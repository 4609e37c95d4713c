import { isClipped, isSilent } from './levels.js';
import { decodeClip } from './mp3.js';
import { toPhonemes } from './phonemes.js';

const MIN_SECONDS = { perClip: 0.08, perPhoneme: 0.04 };
const MAX_SECONDS = { perPhrase: 1, perPhoneme: 0.2 };

/** The durations between which any speaker, fast or slow, would say `speech`. */
function getDurationLimits(speech) {
  const phonemes = toPhonemes(speech);
  const phonemeCount = phonemes.replace(/[ˈ ,.!?↗]/g, '').length;
  const phraseCount = phonemes.replace(/[^,.!?]/g, '').length;
  return {
    minSeconds: MIN_SECONDS.perClip + MIN_SECONDS.perPhoneme * phonemeCount,
    maxSeconds: MAX_SECONDS.perPhrase * phraseCount + MAX_SECONDS.perPhoneme * phonemeCount,
  };
}

/** Why `audio` is unusable for `speech`, as a predicate such as "is silent", or null. */
export function findAudioDefect(audio, speech) {
  if (isSilent(audio)) return 'is silent';
  if (isClipped(audio)) return 'is clipped: it was recorded too loud';
  const seconds = audio.samples.length / audio.sampleRate;
  const { minSeconds, maxSeconds } = getDurationLimits(speech);
  if (seconds < minSeconds) return `is far too short for its text (${seconds.toFixed(1)} s)`;
  if (seconds > maxSeconds) return `is far too long for its text (${seconds.toFixed(1)} s)`;
  return null;
}

/** As `findAudioDefect`, for the `bytes` of an encoded clip. */
export async function findClipDefect(bytes, speech) {
  const audio = await decodeClip(bytes);
  return audio ? findAudioDefect(audio, speech) : "is corrupt or not in the course's MP3 format";
}
