import { createLazyComponent } from '../components/createLazyComponent';

const motionComponents = [];

/** Fetches the animation libraries, ahead of their first use. */
export const loadMotion = () => Promise.all(motionComponents.map(({ preload }) => preload()));

/** Returns a lazy component for the export `name` of `parts.js`. */
export function createMotionComponent(name) {
  const Component = createLazyComponent(async () => (await import('./parts'))[name]);
  motionComponents.push(Component);
  return Component;
}
