import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { makeStyles, radius } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** A cell of a two-column grid that opens `href`, or the Paywall while it is `locked`. */
export function GridCard({ href, locked, art, badge, title, subtitle, lang, children }) {
  const styles = useStyles();
  const router = useRouter();
  return (
    <Card grow padding={14} gap={10} onPress={() => router.push(locked ? '/paywall' : href)}>
      {/* The title comes first for a screen reader, and is drawn under the picture. */}
      <Stack gap={10} justify="flex-end" style={styles.content}>
        <Stack gap={2}>
          <Text variant="subheading">{title}</Text>
          <Text variant="small" lang={lang}>
            {subtitle}
          </Text>
        </Stack>
        <Row align="flex-start" justify="space-between" gap={0} wrap>
          {art}
          {locked && <Icon name="lock-closed" size={18} color="quiet" label="Locked" />}
          {!locked && badge ? (
            <View style={styles.badge}>
              <Text variant="caption" color="onAction" align="center">
                {badge}
              </Text>
            </View>
          ) : null}
        </Row>
      </Stack>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1, flexDirection: 'column-reverse' },
  badge: {
    marginRight: -8,
    marginTop: -6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
