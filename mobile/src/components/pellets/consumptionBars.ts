import type { ConsumptionDay } from '@boiler/shared/contract/pellets';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const PERIODS = {
  daily: { bars: 7, step: addDays, key: 'yyyy-MM-dd', label: 'EEE', name: 'EEEE' },
  monthly: { bars: 12, step: addMonths, key: 'yyyy-MM', label: 'MMMMM', name: 'MMMM' },
};
export type Period = keyof typeof PERIODS;

export interface Bar {
  label: string;
  name: string;
  /** Null where nothing was observed, which is not zero use. */
  kg: number | null;
}

/** The last week by day or the last year by month, ending with the period that holds `today`. */
export function consumptionBars(
  days: Pick<ConsumptionDay, 'date' | 'kg'>[],
  period: Period,
  today: string,
): Bar[] {
  const { bars, step, key, label, name } = PERIODS[period];
  return Array.from({ length: bars }, (_, index) => {
    const start = step(parseISO(today), index + 1 - bars);
    const prefix = format(start, key);
    const observed = days.filter(({ date }) => date.startsWith(prefix));
    return {
      label: format(start, label),
      name: format(start, name),
      kg: observed.length > 0 ? observed.reduce((sum, { kg }) => sum + kg, 0) : null,
    };
  });
}
