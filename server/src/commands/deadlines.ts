import { SECOND_MS } from '@boiler/shared/clock';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { timeOutCommands } from './commands.service.ts';

/** How long after its deadline a command may still look open. */
const SWEEP_MS = SECOND_MS;

/** Deadlines are read from the table, so any server ends them, whichever took the command. */
export function watchDeadlines(context: Context): void {
  const { db, jobs, commandLifetimes: lifetimes } = context;
  jobs.repeat('command deadlines', SWEEP_MS, async () => {
    const open = await db
      .selectFrom('commands')
      .select(['deviceId', 'id', 'createdAt'])
      .where('resolvedAt', 'is', null)
      .execute();
    const overdue = open.filter((command) => lifetimes.isOver(command));
    for (const deviceId of new Set(overdue.map((command) => command.deviceId))) {
      await transact(context, (work) => timeOutCommands(work, deviceId, lifetimes));
    }
    lifetimes.forgetOld();
  });
}
