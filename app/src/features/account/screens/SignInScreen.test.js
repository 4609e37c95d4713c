import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { renderApp } from '../../../../testing/renderApp';
import { unreachable } from '../../../shared/api/ApiError';
import { send } from '../../../shared/api/client';
import { SignInScreen } from './SignInScreen';

jest.mock('../../../shared/api/client', () => ({ send: jest.fn() }));
jest.mock('expo-secure-store');

test('a pasted code survives a lost connection, and its token goes to the keychain', async () => {
  const { getPathname, store } = renderApp(<SignInScreen />, {
    services: { apiUrl: 'https://fole.example' },
    route: 'sign-in',
    url: '/sign-in?next=paywall',
  });
  send
    .mockResolvedValueOnce({ resendInSeconds: 60 })
    .mockRejectedValueOnce(unreachable())
    .mockResolvedValueOnce({ token: 'secret', account: { id: 'ana' } });

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), ' Ana@Example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '48Your code is 123 456.');
  await screen.findByText(/can’t reach its server/);
  fireEvent(screen.getByLabelText('6-digit code'), 'submitEditing');

  await waitFor(() => expect(getPathname()).toBe('/paywall'));
  expect(send.mock.lastCall[0].data).toEqual({ email: 'ana@example.com', code: '123456' });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.ana', 'secret', expect.anything());
  expect(JSON.stringify(store.getState())).not.toContain('secret');
});
