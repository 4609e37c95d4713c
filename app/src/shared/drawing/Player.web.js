import { lazy } from 'react';

const FIRST_SCREEN_MS = 800;

/**
 * The browser's Lottie player is large, so it waits for the first screen to load. If it cannot be
 * fetched, the still picture stays.
 */
export const Player = lazy(() =>
  new Promise((resolve) => setTimeout(resolve, FIRST_SCREEN_MS))
    .then(() => import('./loadWebPlayer'))
    .then(({ loadWebPlayer }) => loadWebPlayer())
    .catch(() => () => null)
    .then((component) => ({ default: component })),
);
