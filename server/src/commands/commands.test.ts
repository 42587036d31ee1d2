import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import { sampleCapabilities } from '@boiler/shared/testing/samples';
import { describe, expect, it } from 'vitest';
import { reportedAlarm } from '../testing/testController.ts';
import { startHousehold } from '../testing/testServer.ts';

async function household() {
  const started = await startHousehold();
  const { owner, device, path } = started;
  return {
    ...started,
    send: async (type: string, payload: object, id?: string) =>
      (await owner.command(device.id, type, payload, id)).body,
    reread: ({ id }: { id: string }) => owner.read(`${path}/commands/${id}`),
    history: async () =>
      (await owner.read(`${path}/events?kind=command`)).map(
        (event: { text: string }) => event.text,
      ),
  };
}

describe('a command', () => {
  it('goes from pending through sent to accepted, after the report that shows its effect', async () => {
    const { owner, controller, send, reread, path } = await household();
    const live = await owner.watch();
    const command = await send('boilerSet', { setC: 72 });
    const run = await controller.link.next('command:run');
    expect(run.command).toEqual({ id: command.id, type: 'boilerSet', payload: { setC: 72 } });

    controller.link.send('report:store', controller.makeReport({ boilerSetC: 72 }));
    await controller.answer(command.id);
    await live.next('command:changed', ({ state }) => state === 'accepted');

    const steps = live.frames.flatMap(({ type, payload }): unknown[] => {
      if (type === 'command:changed') return [payload.state];
      return type === 'status:changed' ? [payload.boilerSetC] : [];
    });
    expect(steps).toEqual(['pending', 'sent', 72, 'accepted']);
    expect(await reread(command)).toMatchObject({ state: 'accepted', error: null });
    expect(await owner.read(`${path}/events`)).toMatchObject([
      { kind: 'command', text: 'Boiler setpoint 72 °C: accepted', by: { id: owner.userId } },
    ]);
  });

  it('is rejected with the controller’s reason', async () => {
    const { controller, send, reread, history } = await household();
    const command = await send('power', { on: false });
    await controller.answerNext('refused');
    expect(await reread(command)).toMatchObject({ state: 'rejected', error: 'refused' });
    expect(await history()).toEqual([
      'Switch the boiler off: rejected. The controller refused it.',
    ]);
  });

  it('runs once however often its id is posted', async () => {
    const { controller, send } = await household();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => send('boilerSet', { setC: 72 }, id)));
    await controller.answerNext();

    expect(await send('boilerSet', { setC: 50 }, id)).toMatchObject({
      state: 'accepted',
      payload: { setC: 72 },
    });
    await controller.roundTrip();
    expect(controller.link.all('command:run')).toHaveLength(1);
  });

  it('replaces the queued one of its type, and waits for the one that was delivered', async () => {
    const { controller, send, reread, history } = await household();
    const delivered = await send('boilerSet', { setC: 66 });
    await controller.link.next('command:run');
    const replaced = await send('boilerSet', { setC: 67 });
    const newest = await send('boilerSet', { setC: 68 });
    const other = await send('dhwSet', { setC: 50 });

    expect((await controller.answerNext()).id).toBe(other.id);
    expect(await reread(replaced)).toMatchObject({ state: 'rejected', error: 'superseded' });
    expect((await reread(newest)).state).toBe('pending');

    await controller.answer(delivered.id);
    expect((await controller.answerNext()).id).toBe(newest.id);
    expect(await history()).toHaveLength(3);
  });

  it('takes over the other settings of the queued one that it replaces', async () => {
    const { owner, controller, device, path } = await startHousehold();
    await owner.command(device.id, 'settings', { reportIntervalS: 10 });
    const delivered = await controller.link.next('command:run');
    await owner.command(device.id, 'settings', { timeZone: 'Europe/Lisbon', reportIntervalS: 30 });
    await owner.patch(path, { reportIntervalS: 60 });

    await controller.answer(delivered.command.id);
    await controller.answerNext();
    expect(await owner.read(path)).toMatchObject({
      timeZone: 'Europe/Lisbon',
      reportIntervalS: 60,
    });
  });

  it('ends an override at a time written without seconds', async () => {
    const { owner, controller, device } = await startHousehold();
    const override = { circuit: 'ch', setC: 70, until: '2027-01-11T18:00+01:00' };
    expect((await owner.command(device.id, 'override', override)).status).toBe(200);
    expect((await controller.answerNext()).payload).toMatchObject({
      until: '2027-01-11T18:00:00+01:00',
    });
  });

  it('cannot be answered by another controller', async () => {
    const { server, controller, send, reread } = await household();
    const neighbour = await server.pair(await server.signIn('neighbour@example.com'));
    const command = await send('power', { on: false });
    await controller.link.next('command:run');
    await neighbour.controller.answer(command.id);
    expect((await reread(command)).state).toBe('sent');
  });
});

