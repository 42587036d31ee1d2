import type { Circuit } from '@boiler/shared/contract/common';
import type { Command } from '@boiler/shared/contract/command';
import { emptyWeek, type Schedule, type Week } from '@boiler/shared/contract/schedule';
import { SAMPLE_DEVICE_ID, SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal, server } from './fakeServer';
import { DEVICE, pass } from './renderApp';

/** One circuit's schedule on the server, and a controller that answers only when told to. */
export function givenSchedule(circuit: Circuit, days: Week = emptyWeek()) {
  const route = `${DEVICE}/schedules/${circuit}`;
  const ofDevice = { deviceId: SAMPLE_DEVICE_ID };
  let saved: Schedule = {
    ...ofDevice,
    circuit,
    days,
    revision: 1,
    updatedAt: SAMPLE_INSTANT,
    updatedBy: null,
  };
  let command: Extract<Command, { type: 'schedule' }>;

  server.on(`GET ${route}`, () => saved);
  server.on(`PUT ${route}`, ({ body: { id, ...week } }) => {
    if (week.revision !== saved.revision) return refusal('staleRevision');
    const progress = { state: 'sent', createdAt: SAMPLE_INSTANT, resolvedAt: null, error: null };
    command = {
      id,
      ...ofDevice,
      ...progress,
      type: 'schedule',
      payload: { circuit, ...week },
    } as typeof command;
    server.on(`GET ${DEVICE}/commands/${command.id}`, () => command);
    return command;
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
      if (state === 'accepted') store(command.payload.days);
      command = { ...command, state, error: state === 'rejected' ? 'refused' : null };
      act(() => server.push('command:changed', command));
      await pass();
    },
  };
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass();
}
