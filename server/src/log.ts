import { pino, type Logger } from 'pino';

interface LoggedRequest {
  method: string;
  url: string;
}

// A line that a full disk refuses is dropped. Pino's own writer would freeze the server over it.
const output = process.stdout.on('error', () => undefined);

/** JSON lines on standard output. Headers, bodies and query strings can hold secrets, and are left out. */
export const createLog = (level: string): Logger =>
  pino(
    {
      level,
      base: null,
      serializers: {
        req: ({ method, url }: LoggedRequest) => ({ method, path: url.split('?', 1)[0] }),
        // A database error's other fields can quote the row that it refused.
        err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
          name,
          message,
          code,
          stack,
        }),
      },
    },
    output,
  );
