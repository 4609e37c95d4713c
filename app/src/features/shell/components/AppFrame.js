import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { ConfirmProvider } from '../../../shared/components/ConfirmDialog';
import { ToastProvider } from '../../../shared/components/Toast';
import { loadMotion } from '../../../shared/motion/lazyMotion';
import { StoreProvider } from '../../../shared/store/StoreProvider';
import { fontFiles } from '../../../shared/theme';
import { ThemeProvider } from '../../../shared/theme/ThemeProvider';
import { UnreadProgressScreen } from '../screens/UnreadProgressScreen';
import { GestureRoot } from './GestureRoot';
import { SaveFailureBanner } from './SaveFailureBanner';

const FIRST_SCREEN_HEAD_START_MS = 2000;

function Ready({ children }) {
  useEffect(() => {
    hideSplash();
    // A failed preload is retried, and reported, when a component needs the code.
    const preloadMotion = () => loadMotion().catch(() => {});
    const timer = setTimeout(preloadMotion, FIRST_SCREEN_HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GestureRoot>
      <ThemeProvider>
        <ToastProvider>
          <ConfirmProvider>
            {children}
            <SaveFailureBanner />
          </ConfirmProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}

/** What every screen counts on: saved progress, fonts, the theme, toasts and questions. */
export function AppFrame({ children }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser redraws text when its font arrives. A phone does not, so it waits behind the splash.
  const canDraw = Platform.OS === 'web' || fontsLoaded || fontError;

  return (
    <StoreProvider
      renderError={(retry, failure) => <UnreadProgressScreen retry={retry} {...failure} />}
    >
      {canDraw ? <Ready>{children}</Ready> : null}
    </StoreProvider>
  );
}
