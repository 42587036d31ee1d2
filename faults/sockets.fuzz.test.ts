import { SOCKET_CLOSE } from '@boiler/server/http/sockets';
import { TestSocket } from '@boiler/server/testing/testSocket';
import { controllerFrameSchema, LINK_PROTOCOL } from '@boiler/shared/contract/link';
import {
  LIVE_CLOSE,
  LIVE_PATH,
  LIVE_PROTOCOL,
  liveRequestSchema,
  liveUpdateSchema,
} from '@boiler/shared/contract/live';
import { sampleCapabilities } from '@boiler/shared/testing/samples';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { samplesOf, type Known } from './testing/fromSchema.ts';
import { expectReadable, FUZZ_RUNS, KNOWN, startTarget } from './testing/fuzzTarget.ts';

const framesOf = (schema: z.ZodType, known: Known, count: number) =>
  samplesOf(z.toJSONSchema(schema, { io: 'input' }), known, count).map((frame) =>
    JSON.stringify(frame),
  );

const KINDS = controllerFrameSchema.options.map(
  (schema) => [schema.shape.type.value, schema] as const,
);

test.each(KINDS)(
  'no %s frame fails inside the server, or spoils what the app reads',
  async (type, schema) => {
    const { server, errors } = await startTarget();
    const owner = await server.signIn();
    const { controller, device, path } = await server.pair(owner);
    await owner.post(`${path}/refills`, { id: device.id, kg: 150 });
    const command = (await owner.command(device.id, 'power', { on: false })).body;
    // It checks each frame that it gets against the contract.
    const live = await owner.watch();
    const known = {
      ...KNOWN,
      ...{ protocol: [LINK_PROTOCOL], serial: [controller.serial], secret: [controller.secret] },
      ...{ deviceId: [device.id], reset: [false] },
      ranges: [sampleCapabilities().ranges, { ch: { min: -(2 ** 40), max: 2 ** 40 }, dhw: null }],
      ...(type === 'command:answered' && { id: [command.id] }),
    };

    const count = type === 'report:store' ? 3 * FUZZ_RUNS : FUZZ_RUNS;
    for (const [index, frame] of framesOf(schema, known, count).entries()) {
      const link = type === 'link:hello' ? await controller.open() : controller.link;
      link.raw.send(frame);
      await controller.roundTrip().catch(async () => {
        expect.soft(await link.closed, frame).not.toBe(SOCKET_CLOSE.internalError);
        await controller.connect();
      });
      if (index % 5 === 0) await expectReadable(owner, path, frame);
    }

    await expectReadable(owner, path, 'all');
    await live.flush();
    expect(errors).toEqual([]);
  },
);

test('the live socket ends every wrong opening with one of its own codes', async () => {
  const { server, errors } = await startTarget();
  for (const frame of framesOf(liveRequestSchema, { protocol: [LIVE_PROTOCOL] }, 2 * FUZZ_RUNS)) {
    const socket = await TestSocket.open(server.url + LIVE_PATH, liveUpdateSchema);
    socket.raw.send(frame);
    expect.soft(Object.values(LIVE_CLOSE), frame).toContain(await socket.closed);
  }
  expect(errors).toEqual([]);
});
