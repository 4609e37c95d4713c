// A unit's priority is its distance from the learner's next unit. Lower downloads sooner.
const SHARED_DATA_PRIORITY = -1;
const SHARED_AUDIO_PRIORITY = 2;

function getPriority(path, units, nextUnitIndex) {
  const pathSegments = path.split(/[/.-]/);
  const unit = units.find(({ id }) => pathSegments.includes(id));
  if (unit) return (unit.index - nextUnitIndex + units.length) % units.length;
  return path.endsWith('.mp3') ? SHARED_AUDIO_PRIORITY : SHARED_DATA_PRIORITY;
}

/** Orders `files`: shared data, then units from `nextUnitIndex` onwards, then earlier units. */
export const sortByDownloadPriority = (files, units, nextUnitIndex) =>
  files
    .map((file) => ({ file, priority: getPriority(file.path, units, nextUnitIndex) }))
    .sort((left, right) => left.priority - right.priority)
    .map(({ file }) => file);
