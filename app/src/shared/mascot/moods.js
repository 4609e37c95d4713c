import { beats } from '../drawing/shapes.js';

const blinks = (...frames) => {
  const each = (...values) => frames.flatMap((frame) => beats(frame, 1.5, ...values));
  return {
    eyes: { scaleY: each(1, 0.4, 0.1, 0.1, 0.4, 1), opacity: each(1, 1, 0, 0, 1, 1) },
    shutEyes: { opacity: each(0, 0, 1, 1, 0, 0) },
  };
};

const SPREAD = 1.18;
const wings = (rotate, scaleY = 1) => ({
  leftWing: { rotate, scaleY },
  rightWing: { rotate, scaleY },
});
const brows = (y, tilt) => ({ leftBrow: { y, rotate: tilt }, rightBrow: { y, rotate: -tilt } });
const pulse = (scale) => ({ opacity: 1, scaleX: scale, scaleY: scale });

/**
 * How Pupla moves, at 30 frames a second. Each motion starts and ends in the pose of her still
 * picture, so an answer shows its mood at once and the animation takes over without a jump.
 */
export const moods = {
  rest: {
    frames: 180,
    loop: true,
    tracks: {
      ...blinks(40, 138, 150),
      body: { scaleY: beats(0, 45, 1, 1.018, 1, 1.018, 1) },
      head: { rotate: beats(60, 22, 0, -3.5, -3.5, 0) },
      pupil: { x: [...beats(68, 5, 0, -3), ...beats(104, 5, -3, 0)] },
      tuft: { rotate: beats(64, 22, 0, -7, 3, 0) },
      ...wings(beats(0, 45, 0, 5, 0, 5, 0)),
    },
  },
  greeting: {
    frames: 120,
    loop: true,
    tracks: {
      ...blinks(74),
      ...brows(-2, 0),
      rightWing: { rotate: beats(0, 7, 96, 122, 80, 122, 80, 122, 86, 96), scaleY: SPREAD },
      leftWing: { rotate: beats(0, 25, 4, 14, 4) },
      body: { rotate: beats(0, 26, 0, -3, 0), scaleY: beats(52, 34, 1, 1.02, 1) },
      head: { rotate: beats(0, 20, -4, -8, -6, -1, -1, -4) },
      jaw: { scaleY: beats(0, 6, 1.35, 1.75, 1.2, 1.75, 1.6, 1.35) },
      tuft: { rotate: beats(4, 12, 0, -9, 6, -4, 0) },
      scarfEnd: { rotate: beats(2, 13, 0, -9, 6, -4, 0) },
    },
  },
  right: {
    frames: 40,
    loop: false,
    tracks: {
      eyes: { opacity: 0 },
      smilingEyes: { opacity: 1 },
      ...brows(0, 0),
      ...wings(beats(0, 4, 100, 55, 122, 85, 118, 60, 118, 88, 104, 100), SPREAD),
      bird: {
        y: beats(4, 7, 0, -13, 0, -7, 0),
        scaleY: [[0, 1], ...beats(4, 7, 0.91, 1.01, 0.93, 1.01, 0.97, 1)],
        scaleX: [[0, 1], ...beats(4, 7, 1.06, 0.98, 1.05, 0.99, 1.02, 1)],
      },
      shadow: { scaleX: beats(4, 7, 1, 0.7, 1, 0.85, 1) },
      head: { rotate: beats(2, 9, 0, -5, 4, -2, 0) },
      jaw: { scaleY: 1.7 },
      tuft: { rotate: beats(4, 7, 0, -14, 10, -8, 4, 0) },
      scarfEnd: { rotate: beats(4, 7, 0, -22, 6, -14, 3, 0) },
      sparkle: pulse(beats(0, 8, 1, 0.4, 1.35, 0.7, 1)),
    },
  },
  wrong: {
    frames: 54,
    loop: false,
    tracks: {
      ...blinks(38),
      ...brows(0, -13),
      ...wings(beats(6, 12, -4, 24, 24, -4)),
      head: { rotate: beats(0, 7, 6, 0, 9, 1, 8, 6), y: 2 },
      body: { scaleY: beats(0, 22, 0.985, 0.955, 0.985) },
      pupil: { x: -1.5, y: 2 },
      jaw: { scaleY: 0.7 },
      tuft: { rotate: beats(0, 14, -14, -24, -10, -14) },
      drop: { opacity: 1, y: beats(0, 25, 0, 9, 0) },
    },
  },
  lightning: {
    frames: 50,
    loop: false,
    tracks: {
      ...brows(1, 15),
      ...wings(beats(0, 4, 112, 50, 125, 85, 125, 85, 125, 85, 125, 85, 120, 100, 112), SPREAD),
      bird: {
        y: beats(4, 7, 0, -13, -9, -13, -9, 0),
        rotate: beats(8, 7, 0, -5, 5, -4, 0),
        scaleY: [...beats(0, 4, 1, 0.88, 1), ...beats(37, 5, 1, 0.93, 1)],
      },
      shadow: { scaleX: beats(4, 7, 1, 0.65, 0.75, 0.65, 0.75, 1) },
      jaw: { scaleY: 1.85 },
      tuft: { rotate: beats(0, 6, 10, -8, 16, 0, 16, 0, 16, 4, 10) },
      scarfEnd: { rotate: beats(0, 6, -14, 0, -36, -18, -36, -18, -32, -4, -14) },
      charge: pulse(beats(0, 6, 1, 0.6, 1.25, 0.9, 1.25, 0.9, 1.25, 0.9, 1)),
    },
  },
};
