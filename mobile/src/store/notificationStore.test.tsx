import { toInstant } from '@boiler/shared/clock';
import type { UserNotification } from '@boiler/shared/contract/notification';
import { SAMPLE_DEVICE_ID } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { holdCommands } from '../testing/fakeCommands';
import { PUSH_ADDRESS, system } from '../testing/fakeNotifications';
import { fakePhone } from '../testing/fakePhone';
import { Reply, server } from '../testing/fakeServer';
import { boilerPath, givenHousehold, pass, renderApp } from '../testing/renderApp';
import { useNotificationStore } from './notificationStore';
import { leave } from './sessionStore';
import { forgetting } from './storeSignals';

const isAndroid = Platform.OS === 'android';
let outbox: UserNotification[];

function raise(id: string, changes: Partial<UserNotification> = {}) {
  const notification: UserNotification = {
    id,
    kind: 'alarm',
    deviceId: SAMPLE_DEVICE_ID,
    at: toInstant(server.now()),
    title: 'Home: alarm',
    body: 'Ignition failed',
    ...changes,
  };
  outbox.unshift(notification);
  return notification;
}

async function announce(notification: UserNotification) {
  server.push('notification:added', notification);
  await pass();
}

async function leaveAndReturn(meanwhile = () => {}) {
  act(() => fakePhone.setAppState('background'));
  meanwhile();
  act(() => fakePhone.setAppState('active'));
  await pass();
}

const shownIds = () => system.shown.map(({ id }) => id);
const boilerIsOpen = () => screen.queryByRole('tab', { name: 'Status', selected: true }) !== null;

beforeEach(() => {
  outbox = [];
  givenHousehold();
  server.on('GET /notifications', () => outbox);
  server.on('POST /me/push-tokens', new Reply(204));
});

test('signing in replays nothing', async () => {
  raise('1');
  await renderApp();
  await leaveAndReturn();
  expect(shownIds()).toEqual([]);
});

test('each id is shown once, across the socket, catching up and a restart', async () => {
  const app = await renderApp();
  const first = raise('1');
  await announce(first);
  await announce(first);
  await leaveAndReturn(() => void [raise('2'), raise('3')]);
  expect(shownIds()).toEqual(['1', '2', '3']);

  app.unmount();
  forgetting.emit(() => true);
  raise('4');
  await renderApp();
  expect(shownIds()).toEqual(['4']);
});

test('the background check shows what a closed app has missed', async () => {
  (await renderApp()).unmount();
  raise('1');
  await system.runScheduledTasks();
  await system.runScheduledTasks();
  expect(system.shown).toMatchObject([{ id: '1', title: 'Home: alarm', body: 'Ignition failed' }]);
});

test('a name is shown as text, though Android reads markup', async () => {
  await renderApp();
  await announce(raise('1', { title: '<b>A & B' }));
  expect(system.shown[0]!.title).toBe(isAndroid ? '&lt;b>A &amp; B' : '<b>A & B');
});

test('tapping one opens its boiler', async () => {
  await renderApp();
  await announce(raise('1'));
  expect(boilerIsOpen()).toBe(false);
  act(() => system.tap(system.shown[0]!));
  await pass();
  expect(boilerIsOpen()).toBe(true);
});

test('so does one that starts the app', async () => {
  system.openedBy = { data: { deviceId: SAMPLE_DEVICE_ID } };
  await renderApp();
  expect(boilerIsOpen()).toBe(true);
});

test('without permission it comes as a toast that opens the boiler', async () => {
  system.permission = 'denied';
  await renderApp();
  await announce(raise('1'));
  expect(system.shown).toEqual([]);
  expect(screen.getByText('Home: alarm. Ignition failed')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await pass();
  expect(boilerIsOpen()).toBe(true);
});

test('a notification and a command’s result do not hide each other', async () => {
  system.permission = 'denied';
  const { resolve } = holdCommands();
  await renderApp(boilerPath('control'));
  fireEvent.press(screen.getByRole('switch', { name: 'Boiler' }));
  await announce(raise('1', { title: 'Home', body: 'Risk of frost' }));
  await resolve('accepted');

  expect(screen.getByText('Home. Risk of frost')).toBeOnTheScreen();
  expect(screen.getByText('Boiler switched off')).toBeOnTheScreen();
});

test.each(['granted', 'denied'] as const)('the list asks once, and keeps "%s"', async (answer) => {
  Object.assign(system, { permission: 'undecided', answer });
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  await pass();

  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
  expect(useNotificationStore.getState()).toMatchObject({
    permission: answer,
    backgroundCheck: answer === 'granted',
  });
});

test.each(['status', 'alarms'])('a new owner is also asked on the %s tab', async (tab) => {
  system.permission = 'undecided';
  await renderApp(boilerPath(tab));
  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('a permission given in the system’s settings is noticed on return', async () => {
  system.permission = 'denied';
  await renderApp();
  await leaveAndReturn(() => (system.permission = 'granted'));
  expect(useNotificationStore.getState().permission).toBe('granted');
});

test('with no distributor installed, the one built on Google’s service is not used', async () => {
  await renderApp();
  expect(system.savedDistributor).toBeNull();
  expect(useNotificationStore.getState().push).toBe(false);
});

describe('with a UnifiedPush distributor, which only Android can use', () => {
  beforeEach(() => (system.distributors = [{ id: 'io.heckel.ntfy' }]));

  test('the subscription goes to the server, and ends at sign-out', async () => {
    await renderApp();
    const { url: endpoint, pubKey: p256dh, auth } = PUSH_ADDRESS;
    expect(server.seen('POST /me/push-tokens').map(({ body }) => body)).toEqual(
      isAndroid ? [{ endpoint, keys: { p256dh, auth } }] : [],
    );
    expect(useNotificationStore.getState().push).toBe(isAndroid);

    await act(leave);
    expect(system.pushRegistered).toBe(false);
    expect(system.scheduledTasks.size).toBe(0);
  });

  test('the app shows only what no push has drawn', async () => {
    await renderApp();
    await pass(1000);
    const pushed = raise('pushed');
    await announce(pushed);
    system.deliverPush(pushed);
    await announce(raise('lost'));
    await pass(5000);
    await leaveAndReturn(() => raise('while closed', { at: '1971-01-01T00:00:00.000Z' }));

    expect(shownIds()).toEqual(isAndroid ? ['lost'] : ['pushed', 'lost', 'while closed']);
  });
});

test('a boiler’s news leaves the screen at sign-out', async () => {
  system.permission = 'denied';
  await renderApp();
  await announce(raise('1'));
  expect(screen.getByText('Home: alarm. Ignition failed')).toBeOnTheScreen();
  await act(leave);
  expect(screen.queryByText('Home: alarm. Ignition failed')).toBeNull();
});
