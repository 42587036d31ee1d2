import type { Circuit } from '@boiler/shared/contract/common';
import type { Week } from '@boiler/shared/contract/schedule';
import type { Json } from '../db/columns.ts';

/** A copy of what the controller holds. Each device has one for each circuit. */
export interface ScheduleRow {
  deviceId: string;
  circuit: Circuit;
  days: Json<Week>;
  revision: number;
  updatedAt: number;
  byUserId: string | null;
}

export interface ScheduleTables {
  schedules: ScheduleRow;
}
