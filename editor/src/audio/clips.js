import { clipKey } from './clipStore.js';

/** One clip for each distinct `key` among the `utterances`, with their `heard` counts summed. */
export function listClips(utterances) {
  const clipsByKey = new Map();
  for (const utterance of utterances) {
    const key = clipKey(utterance);
    if (clipsByKey.has(key)) clipsByKey.get(key).heard += utterance.heard;
    else clipsByKey.set(key, { ...utterance, key });
  }
  return [...clipsByKey.values()];
}

/** The clips of the voice `voiceName`, or all `clips` if it is undefined. Throws if none match. */
export function filterByVoice(clips, voiceName) {
  if (voiceName === undefined) return clips;
  const matches = clips.filter(({ voice }) => voice === voiceName.trim().toLowerCase());
  if (matches.length) return matches;
  const voices = [...new Set(clips.map(({ voice }) => voice))].join(', ');
  throw new Error(`No line has the voice "${voiceName}". The voices are: ${voices}.`);
}
