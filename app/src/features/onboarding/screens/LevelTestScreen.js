import { LEVEL_TEST_LENGTH, packPaths } from '@fole/core';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { Catalogue, CourseFile } from '../../../shared/course/CourseFile';
import { useCourse } from '../../../shared/course/useCourse';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { Mascot } from '../../../shared/mascot/Mascot';
import { finishPlacement, selectIsOnboarded } from '../../../shared/store';
import { LevelTest } from '../components/LevelTest';
import { Placement } from '../components/Placement';

export function LevelTestScreen() {
  const dispatch = useDispatch();
  const router = useRouter();
  const caption = useSelector(selectIsOnboarded) ? 'Find your level again' : 'Step 2 of 2';
  const isLargeText = useLargeText();
  const [testing, setTesting] = useState(false);
  const [score, setScore] = useState(null);
  // Read ahead, so that the path opens at once.
  useCourse(packPaths.catalogue);

  function showPath() {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/path');
  }

  function place(earned) {
    dispatch(finishPlacement({ score: earned }));
    setScore(earned);
  }

  function startFromZero() {
    dispatch(finishPlacement({ score: 0 }));
    showPath();
  }

  useKeys({ Enter: () => setTesting(true) }, !testing);
  useAndroidBack(() => (score === null ? setTesting(false) : showPath()), testing);

  if (score !== null) {
    return (
      <Catalogue>
        {(catalogue) => <Placement score={score} catalogue={catalogue} onContinue={showPath} />}
      </Catalogue>
    );
  }
  if (testing) {
    return (
      <CourseFile path={packPaths.levelTest}>
        {(bank) => <LevelTest bank={bank} onFinish={place} onClose={() => setTesting(false)} />}
      </CourseFile>
    );
  }

  const footer = (
    <>
      <Button title="Take the level test" onPress={() => setTesting(true)} />
      <Button variant="outline" title="Start from zero" onPress={startFromZero} />
    </>
  );
  return (
    <Screen
      header={<Header leave="back" caption={caption} title="Where to begin" />}
      footer={footer}
    >
      <StatusView
        kind="empty"
        art={<Mascot size={isLargeText ? 72 : 160} />}
        title="Know some Albanian already?"
        message={`${LEVEL_TEST_LENGTH} short questions find your level in about three minutes. New to it? Start from zero.`}
      />
    </Screen>
  );
}
