import { packPaths } from '@fole/core';
import { useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Header } from '../../../shared/components/Header';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Catalogue } from '../../../shared/course/CourseFile';
import { useCourse } from '../../../shared/course/useCourse';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { Mascot } from '../../../shared/mascot/Mascot';
import {
  selectNextLesson,
  selectPlacementLocked,
  selectStartUnitIndex,
  useNow,
} from '../../../shared/store';
import { space } from '../../../shared/theme';
import { Counters } from '../components/Counters';
import { PrefetchProgress } from '../components/PrefetchProgress';
import { TodayCard } from '../components/TodayCard';
import { UnitList } from '../components/UnitList';

const UNITS_IN_SIGHT = 3;

function Greeting() {
  const hour = new Date(useNow()).getHours();
  const daytime = hour < 11 ? 'Mirëmëngjes' : 'Mirëdita';
  const caption = hour >= 4 && hour < 18 ? daytime : 'Mirëmbrëma';
  return (
    <View>
      <Header caption={caption} title="Your path" right={<Mascot size={76} />} />
      <PrefetchProgress />
    </View>
  );
}

function LockedPlacement({ catalogue }) {
  const router = useRouter();
  const start = useSelector(selectStartUnitIndex);
  if (!useSelector((state) => selectPlacementLocked(state, catalogue))) return null;
  const { level } = catalogue.units.find((unit) => unit.index === start);
  return (
    <Notice
      icon="lock-closed"
      title={`Your place in ${level} is kept`}
      action={{ title: 'Unlock the whole course', onPress: () => router.push('/paywall') }}
    >
      {`${level} needs a subscription or student access. Until then, Today draws on the later, free units of A1.`}
    </Notice>
  );
}

function Path({ catalogue }) {
  const scroll = useRef(null);
  const nextUnitTop = useRef(0);
  const nextButtonRef = useRef(null);
  const animated = !useReducedMotion();
  const next = useSelector((state) => selectNextLesson(state, catalogue));
  // Read ahead, so that the next lesson opens at once.
  useCourse(packPaths.unit(next.unit.id));

  const noteNextUnit = useCallback(
    (event) => (nextUnitTop.current = event.nativeEvent.layout.y),
    [],
  );

  function showNextUnit() {
    // Without this, Tab would go on from unit 1.
    nextButtonRef.current?.focus({ preventScroll: true });
    scroll.current.scrollTo({ y: nextUnitTop.current - 3 * space.xl, animated });
  }

  return (
    <Screen gap={12} scrollRef={scroll}>
      <Greeting />
      <Counters />
      <LockedPlacement catalogue={catalogue} />
      <TodayCard catalogue={catalogue} />
      {next.unit.index > UNITS_IN_SIGHT && (
        <Button
          compact
          variant="outline"
          icon="arrow-down"
          title={`Jump to unit ${next.unit.index}`}
          onPress={showNextUnit}
        />
      )}
      <UnitList
        units={catalogue.units}
        next={next}
        nextButtonRef={nextButtonRef}
        onUnitLayout={noteNextUnit}
      />
    </Screen>
  );
}

export const PathScreen = () => (
  <Catalogue>{(catalogue) => <Path catalogue={catalogue} />}</Catalogue>
);
