const DAMAGED =
  'The database is damaged. Bring a backup back with: boiler-monitor restore <backup>';
const NOT_WRITABLE = 'Check that this user may write to --data-dir, and to the files in it.';
const FULL = 'The disk is full. Make room.';

/** By an error's code, after the system call where one code has several meanings. */
const HINTS: Record<string, string> = {
  EADDRINUSE: 'Another program has that port. Stop it, or choose another with --port.',
  EADDRNOTAVAIL: 'This machine has no such address. Check --host.',
  'getaddrinfo ENOTFOUND': 'This machine has no such name. Check --host.',
  'listen EACCES': 'Only root may take that port. Choose a --port from 1024 up.',
  'uv_os_homedir ERR_SYSTEM_ERROR': 'This user has no home folder. Set DATA_DIR.',
  EACCES: 'This user may not use that place. Run as the user who owns it, or choose another.',
  ENOTDIR: 'A part of that path is a file, where a folder should be.',
  EROFS: 'That disk is read-only. Choose another place.',
  ENOSPC: FULL,
  SQLITE_FULL: FULL,
  SQLITE_CANTOPEN: NOT_WRITABLE,
  SQLITE_READONLY: NOT_WRITABLE,
  SQLITE_CORRUPT: DAMAGED,
  SQLITE_NOTADB: DAMAGED,
  DATABASE_UNREACHABLE:
    'Check the user, password, host, port and database in DATABASE_URL, and that PostgreSQL is running.',
  // PostgreSQL's `insufficient_privilege`.
  42501: 'Make the user in DATABASE_URL the owner of that database.',
};

function hintFor(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return HINTS[`${syscall} ${code}`] ?? HINTS[code] ?? hintFor(error.cause);
}

/** What went wrong and what to do about it, without a stack trace. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return [error.message, hintFor(error)].filter(Boolean).join('\n');
}
