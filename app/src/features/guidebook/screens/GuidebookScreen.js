import { RoutedUnit } from '../../../shared/course/RoutedUnit';
import { Guidebook } from '../components/Guidebook';

export const GuidebookScreen = () => <RoutedUnit as={Guidebook} />;
