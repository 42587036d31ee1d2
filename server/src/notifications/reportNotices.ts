import type { Work } from '../db/transact.ts';
import type { DeviceReports } from '../hooks.ts';
import { NOTIFIED_HINTS } from './notice.ts';
import { notify } from './notifications.service.ts';

/** Each alarm once, when it is first heard of, and each hint once, when it begins. */
export async function notifyOfReports(work: Work, batch: DeviceReports[]): Promise<void> {
  for (const { device, raisedAlarms, before, after } of batch) {
    for (const { code, text, advice, clearedAt } of raisedAlarms) {
      const cleared = clearedAt !== null;
      await notify(work, device.id, { kind: 'alarm', code, text, advice, cleared });
    }

    for (const hint of NOTIFIED_HINTS) {
      if (!after?.hints.includes(hint) || before?.hints.includes(hint)) continue;
      const { boilerTempC, activeSetC } = after;
      await notify(work, device.id, { kind: 'hint', hint, boilerTempC, activeSetC });
    }
  }
}
