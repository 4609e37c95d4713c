const MAX_NAME_COUNT = 3;

/** "Ana", "Ana, Besa and Leo" or, above `MAX_NAME_COUNT`, "Ana, Besa and 5 others". */
export function formatNames(names) {
  if (names.length === 1) return names[0];
  const leading = names.slice(0, Math.min(names.length, MAX_NAME_COUNT) - 1);
  const remainingCount = names.length - leading.length;
  const last = remainingCount === 1 ? names.at(-1) : `${remainingCount} others`;
  return `${leading.join(', ')} and ${last}`;
}
