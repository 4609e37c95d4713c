import { ink } from '../drawing/palette.js';
import { fill, group, line, oval, soft } from '../drawing/shapes.js';

const COLLAR =
  'Q181 136 173 133Q175 142 171 149Q161 147 155 141Q152 151 144 156Q135 152 131 145' +
  'Q126 154 117 158Q109 153 106 145Q99 152 90 154Q85 148 85 140Q78 146 69 146Q66 140 68 133' +
  'Q60 135 52 132';

const tuft = group(
  { id: 'tuft', pivot: [112, 52] },
  soft(ink.plumeShade, 2, 'M106 56C98 42 84 40 73 47C82 48 87 54 89 62Z'),
  soft(ink.plume, 2, 'M126 52C122 32 102 25 86 31C96 35 101 43 101 55Z'),
  soft(ink.plume, 2, 'M135 52C137 38 129 27 117 24C121 32 120 42 116 52Z'),
);

const skull = [
  soft(
    ink.plume,
    2,
    `M120 46C157 46 180 70 180 103C180 115 182 124 188 132${COLLAR}C58 124 60 115 60 103C60 70 83 46 120 46Z`,
  ),
  soft(
    ink.plumeShade,
    2,
    'M90 53.5C71 63 60 81 60 103C60 115 58 124 52 132Q60 135 68 133Q66 140 69 146Q78 146 85 140' +
      'Q77 133 77 124Q72 125 67 124C72 104 64 76 90 53.5Z',
  ),
  fill(ink.plumeLight, 'M112 54C132 49 154 55 165 71C151 61 132 57 113 59Q109 57 112 54Z'),
  line(ink.plumeShade, 2.2, 'M93 137Q94 142 97 144M114 143Q115 147 118 149'),
];

const eye = (x, y, rx, ry, gaze) => [
  fill(ink.white, oval(x, y, rx, ry)),
  group(
    { id: 'pupil' },
    fill(ink.featherShade, oval(x + gaze, y + 1, rx * 0.72, ry * 0.75)),
    fill(ink.black, oval(x + gaze, y - 0.6, rx * 0.66, ry * 0.65)),
    fill(ink.white, oval(x + gaze + 3.4, y - 5, 4)),
    fill(ink.white, oval(x + gaze - 3.8, y + 5.5, 1.8), 0.85),
  ),
];

const eyes = [
  group({ id: 'eyes', pivot: [126, 100] }, eye(100, 96, 16, 18, 2.5), eye(154, 94, 13.5, 17, 0)),
  group(
    { id: 'shutEyes', opacity: 0 },
    line(ink.black, 4, 'M87 99Q100 107 113 99M143 97Q154 104 165 96'),
  ),
  group(
    { id: 'smilingEyes', opacity: 0 },
    line(ink.black, 5, 'M88 101Q100 83 113 100M143 97Q154 81 165 97'),
  ),
  group({ id: 'leftBrow', pivot: [100, 72] }, line(ink.feather, 4.2, 'M88 74Q97 66 109 69')),
  group({ id: 'rightBrow', pivot: [154, 70] }, line(ink.feather, 4.2, 'M146 68Q156 65 164 72')),
];

const UPPER_BEAK =
  'M113 117C119 107 128 102 139 103C156 104 167 116 164 131Q163 138 158 143' +
  'C157 133 151 127 141 125C131 123 121 123 113 117Z';
const LOWER_BEAK = 'M115 118C117 130 129 136 141 133Q148 131 150 124L138 114Z';

const beak = [
  group(
    { id: 'jaw', pivot: [132, 119] },
    soft(ink.beakEdge, 2.4, LOWER_BEAK),
    fill(ink.talon, LOWER_BEAK),
    fill(ink.mouth, 'M118 119C122 128 132 131 140 129.5Q145 128 147 124L138 116Z'),
    fill(ink.pink, 'M126 127.2Q134 123.5 142 128.8Q134 131.4 126 127.2Z'),
  ),
  { ...line(ink.beakEdge, 2.2, UPPER_BEAK), fill: ink.beak },
  line(ink.cream, 2.8, 'M144 109Q154 112 158 120'),
  fill(ink.beakEdge, oval(132, 111, 2.1, 1.6)),
];

const cheeks = [
  fill(ink.blush, oval(88, 121, 9.5, 6), 0.8),
  fill(ink.blush, oval(172, 117, 5, 5), 0.7),
];

/** Pupla's head with its ragged collar. A hat lies over it, and most hats hide her tuft. */
export const head = (hat) =>
  group(
    { id: 'head', pivot: [120, 142] },
    (!hat || hat.showsTuft) && tuft,
    skull,
    cheeks,
    eyes,
    beak,
    hat?.shapes,
  );
