import { sql } from 'kysely';
import type { Signal } from '../signals.ts';
import type { Db } from './database.ts';

export const SIGNAL_CHANNEL = 'boiler_signals';

/** A notification holds under 8,000 bytes. Base64 makes a character a byte, wherever it is cut. */
const PIECE_LENGTH = 7900;

/**
 * PostgreSQL sends these if and when the transaction commits, together and in order. Each piece is
 * `<server> <pieces still to come> <text>`.
 */
export async function notifyOtherServers(tx: Db, serverId: string, signals: Signal[]) {
  const text = Buffer.from(JSON.stringify(signals)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  const pieces = Array.from({ length: count }, (_, index) => {
    const piece = text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
    return `${serverId} ${count - index - 1} ${piece}`;
  });
  await sql`select pg_notify(${SIGNAL_CHANNEL}, piece) from unnest(${pieces}::text[]) as piece`.execute(
    tx,
  );
}

/** Joins the pieces again. A server's own signals are skipped, since it heard them at the commit. */
export class SignalReader {
  private text = '';

  constructor(private readonly ownServerId: string) {}

  read(payload: string): Signal[] {
    const [serverId, toCome, piece = ''] = payload.split(' ');
    if (serverId === this.ownServerId) return [];
    this.text += piece;
    if (toCome !== '0') return [];

    const json = Buffer.from(this.text, 'base64').toString();
    this.text = '';
    return JSON.parse(json) as Signal[];
  }
}
