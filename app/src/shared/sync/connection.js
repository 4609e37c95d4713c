import NetInfo from '@react-native-community/netinfo';

// By default, NetInfo tests reachability against a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;

/** Calls `listener` whenever the device reconnects. Returns the unsubscribe function. */
export function subscribeToReconnect(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
}
