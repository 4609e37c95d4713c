import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle', ink: 'action', ground: 'tint' },
  success: { icon: 'checkmark-circle', ink: 'action', ground: 'tint' },
  warning: { icon: 'warning', ink: 'goldText', ground: 'goldTint' },
  danger: { icon: 'alert-circle', ink: 'danger', ground: 'dangerTint' },
};

/**
 * A message within a screen, with an optional `action` of `{ title, onPress }`. With `announces`,
 * a phone's screen reader says it when it appears.
 */
export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  announces = tone !== 'info',
  style,
  children,
}) {
  const { colors } = useTheme();
  const look = TONES[tone];
  useAnnouncement(announces && children);

  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap={10}
      style={[styles.notice, { backgroundColor: colors[look.ground] }, style]}
    >
      <Icon name={icon ?? look.icon} color={look.ink} size={20} />
      <Stack grow gap={2}>
        {title ? (
          <Text variant="label" color={look.ink}>
            {title}
          </Text>
        ) : null}
        {children ? <Text style={styles.message}>{children}</Text> : null}
        {action && <Button compact variant="quiet" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radius.md },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -10 },
});
