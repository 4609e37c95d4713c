import { reportFaults } from '../check/report.js';
import { textFaults } from '../check/textFaults.js';
import { fileFilter } from '../course/fileFilter.js';
import { loadCourse } from '../course/loadCourse.js';
import { listUtterances } from '../course/utterances.js';

export function check(program) {
  program
    .command('check')
    .description('name the file, line and cause of each fault')
    .argument('[files...]', 'report on these files only')
    .option('--text', 'leave the audio out')
    .action(async (files, { text }) => {
      const courseDir = program.opts().course;
      const wanted = fileFilter(courseDir, files);
      const course = loadCourse(courseDir);
      const faults = textFaults(course).filter((fault) => fault.unreadable || wanted(fault));
      if (!text) {
        const { audioFaults } = await import('../audio/audioFaults.js');
        faults.push(...(await audioFaults(listUtterances(course).filter(wanted), courseDir)));
      }
      reportFaults(faults, courseDir);
      if (!faults.length) console.log('No faults.');
    });
}
