import { expect, test } from 'vitest';
import { sampleDevice } from '../testing/samples.ts';
import { presenceOf } from './presence.ts';

test.each([10, 30, 60])('at %i s reports, a device is online for three of them', (seconds) => {
  const device = sampleDevice({ reportIntervalS: seconds });
  expect(presenceOf(device, 0, seconds * 3000)).toBe('online');
  expect(presenceOf(device, 0, seconds * 3000 + 1)).toBe('controllerOffline');
});

test('a device that never reported is offline', () => {
  expect(presenceOf(sampleDevice(), null, 0)).toBe('controllerOffline');
});

test('a silent boiler is blamed only once its last reading is stale', () => {
  const device = sampleDevice({ boilerUnreachable: true });
  expect(presenceOf(device, 0, 60_000)).toBe('online');
  expect(presenceOf(device, 0, 120_000)).toBe('boilerUnreachable');
});

test('a paused cloud link is not a fault, however fresh the reading', () => {
  expect(presenceOf(sampleDevice({ cloudEnabled: false }), 0, 0)).toBe('cloudOff');
});
