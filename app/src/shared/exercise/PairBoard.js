import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useVoice } from '../audio/useVoice';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { haptics } from '../haptics';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLargeText } from '../hooks/useLargeText';
import { ChoiceCard } from './ChoiceCard';
import { useCompactLayout } from './useCompactLayout';
import { useNumberKeys } from './useNumberKeys';

// On a compact layout, a longer label sets every card in smaller type.
const MAX_LABEL_LENGTH = 12;

const isSame = (one, other) => one?.side === other.side && one.pair === other.pair;

/**
 * The two columns of a pairs item. `onAttempt(wordId, right)` follows each try, and `onDone` gets
 * the ids of the words that were mismatched on the way.
 */
export function PairBoard({ item, onAttempt, onDone }) {
  const { sayUnasked } = useVoice();
  const isCompact = useCompactLayout();
  const isLargeText = useLargeText();
  const [picked, setPicked] = useState(null);
  const [matched, setMatched] = useState([]);
  const [clash, setClash] = useState([]);
  const [missed, setMissed] = useState([]);

  const albanian = item.options.map((label, pair) => ({ side: 'sq', pair, label }));
  const english = item.answerOrder.map((pair) => ({ side: 'en', pair, label: item.answer[pair] }));

  function attempt(cards) {
    const { pair } = cards.find((card) => card.side === 'sq');
    const right = cards.every((card) => card.pair === pair);
    setPicked(null);
    haptics[right ? 'tap' : 'wrong']();
    onAttempt?.(item.wordIds[pair], right);
    if (right) {
      setMatched([...matched, pair]);
      if (matched.length + 1 === albanian.length) onDone([...new Set(missed)]);
    } else {
      setClash(cards);
      setMissed([...missed, item.wordIds[pair]]);
    }
  }

  function pick(card) {
    if (matched.includes(card.pair)) return;
    if (card.side === 'sq') sayUnasked(item.optionAudio[card.pair]);
    setClash([]);
    if (picked && picked.side !== card.side) attempt([picked, card]);
    else setPicked(card);
  }

  function outcomeOf(card) {
    if (matched.includes(card.pair)) return 'right';
    return clash.some((other) => isSame(other, card)) ? 'wrong' : undefined;
  }

  const warning = clash.length > 0 && 'Those two do not match. Try another.';
  useAnnouncement(warning);
  const allCards = [...albanian, ...english];
  useNumberKeys(allCards, pick);

  const isDense = isCompact && allCards.some(({ label }) => label.length > MAX_LABEL_LENGTH);
  const gap = isCompact ? 'sm' : 12;
  // Half the width would break words of large text, so each side becomes a block of wrapping cards.
  const Sides = isLargeText ? Stack : Row;

  const renderSide = (cards, name) => (
    <Stack
      role="radiogroup"
      aria-label={name}
      gap={gap}
      style={isLargeText ? styles.block : styles.column}
    >
      {isLargeText && (
        <Text aria-hidden variant="caption" style={styles.blockTitle}>
          {name}
        </Text>
      )}
      {cards.map((card) => (
        <ChoiceCard
          key={card.pair}
          index={allCards.indexOf(card)}
          isCompact={isCompact}
          isDense={isDense}
          label={card.label}
          lang={card.side}
          selected={isSame(picked, card)}
          outcome={outcomeOf(card)}
          disabled={matched.includes(card.pair)}
          onPress={() => pick(card)}
          padding={isCompact ? 'xs' : 'sm'}
        />
      ))}
    </Stack>
  );

  return (
    <>
      <Sides gap={isLargeText ? 'md' : gap} align="stretch">
        {renderSide(albanian, 'Albanian')}
        {renderSide(english, 'English')}
      </Sides>
      <Text role="status" variant="small" color="danger" align="center">
        {warning || ' '}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  block: { flexDirection: 'row', flexWrap: 'wrap' },
  blockTitle: { width: '100%' },
});
