import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

const tap = (name, timestamp) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { timestamp, pageX: 100, pageY: 700 },
  });

test('a double tap presses once, and a later tap presses again', () => {
  const onPress = jest.fn();
  render(<Button title="Buy" onPress={onPress} />);
  tap('Buy', 1000);
  tap('Buy', 1150);
  expect(onPress).toHaveBeenCalledTimes(1);
  tap('Buy', 2000);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a double tap does not reach the button that takes the place of the first', () => {
  const onContinue = jest.fn();
  render(<Button title="Kontrollo" subtitle="Check" onPress={() => {}} />);
  tap('Kontrollo, Check', 10_000);
  render(<Button title="Vazhdo" onPress={onContinue} />);
  tap('Vazhdo', 10_150);
  expect(onContinue).not.toHaveBeenCalled();
});

test('it is busy and deaf until the work it began is over', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button title="Send" onPress={onPress} />);
  tap('Send', 20_000);
  tap('Send', 25_000);
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => finish());
  expect(screen.getByRole('button')).not.toBeBusy();
});
