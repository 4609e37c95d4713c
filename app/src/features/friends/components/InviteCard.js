import * as Clipboard from 'expo-clipboard';
import { Share, StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { canShare } from '../services/canShare';

export function InviteCard({ inviteCode, copyButtonRef }) {
  const toast = useToast();
  const code = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;

  async function copy() {
    if (await Clipboard.setStringAsync(code)) toast('Invite code copied.');
    else toast('The code could not be copied. Select it to copy it yourself.', { tone: 'warning' });
  }

  function share() {
    const message = `Learn Albanian with me on Fole! Add me in Friends with the code ${code}`;
    // A browser rejects when its sheet is closed without sharing.
    Share.share({ message }).catch(() => {});
  }

  return (
    <Card tone="tint">
      <Row gap="xs">
        <Stack grow gap={0}>
          <Text variant="caption">Your invite code</Text>
          <Text selectable variant="heading" style={styles.code}>
            {code}
          </Text>
        </Stack>
        <IconButton
          ref={copyButtonRef}
          icon="copy-outline"
          label="Copy invite code"
          size={22}
          onPress={copy}
        />
        {canShare && (
          <IconButton
            once
            variant="solid"
            icon="share-social"
            label="Share invite code"
            size={18}
            onPress={share}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});
