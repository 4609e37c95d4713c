import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useAccess } from '../../../shared/billing/useAccess';
import { usePurchases } from '../../../shared/billing/usePurchases';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Notice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { StatusView } from '../../../shared/components/StatusView';
import { Text } from '../../../shared/components/Text';
import { usePlans } from '../hooks/usePlans';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';

const termsOf = ({ freeWeek, price, period }) =>
  `${freeWeek ? '7 days free, then ' : ''}${price} a ${period}. Renews until you cancel in the store.`;

const Link = (props) => <Button compact variant="quiet" {...props} />;

/** The plans, and the other ways in: restoring a purchase and student access. */
export function Offer() {
  const { status, plans, reload } = usePlans();
  const { subscribe, restore } = usePurchases();
  const access = useAccess();
  const router = useRouter();
  const [period, setPeriod] = useState('year');
  const [problem, setProblem] = useState(null);
  const chosen = plans.find((plan) => plan.period === period) ?? plans[0];

  function buy() {
    setProblem(null);
    return subscribe(chosen.id).catch((error) => setProblem(error.message));
  }

  const footer = chosen && (
    <>
      {problem && <Notice tone="warning">{problem}</Notice>}
      <Button title={chosen.freeWeek ? 'Start my free week' : 'Subscribe'} onPress={buy} />
      <Text variant="small" align="center" maxFontSizeMultiplier={1.5}>
        {termsOf(chosen)}
      </Text>
    </>
  );

  return (
    <Screen
      header={<Header caption="Full access" title="Unlock all of Fole" leave="close" />}
      footer={footer}
    >
      {access.status === 'expired' && <Notice title={access.title}>{access.detail}</Notice>}
      <Benefits />
      {status === 'none' && (
        <Notice title="Subscribing is not available in this build">
          Students of the school get the whole course free.
        </Notice>
      )}
      {status === 'loading' && <StatusView kind="loading" message="Getting prices…" />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="The store can’t be reached"
          action={{ title: 'Try again', onPress: reload }}
        >
          Check your connection to see the plans.
        </Notice>
      )}
      {status === 'ready' && (
        <Stack role="radiogroup" aria-label="Plan" gap={12}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              selected={plan === chosen}
              onSelect={() => setPeriod(plan.period)}
            />
          ))}
        </Stack>
      )}
      <Stack gap="xs">
        <Button
          variant={status === 'none' ? 'main' : 'outline'}
          icon="school"
          title="I’m a student"
          onPress={() => router.push('/student')}
        />
        <Row wrap justify="center" gap={0}>
          <Link title="Restore purchases" onPress={restore} />
          <Row gap={0}>
            <Link title="Terms" onPress={() => router.push('/about?page=terms')} />
            <Link title="Privacy" onPress={() => router.push('/about?page=privacy')} />
          </Row>
        </Row>
      </Stack>
    </Screen>
  );
}
