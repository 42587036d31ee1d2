import type { CloudFrame } from '@boiler/shared/contract/link';
import type { Context } from '../context.ts';
import type { Work } from '../db/transact.ts';
import type { MultiMap } from '../multiMap.ts';
import type { Ingest } from '../status/ingest.ts';
import type { ControllerSession } from './controllerSession.ts';

/** What all links of a server share. */
export interface LinkServices {
  context: Context;
  ingest: Ingest;
  sessionsBySerial: MultiMap<string, ControllerSession>;
  /** Runs the task in a transaction with others, so that a fleet can come and go at once. */
  inSharedTransaction<Result>(task: (work: Work) => Promise<Result>): Promise<Result>;
  /** The stand-in's serial, which follows from no secret. */
  givenSerial: string | undefined;
}

/** A session's way to its controller. */
export interface Channel {
  send(frame: CloudFrame): void;
  close(code: number, reason: string): void;
  /** Runs the task after the frames that have arrived so far, unless the link has closed. */
  inTurn(task: () => Promise<unknown> | void): void;
}
