import { createLazyComponent } from '../../../shared/components/createLazyComponent';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { RoutedUnit } from '../../../shared/course/RoutedUnit';

// Keeps the Markdown parser out of the first load.
const LazyGuidebook = createLazyComponent(
  async () => (await import('../components/Guidebook')).Guidebook,
);

const Guidebook = (props) => (
  <LazyGuidebook
    fallback={
      <Screen>
        <StatusView kind="loading" />
      </Screen>
    }
    {...props}
  />
);

export const GuidebookScreen = () => <RoutedUnit as={Guidebook} />;
