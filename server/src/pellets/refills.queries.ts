import { toInstant } from '@boiler/shared/clock';
import type { Refill } from '@boiler/shared/contract/pellets';
import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import { recordEvents } from '../events/events.service.ts';
import type { RefillRow } from './pellets.tables.ts';

export const selectRefills = (db: Db, deviceId: string) =>
  db.selectFrom('refills').selectAll().where('deviceId', '=', deviceId);

export const toRefill = (row: Omit<Selectable<RefillRow>, 'position'>): Refill => ({
  id: row.id,
  deviceId: row.deviceId,
  at: toInstant(row.at),
  kg: row.kg,
  setsLevel: row.setsLevel === 1,
  byUserId: row.byUserId,
});

/** Stores it with its event. */
export async function insertRefill(work: Work, row: Insertable<RefillRow>): Promise<void> {
  const { deviceId, at, kg, byUserId } = row;
  const change = row.sensed ? 'sensed' : row.setsLevel ? 'levelSet' : 'added';
  await work.db.insertInto('refills').values(row).execute();
  await recordEvents(work, [{ deviceId, at, byUserId, detail: { kind: 'refill', change, kg } }]);
}
