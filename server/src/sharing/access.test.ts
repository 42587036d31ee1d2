import { randomUUID } from 'node:crypto';
import { HOUR_MS, toInstant } from '@boiler/shared/clock';
import { commandActionSchema } from '@boiler/shared/contract/command';
import { LIVE_CLOSE, liveUpdateSchema } from '@boiler/shared/contract/live';
import { emptyWeek } from '@boiler/shared/contract/schedule';
import { SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { describe, expect, it } from 'vitest';
import { openPushReceiver, PUSH_ON_LOOPBACK } from '../notifications/testing/pushReceiver.ts';
import { TestClient } from '../testing/testClient.ts';
import { reportedAlarm, TEST_CODE } from '../testing/testController.ts';
import { startHousehold } from '../testing/testServer.ts';
import { addGuest } from './testing/guests.ts';

const PEOPLE = ['owner', 'shared', 'revoked', 'stranger'] as const;
type Statuses = [owner: number, shared: number, revoked: number, stranger: number];

const everyone = (status: number): Statuses => [status, status, status, status];
const members = (status: number): Statuses => [status, status, 404, 404];
const ownerOnly = (status: number): Statuses => [status, 403, 404, 404];

const [COMMAND_ID, REFILL_ID, OTHER_REFILL_ID] = [randomUUID(), randomUUID(), randomUUID()];
const IN_AN_HOUR = toInstant(Date.parse(SAMPLE_INSTANT) + HOUR_MS);

const COMMANDS: Record<string, [Statuses, payload: object]> = {
  boilerSet: [members(200), { setC: 60 }],
  dhwSet: [members(200), { setC: 50 }],
  power: [ownerOnly(200), { on: false }],
  controlMode: [ownerOnly(200), { mode: 'summer' }],
  clearAlarm: [ownerOnly(200), { alarmId: 'alarm-1' }],
  schedule: [ownerOnly(200), { circuit: 'dhw', days: emptyWeek(), revision: 0 }],
  override: [ownerOnly(200), { circuit: 'ch', setC: 75, until: IN_AN_HOUR }],
  settings: [ownerOnly(200), { reportIntervalS: 10 }],
};

type Row = [route: string, Statuses, body?: object];

/** Tried from the top, so whatever removes something comes after what needs it. */
const routeTable = (serial: string, subscription: object): Row[] => [
  ['GET /me', everyone(200)],
  ['PATCH /me', everyone(200), { tempUnit: 'F' }],
  ['POST /me/push-tokens', everyone(204), subscription],
  ['DELETE /me/push-tokens', everyone(204), subscription],
  ['GET /notifications', everyone(200)],
  ['GET /notifications/channels', everyone(200)],
  ['POST /notifications/test', everyone(201)],
  ['POST /invitations/accept', everyone(404), { invitation: 'a guess' }],
  ['GET /devices', everyone(200)],
  ['POST /devices/pair', [201, 409, 409, 409], { serial, code: TEST_CODE }],
  ['GET /devices/{id}', members(200)],
  ['PATCH /devices/{id}', ownerOnly(200), { name: 'Cellar' }],
  ['GET /devices/{id}/status', members(200)],
  ['GET /devices/{id}/history', members(200)],
  ['GET /devices/{id}/today', members(200)],
  ['GET /devices/{id}/alarms', members(200)],
  ['GET /devices/{id}/events', members(200)],
  ...Object.entries(COMMANDS).map(([type, [statuses, payload]]): Row => [
    'POST /devices/{id}/commands',
    statuses,
    { type, payload },
  ]),
  ['GET /devices/{id}/commands/{commandId}', members(200)],
  ['GET /devices/{id}/schedules/{circuit}', members(200)],
  ['PUT /devices/{id}/schedules/{circuit}', ownerOnly(200), { days: emptyWeek(), revision: 0 }],
  ['GET /devices/{id}/pellets', members(200)],
  ['GET /devices/{id}/consumption', members(200)],
  ['GET /devices/{id}/refills', members(200)],
  ['POST /devices/{id}/refills', ownerOnly(201), { id: OTHER_REFILL_ID, kg: 15 }],
  ['DELETE /devices/{id}/refills', ownerOnly(204), { id: OTHER_REFILL_ID }],
  ['DELETE /devices/{id}/refills/{refillId}', ownerOnly(204)],
  ['GET /devices/{id}/shares', ownerOnly(200)],
  ['POST /devices/{id}/shares', ownerOnly(201), { email: 'new@example.com' }],
  ['DELETE /devices/{id}/shares', ownerOnly(204), { email: 'new@example.com' }],
  ['DELETE /devices/{id}', ownerOnly(204)],
  ['POST /auth/sign-out', everyone(204)],
  ['DELETE /me', everyone(204)],
];

const PUBLIC_ROUTES = ['GET /health', 'GET /auth/oauth2/authorize', 'POST /auth/oauth2/token'];

/** One boiler with an alarm, a command and a refill, and four people whose sockets are open. */
async function startNeighbourhood() {
  const household = await startHousehold(PUSH_ON_LOOPBACK);
  const { server, owner, controller, device, path } = household;
  const people = {
    owner,
    shared: await addGuest(household, 'shared@example.com'),
    revoked: await addGuest(household, 'revoked@example.com'),
    stranger: await server.signIn('stranger@example.com'),
  };
  await controller.report({}, { alarms: [reportedAlarm()] });
  await owner.command(device.id, 'boilerSet', { setC: 65 }, COMMAND_ID);
  await controller.answerNext();
  await owner.post(`${path}/refills`, { id: REFILL_ID, kg: 100 });

  const sockets = await Promise.all(PEOPLE.map((person) => people[person].watch()));
  await owner.delete(`${path}/shares`, { email: 'revoked@example.com' });
  return { ...household, people, sockets };
}

describe('every route', () => {
  it('is in the table, with every type of command', async () => {
    const { server } = await startHousehold();
    const { paths } = await server.anonymous.read('/openapi.json');
    const documented = Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    const tried = routeTable('', {}).map(([route]) => route);
    expect(new Set([...tried, ...PUBLIC_ROUTES])).toEqual(new Set(documented));

    const types = commandActionSchema.options.map(({ shape }) => shape.type.value);
    expect(new Set(Object.keys(COMMANDS))).toEqual(new Set(types));
  });

  it('answers the owner, a shared user, a revoked one and a stranger as it should', async () => {
    const { server, device } = await startNeighbourhood();
    const { subscription } = await openPushReceiver();
    const ids: Record<string, string> = {
      id: device.id,
      commandId: COMMAND_ID,
      refillId: REFILL_ID,
      circuit: 'ch',
    };

    for (const [route, expected, body] of routeTable(device.serial, subscription)) {
      const [method, path] = route.replace(/\{(\w+)\}/g, (_, name) => ids[name]!).split(' ');
      const makesCommand = /^(POST .*commands|PUT .*schedules)/.test(route);
      const attempt = (client: TestClient) =>
        client.request(method!, path!, makesCommand ? { id: randomUUID(), ...body } : body);
      const label = `${route} ${JSON.stringify(body) ?? ''}`;

      expect.soft((await attempt(server.anonymous)).status, label).toBe(401);
      // The owner goes last, so that the others try while there is still something to take.
      for (const [index, person] of [...PEOPLE.entries()].reverse()) {
        const answer = await attempt(await server.signIn(`${person}@example.com`));
        expect.soft(answer.status, `${label} as ${person}`).toBe(expected[index]);
        if (person === 'revoked' || person === 'stranger') {
          expect
            .soft(JSON.stringify(answer.body), `${label} as ${person}`)
            .not.toContain(device.id);
        }
      }
    }
  });

  it('keeps a device’s commands and refills out of reach through another device', async () => {
    const { server, people, path } = await startNeighbourhood();
    const own = await server.pair(people.stranger);
    const command = await people.stranger.get(`${own.path}/commands/${COMMAND_ID}`);
    await people.stranger.delete(`${own.path}/refills/${REFILL_ID}`);

    expect(command.status).toBe(404);
    expect(await people.owner.read(`${path}/refills`)).toMatchObject([{ id: REFILL_ID }]);
  });
});

describe('every socket', () => {
  it('live: tells members everything, a revoked user only that, and a stranger nothing', async () => {
    const { owner, controller, path, sockets, clock } = await startNeighbourhood();
    await owner.patch(path, { name: 'Cellar' });
    await owner.put(`${path}/schedules/ch`, { id: randomUUID(), days: emptyWeek(), revision: 0 });
    await controller.answerNext();
    await owner.post(`${path}/refills`, { id: randomUUID(), kg: 15 });
    await controller.report({}, { backlog: true, at: clock.now() - HOUR_MS });
    await controller.report({ boilerTempC: 71 }, { alarms: [reportedAlarm({ id: 'alarm-2' })] });
    await sockets[0]!.next('history:filled');
    await owner.delete(path);

    const aboutDevice = (type: string) => !type.startsWith('live:');
    const everything = liveUpdateSchema.options
      .map(({ shape }) => shape.type.value)
      .filter(aboutDevice);
    const heard = [];
    for (const socket of sockets) {
      await socket.flush();
      heard.push(new Set(socket.frames.map(({ type }) => type).filter(aboutDevice)));
    }
    expect(heard).toEqual(
      [everything, everything, ['device:removed'], []].map((types) => new Set(types)),
    );
  });

  it('live: closes on a token that is nobody’s', async () => {
    const { server, controller } = await startHousehold();
    const watching = new TestClient(server, controller.secret).watch();
    await expect(watching).rejects.toThrow(`closed with ${LIVE_CLOSE.unauthorized}`);
  });

  it('link: takes no person’s token in place of the controller’s secret', async () => {
    const { controller, people } = await startNeighbourhood();
    const genuine = controller.link;
    for (const person of PEOPLE) {
      const secret = people[person].accessToken.repeat(2);
      await expect(controller.connect({ secret })).rejects.toThrow('closed');
    }
    controller.link = genuine;
    await controller.report();
  });
});
