import { sortByDownloadPriority } from './downloadOrder';

test('shared data downloads first, then the next unit, and earlier units last', () => {
  const units = ['u1', 'u2', 'u3', 'u4'].map((id, index) => ({ id, index: index + 1 }));
  const expectedPaths = [
    'lexicon.fole',
    'audio/lessons1-u3.mp3',
    'units/u4.fole',
    'audio/words-talk.mp3',
    'units/u2.fole',
  ];
  const files = expectedPaths.toReversed().map((path) => ({ path }));
  const sortedPaths = sortByDownloadPriority(files, units, 3).map((file) => file.path);
  expect(sortedPaths).toEqual(expectedPaths);
});
