import type { Hint } from '@boiler/shared/contract/status';

/** What happened. It holds numbers and not sentences, so that each reader gets their own unit. */
export type Notice =
  | { kind: 'alarm'; code: number; text: string; advice: string | null; cleared: boolean }
  | { kind: 'lowPellets'; levelPct: number; stockKg: number; daysLeft: number | null }
  | {
      kind: 'noContact';
      lastSeenAt: number;
      /** The controller is connected, and it is the boiler that does not answer. */
      boilerUnreachable: boolean;
      boilerOn: boolean;
      activeSetC: number | null;
    }
  | { kind: 'backOnline'; boilerTempC: number | null }
  | { kind: 'hint'; hint: NotifiedHint; boilerTempC: number | null; activeSetC: number | null }
  | { kind: 'test' };

/** Many ignitions wear the igniter, but can wait until someone opens the app. */
export const NOTIFIED_HINTS = ['frostRisk', 'onButCold'] as const satisfies Hint[];
export type NotifiedHint = (typeof NOTIFIED_HINTS)[number];
