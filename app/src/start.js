import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from './shared/services';

/**
 * Runs the app.
 * @param routes A `require.context` of `src/app`.
 * @param {import('./shared/services').Services} services
 */
export function start(routes, services) {
  preventAutoHideAsync();
  registerRootComponent(function Fole() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
