export const isOnline = async () => navigator.onLine;

/** Calls `listener` whenever the device reconnects. Returns the unsubscribe function. */
export function subscribeToReconnect(listener) {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
