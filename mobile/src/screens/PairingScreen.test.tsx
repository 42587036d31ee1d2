import { toInstant } from '@boiler/shared/clock';
import { sampleDevice } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { DeviceEventEmitter, Platform } from 'react-native';
import Wifi from 'react-native-wifi-reborn';
import { noAnswer, refusal, Reply, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

const PAIR = 'POST /devices/pair';
const WAITING = new Reply(202, { serial: 'AB12345678', expiresAt: '2027-01-11T12:15:00.000Z' });
const HOTSPOT = 'Boiler-AB12345678';
const leaveHotspot = Platform.OS === 'ios' ? Wifi.disconnectFromSSID : Wifi.isRemoveWifiNetwork;

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
  await pass();
}

async function identify(serial = 'AB12345678', code = '482913') {
  await renderApp('add-controller');
  type('Serial', serial);
  type('Pairing code', code);
  await press('Pair');
}

const boilerIsOpen = () => screen.queryByRole('tab', { name: 'Status' }) !== null;

beforeEach(() => {
  givenHousehold();
  server.on('GET /devices', []);
  server.on(PAIR, WAITING);
  server.on(`GET ${DEVICE}`, sampleDevice());
  server.on('POST /setup/scan', [
    { ssid: 'Workshop', secured: true, signalDbm: -80 },
    { ssid: 'Kitchen', secured: true, signalDbm: -70 },
    { ssid: '', secured: true, signalDbm: -60 },
    { ssid: 'Kitchen', secured: true, signalDbm: -50 },
  ]);
  server.on('POST /setup/join', new Reply(204));
});

test('a controller that is online needs no Wi-Fi step, however its code was typed', async () => {
  server.on(PAIR, new Reply(201, sampleDevice()));
  await identify(' ab12 345678 ', '482 913');
  expect(server.seen(PAIR).map(({ body }) => body)).toEqual([
    { serial: 'AB12345678', code: '482913', timeZone: 'Europe/Warsaw' },
  ]);
  expect(boilerIsOpen()).toBe(true);
});

test('a link fills both fields in, and pairs nothing until the button is pressed', async () => {
  await renderApp('add-controller?serial=AB12345678&code=012345');
  expect(server.seen(PAIR)).toEqual([]);
  await press('Pair');
  expect(server.seen(PAIR)).toMatchObject([{ body: { serial: 'AB12345678', code: '012345' } }]);
});

test('mistakes are named at their fields, and nothing is sent', async () => {
  await identify('AB12345', '48291');
  expect(screen.getByText('A serial has 8 to 16 letters and digits')).toBeOnTheScreen();
  expect(screen.getByText('A pairing code has 6 digits')).toBeOnTheScreen();
  expect(server.seen(PAIR)).toEqual([]);
});

test('Back from a later step leads to the serial as it was typed, to be corrected', async () => {
  await identify('AB12345679');
  await press('Back');
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('AB12345679');

  server.on(PAIR, new Reply(201, sampleDevice()));
  type('Serial', 'AB12345678');
  await press('Pair');
  expect(server.seen(PAIR).at(-1)?.body).toMatchObject({ serial: 'AB12345678', code: '482913' });
  expect(boilerIsOpen()).toBe(true);
});

if (Platform.OS === 'android') {
  test('the phone’s own Back leads to the serial too, and from there to the list', async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await identify('AB12345679');
    await pressBack();
    expect(screen.getByLabelText('Serial')).toHaveDisplayValue('AB12345679');

    await pressBack();
    expect(screen.getByText('No controllers yet')).toBeOnTheScreen();
  });
}

