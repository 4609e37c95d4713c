import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { renderScreenLayout } from './FocusedStoreProvider';

const Counter = () => <Text>{useSelector(({ count }) => count)}</Text>;

function renderCounter() {
  const store = configureStore({
    reducer: { count: (count = 0, { type }) => (type === 'increment' ? count + 1 : count) },
  });
  const navigation = { isFocused: jest.fn(() => true), addListener: jest.fn(() => () => {}) };
  render(
    <Provider store={store}>{renderScreenLayout({ navigation, children: <Counter /> })}</Provider>,
  );
  return { navigation, incrementCount: () => act(() => store.dispatch({ type: 'increment' })) };
}

test('a focused screen renders a store change', () => {
  renderCounter().incrementCount();
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('a hidden screen renders a store change only when it regains the focus', () => {
  const { navigation, incrementCount } = renderCounter();
  navigation.isFocused.mockReturnValue(false);
  incrementCount();
  expect(screen.getByText('0')).toBeOnTheScreen();

  const [, emitFocus] = navigation.addListener.mock.lastCall;
  act(emitFocus);
  expect(screen.getByText('1')).toBeOnTheScreen();
});
