import type { EventEmitter } from 'node:events';
import type { Clock } from '@boiler/shared/clock';
import type { BoilerDescription, Pairing, PairingWindow } from '@boiler/shared/contract/link';
import type { SavedFile } from './saved/savedFile.ts';
import type { SavedState } from './saved/state.types.ts';
import type { TrustedTime } from './time/trustedTime.ts';

export interface ControllerEvents {
  linked: [];
  /** The link was lost, or could not be made. */
  unlinked: [reason: string];
  paired: [pairing: Pairing];
  unpaired: [];
  windowOpened: [window: PairingWindow];
  windowClosed: [];
  boilerLost: [reason: string];
  boilerFound: [];
  boilerDescribed: [description: BoilerDescription];
  /** Something failed with no command to answer for it. The controller carries on. */
  trouble: [message: string];
}

/** What every part of a controller shares. */
export interface ControllerContext {
  /** New at each start. */
  bootId: string;
  clock: Clock;
  time: TrustedTime;
  saved: SavedFile<SavedState>;
  events: EventEmitter<ControllerEvents>;
}

export const timeZoneOf = ({ saved }: ControllerContext) =>
  saved.value.pairing?.settings.timeZone ?? 'UTC';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
