import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Chip } from '../../../shared/components/Chip';
import { Sheet } from '../../../shared/components/Sheet';
import { QuestList } from '../../../shared/quests/QuestList';
import { selectQuests } from '../../../shared/store';

/** Counts today's finished quests, and opens their list. */
export function QuestsChip() {
  const [open, setOpen] = useState(false);
  const quests = useSelector(selectQuests);
  const tally = `${quests.filter((quest) => quest.done).length}/${quests.length}`;
  return (
    <>
      <Chip
        icon="trophy"
        label={tally}
        aria-label={`Quests: ${tally}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} label="Today's quests">
        <QuestList />
      </Sheet>
    </>
  );
}
