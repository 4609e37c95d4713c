import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpring } from '../hooks/useSpring';
import { makeStyles, space } from '../theme';
import { Notice } from './Notice';

const ToastContext = createContext(null);

const readingTime = (message) => 2500 + message.length * 50;

/** Returns `toast(message, { tone })`, which shows a passing message in a tone of `Notice`. */
export const useToast = () => useContext(ToastContext);

function Toast({ message, tone }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const translateY = useSpring(0, { from: -space.xl, bounciness: 6 });

  return (
    <View style={[styles.layer, { top }]}>
      <Animated.View style={[styles.toast, { transform: [{ translateY }] }]}>
        <Notice announces tone={tone} style={styles.notice}>
          {message}
        </Notice>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }) {
  const [shown, setShown] = useState(null);
  const toast = useCallback(
    (message, { tone = 'success' } = {}) => setShown({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setShown(null), readingTime(shown.message));
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      {shown && <Toast key={shown.message} {...shown} />}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { position: 'absolute', left: 0, right: 0, padding: space.md, pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  notice: { borderWidth: 1, borderColor: colors.line, boxShadow: `0 6px 20px ${colors.shadow}` },
}));
