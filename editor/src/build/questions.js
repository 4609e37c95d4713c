import {
  buildItem,
  completeItem,
  listenSentenceItem,
  seededRandom,
  typeSentenceItem,
} from '@fole/core';

const ITEM_MAKERS = {
  listen: listenSentenceItem,
  complete: (sentence, _pool, random) => completeItem(sentence, random),
  build: buildItem,
  type: typeSentenceItem,
};

/** The exercises of a quiz, or of a band of the level test. */
export function questionItems(questions, build) {
  const sentences = questions.map((question) => build.sentence(question));
  return questions.map(({ ask, id }, at) =>
    ITEM_MAKERS[ask](sentences[at], sentences, seededRandom(id)),
  );
}
