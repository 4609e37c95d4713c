import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Row } from '../../../shared/components/Row';
import { Sheet } from '../../../shared/components/Sheet';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/formatCount';
import { queueFriendAction } from '../../../shared/sync/friendsSlice';
import { Avatar } from './Avatar';
import { FriendRow } from './FriendRow';

function FriendDetails({ friend, onRemoved }) {
  const dispatch = useDispatch();
  const [isAsking, setAsking] = useState(false);
  const { userId, displayName: name } = friend;

  function remove() {
    dispatch(queueFriendAction({ kind: 'remove', userId, name }));
    onRemoved();
  }

  return (
    <>
      <Row gap={12}>
        <Avatar person={friend} size={56} />
        <Stack grow>
          <Text variant="heading" level={2}>
            {name}
          </Text>
        </Stack>
      </Row>
      {isAsking ? (
        <Text role="alert">
          You leave each other’s list, race and quest. Adding back takes an invite code.
        </Text>
      ) : (
        <ListGroup>
          <ListRow icon="flame" title="Streak" value={formatCount(friend.streak, 'day')} />
          <ListRow
            icon="people"
            title="Shared streak"
            subtitle="Both met the goal"
            value={formatCount(friend.sharedStreak, 'day')}
          />
          <ListRow icon="flash" title="This week" value={`${friend.weeklyXp} XP`} />
        </ListGroup>
      )}
      {isAsking && <Button variant="danger" title={`Remove ${name}`} onPress={remove} />}
      <Button
        variant="outline"
        title={isAsking ? 'Cancel' : 'Remove friend'}
        onPress={() => setAsking(!isAsking)}
      />
    </>
  );
}

export function FriendList({ friends }) {
  const [{ friend: shown, open }, setSheet] = useState({ open: false });
  const close = () => setSheet({ friend: shown, open: false });

  return (
    <>
      <ListGroup title="Your friends">
        {friends.map((friend) => (
          <FriendRow
            key={friend.userId}
            friend={friend}
            onOpen={() => setSheet({ friend, open: true })}
          />
        ))}
      </ListGroup>
      <Sheet open={open} onClose={close} label={shown?.displayName}>
        <FriendDetails friend={shown} onRemoved={close} />
      </Sheet>
    </>
  );
}
