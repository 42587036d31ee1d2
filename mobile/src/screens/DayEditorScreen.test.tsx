import type { Circuit } from '@boiler/shared/contract/common';
import type { TempUnit } from '@boiler/shared/contract/user';
import { weekWith } from '@boiler/shared/schedule/testing/weeks';
import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { button, givenSchedule, press } from '../testing/givenSchedules';
import { boilerPath, givenHousehold, renderApp } from '../testing/renderApp';

async function openMonday(circuit: Circuit = 'ch', tempUnit: TempUnit = 'C') {
  givenHousehold({ user: { tempUnit } });
  const schedule = givenSchedule(circuit, weekWith({ 0: '06:00-08:00@60' }));
  await renderApp(boilerPath(`schedules/${circuit}/0`));
  await press('From 06:00');
  return schedule;
}

const field = (name: string) =>
  screen.getAllByLabelText(name).find((element) => 'onChangeText' in element.props)!;
const type = (name: string, text: string) => fireEvent.changeText(field(name), text);

test('text that is still being typed is saved too', async () => {
  const schedule = await openMonday();
  type('Start time', '5.30');
  type('End time', '930');
  await press('Save');
  expect(schedule.sent()).toEqual([{ days: weekWith({ 0: '05:30-09:30@60' }), revision: 1 }]);
});

test('half a time raises no fault, and a wrong one stays in its field and stops Save', async () => {
  const schedule = await openMonday();
  type('End time', '2');
  expect(screen.queryByRole('alert')).toBeNull();

  type('End time', '6.5');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/End: Enter a time/);
  expect(field('End time')).toHaveDisplayValue('6.5');
  expect(button('Save')).toBeDisabled();
  expect(schedule.sent()).toEqual([]);
});

test('in °F it takes what is typed, and steps in whole °C', async () => {
  await openMonday('ch', 'F');
  type('Water temperature', '15');
  expect(screen.queryByRole('alert')).toBeNull();
  type('Water temperature', '158');
  const shown = [];
  for (let presses = 0; presses < 4; presses++) {
    await press('Raise water temperature');
    shown.push(field('Water temperature').props.value);
  }
  expect(shown).toEqual(['160°', '162°', '163°', '165°']);

  type('Water temperature', '186');
  expect(screen.getByRole('alert')).toHaveTextContent(/Must be from 41° to 185°/);
});

test.each([
  ['ch', '21', /^21° runs at 35°/],
  ['dhw', '66', /^Water above 65° can scald/],
] as const)('%s at %s° gets advice, and can still be saved', async (circuit, value, advice) => {
  await openMonday(circuit);
  type('Water temperature', value);
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
});

test('a screen reader can adjust a time', async () => {
  await openMonday();
  const slider = () => screen.getByRole('slider', { name: 'End time' });
  fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider()).toHaveAccessibilityValue({ text: '08:15' });
});

test('a fault on another day stops Save, and undo turns back to that day', async () => {
  await openMonday();
  type('Start time', '22:00');
  await press('Previous day, Sun');
  expect(screen.getByText('Fix Monday first')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();

  await press('Undo');
  expect(screen.getByRole('heading', { name: 'Monday' })).toBeOnTheScreen();
  await press('Redo');
  expect(screen.getByText('22:00 to 08:00 crosses midnight')).toBeOnTheScreen();
});

test('Add stops at six intervals', async () => {
  await openMonday();
  for (let added = 0; added < 5; added++) await press(/Add interval/);
  expect(button(/Add interval/)).toBeDisabled();
  expect(screen.getByText('A day has at most 6 intervals.')).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
});

test('every callback of the drag is a worklet', async () => {
  await openMonday();
  const { onBegin, onStart, onUpdate, onEnd } = getByGestureTestId('timeline-drag').handlers;
  for (const callback of [onBegin, onStart, onUpdate, onEnd]) {
    expect(callback).toHaveProperty('__workletHash');
  }
});

test.each([
  ['Water temperature', '100'],
  ['Water temperature', '21,5'],
  ['End time', '9:305'],
])('%s refused as "%s" leaves none of its first keystrokes in the draft', async (name, text) => {
  await openMonday();
  for (let length = 1; length <= text.length; length++) type(name, text.slice(0, length));
  await press('Next day, Tue');
  await press('Previous day, Mon');
  expect(screen.getByLabelText('to 08:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('at 60 degrees Celsius')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

test('a copy names the days that it changed', async () => {
  await openMonday();
  await press('Copy to days');
  await press('Copy to 4 days');
  expect(screen.getByText('Copied to Tue, Wed, Thu, Fri')).toBeOnTheScreen();
});
