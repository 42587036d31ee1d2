import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { Clock } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';

/** Several times the largest reply that either family is known to send. */
export const MAX_REPLY_BYTES = 512 * 1024;

interface Reply {
  status: number;
  body: Buffer;
}

interface LineOptions {
  host: string;
  port: number;
  /** `user:password`, for Basic authentication. */
  auth?: string;
  clock: Clock;
  /** The silence that the boiler needs between one reply and the next request. */
  spacingMs: number;
  /** What it means for this family when the host is up and its port is closed. */
  portClosed(): BoilerError;
}

const noAnswer = () =>
  new BoilerError(
    'unreachable',
    'Nothing answers at the boiler’s address. Check the address, and that the boiler has power and is on the same network.',
  );
const unknownHost = () =>
  new BoilerError(
    'unreachable',
    'The name in the boiler’s address is not known on this network. Check it, or use the IP address.',
  );
const cutShort = () =>
  new BoilerError('badReply', 'The reply broke off. If it keeps happening, check the port.');
const tooLarge = () =>
  new BoilerError('notABoiler', 'The reply is too large to be a boiler’s. Check the address.');
const notHttp = () =>
  new BoilerError('notABoiler', 'What answers there does not speak HTTP. Check the port.');
const closed = () => new BoilerError('unreachable', 'The connection to the boiler was closed.');

/**
 * HTTP to one boiler. Writes are GETs too and paths hold passwords, so this is `node:http`, which
 * neither retries, redirects nor tidies a path, and none of its errors is passed on.
 */
export class HttpLine {
  private readonly closing = new AbortController();
  private quietUntil = -Infinity;

  constructor(private readonly options: LineOptions) {}

  async get(path: string, timeoutMs: number): Promise<Reply> {
    await this.untilReady();
    const { clock, spacingMs } = this.options;
    const attempt = new AbortController();
    const cancelTimeout = clock.after(timeoutMs, () => attempt.abort(noAnswer()));
    const abandon = () => attempt.abort(closed());
    this.closing.signal.addEventListener('abort', abandon);
    try {
      return await this.exchange(path, attempt.signal);
    } catch (error) {
      attempt.signal.throwIfAborted();
      throw this.explain(error);
    } finally {
      cancelTimeout();
      this.closing.signal.removeEventListener('abort', abandon);
      this.quietUntil = clock.monotonic() + spacingMs;
    }
  }

  /** Resolves once a request would leave at once. */
  async untilReady(): Promise<void> {
    const { clock } = this.options;
    const { signal } = this.closing;
    const waitMs = this.quietUntil - clock.monotonic();
    if (waitMs > 0 && !signal.aborted) {
      await new Promise<void>((resolve) => {
        const cancel = clock.after(waitMs, finish);
        signal.addEventListener('abort', finish);
        function finish() {
          cancel();
          signal.removeEventListener('abort', finish);
          resolve();
        }
      });
      this.quietUntil = -Infinity;
    }
    signal.throwIfAborted();
  }

  /** Keeps the next request back for at least this long. */
  rest(durationMs: number): void {
    this.quietUntil = Math.max(this.quietUntil, this.options.clock.monotonic() + durationMs);
  }

  close(): void {
    this.closing.abort(closed());
  }

  private async exchange(path: string, signal: AbortSignal): Promise<Reply> {
    const { host, port, auth } = this.options;
    // A connection of its own each time: a write on a reused one can be lost as the boiler closes it.
    const request = get({ host, port, auth, path, signal, agent: false });
    const [response] = (await once(request, 'response', { signal })) as [IncomingMessage];
    request.on('error', (error) => response.destroy(error));

    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of response as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > MAX_REPLY_BYTES) throw tooLarge();
      chunks.push(chunk);
    }
    return { status: response.statusCode ?? 0, body: Buffer.concat(chunks) };
  }

  private explain(error: unknown): BoilerError {
    if (error instanceof BoilerError) return error;
    const { code = '' } = error as NodeJS.ErrnoException;
    if (code === 'ECONNREFUSED') return this.options.portClosed();
    if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return unknownHost();
    if (code === 'ECONNRESET' || code === 'EPIPE') return cutShort();
    return code.startsWith('HPE_') ? notHttp() : noAnswer();
  }
}
