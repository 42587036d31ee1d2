import { toInstant } from '@boiler/shared/clock';
import type { DeviceEvent, EventKind, EventQuery } from '@boiler/shared/contract/event';
import { EVENTS_A_PAGE } from '@boiler/shared/contract/limits';
import type { TempUnit } from '@boiler/shared/contract/user';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/apiError.ts';
import { describeEvent } from './eventText.ts';

const EVENT_ID = /^\d{1,15}$/;

function selectEvents(db: Db, deviceId: string, kind: EventKind | undefined) {
  const all = db.selectFrom('events').where('deviceId', '=', deviceId);
  return kind ? all.where('kind', '=', kind) : all;
}

/** The event at which the pages begin, so that newer ones do not shift them. */
async function findFirstEvent(db: Db, deviceId: string, upTo: string) {
  const events = selectEvents(db, deviceId, undefined).select(['at', 'id']);
  const event =
    EVENT_ID.test(upTo) && (await events.where('id', '=', Number(upTo)).executeTakeFirst());
  if (!event) throw new ApiError('invalid', 'upTo: Must be the id of the first page’s first event');
  return event;
}

export async function pageOfEvents(
  db: Db,
  deviceId: string,
  query: EventQuery,
  unit: TempUnit,
): Promise<DeviceEvent[]> {
  let events = selectEvents(db, deviceId, query.kind);
  if (query.upTo) {
    const first = await findFirstEvent(db, deviceId, query.upTo);
    events = events.where((row) =>
      row(row.refTuple('at', 'id'), '<=', row.tuple(first.at, first.id)),
    );
  }
  // The index alone finds the page, so the rows that it skips are never read.
  const page = events
    .select('id')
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

  return rows.map(({ id, at, kind, byUserId, name, ...row }) => {
    const detail = fromJson(row.detail);
    return {
      id: String(id),
      deviceId,
      at: toInstant(at),
      kind,
      text: describeEvent(detail, unit),
      by: byUserId === null || name === null ? null : { id: byUserId, displayName: name },
      detail,
    };
  });
}
