import { useEffect, useState } from 'react';

/**
 * Like `React.lazy`, but without Suspense, which keeps a fallback on screen for at least 300 ms.
 * The returned component renders its `fallback` prop until `importComponent` resolves, and throws
 * to the nearest error boundary if it rejects. `preload()` starts the import ahead of time.
 */
export function createLazyComponent(importComponent) {
  let Component;

  async function preload() {
    Component ??= await importComponent();
  }

  function LazyComponent({ fallback = null, ...props }) {
    const [isLoaded, setIsLoaded] = useState(Boolean(Component));
    const [error, setError] = useState(null);

    useEffect(() => {
      if (!isLoaded) preload().then(() => setIsLoaded(true), setError);
    }, [isLoaded]);

    if (error) throw error;
    return isLoaded ? <Component {...props} /> : fallback;
  }

  LazyComponent.preload = preload;
  return LazyComponent;
}
