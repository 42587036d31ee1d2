import { minutesAgo } from '@boiler/shared/testing/sampleHistory';
import { sampleAlarm } from '@boiler/shared/testing/samples';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { givenHousehold, pass, renderApp } from '../../testing/renderApp';

const card = () => screen.getByRole('button', { name: /Home/ });

async function expectCardOf(
  household: Parameters<typeof givenHousehold>[0],
  ...texts: (string | RegExp)[]
) {
  givenHousehold(household);
  await renderApp();
  for (const text of texts) expect(within(card()).getByText(text)).toBeOnTheScreen();
}

test('shows a boiler at a glance, and opens its status', async () => {
  await expectCardOf({}, /^Live/, '66.4°', 'Work', 'No alarms');
  fireEvent.press(card());
  await pass();
  expect(screen.getByRole('tab', { name: 'Status', selected: true })).toBeOnTheScreen();
});

test('names a single alarm', () => expectCardOf({ alarms: [sampleAlarm()] }, 'Ignition failed'));

test('counts several alarms', () =>
  expectCardOf({ alarms: [sampleAlarm(), sampleAlarm({ id: '2' })] }, '2 alarms'));

test('does not vouch for a controller that is offline', () => {
  const at = minutesAgo(28);
  const household = { device: { lastSeenAt: at }, snapshot: { at } };
  return expectCardOf(household, 'Offline · 28 min', 'Was: Work', 'Alarms unknown');
});

test('says when there are no readings yet', () =>
  expectCardOf({ device: { lastSeenAt: null }, snapshot: null }, 'No readings yet'));
