import { Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { StatusView } from '../../../shared/components/StatusView';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { makeStyles, space } from '../../../shared/theme';

const FAILURES = {
  offline: 'The school’s website needs a connection. Your course still works without one.',
  error: 'The school’s website did not answer. Please try again in a moment.',
};

/** A page of the school's website, inside the app. */
export function SchoolPage({ page }) {
  const styles = useStyles();
  const [failure, setFailure] = useState(null);
  const webViewRef = useRef(null);
  const [hasHistory, setHasHistory] = useState(false);
  const canGoBack = hasHistory && !failure;
  useAndroidBack(() => webViewRef.current.goBack(), canGoBack);

  if (failure) {
    return (
      <StatusView
        kind={failure}
        message={FAILURES[failure]}
        onRetry={() => setFailure(null)}
        style={styles.cover}
      />
    );
  }
  return (
    <>
      {/* On iOS, the edge swipe goes back through the site's history before it closes the screen. */}
      <Stack.Screen options={{ gestureEnabled: !canGoBack }} />
      <WebView
        ref={webViewRef}
        accessibilityLabel={page.title}
        source={{ uri: page.url }}
        allowsBackForwardNavigationGestures
        thirdPartyCookiesEnabled={false}
        startInLoadingState
        renderLoading={() => <StatusView kind="loading" style={styles.cover} />}
        onNavigationStateChange={(state) => setHasHistory(state.canGoBack)}
        onError={() => setFailure('offline')}
        // Below 500 the site has a page of its own to show, such as a form with its errors.
        onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && setFailure('error')}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, padding: space.md, backgroundColor: colors.page },
}));
