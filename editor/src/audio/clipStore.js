import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { toPhonemes } from './phonemes.js';

/** A clip's name. It changes only when the voice or the pronunciation does. */
export function clipKey({ voice, speech }) {
  return createHash('sha256')
    .update(`${voice}\n${toPhonemes(speech)}`)
    .digest('hex')
    .slice(0, 12);
}

function openClipDirectory(directory) {
  const getPath = (key) => path.join(directory, key.slice(0, 2), `${key}.mp3`);
  return {
    getPath,
    has: (key) => fs.existsSync(getPath(key)),
    keys: () =>
      (fs.existsSync(directory) ? fs.readdirSync(directory, { recursive: true }) : [])
        .filter((name) => name.endsWith('.mp3'))
        .map((name) => path.basename(name, '.mp3')),
    /** Writes atomically, so that an interrupted run leaves no truncated clip. */
    write(key, bytes) {
      const temporaryPath = `${getPath(key)}.${process.pid}.partial`;
      fs.mkdirSync(path.dirname(temporaryPath), { recursive: true });
      fs.writeFileSync(temporaryPath, bytes);
      fs.renameSync(temporaryPath, getPath(key));
    },
    remove: (key) => fs.rmSync(getPath(key), { force: true }),
  };
}

/**
 * The course's clips: bare MP3 frames with no tags, which can be joined end to end and sliced
 * apart again. A recording wins over a synthetic clip with the same key.
 */
export function openClipStore(courseDir) {
  const recorded = openClipDirectory(path.join(courseDir, 'audio', 'recorded'));
  const synthetic = openClipDirectory(path.join(courseDir, 'audio', 'synthetic'));
  const getPath = (key) => (recorded.has(key) ? recorded : synthetic).getPath(key);
  return {
    recorded,
    synthetic,
    getPath,
    has: (key) => recorded.has(key) || synthetic.has(key),
    read: (key) => fs.readFileSync(getPath(key)),
  };
}
