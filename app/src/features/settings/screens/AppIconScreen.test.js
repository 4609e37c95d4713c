import { screen, userEvent } from '@testing-library/react-native';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { describeApp } from '../../../../app.config';
import { renderApp } from '../../../../testing/renderApp';
import { APP_ICONS } from '../../../shared/mascot/appIcons';
import { selectSettings } from '../../../shared/store';
import { AppIconKeeper } from '../components/AppIconKeeper';
import { AppIconScreen } from './AppIconScreen';

// Node gives app.config.js's plugins this CommonJS module as a default export; Babel does not.
jest.mock('expo/config-plugins.js', () => ({
  __esModule: true,
  default: jest.requireActual('expo/config-plugins.js'),
}));
jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(() => null),
  setAlternateAppIcon: jest.fn(),
}));

const savedIn = ({ store }) => selectSettings(store.getState()).iconId;

async function choose(name) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await userEvent.press(screen.getByRole('button', { name: 'Use this icon' }));
}

test('the 14 icons differ in colour, and the phone is given a picture for each', () => {
  const config = describeApp('../../../..');
  const [, others] = config.plugins.find((plugin) => plugin[0] === 'expo-alternate-app-icons');
  const icons = [{ ios: config.icon, android: config.android.adaptiveIcon }, ...others];
  const files = icons.flatMap(({ ios, android }) => [ios, android.foregroundImage]);

  expect(new Set(APP_ICONS.map((icon) => icon.ground)).size).toBe(14);
  expect(new Set(files.map((file) => require.resolve(file))).size).toBe(28);
});

test('an icon that the phone refuses is not saved', async () => {
  setAlternateAppIcon.mockRejectedValueOnce(new Error('Not supported'));
  const app = renderApp(<AppIconScreen />);
  await choose('Hero');

  expect(screen.getByText(/did not change the icon/)).toBeVisible();
  expect(savedIn(app)).toBe('classic');
});

test('the chosen icon is set, and Android waits for a fresh launch to change it again', async () => {
  const app = renderApp(<AppIconScreen />);
  await choose('Plis');
  expect(setAlternateAppIcon).toHaveBeenLastCalledWith('Plis');
  expect(savedIn(app)).toBe('plis');

  await choose('Classic');
  expect(setAlternateAppIcon).toHaveBeenLastCalledWith(
    Platform.select({ ios: null, android: 'Plis' }),
  );
  expect(savedIn(app)).toBe(Platform.select({ ios: 'classic', android: 'plis' }));
});

test('on opening, the setting follows the icon that the phone shows', () => {
  getAppIconName.mockReturnValueOnce('Night');
  expect(savedIn(renderApp(<AppIconKeeper />))).toBe('night');
});
