import { SHOP_ITEMS } from '@fole/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import LottieView from 'lottie-react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../testing/renderApp';
import { Drawing } from '../drawing/Drawing';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { itemNotes } from '../shop/itemNotes';
import { LightningStrike } from './LightningStrike';
import { Mascot } from './Mascot';
import { moods } from './moods';
import { outfitsBySlot } from './outfits';

jest.mock('../hooks/useReducedMotion');

const player = () => screen.UNSAFE_queryByType(LottieView);
const stillShows = () => screen.UNSAFE_getByType(Drawing.type).parent.props.style?.opacity !== 0;

beforeEach(() => useReducedMotion.mockReturnValue(false));

test.each(SHOP_ITEMS)('$name has a drawing in its slot, and a note', ({ id, slot }) => {
  expect(outfitsBySlot([id])[slot]).toBeDefined();
  expect(itemNotes[id]).toBeDefined();
});

test.each(Object.keys(moods))('%s ends in the pose that it starts in', (mood) => {
  const { frames, tracks } = moods[mood];
  for (const keyframes of Object.values(tracks).flatMap(Object.values).filter(Array.isArray)) {
    expect(keyframes.at(-1)[1]).toBe(keyframes[0][1]);
    expect(keyframes.at(-1)[0]).toBeLessThanOrEqual(frames);
  }
});

test('she names what she wears, and passes over an item from a later release', () => {
  renderApp(<Mascot wearing={['jetpack', 'plis', 'bow-tie']} />);
  expect(screen.getByRole('img', { name: 'Pupla, wearing Plis, Bow tie' })).toBeVisible();
});

test('her still picture gives way to the animation, and returns if that fails', () => {
  renderApp(<Mascot mood="greeting" />);
  expect(stillShows()).toBe(Platform.OS === 'android');

  fireEvent(player(), 'animationLoaded');
  expect(stillShows()).toBe(false);

  fireEvent(player(), 'animationFailure');
  expect(stillShows()).toBe(true);
});

test('she stops moving while another screen is in front', () => {
  renderApp(<Mascot />);
  act(() => router.push('/settings'));
  expect(player()).toBeNull();

  act(() => router.back());
  expect(player()).not.toBeNull();
});

test('she keeps still under reduced motion', () => {
  useReducedMotion.mockReturnValue(true);
  renderApp(<Mascot mood="right" />);
  expect(player()).toBeNull();
  expect(stillShows()).toBe(true);
});

test.each([5, 10, 15])('the lightning at %i throws as many sparks, and ends once', (combo) => {
  const onDone = jest.fn();
  renderApp(<LightningStrike combo={combo} onDone={onDone} />);

  expect(screen.getByLabelText(`Lightning: ${combo} in a row`)).toHaveStyle({
    pointerEvents: 'none',
  });
  // The other two drawings are the bolt and its starburst.
  expect(screen.UNSAFE_getAllByType(Drawing.type)).toHaveLength(combo + 2);
  act(() => jest.advanceTimersByTime(5000));
  expect(onDone).toHaveBeenCalledTimes(1);
});
