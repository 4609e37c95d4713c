import fs from 'node:fs';
import path from 'node:path';
import { createClip } from './createClip.js';
import { readRecording } from './readRecording.js';
import { findClipKeys } from './recordingNames.js';

const isHidden = (name) => name.split(path.sep).some((segment) => segment.startsWith('.'));

function listFiles(directory) {
  if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory.`);
  }
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .filter((name) => !isHidden(name))
    .sort();
}

function getClipForFile(filePath, clipsByKey) {
  const keys = findClipKeys(path.basename(filePath));
  if (!keys.length) throw new Error('its name is not one from the script');
  const knownKey = keys.find((key) => clipsByKey.has(key));
  if (!knownKey) throw new Error('its line has changed or been removed, or its name is mistyped');
  return clipsByKey.get(knownKey);
}

/** Returns "imported" or "unchanged", or throws the reason why the file is unusable. */
async function importFile(filePath, clipsByKey, { recorded }) {
  const { key, speech } = getClipForFile(filePath, clipsByKey);
  const bytes = await createClip(await readRecording(filePath), speech);
  if (!recorded.has(key)) {
    recorded.write(key, bytes);
    return 'imported';
  }
  if (fs.readFileSync(recorded.getPath(key)).equals(bytes)) return 'unchanged';
  throw new Error(`its line has a recording: to replace it, delete ${recorded.getPath(key)}`);
}

/**
 * Stores each usable recording under `directory`, never overwriting an earlier one. Returns the
 * names of the files `imported` and `unchanged`, and a `{name, reason}` for each one `rejected`.
 */
export async function importRecordings(directory, clips, store) {
  const clipsByKey = new Map(clips.map((clip) => [clip.key, clip]));
  const result = { imported: [], unchanged: [], rejected: [] };
  for (const name of listFiles(directory)) {
    try {
      const status = await importFile(path.join(directory, name), clipsByKey, store);
      result[status].push(name);
    } catch (error) {
      result.rejected.push({ name, reason: error.message });
    }
  }
  return result;
}
