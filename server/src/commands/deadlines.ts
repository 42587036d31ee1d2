import { SECOND_MS } from '@boiler/shared/clock';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { timeOutCommands } from './commands.service.ts';

/** How long after its deadline a command may still look open. */
const SWEEP_MS = SECOND_MS;

/** Deadlines are read from the table, so any server ends them, whichever took the command. */
export function watchDeadlines(context: Context): void {
  context.jobs.repeat('command deadlines', SWEEP_MS, async () => {
    const now = context.clock.now();
    const overdue = await context.db
      .selectFrom('commands')
      .select('deviceId')
      .distinct()
      .where('resolvedAt', 'is', null)
      .where((command) =>
        command.or([
          command('createdAt', '<=', now - COMMAND_DEADLINE_MS),
          command('createdAt', '>=', now + COMMAND_DEADLINE_MS),
        ]),
      )
      .execute();
    for (const { deviceId } of overdue) {
      await transact(context, (work) => timeOutCommands(work, deviceId));
    }
  });
}
