import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import { LINK_CLOSE, LINK_SILENCE_MS } from '@boiler/shared/contract/link';
import { expect, it } from 'vitest';
import { SOCKET_CLOSE } from '../http/sockets.ts';
import { TestController } from '../testing/testController.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';

const MESSAGE_TOO_BIG = 1009;

it('closes a link that does not begin rightly, and leaves the true controller alone', async () => {
  const { server, controller } = await startHousehold();
  const other = new TestController(server);
  const frame = (type: string, payload: unknown) => JSON.stringify({ type, payload });
  const openings: [string, number][] = [
    ['not JSON', LINK_CLOSE.badFrame],
    [frame('report:store', other.makeReport()), LINK_CLOSE.badFrame],
    [frame('link:hello', { protocol: 2 }), LINK_CLOSE.protocol],
    [frame('link:hello', other.hello({ serial: controller.serial })), LINK_CLOSE.unauthorized],
    [frame('link:hello', other.hello({ serial: 'AB12345678' })), LINK_CLOSE.unauthorized],
    [' '.repeat(MAX_MESSAGE_BYTES + 1), MESSAGE_TOO_BIG],
  ];
  for (const [text, code] of openings) {
    (await other.open()).raw.send(text);
    expect(await other.link.closed).toBe(code);
  }
  await controller.report();
});

it('ties the stand-in’s given serial to the first secret that uses it', async () => {
  const standIn = { serial: 'AB12345678', demoEmail: 'demo@example.com', addRoutes: () => {} };
  const server = await TestServer.start({ standIn });
  await new TestController(server).connect({ serial: standIn.serial });
  await expect(new TestController(server).connect({ serial: standIn.serial })).rejects.toThrow(
    `${LINK_CLOSE.unauthorized}`,
  );
});

it('keeps one link for a serial: the newest', async () => {
  const { owner, controller, device } = await startHousehold();
  const older = controller.link;
  expect((await controller.connect()).pairing?.deviceId).toBe(device.id);
  expect(await older.closed).toBe(LINK_CLOSE.replaced);

  await owner.command(device.id, 'power', { on: false });
  expect((await controller.answerNext()).type).toBe('power');
});

it('acknowledges and drops an invalid report, so that it blocks nothing', async () => {
  const { owner, controller, path } = await startHousehold();
  await controller.send(
    controller.makeReport({ boilerTempC: 55 }),
    controller.makeReport({ powerPct: 400 }),
  );
  expect((await owner.read(`${path}/status`)).boilerTempC).toBe(55);
});

it('takes a flood of reports whole and in order', async () => {
  const { owner, controller, path } = await startHousehold();
  const reports = Array.from({ length: 1500 }, (_, n) => controller.makeReport({ flueTempC: n }));
  for (const report of reports) controller.link.send('report:store', report);
  await controller.roundTrip();
  expect(controller.link.all('report:stored').slice(1)).toEqual(
    reports.map(({ bootId, seq }) => ({ bootId, seq })),
  );
  expect((await owner.read(`${path}/status`)).flueTempC).toBe(1499);
});

it('says that the boiler does not answer only while the controller is there to say so', async () => {
  const { owner, controller } = await startHousehold();
  const live = await owner.watch();
  controller.link.send('link:heartbeat', { ...controller.heartbeat(), boilerUnreachable: true });
  expect((await live.next('device:changed')).boilerUnreachable).toBe(true);
  await controller.disconnect();
  expect((await live.next('device:changed')).boilerUnreachable).toBe(false);
});

it('gives up a silent link', async () => {
  const server = await TestServer.start();
  const link = await new TestController(server).open();
  await server.advance(LINK_SILENCE_MS + 5000);
  expect(await link.closed).toBe(SOCKET_CLOSE.goingAway);
});