test('the password goes over the hotspot to the controller, and nowhere else', async () => {
  await identify();
  await press('Find networks');
  expect(Wifi.connectToProtectedWifiSSID).toHaveBeenCalledWith({ ssid: HOTSPOT, password: '' });
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Kitchen.*Strong/);

  await press(/Kitchen/, 'radio');
  type('Wi-Fi password', ' two words ');
  await press('Send to controller');
  const carriers = server.requests.filter(({ body }) => JSON.stringify(body).includes('two words'));
  expect(carriers).toMatchObject([{ body: { ssid: 'Kitchen', password: ' two words ' } }]);
  expect(carriers[0]!.url.href).toBe('http://192.168.4.1/setup/join');
  expect(carriers[0]!.headers.authorization).toBeUndefined();
  expect(leaveHotspot).toHaveBeenCalledWith(HOTSPOT);

  server.on(PAIR, noAnswer);
  await pass(10_000);
  server.on(PAIR, new Reply(201, sampleDevice()));
  await pass(3000);
  expect(boilerIsOpen()).toBe(true);
});

test('a refused password is shown at its field, and what was typed stays', async () => {
  const error = { code: 'wrongPassword', message: 'The network refused the password.' };
  server.on('POST /setup/join', new Reply(422, { error }));
  await identify();
  await press('Find networks');
  type('Network name', 'Hidden');
  type('Wi-Fi password', 'mistyped');
  await press('Send to controller');

  expect(screen.getByRole('alert')).toHaveTextContent(/refused the password/);
  expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('mistyped');
});

describe('without the location permission', () => {
  beforeEach(async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as Location.LocationPermissionResponse);
    await identify();
    await press('Find networks');
    type('Network name', 'Kitchen');
    type('Wi-Fi password', 'two words');
  });

  test('it explains, and offers manual entry only', async () => {
    expect(screen.getByText(/Join Boiler-AB12345678 in your Wi-Fi settings/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(Wifi.connectToProtectedWifiSSID).not.toHaveBeenCalled();
    await press('Send to controller');
    expect(screen.getByText('Waiting for the controller')).toBeOnTheScreen();
  });

  test('some other device at the controller’s address gets no password', async () => {
    server.on('POST /setup/scan', new Reply(200, '<html>A router</html>'));
    await press('Send to controller');
    expect(screen.getByRole('alert')).toHaveTextContent(/hotspot does not answer/);
    expect(server.seen('POST /setup/join')).toEqual([]);
  });
});

test('location services that are off are named as the cause', async () => {
  const off = Object.assign(new Error('off'), { code: 'locationServicesOff' });
  jest.mocked(Wifi.connectToProtectedWifiSSID).mockRejectedValueOnce(off);
  await identify();
  await press('Find networks');
  expect(screen.getByRole('alert')).toHaveTextContent(/Turn on Location/);
});

test('the wait ends after 120 s, and can be retried or left for later', async () => {
  await identify();
  await press('Skip Wi-Fi setup');
  await pass(119_000);
  expect(screen.getByText('Waiting for the controller')).toBeOnTheScreen();
  await pass(1000);
  await press('Retry');
  expect(screen.getByText('120 s left')).toBeOnTheScreen();

  await pass(120_000);
  await press('Enter manually later');
  expect(screen.getByText('No controllers yet')).toBeOnTheScreen();
});

test('a code that proves wrong during the wait leads back to its field', async () => {
  await identify();
  await press('Skip Wi-Fi setup');
  server.on(PAIR, refusal('wrongCode', 'That is not the code.'));
  await pass(3000);
  expect(screen.getByRole('alert')).toHaveTextContent(/That is not the code/);
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('AB12345678');
});

test('running Wi-Fi setup again asks for the new code, and waits for a new reading', async () => {
  const device = sampleDevice({ lastSeenAt: toInstant(server.now() - 20_000) });
  server.on('GET /devices', [device]);
  server.on(`GET ${DEVICE}`, device);
  await renderApp(boilerPath('wifi'));
  type('Pairing code', '012 345');
  await press('Find networks');
  await press(/Workshop/, 'radio');
  await press('Send to controller');
  expect(server.seen('POST /setup/join')[0]!.body).toMatchObject({ code: '012345' });
  expect(screen.getByText('Waiting for the controller')).toBeOnTheScreen();

  server.on(`GET ${DEVICE}`, sampleDevice({ lastSeenAt: toInstant(server.now()) }));
  await pass(3000);
  expect(screen.getByText('Home is online')).toBeOnTheScreen();
  expect(server.seen(PAIR)).toEqual([]);
});
