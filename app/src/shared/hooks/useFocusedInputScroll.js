import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

// Room for the input's label above it, and for its error and submit button or letter keys below.
const MARGIN_ABOVE = 32;
const MARGIN_BELOW = 120;

/**
 * Returns props for the ScrollView in `scrollRef` that keep its focused input visible when the
 * keyboard shrinks it. A browser does this by itself.
 */
export function useFocusedInputScroll(scrollRef) {
  const scrollOffset = useRef(0);

  function saveScrollOffset({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  function scrollToFocusedInput({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();

    // The callback does not run for an input outside this ScrollView.
    input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const y = Math.min(top - MARGIN_ABOVE, top + height + MARGIN_BELOW - viewportHeight);
      if (y > scrollOffset.current) scrollView.scrollTo({ y });
    });
  }

  return Platform.OS === 'web'
    ? {}
    : { onScroll: saveScrollOffset, onLayout: scrollToFocusedInput };
}
