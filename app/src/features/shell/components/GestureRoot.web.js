// A browser arbitrates gestures itself, so Gesture Handler stays out of the first load.
export { Fragment as GestureRoot } from 'react';
