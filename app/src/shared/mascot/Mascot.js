import { SHOP_ITEMS } from '@fole/core';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MovingDrawing } from '../drawing/MovingDrawing';
import { selectWornItemIds } from '../store';
import { moods } from './moods';
import { PUPLA_BOX, pupla } from './pupla';

function dress(ids) {
  const names = SHOP_ITEMS.filter((item) => ids.includes(item.id)).map((item) => item.name);
  const label = names.length > 0 ? `Pupla, wearing ${names.join(', ')}` : 'Pupla';
  return { drawing: pupla(ids), label };
}

/**
 * Pupla in one of her `moods`. She wears the learner's outfit, unless `wearing` lists the ids of
 * other shop items. Outside a screen she must be `still`.
 */
export function Mascot({ mood = 'rest', size = 120, wearing, still }) {
  const outfit = useSelector((state) => (wearing ?? selectWornItemIds(state)).join());
  const dressed = useMemo(() => dress(outfit.split(',')), [outfit]);

  return (
    <MovingDrawing
      {...dressed}
      motion={moods[mood]}
      take={`${mood} ${outfit}`}
      box={PUPLA_BOX}
      size={size}
      still={still}
    />
  );
}
