import { entitlementStatus } from '@fole/core';
import { useSelector } from 'react-redux';
import { selectEntitlement, selectFullAccess, useNow } from '../store';

const WORDS = {
  free: () => ['Free', 'Level 1 is yours to keep.'],
  trial: (date) => [
    'Free week',
    `Your first payment is on ${date}, unless you cancel in the store.`,
  ],
  active: (date) => ['Subscribed', `Paid until ${date}. Manage it in the store.`],
  grace: (date) => [
    'Payment problem',
    `Update your payment method in the store by ${date} to keep your access.`,
  ],
  student: () => ['Student', 'Full access, free while you study at the school.'],
  expired: (date, source) => [
    source === 'school' ? 'Student access ended' : 'Subscription ended',
    'Your progress and your words are kept.',
  ],
};

/** The learner's access, with a `title` and a `detail` that put it into words. */
export function useAccess() {
  const entitlement = useSelector(selectEntitlement);
  const isFull = useSelector(selectFullAccess);
  const status = entitlementStatus(entitlement, useNow());
  const { expiresAt, source, freeWeekAvailable } = entitlement;
  const date =
    expiresAt &&
    new Date(expiresAt).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  const [title, detail] = WORDS[status](date, source);
  return { status, isFull, freeWeekAvailable, title, detail };
}
