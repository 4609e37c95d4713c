import { useLocalSearchParams } from 'expo-router';
import { LevelContext } from '../exercise/AlbanianButton';
import { ContentGate } from './ContentGate';

/** Shows the unit that the address names, in the component `as`. */
export function RoutedUnit({ as: View }) {
  const { id } = useLocalSearchParams();
  return (
    <ContentGate kind="unit" find={(unit) => unit.id === id}>
      {(unit, catalogue) => (
        <LevelContext value={unit.level}>
          <View unit={unit} catalogue={catalogue} />
        </LevelContext>
      )}
    </ContentGate>
  );
}
