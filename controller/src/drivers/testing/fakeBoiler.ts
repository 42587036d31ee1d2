import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Answer {
  status?: number;
  body: string | Buffer;
}

/** What a boiler can do in place of answering properly. */
export type Mishap = Answer | 'hang' | 'hangUp' | 'cutShort';

/** The HTTP side of a fake boiler. It notes every request and can be told to misbehave. */
export abstract class FakeBoiler {
  /** Raw request paths, in order. */
  readonly requests: string[] = [];
  mostAtOnce = 0;
  /** Asked about each request. A write that meets a mishap still takes effect. */
  mishap: (path: string) => Mishap | undefined = () => undefined;
  /** Called when a request is left hanging, so that a test can let its time run out. */
  onHang: () => void = () => undefined;
  /** It answers a write with success and keeps the old value. */
  ignoresWrites = false;

  private unanswered = 0;
  private readonly server = createServer((request, response) => this.serve(request, response));

  /** Each write that arrived, as the boiler would spell it. */
  abstract get writes(): string[];
  protected abstract answer(path: string, request: IncomingMessage): Answer;

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private serve(request: IncomingMessage, response: ServerResponse): void {
    const path = request.url ?? '';
    this.requests.push(path);
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.unanswered);
    const proper = this.answer(path, request);
    const mishap = this.mishap(path);

    // Answering in a later turn lets overlapping requests show.
    setImmediate(() => {
      this.unanswered--;
      if (mishap === 'hang') return this.onHang();
      if (mishap === 'hangUp') return response.destroy();

      const { status = 200, body } = typeof mishap === 'object' ? mishap : proper;
      const bytes = Buffer.from(body);
      response.writeHead(status, { 'content-length': bytes.length });
      if (mishap !== 'cutShort') return response.end(bytes);
      response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
    });
  }
}
