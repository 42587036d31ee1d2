import { randomInt, randomUUID } from 'node:crypto';
import type { Cancel } from '@boiler/shared/clock';
import { MAX_PAIRING_TRIES, PAIRING_WINDOW_MS } from '@boiler/shared/contract/limits';
import type { PairingWindow } from '@boiler/shared/contract/link';
import type { ControllerContext } from '../context.ts';

interface OpenWindow {
  id: string;
  code: string;
  closesAtUptimeMs: number;
  wrongTries: number;
  cancelExpiry: Cancel;
}

const randomCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/** The quarter of an hour, after an action at the controller, in which its code works. */
export class PairingWindows {
  private window: OpenWindow | null = null;

  /** With a `standingCode`, a window that closes opens again by itself, with that code. */
  constructor(
    private readonly context: ControllerContext,
    private readonly standingCode: string | undefined,
  ) {}

  get current(): PairingWindow | null {
    if (!this.window) return null;
    const { id, code, closesAtUptimeMs } = this.window;
    const leftMs = Math.floor(closesAtUptimeMs - this.context.time.uptimeMs());
    return { id, code, closesInMs: Math.max(0, leftMs) };
  }

  open(): void {
    const { clock, time, events } = this.context;
    this.stop();
    const opened = { id: randomUUID(), code: this.standingCode ?? randomCode() };
    this.window = {
      ...opened,
      closesAtUptimeMs: time.uptimeMs() + PAIRING_WINDOW_MS,
      wrongTries: 0,
      cancelExpiry: clock.after(PAIRING_WINDOW_MS, () => this.close()),
    };
    events.emit('windowOpened', { ...opened, closesInMs: PAIRING_WINDOW_MS });
  }

  /** Its time or its tries have run out. */
  close(): void {
    this.spend();
    if (!this.window) this.context.events.emit('windowClosed');
  }

  /** A code works once. */
  spend(): void {
    if (this.standingCode) this.open();
    else this.stop();
  }

  /** For the set-up API. The server counts the tries at pairing itself. */
  check(code: string): 'right' | 'wrongCode' | 'setupClosed' {
    if (!this.window) return 'setupClosed';
    if (code === this.window.code) return 'right';
    if (++this.window.wrongTries >= MAX_PAIRING_TRIES) this.close();
    return 'wrongCode';
  }

  stop(): void {
    this.window?.cancelExpiry();
    this.window = null;
  }
}
