import { PromptBubble } from '../PromptBubble';
import { TileBoard } from '../tiles/TileBoard';

export function BuildQuestion({ item, verdict, mood, onChange }) {
  return (
    <>
      <PromptBubble mood={mood} text={item.promptText} />
      <TileBoard words={item.options} disabled={Boolean(verdict)} onChange={onChange} />
    </>
  );
}
