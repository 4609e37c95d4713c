import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { playSound } from './speaker';

const mockDisk = new Map([
  ['audio/unit.mp3', 'AAABBBBCC'],
  ['audio-index/unit.fole', JSON.stringify({ a: [0, 3], b: [3, 4], c: [7, 2] })],
]);
const mockPlayer = {
  listeners: new Set(),
  replace: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  },
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (path) => ({ downloadAsync: async () => ({ localUri: path }) }) },
}));
jest.mock('../course/packFiles', () => ({
  openPackFile: require('../course/openAsset').openAsset,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  FileMode: { ReadOnly: 'r' },
  File: function File(...parts) {
    const uri = parts.join('/');
    const handle = {
      readBytes: (length) => mockDisk.get(uri).slice(handle.offset, handle.offset + length),
      close() {},
    };
    return {
      uri,
      open: () => handle,
      text: async () => mockDisk.get(uri),
      write: (bytes, { append }) => mockDisk.set(uri, (append ? mockDisk.get(uri) : '') + bytes),
    };
  },
}));

async function start(sound, rate = 1) {
  const playing = new Promise((resolve) => mockPlayer.play.mockImplementation(resolve));
  const outcome = playSound(sound, { rate });
  await playing;
  return { outcome, bytes: mockDisk.get(mockPlayer.replace.mock.lastCall[0].uri) };
}

test('clips are cut from their shard, joined, and played at natural pitch through the speaker', async () => {
  const { outcome, bytes } = await start(['unit#c', 'unit#a'], 1.5);
  expect(bytes).toBe('CCAAA');
  expect(mockPlayer.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    allowsRecording: false,
  });

  mockPlayer.listeners.forEach((listener) => listener({ didJustFinish: true }));
  expect(await outcome).toBe('finished');
});

test('a new sound stops the last one, on the same player', async () => {
  const first = await start('unit#a');
  expect((await start('unit#b')).bytes).toBe('BBBB');
  expect(await first.outcome).toBe('stopped');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.listeners.size).toBe(1);
});

test('a clip that cannot be found fails without throwing', async () => {
  expect(await playSound('unit#gone', { rate: 1 })).toBe('failed');
});
