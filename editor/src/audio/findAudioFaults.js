import { relative } from 'node:path';
import { listClips } from './clips.js';
import { openClipStore } from './clipStore.js';
import { withWorkerPool } from './workerPool.js';

const workerUrl = new URL('./inspectionWorker.js', import.meta.url);

async function findFaultCause({ key, speech, text }, store, pool) {
  if (!store.has(key)) return `"${text}" has no clip: run the voice command`;
  const clipPath = store.getPath(key);
  const defect = await pool.run({ clipPath, speech });
  return (
    defect && `the clip of "${text}" ${defect}. Delete ${relative('', clipPath)} and remake it`
  );
}

/** A `{file, line, cause}` for each of the `utterances` whose clip is missing or defective. */
export function findAudioFaults(utterances, courseDir) {
  const store = openClipStore(courseDir);
  return withWorkerPool({ workerUrl }, async (pool) => {
    const results = await Promise.all(
      listClips(utterances).map(async (clip) => ({
        file: clip.file,
        line: clip.line,
        cause: await findFaultCause(clip, store, pool),
      })),
    );
    return results.filter(({ cause }) => cause);
  });
}
