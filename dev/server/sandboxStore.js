import { addDays } from 'date-fns/addDays';
import { openDatabase } from '@fole/server/src/config/database.js';

const FREE_DAYS = 7;
const GRACE_DAYS = 16;
const DAYS_IN = { month: 30, year: 365 };

const PLANS = [
  { id: 'yearly', period: 'year', price: '$59.99', pricePerMonth: '$5.00', freeWeek: true },
  { id: 'monthly', period: 'month', price: '$9.99', freeWeek: true },
];

function standing(state, planId, now) {
  const { period } = PLANS.find(({ id }) => id === planId);
  const days = { trial: FREE_DAYS, active: DAYS_IN[period], grace: GRACE_DAYS }[state] ?? 0;
  return { state, expires_at: addDays(now, days) };
}

/**
 * Stands in for an app store. It keeps its books in a table of its own, so that they outlast a
 * restart. A purchase's random id is also its receipt.
 */
export async function openSandboxStore(databaseUrl, clock = () => new Date()) {
  const db = openDatabase(databaseUrl);
  const books = () => db('sandbox_purchases');
  await db.raw(`create table if not exists sandbox_purchases (
    id text primary key default gen_random_uuid(),
    shopper text not null,
    plan_id text not null,
    state text not null check (state in ('trial', 'active', 'grace', 'expired', 'failed')),
    expires_at timestamptz not null,
    bought_at timestamptz not null default now()
  )`);

  return {
    plans: PLANS,

    list: (filter = {}) => books().where(filter).orderBy('bought_at', 'desc'),

    async buy({ shopper, planId, freeWeek }) {
      const start = standing(freeWeek ? 'trial' : 'active', planId, clock());
      const [{ id }] = await books().insert({ shopper, plan_id: planId, ...start }, ['id']);
      return { receipt: id };
    },

    async move(id, state) {
      const { plan_id: planId } = await books().where({ id }).first();
      await books()
        .where({ id })
        .update(standing(state, planId, clock()));
    },

    /** The server's PurchaseVerifier. */
    async confirm(receipt) {
      const purchase = await books().where({ id: receipt }).whereNot({ state: 'failed' }).first();
      return purchase
        ? { id: purchase.id, status: purchase.state, expiresAt: purchase.expires_at }
        : null;
    },

    close: () => db.destroy(),
  };
}
