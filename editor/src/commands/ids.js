import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { courseFileName } from '../course/fileFilter.js';
import { stampIds } from '../course/stampIds.js';

export function registerIdsCommand(program) {
  program
    .command('ids')
    .description('give an id to everything new')
    .argument('<files...>', 'YAML files of the course')
    .action((files) => {
      const courseDir = program.opts().course;
      let added = 0;
      for (const file of files.filter((name) => !name.endsWith('.md'))) {
        const path = join(courseDir, courseFileName(courseDir, file));
        const { stamped, count } = stampIds(readFileSync(path, 'utf8'));
        if (count) writeFileSync(path, stamped);
        added += count;
      }
      console.log(`Added ${added} ids.`);
    });
}
