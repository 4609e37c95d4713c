import { readFileSync } from 'node:fs';
import { drawings } from '.';

test('everyone in the course’s cast is drawn', () => {
  const cast = readFileSync(require.resolve('../../../../../course/characters.yaml'), 'utf8');
  const ids = [...cast.matchAll(/\bid: (\w+)/g)].map(([, id]) => id);

  expect(Object.keys(drawings).sort()).toEqual(ids.sort());
});
