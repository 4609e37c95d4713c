import { act, screen, userEvent } from '@testing-library/react-native';
import * as audio from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';
import { device, resetDevice } from '../../../../testing/fakeRecording';
import { renderApp } from '../../../../testing/renderApp';
import { Conversation } from './Conversation';

jest.mock('expo-audio', () => ({
  ...require('../../../../testing/silentAudio'),
  ...require('../../../../testing/fakeRecording').recordingApi,
}));
jest.mock('expo-file-system', () => require('../../../../testing/fakeRecording').fileSystemApi);
jest.mock('../../../shared/course/packFiles', () => ({
  openPackFile: () => new Promise(() => {}),
}));
jest.mock('../../../shared/audio/clips', () => ({
  findClip: async (clip) => clip,
  preloadClips() {},
}));
jest.mock('../../../shared/audio/joinSlices', () => ({ joinSlices: (clips) => clips.join() }));

const createPhrase = (text) => ({ albanian: text, english: '', audioFile: text, spans: [] });
const PLACE = {
  title: 'Café',
  imageFile: 'covers#cafe',
  turns: [1, 2].map((number) => ({
    teacher: createPhrase(`question${number}`),
    cue: `cue${number}`,
    answer: createPhrase(`answer${number}`),
  })),
};

const appStateListeners = new Set();

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const listPlayedUris = () => audio.player.replace.mock.calls.map(([{ uri }]) => uri);

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(400);
}

async function emitAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function recordAnswer() {
  await pressButton(/Record/);
  await pressButton(/Stop/);
}

async function leaveScreen() {
  screen.unmount();
  await advanceTime(400);
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderApp(<Conversation place={PLACE} />);
  await advanceTime(0);
});

test("recording during the teacher's line outlasts the audio session's deactivation", async () => {
  audio.player.pause.mockImplementationOnce(() => {
    if (Platform.OS === 'ios') setTimeout(() => (device.isRecording = false), 100);
  });
  await pressButton(/Record/);
  expect(audio.player.pause).toHaveBeenCalledTimes(1);
  expect(device.isRecording).toBe(true);
});

test('the meter follows the input level', async () => {
  device.decibels = -11;
  await pressButton(/Record/);
  await advanceTime(100);
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 80 });
});

test('the model answer plays when the recording ends', async () => {
  await recordAnswer();
  const [, onStatus] = audio.player.addListener.mock.lastCall;
  await act(async () => onStatus({ didJustFinish: true }));
  expect(listPlayedUris()).toEqual(['question1', expect.stringContaining('recording-'), 'answer1']);
});

test('stopping leaves recording mode, which would play through the earpiece', async () => {
  await recordAnswer();
  expect(device.allowsRecording).toBe(false);
});

test('a retry replaces the previous recording', async () => {
  await recordAnswer();
  const [firstUri] = device.files;
  await pressButton(/Retry/);
  expect([...device.files]).toEqual([expect.not.stringContaining(firstUri)]);
});

test('finishing a turn deletes its recording', async () => {
  await recordAnswer();
  await pressButton(/I said it/);
  expect(device.files.size).toBe(0);
});

test('a recording left by a terminated process is deleted too, and other files are kept', async () => {
  const otherUri = `${device.directory}/other.mp3`;
  device.files = new Set([`${device.directory}/recording-old.m4a`, otherUri]);
  await recordAnswer();
  await leaveScreen();
  expect([...device.files]).toEqual([otherUri]);
});

describe('a recording in progress is discarded', () => {
  const TRIGGERS = {
    'on leaving the screen': leaveScreen,
    'when the app moves to the background': () => emitAppState('background'),
    'when a line is played': () => pressButton('Listen to question1'),
  };

  test.each(Object.keys(TRIGGERS))('%s', async (name) => {
    await pressButton(/Record/);
    expect(device.isRecording).toBe(true);
    await TRIGGERS[name]();
    expect(device).toMatchObject({ isRecording: false, allowsRecording: false });
    expect(device.files.size).toBe(0);
  });
});

test('a recording stops after 30 seconds', async () => {
  await pressButton(/Record/);
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: /I said it/ })).toBeOnTheScreen();
});

describe('while the permission dialog is open', () => {
  let answerDialog;

  beforeEach(async () => {
    device.isPermitted = false;
    device.permissionDialog = new Promise((resolve) => (answerDialog = resolve));
    await pressButton(/Record/);
  });

  async function closeDialog(isGranted) {
    answerDialog(isGranted);
    await advanceTime(400);
  }

  test('moving to the background does not cancel the recording', async () => {
    await emitAppState('background');
    await closeDialog(true);
    expect(device.isRecording).toBe(true);
  });

  test('leaving the screen cancels the recording', async () => {
    await leaveScreen();
    await closeDialog(true);
    expect(device).toMatchObject({ isRecording: false, allowsRecording: false });
  });

  test('a denial lets the learner tap the answer', async () => {
    await closeDialog(false);
    await pressButton('answer1, Tap to answer');
    await pressButton(/Continue/);
    expect(screen.getByRole('button', { name: 'answer2, Tap to answer' })).toBeOnTheScreen();
  });

  test('a denial links to the system settings', async () => {
    await closeDialog(false);
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('a microphone that fails to open lets the learner tap the answer', async () => {
  device.hasMicrophone = false;
  await pressButton(/Record/);
  expect(screen.getByRole('button', { name: 'answer1, Tap to answer' })).toBeOnTheScreen();
});
