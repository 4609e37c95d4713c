import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { useAccess } from '../../../shared/billing/useAccess';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { selectUser } from '../../../shared/store';

/** Links to Account, or to Sign-in for a guest, and to the Paywall while the course is locked. */
export function AccountRows() {
  const user = useSelector(selectUser);
  const access = useAccess();

  return (
    <ListGroup title="Account">
      <ListRow
        icon="person"
        title={user ? 'Your account' : 'Sign in'}
        subtitle={user ? user.email : 'Keep your progress on every device'}
        onPress={() => router.push(user ? '/account' : '/sign-in')}
      />
      {!access.isFull && (
        <ListRow
          icon="lock-open"
          title="Unlock the whole course"
          subtitle="Every level, place and practice mode"
          onPress={() => router.push('/paywall')}
        />
      )}
    </ListGroup>
  );
}
