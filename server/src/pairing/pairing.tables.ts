import type { BoilerDescription } from '@boiler/shared/contract/link';
import type { Json } from '../db/columns.ts';

export interface ControllerRow {
  serial: string;
  secretHash: string;
  /** The one link that may speak for it, on whichever server; null while it has none. */
  linkId: string | null;
  greetedAt: number;
  boiler: Json<BoilerDescription>;
  /** The latest pairing window. It stays after it closes, so that it cannot be opened again. */
  windowId: string | null;
  /** Null once the window was used, or closed by wrong tries. */
  code: string | null;
  windowClosesAt: number;
  wrongTries: number;
}

/** A code that someone entered. It is kept so that they can ask again how it went. */
export interface ClaimRow {
  serial: string;
  userId: string;
  code: string;
  timeZone: string;
  expiresAt: number;
  state: 'waiting' | 'wrong' | 'paired';
}

export interface PairingTables {
  controllers: ControllerRow;
  pairingClaims: ClaimRow;
}
