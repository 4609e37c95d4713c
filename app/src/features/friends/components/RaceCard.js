import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNow } from '../../../shared/store';
import { makeStyles, radius, space } from '../../../shared/theme';
import { timeLeft } from '../../../shared/timeLeft';
import { Avatar } from './Avatar';
import { CardTitle } from './CardTitle';

const LEADERS = 5;

function Racer({ racer, isSelf }) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const { rank, displayName, weeklyXp } = racer;
  const name = isSelf ? 'You' : displayName;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${rank}. ${name}, ${weeklyXp} XP`}
      style={[styles.racer, isSelf && styles.self]}
    >
      <Stack align="center" style={styles.rank}>
        {rank === 1 && weeklyXp > 0 ? (
          <Icon name="trophy" color="gold" size={18} />
        ) : (
          <Text variant="label" color="quiet">
            {rank}
          </Text>
        )}
      </Stack>
      {!isLargeText && <Avatar person={racer} size={32} />}
      <Text variant="subheading" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="label">{weeklyXp} XP</Text>
    </Row>
  );
}

/** The week's leaderboard: the leaders and the learner, or everyone on request. */
export function RaceCard({ race: { endsAt, standings }, userId }) {
  const [showsAll, setShowsAll] = useState(false);
  const left = Date.parse(endsAt) - useNow();
  const shown = standings.filter(
    (racer, index) => showsAll || index < LEADERS || racer.userId === userId,
  );
  return (
    <Card gap={12}>
      <CardTitle
        icon="flag"
        title="Weekly race"
        note={left > 0 ? `Ends in ${timeLeft(left)}` : 'This race has ended.'}
      />
      <Stack role="list" aria-label="Standings" gap={2}>
        {shown.map((racer) => (
          <Racer key={racer.userId} racer={racer} isSelf={racer.userId === userId} />
        ))}
      </Stack>
      {shown.length < standings.length && (
        <Button
          compact
          variant="quiet"
          title={`Show all ${standings.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  racer: {
    marginHorizontal: -space.xs,
    padding: space.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  self: { backgroundColor: colors.tint },
  rank: { minWidth: 24 },
  name: { flex: 1 },
}));
