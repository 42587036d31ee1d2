import { once } from 'node:events';
import { request, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { PAGE_PATHS } from '@boiler/server/accounts/pages/paths';
import { postForm } from '@boiler/server/accounts/testing/codeFlow';
import { reportedAlarm, TEST_CODE, TestController } from '@boiler/server/testing/testController';
import { freshLocation } from '@boiler/server/testing/testDatabase';
import { systemClock } from '@boiler/shared/clock';
import {
  MAX_DEVICES_AN_ACCOUNT,
  MAX_MESSAGE_BYTES,
  MAX_SHARES_A_DEVICE,
} from '@boiler/shared/contract/limits';
import { expect, test } from 'vitest';
import { Phone } from './testing/phone.ts';
import { ServerProgram } from './testing/serverProgram.ts';

// Each test runs the built server under its heap cap, and ends by asking it something.

const MESSAGE_TOO_BIG = 1009;
const ABNORMAL_CLOSE = 1006;
const GIB = 2 ** 30;

const times = <Result>(count: number, task: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

async function startServing() {
  const server = new ServerProgram(await freshLocation());
  await server.start();
  const owner = (await Phone.signUp([server])).client;

  async function pair() {
    const controller = new TestController({ url: server.url, clock: systemClock });
    await controller.connect();
    const answer = await owner.post('/devices/pair', {
      serial: controller.serial,
      code: TEST_CODE,
    });
    if (answer.status === 201) await controller.link.next('pairing:completed');
    controller.window = null;
    return { controller, answer, path: `/devices/${answer.body.id}` };
  }
  return { server, owner, pair };
}

/** Announces a huge body, or streams one just past the limit, and never ends it. */
async function answerToEndlessBody(url: string, headers: OutgoingHttpHeaders) {
  const upload = request(url, { method: 'POST', headers });
  upload.flushHeaders();
  if (!headers['content-length']) upload.write(Buffer.alloc(MAX_MESSAGE_BYTES + 1, ' '));
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  const body = await json(response);
  upload.destroy();
  return { status: response.statusCode, body };
}

test('a whole account’s controllers return at once after a kill, and lose nothing', async () => {
  const { server, owner, pair } = await startServing();
  const attempts = await times(MAX_DEVICES_AN_ACCOUNT + 5, pair);
  const fleet = attempts.filter(({ answer }) => answer.status === 201);
  expect(fleet).toHaveLength(MAX_DEVICES_AN_ACCOUNT);
  expect(attempts.find((attempt) => !fleet.includes(attempt))?.answer.body.error).toEqual({
    code: 'limitReached',
    message: expect.stringContaining(`${MAX_DEVICES_AN_ACCOUNT}`),
  });

  const outboxes = fleet.map(({ controller }) => ({
    controller,
    reports: Array.from({ length: 50 }, (_, n) =>
      controller.makeReport({ feederSecondsToday: 10 * (n + 1) }),
    ),
  }));
  const sending = outboxes.map(({ controller, reports }) => controller.send(...reports));
  await Promise.any(sending);
  await Promise.allSettled([server.kill(), ...sending]);
  await server.start();

  await Promise.all(
    outboxes.map(async ({ controller, reports }) => {
      await controller.connect({}, server.url);
      await controller.send(...reports.map((report) => ({ ...report, backlog: true })));
    }),
  );
  for (const { path } of fleet) {
    const days: { kg: number }[] = await owner.read(`${path}/consumption`);
    expect(days.reduce((total, { kg }) => total + kg, 0)).toBeCloseTo(5);
  }
});

test('what is past a limit is refused with the limit’s name, and is not read to its end', async () => {
  const { server, owner, pair } = await startServing();
  const { controller, path } = await pair();
  const naming = (status: number, limit: string) => ({
    status,
    body: { error: { message: expect.stringContaining(limit) } },
  });

  const headers = {
    authorization: `Bearer ${owner.accessToken}`,
    'content-type': 'application/json',
  };
  for (const length of [{}, { 'content-length': GIB }]) {
    const url = `${server.url}${path}/refills`;
    const answers = await times(10, () => answerToEndlessBody(url, { ...headers, ...length }));
    for (const answer of answers) expect(answer).toMatchObject(naming(413, '256 KiB'));
  }
  for (const socket of [controller.link, await owner.watch()]) {
    // The frame never ends, so only its size so far can be the reason.
    socket.raw.send(Buffer.alloc(MAX_MESSAGE_BYTES + 1), { fin: false });
    expect(await socket.closed).toBe(MESSAGE_TOO_BIG);
  }

  expect(await owner.patch(path, { name: 'x'.repeat(61) })).toMatchObject(naming(400, '60'));
  const invite = (n: number) => owner.post(`${path}/shares`, { email: `${n}@example.com` });
  const refused = (await times(MAX_SHARES_A_DEVICE + 2, invite)).filter(
    ({ status }) => status > 201,
  );
  expect(refused).toMatchObject([naming(409, '20'), naming(409, '20')]);

  for (const [route, limit] of [
    ['/devices/pair', 300],
    [`${path}/commands`, 1200],
  ] as const) {
    await times(20, async () => {
      for (let sent = 0; sent < limit / 20; sent++) await owner.post(route, {});
    });
    expect(await owner.post(route, {})).toMatchObject(naming(429, `${limit}`));
  }
  await times(30, () => postForm(server.url + PAGE_PATHS.signIn, {}));
  expect(await (await postForm(server.url + PAGE_PATHS.signIn, {})).text()).toContain(
    'limit is 30',
  );
  expect((await owner.get('/health')).status).toBe(200);
});

test('phones that never read their sockets are dropped, and hold nobody up', async () => {
  const { owner, pair } = await startServing();
  const { controller, path } = await pair();
  const deaf = await times(20, () => owner.watch());
  for (const phone of deaf) phone.raw.pause();

  // Each change sends every phone about 120 KB, which is far past what the system buffers.
  const text = 'x'.repeat(300);
  const alarms = Array.from({ length: 170 }, (_, n) =>
    reportedAlarm({ id: `${n}`, text, advice: text }),
  );
  for (let change = 0; change < 120; change++) {
    await controller.report({}, { alarms: [...alarms, reportedAlarm({ id: `new-${change}` })] });
  }

  expect((await owner.get(`${path}/status`)).status).toBe(200);
  for (const phone of deaf) phone.raw.removeAllListeners('message').resume();
  for (const phone of deaf) expect(await phone.closed).toBe(ABNORMAL_CLOSE);
});
