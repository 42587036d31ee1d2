import { systemClock } from '@boiler/shared/clock';
import { hashPassword } from 'better-auth/crypto';
import { withDatabase, type DatabaseLocation } from '../db/database.ts';
import { migrate } from '../db/migrate.ts';
import { transact, type Work } from '../db/transact.ts';
import { Hooks } from '../hooks.ts';
import { requireData } from '../operations/existingData.ts';
import { Signals } from '../signals.ts';
import { createAccount, replacePassword } from './accounts.service.ts';
import { userByEmail } from './users.queries.ts';

// What an administrator does from the command line, whether or not a server is running.

interface Credentials {
  email: string;
  password: string;
}

const refuseUpgrade = () =>
  Promise.reject(new Error('The database is from an older version. Start the server once first.'));

const transactAt = (location: DatabaseLocation, task: (work: Work) => Promise<void>) =>
  withDatabase(location, async (database) => {
    await migrate(database, refuseUpgrade);
    const surroundings = { clock: systemClock, hooks: new Hooks(), signals: new Signals() };
    await transact({ ...database, ...surroundings }, task);
  });

export async function addUser(
  location: DatabaseLocation,
  { email, password, name }: Credentials & { name?: string },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transactAt(location, async (work) => {
    const user = await createAccount(work, { email, name, passwordHash });
    if (!user) throw new Error(`${email} has an account already.`);
  });
}

export async function resetUserPassword(
  location: DatabaseLocation,
  { email, password }: Credentials,
) {
  await requireData(location);
  const passwordHash = await hashPassword(password);
  await transactAt(location, async (work) => {
    const user = await userByEmail(work.db, email);
    if (!user) throw new Error(`${email} has no account on this server.`);
    await replacePassword(work, user.id, passwordHash);
  });
}
