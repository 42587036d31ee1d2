import { toInstant } from '@boiler/shared/clock';
import type { DeviceEvent, EventKind, EventQuery } from '@boiler/shared/contract/event';
import { EVENTS_A_PAGE } from '@boiler/shared/contract/limits';
import type { TempUnit } from '@boiler/shared/contract/user';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/apiError.ts';
import { describeEvent } from './eventText.ts';

// Pages are in reverse time, and a backlog adds events to the past. So pages stay steady only when
// they leave out all that was recorded after the first page was read. Where the newest event is
// not the last recorded, its id names that one too: `<own>-<last recorded>`.
const UP_TO = /^(?:\d{1,15}-)?(\d{1,15})$/;

function selectEvents(db: Db, deviceId: string, kind: EventKind | undefined) {
  const all = db.selectFrom('events').where('deviceId', '=', deviceId);
  return kind ? all.where('kind', '=', kind) : all;
}

async function lastRecordedId(
  db: Db,
  deviceId: string,
  { kind, upTo }: EventQuery,
): Promise<number> {
  if (upTo) {
    const [, id] = UP_TO.exec(upTo) ?? [];
    if (!id) throw new ApiError('invalid', 'upTo: Must be the id of the first page’s first event');
    return Number(id);
  }
  const { id } = await selectEvents(db, deviceId, kind)
    .select(({ fn }) => fn.max<number | null>('id').as('id'))
    .executeTakeFirstOrThrow();
  return id ?? 0;
}

export async function pageOfEvents(
  db: Db,
  deviceId: string,
  query: EventQuery,
  unit: TempUnit,
): Promise<DeviceEvent[]> {
  const lastId = await lastRecordedId(db, deviceId, query);
  // The index alone finds the page, so the rows that it skips are never read.
  const page = selectEvents(db, deviceId, query.kind)
    .select('id')
    .where('id', '<=', lastId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(EVENTS_A_PAGE)
    .offset((query.page - 1) * EVENTS_A_PAGE);
  const rows = await db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.byUserId')
    .select(['events.id', 'at', 'kind', 'detail', 'byUserId', 'users.name'])
    .where('events.id', 'in', page)
    .orderBy('at', 'desc')
    .orderBy('events.id', 'desc')
    .execute();

  return rows.map(({ id, at, kind, byUserId, name, ...row }, index) => {
    const detail = fromJson(row.detail);
    const isNewest = query.page === 1 && index === 0;
    return {
      id: isNewest && id !== lastId ? `${id}-${lastId}` : String(id),
      deviceId,
      at: toInstant(at),
      kind,
      text: describeEvent(detail, unit),
      by: byUserId === null || name === null ? null : { id: byUserId, displayName: name },
      detail,
    };
  });
}
