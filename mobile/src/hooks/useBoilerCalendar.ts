import { MINUTE_MS } from '@boiler/shared/clock';
import { deviceStore } from '../store/deviceStore';
import { momentText } from '../utils/format';
import { useNow } from './useNow';

/** Every zone's midnight, when "16:48" must become "Mon 16:48", falls on a quarter hour. */
const DATE_STEP_MS = 15 * MINUTE_MS;

/** The boiler's zone, and a present that is just fine enough to tell its date. */
export function useBoilerCalendar(deviceId: string) {
  const timeZone = deviceStore.useSelected(
    [],
    (devices) => devices?.find(({ id }) => id === deviceId)?.timeZone ?? 'UTC',
  );
  const today = useNow(DATE_STEP_MS);
  return { timeZone, today, momentOf: (at: number | string) => momentText(at, today, timeZone) };
}
