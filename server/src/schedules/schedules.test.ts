import { randomUUID } from 'node:crypto';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import { emptyWeek, type RevisedWeek, type Week } from '@boiler/shared/contract/schedule';
import { weekWith } from '@boiler/shared/schedule/testing/weeks';
import { expect, it } from 'vitest';
import { startHousehold } from '../testing/testServer.ts';

const MORNING = weekWith({ 0: '06:00-08:00@75' });
const EVENING = weekWith({ 0: '18:00-24:00@72' });

async function household() {
  const started = await startHousehold();
  const { owner, device, path } = started;
  const settings = { timeZone: 'Europe/Lisbon', reportIntervalS: 60, cloudEnabled: true } as const;
  return {
    ...started,
    save: (days: Week, revision: number, circuit = 'ch', id = randomUUID()) =>
      owner.put(`${path}/schedules/${circuit}`, { id, days, revision }),
    stored: (circuit = 'ch') => owner.read(`${path}/schedules/${circuit}`),
    holding: (ch: RevisedWeek) => ({
      held: {
        deviceId: device.id,
        settings,
        schedules: { ch, dhw: { days: emptyWeek(), revision: 0 } },
      },
    }),
  };
}

it('takes an end of 00:00 as the end of the day', async () => {
  const { controller, save, stored } = await household();
  expect((await save(weekWith({ 0: '18:00-00:00@72' }), 0)).status).toBe(200);
  await controller.answerNext();
  expect((await stored()).days).toEqual(EVENING);
});

it('stores a week only when the controller accepts it', async () => {
  const { owner, controller, save, stored } = await household();
  const live = await owner.watch();
  await save(EVENING, 0);
  await controller.answerNext('refused');
  const { body: command } = await save(MORNING, 0);
  expect(await stored()).toMatchObject({ days: emptyWeek(), revision: 0, updatedBy: null });

  await controller.answerNext();
  const { displayName } = await owner.read('/me');
  expect(await stored()).toMatchObject({ days: MORNING, revision: 1, updatedBy: displayName });
  expect(await live.next('schedule:changed')).toEqual(await stored());
  expect((await stored('dhw')).revision).toBe(0);

  expect((await save(MORNING, 0, 'ch', command.id)).body.state).toBe('accepted');
  expect(await save(EVENING, 0)).toMatchObject({
    status: 409,
    body: { error: { code: 'staleRevision' } },
  });
});

it('checks a week the same way on both routes', async () => {
  const { owner, device, save } = await household();
  const days = weekWith({ 2: '06:00-08:00@70 07:30-09:00@70' });
  const put = await save(days, 0);
  const posted = await owner.command(device.id, 'schedule', { circuit: 'ch', days, revision: 0 });
  expect(put.body.error).toEqual({
    code: 'invalid',
    message: expect.stringMatching(/Wednesday.*overlap/),
  });
  expect(posted.body).toEqual(put.body);
});

it('does not let one circuit’s week replace the other’s in the queue', async () => {
  const { controller, save, stored } = await household();
  await controller.disconnect();
  await save(MORNING, 0, 'ch');
  await save(EVENING, 0, 'dhw');
  await controller.connect();
  await controller.answerNext();
  await controller.answerNext();
  expect([(await stored('ch')).days, (await stored('dhw')).days]).toEqual([MORNING, EVENING]);
});

it('follows a save that is accepted after its time-out', async () => {
  const { server, controller, save, stored } = await household();
  await save(MORNING, 0);
  const { command } = await controller.link.next('command:run');
  await server.advance(COMMAND_DEADLINE_MS);
  await controller.connect();
  await controller.answer(command.id);
  expect(await stored()).toMatchObject({ days: MORNING, revision: 1 });
});

it('takes the controller’s copy on each link, and counts a save whose answer was lost once', async () => {
  const { owner, controller, path, save, stored, holding } = await household();
  const { body: command } = await save(MORNING, 0);
  await controller.link.next('command:run');

  await controller.connect(holding({ days: MORNING, revision: 1 }));
  await controller.answer(command.id);
  expect(await stored()).toMatchObject({
    days: MORNING,
    revision: 1,
    updatedBy: expect.any(String),
  });
  expect(await owner.read(path)).toMatchObject({ timeZone: 'Europe/Lisbon', reportIntervalS: 60 });

  await controller.connect(holding({ days: EVENING, revision: 7 }));
  expect(await stored()).toMatchObject({ days: EVENING, revision: 7, updatedBy: null });
  await controller.connect({ held: null });
  expect(await stored()).toMatchObject({ days: emptyWeek(), revision: 0 });
});
