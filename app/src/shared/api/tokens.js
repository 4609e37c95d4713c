import * as SecureStore from 'expo-secure-store';

// A sync may still be running as the phone locks. A backup never carries the token away.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (userId) => `session.${userId}`;

/** Session tokens, by account, in the phone's keychain. */
export const tokens = {
  read: (userId) => SecureStore.getItemAsync(keyOf(userId), OPTIONS),
  save: (userId, token) => SecureStore.setItemAsync(keyOf(userId), token, OPTIONS),
  remove: (userId) => SecureStore.deleteItemAsync(keyOf(userId), OPTIONS),
};
