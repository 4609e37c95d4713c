import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createLazyComponent } from './createLazyComponent';

const renderLazy = (LazyText) =>
  render(<LazyText fallback={<Text>Loading</Text>}>Loaded</LazyText>);

test('renders the fallback until the import resolves', async () => {
  renderLazy(createLazyComponent(async () => Text));
  expect(screen.getByText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});

test('skips the fallback after a preload', async () => {
  const LazyText = createLazyComponent(async () => Text);
  await LazyText.preload();
  renderLazy(LazyText);
  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});
