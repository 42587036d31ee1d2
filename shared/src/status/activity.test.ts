import { expect, test } from 'vitest';
import type { OperatingState } from '../contract/status.ts';
import { sampleState } from '../testing/samples.ts';
import { activityOf, type Activity } from './activity.ts';

test.each<[Activity, Partial<OperatingState>]>([
  ['heating', { boilerTempC: 66.4 }],
  ['holding', { boilerTempC: 69.5 }],
  ['aboveTarget', { boilerTempC: 74 }],
  ['burning', { activeSetC: null }],
  ['burning', { boilerTempC: null }],
  ['heatingWater', { outputs: { dhwPump: true, chPump: false } }],
  ['heatingWater', { outputs: { dhwPump: true }, activeSetC: null }],
  ['heating', { outputs: { dhwPump: true, chPump: true } }],
  ['supervision', { mode: 'supervision', boilerTempC: 71 }],
  ['embers', { mode: 'supervision', boilerTempC: 66 }],
  ['embers', { mode: 'supervision', activeSetC: null }],
  ['cleaning', { mode: 'cleaning' }],
])('is %s at a target of 70 with %j', (activity, changes) => {
  expect(activityOf(sampleState(changes))).toBe(activity);
});
