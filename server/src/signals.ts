import { randomUUID } from 'node:crypto';
import type { LiveUpdate } from '@boiler/shared/contract/live';
import type { Json } from './db/columns.ts';

interface SignalPayloads {
  toDevice: { deviceId: string; frame: Json<LiveUpdate> };
  toUser: { userId: string; update: LiveUpdate };
  /** Closes the live sockets of one phone's sign-in, or of all the user's. */
  signedOut: { userId: string; signInId?: string };
  commandQueued: { serial: string };
  /** The controller was paired, removed or taken over by another link, or its window closed. */
  controllerChanged: { serial: string };
  /** This server may have missed signals, so whoever depends on them must read the tables again. */
  interrupted: object;
}

type SignalType = keyof SignalPayloads;
export type Signal = { [Type in SignalType]: { type: Type } & SignalPayloads[Type] }[SignalType];

/** News of a committed transaction, heard by every server on the database. Tables hold the truth. */
export class Signals {
  readonly serverId = randomUUID();
  private readonly listeners = new Map<SignalType, ((signal: never) => void)[]>();

  on<Type extends SignalType>(type: Type, listener: (signal: SignalPayloads[Type]) => void): void {
    this.listeners.set(type, [...(this.listeners.get(type) ?? []), listener]);
  }

  deliver(signal: Signal): void {
    for (const listener of this.listeners.get(signal.type) ?? []) listener(signal as never);
  }
}
