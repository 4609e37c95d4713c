import { PairBoard } from '../PairBoard';
import { BuildQuestion } from './BuildQuestion';
import { CompleteQuestion } from './CompleteQuestion';
import { isReadingItem, ListenQuestion } from './ListenQuestion';
import { PictureQuestion } from './PictureQuestion';
import { TypeQuestion } from './TypeQuestion';

const PairsQuestion = ({ item, onSubmit }) => <PairBoard item={item} onDone={onSubmit} />;

/**
 * How each type of item is asked. A `Question` gets `{item, response, verdict, mood, hints, voiceOn,
 * onChange, onSubmit}`.
 */
export const QUESTIONS = {
  picture: { Question: PictureQuestion, title: () => 'Which one is it?' },
  pairs: { Question: PairsQuestion, title: () => 'Match the pairs' },
  build: { Question: BuildQuestion, title: () => 'Say it in Albanian' },
  complete: { Question: CompleteQuestion, title: () => 'Complete the sentence' },
  type: { Question: TypeQuestion, title: () => 'Write it in Albanian' },
  listen: {
    Question: ListenQuestion,
    title: (item, voiceOn) =>
      isReadingItem(item, voiceOn) ? 'What does it mean?' : 'What do you hear?',
  },
};
