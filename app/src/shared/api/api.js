import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../services';
import { selectUser, sessionExpired } from '../store';
import { ApiError, unreachable } from './ApiError';
import { tokens } from './tokens';

export const selectUserId = (state) => selectUser(state)?.id;

/** Makes one call, such as `{ route: 'POST /auth/code', data }`. Rejects with an ApiError. */
export async function callServer(request) {
  const { send } = await import('./client').catch(() => Promise.reject(unreachable()));
  return send(request);
}

/**
 * Returns `api(route, data)`, which calls as one account. Once someone else is signed in it
 * rejects, so that neither a request nor a late reply can cross from one account to another.
 */
export function createApi({ apiUrl, store, userId }) {
  function assertSignedIn() {
    if (selectUserId(store.getState()) === userId) return;
    throw new ApiError('signedOut', { message: 'Please sign in again.' });
  }

  return async function api(route, data) {
    const token = await tokens.read(userId);
    assertSignedIn();
    const reply = await callServer({ apiUrl, token, route, data }).catch((error) => {
      assertSignedIn();
      if (error.kind === 'signedOut') store.dispatch(sessionExpired());
      throw error;
    });
    assertSignedIn();
    return reply;
  };
}

/** The `api` of whoever is signed in. Null for a guest, and in a build with no server. */
export function useApi() {
  const { apiUrl } = useServices();
  const store = useStore();
  const userId = useSelector(selectUserId);
  return useMemo(
    () => (apiUrl && userId ? createApi({ apiUrl, store, userId }) : null),
    [apiUrl, store, userId],
  );
}
