import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { selectGoal, selectWeekXp, useToday } from '../../../shared/store';
import { makeStyles, radius } from '../../../shared/theme';
import { WEEKDAYS } from '../../../shared/weekdays';

/** A bar of XP for each day of this week, darker where the goal was met. */
export function WeekChart() {
  const styles = useStyles();
  const today = useToday();
  const week = useSelector(selectWeekXp);
  const { goal } = useSelector(selectGoal);
  const tallest = Math.max(goal, ...week.map((day) => day.xp));
  const total = week.reduce((sum, day) => sum + day.xp, 0);

  return (
    <Card gap={12}>
      <Row justify="space-between" wrap>
        <Text variant="heading" level={2}>
          This week
        </Text>
        <Text variant="small">{total} XP</Text>
      </Row>
      <Row gap={0} align="flex-start">
        {week.map(({ date, xp, met }, index) => (
          <Stack
            key={date}
            grow
            gap="xs"
            align="center"
            accessible
            role="img"
            aria-label={`${WEEKDAYS[index]}: ${xp} XP${met ? ', goal met' : ''}`}
          >
            <Text variant="small" maxFontSizeMultiplier={1.3}>
              {date > today && xp === 0 ? ' ' : xp}
            </Text>
            <View style={styles.track}>
              <View
                style={[styles.bar, met && styles.met, { height: `${(xp / tallest) * 100}%` }]}
              />
            </View>
            <Text
              variant={date === today ? 'label' : 'small'}
              color={date === today ? 'action' : 'quiet'}
              maxFontSizeMultiplier={1.3}
            >
              {WEEKDAYS[index].slice(0, 2)}
            </Text>
          </Stack>
        ))}
      </Row>
      {total === 0 ? (
        <Text variant="small">Finish a lesson to fill today’s bar.</Text>
      ) : (
        <Row gap={6}>
          <View style={[styles.key, styles.met]} />
          <Text variant="small">Daily goal met</Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 22,
    height: 96,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.well,
  },
  bar: { borderRadius: 8, backgroundColor: colors.progress, opacity: 0.55 },
  met: { backgroundColor: colors.action, opacity: 1 },
  key: { width: 10, height: 10, borderRadius: radius.pill },
}));
