import { newId, ownerChanged } from '../actions';
import { signedIn } from '../slices/account';
import { GUEST_FOLDER } from '../slices/owner';
import { readWaitingProgress } from '../storage/read';
import { settleToday } from './clock';

/**
 * Shows this account's progress. A guest's progress merges into it, and another account's stays
 * behind. If storage cannot be read it rejects, and nothing has changed.
 */
export const signIn =
  ({ user, entitlement }) =>
  async (dispatch, getState) => {
    const folder = `user-${encodeURIComponent(user.id)}`;
    const saved = await readWaitingProgress(folder);
    const previous = getState().owner;
    if (previous.userId !== user.id) {
      const carried = previous.userId === null;
      const owner = { userId: user.id, folder, discarded: carried ? previous.folder : null };
      dispatch(ownerChanged({ owner, saved, carried }));
    }
    dispatch(signedIn({ user, entitlement }));
    dispatch(settleToday());
  };

// Each guest gets a folder of their own, so a late write can never reach the next one.
const newGuest = ({ carried, discarded }) =>
  ownerChanged({
    owner: { userId: null, folder: `${GUEST_FOLDER}-${newId()}`, discarded },
    carried,
  });

/** Starts a new guest. The account's progress, synced or not, waits for its next sign-in. */
export const signOut = () => (dispatch, getState) => {
  if (getState().owner.userId !== null) dispatch(newGuest({ carried: false, discarded: null }));
};

/** After an account is deleted: its progress becomes a guest's. */
export const keepAsGuest = () => (dispatch, getState) => {
  dispatch(newGuest({ carried: true, discarded: getState().owner.folder }));
};

/** Removes the progress on show from this device, and starts a new guest. */
export const clearProgress = () => (dispatch, getState) => {
  dispatch(newGuest({ carried: false, discarded: getState().owner.folder }));
};
