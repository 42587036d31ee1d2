import type { EventDetail } from '@boiler/shared/contract/event';
import { insertRows } from '../db/bulk.ts';
import { toJson } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';

export interface NewEvent {
  deviceId: string;
  at: number;
  /** Left out for what the boiler did by itself. */
  byUserId?: string | null;
  detail: EventDetail;
}

/** The devices must be locked, so that each one's event ids follow the order of the commits. */
export async function recordEvents(work: Work, events: NewEvent[]): Promise<void> {
  const rows = events.map(({ deviceId, at, byUserId = null, detail }) => ({
    deviceId,
    at,
    kind: detail.kind,
    byUserId,
    detail: toJson(detail),
  }));
  await insertRows(work, 'events', rows);
  for (const deviceId of new Set(events.map((event) => event.deviceId))) {
    work.tellWatchers(deviceId, { type: 'events:changed', payload: { deviceId } });
  }
}
