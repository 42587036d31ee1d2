import type { DatabaseLocation } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';

/** What differs between the engines when a whole database is copied out or put back. */
export interface BackupEngine {
  name: string;
  extension: string;
  /** The bytes that every such backup begins with. */
  signature: string;
  /** Writes the database as of one instant into a file that exists and is empty. */
  dump(location: DatabaseLocation, file: string): Promise<void>;
  /** Fails with nothing changed, or succeeds whole. It says whether there was anything to keep. */
  restore(location: DatabaseLocation, plan: RestorePlan): Promise<{ kept: boolean }>;
}

export interface RestorePlan {
  backup: string;
  /** Where the replaced data goes. */
  keepAs: string;
  /** An empty folder on the same disk as the data. */
  scratch: string;
  tablesToEmpty: (keyof Tables)[];
  /** Throws unless this program can run on a database that has had these migrations. */
  checkMigrations: (applied: string[]) => void;
}

export const SERVER_RUNNING = 'A server is using this data. Stop it, restore, and start it again.';
