import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useApi } from '../../../shared/api/api';
import { Card } from '../../../shared/components/Card';
import { useToast } from '../../../shared/components/Toast';
import { FieldForm } from '../../../shared/forms/FieldForm';
import { FRIEND_ACTIONS } from '../../../shared/sync/friendActions';
import { queueFriendAction, selectQueue } from '../../../shared/sync/friendsSlice';
import { serverTold } from '../../../shared/sync/syncSlice';

/** Asks the server at once when it can, so that a mistyped code is still there to be mended. */
export function AddFriendCard() {
  const api = useApi();
  const dispatch = useDispatch();
  const toast = useToast();
  const mustWait = useSelector(selectQueue).length > 0;
  const [added, setAdded] = useState(0);

  async function add(inviteCode) {
    const action = { kind: 'add', inviteCode };
    const unlessFinal = (error) => (error.isPassing ? null : Promise.reject(error));
    const friend = mustWait
      ? null
      : await api(...FRIEND_ACTIONS.add.call(action)).catch(unlessFinal);
    if (friend) {
      dispatch(serverTold());
      toast(`You and ${friend.displayName} are friends.`);
    } else {
      dispatch(queueFriendAction(action));
      toast('Saved. Your friend is added as soon as the server answers.', { tone: 'info' });
    }
    setAdded(added + 1);
  }

  return (
    <Card>
      <FieldForm
        key={added}
        rule="inviteCode"
        label="A friend’s invite code"
        placeholder="ABCD 2345"
        autoCapitalize="characters"
        autoComplete="off"
        button={{ title: 'Add friend', icon: 'person-add', compact: true }}
        onSubmit={add}
      />
    </Card>
  );
}
