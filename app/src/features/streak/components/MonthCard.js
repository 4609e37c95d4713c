import { useState } from 'react';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { useToday } from '../../../shared/store';
import { monthAfter, monthBefore, monthName, monthOf, weeksOfMonth } from '../calendar';
import { Weeks } from './Weeks';

/** A calendar of the days on which the goal was met, a month at a time. */
export function MonthCard() {
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);

  return (
    <Card padding={12} gap="xs">
      <Row gap={0}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(monthBefore(month))}
        />
        <Text
          variant="subheading"
          level={2}
          align="center"
          accessibilityLiveRegion="polite"
          style={{ flex: 1 }}
        >
          {monthName(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= thisMonth}
          onPress={() => setMonth(monthAfter(month))}
        />
      </Row>
      <Weeks weeks={weeksOfMonth(month)} />
    </Card>
  );
}
