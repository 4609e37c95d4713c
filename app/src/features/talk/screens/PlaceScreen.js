import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ContentGate } from '../../../shared/course/ContentGate';
import { LevelContext } from '../../../shared/exercise/AlbanianButton';
import { useLeave } from '../../../shared/hooks/useLeave';
import { Conversation } from '../components/Conversation';
import { Quiz } from '../components/Quiz';
import { QuizIntro } from '../components/QuizIntro';

function Place({ place }) {
  const leave = useLeave('/talk');
  const [isConversationDone, setIsConversationDone] = useState(false);
  const [quizAttempt, setQuizAttempt] = useState(0);
  const startQuiz = () => setQuizAttempt(quizAttempt + 1);

  if (!isConversationDone)
    return (
      <Conversation place={place} onDone={() => setIsConversationDone(true)} onLeave={leave} />
    );
  if (quizAttempt === 0) return <QuizIntro place={place} onStart={startQuiz} onLeave={leave} />;
  return (
    <LevelContext value={place.level}>
      <Quiz key={quizAttempt} place={place} onRestart={startQuiz} onLeave={leave} />
    </LevelContext>
  );
}

export function PlaceScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ContentGate kind="place" find={(place) => String(place.id) === id}>
      {(place) => <Place place={place} />}
    </ContentGate>
  );
}
