import { QUEST_LEKE } from '@fole/core';
import { useDispatch } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { queueFriendAction } from '../../../shared/sync/friendsSlice';
import { formatNames } from '../services/formatNames';
import { CardTitle } from './CardTitle';

function noteOn({ joined, completed }, hasCompany) {
  if (completed) return `Done! You earned ${QUEST_LEKE} lekë.`;
  if (joined && !hasCompany) return 'You’re in. Now a friend needs to join.';
  return `Pool this week’s XP for ${QUEST_LEKE} lekë.`;
}

export function QuestCard({ quest, userId }) {
  const dispatch = useDispatch();
  const { joined, completed, members, progressXp, targetXp } = quest;
  const others = members
    .filter((member) => member.userId !== userId)
    .map(({ displayName }) => displayName);

  return (
    <Card gap={12}>
      <CardTitle
        icon={completed ? 'checkmark-done' : 'compass'}
        title="Friend quest"
        note={noteOn(quest, others.length > 0)}
      />
      {!joined && others.length > 0 && (
        <Text variant="small">Already in: {formatNames(others)}</Text>
      )}
      {joined && (
        <>
          <ProgressBar
            value={progressXp / targetXp}
            label="Friend quest"
            color={completed ? 'gold' : 'progress'}
          />
          <Row align="flex-start">
            <Text variant="small" style={{ flex: 1 }}>
              {formatNames(['You', ...others])}
            </Text>
            <Text variant="label">
              {progressXp} of {targetXp} XP
            </Text>
          </Row>
        </>
      )}
      {!joined && (
        <Button
          compact
          title="Join the quest"
          onPress={() => dispatch(queueFriendAction({ kind: 'joinQuest' }))}
        />
      )}
    </Card>
  );
}
