import { listenSentenceItem, seededRandom, startRound, typeSentenceItem } from '@fole/core';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../testing/renderApp';
import { playSound } from '../audio/speaker';
import { loadMotion } from '../motion/lazyMotion';
import { changeSettings, createStore } from '../store';
import { RoundPlayer } from './RoundPlayer';

jest.mock('../course/packFiles', () => ({
  openPackFile: async () => ({ text: async () => '[]' }),
}));
jest.mock('../audio/speaker', () => ({
  ...jest.requireActual('../audio/speaker'),
  playSound: jest.fn(async () => 'finished'),
}));

const sentence = {
  id: 's1',
  albanian: 'Dua çaj.',
  english: 'I want tea.',
  answers: ['Dua çaj.'],
  wrong: ['I have tea.', 'I want water.'],
  audioFile: 'unit#tea',
  spans: [],
  wordIds: [],
};
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function play(makeItem, settings = {}) {
  const store = createStore();
  const onFinish = jest.fn();
  const round = startRound([makeItem(sentence, [], seededRandom(''))]);
  store.dispatch(changeSettings(settings));
  playSound.mockClear();
  await loadMotion();
  renderApp(<RoundPlayer initialRound={round} onFinish={onFinish} />, { store });
  await act(async () => {});
  return onFinish;
}

test('a listening item plays by itself and hides its text', async () => {
  await play(listenSentenceItem, { speed: 1.25 });
  expect(playSound).toHaveBeenCalledWith('unit#tea', expect.objectContaining({ rate: 1.25 }));
  expect(screen.queryByText('Dua çaj.')).toBeNull();
});

test('with the voice off it is a reading item, and nothing plays', async () => {
  await play(listenSentenceItem, { voiceOn: false });
  expect(screen.getByText('Dua çaj.')).toBeOnTheScreen();
  expect(playSound).not.toHaveBeenCalled();
});

test('a wrong answer is marked and played, and after two the item comes as tiles', async () => {
  const onFinish = await play(typeSentenceItem);
  for (const timesHeard of [1, 2]) {
    await userEvent.type(screen.getByLabelText('Your answer'), 'dua uj');
    await press('ë');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('dua ujë');
    await press('Kontrollo, Check');
    expect(screen.getByTestId('difference')).toHaveTextContent('çaj');
    expect(playSound).toHaveBeenCalledTimes(timesHeard);
    await press('Vazhdo, Continue');
  }
  for (const name of ['Dua', 'çaj', 'Kontrollo, Check']) await press(name);
  expect(onFinish).toHaveBeenCalledWith(expect.objectContaining({ misses: [2] }));
});

test('with large text the feedback scrolls within half of the window', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } });
  await play(typeSentenceItem);
  await press('ë');
  await press('Kontrollo, Check');
  expect(screen.getByTestId('feedback scroll')).toHaveStyle({ maxHeight: 422 });
});
