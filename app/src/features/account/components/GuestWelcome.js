import { useRouter } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { useConfirm } from '../../../shared/components/ConfirmDialog';
import { Intro } from '../../../shared/components/Intro';
import { keepAsGuest, selectSessionExpired } from '../../../shared/store';

/** The top of Account for someone who is not signed in, or no longer. */
export function GuestWelcome() {
  const wasSignedOut = useSelector(selectSessionExpired);
  const router = useRouter();
  const confirm = useConfirm();
  const dispatch = useDispatch();

  async function becomeGuest() {
    const question = {
      title: 'Carry on as a guest?',
      message: 'The progress on this device stays, and no longer belongs to that account.',
      confirmTitle: 'Carry on as a guest',
    };
    if (await confirm(question)) dispatch(keepAsGuest());
  }

  return (
    <>
      <Intro
        mascot={{ mood: 'greeting' }}
        title={wasSignedOut ? 'You were signed out' : 'You are a guest'}
      >
        {wasSignedOut
          ? 'Your progress is safe on this device. Sign in with the same address to sync it again.'
          : 'Your progress is only on this device. Sign in to sync it, subscribe and add friends.'}
      </Intro>
      <Button title="Sign in" onPress={() => router.push('/sign-in')} />
      {wasSignedOut && (
        <Button compact variant="quiet" title="I deleted that account" onPress={becomeGuest} />
      )}
    </>
  );
}
