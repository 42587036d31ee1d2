import { MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpPaired } from '../testing/fakeCloud.ts';
import { noAnswer } from '../testing/testBoiler.ts';

type Parts = Awaited<ReturnType<typeof setUpPaired>>;

/** All that can befall a gateway, short of someone choosing another setpoint. */
const HAPPENINGS = {
  auto: ({ cloud }) => cloud.run({ type: 'controlMode', payload: { mode: 'auto' } }),
  manual: ({ cloud }) => cloud.run({ type: 'controlMode', payload: { mode: 'manual' } }),
  summer: ({ cloud }) => cloud.run({ type: 'controlMode', payload: { mode: 'summer' } }),
  boost({ cloud, clock }) {
    const until = toInstant(clock.now() + 5 * MINUTE_MS);
    return cloud.run({ type: 'override', payload: { circuit: 'ch', setC: 80, until } });
  },
  wait: ({ passOffline }) => passOffline(7 * MINUTE_MS),
  crash: ({ rig }) => rig.crash().then(() => rig.start()),
  restart: ({ rig }) => rig.stop().then(() => rig.start()),
  loseWrite: ({ boiler }) => boiler.meddleWithNextWrite(noAnswer),
  loseAnswer: ({ boiler }) => boiler.meddleWithNextWrite((write) => write().then(noAnswer)),
} satisfies Record<string, (parts: Parts) => unknown>;

const anyHappening = fc.constantFrom(...(Object.keys(HAPPENINGS) as (keyof typeof HAPPENINGS)[]));

test('no run of faults makes a value that we wrote the base', async () => {
  const anyRun = fc.array(anyHappening, { minLength: 6, maxLength: 14 });
  const property = fc.asyncProperty(anyRun, async (happenings) => {
    const parts = await setUpPaired();
    const { cloud, rig } = parts;
    const days = everyDay('13:05-13:10@75 13:20-13:30@70');
    await cloud.run({ type: 'schedule', payload: { circuit: 'ch', days, revision: 0 } });

    for (const happening of happenings) {
      await HAPPENINGS[happening](parts);
      await rig.controller.flush();
      expect(cloud.state).toMatchObject({ boilerSetC: 65, dhwSetC: 55 });
    }
  });
  await fc.assert(property, { numRuns: 15 });
});
