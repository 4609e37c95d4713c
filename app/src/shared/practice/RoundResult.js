import { getRoundScore } from '@fole/core';
import { Button } from '../components/Button';
import { ResultScreen } from '../result/ResultScreen';
import { PhraseList } from '../words/PhraseList';

const PRAISE = [
  { minScore: 100, praise: 'Shkëlqyeshëm!', message: 'Excellent. Not one mistake.' },
  { minScore: 60, praise: 'Shumë mirë!', message: 'Very good. Most of that has stuck.' },
  { minScore: 0, praise: 'Hap pas hapi!', message: 'Step by step. It gets easier each time.' },
];

/** Deduplicated, because two items of a round can share a phrase. */
function listMissedPhrases({ items, misses }) {
  const missedItems = items.filter((_, index) => misses[index] > 0);
  return [...new Map(missedItems.map(({ phrase }) => [phrase.albanian, phrase])).values()];
}

/** The result of a quiz or practice round: its score, one more `figure`, and the missed phrases. */
export function RoundResult({ result, round, figure, restartTitle, onRestart, onDone }) {
  const score = getRoundScore(round);
  const { praise, message } = PRAISE.find(({ minScore }) => score >= minScore);
  const missedPhrases = listMissedPhrases(round);

  return (
    <ResultScreen
      result={result}
      praise={praise}
      message={message}
      figures={[
        { icon: 'checkmark-circle', color: 'action', value: `${score}%`, label: 'score' },
        figure,
      ]}
      actions={
        restartTitle && (
          <Button compact variant="outline" title={restartTitle} onPress={onRestart} />
        )
      }
      onDone={onDone}
    >
      {missedPhrases.length > 0 && (
        <PhraseList title="Worth another look" phrases={missedPhrases} />
      )}
    </ResultScreen>
  );
}
