import { formUtterance, lineUtterance } from '../course/utterances.js';

/** Writes the lines of one unit or place as the app reads them, with their clips in `shard`. */
export function createPhraseBuilder({ characters }, media, shard) {
  const phrase = (line) => ({
    albanian: line.albanian,
    english: line.english,
    audioFile: line.english ? media.clip(lineUtterance(line, characters), shard) : null,
    spans: line.spans.map(({ from, to, word, stressed, meaning }) => ({
      from,
      to,
      wordId: word.id,
      stressed,
      meaning,
      audioFile: media.clip(formUtterance(stressed)),
      ...(word.entry.pos === 'noun' && { isNoun: true }),
    })),
  });

  /** An answer counts for the cards of those `testedWords` that the sentence holds. */
  const sentence = (line, testedWords = []) => ({
    id: line.id,
    ...phrase(line),
    answers: line.answers,
    gap: line.gap,
    wrong: line.wrong,
    wordIds: testedWords
      .filter((word) => line.spans.some((span) => span.word === word))
      .map((word) => word.id),
  });

  return { phrase, sentence };
}
