import { canOpen, isForYou, isSkipped, unitProgress } from '@fole/core';
import { Fragment, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Header } from '../../../shared/components/Header';
import { LEVELS } from '../../../shared/course/levels';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { selectCourseProgress, selectFullAccess, selectReason } from '../../../shared/store';
import { space } from '../../../shared/theme';
import { UnitCard } from './UnitCard';

const UNITS_IN_FIRST_PAINT = 6;

function LevelHeading({ level }) {
  const { number, title } = LEVELS[level];
  return (
    <Header
      level={2}
      caption={`Level ${number} · ${level}`}
      title={title}
      style={{ marginTop: space.sm }}
    />
  );
}

/** Every unit under its level. A unit's stars are the average of its lessons' best. */
export function UnitList({ units, next, nextButtonRef, onUnitLayout }) {
  const isLargeText = useLargeText();
  const progress = useSelector(selectCourseProgress);
  const fullAccess = useSelector(selectFullAccess);
  const reason = useSelector(selectReason);
  const drawn = useDeferredValue(units.length, UNITS_IN_FIRST_PAINT);

  return units.slice(0, drawn).map((unit, at) => {
    const { done, stars } = unitProgress(progress, unit);
    const isNext = unit.id === next.unit.id;
    return (
      <Fragment key={unit.id}>
        {unit.level !== units[at - 1]?.level && <LevelHeading level={unit.level} />}
        <UnitCard
          key={isNext}
          unit={unit}
          done={done}
          stars={done && Math.round(stars / done)}
          locked={!canOpen(unit, fullAccess)}
          skipped={isSkipped(progress, unit)}
          forYou={isForYou(unit, reason)}
          nextLessonId={isNext ? next.lesson.id : undefined}
          isLargeText={isLargeText}
          buttonRef={nextButtonRef}
          onLayout={isNext ? onUnitLayout : undefined}
        />
      </Fragment>
    );
  });
}
