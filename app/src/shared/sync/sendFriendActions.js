import { FRIEND_ACTIONS } from './friendActions';
import { actionSettled, selectQueue } from './friendsSlice';
import { serverTold } from './syncSlice';

/** Sends the queue in order. A final no drops its action and says so; any other failure keeps it. */
export async function sendFriendActions({ api, store, warn }) {
  const next = () => selectQueue(store.getState())[0];
  for (let action = next(); action; action = next()) {
    const { call, failure } = FRIEND_ACTIONS[action.kind];
    let refusal;
    try {
      await api(...call(action));
    } catch (error) {
      if (error.kind !== 'refused') throw error;
      // The answer to a retry whose first reply was lost: the friend has been cheered.
      if (error.code !== 'bravo_already_sent') refusal = error;
    } finally {
      store.dispatch(serverTold());
    }
    store.dispatch(actionSettled({ action, doneAt: refusal ? undefined : Date.now() }));
    if (refusal) warn(`${failure(action)} ${refusal.message}`);
  }
}
