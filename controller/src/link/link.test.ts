import { once } from 'node:events';
import { SECOND_MS } from '@boiler/shared/clock';
import type { CloudFrame } from '@boiler/shared/contract/link';
import { expect, test } from 'vitest';
import { eventually, setUpPaired } from '../testing/fakeCloud.ts';

test('a silent server is given up, and tried again after a wait', async () => {
  const { rig, clock, cloud } = await setUpPaired();
  const lost = once(rig.events, 'unlinked');
  cloud.isSilent = true;
  cloud.frames.length = 0;
  await clock.advance(30 * SECOND_MS);
  expect(await lost).toEqual(['The server stopped answering.']);
  expect(cloud.all('link:heartbeat')).toHaveLength(2);

  cloud.isSilent = false;
  await clock.advance(SECOND_MS);
  await eventually(() => expect(rig.controller.isLinked).toBe(true));
  await rig.controller.flush();
  expect(cloud.reports.at(-1)).toMatchObject({ at: clock.now() });
});

test('a frame from a newer server is passed over', async () => {
  const { rig, cloud } = await setUpPaired();
  cloud.send({ type: 'future:thing', payload: {} } as unknown as CloudFrame);

  expect(await cloud.run({ type: 'power', payload: { on: false } })).toBeNull();
  expect(rig.troubles).toHaveLength(1);
});
