import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { Stack } from '../../../shared/components/Stack';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { Text } from '../../../shared/components/Text';

export function DeleteAccountSheet({ open, onClose, onDelete }) {
  const [keepProgress, setKeepProgress] = useState(true);
  const [problem, setProblem] = useState(null);

  function remove() {
    setProblem(null);
    return onDelete({ keepProgress }).catch((error) => setProblem(error.message));
  }

  return (
    <Sheet open={open} onClose={onClose} label="Delete your account?">
      <Text variant="title" level={2}>
        Delete your account?
      </Text>
      <Text>
        Your address, synced progress and friendships are removed from the server for good.
      </Text>
      <Notice tone="warning">
        This does not end a subscription. Cancel that in your app store.
      </Notice>
      <SwitchRow
        title="Keep my progress on this device"
        subtitle={
          keepProgress ? 'You carry on as a guest.' : 'Stars, words and lekë are cleared too.'
        }
        value={keepProgress}
        onChange={setKeepProgress}
      />
      {problem && <Notice tone="danger">{problem}</Notice>}
      <Stack>
        <Button variant="danger" title="Delete my account" onPress={remove} />
        <Button variant="outline" title="Cancel" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
