import { foldText, withoutStress } from '@fole/core';
import { PlayButton } from '../audio/PlayButton';
import { Header } from '../components/Header';
import { ListGroup } from '../components/ListGroup';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useKeys } from '../hooks/useKeys';
import { space } from '../theme';
import { StressedText } from '../words/StressedText';
import { useOpenWord } from '../words/WordSheetContext';
import { AlbanianButton } from './AlbanianButton';

function NewForm({ form }) {
  const openWord = useOpenWord();
  const spelt = withoutStress(form.stressed);
  return (
    <Row>
      <Tappable once onPress={() => openWord(form)} style={{ flex: 1, paddingVertical: space.sm }}>
        <Text>
          <StressedText stressed={form.stressed} variant="subheading" />
          {foldText(spelt) !== foldText(form.headword) && (
            <Text variant="small">{`  from ${form.headword}`}</Text>
          )}
        </Text>
        <Text variant="small" color="text">
          {form.meaning}
        </Text>
      </Tappable>
      <PlayButton sound={form.audioFile} label={`Listen to ${spelt}`} />
    </Row>
  );
}

/** Shows the word forms that the coming sentences need, before any item asks for them. */
export function NewForms({ forms, header, onContinue }) {
  useKeys({ Enter: onContinue });
  return (
    <Screen
      header={header}
      gap={12}
      footer={<AlbanianButton says="Continue" onPress={onContinue} />}
    >
      <Header caption="In the next sentences" title="New forms" />
      <ListGroup>
        {forms.map((form) => (
          <NewForm key={`${form.wordId} ${form.stressed}`} form={form} />
        ))}
      </ListGroup>
    </Screen>
  );
}
