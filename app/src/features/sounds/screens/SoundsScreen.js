import { packPaths } from '@fole/core';
import { createSoundsRound } from '@fole/core/src/practice/sounds.js';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { Segmented } from '../../../shared/components/Segmented';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { CourseFile } from '../../../shared/course/CourseFile';
import { useLeave } from '../../../shared/hooks/useLeave';
import { PracticeRound } from '../../../shared/practice/PracticeRound';
import { ContrastCard } from '../components/ContrastCard';
import { ContrastQuestion } from '../components/ContrastQuestion';
import { Letters } from '../components/Letters';

const PAGES = [
  { value: 'letters', label: 'Letters' },
  { value: 'pairs', label: 'Tricky pairs' },
];
const QUESTIONS = { contrast: { Question: ContrastQuestion, title: () => 'Which word is it?' } };

function SoundsGuide({ letters, contrasts }) {
  const router = useRouter();
  const scrollRef = useRef(null);
  const [page, setPage] = useState('letters');
  const startDrill = (drill) => router.push(`/sounds?drill=${drill}`);

  function showPage(name) {
    setPage(name);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <Stack gap={12}>
      <Header leave="back" fallback="/practice" caption="Tingujt" title="Sounds" />
      <Segmented label="Show" options={PAGES} value={page} onChange={showPage} />
    </Stack>
  );
  const footer = <Button icon="ear" title="Train your ear" onPress={() => startDrill('all')} />;

  return (
    <Screen header={header} footer={footer} gap={12} scrollRef={scrollRef}>
      {page === 'letters' ? (
        <>
          <Text variant="small">
            Each letter always has the same sound, so once you know these you can read any word.
          </Text>
          <Letters letters={letters} />
        </>
      ) : (
        contrasts.map((contrast, index) => (
          <ContrastCard
            key={contrast.title}
            contrast={contrast}
            onDrill={() => startDrill(index)}
          />
        ))
      )}
    </Screen>
  );
}

function SoundsDrill({ contrasts, drill }) {
  const leave = useLeave('/sounds');
  const selectedContrast = contrasts[Number(drill)];
  const createRound = () => ({
    title: selectedContrast?.title ?? 'Tricky pairs',
    items: createSoundsRound(selectedContrast ? [selectedContrast] : contrasts, Math.random),
    questions: QUESTIONS,
  });
  return <PracticeRound loadRound={createRound} onLeave={leave} />;
}

/** The sounds guide, or a drill when the `drill` parameter is a contrast index or `all`. */
export function SoundsScreen() {
  const { drill } = useLocalSearchParams();
  return (
    <CourseFile path={packPaths.sounds}>
      {(sounds) =>
        drill ? <SoundsDrill {...sounds} drill={drill} /> : <SoundsGuide {...sounds} />
      }
    </CourseFile>
  );
}
