import { useSelector } from 'react-redux';
import { Notice } from '../../../shared/components/Notice';
import { useNow } from '../../../shared/store';
import { selectQueue } from '../../../shared/sync/friendsSlice';
import { pastMoment } from '../services/timeWords';

export function StaleNotice({ problem, updatedAt }) {
  const now = useNow();
  const count = useSelector(selectQueue).length;
  const waiting =
    count > 0 ? ` ${count} ${count === 1 ? 'action is' : 'actions are'} waiting to be sent.` : '';
  const title = problem.kind === 'offline' ? 'You are offline' : 'The server is not answering';
  return (
    <Notice tone="warning" icon="cloud-offline" title={title}>
      {`Last updated ${pastMoment(updatedAt, now)}.${waiting}`}
    </Notice>
  );
}
