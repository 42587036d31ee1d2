import { onTestFinished } from 'vitest';
import type { Driver, WriteConditions } from '../driver.types.ts';
import { ECONET_SECRETS, FakeEconet } from '../econet300/testing/fakeEconet.ts';
import type { ConnectionOptions } from '../network/boilerAddress.ts';
import { FakeOekofen, OEKOFEN_SECRETS } from '../oekofen/testing/fakeOekofen.ts';
import { REAL_DRIVERS } from '../realDrivers.ts';
import type { FakeBoiler } from './fakeBoiler.ts';
import { ImpatientClock } from './impatientClock.ts';

export const ANY_TIME: WriteConditions = { isInTime: () => true, fingerprint: null };

async function rig<Boiler extends FakeBoiler>(
  boiler: Boiler,
  clock: ImpatientClock,
  create: (options: ConnectionOptions) => Driver,
  login: Partial<ConnectionOptions>,
) {
  await boiler.start();
  boiler.onHang = () => clock.runOut();
  onTestFinished(() => boiler.stop());

  function connect(changes: Partial<ConnectionOptions> = {}) {
    const driver = create({ url: boiler.url, clock, ...login, ...changes });
    onTestFinished(() => driver.close());
    return driver;
  }
  return { boiler, clock, driver: connect(), connect };
}

/** A real driver on a fake boiler, both of which end with the test. */
export function econetRig() {
  const { user, password } = ECONET_SECRETS;
  return rig(new FakeEconet(), new ImpatientClock(), REAL_DRIVERS.econet300, { user, password });
}

export function oekofenRig() {
  const clock = new ImpatientClock();
  const { password } = OEKOFEN_SECRETS;
  return rig(new FakeOekofen(clock), clock, REAL_DRIVERS.oekofen, { password });
}
