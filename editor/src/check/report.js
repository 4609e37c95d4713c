import { join, relative } from 'node:path';

/** Prints faults in file order, and fails the command if there are any. */
export function reportFaults(faults, courseDir) {
  // The words of an unreadable file are missing everywhere, which would bury the real cause.
  const unreadable = faults.filter((fault) => fault.unreadable);
  const rows = (unreadable.length ? unreadable : faults)
    .toSorted((one, other) => one.file.localeCompare(other.file) || one.line - other.line)
    .map(({ file, line, cause }) => `${relative('', join(courseDir, file))}:${line}: ${cause}`);
  const distinct = [...new Set(rows)];
  if (!distinct.length) return;
  console.error([...distinct, `${distinct.length} to mend.`].join('\n'));
  process.exitCode = 1;
}

/** Prints `faults` and throws, unless the list is empty. */
export function assertNoFaults(faults, courseDirectory) {
  if (faults.length === 0) return;
  reportFaults(faults, courseDirectory);
  throw new Error('The course has faults.');
}
