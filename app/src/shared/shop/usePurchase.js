import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { haptics } from '../haptics';
import { selectBalance } from '../store';

/** Pays for something. After a refusal, `missing` is the lekë that its price still needs. */
export function usePurchase(price) {
  const dispatch = useDispatch();
  const balance = useSelector(selectBalance);
  const [refused, setRefused] = useState(false);

  function pay(purchase) {
    const { ok, reason } = dispatch(purchase);
    setRefused(reason === 'balance');
    if (ok) haptics.right();
    else haptics.wrong();
    return ok;
  }

  return { pay, missing: refused ? Math.max(0, price - balance) : 0 };
}
