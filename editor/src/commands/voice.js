import { InvalidArgumentError } from 'commander';
import { filterByVoice, listClips } from '../audio/clips.js';
import { openClipStore } from '../audio/clipStore.js';
import { removeUnusedClips, synthesiseClips } from '../audio/syntheticClips.js';
import { DEFAULT_THREAD_COUNT } from '../audio/workerPool.js';
import { reportFaults } from '../check/report.js';
import { fileFilter } from '../course/fileFilter.js';
import { loadCourse } from '../course/loadCourse.js';
import { listUtterances } from '../course/utterances.js';

const ENGINE_URL = new URL('../../engine/src/index.js', import.meta.url).href;
const MAX_THREAD_COUNT = 16;
const CLIPS_PER_PROGRESS_LINE = 100;

function parseThreadCount(value) {
  const count = Number(value);
  if (!Number.isInteger(count) || count < 1 || count > MAX_THREAD_COUNT) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_THREAD_COUNT}.`);
  }
  return count;
}

async function assertEngineInstalled(engineUrl) {
  try {
    await import(engineUrl);
  } catch (cause) {
    if (cause.code !== 'ERR_MODULE_NOT_FOUND') throw cause;
    throw new Error('Install the speech engine first: npm ci --prefix editor/engine', { cause });
  }
}

function createProgressLogger(totalCount) {
  const startTime = Date.now();
  return (completedCount) => {
    if (completedCount % CLIPS_PER_PROGRESS_LINE !== 0) return;
    const msPerClip = (Date.now() - startTime) / completedCount;
    const remainingMinutes = Math.ceil((msPerClip * (totalCount - completedCount)) / 60_000);
    console.log(`${completedCount} of ${totalCount}, about ${remainingMinutes} min left`);
  };
}

async function voiceCourse(courseDir, { files, voice, remake, jobs, engineUrl }) {
  const isIncluded = fileFilter(courseDir, files);
  const course = loadCourse(courseDir);
  const clips = filterByVoice(listClips(listUtterances(course).filter(isIncluded)), voice);
  const store = openClipStore(courseDir);

  if (course.faults.length) {
    console.log('Lines with faults are skipped and unused clips are kept: see `check --text`.');
  }
  const removedCount = removeUnusedClips(course, store);
  if (removedCount) console.log(`Unused synthetic clips removed: ${removedCount}.`);

  const retainedClips = remake ? store.recorded : store;
  const pendingClips = clips.filter(({ key }) => !retainedClips.has(key));
  if (!pendingClips.length) {
    console.log('Nothing to voice.');
    return;
  }
  await assertEngineInstalled(engineUrl);
  // Outdated clips are removed first, so that a plain run completes an interrupted remake.
  pendingClips.forEach(({ key }) => store.synthetic.remove(key));

  console.log(`Voicing ${pendingClips.length} of ${clips.length} clips.`);
  const faults = await synthesiseClips(pendingClips, store, {
    engineUrl,
    threadCount: jobs,
    onProgress: createProgressLogger(pendingClips.length),
  });
  console.log(`Clips made: ${pendingClips.length - faults.length}.`);
  reportFaults(faults, courseDir);
}

/** `engineUrl` names a module that exports `createEngine`. */
export function registerVoiceCommand(program, engineUrl = ENGINE_URL) {
  program
    .command('voice')
    .description('synthesise each missing clip, and remove unused synthetic clips')
    .argument('[files...]', 'only the lines first used in these files')
    .option('--voice <name>', 'only the lines of this voice')
    .option(
      '--remake',
      'also replace existing synthetic clips, after a change to the voice settings',
    )
    .option('--jobs <number>', 'the number of threads', parseThreadCount, DEFAULT_THREAD_COUNT)
    .action((files, options) =>
      voiceCourse(program.opts().course, { ...options, files, engineUrl }),
    );
}
