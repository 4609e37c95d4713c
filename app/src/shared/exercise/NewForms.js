import { foldText, withoutStress } from '@fole/core';
import { PlayButton } from '../audio/PlayButton';
import { ListGroup } from '../components/ListGroup';
import { Row } from '../components/Row';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { space } from '../theme';
import { StressedText } from '../words/StressedText';
import { useOpenWord } from '../words/WordSheetContext';
import { IntroductionScreen } from './IntroductionScreen';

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
  return (
    <IntroductionScreen
      header={header}
      caption="In the next sentences"
      title="New forms"
      hint="Tap a form to see the word that it comes from."
      onContinue={onContinue}
    >
      <ListGroup>
        {forms.map((form) => (
          <NewForm key={`${form.wordId} ${form.stressed}`} form={form} />
        ))}
      </ListGroup>
    </IntroductionScreen>
  );
}
