import { millisecondsInHour } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import * as bravos from '../models/bravos.js';
import * as signInCodes from '../models/signInCodes.js';
import { firstBravoDay } from './friendsService.js';

/** Deletes what nobody can use any more. Any number of server copies may run it. */
export async function tidy({ db, clock }) {
  const now = clock();
  await signInCodes.removeOlderThan(db, subHours(now, 1));
  await bravos.removeBefore(db, firstBravoDay(now));
}

/** Tidies every hour, until the returned function is called. */
export function startHousekeeping(context) {
  const timer = setInterval(
    () => tidy(context).catch((error) => context.logger.warn({ err: error }, 'tidy_failed')),
    millisecondsInHour,
  );
  return () => clearInterval(timer);
}
