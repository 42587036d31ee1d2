import { once } from 'node:events';
import type { PayloadOf } from '@boiler/shared/contract/common';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { z } from 'zod';

interface Frame {
  type: string;
  payload: unknown;
}

/** Either socket, from the client's side. Every frame is checked against the contract. */
export class TestSocket<In extends Frame, Out extends Frame> {
  /** All that arrived, whether or not `next` has taken it. */
  readonly frames: In[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  onFrame: (frame: In) => void = () => {};
  private readonly taken = new Set<In>();

  private constructor(
    readonly raw: WebSocket,
    schema: z.ZodType<In>,
  ) {
    this.closed = new Promise((resolve) => raw.on('close', resolve));
    raw.on('message', (data: Buffer) => {
      const frame = schema.parse(JSON.parse(data.toString()));
      this.frames.push(frame);
      this.onFrame(frame);
    });
  }

  static async open<In extends Frame, Out extends Frame>(url: string, schema: z.ZodType<In>) {
    const socket = new TestSocket<In, Out>(new WebSocket(url), schema);
    onTestFinished(() => socket.raw.terminate());
    await once(socket.raw, 'open');
    return socket;
  }

  send<Type extends Out['type']>(type: Type, payload: PayloadOf<Out, Type>): void {
    this.raw.send(JSON.stringify({ type, payload }));
  }

  /** The payloads of this type so far. */
  all<Type extends In['type']>(type: Type): PayloadOf<In, Type>[] {
    return this.frames.filter((frame) => frame.type === type).map(({ payload }) => payload);
  }

  /** Takes the first matching frame that was not taken yet, waiting for it if need be. */
  async next<Type extends In['type']>(
    type: Type,
    matches: (payload: PayloadOf<In, Type>) => boolean = () => true,
  ): Promise<PayloadOf<In, Type>> {
    for (;;) {
      const frame = this.frames.find(
        (each) => each.type === type && !this.taken.has(each) && matches(each.payload),
      );
      if (frame) {
        this.taken.add(frame);
        return frame.payload;
      }
      if (this.raw.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed with ${await this.closed} before a ${type} came`);
      }
      await this.news();
    }
  }

  /** Resolves once all that the server has sent so far has arrived. */
  async flush(): Promise<void> {
    this.raw.ping();
    await once(this.raw, 'pong');
  }

  private news(): Promise<void> {
    return new Promise((resolve) => {
      const heard = () => {
        this.raw.off('message', heard).off('close', heard);
        resolve();
      };
      this.raw.on('message', heard).on('close', heard);
    });
  }
}
