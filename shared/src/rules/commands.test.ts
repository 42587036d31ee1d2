import { expect, test } from 'vitest';
import { sampleCapabilities } from '../testing/samples.ts';
import { commandSlot, obstacleTo } from './commands.ts';

const boilerSet = (setC) => ({ type: 'boilerSet', payload: { setC } });
const withHeatingRange = (ch) => sampleCapabilities({ ranges: { ch, dhw: null } });

test('commands share a slot only with the same type and target', () => {
  const schedule = (circuit) => commandSlot({ type: 'schedule', payload: { circuit } });
  const clear = (alarmId) => commandSlot({ type: 'clearAlarm', payload: { alarmId } });
  expect(commandSlot(boilerSet(60))).toBe(commandSlot(boilerSet(70)));
  expect(schedule('ch')).not.toBe(schedule('dhw'));
  expect(clear('a')).not.toBe(clear('b'));
});

test('a setpoint must lie within both the product’s limits and the boiler’s', () => {
  const capabilities = withHeatingRange({ min: 27, max: 68 });
  expect(obstacleTo(boilerSet(68), capabilities)).toBeNull();
  expect(obstacleTo(boilerSet(69), capabilities)).toEqual({
    error: 'outOfRange',
    range: { min: 45, max: 68 },
  });
  expect(obstacleTo(boilerSet(80), withHeatingRange({ min: 85, max: 95 }))).toEqual({
    error: 'unsupported',
    reason: 'rangeOutsideLimits',
  });
});

test('a boiler without summer mode can still change between Auto and Manual', () => {
  const capabilities = sampleCapabilities({ unsupported: { summer: 'unconfirmed' } });
  const obstacle = (mode) => obstacleTo({ type: 'controlMode', payload: { mode } }, capabilities);
  expect(obstacle('summer')).toEqual({ error: 'unsupported', reason: 'unconfirmed' });
  expect(obstacle('auto')).toBeNull();
});

test('an override can be cancelled even after the boiler stopped allowing it', () => {
  const capabilities = sampleCapabilities({ unsupported: { chSchedule: 'notEditableNow' } });
  const override = (payload) => obstacleTo({ type: 'override', payload }, capabilities);
  expect(override({ circuit: 'ch', setC: 60 })).toMatchObject({ error: 'unsupported' });
  expect(override({ circuit: 'ch', cancel: true })).toBeNull();
});
