import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { everyDay, weekWith } from '@boiler/shared/schedule/testing/weeks';
import { sampleCapabilities } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { forgetting, refetching } from '../store/storeSignals';
import { fakePhone } from '../testing/fakePhone';
import { server } from '../testing/fakeServer';
import { button, givenSchedule, press } from '../testing/givenSchedules';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

const SAVED = weekWith({ 2: '16:00-22:00' });
const EDITED = weekWith({ 0: '06:00-08:00@70', 2: '16:00-22:00' });

async function openWeek(household: Parameters<typeof givenHousehold>[0] = {}) {
  givenHousehold({ ...household, snapshot: { controlMode: 'auto', ...household.snapshot } });
  const heating = givenSchedule('ch', SAVED);
  givenSchedule('dhw', everyDay('06:00-08:00@55'));
  await renderApp(boilerPath('schedules'));
  return heating;
}

async function addIntervalOn(day: string) {
  await press(day);
  await press(/Add interval/);
  await press('Back');
}

async function openEditedWeek() {
  const heating = await openWeek();
  await addIntervalOn('Monday');
  return heating;
}

function expectDraftKept() {
  expect(screen.getByText('Edited')).toBeOnTheScreen();
  expect(screen.getByLabelText('06:00 to 08:00 at 70 degrees Celsius')).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
}

const commandsSent = () => server.seen(`POST ${DEVICE}/commands`).map(({ body }) => body.payload);

test('Save sends the whole week, and goes from sending through waiting to confirmed', async () => {
  const heating = await openEditedWeek();
  expect(heating.sent()).toEqual([]);

  fireEvent.press(button('Save'));
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await pass();
  expect(screen.getByText('Waiting…')).toBeOnTheScreen();
  expect(heating.sent()).toEqual([{ days: EDITED, revision: 1 }]);

  await heating.answer('accepted');
  expect(screen.getByText('The controller has it')).toBeOnTheScreen();
  expect(screen.queryByText('Edited')).toBeNull();
  await pass(15_000);
  expect(screen.queryByText('The controller has it')).toBeNull();
});

test('a save that timed out and landed after all is confirmed', async () => {
  const heating = await openEditedWeek();
  await press('Save');
  await heating.answer('timeout');
  heating.store(EDITED);
  heating.announce();
  expect(screen.getByText('The controller has it')).toBeOnTheScreen();
});

describe('the draft survives', () => {
  test('going back from the editor, and a refresh', async () => {
    await openEditedWeek();
    act(() => refetching.emit('all'));
    await pass();
    expectDraftKept();
  });

  test.each([
    ['rejected', 'Not saved'],
    ['timeout', 'Not confirmed'],
  ] as const)('a save that ends %s', async (state, words) => {
    const heating = await openEditedWeek();
    await press('Save');
    await heating.answer(state);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expectDraftKept();
  });

  test('a restart of the app', async () => {
    await openEditedWeek();
    screen.unmount();
    forgetting.emit(() => true);
    await renderApp(boilerPath('schedules'));
    expectDraftKept();
  });

  test('Discard, until it is confirmed', async () => {
    await openEditedWeek();
    await press('Discard');
    await press('Cancel');
    expectDraftKept();
    await press('Discard');
    await press('Discard edits');
    expect(screen.queryByText('Edited')).toBeNull();
  });

  test('its own save landing late, with the edits made since', async () => {
    const heating = await openEditedWeek();
    await press('Save');
    await heating.answer('timeout');
    await addIntervalOn('Friday');
    heating.store(EDITED);
    heating.announce();
    expect(screen.queryByText(/saved first/)).toBeNull();
    expect(screen.getByText('1 day edited')).toBeOnTheScreen();
  });
});

