import { darkColors, lightColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const lights = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...lights) / Math.min(...lights);
}

const INKS = ['heading', 'text', 'quiet', 'action', 'danger', 'goldText'];
const GROUNDS = ['page', 'card', 'tint', 'well', 'dangerTint', 'goldTint'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onAction', 'action'],
  ['onAction', 'actionEnd'],
  ['onDanger', 'danger'],
];

test('both themes name the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text passes WCAG AA on every ground of the %s theme', (_name, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
