import { useSelector } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { Grid } from '../../../shared/components/Grid';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import {
  selectCardCount,
  selectStreak,
  selectTotalStars,
  selectTotalXp,
} from '../../../shared/store';

const FIGURES = [
  { label: 'Words learnt', icon: 'chatbubbles', select: selectCardCount },
  { label: 'Stars', icon: 'star', color: 'gold', tone: 'goldTint', select: selectTotalStars },
  { label: 'Total XP', icon: 'flash', color: 'gold', tone: 'goldTint', select: selectTotalXp },
  {
    label: 'Best streak',
    icon: 'flame',
    color: 'flame',
    tone: 'dangerTint',
    select: (state) => selectStreak(state).longest,
  },
];

function Figure({ label, select, ...disc }) {
  const value = useSelector(select);
  return (
    <Card grow padding={12} accessible role="img" aria-label={`${label}: ${value}`}>
      <Row wrap>
        <IconDisc size={36} {...disc} />
        <Stack gap={0} style={{ minWidth: 90 }}>
          <Text variant="heading">{value.toLocaleString('en-GB')}</Text>
          <Text variant="small">{label}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** What the learner has done so far, in four numbers. */
export function Figures() {
  return (
    <Grid>
      {FIGURES.map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </Grid>
  );
}
