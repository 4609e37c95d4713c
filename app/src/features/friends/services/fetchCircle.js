import { friendQuestReward } from '@fole/core';
import { userChanged } from '../../../shared/store';
import { recordsChanged } from '../../../shared/store/slices/progress';
import { circleReceived } from '../../../shared/sync/friendsSlice';

/** Fetches friends, race and quest into the saved circle, and pays for a completed quest. */
export async function fetchCircle({ api, dispatch, signal }) {
  const [friends, race, quest] = await Promise.all([
    api('GET /friends'),
    api('GET /race'),
    api('GET /quest'),
  ]);
  const updatedAt = Date.now();
  // A fetch that was overtaken may not know of the learner's latest action.
  if (signal.aborted) return updatedAt;
  dispatch(circleReceived({ ...friends, race, quest, updatedAt }));
  dispatch(userChanged({ displayName: friends.displayName }));
  if (quest.completed) dispatch(recordsChanged(friendQuestReward(quest.weekStart)));
  return updatedAt;
}
