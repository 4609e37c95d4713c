import { migrate } from '@fole/server/src/config/database.js';
import * as roster from '@fole/server/src/models/roster.js';
import { withDatabase } from '../withDatabase.js';

/** Only reads, so a database that no server has set up yet stays as it is. */
export const loadRoster = (url) =>
  withDatabase(url, async (db) => ((await db.schema.hasTable('roster')) ? roster.list(db) : []));

export const saveRoster = (url, students) =>
  withDatabase(url, async (db) => {
    await migrate(url);
    await roster.replace(db, students);
  });
