import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallback` when a link or a reload opened this screen directly. */
export function useLeave(fallback = '/') {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallback)),
    [router, fallback],
  );
}
