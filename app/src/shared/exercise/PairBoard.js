import { useState } from 'react';
import { useVoice } from '../audio/useVoice';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { haptics } from '../haptics';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ChoiceCard } from './ChoiceCard';
import { useNumberKeys } from './useNumberKeys';

const isSame = (one, other) => one?.side === other.side && one.pair === other.pair;

/**
 * The two columns of a pairs item. `onAttempt(wordId, right)` follows each try, and `onDone` gets
 * the ids of the words that were mismatched on the way.
 */
export function PairBoard({ item, onAttempt, onDone }) {
  const { sayUnasked } = useVoice();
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
  useNumberKeys([...albanian, ...english], pick);

  const renderColumn = (cards, name) => (
    <Stack role="radiogroup" aria-label={name} gap={12} style={{ flex: 1 }}>
      {cards.map((card) => (
        <ChoiceCard
          key={card.pair}
          label={card.label}
          lang={card.side}
          selected={isSame(picked, card)}
          outcome={outcomeOf(card)}
          disabled={matched.includes(card.pair)}
          onPress={() => pick(card)}
          padding="sm"
        />
      ))}
    </Stack>
  );

  return (
    <>
      <Row gap={12} align="stretch">
        {renderColumn(albanian, 'Albanian')}
        {renderColumn(english, 'English')}
      </Row>
      <Text role="status" variant="small" color="danger" align="center">
        {warning || ' '}
      </Text>
    </>
  );
}
