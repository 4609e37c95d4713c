import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { registerBuildCommand } from './commands/build.js';
import { registerCheckCommand } from './commands/check.js';
import { registerExportCommand } from './commands/export.js';
import { registerIdsCommand } from './commands/ids.js';
import { registerPublishCommand } from './commands/publish.js';
import { registerImportRecordingsCommand } from './commands/importRecordings.js';
import { registerRosterCommand } from './commands/roster.js';
import { registerScriptCommand } from './commands/script.js';
import { registerShowCommand } from './commands/show.js';
import { registerVoiceCommand } from './commands/voice.js';

const program = new Command('editor')
  .description("The school's tools for the Fole course")
  .option(
    '--course <dir>',
    'the course directory',
    fileURLToPath(new URL('../../course', import.meta.url)),
  );

registerBuildCommand(program);
registerCheckCommand(program);
registerExportCommand(program);
registerIdsCommand(program);
registerShowCommand(program);
registerVoiceCommand(program);
registerScriptCommand(program);
registerImportRecordingsCommand(program);
registerPublishCommand(program);
registerRosterCommand(program);

await program.parseAsync().catch((error) => program.error(error.message));
