/**
 * Joins the `parts` of a number or time into a phrase. `clips` maps each part to its `audioFile`.
 * If any clip is missing the phrase has no audio, since the rest would say a different number.
 */
export function createSpokenPhrase(parts, english, clips) {
  const audioFiles = parts.map((part) => clips[part]);
  return {
    id: english.replace(/ /g, '_'),
    albanian: parts.join(' '),
    english,
    audioFile: audioFiles.every(Boolean) ? audioFiles : null,
    spans: [],
    wordIds: [],
  };
}
