import { useState } from 'react';
import { useSaidOnArrival } from '../../audio/useVoice';
import { Button } from '../../components/Button';
import { Choices } from '../Choices';
import { ListenButtons } from '../ListenButtons';
import { PromptBubble } from '../PromptBubble';
import { HeardPhrase } from './HeardPhrase';

/** Without a voice to hear, a listening item is a reading item. */
export const isReadingItem = (item, voiceOn) => item.showText || !voiceOn || !item.audioFile;

/** Plays or shows an item's phrase above `AnswerInput`, which defaults to the item's options. */
export function ListenQuestion({ AnswerInput = Choices, ...props }) {
  const { item, mood, voiceOn, verdict } = props;
  const [revealed, setRevealed] = useState(false);
  const reading = revealed || isReadingItem(item, voiceOn);
  useSaidOnArrival(item.audioFile);

  return (
    <>
      {reading ? (
        <HeardPhrase {...props} />
      ) : (
        <PromptBubble mood={mood}>
          <ListenButtons sound={item.audioFile} />
        </PromptBubble>
      )}
      <AnswerInput {...props} />
      {!reading && !verdict && (
        <Button
          compact
          variant="quiet"
          title="I can't listen now"
          onPress={() => setRevealed(true)}
        />
      )}
    </>
  );
}
