import { SECOND_MS, systemClock } from '@boiler/shared/clock';
import { deviceSchema, type Device } from '@boiler/shared/contract/device';
import { waitingClaimSchema, type PairingRequest } from '@boiler/shared/contract/pairing';
import { hotspotName, type WifiJoinRequest } from '@boiler/shared/contract/wifiSetup';
import { getCalendars } from 'expo-localization';
import { api } from '../services/api.service';
import { hotspot } from '../services/hotspot.service';
import { live } from '../services/live.service';
import { wifiSetup } from '../services/wifiSetup.service';
import { asFailure } from '../utils/failure';
import { cancelAll } from '../utils/signal';
import { deviceStore, keepDevice } from './deviceStore';

export const ONLINE_WAIT_MS = 120 * SECOND_MS;
/** The socket usually tells first. */
const ASK_EVERY_MS = 3 * SECOND_MS;

const claimAnswerSchema = deviceSchema.or(waitingClaimSchema);

/** The paired device, or null while the code waits for the controller to connect. */
export async function claimController({ serial, code }: PairingRequest): Promise<Device | null> {
  const body = { serial, code, timeZone: getCalendars()[0].timeZone ?? undefined };
  const answer = await api.send('POST', '/devices/pair', { body, schema: claimAnswerSchema });
  if (!('id' in answer)) return null;
  keepDevice(answer);
  return answer;
}

/** Null where the location permission was refused, which leaves typing the network's name. */
export async function findNetworks({ serial, code }: PairingRequest) {
  if (!(await hotspot.join(hotspotName(serial)))) return null;
  const networks = await wifiSetup.scan(code);
  // A network with several access points is listed once for each, and a hidden one has no name.
  return [...networks]
    .sort((first, second) => second.signalDbm - first.signalDbm)
    .filter(({ ssid }, at, all) => ssid && all.findIndex((other) => other.ssid === ssid) === at);
}

export async function sendNetwork(request: WifiJoinRequest) {
  await hotspot.adopt();
  await wifiSetup.join(request);
}

export const leaveHotspot = (serial: string) => hotspot.leave(hotspotName(serial));

/** Resolves at the next news of any device, or after `delayMs`. */
function nextNews(delayMs: number) {
  return new Promise<void>((resolve) => {
    const done = () => (stop(), resolve());
    const stop = cancelAll(systemClock.after(delayMs, done), live.on('device:changed', done));
  });
}

async function lookUp(request: PairingRequest) {
  const known = deviceStore.get()?.find(({ serial }) => serial === request.serial);
  return known ? api.get(`/devices/${known.id}`, deviceSchema) : claimController(request);
}

/**
 * The device, once it has been read at or after `since` (epoch ms); null where the wait ran out.
 * Throws where the server refuses the code.
 */
export async function awaitOnline(request: PairingRequest, since: number, signal: AbortSignal) {
  const deadline = systemClock.monotonic() + ONLINE_WAIT_MS;
  while (!signal.aborted && systemClock.monotonic() < deadline) {
    const news = nextNews(ASK_EVERY_MS);
    const device = await lookUp(request).catch((error: unknown) => {
      // Just off the hotspot, the phone may need a while to find its own network again.
      if (!asFailure(error).unanswered) throw error;
    });
    if (device?.online && device.lastSeenAt && Date.parse(device.lastSeenAt) >= since) {
      keepDevice(device);
      return device;
    }
    await news;
  }
  return null;
}
