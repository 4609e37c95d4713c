import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { renderApp } from '../../../../testing/renderApp';
import { createStore, finishLesson, selectTotalStars } from '../../../shared/store';
import { ProgressFileSettings } from './ProgressFileSettings';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function load(file) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [file] });
  const { store } = renderApp(<ProgressFileSettings />);
  await press(/Load progress/);
  return selectTotalStars(store.getState());
}

test('a file shared from one phone loads on another', async () => {
  const store = createStore();
  store.dispatch(finishLesson({ lessonId: 'first', mistakes: 0, bestCombo: 0, wordIds: [] }));
  const first = renderApp(<ProgressFileSettings />, { store });
  await press(/Save progress/);
  first.unmount();

  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/fole-progress-[\d-]{10}\.json$/);
  expect(await load({ uri, size: 500 })).toBe(3);
});

test.each([
  [{ uri: 'file:///film.mp4', size: 900_000_000 }, /over 20 MB/],
  [{ uri: 'file:///gone.json', size: 500 }, /could not be read/],
])('%j is refused with its cause', async (file, cause) => {
  expect(await load(file)).toBe(0);
  expect(screen.getByText(cause)).toBeVisible();
});
