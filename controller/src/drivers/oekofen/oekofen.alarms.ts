import type { BoilerAlarm } from '../driver.types.ts';
import { fieldsOf, isFields, localTimeOf, textOf, type Fields } from '../network/replyValues.ts';
import { rawNumberOf, rawOf } from './oekofen.values.ts';

/** Far more than a boiler has at once, and within what one report can carry. */
const MOST_ALARMS = 50;

/** `DD-MM-YYYY HH:MM:SS|text[code]`. An entry in any other form is still an alarm. */
const RAISED = /^(\d\d)-(\d\d)-(\d{4}) (\d\d:\d\d:\d\d) ?\|/;
const CODE = /\[(\d{1,9})\]$/;

const ADVICE: Record<number, string> = {
  1020: 'A hot water sensor has no contact. Look for a loose cable, or call your installer.',
  5050: 'Empty the ash box within the next few days.',
  5054: 'Check how many pellets are left, and order more.',
};

function alarmOf(entry: string): BoilerAlarm {
  const [raised, day, month, year, time] = RAISED.exec(entry) ?? [];
  const code = Number(CODE.exec(entry)?.[1] ?? 0);
  const text = textOf(entry.replace(RAISED, '').replace(CODE, ''), 300) ?? `Alarm ${code}`;
  return {
    // Entries are renumbered as others clear, and their text follows the panel's language.
    key: `${code}@${raised ?? text.slice(0, 40)}`,
    code,
    text,
    advice: ADVICE[code] ?? null,
    active: true,
    resettable: false,
    raisedLocal: raised ? localTimeOf(`${year}-${month}-${day}T${time}`) : null,
    clearedLocal: null,
  };
}

/** The boiler lists only present alarms, so a list that may be incomplete must not pass for one. */
export function readAlarms({ error, system }: Fields): BoilerAlarm[] | null {
  const count = rawNumberOf(fieldsOf(system).L_errors);
  if (!isFields(error)) return count === 0 ? [] : null;
  const alarms = Object.entries(error)
    .filter(([name]) => /^error_\d+$/.test(name))
    .slice(0, MOST_ALARMS)
    .flatMap(([, field]) => textOf(rawOf(field), 1000) ?? [])
    .map(alarmOf);

  if (alarms.length === 0 && count) return null;
  return [...new Map(alarms.map((alarm) => [alarm.key, alarm])).values()];
}
