import { beats, fill, firstFrame, group, line } from './shapes';
import { toLottie } from './toLottie';

const drawing = group(
  { id: 'arm', pivot: [10, 20] },
  fill('#FF0000', 'M0 0H30Q30 30 0 30Z'),
  group({ id: 'spark', opacity: 0 }, line('#0000FF', 3, 'M0 0l5 5M9 9v1')),
);

const convert = (tracks) => toLottie(drawing, { frames: 20, tracks }, [-5, -10, 50, 50]).layers[0];

test('paths become vertices with relative tangents, topmost first', () => {
  const layer = convert({});
  const [spark, square] = layer.shapes[0].it;

  expect(layer.ks.a.k).toEqual([-5, -10]);
  expect(spark.it[0].it.map((part) => part.ty)).toEqual(['sh', 'sh', 'st', 'tr']);
  expect(square.it[1].c.k).toEqual([1, 0, 0, 1]);
  const { c, v, o, i } = square.it[0].ks.k;
  expect(c).toBe(true);
  expect(v.join(' ')).toBe('0,0 30,0 0,30');
  expect(o.join(' ')).toBe('0,0 0,20 0,0');
  expect(i.join(' ')).toBe('0,0 0,0 20,0');
});

test('two tracks of one property are merged frame by frame', () => {
  const tracks = { arm: { x: beats(0, 20, 0, 8), y: beats(5, 5, 1, 3) } };
  const position = convert(tracks).shapes[0].it.at(-1).p;

  expect(position.k.map(({ t, s }) => `${t}: ${s}`)).toEqual([
    '0: 10,21',
    '5: 12,21',
    '10: 14,23',
    '20: 18,23',
  ]);
});

test('the still picture is the first frame, without what is hidden', () => {
  expect(firstFrame(drawing, { tracks: {} }).children).toHaveLength(1);

  const still = firstFrame(drawing, {
    tracks: { arm: { rotate: beats(4, 4, 30, 60) }, spark: { opacity: 1 } },
  });
  expect(still.rotate).toBe(30);
  expect(still.children).toHaveLength(2);
});
