import { DAY_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { History } from '@boiler/shared/contract/history';
import { minutesAgo, pointsOver } from '@boiler/shared/testing/sampleHistory';
import { SAMPLE_DEVICE_ID, sampleSnapshot } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakePhone } from '../../testing/fakePhone';
import { refusal, server } from '../../testing/fakeServer';
import { givenHistory } from '../../testing/givenHistory';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../../testing/renderApp';

const HISTORY = `GET ${DEVICE}/history`;
const DRAWN = { includeHiddenElements: true };
/** The hour's curve is then 300 wide: 5 to a minute. */
const PLOT_WIDTH = 305;

const points = pointsOver(60, (age) => ({ boilerTempC: age === 30 ? 91 : 60 + age / 10 }));

async function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await pass();
  const plot = screen.queryByTestId('history-plot', DRAWN);
  if (plot) fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  await pass();
}

async function openHour(history: Partial<History> = { points }) {
  givenHousehold();
  givenHistory(history);
  await renderApp(boilerPath('status'));
  await choose('1 hour');
}

const strokes = () => screen.getByTestId('history-curve', DRAWN).props.d.match(/M/g).length;
const slider = () => screen.getByRole('slider');

test('tells the lowest and highest reading of the period that was asked for', async () => {
  await openHour();
  expect(screen.getByText('Low 60.0° · High 91.0°')).toBeOnTheScreen();

  await choose('30 days');
  const from = server.seen(HISTORY).at(-1)!.url.searchParams.get('from');
  expect(from).toBe(toInstant(server.now() - 30 * DAY_MS));
});

test('breaks the curve at an outage, and joins it once the readings arrive', async () => {
  const gaps = [{ from: minutesAgo(40), to: minutesAgo(20) }];
  await openHour({ points: points.toSpliced(21, 19), gaps });
  expect(strokes()).toBe(2);
  expect(screen.getAllByText('No data', DRAWN)).not.toEqual([]);

  givenHistory({ points });
  server.push('history:filled', { deviceId: SAMPLE_DEVICE_ID });
  await pass();
  expect(strokes()).toBe(1);
  expect(screen.queryByText('No data', DRAWN)).toBeNull();
});

test('reads the moment under a finger, with an alarm that was raised then', async () => {
  await openHour({ points, alarms: [{ at: minutesAgo(30), code: 2, text: 'Overheated' }] });
  act(() =>
    fireGestureHandler(getByGestureTestId('history-scrub'), [{ x: 10 }, { x: 20 }, { x: 151 }]),
  );
  expect(screen.getByText('91.0° at 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Target 70° · Alarm: Overheated')).toBeOnTheScreen();
});

test('lets a screen reader step through the moments', async () => {
  await openHour();
  fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider()).toHaveAccessibilityValue({
    text: '12:59, 60.1 degrees Celsius, Target 70 degrees Celsius, Work',
  });
});

test('charts the tile that is tapped, or what is picked from its title', async () => {
  await openHour();
  fireEvent.press(screen.getByRole('button', { name: /^Flue:/ }));
  expect(slider()).toHaveAccessibleName('Flue history');

  fireEvent.press(screen.getByRole('button', { name: 'Chart of Flue. Change' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Burner power' }));
  expect(screen.getByText('Low 64% · High 64%')).toBeOnTheScreen();
});

test('follows live reports without asking again, until five minutes have passed', async () => {
  await openHour();
  // The periods that are not shown are fetched once, for the offline cache.
  await pass(1000);
  const asked = server.seen(HISTORY).length;
  async function reportAfter15s() {
    await pass(MINUTE_MS / 4);
    server.push('live:heartbeat', { now: server.now() });
    const snapshot = sampleSnapshot({ at: toInstant(server.now()), boilerTempC: 55 });
    act(() => server.push('status:changed', snapshot));
  }

  for (let count = 0; count < 19; count++) await reportAfter15s();
  expect(screen.getByText('Low 55.0° · High 91.0°')).toBeOnTheScreen();
  expect(server.seen(HISTORY)).toHaveLength(asked);

  await reportAfter15s();
  await pass();
  expect(server.seen(HISTORY)).toHaveLength(asked + 1);
});

test('offline, shows the periods that it has and says so of the rest', async () => {
  await openHour();
  act(() => fakePhone.setOnline(false));
  await choose('24 hours');
  expect(strokes()).toBe(1);
  await choose('7 days');
  expect(screen.getByText(/not saved on this phone/)).toBeOnTheScreen();
});

test('says that a period is empty, and offers to retry one that failed', async () => {
  await openHour({});
  expect(screen.getByText('No readings in this period')).toBeOnTheScreen();

  server.on(HISTORY, refusal('internal'));
  await choose('7 days');
  givenHistory({ points });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pass();
  expect(slider()).toBeOnTheScreen();
});
