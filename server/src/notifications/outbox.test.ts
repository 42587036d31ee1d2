import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@boiler/shared/clock';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { failDatabaseAfter } from '../testing/failingDatabase.ts';
import { reportedAlarm } from '../testing/testController.ts';
import { TestServer } from '../testing/testServer.ts';
import { startReachableHousehold } from './testing/household.ts';

const UNHURRIED = { timeout: 30_000 };

describe('the outbox', () => {
  it('tries a refused path again after ever longer waits, and no other path', async () => {
    const { server, controller, mailbox, ownerPhone, guestPhone } = await startReachableHousehold();
    ownerPhone.answer = 503;
    mailbox.refusing = true;
    await controller.report({}, { alarms: [reportedAlarm()] });
    await server.context.jobs.settled();

    const tries = [];
    for (let tick = 0; tick < 7; tick++) {
      await server.advance(10 * SECOND_MS);
      tries.push(ownerPhone.requests.length);
    }
    expect(tries).toEqual([2, 2, 3, 3, 3, 3, 4]);

    ownerPhone.answer = 201;
    mailbox.refusing = false;
    await server.advance(2 * MINUTE_MS);
    await server.advance(2 * MINUTE_MS);
    const taken = [ownerPhone.accepted, guestPhone.accepted, mailbox.mails];
    expect(taken.map(({ length }) => length)).toEqual([1, 1, 2]);
  });

  it('gives up after three days', async () => {
    const { server, owner, clock, ownerPhone } = await startReachableHousehold();
    ownerPhone.answer = 500;
    await owner.post('/notifications/test');
    await server.context.jobs.settled();
    clock.jump(3 * DAY_MS);
    await server.advance(MINUTE_MS);
    await server.advance(MINUTE_MS);
    expect(ownerPhone.requests).toHaveLength(2);
  });

  it('drops what was queued for someone who has lost access', async () => {
    const { server, owner, controller, path, guestPhone } = await startReachableHousehold();
    guestPhone.answer = 503;
    await controller.report({}, { alarms: [reportedAlarm()] });
    await server.context.jobs.settled();

    await owner.delete(`${path}/shares?email=guest@example.com`);
    await server.advance(MINUTE_MS);
    expect(guestPhone.requests).toHaveLength(1);
  });

  it('sends each once, on PostgreSQL with two servers at work', async () => {
    const { server, controller, mailbox, ownerPhone } = await startReachableHousehold();
    const other = server.options.databaseUrl ? await TestServer.start(server.options) : server;
    const alarms = Array.from({ length: 25 }, (_, code) => reportedAlarm({ id: `${code}`, code }));
    await controller.report({}, { alarms });
    await server.context.jobs.settled();
    await other.context.jobs.settled();

    expect(new Set(ownerPhone.accepted.map(({ id }) => id)).size).toBe(25);
    expect([ownerPhone.accepted.length, mailbox.mails.length]).toEqual([25, 50]);
  });
});

describe('an alarm reaches each person, under one id,', () => {
  it('whichever statement was the server’s last', async () => {
    const household = await startReachableHousehold({ logLevel: 'silent' });
    const { server, controller, mailbox } = household;
    const people = [
      ['owner@example.com', household.owner, household.ownerPhone],
      ['guest@example.com', household.guest, household.guestPhone],
    ] as const;

    for (let step = 0, struck = true; struck; step++) {
      const report = controller.makeReport(
        {},
        { alarms: [reportedAlarm({ id: `${step}`, code: step })] },
      );
      const outage = failDatabaseAfter(step);
      const acknowledged = await controller.send(report).then(
        () => true,
        () => false,
      );
      await server.context.jobs.settled();
      ({ struck } = outage);
      await server.restart(async () => {
        outage.end();
        server.clock.jump(MINUTE_MS);
      });
      await controller.connect();
      if (!acknowledged) await controller.send(report);
      await server.context.jobs.settled();

      const body = `Alarm ${step}.`;
      const aboutIt = (notification: { body: string }) => notification.body === body;
      for (const [email, client, phone] of people) {
        const listed = (await client.read('/notifications')).filter(aboutIt);
        const pushedIds = new Set(phone.accepted.filter(aboutIt).map(({ id }) => id));
        expect(listed, body).toHaveLength(1);
        expect([...pushedIds], body).toEqual([listed[0].id]);
        expect(
          mailbox.mails.some(({ to, text }) => to[0] === email && text.startsWith(body)),
          body,
        ).toBe(true);
      }
    }
  });

  it('when the process is killed while a push service hangs', async () => {
    const { server, controller, ownerPhone, guestPhone } = await startReachableHousehold();
    ownerPhone.answer = 'never';

    await server.restart(async () => {
      const script = new URL('testing/serverProcess.ts', import.meta.url);
      const child = fork(script, [JSON.stringify(server.options)], {
        execArgv: ['--import', 'tsx'],
      });
      onTestFinished(() => void child.kill('SIGKILL'));
      const [url] = await once(child, 'message');
      await controller.connect({}, url);
      await controller.report({}, { alarms: [reportedAlarm()] });

      await vi.waitUntil(() => ownerPhone.requests[0] && guestPhone.accepted[0], UNHURRIED);
      child.kill('SIGKILL');
      await once(child, 'exit');
      ownerPhone.answer = 201;
    });

    await server.advance(MINUTE_MS);
    expect(ownerPhone.accepted).toMatchObject([{ title: 'Home: Ignition failed' }]);
    expect(new Set(guestPhone.accepted.map(({ id }) => id)).size).toBe(1);
  });
});