describe('a command without an answer', () => {
  it('times out after 30 s for good, and a late answer only adds one event', async () => {
    const { server, controller, send, reread, history } = await household();
    const command = await send('power', { on: false });
    await controller.link.next('command:run');

    await server.advance(COMMAND_DEADLINE_MS - 1);
    expect((await reread(command)).state).toBe('sent');
    await server.advance(1);
    expect((await reread(command)).state).toBe('timeout');

    await controller.connect();
    await controller.answer(command.id);
    await controller.answer(command.id);
    expect((await reread(command)).state).toBe('timeout');
    expect(await history()).toEqual([
      'Switch the boiler off: accepted, with a late reply',
      'Switch the boiler off: no reply',
    ]);
  });

  it('is never sent once its time is up', async () => {
    const { server, clock, controller, send, reread } = await household();
    await controller.disconnect();
    const command = await send('power', { on: false });
    await server.restart(() => clock.advance(COMMAND_DEADLINE_MS));

    await controller.connect();
    await controller.roundTrip();
    await server.advance(1000);
    expect(controller.link.all('command:run')).toEqual([]);
    expect((await reread(command)).state).toBe('timeout');
  });

  it('times out unsent when the clock is set back, and does not wait for it to catch up', async () => {
    const { server, clock, controller, send, reread } = await household();
    await controller.disconnect();
    const command = await send('power', { on: false });
    clock.jump(-HOUR_MS);

    await controller.connect();
    await controller.roundTrip();
    await server.advance(1000);
    expect(controller.link.all('command:run')).toEqual([]);
    expect((await reread(command)).state).toBe('timeout');
  });

  it.each([10_000, 45_000])('gains no time when the clock is set back by %i ms', async (backMs) => {
    const { server, clock, controller, send, reread } = await household();
    await controller.disconnect();
    const command = await send('power', { on: false });
    await server.advance(1000);
    await server.advance(19_000);
    clock.jump(-backMs);

    await controller.connect({ uptimeMs: 500 });
    const { deadline } = await controller.link.next('command:run');
    expect(deadline.uptimeMs).toBe(500 + 10_000);
    await server.advance(10_000);
    expect((await reread(command)).state).toBe('timeout');
  });

  it('is delivered after a restart with only the time that it has left', async () => {
    const { server, clock, controller, send, reread } = await household();
    await controller.disconnect();
    const command = await send('power', { on: false });
    await server.restart(() => clock.advance(12_000));

    await controller.connect({ uptimeMs: 500 });
    const { deadline } = await controller.link.next('command:run');
    expect(deadline).toEqual({ bootId: controller.bootId, uptimeMs: 500 + 18_000 });
    await controller.answer(command.id);
    expect((await reread(command)).state).toBe('accepted');
  });

  it('keeps its first deadline when it is sent again, even to a controller that has rebooted', async () => {
    const { server, clock, controller, send, reread, history } = await household();
    const command = await send('power', { on: false });
    const first = await controller.link.next('command:run');
    await server.restart(() => clock.advance(5000));

    controller.bootId = randomUUID();
    await controller.connect({ uptimeMs: HOUR_MS });
    expect(await controller.link.next('command:run')).toEqual(first);
    await controller.answer(command.id);
    await controller.answer(command.id);
    expect((await reread(command)).state).toBe('accepted');
    expect(await history()).toHaveLength(1);
  });

  it('gains no time from a heartbeat that sat in a stalled link', async () => {
    const { server, clock, controller, send } = await household();
    const stalled = controller.heartbeat();
    await server.advance(8000);
    controller.link.send('link:heartbeat', stalled);
    await controller.link.next('link:heartbeat');

    await send('power', { on: false });
    const { deadline } = await controller.link.next('command:run');
    expect(deadline.uptimeMs).toBe(clock.monotonic() + COMMAND_DEADLINE_MS - 8000);
  });
});

describe('the server refuses', () => {
  it('what is out of range, beyond the boiler, or about no such alarm', async () => {
    const { clock, owner, controller, path, send } = await household();
    const capabilities = sampleCapabilities({
      ranges: { ch: { min: 60, max: 75 }, dhw: { min: 20, max: 70 } },
      unsupported: { power: 'notOffered' },
    });
    controller.link.send('boiler:described', { model: 'Other', firmware: '2', capabilities });
    const alarms = [
      reportedAlarm({ id: 'stuck', resettable: false }),
      reportedAlarm({ id: 'over', clearedAt: clock.now() }),
    ];
    await controller.report({}, { alarms });

    const refusals: [string, object, string, string][] = [
      [
        'boilerSet',
        { setC: 81 },
        'invalid',
        'payload.setC: Must be a whole number from 45 to 80 °C',
      ],
      ['dhwSet', { setC: 50.5 }, 'invalid', 'from 35 to 65 °C'],
      ['boilerSet', { setC: 55 }, 'invalid', 'This boiler takes 60 to 75 °C.'],
      ['power', { on: true }, 'unsupported', 'does not let it be set'],
      ['reboot', {}, 'invalid', 'type'],
      ['settings', {}, 'invalid', 'at least one'],
      ['override', { circuit: 'ch', setC: 70, until: toInstant(clock.now()) }, 'invalid', 'future'],
      ['clearAlarm', { alarmId: 'unknown' }, 'notFound', 'no alarm'],
      ['clearAlarm', { alarmId: 'stuck' }, 'unsupported', 'cannot be cleared'],
      ['clearAlarm', { alarmId: 'over' }, 'conflict', 'already'],
    ];
    for (const [type, payload, code, words] of refusals) {
      expect((await send(type, payload)).error).toEqual({
        code,
        message: expect.stringContaining(words),
      });
    }
    await controller.roundTrip();
    expect(controller.link.all('command:run')).toEqual([]);
    expect(await owner.read(path)).toMatchObject({ model: 'Other', firmware: '2', capabilities });
  });

  it('all but settings while the boiler does not answer, and all while the controller is away', async () => {
    const { server, clock, controller, send } = await household();
    clock.jump(2 * MINUTE_MS);
    await controller.connect({ boilerUnreachable: true });
    expect((await send('power', { on: true })).error).toEqual({
      code: 'controllerOffline',
      message: 'The boiler does not answer.',
    });
    expect((await send('settings', { reportIntervalS: 10 })).state).toBe('pending');

    await server.restart();
    expect((await send('power', { on: true })).error.message).toBe('The controller is offline.');
    expect((await send('settings', { reportIntervalS: 60 })).error.code).toBe('controllerOffline');
  });
});
