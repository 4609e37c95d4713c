import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow } from '../components/ListRow';
import { selectUser } from '../store';
import { usePurchases } from './usePurchases';

/** Restores a store purchase. A guest is sent to sign in first. */
export function RestoreRow() {
  const user = useSelector(selectUser);
  const { restore } = usePurchases();
  const [isRestoring, setRestoring] = useState(false);

  async function restorePurchases() {
    setRestoring(true);
    await restore();
    setRestoring(false);
  }

  return (
    <ListRow
      icon="refresh"
      title={isRestoring ? 'Restoring…' : 'Restore purchases'}
      disabled={isRestoring}
      onPress={user ? restorePurchases : () => router.push('/sign-in?next=paywall')}
    />
  );
}
