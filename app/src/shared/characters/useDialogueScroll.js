import { useEffect, useRef } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { space } from '../theme';

/**
 * Whenever `stepKey` changes, scrolls to the top of the view in `anchorRef`, or to the start when
 * there is none. Scrolling to the end instead would cut off the beginning of a long line.
 */
export function useDialogueScroll(stepKey) {
  const scrollRef = useRef(null);
  const anchorRef = useRef(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    const scrollTo = (y) => scrollRef.current?.scrollTo({ y, animated });
    const frameId = requestAnimationFrame(() => {
      if (!anchorRef.current) return scrollTo(0);
      const contentView = scrollRef.current.getInnerViewRef();
      anchorRef.current.measureLayout(contentView, (_x, y) => scrollTo(y - space.sm));
    });
    return () => cancelAnimationFrame(frameId);
  }, [stepKey, animated]);

  return { scrollRef, anchorRef };
}
