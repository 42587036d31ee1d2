import type { BoilerAlarm } from '../driver.types.ts';
import { alarmCodeOf, fieldsOf, localTimeOf, textOf } from '../network/replyValues.ts';

/** The module keeps no more than this. */
const LOG_LENGTH = 100;

type Meaning = [text: string, advice: string];

const CALL_INSTALLER = 'If it comes back, call your installer.';

const MEANINGS: Record<number, Meaning> = {
  0: ['Mains power was lost', 'Check that the boiler started again.'],
  1: ['Boiler sensor faulty', `Look for a loose or damaged sensor cable. ${CALL_INSTALLER}`],
  2: ['Boiler too hot', 'Let it cool. Check that the pumps run and that the valves are open.'],
  3: ['Feeder or burner sensor faulty', `Look for a damaged sensor cable. ${CALL_INSTALLER}`],
  4: [
    'Feeder or burner too hot',
    'Fire may be creeping back towards the hopper. Keep the hopper shut and check the boiler now.',
  ],
  5: ['Flue sensor faulty', `Look for a loose or damaged sensor cable. ${CALL_INSTALLER}`],
  7: ['Lighting failed', 'Check that pellets reach the burner, and clear the burner of ash.'],
  11: ['Fan or its speed sensor faulty', `Check that nothing blocks the fan. ${CALL_INSTALLER}`],
  13: ['Burn-out failed', 'The fire did not go out in time. Check the burner and the feeder.'],
  18: [
    'Safety thermostat or safety chain open',
    'Let the boiler cool and find the cause before you reset its safety thermostat.',
  ],
  44: ['Add-on module disconnected', `Check the module’s cable and power. ${CALL_INSTALLER}`],
  52: [
    'Feeder control faulty',
    'The feeder may not stop. Check the boiler now, and call your installer.',
  ],
};

/** High codes differ by model: on others, 54 and 55 are thermocouple faults. */
const FUEL_AND_ASH_MODELS = /^ecoMAX(860P3|920P1)-O\b/;
const FUEL_AND_ASH_MEANINGS: Record<number, Meaning> = {
  54: ['No fuel', 'Fill the hopper, and check that pellets reach the burner.'],
  55: ['Ash pan full', 'Empty the ash pan once the boiler has cooled.'],
  56: ['Linear drive jammed', 'Once the burner has cooled, clear its grate of clinker.'],
};

/** Some models begin a text with the number on their panel, which is not the code in the log. */
const ownWords = (name: unknown) =>
  textOf(name, 280)?.replace(/^Alarm (\d+) (.+)/, '$2 (panel no. $1)');

const timeOf = (value: unknown) =>
  typeof value === 'string' ? localTimeOf(value.replace(' ', 'T')) : null;

/** `sysParams.alarms`, newest first, worded by the boiler's own `rmAlarmsNames` where it has them. */
export function readAlarmLog(log: unknown, names: unknown, model: string): BoilerAlarm[] | null {
  if (!Array.isArray(log)) return null;
  const meanings = { ...MEANINGS, ...(FUEL_AND_ASH_MODELS.test(model) && FUEL_AND_ASH_MEANINGS) };

  const alarms = new Map<string, BoilerAlarm>();
  for (const entry of log.slice(0, LOG_LENGTH).map(fieldsOf)) {
    const code = alarmCodeOf(entry.code);
    const key = `${code}@${textOf(entry.fromDate, 19)}`;
    if (code === null || alarms.has(key)) continue;

    const [text, advice] = meanings[code] ?? [`Alarm ${code}`, null];
    alarms.set(key, {
      key,
      code,
      text: ownWords(fieldsOf(names)[code]) ?? text,
      advice,
      active: entry.toDate === null,
      resettable: false,
      raisedLocal: timeOf(entry.fromDate),
      clearedLocal: timeOf(entry.toDate),
    });
  }
  return [...alarms.values()];
}
