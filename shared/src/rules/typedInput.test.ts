import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { timeZoneSchema } from '../contract/common.ts';
import { BOILER_SET_RANGE_C, INTERVAL_RANGE_C } from '../contract/limits.ts';
import { pairingCodeSchema, serialSchema } from '../contract/pairing.ts';
import {
  parseDate,
  parseKilograms,
  parseNumber,
  parseSetpoint,
  parseTimeOfDay,
} from './typedInput.ts';
import { shownSetpoint } from './units.ts';

const outcome = (typed) => (typed.ok ? typed.value : typed.problem);

describe('numbers', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 15 ', 15],
    ['15 kg', 15],
    ['15KG', 15],
    ['１５', 15],
    ['1 000', 1000],
    ['1\u00a0000,5', 1000.5],
    ['0,125', 0.125],
    ['−5', -5],
    ['', 'empty'],
    ['kg', 'notANumber'],
    ['15abc', 'notANumber'],
    ['1 5', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,000', 'ambiguousSeparator'],
    ['1.500', 'ambiguousSeparator'],
  ])('%j is %j', (text, expected) => {
    expect(outcome(parseNumber(text, 'kg'))).toBe(expected);
  });
});

describe('pellets', () => {
  test.each([
    ['45 kg', 45],
    ['3 bags', 45],
    ['1 Bag ', 15],
    ['1,5bags', 22.5],
    ['bags', 'empty'],
  ])('%j in 15 kg bags is %j', (text, expected) => {
    expect(outcome(parseKilograms(text, 15))).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['2027-01-04', '2027-01-04'],
    ['2027/1/4', '2027-01-04'],
    ['4. 1. 2027', '2027-01-04'],
    ['4/1/2027', 'notADate'],
    ['2027-02-29', 'notADate'],
    ['', 'notADate'],
  ])('%j is %j', (text, expected) => {
    expect(outcome(parseDate(text))).toBe(expected);
  });
});

describe('setpoints', () => {
  test.each([
    ['159', 'F', 71],
    ['113', 'F', 45],
    ['112', 'F', 'outOfRange'],
    ['177', 'F', 'outOfRange'],
    ['70°', 'C', 70],
    ['70 °c', 'C', 70],
    ['70℃', 'C', 70],
    ['158 °F', 'C', 'notANumber'],
    ['70,5', 'C', 'notWhole'],
  ])('%j in °%s is %j', (text, unit, expected) => {
    expect(outcome(parseSetpoint(text, unit, BOILER_SET_RANGE_C))).toBe(expected);
  });

  test('typing a shown value back never changes it', () => {
    fc.assert(
      fc.property(fc.integer(INTERVAL_RANGE_C), fc.constantFrom('C', 'F'), (setC, unit) => {
        const shown = String(shownSetpoint(setC, unit));
        expect(outcome(parseSetpoint(shown, unit, INTERVAL_RANGE_C))).toBe(setC);
      }),
    );
  });
});

describe('times of day', () => {
  test.each([
    ['6:00', 'start', 360],
    ['6.30', 'start', 390],
    ['630', 'start', 390],
    ['0630', 'start', 390],
    ['6h30', 'start', 390],
    ['6', 'start', 360],
    ['12', 'start', 720],
    ['6:30 pm', 'start', 1110],
    ['6 P.M.', 'start', 1080],
    ['12 am', 'start', 0],
    ['6.5', 'start', 'notATime'],
    ['6:60', 'start', 'notATime'],
    ['13 pm', 'start', 'notATime'],
    ['24:00', 'start', 'startAtEndOfDay'],
    ['24:01', 'end', 'notATime'],
    ['00:00', 'end', 1440],
    ['24', 'end', 1440],
    [' ', 'end', 'empty'],
  ])('%j as the %s is %j', (text, edge, expected) => {
    expect(outcome(parseTimeOfDay(text, edge))).toBe(expected);
  });
});

describe('time zones', () => {
  test.each([
    [' europe/warsaw ', 'Europe/Warsaw'],
    ['America/New York', 'America/New_York'],
    ['europe/kyiv', 'Europe/Kyiv'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['us/eastern', 'Us/Eastern'],
    ['US/Eastern', 'US/Eastern'],
    ['Warsaw', undefined],
  ])('%j is %j', (text, expected) => {
    expect(timeZoneSchema.safeParse(text).data).toBe(expected);
  });
});

describe('pairing', () => {
  test.each([
    ['482 913', '482913'],
    ['012345', '012345'],
    ['48291', undefined],
  ])('the code %j is %j', (text, expected) => {
    expect(pairingCodeSchema.safeParse(text).data).toBe(expected);
  });

  test.each([
    ['ab12345678', 'AB12345678'],
    [' AB12 345678 ', 'AB12345678'],
    ['AB12345', undefined],
  ])('the serial %j is %j', (text, expected) => {
    expect(serialSchema.safeParse(text).data).toBe(expected);
  });
});
