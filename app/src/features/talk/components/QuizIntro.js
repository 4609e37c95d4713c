import { Intro } from '../../../shared/components/Intro';
import { Screen } from '../../../shared/components/Screen';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { RoundBar } from '../../../shared/exercise/RoundBar';
import { useKeys } from '../../../shared/hooks/useKeys';

export function QuizIntro({ place, onStart, onLeave }) {
  useKeys({ Enter: onStart });
  return (
    <Screen
      centered
      header={<RoundBar progress={1} onClose={onLeave} />}
      footer={<AlbanianButton says="Start" onPress={onStart} />}
    >
      <Intro mascot={{ mood: 'right' }} title="You held a whole conversation">
        {`Now ${place.quiz.length} quick questions. Your best score is your mastery of this place.`}
      </Intro>
    </Screen>
  );
}
