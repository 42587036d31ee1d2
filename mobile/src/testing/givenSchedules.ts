import type { Circuit } from '@boiler/shared/contract/common';

import { emptyWeek, type Schedule, type Week } from '@boiler/shared/contract/schedule';
import { SAMPLE_DEVICE_ID, SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { holdCommands } from './fakeCommands';
import { refusal, server } from './fakeServer';
import { DEVICE, pass } from './renderApp';

/** One circuit's schedule on the server, and a controller that answers only when told to. */
export function givenSchedule(circuit: Circuit, days: Week = emptyWeek()) {
  const route = `${DEVICE}/schedules/${circuit}`;

  let saved: Schedule = {
    deviceId: SAMPLE_DEVICE_ID,
    circuit,
    days,
    revision: 1,
    updatedAt: SAMPLE_INSTANT,
    updatedBy: null,
  };
  let sentDays = days;
  const { take, resolve } = holdCommands();

  server.on(`GET ${route}`, () => saved);
  server.on(`PUT ${route}`, (request) => {
    const { id, ...week } = request.body;
    if (week.revision !== saved.revision) return refusal('staleRevision');
    sentDays = week.days as Week;
    return take({ ...request, body: { id, type: 'schedule', payload: { circuit, ...week } } });
  });

  /** Changes the saved week without telling the app. */
  function store(newDays: Week, updatedBy = 'Owner') {
    saved = { ...saved, days: newDays, revision: saved.revision + 1, updatedBy };
  }

  return {
    store,
    sent: () => server.seen(`PUT ${route}`).map(({ body: { id, ...week } }) => week),
    announce: () => act(() => server.push('schedule:changed', saved)),
    async answer(state: 'accepted' | 'rejected' | 'timeout') {
      if (state === 'accepted') store(sentDays);
      await resolve(state);
      await pass();
    },
  };
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass();
}
