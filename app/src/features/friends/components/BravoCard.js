import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/store';
import { formatNames } from '../services/formatNames';
import { pastMoment } from '../services/timeWords';
import { CardTitle } from './CardTitle';

/** The newest Bravo received, and who else has cheered lately. */
export function BravoCard({ bravos: [latest, ...earlier] }) {
  const now = useNow();
  const names = [...new Set(earlier.map(({ fromName }) => fromName))];
  return (
    <Card tone="gold">
      <CardTitle
        icon="sparkles"
        tone="gold"
        color="onGold"
        title={`Bravo from ${latest.fromName}!`}
        note={`Sent ${pastMoment(latest.sentAt, now)}`}
      />
      {earlier.length > 0 && (
        <Text variant="small">
          {earlier.length} more in the last 7 days, from {formatNames(names)}.
        </Text>
      )}
    </Card>
  );
}
