import type { LiveUpdate } from '@boiler/shared/contract/live';
import type { Context } from '../context.ts';
import type { Signal } from '../signals.ts';
import { toJson } from './columns.ts';
import type { Database, Db } from './database.ts';
import { notifyOtherServers } from './signalChannel.ts';

/** One transaction, with the news that goes out if it commits. */
export interface Work extends Database {
  /** The transaction. On SQLite, a query on the context's `db` would wait for it for ever. */
  db: Db;
  now: number;
  hooks: Context['hooks'];
  signal(signal: Signal): void;
  /** Tells the open apps of everyone who can see the device. */
  tellWatchers(deviceId: string, update: LiveUpdate): void;
  tellUser(userId: string, update: LiveUpdate): void;
  /** Runs on this server only. */
  afterCommit(task: () => void): void;
}

export async function transact<Result>(
  {
    db,
    engine,
    clock,
    hooks,
    signals,
  }: Pick<Context, keyof Database | 'clock' | 'hooks' | 'signals'>,
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  const news: Signal[] = [];
  const followUps: (() => void)[] = [];

  const result = await db.transaction().execute(async (tx) => {
    const outcome = await task({
      db: tx,
      engine,
      now: clock.now(),
      hooks,
      signal: (signal) => news.push(signal),
      tellWatchers: (deviceId, update) =>
        news.push({ type: 'toDevice', deviceId, frame: toJson(update) }),
      tellUser: (userId, update) => news.push({ type: 'toUser', userId, update }),
      afterCommit: (followUp) => followUps.push(followUp),
    });
    if (engine === 'postgres' && news.length > 0) {
      await notifyOtherServers(tx, signals.serverId, news);
    }
    return outcome;
  });

  for (const followUp of followUps) followUp();
  for (const signal of news) signals.deliver(signal);
  return result;
}
