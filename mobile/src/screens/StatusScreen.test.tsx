import { MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { modeSchema, type Mode, type StatusSnapshot } from '@boiler/shared/contract/status';
import { minutesAgo, pointsOver } from '@boiler/shared/testing/sampleHistory';
import {
  sampleAlarm,
  SAMPLE_DEVICE_ID,
  sampleDevice,
  sampleSnapshot,
} from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { RefreshControl } from 'react-native';
import { fakePhone } from '../testing/fakePhone';
import { noAnswer, refusal, server } from '../testing/fakeServer';
import { givenHistory } from '../testing/givenHistory';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';
import { colors } from '../theme';

type Household = Parameters<typeof givenHousehold>[0];

async function openStatus(household?: Household, history?: Parameters<typeof givenHistory>[0]) {
  givenHousehold(household);
  givenHistory(history);
  await renderApp(boilerPath('status'));
  await pass();
}

const report = (changes: Partial<StatusSnapshot>) =>
  act(() =>
    server.push('status:changed', sampleSnapshot({ at: toInstant(server.now()), ...changes })),
  );

function expectSpoken(...labels: (string | RegExp)[]) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
function expectShown(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

test('a boiler that sets its own target is not said to have a setpoint of the owner’s', async () => {
  const { capabilities } = sampleDevice();
  await openStatus({
    device: { capabilities: { ...capabilities, unsupported: { boilerSet: 'rangeOutsideLimits' } } },
    snapshot: { activeSetC: null, activeSource: null },
  });
  expect(screen.getByText(t('schedules.target.idle'))).toBeOnTheScreen();
  expect(screen.queryByText(/Your setpoint/)).toBeNull();
});

describe('a burning boiler', () => {
  test('says that all is well, and speaks each value with its name and unit', async () => {
    const points = pointsOver(60, (age) => ({
      boilerTempC: 66.4 - age / 4,
      flueTempC: 142 + age * 2,
    }));
    await openStatus({ snapshot: { boilerSetC: 65, modeSince: minutesAgo(12) } }, { points });

    expectShown('No alarms', 'Heating to 70°, burner at 64%', 'of 55°', 'Setpoint 65°');
    expectSpoken(
      'Mode: Work, for 12 min',
      'Boiler water: 66.4 degrees Celsius, Target 70 degrees Celsius, Rising, Setpoint 65 degrees Celsius',
      'Hot water: 52 degrees Celsius, Target 55 degrees Celsius, Steady',
      'Flue: 142 degrees Celsius, Falling',
      'Outdoor: -3.5 degrees Celsius, Steady',
      'Room: 20.8 degrees Celsius, Steady',
      'Burner power: 64 percent',
      ...['Feeder: On', 'Igniter: Off', 'Fan: On', 'CH pump: On', 'DHW pump: Off', 'Mixer: On'],
      ...['Burner time: 6.2 hours', 'Ignitions: 3', 'Average power: 58 percent'],
    );
  });

  test('explains its mode on a tap', async () => {
    await openStatus({ snapshot: { modeSince: minutesAgo(12) } });
    fireEvent.press(screen.getByRole('button', { name: /^Mode: Work/ }));
    expectShown('Since 12:48', /The fire is burning/);
  });

  test('is shown in Fahrenheit throughout', async () => {
    await openStatus(
      { user: { tempUnit: 'F' }, snapshot: { outdoorTempC: -25 } },
      { points: pointsOver(5, () => ({})) },
    );
    expectShown(
      'Heating to 158°, burner at 64%',
      '°F',
      '-13.0°',
      'of 131°',
      'Low 151.5° · High 151.5°',
    );
    expect(screen.queryByLabelText(/Celsius/)).toBeNull();
  });

  test('lists further sensors only while it has some', async () => {
    await openStatus();
    expect(screen.queryByText('More sensors')).toBeNull();
    report({ sensors: { return: 48.5, mixer1: 0 } });
    expectSpoken('Return: 48.5 degrees Celsius', 'Mixer 1: 0 degrees Celsius');
  });

  test('is fetched again by a pull and by the button, and is sent nothing', async () => {
    await openStatus();
    server.on(`GET ${DEVICE}/status`, sampleSnapshot({ powerPct: 30 }));
    act(() => void screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
    await pass();
    expectSpoken('Burner power: 30 percent');

    server.on(`GET ${DEVICE}/status`, sampleSnapshot({ powerPct: 45 }));
    fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));
    await pass();
    expectSpoken('Burner power: 45 percent');
    expect(server.requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
  });
});

test('every mode has its word and its sentence', async () => {
  const expected: Record<Mode, [word: string, sentence: string]> = {
    off: ['Off', 'Switched off'],
    standby: ['Standby', 'On, no heat needed'],
    ignition: ['Ignition', 'Lighting the burner'],
    work: ['Work', 'Holding 70°, burner at 64%'],
    supervision: ['Supervision', 'Target reached, keeping the embers'],
    extinguishing: ['Extinguishing', 'Burning out the last pellets'],
    cleaning: ['Cleaning', 'Cleaning the burner'],
    alarm: ['Alarm', 'Stopped by an alarm'],
    other: ['Other', 'The boiler says “Calibration”'],
  };
  await openStatus();
  for (const mode of modeSchema.options) {
    report({ mode, boilerTempC: 70.2, modeText: mode === 'other' ? 'Calibration' : null });
    expectSpoken(`Mode: ${expected[mode][0]}`);
    expectShown(expected[mode][1]);
  }
});

test('what a boiler does not report is neither zero nor off', async () => {
  const unmeasured = { boilerTempC: null, dhwTempC: null, roomTempC: null, powerPct: null };
  await openStatus({ snapshot: { ...unmeasured, outputs: { fan: false } } });
  expectSpoken(/^Boiler water: No sensor/, /^Hot water: No sensor/, 'Room: No sensor');
  expectSpoken('Burner power: unknown', 'Feeder: Unknown', 'Fan: Off');
  expectShown('Burning');
  expect(screen.queryByText(/^0(\.0)?[°%]?$/)).toBeNull();
});

describe('an alarm', () => {
  test('takes the sentence’s place, with its code, time and what to check', async () => {
    await openStatus({ snapshot: { mode: 'alarm' }, alarms: [sampleAlarm()] });
    expectShown('Ignition failed', 'Code 08 · 13:00', /Check that pellets reach the burner/);
    expect(screen.queryByText('No alarms')).toBeNull();
    expect(screen.queryByText('Stopped by an alarm')).toBeNull();
  });

  test('arrives live, and leaves the sentence of a boiler that burns on', async () => {
    await openStatus();
    const active = [
      sampleAlarm(),
      sampleAlarm({ id: '2', code: 3, text: 'Flue sensor fault', advice: null }),
    ];
    act(() => server.push('alarms:changed', { deviceId: SAMPLE_DEVICE_ID, active }));
    expectShown(
      '2 alarms',
      'Ignition failed',
      'Flue sensor fault',
      /boiler’s manual/,
      /^Heating to 70°/,
    );
  });

  test('is not denied while the boiler is in its alarm mode', async () => {
    await openStatus({ snapshot: { mode: 'alarm' } });
    expectShown('Stopped by an alarm', 'See the boiler’s display');
    expect(screen.queryByText('No alarms')).toBeNull();
  });

  test('is not denied when the alarms could not be fetched', async () => {
    givenHousehold();
    server.on(`GET ${DEVICE}/alarms`, refusal('internal'));
    await renderApp(boilerPath('status'));
    expectShown('Alarms unknown');
  });

  test('is not what a hint looks like', async () => {
    await openStatus({ snapshot: { mode: 'off', hints: ['frostRisk'] } });
    expectShown('Hint from the readings', 'Frost risk', 'No alarms');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('stale readings', () => {
  function expectGreyedUnder(banner: string | RegExp) {
    expectShown(banner, 'Was: Work', 'Alarms unknown');
    expect(screen.getByText('Was heating to 70°, burner at 64%')).toHaveStyle({
      color: colors.secondary,
    });
    expect(screen.getByText('142.0°')).toHaveStyle({ color: colors.secondary });
    expectSpoken('Feeder: Was on', 'Flue: 142 degrees Celsius, Last known');
  }

  test('of a controller that falls silent turn grey by themselves, until it reports', async () => {
    await openStatus({}, { points: pointsOver(10, () => ({})) });
    await pass(2 * MINUTE_MS);
    expectGreyedUnder('Controller offline since 13:00');

    report({});
    expect(screen.getByText('142.0°')).toHaveStyle({ color: colors.text });
    expect(screen.queryByText(/offline/)).toBeNull();
  });

  test.each([
    ['Boiler not answering since 12:30', { boilerUnreachable: true }],
    ['Cloud link off since 12:30', { cloudEnabled: false }],
  ])('say “%s”', async (banner, device) => {
    const at = minutesAgo(30);
    await openStatus({ device: { ...device, lastSeenAt: at }, snapshot: { at } });
    expectGreyedUnder(banner);
  });

  test('say when the phone is offline', async () => {
    await openStatus();
    act(() => fakePhone.setOnline(false));
    expectGreyedUnder(/This phone has no connection/);
  });

  test('say when the server does not answer', async () => {
    await openStatus();
    for (const route of new Set(server.requests.map(({ route }) => route)))
      server.on(route, noAnswer);
    server.socketBlocked = true;
    act(() => server.closeSockets());
    await pass();
    expectGreyedUnder(/The server does not answer/);
  });
});

test('a controller that has not reported yet shows its first report when it comes', async () => {
  await openStatus({ snapshot: null, device: { lastSeenAt: null, online: false } });
  expectShown('No readings yet');
  report({});
  await pass();
  expectShown('Heating to 70°, burner at 64%');
});
