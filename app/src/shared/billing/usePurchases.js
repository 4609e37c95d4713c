import { hasFullAccess } from '@fole/core';
import { useDispatch } from 'react-redux';
import { useApi } from '../api/api';
import { useToast } from '../components/Toast';
import { entitlementReceived } from '../store';
import { syncRequested } from '../sync/syncSlice';
import { useBilling } from './billing';

const failWith = (message) => (cause) => Promise.reject(new Error(message, { cause }));

/** Buying and restoring, each confirmed by the server. */
export function usePurchases() {
  const billing = useBilling();
  const api = useApi();
  const dispatch = useDispatch();
  const toast = useToast();

  /** Takes in the server's word, and says whether it opens the course. */
  function opens(entitlement) {
    dispatch(entitlementReceived(entitlement));
    return hasFullAccess(entitlement, Date.now());
  }

  async function confirm({ receipt }) {
    try {
      return opens(await api('POST /purchases', { receipt }));
    } catch (cause) {
      if (!cause.isPassing) throw cause;
      dispatch(syncRequested());
      throw new Error('Your purchase is safe. The course unlocks as soon as Fole can confirm it.', {
        cause,
      });
    }
  }

  const unreachableStore = failWith('The store can’t be reached. Try again in a moment.');

  /** Rejects with words for the learner. */
  async function subscribe(planId) {
    // Nobody pays twice: not for access gained elsewhere, nor for a purchase yet to be confirmed.
    const entitlement = await api('GET /entitlement');
    if (opens(entitlement)) return;
    const purchase =
      (await billing.getEntitlement().catch(unreachableStore)) ??
      (await billing
        .purchase(planId, { freeWeek: entitlement.freeWeekAvailable })
        .catch(
          failWith('The purchase didn’t go through. Check your payment method and try again.'),
        ));
    if (purchase && !(await confirm(purchase))) {
      throw new Error('The course unlocks once the store has taken the first payment.');
    }
  }

  /** Tells the learner how it went. */
  async function restore() {
    try {
      const purchase = await billing?.restore().catch(unreachableStore);
      const isOpen = purchase ? await confirm(purchase) : opens(await api('GET /entitlement'));
      if (isOpen) toast('Your access is restored.');
      else toast('No active subscription was found.', { tone: 'info' });
    } catch (error) {
      toast(error.message, { tone: 'danger' });
    }
  }

  return { subscribe, restore };
}
