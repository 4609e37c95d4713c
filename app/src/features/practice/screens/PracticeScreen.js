import { canPractise } from '@fole/core';
import { useRouter } from 'expo-router';
import { useSelector } from 'react-redux';
import { Grid } from '../../../shared/components/Grid';
import { GridCard } from '../../../shared/components/GridCard';
import { Header } from '../../../shared/components/Header';
import { IconButton } from '../../../shared/components/IconButton';
import { IconDisc } from '../../../shared/components/IconDisc';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { selectFullAccess, selectMatchingBest } from '../../../shared/store';
import { FlashcardsCard } from '../components/FlashcardsCard';
import { MODES } from '../modes';

export function PracticeScreen() {
  const router = useRouter();
  const fullAccess = useSelector(selectFullAccess);
  const bestScore = useSelector(selectMatchingBest);
  const openWords = () => router.push('/words');

  return (
    <Screen gap={12}>
      <Header
        caption="Make it stick"
        title="Practice"
        right={<IconButton once icon="search" label="Look up a word" onPress={openWords} />}
      />
      <FlashcardsCard />
      <Grid>
        {Object.entries(MODES).map(([mode, { title, description, disc }]) => (
          <GridCard
            key={mode}
            href={`/practice/${mode}`}
            locked={!canPractise(mode, fullAccess)}
            art={<IconDisc size={48} {...disc} />}
            badge={mode === 'matching' && bestScore > 0 && `Best ${bestScore}`}
            title={title}
            subtitle={description}
          />
        ))}
      </Grid>
      <ListGroup>
        <ListRow
          icon="library"
          title="My words"
          subtitle="Look up any word, and see how well you know it"
          onPress={openWords}
        />
        <ListRow
          icon="ear"
          title="Sounds"
          subtitle="The 36 letters, and the pairs that trick the ear"
          onPress={() => router.push('/sounds')}
        />
      </ListGroup>
    </Screen>
  );
}
