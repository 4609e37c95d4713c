import { packPaths, REVIEW_SIZE } from '@fole/core';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useCourse } from '../../../shared/course/useCourse';
import { formatCount } from '../../../shared/formatCount';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { Mascot } from '../../../shared/mascot/Mascot';
import {
  reconcileCards,
  selectDueCount,
  selectNextDueAt,
  tick,
  useNow,
} from '../../../shared/store';
import { formatInterval } from '../formatInterval';

function describeDeck(dueCount, msUntilNextDue) {
  if (dueCount > 0) {
    return {
      title: `${formatCount(dueCount, 'word')} due`,
      detail:
        dueCount > REVIEW_SIZE
          ? `Take them ${REVIEW_SIZE} at a time, missed ones first.`
          : 'A quick look now keeps your Albanian fresh.',
      action: 'Review now',
    };
  }
  if (Number.isFinite(msUntilNextDue)) {
    const detail = `The next word is due in ${formatInterval(msUntilNextDue)}.`;
    return { title: 'All caught up', detail, action: 'Review ahead' };
  }
  return {
    title: 'No cards yet',
    detail: 'Words return here just before you would forget them.',
    action: 'Start with a few words',
  };
}

export function FlashcardsCard() {
  const dispatch = useDispatch();
  const router = useRouter();
  const isLargeText = useLargeText();
  const lexicon = useCourse(packPaths.lexicon).data;
  const dueCount = useSelector(selectDueCount);
  const nextDueAt = useSelector(selectNextDueAt);
  const { title, detail, action } = describeDeck(dueCount, nextDueAt - useNow());

  useFocusEffect(
    useCallback(() => {
      dispatch(tick());
      if (lexicon) dispatch(reconcileCards(lexicon));
    }, [dispatch, lexicon]),
  );

  return (
    <Card tone="tint" gap={12} role="group" aria-label="Flashcards">
      <Row>
        <Stack grow gap={2}>
          <Text variant="caption" level={2}>
            Flashcards
          </Text>
          <Text variant="title">{title}</Text>
          <Text variant="small">{detail}</Text>
        </Stack>
        {!isLargeText && <Mascot size={84} />}
      </Row>
      <Button icon="albums" title={action} onPress={() => router.push('/practice/flashcards')} />
    </Card>
  );
}
