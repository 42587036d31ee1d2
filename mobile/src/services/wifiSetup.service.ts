import {
  WIFI_SETUP,
  wifiNetworkSchema,
  wifiSetupErrorSchema,
  type WifiJoinRequest,
} from '@boiler/shared/contract/wifiSetup';
import { Failure } from '../utils/failure';
import { readJson } from '../utils/json';
import { conceal } from '../utils/scrub';
import { hotspot } from './hotspot.service';
import { exchange } from './http.service';

async function post(path: string, body: object) {
  const answer = await exchange(`${hotspot.setupAddress()}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch((error: unknown) => {
    throw hotspot.noAnswer(error);
  });
  if (answer.ok) return answer.text;
  const error = readJson(answer.text, wifiSetupErrorSchema)?.error;
  throw error ? new Failure(error.code, error.message) : hotspot.noAnswer(answer.status);
}

async function scan(code: string) {
  const networks = readJson(await post(WIFI_SETUP.scanPath, { code }), wifiNetworkSchema.array());
  if (!networks) throw hotspot.noAnswer('Something else answers at the controller’s address');
  return networks;
}

/** The controller's own set-up API. These calls carry no token. */
export const wifiSetup = {
  scan,

  async join(request: WifiJoinRequest) {
    conceal(request.password);
    // The password goes only to something that has just answered as a controller does.
    await scan(request.code);
    await post(WIFI_SETUP.joinPath, request);
  },
};
