import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDialogueScroll } from '../../../shared/characters/useDialogueScroll';
import { Chip } from '../../../shared/components/Chip';
import { Header } from '../../../shared/components/Header';
import { IconButton } from '../../../shared/components/IconButton';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useLeave } from '../../../shared/hooks/useLeave';
import { ResultScreen } from '../../../shared/result/ResultScreen';
import { finishStory } from '../../../shared/store';
import { useStoryTelling } from '../hooks/useStoryTelling';
import { StoryLine } from './StoryLine';

export function Story({ unit: { id, index, level, story }, catalogue }) {
  const dispatch = useDispatch();
  const leave = useLeave(`/unit/${id}`);
  const telling = useStoryTelling(story.lines);
  const [showEnglish, setShowEnglish] = useState(level === 'A1');
  const [result, setResult] = useState(null);
  const { scrollRef, anchorRef } = useDialogueScroll(`${telling.shown} ${showEnglish}`);
  const latestIndex = telling.shown - 1;

  function goOn() {
    if (!telling.isLast) return telling.next();
    telling.stop();
    setResult(dispatch(finishStory({ storyId: story.id })));
  }
  useKeys({ Enter: goOn }, !result);

  if (result) {
    return (
      <ResultScreen
        result={result}
        message="Well done. You followed a whole conversation."
        onDone={leave}
      />
    );
  }

  const toggle = (
    <Chip
      role="switch"
      icon="language"
      label="English"
      selected={showEnglish}
      onPress={() => setShowEnglish(!showEnglish)}
    />
  );
  const header = (
    <Stack>
      <Header leave="back" onLeave={leave} caption={`Story · Unit ${index}`} right={toggle} />
      <ProgressBar value={telling.shown / story.lines.length} label="Progress" height={6} />
    </Stack>
  );
  const footer = (
    <Row gap={12}>
      {story.lines.every((line) => line.audioFile) && (
        <IconButton
          variant="tint"
          size={28}
          icon={telling.running ? 'pause' : 'play'}
          label={telling.running ? 'Pause' : 'Play the whole story'}
          onPress={telling.running ? telling.stop : telling.run}
        />
      )}
      <AlbanianButton says="Continue" onPress={goOn} style={{ flex: 1 }} />
    </Row>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <Stack gap="xs">
        <Header title={story.title} />
        <Text color="quiet">{story.scene}</Text>
      </Stack>
      <Stack role="list" gap={12}>
        {story.lines.slice(0, telling.shown).map((line, index) => (
          <StoryLine
            key={index}
            ref={index === latestIndex && index > 0 ? anchorRef : null}
            line={line}
            speaker={catalogue.characters.find((character) => character.id === line.characterId)}
            isLatest={index === latestIndex}
            showEnglish={showEnglish}
          />
        ))}
      </Stack>
    </Screen>
  );
}
