import { SAMPLE_DEVICE_ID, SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { noAnswer, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

const LOG = `POST ${DEVICE}/refills`;

const UNKNOWN = {
  stockKg: null,
  levelPct: null,
  daysLeft: null,
  consumedTodayKg: null,
  averageDailyKg: null,
  source: null,
  low: false,
};

const acceptRefills = () =>
  server.on(LOG, ({ body }) => ({
    ...body,
    deviceId: SAMPLE_DEVICE_ID,
    at: SAMPLE_INSTANT,
    setsLevel: false,
    byUserId: 'owner-id',
  }));

async function openPellets({ pellets = {}, days = [], device = {} } = {}) {
  givenHousehold({ device });
  server.on(`GET ${DEVICE}/pellets`, { ...UNKNOWN, ...pellets });
  server.on(`GET ${DEVICE}/refills`, []);
  server.on(
    `GET ${DEVICE}/consumption`,
    days.map(([date, kg]) => ({ deviceId: SAMPLE_DEVICE_ID, date, kg })),
  );
  acceptRefills();
  await renderApp(boilerPath('pellets'));
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

async function log(amount) {
  fireEvent.changeText(screen.getByLabelText('Added (kg)'), amount);
  await press('Log refill');
}

test('an unknown level is said to be unknown, not shown as empty', async () => {
  await openPellets();
  expect(screen.getByText('Level unknown')).toBeOnTheScreen();
  expect(screen.queryByText('0%')).toBeNull();
});

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 15 ', 15],
  ['15 kg', 15],
  ['3 bags', 45],
])('%j is logged as %d kg', async (typed, kg) => {
  await openPellets();
  await log(typed);
  expect(server.seen(LOG).map(({ body }) => body.kg)).toEqual([kg]);
  expect(screen.getByText(`${kg} kg logged`)).toBeOnTheScreen();
});

test.each([
  ['0', 'Must be more than 0 kg'],
  ['-5', 'Must be more than 0 kg'],
  ['200,1', 'The hopper holds only 200 kg'],
  ['1,000', /a thousand or a fraction/],
  ['15abc', 'Enter a number, such as 15'],
  ['', 'Enter a value'],
])('%j is refused with its cause', async (typed, message) => {
  await openPellets();
  await log(typed);
  expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  expect(server.seen(LOG)).toEqual([]);
});

test('a retry after no answer keeps the amount and the id, and the next refill has a new id', async () => {
  await openPellets();
  server.on(LOG, noAnswer);
  await log('45');
  acceptRefills();
  await pass(15_000);
  await press('Log refill');
  await log('45');

  const [failed, retried, next] = server.seen(LOG).map(({ body }) => body);
  expect(retried).toEqual(failed);
  expect(next.id).not.toBe(failed.id);
});

test('a refill can be dated in the past but not in the future', async () => {
  await openPellets();
  await press('Date: Today');
  fireEvent.changeText(screen.getByLabelText('Another date'), '12.1.2027');
  await press('Use this date');
  expect(screen.getByText('The date cannot be in the future')).toBeOnTheScreen();

  await press('Yesterday', 'radio');
  await press('Raise by a bag');
  await press('Log refill');
  expect(server.seen(LOG)[0].body).toMatchObject({ kg: 15, at: '2027-01-10' });
});

test('the charts add use up by day and by month, and leave out what was not observed', async () => {
  const days = [
    ['2026-12-30', 30],
    ['2027-01-09', 24],
    ['2027-01-11', 5],
  ];
  await openPellets({ pellets: { consumedTodayKg: 17 }, days });
  expect(screen.getByLabelText('Pellets used: Saturday 24 kg, Monday 17 kg')).toBeOnTheScreen();
  await press('Monthly', 'radio');
  expect(screen.getByLabelText('Pellets used: December 30 kg, January 41 kg')).toBeOnTheScreen();
});

test('a shared user sees the level and cannot change it', async () => {
  const pellets = { stockKg: 30, levelPct: 15, daysLeft: 1, source: 'estimate', low: true };
  await openPellets({ pellets, device: { role: 'shared' } });
  expect(screen.getByText('About 1 day left')).toBeOnTheScreen();
  expect(screen.getByText('Running low. Refill soon.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log refill' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Set level' })).toBeDisabled();
});
