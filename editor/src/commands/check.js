import { findCourseFaults } from '../check/courseFaults.js';
import { reportFaults } from '../check/report.js';
import { fileFilter } from '../course/fileFilter.js';
import { loadCourse } from '../course/loadCourse.js';

export function registerCheckCommand(program) {
  program
    .command('check')
    .description('name the file, line and cause of each fault')
    .argument('[files...]', 'report on these files only')
    .option('--text', 'leave the audio out')
    .action(async (files, { text }) => {
      const courseDir = program.opts().course;
      const isIncluded = fileFilter(courseDir, files);
      const faults = await findCourseFaults(loadCourse(courseDir), courseDir, {
        isIncluded,
        textOnly: text,
      });
      reportFaults(faults, courseDir);
      if (!faults.length) console.log('No faults.');
    });
}
