import type { Db } from '../db/database.ts';

type SecretName = 'signing' | 'vapid' | 'setUp';

/** Secrets live in the database, so that all servers agree on them and a backup holds them. */
export async function keepSecret(db: Db, name: SecretName, candidate: string): Promise<string> {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: candidate })
    // An update that changes nothing, because `do nothing` would return no row.
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** Deletes the secret, and gives the value that it had. */
export async function takeSecret(db: Db, name: SecretName): Promise<string | undefined> {
  const secret = await db
    .deleteFrom('secrets')
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirst();
  return secret?.value;
}
