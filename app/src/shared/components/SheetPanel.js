import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, radius, space } from '../theme';
import { Scrim } from './Scrim';
import { Tappable } from './Tappable';

// The library's own background calls itself a slider.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** The moving part of `Sheet`, which loads it on demand. */
export function SheetPanel({ open, dismissible, duration, onDismiss, children }) {
  const styles = useStyles();
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - column.maxWidth) / 2);
  const timing = useBottomSheetTimingConfigs({ duration });

  useEffect(() => {
    if (open) sheet.current.expand();
    else sheet.current.close();
  }, [open]);

  return (
    <GestureHandlerRootView
      // Takes the first focus: a browser would scroll to a control that is still sliding in.
      tabIndex={-1}
      style={[styles.root, !open && styles.closing]}
      // iOS would otherwise flatten this view away, and its escape handler with it.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
    >
      <Scrim shown={open} onPress={onDismiss} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={timing}
        backgroundComponent={Background}
        handleComponent={null}
        containerStyle={{ marginHorizontal: margin }}
        enablePanDownToClose={dismissible}
        topInset={insets.top + space.lg}
        onClose={onDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            {children}
            {dismissible && (
              <Tappable
                aria-label="Close"
                hitSlop={space.sm}
                onPress={onDismiss}
                style={styles.handle}
              >
                <View style={styles.grip} />
              </Tappable>
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, paddingTop: space.xl, paddingHorizontal: 20 },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingVertical: 13,
    paddingHorizontal: space.lg,
    borderRadius: radius.sm,
    outlineOffset: -6,
  },
  grip: {
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
}));