test('a save that finds another’s says whose, keeps both sides’ days and asks about the rest', async () => {
  const heating = await openEditedWeek();
  await addIntervalOn('Tuesday');
  heating.store(weekWith({ 0: '05:00-07:00', 2: '16:00-22:00', 5: '09:00-21:00' }), 'Partner');
  await press('Save');
  expect(screen.getByText('Partner saved first, on another phone')).toBeOnTheScreen();
  expect(screen.getByText('Changed Mon, Sat while you were editing.')).toBeOnTheScreen();

  await press('Review');
  expect(button('Combine and save')).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: /Theirs/ }));
  await press('Combine and save');
  expect(heating.sent().at(-1)).toEqual({
    days: weekWith({ 0: '05:00-07:00', 1: '06:00-08:00@70', 2: '16:00-22:00', 5: '09:00-21:00' }),
    revision: 2,
  });
});

describe('the week can be read and not changed', () => {
  async function expectReadOnly(reason: string) {
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(button('Boost')).toBeDisabled();
    await press('Wednesday');
    expect(button('From 16:00')).toBeDisabled();
    expect(button('Copy to days')).toBeDisabled();
    expect(screen.queryByText('Add interval')).toBeNull();
  }

  test('offline', async () => {
    await openWeek();
    act(() => fakePhone.setOnline(false));
    await expectReadOnly('Offline');
  });

  test('by a shared user', async () => {
    await openWeek({ device: { role: 'shared' } });
    await expectReadOnly('Only the owner can change this.');
  });

  test('on a boiler that cannot follow one', async () => {
    const capabilities = sampleCapabilities({ unsupported: { chSchedule: 'notOffered' } });
    await openWeek({ device: { capabilities } });
    await expectReadOnly('This boiler does not let it be set from outside.');
  });
});

test.each<[Partial<StatusSnapshot>, string]>([
  [{ controlMode: 'manual' }, 'Manual mode ignores this schedule'],
  [{ controlMode: 'summer' }, 'Summer mode keeps heating off'],
])('with %j the schedule is idle, and one tap starts it', async (snapshot, notice) => {
  await openWeek({ snapshot });
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await press('Switch to Auto');
  expect(commandsSent()).toEqual([{ mode: 'auto' }]);
});

test('hot water runs in Summer, and has its own notices', async () => {
  await openWeek({ snapshot: { controlMode: 'summer', ownTimers: ['dhw'] } });
  fireEvent.press(screen.getByRole('radio', { name: 'Hot water' }));
  await pass();
  expect(screen.queryByText('Switch to Auto')).toBeNull();
  expect(screen.getByText('The boiler’s own timer is on too')).toBeOnTheScreen();
  expect(screen.getByText(/it holds 45°, your 55° setpoint minus 10/)).toBeOnTheScreen();
  expect(screen.getByText(/Reach 60° once a week/)).toBeOnTheScreen();
});

test('today and the end of an Away go by the boiler’s clock, whose place is named', async () => {
  await openWeek({ device: { timeZone: 'Pacific/Chatham' } });
  expect(screen.getByText('Times are the boiler’s: it is 01:45 in Chatham.')).toBeOnTheScreen();
  expect(button('Tuesday')).toHaveTextContent(/Today/);

  await press('Away');
  await press('Raise end date');
  await press('Hold 60° until Sat 16:00');
  expect(commandsSent()).toEqual([
    { circuit: 'ch', setC: 60, until: '2027-01-16T02:15:00.000Z', kind: 'away' },
  ]);
});

test('the offer of Auto says what it does to hot water that has no schedule', async () => {
  givenHousehold({ snapshot: { controlMode: 'manual', dhwSetC: 55 } });
  givenSchedule('ch', SAVED);
  const hotWater = givenSchedule('dhw');
  await renderApp(boilerPath('schedules'));
  const warning = 'Hot water has no schedule yet, so Auto holds it at 45° all day.';
  expect(screen.getByText(warning)).toBeOnTheScreen();

  hotWater.store(everyDay('06:00-08:00@55'));
  hotWater.announce();
  expect(screen.queryByText(warning)).toBeNull();
  expect(button('Switch to Auto')).toBeOnTheScreen();
});

test('a Boost says that it ends the Away under way', async () => {
  const away = { kind: 'away', setC: 50, until: '2027-01-14T15:00:00.000Z' } as const;
  await openWeek({ snapshot: { overrides: { ch: away, dhw: null } } });
  await press('Boost');
  expect(screen.getByText('This ends the Away that was set until Thu 16:00.')).toBeOnTheScreen();
});
