import { toInstant } from '@boiler/shared/clock';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { sampleCapabilities, sampleSnapshot } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { holdCommands } from '../testing/fakeCommands';
import { fakePhone } from '../testing/fakePhone';
import { noAnswer, refusal, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function openControl(household?: Parameters<typeof givenHousehold>[0]) {
  givenHousehold(household);
  const controller = holdCommands();
  await renderApp(boilerPath('control'));
  return controller;
}

const power = () => screen.getByRole('switch', { name: 'Boiler' });
const raise = () => screen.getByRole('button', { name: 'Raise boiler setpoint' });
const lower = () => screen.getByRole('button', { name: 'Lower boiler setpoint' });
const setpoint = () => screen.getByRole('slider', { name: 'Boiler setpoint' });

async function press(element: ReturnType<typeof power>, thenMs = 0) {
  fireEvent.press(element);
  await pass(thenMs);
}

const report = (changes: Partial<StatusSnapshot>, agoMs = 0) =>
  act(() => {
    const at = toInstant(server.now() - agoMs);
    server.push('status:changed', sampleSnapshot({ at, ...changes }));
  });

test('five quick steps are one command, which waits for the controller', async () => {
  const { commands, resolve } = await openControl({ snapshot: { boilerSetC: 65 } });
  for (let step = 0; step < 5; step++) await press(raise(), 300);
  expect(setpoint()).toHaveTextContent('70°');
  expect(commands).toEqual([]);

  await pass(300);
  expect(commands).toMatchObject([{ type: 'boilerSet', payload: { setC: 70 } }]);
  expect(screen.getByRole('progressbar', { name: 'Sending 70°' })).toBeOnTheScreen();

  await resolve('accepted');
  expect(screen.getByText('Boiler setpoint changed to 70°')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('Fahrenheit steps are whole degrees Celsius', async () => {
  const { commands } = await openControl({ user: { tempUnit: 'F' } });
  for (const shown of ['160°', '162°', '163°', '165°']) {
    await press(raise());
    expect(setpoint()).toHaveTextContent(shown);
  }
  await pass(600);
  expect(commands).toMatchObject([{ payload: { setC: 74 } }]);
});

test('an older snapshot does not undo an accepted command, and a newer one has the last word', async () => {
  const { resolve } = await openControl();
  await press(raise(), 600);
  await resolve('accepted');

  report({ boilerSetC: 70 }, 100);
  expect(setpoint()).toHaveTextContent('71°');
  report({ boilerSetC: 60 });
  expect(setpoint()).toHaveTextContent('60°');
});

test.each([
  ['rejected', 'refused', 'Rejected. The controller refused it.'],
  ['timeout', null, 'No reply. The boiler may still have made the change.'],
] as const)('a command that ends as %s reverts and says so', async (state, error, toast) => {
  const { resolve } = await openControl();
  await press(power());
  expect(power()).not.toBeChecked();

  await resolve(state, error);
  expect(power()).toBeChecked();
  expect(screen.getByText('Switching the boiler off')).toBeOnTheScreen();
  expect(screen.getByText(toast)).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
});

test('a superseded command ends in silence, and leaves the newer value showing', async () => {
  const { commands, resolve } = await openControl();
  await press(screen.getByRole('radio', { name: /Auto/ }));
  await press(screen.getByRole('radio', { name: /Summer/ }));

  await resolve('rejected', 'superseded', commands[0]);
  expect(screen.getByRole('radio', { name: /Summer/ })).toBeChecked();
  expect(screen.queryByText(/Rejected/)).toBeNull();
});

test('a command resolves with the socket blocked', async () => {
  server.socketBlocked = true;
  const { resolve } = await openControl();
  await press(power());
  await resolve('accepted');
  await pass(2000);
  expect(screen.getByText('Boiler switched off')).toBeOnTheScreen();
});

test('a command whose answer was lost is followed, and not sent again', async () => {
  const { commands, take, resolve } = await openControl();
  server.on(`POST ${DEVICE}/commands`, (request) => (take(request), noAnswer()));
  await press(power(), 10_000);
  await resolve('accepted');

  expect(commands).toHaveLength(1);
  expect(screen.getByText('Boiler switched off')).toBeOnTheScreen();
});

test('a command that never arrived says that nothing changed', async () => {
  await openControl();
  server.on(`POST ${DEVICE}/commands`, noAnswer);
  await press(power(), 2000);
  expect(screen.getByText('It did not reach the server, so nothing changed.')).toBeOnTheScreen();
  expect(power()).toBeChecked();
});

test('a command times out even where the server falls silent', async () => {
  const { commands } = await openControl();
  await press(power());
  server.on(`GET ${DEVICE}/commands/${commands[0]!.id}`, noAnswer);
  await pass(35_000);
  expect(screen.getByText(/^No reply\./)).toBeOnTheScreen();
  expect(power()).toBeChecked();
});

test('a step taken just before the phone goes offline is not queued', async () => {
  const { commands } = await openControl();
  await press(raise());
  act(() => fakePhone.setOnline(false));
  await pass(600);
  act(() => fakePhone.setOnline(true));
  await pass(5000);

  expect(commands).toEqual([]);
  expect(setpoint()).toHaveTextContent('70°');
});

test('a 403 shows "Not permitted"', async () => {
  await openControl();
  server.on(`POST ${DEVICE}/commands`, refusal('forbidden'));
  await press(power());
  expect(screen.getByText('Not permitted')).toBeOnTheScreen();
});

test('a household member can change only the setpoints, and is told why', async () => {
  await openControl({ device: { role: 'shared' } });
  expect(raise()).toBeEnabled();
  expect(power()).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Auto/ })).toBeDisabled();
  expect(screen.getAllByText('Only the owner can change this.')).toHaveLength(2);
});

test('what a boiler cannot do is disabled with its reason', async () => {
  const unsupported = { dhwSet: 'notFitted', summer: 'notOffered' } as const;
  await openControl({
    device: { capabilities: sampleCapabilities({ unsupported }) },
    snapshot: { dhwSetC: null },
  });
  expect(screen.getByRole('slider', { name: 'Hot water setpoint' })).toHaveTextContent('—');
  expect(screen.getByRole('button', { name: 'Raise hot water setpoint' })).toBeDisabled();
  expect(screen.getByText('This boiler does not have it fitted.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /does not let it/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Auto/ })).toBeEnabled();
});

test('Auto is not offered to a boiler that can follow neither schedule', async () => {
  const unsupported = { chSchedule: 'notOffered', dhwSchedule: 'notFitted' } as const;
  await openControl({ device: { capabilities: sampleCapabilities({ unsupported }) } });
  expect(screen.getByRole('radio', { name: /cannot follow a schedule/ })).toBeDisabled();
});

test('a setpoint outside the limits shows as it is, and the first step brings it in', async () => {
  await openControl({ snapshot: { boilerSetC: 40 } });
  expect(setpoint()).toHaveTextContent('40°');
  expect(lower()).toBeDisabled();
  await press(raise());
  expect(setpoint()).toHaveTextContent('45°');
});

test('three missed reports disable the controls under a banner', async () => {
  await openControl();
  await pass(89_000);
  expect(power()).toBeEnabled();

  await pass(3000);
  expect(screen.getByText('Controller offline since 13:00')).toBeOnTheScreen();
  expect(power()).toBeDisabled();
  expect(raise()).toBeDisabled();

  report({});
  expect(power()).toBeEnabled();
});
