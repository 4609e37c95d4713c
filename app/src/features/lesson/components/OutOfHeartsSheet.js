import { useIsFocused, useRouter } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Sheet } from '../../../shared/components/Sheet';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { describeRefill } from '../../../shared/hearts';
import { Mascot } from '../../../shared/mascot/Mascot';
import { changeSettings, selectFullAccess, selectHearts, useNow } from '../../../shared/store';

/** Covers a lesson while there are no hearts. It repeats the correction (`missed`) that it hides. */
export function OutOfHeartsSheet({ missed, onWait }) {
  const dispatch = useDispatch();
  const router = useRouter();
  const hearts = useSelector(selectHearts);
  const fullAccess = useSelector(selectFullAccess);
  const now = useNow();
  const focused = useIsFocused();

  return (
    <Sheet open={hearts.empty && focused} onClose={onWait} label="Out of hearts">
      <Row gap={12}>
        <Mascot mood="wrong" size={84} />
        <Stack grow gap="xs">
          <Text variant="title" level={2}>
            Out of hearts
          </Text>
          <Text variant="small" color="text">
            {describeRefill(hearts, now)} Your place is saved. Relaxed mode turns hearts off, for
            free.
          </Text>
        </Stack>
      </Row>
      {missed && (
        <Card tone="danger" gap={2} padding={12}>
          <Text variant="caption">The right answer was</Text>
          <Text variant="subheading" lang="sq">
            {missed.albanian}
          </Text>
          <Text variant="small">{missed.english}</Text>
        </Card>
      )}
      <Stack>
        <Button
          title="Switch to relaxed mode"
          onPress={() => dispatch(changeSettings({ relaxedMode: true }))}
        />
        {!fullAccess && (
          <Button
            variant="outline"
            title="Get 200 hearts a day"
            onPress={() => router.push('/paywall')}
          />
        )}
        <Button variant="quiet" compact title="Wait for a refill" onPress={onWait} />
      </Stack>
    </Sheet>
  );
}
