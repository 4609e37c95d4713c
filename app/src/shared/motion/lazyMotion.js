import { lazy, Suspense, useState } from 'react';

let parts;

/** Fetches the animation libraries, ahead of their first use. */
export const loadMotion = async () => (parts ??= await import('./parts'));

/** Stands for a component of `parts.js`, showing its `fallback` prop until that has loaded. */
export function lazyMotion(name) {
  const Awaited = lazy(async () => ({ default: (await loadMotion())[name] }));

  return function LazyMotion({ fallback, ...props }) {
    // A lazy component shows its fallback once, even when its code is already here.
    const [Part] = useState(() => parts?.[name] ?? Awaited);
    return (
      <Suspense fallback={fallback}>
        <Part {...props} />
      </Suspense>
    );
  };
}
