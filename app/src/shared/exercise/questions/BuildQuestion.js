import { Text } from '../../components/Text';
import { PromptBubble } from '../PromptBubble';
import { TileBoard } from '../tiles/TileBoard';

export function BuildQuestion({ item, verdict, mood, onChange }) {
  return (
    <>
      <PromptBubble mood={mood}>
        <Text variant="strong">{item.promptText}</Text>
      </PromptBubble>
      <TileBoard words={item.options} disabled={Boolean(verdict)} onChange={onChange} />
    </>
  );
}
