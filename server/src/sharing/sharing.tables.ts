import type { Share } from '@boiler/shared/contract/share';
import type { Flag } from '../db/columns.ts';

/** What the owner's list shows. Access itself is a row of `deviceMembers`. */
export interface ShareRow {
  deviceId: string;
  /** The invited address, and once accepted that of the account that accepted. */
  email: string;
  state: Share['state'];
  /** Set while it is active. */
  userId: string | null;
  /** Set while it is invited. */
  tokenHash: string | null;
  invitedAt: number;
  /** The invitation has let someone sign up, which it does once. */
  admitted: Flag;
}

export interface SharingTables {
  shares: ShareRow;
}
