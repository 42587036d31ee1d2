import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { Alarm } from '@boiler/shared/contract/alarm';
import { expect, it } from 'vitest';
import { reportedAlarm } from '../testing/testController.ts';
import { startHousehold } from '../testing/testServer.ts';

async function household() {
  const started = await startHousehold();
  const { server, owner, path } = started;
  const raised: string[] = [];
  server.context.hooks.reportsStored.add(async (_work, batch) => {
    raised.push(...batch.flatMap(({ raisedAlarms }) => raisedAlarms.map(({ id }) => id)));
  });
  return {
    ...started,
    raised,
    listed: async () =>
      (await owner.read(`${path}/alarms`)).map(({ id, clearedAt }: Alarm) => [id, clearedAt]),
    history: async () =>
      (await owner.read(`${path}/events?kind=alarm`)).map((event: { text: string }) => event.text),
  };
}

it('is raised once, and moves to the history only when the controller says that it is cleared', async () => {
  const { clock, owner, controller, device, raised, listed, history } = await household();
  const live = await owner.watch();
  await controller.report({}, { alarms: [reportedAlarm()] });
  await controller.report({}, { alarms: [reportedAlarm()] });
  await controller.report();
  expect((await live.next('alarms:changed')).active).toMatchObject([{ id: 'alarm-1', code: 8 }]);

  await owner.command(device.id, 'clearAlarm', { alarmId: 'alarm-1' });
  await controller.answerNext();
  expect(await listed()).toEqual([['alarm-1', null]]);

  clock.jump(MINUTE_MS);
  const alarms = [reportedAlarm({ clearedAt: clock.now() })];
  await controller.report({}, { alarms });
  await controller.report({}, { alarms });
  expect((await live.next('alarms:changed')).active).toEqual([]);
  expect(await listed()).toEqual([['alarm-1', toInstant(clock.now())]]);
  expect(await history()).toEqual(['Alarm 8 cleared: Ignition failed', 'Alarm 8: Ignition failed']);
  expect(raised).toEqual(['alarm-1']);
});

it('is cleared when a live list leaves it out, and no backlog brings it back', async () => {
  const { clock, controller, listed } = await household();
  await controller.report({}, { alarms: [reportedAlarm()] });
  await controller.report({}, { backlog: true, alarms: [] });
  expect(await listed()).toEqual([['alarm-1', null]]);

  const delayed = controller.makeReport({}, { backlog: true, alarms: [reportedAlarm()] });
  clock.jump(HOUR_MS);
  await controller.report({}, { alarms: [] });
  await controller.send(delayed);
  expect(await listed()).toEqual([['alarm-1', toInstant(clock.now())]]);
});

it('never shows as active when it came and went during an outage', async () => {
  const { clock, controller, raised, listed, history } = await household();
  const came = controller.makeReport({}, { backlog: true, alarms: [reportedAlarm()] });
  clock.jump(MINUTE_MS);
  const went = controller.makeReport(
    {},
    { backlog: true, alarms: [reportedAlarm({ clearedAt: clock.now() })] },
  );
  clock.jump(DAY_MS);
  await controller.report({}, { alarms: [] });

  await controller.send(came);
  expect(await listed()).toEqual([['alarm-1', expect.any(String)]]);
  await controller.send(went);
  expect(await listed()).toEqual([['alarm-1', toInstant(went.at)]]);
  expect(await history()).toHaveLength(2);
  expect(raised).toEqual(['alarm-1']);
});

it('lists active ones first, and takes the boiler’s past as history and no news', async () => {
  const { clock, controller, raised, listed } = await household();
  const daysAgo = (days: number) => clock.now() - days * DAY_MS;
  const alarms = [
    reportedAlarm({ id: 'logged', raisedAt: daysAgo(9), clearedAt: daysAgo(8), imported: true }),
    reportedAlarm({ id: 'before pairing', raisedAt: daysAgo(3), clearedAt: daysAgo(2) }),
    reportedAlarm({ id: 'old', raisedAt: daysAgo(30) }),
    reportedAlarm({ id: 'new', text: 'Padded\0\0', raisedAt: daysAgo(-400) }),
  ];
  await controller.report({}, { alarms: [...alarms, ...alarms] });
  expect(await listed()).toEqual([
    ['new', null],
    ['old', null],
    ['before pairing', toInstant(daysAgo(2))],
    ['logged', toInstant(daysAgo(8))],
  ]);
  expect(raised).toEqual(['old', 'new']);
});
