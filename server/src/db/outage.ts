/** The database cannot be connected to, or its connection was lost. */
export class Unreachable extends Error {
  readonly code = 'DATABASE_UNREACHABLE';

  constructor(cause: unknown) {
    // Where a name has several addresses, Node's error has only a code.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`No connection to PostgreSQL: ${message || code}`, { cause });
  }
}

/** By SQLite's result codes, and PostgreSQL's SQLSTATEs or their classes. The first match counts. */
const OUTAGES: [code: RegExp, text: string][] = [
  [/^(SQLITE_FULL|53100)$/, 'The server’s disk is full, so it can store nothing.'],
  [/^(SQLITE_READONLY|25006)/, 'The server’s database is read-only, so it can store nothing.'],
  [/^SQLITE_IOERR/, 'The server’s disk is full or failing.'],
  [
    /^(DATABASE_UNREACHABLE|SQLITE_BUSY|53|57)/,
    'The server’s database does not answer. Try again in a moment.',
  ],
];

/** Words for a failure that lies with the database, whatever was asked of it. Otherwise undefined. */
export function outageIn(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return OUTAGES.find(([pattern]) => pattern.test(code))?.[1];
}
