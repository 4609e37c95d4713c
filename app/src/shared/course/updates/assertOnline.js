import { isOnline } from '../../sync/connection';
import { PackError } from '../PackError';

/** Rejects while the device is offline, so that no request is attempted. */
export async function assertOnline() {
  if (!(await isOnline())) throw new PackError('network', 'The device is offline.');
}
