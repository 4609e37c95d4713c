import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { useAccess } from '../../../shared/billing/useAccess';
import { Notice } from '../../../shared/components/Notice';
import { selectSessionExpired } from '../../../shared/store';

/** Reports an expired session or a failed payment, either of which needs the learner to act. */
export function AccountWarning() {
  const isSessionExpired = useSelector(selectSessionExpired);
  const access = useAccess();

  if (isSessionExpired) {
    return (
      <Notice
        tone="warning"
        title="You were signed out"
        action={{ title: 'Sign in again', onPress: () => router.push('/sign-in') }}
      >
        Your progress is safe on this device, but it is not syncing.
      </Notice>
    );
  }
  if (access.status !== 'grace') return null;
  return (
    <Notice tone="warning" title={access.title}>
      {access.detail}
    </Notice>
  );
}
