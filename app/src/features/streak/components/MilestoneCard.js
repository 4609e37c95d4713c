import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Drawing } from '../../../shared/drawing/Drawing';
import { formatCount } from '../../../shared/formatCount';
import { FLAME_BOX } from '../drawings/flame';
import { MILESTONES } from '../milestones';

/** The four flames, faint until the streak reaches them. */
export function MilestoneCard({ streak, longest }) {
  return (
    <Card gap={12}>
      <Row justify="space-between" wrap>
        <Text variant="subheading" level={2}>
          Milestones
        </Text>
        <Text variant="small">Best: {formatCount(longest, 'day')}</Text>
      </Row>
      <Row gap={0} align="flex-start">
        {MILESTONES.map(({ days, english, flame }) => (
          <Stack
            key={days}
            grow
            gap={0}
            align="center"
            accessible
            role="img"
            aria-label={`${english} at ${formatCount(days, 'day')}, ${streak >= days ? 'reached' : 'still ahead'}`}
          >
            <Stack style={{ opacity: streak >= days ? 1 : 0.3 }}>
              <Drawing drawing={flame} box={FLAME_BOX} size={56} />
            </Stack>
            <Text
              variant="label"
              color={streak >= days ? 'heading' : 'quiet'}
              maxFontSizeMultiplier={1.3}
            >
              {english}
            </Text>
            <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
              {formatCount(days, 'day')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
