import type { Alarm } from '@boiler/shared/contract/alarm';
import type { Device } from '@boiler/shared/contract/device';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { User } from '@boiler/shared/contract/user';
import {
  SAMPLE_DEVICE_ID,
  sampleDevice,
  sampleSnapshot,
  sampleUser,
} from '@boiler/shared/testing/samples';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { useSessionStore } from '../store/sessionStore';
import { fakePhone } from './fakePhone';
import { refusal, server } from './fakeServer';

/** The sample device's routes start with this. */
export const DEVICE = `/devices/${SAMPLE_DEVICE_ID}`;

interface Household {
  user?: Partial<User>;
  device?: Partial<Device>;
  /** Null for a controller that has not reported yet. */
  snapshot?: Partial<StatusSnapshot> | null;
  alarms?: Alarm[];
}

function storeTokens(access_token = 'access-1', refresh_token = 'refresh-1') {
  fakePhone.keychain.set('tokens', JSON.stringify({ access_token, refresh_token }));
}

/** A signed-in person with one boiler. Add or replace routes with `server.on` afterwards. */
export function givenHousehold({ user, device, snapshot, alarms = [] }: Household = {}) {
  storeTokens();
  server.on('GET /me', sampleUser(user));
  server.on('GET /notifications', []);
  server.on('GET /notifications/channels', { vapidPublicKey: 'server-key', mail: false });
  server.on('GET /devices', [sampleDevice(device)]);
  server.on(
    `GET ${DEVICE}/status`,
    snapshot === null ? refusal('notFound') : sampleSnapshot(snapshot),
  );
  server.on(`GET ${DEVICE}/alarms`, alarms);
}

/** Lets time pass, and everything that waited for it run. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The address of one of the sample boiler's screens, as in `boilerPath('status')`. */
export const boilerPath = (screen: string) => `boiler/${SAMPLE_DEVICE_ID}/${screen}`;

/** Starts the whole app at a screen's address, and waits for its first answers. */
export async function renderApp(path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`boilermonitoring://${path}`);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  const app = render(<App />);
  // Each round draws what the last one fetched: the session, the navigator, the list, a tab.
  for (let round = 0; round < 4; round++) await pass();
  return app;
}
