import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import type { DatabaseLocation } from '../db/database.ts';

/** With this set, the same tests run on PostgreSQL. Its user must be allowed to create databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function freshFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'boiler-server-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty data folder and database, which go when the test ends. */
export async function freshLocation(): Promise<DatabaseLocation> {
  const dataDir = freshFolder();
  if (!TEST_DATABASE_URL) return { dataDir };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  // `with (force)` fails for an ordinary user whenever autovacuum is in the database.
  onTestFinished(() => administer(`drop database ${name}`));
  return { dataDir, databaseUrl: new URL(`/${name}`, TEST_DATABASE_URL).href };
}
