import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { RestoreRow } from '../../../shared/billing/RestoreRow';
import { useAccess } from '../../../shared/billing/useAccess';
import { Header } from '../../../shared/components/Header';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { selectUser } from '../../../shared/store';
import { GuestWelcome } from '../components/GuestWelcome';
import { LeavingRows } from '../components/LeavingRows';
import { SyncRow } from '../components/SyncRow';

export function AccountScreen() {
  const user = useSelector(selectUser);
  const access = useAccess();
  const router = useRouter();

  return (
    <Screen header={<Header title="Account" leave="back" fallback="/settings" />}>
      {user ? (
        <ListGroup>
          <ListRow icon="person" title={user.displayName ?? 'Signed in'} subtitle={user.email} />
          <SyncRow />
        </ListGroup>
      ) : (
        <GuestWelcome />
      )}

      <ListGroup title="Your access">
        <ListRow
          icon={access.isFull ? 'ribbon' : 'leaf'}
          danger={access.status === 'grace'}
          title={access.title}
          subtitle={access.detail}
        />
        {!access.isFull && (
          <ListRow
            icon="lock-open"
            title="Unlock the whole course"
            onPress={() => router.push('/paywall')}
          />
        )}
        <RestoreRow />
        {access.status !== 'student' && (
          <ListRow icon="school" title="I’m a student" onPress={() => router.push('/student')} />
        )}
      </ListGroup>

      {user && <LeavingRows />}
    </Screen>
  );
}
