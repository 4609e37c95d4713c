import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

const APP_NAME = 'Fole';

const findHeading = (screen) => screen.querySelector('h1') ?? screen.querySelector('h2');

function focusHeading(screen) {
  const heading = findHeading(screen) ?? screen;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/**
 * Makes the screen in `screenRef` behave as a web page: its heading becomes the document title and
 * takes the keyboard focus. Navigating back restores the focus to the control that had it.
 */
export function useWebPage(screenRef) {
  const isActive = useIsFocused();
  const lastFocused = useRef(null);

  // No dependency list: any render can change the heading.
  useEffect(() => {
    if (!isActive) return;
    const title = findHeading(screenRef.current)?.textContent ?? APP_NAME;
    document.title = title.includes(APP_NAME) ? title : `${title} · ${APP_NAME}`;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const screen = screenRef.current;
    // A field with `autoFocus` keeps the focus.
    if (!screen.contains(document.activeElement)) {
      if (lastFocused.current?.isConnected) lastFocused.current.focus({ preventScroll: true });
      else focusHeading(screen);
    }
    const saveFocus = ({ target }) => (lastFocused.current = target);
    screen.addEventListener('focusin', saveFocus);
    return () => screen.removeEventListener('focusin', saveFocus);
  }, [isActive, screenRef]);
}
