import { useSaidOnArrival } from '../../../shared/audio/useVoice';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Choices } from '../../../shared/exercise/Choices';
import { ListenButtons } from '../../../shared/exercise/ListenButtons';
import { PromptBubble } from '../../../shared/exercise/PromptBubble';
import { WordPair } from './WordPair';

/** Asks which word of `item.pair` was played. After the verdict, either word can be played. */
export function ContrastQuestion(props) {
  const { item, mood, verdict } = props;
  useSaidOnArrival(item.audioFile);

  return (
    <>
      <PromptBubble mood={mood}>
        {item.audioFile ? (
          <ListenButtons sound={item.audioFile} />
        ) : (
          <Text variant="strong">{`The one that means “${item.promptText}”`}</Text>
        )}
      </PromptBubble>
      {verdict ? (
        <Stack>
          <Text variant="caption">Tap to compare</Text>
          <WordPair pair={item.pair} />
        </Stack>
      ) : (
        <Choices {...props} lang="sq" />
      )}
      {verdict && !verdict.right && <Notice icon="bulb">{item.tip}</Notice>}
    </>
  );
}
