const HINTS: Record<string, string> = {
  EADDRINUSE: 'Another program has that port. Stop it, or choose another with --port.',
  EADDRNOTAVAIL: 'This machine has no such address. Check --host.',
  EACCES: 'This user is not allowed to. Check --data-dir, or choose a --port from 1024 up.',
  ENOTDIR: 'A file is in the way of the data folder. Check --data-dir.',
  EROFS: 'The disk is read-only. Check --data-dir.',
  ENOSPC: 'The disk is full.',
};

/** What went wrong and what to do about it, without a stack trace. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const code = 'code' in error ? String(error.code) : '';
  return [error.message || code, HINTS[code]].filter(Boolean).join('\n');
}
