import type { Flag } from '../db/columns.ts';

export interface AlarmRow {
  deviceId: string;
  id: string;
  code: number;
  text: string;
  advice: string | null;
  raisedAt: number;
  clearedAt: number | null;
  resettable: Flag;
}

export interface AlarmTables {
  alarms: AlarmRow;
}
