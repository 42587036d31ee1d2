import { insertRows, overwriting } from '../db/bulk.ts';
import { toJson } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import { groupBy } from '../groupBy.ts';
import type { DeviceReadings } from '../hooks.ts';
import { bucketsOf, coarsen, slotStart, type Bucket } from './bucket.ts';
import { bucketsIn } from './history.queries.ts';
import type { Sample } from './sample.ts';
import { DETAIL, TIERS } from './tiers.ts';

const APPENDING = `("deviceId", "at") do update set "samples" = "recentReadings"."samples" || ',' || excluded."samples"`;

async function keepDetail(work: Work, deviceId: string, samples: Sample[]): Promise<void> {
  const rows = [...groupBy(samples, ([at]) => slotStart(at, DETAIL.widthMs))].map(
    ([at, group]) => ({
      deviceId,
      at,
      samples: JSON.stringify(group).slice(1, -1),
    }),
  );
  await insertRows(work, 'recentReadings', rows, APPENDING);
  await work.db
    .deleteFrom('recentReadings')
    .where('deviceId', '=', deviceId)
    .where('at', '<', slotStart(work.now - DETAIL.keptMs, DETAIL.widthMs))
    .execute();
}

async function keepBuckets(
  work: Work,
  deviceId: string,
  { widthMs, keptMs }: (typeof TIERS)[number],
  added: Bucket[],
): Promise<void> {
  const slotOf = ({ from }: Bucket) => slotStart(from, widthMs);
  const touched = new Set(added.map(slotOf));
  const period = { from: added[0]?.from ?? 0, to: added.at(-1)?.to ?? 0 };
  const stored = await bucketsIn(work.db, deviceId, widthMs, period);

  const together = [...stored.filter((bucket) => touched.has(slotOf(bucket))), ...added];
  together.sort((a, b) => a.from - b.from);
  await insertRows(
    work,
    'thinnedReadings',
    coarsen(together, widthMs).map((bucket) => ({
      deviceId,
      widthMs,
      at: slotOf(bucket),
      bucket: toJson(bucket),
    })),
    overwriting(['deviceId', 'widthMs', 'at'], ['bucket']),
  );

  if (keptMs === Infinity) return;
  await work.db
    .deleteFrom('thinnedReadings')
    .where('deviceId', '=', deviceId)
    .where('widthMs', '=', widthMs)
    .where('at', '<', slotStart(work.now - keptMs, widthMs))
    .execute();
}

/** Every tier gets the readings now, so ageing is only deleting, and late ones need no special path. */
export async function recordHistory(work: Work, { device, readings }: DeviceReadings) {
  const samples = readings.map(({ sample }) => sample);
  await keepDetail(work, device.id, samples);

  let buckets = bucketsOf(samples, device.reportIntervalS);
  for (const tier of TIERS) {
    buckets = coarsen(buckets, tier.widthMs);
    await keepBuckets(work, device.id, tier, buckets);
  }

  if (readings.some(({ backlog }) => backlog)) {
    work.tellWatchers(device.id, { type: 'history:filled', payload: { deviceId: device.id } });
  }
}
