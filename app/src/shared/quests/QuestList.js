import { useSelector } from 'react-redux';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconDisc } from '../components/IconDisc';
import { ProgressBar } from '../components/ProgressBar';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { selectQuests } from '../store';

function Quest({ quest: { title, icon, count, target, done, leke } }) {
  return (
    <Row gap={12}>
      <IconDisc icon={icon} size={36} />
      <Stack grow gap={2}>
        <Text variant="label" color="heading">
          {title}
        </Text>
        <Row>
          <ProgressBar value={count / target} label={title} height={8} style={{ flex: 1 }} />
          <Text variant="small">{done ? 'Done' : `${count} of ${target}`}</Text>
        </Row>
      </Stack>
      <Row gap={3} accessible role="img" aria-label={`${done ? 'Earned' : 'Earns'} ${leke} lekë`}>
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse'}
          size={16}
          color={done ? 'action' : 'gold'}
        />
        <Text variant="label" color={done ? 'action' : 'goldText'}>
          {leke}
        </Text>
      </Row>
    </Row>
  );
}

/** Today's three quests, and how far each has come. */
export function QuestList() {
  const quests = useSelector(selectQuests);
  const done = quests.filter((quest) => quest.done).length;

  return (
    <Card gap={12}>
      <Row justify="space-between" wrap>
        <Text variant="heading" level={2}>
          Daily quests
        </Text>
        <Text variant="small">
          {done === quests.length ? 'New ones tomorrow' : `${done} of ${quests.length} done`}
        </Text>
      </Row>
      {quests.map((quest) => (
        <Quest key={quest.id} quest={quest} />
      ))}
    </Card>
  );
}
