import type { Generated } from 'kysely';

// Readings pass through both tables on their way into the history and the pellet count.
export interface JournalTables {
  /** One row for each batch of reports, whichever devices they came from. */
  journal: { id: Generated<number>; lines: string };
  /** The same lines, dealt out to their devices. */
  waitingReadings: { id: Generated<number>; deviceId: string; entries: string };
}
