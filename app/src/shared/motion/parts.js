// Everything that needs Reanimated or Gesture Handler. Reach it only through lazyMotion.js: on the
// web, a library that two lazy chunks import is moved into the first load.
export { SheetPanel } from '../components/SheetPanel';
export { LightningStrike } from '../mascot/LightningStrike';
export { DragArea, DraggableTile } from '../exercise/tiles/Draggable';
// Renders only inside SheetPanel, so it shares that chunk.
export { FittingRoom } from '../shop/FittingRoom';
