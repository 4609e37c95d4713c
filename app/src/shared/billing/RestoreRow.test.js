import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { send } from '../api/client';
import { createStore, selectFullAccess, signIn } from '../store';
import { RestoreRow } from './RestoreRow';

jest.mock('../api/client', () => ({ send: jest.fn() }));
jest.mock('expo-secure-store');

const pressRestore = () => fireEvent.press(screen.getByText('Restore purchases'));

test('one press restores a purchase that the server confirms', async () => {
  const store = createStore();
  await store.dispatch(signIn({ user: { id: 'ana' } }));
  const billing = { restore: async () => ({ receipt: 'receipt-1' }) };
  send.mockResolvedValue({ status: 'active', source: 'store', expiresAt: null });
  renderApp(<RestoreRow />, { store, services: { apiUrl: 'https://fole.example', billing } });

  pressRestore();

  await screen.findByText('Your access is restored.');
  expect(send.mock.lastCall[0].data).toEqual({ receipt: 'receipt-1' });
  expect(selectFullAccess(store.getState())).toBe(true);
});

test('a guest is sent to Sign-in', () => {
  const app = renderApp(<RestoreRow />);
  pressRestore();
  expect(app.getPathname()).toBe('/sign-in');
});
