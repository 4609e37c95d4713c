import { listUtterances } from '../course/utterances.js';
import { listClips } from './clips.js';
import { withWorkerPool } from './workerPool.js';

const workerUrl = new URL('./synthesisWorker.js', import.meta.url);

/** Removes the synthetic clips that no line uses or a recording replaces. Returns their count. */
export function removeUnusedClips(course, store) {
  // A line with a fault is not listed as an utterance, so its clip would appear unused.
  if (course.faults.length) return 0;
  const usedKeys = new Set(listClips(listUtterances(course)).map(({ key }) => key));
  const unusedKeys = store.synthetic
    .keys()
    .filter((key) => !usedKeys.has(key) || store.recorded.has(key));
  unusedKeys.forEach((key) => store.synthetic.remove(key));
  return unusedKeys.length;
}

/**
 * Synthesises `clips` with the engine module at `engineUrl`. Each is stored as soon as it is ready,
 * so an interrupted run loses nothing. Returns a `{file, line, cause}` for each clip that failed.
 */
export function synthesiseClips(clips, store, { engineUrl, threadCount, onProgress }) {
  return withWorkerPool({ workerUrl, workerData: { engineUrl }, threadCount }, async (pool) => {
    const faults = [];
    let completedCount = 0;
    async function storeClip({ key, voice, speech, text, file, line }) {
      try {
        store.synthetic.write(key, await pool.run({ voice, speech }));
      } catch (error) {
        faults.push({ file, line, cause: `"${text}" was not voiced: ${error.message}` });
      }
      completedCount += 1;
      onProgress(completedCount);
    }
    await Promise.all(clips.map(storeClip));
    return faults;
  });
}
