import { StartFailureScreen } from './StartFailureScreen';

const MESSAGES = {
  failed: 'This device would not let Fole read it. Nothing has been changed.',
  damaged: 'Part of it is damaged. Nothing has been changed, and you can go on with the rest.',
  newer: 'It was saved by a newer version of Fole. Update the app to go on.',
};

export function UnreadProgressScreen({ reason, retry, salvage }) {
  return (
    <StartFailureScreen
      title="Your progress did not open"
      message={MESSAGES[reason]}
      onRetry={retry}
      action={reason === 'damaged' && { title: 'Continue with what can be read', onPress: salvage }}
    />
  );
}
