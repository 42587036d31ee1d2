import type { Context } from '../context.ts';
import { insertRows, isAnyOf } from '../db/bulk.ts';
import { transact, type Work } from '../db/transact.ts';
import { lockDevice } from '../devices/devices.queries.ts';
import { groupBy } from '../groupBy.ts';
import type { DeviceReports } from '../hooks.ts';
import { readEntries, writeEntry } from './entry.ts';

/** A row for each report would dirty a page for each device. One row for the batch is a plain append. */
export async function appendToJournal(work: Work, batch: DeviceReports[]): Promise<number> {
  const lines = batch.flatMap(({ device, reports }) =>
    reports.map((report) => `${device.id} ${writeEntry(report)}`),
  );
  if (lines.length > 0) await insertRows(work, 'journal', [{ lines: lines.join('\n') }]);
  return lines.length;
}

/** Empties the journal into a row for each device. The readings of a removed one are dropped. */
export const dealOutJournal = (context: Context) =>
  transact(context, async (work) => {
    const rows = await work.db.deleteFrom('journal').returning('lines').execute();
    if (rows.length === 0) return;

    const lines = rows.flatMap((row) => row.lines.split('\n'));
    const byDevice = groupBy(lines, (line) => line.slice(0, line.indexOf(' ')));
    const devices = await work.db
      .selectFrom('devices')
      .select('id')
      .where(isAnyOf(work.engine, 'id', [...byDevice.keys()]))
      .$if(work.engine === 'postgres', (query) => query.orderBy('id').forKeyShare())
      .execute();
    const waiting = devices.map(({ id }) => ({
      deviceId: id,
      entries: String(byDevice.get(id)?.map((line) => line.slice(id.length + 1))),
    }));
    await insertRows(work, 'waitingReadings', waiting);
  });

/** Hands a device's waiting readings to the features that keep something of them, exactly once. */
export async function digestReadings(context: Context, deviceId: string): Promise<void> {
  const anyWaiting = await context.db
    .selectFrom('waitingReadings')
    .select('id')
    .where('deviceId', '=', deviceId)
    .limit(1)
    .executeTakeFirst();
  if (!anyWaiting) return;

  await transact(context, async (work) => {
    const device = await lockDevice(work, deviceId);
    const rows = await work.db
      .deleteFrom('waitingReadings')
      .where('deviceId', '=', deviceId)
      .returning('entries')
      .execute();
    if (!device || rows.length === 0) return;

    const readings = rows
      .flatMap(({ entries }) => readEntries(entries))
      .sort((a, b) => a.at - b.at || a.seq - b.seq);
    await work.hooks.readingsDigested.run(work, { device, readings });
  });
}

/** After this, the history and the pellet count hold every report of the device that was acknowledged. */
export async function catchUp(context: Context, deviceId: string): Promise<void> {
  await dealOutJournal(context);
  await digestReadings(context, deviceId);
}
