import type { DeviceEvent, EventDetail } from '@boiler/shared/contract/event';
import { expect, it } from 'vitest';
import { transact } from '../db/transact.ts';
import { startHousehold } from '../testing/testServer.ts';
import { recordEvents } from './events.service.ts';
import { describeEvent } from './eventText.ts';

const refill = (kg: number): EventDetail => ({ kind: 'refill', change: 'added', kg });

it('pages in reverse time with nothing repeated or skipped, while new events arrive', async () => {
  const { server, clock, owner, device, path } = await startHousehold();
  const record = (events: { at: number; detail: EventDetail }[]) =>
    transact(server.context, (work) =>
      recordEvents(
        work,
        events.map((event) => ({ ...event, deviceId: device.id })),
      ),
    );
  // Recorded newest first, as no live series would be, and three to a millisecond.
  const atOf = (n: number) => clock.now() - Math.floor(n / 3);
  await record(Array.from({ length: 120 }, (_, n) => ({ at: atOf(n), detail: refill(n) })));

  const seen: DeviceEvent[] = await owner.read(`${path}/events`);
  expect(seen).toHaveLength(50);
  for (const page of [2, 3, 4]) {
    await record([clock.now() + page, clock.now()].map((at) => ({ at, detail: refill(-1) })));
    seen.push(...(await owner.read(`${path}/events?page=${page}&upTo=${seen[0]!.id}`)));
  }
  expect(seen.map(({ text }) => text).sort()).toEqual(
    Array.from({ length: 120 }, (_, n) => `Refill of ${n} kg`).sort(),
  );
  expect(seen.map(({ at }) => at)).toEqual(
    seen
      .map(({ at }) => at)
      .sort()
      .reverse(),
  );
});

it('filters by kind, words each event in the reader’s unit, and names a bad query', async () => {
  const { owner, controller, device, path } = await startHousehold();
  await owner.command(device.id, 'boilerSet', { setC: 70 });
  await controller.answerNext();
  await controller.report({ mode: 'supervision' });
  await owner.patch('/me', { tempUnit: 'F' });

  expect(await owner.read(`${path}/events?kind=command`)).toMatchObject([
    { text: 'Boiler setpoint 158 °F: accepted' },
  ]);
  expect(await owner.read(`${path}/events?kind=mode`)).toMatchObject([
    { text: 'Mode: Supervision', by: null },
  ]);
  expect(await owner.read(`${path}/events?kind=`)).toHaveLength(2);
  for (const name of ['kind', 'page', 'upTo']) {
    expect((await owner.read(`${path}/events?${name}=x`)).error.message).toMatch(`${name}: `);
  }
});

const accepted = (type: string, payload: object) =>
  ({
    kind: 'command',
    action: { type, payload },
    outcome: 'accepted',
    error: null,
    late: false,
  }) as EventDetail;

it.each<[EventDetail, string]>([
  [{ kind: 'mode', mode: 'other', modeText: 'Calibration' }, 'Mode: Calibration'],
  [{ kind: 'refill', change: 'levelSet', kg: 12.34 }, 'Hopper level set to 12.3 kg'],
  [accepted('controlMode', { mode: 'summer' }), 'Summer mode: accepted'],
  [
    accepted('override', { circuit: 'dhw', setC: 60, kind: 'boost' }),
    'Hot water boost at 60 °C: accepted',
  ],
  [accepted('override', { circuit: 'ch', cancel: true }), 'End the heating override: accepted'],
  [
    accepted('settings', { cloudEnabled: false, reportIntervalS: 10 }),
    'Cloud link off · Reports every 10 s: accepted',
  ],
])('words %j', (detail, text) => {
  expect(describeEvent(detail, 'C')).toBe(text);
});
