import {
  WIFI_SETUP,
  wifiJoinRequestSchema,
  wifiScanRequestSchema,
  type WifiSetupErrorCode,
} from '@boiler/shared/contract/wifiSetup';
import type { z } from 'zod';
import type { PairingWindows } from '../pairing/windows.ts';
import type { Radio } from './radio.types.ts';

interface SetupAnswer {
  status: number;
  body?: unknown;
}

export type SetupRoutes = ReturnType<typeof setupRoutes>;

const FAILURES: Record<WifiSetupErrorCode, { status: number; message: string }> = {
  invalid: { status: 400, message: 'The request is not valid.' },
  setupClosed: { status: 409, message: 'Set-up is closed. Open it again at the controller.' },
  wrongCode: { status: 403, message: 'That is not the code on the controller’s display.' },
  wrongPassword: { status: 422, message: 'The network refused the password.' },
  networkNotFound: { status: 404, message: 'The controller cannot find that network.' },
};

function failure(code: WifiSetupErrorCode, message = FAILURES[code].message): SetupAnswer {
  return { status: FAILURES[code].status, body: { error: { code, message } } };
}

/** Each path's handler, from the JSON body of a POST. Whatever serves the hotspot mounts these. */
export function setupRoutes(windows: PairingWindows, radio: Radio) {
  const withCode =
    <Request extends { code: string }>(
      schema: z.ZodType<Request>,
      handle: (request: Request) => Promise<SetupAnswer>,
    ) =>
    async (body: unknown) => {
      const request = schema.safeParse(body);
      if (!request.success) return failure('invalid', request.error.issues[0]?.message);
      const verdict = windows.check(request.data.code);
      return verdict === 'right' ? handle(request.data) : failure(verdict);
    };

  return {
    [WIFI_SETUP.scanPath]: withCode(wifiScanRequestSchema, async () => ({
      status: 200,
      body: await radio.scan(),
    })),
    [WIFI_SETUP.joinPath]: withCode(wifiJoinRequestSchema, async ({ ssid, password }) => {
      const result = await radio.join(ssid, password);
      return result === 'joined' ? { status: 204 } : failure(result);
    }),
  };
}
