import { SAMPLE_DEVICE_ID, SAMPLE_INSTANT, sampleAlarm } from '@boiler/shared/testing/samples';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useEventHistory } from '../hooks/useEventHistory';
import { eventStore } from '../store/eventStore';
import { refusal, server } from '../testing/fakeServer';
import { boilerPath, DEVICE, givenHousehold, pass, renderApp } from '../testing/renderApp';

const modeEvent = (id) => ({
  id: String(id),
  deviceId: SAMPLE_DEVICE_ID,
  at: SAMPLE_INSTANT,
  kind: 'mode',
  text: 'Mode: Other',
  by: null,
  detail: { kind: 'mode', mode: 'other', modeText: `Event ${id}` },
});

const countdown = (from) => Array.from({ length: from }, (_, index) => from - index);

/** A history of numbered events, paged as the server pages it. */
function givenEvents(history: { count: number }) {
  server.on(`GET ${DEVICE}/events`, ({ url: { searchParams } }) => {
    const page = Number(searchParams.get('page') ?? 1);
    const ids = countdown(Number(searchParams.get('upTo') ?? history.count));
    return ids.slice((page - 1) * 50, page * 50).map(modeEvent);
  });
}

describe('Clear', () => {
  test.each([
    ['an alarm that is not resettable', {}, false, 'Clear this at the boiler.'],
    ['a shared user', { role: 'shared' }, true, 'Only the owner can change this.'],
  ])('is disabled, with the reason, for %s', async (_, device, resettable, reason) => {
    givenHousehold({ device, alarms: [sampleAlarm({ resettable })] });
    givenEvents({ count: 0 });
    await renderApp(boilerPath('alarms'));
    expect(screen.getByRole('button', { name: 'Clear Ignition failed' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

test('a silent controller does not vouch for "no alarms"', async () => {
  givenHousehold();
  givenEvents({ count: 0 });
  await renderApp(boilerPath('alarms'));
  expect(screen.getByText('No active alarms')).toBeOnTheScreen();
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();

  await pass(100_000);
  expect(screen.queryByText('No active alarms')).toBeNull();
});

test('a filter asks for its kind, and a failure offers Retry', async () => {
  givenHousehold();
  givenEvents({ count: 0 });
  await renderApp(boilerPath('alarms'));

  server.on(`GET ${DEVICE}/events`, refusal('internal'));
  fireEvent.press(screen.getByRole('radio', { name: 'Modes' }));
  await pass();
  expect(server.seen(`GET ${DEVICE}/events`).at(-1)?.url.search).toBe('?kind=mode');

  givenEvents({ count: 1 });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pass();
  expect(screen.getByText('Event 1')).toBeOnTheScreen();
});

test.each([3, 49, 50, 70])(
  'no row is repeated or skipped when %i events arrive between two pages',
  async (arriving) => {
    const history = { count: 160 };
    givenHousehold();
    givenEvents(history);
    const { result } = renderHook(() => useEventHistory(SAMPLE_DEVICE_ID, 'all'));
    await pass();
    await act(() => result.current.loadOlder());
    expect(result.current.events).toHaveLength(100);

    history.count += arriving;
    await act(() => eventStore.refresh(SAMPLE_DEVICE_ID, 'all'));
    for (let page = 0; page < 5; page++) await act(() => result.current.loadOlder());

    expect(result.current.events.map(({ id }) => Number(id))).toEqual(countdown(history.count));
  },
);
