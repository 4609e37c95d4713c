import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPlaying, useVoice } from '../../../shared/audio/useVoice';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Row';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { space } from '../../../shared/theme';

function ReplayButton({ sound, onPress, ...props }) {
  const isPlaying = useIsPlaying(sound);
  return (
    <Button
      compact
      variant={isPlaying ? 'main' : 'outline'}
      icon={isPlaying ? 'volume-high' : 'play'}
      style={styles.half}
      // Returning the playback promise would show the button as busy.
      onPress={() => void onPress()}
      {...props}
    />
  );
}

/** Plays the recording at `uri` and then `modelAudioFile`, and lets the learner accept or retry. */
export function Comparison({ uri, modelAudioFile, onRetry, onDone }) {
  const { say } = useVoice();

  async function playComparison() {
    const outcome = await say({ uri }, { rate: 1 });
    if (outcome !== 'stopped' && modelAudioFile) say(modelAudioFile);
  }
  const autoplayComparison = useEffectEvent(playComparison);
  useEffect(() => void autoplayComparison(), [uri]);

  return (
    <>
      <Row wrap>
        <ReplayButton
          sound={{ uri }}
          title="You"
          aria-label="Hear your answer"
          onPress={playComparison}
        />
        {modelAudioFile && (
          <ReplayButton
            sound={modelAudioFile}
            title="Teacher"
            aria-label="Hear the teacher"
            onPress={() => say(modelAudioFile)}
          />
        )}
      </Row>
      <Row wrap align="stretch">
        <AlbanianButton says="Retry" variant="outline" style={styles.half} onPress={onRetry} />
        <AlbanianButton says="I said it" style={styles.half} onPress={onDone} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: 136, paddingHorizontal: space.sm },
});
