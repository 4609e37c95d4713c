import { listUtterances } from '../course/utterances.js';
import { textFaults } from './textFaults.js';

/** The text and audio faults in the files for which `isIncluded({file})` is true. */
export async function findCourseFaults(
  course,
  courseDir,
  { isIncluded = () => true, textOnly } = {},
) {
  const faults = textFaults(course).filter((fault) => fault.unreadable || isIncluded(fault));
  if (textOnly) return faults;
  const { findAudioFaults } = await import('../audio/findAudioFaults.js');
  return [
    ...faults,
    ...(await findAudioFaults(listUtterances(course).filter(isIncluded), courseDir)),
  ];
}
