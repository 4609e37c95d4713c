import {
  answerItem,
  currentItem,
  earnsLightning,
  isRetry,
  isRoundOver,
  roundProgress,
} from '@fole/core';
import { useEffect, useState } from 'react';
import { preloadClips } from '../audio/clips';
import { Lightning } from '../mascot/Lightning';
import { Exercise } from './Exercise';
import { NewForms } from './NewForms';
import { NewPhrases } from './NewPhrases';
import { NewWords } from './NewWords';
import { RoundBar } from './RoundBar';

const COMBO_WORTH_SAYING = 2;

/** A turn lasts from an item's appearing until the learner goes on from its feedback. */
const turnOf = (round, number) => ({
  number,
  item: currentItem(round),
  retry: isRetry(round),
  introduced: isRetry(round),
  lightning: false,
});

/**
 * Plays a round of items, for lessons, quizzes and practice alike.
 * `onAnswer({correct, wordIds}, round, item)` follows every answer. `onFinish(round)` follows the last
 * one at once, so that closing the app on its feedback loses nothing; what it returns is handed to
 * `renderResult(result, round)`. Other props go to `Turn`, the component that renders each item.
 */
export function RoundPlayer({
  initialRound,
  title,
  requeue = true,
  counter,
  onAnswer,
  onFinish,
  onClose,
  renderResult,
  Turn = Exercise,
  ...exerciseProps
}) {
  const [round, setRound] = useState(initialRound);
  const [turn, setTurn] = useState(() => turnOf(initialRound, 0));
  const [result, setResult] = useState(null);
  const { items } = round;
  useEffect(() => preloadClips(items.flatMap((item) => item.audioFile)), [items]);

  function answer(outcome) {
    const next = answerItem(round, outcome.correct, { requeue });
    setRound(next);
    setTurn({ ...turn, lightning: earnsLightning(next) });
    onAnswer?.(outcome, next, turn.item);
    if (isRoundOver(next)) setResult(onFinish(next));
  }

  if (!turn.item) return renderResult(result, round);

  const header = <RoundBar progress={roundProgress(round)} right={counter} onClose={onClose} />;
  const { introduces, introducesForms, introducesPhrases } = turn.introduced ? {} : turn.item;
  const ask = () => setTurn({ ...turn, introduced: true });
  if (introduces) return <NewWords words={introduces} header={header} onContinue={ask} />;
  if (introducesForms) return <NewForms forms={introducesForms} header={header} onContinue={ask} />;
  if (introducesPhrases) {
    return <NewPhrases phrases={introducesPhrases} header={header} onContinue={ask} />;
  }

  const streak = round.combo >= COMBO_WORTH_SAYING && `${round.combo} in a row`;
  const endLightning = () => setTurn((last) => ({ ...last, lightning: false }));
  return (
    <Turn
      key={turn.number}
      item={turn.item}
      retry={turn.retry}
      caption={turn.retry ? 'Once more' : streak || title}
      header={header}
      celebrating={turn.lightning}
      overlay={turn.lightning && <Lightning combo={round.combo} onDone={endLightning} />}
      onAnswer={answer}
      onContinue={() => setTurn(turnOf(round, turn.number + 1))}
      {...exerciseProps}
    />
  );
}
