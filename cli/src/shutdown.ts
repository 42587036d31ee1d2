import { closeSync } from 'node:fs';

/** Time for a slow boiler to take its base setpoints back, and within systemd's 90 s. */
const STOP_DEADLINE_MS = 75_000;

/** A terminal that is closed sends SIGHUP. */
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** npm passes on the Ctrl-C that its child got too, so one key press can arrive twice. */
const ECHO_MS = 1000;

/** At its exit Node aborts over a terminal that is gone, unless it has let go of it. */
const leaveTerminal = () => [0, 1, 2].forEach((descriptor) => closeSync(descriptor));

/**
 * Says that it is ready, and resolves once a signal has come and `stop` is done.
 * A later second signal ends the process at once.
 */
export async function runUntilSignal(stop: () => Promise<void>, readyText: string): Promise<void> {
  process.once('SIGHUP', () => process.once('exit', leaveTerminal));
  await new Promise<void>((resolve) => {
    for (const signal of SIGNALS) process.on(signal, () => resolve());
    console.log(readyText);
  });

  setTimeout(
    () => SIGNALS.forEach((signal) => process.removeAllListeners(signal)),
    ECHO_MS,
  ).unref();
  setTimeout(() => {
    console.error('error: Stopping took too long, so it was cut short.');
    process.exit(1);
  }, STOP_DEADLINE_MS).unref();
  await stop();
}
