import { useLocalSearchParams } from 'expo-router';
import { ContentGate } from '../../../shared/course/ContentGate';
import { Lesson } from '../components/Lesson';

export function LessonScreen() {
  const { id } = useLocalSearchParams();
  const lessonIn = (unit) => unit.lessons.find((lesson) => lesson.id === id);
  return (
    <ContentGate kind="unit" find={lessonIn}>
      {(unit) => <Lesson key={id} unit={unit} lesson={lessonIn(unit)} />}
    </ContentGate>
  );
}
