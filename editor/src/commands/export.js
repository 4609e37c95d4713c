import { exportCourse } from '../build/exportCourse.js';
import { openCourse } from '../build/openCourse.js';

export function registerExportCommand(program) {
  program
    .command('export')
    .description('print the built course as one JSON object')
    .action(() => console.log(JSON.stringify(exportCourse(openCourse(program.opts().course)))));
}
