import { addDays, deviceZone, localDate } from '@fole/core';
import { savings } from '@fole/core/testing/learner';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp';
import { createStore } from '../../../shared/store';
import { recordsChanged } from '../../../shared/store/slices/progress';
import { StreakScreen } from './StreakScreen';

const NOW = new Date(2027, 4, 12, 12).getTime();

function createStreakRecords(dayCount) {
  const today = localDate(NOW, deviceZone);
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, index) => [`day/${addDays(today, -index)}`, ['met']]),
  );
}

function renderStreak(records, url = '/streak') {
  const store = createStore();
  store.dispatch(recordsChanged(records));
  return renderApp(<StreakScreen />, { store, route: 'streak', url });
}

const buyFreeze = () => fireEvent.press(screen.getByText('Buy a freeze for 40 lekë'));

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('two presses in quick succession buy one freeze', () => {
  renderStreak(savings(200));
  buyFreeze();
  buyFreeze();
  expect(screen.getByText('1 of 2 held')).toBeOnTheScreen();
});

test('a press after the cooldown buys a second freeze', () => {
  renderStreak(savings(200));
  buyFreeze();
  act(() => jest.advanceTimersByTime(1000));
  buyFreeze();
  expect(screen.getByText('2 of 2 held')).toBeOnTheScreen();
});

test('an unmet goal links to the Path', () => {
  const app = renderStreak({});
  fireEvent.press(screen.getByText('Go to today’s plan'));
  expect(app.getPathname()).toBe('/path');
});

test.each([
  [7, 'A whole week!'],
  [8, 'Your streak grew!'],
  [100, 'You won the crown!'],
])('day %i is celebrated as "%s"', (dayCount, expectedTitle) => {
  renderStreak(createStreakRecords(dayCount), '/streak?grew=1');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
