import { useVoice } from '../../../shared/audio/useVoice';
import { Button } from '../../../shared/components/Button';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';

/** The controls for answering without the microphone, by tapping the answer. */
export function TappedReply({ answer, isTapped, onTap, onDone, onUseMicrophone }) {
  const { sayUnasked } = useVoice();

  function tapAnswer() {
    sayUnasked(answer.audioFile);
    onTap();
  }
  useKeys({ Enter: isTapped ? onDone : tapAnswer });

  return (
    <>
      <Button compact variant="quiet" title="Use the microphone" onPress={onUseMicrophone} />
      {isTapped ? (
        <AlbanianButton says="Continue" onPress={onDone} />
      ) : (
        <Button
          variant="outline"
          lang="sq"
          title={answer.albanian}
          subtitle="Tap to answer"
          onPress={tapAnswer}
        />
      )}
    </>
  );
}
