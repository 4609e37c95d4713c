import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../testing/renderApp';
import { Button } from './Button';
import { useToast } from './Toast';

function SaveButton() {
  const toast = useToast();
  return <Button title="Save" onPress={() => toast('Saved.', { tone: 'info' })} />;
}

test('the screen reader announces an informational toast', () => {
  renderApp(<SaveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved.');
});
