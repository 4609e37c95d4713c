import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { useAccess } from '../../../shared/billing/useAccess';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Intro } from '../../../shared/components/Intro';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useLeave } from '../../../shared/hooks/useLeave';
import { selectUser } from '../../../shared/store';
import { Offer } from '../components/Offer';

export function PaywallScreen() {
  const user = useSelector(selectUser);
  const access = useAccess();
  const leave = useLeave();

  if (!user) return <Redirect href="/sign-in?next=paywall" />;
  if (!access.isFull) return <Offer />;

  return (
    <Screen
      centered
      gap="lg"
      header={<Header title="Full access" leave="close" />}
      footer={<Button title="Continue" onPress={leave} />}
    >
      <Intro mascot={{ mood: 'right' }} title="The whole course is open">
        Every unit, story, place and practice mode is yours, with 200 hearts a day.
      </Intro>
      <Notice tone={access.status === 'grace' ? 'warning' : 'success'} title={access.title}>
        {access.detail}
      </Notice>
    </Screen>
  );
}
