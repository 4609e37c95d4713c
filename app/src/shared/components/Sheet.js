import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { createMotionComponent } from '../motion/lazyMotion';
import { Overlay } from './Overlay';

const SheetPanel = createMotionComponent('SheetPanel');
const SLIDE_MS = 200;

/**
 * A dialog that slides up from the foot of the window. A swipe, a tap outside, Escape and
 * Android's Back call `onClose`, unless it is not `dismissible`. `keys` are as in `useKeys`.
 */
export function Sheet({ open, onClose, label, dismissible = true, keys, children }) {
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);

  useEffect(() => {
    if (open) return Keyboard.dismiss();
    const timer = setTimeout(() => setMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);

  function dismiss() {
    if (open && dismissible) onClose();
  }

  if (!mounted) return null;
  return (
    <Overlay label={label} onClose={dismiss} keys={open ? keys : undefined}>
      <SheetPanel open={open} dismissible={dismissible} duration={SLIDE_MS} onDismiss={dismiss}>
        {children}
      </SheetPanel>
    </Overlay>
  );
}
