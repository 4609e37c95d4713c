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

function openShelf(dir) {
  const fileOf = (key) => path.join(dir, key.slice(0, 2), `${key}.mp3`);
  return {
    fileOf,
    has: (key) => fs.existsSync(fileOf(key)),
    keys: () =>
      (fs.existsSync(dir) ? fs.readdirSync(dir, { recursive: true }) : [])
        .filter((name) => name.endsWith('.mp3'))
        .map((name) => path.basename(name, '.mp3')),
    /** Renames into place, so that an interrupted run leaves no half-written clip. */
    write(key, bytes) {
      const partial = `${fileOf(key)}.${process.pid}.partial`;
      fs.mkdirSync(path.dirname(partial), { recursive: true });
      fs.writeFileSync(partial, bytes);
      fs.renameSync(partial, fileOf(key));
    },
    remove: (key) => fs.rmSync(fileOf(key)),
  };
}

/**
 * The course's clips: bare MP3 frames with no tags, which can be joined end to end and sliced
 * apart again. A recording wins over a synthetic clip with the same key.
 */
export function openClipStore(courseDir) {
  const recorded = openShelf(path.join(courseDir, 'audio', 'recorded'));
  const synthetic = openShelf(path.join(courseDir, 'audio', 'synthetic'));
  const fileOf = (key) => (recorded.has(key) ? recorded : synthetic).fileOf(key);
  return {
    recorded,
    synthetic,
    fileOf,
    has: (key) => recorded.has(key) || synthetic.has(key),
    read: (key) => fs.readFileSync(fileOf(key)),
  };
}
