import { MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/bulk.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { transact, type Work } from '../db/transact.ts';
import { lockDevice } from '../devices/devices.queries.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import type { DeviceReports } from '../hooks.ts';
import { notify } from './notifications.service.ts';

/** Long enough for a router to restart. */
const SILENCE_MS = 10 * MINUTE_MS;
const SWEEP_MS = 30 * SECOND_MS;
/** After its cloud link is switched back on, a controller needs a moment to read the boiler. */
const RESUMING_MS = MINUTE_MS;

const selectNewlySilent = (db: Db, now: number) =>
  db
    .selectFrom('statuses')
    .innerJoin('devices', 'devices.id', 'statuses.deviceId')
    .where('lastSeenAt', '<=', now - SILENCE_MS)
    .where('cloudEnabled', '=', 1)
    .where('deviceId', 'not in', db.selectFrom('silentDevices').select('deviceId'))
    .select('deviceId');

const recentSettings = ({ db, now }: Work, deviceId: string) =>
  db
    .selectFrom('commands')
    .select('id')
    .where((row) => row.and({ deviceId, slot: 'settings', state: 'accepted' }))
    .where('resolvedAt', '>', now - RESUMING_MS)
    .executeTakeFirst();

async function announceSilence(work: Work, deviceId: string): Promise<void> {
  await lockDevice(work, deviceId);
  // A report or another server may have come first.
  const silent = await selectNewlySilent(work.db, work.now)
    .select(['snapshot', 'boilerUnreachable'])
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  if (!silent?.snapshot || (await recentSettings(work, deviceId))) return;

  const { at, boilerOn, activeSetC } = fromJson(silent.snapshot);
  await work.db.insertInto('silentDevices').values({ deviceId }).execute();
  await notify(work, deviceId, {
    kind: 'noContact',
    lastSeenAt: Date.parse(at),
    boilerUnreachable: silent.boilerUnreachable === 1,
    boilerOn,
    activeSetC,
  });
}

/** Marking a device silent locks it, which replaces its row object. So most reports need no query. */
const knownInContact = new WeakSet<DeviceRow>();

async function announceReturns(work: Work, batch: DeviceReports[]): Promise<void> {
  const heard = batch.filter(
    ({ device, before, after }) => after !== before && !knownInContact.has(device),
  );
  if (heard.length === 0) return;

  const deviceIds = heard.map(({ device }) => device.id);
  const returned = await work.db
    .deleteFrom('silentDevices')
    .where(isAnyOf(work.engine, 'deviceId', deviceIds))
    .returning('deviceId')
    .execute();
  const wasSilent = new Set(returned.map(({ deviceId }) => deviceId));

  for (const { device, after } of heard) {
    knownInContact.add(device);
    if (!wasSilent.has(device.id)) continue;
    await notify(work, device.id, { kind: 'backOnline', boilerTempC: after?.boilerTempC ?? null });
  }
}

/** A dead controller raises no alarm, so the server speaks for it: "No contact", then "Back online". */
export function watchContact(context: Context): void {
  const { db, clock, hooks, jobs } = context;
  hooks.reportsStored.add(announceReturns);

  // While the server or its database was away, the silence was ours and not the controllers'.
  let listeningSince = clock.monotonic();
  jobs.repeat('contact watch', SWEEP_MS, async () => {
    try {
      const silent = await selectNewlySilent(db, clock.now()).execute();
      if (clock.monotonic() - listeningSince < SILENCE_MS) return;
      for (const { deviceId } of silent) {
        await transact(context, (work) => announceSilence(work, deviceId));
      }
    } catch (error) {
      listeningSince = clock.monotonic();
      throw error;
    }
  });
}
