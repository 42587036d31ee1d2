import type { Clock } from '@boiler/shared/clock';
import type { Logger } from 'pino';
import type { Lifetimes } from './commands/lifetimes.ts';
import type { Db, Engine } from './db/database.ts';
import type { Hooks } from './hooks.ts';
import type { Jobs } from './jobs.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Signals } from './signals.ts';

/** What every feature is given. */
export interface Context {
  /** For reads. Writes go through `transact`. */
  db: Db;
  engine: Engine;
  clock: Clock;
  log: Logger;
  /** Where people reach this server, without a trailing slash. */
  publicUrl: string;
  /** Undefined where no mail server is set up. */
  mailer: Mailer | undefined;
  commandLifetimes: Lifetimes;
  hooks: Hooks;
  jobs: Jobs;
  signals: Signals;
}
