import { listUtterances } from '../course/utterances.js';
import { textFaults } from './textFaults.js';

/** Every fault of the course's text and audio, or those in the files that `wanted` passes. */
export async function courseFaults(course, courseDir, { wanted = () => true, textOnly } = {}) {
  const faults = textFaults(course).filter((fault) => fault.unreadable || wanted(fault));
  if (textOnly) return faults;
  const { audioFaults } = await import('../audio/audioFaults.js');
  return [...faults, ...(await audioFaults(listUtterances(course).filter(wanted), courseDir))];
}
