import { toInstant } from '@boiler/shared/clock';
import { SAMPLE_DEVICE_ID, sampleDevice, sampleSnapshot } from '@boiler/shared/testing/samples';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useFreshness } from '../hooks/useFreshness';
import { cache } from '../services/cache.service';
import { fakePhone } from '../testing/fakePhone';
import { noAnswer, server } from '../testing/fakeServer';
import { cachedKeys } from '../testing/fakeSqlite';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';
import { statusStore } from './statusStore';
import { forgetting } from './storeSignals';

const STATUS = `GET ${DEVICE}/status`;
const STATUS_KEY = `status/${SAMPLE_DEVICE_ID}`;

const setpoint = () => screen.getByRole('slider', { name: 'Boiler setpoint' });
const snapshotNow = (boilerSetC: number) =>
  sampleSnapshot({ boilerSetC, at: toInstant(server.now()) });
const after = (delayMs: number, answer: object) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, answer));

/** Runs the app once, and ends it with only the database and the keychain left. */
async function runAndClose() {
  const app = await renderApp(boilerPath('control'));
  app.unmount();
  forgetting.emit(() => true);
}

beforeEach(() => givenHousehold());

test('a cold start without a network shows the cache, under the Offline banner', async () => {
  await runAndClose();
  fakePhone.setOnline(false);
  await renderApp(boilerPath('control'));

  expect(setpoint()).toHaveTextContent('70°');
  expect(screen.getByText(/This phone has no connection.*Last update 13:00/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Boiler' })).toBeDisabled();
});

test('an old cache shows first, and blames no controller while the server has yet to answer', async () => {
  await runAndClose();
  await pass(3_600_000);
  server.on('GET /devices', after(1000, [sampleDevice()]));
  server.on(STATUS, after(1000, snapshotNow(60)));
  await renderApp(boilerPath('control'));
  expect(setpoint()).toHaveTextContent('70°');
  expect(screen.getByText('Updating · 1 h')).toBeOnTheScreen();
  expect(screen.queryByText(/Controller offline/)).toBeNull();

  await pass(1000);
  expect(setpoint()).toHaveTextContent('60°');
  expect(screen.getByText(/^Live/)).toBeOnTheScreen();
});

test('an entry of another shape counts as missing', async () => {
  await cache.write(STATUS_KEY, { boilerSetC: 'seventy' }, SAMPLE_DEVICE_ID);
  server.on(STATUS, after(1000, sampleSnapshot()));
  await renderApp(boilerPath('control'));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a slow answer does not overwrite a newer live update', async () => {
  await renderApp(boilerPath('control'));
  server.on(STATUS, after(1000, snapshotNow(50)));
  void statusStore.refresh(SAMPLE_DEVICE_ID);
  await pass(500);
  act(() => server.push('status:changed', snapshotNow(60)));
  await pass(500);
  expect(setpoint()).toHaveTextContent('60°');
});

test('it polls while the socket is down, and only then', async () => {
  await renderApp(boilerPath('control'));
  const fetches = server.seen(STATUS).length;
  await pass(60_000);
  expect(server.seen(STATUS)).toHaveLength(fetches);

  server.socketBlocked = true;
  act(() => server.closeSockets());
  await pass();
  server.on(STATUS, snapshotNow(60));
  await pass(5000);
  expect(setpoint()).toHaveTextContent('60°');
});

test('a socket that falls silent is replaced, and what it missed is fetched', async () => {
  await renderApp(boilerPath('control'));
  server.heartbeats = false;
  server.on(STATUS, snapshotNow(60));
  await pass(21_000);
  expect(setpoint()).toHaveTextContent('60°');
  expect(server.socketCount()).toBe(1);
});

test('it rests in the background, and catches up on return', async () => {
  await renderApp(boilerPath('control'));
  act(() => fakePhone.setAppState('background'));
  server.requests = [];
  await pass(60_000);
  expect(server.requests).toEqual([]);
  expect(server.socketCount()).toBe(0);

  server.on(STATUS, snapshotNow(60));
  act(() => fakePhone.setAppState('active'));
  await pass();
  expect(setpoint()).toHaveTextContent('60°');
});

test('a slow call ends after 15 s with an inline Retry', async () => {
  server.socketBlocked = true;
  server.on('GET /devices', () => new Promise(() => {}));
  await renderApp();
  await pass(14_900);
  expect(screen.queryByRole('alert')).toBeNull();
  await pass(100);
  expect(screen.getByRole('alert')).toHaveTextContent(/did not answer within 15 seconds/);

  server.on('GET /devices', []);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pass();
  expect(screen.getByText('No controllers yet')).toBeOnTheScreen();
});

test('a tab that is out of view is not redrawn until it is shown again', async () => {
  await renderApp(boilerPath('control'));
  const control = setpoint();
  fireEvent.press(screen.getByRole('tab', { name: 'Status' }));
  await pass();
  act(() => server.push('status:changed', snapshotNow(60)));
  expect(control.props['aria-valuenow']).toBe(70);

  fireEvent.press(screen.getByRole('tab', { name: 'Control' }));
  expect(setpoint()).toHaveTextContent('60°');
});

test('a removed device takes its cache with it', async () => {
  await renderApp(boilerPath('control'));
  expect(cachedKeys()).toContain(STATUS_KEY);
  act(() => server.push('device:removed', { deviceId: SAMPLE_DEVICE_ID }));
  await pass();

  expect(screen.getByText('This controller is not in your list')).toBeOnTheScreen();
  expect(cachedKeys().join()).not.toContain(SAMPLE_DEVICE_ID);
  expect(statusStore.get(SAMPLE_DEVICE_ID)).toBeUndefined();
});

test('so does one that was removed while the app was closed', async () => {
  await runAndClose();
  server.on('GET /devices', []);
  await renderApp();
  expect(cachedKeys().join()).not.toContain(SAMPLE_DEVICE_ID);
});

describe('freshness', () => {
  const lastSeenAt = '2027-01-11T11:00:00.000Z';

  test.each([
    [{}, 'Controller offline since 12:00'],
    [{ boilerUnreachable: true }, 'Boiler not answering since 12:00'],
    [{ cloudEnabled: false }, 'Cloud link off since 12:00'],
  ])('with %j the banner reads "%s"', async (facts, title) => {
    givenHousehold({ device: { lastSeenAt, ...facts }, snapshot: { at: lastSeenAt } });
    await renderApp(boilerPath('control'));
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a dead server is told apart from a dead phone', async () => {
    await renderApp(boilerPath('control'));
    for (const { route } of [...server.requests]) server.on(route, noAnswer);
    server.socketBlocked = true;
    act(() => server.closeSockets());
    await pass();
    expect(screen.getByText(/The server does not answer/)).toBeOnTheScreen();
  });

  test('the age ticks on the server’s clock, whatever the phone’s says', async () => {
    await renderApp(boilerPath('control'));
    await pass(8000);
    expect(screen.getByText('Live · 8 s')).toBeOnTheScreen();
  });

  test('its users are not redrawn by ticks or reports', async () => {
    await renderApp(boilerPath('control'));
    const redrawn = jest.fn();
    const { result } = renderHook(() => (redrawn(), useFreshness(SAMPLE_DEVICE_ID)));
    await pass(10_000);
    act(() => server.push('status:changed', snapshotNow(60)));

    expect(result.current.state).toBe('live');
    expect(redrawn).toHaveBeenCalledTimes(1);
  });
});
