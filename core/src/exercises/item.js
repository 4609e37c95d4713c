/** An exercise about `phrase`: Albanian with its English, its clip and its tappable spans. */
export function makeItem(type, phrase, fields) {
  const { id, albanian, english, audioFile, spans, wordIds } = phrase;
  return {
    id: `${id}-${type}`,
    type,
    promptText: english,
    audioFile,
    imageFile: null,
    wordIds,
    phrase: { albanian, english, audioFile, spans },
    ...fields,
  };
}
