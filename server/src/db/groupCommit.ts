import { setTimeout as sleep, setImmediate as nextTurn } from 'node:timers/promises';
import { outageIn } from './outage.ts';

/**
 * Under load a commit starts at most this often, so that many writes share its cost. It paces the
 * disk and is no rule of the product, so it does not use the injected clock.
 */
const COMMIT_SPACING_MS = 10;

/**
 * Hears how an item ended, and must not throw. It stands in for a promise, because the sign-in
 * library's async context makes each promise in the process several times dearer.
 */
export interface Outcome<Result> {
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Waiting<Item, Result> {
  item: Item;
  outcome: Outcome<Result>;
}

/** One transaction is in flight, and the next takes whatever queued meanwhile, in order. */
export class GroupCommit<Item, Result> {
  private readonly queue: Waiting<Item, Result>[] = [];
  private draining: Promise<void> | undefined;
  private lastStartedAt = -Infinity;

  /** `commit` gives one result for each item, and must be safe to try again. */
  constructor(
    private readonly maxItems: number,
    private readonly commit: (items: Item[]) => Promise<Result[]>,
  ) {}

  get length(): number {
    return this.queue.length;
  }

  add(item: Item, outcome: Outcome<Result>): void {
    this.queue.push({ item, outcome });
    this.draining ??= this.drain();
  }

  private async drain(): Promise<void> {
    do {
      const earlyByMs = this.lastStartedAt + COMMIT_SPACING_MS - performance.now();
      await (earlyByMs > 0 && this.queue.length < this.maxItems ? sleep(earlyByMs) : nextTurn());
      this.lastStartedAt = performance.now();
      await this.settle(this.queue.splice(0, this.maxItems));
    } while (this.queue.length > 0);
    this.draining = undefined;
  }

  /** A batch that fails is halved, so that an item at fault fails alone. In an outage none is. */
  private async settle(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await this.commit(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.outcome.resolve(result));
    } catch (error) {
      if (batch.length === 1 || outageIn(error)) {
        return batch.forEach(({ outcome }) => outcome.reject(error));
      }
      const middle = Math.ceil(batch.length / 2);
      await this.settle(batch.slice(0, middle));
      await this.settle(batch.slice(middle));
    }
  }
}
