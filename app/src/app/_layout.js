import { AppIconKeeper } from '../features/settings/components/AppIconKeeper';
import { AppFrame } from '../features/shell/components/AppFrame';
import { RootStack } from '../features/shell/components/RootStack';
import { AppCrashScreen, CrashScreen } from '../features/shell/screens/CrashScreen';
import { CourseUpdater } from '../shared/course/CourseUpdater';
import { ReminderKeeper } from '../shared/reminders/ReminderKeeper';
import { SyncKeeper } from '../shared/sync/SyncKeeper';
import { WordSheetProvider } from '../shared/words/WordSheetProvider';

export const ErrorBoundary = AppCrashScreen;
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
  return (
    <AppFrame>
      <WordSheetProvider>
        <RootStack />
      </WordSheetProvider>
      <ReminderKeeper />
      <SyncKeeper />
      <CourseUpdater />
      <AppIconKeeper />
    </AppFrame>
  );
}
