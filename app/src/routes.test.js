// Renders the real route tree with the built course, so `npm run packs` must have run.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { packPaths } from '@fole/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { pressAndroidBack } from '../testing/pressAndroidBack';
import { readCourse } from './shared/course/reader';
import { ServicesContext } from './shared/services';
import { finishPlacement, signIn } from './shared/store';

jest.mock('./shared/course/packFiles', () => ({
  setFileDownloader() {},
  openPackFile: async (packPath) => ({
    text: async () => require('node:fs').readFileSync(`${__dirname}/../packs/${packPath}`, 'utf8'),
  }),
}));
jest.mock('./shared/audio/joinSlices', () => ({ joinSlices: () => 'file:///clip.mp3' }));
jest.mock('expo-audio', () => ({
  ...require('../testing/fakeRecording').recordingApi,
  ...require('../testing/silentAudio'),
}));
jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: () => null }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'fole', version: '1.0.0' } }));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

// With an empty cache, Babel transforms the whole app during the tests.
jest.setTimeout(180_000);

const ROUTES_DIRECTORY = path.join(__dirname, 'app');
const SERVICES = { billing: null, reminders: null, schoolUrl: 'https://school.example' };
const STUDENT = {
  user: { id: 'ana', email: 'ana@example.com' },
  entitlement: { status: 'student', source: 'school', expiresAt: null },
};

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

/** Starts the app with empty storage, and returns the router's handle with the app's `store`. */
async function launchApp() {
  const wrapper = ({ children }) => <ServicesContext value={SERVICES}>{children}</ServicesContext>;
  const app = renderRouter(ROUTES_DIRECTORY, { wrapper });
  await flushUpdates();
  return { ...app, store: screen.UNSAFE_getByType(Provider).props.store };
}

async function openUrl(url) {
  act(() => router.replace(url));
  await flushUpdates();
  await flushUpdates();
}

/** The strings that have no Text parent. A browser shows them, and a phone does not. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findUnwrappedStrings);
  return node.type === 'Text' ? [] : findUnwrappedStrings(node.children ?? []);
}

const listRouteNames = () =>
  readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !/(_layout|index)\.js$/.test(name))
    .map((name) => name.replace(/\.js$/, ''));

let unit;
let place;

beforeAll(async () => {
  const { units, places } = await readCourse(packPaths.catalogue);
  unit = await readCourse(packPaths.unit(units[0].id));
  [place] = places;
});

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

test('a new learner goes from Welcome through Path to a right answer', async () => {
  await launchApp();
  await pressButton('Fillo, Start');
  fireEvent.press(screen.getByText('Travel'));
  await pressButton('Start from zero');
  await pressButton('Fillo: next lesson');
  await pressButton('Vazhdo, Continue');
  await pressButton(unit.lessons[0].items[0].answer[0]);
  await pressButton('Kontrollo, Check');

  expect(screen.getByText('Saktë!')).toBeOnTheScreen();
});

test('every route renders its content', async () => {
  const app = await launchApp();
  const visitedRoutes = new Set();

  async function expectRoutes(textByUrl) {
    for (const [url, text] of Object.entries(textByUrl)) {
      await openUrl(url);
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
      expect(findUnwrappedStrings(screen.toJSON())).toEqual([]);
      visitedRoutes.add(app.getSegments().join('/'));
    }
  }

  await expectRoutes({
    '/reason': 'Why Albanian?',
    '/welcome': 'I already have an account',
    '/level-test': 'Where to begin',
    '/sign-in': 'What’s your e-mail?',
    '/friends': 'Better with company',
    '/missing': 'This page has flown',
  });

  await act(async () => {
    app.store.dispatch(finishPlacement({ reason: 'travel', score: 0 }));
    await app.store.dispatch(signIn(STUDENT));
  });
  await expectRoutes({
    '/path': 'Your path',
    [`/unit/${unit.id}`]: 'Practise this unit',
    [`/lesson/${unit.lessons[0].id}`]: 'New words',
    [`/story/${unit.id}`]: unit.story.title,
    [`/guidebook/${unit.id}`]: 'Guidebook · Unit 1',
    '/talk': 'Speak out loud',
    [`/place/${place.id}`]: 'Your turn',
    '/practice': 'Make it stick',
    '/practice/flashcards': 'New words',
    '/practice/matching': '60 seconds',
    '/practice/numbers': 'To 100',
    '/practice/clock': 'It is half past one.',
    '/words': 'Fjalët e mia',
    '/sounds': 'Train your ear',
    '/profile': 'Your nest',
    '/streak': 'Milestones',
    '/shop': 'Dress Pupla',
    '/school': 'Lessons website',
    '/settings': 'Relaxed mode',
    '/app-icon': 'This icon is in use',
    '/about': 'The course',
    '/account': 'Your access',
    '/student': 'You’re on the list!',
    '/paywall': 'The whole course is open',
  });

  expect(visitedRoutes).toEqual(new Set(listRouteNames()));
});

if (Platform.OS === 'android') {
  test('Back in the level test returns to its introduction', async () => {
    await launchApp();
    await openUrl('/level-test');
    await pressButton('Take the level test');
    expect(screen.getByText('Question 1 of 12')).toBeOnTheScreen();

    pressAndroidBack();
    expect(screen.getByText('Where to begin')).toBeOnTheScreen();
  });
}
