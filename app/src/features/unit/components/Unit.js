import { lessonStars } from '@fole/core';
import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { Header } from '../../../shared/components/Header';
import { Icon } from '../../../shared/components/Icon';
import { IconDisc } from '../../../shared/components/IconDisc';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Picture } from '../../../shared/course/Picture';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { selectCourseProgress, selectStoryRead } from '../../../shared/store';
import { LessonCard } from './LessonCard';

export function Unit({ unit }) {
  const router = useRouter();
  const isLargeText = useLargeText();
  const progress = useSelector(selectCourseProgress);
  const storyRead = useSelector((state) => selectStoryRead(state, unit.story.id));
  const next = unit.lessons.find((lesson) => lessonStars(progress, lesson.id) === 0);
  const open = (lesson) => router.push(`/lesson/${lesson.id}`);
  useKeys({ Enter: () => open(next) }, Boolean(next));

  const header = (
    <Header
      leave="back"
      fallback="/path"
      caption={`${unit.level} · Unit ${unit.index}`}
      title={unit.title}
      right={
        !isLargeText && (
          <IconDisc size={52}>
            <Picture imageFile={unit.imageFile} size={32} />
          </IconDisc>
        )
      }
    />
  );
  const footer = next && (
    <AlbanianButton
      says={next === unit.lessons[0] ? 'Start' : 'Continue'}
      onPress={() => open(next)}
    />
  );

  return (
    <Screen header={header} footer={footer} gap={12}>
      {unit.lessons.map((lesson, at) => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          number={at + 1}
          isNext={lesson === next}
          onPress={() => open(lesson)}
        />
      ))}
      <ListGroup>
        <ListRow
          icon="chatbubbles"
          title="Story"
          subtitle={unit.story.title}
          right={storyRead ? <Icon name="checkmark-circle" label="Read" /> : undefined}
          once
          onPress={() => router.push(`/story/${unit.id}`)}
        />
        <ListRow
          icon="book"
          title="Guidebook"
          subtitle="The grammar, in plain English"
          onPress={() => router.push(`/guidebook/${unit.id}`)}
        />
        <ListRow
          icon="barbell"
          title="Practise this unit"
          subtitle="A fresh mix, with no hearts to lose"
          onPress={() => router.push(`/practice/unit?id=${unit.id}`)}
        />
      </ListGroup>
    </Screen>
  );
}
