import { useSaidOnArrival } from '../../../shared/audio/useVoice';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Choices } from '../../../shared/exercise/Choices';
import { ListenPrompt } from '../../../shared/exercise/ListenPrompt';
import { PromptBubble } from '../../../shared/exercise/PromptBubble';
import { WordPair } from './WordPair';

/** Asks which word of `item.pair` was played. After the verdict, either word can be played. */
export function ContrastQuestion(props) {
  const { item, mood, verdict } = props;
  useSaidOnArrival(item.audioFile);

  return (
    <>
      {item.audioFile ? (
        <ListenPrompt sound={item.audioFile} mood={mood} />
      ) : (
        <PromptBubble mood={mood} text={`The one that means “${item.promptText}”`} />
      )}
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
