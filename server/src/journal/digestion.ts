import { setTimeout as rest } from 'node:timers/promises';
import { MINUTE_MS } from '@boiler/shared/clock';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { Context } from '../context.ts';
import type { DeviceReports } from '../hooks.ts';
import type { App } from '../http/http.types.ts';
import { appendToJournal, dealOutJournal, digestReadings } from './journal.service.ts';

/** A read deals out the journal first, so it must stay short. */
const MAX_JOURNAL_LINES = 1000;
const DEVICES_A_ROUND = 10;
/** Digesting takes a tenth of the time, so that a fleet's reports and commands are not kept waiting. */
const REST_FOR_EACH_BUSY_MS = 9;
/** When readings pile up, it takes a larger share and catches up. */
const LONGEST_REST_MS = 200;
/** Picks up what a crashed server left in the journal. */
const SWEEP_EVERY_MS = 10 * MINUTE_MS;

/** An ISO instant cut here changes every ten minutes. */
const TO_TENS_OF_MINUTES = 'YYYY-MM-DDTHH:M'.length;

/** In steps of 0.1 kg, as the figures are shown. At the usual 10 g/s that is 10 s of feeding. */
const burntSteps = ({ feederSecondsToday, burntKgToday }: StatusSnapshot) =>
  Math.ceil((feederSecondsToday ?? 0) / 10) + Math.ceil((burntKgToday ?? 0) * 10);

/** Whether someone may need telling now. Other readings wait ten minutes, or until they are asked for. */
function isDue({ before, after, reports }: DeviceReports): boolean {
  if (!before || !after || reports.some(({ backlog }) => backlog)) return true;
  return (
    burntSteps(before) !== burntSteps(after) ||
    before.pelletLevelPct !== after.pelletLevelPct ||
    !after.at.startsWith(before.at.slice(0, TO_TENS_OF_MINUTES))
  );
}

/** This measures the processor and not the boiler's day, so it does not go by the injected clock. */
async function paced(task: () => Promise<void>): Promise<void> {
  const start = performance.now();
  await task();
  await rest(Math.min((performance.now() - start) * REST_FOR_EACH_BUSY_MS, LONGEST_REST_MS));
}

/** Journals each batch of reports, and digests the journal in the background. */
export function registerDigestion(app: App, context: Context): void {
  const dueDeviceIds = new Set<string>();
  let journalLines = 0;
  let closing = false;

  const hasWork = () => !closing && (dueDeviceIds.size > 0 || journalLines >= MAX_JOURNAL_LINES);

  function takeDue(): string[] {
    const taken: string[] = [];
    for (const deviceId of dueDeviceIds) {
      dueDeviceIds.delete(deviceId);
      if (taken.push(deviceId) === DEVICES_A_ROUND) break;
    }
    return taken;
  }

  const wake = context.jobs.repeat('digest readings', SWEEP_EVERY_MS, async () => {
    const deviceIds = takeDue();
    journalLines = 0;
    await paced(() => dealOutJournal(context));
    for (const deviceId of deviceIds) await paced(() => digestReadings(context, deviceId));
    if (hasWork()) wake();
  });

  context.hooks.reportsStored.add(async (work, batch) => {
    const lines = await appendToJournal(work, batch);
    work.afterCommit(() => {
      journalLines += lines;
      for (const added of batch) if (isDue(added)) dueDeviceIds.add(added.device.id);
      if (hasWork()) wake();
    });
  });

  app.addHook('onClose', () => void (closing = true));
}
