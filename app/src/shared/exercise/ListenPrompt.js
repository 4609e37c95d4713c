import { StyleSheet } from 'react-native';
import { useVoice } from '../audio/useVoice';
import { Row } from '../components/Row';
import { AlbanianButton } from './AlbanianButton';
import { PromptBubble } from './PromptBubble';
import { useCompactLayout } from './useCompactLayout';

const SLOW = { rate: 0.7 };

/** The prompt of a listening question: plays `sound` again, at the usual speed or slowly. */
export function ListenPrompt({ sound, mood }) {
  const { say } = useVoice();
  const isCompact = useCompactLayout();
  const buttons = (
    <>
      <AlbanianButton
        says="Listen"
        icon="volume-high"
        style={styles.button}
        onPress={() => void say(sound)}
      />
      <AlbanianButton
        says="Slowly"
        variant="outline"
        compact={!isCompact}
        style={styles.button}
        onPress={() => void say(sound, SLOW)}
      />
    </>
  );
  return isCompact ? <Row wrap>{buttons}</Row> : <PromptBubble mood={mood}>{buttons}</PromptBubble>;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
