import { DefaultQueryExecutor } from 'kysely';
import { onTestFinished, vi } from 'vitest';

/**
 * Lets so many more statements through, and fails all later ones. The tables are then as a kill at
 * that step would leave them: an open transaction is undone, and nothing can be cleaned up.
 */
export function failDatabaseAfter(statements: number) {
  const { executeQuery } = DefaultQueryExecutor.prototype;
  const spy = vi.spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
  const outage = { struck: false, end: () => spy.mockRestore() };
  onTestFinished(outage.end);

  spy.mockImplementation(function (this: DefaultQueryExecutor, ...query) {
    outage.struck = statements-- <= 0;
    return outage.struck ? Promise.reject(new Error('Killed')) : executeQuery.apply(this, query);
  });
  return outage;
}
