import { RoutedUnit } from '../../../shared/course/RoutedUnit';
import { Story } from '../components/Story';

export const StoryScreen = () => <RoutedUnit as={Story} />;
