import { Stack } from 'expo-router';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { renderScreenLayout } from './FocusedStoreProvider';

// On iOS 26 a swipe anywhere navigates back, so a drag that misses its tile would end the round.
const ROUTES_WITH_TILES = ['lesson/[id]', 'level-test', 'place/[id]', 'practice/[mode]'];

export function RootStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    animation,
    ...(ROUTES_WITH_TILES.includes(route.name) && { fullScreenGestureEnabled: false }),
  });
  return <Stack screenOptions={getScreenOptions} screenLayout={renderScreenLayout} />;
}
