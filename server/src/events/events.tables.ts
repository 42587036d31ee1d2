import type { EventDetail, EventKind } from '@boiler/shared/contract/event';
import type { Generated } from 'kysely';
import type { Json } from '../db/columns.ts';

export interface EventTables {
  events: {
    /** Counts up in the order of recording, which after an outage is not the order of `at`. */
    id: Generated<number>;
    deviceId: string;
    at: number;
    kind: EventKind;
    byUserId: string | null;
    detail: Json<EventDetail>;
  };
}
