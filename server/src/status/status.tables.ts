import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { Json } from '../db/columns.ts';
import type { StatusMemory } from './foldReports.ts';

export interface StatusRow {
  deviceId: string;
  /** When the boiler was last read live. Both are null while only backlog has arrived. */
  lastSeenAt: number | null;
  snapshot: Json<StatusSnapshot> | null;
  memory: Json<StatusMemory>;
}

export interface StatusTables {
  /** One row for each device that has reported. */
  statuses: StatusRow;
}
