import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCountdown } from './useCountdown';

jest.useFakeTimers();

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

test('onEnd is called once', () => {
  const onEnd = jest.fn();
  renderHook(() => useCountdown(60, onEnd));
  advanceSeconds(120);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('time in the background is not counted', () => {
  const { result } = renderHook(() => useCountdown(60, jest.fn()));
  advanceSeconds(10);
  emitAppState('background');
  advanceSeconds(300);
  emitAppState('active');
  advanceSeconds(5);
  expect(result.current).toBe(45);
});
