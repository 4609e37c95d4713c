import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Intro } from '../../../shared/components/Intro';
import { Screen } from '../../../shared/components/Screen';
import { formatCount } from '../../../shared/formatCount';
import { ResultScreen } from '../../../shared/result/ResultScreen';
import { selectMatchingBest } from '../../../shared/store';

// Buttons appear late, so that a tap aimed at the board cannot press one.
const BUTTON_DELAY_MS = 1200;

/** The result of a matching game. `result` is null when `score` is 0, which earns no XP. */
export function MatchingResult({ score, result, onRestart, onLeave }) {
  const bestScore = useSelector(selectMatchingBest);
  const [showsButtons, setShowsButtons] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(setShowsButtons, BUTTON_DELAY_MS, true);
    return () => clearTimeout(timeoutId);
  }, []);

  if (showsButtons && result) {
    return (
      <ResultScreen
        result={result}
        praise={result.newBest ? 'Rekord i ri!' : 'Të lumtë!'}
        message={result.newBest ? 'A new personal best.' : 'Well done. Can you beat your best?'}
        figures={[
          { icon: 'link', color: 'action', value: score, label: 'matched' },
          { icon: 'trophy', value: bestScore, label: 'best' },
        ]}
        actions={<Button compact variant="outline" title="Play again" onPress={onRestart} />}
        onDone={onLeave}
      />
    );
  }

  const footer = showsButtons && (
    <>
      <Button compact variant="outline" title="Back to Practice" onPress={onLeave} />
      <Button title="Play again" onPress={onRestart} />
    </>
  );
  return (
    <Screen centered footer={footer}>
      <Intro mascot={{ mood: result ? 'right' : 'rest' }} title="Time is up!">
        {result
          ? `You matched ${formatCount(score, 'pair')}.`
          : 'Tap an Albanian word, then its English.'}
      </Intro>
    </Screen>
  );
}
