import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ProgressBar } from '../components/ProgressBar';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { useKeys } from '../hooks/useKeys';

/** The top of an activity: a close button, its progress, and whatever it counts. */
export function RoundBar({ progress, onClose, right }) {
  useKeys({ Escape: onClose });
  return (
    <Row gap={12}>
      <IconButton
        once
        icon="close"
        label="Close"
        color="text"
        onPress={() => onClose()}
        style={styles.close}
      />
      <Stack grow>
        <ProgressBar value={progress} label="Progress" />
      </Stack>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  close: { marginHorizontal: -10 },
});
