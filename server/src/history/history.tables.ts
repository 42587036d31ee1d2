import type { Json } from '../db/columns.ts';
import type { Bucket } from './bucket.ts';

// In both, `at` is where the row's slot of time starts.
export interface HistoryTables {
  /** `samples` are joined by commas, in the order of arrival, so that SQL can add more. */
  recentReadings: { deviceId: string; at: number; samples: string };
  thinnedReadings: { deviceId: string; widthMs: number; at: number; bucket: Json<Bucket> };
}
