import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { fonts, makeStyles, radius } from '../../../shared/theme';

const NAMES = { month: 'Monthly', year: 'Yearly' };

export function PlanCard({ plan, selected, onSelect }) {
  const styles = useStyles();
  return (
    <Card role="radio" selected={selected} onPress={onSelect}>
      <Row gap={12}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'action' : 'outline'}
          size={26}
        />
        <Stack grow gap={2}>
          <Row wrap justify="space-between">
            <Text variant="heading">{NAMES[plan.period]}</Text>
            {plan.freeWeek && (
              <View style={styles.badge}>
                <Text variant="caption" color="onGold" style={styles.badgeWords}>
                  Free week
                </Text>
              </View>
            )}
          </Row>
          <Text variant="small">
            <Text variant="strong">{plan.price}</Text> a {plan.period}
            {plan.pricePerMonth && ` · ${plan.pricePerMonth}\u00a0a\u00a0month`}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  badgeWords: { fontFamily: fonts.bold, fontSize: 11 },
}));
