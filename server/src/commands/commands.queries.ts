import { toInstant } from '@boiler/shared/clock';
import type { Command } from '@boiler/shared/contract/command';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { CommandRow } from './commands.tables.ts';

export const toCommand = (row: CommandRow): Command => ({
  id: row.id,
  deviceId: row.deviceId,
  ...fromJson(row.action),
  state: row.state,
  createdAt: toInstant(row.createdAt),
  resolvedAt: row.resolvedAt === null ? null : toInstant(row.resolvedAt),
  error: row.error,
});

const selectCommands = (db: Db, deviceId: string) =>
  db.selectFrom('commands').selectAll().where('deviceId', '=', deviceId);

export const findCommand = (db: Db, deviceId: string, id: string) =>
  selectCommands(db, deviceId).where('id', '=', id).executeTakeFirst();

/** Those pending or sent, oldest first. */
export const openCommandsOf = (db: Db, deviceId: string) =>
  selectCommands(db, deviceId).where('resolvedAt', 'is', null).orderBy('position').execute();

export async function changeCommand(work: Work, command: CommandRow, changes: Partial<CommandRow>) {
  await work.db
    .updateTable('commands')
    .set(changes)
    .where('deviceId', '=', command.deviceId)
    .where('id', '=', command.id)
    .execute();
  if (changes.state) announceCommand(work, { ...command, ...changes });
}

export const announceCommand = (work: Work, command: CommandRow) =>
  work.tellWatchers(command.deviceId, { type: 'command:changed', payload: toCommand(command) });
