import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '../utils/Refusal.js';
import { digest } from '../utils/secrets.js';

function createLimit(db, { name, points, duration, code, reason }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration,
  });

  const refusal = ({ msBeforeNext }) => {
    const wait = formatDistanceStrict(0, msBeforeNext, { roundingMethod: 'ceil' });
    return new Refusal(429, code, `${reason} Try again in ${wait}.`, {
      retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    });
  };

  return {
    /** Uses one of the subject's turns, or refuses. */
    async take(subject) {
      const usage = await limiter.penalty(digest(subject));
      if (usage.consumedPoints > points) throw refusal(usage);
    },
    /** Refuses when the subject has no turn left. */
    async check(subject) {
      const usage = await limiter.get(digest(subject));
      if (usage?.remainingPoints === 0) throw refusal(usage);
    },
    giveBack: (subject) => limiter.reward(digest(subject)),
  };
}

/** The rate limits, counted in the database so that every server copy shares them. */
export const createLimits = (db, { codesPerCaller }) => ({
  codesToAddress: createLimit(db, {
    name: 'address',
    points: 10,
    duration: secondsInHour,
    code: 'too_many_codes',
    reason: 'Too many codes were sent to this address.',
  }),
  codesFromCaller: createLimit(db, {
    name: 'caller',
    points: codesPerCaller,
    duration: secondsInHour,
    code: 'too_many_codes',
    reason: 'Too many codes were requested from this network.',
  }),
  wrongCodes: createLimit(db, {
    name: 'wrong-code',
    points: 20,
    duration: secondsInDay,
    code: 'sign_in_paused',
    reason: 'Too many incorrect codes were entered for this address.',
  }),
  wrongInvites: createLimit(db, {
    name: 'wrong-invite',
    points: 20,
    duration: secondsInHour,
    code: 'too_many_invites',
    reason: 'Too many invite codes were tried.',
  }),
});
