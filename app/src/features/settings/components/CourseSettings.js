import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import {
  selectPrefetch,
  selectPrefetchPercent,
  selectUpdateStatus,
  updateRequested,
} from '../../../shared/course/courseSlice';
import { useServices } from '../../../shared/services';

const PREFETCH_MESSAGES = {
  unknown: 'Checking…',
  complete: 'Saved on this device, with its sound',
  paused: 'Paused until Fole can reach its server',
  storageError: 'There is no room to save it all. Free some space on this device.',
};

const UPDATE_MESSAGES = {
  checking: 'Checking…',
  current: 'Your course is up to date',
  unsupportedFormat: 'Update Fole to get the newest course',
  networkError: 'Fole can’t reach its server just now',
  checksumError: 'An update arrived damaged, so your course is unchanged',
  storageError: 'An update needs more free space, so your course is unchanged',
};

const toMegabytes = (byteCount) => Math.ceil(byteCount / 1e6);

function describePrefetch({ status, storedBytes, totalBytes }) {
  if (status !== 'downloading') return PREFETCH_MESSAGES[status];
  return `Saving: ${toMegabytes(storedBytes)} of ${toMegabytes(totalBytes)} MB`;
}

function PrefetchRow() {
  const prefetch = useSelector(selectPrefetch);
  const percent = useSelector(selectPrefetchPercent);
  const isComplete = prefetch.status === 'complete';
  return (
    <ListRow
      icon={isComplete ? 'cloud-done' : 'cloud-download'}
      title="Offline course"
      subtitle={describePrefetch(prefetch)}
      value={isComplete || prefetch.totalBytes === 0 ? undefined : `${percent}%`}
    />
  );
}

function UpdateRow() {
  const dispatch = useDispatch();
  const updateStatus = useSelector(selectUpdateStatus);
  return (
    <ListRow
      icon="book"
      title="Check for updates"
      subtitle={UPDATE_MESSAGES[updateStatus]}
      right={<Icon name="refresh" size={18} color="quiet" />}
      onPress={() => dispatch(updateRequested())}
    />
  );
}

/** Shows whether the course is stored for offline use, and whether it is the latest version. */
export function CourseSettings() {
  const { apiUrl, prefetchesCourse } = useServices();
  if (!apiUrl && !prefetchesCourse) return null;
  return (
    <ListGroup title="Course">
      {prefetchesCourse ? <PrefetchRow /> : null}
      {apiUrl ? <UpdateRow /> : null}
    </ListGroup>
  );
}
