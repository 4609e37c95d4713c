import { useCallback, useEffect, useState } from 'react';
import { useBilling } from '../../../shared/billing/billing';
import { useAccess } from '../../../shared/billing/useAccess';

/** The store's plans. `status` is `none` in a build without a store, or loading, failed or ready. */
export function usePlans() {
  const billing = useBilling();
  const { freeWeekAvailable } = useAccess();
  const [{ status, plans = [] }, setOutcome] = useState({ status: billing ? 'loading' : 'none' });

  const load = useCallback(
    () =>
      billing?.getPlans().then(
        (found) => setOutcome({ status: found.length > 0 ? 'ready' : 'failed', plans: found }),
        () => setOutcome({ status: 'failed' }),
      ),
    [billing],
  );

  useEffect(() => {
    load();
  }, [load]);

  // The week is promised only when both the store and the account still have one to give.
  const offers = plans.map((plan) => ({ ...plan, freeWeek: plan.freeWeek && freeWeekAvailable }));
  return { status, plans: offers, reload: load };
}
