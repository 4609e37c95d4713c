import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { selectHasUnsynced } from '../../../shared/store';
import { selectSync, syncRequested } from '../../../shared/sync/syncSlice';

function describe({ phase, problem, setAside }, hasUnsynced) {
  if (phase === 'failed') {
    return ['cloud-offline', 'Not synced yet', `${problem} Your progress is safe on this device.`];
  }
  if (phase === 'syncing') return ['sync', 'Syncing…', 'You can keep learning.'];
  if (setAside.length > 0) {
    const advice = 'The rest stays on this device. Check that its date and time are right.';
    return ['warning', 'Most of your progress is synced', advice];
  }
  return hasUnsynced
    ? ['cloud-upload', 'Syncing soon', 'Your latest answers are waiting.']
    : ['cloud-done', 'Progress is synced', 'It is the same on all your devices.'];
}

export function SyncRow() {
  const dispatch = useDispatch();
  const [icon, title, subtitle] = describe(useSelector(selectSync), useSelector(selectHasUnsynced));
  const syncNow = (
    <IconButton
      icon="refresh"
      label="Sync now"
      size={20}
      onPress={() => dispatch(syncRequested())}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={subtitle} right={syncNow} />;
}
