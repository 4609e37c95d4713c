import { foldText, packPaths, withoutStress } from '@fole/core';
import { useDispatch, useSelector } from 'react-redux';
import { PlayButton } from '../audio/PlayButton';
import { useSaidOnArrival } from '../audio/useVoice';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Picture } from '../course/Picture';
import { useCourse } from '../course/useCourse';
import { useLargeText } from '../hooks/useLargeText';
import { addToReview, selectCard } from '../store';
import { StressedText } from './StressedText';
import { useFittedVariant } from './useFittedVariant';
import { WordGrammar } from './WordGrammar';

const HEADWORD_INSET = 100;

function DictionaryEntry({ word, isInflected }) {
  const isLargeText = useLargeText();
  if (!isInflected && !word.imageFile && !word.note) return <WordGrammar word={word} />;
  return (
    <Card tone="tint">
      <Row gap={12}>
        {word.imageFile && !isLargeText && <Picture imageFile={word.imageFile} size={44} />}
        <Stack grow gap={2}>
          {isInflected && <Text variant="caption">Dictionary form</Text>}
          {isInflected && (
            <Text>
              <StressedText stressed={word.stressed} variant="subheading" /> · {word.english}
            </Text>
          )}
          <WordGrammar word={word} />
        </Stack>
        {isInflected && <PlayButton sound={word.audioFile} label={`Listen to ${word.albanian}`} />}
      </Row>
      {word.note && (
        <Text variant="small" color="text">
          {word.note}
        </Text>
      )}
    </Card>
  );
}

function Example({ example }) {
  return (
    <Stack gap={2}>
      <Text variant="strong" lang="sq">
        {example.albanian}
      </Text>
      <Text variant="small">{example.english}</Text>
    </Stack>
  );
}

/** What the Word sheet says: the form's meaning where it was tapped, then its dictionary entry. */
export function WordDetails({ span }) {
  const dispatch = useDispatch();
  const word = useCourse(packPaths.lexicon).data?.find(({ id }) => id === span.wordId);
  const inReview = useSelector((state) => Boolean(selectCard(state, span.wordId)));
  const form = withoutStress(span.stressed);
  const variant = useFittedVariant(form, HEADWORD_INSET);
  useSaidOnArrival(span.audioFile);

  return (
    <>
      <Row align="flex-start">
        <Stack grow gap="xs">
          <StressedText stressed={span.stressed} variant={variant} level={2} />
          <Text variant="phrase" color="text">
            {span.meaning}
          </Text>
        </Stack>
        <PlayButton sound={span.audioFile} label={`Listen to ${form}`} variant="solid" />
      </Row>
      {word && (
        <DictionaryEntry word={word} isInflected={foldText(form) !== foldText(word.albanian)} />
      )}
      {word?.example && <Example example={word.example} />}
      <Button
        variant="outline"
        icon={inReview ? 'checkmark' : 'add'}
        title={inReview ? 'In your review' : 'Add to review'}
        disabled={inReview}
        onPress={() => dispatch(addToReview(span.wordId))}
      />
    </>
  );
}
