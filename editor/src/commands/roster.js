import { readFileSync, statSync } from 'node:fs';
import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import { Option } from 'commander';
import dotenv from 'dotenv';
import { readRoster } from '../roster/readRoster.js';
import { rosterChanges } from '../roster/rosterChanges.js';

const MAX_MEGABYTES = 10;

function readStudents(file, dateOrder) {
  try {
    if (statSync(file).size > MAX_MEGABYTES * 2 ** 20) {
      throw new Error(`A roster may be at most ${MAX_MEGABYTES} MB.`);
    }
    return readRoster(decode(readFileSync(file)), { dateOrder });
  } catch (cause) {
    throw new Error(`${cause.message}\nNothing was changed.`, { cause });
  }
}

function printChanges(changes, students) {
  const count = (kind) => changes.filter((change) => change.kind === kind).length;
  for (const { kind, email, detail } of changes)
    console.log(`${kind.padEnd(6)} ${email} (${detail})`);
  console.log(
    `${students.length} on the list: ${count('add')} to add, ${count('change')} to change, ${count('remove')} to remove.`,
  );
}

export function registerRosterCommand(program) {
  program
    .command('roster')
    .description("make a CSV of e-mail addresses and end dates the school's student list")
    .argument('<file>', 'the whole list; anyone missing from it is removed')
    .option('--apply', 'make the changes, rather than only print them')
    .addOption(
      new Option('--dates <order>', 'how to read 03/04/2027').choices(['day-first', 'month-first']),
    )
    .action(async (file, { apply, dates }) => {
      const students = readStudents(file, dates);
      dotenv.config({ quiet: true });
      // Loaded here, so that the other commands start without the database driver.
      const { loadRoster, saveRoster } = await import('../roster/storedRoster.js');
      printChanges(rosterChanges(await loadRoster(process.env.DATABASE_URL), students), students);
      if (apply) await saveRoster(process.env.DATABASE_URL, students);
      console.log(apply ? 'Applied.' : 'Nothing was changed. Add --apply to make these changes.');
    });
}
