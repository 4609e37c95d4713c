export * from './random.js';
export * from './spelling/clock.js';
export * from './spelling/numbers.js';
export { SPOKEN_PARTS } from './spelling/pieces.js';
