import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { renderApp } from '../../../testing/renderApp';
import { Screen } from './Screen';
import { TextField } from './TextField';

const INPUT_HEIGHT = 56;

/** Shrinks a screen's ScrollView, as the keyboard does, and returns its `scrollTo` mock. */
function shrinkViewport({ inputTop, viewportHeight, scrollOffset = 0 }) {
  const scrollRef = createRef();
  renderApp(
    <Screen scrollRef={scrollRef}>
      <TextField label="Answer" />
    </Screen>,
  );
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, inputTop, 300, INPUT_HEIGHT),
  });
  scrollRef.current.scrollTo.mockClear();

  const input = screen.getByLabelText('Answer');
  fireEvent(input, 'scroll', { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(input, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  return scrollRef.current.scrollTo;
}

test('an input behind the keyboard scrolls into view, with room for a button below it', () => {
  const scrollTo = shrinkViewport({ inputTop: 500, viewportHeight: 300 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 376 });
});

test('in a very short viewport the input and its label take priority', () => {
  const scrollTo = shrinkViewport({ inputTop: 500, viewportHeight: 100 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 468 });
});

test('an input that is already visible does not move', () => {
  const scrollTo = shrinkViewport({ inputTop: 500, viewportHeight: 300, scrollOffset: 450 });
  expect(scrollTo).not.toHaveBeenCalled();
});
