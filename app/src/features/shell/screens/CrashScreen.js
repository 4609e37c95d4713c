import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { useLeave } from '../../../shared/hooks/useLeave';
import { StartFailureScreen } from './StartFailureScreen';

const WORDS = { title: 'Something went wrong', message: 'Your progress is safe.' };

const restart = () => reloadAppAsync();

/** Takes the place of one screen that threw, while the rest of the app goes on. */
export function CrashScreen({ retry }) {
  const leave = useLeave();
  return (
    <Screen>
      <StatusView
        kind="error"
        {...WORDS}
        // A browser asks again for code that failed to arrive only after a reload.
        onRetry={Platform.OS === 'web' ? restart : retry}
        action={{ title: 'Go back', onPress: leave }}
      />
    </Screen>
  );
}

/** Takes the place of the whole app when something around the screens threw. */
export function AppCrashScreen() {
  return <StartFailureScreen {...WORDS} action={{ title: 'Restart Fole', onPress: restart }} />;
}
