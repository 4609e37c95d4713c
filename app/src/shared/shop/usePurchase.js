import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { haptics } from '../haptics';
import { selectBalance } from '../store';

// Covers what the double-tap check of `Button` misses: a slow second tap, or Enter pressed twice.
const COOLDOWN_MS = 1000;

/** Pays for something. After a refusal, `missing` is the lekë that its price still needs. */
export function usePurchase(price) {
  const dispatch = useDispatch();
  const balance = useSelector(selectBalance);
  const [refused, setRefused] = useState(false);
  const lastPaidAt = useRef(-Infinity);

  function pay(purchase) {
    if (performance.now() - lastPaidAt.current < COOLDOWN_MS) return false;
    const { ok, reason } = dispatch(purchase);
    if (ok) lastPaidAt.current = performance.now();
    setRefused(reason === 'balance');
    if (ok) haptics.right();
    else haptics.wrong();
    return ok;
  }

  return { pay, missing: refused ? Math.max(0, price - balance) : 0 };
}
