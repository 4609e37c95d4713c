import { REASONS } from '@fole/core';
import { useRouter } from 'expo-router';
import { useDispatch } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { Header } from '../../../shared/components/Header';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { PromptBubble } from '../../../shared/exercise/PromptBubble';
import { useCompactLayout } from '../../../shared/exercise/useCompactLayout';
import { useNumberKeys } from '../../../shared/exercise/useNumberKeys';
import { setReason } from '../../../shared/store';

const CHOICES = {
  partner: { icon: 'heart', title: 'My partner', subtitle: 'For someone I love' },
  family: { icon: 'people', title: 'Family', subtitle: 'To join in around the table' },
  roots: { icon: 'leaf', title: 'My roots', subtitle: 'To speak like my elders' },
  travel: { icon: 'airplane', title: 'Travel', subtitle: 'For Albania and Kosovo' },
  other: { icon: 'sparkles', title: 'Other', subtitle: 'Work, friends or plain curiosity' },
};

export function ReasonScreen() {
  const dispatch = useDispatch();
  const router = useRouter();
  const isCompact = useCompactLayout();

  function choose(reason) {
    dispatch(setReason(reason));
    router.push('/level-test');
  }
  useNumberKeys(REASONS, choose);

  return (
    <Screen
      gap={isCompact ? 'sm' : 12}
      header={<Header leave="back" caption="Step 1 of 2" title="Why Albanian?" />}
    >
      <PromptBubble>
        <Text variant={isCompact ? 'label' : 'strong'}>
          Tell me, and I will pick your first phrases and talks.
        </Text>
      </PromptBubble>
      {REASONS.map((reason) => (
        <Card
          key={reason}
          onPress={() => choose(reason)}
          style={{ paddingVertical: isCompact ? 0 : 8 }}
        >
          <ListRow
            {...CHOICES[reason]}
            right={<Icon name="chevron-forward" size={18} color="quiet" />}
          />
        </Card>
      ))}
    </Screen>
  );
}
