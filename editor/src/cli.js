import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { build } from './commands/build.js';
import { check } from './commands/check.js';
import { exportJson } from './commands/export.js';
import { ids } from './commands/ids.js';
import { roster } from './commands/roster.js';
import { show } from './commands/show.js';

const program = new Command('editor')
  .description("The school's tools for the Fole course")
  .option(
    '--course <dir>',
    "the course's folder",
    fileURLToPath(new URL('../../course', import.meta.url)),
  );

build(program);
check(program);
exportJson(program);
ids(program);
show(program);
roster(program);

await program.parseAsync().catch((error) => program.error(error.message));
