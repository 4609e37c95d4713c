import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { space, useTheme } from '../theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

const KINDS = {
  empty: { icon: 'egg-outline', title: 'Nothing here yet' },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You are offline',
    message: 'Check your connection, then try again.',
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'That did not load',
    message: 'Your progress is safe. Please try again.',
  },
};

/** Stands where content would be while it is loading, empty, offline or has failed. */
export function StatusView({ kind, title, message, icon, art, action, onRetry, style }) {
  const { colors } = useTheme();
  const isFailure = kind === 'error' || kind === 'offline';
  useAnnouncement(isFailure && (title ?? KINDS[kind].title));

  if (kind === 'loading') {
    return (
      <Stack gap="md" style={[styles.view, style]}>
        <ActivityIndicator
          size="large"
          color={colors.progress}
          accessible
          accessibilityLabel={title ?? 'Loading'}
        />
        {message ? <Text variant="small">{message}</Text> : null}
      </Stack>
    );
  }

  const usual = KINDS[kind];
  const explanation = message ?? usual.message;
  return (
    <Stack gap="md" style={[styles.view, style]}>
      {art ?? <IconDisc icon={icon ?? usual.icon} size={88} />}
      <Stack role={kind === 'error' ? 'alert' : 'status'} style={styles.part}>
        <Text variant="heading" level={2} align="center">
          {title ?? usual.title}
        </Text>
        {explanation ? <Text align="center">{explanation}</Text> : null}
      </Stack>
      {onRetry && <Button title="Try again" onPress={onRetry} style={styles.part} />}
      {action && <Button variant={onRetry ? 'outline' : 'main'} style={styles.part} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg },
  part: { width: '100%', maxWidth: 320 },
});
