import { memo } from 'react';
import { SpeechBubble } from '../../../shared/characters/SpeechBubble';
import { useCompactLayout } from '../../../shared/exercise/useCompactLayout';
import { SpokenLine } from '../../../shared/words/SpokenLine';

export const StoryLine = memo(function StoryLine({ ref, line, speaker, isLatest, showEnglish }) {
  const isCompact = useCompactLayout();
  return (
    <SpeechBubble
      ref={ref}
      role="listitem"
      characterId={line.characterId}
      name={speaker.name}
      audioFile={line.audioFile}
      faceSize={isCompact ? 40 : 52}
      selected={isLatest}
    >
      <SpokenLine phrase={line} showEnglish={showEnglish} />
    </SpeechBubble>
  );
});
