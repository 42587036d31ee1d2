import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import { SAMPLE_INSTANT, sampleSnapshot } from '@boiler/shared/testing/samples';
import '../text/i18n';
import { departureFromSetpoint, targetHeadline, targetSequel } from './targetText';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const today = (hour: number) => new Date(new Date(SAMPLE_INSTANT).setHours(hour)).toISOString();
const boost = { setC: 80, until: today(17), kind: 'boost' } as const;

test.each<[Partial<StatusSnapshot>, ...(string | null)[]]>([
  [
    { activeSource: 'schedule', activeSetC: 75, activeUntil: today(22) },
    '75° by schedule until 22:00',
    'Then 60°, your 70° setpoint minus 10',
    'The schedule holds 75° until 22:00',
  ],
  [
    { activeSource: 'gap', activeSetC: 60, activeUntil: today(16) },
    '60° between intervals until 16:00',
    'Your 70° setpoint minus 10. Then 75°',
    'The schedule holds 60° until 16:00',
  ],
  [
    {
      activeSource: 'override',
      activeSetC: 80,
      activeUntil: boost.until,
      overrides: { ch: boost, dhw: null },
    },
    '80° by Boost until 17:00',
    'Then 75°. Your setpoint is 70°',
    'Boost holds 80° until 17:00',
  ],
  [{ controlMode: 'manual' }, 'Manual, at your 70° setpoint', null, null],
  [
    { activeSource: 'boiler', activeSetC: 66 },
    '66° set by the boiler itself',
    null,
    'The boiler itself holds 66°',
  ],
  [
    { controlMode: 'summer', activeSource: null, activeSetC: null },
    'Summer, so heating is off',
    'Your setpoint is 70°',
    null,
  ],
  [
    { mode: 'extinguishing', boilerOn: false, activeSource: null, activeSetC: null },
    'Switched off, so it will not light',
    'Your setpoint is 70°',
    null,
  ],
])('%j is explained', (changes, ...words) => {
  const status = sampleSnapshot({ controlMode: 'auto', ...changes });
  const facts = { status, timeZone, unit: 'C', now: Date.parse(SAMPLE_INSTANT) } as const;
  const sequel = targetSequel(facts, {
    circuit: 'ch',
    days: everyDay('16:00-22:00'),
    baseC: 70,
    range: { min: 35, max: 85 },
    controlMode: status.controlMode,
    override: status.overrides.ch,
    timeZone,
  });
  expect([targetHeadline(facts), sequel, departureFromSetpoint(facts, 'ch')]).toEqual(words);
});
