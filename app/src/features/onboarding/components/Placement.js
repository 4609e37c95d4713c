import { canOpen, LEVEL_TEST_LENGTH, unitIndexForScore } from '@fole/core';
import { useSelector } from 'react-redux';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { LEVELS } from '../../../shared/course/levels';
import { Picture } from '../../../shared/course/Picture';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';
import { Mascot } from '../../../shared/mascot/Mascot';
import { selectFullAccess } from '../../../shared/store';

/** Where the level test has put the learner. */
export function Placement({ score, catalogue, onContinue }) {
  const fullAccess = useSelector(selectFullAccess);
  const unit = catalogue.units.find(({ index }) => index === unitIndexForScore(score));
  useKeys({ Enter: onContinue });

  return (
    <Screen centered footer={<AlbanianButton says="Continue" onPress={onContinue} />}>
      <Stack align="center" gap="xs">
        <Mascot mood="right" size={160} />
        <Text variant="caption">{`${score} of ${LEVEL_TEST_LENGTH} right`}</Text>
        <Text variant="title" level={1} align="center">
          {`You start at ${unit.level}, ${LEVELS[unit.level].title}`}
        </Text>
        <Text align="center">
          {unit.index === 1
            ? 'The very beginning is a fine place to start.'
            : 'Earlier units stay open, in case you want them.'}
        </Text>
      </Stack>
      <Card>
        <ListRow
          left={<Picture imageFile={unit.imageFile} size={44} />}
          title={unit.title}
          subtitle={`Unit ${unit.index}`}
        />
      </Card>
      {!canOpen(unit, fullAccess) && (
        <Notice icon="lock-closed">
          {`${unit.level} needs a subscription or student access. Your place is kept, and all of A1 is free meanwhile.`}
        </Notice>
      )}
    </Screen>
  );
}
