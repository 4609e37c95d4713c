import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectUserId } from '../../../shared/api/api';
import { Button } from '../../../shared/components/Button';
import { createLazyComponent } from '../../../shared/components/createLazyComponent';
import { Intro } from '../../../shared/components/Intro';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { FriendsHeader } from '../components/FriendsHeader';

// Keeps React Query out of the first load.
const Circle = createLazyComponent(async () => (await import('../components/Circle')).Circle);

export function FriendsScreen() {
  const userId = useSelector(selectUserId);
  const router = useRouter();

  if (userId) {
    return <Circle key={userId} userId={userId} fallback={<Screen header={<FriendsHeader />} />} />;
  }
  return (
    <Screen header={<FriendsHeader />}>
      <Intro mascot={{ mood: 'greeting' }} title="Better with company">
        Sign in to add friends. It’s free.
      </Intro>
      <Button title="Sign in" onPress={() => router.push('/sign-in')} />
      <ListGroup>
        <ListRow icon="flag" title="Weekly race" subtitle="See who earns the most XP" />
        <ListRow icon="compass" title="Friend quest" subtitle="Reach a target together" />
        <ListRow icon="flame" title="Shared streaks" subtitle="Keep each other going" />
        <ListRow icon="sparkles" title="Bravo!" subtitle="Cheer a friend once a day" />
      </ListGroup>
    </Screen>
  );
}
