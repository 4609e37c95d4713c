import { createMotionComponent } from '../motion/lazyMotion';

/** `LightningStrike`, fetched with the animation libraries. Takes `combo` and `onDone`. */
export const Lightning = createMotionComponent('LightningStrike');
