import { useSelector } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Stars } from '../../../shared/components/Stars';
import { Text } from '../../../shared/components/Text';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { selectLessonStars, selectPausedLesson } from '../../../shared/store';

export function LessonCard({ lesson, number, isNext, onPress }) {
  const stars = useSelector((state) => selectLessonStars(state, lesson.id));
  const paused = useSelector((state) => Boolean(selectPausedLesson(state, lesson.id)));
  const isLargeText = useLargeText();
  const words = lesson.items.flatMap((item) => item.introduces ?? []).map((word) => word.albanian);

  return (
    <Card once selected={isNext} padding={14} onPress={onPress}>
      <Row gap={12}>
        <IconDisc tone={isNext ? 'action' : 'tint'}>
          <Text variant="subheading" color={isNext ? 'onAction' : 'action'}>
            {number}
          </Text>
        </IconDisc>
        <Stack grow gap={0}>
          {paused && <Text variant="caption">In progress</Text>}
          <Text variant="subheading">{lesson.title}</Text>
          <Text variant="small" lang="sq" numberOfLines={1}>
            {words.join(', ')}
          </Text>
          {isLargeText && <Stars count={stars} size={24} />}
        </Stack>
        {!isLargeText && <Stars count={stars} />}
      </Row>
    </Card>
  );
}
