import { RoutedUnit } from '../../../shared/course/RoutedUnit';
import { Unit } from '../components/Unit';

export const UnitScreen = () => <RoutedUnit as={Unit} />;
