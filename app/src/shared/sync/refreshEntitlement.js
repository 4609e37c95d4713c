import { hasFullAccess } from '@fole/core';
import { entitlementReceived, selectEntitlement } from '../store';

/** Hands the server a purchase that it never heard of, because the app was closed or offline. */
async function confirmHeldPurchase({ api, billing }) {
  const purchase = await billing?.getEntitlement();
  if (!purchase) return null;
  return api('POST /purchases', { receipt: purchase.receipt }).catch((error) =>
    error.kind === 'refused' ? null : Promise.reject(error),
  );
}

/** Replaces the cached entitlement with the server's. */
export async function refreshEntitlement({ api, store, billing }) {
  const cached = selectEntitlement(store.getState());
  const entitlement = await api('GET /entitlement');
  // A purchase or a claim that ended meanwhile is newer than this reply.
  if (selectEntitlement(store.getState()) !== cached) return;
  store.dispatch(entitlementReceived(entitlement));
  if (hasFullAccess(entitlement, Date.now())) return;

  const confirmed = await confirmHeldPurchase({ api, billing });
  if (confirmed) store.dispatch(entitlementReceived(confirmed));
}
