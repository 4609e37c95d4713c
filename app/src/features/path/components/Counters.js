import { useRouter } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Row';
import { useToast } from '../../../shared/components/Toast';
import { describeRefill } from '../../../shared/hearts';
import { selectBalance, selectHearts, selectStreak, useNow } from '../../../shared/store';
import { QuestsChip } from './QuestsChip';

// On a narrower window the units would wrap the last counter onto a row of its own.
const MIN_WIDTH_FOR_UNITS = 380;

export function Counters() {
  const router = useRouter();
  const toast = useToast();
  const now = useNow();
  const days = useSelector(selectStreak).current;
  const hearts = useSelector(selectHearts);
  const balance = useSelector(selectBalance);
  const streak = `${days} ${days === 1 ? 'day' : 'days'}`;
  const leke = `${balance} ${balance === 1 ? 'lek' : 'lekë'}`;
  const showsUnits = useWindowDimensions().width >= MIN_WIDTH_FOR_UNITS;

  return (
    <Row wrap gap={6}>
      <Chip
        once
        icon="flame"
        iconColor={days ? 'flame' : 'outline'}
        label={showsUnits ? streak : String(days)}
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
        label={showsUnits ? leke : String(balance)}
        aria-label={leke}
        onPress={() => router.push('/shop')}
      />
      <QuestsChip />
    </Row>
  );
}
