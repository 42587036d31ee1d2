import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import {
  MAX_DEVICES_AN_ACCOUNT,
  MAX_PAIRING_TRIES,
  PAIRING_WINDOW_MS,
} from '@boiler/shared/contract/limits';
import { describe, expect, it } from 'vitest';
import { insertRows } from '../db/bulk.ts';
import { freshWindow, TEST_CODE, TestController } from '../testing/testController.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';

async function unpaired() {
  const server = await TestServer.start();
  const owner = await server.signIn();
  const controller = new TestController(server);
  /** The status of a success, or the code of a refusal. */
  async function enter(code = TEST_CODE, phone = owner) {
    const { status, body } = await phone.post('/devices/pair', { serial: controller.serial, code });
    return body.error?.code ?? status;
  }
  return { server, clock: server.clock, owner, controller, enter };
}

describe('pairing a connected controller', () => {
  it('takes the serial and code as people type them, and tells the controller and open apps', async () => {
    const { owner, controller } = await unpaired();
    const live = await owner.watch();
    expect((await controller.connect()).pairing).toBeNull();
    await controller.report();

    const typed = {
      serial: ` ${controller.serial.toLowerCase()} `,
      code: '482 913',
      timeZone: 'Europe/Lisbon',
    };
    const { status, body } = await owner.post('/devices/pair', typed);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      role: 'owner',
      online: false,
      hopperCapacityKg: 200,
      model: 'Test boiler',
    });
    expect(await controller.link.next('pairing:completed')).toEqual({
      deviceId: body.id,
      settings: { timeZone: 'Europe/Lisbon', reportIntervalS: 30, cloudEnabled: true },
    });
    expect(await live.next('device:changed')).toEqual(body);
    // The report from before the pairing was not kept.
    expect((await owner.get(`/devices/${body.id}/status`)).status).toBe(404);
    expect((await owner.post('/devices/pair', typed)).body.id).toBe(body.id);
  });

  it('gives it to one of two people who enter the code at once, and never takes it from them', async () => {
    const { server, owner, controller, enter } = await unpaired();
    const neighbour = await server.signIn('neighbour@example.com');
    await controller.connect();
    const outcomes = await Promise.all([enter(TEST_CODE, owner), enter(TEST_CODE, neighbour)]);
    expect(outcomes.sort()).toEqual([201, 'alreadyPaired']);

    controller.link.send('pairing:opened', freshWindow());
    await controller.roundTrip();
    expect(await enter(TEST_CODE, await server.signIn('third@example.com'))).toBe('alreadyPaired');
  });

  it('closes after five wrong tries, and only a new window opens it again', async () => {
    const { controller, enter } = await unpaired();
    await controller.connect();
    const guesses = await Promise.all(Array.from({ length: 8 }, () => enter('000000')));
    expect(guesses.filter((outcome) => outcome === 'wrongCode')).toHaveLength(MAX_PAIRING_TRIES);
    expect(await controller.link.next('pairing:closed')).toEqual({
      windowId: controller.window!.id,
    });

    await controller.connect();
    await controller.link.next('pairing:closed');
    expect(await enter()).toBe('pairingClosed');

    controller.link.send('pairing:opened', freshWindow());
    await controller.roundTrip();
    expect(await enter()).toBe(201);
  });

  it('closes after 15 minutes', async () => {
    const { clock, controller, enter } = await unpaired();
    await controller.connect();
    clock.jump(PAIRING_WINDOW_MS);
    expect(await enter()).toBe('pairingClosed');
  });

  it('stops at the limit of an account, shared ones included, without using the code up', async () => {
    const { server, owner, controller, enter } = await unpaired();
    const neighbour = await server.signIn('neighbour@example.com');
    await server.pair(owner);
    const row = await server.context.db.selectFrom('devices').selectAll().executeTakeFirstOrThrow();
    const others = Array.from({ length: MAX_DEVICES_AN_ACCOUNT - 1 }, (_, n) => ({
      ...row,
      id: `${n}`,
      serial: `${n}`,
      ownerId: neighbour.userId,
    }));
    await insertRows(server.context, 'devices', others);
    const shares = others.map(
      ({ id }) => ({ deviceId: id, userId: owner.userId, role: 'shared' }) as const,
    );
    await insertRows(server.context, 'deviceMembers', shares);

    await controller.connect();
    expect(await enter()).toBe('limitReached');
    expect(await enter(TEST_CODE, neighbour)).toBe(201);
  });
});

describe('a code entered before the controller connects', () => {
  it('waits through a restart, and pairs it on arrival', async () => {
    const { server, controller, enter } = await unpaired();
    expect([await enter('111111'), await enter(), await enter()]).toEqual([202, 202, 202]);
    await server.restart();

    expect((await controller.connect()).pairing).not.toBeNull();
    expect([await enter('111111'), await enter()]).toEqual(['wrongCode', 201]);
  });

  it('counts as one try, however often its sender asks', async () => {
    const { controller, enter } = await unpaired();
    await enter('111111');
    await controller.connect();
    for (let asked = 0; asked < MAX_PAIRING_TRIES; asked++)
      expect(await enter('111111')).toBe('wrongCode');
    expect(await enter()).toBe(201);
  });

  it('gives a guesser no more than five tries', async () => {
    const { clock, controller, enter } = await unpaired();
    for (const code of ['000001', '000002', '000003', '000004', '000005', TEST_CODE]) {
      await enter(code);
      clock.jump(1);
    }
    expect((await controller.connect()).pairing).toBeNull();
    expect(await enter()).toBe('pairingClosed');
  });

  it('is forgotten after 15 minutes', async () => {
    const { clock, controller, enter } = await unpaired();
    await enter();
    clock.jump(PAIRING_WINDOW_MS);
    expect((await controller.connect()).pairing).toBeNull();
  });
});

describe('a reset at the controller', () => {
  it('passes on no history, and does not undo the new pairing when it is repeated', async () => {
    const { server, owner, controller, device } = await startHousehold();
    await controller.report({ mode: 'ignition' });
    await server.restart();
    const live = await owner.watch();
    const buyer = await server.signIn('buyer@example.com');
    const request = { serial: controller.serial, code: TEST_CODE };
    expect((await buyer.post('/devices/pair', request)).status).toBe(202);

    controller.window = freshWindow();
    const { pairing } = await controller.connect({ reset: true });
    expect(await live.next('device:removed')).toEqual({ deviceId: device.id });
    expect(await owner.read('/devices')).toEqual([]);
    expect(await buyer.read(`/devices/${pairing!.deviceId}/events`)).toEqual([]);
    expect((await controller.connect({ reset: true })).pairing).toEqual(pairing);
  });
});

it('forgets a controller that was never paired and stays away', async () => {
  const { server, clock, controller } = await startHousehold();
  await new TestController(server).connect();
  await server.restart();
  clock.jump(DAY_MS);
  await server.advance(HOUR_MS);
  expect(await server.context.db.selectFrom('controllers').select('serial').execute()).toEqual([
    { serial: controller.serial },
  ]);
});
