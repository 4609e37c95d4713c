import { useMemo } from 'react';
import { MovingDrawing } from '../drawing/MovingDrawing';
import { moods } from './moods';
import { PUPLA_BOX, pupla } from './pupla';

/** Pupla in one of her `moods`, dressed in the items of `wearing`. */
export function Mascot({ mood = 'rest', size = 120, wearing = [], still }) {
  const outfit = wearing.join();
  const drawing = useMemo(() => pupla(outfit.split(',')), [outfit]);

  return (
    <MovingDrawing
      drawing={drawing}
      motion={moods[mood]}
      take={`${mood} ${outfit}`}
      box={PUPLA_BOX}
      size={size}
      label="Pupla"
      still={still}
    />
  );
}
