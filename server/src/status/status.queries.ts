import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { insertRows, isAnyOf, overwriting } from '../db/bulk.ts';
import { fromJson, toJson, type Json } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import { emptyStatus, type StatusState } from './foldReports.ts';
import type { StatusRow } from './status.tables.ts';

export interface DeviceStatus extends StatusState {
  device: DeviceRow;
  linkId: string | null;
}

const OVERWRITE_STATUS = overwriting(['deviceId'], ['lastSeenAt', 'snapshot', 'memory']);

export async function findSnapshot(db: Db, deviceId: string) {
  const row = await db
    .selectFrom('statuses')
    .select('snapshot')
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  return row?.snapshot ? fromJson(row.snapshot) : null;
}

/** Locks the devices without changing their versions. One that was removed is left out. */
export async function holdDevices({ db, engine }: Work, deviceIds: string[]) {
  const rows = await db
    .selectFrom('devices')
    .select(['id', 'version'])
    .where(isAnyOf(engine, 'id', deviceIds))
    // On SQLite the transaction has the whole database already.
    .$if(engine === 'postgres', (query) => query.orderBy('id').forNoKeyUpdate())
    .execute();
  return new Map(rows.map(({ id, version }) => [id, version]));
}

export async function loadStatuses({ db, engine }: Work, deviceIds: string[]) {
  const statuses = new Map<string, DeviceStatus>();
  if (deviceIds.length === 0) return statuses;

  const rows = await db
    .selectFrom('devices')
    .innerJoin('controllers', 'controllers.serial', 'devices.serial')
    .leftJoin('statuses', 'statuses.deviceId', 'devices.id')
    .selectAll('devices')
    .select(['controllers.linkId', 'statuses.snapshot', 'statuses.memory'])
    .where(isAnyOf(engine, 'devices.id', deviceIds))
    .execute();
  for (const { linkId, snapshot, memory, ...device } of rows) {
    const state = memory
      ? { snapshot: snapshot && fromJson(snapshot), memory: fromJson(memory) }
      : emptyStatus();
    statuses.set(device.id, { device, linkId, ...state });
  }
  return statuses;
}

/** `written` is the snapshot as JSON, where the caller has that already. */
export const statusRowOf = (
  { device, snapshot, memory }: DeviceStatus,
  written: Json<StatusSnapshot> | undefined,
): StatusRow => ({
  deviceId: device.id,
  lastSeenAt: memory.live?.at ?? null,
  snapshot: written ?? (snapshot && toJson(snapshot)),
  memory: toJson(memory),
});

export const saveStatuses = (work: Work, rows: StatusRow[]) =>
  insertRows(work, 'statuses', rows, OVERWRITE_STATUS);
