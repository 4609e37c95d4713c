import { MINUTE } from '@fole/core';
import { CATALOGUE } from '@fole/core/testing/learner';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Button, Text } from 'react-native';
import { useDispatch } from 'react-redux';
import { finishLesson, useToday, useTodayPlan } from './index';
import { StoreProvider } from './StoreProvider';

const SETTINGS = 'fole/device/settings';

function Today() {
  const dispatch = useDispatch();
  const { lesson, done } = useTodayPlan(CATALOGUE).lesson;
  return (
    <>
      <Text>{`${useToday()} ${lesson.id} ${done ? 'done' : 'to do'}`}</Text>
      <Button
        title="Finish"
        onPress={() => dispatch(finishLesson({ lessonId: lesson.id, mistakes: 0 }))}
      />
    </>
  );
}

const renderError = (retry, { reason, salvage }) => (
  <>
    <Text>{reason}</Text>
    <Button title="Retry" onPress={retry} />
    <Button title="Salvage" onPress={salvage} />
  </>
);

const pass = (time = 0) => act(() => jest.advanceTimersByTimeAsync(time));

async function open() {
  AsyncStorage.multiSet.mockClear();
  render(
    <StoreProvider loading={<Text>Loading</Text>} renderError={renderError}>
      <Today />
    </StoreProvider>,
  );
  await pass();
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 23, 58, 30) });
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('Today stays fixed through a restart, and turns over at midnight while open', async () => {
  await open();
  await press(/finish/i);
  screen.unmount();
  await open();
  await pass(MINUTE);
  expect(screen.getByText('2026-03-04 l1-1 done')).toBeOnTheScreen();
  await pass(MINUTE / 2);
  expect(screen.getByText('2026-03-05 l1-2 to do')).toBeOnTheScreen();
});

test('the date catches up on returning to the app', async () => {
  await open();
  jest.setSystemTime(new Date(2026, 2, 9, 8));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onChange('active'));
  expect(screen.getByText('2026-03-09 l1-1 to do')).toBeOnTheScreen();
});

test('nothing is written during a slow read or after a failed one, and a retry opens', async () => {
  let fail;
  AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise((resolve, reject) => (fail = reject)));
  await open();
  await pass(MINUTE);
  expect(screen.getByText('Loading')).toBeOnTheScreen();
  await act(async () => fail(new Error('The database is locked')));
  expect(screen.getByText('failed')).toBeOnTheScreen();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  await press(/retry/i);
  expect(screen.getByText(/to do/)).toBeOnTheScreen();
});

test('state from a newer release is left alone', async () => {
  await AsyncStorage.setItem(SETTINGS, '{"version":2,"value":{}}');
  await open();
  await press(/salvage/i);
  expect(screen.getByText('newer')).toBeOnTheScreen();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('a damaged value is set aside only when asked, and the rest then opens', async () => {
  await open();
  await press(/finish/i);
  screen.unmount();
  await AsyncStorage.setItem(SETTINGS, '{"vers');
  await open();
  expect(screen.getByText('damaged')).toBeOnTheScreen();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  await press(/salvage/i);
  expect(screen.getByText(/l1-1 done/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(`fole/damaged/${SETTINGS}`)).toBe('{"vers');
});
