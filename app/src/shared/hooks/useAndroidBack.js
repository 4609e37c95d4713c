import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled` on the focused screen, Android's Back calls `onBack` and does not navigate. */
export function useAndroidBack(onBack, enabled) {
  const isActive = useIsFocused() && enabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
