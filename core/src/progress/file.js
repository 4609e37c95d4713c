import { recordFault } from './faults.js';
import { isObject } from './format.js';
import { allRecords } from './records.js';

const FORMAT = 'fole-progress';
const VERSION = 1;

/** About twenty times the file of a learner with the whole course and ten years of days. */
export const MAX_PROGRESS_FILE_SIZE = 20_000_000;
export const PROGRESS_FILE_TOO_LARGE =
  'This file is over 20 MB, which is too large to be a Fole progress file.';

const refusal = (message) => ({ ok: false, message });
const NOT_OURS = 'This is not a Fole progress file.';

/** The text of a progress file. It holds records only: no account, access or device settings. */
export const writeProgressFile = (progress) =>
  JSON.stringify({ format: FORMAT, version: VERSION, records: allRecords(progress) });

/** @returns {{ ok: true, records: object } | { ok: false, message: string }} all of it, or why not */
export function parseProgressFile(text, now) {
  if (text.length > MAX_PROGRESS_FILE_SIZE) {
    return refusal(PROGRESS_FILE_TOO_LARGE);
  }
  // Trimming also drops the byte order mark that some editors add.
  const json = text.trim();
  if (!json) return refusal('This file is empty.');

  let file;
  try {
    file = JSON.parse(json);
  } catch {
    const cutShort = 'This progress file is damaged or cut short. Save it again.';
    return refusal(json.includes(FORMAT) ? cutShort : NOT_OURS);
  }
  if (file?.format !== FORMAT) return refusal(NOT_OURS);
  if (Number.isInteger(file.version) && file.version > VERSION) {
    return refusal('This file was saved by a newer Fole. Update the app, then load it again.');
  }
  if (file.version !== VERSION || !isObject(file.records)) {
    return refusal('This progress file is damaged: its version or its records are missing.');
  }
  for (const [key, value] of Object.entries(file.records)) {
    const fault = recordFault(key, value, now);
    if (fault) return refusal(`This progress file holds a record that cannot be right (${fault}).`);
  }
  return { ok: true, records: file.records };
}
