import { utcDate } from '@fole/core';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/formatCount';
import { haptics } from '../../../shared/haptics';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNow } from '../../../shared/store';
import { queueFriendAction } from '../../../shared/sync/friendsSlice';
import { radius, space } from '../../../shared/theme';
import { Avatar } from './Avatar';

const Figure = ({ icon, color, children }) => (
  <Row gap={3} style={styles.figure}>
    <Icon name={icon} color={color} size={14} />
    <Text variant="small">{children}</Text>
  </Row>
);

export function FriendRow({ friend, onOpen }) {
  const dispatch = useDispatch();
  const { userId, displayName: name, streak, sharedStreak } = friend;
  const isLargeText = useLargeText();
  const isCheered = friend.cheeredOn === utcDate(useNow());

  function cheer() {
    haptics.right();
    dispatch(queueFriendAction({ kind: 'bravo', userId, name }));
  }

  return (
    <Row wrap={isLargeText} style={isLargeText && styles.stacked}>
      <Tappable
        once
        aria-label={`${name}, streak ${formatCount(streak, 'day')}, ${sharedStreak} together`}
        onPress={onOpen}
        style={[styles.person, isLargeText && styles.fullWidth]}
      >
        <Avatar person={friend} />
        <Stack grow gap={0}>
          <Text variant="subheading" numberOfLines={1}>
            {name}
          </Text>
          <Row wrap gap={0}>
            <Figure icon="flame" color={streak > 0 ? 'flame' : 'outline'}>
              {formatCount(streak, 'day')}
            </Figure>
            {sharedStreak > 0 && <Figure icon="people">{sharedStreak} together</Figure>}
          </Row>
        </Stack>
      </Tappable>
      <Button
        compact
        title={isCheered ? 'Sent' : 'Bravo!'}
        aria-label={isCheered ? `Bravo sent to ${name}` : `Send a Bravo to ${name}`}
        disabled={isCheered}
        onPress={cheer}
        style={isLargeText ? styles.fullWidth : styles.bravo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  stacked: { paddingBottom: space.sm },
  fullWidth: { minWidth: '100%' },
  figure: { marginRight: space.sm },
  bravo: { minWidth: 80 },
});
