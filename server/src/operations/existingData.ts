import { statSync } from 'node:fs';
import { sqliteFileIn, withDatabase, type DatabaseLocation } from '../db/database.ts';
import { schemaStateOf } from '../db/migrate.ts';

/** Makes nothing. A folder that this user may not look into is an error, and not an empty one. */
export async function hasData(location: DatabaseLocation): Promise<boolean> {
  if (location.databaseUrl) return (await withDatabase(location, schemaStateOf)).applied.length > 0;
  return statSync(sqliteFileIn(location.dataDir), { throwIfNoEntry: false }) !== undefined;
}

/** With a wrong setting, a task would otherwise succeed on nothing. */
export async function requireData(location: DatabaseLocation): Promise<void> {
  if (await hasData(location)) return;
  throw new Error(
    location.databaseUrl
      ? 'That database holds no data of Boiler Monitoring. Check DATABASE_URL.'
      : `There is no database in ${location.dataDir}. Give the DATA_DIR or DATABASE_URL that the server has.`,
  );
}
