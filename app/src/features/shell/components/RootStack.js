import { Stack } from 'expo-router';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';

export function RootStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
