import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { selectGoal } from '../../../shared/store';

/** How near today is to counting towards the streak. */
export function GoalCard() {
  const { xp, goal, met } = useSelector(selectGoal);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="subheading" level={2}>
          Daily goal
        </Text>
        <Text variant="small">{met ? `${xp} XP today` : `${xp} of ${goal} XP`}</Text>
      </Row>
      <ProgressBar value={met ? 1 : xp / goal} label="Daily goal" />
      <Text variant="small">
        {met ? 'Today counts. See you tomorrow!' : `Earn ${goal - xp} more XP to make today count.`}
      </Text>
      {!met && (
        <Button compact title="Go to today’s plan" onPress={() => router.dismissTo('/path')} />
      )}
    </Card>
  );
}
