import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../hooks/useContentStyle';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useScrollTabStop } from '../hooks/useScrollTabStop';
import { useWebPage } from '../hooks/useWebPage';
import { column, makeStyles, radius, space, toPoints, useTheme } from '../theme';

/**
 * The frame of every screen: safe areas, the keyboard, scrolling and a centred column, between a
 * fixed `header` and `footer`. `backdrop` lies behind it all and `overlay` above. A screen with a
 * list of its own passes `scroll={false} bare` and gives that list `useContentStyle()`.
 */
export function Screen({
  header,
  footer,
  footerTone,
  backdrop,
  overlay,
  scroll = true,
  scrollRef,
  bare,
  centered,
  gap = 'md',
  style,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const screenRef = useRef(null);
  useWebPage(screenRef);
  const defaultScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const tabStopProps = useScrollTabStop(scrollViewRef);
  const contentStyle = useContentStyle();
  const content = [
    !bare && [
      contentStyle,
      { gap: toPoints(gap) },
      header && styles.belowHeader,
      footer && styles.aboveFooter,
    ],
    centered && styles.centered,
    style,
  ];

  return (
    <View ref={screenRef} style={styles.page}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        // The keyboard covers the home bar, so the footer's inset may go behind it.
        keyboardVerticalOffset={footer ? -bottom : 0}
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={content}
            keyboardShouldPersistTaps="handled"
            {...inputScrollProps}
            {...tabStopProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              footerTone && styles.panel,
              { paddingBottom: contentStyle.paddingBottom, backgroundColor: colors[footerTone] },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { ...column, padding: space.md, paddingBottom: space.sm },
  belowHeader: { paddingTop: space.sm },
  aboveFooter: { paddingBottom: space.md },
  centered: { justifyContent: 'center' },
  footer: { ...column, gap: 12, paddingHorizontal: space.md, paddingTop: space.sm },
  panel: { paddingTop: space.md, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
}));
