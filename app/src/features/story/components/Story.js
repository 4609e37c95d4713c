import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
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
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { ResultScreen } from '../../../shared/result/ResultScreen';
import { finishStory } from '../../../shared/store';
import { useStoryTelling } from '../hooks/useStoryTelling';
import { StoryLine } from './StoryLine';

export function Story({ unit: { id, index, level, story }, catalogue }) {
  const dispatch = useDispatch();
  const leave = useLeave(`/unit/${id}`);
  const scroll = useRef(null);
  const animated = !useReducedMotion();
  const telling = useStoryTelling(story.lines);
  const [showEnglish, setShowEnglish] = useState(level === 'A1');
  const [result, setResult] = useState(null);

  useEffect(() => {
    const frame = requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated }));
    return () => cancelAnimationFrame(frame);
  }, [telling.shown, animated]);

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
    <Screen header={header} footer={footer} scrollRef={scroll}>
      <Stack gap="xs">
        <Header title={story.title} />
        <Text color="quiet">{story.scene}</Text>
      </Stack>
      <Stack role="list" gap={12}>
        {story.lines.slice(0, telling.shown).map((line, at) => (
          <StoryLine
            key={at}
            line={line}
            speaker={catalogue.characters.find((character) => character.id === line.characterId)}
            isLatest={at === telling.shown - 1}
            showEnglish={showEnglish}
          />
        ))}
      </Stack>
    </Screen>
  );
}
