import { FREEZE_PRICE, MAX_FREEZES } from '@fole/core';
import { useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconDisc } from '../components/IconDisc';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { buyFreeze, selectStreak } from '../store';
import { Shortfall } from './Shortfall';
import { usePurchase } from './usePurchase';

/** The streak freezes held, and the way to buy another. */
export function FreezeCard() {
  const { freezesOwned } = useSelector(selectStreak);
  const { pay, missing } = usePurchase(FREEZE_PRICE);
  const full = freezesOwned >= MAX_FREEZES;

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconDisc icon="snow" size={48} color="frost" tone="frostTint" />
        <Stack grow gap={2}>
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="subheading" level={2}>
              Streak freeze
            </Text>
            <Text variant="label" color="frost" accessibilityLiveRegion="polite">
              {freezesOwned} of {MAX_FREEZES} held
            </Text>
          </Row>
          <Text variant="small">Keeps your streak through one missed day, all by itself.</Text>
        </Stack>
      </Row>
      {missing > 0 && <Shortfall missing={missing} />}
      <Button
        compact
        variant="outline"
        disabled={full}
        title={full ? 'You hold as many as you can' : `Buy a freeze for ${FREEZE_PRICE} lekë`}
        onPress={() => pay(buyFreeze())}
      />
    </Card>
  );
}
