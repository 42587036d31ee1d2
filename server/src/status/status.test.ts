import { HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { Mode } from '@boiler/shared/contract/status';
import { sampleSnapshot } from '@boiler/shared/testing/samples';
import { expect, it } from 'vitest';
import { SOCKET_CLOSE } from '../http/sockets.ts';
import { startHousehold, type TestServer } from '../testing/testServer.ts';

/** The sequence numbers that other features are handed, in committed batches. */
function storedSeqs({ context }: TestServer, seqs: number[] = []) {
  context.hooks.reportsStored.add(async (work, batch) => {
    work.afterCommit(() =>
      seqs.push(...batch.flatMap(({ reports }) => reports.map(({ seq }) => seq))),
    );
  });
  return seqs;
}

it('shows a report on the route and the live socket, with when its mode began and its hints', async () => {
  const { clock, owner, controller, device, path } = await startHousehold();
  const live = await owner.watch();
  expect((await owner.read(`${path}/status`)).modeSince).toBeNull();

  clock.jump(MINUTE_MS);
  const state = { mode: 'off', boilerOn: false, roomTempC: null } as const;
  const change = await controller.report(state);
  clock.jump(MINUTE_MS);
  await controller.report(state);

  const at = toInstant(clock.now());
  const expected = sampleSnapshot({
    ...state,
    deviceId: device.id,
    at,
    modeSince: toInstant(change.at),
    hints: ['frostRisk'],
  });
  expect(await owner.read(`${path}/status`)).toEqual(expected);
  expect(await live.next('status:changed', (status) => status.at === at)).toEqual(expected);
});

it('takes the mode changes of an outage from its backlog, which never shows as the present', async () => {
  const { clock, owner, controller, path } = await startHousehold();
  const modes: Mode[] = ['cleaning', 'cleaning', 'ignition', 'supervision', 'supervision'];
  const backlog = modes.map((mode) => {
    clock.jump(3 * MINUTE_MS);
    return controller.makeReport({ mode, boilerTempC: 40 }, { backlog: true });
  });
  clock.jump(MINUTE_MS);
  await controller.report({ mode: 'supervision', boilerTempC: 71 });
  expect((await owner.read(`${path}/status`)).modeSince).toBeNull();

  await controller.send(...backlog);
  expect(await owner.read(`${path}/status`)).toMatchObject({
    at: toInstant(clock.now()),
    boilerTempC: 71,
    modeSince: toInstant(backlog[3]!.at),
  });
  expect(await owner.read(`${path}/events`)).toMatchObject(
    [3, 2, 0].map((n) => ({ at: toInstant(backlog[n]!.at), detail: { mode: modes[n] } })),
  );
});

it('has no status while only a past has arrived, and dates no report in the future', async () => {
  const { server, clock, owner } = await startHousehold();
  const { controller, path } = await server.pair(owner, null);
  await controller.report({}, { backlog: true, at: clock.now() - HOUR_MS });
  expect((await owner.get(`${path}/status`)).status).toBe(404);
  expect((await owner.read(path)).lastSeenAt).toBeNull();

  await controller.report({}, { at: clock.now() + HOUR_MS });
  expect((await owner.read(path)).lastSeenAt).toBe(toInstant(clock.now()));
});

it('stores a repeated report once, across links and restarts', async () => {
  const { server, owner, controller, path } = await startHousehold();
  const seqs = storedSeqs(server);
  const [first, second, third] = [60, 61, 62].map((boilerTempC) =>
    controller.makeReport({ boilerTempC }),
  );
  await controller.send(first!, third!, third!, first!);

  await server.restart();
  storedSeqs(server, seqs);
  await controller.connect();
  await controller.send(first!, { ...second!, backlog: true }, third!);
  expect(seqs).toEqual([1, 3, 2]);
  expect((await owner.read(`${path}/status`)).boilerTempC).toBe(62);
});

it('acknowledges nothing that it could not store, and spares the others in the batch', async () => {
  const { server, owner, controller, path } = await startHousehold({ logLevel: 'silent' });
  const neighbour = await server.pair(owner);
  let failing = true;
  server.context.hooks.reportsStored.add(async (_work, batch) => {
    if (failing && batch.some(({ after }) => after?.boilerTempC === 13))
      throw new Error('Disk full');
  });

  const report = controller.makeReport({ boilerTempC: 13 });
  controller.link.send('report:store', report);
  await neighbour.controller.report({ boilerTempC: 50, mode: 'cleaning' });
  expect(await controller.link.closed).toBe(SOCKET_CLOSE.internalError);
  expect(controller.link.all('report:stored').map(({ seq }) => seq)).not.toContain(report.seq);
  expect((await owner.read(`${path}/status`)).boilerTempC).not.toBe(13);
  expect((await owner.read(`${neighbour.path}/status`)).boilerTempC).toBe(50);
  expect(await owner.read(`${neighbour.path}/events`)).toHaveLength(1);

  failing = false;
  await controller.connect();
  await controller.send(report);
  expect((await owner.read(`${path}/status`)).boilerTempC).toBe(13);
});
