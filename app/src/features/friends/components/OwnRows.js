import { useDispatch } from 'react-redux';
import { useApi } from '../../../shared/api/api';
import { useConfirm } from '../../../shared/components/ConfirmDialog';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useToast } from '../../../shared/components/Toast';
import { serverTold } from '../../../shared/sync/syncSlice';

/** The learner's own name and invite code. */
export function OwnRows({ displayName, onRename }) {
  const api = useApi();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  // Not queued: the learner must know for sure that the old code has stopped working.
  async function replaceCode() {
    const question = {
      title: 'Replace your invite code?',
      message: 'The old code stops working. The friends you have stay.',
      confirmTitle: 'Replace code',
    };
    if (!(await confirm(question))) return;
    try {
      await api('POST /friends/invite-code');
      dispatch(serverTold());
      toast('You have a new invite code.');
    } catch (error) {
      toast(error.message, { tone: 'danger' });
    }
  }

  return (
    <ListGroup>
      <ListRow icon="person" title="Your name" subtitle={displayName} onPress={onRename} />
      <ListRow icon="key" title="Replace invite code" onPress={replaceCode} />
    </ListGroup>
  );
}
