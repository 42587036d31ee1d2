import { fireEvent, screen } from '@testing-library/react-native';
import { system } from '../testing/fakeNotifications';
import { Reply, server } from '../testing/fakeServer';
import { givenHousehold, pass, renderApp } from '../testing/renderApp';

async function openWithoutPermission({ mail }) {
  Object.assign(system, { permission: 'undecided', answer: 'denied' });
  givenHousehold();
  server.on('GET /notifications/channels', { vapidPublicKey: 'key', mail });
  await renderApp('settings');
  fireEvent.press(screen.getByRole('button', { name: /Allow notifications on this phone/ }));
  await pass();
}

test('a denied permission is named at the switch, and so is the lack of any path', async () => {
  await openWithoutPermission({ mail: false });
  expect(screen.getByRole('switch', { name: 'Alarm notifications' })).toHaveTextContent(
    /Allow notifications in system settings/,
  );
  expect(screen.getByText(/Nothing can reach this app while it is closed/)).toBeOnTheScreen();
});

test('where only mail is left it says so, and a test goes through the server', async () => {
  await openWithoutPermission({ mail: true });
  expect(screen.getByText(/you hear by e-mail/)).toBeOnTheScreen();

  server.on('POST /notifications/test', new Reply(201));
  fireEvent.press(screen.getByRole('button', { name: /Send a test/ }));
  await pass();
  expect(server.seen('POST /notifications/test')).toHaveLength(1);
});
