import { formatNames } from './formatNames';

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Besa'], 'Ana and Besa'],
  [['Ana', 'Besa', 'Leo'], 'Ana, Besa and Leo'],
  [['Ana', 'Besa', 'Leo', 'Mira'], 'Ana, Besa and 2 others'],
])('%j is formatted as "%s"', (names, expected) => {
  expect(formatNames(names)).toBe(expected);
});
