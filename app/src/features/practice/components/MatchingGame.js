import { createMatchingBoard, MATCHING_SECONDS } from '@fole/core/src/practice/matching.js';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../shared/components/Chip';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { PairBoard } from '../../../shared/exercise/PairBoard';
import { RoundBar } from '../../../shared/exercise/RoundBar';
import { formatCount } from '../../../shared/formatCount';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { recordAnswer, selectMatchingBest } from '../../../shared/store';
import { useCountdown } from '../hooks/useCountdown';

const WARNING_SECONDS = 10;

/** Shows boards of `words` until the countdown ends, then calls `onEnd` with the pair count. */
export function MatchingGame({ words, onEnd, onLeave }) {
  const dispatch = useDispatch();
  const bestScore = useSelector(selectMatchingBest);
  const attemptedWordIds = useRef(new Set());
  const [boards, setBoards] = useState(() => [createMatchingBoard(words, null, Math.random)]);
  const [score, setScore] = useState(0);
  const remainingSeconds = useCountdown(MATCHING_SECONDS, () => onEnd(score));
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const board = boards.at(-1);
  useAnnouncement(isEnding && `${WARNING_SECONDS} seconds left`);

  function recordAttempt(wordId, correct) {
    if (correct) setScore(score + 1);
    // A word recurs within a game, so only its first attempt updates its card.
    if (attemptedWordIds.current.has(wordId)) return;
    attemptedWordIds.current.add(wordId);
    dispatch(recordAnswer({ wordIds: [wordId], correct }));
  }

  const timer = (
    <Chip
      icon="stopwatch"
      iconColor={isEnding ? 'danger' : 'action'}
      label={`${remainingSeconds} s`}
      aria-label={`Seconds left: ${remainingSeconds}`}
      style={{ minWidth: 82 }}
    />
  );
  const header = (
    <RoundBar progress={remainingSeconds / MATCHING_SECONDS} right={timer} onClose={onLeave} />
  );

  return (
    <Screen gap={12} header={header}>
      <Header
        caption="Match the pairs"
        title={formatCount(score, 'pair')}
        right={
          bestScore > 0 && (
            <Chip
              icon="trophy"
              iconColor="gold"
              label={score > bestScore ? 'New best' : `Best ${bestScore}`}
            />
          )
        }
      />
      <PairBoard
        key={boards.length}
        item={board}
        onAttempt={recordAttempt}
        onDone={() => setBoards([...boards, createMatchingBoard(words, board, Math.random)])}
      />
    </Screen>
  );
}
