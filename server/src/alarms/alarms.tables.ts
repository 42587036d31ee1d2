import type { Flag } from '../db/columns.ts';

export interface AlarmRow {
  deviceId: string;
  id: string;
  code: number;
  text: string;
  advice: string | null;
  raisedAt: number;
  clearedAt: number | null;
  /** It was active in a backlog and gone from the present, so `clearedAt` is only a latest time. */
  awaitsClearing: Flag;
  resettable: Flag;
}

export interface AlarmTables {
  alarms: AlarmRow;
}
