import { listClips } from '../audio/clips.js';
import { openClipStore } from '../audio/clipStore.js';
import { loadCourse } from '../course/loadCourse.js';
import { listUtterances } from '../course/utterances.js';

export function registerImportRecordingsCommand(program) {
  program
    .command('import-recordings')
    .description('trim, normalise and store WAV or MP3 files named as in the script')
    .argument('<directory>', 'the directory of recordings')
    .action(async (directory) => {
      const { importRecordings } = await import('../audio/importRecordings.js');
      const courseDir = program.opts().course;
      const clips = listClips(listUtterances(loadCourse(courseDir)));
      const store = openClipStore(courseDir);
      const { imported, unchanged, rejected } = await importRecordings(directory, clips, store);
      for (const { name, reason } of rejected) console.error(`${name}: ${reason}`);
      console.log(
        `${imported.length} imported, ${unchanged.length} already imported, ${rejected.length} not used.`,
      );
      if (rejected.length) process.exitCode = 1;
    });
}
