import { filterByVoice, listClips } from '../audio/clips.js';
import { openClipStore } from '../audio/clipStore.js';
import { loadCourse } from '../course/loadCourse.js';
import { listUtterances } from '../course/utterances.js';

export function registerScriptCommand(program) {
  program
    .command('script')
    .description('write a spreadsheet of the lines still to record, most heard first')
    .argument('[file]', 'the .xlsx or .csv file to write', 'recording-script.xlsx')
    .option('--voice <name>', 'only the lines of this voice')
    .action(async (filePath, { voice }) => {
      const { writeRecordingScript } = await import('../audio/recordingScript.js');
      const courseDir = program.opts().course;
      const course = loadCourse(courseDir);
      const store = openClipStore(courseDir);
      const clips = filterByVoice(listClips(listUtterances(course)), voice);
      const unrecorded = clips.filter(({ key }) => !store.recorded.has(key));
      await writeRecordingScript(unrecorded, filePath);
      if (course.faults.length) console.log('Lines with faults are skipped: see `check --text`.');
      console.log(
        `Wrote ${filePath}: ${unrecorded.length} of ${clips.length} lines are still to record.`,
      );
    });
}
