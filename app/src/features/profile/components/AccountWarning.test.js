import { DAY } from '@fole/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp';
import { createStore, sessionExpired, signIn } from '../../../shared/store';
import { AccountWarning } from './AccountWarning';

async function createSubscriberStore(status) {
  const store = createStore();
  const expiresAt = new Date(Date.now() + DAY).toISOString();
  await store.dispatch(
    signIn({ user: { id: 'ana' }, entitlement: { status, source: 'store', expiresAt } }),
  );
  return store;
}

test('a failed payment is reported', async () => {
  renderApp(<AccountWarning />, { store: await createSubscriberStore('grace') });
  expect(screen.getByText('Payment problem')).toBeOnTheScreen();
});

test('an active subscription shows no warning', async () => {
  renderApp(<AccountWarning />, { store: await createSubscriberStore('active') });
  expect(screen.queryAllByText(/./)).toEqual([]);
});

test('an expired session links to Sign-in', async () => {
  const store = await createSubscriberStore('active');
  store.dispatch(sessionExpired());
  const app = renderApp(<AccountWarning />, { store });
  fireEvent.press(screen.getByText('Sign in again'));
  expect(app.getPathname()).toBe('/sign-in');
});
