import { setTimeout as sleep } from 'node:timers/promises';
import { reconnectDelayMs } from '@boiler/shared/rules/backoff';
import type { Cancel } from '@boiler/shared/clock';
import pg from 'pg';
import type { Context } from '../context.ts';
import { connectionSettings, impatientSocket, SILENCE_MS } from './postgres.ts';
import { SIGNAL_CHANNEL, SignalReader } from './signalChannel.ts';

/** It paces a socket, whose time-out is in real time, so it does not use the injected clock. */
const PULSE_MS = SILENCE_MS / 3;

/** Only a question shows that a listening connection has stalled. */
async function keepAsking(client: pg.Client): Promise<never> {
  for (;;) {
    await sleep(PULSE_MS, undefined, { ref: false });
    await client.query('select 1');
  }
}

/** Hears the signals of the other servers on one PostgreSQL. */
export class Relay {
  private client: pg.Client | undefined;
  private cancelRetry: Cancel | undefined;

  constructor(
    private readonly context: Context,
    private readonly databaseUrl: string,
  ) {}

  async start(): Promise<void> {
    const { signals, log } = this.context;
    const client = new pg.Client({
      ...connectionSettings(this.databaseUrl),
      stream: impatientSocket,
    });
    const reader = new SignalReader(signals.serverId);
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that hears other servers'));
    client.on('notification', ({ payload = '' }) => {
      for (const signal of reader.read(payload)) signals.deliver(signal);
    });

    this.client = client;
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    client.once('end', () => this.retry(0));
    void keepAsking(client).catch(() => client.end());
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.cancelRetry?.();
    await client?.end();
  }

  private retry(failures: number): void {
    const { clock, log, signals } = this.context;
    if (!this.client) return;
    this.cancelRetry = clock.after(reconnectDelayMs(failures), () => {
      this.start().then(
        // PostgreSQL keeps no notification for a listener that was away.
        () => signals.deliver({ type: 'interrupted' }),
        (err: unknown) => {
          log.warn({ err }, 'PostgreSQL does not answer');
          this.retry(failures + 1);
        },
      );
    });
  }
}
