import type { Driver } from './driver.types.ts';
import { createEconetDriver } from './econet300/econet.driver.ts';
import type { ConnectionOptions } from './network/boilerAddress.ts';
import { createOekofenDriver } from './oekofen/oekofen.driver.ts';

/** The boilers that `gateway` and `probe` can talk to, by the name given to `--driver`. */
export const REAL_DRIVERS = {
  econet300: createEconetDriver,
  oekofen: createOekofenDriver,
} satisfies Record<string, (options: ConnectionOptions) => Driver>;

export type RealDriverName = keyof typeof REAL_DRIVERS;
