import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';

function Asker({ onAnswer }) {
  const confirm = useConfirm();
  const ask = async () => onAnswer(await confirm({ title: 'Leave?', confirmTitle: 'Leave' }));
  return <Button title="Ask" onPress={ask} />;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  ['agreeing', () => press('Leave'), true],
  ['Cancel', () => press('Cancel'), false],
  ["the system's Back", () => fireEvent(screen.getByText('Leave?'), 'requestClose'), false],
])('%s answers the question and closes it', async (_name, answer, expected) => {
  const onAnswer = jest.fn();
  renderApp(<Asker onAnswer={onAnswer} />);
  press('Ask');
  answer();
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
  expect(screen.queryByText('Leave?')).toBeNull();
});
