import { useState } from 'react';
import { Sheet } from '../components/Sheet';
import { createMotionComponent } from '../motion/lazyMotion';

const FittingRoom = createMotionComponent('FittingRoom');

/** `tryOn(item)` opens the fitting room in `sheet`, which the caller renders. */
export function useFittingRoom() {
  const [{ item, open }, setFitting] = useState({ open: false });
  const close = () => setFitting({ item, open: false });

  return {
    tryOn: (chosen) => setFitting({ item: chosen, open: true }),
    sheet: item && (
      <Sheet open={open} onClose={close} label={item.name}>
        <FittingRoom key={item.id} item={item} onClose={close} />
      </Sheet>
    ),
  };
}
