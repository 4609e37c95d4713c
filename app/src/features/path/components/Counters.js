import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Row';
import { useToast } from '../../../shared/components/Toast';
import { describeRefill } from '../../../shared/hearts';
import { selectBalance, selectHearts, selectStreak, useNow } from '../../../shared/store';
import { QuestsChip } from './QuestsChip';

export function Counters() {
  const router = useRouter();
  const toast = useToast();
  const now = useNow();
  const days = useSelector(selectStreak).current;
  const hearts = useSelector(selectHearts);
  const balance = useSelector(selectBalance);
  const streak = `${days} ${days === 1 ? 'day' : 'days'}`;

  return (
    <Row wrap gap={6}>
      <Chip
        once
        icon="flame"
        iconColor={days ? 'flame' : 'outline'}
        label={streak}
        aria-label={`Streak: ${streak}`}
        onPress={() => router.push('/streak')}
      />
      {!hearts.hidden && (
        <Chip
          icon="heart"
          iconColor="danger"
          label={String(hearts.count)}
          aria-label={`Hearts: ${hearts.count}`}
          onPress={() => toast(describeRefill(hearts, now))}
        />
      )}
      <Chip
        once
        icon="ellipse"
        iconColor="gold"
        label={`${balance} ${balance === 1 ? 'lek' : 'lekë'}`}
        onPress={() => router.push('/shop')}
      />
      <QuestsChip />
    </Row>
  );
}
