// A word in more sentences than this says nothing about their topic.
const MAX_SENTENCES_PER_WORD = 25;

/**
 * Indexes the lesson sentences of `units`, and returns a function that finds those sharing an
 * uncommon word with a sentence. Only their English is shown, so they may come from later units.
 */
export function createRelatedSentenceFinder(units) {
  const sentencesByWordId = new Map();
  const lines = units.flatMap((unit) => unit.lessons).flatMap((lesson) => lesson.sentences);
  for (const { albanian, english, answers, spans: lineSpans } of lines) {
    const spans = lineSpans.map(({ from, to, word }) => ({ from, to, wordId: word.id }));
    const sentence = { albanian, english, answers, spans };
    for (const { wordId } of spans) {
      if (!sentencesByWordId.has(wordId)) sentencesByWordId.set(wordId, []);
      sentencesByWordId.get(wordId).push(sentence);
    }
  }

  return function findRelatedSentences({ spans }) {
    const matches = spans
      .map(({ wordId }) => sentencesByWordId.get(wordId))
      .filter((sentences) => sentences.length <= MAX_SENTENCES_PER_WORD);
    return [...new Set(matches.flat())];
  };
}
