// Stands in for expo-audio, which ships no mock of its own.

/** The one player. A test reads what it was asked, and calls its listener to end a clip. */
export const player = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  pause: jest.fn(),
  play: jest.fn(),
  replace: jest.fn(),
  setPlaybackRate: jest.fn(),
};

export const createAudioPlayer = jest.fn(() => player);
export const setAudioModeAsync = jest.fn(async () => {});
