import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { ControllerRow } from './pairing.tables.ts';

export const findController = (db: Db, serial: string) =>
  db.selectFrom('controllers').selectAll().where('serial', '=', serial).executeTakeFirst();

/** Tries at one controller's code take turns. It is locked before its device, never after. */
export const lockController = ({ db }: Work, serial: string) =>
  db
    .updateTable('controllers')
    .set((row) => ({ wrongTries: row.ref('wrongTries') }))
    .where('serial', '=', serial)
    .returningAll()
    .executeTakeFirst();

export const changeController = ({ db }: Work, serial: string, changes: Partial<ControllerRow>) =>
  db
    .updateTable('controllers')
    .set(changes)
    .where('serial', '=', serial)
    .returningAll()
    .executeTakeFirstOrThrow();
