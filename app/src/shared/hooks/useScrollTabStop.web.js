/**
 * Returns props that make the ScrollView in `scrollRef` a tab stop while it overflows and holds no
 * control, so that the keyboard can still scroll it.
 */
export function useScrollTabStop(scrollRef) {
  function updateTabStop() {
    // A size change can be reported after the ScrollView has unmounted.
    const element = scrollRef.current?.getScrollableNode();
    if (!element) return;
    const overflows = element.scrollHeight > element.clientHeight;
    const hasControl = element.querySelector('[tabindex="0"], input, textarea') !== null;
    if (overflows && !hasControl) element.setAttribute('tabindex', '0');
    else element.removeAttribute('tabindex');
  }

  return { onContentSizeChange: updateTabStop };
}
