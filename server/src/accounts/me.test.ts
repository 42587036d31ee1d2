import { LIVE_CLOSE } from '@boiler/shared/contract/live';
import { describe, expect, it } from 'vitest';
import { addGuest } from '../sharing/testing/guests.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';

describe('/me', () => {
  it('changes only the fields that it is given', async () => {
    const owner = await (await TestServer.start()).signIn();
    await owner.patch('/me', { displayName: ' Owner ', tempUnit: 'f' });
    await owner.patch('/me', { notifyAlarms: false });
    const { body } = await owner.patch('/me', {});

    expect(body).toEqual({
      id: owner.userId,
      accountSubject: owner.userId,
      email: 'owner@example.com',
      displayName: 'Owner',
      notifyAlarms: false,
      tempUnit: 'F',
    });
    expect(await owner.read('/me')).toEqual(body);
  });

  it('names the field that it refuses', async () => {
    const owner = await (await TestServer.start()).signIn();
    for (const change of [{ displayName: ' ' }, { tempUnit: 'K' }, { email: 'new@example.com' }]) {
      const { status, body } = await owner.patch('/me', change);
      expect([status, body.error.message]).toEqual([
        400,
        expect.stringContaining(Object.keys(change)[0]!),
      ]);
    }
  });

  it('deletes an owner with their controller, whose guests lose it', async () => {
    const household = await startHousehold();
    const { server, owner, device } = household;
    const guest = await addGuest(household);
    const [ownerSocket, guestSocket] = [await owner.watch(), await guest.watch()];

    expect(await owner.delete('/me')).toMatchObject({ status: 204 });
    expect(await ownerSocket.closed).toBe(LIVE_CLOSE.unauthorized);
    expect(await guestSocket.next('device:removed')).toEqual({ deviceId: device.id });
    expect(await owner.get('/me')).toMatchObject({ status: 401 });
    expect(await guest.read('/devices')).toEqual([]);
    expect((await server.signIn()).userId).not.toBe(owner.userId);
  });

  it('deletes a guest, whose changes stay in the history unnamed', async () => {
    const household = await startHousehold();
    const { owner, controller, device, path } = household;
    const guest = await addGuest(household);
    await guest.command(device.id, 'boilerSet', { setC: 60 });
    await controller.answerNext();

    await guest.delete('/me');
    expect(await owner.read(`${path}/shares`)).toEqual([]);
    expect(await owner.read(`${path}/events?kind=command`)).toMatchObject([{ by: null }]);
  });
});
