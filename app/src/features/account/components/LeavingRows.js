import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useConfirm } from '../../../shared/components/ConfirmDialog';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useToast } from '../../../shared/components/Toast';
import { selectHasUnsynced } from '../../../shared/store';
import { useSession } from '../hooks/useSession';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Sign out and Delete account. */
export function LeavingRows() {
  const session = useSession();
  const hasUnsynced = useSelector(selectHasUnsynced);
  const router = useRouter();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleting, setDeleting] = useState(false);

  function startOver() {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  async function signOut() {
    const message = hasUnsynced
      ? 'Some progress has not synced yet. It waits on this device until you sign in here again.'
      : 'Your progress is safe in your account, and comes back when you sign in again.';
    if (!(await confirm({ title: 'Sign out?', message, confirmTitle: 'Sign out' }))) return;
    await session.signOut();
    startOver();
  }

  async function deleteAccount({ keepProgress }) {
    await session.deleteAccount({ keepProgress });
    toast('Your account is deleted.');
    if (!keepProgress) startOver();
  }

  return (
    <>
      <ListGroup>
        <ListRow icon="log-out" title="Sign out" onPress={signOut} />
        <ListRow danger icon="trash" title="Delete account" onPress={() => setDeleting(true)} />
      </ListGroup>
      <DeleteAccountSheet
        open={deleting}
        onClose={() => setDeleting(false)}
        onDelete={deleteAccount}
      />
    </>
  );
}
