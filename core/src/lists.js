export const sumOf = (list, amountOf) => list.reduce((sum, entry) => sum + amountOf(entry), 0);

/** Orders two lists by their first entries that differ. */
export function compareRanks(a, b) {
  const index = a.findIndex((entry, position) => entry !== b[position]);
  if (index < 0) return 0;
  return a[index] < b[index] ? -1 : 1;
}

/** A sorted copy. `rankOf` gives an entry's sort keys, the most important first. */
export const sortedBy = (list, rankOf) =>
  list
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .sort((a, b) => compareRanks(a.rank, b.rank))
    .map(({ entry }) => entry);
