import { router } from 'expo-router';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { Mascot } from '../../../shared/mascot/Mascot';

export function NotFoundScreen() {
  return (
    <Screen>
      <StatusView
        kind="empty"
        art={<Mascot mood="wrong" size={160} />}
        title="This page has flown"
        message="The link may be old or mistyped."
        action={{ title: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
