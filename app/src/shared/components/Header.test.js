import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../../../testing/renderApp';
import { Header } from './Header';

const header = <Header title="Settings" leave="back" fallback="/profile" />;
const pressBack = async () => fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

test('Back returns to the screen before', async () => {
  const app = renderApp(header, { route: 'settings', url: '/path' });
  act(() => router.push('/settings'));
  await pressBack();
  expect(app.getPathname()).toBe('/path');
});

test('Back goes to the fallback after a deep link', async () => {
  const app = renderApp(header, { route: 'settings', url: '/settings' });
  await pressBack();
  expect(app.getPathname()).toBe('/profile');
});
