import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAccess } from '../../../shared/billing/useAccess';
import { usePurchases } from '../../../shared/billing/usePurchases';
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
  const purchases = usePurchases();
  const router = useRouter();
  const [restoring, setRestoring] = useState(false);

  async function restore() {
    setRestoring(true);
    await purchases.restore();
    setRestoring(false);
  }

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
        <ListRow
          icon="refresh"
          title={restoring ? 'Restoring…' : 'Restore purchases'}
          disabled={restoring}
          onPress={user ? restore : () => router.push('/sign-in')}
        />
        {access.status !== 'student' && (
          <ListRow icon="school" title="I’m a student" onPress={() => router.push('/student')} />
        )}
      </ListGroup>

      {user && <LeavingRows />}
    </Screen>
  );
}
