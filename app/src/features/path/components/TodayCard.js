import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/formatCount';
import { selectGoal, useTodayPlan } from '../../../shared/store';

function describeReview({ kind, wordIds, done }) {
  if (kind === 'phrases') return 'Your first phrases';
  if (kind === 'weakest') return 'Your weakest words';
  return done ? 'Your flashcards' : `${formatCount(wordIds.length, 'word')} due`;
}

function PlanItem({ href, done, ...props }) {
  const router = useRouter();
  const tick = done ? (
    <Icon name="checkmark-circle" size={26} label="Done" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" label="To do" />
  );
  return <ListRow once right={tick} onPress={() => router.push(href)} {...props} />;
}

export function TodayCard({ catalogue }) {
  const { lesson, talk, review } = useTodayPlan(catalogue);
  const { xp, goal, met } = useSelector(selectGoal);

  return (
    <Card role="group" aria-label="Today" style={{ paddingBottom: 8 }}>
      <Row justify="space-between" wrap>
        <Text variant="heading" level={2}>
          Today
        </Text>
        <Text variant="small">{met ? `${xp} XP · goal met` : `${xp} of ${goal} XP`}</Text>
      </Row>
      <ProgressBar value={met ? 1 : xp / goal} label="Daily goal" />
      <Stack gap={0}>
        <PlanItem
          icon="book"
          title="Lesson"
          subtitle={lesson.lesson.title}
          done={lesson.done}
          href={`/lesson/${lesson.lesson.id}`}
        />
        <PlanItem
          icon="mic"
          title="Talk"
          subtitle={talk.place.title}
          done={talk.done}
          href={`/place/${talk.place.id}`}
        />
        <PlanItem
          icon="albums"
          title="Review"
          subtitle={describeReview(review)}
          done={review.done}
          href="/practice/review"
        />
      </Stack>
    </Card>
  );
}
