import { boilerDescriptionSchema, reportedAlarmSchema } from '@boiler/shared/contract/link';
import { measuredSchema, readingSchema } from '@boiler/shared/contract/status';
import { roundTo } from '@boiler/shared/rules/units';
import { expect } from 'vitest';
import type { BoilerState } from '../driver.types.ts';

const alarmSchema = reportedAlarmSchema.pick({ code: true, text: true, advice: true });

export function temperaturesOf({ reading, circuits }: BoilerState): number[] {
  const { boilerTempC, dhwTempC, flueTempC, outdoorTempC, roomTempC, sensors } = reading;
  const targets = Object.values(circuits).flatMap(({ settingC, targetC }) => [settingC, targetC]);
  return [boilerTempC, dhwTempC, flueTempC, outdoorTempC, roomTempC]
    .concat(Object.values(sensors), targets)
    .filter((celsius) => celsius !== null);
}

/** What the server would take, with nothing added and nothing dropped. */
export function expectWithinContract(state: BoilerState): void {
  expect(readingSchema.parse(state.reading)).toEqual(state.reading);
  expect(boilerDescriptionSchema.parse(state.description)).toEqual(state.description);
  for (const celsius of temperaturesOf(state)) {
    expect(measuredSchema.parse(celsius)).toBe(roundTo(celsius, 1));
  }

  const alarms = state.alarms ?? [];
  for (const alarm of alarms) expect(alarm).toMatchObject(alarmSchema.parse(alarm));
  expect(new Set(alarms.map(({ key }) => key)).size).toBe(alarms.length);
}
