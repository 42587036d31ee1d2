import {
  LIVE_CLOSE,
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_PROTOCOL,
  liveUpdateSchema,
} from '@boiler/shared/contract/live';
import { sampleAlarm } from '@boiler/shared/testing/samples';
import { expect, it } from 'vitest';
import { transact } from '../db/transact.ts';
import { addMember, removeMember } from '../devices/devices.service.ts';
import { startHousehold } from '../testing/testServer.ts';
import { TestSocket } from '../testing/testSocket.ts';

const CUT_OFF = 1006;

it('says nothing to a socket that does not begin with a valid hello', async () => {
  const { server, owner } = await startHousehold();
  const openings: [string, object, number][] = [
    ['live:heartbeat', {}, LIVE_CLOSE.badFrame],
    ['live:hello', { protocol: 2, accessToken: owner.accessToken }, LIVE_CLOSE.protocol],
    ['live:hello', { protocol: LIVE_PROTOCOL, accessToken: 'guess' }, LIVE_CLOSE.unauthorized],
  ];
  for (const [type, payload, code] of openings) {
    const socket = await TestSocket.open(server.url + LIVE_PATH, liveUpdateSchema);
    socket.raw.send(JSON.stringify({ type, payload }));
    expect([await socket.closed, socket.frames]).toEqual([code, []]);
  }
  await expect(TestSocket.open(`${server.url}/other`, liveUpdateSchema)).rejects.toThrow('404');
});

it('follows access as it is given and taken away', async () => {
  const { server, controller, device } = await startHousehold();
  const guest = await server.signIn('guest@example.com');
  const live = await guest.watch();

  await controller.report({ boilerTempC: 1 });
  await transact(server.context, (work) => addMember(work, device.id, guest.userId, 'shared'));
  await controller.report({ boilerTempC: 2 });
  await transact(server.context, (work) => removeMember(work, device.id, guest.userId));
  await controller.report({ boilerTempC: 3 });

  await live.flush();
  expect(live.all('device:changed')).toMatchObject([{ role: 'shared' }]);
  expect(live.all('status:changed')).toMatchObject([{ boilerTempC: 2 }]);
  expect(live.all('device:removed')).toEqual([{ deviceId: device.id }]);
});

it('closes at the next heartbeat when its token has ended unannounced', async () => {
  const { server, owner } = await startHousehold();
  const live = await owner.watch();
  await server.context.db.deleteFrom('oauthAccessToken').execute();
  await server.advance(LIVE_HEARTBEAT_MS);
  expect(await live.closed).toBe(LIVE_CLOSE.unauthorized);
});

it('drops a phone that answers no heartbeat, and keeps one that does', async () => {
  const { server, owner } = await startHousehold();
  const [awake, asleep] = [await owner.watch(), await owner.watch()];
  asleep.onFrame = () => {};
  for (let beats = 0; beats < 3; beats++) {
    await server.advance(LIVE_HEARTBEAT_MS);
    await awake.next('live:heartbeat');
    await awake.flush();
  }
  expect(await asleep.closed).toBe(CUT_OFF);
});

it('drops a phone that never reads its socket, and goes on serving the others', async () => {
  const { server, owner, controller, device } = await startHousehold();
  const stalled = await owner.watch();
  stalled.raw.pause();

  // 40 MB, which is more than the system's own buffers take.
  const payload = { deviceId: device.id, active: [sampleAlarm({ text: 'x'.repeat(200_000) })] };
  const frame = JSON.stringify({ type: 'alarms:changed', payload });
  for (let sent = 0; sent < 200; sent++) {
    server.context.signals.deliver({ type: 'toDevice', deviceId: device.id, frame });
  }
  stalled.raw.resume();
  expect(await stalled.closed).toBe(CUT_OFF);

  const live = await owner.watch();
  await controller.report({ boilerTempC: 50 });
  expect((await live.next('status:changed')).boilerTempC).toBe(50);
});
