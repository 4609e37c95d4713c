import { Button } from '../../../shared/components/Button';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';
import { Comparison } from './Comparison';
import { LevelMeter } from './LevelMeter';

/** The controls for answering aloud: record, stop, then compare. */
export function SpokenReply({ microphone, answer, onDone, onUseTapping }) {
  const { recorder, status, uri, startRecording, stopRecording } = microphone;
  const mainActions = { idle: startRecording, recording: stopRecording, recorded: onDone };
  useKeys({ Enter: mainActions[status] });

  if (status === 'recorded') {
    return (
      <Comparison
        uri={uri}
        modelAudioFile={answer.audioFile}
        onRetry={startRecording}
        onDone={onDone}
      />
    );
  }
  if (status === 'recording') {
    return (
      <>
        <LevelMeter recorder={recorder} />
        <AlbanianButton says="Stop" icon="stop" variant="danger" onPress={stopRecording} />
      </>
    );
  }
  return (
    <>
      <Button compact variant="quiet" title="I can't speak now" onPress={onUseTapping} />
      <AlbanianButton
        says="Record"
        icon="mic"
        busy={status === 'starting'}
        onPress={startRecording}
      />
    </>
  );
}
