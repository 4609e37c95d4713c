import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useApi } from '../../../shared/api/api';
import { useAccess } from '../../../shared/billing/useAccess';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Intro } from '../../../shared/components/Intro';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useLeave } from '../../../shared/hooks/useLeave';
import { entitlementReceived, selectUser } from '../../../shared/store';

const CAP = ['graduation-cap'];

/** Claims the free access of the school's students. */
export function StudentScreen() {
  const user = useSelector(selectUser);
  const access = useAccess();
  const api = useApi();
  const dispatch = useDispatch();
  const leave = useLeave();
  const [problem, setProblem] = useState(null);
  const header = <Header title="Student access" leave="back" />;

  if (!user) return <Redirect href="/sign-in?next=student" />;

  if (access.status === 'student') {
    return (
      <Screen centered header={header} footer={<Button title="Continue" onPress={leave} />}>
        <Intro mascot={{ mood: 'right', wearing: CAP }} title="You’re on the list!">
          The whole course is yours, with 200 hearts a day, for as long as you study at the school.
        </Intro>
        {access.freeWeekAvailable === false && (
          <Notice>If you still pay for a subscription, you can cancel it in the store.</Notice>
        )}
      </Screen>
    );
  }

  async function claimAccess() {
    setProblem(null);
    try {
      dispatch(entitlementReceived(await api('POST /student/claim')));
    } catch (error) {
      setProblem(error);
    }
  }

  const footer = <Button title="Claim student access" onPress={claimAccess} />;
  const switchAccount = { title: 'Switch account', onPress: () => router.navigate('/account') };
  return (
    <Screen centered header={header} footer={footer}>
      {problem && (
        <Notice tone="danger" action={problem.kind === 'refused' && switchAccount}>
          {problem.message}
        </Notice>
      )}
      <Intro
        mascot={{ mood: problem ? 'wrong' : 'greeting', wearing: CAP }}
        title="Free for our students"
      >
        If the school has <Text variant="strong">{user.email}</Text> on its list, the whole course
        opens at once.
      </Intro>
    </Screen>
  );
}
