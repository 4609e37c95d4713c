import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderApp } from '../../../testing/renderApp';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Example({ dismissible }) {
  const [open, setOpen] = useState(true);
  return (
    <Sheet open={open} dismissible={dismissible} label="Word" onClose={() => setOpen(false)}>
      <Text>sheqer</Text>
    </Sheet>
  );
}

async function pressSystemBack() {
  fireEvent(await screen.findByText('sheqer'), 'requestClose');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test("the system's Back closes a sheet", async () => {
  renderApp(<Example />);
  await pressSystemBack();
  expect(screen.queryByText('sheqer')).toBeNull();
});

test('a sheet that needs an answer stays', async () => {
  renderApp(<Example dismissible={false} />);
  await pressSystemBack();
  expect(screen.getByText('sheqer')).toBeOnTheScreen();
});
