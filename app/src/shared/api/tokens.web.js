const keyOf = (userId) => `session.${userId}`;

/** Session tokens, by account. A browser has no keychain. */
export const tokens = {
  read: async (userId) => localStorage.getItem(keyOf(userId)),
  save: async (userId, token) => localStorage.setItem(keyOf(userId), token),
  remove: async (userId) => localStorage.removeItem(keyOf(userId)),
};
