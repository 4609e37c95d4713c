import { useState } from 'react';
import { useSaidOnArrival } from '../../audio/useVoice';
import { Button } from '../../components/Button';
import { Choices } from '../Choices';
import { ListenPrompt } from '../ListenPrompt';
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
      {reading ? <HeardPhrase {...props} /> : <ListenPrompt sound={item.audioFile} mood={mood} />}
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
